format: 1
section: BioBiochem
figures:
  gel:
    caption: Figure 1 SDS-PAGE of purified FP without and with dithiothreitol (DTT)
    alt: A gel with a marker lane. Without DTT there is one band at 60 kDa. With DTT there are bands at 40 and 20 kDa.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205">
        <rect x="60" y="28" width="260" height="170" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="105" y="18" text-anchor="middle" font-size="12">Markers</text>
        <text x="190" y="18" text-anchor="middle" font-size="12">− DTT</text>
        <text x="275" y="18" text-anchor="middle" font-size="12">+ DTT</text>
        <text x="52" y="18" text-anchor="end" font-size="12">kDa</text>
        <text x="52" y="71" text-anchor="end" font-size="12">120</text>
        <rect x="80" y="65" width="50" height="3" rx="1" fill="@ink"/>
        <text x="52" y="97" text-anchor="end" font-size="12">80</text>
        <rect x="80" y="91" width="50" height="3" rx="1" fill="@ink"/>
        <text x="52" y="116" text-anchor="end" font-size="12">60</text>
        <rect x="80" y="110" width="50" height="3" rx="1" fill="@ink"/>
        <text x="52" y="142" text-anchor="end" font-size="12">40</text>
        <rect x="80" y="136" width="50" height="3" rx="1" fill="@ink"/>
        <text x="52" y="187" text-anchor="end" font-size="12">20</text>
        <rect x="80" y="181" width="50" height="3" rx="1" fill="@ink"/>
        <rect x="163" y="108" width="54" height="7" rx="2" fill="@ink"/>
        <rect x="248" y="134" width="54" height="7" rx="2" fill="@ink"/>
        <rect x="248" y="179" width="54" height="7" rx="2" fill="@ink"/>
      </svg>
  subunits:
    caption: In the second protease, disulfides (red) join like chains. SDS parts the two pairs, and DTT then frees each chain.
    alt: A four-chain 120 kDa protein separates in SDS into an 80 kDa pair and a 40 kDa pair, and with DTT into two 40 and two 20 kDa chains.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="48" y="16" text-anchor="middle" font-weight="600" font-size="12">Native</text>
        <text x="48" y="150" text-anchor="middle" font-size="12">120 kDa</text>
        <circle cx="25" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="25" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="25" cy="88" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="25" y="92" text-anchor="middle" font-size="12">20</text>
        <circle cx="71" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="71" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="71" cy="88" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="71" y="92" text-anchor="middle" font-size="12">20</text>
        <path d="M44 55h8M39 88h18" fill="none" stroke="@red" stroke-width="3"/>
        <text x="166" y="16" text-anchor="middle" font-weight="600" font-size="12">SDS</text>
        <text x="166" y="150" text-anchor="middle" font-size="12">80 and 40 kDa</text>
        <circle cx="143" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="143" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="143" cy="114" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="143" y="118" text-anchor="middle" font-size="12">20</text>
        <circle cx="189" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="189" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="189" cy="114" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="189" y="118" text-anchor="middle" font-size="12">20</text>
        <path d="M162 55h8M157 114h18" fill="none" stroke="@red" stroke-width="3"/>
        <text x="288" y="16" text-anchor="middle" font-weight="600" font-size="12">SDS + DTT</text>
        <text x="288" y="150" text-anchor="middle" font-size="12">40 and 20 kDa</text>
        <circle cx="262" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="262" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="262" cy="114" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="262" y="118" text-anchor="middle" font-size="12">20</text>
        <circle cx="314" cy="55" r="19" fill="@blueWash" stroke="@blue"/>
        <text x="314" y="59" text-anchor="middle" font-size="12">40</text>
        <circle cx="314" cy="114" r="14" fill="@orangeWash" stroke="@orange"/>
        <text x="314" y="118" text-anchor="middle" font-size="12">20</text>
        <path d="M93 82L117 82M111 79L117 82L111 85" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M216 82L240 82M234 79L240 82L234 85" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>
  ion-pair:
    caption: Activity needs Cys–S⁻ and His–H⁺ together, so it is high only between the two pKₐ values.
    alt: A bell-shaped activity curve, half maximal at pH 4 where cysteine ionizes and at pH 8 where histidine loses its proton.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: pH, scale: { domain: [ 1, 11 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Activity (% of maximum), scale: { domain: [ 0, 120 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 1, stop: 11.05, step: 0.1, as: x } }
        transform:
        - { calculate: '100/(1+pow(10,4-datum.x)+pow(10,datum.x-8))', as: v }
        mark: { type: line, color: '@blue', clip: true }
      - { data: { values: [ { x: 2.3, v: 55 } ] }, mark: { type: text, text: [ Cys–SH, His–H⁺ ], color: '@red', fontSize: 12 } }
      - { data: { values: [ { x: 6, v: 109 } ] }, mark: { type: text, text: 'Cys–S⁻, His–H⁺', color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 9.7, v: 55 } ] }, mark: { type: text, text: [ Cys–S⁻, neutral His ], color: '@red', fontSize: 12 } }
  rates:
    caption: D190N reaches the same ceiling but needs 20 times as much substrate. The initial slope is kcat/Kₘ.
    alt: Turnover against substrate. Wild type rises steeply toward 40 per second; D190N rises slowly, passing 20 per second at 400 micromolar.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Substrate (µM), scale: { domain: [ 0, 1000 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Rate per active site (s⁻¹), scale: { domain: [ 0, 48 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 0, stop: 1005.0, step: 10.0, as: x } }
        transform:
        - { calculate: 40*datum.x/(20+datum.x), as: v }
        mark: { type: line, color: '@blue', clip: true }
      - data: { sequence: { start: 0, stop: 1005.0, step: 10.0, as: x } }
        transform:
        - { calculate: 40*datum.x/(400+datum.x), as: v }
        mark: { type: line, color: '@orange', clip: true }
      - data: { sequence: { start: 0, stop: 1005.0, step: 10.0, as: x } }
        transform:
        - { calculate: '40', as: v }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ] }
      - { data: { values: [ { x: 300, v: 33 } ] }, mark: { type: text, text: Wild type, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 650, v: 20 } ] }, mark: { type: text, text: D190N, color: '@orange', fontSize: 12 } }
      - { data: { values: [ { x: 500, v: 43.5 } ] }, mark: { type: text, text: 'Shared ceiling: 40 s⁻¹', color: '@muted', fontSize: 12 } }
  residues:
    caption: Aspartate can form a salt bridge with arginine or lysine. Asparagine has its shape but no charge.
    alt: Structures of anionic aspartate, neutral asparagine, and cationic arginine and lysine.
    smiles:
    - { smiles: '[NH3+][C@@H](CC(=O)[O-])C(=O)[O-]', label: Asp (side chain −1) }
    - { smiles: '[NH3+][C@@H](CC(N)=O)C(=O)[O-]', label: Asn (side chain 0) }
    - { smiles: '[NH3+][C@@H](CCCNC(N)=[NH2+])C(=O)[O-]', label: Arg (side chain +1) }
    - { smiles: '[NH3+][C@@H](CCCC[NH3+])C(=O)[O-]', label: Lys (side chain +1) }
  folding:
    caption: A variant that unfolds along the wild-type curve has kept its fold. A misfolded one would not.
    alt: Fraction folded against temperature. Wild type and a well-folded variant melt near 60 degrees; an unstable variant is mostly unfolded by 37 degrees.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Temperature (°C), scale: { domain: [ 20, 80 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Fraction folded, scale: { domain: [ 0, 1.15 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 20, stop: 80.3, step: 0.6, as: x } }
        transform:
        - { calculate: 1/(1+exp((datum.x-60)/3)), as: v }
        mark: { type: line, color: '@blue', clip: true }
      - data: { sequence: { start: 20, stop: 80.3, step: 0.6, as: x } }
        transform:
        - { calculate: 1/(1+exp((datum.x-58.5)/3)), as: v }
        mark: { type: line, color: '@green', clip: true, strokeDash: [ 5, 4 ] }
      - data: { sequence: { start: 20, stop: 80.3, step: 0.6, as: x } }
        transform:
        - { calculate: 1/(1+exp((datum.x-25)/4)), as: v }
        mark: { type: line, color: '@red', clip: true }
      - { data: { values: [ { x: 70, v: 0.7 } ] }, mark: { type: text, text: Wild type, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 46, v: 0.65 } ] }, mark: { type: text, text: Folded variant, color: '@green', fontSize: 12 } }
      - { data: { values: [ { x: 44, v: 0.2 } ] }, mark: { type: text, text: Unstable variant, color: '@red', fontSize: 12 } }
passages:
- id: bb-fluke-protease
  body: |
    Parasitic flukes migrate through host tissue by secreting proteases that digest the extracellular matrix. Researchers purified one such enzyme, FP, to evaluate it as a drug target. On a size-exclusion column run under nondenaturing conditions, active FP eluted as a single peak with a mass of 120 kDa. Protein from this peak was analyzed by SDS-PAGE with and without the reducing agent dithiothreitol (Figure 1).

    ![](fig:gel)

    Sequence comparisons suggested that FP is a cysteine protease. In this family, the resting enzyme is active only when a deprotonated cysteine is paired with a protonated histidine. The cysteine attacks the carbonyl carbon of a peptide bond, and the histidine donates a proton to the departing amine. Water then hydrolyzes the covalent intermediate. In FP, the proposed catalytic residues are Cys31 and His168, whose side chains have pKₐ values of 4.0 and 8.0, respectively. A third residue, Asp190, lies at the bottom of a pocket that holds the substrate side chain immediately preceding the cleaved bond.

    To test the roles of these residues, the researchers produced three variants by site-directed mutagenesis. Each purified enzyme was incubated at pH 6.0 and 37°C with the synthetic substrate Ala-Gly-Arg-dye, which fluoresces when the bond after arginine is cleaved. Initial rates were measured over a range of substrate concentrations and fitted to the Michaelis–Menten equation (Table 1).

    | Enzyme | $k_\text{cat}$ (s⁻¹) | Kₘ (µM) |
    | --- | --: | --: |
    | Wild type | 40 | 20 |
    | C31S | 0.004 | 20 |
    | H168A | 0.05 | 25 |
    | D190N | 40 | 400 |

    **Table 1** Kinetic constants of FP and its variants

    The researchers concluded that Cys31 and His168 take part directly in bond cleavage, and proposed that a compound reacting with Cys31 could slow the parasite's migration.
  questions:
  - id: bb-fluke-protease-1
    topic: 1A
    skill: 4
    stem: 'A protease from a second fluke matches FP both on the size-exclusion column and in the DTT lane of Figure 1. Without DTT, it gives two bands, one 20 kDa heavier and one 20 kDa lighter than the band from FP. This protease most likely consists of:'
    choices:
      A: two different disulfide-linked homodimers that associate noncovalently.
      B: two disulfide-linked heterodimers that associate noncovalently.
      C: one 40 kDa chain and one 20 kDa chain joined by a disulfide bond.
      D: two identical 60 kDa chains joined by a disulfide bond.
    answer: A
    explanation:
      takeaway: A nonreducing gel shows which chains are joined by disulfides, and a reducing gel shows the chains themselves.
      reasoning: |
        Like FP, the second protease has a native mass of 120 kDa and is built from 40 and 20 kDa chains. FP gives one 60 kDa band without DTT, because each of its large chains is disulfide-linked to a small one.

        The second protease instead gives bands at 60 + 20 = 80 kDa and 60 − 20 = 40 kDa. These fit a linked pair of large chains (40 + 40) and a linked pair of small chains (20 + 20). One of each pair totals 120 kDa. Since SDS alone separates the pairs, they are held to each other noncovalently.

        ![](fig:subunits)
      wrong:
        B: This describes FP. Two 40 + 20 heterodimers give a single 60 kDa band without DTT.
        C: One such pair has a native mass of only 60 kDa and gives one band without DTT.
        D: This would give a 120 kDa band without DTT and a 60 kDa band with it.
      skill: Read the band sizes from the gel, then find the arrangement that fits all three conditions.
      evidence:
      - Figure 1
      - eluted as a single peak with a mass of 120 kDa
  - id: bb-fluke-protease-2
    topic: 1A
    skill: 2
    stem: FP loses most of its activity when the pH is raised from 6.0 to 9.0, although it remains folded. Which change best accounts for the loss?
    choices:
      A: Protonation of Cys31
      B: Deprotonation of Cys31
      C: Protonation of His168
      D: Deprotonation of His168
    answer: D
    explanation:
      takeaway: 'A group changes its predominant form only when the pH crosses its pKₐ: it is protonated below that value and deprotonated above it.'
      reasoning: |
        FP needs a cysteine thiolate to act as the nucleophile and a protonated histidine to act as the acid. At pH 6.0 both requirements are met, since the pH is above the pKₐ of Cys31 (4.0) and below that of His168 (8.0).

        ![](fig:ion-pair)

        Raising the pH to 9.0 crosses only the histidine's pKₐ. One unit above the pKₐ, the ratio of base to acid is 10 to 1, so only about 9% of the enzyme keeps the proton that must be donated to the leaving amine.
      wrong:
        A: Cys31 becomes protonated below pH 4. That explains the loss of activity in acid, not in base.
        B: Cys31 is already about 99% deprotonated at pH 6.0, and that is its active form.
        C: His168 is already protonated at pH 6.0, and raising the pH removes protons.
      skill: Place both pH values on a line with the pKₐ values and see which one is crossed.
      evidence:
      - active only when a deprotonated cysteine is paired with a protonated histidine
      - pKₐ values of 4.0 and 8.0
  - id: bb-fluke-protease-3
    topic: 1A
    skill: 2
    stem: What is the catalytic efficiency of the D190N variant?
    choices:
      A: 1 × 10² M⁻¹ s⁻¹
      B: 1 × 10⁵ M⁻¹ s⁻¹
      C: 2 × 10⁶ M⁻¹ s⁻¹
      D: 1 × 10⁸ M⁻¹ s⁻¹
    answer: B
    explanation:
      takeaway: Catalytic efficiency is $k_\text{cat}/K_\text{m}$. It measures how well an enzyme works when substrate is scarce.
      reasoning: |
        The turnover number tells how fast a saturated active site works, while Kₘ tells how much substrate is needed to reach half that speed. Their ratio, the catalytic efficiency, is the initial slope of the rate curve.

        ![](fig:rates)

        First convert the units: 400 µM = 4 × 10⁻⁴ M.

        $$\frac{k_\text{cat}}{K_\text{m}} = \frac{40\ \text{s}^{-1}}{4 \times 10^{-4}\ \text{M}}$$

        The result is exactly 1 × 10⁵ M⁻¹ s⁻¹. That is one-twentieth of the wild-type value, even though the two enzymes work equally fast once they are saturated with substrate.
      wrong:
        A: This treats 400 µM as 400 mM. Micro means 10⁻⁶.
        C: This uses the wild-type Kₘ of 20 µM.
        D: This treats 400 µM as 400 nM, making the denominator 1,000 times too small.
      skill: Choose the right row, recall the ratio, and convert to molar before dividing.
      evidence:
      - Table 1
  - id: bb-fluke-protease-4
    topic: 1A
    skill: 2
    stem: Wild-type FP would be expected to release dye most efficiently from which alternative substrate?
    choices:
      A: Ala-Gly-Glu-dye
      B: Ala-Gly-Phe-dye
      C: Ala-Gly-Lys-dye
      D: Ala-Gly-Leu-dye
    answer: C
    explanation:
      takeaway: 'A protease’s specificity pocket complements the side chain it binds: an acidic pocket selects lysine and arginine.'
      reasoning: |
        At pH 6.0, Asp190 carries a negative charge and the substrate's arginine carries a positive one. Replacing aspartate with asparagine removes the charge while keeping nearly the same shape. That change raises Kₘ twentyfold without affecting turnover, which suggests that a salt bridge in the pocket holds the substrate.

        ![](fig:residues)

        A good alternative substrate must preserve this interaction. Lysine, like arginine, has a long side chain ending in a positive charge. It must also sit directly before the bond to the dye, as it does in Ala-Gly-Lys-dye.
      wrong:
        A: Glutamate resembles Asp190, but a pocket binds its complement. Two negative charges repel.
        B: An aromatic side chain suits the pocket of chymotrypsin, which has no charge at the bottom.
        D: Leucine suits a hydrophobic pocket. It cannot pair with the buried charge of Asp190.
      skill: Infer the binding interaction from the variant, then apply it to substrates that were not tested.
      evidence:
      - holds the substrate side chain immediately preceding the cleaved bond
      - Table 1
  - id: bb-fluke-protease-5
    topic: 1A
    skill: 3
    stem: A reviewer suggests that H168A appears slow only because most of the variant protein is unfolded at 37°C. Which experiment would best address this concern?
    choices:
      A: Comparing migration of H168A and wild type on reducing SDS-PAGE
      B: Comparing thermal denaturation curves of H168A and wild type
      C: Comparing masses of H168A and wild type by mass spectrometry
      D: Comparing rates of H168A and wild type with more substrate
    answer: B
    explanation:
      takeaway: Before blaming lost activity on a catalytic residue, show that the variant still folds.
      reasoning: |
        A substitution can lower measured turnover in two ways. It can remove a group that performs the chemistry, or it can destabilize the protein so that only a small fraction of the molecules work. An activity assay cannot tell these apart, because both lower the maximum rate per mole of protein.

        ![](fig:folding)

        A denaturation curve measures structure independently of activity. If H168A stays folded well above 37°C, as the wild type does, then unfolding cannot explain its 800-fold loss of turnover, and the researchers' conclusion is strengthened.
      wrong:
        A: SDS and DTT unfold both proteins, erasing the very difference in question.
        C: The mass of a chain confirms the substitution but is the same whether or not the chain was folded.
        D: Unfolded protein and a missing catalytic group would both give a low rate at saturation.
      skill: Pick the measurement whose result differs under the two competing explanations.
      evidence:
      - Cys31 and His168 take part directly in bond cleavage
      - Table 1
