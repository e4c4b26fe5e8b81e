format: 1
section: ChemPhys
figures:
  compounds:
    caption: Figure 1 The starting material and the product, drawn without stereochemistry
    alt: Compound 1 is a benzene ring attached to a C=O that bears a methyl group. In Compound 2 the C=O has become CH–OH.
    smiles:
      - { smiles: 'CC(=O)c1ccccc1', label: Compound 1 }
      - { smiles: 'CC(O)c1ccccc1', label: Compound 2 }
  infrared:
    caption: Dehydration removes the alcohol's broad O–H band and adds a sharp C=C band near 1640 cm⁻¹. Other bands are omitted.
    alt: The alkene has a sharp dip in transmittance near 1640 per centimeter. The alcohol has a broad dip near 3350.
    vegaLite:
      data:
        sequence: { start: 1400, stop: 3901, step: 10, as: w }
      transform:
        - { calculate: "96-45*exp(-pow((datum.w-1640)/25,2))", as: Alkene }
        - { calculate: "93-65*exp(-pow((datum.w-3350)/170,2))", as: Alcohol }
        - { fold: [ Alkene, Alcohol ] }
      mark: line
      encoding:
        x: { field: w, type: quantitative, title: Wavenumber (cm⁻¹), scale: { reverse: true, domain: [ 1400, 3900 ], nice: false }, axis: { format: d, values: [ 1640, 2500, 3350 ] } }
        y: { field: value, type: quantitative, title: Transmittance (%) }
        color: { field: key, type: nominal, title: null }
  rotation:
    caption: The rotation of the 10% that is R cancels that of an equal amount of S. Only the remaining 80% is seen by the polarimeter.
    alt: A bar is divided into 10 percent R, 10 percent S that cancels it, and 80 percent excess S, making 90 percent S in all.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="13" text-anchor="middle">
      <path d="M10 45h32v44H10z" fill="@orangeWash" stroke="@orange"/><path d="M42 45h32v44H42zM74 45h256v44H74z" fill="@blueWash" stroke="@blue"/><path d="M10 39v-7h62v7M77 39v-7H330v7M42 95v7H330v-7" fill="none" stroke="@muted"/>
      <text x="26" y="63">R</text><text x="26" y="80" font-size="12">10%</text><text x="58" y="63">S</text><text x="58" y="80" font-size="12">10%</text><text x="202" y="72">Excess S, 80%</text><text x="41" y="23">Net 0°</text><text x="202" y="23">0.80 × (−45°) = −36°</text><text x="186" y="122">90% S in all</text></svg>
  derivatives:
    caption: The two salts match at the stereocenter of the amine and differ at that of the acid, so they are diastereomers.
    alt: Two ammonium carboxylate salts with the same configuration in the amine portion and opposite configurations in the acid portion.
    smiles:
      - smiles: C[C@H](C(=O)[O-])c1ccccc1.C[C@@H]([NH3+])c1ccccc1
        label: S acid, R amine
      - smiles: C[C@@H](C(=O)[O-])c1ccccc1.C[C@@H]([NH3+])c1ccccc1
        label: R acid, R amine
  recycling:
    caption: The cofactor shuttles hydride from the alcohol to acetone. The ketoreductase catalyzes both steps.
    alt: Oxidizing the alcohol to the ketone turns NADP plus into NADPH. Reducing acetone to 2-propanol turns NADPH back into NADP plus.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="13" text-anchor="middle">
      <g fill="none" stroke-width="2"><path d="M68 40C120 45 120 125 68 130m9-6-9 6 10 4M272 40C220 45 220 125 272 130m-9-6 9 6-10 4" stroke="@ink"/><path d="M144 130C95 125 95 45 144 40m-10-4 10 4-9 6M196 40C245 45 245 125 196 130m9-6-9 6 10 4" stroke="@blue"/></g>
      <text x="36" y="44">Alcohol</text><text x="36" y="134">Ketone</text><text x="170" y="44" fill="@blue">NADPH</text><text x="170" y="134" fill="@blue">NADP⁺</text><text x="304" y="44">Acetone</text><text x="306" y="134" font-size="12">2-Propanol</text><text x="90" y="162">Main reaction</text><text x="90" y="180" fill="@muted">oxidizes the alcohol</text><text x="250" y="162">Recycling step</text><text x="250" y="180" fill="@muted">reduces acetone</text></svg>
  efficiency:
    caption: Far below Kₘ, the rate is a straight line whose slope is the turnover number divided by Kₘ. Variant 4 has the steepest.
    alt: At 0.01 millimolar substrate, rates per enzyme are about 0.05, 0.08, 0.04 and 0.2 per second for Variants 1 to 4.
    vegaLite:
      data: { values: [{ v: '1', e: 5 }, { v: '2', e: 8 }, { v: '3', e: 4 }, { v: '4', e: 20 }] }
      transform: [{ calculate: '[0,10]', as: s }, { flatten: [s] }, { calculate: datum.e*datum.s/1000, as: r }]
      mark: line
      encoding:
        x: { field: s, type: quantitative, title: Compound 1 (µM) }
        y: { field: r, type: quantitative, title: Rate per enzyme (s⁻¹) }
        color: { field: v, type: nominal, title: Variant }
passages:
  - id: cp-ketoreductase
    body: |
      The two enantiomers of a drug can have different effects in the body, so manufacturers often need building blocks of a single configuration. Chemists compared two ways of converting Compound 1 to the chiral building block Compound 2 (Figure 1).

      ![](fig:compounds)

      In the first method, Compound 1 was treated with sodium borohydride in ethanol. Infrared spectroscopy showed that the reaction was complete within an hour, but the purified product did not rotate plane-polarized light. Under the same conditions of measurement, pure (*S*)-Compound 2 has a specific rotation of −45°.

      The second method used a bacterial ketoreductase, which holds Compound 1 in a fixed orientation beside the cofactor NADPH. Each reaction mixture contained 50 mM Compound 1 and 0.1 mM NADPH in buffer at pH 7.0. Glucose (100 mM) and the enzyme glucose dehydrogenase were also included, and the mixture was stirred gently overnight at 30°C. When either of these two was omitted, less than 1% of Compound 1 was converted to product.

      The chemists tested four variants of the ketoreductase that differed in the amino acids lining the active site. For each, they determined the turnover number, $k_\text{cat}$, and the Michaelis constant, Kₘ, for Compound 1 with NADPH at a saturating concentration. They then allowed a reaction to run to completion, isolated Compound 2 free of all other substances, and measured its specific rotation (Table 1).

      | Variant | $k_\text{cat}$ (s⁻¹) | Kₘ (mM) | Rotation |
      | --: | --: | --: | --: |
      | 1 | 10 | 2.0 | −36° |
      | 2 | 80 | 10 | −18° |
      | 3 | 2.0 | 0.50 | +27° |
      | 4 | 30 | 1.5 | −44° |

      **Table 1** Kinetic constants of the variants and specific rotations of their products
    questions:
      - id: cp-ketoreductase-1
        topic: 5D
        skill: 1
        stem: When Compound 2 is heated with an acid catalyst, it forms a product whose molar mass is lower by 18 g/mol. Which change in the infrared spectrum would accompany this reaction?
        choices:
          A: A broad band near 3350 cm⁻¹ is lost, and a sharp band near 1700 cm⁻¹ appears.
          B: A sharp band near 1640 cm⁻¹ is lost, and a broad band near 3350 cm⁻¹ appears.
          C: A broad band near 3350 cm⁻¹ is lost, and a sharp band near 1640 cm⁻¹ appears.
          D: A sharp band near 1700 cm⁻¹ is lost, and a broad band near 3350 cm⁻¹ appears.
        answer: C
        explanation:
          takeaway: Dehydrating an alcohol removes its **broad O–H band** near 3350 cm⁻¹ and adds a **C=C band** near 1640 cm⁻¹.
          reasoning: |
            Figure 1 shows that Compound 2 is a secondary alcohol. A loss of 18 g/mol is a loss of H₂O. Acid protonates the hydroxyl group, water leaves, and a proton is lost from the neighboring carbon, giving an alkene.

            ![](fig:infrared)

            The alcohol's hydrogen-bonded O–H group absorbs in a broad band near **3350 cm⁻¹**, and this band disappears. The new C=C bond gives a sharp band near **1640 cm⁻¹**, a little below the range of a ketone's C=O. Oxidation back to Compound 1 would also remove the O–H band, but it would lower the molar mass by only 2 g/mol.
          wrong:
            A: This is oxidation to a ketone, which removes two hydrogen atoms, or only 2 g/mol.
            B: This is hydration of an alkene, which adds 18 g/mol.
            D: This is the reduction that made Compound 2 from Compound 1, which adds 2 g/mol.
          skill: Use the change in mass to name the reaction, then match the bonds lost and gained to their bands.
          evidence:
            - Figure 1
      - id: cp-ketoreductase-2
        topic: 5B
        skill: 2
        stem: What percentage of the Compound 2 made by Variant 1 has the *S* configuration?
        choices: { A: 100%, B: 90%, C: 80%, D: 10% }
        answer: B
        explanation:
          takeaway: Enantiomers rotate light equally in opposite directions, so a mixture's rotation measures the **excess** of one over the other.
          reasoning: |
            Pure *S* product has a specific rotation of −45°, so pure *R* has +45°. The product of Variant 1 has a negative rotation, which means that *S* predominates. Its excess is (−36°)/(−45°) = 0.80, or 80%.

            The other 20% of the sample contributes no net rotation because it is half *S* and half *R*. The total share of *S* is therefore 80% + 10% = **90%**.

            ![](fig:rotation)

            To check, add the contributions of the two enantiomers: (0.90)(−45°) + (0.10)(+45°) = −36°, the value in Table 1.
          wrong:
            A: The negative sign shows only which enantiomer predominates. A pure sample would rotate light by the full −45°.
            C: This is the enantiomeric excess. A sample that was 80% S and 20% R would have a rotation of −27°.
            D: This is the share of the R enantiomer, which for this compound has the positive rotation.
          skill: Model a measurement as the sum of two opposing contributions and solve for the composition.
          evidence: [Table 1, has a specific rotation of −45°]
      - id: cp-ketoreductase-3
        topic: 5C
        skill: 1
        stem: Using only achiral reagents, the chemists convert the product of the first method to C₆H₅CH(CH₃)COOH. Which procedure could provide a single enantiomer of this new compound?
        choices:
          A: Esterify with a racemic acid, separate the esters on silica, and hydrolyze.
          B: Mix with a pure (*R*) amine, separate the salts by crystallization, and acidify.
          C: Mix with a racemic amine, separate the salts by crystallization, and acidify.
          D: Esterify with a pure (*R*) acid, separate the esters on silica, and hydrolyze.
        answer: B
        explanation:
          takeaway: To resolve a racemate, pair it with **one enantiomer** of a reagent that suits its functional group, and separate the **diastereomers**.
          reasoning: |
            The product of the first method does not rotate polarized light, so it is racemic, and achiral reagents cannot favor one enantiomer. The new compound is therefore a racemic carboxylic acid. Its enantiomers have identical solubilities until they are paired with a single enantiomer of something else.

            ![](fig:derivatives)

            The partner must react with the group that is present. A carboxylic acid gives a proton to an amine, so a **pure (*R*) amine** produces two salts, (*R*,*R*) and (*S*,*R*). These are diastereomers with different solubilities, and one crystallizes first. Adding strong acid to that salt frees one enantiomer of the carboxylic acid.
          wrong:
            A: The new compound has no alcohol group to esterify with an acid, and a racemic partner could not resolve it.
            C: Salts would form, but each would crystallize along with its mirror image, so the recovered acid would still be racemic.
            D: This would resolve Compound 2, an alcohol. The new compound is itself an acid and forms no ester with another acid.
          skill: 'Check two things about a resolving agent: that it reacts with the compound, and that it is a single enantiomer.'
          evidence:
            - the purified product did not rotate plane-polarized light
      - id: cp-ketoreductase-4
        topic: 5D
        skill: 2
        stem: The chemists use a ketoreductase to convert 50 mM (*S*)-Compound 2 back to Compound 1, with 0.1 mM cofactor and no glucose. The reaction nears completion only if excess acetone, also a substrate of the enzyme, is present. What is the most likely role of the acetone?
        choices:
          A: It is reduced, converting NADPH back to NADP⁺.
          B: It is reduced, converting NADP⁺ back to NADPH.
          C: It is oxidized, converting NADPH back to NADP⁺.
          D: It is oxidized, converting NADP⁺ back to NADPH.
        answer: A
        explanation:
          takeaway: A scarce cofactor must be **recycled**. If the main reaction reduces it, a second substrate must be reduced to oxidize it again.
          reasoning: |
            Converting Compound 2, an alcohol, to Compound 1, a ketone, is an oxidation. The enzyme moves a hydride from the alcohol to NADP⁺, forming NADPH. With 0.1 mM cofactor and 50 mM alcohol, the NADP⁺ would be used up after only 0.1 ÷ 50 = 0.2% conversion.

            ![](fig:recycling)

            In the passage, glucose keeps the cycle turning by supplying hydride. Running the cycle backward calls for a hydride acceptor instead. Acetone is a ketone, so the enzyme can **reduce** it to 2-propanol. Each such step converts **NADPH back to NADP⁺**, which can then oxidize another molecule of Compound 2.
          wrong:
            B: Converting NADP⁺ to NADPH is itself a reduction, and two reductions cannot be paired.
            C: The cofactor changes in this direction, but as it is oxidized its partner must be reduced.
            D: This is the role of glucose in the forward reaction. The reverse reaction produces NADPH and runs short of NADP⁺.
          skill: Find which form of the cofactor the main reaction uses up, then pair an oxidation with a reduction to restore it.
          evidence:
            - Figure 1
            - holds Compound 1 in a fixed orientation beside the cofactor NADPH
      - id: cp-ketoreductase-5
        topic: 5E
        skill: 4
        stem: At equal enzyme concentrations and with saturating NADPH, which variant would reduce 10 µM Compound 1 at the highest initial rate?
        choices: { A: Variant 1, B: Variant 2, C: Variant 3, D: Variant 4 }
        answer: D
        explanation:
          takeaway: When substrate is far below Kₘ, an enzyme's rate is set by its **catalytic efficiency**, the turnover number divided by Kₘ.
          reasoning: |
            A concentration of 10 µM is 0.010 mM, far below every Kₘ in Table 1. The substrate term in the denominator of the Michaelis–Menten equation can then be neglected:

            $$v \approx \frac{k_\text{cat}}{K_m}[\mathrm{E}][\mathrm{S}]$$

            The concentrations of enzyme and substrate are the same for all four variants, so only the ratio matters. In units of mM⁻¹s⁻¹, it is 10/2.0 = 5 for Variant 1, 80/10 = 8 for Variant 2, 2.0/0.50 = 4 for Variant 3, and 30/1.5 = **20 for Variant 4**.

            ![](fig:efficiency)

            Variant 4 leads in neither column alone, but it has the best combination of the two.
          wrong:
            A: Variant 1 has both a lower turnover number and a higher Kₘ than Variant 4, so it is slower at every concentration.
            B: The highest turnover number wins when substrate is saturating. At 10 µM, only about 0.1% of this variant has substrate bound.
            C: The lowest Kₘ gives the greatest fraction of occupied active sites, but this variant converts its bound substrate too slowly.
          skill: The answer is in neither column of the table. The stated conditions tell you how to combine them.
          evidence: [Table 1]
