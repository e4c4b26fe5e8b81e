format: 1
section: PsychSoc

figures:
  appraisal-tree:
    caption: Primary appraisal weighs the stakes. Secondary appraisal weighs the resources for coping with them.
    alt: An event with nothing at stake causes no stress. If something is at stake, sufficient resources lead to challenge and insufficient resources lead to threat.
    dot: |
      digraph { p [label="Primary appraisal\nIs anything at stake?", fillcolor="@blueWash"]; n [label="No stress"]; s [label="Secondary appraisal\nCan I cope?", fillcolor="@orangeWash"]; c [label="Challenge", fillcolor="@greenWash"]; t [label="Threat", fillcolor="@redWash"]; p -> n [label="  no"]; p -> s [label="  yes"]; s -> c [label="  yes"]; s -> t [label="  no"]; }
  two-factor:
    caption: In the two-factor theory, arousal sets the intensity of an emotion and its interpretation decides which emotion it is.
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
        stem: In terms of the cognitive appraisal theory of stress, Table 1 indicates that the reappraisal instructions altered which judgment?
        choices:
          A: Primary appraisal, by making the speech seem less important
          B: Primary appraisal, by making the speech seem more important
          C: Secondary appraisal, by making the speech seem less manageable
          D: Secondary appraisal, by making the speech seem more manageable
        answer: D
        explanation:
          takeaway: Primary appraisal asks what is at stake. **Secondary appraisal** asks whether one has the resources to cope.
          reasoning: |
            Appraisal theory holds that stress depends on two judgments about an event. In primary appraisal, a person decides whether the event matters to his or her well-being. In secondary appraisal, the person weighs the abilities and support available for dealing with it.

            ![](fig:appraisal-tree)

            The stakes item measures the first judgment, and the resources item measures the second. In Table 1, the reappraisal group rated the stakes about as high as the control group did (5.5 and 5.6), but rated their resources significantly higher (5.1 against 3.4). They still believed that the speech mattered. What changed was their belief that they could handle it, which is secondary appraisal.
          wrong:
            A: Importance is a primary appraisal, but the stakes rating did not differ significantly from control.
            B: Greater excitement might suggest higher stakes, but the stakes rating was 5.5, against 5.6 in the control group.
            C: This names the right judgment but reverses the scale. A higher resources rating means greater confidence in coping.
          skill: Find the row with a significant difference, then translate that measure into the construct it represents.
          evidence: [Table 1, I have what it takes to handle this speech]
      - id: ps-arousal-reappraisal-2
        topic: 6C
        skill: 2
        stem: Assume that heart rate reflects participants’ overall bodily state. The comparison between the reappraisal and control groups best supports which account of emotion?
        choices:
          A: The James–Lange theory, in which each emotion follows from its own bodily pattern
          B: The Schachter–Singer theory, in which emotion follows from how arousal is labeled
          C: The Cannon–Bard theory, in which emotion arises without any reading of bodily signals
          D: The facial feedback hypothesis, in which emotion follows from expression
        answer: B
        explanation:
          takeaway: In the **Schachter–Singer two-factor theory**, the same arousal can become different emotions depending on how it is interpreted.
          reasoning: |
            The two-factor theory says that an emotion requires physiological arousal and a cognitive label for that arousal. Its distinctive prediction is that changing the label, while leaving the body alone, will change the emotion.

            ![](fig:two-factor)

            The reappraisal and control groups provide that test. Their heart rates rose by nearly the same amount (25 and 24 beats/min), so arousal was constant. The reappraisal group, however, had been given a different explanation for a pounding heart. They reported significantly less anxiety (3.5 against 5.2) and more excitement (4.8 against 2.6). Equal arousal with a different interpretation produced a different feeling.
          wrong:
            A: If each emotion had its own bodily pattern, groups in the same bodily state should have felt the same emotion.
            C: If feelings did not draw on bodily signals, changing the meaning of a pounding heart should not have changed them.
            D: Facial expression was neither manipulated nor measured in these two groups.
          skill: Work out what each theory predicts when arousal is held constant, and compare the predictions with the data.
          evidence: [Table 1, a pounding heart is a sign that the body is preparing to perform well]
      - id: ps-arousal-reappraisal-3
        topic: 7A
        skill: 1
        stem: The hormone measured in saliva is released most directly in response to which signal?
        choices:
          A: Acetylcholine acting on the adrenal medulla
          B: LH acting on the gonads
          C: CRH acting on the anterior pituitary
          D: ACTH acting on the adrenal cortex
        answer: D
        explanation:
          takeaway: In the **HPA axis**, hypothalamic CRH releases pituitary ACTH, which makes the adrenal cortex secrete cortisol.
          reasoning: |
            A stressor activates two pathways. Sympathetic nerves act within seconds, speeding the heart and prompting the adrenal medulla to release stored epinephrine. The hypothalamic–pituitary–adrenal (HPA) axis is slower because each signal must travel in the blood and its final product is synthesized on demand.

            ![](fig:stress-axes)

            The hormone in the passage is a steroid, peaks about 25 minutes after the stressor begins and is normally highest in the morning. All three clues identify cortisol. The hypothalamus secretes corticotropin-releasing hormone (CRH), the anterior pituitary responds with adrenocorticotropic hormone (ACTH), and ACTH stimulates the adrenal cortex. The last of these steps is the direct trigger.
          wrong:
            A: This releases epinephrine, a fast-acting catecholamine, whereas the measured hormone is a slow steroid.
            B: This releases sex steroids. Testosterone also peaks in the morning, but it is not the product of the stress axis.
            C: This is one step too early. It releases ACTH, a peptide, which must then reach the adrenal gland.
          skill: Identify the hormone from its chemistry and time course, then recall the pathway that controls it.
          evidence: [a stress-related steroid hormone peaked about 25 minutes after the speech began]
      - id: ps-arousal-reappraisal-4
        topic: 6C
        skill: 2
        stem: Suppose that the control group’s arousal was optimal for the speech, and that each group was just as aroused during a simple, well-practiced task. According to the Yerkes–Dodson law, how would the suppression group most likely perform relative to the control group?
        choices:
          A: Worse on the speech, but as well or better on the simple task
          B: Better on the speech, and as well or better on the simple task
          C: Worse on the speech, and worse still on the simple task
          D: Better on the speech, but worse on the simple task
        answer: A
        explanation:
          takeaway: By the **Yerkes–Dodson law**, performance peaks at an intermediate level of arousal, and that level is higher for simple tasks than for difficult ones.
          reasoning: |
            Performance plotted against arousal forms an inverted U. Too little arousal leaves a person inattentive, while too much narrows attention and disrupts working memory. Difficult or unfamiliar tasks depend heavily on working memory, so they peak at lower arousal than simple or well-practiced tasks do.

            ![](fig:inverted-u)

            Table 1 shows that suppression raised arousal: heart rate rose by 32 beats/min, against 24 in the control group. If the control level was already optimal for an unrehearsed speech, the extra arousal pushes the suppression group down the far side of that curve. The peak for a simple task lies farther to the right, so the same increase should leave performance intact or improve it.
          wrong:
            B: This assumes that more arousal always helps. Any departure from the optimum lowers performance on the speech.
            C: This makes the simple task the more vulnerable one, but simple tasks tolerate higher arousal.
            D: This assumes that hiding emotion lowered arousal and that calmer is better for the speech. Heart rate rose, and control was already optimal.
          skill: Use the table to place each group on the arousal axis, then read off a prediction from each curve.
          evidence: [Table 1, an unrehearsed speech on an unfamiliar topic]
