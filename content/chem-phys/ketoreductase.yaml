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
    caption: Two diagnostic infrared bands, with all others omitted. Reduction replaces the sharp C=O band with a broad O–H band.
    alt: The ketone has a sharp dip in transmittance near 1700 per centimeter. The alcohol has a broad dip near 3350.
    vegaLite:
      data: { sequence: { start: 1400, stop: 3901, step: 10, as: w } }
      transform: [{ calculate: '96-85*exp(-pow((datum.w-1690)/35,2))', as: Ketone }, { calculate: '93-65*exp(-pow((datum.w-3350)/170,2))', as: Alcohol }, { fold: [Ketone, Alcohol] }]
      mark: line
      encoding:
        x: { field: w, type: quantitative, title: Wavenumber (cm⁻¹), scale: { reverse: true, domain: [1400, 3900], nice: false }, axis: { format: d, values: [1700, 2500, 3350] } }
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
    caption: After reaction with one enantiomer of a chiral acid, the two alcohols give esters that match at one stereocenter and differ at the other. They are diastereomers.
    alt: Two esters with the same configuration in the acid portion and opposite configurations in the alcohol portion.
    smiles:
      - { smiles: 'C[C@H](OC(=O)[C@@H](C)Cl)c1ccccc1', label: From the S alcohol }
      - { smiles: 'C[C@@H](OC(=O)[C@@H](C)Cl)c1ccccc1', label: From the R alcohol }
  recycling:
    caption: A small amount of cofactor shuttles hydride from glucose to the ketone over and over.
    alt: Glucose dehydrogenase oxidizes glucose and turns NADP plus into NADPH. The ketoreductase turns NADPH back into NADP plus as it reduces the ketone.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="13" text-anchor="middle">
      <g fill="none" stroke-width="2"><path d="M68 40C120 45 120 125 68 130m9-6-9 6 10 4M272 40C220 45 220 125 272 130m-9-6 9 6-10 4" stroke="@ink"/><path d="M144 130C95 125 95 45 144 40m-10-4 10 4-9 6M196 40C245 45 245 125 196 130m9-6-9 6 10 4" stroke="@blue"/></g>
      <text x="36" y="44">Glucose</text><text x="36" y="134">Lactone</text><text x="170" y="44" fill="@blue">NADPH</text><text x="170" y="134" fill="@blue">NADP⁺</text><text x="304" y="44">Ketone</text><text x="304" y="134">Alcohol</text><text x="90" y="162">Dehydrogenase</text><text x="90" y="180" fill="@muted">oxidizes glucose</text><text x="250" y="162">Ketoreductase</text><text x="250" y="180" fill="@muted">reduces the ketone</text></svg>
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
        stem: Which change in the infrared spectrum would accompany the conversion of Compound 1 to Compound 2?
        choices:
          A: A broad band near 3350 cm⁻¹ is lost, and a sharp band near 1700 cm⁻¹ appears.
          B: "A sharp band near 1640 cm⁻¹ is lost, and a broad band near 3350 cm⁻¹ appears."
          C: A sharp band near 1700 cm⁻¹ is lost, and a broad band near 3350 cm⁻¹ appears.
          D: "A broad band near 3350 cm⁻¹ is lost, and a sharp band near 1640 cm⁻¹ appears."
        answer: C
        explanation:
          takeaway: A **C=O** bond absorbs sharply near 1700 cm⁻¹, and an alcohol's **O–H** bond absorbs broadly near 3350 cm⁻¹.
          reasoning: |
            Infrared light is absorbed when its frequency matches the vibration of a bond, so each functional group has characteristic bands. To follow a reaction, look for the bonds that are present on only one side of it.

            Compound 1 is a ketone, whose C=O stretch gives a strong, sharp band near 1700 cm⁻¹. Borohydride reduces it to a secondary alcohol, and that band disappears.

            ![](fig:infrared)

            The new O–H bond absorbs near 3350 cm⁻¹. Its band is broad because hydrogen bonds of varying strength give the molecules a range of slightly different stretching frequencies.
          wrong:
            A: This describes the reverse reaction, oxidation of the alcohol to the ketone.
            B: "This describes hydration of an alkene, whose C=C bond absorbs near 1640 cm⁻¹. The bond that reacts here is C=O."
            D: This describes dehydration of an alcohol to an alkene. Here the alcohol is the product.
          skill: Identify the functional group that is lost and the one that is gained, and recall the signal of each.
          evidence: [Figure 1]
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
        stem: Which procedure could provide pure (*S*)-Compound 2 from the product of the first method?
        choices:
          A: "Esterify with a racemic acid, separate the esters on silica, and hydrolyze."
          B: Esterify with a pure (*R*) acid, separate the esters on silica, and hydrolyze.
          C: "Mix with a racemic amine, separate the salts by crystallization, and acidify."
          D: "Mix with a pure (*R*) amine, separate the salts by crystallization, and acidify."
        answer: B
        explanation:
          takeaway: Separating enantiomers takes something **chiral**. Attaching a single-enantiomer reagent turns them into diastereomers, which ordinary methods can separate.
          reasoning: |
            Borohydride attacks the two faces of the flat carbonyl group equally often, so the first method gives a racemic mixture. This is why its product does not rotate light. Enantiomers have identical boiling points, solubilities and affinities for silica.

            Reaction with one enantiomer of a chiral acid adds a second stereocenter that is the same in every molecule. The resulting (*R*,*R*) and (*S*,*R*) esters are not mirror images of each other.

            ![](fig:derivatives)

            As diastereomers, they differ in physical properties and can be separated on silica. Hydrolysis of the appropriate ester then releases the *S* alcohol.
          wrong:
            A: "A racemic acid gives two pairs of enantiomers. Silica separates one pair from the other, but each pair still yields racemic alcohol."
            C: "An alcohol is too weak an acid to form a salt with an amine, and a racemic reagent could not favor one enantiomer anyway."
            D: "This resolves a racemic carboxylic acid. Compound 2 is an alcohol, far too weak an acid to form a salt with an amine."
          skill: Recognize a racemic mixture from its description, and recall which properties enantiomers share.
          evidence: [the purified product did not rotate plane-polarized light]
      - id: cp-ketoreductase-4
        topic: 5D
        skill: 2
        stem: What is the most likely role of glucose in the second method?
        choices:
          A: It is oxidized, converting NADP⁺ back to NADPH.
          B: It is reduced, converting NADP⁺ back to NADPH.
          C: It is oxidized, converting NADPH back to NADP⁺.
          D: It is reduced, converting NADPH back to NADP⁺.
        answer: A
        explanation:
          takeaway: NADPH reduces a carbonyl by donating **hydride**. A small amount can be reused only if another substrate is oxidized to restore it.
          reasoning: |
            Converting a ketone to an alcohol is a reduction, and each molecule reduced turns one NADPH into NADP⁺. The mixture contains only 0.1 mM NADPH for 50 mM ketone, enough to convert 0.1/50 = 0.2% of it. That matches the poor conversion seen when glucose is left out.

            For the reaction to finish, NADP⁺ must be reduced back to NADPH about 500 times, and every reduction requires a matching oxidation.

            ![](fig:recycling)

            Glucose dehydrogenase takes a hydride from carbon 1 of glucose and passes it to NADP⁺. Glucose is thereby oxidized from a hemiacetal to a cyclic ester, or lactone.
          wrong:
            B: This confuses being a reducing agent with being reduced. Glucose gives up the electrons that NADP⁺ gains.
            C: Both changes described are oxidations, so nothing would accept the electrons.
            D: This is a balanced redox pair, but it would use up the NADPH that the ketoreductase needs.
          skill: Notice that a reagent is present in far too small an amount and follow the electrons to explain how it is replenished.
          evidence: [50 mM Compound 1 and 0.1 mM NADPH, less than 1% of Compound 1 was converted to product]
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
