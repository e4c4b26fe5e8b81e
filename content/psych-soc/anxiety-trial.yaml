format: 1
section: PsychSoc

figures:
  trial-results:
    caption: Figure 1 Mean symptom scores before and after the 12 weeks (higher is worse)
    alt: Bar graph. All groups score 80 at week 0. At week 12, the waiting list scores 72, placebo 60, Drug X 44 and therapy 46.
    vegaLite:
      data:
        values:
          - { x: Waiting, g: Week 0, y: 80 }
          - { x: Placebo, g: Week 0, y: 80 }
          - { x: Drug X, g: Week 0, y: 80 }
          - { x: Therapy, g: Week 0, y: 80 }
          - { x: Waiting, g: Week 12, y: 72 }
          - { x: Placebo, g: Week 12, y: 60 }
          - { x: Drug X, g: Week 12, y: 44 }
          - { x: Therapy, g: Week 12, y: 46 }
      encoding:
        x: { field: x, type: ordinal, sort: null, title: Group, axis: { labelAngle: 0 } }
        y: { field: y, type: quantitative, title: Symptom score, scale: { domainMax: 90 } }
        xOffset: { field: g, sort: null }
      layer:
        - { mark: bar, encoding: { color: { field: g, type: nominal, sort: null, title: null } } }
        - { mark: { type: text, dy: -7 }, encoding: { text: { field: y } } }
  feared-object:
    caption: Anxiety disorders share bodily symptoms. They differ in what the person fears.
    alt: Fear of being judged indicates social anxiety disorder; of unexpected attacks, panic disorder; of being unable to escape, agoraphobia; and of many everyday matters, generalized anxiety disorder.
    dot: |
      digraph {
        rankdir=LR;
        nodesep=0.15;
        a [label="What is\nfeared?"];
        b [label="Being judged:\nsocial anxiety", fillcolor="@orangeWash"];
        c [label="Unexpected attacks:\npanic disorder"];
        d [label="No escape or help:\nagoraphobia"];
        e [label="Many daily matters:\ngeneralized anxiety"];
        a -> {b c d e};
      }
  synapse:
    caption: Blocking the transporter leaves released serotonin in the cleft. Breakdown by MAO is a separate step inside the cell.
    alt: A terminal releases serotonin toward receptors. The transporter that returns it to the terminal is blocked. Monoamine oxidase lies inside the terminal.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <rect x="40" y="6" width="260" height="80" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="170" y="24" font-weight="600">Presynaptic terminal</text>
      <circle cx="95" cy="56" r="15" fill="@orangeWash" stroke="@orange"/>
      <path d="M95 72L95 110M99 103L95 110L91 103" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="52" y="106">Release</text>
      <text x="180" y="56">MAO</text>
      <path d="M228 68L200 56M205 62L200 56L208 55" fill="none" stroke="@muted" stroke-width="2"/>
      <rect x="226" y="72" width="26" height="26" rx="4" fill="@greenWash" stroke="@green"/>
      <path d="M224 70l30 30m0-30l-30 30" fill="none" stroke="@red" stroke-width="3"/>
      <text x="292" y="106">Transporter</text><text x="292" y="121">blocked</text>
      <circle cx="115" cy="122" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="140" cy="108" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="160" cy="128" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="185" cy="112" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="210" cy="128" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="230" cy="114" r="5" fill="@orangeWash" stroke="@orange"/><circle cx="85" cy="130" r="5" fill="@orangeWash" stroke="@orange"/>
      <rect x="40" y="156" width="260" height="38" rx="4" fill="@grayWash"/>
      <rect x="90" y="145" width="20" height="16" rx="4" fill="@violetWash" stroke="@violet"/><rect x="150" y="145" width="20" height="16" rx="4" fill="@violetWash" stroke="@violet"/><rect x="210" y="145" width="20" height="16" rx="4" fill="@violetWash" stroke="@violet"/>
      <text x="170" y="182" font-weight="600">Postsynaptic cell</text>
      </svg>
  effect-layers:
    caption: Each comparison group removes one layer of the improvement.
    alt: The waiting list improves 8 points. Placebo adds 12 for a total of 20. Drug X adds 16 more for a total of 36.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <text x="62" y="30" text-anchor="end">Waiting</text>
      <text x="62" y="66" text-anchor="end">Placebo</text>
      <text x="62" y="102" text-anchor="end">Drug X</text>
      <rect x="70" y="12" width="56" height="28" rx="4" fill="@grayWash"/><text x="98" y="30">8</text>
      <rect x="70" y="48" width="56" height="28" rx="4" fill="@grayWash"/><text x="98" y="66">8</text>
      <rect x="70" y="84" width="56" height="28" rx="4" fill="@grayWash"/><text x="98" y="102">8</text>
      <rect x="127" y="48" width="84" height="28" rx="4" fill="@blueWash" stroke="@blue"/><text x="169" y="66">12</text>
      <rect x="127" y="84" width="84" height="28" rx="4" fill="@blueWash" stroke="@blue"/><text x="169" y="102">12</text>
      <rect x="212" y="84" width="112" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="268" y="102" font-weight="600">16</text>
      <text x="98" y="134">Time and</text><text x="98" y="149">retesting</text>
      <text x="169" y="134">Taking</text><text x="169" y="149">a pill</text>
      <text x="268" y="134">Chemical action</text><text x="268" y="149">of the drug</text>
      </svg>
  congruence:
    caption: In the humanistic view, acceptance without conditions lets the actual and ideal selves come together.
    alt: Two circles labeled actual self and ideal self barely overlap under conditions of worth and overlap widely under unconditional regard.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="12" text-anchor="middle">
      <circle cx="50" cy="70" r="38" fill="@blueWash" stroke="@blue"/>
      <circle cx="118" cy="70" r="38" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="46" y="74">Actual</text>
      <text x="122" y="74">Ideal</text>
      <path d="M166 70L206 70M199 66L206 70L199 74" fill="none" stroke="@muted" stroke-width="2"/>
      <circle cx="258" cy="70" r="38" fill="@blueWash" stroke="@blue"/>
      <circle cx="274" cy="70" r="38" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="84" y="18" font-weight="600">Incongruence</text>
      <text x="266" y="18" font-weight="600">Congruence</text>
      <text x="84" y="128">Conditions</text><text x="84" y="143">of worth</text>
      <text x="266" y="128">Unconditional</text><text x="266" y="143">positive regard</text>
      </svg>
  modeling-gates:
    caption: A modeled behavior appears only if it passes all four steps. The first three make up ability, and the last decides performance.
    alt: Attention, retention and reproduction are each confirmed by something the participant can do. Motivation is not, because she expects no reward.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 196" font-size="12" text-anchor="middle">
      <rect x="8" y="6" width="112" height="32" rx="4" fill="@greenWash" stroke="@green"/><text x="64" y="26" font-weight="600">Attention</text><text x="134" y="26" text-anchor="start">Noticed what the model did</text><path d="M64 40L64 54M68 47L64 54L60 47" fill="none" stroke="@muted" stroke-width="2"/>
      <rect x="8" y="56" width="112" height="32" rx="4" fill="@greenWash" stroke="@green"/><text x="64" y="76" font-weight="600">Retention</text><text x="134" y="76" text-anchor="start">Describes it weeks later</text><path d="M64 90L64 104M68 97L64 104L60 97" fill="none" stroke="@muted" stroke-width="2"/>
      <rect x="8" y="106" width="112" height="32" rx="4" fill="@greenWash" stroke="@green"/><text x="64" y="126" font-weight="600">Reproduction</text><text x="134" y="126" text-anchor="start">Performs it when asked</text><path d="M64 140L64 154M68 147L64 154L60 147" fill="none" stroke="@muted" stroke-width="2"/>
      <rect x="8" y="156" width="112" height="32" rx="4" fill="@orangeWash" stroke="@orange"/><text x="64" y="176" font-weight="600">Motivation</text><text x="134" y="176" text-anchor="start">Expects nothing from it</text>
      </svg>

passages:
  - id: ps-anxiety-trial
    body: |
      Anxiety disorders can be treated with either medication or psychotherapy, but symptoms also change without treatment. Researchers designed a trial to separate these sources of improvement.

      They recruited 240 adults who shared one diagnosis. For at least a year, all had experienced episodes of trembling, sweating and a racing heart. The episodes occurred only before or during activities such as eating with coworkers, meeting strangers or speaking in a class, in which participants expected to appear foolish. Most avoided these activities. They were comfortable in anonymous crowds and on public transportation, and they reported no unusual worry about health, money or family.

      Participants were randomly assigned to one of four groups for 12 weeks. One group remained on a waiting list. A second took a daily placebo. A third took Drug X, which selectively blocks the protein that carries a neurotransmitter derived from tryptophan across the presynaptic plasma membrane. The two kinds of pills looked identical, and neither participants nor staff knew who received which. The fourth group attended weekly therapy, in which they watched videos of people starting conversations, rehearsed the same techniques and were encouraged to use them between sessions. Evaluators who were unaware of group assignment rated symptoms (Figure 1).

      ![](fig:trial-results)

      A consultant who reviewed the trial doubted that either treatment reached the source of the problem. In her view, the participants had been valued as children only when they met other people’s standards. They had consequently lost touch with their own natural tendency toward growth, and they experienced a painful gap between who they were and who they wished to be.
    questions:
      - id: ps-anxiety-trial-1
        topic: 7A
        skill: 1
        stem: The participants most likely had which diagnosis?
        choices:
          A: Social anxiety disorder
          B: Panic disorder
          C: Agoraphobia
          D: Generalized anxiety disorder
        answer: A
        explanation:
          takeaway: '**Social anxiety disorder** is a persistent fear of situations in which one may be scrutinized and judged negatively.'
          reasoning: |
            Trembling, sweating and a racing heart are signs of sympathetic arousal and can occur in any anxiety disorder. Even a full panic attack does not by itself establish panic disorder. The diagnosis depends on what sets off the fear and what the person believes will happen.

            ![](fig:feared-object)

            The participants’ episodes arose only around activities in which other people could evaluate them, and their concern was that they would look foolish. Being among many people was not a problem so long as they were anonymous. Fear of scrutiny that leads to avoidance and lasts six months or more indicates social anxiety disorder.
          wrong:
            B: Panic disorder requires unexpected attacks. These episodes were always tied to social situations.
            C: Agoraphobia is fear of places where escape or help is difficult, but participants were at ease in crowds and on transit.
            D: This involves persistent worry about many areas of life, which participants did not report.
          skill: Look past the symptoms that several disorders share to the trigger that distinguishes them.
          evidence:
            - in which participants expected to appear foolish
            - They were comfortable in anonymous crowds and on public transportation
      - id: ps-anxiety-trial-2
        topic: 7A
        skill: 1
        stem: Drug X most directly slows which process?
        choices:
          A: The enzymatic breakdown of serotonin
          B: The enzymatic breakdown of norepinephrine
          C: The reuptake of serotonin
          D: The reuptake of norepinephrine
        answer: C
        explanation:
          takeaway: A **selective serotonin reuptake inhibitor** blocks the presynaptic transporter, so released serotonin remains in the synapse longer.
          reasoning: |
            Two clues identify the drug. The first is the precursor: serotonin is made from tryptophan, whereas dopamine and norepinephrine are made from tyrosine. The second is the target. A protein that carries a transmitter across the presynaptic plasma membrane is a reuptake transporter, which ends a signal by returning the transmitter to the cell that released it.

            ![](fig:synapse)

            Blocking the transporter slows the removal of serotonin from the cleft and prolongs its action on receptors. Drugs of this class are widely used for anxiety and depression, although their clinical benefit takes several weeks to develop.
          wrong:
            A: This is the action of a monoamine oxidase inhibitor. Drug X blocks a carrier, not an enzyme.
            B: Drug X does not act on an enzyme, and norepinephrine is derived from tyrosine.
            D: The mechanism is right, but norepinephrine is a catecholamine made from tyrosine.
          skill: Identify the transmitter from its precursor and the process from the kind of protein involved.
          evidence:
            - selectively blocks the protein that carries a neurotransmitter derived from tryptophan across the presynaptic plasma membrane
      - id: ps-anxiety-trial-3
        topic: 7A
        skill: 4
        stem: Based on Figure 1, how much of the Drug X group’s improvement is best attributed to the chemical action of the drug?
        choices:
          A: 36 points
          B: 28 points
          C: 20 points
          D: 16 points
        answer: D
        explanation:
          takeaway: The specific effect of a drug is the improvement **beyond that seen with a placebo**.
          reasoning: |
            People in a trial can improve because symptoms fluctuate, because they expect treatment to work, or because the treatment has a specific action. The waiting list captures the first source, and the placebo group captures the first two.

            ![](fig:effect-layers)

            The Drug X group improved by 80 − 44 = 36 points, and the placebo group by 80 − 60 = 20 points. These groups took identical-looking pills under double-blind conditions, so they differed only in the active ingredient. Its effect is the difference between their improvements: 36 − 20 = 16 points, or less than half of the total change.
          wrong:
            A: This is the group’s whole improvement, including what would have occurred with a placebo.
            B: This compares Drug X with the waiting list, which leaves in the effect of expecting a pill to help.
            C: This is the placebo group’s improvement, the part that does not depend on the drug’s chemistry.
          skill: Choose the comparison group that differs in only the factor of interest, then subtract.
          evidence:
            - Figure 1
      - id: ps-anxiety-trial-4
        topic: 7A
        skill: 2
        stem: 'The consultant would most likely favor a therapy in which the therapist:'
        choices:
          A: interprets the client’s reactions as echoes of unconscious childhood conflicts.
          B: listens closely and conveys acceptance of whatever the client expresses.
          C: helps the client test exaggerated predictions against the evidence.
          D: keeps the client in feared situations until the fear subsides.
        answer: B
        explanation:
          takeaway: The **humanistic** perspective traces distress to conditions of worth and treats it with unconditional positive regard.
          reasoning: |
            The consultant’s account has three features: approval that depended on meeting others’ standards, an inborn tendency toward growth, and a gap between the actual and ideal selves. In humanistic theory these are called conditions of worth, the actualizing tendency and incongruence.

            ![](fig:congruence)

            A therapy follows from its theory of the cause. If conditional acceptance created the problem, the remedy is a relationship in which acceptance does not have to be earned. A client-centered therapist therefore offers empathy and unconditional positive regard, and trusts the client to find a direction instead of interpreting, correcting or training the client.
          wrong:
            A: She mentions childhood, but her account concerns growth and self-acceptance, not unconscious conflict.
            C: This is cognitive therapy, which traces symptoms to distorted thinking.
            D: This is exposure, a behavioral treatment that regards fear as a conditioned response.
          skill: Identify a perspective from its account of the cause, then infer the treatment that follows from it.
          evidence:
            - valued as children only when they met other people’s standards
            - their own natural tendency toward growth
      - id: ps-anxiety-trial-5
        topic: 7C
        skill: 2
        stem: Weeks after seeing the videos, a participant can describe the techniques and performs them well with strangers when asked to. She never uses them on her own, remarking that the people in the videos “got nothing for their trouble.” Which component of observational learning is lacking?
        choices:
          A: Motivation
          B: Attention
          C: Retention
          D: Reproduction
        answer: A
        explanation:
          takeaway: Observational learning requires attention, retention and the ability to reproduce an act, but **performance** also requires motivation.
          reasoning: |
            Social learning theory separates acquiring a behavior from performing it. An observer must notice what a model does, store it in memory and be capable of doing the same. Whether the observer then acts depends on the consequences that he or she expects, which are learned partly by watching what happens to the model.

            ![](fig:modeling-gates)

            This participant’s description shows attention and retention, and her performance on request shows that she can reproduce the behavior. She saw no benefit to the people in the videos, so she received no vicarious reinforcement. She has learned the techniques but has no reason to use them.
          wrong:
            B: She could not describe the techniques unless she had attended to the models.
            C: She still remembers the techniques weeks later.
            D: Reproduction is the ability to carry out the behavior, which she shows when asked.
          skill: Match each detail of the case to one step of the model, and see which step is left unsupported.
          evidence:
            - they watched videos of people starting conversations
