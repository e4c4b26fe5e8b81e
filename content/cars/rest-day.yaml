format: 1
section: CARS
figures:
  map:
    caption: The dissent rests on one idea about leisure, and uses it to meet each reply.
    alt: Argument map. The Report counts more free days. The author answers that leisure is valuable when shared. Matching rotations on request loses slight acquaintance and wage meetings. Free contract lets each sale cheapen the day for the rest.
    dot: |
      digraph {
        a [label="Report: rotation gives\nmore free days (¶1)", fillcolor="@grayWash"];
        b [label="Thesis: leisure has value\nwhen it is shared (¶3)", fillcolor="@blueWash"];
        c [label="Let families ask for\nthe same days? (¶4)", fillcolor="@orangeWash"];
        d [label="Slight ties are lost, and\nwage meetings too", fillcolor="@greenWash"];
        e [label="Leave it to free\ncontract? (¶5)", fillcolor="@orangeWash"];
        f [label="Each sale makes\nthe next cheaper", fillcolor="@greenWash"];
        a -> b [label=" but"];
        b -> c;
        b -> e;
        c -> d;
        e -> f;
      }
  week:
    caption: Rotation gives each worker more free days, but workers on different rotations never share one.
    alt: Two calendars for four workers over seven days. With a common holiday their free days line up in one column. With rotation the free days fall on a diagonal and never coincide.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
      <g font-size="12" text-anchor="middle">
      <text x="82" y="16" font-weight="600">Common holiday</text><text x="258" y="16" font-weight="600">Rotation</text>
      <rect x="8" y="28" width="147" height="19" rx="2" fill="@grayWash"/><rect x="134" y="28" width="21" height="19" rx="2" fill="@green"/>
      <rect x="8" y="50" width="147" height="19" rx="2" fill="@grayWash"/><rect x="134" y="50" width="21" height="19" rx="2" fill="@green"/>
      <rect x="8" y="72" width="147" height="19" rx="2" fill="@grayWash"/><rect x="134" y="72" width="21" height="19" rx="2" fill="@green"/>
      <rect x="8" y="94" width="147" height="19" rx="2" fill="@grayWash"/><rect x="134" y="94" width="21" height="19" rx="2" fill="@green"/>
      <rect x="184" y="28" width="147" height="19" rx="2" fill="@grayWash"/><rect x="184" y="28" width="21" height="19" rx="2" fill="@orange"/><rect x="310" y="28" width="21" height="19" rx="2" fill="@orange"/>
      <rect x="184" y="50" width="147" height="19" rx="2" fill="@grayWash"/><rect x="205" y="50" width="21" height="19" rx="2" fill="@orange"/>
      <rect x="184" y="72" width="147" height="19" rx="2" fill="@grayWash"/><rect x="226" y="72" width="21" height="19" rx="2" fill="@orange"/>
      <rect x="184" y="94" width="147" height="19" rx="2" fill="@grayWash"/><rect x="247" y="94" width="21" height="19" rx="2" fill="@orange"/>
      <text x="82" y="132">free together</text><text x="258" y="132">free alone</text>
      <text x="170" y="156" fill="@muted">Rows are workers; days run left to right</text>
      </g>
      </svg>
passages:
  - id: cars-rest-day
    body: |
      I regret that I cannot sign the Report of my fellow Commissioners. They recommend that the general weekly holiday be abolished in the manufacturing districts, and that every workman receive instead one day in six, the days being distributed by rotation, so that a sixth part of the population shall be always at rest and the engines never. As he has at present only one day in seven, they compute that he will gain nearly nine days in the year; and they are at a loss to account for his ingratitude.

      I dispute none of their figures. I accept that the mills would yield more, and that the parks and railway carriages, now suffocating on one day and deserted on six, would be more rationally used. Nor do I associate myself with those witnesses who opposed the scheme upon religious grounds, for my objection would be equally satisfied by a Wednesday.

      The error of the Report is to suppose that leisure is a commodity like coal, of which a hundredweight warms a man equally whether or not his neighbor has any. It is much more like a language, which is of use to him in proportion as others possess it. For sleep, I grant, one day is as good as another. But we examined the hands of a town where rotation has been tried, and they did not complain of fatigue. They told us that the band had been given up; that the burial club could not get a quorum; that a man had not dined with his brother since the spring. One witness, asked how he had spent his last free day, replied that he had walked down to the works to see who was coming out.

      My colleagues answer that the members of a household may apply to be placed upon the same rotation. I do not doubt that the applications would be granted. But a man can apply only for the company of those whom he already knows that he wants, and can name to a clerk. The common holiday throws him among persons whom he would never have thought to ask for; and it is from such acquaintance, too slight to be entered upon any form, that he hears of a vacant situation, or a lodging, or a wife. I add that under the proposed scheme there will be no hour at which the whole of the hands in any establishment can meet to consider their wages. I do not say that this was designed. I observe only that, of the employers who appeared before us, none mentioned it as an inconvenience.

      It is urged, lastly, that the matter may be left to free contract, and that if the people value a common day they will refuse to sell it. But each man who accepts a premium to work upon that day takes something from the holiday of all the rest, who are not consulted; and as it grows emptier, the next man will part with it for less. The whole town may thus be led, by steps every one of which was voluntary, into a condition which no one would have chosen.

      I am sensible that my own principle has its victims. There can be no general excursion without an engine driver, and the more perfectly the many are at liberty together, the more solitary is the lot of the few who wait upon them. I would have those few as few as possible, and handsomely paid. But I cannot think it a remedy for their misfortune to extend it to the entire population.
    questions:
      - id: cars-rest-day-1
        topic: Social sciences
        skill: 1
        stem: 'With the comparison to "coal" (paragraph 3), the author attributes to his fellow Commissioners the belief that:'
        choices:
          A: it does not matter which day is free, provided that it is shared.
          B: it does not matter which day is free, provided that it is restful.
          C: it does not matter which day is free, provided that each man chooses it.
          D: it does not matter which day is free, provided that it can be foreseen.
        answer: B
        explanation:
          takeaway: A comparison may state the view that a writer opposes. Check whose belief it expresses before interpreting it.
          reasoning: |
            Coal warms a man equally "whether or not his neighbor has any." To think of leisure in that way is to suppose that a free day does its good to each person separately, so that only the amount matters. This is why the Commissioners add up nearly nine extra days and expect gratitude.

            ![](fig:week)

            The author grants that one use of leisure does work like coal: "For sleep, I grant, one day is as good as another." The Report's error is to treat that use as the whole. The workers who had tried rotation did not complain of fatigue, so by the Commissioners' standard they had lost nothing, although their band and their club had failed.
          wrong:
            A: This is the author's own belief, expressed by the rival comparison to a language.
            C: The Report distributes days by rotation, not by choice. Choice enters later, with the argument about free contract.
            D: Neither side discusses notice. The point about coal is that it benefits one man regardless of the rest.
          skill: Read a comparison together with its opposite and with the concession that follows it.
          evidence:
            - a hundredweight warms a man equally whether or not his neighbor has any
            - For sleep, I grant, one day is as good as another.
      - id: cars-rest-day-2
        topic: Social sciences
        skill: 2
        stem: 'The witness who "walked down to the works" is cited as evidence that under rotation:'
        choices:
          A: workmen lose the chance to hear of vacant situations.
          B: a free day is of little use to the man who has it.
          C: workmen are unable to meet to discuss their wages.
          D: a man will give up his free day for a small premium.
        answer: B
        explanation:
          takeaway: An anecdote supports the claim of the paragraph in which it appears, though it may resemble points made elsewhere.
          reasoning: |
            Paragraph 3 argues that leisure is like a language, valuable in proportion as others have it too. The testimony from the town illustrates this with a series of things that people could no longer do together: play in a band, hold a club meeting, dine with a brother.

            ![](fig:week)

            The last witness is the extreme case. He has a whole day at his disposal and can find nothing better to do than return to the factory gate, since that is where everyone is. The Report would count his day as a gain, but without companions he hardly knows how to spend it.
          wrong:
            A: That point comes in paragraph 4. The witness is seeking company, and nothing suggests that he wants another job.
            C: This is a later and separate objection, for which no witness is cited.
            D: The premium belongs to the argument about free contract. The witness did not go to the works to work.
          skill: Identify the claim that a piece of testimony is placed to support.
          evidence:
            - he had walked down to the works to see who was coming out
      - id: cars-rest-day-3
        topic: Social sciences
        skill: 3
        stem: "A firm lets its staff choose their own office days and guarantees that any who ask to be scheduled together will be. The author's reasoning suggests that the arrangement would most reduce:"
        choices:
          A: frank criticism exchanged between employees who share a project.
          B: useful tips passed between employees who barely know each other.
          C: informal coaching given by senior employees to their favorite juniors.
          D: quiet hours enjoyed by employees who do their best thinking alone.
        answer: B
        explanation:
          takeaway: A system of requests protects only the relationships that people already know they want.
          reasoning: |
            The firm's guarantee matches the Commissioners' offer to place a household on the same rotation. The author does not doubt that such requests would be granted. His objection is that a person can ask only for those "whom he already knows that he wants."

            ![](fig:map)

            What disappears is acquaintance "too slight to be entered upon any form," through which people hear of jobs and lodgings. In the office, friends and project partners will arrange to coincide. Those who would have met only by being present on the same day will not, and the information that they would have exchanged is lost.
          wrong:
            A: Such colleagues know that they need each other and can ask to be scheduled together.
            C: A mentor and a favorite can name one another, like the members of a household in the Commissioners' answer.
            D: Time spent alone is like sleep, for which one day is as good as another.
          skill: Match the new policy with the proposal in the passage, and apply the author's objection to it.
          evidence:
            - it is from such acquaintance, too slight to be entered upon any form, that he hears of a vacant situation
      - id: cars-rest-day-4
        topic: Social sciences
        skill: 3
        stem: Suppose that workmen prized their holiday chiefly for the parks and railway carriages, and enjoyed these more when they were less crowded. The working of "free contract" (paragraph 5) would then be most like which situation?
        choices:
          A: Each diner who joins a line persuades others that the food must be worth the wait.
          B: Each owner who sells to a developer raises the price that the remaining owners can ask.
          C: Each rider who gives up the bus causes cuts in service that lead others to give it up.
          D: Each tenant who signs a harsh lease does so because the landlords have secretly agreed on terms.
        answer: B
        explanation:
          takeaway: Reversing one premise of a mechanism can turn a process that feeds itself into one that checks itself.
          reasoning: |
            The author's case against free contract assumes that the holiday is valued for company. Each man who sells his day leaves it emptier, so the next man parts with it for less, and the selling gathers speed until the common day is gone.

            ![](fig:map)

            The supposition reverses that premise. If what men want is room in the parks and carriages, which are now "suffocating," then each man who goes to work improves the holiday for those who keep it. The next man will demand a larger premium instead of a smaller one. The owners are in the same position, since every sale raises the price at which the others will part with what they hold.
          wrong:
            A: Here each choice draws others after it by serving as evidence. In the supposed town, each sale makes others less willing to follow.
            C: This parallels the author's own account, in which each departure worsens things for the rest. The supposition reverses that effect.
            D: Nothing in the supposition involves collusion. The terms change because of what other workmen freely do.
          skill: Change the premise as directed, rerun the author's mechanism, and check the direction of the effect.
          evidence:
            - as it grows emptier, the next man will part with it for less
            - now suffocating on one day and deserted on six
      - id: cars-rest-day-5
        topic: Social sciences
        skill: 2
        stem: 'The author''s observation that none of the employers "mentioned it as an inconvenience" serves to:'
        choices:
          A: concede that one of his fears has little testimony behind it.
          B: turn his opponents' own witnesses against their figures.
          C: hint at a motive that he is not prepared to allege outright.
          D: show that a harm can be real although no one intends it.
        answer: C
        explanation:
          takeaway: A writer can disclaim an accusation while supplying the fact that invites the reader to make it.
          reasoning: |
            The author has just pointed out that under rotation the workers in a mill could never all meet to discuss wages. That would weaken them in bargaining and so favor their employers. He then says, "I do not say that this was designed."

            ![](fig:map)

            The next sentence takes back much of the disclaimer. "I observe only" introduces the fact that no employer complained of this effect, and the dry word "inconvenience" reminds us that for them it would be the opposite. He keeps within what he can prove, as an official dissent must, while leaving the reader to suspect that the scheme's backers welcome the result.
          wrong:
            A: The employers' silence is offered as telling, not reassuring. They are the people who would benefit.
            B: He disputes none of the Report's figures. The remark concerns who would benefit if the hands could never meet.
            D: He declines to say that the harm was designed, but does not say that it was not. The employers' silence is cited to keep the suspicion alive.
          skill: 'Attend to tone: understatement after a disclaimer often carries the real charge.'
          evidence:
            - I do not say that this was designed.
            - none mentioned it as an inconvenience
      - id: cars-rest-day-6
        topic: Social sciences
        skill: 1
        stem: 'The "misfortune" mentioned in the final sentence is that of:'
        choices:
          A: having fewer days of rest than others have.
          B: being poorly paid for work that others rely on.
          C: having to wait on people of one's own class.
          D: being at leisure only while others are at work.
        answer: D
        explanation:
          takeaway: To fix what a phrase refers to, find the meaning that fits everything the sentence says about it.
          reasoning: |
            A common holiday needs some people, such as engine drivers, to work through it. They must take their rest at another time, and the author calls their lot "solitary." He admits that they are the victims of his principle.

            ![](fig:week)

            The last sentence says that the Report would extend their misfortune to the entire population. So the misfortune must be something that rotation would impose on all. Rotation does not cut anyone's days of rest or wages. It does give each person a free day on which most other people are working, which is precisely the driver's situation now.
          wrong:
            A: The driver is not said to get fewer days, and rotation would give everyone more of them.
            B: The author wants such workers well paid, but rotation would not extend low pay to everyone.
            C: Their lot is called solitary, not humiliating, and rotation would not make everyone a servant.
          skill: Check a candidate meaning against both groups to which the author applies it.
          evidence:
            - the more solitary is the lot of the few who wait upon them
            - to extend it to the entire population
