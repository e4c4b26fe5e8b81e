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
    caption: Between the dashed lines, ventricular pressure is above atrial but below aortic, so both valves are shut.
    alt: Ventricular pressure passes atrial pressure at 50 milliseconds and aortic pressure at 100 milliseconds, when ejection begins.
    vegaLite:
      encoding:
        x: {field: x, type: quantitative, title: Time (ms), scale: {domain: [0, 250], nice: false, zero: false}}
        y: {field: v, type: quantitative, title: Pressure (mmHg), scale: {domain: [0, 135], nice: false, zero: false}}
      layer:
      - data: {values: [{x: [50, 50], v: [0, 135]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@muted', clip: true, strokeDash: [5, 4], interpolate: monotone}
      - data: {values: [{x: [100, 100], v: [0, 135]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@muted', clip: true, strokeDash: [5, 4], interpolate: monotone}
      - data: {values: [{x: [0, 100, 140, 200, 250], v: [85, 80, 106, 118, 112]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@red', clip: true, interpolate: monotone}
      - data: {values: [{x: [0, 50, 100, 150, 250], v: [9, 8, 10, 7, 10]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@green', clip: true, interpolate: monotone}
      - data: {values: [{x: [0, 50, 75, 100, 140, 200, 250], v: [6, 8, 40, 80, 109, 120, 112]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@blue', clip: true, interpolate: monotone}
      - {data: {values: [{x: 24, v: 95}]}, mark: {type: text, text: Aorta, color: '@red', fontSize: 12}}
      - {data: {values: [{x: 145, v: 55}]}, mark: {type: text, text: Left ventricle, color: '@blue', fontSize: 12}}
      - {data: {values: [{x: 190, v: 20}]}, mark: {type: text, text: Left atrium, color: '@green', fontSize: 12}}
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
    caption: Na⁺ channels inactivate near the peak and reset only after the membrane repolarizes.
    alt: An action potential rises from minus 70 to plus 35 millivolts as sodium channels open, falls while they are inactivated, and undershoots before returning to rest.
    vegaLite:
      encoding:
        x: {field: x, type: quantitative, title: Time (ms), scale: {domain: [0, 6], nice: false, zero: false}}
        y: {field: v, type: quantitative, title: Membrane potential (mV), scale: {domain: [-95, 50], nice: false, zero: false}}
      layer:
      - data: {values: [{x: [0, 0.8, 1.3, 1.8, 2.4, 3, 4.5, 6], v: [-70, -70, -55, 35, -35, -82, -74, -70]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@blue', clip: true, interpolate: monotone}
      - {data: {values: [{x: 0.7, v: 0}]}, mark: {type: text, text: [Na⁺, channels, open], color: '@green', fontSize: 12}}
      - {data: {values: [{x: 3.4, v: 15}]}, mark: {type: text, text: ['Inactivated:', no second spike], color: '@red', fontSize: 12}}
      - {data: {values: [{x: 4.5, v: -58}]}, mark: {type: text, text: Recovering, color: '@muted', fontSize: 12}}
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
  stem: During one phase of the cardiac cycle, pressure in the left ventricle rises steeply while its volume stays constant. What is the state of the valves during this phase?
  choices:
    A: The mitral valve is open and the aortic is closed.
    B: The mitral valve is closed and the aortic is open.
    C: Both the mitral and aortic valves are closed.
    D: Both the mitral and aortic valves are open.
  answer: C
  explanation:
    takeaway: During isovolumetric contraction, the ventricle squeezes against two closed valves, so pressure rises with no change in volume.
    reasoning: |
      Heart valves open and close passively according to the pressure on each side. As the left ventricle begins to contract, its pressure quickly exceeds that in the atrium and pushes the mitral valve shut, producing the first heart sound.

      ![](fig:valves)

      The aortic valve cannot open until ventricular pressure exceeds aortic pressure, about 80 mmHg. For a brief interval the chamber is sealed. Blood is nearly incompressible, so contraction raises pressure sharply without changing volume. Ejection begins only when the ventricular pressure curve crosses the aortic one.
    wrong:
      A: This is filling, when ventricular volume increases.
      B: This is ejection, when ventricular volume decreases.
      D: This would require atrial pressure to exceed aortic pressure, which does not occur in a healthy heart.
    skill: Relate constant volume to the absence of any path into or out of the chamber.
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
  stem: 'A virus prevents MHC class I molecules from reaching the surface of the cells it infects. This most directly protects those cells from:'
  choices:
    A: natural killer cells.
    B: helper T cells.
    C: plasma cells.
    D: cytotoxic T cells.
  answer: D
  explanation:
    takeaway: Cytotoxic (CD8⁺) T cells recognize peptides on MHC class I. Helper (CD4⁺) T cells recognize peptides on MHC class II.
    reasoning: |
      Nearly every nucleated cell continually breaks down samples of its own proteins and displays the fragments on MHC class I molecules. If a virus is replicating inside, viral peptides appear among them. A cytotoxic T cell with a matching receptor binds the complex and induces the infected cell to die.

      ![](fig:mhc)

      T cell receptors cannot recognize free antigen, so a cell with no class I on its surface is invisible to cytotoxic T cells. Natural killer cells provide a backup: they preferentially attack cells on which class I is missing.
    wrong:
      A: MHC class I inhibits natural killer cells, so losing it makes a cell more vulnerable to them.
      B: Helper T cells recognize peptides on MHC class II.
      C: Plasma cells secrete antibodies, which bind antigen without MHC.
    skill: Match each antigen-presenting molecule with the lymphocyte that reads it.
- id: bb-human-physiology-5
  topic: 3A
  skill: 1
  stem: 'Just after the peak of an action potential, no stimulus can trigger a second action potential in the same part of the axon. The main reason is that:'
  choices:
    A: voltage-gated K⁺ channels are still open.
    B: voltage-gated Na⁺ channels are inactivated.
    C: voltage-gated Na⁺ channels are in the resting state.
    D: voltage-gated K⁺ channels are inactivated.
  answer: B
  explanation:
    takeaway: The absolute refractory period results from Na⁺ channel inactivation, which is reversed only by repolarization.
    reasoning: |
      A voltage-gated sodium channel has three states: closed but ready, open, and inactivated. Depolarization opens it, and within about a millisecond an inactivation gate blocks the pore. Further depolarization cannot reopen an inactivated channel, however strong the stimulus.

      ![](fig:spike)

      The channels return to the ready state only after the membrane repolarizes. Until enough have done so, a second action potential is impossible. This absolute refractory period limits the firing rate and keeps an impulse from traveling backward. The later relative refractory period can be overcome by a stronger stimulus.
    wrong:
      A: Open K⁺ channels raise the stimulus needed during the relative refractory period, but a strong stimulus can overcome them.
      C: Resting channels are closed but ready to open. Returning to this state is what ends the refractory period.
      D: K⁺ channels are conducting at this time, and they do not generate the upstroke of an action potential.
    skill: Link a phase of the action potential to the state of its ion channels.
