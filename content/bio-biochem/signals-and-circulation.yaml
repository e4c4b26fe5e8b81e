format: 1
section: BioBiochem

figures:
  nernst:
    caption: The less K⁺ there is outside a cell, the more negative its K⁺ equilibrium potential.
    alt: With 140 millimolar potassium inside, the equilibrium potential is about minus 88 millivolts at 5 millimolar outside and minus 107 at 2.5.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Extracellular K⁺ (mM)
          scale:
            domain: [ 1, 10 ]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: K⁺ equilibrium potential (mV)
          scale:
            domain: [ -130, -60 ]
            nice: false
            zero: false
      layer:
      - data:
          sequence: { start: 1, stop: 10.045, step: 0.09, as: x }
        transform:
        - { calculate: 61*log(datum.x/140)/LN10, as: y }
        mark: { type: line, color: '@blue', clip: true }
      - data:
          values:
          - { x: 5, y: -88.3 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@green' }
      - data:
          values:
          - { x: 5.9, y: -94 }
        mark: { type: text, text: Before, color: '@green', fontSize: 12 }
      - data:
          values:
          - { x: 2.5, y: -106.6 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@orange' }
      - data:
          values:
          - { x: 3.3, y: -112 }
        mark: { type: text, text: After, color: '@orange', fontSize: 12 }
  autonomic:
    caption: Sweat glands are the main sympathetic target that uses muscarinic receptors.
    alt: Parasympathetic fibers and sympathetic fibers to sweat glands act on muscarinic receptors. Other sympathetic fibers act on adrenergic receptors. Nerves to the adrenal medulla and skeletal muscle act on nicotinic receptors.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185">
        <text x="4" y="14" text-anchor="start" font-size="12" fill="@muted">Pathway</text>
        <text x="288" y="14" text-anchor="middle" font-size="12" fill="@muted">Receptor</text>
        <text x="4" y="42" text-anchor="start" font-size="12">Parasympathetic to organs</text>
        <path d="M200 38L238 38M232 35L238 38L232 41" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="218" y="32" text-anchor="middle" font-size="12">ACh</text>
        <rect x="242" y="25" width="92" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="288" y="42" text-anchor="middle" font-size="12">Muscarinic</text>
        <text x="4" y="74" text-anchor="start" font-size="12">Sympathetic to sweat glands</text>
        <path d="M200 70L238 70M232 67L238 70L232 73" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="218" y="64" text-anchor="middle" font-size="12">ACh</text>
        <rect x="242" y="57" width="92" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="288" y="74" text-anchor="middle" font-size="12">Muscarinic</text>
        <text x="4" y="106" text-anchor="start" font-size="12">Sympathetic to most organs</text>
        <path d="M200 102L238 102M232 99L238 102L232 105" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="218" y="96" text-anchor="middle" font-size="12">NE</text>
        <rect x="242" y="89" width="92" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="288" y="106" text-anchor="middle" font-size="12">Adrenergic</text>
        <text x="4" y="138" text-anchor="start" font-size="12">Sympathetic to adrenal medulla</text>
        <path d="M200 134L238 134M232 131L238 134L232 137" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="218" y="128" text-anchor="middle" font-size="12">ACh</text>
        <rect x="242" y="121" width="92" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="288" y="138" text-anchor="middle" font-size="12">Nicotinic</text>
        <text x="4" y="170" text-anchor="start" font-size="12">Somatic to skeletal muscle</text>
        <path d="M200 166L238 166M232 163L238 166L232 169" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="218" y="160" text-anchor="middle" font-size="12">ACh</text>
        <rect x="242" y="153" width="92" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="288" y="170" text-anchor="middle" font-size="12">Nicotinic</text>
      </svg>
  testis:
    caption: Each testicular cell type feeds back on the hormone that stimulates it.
    alt: The pituitary sends LH to Leydig cells and FSH to Sertoli cells. Testosterone from Leydig cells inhibits LH, and inhibin from Sertoli cells inhibits FSH.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
        <rect x="70" y="6" width="200" height="28" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="170" y="24" text-anchor="middle" font-size="12">Anterior pituitary</text>
        <path d="M120 36L120 58M123 52L120 58L117 52" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="94" y="61" width="52" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="120" y="78" text-anchor="middle" font-size="12">LH</text>
        <path d="M120 89L120 122M123 116L120 122L117 116" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="74" y="125" width="92" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="120" y="143" text-anchor="middle" font-size="12">Leydig cells</text>
        <path d="M220 36L220 58M223 52L220 58L217 52" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="194" y="61" width="52" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="220" y="78" text-anchor="middle" font-size="12">FSH</text>
        <path d="M220 89L220 122M223 116L220 122L217 116" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="174" y="125" width="92" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="220" y="143" text-anchor="middle" font-size="12">Sertoli cells</text>
        <path d="M74 139H45V74H88M88 66v16M266 139H295V74H252M252 66v16" fill="none" stroke="@red" stroke-width="1.5"/>
        <text x="44" y="62" text-anchor="middle" font-size="12" fill="@red">Testosterone</text>
        <text x="295" y="62" text-anchor="middle" font-size="12" fill="@red">Inhibin</text>
      </svg>
  starling:
    caption: Outward pressures total 25 mmHg and inward pressures total 28 mmHg.
    alt: Capillary hydrostatic pressure of 20 and interstitial oncotic pressure of 5 point out of a capillary. Plasma oncotic pressure of 26 and interstitial hydrostatic pressure of 2 point in.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <rect x="6" y="6" width="328" height="36" rx="16" fill="@redWash" stroke="@red"/>
        <text x="170" y="28" text-anchor="middle" font-size="12">Capillary</text>
        <path d="M44 46L44 98M47 92L44 98L41 92" fill="none" stroke="@blue" stroke-width="2.5"/>
        <text x="53" y="62" text-anchor="start" font-size="12">20</text>
        <text x="44" y="132" text-anchor="middle" font-size="12">Capillary</text>
        <text x="44" y="148" text-anchor="middle" font-size="12">hydrostatic</text>
        <path d="M128 46L128 66M131 60L128 66L125 60" fill="none" stroke="@blue" stroke-width="2.5"/>
        <text x="137" y="62" text-anchor="start" font-size="12">5</text>
        <text x="128" y="132" text-anchor="middle" font-size="12">Interstitial</text>
        <text x="128" y="148" text-anchor="middle" font-size="12">oncotic</text>
        <path d="M212 112L212 46M209 52L212 46L215 52" fill="none" stroke="@orange" stroke-width="2.5"/>
        <text x="221" y="62" text-anchor="start" font-size="12">26</text>
        <text x="212" y="132" text-anchor="middle" font-size="12">Plasma</text>
        <text x="212" y="148" text-anchor="middle" font-size="12">oncotic</text>
        <path d="M296 59L296 46M293 52L296 46L299 52" fill="none" stroke="@orange" stroke-width="2.5"/>
        <text x="305" y="62" text-anchor="start" font-size="12">2</text>
        <text x="296" y="132" text-anchor="middle" font-size="12">Interstitial</text>
        <text x="296" y="148" text-anchor="middle" font-size="12">hydrostatic</text>
      </svg>
  abo:
    caption: Plasma contains antibodies against whichever antigens a person’s own red cells lack.
    alt: Type A has anti-B antibodies, type B has anti-A, type AB has neither and type O has both.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135">
        <text x="2" y="54" text-anchor="start" font-size="12">Antigens</text>
        <text x="2" y="106" text-anchor="start" font-size="12">Antibodies</text>
        <text x="105" y="14" text-anchor="middle" font-size="12">Type A</text>
        <circle cx="105" cy="50" r="24" fill="@redWash" stroke="@red"/>
        <text x="105" y="54" text-anchor="middle" font-size="12">A</text>
        <rect x="76" y="84" width="58" height="40" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="105" y="108" text-anchor="middle" font-size="12">Anti-B</text>
        <text x="171" y="14" text-anchor="middle" font-size="12">Type B</text>
        <circle cx="171" cy="50" r="24" fill="@redWash" stroke="@red"/>
        <text x="171" y="54" text-anchor="middle" font-size="12">B</text>
        <rect x="142" y="84" width="58" height="40" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="171" y="108" text-anchor="middle" font-size="12">Anti-A</text>
        <text x="237" y="14" text-anchor="middle" font-size="12">Type AB</text>
        <circle cx="237" cy="50" r="24" fill="@redWash" stroke="@red"/>
        <text x="237" y="54" text-anchor="middle" font-size="12">A, B</text>
        <rect x="208" y="84" width="58" height="40" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="237" y="108" text-anchor="middle" font-size="12">None</text>
        <text x="303" y="14" text-anchor="middle" font-size="12">Type O</text>
        <circle cx="303" cy="50" r="24" fill="@redWash" stroke="@red"/>
        <text x="303" y="54" text-anchor="middle" font-size="12">None</text>
        <rect x="274" y="84" width="58" height="40" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="303" y="100.5" text-anchor="middle" font-size="12">Anti-A</text>
        <text x="303" y="115.5" text-anchor="middle" font-size="12">Anti-B</text>
      </svg>

questions:
- id: bb-signals-and-circulation-1
  topic: 3A
  skill: 2
  stem: 'The K⁺ concentration around a resting neuron is lowered from 5.0 mM to 2.5 mM. If the membrane’s permeabilities do not change, net K⁺ efflux through leak channels will initially:'
  choices:
    A: decrease, and the membrane will hyperpolarize.
    B: decrease, and the membrane will depolarize.
    C: increase, and the membrane will hyperpolarize.
    D: increase, and the membrane will depolarize.
  answer: C
  explanation:
    takeaway: 'The resting potential follows the K⁺ gradient: lowering extracellular K⁺ makes it more negative.'
    reasoning: |
      A resting neuron contains about 140 mM K⁺ and is more permeable to this ion than to any other. Potassium diffuses outward through leak channels, opposed by the negative charge that it leaves behind. Halving the outside concentration doubles the concentration ratio, so more K⁺ leaves at first.

      ![](fig:nernst)

      The extra loss of positive charge makes the interior more negative until the currents balance again. The membrane is now hyperpolarized and farther from threshold, so a larger stimulus is needed to trigger an action potential.
    wrong:
      A: Lowering K⁺ outside makes the outward gradient steeper, so efflux rises.
      B: These are the effects of raising extracellular K⁺.
      D: Efflux does increase, but losing positive charge makes the interior more negative.
    skill: Go from the gradient to the flux, and from the flux to the voltage.
- id: bb-signals-and-circulation-2
  topic: 3A
  skill: 1
  stem: A drug selectively blocks muscarinic acetylcholine receptors. Which response to exercise on a hot day will it most directly reduce?
  choices:
    A: Constriction of arterioles in the intestine
    B: Contraction of the intercostal muscles
    C: Secretion of sweat by glands throughout the skin
    D: Secretion of catecholamines by the adrenal medulla
  answer: C
  explanation:
    takeaway: Sympathetic fibers to the sweat glands that cool the body release acetylcholine onto muscarinic receptors.
    reasoning: |
      Acetylcholine acts on two families of receptors. Nicotinic receptors are found on skeletal muscle, in autonomic ganglia, and in the adrenal medulla. Muscarinic receptors are found on the targets of parasympathetic nerves. Most sympathetic targets respond instead to norepinephrine (NE).

      ![](fig:autonomic)

      The sweat glands that cool the body are the main exception. Their nerves belong to the sympathetic division but release acetylcholine onto muscarinic receptors. A muscarinic blocker therefore leaves the skin hot and dry and can cause dangerous overheating during exercise in warm weather.
    wrong:
      A: Sympathetic fibers produce this response with norepinephrine, at adrenergic receptors.
      B: These are skeletal muscles, whose acetylcholine receptors are nicotinic.
      D: Acetylcholine triggers this response, but through nicotinic receptors.
    skill: Identify the transmitter and receptor at the last synapse of each pathway.
- id: bb-signals-and-circulation-3
  topic: 3A
  skill: 2
  stem: A man’s semen contains no sperm. Imaging shows that scar tissue blocks each vas deferens, and a biopsy shows that the scarring has spared the testes. Which plasma hormone levels are most likely?
  choices:
    A: High FSH and high LH
    B: High FSH and normal LH
    C: Normal FSH and high LH
    D: Normal FSH and normal LH
  answer: D
  explanation:
    takeaway: The pituitary senses testosterone and inhibin in the blood. It does not sense whether sperm reach the semen.
    reasoning: |
      Two feedback loops control the gonadotropins. LH stimulates Leydig cells, whose testosterone restrains LH release. FSH stimulates Sertoli cells, whose inhibin restrains FSH release.

      ![](fig:testis)

      Both feedback hormones leave the testis in the blood, not through the vas deferens. A blocked duct keeps sperm out of the semen but leaves the Leydig and Sertoli cells working, so the pituitary receives its usual signals and neither gonadotropin changes. This is how hormone levels help distinguish an obstruction from a failure of the seminiferous tubules, in which inhibin falls and FSH rises.
    wrong:
      A: Both rise when the testes themselves fail and produce too little testosterone and inhibin.
      B: This follows damage to the seminiferous tubules and a fall in inhibin. Here sperm are made but cannot leave.
      C: LH rises when testosterone feedback is weak, but testosterone still enters the blood normally.
    skill: Check whether a lesion lies inside a feedback loop before predicting a hormonal response.
- id: bb-signals-and-circulation-4
  topic: 3B
  skill: 2
  stem: 'At one point along a capillary, hydrostatic pressure is 20 mmHg in the blood and 2 mmHg in the interstitial fluid. Oncotic pressure is 26 mmHg in the blood and 5 mmHg in the interstitial fluid. The net pressure is:'
  choices:
    A: 3 mmHg, favoring filtration.
    B: 13 mmHg, favoring filtration.
    C: 3 mmHg, favoring absorption.
    D: 13 mmHg, favoring absorption.
  answer: C
  explanation:
    takeaway: Net filtration pressure is the hydrostatic difference across a capillary wall minus the oncotic difference.
    reasoning: |
      Hydrostatic pressure pushes water out of a compartment, whereas oncotic pressure, produced by dissolved proteins, draws water into it. Each acts on both sides of the capillary wall, so it is the differences that matter.

      ![](fig:starling)

      The hydrostatic difference is 20 − 2 = 18 mmHg, directed outward. The oncotic difference is 26 − 5 = 21 mmHg, directed inward. Net filtration pressure = 18 mmHg − 21 mmHg = −3 mmHg. The negative sign means that fluid tends to move from the tissue into the blood at this point.
    wrong:
      A: The size is right, but the oncotic difference is the larger one, and it draws water inward.
      B: This subtracts interstitial oncotic pressure from the hydrostatic difference and ignores the plasma proteins.
      D: This adds the two oncotic pressures, although they pull in opposite directions.
    skill: Give each pressure a direction before adding.
- id: bb-signals-and-circulation-5
  topic: 3B
  skill: 2
  stem: A patient with type B blood needs a transfusion of cell-free plasma. Considering only ABO antibodies, plasma from donors of which types is compatible?
  choices:
    A: Types B and AB
    B: Types B and O
    C: Types A and AB
    D: Types A and O
  answer: A
  explanation:
    takeaway: Donated plasma must lack antibodies against the recipient’s red cells, so the rules for plasma are the reverse of those for cells.
    reasoning: |
      People make antibodies against the ABO antigens that their own red cells lack. A transfusion of plasma delivers the donor’s antibodies without the donor’s cells, so the question is whether those antibodies will bind the patient’s red cells. This patient’s cells carry the B antigen.

      ![](fig:abo)

      Donors of types A and O make anti-B antibodies, so their plasma is unsafe. Type B plasma contains only anti-A, and type AB plasma contains neither antibody. Both are compatible. Type AB is in fact the universal donor of plasma.
    wrong:
      B: These are the compatible donors of red cells. Type O plasma contains anti-B antibodies.
      C: Type AB plasma is safe, but type A plasma contains anti-B antibodies.
      D: Both contain anti-B antibodies, which would attack the patient’s cells.
    skill: Ask what is actually being transferred before applying a familiar rule.
