format: 1
section: BioBiochem
figures:
  profile-a:
    alt: A tall peak at 2C and a very small peak at 4C.
    vegaLite:
      height: 110
      encoding:
        x: { field: x, type: quantitative, title: DNA per cell (C), scale: { domain: [ 0, 5 ], nice: false, zero: false }, axis: { values: [ 0, 1, 2, 3, 4, 5 ] } }
        y: { field: v, type: quantitative, title: Relative cell count, scale: { domain: [ 0, 1.25 ], nice: false, zero: false }, axis: { labels: false, ticks: false } }
      layer:
      - data: { sequence: { start: 0, stop: 5.025, step: 0.05, as: x } }
        transform:
        - { calculate: '1*exp(-pow((datum.x-2)/0.15,2))+0.07*exp(-pow((datum.x-4)/0.2,2))+0.01/(1+pow(datum.x-3,20))', as: v }
        mark: { type: line, color: '@blue', clip: true }
  profile-b:
    alt: A very small peak at 2C and a tall peak at 4C.
    vegaLite:
      height: 110
      encoding:
        x: { field: x, type: quantitative, title: DNA per cell (C), scale: { domain: [ 0, 5 ], nice: false, zero: false }, axis: { values: [ 0, 1, 2, 3, 4, 5 ] } }
        y: { field: v, type: quantitative, title: Relative cell count, scale: { domain: [ 0, 1.25 ], nice: false, zero: false }, axis: { labels: false, ticks: false } }
      layer:
      - data: { sequence: { start: 0, stop: 5.025, step: 0.05, as: x } }
        transform:
        - { calculate: '0.07*exp(-pow((datum.x-2)/0.15,2))+1*exp(-pow((datum.x-4)/0.2,2))+0.01/(1+pow(datum.x-3,20))', as: v }
        mark: { type: line, color: '@blue', clip: true }
  profile-c:
    alt: A broad plateau between 2C and 4C.
    vegaLite:
      height: 110
      encoding:
        x: { field: x, type: quantitative, title: DNA per cell (C), scale: { domain: [ 0, 5 ], nice: false, zero: false }, axis: { values: [ 0, 1, 2, 3, 4, 5 ] } }
        y: { field: v, type: quantitative, title: Relative cell count, scale: { domain: [ 0, 1.25 ], nice: false, zero: false }, axis: { labels: false, ticks: false } }
      layer:
      - data: { sequence: { start: 0, stop: 5.025, step: 0.05, as: x } }
        transform:
        - { calculate: '0*exp(-pow((datum.x-2)/0.15,2))+0*exp(-pow((datum.x-4)/0.2,2))+0.6/(1+pow(datum.x-3,20))', as: v }
        mark: { type: line, color: '@blue', clip: true }
  profile-d:
    alt: Peaks of similar size at 2C and 4C with a low plateau between.
    vegaLite:
      height: 110
      encoding:
        x: { field: x, type: quantitative, title: DNA per cell (C), scale: { domain: [ 0, 5 ], nice: false, zero: false }, axis: { values: [ 0, 1, 2, 3, 4, 5 ] } }
        y: { field: v, type: quantitative, title: Relative cell count, scale: { domain: [ 0, 1.25 ], nice: false, zero: false }, axis: { labels: false, ticks: false } }
      layer:
      - data: { sequence: { start: 0, stop: 5.025, step: 0.05, as: x } }
        transform:
        - { calculate: '0.6*exp(-pow((datum.x-2)/0.15,2))+0.55*exp(-pow((datum.x-4)/0.2,2))+0.1/(1+pow(datum.x-3,20))', as: v }
        mark: { type: line, color: '@blue', clip: true }
  dna-content:
    caption: DNA content places a cell in the cycle. A G₁ arrest drains the S and G₂/M regions into the 2C peak.
    alt: A typical growing culture has a tall G1 peak at 2C, a low S plateau, and a smaller G2 and M peak at 4C.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: DNA per cell (C), scale: { domain: [ 0, 5 ], nice: false, zero: false }, axis: { values: [ 0, 1, 2, 3, 4, 5 ] } }
        y: { field: v, type: quantitative, title: Relative cell count, scale: { domain: [ 0, 1.25 ], nice: false, zero: false }, axis: { labels: false, ticks: false } }
      layer:
      - data: { sequence: { start: 0, stop: 5.025, step: 0.05, as: x } }
        transform:
        - { calculate: '0.9*exp(-pow((datum.x-2)/0.15,2))+0.3*exp(-pow((datum.x-4)/0.2,2))+0.15/(1+pow(datum.x-3,20))', as: v }
        mark: { type: line, color: '@blue', clip: true }
      - { data: { values: [ { x: 2, v: 1.1 } ] }, mark: { type: text, text: G₁, color: '@ink', fontSize: 12 } }
      - { data: { values: [ { x: 3, v: 0.28 } ] }, mark: { type: text, text: S, color: '@ink', fontSize: 12 } }
      - { data: { values: [ { x: 4, v: 0.5 } ] }, mark: { type: text, text: G₂/M, color: '@ink', fontSize: 12 } }
  brake:
    caption: Flat ends mean inhibition. Without Rb, nothing links the drug to E2F.
    alt: Drug P inhibits cyclin D–CDK4, which inhibits Rb, which inhibits E2F. E2F promotes S phase.
    dot: |
      digraph {
        nodesep=0.5; ranksep=0.45
        p [label="Drug P" fillcolor="@orangeWash"]; k [label="Cyclin D–CDK4" fillcolor="@greenWash"]; r [label="Rb (the brake)" fillcolor="@redWash"]; s [label="S phase"]
        {rank=same; p -> k [arrowhead=nonetee arrowsize=1.1 color="@red"]}
        k -> r [arrowhead=nonetee arrowsize=1.1 color="@red"]; r -> E2F [arrowhead=nonetee arrowsize=1.1 color="@red"]
        {rank=same; E2F -> s}
      }
  hits:
    caption: One overactive copy of a proto-oncogene drives division even beside a normal copy.
    alt: A cell with two normal copies of a proto-oncogene divides normally. After one copy becomes overactive, it divides in excess.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135">
        <circle cx="80" cy="50" r="40" fill="@grayWash" stroke="@muted"/>
        <rect x="58" y="26" width="18" height="48" rx="8" fill="@greenWash" stroke="@green"/>
        <text x="67" y="54" text-anchor="middle" font-size="12">+</text>
        <rect x="84" y="26" width="18" height="48" rx="8" fill="@greenWash" stroke="@green"/>
        <text x="93" y="54" text-anchor="middle" font-size="12">+</text>
        <text x="80" y="108" text-anchor="middle" font-weight="600" font-size="12">Proto-oncogene</text>
        <text x="80" y="126" text-anchor="middle" font-size="12">Normal division</text>
        <circle cx="260" cy="50" r="40" fill="@grayWash" stroke="@muted"/>
        <rect x="238" y="26" width="18" height="48" rx="8" fill="@redWash" stroke="@red"/>
        <path d="M247 60V40m-4 6l4 -6l4 6" fill="none" stroke="@red" stroke-width="2"/>
        <rect x="264" y="26" width="18" height="48" rx="8" fill="@greenWash" stroke="@green"/>
        <text x="273" y="54" text-anchor="middle" font-size="12">+</text>
        <text x="260" y="108" text-anchor="middle" font-weight="600" font-size="12">One overactive copy</text>
        <text x="260" y="126" text-anchor="middle" font-size="12">Excess division</text>
        <path d="M128 50L212 50M206 47L212 50L206 53" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="170" y="40" text-anchor="middle" font-size="12">One hit</text>
      </svg>
  cyclin:
    caption: The kinase is always present. Its activity follows the rise and destruction of its cyclin.
    alt: Over two 24-hour cycles, CDK stays level while mitotic cyclin rises gradually and falls abruptly at each mitosis.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Time (h), scale: { domain: [ 0, 48 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Relative protein level, scale: { domain: [ 0, 1.4 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 0, 48 ], v: [ 1.15, 1.15 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ], interpolate: monotone }
      - data: { values: [ { x: [ 0, 10, 18, 23, 24, 34, 42, 47, 48 ], v: [ 0.05, 0.08, 0.6, 1, 0.05, 0.08, 0.6, 1, 0.05 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, interpolate: monotone }
      - { data: { values: [ { x: 24, v: 1.27 } ] }, mark: { type: text, text: CDK, color: '@muted', fontSize: 12 } }
      - { data: { values: [ { x: 10, v: 0.72 } ] }, mark: { type: text, text: Mitotic cyclin, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 31, v: 0.62 } ] }, mark: { type: text, text: Degraded, color: '@red', fontSize: 12 } }
passages:
- id: bb-restriction-point
  body: |
    Mammalian cells commit to a round of division at a stage of G₁ called the restriction point. Before this point, the retinoblastoma protein (Rb) binds E2F transcription factors and prevents them from activating genes needed for DNA replication. Growth factors stimulate the production of cyclin D, which activates cyclin-dependent kinase 4 (CDK4). Phosphorylation of Rb, begun by this kinase, releases E2F. From then on, the cell can complete the cycle without further stimulation. A small protein called p16 restrains the pathway by binding and inhibiting CDK4.

    Most cancers have a defect somewhere in this pathway, but the defects differ from one tumor to another. Researchers asked whether those differences affect the response to drug P, a selective inhibitor of CDK4. They grew normal epithelial cells and two tumor lines in medium containing growth factors, with or without P. All three cell types were diploid and divided about once every 24 hours when untreated.

    After 48 hours, the cells were fixed, treated with RNase, and stained with a dye whose fluorescence is proportional to DNA content. Flow cytometry was used to assign 10,000 cells from each culture to phases of the cycle (Table 1). DNA content was expressed in units of C, the amount in one unreplicated haploid genome.

    | Culture | G₁ (%) | S (%) | G₂/M (%) |
    | --- | --: | --: | --: |
    | Normal | 55 | 30 | 15 |
    | Normal + P | 92 | 3 | 5 |
    | Tumor 1 | 45 | 37 | 18 |
    | Tumor 1 + P | 90 | 4 | 6 |
    | Tumor 2 | 43 | 39 | 18 |
    | Tumor 2 + P | 44 | 38 | 18 |

    **Table 1** Distribution of cells among phases

    Tumor 2 continued to multiply at its usual rate during treatment. Biochemical assays confirmed that P entered the cells and fully inhibited CDK4 in all three cell types. Fewer than 2% of the cells died in any culture.
  questions:
  - id: bb-restriction-point-1
    topic: 2C
    skill: 4
    stem: Which flow cytometry profile best represents tumor 1 after treatment with P?
    choices:
      A: '![](fig:profile-a)'
      B: '![](fig:profile-b)'
      C: '![](fig:profile-c)'
      D: '![](fig:profile-d)'
    answer: A
    explanation:
      takeaway: A diploid cell has 2C of DNA in G₁, between 2C and 4C in S, and 4C in G₂ and mitosis.
      reasoning: |
        Flow cytometry counts cells according to how much DNA each contains. A diploid cell in G₁ has two unreplicated sets of chromosomes, or 2C. During S phase the amount climbs steadily, reaching 4C when every chromosome has two chromatids. It stays there until the cell divides.

        ![](fig:dna-content)

        After treatment, 90% of tumor 1 cells are in G₁, 4% are in S, and 6% are in G₂ or M. The profile should have one dominant peak at 2C, almost nothing in the middle, and a very small peak at 4C.
      wrong:
        B: A main peak at 4C represents cells that have already replicated their DNA, as in a G₂ or M arrest.
        C: Values between 2C and 4C represent cells stalled during replication. P keeps cells from starting it.
        D: This shows about as many cells after replication as before it, but only 6% were in G₂/M.
      skill: Translate a row of percentages into the distribution that produced it.
      evidence:
      - Table 1
      - the amount in one unreplicated haploid genome
  - id: bb-restriction-point-2
    topic: 2C
    skill: 2
    stem: Which defect would best explain the response of tumor 2 to P?
    choices:
      A: Amplification of a growth factor receptor gene
      B: Deletion of both copies of the Rb gene
      C: Amplification of the gene for cyclin D
      D: Deletion of both copies of an E2F gene
    answer: B
    explanation:
      takeaway: A drug that blocks one step of a pathway fails when the pathway is switched on downstream of that step.
      reasoning: |
        P stops division indirectly. By inhibiting CDK4, it leaves Rb unphosphorylated, and unphosphorylated Rb holds E2F inactive. The arrest therefore depends on the cell having functional Rb.

        ![](fig:brake)

        Tumor 2 keeps entering S phase even though its CDK4 is fully inhibited, so its defect must lie after the kinase and must leave E2F active. Deleting Rb does exactly that. Changes before the kinase, such as extra cyclin D or missing p16, can drive a tumor, but they still need CDK4 activity. They would better describe tumor 1.
      wrong:
        A: Stronger growth signals act through cyclin D and CDK4, so the drug would still arrest these cells.
        C: Extra cyclin D acts through CDK4, which was fully inhibited.
        D: With less E2F to activate replication genes, cells would enter S phase less readily, with or without the drug.
      skill: Order the pathway, then locate the defect relative to the drug’s target.
      evidence:
      - Table 1
      - fully inhibited CDK4 in all three cell types
  - id: bb-restriction-point-3
    topic: 2C
    skill: 1
    stem: 'In another tumor, a mutation in just one copy of a gene increases the activity of its product. The cells enter S phase even while their Rb is normal and unphosphorylated. The normal form of this gene is best classified as a:'
    choices:
      A: tumor suppressor whose product acts downstream of Rb.
      B: tumor suppressor whose product acts upstream of Rb.
      C: proto-oncogene whose product acts upstream of Rb.
      D: proto-oncogene whose product acts downstream of Rb.
    answer: D
    explanation:
      takeaway: A proto-oncogene promotes cancer by gaining activity. If it drives division while a brake is still applied, it acts beyond that brake.
      reasoning: |
        The mutation increases activity, and one altered copy is enough to promote division. That is the pattern of a proto-oncogene becoming an oncogene. A tumor suppressor contributes to cancer by losing activity, usually in both copies.

        ![](fig:hits)

        Proteins upstream of Rb, such as cyclin D and CDK4, promote division by causing Rb to be phosphorylated. These cells enter S phase without that change, so the product must act later in the pathway. An E2F that stays active despite Rb would behave this way.

        ![](fig:brake)
      wrong:
        A: The position is right, but a more active tumor suppressor would slow division.
        B: This describes p16. Raising its activity would hold cells in G₁.
        C: An overactive upstream protein would work by increasing the phosphorylation of Rb.
      skill: Use the direction of the mutation to classify the gene, and the state of Rb to place it.
      evidence:
      - Phosphorylation of Rb, begun by this kinase, releases E2F
  - id: bb-restriction-point-4
    topic: 2C
    skill: 1
    stem: 'A different cyclin–CDK complex drives the untreated cells into mitosis. Its activity normally falls at the end of mitosis mainly because:'
    choices:
      A: the kinase is ubiquitinated and degraded.
      B: the kinase gains an inhibitory phosphate.
      C: the cyclin is ubiquitinated and degraded.
      D: the cyclin is displaced by an inhibitor protein.
    answer: C
    explanation:
      takeaway: CDK levels stay steady through the cell cycle. Activity oscillates because cyclins are made and then destroyed.
      reasoning: |
        A cyclin-dependent kinase is inactive without its cyclin. Cells keep a fairly constant supply of the kinase and control its timing by changing the amount of cyclin. Mitotic cyclin accumulates through S and G₂ until the complex triggers mitosis.

        ![](fig:cyclin)

        Once all chromosomes are attached to the spindle, the anaphase-promoting complex tags the cyclin with ubiquitin, and proteasomes destroy it. Kinase activity collapses, allowing the chromosomes to decondense and the nuclear envelope to form again. Because proteolysis cannot be reversed, this step also keeps the cycle moving in one direction.
      wrong:
        A: The amount of CDK remains nearly constant. Its partner is the subunit that is destroyed.
        B: Inhibitory phosphorylation holds the complex in check before mitosis. Exit depends mainly on proteolysis.
        D: Inhibitor proteins restrain CDKs mainly in G₁ or after DNA damage. They are not what ends mitosis.
      skill: Recall which partner in the complex changes in abundance, and how.
      evidence:
      - cyclin D, which activates cyclin-dependent kinase 4
