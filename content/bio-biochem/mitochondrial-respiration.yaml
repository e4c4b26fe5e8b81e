format: 1
section: BioBiochem
figures:
  circuit:
    caption: The chain pumps protons out. An uncoupler lets them back in without turning ATP synthase.
    alt: The respiratory chain moves protons from matrix to intermembrane space. They return through ATP synthase, making ATP, or through an uncoupler, releasing heat.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
        <text x="170" y="16" text-anchor="middle" font-weight="600" font-size="12">Intermembrane space (high H⁺)</text>
        <rect x="4" y="75" width="332" height="40" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="13" y="70" width="90" height="50" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="58" y="99" text-anchor="middle" font-size="12">I, III, IV</text>
        <path d="M58 68L58 44M55 50L58 44L61 50" fill="none" stroke="@blue" stroke-width="1.5"/>
        <path d="M58 146L58 122M55 128L58 122L61 128" fill="none" stroke="@blue" stroke-width="1.5"/>
        <text x="58" y="38" text-anchor="middle" font-size="12">H⁺</text>
        <text x="58" y="162" text-anchor="middle" fill="@blue" font-size="12">O₂ → H₂O</text>
        <rect x="125" y="70" width="90" height="50" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="170" y="99" text-anchor="middle" font-size="12">ATP synthase</text>
        <path d="M170 44L170 68M173 62L170 68L167 62" fill="none" stroke="@green" stroke-width="1.5"/>
        <path d="M170 122L170 146M173 140L170 146L167 140" fill="none" stroke="@green" stroke-width="1.5"/>
        <text x="170" y="38" text-anchor="middle" font-size="12">H⁺</text>
        <text x="170" y="162" text-anchor="middle" fill="@green" font-size="12">ADP → ATP</text>
        <rect x="237" y="70" width="90" height="50" rx="4" fill="@redWash" stroke="@red"/>
        <text x="282" y="99" text-anchor="middle" font-size="12">Uncoupler</text>
        <path d="M282 44L282 68M285 62L282 68L279 62" fill="none" stroke="@red" stroke-width="1.5"/>
        <path d="M282 122L282 146M285 140L282 146L279 140" fill="none" stroke="@red" stroke-width="1.5"/>
        <text x="282" y="38" text-anchor="middle" font-size="12">H⁺</text>
        <text x="282" y="162" text-anchor="middle" fill="@red" font-size="12">Heat</text>
        <text x="170" y="184" text-anchor="middle" font-weight="600" font-size="12">Matrix (low H⁺)</text>
      </svg>
  chain:
    caption: Succinate bypasses complex I, but both fuels need everything from ubiquinone onward.
    alt: NADH feeds complex I and succinate feeds complex II. Both lead through ubiquinone, complex III, cytochrome c and complex IV to oxygen. I, III and IV move 4, 4 and 2 protons.
    dot: |
      digraph {
        a [label="NADH → complex I\n4 H⁺ moved" fillcolor="@orangeWash"]; b [label="Succinate → complex II\n0 H⁺ moved" fillcolor="@greenWash"]
        c [label="Complex III\n4 H⁺ moved"]; d [label="Complex IV → O₂\n2 H⁺ moved"]
        a -> Ubiquinone; b -> Ubiquinone; Ubiquinone -> c; c -> d [label=" cytochrome c"]
      }
  trace:
    caption: With ATP synthase blocked, only another route for protons can speed respiration again.
    alt: Oxygen falls quickly with ADP, slowly after oligomycin, and quickly again after an uncoupler. An agent that acts through ATP synthase leaves the slow rate unchanged.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Time (min), scale: { domain: [ 0, 6 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: O₂ remaining (%), scale: { domain: [ 0, 105 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 4, 6 ], v: [ 60, 54 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: linear }
      - data: { values: [ { x: [ 0, 2, 4, 6 ], v: [ 100, 66, 60, 18 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, interpolate: linear }
      - { data: { values: [ { x: 1.5, v: 91 } ] }, mark: { type: text, text: ADP, color: '@ink', fontSize: 12 } }
      - { data: { values: [ { x: 3.1, v: 72 } ] }, mark: { type: text, text: + oligomycin, color: '@ink', fontSize: 12 } }
      - { data: { values: [ { x: 4.1, v: 33 } ] }, mark: { type: text, text: + uncoupler, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 5.25, v: 65 } ] }, mark: { type: text, text: No bypass, color: '@muted', fontSize: 12 } }
  pairs:
    caption: One O₂ accepts two electron pairs, so it supports 3 ATP when succinate is the fuel.
    alt: Two succinate molecules each send one electron pair to one atom of an oxygen molecule. Each pair yields 1.5 ATP.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <rect x="8" y="20" width="84" height="32" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="50" y="40" text-anchor="middle" font-size="12">Succinate</text>
        <path d="M96 36L254 36M248 33L254 36L248 39" fill="none" stroke="@blue" stroke-width="1.5"/>
        <text x="175" y="28" text-anchor="middle" font-size="12">2 e⁻ → 1.5 ATP</text>
        <circle cx="280" cy="36" r="19" fill="@redWash" stroke="@red"/>
        <text x="280" y="40" text-anchor="middle" font-size="12">O</text>
        <rect x="8" y="74" width="84" height="32" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="50" y="94" text-anchor="middle" font-size="12">Succinate</text>
        <path d="M96 90L254 90M248 87L254 90L248 93" fill="none" stroke="@blue" stroke-width="1.5"/>
        <text x="175" y="82" text-anchor="middle" font-size="12">2 e⁻ → 1.5 ATP</text>
        <circle cx="280" cy="90" r="19" fill="@redWash" stroke="@red"/>
        <text x="280" y="94" text-anchor="middle" font-size="12">O</text>
        <path d="M276 55V71M284 55V71" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="170" y="138" text-anchor="middle" font-weight="600" font-size="12">90 O₂ → 180 pairs → 270 ATP</text>
      </svg>
  shift:
    caption: 'One block sends two signals: low ATP speeds glycolysis, and high NADH stalls the cycle.'
    alt: Blocking complex I lowers ATP, activating PFK-1, and raises NADH, slowing the citric acid cycle. Both favor lactate.
    dot: |
      digraph {
        a [label="Complex I blocked" fillcolor="@redWash"]; b [label="ATP ↓ AMP ↑"]; c [label="NADH ↑ NAD⁺ ↓"]
        d [label="PFK-1 ↑" fillcolor="@greenWash"]; e [label="Citric acid\ncycle ↓" fillcolor="@orangeWash"]; f [label="Lactate ↑" fillcolor="@greenWash"]
        a -> b -> d -> f; a -> c -> e; c -> f
      }
  succinate:
    caption: Oxidizing succinate to fumarate reduces FAD. Adding water then gives malate. All are drawn in their acid forms.
    alt: Succinate has a central carbon–carbon single bond, fumarate has a trans double bond, and malate has a single bond and a hydroxyl group.
    smiles:
    - { smiles: OC(=O)CCC(=O)O, label: Succinate (+ FAD) }
    - { smiles: OC(=O)/C=C/C(=O)O, label: Fumarate (+ FADH₂) }
    - { smiles: 'OC(=O)C[C@H](O)C(=O)O', label: Malate (after hydration) }
passages:
- id: bb-mitochondrial-respiration
  body: |
    Many agricultural chemicals act on the mitochondria of pests and must be screened for similar effects in mammals. In intact mitochondria, electron transport is coupled to ATP synthesis by a proton gradient across the inner membrane. When ADP is scarce, the gradient grows until it opposes further pumping, and oxygen consumption slows. Adding ADP allows respiration to accelerate.

    Researchers tested two candidate pesticides, compounds J and K, on mitochondria isolated from rat liver. The organelles were suspended in a sealed chamber containing an isotonic buffer, excess inorganic phosphate, and an oxygen electrode. Fuel was supplied either as a mixture of pyruvate and malate, whose oxidation generates NADH in the matrix, or as succinate. Under the conditions used, further oxidation of the product formed from succinate was negligible.

    Oxygen consumption was recorded first with fuel alone and then after the addition of excess ADP. Separate samples received ADP together with J, K, or oligomycin, an antibiotic that blocks the proton channel of ATP synthase. Each sample contained the same amount of mitochondrial protein and was stirred continuously at 30°C. The results are shown in Table 1.

    | Addition | Pyruvate + malate | Succinate |
    | --- | --: | --: |
    | None | 10 | 18 |
    | ADP | 60 | 90 |
    | ADP + oligomycin | 10 | 17 |
    | ADP + J | 3 | 89 |
    | ADP + K | 78 | 115 |

    **Table 1** Oxygen consumption (nmol O₂/min) with each fuel

    Follow-up measurements showed that neither compound altered the uptake of fuels into the matrix. In samples supplied with pyruvate and malate, J caused NADH to accumulate. Samples treated with K produced almost no ATP with either fuel. The researchers noted that K is a lipid-soluble weak acid and hypothesized that it carries protons directly through the lipid bilayer of the inner membrane.
  questions:
  - id: bb-mitochondrial-respiration-1
    topic: 1D
    skill: 4
    stem: The results indicate that compound J most likely inhibits which enzyme?
    choices:
      A: Succinate–ubiquinone oxidoreductase
      B: Cytochrome c oxidase
      C: Pyruvate dehydrogenase complex
      D: NADH–ubiquinone oxidoreductase
    answer: D
    explanation:
      takeaway: An inhibitor that stops respiration on NADH but spares respiration on succinate acts at complex I.
      reasoning: |
        Electrons from the two fuels enter the respiratory chain by separate routes. NADH donates to complex I and succinate donates to complex II. The routes merge at ubiquinone and share complexes III and IV.

        ![](fig:chain)

        J cuts oxygen use with pyruvate and malate from 60 to 3 nmol/min, yet the rate with succinate barely moves (90 to 89). Complex II and the entire shared route must therefore be working. Because NADH builds up, the defect lies in oxidizing NADH rather than producing it. That is the job of complex I, NADH–ubiquinone oxidoreductase.
      wrong:
        A: This is complex II. Respiration on succinate is the rate that J leaves unchanged.
        B: Complex IV carries electrons from both fuels, so blocking it would lower both rates.
        C: This would spare succinate, but NADH would fall because less was made. With J, NADH accumulates.
      skill: Use the unchanged column to rule out every step that the two fuels share.
      evidence:
      - Table 1
      - J caused NADH to accumulate
  - id: bb-mitochondrial-respiration-2
    topic: 1D
    skill: 3
    stem: A reviewer proposes that K instead alters ATP synthase so that protons flow freely through the enzyme without driving ATP formation. Which additional result would favor this proposal over the researchers’ hypothesis?
    choices:
      A: K raises O₂ use in the presence of oligomycin.
      B: K raises matrix pH when succinate is present.
      C: K fails to raise O₂ use in the presence of oligomycin.
      D: K fails to change matrix pH when succinate is present.
    answer: C
    explanation:
      takeaway: To learn which route a flow takes, block one route and see whether the flow continues.
      reasoning: |
        Both proposals have K returning protons to the matrix without making ATP, so both explain its rapid O₂ use in Table 1. They differ only in the route: through the lipid bilayer, or through ATP synthase.

        ![](fig:circuit)

        Oligomycin plugs the proton channel of the synthase. A carrier in the bilayer would bypass the plug and speed respiration again. If the reviewer is right, the plug closes the very path that K relies on, so the gradient stays high and respiration stays slow.

        ![](fig:trace)
      wrong:
        A: This would show that protons bypass the synthase, which supports the researchers instead.
        B: Both proposals predict that protons enter the matrix and lower its pH.
        D: Either kind of leak would carry protons into the matrix, so an unchanged pH favors neither proposal.
      skill: Find the condition under which two hypotheses make opposite predictions.
      evidence:
      - carries protons directly through the lipid bilayer
      - blocks the proton channel of ATP synthase
  - id: bb-mitochondrial-respiration-3
    topic: 1D
    skill: 2
    stem: Assume that 1.5 ATP are made per electron pair donated by succinate and that all O₂ use is coupled to ATP synthesis. At what rate is ATP made in the sample given only succinate and ADP?
    choices:
      A: 60 nmol/min
      B: 135 nmol/min
      C: 270 nmol/min
      D: 540 nmol/min
    answer: C
    explanation:
      takeaway: Reducing one O₂ to water takes four electrons, or two pairs, so ATP per O₂ is twice ATP per pair.
      reasoning: |
        ATP yields are quoted per pair of electrons, which is the same as per oxygen atom reduced. An oxygen electrode, however, reports molecules of O₂. Complex IV uses four electrons to reduce each molecule: O₂ + 4 e⁻ + 4 H⁺ → 2 H₂O.

        ![](fig:pairs)

        ATP rate = O₂ rate × pairs per O₂ × ATP per pair.

        Table 1 gives 90 nmol O₂/min for succinate with ADP. Substituting, 90 nmol/min × 2 × 1.5 = 270 nmol ATP/min, with no rounding needed.
      wrong:
        A: This divides the oxygen rate by 1.5 instead of converting it to electron pairs and multiplying.
        B: This counts one electron pair per O₂. Each oxygen atom takes a pair, so O₂ takes two.
        D: This applies the yield to each of the four electrons instead of to each pair.
      skill: Convert the measured quantity into the unit that the stated yield uses.
      evidence:
      - Table 1
  - id: bb-mitochondrial-respiration-4
    topic: 1D
    skill: 1
    stem: If succinate proceeds through the citric acid cycle as far as it can without a second oxidation, which final carbon compound and which reduced cofactor are formed?
    choices:
      A: Malate and FADH₂
      B: Malate and NADH
      C: Fumarate and FADH₂
      D: Fumarate and NADH
    answer: A
    explanation:
      takeaway: Succinate is oxidized to fumarate by FAD, and fumarate is then hydrated to malate with no further transfer of electrons.
      reasoning: |
        Three reactions lead from succinate to oxaloacetate: an oxidation, a hydration, and another oxidation. First, succinate dehydrogenase removes two hydrogen atoms to form the double bond of fumarate, reducing its bound FAD to FADH₂.

        ![](fig:succinate)

        Fumarase then adds water across that double bond to give malate. One carbon gains a hydroxyl group and its neighbor gains a hydrogen, so the molecule as a whole is neither oxidized nor reduced. The second oxidation, which converts malate to oxaloacetate and produces NADH, is the step that is excluded.
      wrong:
        B: NADH is formed when malate is consumed in the second oxidation, not when malate is made.
        C: These are the products of the first step, but fumarate can go on to be hydrated without being oxidized.
        D: Succinate dehydrogenase reduces FAD, and fumarate can go one step further.
      skill: Classify each step of a pathway by reaction type before deciding where it stops.
      evidence:
      - further oxidation of the product formed from succinate was negligible
  - id: bb-mitochondrial-respiration-5
    topic: 1D
    skill: 2
    stem: |
      Intact muscle cells supplied with glucose are treated with J. Which of the following would be expected to increase?

      I. Lactate production

      II. Phosphofructokinase-1 activity

      III. Isocitrate dehydrogenase activity
    choices:
      A: I only
      B: III only
      C: I and II only
      D: I, II, and III
    answer: C
    explanation:
      takeaway: When mitochondria cannot oxidize NADH, the citric acid cycle slows while glycolysis and lactate production rise.
      reasoning: |
        Blocking complex I has two immediate consequences: NADH accumulates, and oxidative ATP production falls. Lower ATP and higher AMP activate phosphofructokinase-1, the main control point of glycolysis, so II is correct.

        ![](fig:shift)

        Faster glycolysis needs a steady supply of NAD⁺. With the mitochondrial route blocked, lactate dehydrogenase supplies it by reducing pyruvate to lactate, so I is correct. The matrix has no comparable outlet. Its high ratio of NADH to NAD⁺ inhibits isocitrate dehydrogenase and slows the citric acid cycle, so III is incorrect.
      wrong:
        A: Lactate does rise, but falling ATP and rising AMP also activate phosphofructokinase-1.
        B: Accumulated NADH inhibits isocitrate dehydrogenase, and its substrate NAD⁺ becomes scarce.
        D: Although ADP can stimulate isocitrate dehydrogenase, the cycle cannot speed up without a way to regenerate NAD⁺.
      skill: Follow the energy signal and the redox signal separately to each enzyme.
      evidence:
      - J caused NADH to accumulate
