format: 1
section: PsychSoc

figures:
  appraisal-tree:
    caption: Primary appraisal weighs the stakes. Secondary appraisal weighs the resources for coping with them.
    alt: An event with nothing at stake causes no stress. If something is at stake, sufficient resources lead to challenge and insufficient resources lead to threat.
    dot: |
      digraph { p [label="Primary appraisal\nIs anything at stake?", fillcolor="@blueWash"]; n [label="No stress"]; s [label="Secondary appraisal\nCan I cope?", fillcolor="@orangeWash"]; c [label="Challenge", fillcolor="@greenWash"]; t [label="Threat", fillcolor="@redWash"]; p -> n [label="  no"]; p -> s [label="  yes"]; s -> c [label="  yes"]; s -> t [label="  no"]; }
  two-factor:
    caption: One state of arousal can accompany two emotions. The two-factor theory predicts this, but the James–Lange theory does not allow it.
    alt: The same racing heart leads to anxiety when labeled as falling apart, and to excitement when labeled as getting ready.
    dot: |
      digraph { a [label="Same arousal\n(racing heart)", fillcolor="@blueWash"]; x [label="Label:\n“I am falling apart”"]; y [label="Label:\n“I am getting ready”"]; f [label="Anxiety", fillcolor="@redWash"]; e [label="Excitement", fillcolor="@greenWash"]; a -> {x y}; x -> f; y -> e; }
  stress-axes:
    caption: The neural route acts in seconds. The hormonal relay takes many minutes to reach its peak.
    alt: The hypothalamus drives sympathetic nerves and the adrenal medulla to release epinephrine. It also uses CRH and pituitary ACTH to make the adrenal cortex release cortisol.
    dot: |
      digraph { h [label="Hypothalamus"]; node [fillcolor="@blueWash"]; s [label="Sympathetic\nneurons"]; m [label="Adrenal medulla"]; e [label="Epinephrine\n(seconds)"]; node [fillcolor="@orangeWash"]; p [label="Anterior\npituitary"]; c [label="Adrenal cortex"]; o [label="Cortisol\n(minutes)"]; h -> s [label=" impulses  "]; s -> m [label="  acetylcholine"]; m -> e; h -> p [label="  CRH"]; p -> c [label="  ACTH"]; c -> o; }
  inverted-u:
    caption: Performance peaks at moderate arousal, and the peak comes at lower arousal for a harder task.
    alt: Two inverted U curves. The difficult task peaks to the left of the easy task. At a marked high level of arousal the easy task is near its peak and the difficult task has declined.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <path d="M30 15V175H330" fill="none" stroke="@muted"/><text transform="translate(18 95) rotate(-90)">Performance →</text><text x="180" y="196">Arousal →</text>
      <path d="M38 170Q135-30 232 170" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M100 170Q212-85 324 170" fill="none" stroke="@blue" stroke-width="2.5"/>
      <path d="M212 43V175" stroke="@muted" stroke-dasharray="4 3"/><circle cx="212" cy="43" r="4" fill="@blue"/><circle cx="212" cy="133" r="4" fill="@orange"/>
      <text x="96" y="58" fill="@orange">Difficult, new task</text><text x="244" y="104" fill="@muted">Same</text><text x="244" y="119" fill="@muted">arousal</text><text x="222" y="28" fill="@blue">Easy, practiced task</text></svg>

passages:
  - id: ps-arousal-reappraisal
    body: |
      People who are about to be evaluated are often advised to calm down, but autonomic arousal is difficult to reduce at will. An alternative is to change what the arousal is taken to mean.

      Researchers told 90 undergraduates that they would give an unrehearsed speech on an unfamiliar topic before two judges. Each was randomly assigned to one of three groups. The reappraisal group read that a pounding heart is a sign that the body is preparing to perform well. The suppression group was told to behave so that an observer could not tell what they were feeling. The control group read a neutral description of the building.

      Just before speaking, participants rated their agreement with two statements on scales from 1 to 7: “A great deal depends on how this speech goes” (stakes) and “I have what it takes to handle this speech” (resources). Heart rate was recorded continuously. Afterward, participants used the same scales to rate the anxiety and excitement that they had felt. Group means are shown in Table 1.

      | Measure | Control | Reappraisal | Suppression |
      | --- | --: | --: | --: |
      | Stakes | 5.6 | 5.5 | 5.7 |
      | Resources | 3.4 | 5.1† | 3.3 |
      | Heart rate rise (beats/min) | 24 | 25 | 32† |
      | Anxiety | 5.2 | 3.5† | 5.3 |
      | Excitement | 2.6 | 4.8† | 2.4 |

      **Table 1** Responses to the speech task († differs from control, *p* < 0.05)

      Saliva was sampled at 10-minute intervals. In all three groups, heart rate peaked in the first minute of the speech and returned to baseline within 5 minutes of its end. In contrast, the salivary concentration of a stress-related steroid hormone peaked about 25 minutes after the speech began and remained elevated for nearly an hour. All sessions were held in the afternoon because this hormone is normally highest shortly after waking.
    questions:
      - id: ps-arousal-reappraisal-1
        topic: 6C
        skill: 4
        stem: A fourth group reads different instructions and gives mean ratings of 6.7 and 3.3, respectively, to the two statements presented before the speech. If differences greater than 0.5 are significant, these instructions altered which judgment in the cognitive appraisal theory of stress?
        choices:
          A: Secondary appraisal, by making the speech seem less manageable
          B: Secondary appraisal, by making the speech seem more manageable
          C: Primary appraisal, by making the speech seem less important
          D: Primary appraisal, by making the speech seem more important
        answer: D
        explanation:
          takeaway: '**Primary appraisal** judges how much is at stake. Secondary appraisal judges whether one can cope, and either can change without the other.'
          reasoning: |
            In the cognitive appraisal theory, stress depends on two judgments. Primary appraisal asks whether an event matters, which is what the stakes statement measures. Secondary appraisal asks whether one can handle it, which is what the resources statement measures.

            ![](fig:appraisal-tree)

            The effect of any instructions is found by comparison with the control group. The fourth group’s stakes rating is 6.7 − 5.6 = 1.1 points higher, a significant difference. Its resources rating is only 3.4 − 3.3 = 0.1 point lower, which is not significant. The instructions therefore made the speech seem more important without detectably changing how manageable it seemed.
          wrong:
            A: A resources rating of 3.3 is low beside the reappraisal group’s 5.1, but the baseline is the control group’s 3.4.
            B: This describes the reappraisal group, whose resources rating was 5.1. The fourth group’s did not rise.
            C: This would require a stakes rating below the control group’s 5.6. The rating of 3.3 belongs to the resources statement.
          skill: Match each rating to the construct that it measures, then compare it with the control column.
          evidence:
            - Table 1
            - A great deal depends on how this speech goes
      - id: ps-arousal-reappraisal-2
        topic: 6C
        skill: 2
        stem: Assume that heart rate reflects participants’ entire pattern of autonomic activity. Which account of emotion has the most difficulty explaining the comparison between the reappraisal and control groups?
        choices:
          A: The Schachter–Singer theory, in which emotion follows from how arousal is labeled
          B: The James–Lange theory, in which each emotion follows from its own bodily pattern
          C: The facial feedback hypothesis, in which emotion follows from expression
          D: The Cannon–Bard theory, in which emotion arises without any reading of bodily signals
        answer: B
        explanation:
          takeaway: The **James–Lange theory** requires different emotions to arise from different bodily states. Different feelings with the same arousal count against it.
          reasoning: |
            The James–Lange theory holds that an emotion is the perception of a particular pattern of bodily change. Two groups in the same bodily state should therefore feel the same thing.

            In Table 1, heart rate rose by 24 beats/min in the control group and 25 in the reappraisal group, a difference that was not significant. Yet the reappraisal group felt less anxiety (3.5 versus 5.2) and more excitement (4.8 versus 2.6).

            ![](fig:two-factor)

            One state of arousal thus accompanied two emotions. Something other than the bodily pattern, such as the meaning given to it, must have decided which was felt.
          wrong:
            A: This theory predicts the result. The groups had equal arousal, different labels for it and different emotions.
            C: Facial expressions were neither measured nor manipulated in these two groups, so the comparison does not test this account.
            D: If emotion does not depend on reading the body, feelings are free to differ while arousal stays the same.
          skill: Work out what each theory forbids, then look for that pattern in the data.
          evidence: [ Table 1, a pounding heart is a sign that the body is preparing to perform well ]
      - id: ps-arousal-reappraisal-3
        topic: 7A
        skill: 1
        stem: A hormone that reinforces the response that peaked in the first minute of the speech is released most directly in response to which signal?
        choices:
          A: ACTH acting on the adrenal cortex
          B: CRH acting on the anterior pituitary
          C: LH acting on the gonads
          D: Acetylcholine acting on the adrenal medulla
        answer: D
        explanation:
          takeaway: Sympathetic neurons release **acetylcholine onto the adrenal medulla**, which secretes epinephrine within seconds. Cortisol follows many minutes later.
          reasoning: |
            The response that peaked in the first minute was the rise in heart rate. Only the neural arm of the stress response is that fast. Preganglionic sympathetic neurons run directly to the adrenal medulla and release acetylcholine there. The medulla then secretes epinephrine, which adds to the effect of sympathetic nerves on the heart.

            ![](fig:stress-axes)

            The other arm is a relay of hormones: CRH, then ACTH, then cortisol. Each must travel in the blood, and cortisol must be synthesized on demand. That slower route accounts for the salivary steroid, which did not peak until about 25 minutes after the speech began.
          wrong:
            A: This signal releases cortisol, the salivary steroid, which peaked long after heart rate did.
            B: CRH releases ACTH, the middle step of the slow route. ACTH acts on the adrenal cortex, not the heart.
            C: LH stimulates the secretion of sex steroids, which do not produce the immediate cardiac response to a stressor.
          skill: Use the timing of a response to decide between a neural route and a hormonal relay.
          evidence:
            - heart rate peaked in the first minute of the speech
      - id: ps-arousal-reappraisal-4
        topic: 6C
        skill: 2
        stem: Suppose that the control group’s level of arousal is optimal for a simple, well-practiced task. A fourth group is slightly less aroused, both during that task and during the speech. According to the Yerkes–Dodson law, how would the fourth group most likely perform relative to the control group?
        choices:
          A: Better on the speech, but worse on the simple task
          B: Worse on the speech, and worse still on the simple task
          C: Better on the speech, and as well or better on the simple task
          D: Worse on the speech, but as well or better on the simple task
        answer: A
        explanation:
          takeaway: The best level of arousal is **lower for a difficult task** than for an easy one, so one change in arousal can help the first and hurt the second.
          reasoning: |
            The Yerkes–Dodson law relates performance to arousal by an inverted U whose peak depends on the task. An unrehearsed speech on an unfamiliar topic is difficult, so its peak lies at lower arousal than the peak for a well-practiced task.

            ![](fig:inverted-u)

            The control group sits at the peak of the easy curve, which places it on the falling side of the difficult curve. A slightly calmer group lies a little to the left on both. It moves toward the peak for the speech and performs better, but it moves away from the peak for the simple task and performs somewhat worse.
          wrong:
            B: This assumes that the two tasks share one optimum. The control group is above the optimum for the speech.
            C: The control group is already at the optimum for the simple task, so less arousal lowers performance on it.
            D: This reverses the curves. It would follow if difficult tasks needed more arousal than easy ones.
          skill: Place the comparison group on both curves first, then move in the direction that the stem describes.
          evidence:
            - an unrehearsed speech on an unfamiliar topic
