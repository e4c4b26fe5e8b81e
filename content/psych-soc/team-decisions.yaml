format: 1
section: PsychSoc

figures:
  two-influences:
    caption: The original sample, from Table 1. Errors that survive privacy reflect a changed belief, and errors that appear only in public reflect a wish to fit in.
    alt: Stacked bars for public answers. Clear images have 2 points of baseline error, 3 of informational influence and 25 of normative influence. Degraded images have 20, 35 and 3.
    vegaLite:
      height: 120
      data: { values: [ { g: Clear, p: Baseline, v: 2 }, { g: Clear, p: Informational, v: 3 }, { g: Clear, p: Normative, v: 25 }, { g: Degraded, p: Baseline, v: 20 }, { g: Degraded, p: Informational, v: 35 }, { g: Degraded, p: Normative, v: 3 } ] }
      mark: bar
      encoding:
        y: { field: g, type: nominal, title: null }
        x: { field: v, type: quantitative, title: Wrong answers in public (%) }
        order: { field: p }
        color: { field: p, type: nominal, title: null, scale: { range: [ '@muted', '@blue', '@orange' ] } }
  dissent-design:
    caption: An ally changes two things at once. A dissenter who is also wrong breaks unanimity without pointing to the right answer.
    alt: Three panels of four confederates when the correct answer is 1. Unanimous, 2 2 2 2. Ally, 2 2 2 1. Wrong dissenter, 2 2 2 3.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12">
      <text x="10" y="18" font-weight="600">Confederates’ answers when 1 is correct</text>
      <g fill="@grayWash" stroke="@muted"><circle cx="26" cy="54" r="15"/><circle cx="62" cy="54" r="15"/><circle cx="98" cy="54" r="15"/><circle cx="134" cy="54" r="15"/><circle cx="26" cy="106" r="15"/><circle cx="62" cy="106" r="15"/><circle cx="98" cy="106" r="15"/><circle cx="26" cy="158" r="15"/><circle cx="62" cy="158" r="15"/><circle cx="98" cy="158" r="15"/></g><circle cx="134" cy="106" r="15" fill="@greenWash" stroke="@green"/><circle cx="134" cy="158" r="15" fill="@orangeWash" stroke="@orange"/>
      <g text-anchor="middle"><text x="26" y="58">2</text><text x="62" y="58">2</text><text x="98" y="58">2</text><text x="134" y="58">2</text><text x="26" y="110">2</text><text x="62" y="110">2</text><text x="98" y="110">2</text><text x="134" y="110">1</text><text x="26" y="162">2</text><text x="62" y="162">2</text><text x="98" y="162">2</text><text x="134" y="162">3</text></g>
      <text x="165" y="50">Unanimous</text><text x="165" y="66" fill="@muted">Right answer not heard</text><text x="165" y="102">Unanimity broken</text><text x="165" y="118" fill="@green">Right answer heard</text><text x="165" y="154">Unanimity broken</text><text x="165" y="170" fill="@muted">Right answer not heard</text></svg>
  polarization:
    caption: Discussion among like-minded people moves them farther from neutral, in whichever direction they already leaned.
    alt: An illustration in which a team starting at 7 moves to 8 and a team starting at 4 moves to about 3, both away from the neutral rating of 5.
    vegaLite:
      layer:
        - data: { values: [ { t: Before, v: 7, g: Leaned to surgery }, { t: After, v: 8, g: Leaned to surgery }, { t: Before, v: 3.8, g: Leaned to rest }, { t: After, v: 2.7, g: Leaned to rest } ] }
          mark: { type: line, point: true }
          encoding:
            x: { field: t, type: ordinal, sort: null, title: Discussion, axis: { labelAngle: 0 } }
            y: { field: v, type: quantitative, title: Rating (5 = neutral), scale: { domain: [ 1, 9 ] } }
            color: { field: g, type: nominal, title: null }
        - data: { values: [ { v: 5 } ] }
          mark: { type: rule, strokeDash: [ 4, 3 ], color: '@muted' }
          encoding: { y: { field: v, type: quantitative } }
  loafing:
    caption: Effort in a group depends on whether each person’s contribution can be seen and evaluated.
    alt: In the left panel four workers feed one pooled total and effort falls. In the right panel each worker has a separate score and effort holds.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="85" y="18" font-weight="600">Pooled</text><text x="255" y="18" font-weight="600">Identifiable</text><path d="M170 8V182" stroke="@grid"/>
      <g fill="@muted"><circle cx="31" cy="44" r="11"/><circle cx="67" cy="44" r="11"/><circle cx="103" cy="44" r="11"/><circle cx="139" cy="44" r="11"/></g><g fill="@blue"><circle cx="201" cy="44" r="11"/><circle cx="237" cy="44" r="11"/><circle cx="273" cy="44" r="11"/><circle cx="309" cy="44" r="11"/></g>
      <path d="M31 57L85 102 67 57M103 57L85 102 139 57" fill="none" stroke="@muted"/><path d="M201 57v45M237 57v45M273 57v45M309 57v45" stroke="@blue" stroke-width="3"/>
      <rect x="35" y="102" width="100" height="32" rx="6" fill="@grayWash"/><text x="85" y="122">Team total</text><path d="M186 118H326" stroke="@blueWash" stroke-width="32" stroke-dasharray="30 6"/><text x="201" y="122">#1</text><text x="237" y="122">#2</text><text x="273" y="122">#3</text><text x="309" y="122">#4</text>
      <text x="85" y="158">No personal credit</text><text x="85" y="175" fill="@red">Effort falls</text><text x="255" y="158">Each score is seen</text><text x="255" y="175" fill="@green">Effort holds</text></svg>
  influence-kinds:
    caption: Conformity is pressure from the side, by peers’ example. Obedience is pressure from above, by an order.
    alt: Peers on both sides influence a person by example, labeled conformity. An authority above gives the person a direct order, labeled obedience.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="12" text-anchor="middle">
      <rect x="125" y="8" width="90" height="34" rx="8" fill="@orangeWash"/><text x="170" y="30">Authority</text><path d="M170 44V98m-5-8l5 8 5-8" fill="none" stroke="@orange" stroke-width="2"/><text x="215" y="66" font-weight="600">Obedience</text><text x="215" y="82">“Do this.”</text>
      <circle cx="170" cy="128" r="27" fill="@grayWash"/><text x="170" y="132">Person</text><circle cx="32" cy="128" r="24" fill="@blueWash"/><circle cx="308" cy="128" r="24" fill="@blueWash"/><text x="32" y="132">Peer</text><text x="308" y="132">Peer</text>
      <path d="M58 128H140m-8-5l8 5-8 5M282 128H200m8-5l-8 5 8 5" fill="none" stroke="@blue" stroke-width="2"/><text x="98" y="150" font-weight="600">Conformity</text><text x="98" y="166">“We all do it.”</text></svg>

passages:
  - id: ps-team-decisions
    body: |
      Clinical decisions are often made in teams, on the assumption that colleagues will catch one another’s mistakes. Researchers examined this assumption in three studies of medical students.

      In Study 1, students viewed radiographs and decided which of three marked sites showed a fracture. Some images were clear, and others had been digitally degraded. Students were randomly assigned to work alone or alongside four confederates posing as classmates. On critical trials, all four confederates announced the same wrong answer before the student responded. Students in the public condition then answered aloud, whereas those in the private condition entered an anonymous answer on a keypad (Table 1).

      | Condition | Clear images | Degraded images |
      | --- | --: | --: |
      | Alone | 2% | 20% |
      | Group, private | 5% | 55% |
      | Group, public | 30% | 58% |

      **Table 1** Wrong answers on critical trials

      In an additional public condition, one of the four confederates gave the correct answer. Errors on clear images fell to 7%.

      In Study 2, students read about an injured athlete and privately rated their preferred treatment from 1 (definitely rest, the cautious option) to 9 (definitely surgery, the risky option), with 5 indicating no preference. Students with similar ratings were then placed in leaderless teams of four, discussed the case for 15 minutes and rated it again in private. Afterward, each team checked a stack of routine charts for missing signatures, knowing that only the team’s total would be recorded. Students checked 25% fewer charts per person than did students who worked alone, although the task required no coordination.

      In Study 3, each student worked with an actor introduced as the supervising physician, who instructed the student to enter a medication order in a simulated record. The dose was plainly too high. Although most students voiced concern, 61% entered the order when told, “I am responsible for this patient. Enter it now.”
    questions:
      - id: ps-team-decisions-1
        topic: 7B
        skill: 2
        stem: Study 1 is repeated with students who have never seen a radiograph. For the three conditions in the order listed in Table 1, error rates are 15%, 46% and 48% on clear images and 35%, 68% and 71% on degraded images. In this sample, the confederates’ influence was mainly of which type?
        choices:
          A: Informational for clear images and normative for degraded ones
          B: Normative for clear images and informational for degraded ones
          C: Informational for both the clear images and the degraded images
          D: Normative for both the clear images and the degraded images
        answer: C
        explanation:
          takeaway: Conformity that persists when answers are anonymous is **informational**. Conformity that appears only in public is normative.
          reasoning: |
            An anonymous answer cannot win or lose approval. The rise in errors from working alone to answering privately therefore estimates informational influence, and the further rise from private to public answers estimates normative influence. The figure applies this method to the original sample.

            ![](fig:two-influences)

            For the novices, clear images give 46 − 15 = 31 points of informational influence and 48 − 46 = 2 of normative influence. Degraded images give 68 − 35 = 33 and 71 − 68 = 3. Nearly all of the effect survives privacy in both cases. To an untrained viewer, even a clear radiograph is uncertain enough that others’ answers serve as evidence.
          wrong:
            A: For degraded images, answering aloud added only 3 points to the 33 that appeared in private.
            B: This describes the original sample. The novices followed the group on clear images even in private.
            D: Normative influence would appear as a large gap between private and public answers. The gaps are only 2 and 3 points.
          skill: Split a total effect into steps, using pairs of conditions that differ in one respect.
          evidence: [ Table 1, those in the private condition entered an anonymous answer on a keypad ]
      - id: ps-team-decisions-2
        topic: 7B
        skill: 3
        stem: The researchers hypothesize that errors fell in the additional condition because the majority was no longer unanimous, and not because students heard the correct answer. Which new condition would best test this hypothesis?
        choices:
          A: One confederate is absent, and the other three give the same wrong answer.
          B: One confederate gives one wrong answer, and three give the other wrong answer.
          C: One confederate gives the correct answer, and seven give the same wrong answer.
          D: One confederate claims to be an expert, and all four give the same wrong answer.
        answer: B
        explanation:
          takeaway: To separate two explanations, create a condition that contains **one without the other**. Conformity drops when unanimity is broken, even by a dissenter who is wrong.
          reasoning: |
            The confederate who answered correctly changed two things at once. The group was no longer unanimous, and the student heard someone endorse the right answer. Either could explain why errors fell from 30% to 7%.

            ![](fig:dissent-design)

            Each image has three marked sites, so there are two wrong answers. A confederate who picks the second wrong answer breaks the group’s unanimity while giving no support to the correct one. The two explanations now make different predictions. If unanimity is what matters, errors should still fall. If students need to hear the correct answer, errors should stay near 30%.
          wrong:
            A: The group is still unanimous and no one gives the correct answer, so both explanations predict many errors.
            C: This tests the size of the majority. The lone dissenter still supplies the correct answer.
            D: This tests the effect of status. It neither breaks unanimity nor supplies the correct answer.
          skill: Choose the condition for which the competing hypotheses predict different results.
          evidence: [ which of three marked sites showed a fracture, one of the four confederates gave the correct answer ]
      - id: ps-team-decisions-3
        topic: 7B
        skill: 2
        stem: Before discussion in Study 2, one team’s mean rating was 3.8 and another’s was 7.0. Group polarization predicts which mean ratings, respectively, after discussion?
        choices: { A: 2.7 and 5.9, B: 2.7 and 8.0, C: 4.7 and 5.9, D: 4.7 and 8.0 }
        answer: B
        explanation:
          takeaway: In **group polarization**, discussion strengthens whatever position the members already favored, whether cautious or risky.
          reasoning: |
            When like-minded people talk, each hears new arguments for the side that he or she already prefers. Members also discover which position the group values and shift to show that they hold it firmly. Both processes push the average away from neutral.

            ![](fig:polarization)

            The neutral point on this scale is 5. A team that starts at 3.8 leans toward rest, so discussion should move it lower, to a value such as 2.7. A team that starts at 7.0 leans toward surgery, so discussion should move it higher, to a value such as 8.0. The theory predicts the direction of each shift, and only one choice has both teams moving outward.
          wrong:
            A: This assumes that groups always become more cautious. A team that leans toward risk becomes riskier.
            C: This assumes that discussion moderates opinion, drawing both teams toward the midpoint.
            D: This assumes that groups always shift toward risk. A cautious team becomes more cautious.
          skill: Locate each group relative to the scale’s neutral point, then apply the principle to predict its movement.
          evidence: [ with 5 indicating no preference, Students with similar ratings were then placed in leaderless teams of four ]
      - id: ps-team-decisions-4
        topic: 7B
        skill: 1
        stem: The chart-checking result in Study 2 and the result of Study 3 illustrate, respectively, which phenomena?
        choices:
          A: Social loafing and conformity
          B: Social loafing and obedience
          C: Social facilitation and conformity
          D: Social facilitation and obedience
        answer: B
        explanation:
          takeaway: '**Social loafing** is reduced effort when contributions are pooled. **Obedience** is following a direct order from an authority.'
          reasoning: |
            In the chart task, only the team’s total was recorded, so no individual could be credited or blamed. Output per person fell even though there was nothing to coordinate. A loss of effort under these conditions is social loafing.

            ![](fig:loafing)

            In Study 3, there was no group whose example the student could follow. A person of higher status gave an explicit command and accepted responsibility for the outcome, and most students carried it out against their own judgment. That is obedience. Study 1, in which equals gave answers but issued no instructions, shows conformity.

            ![](fig:influence-kinds)
          wrong:
            A: Conformity is matching the behavior of peers. Study 3 involved a command from a superior.
            C: Facilitation would raise output on an easy task, and Study 3 had no peers to conform to.
            D: Facilitation improves simple tasks when individuals can be evaluated. Here scores were pooled and output fell.
          skill: Distinguish related concepts by their defining conditions, here who can be evaluated and who applies the pressure.
          evidence: [ only the team’s total would be recorded, I am responsible for this patient. Enter it now. ]
