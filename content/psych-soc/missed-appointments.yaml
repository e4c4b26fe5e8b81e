format: 1
section: PsychSoc

figures:
  viewpoints:
    caption: We tend to find the cause wherever we are looking. The actor looks at the situation, and the observer looks at the actor.
    alt: An observer’s gaze points at an actor and yields the explanation that she is careless. The actor’s gaze points at her circumstances and yields the explanation that the bus was late.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <path d="M46 62L140 38V100Z" fill="@orangeWash"/><path d="M176 62L262 38V100Z" fill="@blueWash"/>
      <g fill="@orange"><circle cx="32" cy="62" r="12"/><path d="M14 108q18-60 36 0z"/></g><g fill="@blue"><circle cx="162" cy="62" r="12"/><path d="M144 108q18-60 36 0z"/></g>
      <rect x="268" y="54" width="64" height="42" rx="7" fill="@grayWash" stroke="@muted"/><path d="M275 68h52" stroke="@muted" stroke-width="12" stroke-dasharray="13 6"/><circle cx="283" cy="99" r="7" fill="@muted"/><circle cx="317" cy="99" r="7" fill="@muted"/>
      <text x="32" y="126">Observer</text><text x="162" y="126">Actor</text><text x="300" y="126">Situation</text><text x="88" y="24">“She is careless.”</text><text x="230" y="24">“My bus was late.”</text><text x="92" y="156" fill="@orange" font-weight="600">Dispositional</text><text x="230" y="156" fill="@blue" font-weight="600">Situational</text></svg>
  bias-parts:
    caption: Bias toward a group has three components, matching the three components of any attitude.
    alt: A triangle whose corners are stereotype, a belief; prejudice, a feeling; and discrimination, an action.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <path d="M170 40L80 160H260Z" fill="none" stroke="@muted" stroke-width="1.5"/>
      <rect x="95" y="8" width="150" height="64" rx="8" fill="@blueWash"/><rect x="6" y="128" width="150" height="64" rx="8" fill="@orangeWash"/><rect x="184" y="128" width="150" height="64" rx="8" fill="@violetWash"/>
      <g font-weight="600"><text x="170" y="28">Stereotype</text><text x="81" y="148">Prejudice</text><text x="259" y="148">Discrimination</text></g>
      <text x="170" y="45">Cognitive: a belief</text><text x="170" y="62">“They are unreliable.”</text><text x="81" y="165">Affective: a feeling</text><text x="81" y="182">“I dislike them.”</text><text x="259" y="165">Behavioral: an act</text><text x="259" y="182">“I give them less.”</text></svg>
  prophecy-loop:
    caption: A false expectation changes how a person is treated, and the person’s reaction then seems to prove it true.
    alt: A cycle in which the clinician expects disengagement, acts coldly, the patient withdraws, and the clinician’s expectation is strengthened.
    dot: |
      digraph { a [label="Clinician expects\ndisengagement", fillcolor="@blueWash"]; b [label="Clinician asks less,\ninterrupts more"]; c [label="Patient really\ndoes withdraw", fillcolor="@orangeWash"]; a -> b [label="  shapes"]; b -> c [label="  provokes"]; c -> a [label="  seems to\n  confirm", style=dashed, constraint=false]; }
  stages:
    caption: A region is front stage or back stage according to whether the audience is present.
    alt: A clinic floor plan. In the exam room a clinician performs for a patient. Behind a wall, in the staff room, clinicians drop the role and rehearse.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="12" text-anchor="middle">
      <path d="M6 6h164v172H6z" fill="@orangeWash"/><path d="M170 6h164v172H170z" fill="@grayWash"/><path d="M170 70V6H6V178H334V6H170M170 178V110l20-32" fill="none" stroke="@muted" stroke-width="3"/>
      <text x="88" y="28" font-weight="600">Front stage</text><text x="88" y="44">Exam room</text><text x="252" y="28" font-weight="600">Back stage</text><text x="252" y="44">Staff room</text>
      <circle cx="50" cy="82" r="13" fill="@orange"/><g fill="@blue"><circle cx="124" cy="82" r="13"/><circle cx="235" cy="82" r="13"/><circle cx="275" cy="82" r="13"/></g><text x="50" y="112">Audience</text><text x="124" y="112">Performer</text><text x="255" y="112">Teammates only</text>
      <text x="88" y="146">Composed manner,</text><text x="88" y="162">white coat, script</text><text x="252" y="146">Venting, joking,</text><text x="252" y="162">rehearsing</text></svg>

passages:
  - id: ps-missed-appointments
    body: |
      A medical chart carries judgments as well as facts. Words such as “noncompliant” can follow a patient from one clinician to the next and may shape encounters before they begin. A research team studied this process in a network of primary care clinics.

      In Phase 1, 120 clinicians recalled one occasion on which a patient had missed an appointment, one on which a close colleague had missed a medical appointment, and one on which they had done so themselves. They rated how much each event was due to personal character and how much to circumstances, on scales from 1 to 7 (Table 1).

      | Who missed the visit | Character | Circumstances |
      | --- | --: | --: |
      | Patient | 5.3 | 3.0 |
      | Colleague | 5.1 | 3.2 |
      | Self | 2.2 | 5.9 |

      **Table 1** Mean ratings of the causes of a missed appointment

      In Phase 2, each clinician interviewed a volunteer patient. By random assignment, half of the charts contained a fabricated note describing the patient as “uninterested in own care.” The patients did not know about the note. Clinicians who had read it asked fewer open-ended questions and interrupted more often. Coders who heard only the patients’ side of the recordings, and who did not know the conditions, rated the two sets of patients as equally engaged in the opening minute. By the final minutes, they rated the patients whose charts held the note as markedly less engaged. All participants were debriefed afterward.

      In Phase 3, a sociologist observed the clinics for six months. Clinicians were consistently composed and formal in examination rooms. In the staff room, the same clinicians removed their white coats, joked about frustrating visits, admitted to uncertainty and tried out ways of phrasing bad news. The sociologist also recorded remarks and decisions concerning patients with substance use disorders, whose charts were especially likely to contain negative labels.
    questions:
      - id: ps-missed-appointments-1
        topic: 8B
        skill: 2
        stem: Taken together, the three rows of Table 1 are best explained by which bias?
        choices: { A: Actor–observer bias, B: In-group bias, C: The just-world belief, D: The false consensus effect }
        answer: A
        explanation:
          takeaway: In the **actor–observer bias**, people attribute their own behavior to the situation and the same behavior in others to disposition.
          reasoning: |
            When we act, we know the pressures that we face and our attention is on them. When we watch someone else, the person is prominent and the pressures are mostly invisible. The same behavior therefore receives different explanations from the two viewpoints.

            ![](fig:viewpoints)

            In Table 1, clinicians blamed circumstances for their own missed appointment (5.9, against 2.2 for character) and blamed character when a patient missed one (5.3, against 3.0). The colleague row shows where the dividing line falls. Colleagues belong to the clinicians’ own group, yet they were judged almost exactly as patients were. The split is between self and everyone else.
          wrong:
            B: In-group bias would extend the charitable explanation to colleagues, who were instead rated like patients.
            C: The just-world belief holds that people deserve their outcomes. The ratings concern the causes of an act, and they reverse for the self.
            D: Assuming that others are like oneself would make the three rows similar.
          skill: Find the row for which the rival explanations make different predictions.
          evidence: [ Table 1 ]
      - id: ps-missed-appointments-2
        topic: 8B
        skill: 2
        stem: Which finding from Phase 2 most directly shows that the note produced a self-fulfilling prophecy, and not merely biased treatment?
        choices:
          A: The coders’ ratings of the final minutes
          B: The coders’ ratings of the opening minute
          C: The clinicians’ use of open-ended questions
          D: The clinicians’ rate of interruptions
        answer: A
        explanation:
          takeaway: A **self-fulfilling prophecy** is complete only when the target’s actual behavior changes to match an initially false expectation.
          reasoning: |
            A self-fulfilling prophecy has three steps. A perceiver holds an unfounded expectation, treats the target in line with it, and thereby draws out the very behavior that was expected. Without the third step there is bias, but nothing has been fulfilled.

            ![](fig:prophecy-loop)

            The randomly assigned note supplied the expectation, and the clinicians’ questioning supplied the treatment. Evidence for the last step must come from someone whose perception could not have been colored by the note. The coders did not know the conditions and heard only the patients. Their lower ratings at the end of the visit show that labeled patients had really become less engaged.
          wrong:
            B: These show that the label was false at the start, but not that it later came true.
            C: This shows that the expectation affected the clinician, but not that the patient came to confirm it.
            D: Interrupting is unequal treatment, the middle step. It could occur with no change in the patient.
          skill: Identify the feature that separates two similar concepts, then find the observation that establishes it.
          evidence: [ 'By the final minutes, they rated the patients whose charts held the note as markedly less engaged' ]
      - id: ps-missed-appointments-3
        topic: 8B
        skill: 1
        stem: Which observation about patients with substance use disorders would be the clearest example of prejudice without discrimination?
        choices:
          A: A nurse assumes that most are unemployed but feels no dislike for them.
          B: A nurse feels contempt for them but gives them the same care as other patients.
          C: A nurse feels warmly toward them but makes them wait longer than others.
          D: A nurse resents having to see them and ends their visits ahead of schedule.
        answer: B
        explanation:
          takeaway: A stereotype is a belief about a group, **prejudice** is a feeling toward it, and **discrimination** is unequal treatment of its members.
          reasoning: |
            Bias has cognitive, affective and behavioral components. They often occur together, but each can appear without the others. Professional norms can keep a hostile person from acting on the hostility, and a routine or a policy can lead a sympathetic person to treat a group unequally.

            ![](fig:bias-parts)

            The question asks for the affective component without the behavioral one. Contempt for people because of their group membership is a negative feeling, so it is prejudice. Giving those people the same care as everyone else means that there is no difference in treatment, so there is no discrimination. Check each choice for both conditions.
          wrong:
            A: A generalized belief without negative feeling is a stereotype.
            C: This is the reverse, unequal treatment without negative feeling.
            D: Resentment is prejudice, but cutting visits short adds discrimination.
          skill: Sort each example into thought, feeling and action before attaching a term to it.
          evidence: [ remarks and decisions concerning patients with substance use disorders ]
      - id: ps-missed-appointments-4
        topic: 8C
        skill: 2
        stem: From a dramaturgical perspective, which change would enlarge the audience for the clinicians’ performance while leaving their back stage intact?
        choices:
          A: Having patients rate each clinician’s bedside manner
          B: Letting patients use the staff room’s coffee machine
          C: Letting relatives sit in on patients’ examinations
          D: Furnishing the staff room like an examination room
        answer: C
        explanation:
          takeaway: The **front stage** is wherever a role is performed for an audience. A back stage survives only as long as that audience is kept out.
          reasoning: |
            Goffman compared social life to a theater. On the front stage, people manage the impression that they give an audience. Back stage, among teammates, they drop the role and rehearse.

            ![](fig:stages)

            In Phase 3, the examination room is the front stage, where clinicians are composed and formal. The staff room is the back stage, where they joke, admit doubt and practice their lines. Admitting relatives to examinations adds spectators to a region where the performance is already under way. It leaves the staff room closed to outsiders, so the clinicians still have a place to step out of character.
          wrong:
            A: Ratings raise the stakes of the performance, but the patients who give them were already its audience.
            B: This admits the audience to the staff room, turning the back stage into another front stage.
            D: This alters the scenery of the back stage but brings in no new observers.
          skill: Label each region by who can watch, then ask which region a change affects.
          evidence:
            - Clinicians were consistently composed and formal in examination rooms.
            - removed their white coats, joked about frustrating visits
