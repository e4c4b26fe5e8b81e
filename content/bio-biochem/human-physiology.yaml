format: 1
section: BioBiochem
figures:
  thyroid:
    caption: When the thyroid fails, feedback weakens and both upstream hormones rise.
    alt: The hypothalamus releases TRH, the pituitary releases TSH, and the thyroid releases thyroxine, which inhibits both. With little iodine, thyroxine is low and TRH and TSH are high.
    dot: |
      digraph {
        ranksep=0.5; nodesep=0.5
        h [label="Hypothalamus\nTRH ↑" fillcolor="@orangeWash"]; p [label="Anterior pituitary\nTSH ↑" fillcolor="@orangeWash"]; t [label="Thyroid, short of iodine\nT₄ ↓" fillcolor="@blueWash"]
        h -> p -> t [weight=10]; t -> p [arrowhead=nonetee arrowsize=1.1 color="@red" style=dashed]; t -> h [arrowhead=nonetee arrowsize=1.1 color="@red" style=dashed label=" weak\n feedback"]
      }
  valves:
    caption: The mitral valve is open before the first dashed line, and the aortic after the second. Between them, both are shut.
    alt: Ventricular pressure passes atrial pressure at 50 milliseconds and aortic pressure at 100 milliseconds, when ejection begins.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Time (ms), scale: { domain: [ 0, 250 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Pressure (mmHg), scale: { domain: [ 0, 135 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 50, 50 ], v: [ 0, 135 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: monotone }
      - data: { values: [ { x: [ 100, 100 ], v: [ 0, 135 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: monotone }
      - data: { values: [ { x: [ 0, 100, 140, 200, 250 ], v: [ 85, 80, 106, 118, 112 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@red', clip: true, interpolate: monotone }
      - data: { values: [ { x: [ 0, 50, 100, 150, 250 ], v: [ 9, 8, 10, 7, 10 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@green', clip: true, interpolate: monotone }
      - data: { values: [ { x: [ 0, 50, 75, 100, 140, 200, 250 ], v: [ 6, 8, 40, 80, 109, 120, 112 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, interpolate: monotone }
      - { data: { values: [ { x: 24, v: 95 } ] }, mark: { type: text, text: Aorta, color: '@red', fontSize: 12 } }
      - { data: { values: [ { x: 145, v: 55 } ] }, mark: { type: text, text: Left ventricle, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 190, v: 20 } ] }, mark: { type: text, text: Left atrium, color: '@green', fontSize: 12 } }
  bile:
    caption: Bile salts break fat into droplets, giving lipase more surface, and carry the products in micelles.
    alt: A large fat globule is dispersed by bile salts into small droplets, then digested by lipase into products carried in tiny micelles.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135">
        <circle cx="44" cy="56" r="36" fill="@orangeWash" stroke="@orange"/>
        <text x="44" y="60" text-anchor="middle" font-size="12">Fat</text>
        <path d="M86 56L138 56M132 53L138 56L132 59" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="112" y="44" text-anchor="middle" font-size="12">Bile salts</text>
        <circle cx="160" cy="36" r="12" fill="@orangeWash" stroke="@orange"/>
        <circle cx="188" cy="42" r="12" fill="@orangeWash" stroke="@orange"/>
        <circle cx="158" cy="68" r="12" fill="@orangeWash" stroke="@orange"/>
        <circle cx="186" cy="74" r="12" fill="@orangeWash" stroke="@orange"/>
        <path d="M208 56L258 56M252 53L258 56L252 59" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="232" y="44" text-anchor="middle" font-size="12">Lipase</text>
        <circle cx="276" cy="38" r="5" fill="@greenWash" stroke="@green"/>
        <circle cx="296" cy="44" r="5" fill="@greenWash" stroke="@green"/>
        <circle cx="314" cy="36" r="5" fill="@greenWash" stroke="@green"/>
        <circle cx="280" cy="62" r="5" fill="@greenWash" stroke="@green"/>
        <circle cx="302" cy="66" r="5" fill="@greenWash" stroke="@green"/>
        <circle cx="290" cy="80" r="5" fill="@greenWash" stroke="@green"/>
        <text x="44" y="112" text-anchor="middle" font-size="12">Globule</text>
        <text x="172" y="112" text-anchor="middle" font-size="12">Droplets</text>
        <text x="284" y="108" text-anchor="middle" font-size="12">Micelles carry</text>
        <text x="276" y="124" text-anchor="middle" font-size="12">vitamins A, D, E, K</text>
      </svg>
  mhc:
    caption: Class I displays proteins made inside a cell. Class II displays proteins taken in from outside.
    alt: An infected cell shows a peptide on MHC class I to a CD8 T cell. An antigen-presenting cell shows a peptide on MHC class II to a CD4 T cell.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <rect x="6" y="16" width="112" height="48" rx="18" fill="@orangeWash" stroke="@orange"/>
        <text x="62" y="44" text-anchor="middle" font-size="12">Infected cell</text>
        <rect x="118" y="30" width="56" height="20" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="146" y="44" text-anchor="middle" font-size="12">MHC I</text>
        <circle cx="180" cy="40" r="5" fill="@redWash" stroke="@red"/>
        <path d="M186 31q12 9 0 18M192 40H208" fill="none" stroke="@ink" stroke-width="2"/>
        <circle cx="234" cy="40" r="26" fill="@blueWash" stroke="@blue"/>
        <text x="234" y="44" text-anchor="middle" font-size="12">CD8⁺</text>
        <text x="268" y="44" font-weight="600" font-size="12">Kills</text>
        <rect x="6" y="94" width="112" height="48" rx="18" fill="@greenWash" stroke="@green"/>
        <text x="62" y="122" text-anchor="middle" font-size="12">Presenting cell</text>
        <rect x="118" y="108" width="56" height="20" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="146" y="122" text-anchor="middle" font-size="12">MHC II</text>
        <circle cx="180" cy="118" r="5" fill="@redWash" stroke="@red"/>
        <path d="M186 109q12 9 0 18M192 118H208" fill="none" stroke="@ink" stroke-width="2"/>
        <circle cx="234" cy="118" r="26" fill="@blueWash" stroke="@blue"/>
        <text x="234" y="122" text-anchor="middle" font-size="12">CD4⁺</text>
        <text x="268" y="122" font-weight="600" font-size="12">Helps</text>
      </svg>
  spike:
    caption: After the spike, lingering K⁺ current carries the membrane below its resting potential.
    alt: An action potential rises from minus 70 to plus 35 millivolts as sodium channels open, falls as potassium channels open, and undershoots while they are still open.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Time (ms), scale: { domain: [ 0, 6 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Membrane potential (mV), scale: { domain: [ -95, 50 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 0, 0.8, 1.3, 1.8, 2.4, 3, 4.5, 6 ], v: [ -70, -70, -55, 35, -35, -82, -74, -70 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, interpolate: monotone }
      - { data: { values: [ { x: 0.7, v: 0 } ] }, mark: { type: text, text: [ Na⁺, channels, open ], color: '@green', fontSize: 12 } }
      - { data: { values: [ { x: 3.1, v: 10 } ] }, mark: { type: text, text: [ K⁺ channels, open ], color: '@muted', fontSize: 12 } }
      - { data: { values: [ { x: 3.8, v: -50 } ] }, mark: { type: text, text: [ K⁺ channels, still open ], color: '@red', fontSize: 12 } }
questions:
- id: bb-human-physiology-1
  topic: 3A
  skill: 2
  stem: A person with severe, long-standing iodine deficiency develops an enlarged thyroid gland. Which plasma hormone levels are most likely?
  choices:
    A: High thyroxine and low TSH
    B: High thyroxine and high TSH
    C: Low thyroxine and low TSH
    D: Low thyroxine and high TSH
  answer: D
  explanation:
    takeaway: When an endocrine gland cannot make its hormone, negative feedback weakens and its tropic hormone rises.
    reasoning: |
      Thyroxine (T₄) is made by attaching iodine to tyrosine residues, so a severe shortage of iodine limits its production. Thyroid hormone normally inhibits the release of TRH from the hypothalamus and of thyroid-stimulating hormone (TSH) from the anterior pituitary.

      ![](fig:thyroid)

      With little thyroxine, that inhibition is lifted and TSH rises. TSH stimulates growth of the thyroid as well as hormone synthesis. The gland enlarges into a goiter, but without iodine it still cannot make enough hormone to switch the signal off, so the stimulation continues.
    wrong:
      A: This assumes that a larger gland makes more hormone, but it lacks the iodine to do so.
      B: This pattern suggests a pituitary tumor that ignores feedback.
      C: This indicates pituitary or hypothalamic failure, in which the unstimulated thyroid shrinks.
    skill: Start at the failed step and follow the feedback loop around.
- id: bb-human-physiology-2
  topic: 3B
  skill: 1
  stem: At one moment in a healthy heart, pressure is 8 mmHg in the left atrium, 5 mmHg in the left ventricle, and 85 mmHg in the aorta. What is the state of the valves at this moment?
  choices:
    A: Both the mitral and aortic valves are closed.
    B: Both the mitral and aortic valves are open.
    C: The mitral valve is open and the aortic is closed.
    D: The mitral valve is closed and the aortic is open.
  answer: C
  explanation:
    takeaway: A heart valve is open only while the pressure behind it exceeds the pressure ahead of it.
    reasoning: |
      Heart valves are passive flaps moved by pressure differences. The mitral valve leads from the left atrium to the left ventricle. Atrial pressure (8 mmHg) exceeds ventricular pressure (5 mmHg), so this valve is open. The aortic valve leads from the ventricle to the aorta, where the much higher pressure holds it shut. The ventricle is filling.

      ![](fig:valves)

      This moment lies to the left of the first dashed line. Once the ventricle contracts, its pressure passes atrial pressure and closes the mitral valve, and later passes aortic pressure and opens the aortic valve.
    wrong:
      A: Both are closed when ventricular pressure lies between the other two. Here it is the lowest of the three.
      B: The ventricle would have to be below atrial pressure and above aortic pressure at once.
      D: This is ejection, which requires ventricular pressure to rise above aortic pressure.
    skill: Locate each valve between two chambers and compare the pressures on its two sides.
- id: bb-human-physiology-3
  topic: 3B
  skill: 2
  stem: |
    A gallstone blocks the flow of bile into the duodenum but leaves pancreatic secretion intact. Absorption of which of the following would be substantially reduced?

    I. Vitamin K

    II. Vitamin C

    III. Long-chain fatty acids
  choices:
    A: II and III only
    B: I and II only
    C: I and III only
    D: I, II, and III
  answer: C
  explanation:
    takeaway: Bile salts are needed to absorb long-chain fats and the fat-soluble vitamins A, D, E, and K.
    reasoning: |
      Bile salts are amphipathic. They disperse dietary fat into small droplets on which pancreatic lipase can work, and they package the products into micelles that cross the watery layer next to the intestinal lining. Lipase alone cannot perform this delivery step.

      ![](fig:bile)

      Without bile, long-chain fatty acids are poorly absorbed, so III is correct. Vitamin K is fat-soluble and travels in the same micelles, so I is correct; prolonged obstruction can impair clotting for this reason. Vitamin C is water-soluble and is absorbed independently, so II is incorrect.
    wrong:
      A: Vitamin C is water-soluble, and this omits vitamin K, which depends on micelles.
      B: Vitamin C is water-soluble, and fatty acids need bile even when lipase is present.
      D: Vitamin C dissolves in water and enters through its own transporters, without micelles.
    skill: Sort the nutrients by solubility, then ask which need the missing secretion.
- id: bb-human-physiology-4
  topic: 3B
  skill: 1
  stem: 'A bacterial protein prevents macrophages from loading peptides onto MHC molecules in their endosomes. Loading in the endoplasmic reticulum is unaffected. The protein most directly impairs antigen recognition by:'
  choices:
    A: plasma cells.
    B: cytotoxic T cells.
    C: natural killer cells.
    D: helper T cells.
  answer: D
  explanation:
    takeaway: MHC class II is loaded in endosomes with peptides from engulfed material, and it presents them to CD4⁺ helper T cells.
    reasoning: |
      The two classes of MHC sample different compartments. Class I is loaded in the endoplasmic reticulum with fragments of cytosolic proteins. Class II travels to endosomes, where it picks up fragments of material that the cell has engulfed. The bacterial protein therefore blocks presentation on class II.

      ![](fig:mhc)

      Class II is read by helper T cells, whose CD4 coreceptor binds it. Without that signal, they do not release the cytokines that would activate the macrophage to destroy what it has taken up. Presentation on class I to CD8⁺ cells continues.
    wrong:
      A: Plasma cells secrete antibodies, which bind antigen without MHC.
      B: Cytotoxic T cells read class I, which is still loaded in the endoplasmic reticulum.
      C: Natural killer cells respond to stress signals and missing class I, not to peptides on class II.
    skill: Go from the compartment to the class of MHC, and from the class to the lymphocyte that reads it.
- id: bb-human-physiology-5
  topic: 3A
  skill: 1
  stem: 'An axon rests at −70 mV. A few milliseconds after the peak of an action potential, its membrane potential is −80 mV. The main reason for the difference is that:'
  choices:
    A: voltage-gated Na⁺ channels are inactivated.
    B: voltage-gated K⁺ channels are still open.
    C: voltage-gated K⁺ channels are inactivated.
    D: voltage-gated Na⁺ channels are in the resting state.
  answer: B
  explanation:
    takeaway: The undershoot after an action potential occurs because voltage-gated K⁺ channels are slow to close.
    reasoning: |
      The membrane potential moves toward the equilibrium potential of whichever ion crosses most easily. For K⁺, that value is about −90 mV. A resting axon sits somewhat above it because a little Na⁺ leaks in.

      ![](fig:spike)

      Voltage-gated K⁺ channels open during the spike and repolarize the membrane, but they close only after a delay. For a few milliseconds, K⁺ permeability is greater than at rest and pulls the potential closer to −90 mV. Voltage-gated Na⁺ channels carry almost no current either at rest or during this undershoot, so their state cannot explain the difference.
    wrong:
      A: Inactivation ends the upstroke and causes the absolute refractory period, but these channels are not conducting at −70 mV either.
      C: Shutting off the K⁺ current would return the membrane toward rest, not hold it below rest.
      D: These channels are also in the resting state at −70 mV, so this cannot explain a more negative potential.
    skill: Ask which ion’s equilibrium potential lies in the direction that the voltage has moved.
