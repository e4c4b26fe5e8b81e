format: 1
section: PsychSoc

figures:
  stage-steps:
    caption: Each of Piaget’s stages adds abilities. Passing conservation but failing systematic testing places a child on the third step.
    alt: 'Four rising steps: sensorimotor with object permanence, preoperational with pretend play, concrete operational with conservation and ordering, and formal operational with hypothetical reasoning.'
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <rect x="138" y="6" width="196" height="44" rx="4" fill="@grayWash"/><text x="236" y="24" font-weight="600">Formal operational, 12+</text><text x="236" y="41">hypotheses, controlled tests</text>
      <rect x="94" y="54" width="196" height="44" rx="4" fill="@orangeWash" stroke="@orange"/><text x="192" y="72" font-weight="600">Concrete operational, 7–11</text><text x="192" y="89">conservation, ordering</text>
      <rect x="50" y="102" width="196" height="44" rx="4" fill="@grayWash"/><text x="148" y="120" font-weight="600">Preoperational, 2–7</text><text x="148" y="137">symbols, pretend play</text>
      <rect x="6" y="150" width="196" height="44" rx="4" fill="@grayWash"/><text x="104" y="168" font-weight="600">Sensorimotor, 0–2</text><text x="104" y="185">object permanence</text>
      <path d="M14 120L100 22M92 25L100 22L98 30" fill="none" stroke="@muted" stroke-width="2"/>
      <text x="36" y="62">Age</text>
      </svg>
  proximal-zones:
    caption: The zone of proximal development is the span between working alone and working with help.
    alt: Bars run from level 3 to 7 for W, 6 to 7 for X, 2 to 3 for Y and 7 to 9 for Z.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="16" y="46" font-weight="600">W</text><rect x="32" y="32" width="87" height="20" rx="4" fill="@blueWash" stroke="@blue"/><rect x="119" y="32" width="116" height="20" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="16" y="74" font-weight="600">X</text><rect x="32" y="60" width="174" height="20" rx="4" fill="@blueWash" stroke="@blue"/><rect x="206" y="60" width="29" height="20" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="16" y="102" font-weight="600">Y</text><rect x="32" y="88" width="58" height="20" rx="4" fill="@blueWash" stroke="@blue"/><rect x="90" y="88" width="29" height="20" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="16" y="130" font-weight="600">Z</text><rect x="32" y="116" width="203" height="20" rx="4" fill="@blueWash" stroke="@blue"/><rect x="235" y="116" width="58" height="20" rx="4" fill="@orangeWash" stroke="@orange"/>
      <rect x="32" y="6" width="12" height="12" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="50" y="16" text-anchor="start">Alone</text>
      <rect x="110" y="6" width="12" height="12" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="128" y="16" text-anchor="start">Only with hints</text>
      <path d="M32 146H322" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text x="32" y="162">0</text><text x="90" y="162">2</text><text x="148" y="162">4</text><text x="206" y="162">6</text><text x="264" y="162">8</text><text x="322" y="162">10</text>
      <text x="177" y="182">Puzzle level</text>
      </svg>
  cohort-lines:
    caption: A cross-sectional study cuts across birth cohorts. A longitudinal study follows one of them.
    alt: Age rises with calendar year along three diagonal lines, one per cohort. A vertical slice meets each cohort at a different age.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <path d="M34 8V165H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 87) rotate(-90)">Age</text><text x="183" y="183">Calendar year</text>
      <path d="M50 165L215 25M110 165L275 25" fill="none" stroke="@muted" stroke-width="2"/>
      <path d="M170 165L325 34" fill="none" stroke="@blue" stroke-width="3"/>
      <path d="M200 22V165" fill="none" stroke="@orange" stroke-width="2" stroke-dasharray="4 4"/>
      <circle cx="200" cy="38" r="5" fill="@orangeWash" stroke="@orange"/>
      <circle cx="200" cy="89" r="5" fill="@orangeWash" stroke="@orange"/>
      <circle cx="200" cy="140" r="5" fill="@orangeWash" stroke="@orange"/>
      <text x="115" y="26" fill="@orange">Cross-sectional:</text><text x="115" y="41" fill="@orange">three cohorts</text>
      <text x="284" y="120" fill="@blue">Longitudinal:</text><text x="284" y="135" fill="@blue">one cohort</text>
      </svg>
  role-taking:
    caption: In Mead’s account, the self grows as a child takes the viewpoint of no one, then one person, then a whole group.
    alt: In the preparatory stage the child stands alone and copies. In the play stage the child takes one other person’s role. In the game stage the child relates to a connected set of roles.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <text x="55" y="16" font-weight="600">Preparatory</text>
      <text x="168" y="16" font-weight="600">Play</text>
      <text x="283" y="16" font-weight="600">Game</text>
      <path d="M168 105V50" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M283 105L248 58L283 40L318 58L283 105V40M248 58H318" fill="none" stroke="@muted" stroke-width="1.5"/>
      <circle cx="55" cy="105" r="20" fill="@blueWash" stroke="@blue"/><text x="55" y="109">Child</text>
      <circle cx="168" cy="105" r="20" fill="@blueWash" stroke="@blue"/><text x="168" y="109">Child</text>
      <circle cx="283" cy="105" r="20" fill="@blueWash" stroke="@blue"/><text x="283" y="109">Child</text>
      <circle cx="168" cy="48" r="12" fill="@orangeWash" stroke="@orange"/>
      <circle cx="248" cy="58" r="10" fill="@grayWash" stroke="@muted"/>
      <circle cx="283" cy="40" r="10" fill="@grayWash" stroke="@muted"/>
      <circle cx="318" cy="58" r="10" fill="@grayWash" stroke="@muted"/>
      <text x="55" y="148">Copies</text><text x="55" y="163">gestures</text>
      <text x="168" y="148">One significant</text><text x="168" y="163">other</text>
      <text x="283" y="148">Generalized</text><text x="283" y="163">other</text>
      </svg>
  reunion-curves:
    caption: Secure and resistant infants may both protest a separation. The reunion tells them apart.
    alt: Schematic of visible distress. It rises during separation and falls quickly at reunion in secure infants, stays high in resistant infants, and is low throughout in avoidant infants.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="12" text-anchor="middle">
      <rect x="120" y="8" width="100" height="150" rx="4" fill="@grayWash"/>
      <path d="M34 8V158H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 83) rotate(-90)">Visible distress</text>
      <path d="M38 118H110Q135 30 170 30H328" fill="none" stroke="@violet" stroke-width="2"/>
      <path d="M38 134H112Q140 52 175 52H220Q236 122 270 122H328" fill="none" stroke="@orange" stroke-width="3"/>
      <path d="M38 150H328" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="290" y="22">Resistant</text>
      <text x="296" y="114" font-weight="600">Secure</text>
      <text x="172" y="142">Avoidant</text>
      <text x="76" y="176">Together</text>
      <text x="170" y="176">Separation</text>
      <text x="275" y="176">Reunion</text>
      </svg>

passages:
  - id: ps-child-development
    body: |
      Some theories of development emphasize what children discover by acting on objects, and others emphasize what they acquire from people. To compare these influences, researchers tested 4-year-olds, 8-year-olds and 12-year-olds from one town. Each child attended a single session, and all sessions took place in the same month.

      In Task 1, children watched one of two identical balls of clay being flattened and judged whether the two pieces still contained the same amount. In Task 2, they were given ramps and balls that differed in several ways and were asked to find out what determines how far a ball rolls. To pass, they had to propose possible causes and vary one at a time. Pass rates on both tasks rose with age, which the researchers attributed to maturation.

      In Task 3, children attempted pattern puzzles graded from level 1 (easiest) to level 10. They worked first alone and then with an adult who offered hints but never touched the pieces. Table 1 shows the results for four of the 8-year-olds.

      | Child | Alone | With hints |
      | --- | --: | --: |
      | W | 3 | 7 |
      | X | 6 | 7 |
      | Y | 2 | 3 |
      | Z | 7 | 9 |

      **Table 1** Highest puzzle level completed

      The session ended with free play. One 4-year-old put a doll to bed, announced, “I’m the mommy,” and told it, “I know you aren’t sleepy, but I need you to rest.” Invited to join a team game, she could not keep track of what the other players expected of her.

      This child had also been observed in an unrelated study at 14 months of age. According to those records, she had cried hard and stopped playing when her mother left the room, and a stranger had been unable to console her. When her mother returned, she had clung to her briefly and then gone back to the toys.
    questions:
      - id: ps-child-development-1
        topic: 6B
        skill: 2
        stem: A child passes Task 1 but fails Task 2. According to Piaget, which ability did this child most likely acquire most recently?
        choices:
          A: Searching for a toy that has been hidden
          B: Using one object to stand for another
          C: Reasoning about a purely abstract premise
          D: Arranging a set of sticks in order of length
        answer: D
        explanation:
          takeaway: Children in the **concrete operational** stage can conserve, classify and order real objects, but do not yet test hypotheses systematically.
          reasoning: |
            Task 1 tests conservation, the understanding that an amount stays the same when its shape changes. Passing it shows that a child has reached at least the concrete operational stage. Task 2 requires generating hypotheses and isolating variables, which is formal operational reasoning. A child who passes the first and fails the second is therefore concrete operational.

            ![](fig:stage-steps)

            The most recently acquired ability should belong to that same stage. Seriation, or putting objects in order along a dimension, does. Like conservation, it requires holding two relations in mind at once, since each stick is longer than one neighbor and shorter than the other.
          wrong:
            A: Object permanence develops in the sensorimotor stage, two stages earlier.
            B: Symbolic play marks the preoperational stage, which a child who conserves has already left.
            C: This belongs to the formal operational stage, which failure on Task 2 suggests has not been reached.
          skill: Use a pass and a failure to bracket the stage, then find another ability from that stage.
          evidence:
            - judged whether the two pieces still contained the same amount
            - they had to propose possible causes and vary one at a time
      - id: ps-child-development-2
        topic: 6B
        skill: 2
        stem: Which child in Table 1 shows the widest zone of proximal development for the puzzles?
        choices:
          A: Child W
          B: Child X
          C: Child Y
          D: Child Z
        answer: A
        explanation:
          takeaway: The **zone of proximal development** is the range of tasks that a learner cannot yet do alone but can do with guidance.
          reasoning: |
            Vygotsky argued that abilities appear first in cooperation with a more skilled partner and only later in independent work. A test taken alone shows what has already developed. The additional distance that a child can travel with help shows what is developing now.

            ![](fig:proximal-zones)

            The width of the zone is the assisted level minus the unassisted level. That is 7 − 3 = 4 levels for W, 7 − 6 = 1 for X, 3 − 2 = 1 for Y and 9 − 7 = 2 for Z. Child W has the widest zone, despite a modest score when working alone.
          wrong:
            B: X reaches the same level with hints as W does, but could already complete level 6 alone.
            C: Y has the most levels left to learn, but most of them are out of reach even with help.
            D: Z has the highest scores, but the zone is the difference between them, which is only 2 levels.
          skill: Turn the concept into a quantity, here a difference between columns, before comparing the cases.
          evidence:
            - Table 1
      - id: ps-child-development-3
        topic: 6B
        skill: 3
        stem: Suppose that the researchers had instead given Tasks 1 and 2 to a random sample of the town’s 4-year-olds every six months until age 12, obtaining complete records for every child. Which factor would most threaten their explanation of a rise in pass rates?
        choices:
          A: Changes over the years in early schooling
          B: Regression of extreme scores toward the mean
          C: Selective dropout of the weaker performers
          D: Practice gained from repeated testing
        answer: D
        explanation:
          takeaway: A longitudinal design removes differences between cohorts but introduces **practice effects**, because age and experience with the test increase together.
          reasoning: |
            The researchers attribute rising pass rates to maturation. Their actual study was cross-sectional: each child was tested once, so the age groups differed in birth cohort but not in familiarity with the tasks.

            ![](fig:cohort-lines)

            The proposed study is longitudinal. It follows one cohort, so the children compared at different ages share the same early history. However, a 12-year-old would have met the clay and the ramps many times before. Improvement could then reflect learning about these particular tasks and not general cognitive growth. Testing a fresh sample from the same cohort at each age would help to separate the two explanations.
          wrong:
            A: This cohort effect threatens the original design. Children born in the same year pass through early schooling in the same period.
            B: Regression matters when participants are chosen for extreme scores. These children were sampled at random.
            C: Attrition often biases longitudinal studies, but this one has complete records for every child.
          skill: Name the design, list its usual weaknesses, and remove those that the stated procedure rules out.
          evidence:
            - Pass rates on both tasks rose with age, which the researchers attributed to maturation.
      - id: ps-child-development-4
        topic: 8A
        skill: 1
        stem: 'In Mead’s theory of the self, the 4-year-old’s behavior during free play is best described as:'
        choices:
          A: adopting the viewpoint of the generalized other.
          B: imitating gestures without grasping their meaning.
          C: expressing the “I” without any influence of the “me.”
          D: taking the role of a significant other.
        answer: D
        explanation:
          takeaway: In Mead’s **play stage**, a child takes the role of one particular person at a time. The generalized other comes later, in the game stage.
          reasoning: |
            Mead held that a self develops as a child learns to see things from other people’s positions. Very young children merely copy actions. In the play stage, they act out the part of a specific, important person. In the game stage, they can hold many interlocking roles in mind and grasp what the group as a whole expects.

            ![](fig:role-taking)

            The girl speaks as a mother would and even gives a mother’s reasons, so she has moved beyond copying. She cannot yet track the expectations of several teammates. Taking one role but not many places her in the play stage.
          wrong:
            A: This requires coordinating the expectations of a whole group, which she could not do in the team game.
            B: That is the preparatory stage. She names the role and speaks from its point of view.
            C: The “me” consists of attitudes taken over from others, and she is voicing a parent’s attitude.
          skill: Use both what the child can do and what she cannot do to identify the stage.
          evidence:
            - I’m the mommy
            - she could not keep track of what the other players expected of her
      - id: ps-child-development-5
        topic: 7A
        skill: 1
        stem: The records made when the child was 14 months old are most consistent with which attachment pattern?
        choices:
          A: Avoidant
          B: Resistant
          C: Disorganized
          D: Secure
        answer: D
        explanation:
          takeaway: Attachment is classified mainly by the **reunion**. A secure infant seeks the caregiver, is comforted and returns to exploring.
          reasoning: |
            A securely attached infant uses the caregiver as a base from which to explore and as a source of comfort when frightened. Such an infant may be very upset by a separation and usually prefers the caregiver to a stranger. The amount of crying therefore says little by itself.

            ![](fig:reunion-curves)

            What distinguishes the patterns is whether the caregiver’s return resolves the distress. This child sought contact, needed it only briefly and then resumed playing. Her mother’s presence was enough to restore her confidence, which is the defining sign of secure attachment.
          wrong:
            A: Avoidant infants show little distress at separation and ignore the parent at reunion.
            B: Intense crying alone does not show resistance. Resistant infants remain upset or angry after the parent returns.
            C: Disorganized infants freeze or act in contradictory ways at reunion. Her approach was direct and effective.
          skill: Recall which part of the observation defines the categories, and give less weight to the most dramatic part.
          evidence:
            - she had clung to her briefly and then gone back to the toys
