format: 1
section: CARS
figures:
  map:
    caption: The author replaces the charge of deception with two functions, both of which depend on having neighbors.
    alt: Argument map. The critics' charge of swindle fails because no one was deceived. The fronts were a pledge to stay and a shared wall for the street, and so a joint promise of a city. Modern copies make no such promise.
    dot: |
      digraph { a [label="Critics: a swindle.\nBut no one was fooled (¶2)", fillcolor="@grayWash"]; b [label="Costly and useless:\na pledge to stay (¶3)", fillcolor="@greenWash"]; c [label="Alike and aligned:\na shared street (¶4)", fillcolor="@greenWash"]; d [label="Thesis: neighbors' promise\nof a future city", fillcolor="@blueWash"]; e [label="Failure does not\nmake it a lie (¶5)"]; f [label="Modern copies\npromise nothing (¶6)", fillcolor="@orangeWash"];
      a -> b; a -> c; b -> d; c -> d; d -> e [label="defense  "]; d -> f [label=" limit"]; }
  hostage:
    caption: Spending shows commitment when it would be lost by leaving.
    alt: A wagon of goods, whose value leaves with its owner, beside a shed with a tall false front, whose value is lost if the owner leaves.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="85" y="16">Money in stock</text><text x="255" y="16">Money in a false front</text></g>
      <path d="M10 140H330" stroke="@muted"/><path d="M40 92h36v28H40zM78 92h36v28H78zM58 66h36v24H58z" fill="@orangeWash" stroke="@orange"/>
      <g fill="none" stroke="@ink" stroke-width="2"><path d="M32 121H122M128 100h26l-7 -5m7 5l-7 5"/><circle cx="52" cy="131" r="9"/><circle cx="102" cy="131" r="9"/></g>
      <path d="M215 42h80v98h-80zM209 33h92v9h-92z" fill="@blueWash" stroke="@blue" stroke-width="2"/><path d="M215 102L255 76L295 102" fill="none" stroke="@muted" stroke-dasharray="4 3"/><path d="M246 110h18v30h-18zM246 50h18v18h-18z" fill="@paper" stroke="@blue"/>
      <text x="85" y="162">Leaves with its owner,</text><text x="85" y="179">so it proves nothing</text><text x="255" y="162">Lost if he leaves,</text><text x="255" y="179">so neighbors believe him</text>
      </g>
      </svg>
  survival:
    caption: Success destroyed the fronts, so those that remain overstate how often the promise failed.
    alt: Flow diagram. Fronts in towns that prospered were replaced in brick and cannot be seen today. Fronts in towns that stalled were left standing and make up today's sample.
    dot: |
      digraph { a [label="Towns that built false fronts"]; b [label="Rebuilt in brick", fillcolor="@greenWash"]; c [label="Fronts left standing", fillcolor="@orangeWash"]; d [label="Missing from\ntoday's sample", fillcolor="@grayWash"]; e [label="Most of\ntoday's sample", fillcolor="@blueWash"]; a -> b [label="prospered  "]; a -> c [label=" stalled"]; b -> d; c -> e; }
passages:
  - id: cars-false-fronts
    body: |
      Walk around to the side of the old hardware store in almost any former mining town of the American West, and you will catch it in a lie. From the street it is a square, two-story building with a handsome cornice. From the alley it is a low shed with a pitched roof, to one end of which someone has nailed a wall twice as tall as necessary. Sometimes the wall has an upstairs window, and through the window you can see the sky.

      Critics raised on the doctrine that a building's outside should declare its inside have found in the false front a convenient ancestor for everything they dislike about commercial life. Here, they say, is architecture as swindle. But it is a strange swindle that can be exposed by taking six steps to the left. The lots were often far apart, and a traveler coming down from the pass saw the backs of the buildings for half an hour before he saw the fronts. Every customer, moreover, had either built such a wall or held the ladder. If we are to speak of deception we must produce someone who was deceived.

      I think we have mistaken the tense. The false front did not say that this was a city; it said that this was going to be one. In a camp six months old, the great question was whether anybody meant to stay, and each person's answer depended on the others'. A tent could be struck overnight. A cornice, sawn from lumber hauled over a mountain at ruinous expense, kept off no rain and could be resold to no one if the town should fail. Just for that reason it was worth looking at. The merchant who put the same money into extra stock might be the better provided, but stock can be loaded on a wagon. His neighbor with the useless wall had given a hostage.

      This also explains a sameness that would be puzzling in mere advertisement. An advertiser wants to differ from the shop next door. These builders kept to a common line and, roughly, a common height, as though each were supplying one panel of a larger work. And so they were: between two rows of flat fronts, a strip of mud in an enormous landscape became a street, a sort of room with the lid off. The doctrine of honest expression assumes that a wall belongs to the building behind it. It may belong with equal right to the space before it.

      Of course most of the promises were broken. The ore gave out, and some who talked loudest of the future were selling lots in it. But a promise that fails is not thereby shown to have been a lie. Where the towns did prosper, the wooden fronts were pulled down within a generation and replaced by brick buildings with real second floors, of very much the outline that had been sketched in pine. We are left with a biased collection: the form survives chiefly in the places where it did not come true.

      I cannot extend this defense to the shopping village off the interstate, whose false fronts are copied, quite accurately, from old photographs. They fool no one either. But they were put up all at once by a single owner, who needed no assurance from his neighbors, having none; and they refer to a past, which asks nothing of anybody. The original builders would have been baffled by the compliment. They were trying as hard as they could to look like Cincinnati.
    questions:
      - id: cars-false-fronts-1
        topic: Humanities
        skill: 1
        stem: 'By saying "we have mistaken the tense" (paragraph 3), the author means that false fronts have been:'
        choices:
          A: read as hopes for a town's future when they were claims about its present.
          B: read as claims about a town's present when they were reminders of a past.
          C: read as claims about a town's present when they were plans for its future.
          D: read as plans for a town's future when they were reminders of a settler's past.
        answer: C
        explanation:
          takeaway: A claim about the present can be a lie, while the same image offered as a claim about the future is a promise.
          reasoning: |
            The critics take the false front to be saying, in the present tense, that a substantial building stands here. Read that way it is plainly untrue. The sentence after the quoted phrase supplies the correction: the front did not say that this was a city, but that it "was going to be one."

            ![](fig:map)

            Moving from present to future changes the kind of statement being made. The front becomes a declaration that its owner means to stay and build. That is why the author goes on to speak of hostages and promises, and can later argue that a promise that fails need not have been a lie.
          wrong:
            A: This reverses the correction. It is the critics who hear a claim about the present.
            B: Pointing to the past is the fault of the modern copies. Cincinnati names an ambition, not a memory.
            D: The future is the author's own reading, not the mistaken one, and the originals are never said to look back.
          skill: When a paragraph opens with a cryptic sentence, expect the next sentence to translate it.
          evidence:
            - The false front did not say that this was a city; it said that this was going to be one.
      - id: cars-false-fronts-2
        topic: Humanities
        skill: 2
        stem: "The author's reply to the critics in paragraph 2 depends on the premise that:"
        choices:
          A: there is no fraud unless somebody is actually taken in.
          B: a promise may be broken without having been a lie.
          C: a wall may belong to the street as much as to the building.
          D: an expense may be informative because it is useless.
        answer: A
        explanation:
          takeaway: When several details all establish one fact, the premise is whatever links that fact to the conclusion.
          reasoning: |
            Paragraph 2 offers three details. The trick could be seen from a few steps away, travelers saw the backs of the buildings first, and customers had helped to put up such walls. All three establish the same fact, that everyone knew what lay behind the fronts.

            ![](fig:map)

            The conclusion is that the fronts were no swindle. To get there the author needs the principle that a swindle requires a victim who believes it, and the paragraph's last sentence says nearly that. A critic who held that a false appearance is dishonest whether or not anyone is taken in could accept every detail and remain unmoved.
          wrong:
            B: The author says so in paragraph 5, about towns that failed. Paragraph 2 has not yet treated the fronts as promises.
            C: This is a separate reply, made in paragraph 4. Paragraph 2 argues only from what everybody knew.
            D: This is the reasoning of paragraph 3, which explains what the fronts were for once the charge of swindle is gone.
          skill: Separate the evidence from the conclusion and name the general rule that connects them.
          evidence:
            - If we are to speak of deception we must produce someone who was deceived.
      - id: cars-false-fronts-3
        topic: Humanities
        skill: 3
        stem: Which of the following people is most like the merchant who "might be the better provided" (paragraph 3)?
        choices:
          A: A young lawyer who dresses for the partnership that she hopes one day to be offered
          B: A caterer who shows her new partners her faith by sinking her savings into a delivery van
          C: A drummer who has the name of his newly formed band tattooed across his forearm
          D: A shopkeeper who must keep enlarging his sign because his rivals keep enlarging theirs
        answer: B
        explanation:
          takeaway: An outlay that is useful and can be taken away proves little about its owner's commitment, however large it is.
          reasoning: |
            Paragraph 3 compares two merchants who spend the same sum. One buys a cornice, which keeps off no rain and cannot be resold if the town fails. The other buys extra stock. The second is "the better provided," since his purchase is of practical use, but he reassures nobody, because "stock can be loaded on a wagon."

            ![](fig:hostage)

            The caterer is in his position. Her van equips the business, and she may sincerely mean it as a sign of faith. Yet if the partnership falters she can drive it away or sell it, so it does not bind her to stay. The match depends on what happens to the money when its owner leaves.
          wrong:
            A: Her spending is for show and announces a hoped-for future. The merchant in question passes up display for practical goods.
            C: The tattoo is useless and cannot be recovered. He resembles the other merchant, whose wall was a hostage.
            D: This is competitive advertisement, the subject of paragraph 4. It leaves him no better supplied.
          skill: Work out which side of a contrast is named, then match its features and ignore the professed motive.
          evidence:
            - The merchant who put the same money into extra stock might be the better provided, but stock can be loaded on a wagon.
      - id: cars-false-fronts-4
        topic: Humanities
        skill: 3
        stem: 'A survey finds that nearly all original false fronts still standing are in towns that dwindled after a brief boom. The author would most likely say that this finding:'
        choices:
          A: is to be expected, since the shakiest towns had the most need to look solid.
          B: is to be expected, since growing towns soon had the means to build in brick.
          C: is surprising, since the fronts gave settlers a reason to stay in a town.
          D: is surprising, since towns that later thrived put up just as many fronts.
        answer: B
        explanation:
          takeaway: What survives is not always a fair sample of what existed. Ask what removed the rest.
          reasoning: |
            The survey might seem to embarrass the author, since it links false fronts with failure. But paragraph 5 anticipates it. In towns that prospered, the wooden fronts were pulled down within a generation and replaced by real two-story buildings. Only where growth stopped was there no reason to rebuild.

            ![](fig:survival)

            The fronts that remain are therefore "a biased collection," found chiefly where the promise did not come true. A survey of standing examples would give this result whether or not the fronts helped their towns, so the author would accept the finding and deny that it says anything against the builders.
          wrong:
            A: This supposes that doomed towns built more fronts. The author says that prosperous towns built them too, then pulled them down.
            C: The fronts did reassure settlers, but the author admits that most of the promises were broken and predicts this very pattern.
            D: Thriving towns did build them, but also pulled them down, so their absence there is no surprise.
          skill: Before deciding that new evidence hurts an argument, check whether the author has already predicted it.
          evidence:
            - the form survives chiefly in the places where it did not come true
      - id: cars-false-fronts-5
        topic: Humanities
        skill: 2
        stem: Which observation does the author offer as evidence that false fronts were more than a means of competing for customers?
        choices:
          A: They were of about the same height along a street.
          B: They could be seen from behind by arriving travelers.
          C: They sometimes had a window with no room behind it.
          D: They were pulled down once a town had prospered.
        answer: A
        explanation:
          takeaway: Evidence counts against an explanation when that explanation predicts the opposite.
          reasoning: |
            If the fronts were only advertisements, each merchant would have tried to stand out, since "an advertiser wants to differ from the shop next door." We would expect a jumble of heights and positions. The author observes the reverse: builders kept to a common line and roughly a common height.

            ![](fig:map)

            That sameness is puzzling as competition but natural as cooperation. Each front was one panel of a larger work, the wall of a street that made the camp feel like a town. The other observations all appear in the passage in some form, but each is attached to a different step of the argument.
          wrong:
            B: This is offered in paragraph 2 to show that nobody was deceived. An advertisement need not deceive.
            C: This opening detail shows how plainly false they were. It is not used against the idea of advertisement.
            D: This explains in paragraph 5 why the surviving examples are a biased collection.
          skill: Several choices may be mentioned in the passage. Match the evidence to the particular claim in the question.
          evidence:
            - This also explains a sameness that would be puzzling in mere advertisement.
            - These builders kept to a common line and, roughly, a common height
      - id: cars-false-fronts-6
        topic: Humanities
        skill: 1
        stem: 'According to the passage, the fronts of the modern shopping village differ from the originals in all of the following respects EXCEPT:'
        choices:
          A: the number of their owners.
          B: the period to which they refer.
          C: their power to reassure a neighbor.
          D: their power to fool a visitor.
        answer: D
        explanation:
          takeaway: In an EXCEPT question about differences, the answer is the feature that the two things share.
          reasoning: |
            The last paragraph says of the modern fronts, "They fool no one either." The word "either" recalls paragraph 2, where the author argued that the originals deceived nobody. On this point old and new are alike.

            ![](fig:hostage)

            The differences follow the word "But." The copies were put up at once by one owner, they carry no assurance between neighbors, and they refer to a past instead of a future. This shows what the author really values. Being undeceptive is not enough to earn the defense. The originals deserved it because each was a costly pledge made to other people who were deciding whether to stay.
          wrong:
            A: 'This is a stated difference: the village had a single owner, and the old street had many.'
            B: 'This is a stated difference: the copies refer to a past, and the originals to a future.'
            C: 'This is a stated difference: the modern owner has no neighbors with whom to trade assurances.'
          skill: Check each choice against the text, watching small words such as "either" that mark a likeness.
          evidence:
            - They fool no one either.
            - they were put up all at once by a single owner, who needed no assurance from his neighbors
