format: 1
section: PsychSoc

figures:
  visual-pathway:
    caption: Seen from above, nasal fibers cross at the chiasm. Each optic tract therefore carries the opposite half of the visual field from both eyes.
    alt: Fibers from the right half of each retina, which view the left visual field, join in the right optic tract. A cut is marked on that tract.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 250" font-size="12" text-anchor="middle">
      <path d="M50 6h120v26H50z" fill="@orangeWash"/><path d="M170 6h120v26H170z" fill="@blueWash"/><text x="110" y="24">Left field</text><text x="230" y="24">Right field</text>
      <g fill="none"><circle cx="120" cy="75" r="24" stroke="@muted"/><circle cx="220" cy="75" r="24" stroke="@muted"/>
      <path d="M144 75A24 24 0 0 1 120 99M244 75A24 24 0 0 1 220 99M137 92L205 170V212M237 92L213 165V212" stroke="@orange" stroke-width="3"/><path d="M96 75A24 24 0 0 0 120 99M196 75A24 24 0 0 0 220 99M203 92L135 170V212M103 92L127 165V212" stroke="@blue" stroke-width="3"/></g>
      <circle cx="120" cy="53" r="5" fill="@muted"/><circle cx="220" cy="53" r="5" fill="@muted"/><text x="62" y="78">Left eye</text><text x="282" y="78">Right eye</text><path d="M178 130H244" stroke="@muted" stroke-dasharray="2 3"/><text x="270" y="134">Chiasm</text><path d="M194 190h30" stroke="@red" stroke-width="4"/><text x="278" y="194" fill="@red">Right tract cut</text>
      <rect x="60" y="212" width="104" height="30" rx="8" fill="@blueWash"/><rect x="176" y="212" width="104" height="30" rx="8" fill="@orangeWash"/><text x="112" y="231">Left cortex</text><text x="228" y="231">Right cortex</text></svg>
  curve-a:
    alt: Recall is high for the first words, low in the middle and high for the last words.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 125" font-size="14" text-anchor="middle"><path d="M40 8V98H320" fill="none" stroke="@muted"/><text transform="translate(26 54) rotate(-90)">Recall</text><text x="180" y="118">Position in list</text><path d="M48 24Q75 72 130 72H230Q285 72 312 18" fill="none" stroke="@blue" stroke-width="3"/></svg>
  curve-b:
    alt: Recall is low for the first and middle words and high for the last words.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 125" font-size="14" text-anchor="middle"><path d="M40 8V98H320" fill="none" stroke="@muted"/><text transform="translate(26 54) rotate(-90)">Recall</text><text x="180" y="118">Position in list</text><path d="M48 72H230Q285 72 312 18" fill="none" stroke="@blue" stroke-width="3"/></svg>
  curve-c:
    alt: Recall is high for the first words and low for the middle and last words.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 125" font-size="14" text-anchor="middle"><path d="M40 8V98H320" fill="none" stroke="@muted"/><text transform="translate(26 54) rotate(-90)">Recall</text><text x="180" y="118">Position in list</text><path d="M48 24Q75 72 130 72H312" fill="none" stroke="@blue" stroke-width="3"/></svg>
  curve-d:
    alt: Recall is equally low for the first, middle and last words.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 125" font-size="14" text-anchor="middle"><path d="M40 8V98H320" fill="none" stroke="@muted"/><text transform="translate(26 54) rotate(-90)">Recall</text><text x="180" y="118">Position in list</text><path d="M48 72H312" fill="none" stroke="@blue" stroke-width="3"/></svg>
  serial-position:
    caption: In these idealized curves, a filled delay removes the advantage of the last words and spares that of the first.
    alt: Immediate recall forms a U across 20 list positions. Delayed recall matches it at the start but stays low at the end.
    vegaLite:
      data: { sequence: { start: 1, stop: 21, as: x } }
      transform:
        - { calculate: '30+40*exp(-(datum.x-1)/2)', as: After counting }
        - { calculate: '30+40*exp(-(datum.x-1)/2)+55*exp((datum.x-20)/2)', as: Immediate }
        - { fold: [ Immediate, After counting ] }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Position in list }
        y: { field: value, type: quantitative, title: Recall (%) }
        color: { field: key, type: nominal, title: null }
  dopamine-paths:
    caption: A drug reaches every pathway that uses its receptor, so one action can produce both the benefit and the side effect.
    alt: Blocking dopamine receptors in the mesolimbic pathway reduces hallucinations and delusions. Blocking them in the nigrostriatal pathway leaves acetylcholine in excess, causing rigidity and tremor.
    dot: |
      digraph { d [label="First drug blocks\ndopamine receptors"]; m [label="Mesolimbic\npathway"]; n [label="Nigrostriatal\npathway"]; a [label="Fewer delusions\nand hallucinations", fillcolor="@greenWash"]; b [label="Excess acetylcholine:\nrigidity, tremor", fillcolor="@redWash"]; d -> {m n}; m -> a; n -> b; }
  display-rules:
    caption: Biology supplies the expression, and culture decides when it may be shown.
    alt: Disgust triggers an innate facial expression. Alone, the expression is shown. With an observer, a learned display rule may mask it.
    dot: |
      digraph { e [label="Felt disgust"]; p [label="Innate facial pattern", fillcolor="@blueWash"]; s [label="Same expression\nacross cultures", fillcolor="@blueWash"]; r [label="Learned\ndisplay rule", fillcolor="@orangeWash"]; m [label="Shown, softened\nor masked", fillcolor="@orangeWash"]; e -> p; p -> s [label=" alone  "]; p -> r [label="  watched"]; r -> m; }
  persuasion-routes:
    caption: As motivation and ability to think rise, argument quality matters more and surface cues matter less.
    alt: Two crossing lines. The influence of surface cues falls and the influence of argument quality rises from the peripheral route at left to the central route at right.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <path d="M30 12V160H330" fill="none" stroke="@muted"/><text transform="translate(18 88) rotate(-90)">Effect on attitude →</text><path d="M42 42L320 145" stroke="@orange" stroke-width="2.5"/><path d="M42 145L320 42" stroke="@blue" stroke-width="2.5"/>
      <text x="84" y="30" fill="@orange">Surface cues</text><text x="272" y="30" fill="@blue">Argument quality</text><text x="82" y="177" font-weight="600">Peripheral route</text><text x="285" y="177" font-weight="600">Central route</text><text x="180" y="198">Motivation and ability to think →</text></svg>

questions:
  - id: ps-mind-and-behavior-1
    topic: 6A
    skill: 2
    stem: A stroke destroys a patient’s right optic tract. While looking straight ahead, the patient will be unable to see objects in which region?
    choices:
      A: The right half of the visual field of each eye
      B: The left half of the visual field of each eye
      C: The outer half of the visual field of each eye
      D: The whole visual field of the right eye
    answer: B
    explanation:
      takeaway: Beyond the optic chiasm, each side of the brain carries the **opposite visual field** from both eyes.
      reasoning: |
        The eye’s optics reverse the image, so light from the left visual field lands on the right half of each retina. That is the nasal half in the left eye and the temporal half in the right eye.

        At the optic chiasm, fibers from the nasal halves cross and fibers from the temporal halves stay on their own side. The right optic tract thus contains the left eye’s nasal fibers and the right eye’s temporal fibers.

        ![](fig:visual-pathway)

        Both sets report on the left visual field, so destroying the tract removes the left half of the field in each eye. Damage before the chiasm affects one eye; damage after it affects one side of space.
      wrong:
        A: The right tract serves the right half of each retina, but those halves view the left side of space.
        C: Losing both outer fields results from damage to the crossing fibers at the chiasm.
        D: This follows damage to the right optic nerve, before the fibers from the two eyes are regrouped.
      skill: Trace the pathway from stimulus to cortex to predict what a break at one point removes.
  - id: ps-mind-and-behavior-2
    topic: 6B
    skill: 2
    stem: Participants hear 20 unrelated words at a steady pace, count backward by threes for 30 seconds, and then recall the words in any order. Which graph best shows the expected results?
    choices: { A: '![](fig:curve-a)', B: '![](fig:curve-b)', C: '![](fig:curve-c)', D: '![](fig:curve-d)' }
    answer: C
    explanation:
      takeaway: The **primacy effect** reflects long-term memory and survives a distracting delay. The **recency effect** reflects short-term memory and does not.
      reasoning: |
        When a list is recalled immediately, both ends are remembered better than the middle, but for different reasons. The first words receive the most rehearsal and are the most likely to enter long-term memory. The last words are still in short-term memory when the test begins.

        ![](fig:serial-position)

        Without rehearsal, short-term memory lasts only about 15 to 30 seconds. Counting backward prevents rehearsal and displaces the final words, so they are recalled no better than those in the middle. The early words have already been stored more durably and are unaffected. The curve should start high, fall and remain flat.
      wrong:
        A: This is the curve for immediate recall. It ignores the 30 seconds of counting.
        B: This removes the wrong end. The first words are in long-term memory, which counting does not erase.
        D: This assumes that both advantages depend on short-term memory.
      skill: Link each part of a curve to its mechanism, then predict which part a manipulation will change.
  - id: ps-mind-and-behavior-3
    topic: 7A
    skill: 1
    stem: An antipsychotic drug causes rigidity and tremor by releasing certain neurons in the basal ganglia from inhibition. These overactive neurons use the same transmitter as the motor neurons that supply skeletal muscle. A second drug that directly opposes their effects most likely has which action?
    choices:
      A: Blocking acetylcholine receptors
      B: Blocking GABA receptors
      C: Blocking dopamine receptors
      D: Blocking glutamate receptors
    answer: A
    explanation:
      takeaway: Dopamine and **acetylcholine** have opposing effects in the basal ganglia. Blocking the first leaves the second overactive.
      reasoning: |
        Antipsychotic drugs block dopamine receptors. In the mesolimbic pathway this reduces hallucinations and delusions, but in the nigrostriatal pathway it produces symptoms like those of Parkinson’s disease.

        ![](fig:dopamine-paths)

        Dopamine normally restrains a set of interneurons in the striatum, part of the basal ganglia. The stem identifies their transmitter as the one used at the neuromuscular junction, which is acetylcholine. With dopamine’s restraint removed, these cells release too much of it. A drug that blocks muscarinic acetylcholine receptors restores the balance and eases the rigidity and tremor, while the dopamine blockade that controls the psychosis stays in place.
      wrong:
        B: GABA is the brain’s main inhibitory transmitter. Many basal ganglia neurons use it, but motor neurons do not.
        C: This is the action of the first drug. More dopamine blockade would worsen the movement symptoms.
        D: Glutamate is the brain’s main excitatory transmitter, but it is not the transmitter at the neuromuscular junction.
      skill: Identify a transmitter from its best-known site of action, and keep the two drugs’ roles separate.
  - id: ps-mind-and-behavior-4
    topic: 6C
    skill: 1
    stem: People from two cultures make the same facial expression when they watch a disgusting film alone. With an official in the room, members of one culture smile instead, although both groups still report equally strong disgust. The cultures most likely differ in which respect?
    choices:
      A: Their norms for emotional expression
      B: Their repertoire of basic emotions
      C: Their use of cognitive reappraisal
      D: Their sensitivity to facial feedback
    answer: A
    explanation:
      takeaway: Basic emotional expressions are widely shared, but cultural **display rules** govern when and to whom they are shown.
      reasoning: |
        An emotion has a subjective component (the feeling), a physiological component (the bodily response) and a behavioral component (the expression). Expressions of basic emotions such as disgust, fear and happiness appear in similar form across cultures. Each culture also teaches norms about when an expression should be exaggerated, softened or hidden.

        ![](fig:display-rules)

        The two groups react identically in private and report the same feeling in both settings. They differ only in outward expression, and only when someone of high status is watching. A difference that depends on the audience points to a social norm, here a rule that negative emotion should be masked before an authority.
      wrong:
        B: Both groups show disgust when alone, so both have that basic emotion.
        C: Reinterpreting the film would change how disgusting they found it, but their reports match.
        D: Facial feedback concerns how an expression alters feeling. It does not explain why one group smiles only when watched.
      skill: Separate the components of emotion and identify the one that varies.
  - id: ps-mind-and-behavior-5
    topic: 7C
    skill: 1
    stem: A message about a health plan pairs a celebrity’s endorsement with weak arguments. According to the elaboration likelihood model, which listener is most likely to process it by the central route even though nothing depends on the listener’s verdict?
    choices:
      A: One who finds insurance dull and is studying it to advise a parent
      B: One who has no current need of a plan and is working through a new recipe
      C: One who admires the celebrity and is comparing plans to buy this week
      D: One who is already insured and picks apart advertisements for fun
    answer: D
    explanation:
      takeaway: The **central route** requires motivation and ability. Motivation can come from a stake in the outcome or from a simple enjoyment of thinking.
      reasoning: |
        In the elaboration likelihood model, people who are both motivated and able to think about a message take the central route and respond to the quality of its arguments. Others take the peripheral route and respond to cues such as a famous face.

        ![](fig:persuasion-routes)

        Motivation usually comes from personal relevance or from responsibility for a decision. It can also come from need for cognition, a stable tendency to enjoy effortful thought. A listener who is already insured has nothing at stake, but one who analyzes advertisements for pleasure will examine the arguments anyway and will notice that they are weak.
      wrong:
        A: This listener thinks carefully because a parent’s decision depends on the advice.
        B: This listener has nothing at stake and is also distracted, which favors the peripheral route.
        C: This listener is likely to take the central route, but because a purchase depends on the verdict.
      skill: Decide which listeners will think carefully, then identify the source of each one’s motivation.
