format: 1
section: CARS
figures:
  map:
    caption: The author limits the theory that obscurity protects the weak, then turns it around.
    alt: Argument map. The theory that being hard to find shelters the weak meets the fact that residents ask for addresses. Being found now brings benefits, and local gatekeepers had costs. An address is official recognition, which a state may withhold on purpose.
    dot: |
      digraph { a [label="Theory: being hard to find\nshelters the weak (¶1, ¶2)", fillcolor="@grayWash"]; b [label="Residents ask for addresses (¶3)", fillcolor="@orangeWash"]; c [label="Being found now\nbrings benefits (¶3)"]; d [label="Local gatekeepers\nhave a price (¶4)"]; e [label="An address is recognition,\nand creates duties (¶5)", fillcolor="@greenWash"]; f [label="So a state may choose\nnot to know (¶6)", fillcolor="@blueWash"];
      a -> b [label=" but", style=dashed]; b -> c [label="why?  "]; b -> d; c -> e; d -> e; e -> f; }
  code:
    caption: A code locates a spot. An address puts the city on record that people live there.
    alt: On the left, a point on a bare grid. On the right, numbered houses on a street with a lamp and a drain.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="80" y="16">Location code</text><text x="250" y="16">Registered address</text></g>
      <path d="M20 30H140V140H20zM50 30V140M80 30V140M110 30V140M20 57H140M20 85H140M20 112H140" fill="none" stroke="@muted"/><circle cx="95" cy="71" r="7" fill="@orange"/>
      <path d="M178 115V80l22 -20l22 20v35zM232 115V80l22 -20l22 20v35z" fill="@blueWash" stroke="@blue" stroke-width="2"/><text x="200" y="100">12</text><text x="254" y="100">14</text>
      <path d="M170 116H330V140H170z" fill="@grayWash"/><path d="M315 116V50H298M240 124v10m5 -10v10m5 -10v10m5 -10v10" fill="none" stroke="@ink" stroke-width="2"/><circle cx="298" cy="57" r="6" fill="@orange"/>
      <text x="80" y="162">A parcel can arrive;</text><text x="80" y="179">the city admits nothing</text><text x="250" y="162">The city owes services and</text><text x="250" y="179">cannot deny the residents</text>
      </g>
      </svg>
passages:
  - id: cars-addresses
    body: |
      In a city without street addresses, nobody who belongs there is lost. One lives behind the blue mosque, two doors past the place where the tamarind tree used to be. A stranger gets as near as he can and then asks, and the tea seller whom he asks looks him over before deciding whether to know the answer. Finding a person, under these conditions, requires the consent of the person's neighbors.

      House numbers abolish that requirement, and were meant to. When European governments began painting them on doors in the eighteenth century, it was chiefly in order to billet soldiers, find recruits, and collect taxes, and residents sometimes responded by smearing them with mud. An influential school of social thought has drawn from such episodes a general moral: the state simplifies the world in order to control it, and local obscurity is the natural shelter of the weak.

      The moral sits uneasily with a present-day fact. In unplanned settlements on several continents, residents petition for addresses, and where the authorities refuse they sometimes paint numbers of their own. One could say that these people fail to grasp their interests, though this would be an awkward thing for admirers of local knowledge to say. It is more plausible that the origin of an institution does not fix its value. When nearly everything that came looking for a poor household meant to take something, it was wise to be hard to find. Now the ambulance is also looking, and the bank, and the employer with a form to be filled in. The same door admits them all, and the household must judge the traffic as a whole.

      Nor was the old shelter free. The tea seller who can misdirect a bailiff can also misdirect a customer, or mention to the whole lane who has been visiting whom. Where letters are left with a local notable for distribution, it is unwise to fall out with him. Such arrangements serve best the long established and the well liked. The recent migrant, or the woman who has left her husband's family, may reasonably prefer to be known to a distant office that takes no interest in her. To speak of "the community" as resisting or welcoming the state is to overlook the question of who, within it, has been doing the speaking.

      It may seem that technology has now made the dispute obsolete. Several firms will assign a short code to any few square meters of the earth's surface, so that a parcel can reach a shack without any official's permission. This is useful, and residents use it. Yet they go on petitioning, and officials go on refusing, and both know why. A coordinate is true of a spot whether anyone lives there or not; the middle of the ocean has one. An address is an entry in a public register, and says that here is a dwelling, on something that the city admits to be a street. Streets have to be drained and lit. Their inhabitants cannot so easily be described, when the land is wanted for a stadium, as never having been there.

      Here the theory of the all-seeing state meets its most instructive exception. We have been taught to fear the government that wants to know everything, and there are still places where that is the thing to fear. But a government may also find it convenient not to know. The blank on the municipal map, in a district that the police can find perfectly well, is seldom a failure of surveying.
    questions:
      - id: cars-addresses-1
        topic: Social sciences
        skill: 1
        stem: "The passage's final sentence most strongly implies that some governments:"
        choices:
          A: leave a district unrecorded in order to avoid providing for it.
          B: record a district in order to tax its residents more heavily.
          C: leave a district unrecorded because its residents resist being found.
          D: record a district in order to prepare for clearing its land.
        answer: A
        explanation:
          takeaway: When an author denies that something is an accident, look nearby for the motive that makes it deliberate.
          reasoning: |
            If the police can find a district perfectly well, then the government does not lack knowledge of it. The blank on the map must be a choice, and the previous sentence says so: a government may "find it convenient not to know."

            ![](fig:code)

            Paragraph 5 explains the convenience. To register an address is to admit that a dwelling stands on a street. Streets must be drained and lit, and their inhabitants are harder to remove when the land is wanted. By leaving the district off the map, a government keeps the ability to police it while avoiding the duties that official recognition would bring.
          wrong:
            B: That was the eighteenth-century motive in paragraph 2. The final sentence is about a blank on the map.
            C: The residents petition to be recorded, and the police can find the district perfectly well.
            D: This reverses paragraph 5, where being recorded makes residents harder to remove.
          skill: Draw the implication by joining an understated ending to the explanation in the paragraph before.
          evidence:
            - But a government may also find it convenient not to know.
            - Streets have to be drained and lit.
      - id: cars-addresses-2
        topic: Social sciences
        skill: 2
        stem: Why would it be "awkward" (paragraph 3) for the school of thought in question to say that petitioning residents misunderstand their own interests?
        choices:
          A: It has held that the state acts chiefly in order to gain control.
          B: It has held that the weak are safest when they are hard to find.
          C: It has drawn its lessons from the Europe of an earlier century.
          D: It has held that people on the spot understand their own affairs best.
        answer: D
        explanation:
          takeaway: A defense is self-undermining if it saves a theory's conclusion by giving up one of the theory's own commitments.
          reasoning: |
            The school holds that obscurity shelters the weak, and it treats residents who smeared mud on house numbers as people who understood their situation. The author calls its members "admirers of local knowledge." Residents who now ask for addresses are a problem for that view.

            ![](fig:map)

            The easy escape would be to say that today's residents are mistaken. But then the theorists would be claiming to know better from a distance than local people do, which is the very attitude they criticize in the state. They cannot trust local judgment only when it agrees with them. With that escape closed, the author offers a different explanation.
          wrong:
            A: The school does hold this, but it sits comfortably with saying that petitioners are mistaken to invite the state in.
            B: This belief is why the school would want to call the petitioners mistaken, not why doing so would embarrass it.
            C: True, but that might make its moral outdated. The awkwardness lies in overruling the local judgment that it admires.
          skill: Spot the internal inconsistency that the author hints at by setting the reply beside the theory's own premise.
          evidence:
            - this would be an awkward thing for admirers of local knowledge to say
      - id: cars-addresses-3
        topic: Social sciences
        skill: 3
        stem: A city offers to register addresses in a settlement that has never had them. The passage suggests that which resident has the most to lose?
        choices:
          A: A seamstress, new to the lane, who works from an unmarked back room
          B: A widower whose house stands on land that a developer hopes to clear
          C: A popular grocer who keeps his neighbors' letters until they call
          D: A young mother who has moved out of the house of her husband's family
        answer: C
        explanation:
          takeaway: A change that removes the need for go-betweens costs the go-betweens their power.
          reasoning: |
            Without addresses, reaching a person depends on neighbors, and paragraph 4 points out that this gives some neighbors power over others. It is "unwise to fall out with" the person who distributes the letters. Such arrangements serve best those who are long established and well liked.

            ![](fig:map)

            The grocer is both well liked and the keeper of the mail. Once letters and visitors can go straight to a numbered door, no one needs to stay in his favor. The other three residents are outsiders, or at risk of removal, and each gains from being reachable or recorded without anyone's consent. This is why the author distrusts talk of what "the community" wants.
          wrong:
            A: Recent migrants are served worst by a system in which neighbors decide whether a customer finds the door.
            B: Registration would make it harder to claim that he had never lived there.
            D: She is the woman of paragraph 4 who may prefer a distant office that takes no interest in her.
          skill: Place each new person in one of the roles that the passage describes, then ask how the change affects that role.
          evidence:
            - Where letters are left with a local notable for distribution, it is unwise to fall out with him.
            - Such arrangements serve best the long established and the well liked.
      - id: cars-addresses-4
        topic: Social sciences
        skill: 2
        stem: 'The reasoning of the "influential school" (paragraph 2) would give it grounds to distrust private location codes as well as house numbers, because the codes:'
        choices:
          A: can be assigned without the permission of any official.
          B: let a stranger find a place without asking anyone the way.
          C: say nothing about whether anyone has a home in the place.
          D: can bring a delivery to a place that no street reaches.
        answer: B
        explanation:
          takeaway: An objection to one device extends to any other device that shares the feature objected to.
          reasoning: |
            The school holds that "local obscurity is the natural shelter of the weak." Paragraph 1 shows how the shelter works. A stranger has to ask, and the tea seller decides whether to know the answer, so nobody is found without the neighbors' consent. House numbers are suspect because they abolish that requirement.

            ![](fig:map)

            A private code abolishes it too. Whoever holds the code, whether courier or bailiff, can go straight to the spot without being looked over. The author later stresses a difference between codes and addresses, but that difference concerns official recognition. On the point that matters to the school, the two are alike.
          wrong:
            A: The school fears official control, so independence from officials would if anything reassure it.
            C: This is the author's reason for thinking that codes fall short of addresses. A school that prizes obscurity would not mind it.
            D: A delivery is a benefit, and the shelter never lay in a lack of streets. It lay in the neighbors' power to withhold directions.
          skill: Find the premise behind a view, then ask which feature of a second case falls under it.
          evidence:
            - Finding a person, under these conditions, requires the consent of the person's neighbors.
            - local obscurity is the natural shelter of the weak
      - id: cars-addresses-5
        topic: Social sciences
        skill: 3
        stem: Suppose that a government cuts services to a poor district and begins using its address register mainly to conscript young men, whereupon residents take down their house numbers. How would this affect the author's argument?
        choices:
          A: It would weaken it, since the author holds that an institution's origin does not fix its value.
          B: It would weaken it, since the author holds that obscurity has costs for the poor as well.
          C: It would fit it, since the author holds that a household must weigh who is looking for it.
          D: It would fit it, since the author holds that a state may profit from its own ignorance.
        answer: C
        explanation:
          takeaway: A conditional claim is not refuted when the conditions change and the outcome changes with them.
          reasoning: |
            The author does not argue that addresses are always good for the poor. The claim is that one door admits both those who come to take and those who come to help, and that a household "must judge the traffic as a whole." When most visitors meant to take something, hiding was wise.

            ![](fig:map)

            In the supposed district, the helpful traffic has stopped and the harmful traffic has grown. Taking down the numbers is just what the author's account predicts. The last paragraph even allows that there are still places where the government that wants to know everything is the one to fear.
          wrong:
            A: The author does hold this, but an unfixed value can change in either direction. Here it has changed back.
            B: Obscurity has costs, but the author never says that they always outweigh the costs of being found.
            D: The verdict is right, but this government is using its register, not choosing ignorance.
          skill: Check the scope of the author's claim before treating an opposite outcome as a counterexample.
          evidence:
            - The same door admits them all, and the household must judge the traffic as a whole.
            - there are still places where that is the thing to fear
      - id: cars-addresses-6
        topic: Social sciences
        skill: 3
        stem: Which finding would most weaken the author's explanation, in paragraph 5, of why residents who have location codes go on petitioning?
        choices:
          A: Petitions are most frequent on land that officials want to redevelop.
          B: Petitions cease wherever banks and employers begin to accept the private codes.
          C: Petitions continue where parcels already reach every door by private code.
          D: Petitions cease wherever the city records the dwellings in some other way.
        answer: B
        explanation:
          takeaway: If people stop seeking something once one of its benefits is supplied another way, that benefit was probably what they wanted.
          reasoning: |
            An address offers two things: a way to be found, and the city's admission that a dwelling exists. Private codes supply only the first. The author explains the continued petitions by saying that residents want the second, with the services and security that follow from it.

            ![](fig:code)

            A rival explanation is that residents only want to be reachable, and that codes are not yet accepted widely enough. If petitions stopped as soon as banks took the codes, the rival would be favored. Residents would have dropped their demand while still lacking any official recognition, so recognition could hardly have been what kept them petitioning.
          wrong:
            A: This is what the author would predict, since an address makes residents harder to describe as never having been there.
            C: This would weaken the idea that residents only want deliveries. The author says that they want public recognition.
            D: If another kind of official recognition ends the petitions, recognition was what residents wanted, as the author says.
          skill: Find the result that separates the author's explanation from its nearest rival and favors the rival.
          evidence:
            - Yet they go on petitioning, and officials go on refusing, and both know why.
            - on something that the city admits to be a street
