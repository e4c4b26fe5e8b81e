format: 1
section: BioBiochem
figures:
  residue-a:
    alt: An amino acid with a saturated five-membered ring containing nitrogen.
    smiles: OC(=O)[C@@H]1CCCN1
  residue-b:
    alt: An amino acid with a methyl side chain.
    smiles: C[C@H](N)C(=O)O
  residue-c:
    alt: An amino acid with two fused aromatic rings, one containing nitrogen.
    smiles: c1ccc2[nH]cc(c2c1)C[C@H](N)C(=O)O
  residue-d:
    alt: An amino acid with a six-membered aromatic ring of carbon atoms.
    smiles: c1ccccc1C[C@H](N)C(=O)O
  backbone:
    caption: Within a chain, alanine keeps an N–H to donate a hydrogen bond. Proline’s ring nitrogen has none.
    alt: Acetylated alanine has a hydrogen on its amide nitrogen. In acetylated proline the nitrogen is bonded to three carbons.
    smiles:
    - { smiles: 'CC(=O)N[C@@H](C)C(=O)O', label: 'Ala amide: has N–H' }
    - { smiles: 'CC(=O)N1CCC[C@H]1C(=O)O', label: 'Pro amide: no N–H' }
  parallel:
    caption: 'Both intercepts move, but the slope Kₘ/Vₘₐₓ does not: the mark of uncompetitive inhibition.'
    alt: Two parallel lines on a double-reciprocal plot. The inhibited line is higher and crosses the horizontal axis farther to the left.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: '1/[S] (mM⁻¹)', scale: { domain: [ -2, 3 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: 1/v (s/µM), scale: { domain: [ 0, 5 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 0, 0 ], v: [ 0, 5 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: linear }
      - data: { values: [ { x: [ -1, 3 ], v: [ 0, 4 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, interpolate: linear }
      - data: { values: [ { x: [ -2, 3 ], v: [ 0, 5 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@orange', clip: true, interpolate: linear }
      - { data: { values: [ { x: 2.1, v: 2 } ] }, mark: { type: text, text: No inhibitor, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 1, v: 4.1 } ] }, mark: { type: text, text: With inhibitor, color: '@orange', fontSize: 12 } }
  oxygen:
    caption: Without 2,3-BPG binding, hemoglobin stays more saturated at tissue oxygen pressures.
    alt: The variant saturation curve lies left of the normal curve. Both are nearly full at 100 mmHg, but at 30 mmHg the variant holds much more oxygen.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: O₂ pressure (mmHg), scale: { domain: [ 0, 100 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Saturation (%), scale: { domain: [ 0, 105 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 0, stop: 100.5, step: 1.0, as: x } }
        transform:
        - { calculate: '100*pow(datum.x,2.7)/(pow(26,2.7)+pow(datum.x,2.7))', as: v }
        mark: { type: line, color: '@blue', clip: true }
      - data: { sequence: { start: 0, stop: 100.5, step: 1.0, as: x } }
        transform:
        - { calculate: '100*pow(datum.x,2.7)/(pow(15,2.7)+pow(datum.x,2.7))', as: v }
        mark: { type: line, color: '@orange', clip: true }
      - data: { values: [ { x: [ 30, 30 ], v: [ 0, 105 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: linear }
      - { data: { values: [ { x: 12, v: 85 } ] }, mark: { type: text, text: Variant, color: '@orange', fontSize: 12 } }
      - { data: { values: [ { x: 52, v: 68 } ] }, mark: { type: text, text: Normal, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 41, v: 12 } ] }, mark: { type: text, text: Tissue, color: '@muted', fontSize: 12 } }
  charge:
    caption: At pH 7, three positive side chains and one negative leave +2. The two ends cancel.
    alt: The peptide Lys-Asp-Gly-Arg-Lys with charges plus one, minus one, zero, plus one and plus one, a positive amino terminus and a negative carboxyl terminus.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 115">
        <path d="M42 66H296" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="22" y="70" text-anchor="middle" fill="@blue" font-size="12">H₃N⁺</text>
        <text x="318" y="70" text-anchor="middle" fill="@red" font-size="12">COO⁻</text>
        <circle cx="74" cy="66" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="74" y="70" text-anchor="middle" font-size="12">Lys</text>
        <text x="74" y="32" text-anchor="middle" font-weight="600" font-size="12">+1</text>
        <circle cx="122" cy="66" r="19" fill="@redWash" stroke="@red"/>
        <text x="122" y="70" text-anchor="middle" font-size="12">Asp</text>
        <text x="122" y="32" text-anchor="middle" font-weight="600" font-size="12">−1</text>
        <circle cx="170" cy="66" r="19" fill="@grayWash" stroke="@muted"/>
        <text x="170" y="70" text-anchor="middle" font-size="12">Gly</text>
        <text x="170" y="32" text-anchor="middle" font-weight="600" font-size="12">0</text>
        <circle cx="218" cy="66" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="218" y="70" text-anchor="middle" font-size="12">Arg</text>
        <text x="218" y="32" text-anchor="middle" font-weight="600" font-size="12">+1</text>
        <circle cx="266" cy="66" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="266" y="70" text-anchor="middle" font-size="12">Lys</text>
        <text x="266" y="32" text-anchor="middle" font-weight="600" font-size="12">+1</text>
        <text x="22" y="32" text-anchor="middle" font-weight="600" font-size="12">+1</text>
        <text x="318" y="32" text-anchor="middle" font-weight="600" font-size="12">−1</text>
        <text x="170" y="108" text-anchor="middle" font-weight="600" font-size="12">Net charge: +4 − 2 = +2</text>
      </svg>
questions:
- id: bb-proteins-and-enzymes-1
  topic: 1A
  skill: 1
  stem: Substituting which amino acid into the middle of an α-helix would most likely disrupt the helix?
  choices:
    A: '![](fig:residue-a)'
    B: '![](fig:residue-b)'
    C: '![](fig:residue-c)'
    D: '![](fig:residue-d)'
  answer: A
  explanation:
    takeaway: Proline breaks α-helices because its ring restricts the backbone and leaves no N–H for hydrogen bonding.
    reasoning: |
      An α-helix is held together by hydrogen bonds between the carbonyl oxygen of one residue and the backbone N–H four residues later. Side chains point outward, so most amino acids can be accommodated.

      ![](fig:backbone)

      Proline is the exception. Its side chain loops back and bonds to its own nitrogen, forming a five-membered ring. Once that nitrogen is in a peptide bond, it has no hydrogen to donate. The ring also restricts backbone rotation and crowds the preceding turn. A proline in the middle of a helix therefore kinks or ends it.
    wrong:
      B: This is alanine, which strongly favors helices. It is easily confused with glycine, which is too flexible.
      C: This is tryptophan. Its ring nitrogen belongs to the side chain, so the backbone keeps its N–H.
      D: This is phenylalanine. Its bulky ring points outward and leaves the backbone free to form a helix.
    skill: Recognize an amino acid from its structure and recall its effect on folding.
- id: bb-proteins-and-enzymes-2
  topic: 1A
  skill: 2
  stem: 'After a small molecule is removed from an enzyme preparation by dialysis, the apparent Kₘ and Vₘₐₓ both double at the same enzyme concentration. Compared with the original line on a Lineweaver–Burk plot, the line after dialysis has:'
  choices:
    A: a steeper slope and the same x-intercept.
    B: a steeper slope and the same y-intercept.
    C: the same slope and a higher y-intercept.
    D: the same slope and a lower y-intercept.
  answer: D
  explanation:
    takeaway: On a Lineweaver–Burk plot the slope is Kₘ/Vₘₐₓ and the y-intercept is 1/Vₘₐₓ, so scaling both constants equally gives a parallel line.
    reasoning: |
      A Lineweaver–Burk plot shows 1/*v* against 1/[S]. Its slope is Kₘ/Vₘₐₓ, and doubling both constants leaves that ratio unchanged. Its y-intercept is 1/Vₘₐₓ, so doubling Vₘₐₓ cuts the intercept in half. The new line is parallel to the original and lies below it.

      ![](fig:parallel)

      The molecule that was removed had been lowering both constants by the same factor. That marks an uncompetitive inhibitor, which binds only the enzyme–substrate complex. Dialysis moves the preparation from the upper, inhibited line to the lower one.
    wrong:
      A: This follows when Vₘₐₓ falls and Kₘ is unchanged, as on adding a pure noncompetitive inhibitor.
      B: This follows when Kₘ rises and Vₘₐₓ is unchanged, as on adding a competitive inhibitor.
      C: The intercept is the reciprocal of Vₘₐₓ, so it falls when Vₘₐₓ rises.
    skill: Write the slope and the intercept in terms of the constants before predicting how a line moves.
- id: bb-proteins-and-enzymes-3
  topic: 1A
  skill: 2
  stem: 'A hemoglobin variant has a methionine in the site that binds 2,3-bisphosphoglycerate. Gene editing replaces this residue with lysine. Compared with red cells containing the variant, the edited cells most likely have:'
  choices:
    A: lower O₂ affinity and release less O₂ in tissues.
    B: lower O₂ affinity and release more O₂ in tissues.
    C: higher O₂ affinity and release less O₂ in tissues.
    D: higher O₂ affinity and release more O₂ in tissues.
  answer: B
  explanation:
    takeaway: Positive charges bind 2,3-BPG, which stabilizes deoxyhemoglobin, lowers O₂ affinity, and increases unloading in tissues.
    reasoning: |
      2,3-Bisphosphoglycerate (2,3-BPG) is strongly negative and binds a positively charged pocket in deoxyhemoglobin. Methionine is uncharged, so the variant binds it poorly. Placing a lysine there adds a positive charge and strengthens binding, which favors the low-affinity T state.

      ![](fig:oxygen)

      Editing therefore shifts the curve to the right, from the variant’s position toward the normal one. In the lungs, both forms are nearly saturated. At the lower oxygen pressure of the tissues, the edited hemoglobin holds much less, so it delivers more O₂ on each pass.
    wrong:
      A: Affinity does fall, but loading in the lungs hardly changes, so more O₂ is released.
      C: This describes the unedited variant, which binds 2,3-BPG weakly.
      D: Tighter binding of 2,3-BPG lowers O₂ affinity, and a higher affinity would hinder release.
    skill: Follow a change in charge to ligand binding, then to affinity, and then to delivery.
- id: bb-proteins-and-enzymes-4
  topic: 1A
  skill: 1
  stem: What is the approximate net charge of the unmodified peptide KDGRK at pH 7?
  choices:
    A: '+2'
    B: '+1'
    C: '+3'
    D: '+4'
  answer: A
  explanation:
    takeaway: At pH 7, count +1 for each Lys, Arg, and free N terminus, and −1 for each Asp, Glu, and free C terminus.
    reasoning: |
      The letters stand for lysine, aspartate, glycine, arginine, and lysine. Amino and carboxyl groups that are joined in peptide bonds carry no charge, so only the two ends and the ionizable side chains matter.

      ![](fig:charge)

      At pH 7, groups with a higher pKₐ remain protonated: the N terminus, both lysines, and arginine contribute +4. Groups with a lower pKₐ have lost their protons: aspartate and the C terminus contribute −2. Glycine has no ionizable side chain. The net charge is +4 − 2 = +2.
    wrong:
      B: This counts the negative C terminus but leaves out the positive N terminus.
      C: This counts the three basic side chains but treats aspartate as neutral.
      D: This is the charge in strong acid, where both carboxyl groups are protonated.
    skill: Translate the one-letter codes and recall each group’s charge at neutral pH.
