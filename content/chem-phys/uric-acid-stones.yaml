format: 1
section: ChemPhys
figures:
  solubility:
    caption: Dissolved HU stays at 0.50 mM. Urate increases tenfold with each pH unit and accounts for all of the rise in total solubility.
    alt: Total solubility curves upward from 0.55 millimolar at pH 4.5 through 1.0 at pH 5.5 to 5.5 at pH 6.5, above a level line for HU at 0.5.
    vegaLite:
      data: {sequence: {start: 4.5, stop: 6.525, step: 0.05, as: x}}
      transform:
      - {calculate: '0.5+0.5*pow(10,datum.x-5.5)', as: Total}
      - {calculate: '0.5', as: HU only}
      - {fold: [Total, HU only]}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: pH, scale: {domain: [4.5, 6.5], nice: false}, axis: {values: [4.5, 5, 5.5, 6, 6.5], grid: true}}
        y: {field: value, type: quantitative, title: Concentration (mM)}
        color: {field: key, type: nominal, title: null}
        strokeDash: {field: key, type: nominal, title: null}
  plateau:
    caption: Equal readings at 24 and 48 hours show that a plateau has been reached, but not whether saturation or a lack of solid caused it.
    alt: Two curves level off before 24 hours. With excess solid the plateau is the true solubility, and with too little solid it is lower.
    vegaLite:
      data:
        sequence: { start: 0, stop: 48.5, step: 1, as: x }
      transform:
        - { calculate: 1-exp(-datum.x/4), as: Solid remains }
        - { calculate: 0.6*(1-exp(-datum.x/4)), as: Solid runs out }
        - { fold: [ Solid remains, Solid runs out ] }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Stirring time (h), scale: { domain: [ 0, 48 ], nice: false }, axis: { values: [ 0, 12, 24, 36, 48 ], grid: true } }
        y: { field: value, type: quantitative, title: Fraction of true solubility }
        color: { field: key, type: nominal, title: null }
        strokeDash: { field: key, type: nominal, title: null }
  bases:
    caption: Only an anion whose conjugate acid has a pKₐ above 5.5 is mostly protonated when added to this urine. HSO₄⁻ is a weaker base than any shown.
    alt: The conjugate acids of sulfate, dihydrogen phosphate and hydrogen phosphate have pKa values of 2.0, 2.1 and 7.2.
    vegaLite:
      data: {values: [{x: SO₄²⁻, y: 2.0, label: '2.0'}, {x: H₂PO₄⁻, y: 2.1, label: '2.1'}, {x: HPO₄²⁻, y: 7.2, label: '7.2'}]}
      encoding:
        x: {field: x, type: nominal, title: null, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: pKₐ of conjugate acid, scale: {domain: [0, 8.5]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
  boundary:
    caption: Along the curve, the ion product equals the solubility product. Only a solution above it can deposit crystals.
    alt: On a plot of urate against sodium, solution D lies above the saturation curve and solutions A, B and C lie below it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 225" font-size="13" text-anchor="middle">
      <path d="M45 22V185H330" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M58 25L61 52L63 71L67 91L71 105L78 121L84 132L92 141L102 149L116 156L136 162L162 167L201 172L253 175L324 178" fill="none" stroke="@blue" stroke-width="2"/>
      <circle cx="305" cy="179" r="3" fill="@ink"/>
      <text x="305" y="168">A</text>
      <circle cx="123" cy="169" r="3" fill="@ink"/>
      <text x="111" y="176">B</text>
      <circle cx="58" cy="57" r="3" fill="@ink"/>
      <text x="54" y="80">C</text>
      <circle cx="97" cy="121" r="5" fill="@orange"/>
      <text x="110" y="119" fill="@orange">D</text>
      <text x="215" y="85">Supersaturated</text>
      <text x="38" y="61" text-anchor="end">4</text>
      <text x="38" y="125" text-anchor="end">2</text>
      <text x="45" y="201">0</text>
      <text x="175" y="201">100</text>
      <text x="305" y="201">200</text>
      <text x="185" y="219">Na⁺ (mM)</text>
      <text x="12" y="14" text-anchor="start">Urate (mM)</text>
      </svg>
  forms:
    caption: Two forms of uric acid
    alt: Form 1 has two fused rings with three C=O groups and four N–H groups. Form 2 has the same rings with three O–H groups and one N–H group.
    smiles:
    - smiles: O=C1NC(=O)C2=C(N1)NC(=O)N2
      label: Form 1
    - smiles: Oc1nc(O)c2[nH]c(O)nc2n1
      label: Form 2
  tautomers:
    caption: A simple amide shows the difference. In the top row a hydrogen moves from N to O. In the bottom row only electrons move.
    alt: An amide is paired first with its tautomer, which has O–H and C=N, and then with its resonance structure, which has negative oxygen and positive nitrogen.
    smiles:
    - smiles: CC(=O)NC
      label: Amide
    - smiles: CC(O)=NC
      label: Its tautomer
    - smiles: CC(=O)NC
      label: Amide
    - smiles: CC([O-])=[NH+]C
      label: Its resonance form
passages:
- id: cp-uric-acid
  body: |
    Uric acid is the end product of purine breakdown in humans. It is only slightly soluble in water, and about one kidney stone in ten consists mainly of its crystals. Many people who form these stones excrete normal amounts of uric acid but have persistently acidic urine.

    Over the range of pH found in urine, uric acid (HU) behaves as a monoprotic acid with a pKₐ of 5.5. Two equilibria determine how much of it dissolves:

    HU(*s*) ⇌ HU(*aq*)

    HU(*aq*) ⇌ H⁺(*aq*) + U⁻(*aq*)

    As long as solid is present, the equilibrium concentration of HU(*aq*) is independent of pH. The total solubility is the sum of the concentrations of HU(*aq*) and the urate ion, U⁻.

    Researchers added an excess of powdered uric acid to four sodium-free buffers and stirred the mixtures at 37°C. After 24 hours, they confirmed the pH, filtered each mixture while it was still warm, and determined the total dissolved concentration by ultraviolet absorbance. They assumed that each mixture had reached equilibrium by this time. The results are shown in Table 1.

    | pH | Total solubility (mM) |
    | --: | --: |
    | 4.5 | 0.55 |
    | 5.0 | 0.66 |
    | 5.5 | 1.00 |
    | 6.0 | 2.08 |

    **Table 1** Solubility of uric acid at 37°C

    The findings help to explain why existing stones can often be dissolved without surgery by changing the composition of the urine. The treatment has limits, however. Urate can itself crystallize with sodium ions as the salt NaU, the same solid that collects in the joints in gout. The solubility product of NaU at 37°C is 5 × 10⁻⁵. The potassium salt is considerably more soluble.
  questions:
  - id: cp-uric-acid-1
    topic: 5A
    skill: 2
    stem: What total solubility should the researchers expect in a sodium-free buffer at pH 6.5?
    choices:
      A: 3.2 mM
      B: 5.0 mM
      C: 5.5 mM
      D: 10.0 mM
    answer: C
    explanation:
      takeaway: The solubility of a weak acid is a **fixed concentration of the neutral form plus** an amount of its anion that grows tenfold with each pH unit.
      reasoning: |
        First find the concentration of the neutral form. At pH 5.5, which equals the pKₐ, HU and U⁻ are equally concentrated. The total there is 1.00 mM, so HU is 0.50 mM, and the passage says that this value holds at every pH.

        At pH 6.5, the Henderson–Hasselbalch equation gives log([U⁻]/[HU]) = 6.5 − 5.5 = 1. Urate is then ten times as concentrated as HU, or 5.0 mM.

        Total = 0.50 mM + 5.0 mM = **5.5 mM**

        ![](fig:solubility)

        Removing H⁺ converts HU to urate, and more solid dissolves to replace it.
      wrong:
        A: This extends the last two rows in a straight line. The concentration of urate grows exponentially with pH.
        B: This is the urate alone. The total also includes 0.50 mM of dissolved HU.
        D: This multiplies the whole solubility at pH 5.5 by 10. Only the urate half of it increases.
      skill: Pick the row where the chemistry is simplest, extract the constant from it, and use that constant to predict a new case.
      evidence:
      - Table 1
      - is independent of pH
  - id: cp-uric-acid-2
    topic: 5A
    skill: 3
    stem: A reviewer suggests that the value at pH 6.0 in Table 1 was limited by the amount of uric acid added, so that the true solubility is higher. Which observation would best answer this criticism?
    choices:
      A: Three flasks prepared in the same way give the same concentration.
      B: Undissolved powder is still visible in each flask when it is filtered.
      C: A flask stirred for twice as long gives the same concentration.
      D: Absorbance is proportional to concentration over the range measured.
    answer: B
    explanation:
      takeaway: A measured concentration is a solubility only if **solid remains** in contact with the solution.
      reasoning: |
        A dissolving solid can stop raising the concentration for two reasons: the solution has become saturated, or the solid has run out. The reviewer proposes the second, which is most plausible at pH 6.0, where the most uric acid dissolves.

        ![](fig:plateau)

        Either cause produces a steady, repeatable reading, so neither longer stirring nor repetition can tell them apart. They differ in what is left in the flask. If the amount added had been the limit, all of the powder would have dissolved. Seeing **undissolved powder at the time of filtering** shows that more uric acid was available than the solution took up.
      wrong:
        A: Flasks given the same insufficient amount of powder would also agree. Repetition shows only precision.
        C: This shows that enough time was allowed, but the concentration would also stay constant if all of the powder had dissolved.
        D: This validates the measurement of concentration but does not show what limited that concentration.
      skill: Choose the observation that would come out differently if the criticism were correct.
      evidence:
        - Researchers added an excess of powdered uric acid
        - As long as solid is present
        - Table 1
  - id: cp-uric-acid-3
    topic: 5A
    skill: 1
    stem: Equal molar amounts of four salts are added to separate samples of urine at pH 5.5, each containing solid uric acid. Which salt will cause the most uric acid to dissolve?
    choices:
      A: KHSO₄
      B: K₂HPO₄
      C: KH₂PO₄
      D: K₂SO₄
    answer: B
    explanation:
      takeaway: A weak acid dissolves better when a **base** removes H⁺. The weaker an acid is, the stronger its conjugate base.
      reasoning: |
        Table 1 shows that solubility rises with pH, so the best salt is the one with the most basic anion. Potassium ions have no effect on pH.

        An anion takes up protons effectively when the pKₐ of its conjugate acid is above the pH of the solution. The conjugate acid of HPO₄²⁻ is H₂PO₄⁻, with a pKₐ near 7. At pH 5.5, nearly all of the added **K₂HPO₄** therefore accepts a proton.

        ![](fig:bases)

        As H⁺ is removed, HU ionizes to replace it and more solid dissolves. The other anions are the conjugate bases of much stronger acids.
      wrong:
        A: Hydrogen sulfate is a fairly strong acid. It would lower the pH and convert urate to the less soluble HU.
        C: Dihydrogen phosphate is a very weak base, since its conjugate acid has a pKₐ near 2. It would not raise the pH.
        D: Sulfate has a charge of −2, but its conjugate acid has a pKₐ near 2, so it takes up almost no H⁺ at pH 5.5.
      skill: Recall how an anion's strength as a base follows from the strength of its conjugate acid.
      evidence:
      - Table 1
  - id: cp-uric-acid-4
    topic: 5A
    skill: 2
    stem: Assuming ideal behavior, NaU could crystallize at 37°C from a solution with which concentrations?
    choices:
      A: 200 mM Na⁺ and 0.2 mM U⁻
      B: 60 mM Na⁺ and 0.5 mM U⁻
      C: 10 mM Na⁺ and 4.0 mM U⁻
      D: 40 mM Na⁺ and 2.0 mM U⁻
    answer: D
    explanation:
      takeaway: A salt can crystallize only when the **product of its ion concentrations** exceeds its solubility product.
      reasoning: |
        Sodium urate dissolves to give one ion of each kind, so its ion product is Q = [Na⁺][U⁻], with both concentrations in moles per liter. A solution is supersaturated when Q is greater than the solubility product, 5 × 10⁻⁵.

        For 40 mM sodium and 2.0 mM urate:

        Q = (4.0 × 10⁻²)(2.0 × 10⁻³) = **8 × 10⁻⁵**

        ![](fig:boundary)

        The other three products fall below the limit. Neither concentration decides the matter alone, which is why a potassium salt is preferred to a sodium salt for treatment that increases the urate in urine.
      wrong:
        A: This has the most sodium, but the ion product is only 4 × 10⁻⁵.
        B: The ion product is (6.0 × 10⁻²)(5 × 10⁻⁴) = 3 × 10⁻⁵, the lowest of the four.
        C: This has the most urate, but the ion product is only 4 × 10⁻⁵.
      skill: Convert the units, calculate a reaction quotient for each case, and compare it with the constant in the passage.
      evidence:
      - The solubility product of NaU at 37°C is 5 × 10⁻⁵
  - id: cp-uric-acid-5
    topic: 5B
    skill: 1
    stem: |
      Uric acid can be drawn in the two forms shown.

      ![](fig:forms)

      These forms are related as:
    choices:
      A: resonance structures.
      B: conformational isomers.
      C: configurational isomers.
      D: constitutional isomers.
    answer: D
    explanation:
      takeaway: Tautomers are **constitutional isomers** that differ in the position of a hydrogen and a double bond. In resonance, no atom moves.
      reasoning: |
        Both forms have the formula C₅H₄N₄O₃, so compare which atoms are bonded to which. In Form 1, all four hydrogens are on nitrogen. In Form 2, three of them are on oxygen, and the double bonds have shifted into the rings.

        Molecules with the same formula but different connections are **constitutional isomers**. Those that interconvert readily by moving a proton, as these do, are called tautomers. The keto and enol forms of a ketone are another example.

        ![](fig:tautomers)

        Tautomers are distinct molecules in equilibrium, whereas resonance structures are different drawings of a single molecule.
      wrong:
        A: Resonance structures differ only in where electrons are drawn. Here hydrogen atoms have moved as well.
        B: Conformers interconvert by rotation about single bonds, with no bond broken. Here N–H bonds have become O–H bonds.
        C: Configurational isomers have the same connections, arranged differently in space. These forms have different connections.
      skill: Apply the definitions in order, beginning with whether any atom has changed its bonding partner.
      evidence:
      - Uric acid is the end product of purine breakdown in humans
