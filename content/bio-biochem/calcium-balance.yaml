format: 1
section: BioBiochem

figures:
  map:
    caption: When calcium is low, healthy glands raise PTH. Only patient 1 fails to do so.
    alt: PTH against calcium. Patients 2 and 3 have low calcium and high PTH. Patient 1 has low calcium and low PTH.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Plasma calcium (mM)
          scale:
            domain: [ 1.5, 2.6 ]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: PTH (pM)
          scale:
            domain: [ 0, 35 ]
            nice: false
            zero: false
      layer:
      - data:
          values:
          - { x: 2.4, y: 4 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@green' }
      - data:
          values:
          - { x: 2.4, y: 8 }
        mark: { type: text, text: Typical, color: '@green', fontSize: 12 }
      - data:
          values:
          - { x: 1.7, y: 0.5 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@red' }
      - data:
          values:
          - { x: 1.72, y: 4.5 }
        mark: { type: text, text: '1: gland fails', color: '@red', fontSize: 12 }
      - data:
          values:
          - { x: 1.7, y: 30 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@blue' }
      - data:
          values:
          - { x: 1.92, y: 30 }
        mark: { type: text, text: '2: target fails', color: '@blue', fontSize: 12 }
      - data:
          values:
          - { x: 1.9, y: 22 }
        mark: { type: point, filled: true, size: 70, opacity: 1, color: '@blue' }
      - data:
          values:
          - { x: 2.22, y: 22 }
        mark: { type: text, text: '3: gland compensates', color: '@blue', fontSize: 12 }
  minerals:
    caption: Calcitriol raises both minerals, whereas PTH acting on the kidney trades phosphate for calcium.
    alt: Low calcitriol reduces absorption of calcium and phosphate. Low calcium raises PTH, which lowers phosphate further through the urine.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        d [label="Too little calcitriol" fillcolor="@redWash"]; g [label="Less absorbed\nfrom the intestine"]; c [label="Low calcium" fillcolor="@orangeWash"]; h [label="High PTH" fillcolor="@greenWash"]; p [label="Low phosphate" fillcolor="@orangeWash"]
        d -> g -> c -> h; g -> p; h -> p [label=" loss in urine"]
      }
  switch:
    caption: A G protein is switched on by exchanging GDP for GTP and switched off by hydrolyzing the GTP.
    alt: The G protein cycles between an inactive GDP form and an active GTP form. The active form stimulates cAMP production, and cAMP activates protein kinase A or is removed by phosphodiesterase.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
        <rect x="8" y="26" width="92" height="32" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="54" y="46" text-anchor="middle" font-size="12">G–GDP: off</text>
        <rect x="232" y="26" width="100" height="32" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="282" y="46" text-anchor="middle" font-size="12">G–GTP: on</text>
        <path d="M104 34L228 34M222 31L228 34L222 37" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="166" y="24" text-anchor="middle" font-size="12">GDP released</text>
        <path d="M228 50L104 50M110 53L104 50L110 47" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="166" y="68" text-anchor="middle" font-size="12">GTP hydrolyzed</text>
        <path d="M282 60L282 96M285 90L282 96L279 90" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="274" y="88" text-anchor="end" font-size="12" fill="@muted">Adenylyl cyclase</text>
        <rect x="242" y="100" width="80" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="282" y="118" text-anchor="middle" font-size="12">cAMP</text>
        <path d="M238 114L104 114M110 117L104 114L110 111" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="170" y="132" text-anchor="middle" font-size="12" fill="@muted">Phosphodiesterase</text>
        <rect x="30" y="100" width="70" height="28" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="65" y="118" text-anchor="middle" font-size="12">AMP</text>
        <path d="M282 130L282 154M285 148L282 154L279 148" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="218" y="157" width="116" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="276" y="175" text-anchor="middle" font-size="12">Protein kinase A</text>
      </svg>
  sterol:
    caption: Ultraviolet light opens one ring of a sterol to form vitamin D₃ (stereocenters not shown).
    alt: Structures of 7-dehydrocholesterol, with four fused rings, and vitamin D3, in which the second ring is open.
    smiles:
    - { smiles: CC(C)CCCC(C)C1CCC2C1(CCC3C2=CC=C4C3(CCC(C4)O)C)C, label: 7-Dehydrocholesterol }
    - { smiles: CC(C)CCCC(C)C1CCC\2C1(CCC/C2=C\C=C/3\CC(CCC3=C)O)C, label: Vitamin D₃ }
  bone:
    caption: Bone mineral contains both ions, so they are deposited together and released together.
    alt: Osteoblasts on a bone surface move calcium and phosphate into bone. An osteoclast in a pit moves both into the plasma.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <rect x="10" y="6" width="320" height="26" rx="4" fill="@redWash" stroke="@red"/>
        <text x="170" y="23" text-anchor="middle" font-size="12">Plasma</text>
        <rect x="10" y="122" width="320" height="32" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="170" y="142" text-anchor="middle" font-size="12">Bone mineral: calcium phosphate</text>
        <rect x="30" y="90" width="100" height="30" rx="10" fill="@greenWash" stroke="@green"/>
        <text x="80" y="109" text-anchor="middle" font-size="12">Osteoblast</text>
        <rect x="205" y="86" width="110" height="40" rx="18" fill="@orangeWash" stroke="@orange"/>
        <text x="260" y="110" text-anchor="middle" font-size="12">Osteoclast</text>
        <path d="M80 36L80 86M83 80L80 86L77 80" fill="none" stroke="@green" stroke-width="2"/>
        <path d="M260 82L260 36M257 42L260 36L263 42" fill="none" stroke="@orange" stroke-width="2"/>
        <text x="170" y="56" text-anchor="middle" font-size="12">Calcium and</text>
        <text x="170" y="72" text-anchor="middle" font-size="12">phosphate</text>
      </svg>

passages:
- id: bb-calcium-balance
  body: |
    The concentration of calcium in plasma is held within narrow limits, largely by parathyroid hormone (PTH). The parathyroid glands release this peptide when a receptor on their surface detects a fall in calcium. Sustained secretion of PTH promotes the breakdown of bone mineral. In the kidney, PTH increases the reabsorption of calcium, decreases the reabsorption of phosphate, and stimulates the final step in the conversion of vitamin D to calcitriol. Calcitriol in turn increases the absorption of both calcium and phosphate from the intestine.

    The PTH receptor of the proximal tubule is coupled to a stimulatory G protein. Some of the cyclic AMP (cAMP) produced in response to the hormone escapes into the tubular fluid. The rise in urinary cAMP after an injection of PTH can therefore be used to test the first steps of the signaling pathway in a living person.

    Physicians evaluated three unrelated patients who reported muscle cramps and tingling of the fingers. Each was found to have a single underlying disorder. None was taking medication or supplements, and all had normal plasma concentrations of albumin and magnesium. Blood was drawn in the morning after an overnight fast. Each patient then received the same dose of synthetic PTH per kilogram of body mass, and urine was collected for one hour (Table 1).

    | Person | Calcium (mM) | Phosphate (mM) | PTH (pM) | Rise in cAMP |
    | --- | --: | --: | --: | --: |
    | Typical adult | 2.4 | 1.1 | 4 | 30-fold |
    | Patient 1 | 1.7 | 2.0 | 0.5 | 35-fold |
    | Patient 2 | 1.7 | 2.0 | 30 | None |
    | Patient 3 | 1.9 | 0.6 | 22 | 24-fold |

    **Table 1** Plasma values before the injection and the urinary response to it

    Repeat measurements a week later gave similar values. The physicians noted that although low calcium accounted for the symptoms of all three patients, the causes differed and would call for different treatments.
  questions:
  - id: bb-calcium-balance-1
    topic: 3A
    skill: 2
    stem: 'Long-term replacement of PTH would be expected to bring both calcium and phosphate toward typical values in:'
    choices:
      A: patient 1 only.
      B: patient 2 only.
      C: patients 1 and 2 only.
      D: patients 2 and 3 only.
    answer: A
    explanation:
      takeaway: Replacing a hormone helps when the hormone is missing and its target can still respond.
      reasoning: |
        Low calcium should provoke a large rise in PTH. Patient 1 instead has almost none, so the parathyroid glands are failing. The strong cAMP response shows that the kidney can still react. Supplying PTH would raise calcium and increase phosphate excretion, correcting both abnormalities.

        ![](fig:map)

        Patient 2 has the same mineral pattern but high PTH and no response to an injection, which indicates resistance to the hormone. Patient 3 also has high PTH already, and additional hormone would drive still more phosphate into the urine.
      wrong:
        B: Patient 2 already has abundant PTH, and the kidney does not respond to more.
        C: Their mineral values match, but only patient 1 responds to the hormone.
        D: Both already have high PTH. Patient 2 cannot respond to more, and patient 3 would lose still more phosphate.
      skill: Judge each hormone level against its stimulus, then check that the target responds.
      evidence:
      - Table 1
  - id: bb-calcium-balance-2
    topic: 3A
    skill: 2
    stem: Which condition best accounts for the findings in patient 3?
    choices:
      A: A tumor that secretes PTH
      B: A severe fall in glomerular filtration
      C: An inadequate supply of vitamin D
      D: An overactive calcium receptor in the parathyroids
    answer: C
    explanation:
      takeaway: Low calcium with low phosphate and high PTH points to poor intestinal absorption, as in vitamin D deficiency.
      reasoning: |
        In patient 3, the parathyroid glands respond properly to low calcium, and the kidney responds properly to PTH. The fault must lie elsewhere. Without enough vitamin D, the body cannot make the calcitriol that it needs, and the intestine absorbs too little calcium and phosphate.

        ![](fig:minerals)

        The resulting rise in PTH partly defends plasma calcium, but it also makes the kidney excrete phosphate. Phosphate is therefore low for two reasons. That value separates this patient from the other two, in whom a lack of PTH action causes phosphate to be retained.
      wrong:
        A: This would give high PTH and low phosphate, but calcium would be high.
        B: Kidney failure can lower calcium and raise PTH, but phosphate would be retained.
        D: The glands would sense calcium as high and release too little PTH.
      skill: Require a diagnosis to explain every value in the row.
      evidence:
      - Table 1
      - increases the absorption of both calcium and phosphate from the intestine
  - id: bb-calcium-balance-3
    topic: 3A
    skill: 2
    stem: Which defect in the cells of the proximal tubule could explain the results for patient 2?
    choices:
      A: A phosphodiesterase that cannot bind cAMP
      B: A protein kinase that cannot bind cAMP
      C: A G protein that cannot release GDP
      D: A G protein that cannot hydrolyze GTP
    answer: C
    explanation:
      takeaway: A G protein becomes active by releasing GDP and binding GTP. Hydrolysis of the GTP ends the signal.
      reasoning: |
        Patient 2 has plenty of PTH but retains phosphate and makes no extra cAMP after an injection. The pathway is therefore off, and the block comes before the production of cAMP. That limits the candidates to the receptor, the G protein, and adenylyl cyclase.

        ![](fig:switch)

        An occupied receptor normally prompts the G protein to release GDP so that GTP can take its place. A protein that cannot let go of GDP remains inactive and never stimulates the cyclase, however much hormone is present outside the cell.
      wrong:
        A: Slower breakdown would increase cAMP and strengthen the response to PTH.
        B: This would cause resistance to PTH, but cAMP itself would still rise after the injection.
        D: This would lock the G protein on, imitating PTH and lowering plasma phosphate.
      skill: Use the measured intermediate to decide whether a block is upstream or downstream.
      evidence:
      - Table 1
      - coupled to a stimulatory G protein
  - id: bb-calcium-balance-4
    topic: 3A
    skill: 1
    stem: 'The hormone that acts directly on the intestine in the passage is derived from:'
    choices:
      A: a four-ring sterol.
      B: a polyunsaturated fatty acid.
      C: a larger polypeptide.
      D: an amino acid.
    answer: A
    explanation:
      takeaway: Calcitriol is made from a sterol and, like steroid hormones, acts through a nuclear receptor.
      reasoning: |
        The hormone that acts on the intestine is calcitriol, the active form of vitamin D. Its synthesis begins in the skin, where ultraviolet light opens one ring of 7-dehydrocholesterol. The liver adds one hydroxyl group, and the kidney adds another under the control of PTH.

        ![](fig:sterol)

        The product keeps the hydrophobic character of its precursor. It travels in plasma on a binding protein, crosses cell membranes, and binds a receptor that regulates transcription. In the intestine, it increases the production of calcium channels and calcium-binding proteins.
      wrong:
        B: Arachidonic acid gives rise to prostaglandins and related local signals.
        C: PTH is cut from a larger polypeptide, but it affects the intestine indirectly.
        D: Tyrosine gives rise to thyroid hormones and catecholamines, not to calcitriol.
      skill: Pick out the direct signal and recall its chemical class.
      evidence:
      - Calcitriol in turn increases the absorption
  - id: bb-calcium-balance-5
    topic: 3B
    skill: 1
    stem: 'After a long-standing excess of PTH is corrected, the mineral content of the skeleton returns toward normal. This recovery is carried out by:'
    choices:
      A: osteoclasts, and it moves phosphate into the plasma.
      B: osteoclasts, and it moves phosphate out of the plasma.
      C: osteoblasts, and it moves phosphate into the plasma.
      D: osteoblasts, and it moves phosphate out of the plasma.
    answer: D
    explanation:
      takeaway: Osteoblasts build bone mineral from calcium and phosphate, drawing both ions out of the plasma.
      reasoning: |
        Sustained PTH promotes the breakdown of bone mineral, so a long excess leaves the skeleton depleted. Returning to normal means laying down new mineral. That is the work of osteoblasts, which secrete a collagen matrix and then mineralize it.

        ![](fig:bone)

        The mineral, hydroxyapatite, is a calcium phosphate salt, so neither ion can be deposited without the other. Both come from the plasma. When a depleted skeleton rebuilds quickly, it can take up enough to push plasma calcium and phosphate below their usual ranges.
      wrong:
        A: This describes the loss of mineral during the PTH excess, not the recovery afterward.
        B: Phosphate does leave the plasma, but osteoclasts dissolve mineral and cannot restore it.
        C: Osteoblasts do rebuild bone, but making mineral consumes phosphate instead of releasing it.
      skill: Decide which way bone mass must change, then name the cell responsible and follow the ions.
      evidence:
      - Sustained secretion of PTH promotes the breakdown of bone mineral
