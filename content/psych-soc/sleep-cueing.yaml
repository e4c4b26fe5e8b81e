format: 1
section: PsychSoc

figures:
  recall-results:
    caption: Figure 1 Mean recall of cued and uncued pairs, as a percentage of recall before the break
    alt: Bar graph. Awake group, cued 71 and uncued 70. Stage X group, cued 94 and uncued 82. REM group, cued 83 and uncued 82.
    vegaLite:
      data: { values: [ { g: Awake, p: Cued, v: 71 }, { g: Awake, p: Uncued, v: 70 }, { g: Stage X, p: Cued, v: 94 }, { g: Stage X, p: Uncued, v: 82 }, { g: REM, p: Cued, v: 83 }, { g: REM, p: Uncued, v: 82 } ] }
      encoding:
        x: { field: g, type: nominal, sort: null, title: Group, axis: { labelAngle: 0 } }
        xOffset: { field: p }
        y: { field: v, type: quantitative, title: Pairs retained (%), scale: { domain: [ 0, 100 ] } }
      layer:
        - { mark: bar, encoding: { color: { field: p, type: nominal, title: null } } }
        - { mark: { type: text, dy: -7 }, encoding: { text: { field: v } } }
  eeg-stages:
    caption: The EEG slows and grows taller as sleep deepens from N1 to N3. In REM sleep it looks nearly awake again.
    alt: Five schematic EEG traces showing alpha waves in relaxed waking, theta in N1, a spindle and K-complex in N2, tall slow delta in N3, and low fast activity in REM.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 270" font-size="12">
      <rect x="2" y="48" width="336" height="41" rx="8" fill="@blueWash"/>
      <g font-weight="600"><text x="8" y="20">Relaxed, awake</text><text x="8" y="66">N1</text><text x="8" y="116">N2</text><text x="8" y="186">N3</text><text x="8" y="244">REM</text></g>
      <text x="8" y="35">alpha</text><text x="8" y="81">theta</text><text x="8" y="131">spindle, K-complex</text><text x="8" y="201">delta</text><text x="8" y="259">low, mixed</text>
      <g fill="none" stroke="@blue" stroke-width="1.5"><path d="M130 26q2.5-14 5 0t5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0 5 0"/>
      <path d="M130 70q5-16 10 0t10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0 10 0"/>
      <path d="M130 120q5-12 10 0t10 0 10 0l3 5 3-13 4 19 3-24 4 26 3-24 4 19 3-13 3 5q5-12 10 0t10 0 10 0 10 0q8-56 18 0t32 0q5-12 10 0t10 0 10 0 10 0 10 0"/>
      <path d="M130 189q20-54 40 0t40 0 40 0 40 0 40 0"/>
      <path d="M130 247q2-7 4 0t4 0 7 0 9 0 6 0 4 0 6 0q2-6 4 0t5 0 8 0 7 0 4 0 4 0 8 0q3-8 6 0t5 0 4 0 9 0 9 0 7 0q2-6 4 0t4 0 7 0 9 0 6 0 4 0 6 0q2-7 4 0t5 0 8 0 7 0 4 0 4 0 8 0"/></g></svg>
  two-benefits:
    caption: Two comparisons isolate two effects. Uncued pairs show what the nap added; cued minus uncued shows what the sounds added.
    alt: Stacked bars for cued pairs. All groups share a base of 70. Both nap groups gain 12 from sleep. Cues add 12 in Stage X but only 1 in the other groups.
    vegaLite:
      data: { values: [ { g: Awake, p: Waking level, v: 70, o: 1 }, { g: Awake, p: From cues, v: 1, o: 3 }, { g: Stage X, p: Waking level, v: 70, o: 1 }, { g: Stage X, p: From nap, v: 12, o: 2 }, { g: Stage X, p: From cues, v: 12, o: 3 }, { g: REM, p: Waking level, v: 70, o: 1 }, { g: REM, p: From nap, v: 12, o: 2 }, { g: REM, p: From cues, v: 1, o: 3 } ] }
      mark: bar
      encoding:
        y: { field: g, type: nominal, sort: null, title: null }
        x: { field: v, type: quantitative, title: Cued pairs retained (%) }
        order: { field: o }
        color: { field: p, type: nominal, title: null, scale: { domain: [ Waking level, From nap, From cues ], range: [ '@muted', '@blue', '@orange' ] } }
  memory-systems:
    caption: Long-term memory divides by whether retrieval is conscious, and the two branches rely on different structures.
    alt: Explicit memory for events and facts depends on the hippocampus. Implicit memory for skills and habits depends on the basal ganglia and cerebellum.
    dot: |
      digraph { l [label="Long-term memory"]; e [label="Explicit\n(conscious recall)", fillcolor="@orangeWash"]; i [label="Implicit\n(shown by doing)", fillcolor="@greenWash"]; a [label="Events, facts,\nword pairs"]; b [label="Skills and habits"]; h [label="Hippocampus", fillcolor="@orangeWash"]; c [label="Basal ganglia,\ncerebellum", fillcolor="@greenWash"]; l -> {e i}; e -> a; i -> b; a -> h [label="  need"]; b -> c [label="  need"]; }
  interference:
    caption: Interference is named for the direction in which the disrupting material acts.
    alt: Old learning precedes new learning on a timeline. A proactive arrow runs from old to new, and a retroactive arrow runs from new back to old.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="13" text-anchor="middle">
      <rect x="15" y="70" width="120" height="48" rx="8" fill="@blueWash"/><rect x="205" y="70" width="120" height="48" rx="8" fill="@orangeWash"/>
      <text x="75" y="90">Learned first</text><text x="75" y="108">kettle–garden</text><text x="265" y="90">Learned later</text><text x="265" y="108">kettle–pencil</text><text x="170" y="99" fill="@muted">time →</text>
      <path d="M75 66Q170 0 265 66m-11-1l11 1-5-10" fill="none" stroke="@blue" stroke-width="2"/><path d="M265 122Q170 188 75 122m11 1l-11-1 5 10" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="170" y="20" fill="@blue">Proactive: old disrupts new</text><text x="170" y="178" fill="@orange">Retroactive: new disrupts old</text></svg>
  imaging-map:
    caption: Methods that record brain activity trade precision in time against precision in space. Positions are approximate.
    alt: EEG resolves milliseconds but only centimeters. Functional MRI resolves seconds and a few millimeters. PET resolves about a minute and several millimeters.
    vegaLite:
      data: { values: [ { m: Scalp EEG, t: 0.005, s: 25 }, { m: fMRI, t: 2, s: 2 }, { m: PET, t: 60, s: 6 } ] }
      encoding:
        x: { field: t, type: quantitative, title: Shortest event resolved (s), scale: { type: log, domain: [ 0.001, 1000 ] }, axis: { values: [ 0.001, 0.1, 10, 1000 ], format: '~g' } }
        y: { field: s, type: quantitative, title: Smallest region resolved (mm), scale: { domain: [ 0, 30 ] }, axis: { grid: false } }
      layer:
        - mark: { type: circle, size: 160, opacity: 1 }
        - { mark: { type: text, align: left, dx: 11 }, encoding: { text: { field: m } } }

passages:
  - id: ps-sleep-cueing
    body: |
      New memories are fragile until they are consolidated. According to one account, the hippocampus replays recent patterns of activity during sleep, gradually strengthening their representation in the cerebral cortex. If so, a reminder presented during sleep might influence which memories are replayed.

      To test this idea, researchers taught 72 healthy adults 40 pairs of unrelated words, such as *kettle–garden*. Each pair was accompanied by a sound related to its first word, such as a whistle. Participants were then shown the first word of each pair and asked to supply the second. They also practiced tracing a star that they could see only in a mirror, a task on which errors declined steadily across trials.

      Participants were next randomly assigned to one of three groups for a two-hour break. One group stayed awake and performed a simple visual monitoring task. The other two groups napped while their brain activity was recorded by electroencephalography (EEG). During the break, the sounds belonging to half of the pairs (cued pairs) were played softly. One nap group received the sounds during Stage X, which was identified by high-amplitude waves with a frequency of 0.5–2 Hz. The other received them during rapid eye movement (REM) sleep. The nap groups did not differ in the time spent in any sleep stage, and no one in either group remembered hearing the sounds.

      Recall of all 40 pairs was tested again 30 minutes after the break (Figure 1). Every difference of more than 5 percentage points between two means was statistically significant, and no smaller difference was.

      ![](fig:recall-results)

      The researchers noted that their recordings could not establish whether the sounds had increased activity in the hippocampus itself, which lies deep within the temporal lobe.
    questions:
      - id: ps-sleep-cueing-1
        topic: 6B
        skill: 1
        stem: Well before reaching Stage X, a napping participant shows an EEG in which alpha waves have just given way to low-amplitude waves of 4–7 Hz. Her eyes are rolling slowly. Which event is most characteristic of this stage?
        choices:
          A: An episode of sleepwalking
          B: A long, vivid, story-like dream
          C: A sudden jerk with a sense of falling
          D: A near-total loss of muscle tone
        answer: C
        explanation:
          takeaway: '**Stage N1** is the transition from waking to sleep. It is marked by theta waves, slow eye movements and occasional hypnic jerks.'
          reasoning: |
            Relaxed wakefulness produces alpha waves of about 8–13 Hz. As a person drifts off, these give way to theta waves of 4–7 Hz, and the eyes roll slowly. This is stage N1, the lightest stage of sleep.

            ![](fig:eeg-stages)

            People in N1 often have fleeting images or a sudden muscle contraction with a feeling of falling, called a hypnic jerk. Sleep then deepens through N2, with its spindles and K-complexes, to N3, whose tall delta waves identify it as the passage’s Stage X. REM sleep also has a low-amplitude EEG, but it normally comes later and is accompanied by quick, darting eye movements.
          wrong:
            A: Sleepwalking arises from slow-wave sleep, the Stage X that she has not yet reached.
            B: Long narrative dreams are most typical of REM sleep. Imagery at sleep onset is brief and fragmentary.
            D: Muscle atonia belongs to REM sleep, in which the eyes move rapidly.
          skill: Identify the stage from the wave frequency and eye movements, then recall the behavior that goes with it.
          evidence:
            - their brain activity was recorded by electroencephalography (EEG)
      - id: ps-sleep-cueing-2
        topic: 6B
        skill: 4
        stem: |
          Which conclusions are supported by Figure 1?

          I. Napping improved retention even of pairs that were not cued.

          II. Cues improved retention in both of the sleep stages tested.

          III. The effect of the cues depended on the state in which they were played.
        choices: { A: I only, B: III only, C: I and III only, D: II and III only }
        answer: C
        explanation:
          takeaway: Two variables **interact** when the effect of one depends on the level of the other. Test each claim with the comparison that isolates it.
          reasoning: |
            Statement I concerns sleep alone, so compare the uncued bars. Both nap groups retained 82%, against 70% for the awake group. The difference, 82 − 70 = 12 points, exceeds the 5-point mark for significance. Statement I is supported.

            Statements II and III concern the cues, so subtract uncued from cued within each group. The cue effect was 94 − 82 = 12 points in Stage X, but only 83 − 82 = 1 point in REM sleep and 71 − 70 = 1 point during waking.

            ![](fig:two-benefits)

            The REM difference is not significant, so II is unsupported. Because cues helped in one state and not in the others, cueing and state interact, as III says.
          wrong:
            A: This misses the interaction. The gap between cued and uncued pairs is 12 points in one group and 1 point in the others.
            B: This overlooks the uncued bars, which are 12 points higher after a nap than after waking.
            D: This treats the nonsignificant 1-point REM difference as an effect, and overlooks the benefit to uncued pairs.
          skill: Match each statement to a specific pair of bars, and check the difference against the stated significance threshold.
          evidence: [ Figure 1, Every difference of more than 5 percentage points between two means was statistically significant ]
      - id: ps-sleep-cueing-3
        topic: 6B
        skill: 2
        stem: A patient has severe degeneration of the basal ganglia and cerebellum but can still guide a pencil, and her temporal lobes are intact. She practices the study’s two tasks daily for a week. When tested a day later, she will most likely show which pattern?
        choices:
          A: Poor recall of the pairs and unimproved mirror tracing
          B: Poor recall of the pairs and improved mirror tracing
          C: Good recall of the pairs and unimproved mirror tracing
          D: Good recall of the pairs and improved mirror tracing
        answer: C
        explanation:
          takeaway: '**Procedural learning** relies on the basal ganglia and cerebellum. It can fail while explicit memory, which relies on the hippocampus, is preserved.'
          reasoning: |
            The two tasks draw on different memory systems. Supplying the second word of a pair requires conscious recall, a form of explicit memory. Forming such memories depends on the hippocampus, within the temporal lobe. Mirror tracing is a motor skill, a form of implicit memory that is built up through the basal ganglia and cerebellum.

            ![](fig:memory-systems)

            This patient’s damage lies on the implicit branch. She should be able to learn the word pairs, and even to describe her practice sessions, yet her tracing errors should decline little. A patient with hippocampal damage shows the opposite pattern, and together the two cases form a double dissociation.
          wrong:
            A: This treats memory as a single system. The structures that form explicit memories are spared.
            B: This pattern follows damage to both hippocampi, which lie in her intact temporal lobes.
            D: This is the healthy pattern. Being able to move a pencil does not mean that she can acquire a new motor skill.
          skill: Assign each task to a memory system, then check which system the lesion affects.
          evidence: [ shown the first word of each pair and asked to supply the second, tracing a star that they could see only in a mirror ]
      - id: ps-sleep-cueing-4
        topic: 6B
        skill: 2
        stem: In a variation of the study, awake participants spend the break learning new pairs, such as *kettle–pencil*. They later recall fewer of the original pairs than the original awake group did. This result is best explained by which process?
        choices: { A: Retroactive interference, B: Proactive interference, C: Decay of the memory trace, D: State-dependent retrieval }
        answer: A
        explanation:
          takeaway: In **retroactive interference**, new learning impairs recall of older material. In proactive interference, old learning impairs recall of newer material.
          reasoning: |
            Memories compete when they are attached to the same retrieval cue. After the second list, the cue *kettle* leads to both *garden* and *pencil*, and either response can block the other.

            ![](fig:interference)

            To name the kind of interference, find the material that is being tested and ask whether the competing material came before or after it. The test here is on the original pairs, and the competing pairs were learned afterward. The disruption acts backward on earlier learning, so it is retroactive. The comparison group waited just as long and was also awake, which leaves the second list as the only difference between them.
          wrong:
            B: This reverses the direction. Proactive interference would make the new pairs harder to recall.
            C: Decay depends on elapsed time, which was equal in the two groups.
            D: Both groups were awake at learning and at testing, so neither had a mismatch of internal state.
          skill: Eliminate explanations that apply equally to both groups, then work out the direction of the one that remains.
          evidence: [ One group stayed awake and performed a simple visual monitoring task ]
      - id: ps-sleep-cueing-5
        topic: 7A
        skill: 3
        stem: Which method would best allow the researchers to test whether hippocampal activity rises within seconds of each sound?
        choices:
          A: PET with a radioactive glucose tracer
          B: CT with an injected contrast agent
          C: MRI with a blood-oxygen-dependent signal
          D: EEG with a dense array of scalp electrodes
        answer: C
        explanation:
          takeaway: '**Functional MRI** localizes changes in activity to within millimeters and seconds, including in deep structures.'
          reasoning: |
            The research question sets three requirements. The method must measure activity instead of anatomy, it must isolate a small structure deep in the temporal lobe, and it must separate events that are seconds apart.

            ![](fig:imaging-map)

            Functional MRI, which tracks blood oxygen, meets all three. Active tissue receives extra oxygenated blood within a few seconds, which changes the local magnetic signal, and this change can be mapped throughout the brain at a scale of millimeters. EEG is much faster but records a blurred sum of mostly cortical activity at the scalp. PET reaches deep structures, but a glucose tracer accumulates over many minutes. CT shows structure only.
          wrong:
            A: Glucose PET measures activity summed over minutes, so it cannot tie a response to an individual sound.
            B: CT shows anatomy. Contrast makes vessels and lesions visible, but does not track responses to single sounds.
            D: EEG has excellent timing, but even many scalp electrodes cannot reliably isolate a source as deep as the hippocampus.
          skill: List what the hypothesis requires of a measurement before choosing the instrument.
          evidence: [ 'the hippocampus itself, which lies deep within the temporal lobe' ]
