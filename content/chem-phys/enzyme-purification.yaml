format: 1
section: ChemPhys
figures:
  specific:
    caption: Specific activity rises at each step while the yield, written above each bar, falls.
    alt: Specific activities are 20, 40, 600 and 750 units per milligram, with yields of 100, 80, 60 and 30 percent.
    vegaLite:
      data: {values: [{x: Crude, y: 20, label: 100%}, {x: Precip., y: 40, label: 80%}, {x: Nickel, y: 600, label: 60%}, {x: Size, y: 750, label: 30%}]}
      encoding:
        x: {field: x, type: nominal, title: null, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: Specific activity (units/mg), scale: {domain: [0, 885.0]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
  histidine:
    caption: Only unprotonated histidine can bind nickel. A wash at pH 8 leaves the tag bound, whereas one at pH 4.5 releases it.
    alt: An S-shaped curve rises from near zero at pH 4 through one half at pH 6 to near one at pH 8.
    vegaLite:
      data: {sequence: {start: 4, stop: 10.05, step: 0.1, as: x}}
      transform:
      - {calculate: '1/(1+pow(10,6-datum.x))', as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: pH, scale: {domain: [4, 10], nice: false}, axis: {values: [4, 5, 6, 7, 8, 9, 10], grid: true}}
        y: {field: value, type: quantitative, title: Fraction able to bind Ni²⁺}
  subunits:
    caption: How the misassembled form comes apart. Each circle is a 40 kDa chain, and the orange link is a disulfide bond.
    alt: Three chains, two of them linked, are separated into a pair and a single chain by SDS and into three single chains by SDS with a reducing agent.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="13" text-anchor="middle">
      <circle cx="35" cy="42" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="71" cy="42" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="53" cy="66" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="147" cy="28" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="183" cy="28" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="165" cy="86" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="255" cy="28" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="307" cy="28" r="15" fill="@blueWash" stroke="@blue"/>
      <circle cx="281" cy="86" r="15" fill="@blueWash" stroke="@blue"/>
      <path d="M45 42h16M157 28h16" fill="none" stroke="@orange" stroke-width="4"/>
      <text x="53" y="128">Intact</text>
      <text x="53" y="147">120 kDa</text>
      <text x="165" y="128">SDS</text>
      <text x="165" y="147">80 and 40 kDa</text>
      <text x="281" y="128">SDS, reduced</text>
      <text x="281" y="147">40 kDa</text>
      </svg>
  focusing:
    caption: From either side, the protein is driven toward the pH at which it has no net charge.
    alt: Between an anode at low pH and a cathode at high pH, a positive protein at pH 5 and a negative protein at pH 8 both move toward pH 6.5.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 120" font-size="13" text-anchor="middle">
      <path d="M20 32h300v52h-300z" fill="@grayWash" stroke="@ink" stroke-width="1"/>
      <text x="20" y="21" text-anchor="start">Anode (+)</text>
      <text x="320" y="21" text-anchor="end">Cathode (−)</text>
      <circle cx="70" cy="58" r="14" fill="@orangeWash" stroke="@orange"/>
      <text x="70" y="63">+</text>
      <path d="M88 58L140 58M133 54L140 58L133 62" fill="none" stroke="@ink" stroke-width="2"/>
      <circle cx="170" cy="58" r="14" fill="@paper" stroke="@ink"/>
      <text x="170" y="63">0</text>
      <circle cx="270" cy="58" r="14" fill="@blueWash" stroke="@blue"/>
      <text x="270" y="63">−</text>
      <path d="M252 58L200 58M207 62L200 58L207 54" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="70" y="104">pH 5.0</text>
      <text x="170" y="104">pH 6.5</text>
      <text x="270" y="104">pH 8.0</text>
      </svg>
passages:
- id: cp-enzyme-purification
  body: |
    Some inherited metabolic disorders are treated by infusing the enzyme that the patient lacks. The enzyme is made in cultured cells and must be separated from the many other proteins that those cells produce.

    Researchers engineered cells to make Enzyme E with a tag of six consecutive histidine residues at the end of each polypeptide chain. The side chain of histidine, whose conjugate acid has a pKₐ of about 6, can use a lone pair on nitrogen to bind Ni²⁺.

    The cells were broken open, and the proteins in the crude extract were first fractionated by precipitation with ammonium sulfate. The active fraction was redissolved in a pH 8.0 buffer containing 0.3 M NaCl and applied to a column of beads bearing tightly held Ni²⁺ ions. After unbound proteins had been washed away, Enzyme E was released and passed through a size-exclusion column. The total protein and total enzyme activity were measured after each step (Table 1). Purity was judged by specific activity, the activity per milligram of protein.

    | Step | Protein (mg) | Activity (units) |
    | --- | --: | --: |
    | Crude extract | 500 | 10,000 |
    | Precipitation | 200 | 8,000 |
    | Nickel column | 10 | 6,000 |
    | Size exclusion | 4 | 3,000 |

    **Table 1** Purification of Enzyme E

    Comparison with standards on the size-exclusion column indicated that the active enzyme has a mass of 160 kDa. On electrophoresis in the presence of the detergent SDS, the purified enzyme gave a single band at 80 kDa. When a reducing agent was added along with the SDS, it gave a single band at 40 kDa.

    Finally, the enzyme was examined by isoelectric focusing, in which an electric field is applied along a gel that contains a stable pH gradient and no detergent. It collected in a sharp band at pH 6.5.
  questions:
  - id: cp-enzyme-purification-1
    topic: 5C
    skill: 4
    stem: Relative to the crude extract, what yield of activity and what increase in purity had been achieved after the nickel column?
    choices:
      A: A 75% yield and a 30-fold increase
      B: A 75% yield and a 50-fold increase
      C: A 60% yield and a 30-fold increase
      D: A 60% yield and a 50-fold increase
    answer: C
    explanation:
      takeaway: '**Yield** follows total activity. **Purity** follows specific activity, the activity per milligram of protein.'
      reasoning: |
        Total activity measures how much working enzyme is present. After the nickel column, 6,000 of the original 10,000 units remained, for a yield of **60%**.

        Specific activity measures how much of the protein is that enzyme. In the crude extract it was (10,000 units)/(500 mg) = 20 units/mg. After the nickel column it was (6,000 units)/(10 mg) = 600 units/mg, a **30-fold** increase.

        ![](fig:specific)

        Every step loses some enzyme, so yield falls as purity rises. A step is worthwhile when it removes other proteins much more thoroughly than it removes the enzyme.
      wrong:
        A: The purity is right, but 75% compares the activity with that of the preceding step.
        B: This takes the yield of a single step, and uses the fall in total protein as the gain in purity.
        D: Total protein fell 50-fold, but some of the protein lost was Enzyme E, so purity rose by less.
      skill: Derive the column that the table omits, and compare with the row that the question names.
      evidence:
      - Table 1
      - Purity was judged by specific activity
  - id: cp-enzyme-purification-2
    topic: 5C
    skill: 2
    stem: A contaminating protein with no exposed histidine clings to the nickel column by simple ionic attraction between its carboxylate groups and the positively charged beads. Which change to the buffer would best wash it off while leaving Enzyme E bound?
    choices:
      A: Lowering the NaCl concentration to 0.1 M
      B: Raising the NaCl concentration to 1.0 M
      C: Lowering the pH from 8.0 to 4.5
      D: Raising the pH from 8.0 to 9.5
    answer: B
    explanation:
      takeaway: '**Salt** weakens simple ionic attractions but has little effect on a coordinate bond between histidine and a metal ion.'
      reasoning: |
        The two proteins are held in different ways, so the wash must disrupt one interaction and spare the other. The contaminant is held by opposite charges. At a **higher NaCl concentration**, dissolved ions screen those charges and compete for the charged sites, and the contaminant is released.

        Enzyme E is held by coordinate bonds, in which histidine donates a lone pair to Ni²⁺. Neither Na⁺ nor Cl⁻ competes well for those bonds. What the tag needs is to stay unprotonated.

        ![](fig:histidine)

        At pH 8.0, two units above the pKₐ, about 99% of the side chains have a free lone pair, so the enzyme stays on the column.
      wrong:
        A: With fewer ions to screen the charges, the contaminant would cling more tightly.
        C: At pH 4.5, histidine is protonated and cannot bind Ni²⁺, so Enzyme E would be released.
        D: Enzyme E would stay bound, but so would the contaminant, whose carboxylate groups remain negative at higher pH.
      skill: Identify the force that holds each component, then choose a condition that weakens only one.
      evidence:
        - whose conjugate acid has a pKₐ of about 6, can use a lone pair on nitrogen to bind Ni²⁺
  - id: cp-enzyme-purification-3
    topic: 5C
    skill: 2
    stem: "A misassembled form of Enzyme E has 75% of the active enzyme's mass by size exclusion. It gives two bands with SDS alone, but only the usual band when a reducing agent is also present. One molecule of this form most likely consists of:"
    choices:
      A: two chains, joined as one pair by disulfide bonds.
      B: four chains, joined in two pairs by disulfide bonds.
      C: three chains, two of them joined by disulfide bonds.
      D: four chains, all joined to one another by disulfide bonds.
    answer: C
    explanation:
      takeaway: '**SDS** separates chains held by noncovalent forces. Chains linked by disulfide bonds part only when a **reducing agent** is added.'
      reasoning: |
        Size exclusion leaves a protein intact, so the misassembled form has a mass of 0.75 × 160 kDa = 120 kDa. SDS with a reducing agent separates every chain, and the usual band under those conditions is at 40 kDa. The molecule therefore has 120 ÷ 40 = **three chains**.

        ![](fig:subunits)

        SDS alone leaves disulfide bonds in place. If all three chains were linked, there would be one band at 120 kDa, and if none were, one band at 40 kDa. Two bands mean two sizes of piece: a **disulfide-linked pair** at 80 kDa and a single chain at 40 kDa that was held only noncovalently.
      wrong:
        A: One linked pair would have half of the active enzyme's mass and give one band with SDS alone.
        B: This is the active enzyme, which has the full 160 kDa mass and gives one band with SDS alone.
        D: Four linked chains would have the full mass and stay together as one band with SDS alone.
      skill: Count the chains from the intact and fully separated masses, then use the partial separation to place the links.
      evidence:
        - the active enzyme has a mass of 160 kDa
        - a single band at 40 kDa
  - id: cp-enzyme-purification-4
    topic: 5C
    skill: 1
    stem: 'During isoelectric focusing, a molecule of Enzyme E that is located at pH 8.0 has a net:'
    choices:
      A: positive charge and moves toward the anode.
      B: positive charge and moves toward the cathode.
      C: negative charge and moves toward the anode.
      D: negative charge and moves toward the cathode.
    answer: C
    explanation:
      takeaway: Above its **isoelectric point**, a protein is negatively charged and migrates toward the anode.
      reasoning: |
        A protein stops moving in an electric field where its net charge is zero. Enzyme E collected at pH 6.5, so that is its isoelectric point.

        At pH 8.0, the surroundings are more basic, and more of the protein's groups have lost their protons. Its net charge is therefore **negative**. Anions move toward the **anode**, which in electrophoresis is the positive electrode.

        ![](fig:focusing)

        The anode is at the acidic end of the gradient. As the molecule travels, it picks up protons until its net charge reaches zero. Molecules that start on the acidic side arrive from the opposite direction.
      wrong:
        A: The direction is right, but a protein loses protons above its isoelectric point, and a cation would be repelled by the anode.
        B: This describes a molecule located below pH 6.5.
        D: The charge is right, but the cathode is positive only in a galvanic cell. In electrophoresis it is the negative electrode.
      skill: Recall how charge depends on pH relative to the isoelectric point, and which electrode attracts anions.
      evidence:
      - It collected in a sharp band at pH 6.5
