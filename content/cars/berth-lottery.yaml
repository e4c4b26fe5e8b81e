format: 1
section: CARS
figures:
  map:
    caption: Each theory of the draw (left) meets an observation that overturns or limits it (right).
    alt: Map of the notes. Equal catches is refuted by the books. Conservation is limited to stopping spite. Sparing losers a verdict is limited by inherited corks. The reading of even as even terms may be the writer's own invention.
    dot: |
      digraph {
        rankdir=LR;
        h [label="Or is that only the\nwriter’s reading?", fillcolor="@orangeWash"];
        g [label="Dec. 6: “even”\nmeans even terms", fillcolor="@blueWash"];
        f [label="Only heirs get\na cork at all", fillcolor="@orangeWash"];
        e [label="Nov. 2: it spares\nlosers a verdict", fillcolor="@blueWash"];
        d [label="It stops spite,\nbut not greed", fillcolor="@orangeWash"];
        c [label="Sept. 30: it\nprotects the fish", fillcolor="@blueWash"];
        b [label="The books: luck\ndoes not cancel", fillcolor="@orangeWash"];
        a [label="Sept. 9: it evens\nout the catch", fillcolor="@blueWash"];
        g -> h;
        e -> f;
        c -> d;
        a -> b;
      }
  verdicts:
    caption: A method with reasons passes a judgment on the person. The draw passes none.
    alt: Three methods lead to three labels for the same skipper. By need he is a case, by skill a bad fisherman, and by lot merely unlucky this year.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
      <g font-size="12" text-anchor="middle">
      <text x="55" y="16" font-weight="600">Berths go by</text><text x="250" y="16" font-weight="600">The skipper becomes</text>
      <rect x="10" y="28" width="90" height="36" rx="6" fill="@grayWash"/><text x="55" y="50">need</text><path d="M106 46H164" fill="none" stroke="@orange" stroke-width="2"/><path d="M156 41l8 5l-8 5" fill="none" stroke="@orange" stroke-width="2"/><rect x="170" y="28" width="160" height="36" rx="6" fill="@orangeWash"/><text x="250" y="50">"a case"</text>
      <rect x="10" y="74" width="90" height="36" rx="6" fill="@grayWash"/><text x="55" y="96">skill</text><path d="M106 92H164" fill="none" stroke="@orange" stroke-width="2"/><path d="M156 87l8 5l-8 5" fill="none" stroke="@orange" stroke-width="2"/><rect x="170" y="74" width="160" height="36" rx="6" fill="@orangeWash"/><text x="250" y="96">"a bad fisherman"</text>
      <rect x="10" y="120" width="90" height="36" rx="6" fill="@grayWash"/><text x="55" y="142">lot</text><path d="M106 138H164" fill="none" stroke="@green" stroke-width="2"/><path d="M156 133l8 5l-8 5" fill="none" stroke="@green" stroke-width="2"/><rect x="170" y="120" width="160" height="36" rx="6" fill="@greenWash"/><text x="250" y="142">"unlucky," this year</text>
      </g>
      </svg>
  stages:
    caption: The ceremony lights up the impartial second stage and leaves the first in shadow.
    alt: Thirty households meet a barrier of inheritance. Twenty-two pass into the draw, where everyone looks. Eight remain outside.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
      <g font-size="12" text-anchor="middle">
      <text x="66" y="16" font-weight="600">1. Who gets a cork?</text><text x="245" y="16" font-weight="600">2. Who gets which berth?</text>
      <rect x="156" y="28" width="178" height="100" rx="6" fill="@blueWash"/>
      <path d="M140 28V128" fill="none" stroke="@orange" stroke-width="4"/>
      <g fill="@muted"><circle cx="33" cy="66" r="6"/><circle cx="55" cy="66" r="6"/><circle cx="77" cy="66" r="6"/><circle cx="99" cy="66" r="6"/><circle cx="33" cy="90" r="6"/><circle cx="55" cy="90" r="6"/><circle cx="77" cy="90" r="6"/><circle cx="99" cy="90" r="6"/></g>
      <g fill="@blue"><circle cx="175" cy="54" r="6"/><circle cx="195" cy="54" r="6"/><circle cx="215" cy="54" r="6"/><circle cx="235" cy="54" r="6"/><circle cx="255" cy="54" r="6"/><circle cx="275" cy="54" r="6"/><circle cx="295" cy="54" r="6"/><circle cx="315" cy="54" r="6"/><circle cx="175" cy="78" r="6"/><circle cx="195" cy="78" r="6"/><circle cx="215" cy="78" r="6"/><circle cx="235" cy="78" r="6"/><circle cx="255" cy="78" r="6"/><circle cx="275" cy="78" r="6"/><circle cx="295" cy="78" r="6"/><circle cx="315" cy="78" r="6"/><circle cx="175" cy="102" r="6"/><circle cx="195" cy="102" r="6"/><circle cx="215" cy="102" r="6"/><circle cx="235" cy="102" r="6"/><circle cx="255" cy="102" r="6"/><circle cx="275" cy="102" r="6"/></g>
      <text x="66" y="148">Settled by birth,</text><text x="66" y="163">and unnoticed</text><text x="245" y="148">Settled by chance,</text><text x="245" y="163">with everyone watching</text>
      </g>
      </svg>
passages:
  - id: cars-berth-lottery
    body: |
      **September 9.** The draw was held tonight in the net loft. Twenty-two boats, twenty-two named stretches of water, twenty-two numbered corks in a milk can. A child pulls them out, and each skipper fishes for the season where his cork says. The best berth yields three times the worst. Asked why they do it this way, everyone says, "So it comes out even." A leveling device, then.

      **September 30.** It does not come out even. I have been through forty years of the cooperative's books, and a working life is too short for the luck to cancel: one family has drawn well so often that it owns three houses. Simply taking the berths in turn would equalize far better. The secretary says that they tried it in his father's time. A man who knew that he would be handing his berth to a particular neighbor, and disliked him, fished it bare in the last week. "Now he might be handing it to himself."

      **October 14.** Was pleased with the conservation theory for two weeks. But the chance of drawing the same berth again is one in twenty-two, which would hardly restrain a greedy man. The secretary's story is better than his moral. What the can removes is the knowledge of whom one would be hurting; it is proof against spite, though not against greed.

      **November 2.** The fisheries officer visited, with a plan to allot berths by need, according to a formula counting children, debts, and age of boat. It is a humane plan and I could find nothing wrong with it. It got no votes. The skipper with the worst cork, who has five children and would certainly have gained, was the most vehement. "This year I'm unlucky," he said. "You want me to be a case." And if berths went by skill, as the young men sometimes propose? "Then I'd be a bad fisherman." He drinks every evening with the man who drew the best water. I begin to think that the merit of the can is precisely that it has no reasons. Any sensible method would say something about the people it ranked, and they have to go on living here.

      **November 20.** A caution to myself. My landlady listened to my new theory and asked who I supposed had decided on twenty-two corks. There are at least thirty households that would like one. Corks descend from father to son; the families who came after the war crew on other men's boats and attend the draw standing at the back. I have described that evening in six pages without mentioning them. All that scrupulous blindness, the child, the shaking of the can, the showing of the empty can afterward, fixes every eye upon the one stage of the business at which nobody is favored. I do not think that anyone intends this. It worked on me, however.

      **December 6.** Tried the whole argument on the secretary: that the draw does not equalize, that it spares the losers a verdict, that it makes a closed company look like an open one. He said that it was all very likely, and that still it came out even. I was about to fetch the account books when it struck me that I had never asked what "it" was. I had written down *catch*. He may have been telling me since September that they come out of the loft on even terms. Or I may be improving my informant; I notice that he has begun to agree with me just as I am due to leave.
    questions:
      - id: cars-berth-lottery-1
        topic: Social sciences
        skill: 1
        stem: 'The skipper''s remark "You want me to be a case" expresses his objection to:'
        choices:
          A: being classed as someone who is in need of help.
          B: being ranked by skill, with no excuse for failing.
          C: being treated as a specimen in a visitor's theory.
          D: being given a living that an official could take back.
        answer: A
        explanation:
          takeaway: A method of allocation gives people a description as well as a share, and they may care more about the description.
          reasoning: |
            The officer's plan would give good berths to those with many children, heavy debts, and old boats. The skipper would gain, yet he opposes it most strongly. He contrasts two things that he might be called: under the draw he is "unlucky," and under the formula he would be "a case."

            ![](fig:verdicts)

            Bad luck says nothing about a man and may change next year. An award for need would certify him as a poor provider before neighbors with whom he now drinks as an equal. The writer draws the lesson that any reasoned method "would say something about the people it ranked."
          wrong:
            B: That is his separate objection to allotting berths by skill.
            C: His subject is the officer's formula and what it would make of him, not the writer's research.
            D: He expresses no fear of losing the award. He objects to what receiving it would say about him.
          skill: Interpret a quoted phrase through the contrast in which the speaker sets it.
          evidence:
            - This year I'm unlucky
            - Any sensible method would say something about the people it ranked
      - id: cars-berth-lottery-2
        topic: Social sciences
        skill: 2
        stem: 'The writer abandons the explanation recorded on September 9 chiefly because of:'
        choices:
          A: the small chance of drawing the same berth twice running.
          B: the long-run results shown in the cooperative's records.
          C: the skippers' rejection of a plan based on need.
          D: the exclusion of the families who arrived after the war.
        answer: B
        explanation:
          takeaway: In a record of changing views, each piece of evidence is tied to the particular view that it overturned.
          reasoning: |
            On September 9 the writer takes the draw to be "a leveling device," a way of equalizing catches over time. The next entry opens by denying this. Forty years of account books show that luck does not cancel within a working life, and that one family has grown rich on good draws.

            ![](fig:map)

            The entry adds that simple rotation would equalize better, so equality of catch can hardly be the reason for preferring a lottery. The other three observations are all in the notes, and some also suggest inequality, but each arrives after this first theory is gone and bears on a later one.
          wrong:
            A: This undermines the second theory, about conservation, on October 14.
            C: The vote comes in November, after the leveling theory has already been dropped.
            D: The writer notices them only on November 20, and they qualify a later theory.
          skill: Follow the sequence of hypotheses and pair each with its own counterevidence.
          evidence:
            - a working life is too short for the luck to cancel
      - id: cars-berth-lottery-3
        topic: Social sciences
        skill: 3
        stem: 'Given the entry for October 14, the change from taking turns to drawing corks should have done LEAST to discourage a skipper from:'
        choices:
          A: stripping his berth in order to pay off a loan.
          B: stripping his berth in order to settle a grudge.
          C: leaving debris in his berth to foul a rival's nets next season.
          D: sparing his berth as a favor to the friend who will follow him.
        answer: A
        explanation:
          takeaway: Hiding who will be affected discourages acts aimed at a particular person, but not acts done for one's own gain.
          reasoning: |
            The secretary suggests that a skipper spares his berth because he may draw it again. The writer rejects this, since a chance of one in twenty-two would hardly restrain anyone. What the draw really removes is knowledge of who comes next. It is "proof against spite, though not against greed."

            ![](fig:map)

            Any act whose point depends on the successor's identity, whether harming an enemy or helping a friend, is therefore discouraged. A skipper who strips his berth for money gains the same amount whoever follows him, and has nearly as much reason to do so under the draw as before.
          wrong:
            B: This is spite, which needs a known victim. The draw hides who will come next.
            C: He can no longer tell whether the rival will get that berth, so the act loses its point.
            D: A favor aimed at one person needs the same knowledge as an injury does, and the draw removes it.
          skill: Identify what the mechanism removes, then ask which motive does not depend on it.
          evidence:
            - it is proof against spite, though not against greed
      - id: cars-berth-lottery-4
        topic: Social sciences
        skill: 2
        stem: 'When the writer says, "It worked on me, however" (November 20), the evidence for this is that the writer:'
        choices:
          A: had believed that the draw would equalize the catch.
          B: had left the onlookers out of an account of the draw.
          C: had found nothing wrong with the officer's formula.
          D: had accepted the secretary's moral for two weeks.
        answer: B
        explanation:
          takeaway: An observer's own oversight can serve as evidence of how a practice directs attention.
          reasoning: |
            The landlady points out that the fair draw takes place among a group chosen by inheritance. The writer then sees that the ceremony, with its child and its empty can, fixes every eye on the one stage at which nobody is favored, and away from the earlier stage at which many are shut out.

            ![](fig:stages)

            "It" is this diversion of attention. The proof that it worked is in the writer's own notes: six pages on that evening, with no mention of the families standing at the back. A trained observer had looked just where the ceremony invited everyone to look.
          wrong:
            A: That mistake came from the skippers' saying. The November entry concerns how the ceremony directs attention.
            C: The formula is an alternative to the draw, and approving of it shows no effect of the ceremony.
            D: That was the conservation theory, which came from a conversation and not from watching the draw.
          skill: Resolve the pronoun first, then find the admission that matches it.
          evidence:
            - I have described that evening in six pages without mentioning them.
      - id: cars-berth-lottery-5
        topic: Social sciences
        skill: 3
        stem: 'A school that used to rank the children nominated for its places now holds a public drawing among them. Someone testing the theory that the writer forms on November 2 would be most likely to ask:'
        choices:
          A: whether the drawing could be secretly rigged.
          B: whether the losers think any worse of themselves.
          C: why some children never get into the drawing.
          D: why the neediest nominees are not placed first.
        answer: B
        explanation:
          takeaway: To test a theory in a new setting, look for the effect that the theory says the practice produces.
          reasoning: |
            On November 2 a skipper rejects a plan from which he would gain. Allotment by need or by skill would tell everyone what sort of man he is, whereas the draw makes him merely unlucky. The writer concludes that the merit of the can is "that it has no reasons," and so passes no judgment on anyone.

            ![](fig:verdicts)

            The school has moved from a method with reasons to one without them. If the theory is right, a rejected child should now feel unlucky instead of inferior. The test therefore lies in how the losers regard themselves. Questions about who enters the drawing, or who most needs a place, belong to other people in the notes.
          wrong:
            A: The writer never doubts that the draw is honest. The theory concerns what an honest draw spares its losers.
            C: This is the landlady's question on November 20. It exposes something that the theory left out, but does not test what it claims.
            D: This is the fisheries officer's approach, whose rejection prompts the writer's theory.
          skill: Identify which of several successive theories is named, and derive its prediction for the new case.
          evidence:
            - the merit of the can is precisely that it has no reasons
            - Any sensible method would say something about the people it ranked
      - id: cars-berth-lottery-6
        topic: Social sciences
        skill: 1
        stem: 'In the last entry, the writer stops short of fetching the account books because of a sudden suspicion of having been:'
        choices:
          A: taking literally a saying that was meant as a figure of speech.
          B: reading a favorite theory into words that were meant more simply.
          C: teaching the secretary to doubt a custom that has served well.
          D: relying on one official to speak for the whole of the village.
        answer: A
        explanation:
          takeaway: Evidence against a statement is useless if the statement has been misunderstood.
          reasoning: |
            The secretary repeats that it comes out even, and the writer's impulse is to refute him with forty years of figures. Those figures concern the catch. What checks the impulse is the realization that nobody ever said that "it" was the catch. The writer supplied that word in September.

            ![](fig:map)

            The saying may instead mean that the men leave the loft "on even terms," with no one ranked above another. In that case the writer has spent three months treating a remark about standing as a claim about quantities of fish, and the books are beside the point. A further doubt, that this new reading is too clever, arrives only afterward.
          wrong:
            B: That is the later worry about "improving my informant." It casts doubt on the new reading, and would make the books relevant again.
            C: The secretary shows no doubt about the draw. He repeats that it comes out even.
            D: The saying was everyone's, and the writer has consulted others. The doubt concerns what it meant.
          skill: Keep two successive doubts apart, and choose the one that explains the action named.
          evidence:
            - I was about to fetch the account books when it struck me
            - He may have been telling me since September that they come out of the loft on even terms.
