format: 1
section: ChemPhys
figures:
  lidocaine:
    caption: Figure 1 Lidocaine in its uncharged form
    alt: A dimethylbenzene ring is joined through NH, C=O and CH2 to a nitrogen with two ethyl groups.
    smiles: 'CCN(CC)CC(=O)Nc1c(C)cccc1C'
  procaine:
    caption: Figure 2 Procaine in its uncharged form
    alt: A benzene ring bearing NH2 is joined through C=O, O and two CH2 groups to a nitrogen with two ethyl groups.
    smiles: 'CCN(CC)CCOC(=O)c1ccc(N)cc1'
  ionization:
    caption: A base with pKₐ 7.9 is half uncharged at pH 7.9. One unit lower, only 1 molecule in 11 is uncharged.
    alt: An S-shaped curve of percent uncharged against pH, passing through 9 percent at 6.9, 50 percent at 7.9 and 91 percent at 8.9.
    vegaLite:
      encoding:
        x: { field: pH, type: quantitative, title: pH, scale: { domain: [6, 10] } }
        y: { field: B, type: quantitative, title: Uncharged form (%) }
      layer:
        - data: { sequence: { start: 6, stop: 10.01, step: 0.1, as: pH } }
          transform: [{ calculate: '100/(1+pow(10,7.9-datum.pH))', as: B }]
          mark: line
        - data: { values: [{ pH: 6.9, B: 9.1, t: 9% }, { pH: 7.9, B: 50, t: 50% }, { pH: 8.9, B: 90.9, t: 91% }] }
          layer:
            - mark: { type: circle, size: 70, opacity: 1, color: '@orange' }
            - mark: { type: text, dx: -18, dy: -8 }
              encoding: { text: { field: t } }
  lone-pairs:
    caption: An amide's lone pair is shared with the carbonyl group, which flattens the nitrogen (top). An amine's lone pair stays on nitrogen, where it can take a proton (bottom).
    alt: A neutral amide and its resonance form with a negative oxygen and a positive, doubly bonded nitrogen. Below, a tertiary amine and its protonated form.
    smiles:
      - { smiles: 'CNC=O', label: Amide }
      - { smiles: 'C/[NH+]=C/[O-]', label: Its resonance form }
      - { smiles: 'CCN(C)CC', label: Amine }
      - { smiles: 'CC[NH+](C)CC', label: Protonated amine }
  hydrolysis:
    caption: Water splits procaine's ester bond. The carbonyl side becomes a carboxylic acid, and the oxygen side becomes an alcohol.
    alt: The structures of 4-aminobenzoic acid and 2-(diethylamino)ethanol.
    smiles:
      - { smiles: 'Nc1ccc(cc1)C(=O)O', label: Acid (gains OH) }
      - { smiles: 'OCCN(CC)CC', label: Alcohol (gains H) }
  controls:
    caption: Predicted results if only pH matters. Changing the buffer at one pH would leave the rate alone, so a gap within a pair would expose a buffer effect.
    alt: Paired bars for phosphate and Tris buffers are equal at pH 7.4, near 10 nanomoles per minute, and equal at pH 7.9, at 20.
    vegaLite:
      data: { values: [{ p: pH 7.4, b: Phosphate, r: 24 }, { p: pH 7.4, b: Tris, r: 24 }, { p: pH 7.9, b: Phosphate, r: 50 }, { p: pH 7.9, b: Tris, r: 50 }] }
      transform: [{ calculate: datum.r*0.4, as: rate }]
      mark: bar
      encoding:
        x: { field: p, type: nominal, title: null, axis: { labelAngle: 0 } }
        xOffset: { field: b }
        y: { field: rate, type: quantitative, title: Predicted rate (nmol/min) }
        color: { field: b, type: nominal, title: null }
  salt-ph:
    caption: A 0.010 M weak acid with pKₐ 7.9 is far less acidic than a strong acid of that concentration, but it is still below pH 7.
    alt: A pH scale marks 0.010 molar strong acid at 2, the lidocaine salt at 5, pure water at 7 and the free base at 10.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="13" text-anchor="middle">
      <path d="M20 70h180v22H20z" fill="@orangeWash"/><path d="M200 70h120v22H200z" fill="@blueWash"/><path d="M50 52V92M200 52V92M290 52V92" stroke="@muted" stroke-width="1.5"/><path d="M140 52V92" stroke="@orange" stroke-width="4"/>
      <text x="50" y="27">Strong</text><text x="50" y="44">acid</text><text x="140" y="27">Salt</text><text x="140" y="44">BH⁺</text><text x="200" y="27">Pure</text><text x="200" y="44">water</text><text x="290" y="27">Free base</text><text x="290" y="44">B</text>
      <text x="50" y="110">2</text><text x="140" y="110">5</text><text x="200" y="110">7</text><text x="290" y="110">10</text><text x="170" y="132">pH</text></svg>
passages:
  - id: cp-anesthetics
    body: |
      Local anesthetics block voltage-gated sodium channels from the cytoplasmic side of the axon membrane. Most are weak bases that exist in solution as an equilibrium mixture of an uncharged form, B, and a protonated form, BH⁺. The uncharged form crosses the membrane, whereas the protonated form binds more tightly to the channel. Because B dissolves poorly in water, the drugs are supplied as their hydrochloride salts, BH⁺Cl⁻.

      Figures 1 and 2 show two examples. At 25°C, the pKₐ of BH⁺ is 7.9 for lidocaine and 8.9 for procaine. Procaine is rapidly hydrolyzed by an enzyme in plasma, while lidocaine persists until it reaches the liver.

      ![](fig:lidocaine)

      ![](fig:procaine)

      Local anesthetics often work poorly in infected tissue, where the extracellular fluid is more acidic than normal. To investigate, students separated two stirred chambers with a filter soaked in phospholipid. The donor chamber held 1.0 mM lidocaine in one of four buffered solutions. The receiving chamber held drug-free buffer at pH 7.4. The students measured the initial rate at which lidocaine appeared in the receiving chamber by its absorbance of ultraviolet light. All trials were run at 25°C, with a fresh filter of the same area each time. Because neither buffer works well over the entire range of pH, phosphate was used for two of the donor solutions and Tris, an organic amine, for the other two.

      | Donor pH | Buffer | Rate (nmol/min) |
      | --: | --- | --: |
      | 6.4 | Phosphate | 1.2 |
      | 6.9 | Phosphate | 3.6 |
      | 7.9 | Tris | 20 |
      | 8.4 | Tris | 30 |

      **Table 1** Transfer of lidocaine across the filter

      The students concluded that acidity slows the entry of lidocaine into axons by reducing the fraction of the drug that is uncharged.
    questions:
      - id: cp-anesthetics-1
        topic: 5A
        skill: 2
        stem: In the donor solution that gave a transfer rate of 3.6 nmol/min, approximately what percentage of the lidocaine was uncharged?
        choices: { A: 9%, B: 24%, C: 50%, D: 91% }
        answer: A
        explanation:
          takeaway: One pH unit below its pKₐ, a group is protonated in a ratio of **10 to 1**, so about 9% is in the base form.
          reasoning: |
            Table 1 shows that this rate was measured at pH 6.9. The Henderson–Hasselbalch equation relates pH to the ratio of a base to its conjugate acid:

            pH = pKₐ + log([B]/[BH⁺])

            Substituting gives log([B]/[BH⁺]) = 6.9 − 7.9 = −1.0, so there is one B for every ten BH⁺. The uncharged fraction is 1/(1 + 10) = 0.091, or about **9%**.

            ![](fig:ionization)

            The rates agree. At pH 7.9 half of the drug is uncharged and the rate is 20 nmol/min, so a rate of 3.6 nmol/min corresponds to (3.6/20)(50%) = 9%.
          wrong:
            B: This uses pH 7.4, which is the pH of the receiving chamber, not of the donor solution.
            C: The two forms are equally abundant only when the pH equals the pKₐ of 7.9. A nearly neutral solution does not make them equal.
            D: This inverts the ratio. Below the pKₐ, it is the protonated, charged form that makes up 91%.
          skill: Find the condition in the table, apply an equilibrium relation, and convert a ratio into a share of the whole.
          evidence: [Table 1, the pKₐ of BH⁺ is 7.9 for lidocaine]
      - id: cp-anesthetics-2
        topic: 5B
        skill: 1
        stem: In the form of lidocaine that crosses the membrane, which nitrogen atom has bond angles closest to 120°, and why?
        choices:
          A: The amide nitrogen, because its lone pair is localized
          B: The amine nitrogen, because its lone pair is localized
          C: The amide nitrogen, because its lone pair is delocalized
          D: The amine nitrogen, because its lone pair is delocalized
        answer: C
        explanation:
          takeaway: A nitrogen whose lone pair is **delocalized** into a neighboring π system is sp² hybridized and planar.
          reasoning: |
            The uncharged form crosses the membrane. In it, each nitrogen is drawn with three single bonds and a lone pair, which by a simple count of electron domains would make both pyramidal.

            ![](fig:lone-pairs)

            The **amide nitrogen**, however, is next to a carbonyl group. Its lone pair is **delocalized** toward the oxygen, giving the C–N bond partial double-bond character. That overlap requires the pair to occupy a p orbital, so the three σ bonds use sp² orbitals and lie in a plane about 120° apart.

            The amine nitrogen is bonded only to saturated carbons. Its lone pair stays in an sp³ orbital, and its angles are near 109°.
          wrong:
            A: The atom is right, but a localized lone pair would be a fourth electron domain and make it pyramidal.
            B: The amine's lone pair is localized, which makes it basic and pyramidal, with angles near 109°.
            D: The amine nitrogen has no neighboring π bond into which its lone pair could spread.
          skill: Check a lone pair for resonance before counting it as an electron domain.
          evidence:
            - Figure 1
            - The uncharged form crosses the membrane
      - id: cp-anesthetics-3
        topic: 5D
        skill: 1
        stem: The reaction that breaks down procaine in plasma creates which two functional groups, named in their uncharged forms?
        choices:
          A: A carboxylic acid and a secondary amine
          B: A carboxylic acid and a primary amine
          C: A carboxylic acid and a phenol
          D: A carboxylic acid and a primary alcohol
        answer: D
        explanation:
          takeaway: Hydrolysis of an **ester** gives a carboxylic acid from the carbonyl side and an alcohol from the oxygen side.
          reasoning: |
            The passage says that procaine is hydrolyzed, and Figure 2 shows that its hydrolyzable group is an ester, C(=O)–O–C. In this nucleophilic acyl substitution, the bond between the carbonyl carbon and the singly bonded oxygen breaks, and the elements of water are added across it.

            ![](fig:hydrolysis)

            The carbonyl carbon stays on the benzene ring and gains OH, becoming a carboxylic acid (a carboxylate at the pH of plasma). The departing oxygen gains H. It is attached to a CH₂ group that has just one carbon neighbor, so the second new group is a primary alcohol.
          wrong:
            A: An acid and an amine come from hydrolysis of an amide. Neither nitrogen of procaine is attached to its carbonyl carbon.
            B: Hydrolysis of lidocaine's amide would create these groups. Procaine's primary amine is present before the reaction.
            C: This reads the ester backward. A phenol would form if the oxygen, not the carbonyl carbon, were attached to the ring.
          skill: Recognize the reactive functional group, then recall what water does to it.
          evidence: [Procaine is rapidly hydrolyzed by an enzyme in plasma, Figure 2]
      - id: cp-anesthetics-4
        topic: 5A
        skill: 3
        stem: Which additional pair of trials would best address a confounding variable in the students' experiment?
        choices:
          A: Lidocaine and procaine, each in phosphate at pH 6.9
          B: "Lidocaine with a new and a used filter, each at pH 7.4"
          C: Lidocaine in phosphate and in Tris, each at pH 7.4
          D: Lidocaine at 25°C and at 37°C, each in Tris at pH 7.9
        answer: C
        explanation:
          takeaway: A **confounder** changes along with the independent variable. To test it, vary it alone while the independent variable is held fixed.
          reasoning: |
            The students meant to vary only pH, but both of their low-pH solutions contained phosphate and both high-pH solutions contained Tris. Some of the difference in rate could therefore come from the buffer itself. Tris might make the lipid layer leakier, for example, or phosphate might bind the drug.

            Running both buffers at one pH separates the explanations. The fraction of uncharged lidocaine is then the same in the two trials, so any difference in rate must be due to the buffer.

            ![](fig:controls)

            Equal rates would show that the choice of buffer does not matter and would strengthen the students' conclusion.
          wrong:
            A: A second drug differs in pKₐ and in lipid solubility, and this pair reveals nothing about whether Tris affects transfer.
            B: "Wear on the filter could confound a series of trials, but the students used a fresh filter every time."
            D: Temperature was 25°C in every trial. A variable that was held constant cannot be a confounder.
          skill: Look for anything besides the intended variable that differs between conditions, then choose the comparison that isolates it.
          evidence: ['phosphate was used for two of the donor solutions and Tris, an organic amine, for the other two', Table 1]
      - id: cp-anesthetics-5
        topic: 5A
        skill: 2
        stem: What is the approximate pH of a 0.010 M solution of lidocaine hydrochloride in pure water at 25°C?
        choices: { A: '10.0', B: '7.9', C: '7.0', D: '5.0' }
        answer: D
        explanation:
          takeaway: The salt of a weak base and a strong acid is **acidic**, because its cation is a weak acid.
          reasoning: |
            The salt dissolves to give BH⁺ and Cl⁻. Chloride, the conjugate base of a strong acid, does not affect the pH. BH⁺ is a weak acid that releases equal amounts of B and H⁺. Call that concentration x. Very little dissociates, so Kₐ ≈ x²/C.

            $$x^2 = K_a C = (10^{-7.9})(10^{-2}) \approx 10^{-10}$$

            Thus [H⁺] ≈ 10⁻⁵ M and the pH is about **5.0**.

            ![](fig:salt-ph)

            Only about 0.1% of the BH⁺ has dissociated, which justifies the approximation. Note that an acid lowers the pH of pure water even when its pKₐ is above 7.
          wrong:
            A: This is the pH of 0.010 M free base, B. It also results from forgetting the square root of KₐC.
            B: The pH equals the pKₐ only when B and BH⁺ are equally concentrated. This solution is almost all BH⁺.
            C: This treats the salt like NaCl. Unlike Na⁺, the cation BH⁺ can donate a proton to water.
          skill: Decide which dissolved species reacts with water before setting up the equilibrium.
          evidence: ['the drugs are supplied as their hydrochloride salts, BH⁺Cl⁻', the pKₐ of BH⁺ is 7.9 for lidocaine]
