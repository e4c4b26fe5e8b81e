format: 1
section: BioBiochem

figures:
  relay:
    caption: Electrons pass from glucose 6-phosphate to peroxide. Carriers before a block stay reduced, and those after it become oxidized.
    alt: Electrons flow from glucose 6-phosphate to NADPH through G6PD, to GSH through the reductase, and to peroxide through the peroxidase. Patient 1 is blocked at the first step and patient 2 at the second.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        g [label="Glucose 6-phosphate"]; n [label="NADPH" fillcolor="@greenWash"]; s [label="GSH" fillcolor="@greenWash"]; h [label="H₂O₂ reduced to water" fillcolor="@orangeWash"]
        g -> n [label="  G6PD (patient 1)"]; n -> s [label="  Reductase (patient 2)"]; s -> h [label="  Peroxidase"]
      }
  yield:
    caption: 'The yield doubles twice: two NADPH per sugar and two GSH per NADPH.'
    alt: One glucose 6-phosphate branches to two NADPH, and each NADPH branches to two GSH.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <rect x="95" y="6" width="150" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="170" y="24" text-anchor="middle" font-size="12">Glucose 6-phosphate</text>
        <path d="M150 36L95 62M102 62L95 62L99 56" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="47" y="65" width="76" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="85" y="83" text-anchor="middle" font-size="12">NADPH</text>
        <path d="M73 95L47 121M54 119L47 121L49 114" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="17" y="124" width="56" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="45" y="142" text-anchor="middle" font-size="12">GSH</text>
        <path d="M97 95L123 121M121 114L123 121L116 119" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="97" y="124" width="56" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="125" y="142" text-anchor="middle" font-size="12">GSH</text>
        <path d="M190 36L245 62M241 56L245 62L238 62" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="217" y="65" width="76" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="255" y="83" text-anchor="middle" font-size="12">NADPH</text>
        <path d="M243 95L217 121M224 119L217 121L219 114" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="187" y="124" width="56" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="215" y="142" text-anchor="middle" font-size="12">GSH</text>
        <path d="M267 95L293 121M291 114L293 121L286 119" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="267" y="124" width="56" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="295" y="142" text-anchor="middle" font-size="12">GSH</text>
      </svg>
  carbon:
    caption: Carbon 1 of glucose becomes the methyl carbon of acetyl-CoA and survives until the citric acid cycle.
    alt: Glucose carbons 1 to 3 become pyruvate. Pyruvate dehydrogenase removes carbon 3, leaving labeled carbon 1 and carbon 2 in acetyl-CoA.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
        <text x="6" y="22" text-anchor="start" font-size="12">Glucose</text>
        <path d="M105 18h180" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="105" cy="18" r="13" fill="@orangeWash" stroke="@orange"/>
        <text x="105" y="22" text-anchor="middle" font-size="12">1</text>
        <circle cx="141" cy="18" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="141" y="22" text-anchor="middle" font-size="12">2</text>
        <circle cx="177" cy="18" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="177" y="22" text-anchor="middle" font-size="12">3</text>
        <circle cx="213" cy="18" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="213" y="22" text-anchor="middle" font-size="12">4</text>
        <circle cx="249" cy="18" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="249" y="22" text-anchor="middle" font-size="12">5</text>
        <circle cx="285" cy="18" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="285" y="22" text-anchor="middle" font-size="12">6</text>
        <path d="M123 34L123 56M126 50L123 56L120 50" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="136" y="50" text-anchor="start" font-size="12" fill="@muted">Glycolysis: no CO₂</text>
        <text x="6" y="76" text-anchor="start" font-size="12">Pyruvate</text>
        <path d="M105 72h72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="105" cy="72" r="13" fill="@orangeWash" stroke="@orange"/>
        <text x="105" y="76" text-anchor="middle" font-size="12">1</text>
        <circle cx="141" cy="72" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="141" y="76" text-anchor="middle" font-size="12">2</text>
        <circle cx="177" cy="72" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="177" y="76" text-anchor="middle" font-size="12">3</text>
        <path d="M123 88L123 110M126 104L123 110L120 104" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="136" y="104" text-anchor="start" font-size="12" fill="@muted">Carbon 3 leaves as CO₂</text>
        <text x="6" y="130" text-anchor="start" font-size="12">Acetyl-CoA</text>
        <path d="M105 126h36" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="105" cy="126" r="13" fill="@orangeWash" stroke="@orange"/>
        <text x="105" y="130" text-anchor="middle" font-size="12">1</text>
        <circle cx="141" cy="126" r="13" fill="@grayWash" stroke="@muted"/>
        <text x="141" y="130" text-anchor="middle" font-size="12">2</text>
        <path d="M123 142L123 164M126 158L123 164L120 158" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="136" y="158" text-anchor="start" font-size="12" fill="@muted">Citric acid cycle, later turns</text>
        <text x="123" y="182" text-anchor="middle" font-size="12" fill="@orange">Labeled CO₂</text>
      </svg>
  currencies:
    caption: Cells keep two pools of electron carriers for different jobs.
    alt: Fuel oxidation makes NADH, used for respiration, gluconeogenesis and ketone bodies. The pentose phosphate pathway makes NADPH, used for fatty acids, cholesterol and glutathione.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        a [label="Fuel oxidation"]; b [label="Pentose phosphate\npathway"]; NADH [fillcolor="@orangeWash"]; NADPH [fillcolor="@greenWash"]; c [label="Respiration\nGluconeogenesis\nKetone bodies" fillcolor="@orangeWash"]; d [label="Fatty acids\nCholesterol\nGlutathione" fillcolor="@greenWash"]
        a -> NADH -> c; b -> NADPH -> d
      }

passages:
- id: bb-red-cell-oxidants
  body: |
    Mature red blood cells carry large amounts of oxygen and cannot replace damaged proteins. They depend on the tripeptide glutathione (GSH) for protection against oxidants. Glutathione peroxidase uses two molecules of GSH to reduce one molecule of hydrogen peroxide to water, forming the disulfide GSSG. Glutathione reductase then uses one NADPH to convert each GSSG back to GSH.

    The NADPH comes from the oxidative phase of the pentose phosphate pathway. This phase begins with glucose 6-phosphate dehydrogenase (G6PD) and ends with the formation of ribulose 5-phosphate, releasing carbon 1 of glucose as CO₂. Its rate is normally limited by the supply of NADP⁺, so the pathway accelerates whenever NADPH is consumed.

    Researchers studied two unrelated patients who had each developed anemia and dark urine after taking an oxidizing drug. Blood was drawn several months after recovery, and white cells, platelets, and immature red cells were removed. The remaining cells were incubated with glucose labeled with ¹⁴C at carbon 1. Some samples were also exposed to a steady, low concentration of hydrogen peroxide. After one hour, the researchers measured the labeled CO₂ released and the percentages of the NADP and glutathione pools that were in their reduced forms (Table 1).

    | Sample | Relative ¹⁴CO₂ | NADPH (%) | GSH (%) |
    | --- | --: | --: | --: |
    | Healthy donor | 1.0 | 95 | 99 |
    | Healthy donor + H₂O₂ | 12.0 | 80 | 92 |
    | Patient 1 + H₂O₂ | 1.3 | 10 | 25 |
    | Patient 2 + H₂O₂ | 1.2 | 97 | 22 |

    **Table 1** Responses of red cells to peroxide

    In the absence of peroxide, cells from both patients consumed glucose and produced lactate at normal rates. The total size of each pool, counting oxidized and reduced forms together, was also normal. The researchers concluded that the patients had different enzyme deficiencies despite their similar symptoms, and both were advised to avoid the drug.
  questions:
  - id: bb-red-cell-oxidants-1
    topic: 1D
    skill: 4
    stem: Red cells from a third patient are also easily damaged by oxidants. With H₂O₂, they give a relative ¹⁴CO₂ release of 1.1, with 95% NADPH and 99% GSH. Based on Table 1, this patient is most likely deficient in which enzyme?
    choices:
      A: Glutathione reductase
      B: Glutathione peroxidase
      C: Glucose 6-phosphate dehydrogenase
      D: 6-Phosphogluconate dehydrogenase
    answer: B
    explanation:
      takeaway: In an electron relay, carriers before a block stay reduced. If all of them stay reduced, the block is at the last step.
      reasoning: |
        In healthy cells, peroxide draws electrons from GSH, which draws them from NADPH. The resulting NADP⁺ speeds the pentose phosphate pathway 12-fold.

        ![](fig:relay)

        The third patient’s values with peroxide match those of the healthy donor without it. Both pools remain reduced and the pathway stays at its resting rate, as if no oxidant were present. Electrons are available but are not being passed from GSH to peroxide, which is the job of glutathione peroxidase. The low CO₂ release reflects a lack of demand for NADPH, not a fault in the pathway that makes it.
      wrong:
        A: Without the reductase, peroxide would use up GSH while NADPH stayed high, as in patient 2.
        C: Without G6PD, both NADPH and GSH would fall, as in patient 1.
        D: This would limit CO₂ release, but peroxide would then draw down the NADPH pool.
      skill: Find the row that new data resemble, and ask which block would produce that resemblance.
      evidence:
      - Table 1
      - Its rate is normally limited by the supply of NADP⁺
  - id: bb-red-cell-oxidants-2
    topic: 1D
    skill: 2
    stem: In healthy red cells, up to how many moles of GSH can be regenerated for each mole of CO₂ released?
    choices:
      A: '0.5'
      B: '1'
      C: '2'
      D: '4'
    answer: D
    explanation:
      takeaway: The oxidative phase of the pentose phosphate pathway yields two NADPH and one CO₂ per glucose 6-phosphate.
      reasoning: |
        The oxidative phase contains two dehydrogenases. G6PD makes the first NADPH. Then 6-phosphogluconate dehydrogenase makes the second as it removes carbon 1, so each mole of CO₂ marks the production of two moles of NADPH.

        ![](fig:yield)

        Each NADPH reduces the disulfide bond of one GSSG and releases two molecules of GSH. The yield is therefore 1 mol CO₂ × 2 NADPH per CO₂ × 2 GSH per NADPH = 4 mol GSH. That is enough to remove two moles of hydrogen peroxide.
      wrong:
        A: This assumes one NADPH per CO₂ and inverts the ratio of GSH to NADPH.
        B: This counts only one NADPH per sugar and only one GSH per disulfide.
        C: This is the amount of NADPH made, or of GSSG reduced. Each GSSG gives two GSH.
      skill: Chain a recalled ratio to one supplied by the passage.
      evidence:
      - uses one NADPH to convert each GSSG back to GSH
  - id: bb-red-cell-oxidants-3
    topic: 1D
    skill: 3
    stem: 'If white cells had been left in the samples, ¹⁴CO₂ would have been a less specific measure of the pentose phosphate pathway, because the label could also be released by:'
    choices:
      A: pyruvate dehydrogenase.
      B: isocitrate dehydrogenase.
      C: malate dehydrogenase.
      D: lactate dehydrogenase.
    answer: B
    explanation:
      takeaway: A tracer measures one pathway only if no other pathway in the sample can release the same labeled product.
      reasoning: |
        Mature red cells have no mitochondria, so the pentose phosphate pathway is their only important source of CO₂. White cells do have mitochondria and can oxidize glucose completely. In glycolysis, carbon 1 of glucose becomes the methyl carbon of pyruvate. Pyruvate dehydrogenase removes the carboxyl carbon at the other end, so the label passes into acetyl-CoA.

        ![](fig:carbon)

        Over later turns of the citric acid cycle, that carbon is released by isocitrate dehydrogenase and α-ketoglutarate dehydrogenase. Removing the white cells eliminates this second source of labeled gas.
      wrong:
        A: This enzyme releases CO₂, but from carbons 3 and 4 of glucose. Carbon 1 remains in acetyl-CoA.
        C: This enzyme converts one four-carbon acid to another and releases no CO₂.
        D: Lactate keeps all three carbons of pyruvate, and red cells already have this enzyme.
      skill: Follow the labeled atom to see what a purification step protects against.
      evidence:
      - white cells, platelets, and immature red cells were removed
  - id: bb-red-cell-oxidants-4
    topic: 1D
    skill: 1
    stem: 'In the liver, the coenzyme that is depleted in patient 1’s treated cells directly supplies electrons for the synthesis of:'
    choices:
      A: glucose from pyruvate.
      B: lactate from pyruvate.
      C: cholesterol from acetyl-CoA.
      D: β-hydroxybutyrate from acetyl-CoA.
    answer: C
    explanation:
      takeaway: NADPH supplies the electrons for making fatty acids and cholesterol, as well as for defense against oxidants.
      reasoning: |
        The coenzyme depleted in patient 1 is NADPH. It differs from NADH by a single phosphate group, which lets enzymes tell the two apart. Cells keep the NADP pool mostly reduced, ready to donate electrons, and keep the NAD pool mostly oxidized, ready to accept them from fuels.

        ![](fig:currencies)

        In cholesterol synthesis, HMG-CoA reductase uses two NADPH to make each mevalonate, and later steps use more. Tissues that make sterols or fatty acids, including the liver and adrenal cortex, therefore have a very active pentose phosphate pathway.
      wrong:
        A: Gluconeogenesis is anabolic, but its reductive step reverses a glycolytic reaction and uses NADH.
        B: Lactate dehydrogenase uses NADH, regenerating NAD⁺ for glycolysis.
        D: Ketone body synthesis shares its first steps with sterol synthesis, but its one reduction uses NADH.
      skill: Recall which reductions use NADPH and which use NADH.
      evidence:
      - Table 1
