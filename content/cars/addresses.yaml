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
          A: leave a district unrecorded in order to avoid providing for its residents.
          B: are kept ignorant by residents who work hard at staying obscure.
          C: leave a district unrecorded so that the police can act there unwatched.
          D: find it cheaper to govern a district through its local notables.
        answer: A
        explanation:
          takeaway: When an author denies that something is an accident, look nearby for the motive that makes it deliberate.
          reasoning: |
            If the police can find a district perfectly well, then the government does not lack knowledge of it. The blank on the map must be a choice, and the previous sentence says so: a government may "find it convenient not to know."

            ![](fig:code)

            Paragraph 5 explains the convenience. To register an address is to admit that a dwelling stands on a street. Streets must be drained and lit, and their inhabitants are harder to remove when the land is wanted. By leaving the district off the map, a government keeps the ability to police it while avoiding the duties that official recognition would bring.
          wrong:
            B: This is the moral of the school in paragraph 2. Here the residents petition to be recorded, and the police find the district perfectly well.
            C: The police are mentioned only to show that the government knows where the district is. Nothing is said about hiding their conduct.
            D: Notables appear in paragraph 4 as a cost of the old shelter, never as agents through whom a government rules.
          skill: Draw the implication by joining an understated ending to the explanation in the paragraph before.
          evidence:
            - But a government may also find it convenient not to know.
            - Streets have to be drained and lit.
      - id: cars-addresses-2
        topic: Social sciences
        skill: 2
        stem: Why would it be "awkward" (paragraph 3) for the school of thought in question to say that petitioning residents misunderstand their own interests?
        choices:
          A: It has faulted governments for leaving the petitions of the poor unanswered.
          B: It has counted painting one's own house number as an act of resistance.
          C: It has denied that the members of a community share any interests at all.
          D: It has generally held that local people understand their own affairs quite well.
        answer: D
        explanation:
          takeaway: A defense is self-undermining if it saves a theory's conclusion by giving up one of the theory's own commitments.
          reasoning: |
            The school holds that obscurity shelters the weak, and it treats residents who smeared mud on house numbers as people who understood their situation. The author calls its members "admirers of local knowledge." Residents who now ask for addresses are a problem for that view.

            ![](fig:map)

            The easy escape would be to say that today's residents are mistaken. But then the theorists would be claiming to know better from a distance than local people do, which is the very attitude they criticize in the state. They cannot trust local judgment only when it agrees with them. With that escape closed, the author offers a different explanation.
          wrong:
            A: The complaint about unanswered petitions is the author's own, in the last two paragraphs. The school fears a state that attends too closely.
            B: The school's example of resistance is smearing numbers with mud. Self-painted numbers are the fact that it has trouble explaining.
            C: It is the author, in paragraph 4, who divides the community. The school treats the weak as sharing one interest in obscurity.
          skill: Spot the internal inconsistency that the author hints at by setting the reply beside the theory's own premise.
          evidence:
            - this would be an awkward thing for admirers of local knowledge to say
      - id: cars-addresses-3
        topic: Social sciences
        skill: 3
        stem: A city offers to register addresses in a settlement that has never had them. The passage suggests that which resident has the most to lose?
        choices:
          A: A seamstress who arrived last year and is trying to attract customers
          B: A widower whose house stands on land that a developer hopes to clear
          C: A grocer of long standing whose shop receives the mail for the whole lane
          D: A young mother who has quarreled with her husband's influential relatives
        answer: C
        explanation:
          takeaway: A change that removes the need for go-betweens costs the go-betweens their power.
          reasoning: |
            Without addresses, reaching a person depends on neighbors, and paragraph 4 points out that this gives some neighbors power over others. It is "unwise to fall out with" the person who distributes the letters. Such arrangements serve best those who are long established and well liked.

            ![](fig:map)

            The grocer is both long established and the keeper of the mail. Once letters and visitors can go straight to a numbered door, no one needs to stay in his favor. The other three residents are outsiders, or at risk of removal, and each gains from being reachable or recorded without anyone's consent. This is why the author distrusts talk of what "the community" wants.
          wrong:
            A: Recent migrants are served worst by a system that depends on neighbors' goodwill.
            B: Registration would make it harder to claim that he had never lived there.
            D: She resembles the woman who may prefer a distant office that takes no interest in her.
          skill: Place each new person in one of the roles that the passage describes, then ask how the change affects that role.
          evidence:
            - Where letters are left with a local notable for distribution, it is unwise to fall out with him.
            - Such arrangements serve best the long established and the well liked.
      - id: cars-addresses-4
        topic: Social sciences
        skill: 2
        stem: 'The author notes that "the middle of the ocean" has a coordinate in order to emphasize that location codes:'
        choices:
          A: escape the political boundaries that ordinary addresses serve to enforce.
          B: can be assigned to a spot without implying that anyone has a home there.
          C: leave no place on earth in which a person could still choose to hide.
          D: replace the shared memories by which neighbors once knew their places.
        answer: B
        explanation:
          takeaway: A label that applies to everything equally cannot confer a special status on anything.
          reasoning: |
            Paragraph 5 asks why residents still petition for addresses when a private code can already bring a parcel to the door. The answer is a contrast. A coordinate is true of a spot "whether anyone lives there or not," and the empty ocean is the extreme illustration of that.

            ![](fig:code)

            An address is different because a public authority has to grant it, and in doing so admits that there is a dwelling on a street. That admission supports claims to drains, lighting, and protection from removal. The ocean example thus separates being locatable from being recognized, and shows why technology has not ended the dispute.
          wrong:
            A: Codes need no official's permission, but the ocean is chosen because nobody lives there, not because no state governs it.
            C: This carries the school's fear of being found over to the codes. The author's point is that a code does too little, not too much.
            D: The vanished tamarind tree of paragraph 1 invites this nostalgia, but paragraph 5 contrasts codes with a public register, not with memory.
          skill: An illustration takes its purpose from the contrast in which it sits. Read the sentences on both sides.
          evidence:
            - A coordinate is true of a spot whether anyone lives there or not
            - An address is an entry in a public register, and says that here is a dwelling
      - id: cars-addresses-5
        topic: Social sciences
        skill: 3
        stem: Suppose that a government cuts services to a poor district and begins using its address register mainly to conscript young men, whereupon residents take down their house numbers. How would this affect the author's argument?
        choices:
          A: It would weaken it, since being found is said to have become a lasting benefit.
          B: It would weaken it, since neglectful states are said to prefer keeping no records.
          C: It would fit it, since households are said to weigh what being found brings them.
          D: It would fit it, since a register is said never to outgrow its first purpose.
        answer: C
        explanation:
          takeaway: A conditional claim is not refuted when the conditions change and the outcome changes with them.
          reasoning: |
            The author does not argue that addresses are always good for the poor. The claim is that one door admits both those who come to take and those who come to help, and that a household "must judge the traffic as a whole." When most visitors meant to take something, hiding was wise.

            ![](fig:map)

            In the supposed district, the helpful traffic has stopped and the harmful traffic has grown. Taking down the numbers is just what the author's account predicts. The last paragraph even allows that there are still places where the government that wants to know everything is the one to fear.
          wrong:
            A: The author says that an institution's value is not fixed. It depends on who comes looking, and that can change in either direction.
            B: The author says only that a government may prefer not to know, and grants that the all-knowing kind is still to be feared in places.
            D: 'The verdict is right, but the reason reverses paragraph 3: the origin of an institution does not fix its value.'
          skill: Check the scope of the author's claim before treating an opposite outcome as a counterexample.
          evidence:
            - The same door admits them all, and the household must judge the traffic as a whole.
            - there are still places where that is the thing to fear
      - id: cars-addresses-6
        topic: Social sciences
        skill: 3
        stem: Which finding would most weaken the author's explanation of why residents continue to petition for addresses?
        choices:
          A: Petitions are most frequent on land that officials most want to redevelop.
          B: Petitions cease wherever banks and ambulances have begun accepting the private codes.
          C: Petitions continue even where parcels already reach every door by private code.
          D: Residents who win addresses go on directing their visitors by the old landmarks.
        answer: B
        explanation:
          takeaway: If people stop seeking something once one of its benefits is supplied another way, that benefit was probably what they wanted.
          reasoning: |
            An address offers two things: a way to be found, and the city's admission that a dwelling exists. Private codes supply only the first. The author explains the continued petitions by saying that residents want the second, with the services and security that follow from it.

            ![](fig:code)

            A rival explanation is that residents only want to be reachable, and that codes are not yet accepted widely enough. If petitions stopped as soon as banks and ambulances took the codes, the rival would be favored. Residents would have dropped their demand while still lacking any official recognition, so recognition could hardly have been what kept them petitioning.
          wrong:
            A: This is what the author would predict, since an address makes residents harder to describe as never having been there.
            C: This would weaken the idea that residents only want deliveries. The author says that they want public recognition, so it supports the explanation.
            D: The author never says that residents petition in order to find their way. They want the entry in the register, however they give directions.
          skill: Find the result that separates the author's explanation from its nearest rival and favors the rival.
          evidence:
            - Yet they go on petitioning, and officials go on refusing, and both know why.
            - on something that the city admits to be a street
