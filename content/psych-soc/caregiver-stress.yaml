format: 1
section: PsychSoc

figures:
  two-models:
    caption: Buffering predicts lines that spread apart under stress. A direct effect predicts parallel lines, as found here.
    alt: Two schematic graphs of healing time. Under buffering, low and high support differ only among caregivers. Under a direct effect, they differ equally in both groups.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="100" y="16" font-weight="600">Buffering</text>
      <text x="262" y="16" font-weight="600">Direct effect</text>
      <text transform="translate(14 90) rotate(-90)">Days to heal</text>
      <path d="M26 26V145H170M190 26V145H334" fill="none" stroke="@muted" stroke-width="1.5"/>
      <path d="M50 118L145 45M214 98L309 45" fill="none" stroke="@orange" stroke-width="3"/>
      <path d="M50 124L145 112M214 130L309 77" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="54" y="161">Control</text>
      <text x="138" y="161">Caregiver</text>
      <text x="218" y="161">Control</text>
      <text x="302" y="161">Caregiver</text>
      <text x="115" y="183" fill="@orange">Low support</text>
      <text x="235" y="183" fill="@blue">High support</text>
      </svg>
  adaptation-curve:
    caption: In the general adaptation syndrome, the body holds a costly plateau before its defenses fail.
    alt: Ability to withstand the stressor dips during alarm, stays above normal during resistance and falls below normal during exhaustion.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <rect x="110" y="8" width="135" height="140" rx="4" fill="@orangeWash" stroke="@orange"/>
      <path d="M34 8V148H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 78) rotate(-90)">Ability to cope</text>
      <path d="M34 95H332" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="4 4"/>
      <path d="M36 95Q55 135 75 105T120 42H235Q275 42 325 138" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="178" y="110">Normal level</text>
      <text x="70" y="166">Alarm</text>
      <text x="178" y="166" font-weight="600">Resistance</text>
      <text x="290" y="166">Exhaustion</text>
      </svg>
  coping-targets:
    caption: Coping is classified by its target, not by how active or social it is.
    alt: A stressor leads to distress. Problem-focused coping acts on the stressor. Emotion-focused coping acts on the distress.
    dot: |
      digraph {
        p [label="Problem-focused\nhire help, plan,\nlearn a skill"];
        e [label="Emotion-focused\ndistract, reframe,\nconfide", fillcolor="@orangeWash"];
        s [label="Stressor", fillcolor="@blueWash"];
        d [label="Distress", fillcolor="@blueWash"];
        p -> s [label="  reduces"];
        e -> d [label="  reduces"];
        {rank=same s -> d};
      }
  life-questions:
    caption: Each of Erikson’s later stages poses its own question.
    alt: From adolescence to late life, the questions are who am I, can I share my life, what can I give the next generation, and was my life worthwhile.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <path d="M108 6L108 196M112 189L108 196L104 189" fill="none" stroke="@muted" stroke-width="2"/>
      <circle cx="108" cy="24" r="6" fill="@grayWash" stroke="@muted"/><text x="96" y="28" text-anchor="end">Adolescence</text><text x="124" y="22" text-anchor="start" font-weight="600">Identity</text><text x="124" y="38" text-anchor="start">Who am I?</text>
      <circle cx="108" cy="70" r="6" fill="@grayWash" stroke="@muted"/><text x="96" y="74" text-anchor="end">Early adulthood</text><text x="124" y="68" text-anchor="start" font-weight="600">Intimacy</text><text x="124" y="84" text-anchor="start">Can I share my life?</text>
      <circle cx="108" cy="116" r="6" fill="@grayWash" stroke="@muted"/><text x="96" y="120" text-anchor="end">Midlife</text><text x="124" y="114" text-anchor="start" font-weight="600">Generativity</text><text x="124" y="130" text-anchor="start">What can I give those who follow?</text>
      <circle cx="108" cy="162" r="6" fill="@orangeWash" stroke="@orange"/><text x="96" y="166" text-anchor="end">Late life</text><text x="124" y="160" text-anchor="start" font-weight="600">Integrity</text><text x="124" y="176" text-anchor="start">Was my life worthwhile?</text>
      </svg>

passages:
  - id: ps-caregiver-stress
    body: |
      Caring for a spouse with dementia is a stressor that can last for years. Prolonged stress suppresses parts of the immune response, including the inflammation that begins the repair of injured tissue. Supportive relationships are associated with better health, but researchers disagree about whether support matters mainly in times of stress or at all times.

      Investigators recruited 120 adults who had been caring for a spouse for at least a year and 120 controls of similar age, sex and income who had no caregiving duties. Participants were classified by questionnaire as having low or high social support. Each then received a small, standardized skin wound on the forearm, which was photographed until it had closed. Results are shown in Table 1. All differences of 4 days or more were statistically significant.

      | Group | Low support | High support |
      | --- | --: | --: |
      | Controls | 42 | 36 |
      | Caregivers | 52 | 46 |

      **Table 1** Mean number of days for the wound to heal

      The investigators also reviewed medical records and interviewed the caregivers about how they coped. Caregiver J recalled several days of shakiness, sleeplessness and a pounding heart after his wife’s diagnosis. Eighteen months later, those symptoms were gone. His cortisol level remained well above its earlier value, but he had not been ill and was managing the household effectively.

      Caregiver K said that the quiet evenings had changed what she thought about. “I keep going back over all of it, the places we lived and the chances we passed up. There are things I would have done differently. But it was our life, and on the whole I can say that it was a good one.”
    questions:
      - id: ps-caregiver-stress-1
        topic: 6C
        skill: 4
        stem: Which conclusion about social support and healing is best supported by Table 1?
        choices:
          A: Support is linked to a similar advantage in caregivers and controls.
          B: Support is linked to an advantage mainly in people under chronic stress.
          C: Support is linked to an advantage until chronic stress overwhelms it.
          D: Support accounts for the difference between caregivers and controls.
        answer: A
        explanation:
          takeaway: Support has a **direct effect** when its benefit is the same at every level of stress. It **buffers** stress when its benefit is greater under high stress.
          reasoning: |
            To see whether two factors interact, compute the effect of one at each level of the other. Among controls, high support is associated with healing that is 42 − 36 = 6 days faster. Among caregivers, the difference is 52 − 46 = 6 days. Both exceed the 4-day mark for significance, and they are equal.

            ![](fig:two-models)

            Caregiving likewise adds 10 days at either level of support. The data show two main effects and no interaction, which fits the view that support matters at all times. Because support was measured and not assigned, the result is an association and does not establish a cause.
          wrong:
            B: This is the buffering hypothesis, but controls showed the same 6-day advantage as caregivers.
            C: This predicts a smaller advantage in caregivers, but theirs was also 6 days.
            D: At the same level of support, caregivers still took 10 days longer to heal.
          skill: Compare the differences within each row to distinguish a main effect from an interaction.
          evidence:
            - Table 1
      - id: ps-caregiver-stress-2
        topic: 6C
        skill: 1
        stem: 'In terms of the general adaptation syndrome, Caregiver J’s condition at 18 months is best described as:'
        choices:
          A: a prolonged alarm reaction.
          B: the onset of exhaustion.
          C: a return to baseline.
          D: a period of resistance.
        answer: D
        explanation:
          takeaway: In the **resistance** stage of the general adaptation syndrome, a person functions well outwardly while stress hormones remain elevated.
          reasoning: |
            The general adaptation syndrome describes three stages of response to a lasting stressor. In alarm, the sympathetic nervous system mobilizes the body. In resistance, the acute symptoms subside while cortisol keeps energy available. In exhaustion, the cost of that effort catches up, and the person becomes prone to illness and collapse.

            ![](fig:adaptation-curve)

            Caregiver J’s shakiness and pounding heart just after the diagnosis were the alarm reaction. At 18 months he is healthy and coping, so he has not reached exhaustion. His high cortisol shows that this stability is being actively maintained, which is the mark of resistance.
          wrong:
            A: Alarm is the initial sympathetic surge, which ended within days of the diagnosis.
            B: Exhaustion is marked by illness and failing function, not simply by a long-lasting stressor.
            C: His symptoms have gone, but elevated cortisol shows that the stress response is still active.
          skill: Use both the hormone level and the person’s functioning to place him in the sequence.
          evidence:
            - His cortisol level remained well above its earlier value, but he had not been ill and was managing the household effectively.
      - id: ps-caregiver-stress-3
        topic: 6C
        skill: 2
        stem: |
          Which statements by caregivers describe emotion-focused coping?

          I. “I schedule a swim every morning, because it takes my mind off things.”

          II. “I remind myself that this is my chance to repay her kindness.”

          III. “I call my sister every week, just to get it all off my chest.”
        choices:
          A: II only
          B: I and III only
          C: II and III only
          D: I, II and III
        answer: D
        explanation:
          takeaway: '**Emotion-focused coping** manages the distress that a stressor causes. Problem-focused coping changes the stressor itself.'
          reasoning: |
            A coping strategy is classified by what it is meant to change. Problem-focused strategies reduce the demands of the situation, as when a caregiver hires an aide or installs a door alarm. Emotion-focused strategies leave those demands in place and alter the person’s reaction to them. They are especially common when a stressor cannot be removed.

            ![](fig:coping-targets)

            Statement I describes distraction, statement II describes positive reappraisal, and statement III describes venting to a confidant. They differ in form, since one is physical, one mental and one social. None reduces the care that the spouse needs, so all three are emotion-focused.
          wrong:
            A: Swimming and calling are actions, but their stated purpose is to relieve distress.
            B: Reinterpreting the situation changes how it feels without changing its demands, so II also qualifies.
            C: Scheduling sounds like problem solving, but the swim is a distraction and leaves the caregiving unchanged.
          skill: 'Apply the same test to each statement: does the strategy act on the situation or on the feeling?'
          evidence:
            - interviewed the caregivers about how they coped
      - id: ps-caregiver-stress-4
        topic: 8A
        skill: 1
        stem: Caregiver K’s remarks most directly reflect which of Erikson’s psychosocial conflicts?
        choices:
          A: Generativity versus stagnation
          B: Intimacy versus isolation
          C: Identity versus role confusion
          D: Integrity versus despair
        answer: D
        explanation:
          takeaway: In Erikson’s final stage, **integrity versus despair**, people review their lives and either accept them or are consumed by regret.
          reasoning: |
            Erikson proposed that each period of life brings a characteristic conflict. Adolescents work out who they are, young adults form lasting bonds, and people in midlife seek to contribute something to those who come after them. In late life, the task is to judge the life that one has actually lived.

            ![](fig:life-questions)

            Caregiver K is engaged in this kind of review. She goes over the past, acknowledges missed chances and concludes that the whole was good. Accepting one’s life despite its imperfections is what Erikson called integrity. Bitterness that it is too late to start again would be despair.
          wrong:
            A: She provides care, but her remarks are not about contributing to the next generation.
            B: She speaks of her marriage, but she is looking back on it, not trying to form a close bond.
            C: She is not exploring possible roles or deciding who to become.
          skill: Identify the stage from the question that the person is trying to answer, not from her circumstances.
          evidence:
            - But it was our life, and on the whole I can say that it was a good one.
