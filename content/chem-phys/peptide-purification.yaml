format: 1
section: ChemPhys
figures:
  elution:
    caption: On negatively charged beads, the more positive a peptide is, the more salt it takes to release it.
    alt: Peptide X, charge minus 2, leaves in the wash. As salt rises, Z at plus 1, Y at plus 2 and W at plus 3 leave in that order.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13" text-anchor="middle">
      <path d="M15 15V170H330" fill="none" stroke="@ink"/><path d="M15 72H100L325 18" fill="none" stroke="@orange" stroke-width="2" stroke-dasharray="5 4"/><text x="190" y="34">[NaCl]</text><text x="56" y="63">Wash</text>
      <path d="M28 170c18 0 17-58 27-58s9 58 27 58M113 170c18 0 17-58 27-58s9 58 27 58M188 170c18 0 17-58 27-58s9 58 27 58M263 170c18 0 17-58 27-58s9 58 27 58" fill="@blueWash" stroke="@blue" stroke-width="2"/>
      <text x="55" y="103">X (−2)</text><text x="140" y="103">Z (+1)</text><text x="215" y="103">Y (+2)</text><text x="290" y="103">W (+3)</text><text x="172" y="191">Volume collected</text></svg>
  chromophores:
    caption: The rings of tryptophan and tyrosine absorb at 280 nm, so a peptide with either one gives a peak if it leaves the column.
    alt: Tryptophan and tyrosine have aromatic rings. Lysine and leucine have none.
    smiles:
      - { smiles: 'NC(Cc1c[nH]c2ccccc12)C(=O)O', label: Trp (strong) }
      - { smiles: 'NC(Cc1ccc(O)cc1)C(=O)O', label: Tyr (moderate) }
      - { smiles: 'NCCCCC(N)C(=O)O', label: Lys (none) }
      - { smiles: 'CC(C)CC(N)C(=O)O', label: Leu (none) }
  beads:
    caption: A molecule too large for the pores takes the short route between the beads. Small ions wander through them and come out later.
    alt: A large peptide passes straight down between porous beads, while a salt ion follows a winding path through the beads.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13" text-anchor="middle">
      <path d="M40 30V175M300 30V175" stroke="@ink" stroke-width="2"/><g fill="@grayWash" stroke="@muted" stroke-dasharray="6 4"><circle cx="75" cy="70" r="28"/><circle cx="75" cy="135" r="28"/><circle cx="165" cy="70" r="28"/><circle cx="165" cy="135" r="28"/><circle cx="255" cy="70" r="28"/><circle cx="255" cy="135" r="28"/></g>
      <path d="M120 26V166" stroke="@blue" stroke-width="2.5"/><circle cx="120" cy="174" r="10" fill="@blue"/><path d="M215 26Q220 50 250 52T250 68T262 84T235 105T256 124" fill="none" stroke="@orange" stroke-width="2"/><circle cx="256" cy="124" r="4" fill="@orange"/>
      <text x="170" y="17">Loaded together</text><text x="115" y="203">Peptide exits first</text><text x="252" y="203">Salt lags</text></svg>
  plate:
    caption: Both distances are measured from the origin. The less polar compound clings less to silica and travels farther.
    alt: On a plate with the origin at 1.0 centimeter and the solvent front at 9.0, leucine at 7.0 has moved 6.0 of the solvent's 8.0 centimeters. Lysine is at 3.0.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 220" font-size="13">
      <rect x="115" y="10" width="70" height="200" fill="@grayWash" stroke="@ink"/><path d="M115 30H280M115 190H280M160 70H212" stroke="@muted" stroke-dasharray="4 3"/><circle cx="150" cy="70" r="7" fill="@blue"/><circle cx="150" cy="150" r="7" fill="@violet"/>
      <path d="M205 190V70m-5 8 5-8 5 8" fill="none" stroke="@blue" stroke-width="2"/><path d="M272 190V30m-5 8 5-8 5 8" fill="none" stroke="@ink" stroke-width="2"/><text x="212" y="135">6.0 cm</text><text x="279" y="115">8.0 cm</text>
      <g text-anchor="end"><text x="107" y="34">Front, 9.0 cm</text><text x="107" y="74">Leu, 7.0 cm</text><text x="107" y="154">Lys, 3.0 cm</text><text x="107" y="194">Origin, 1.0 cm</text></g></svg>
  disulfide:
    caption: Two thiols lose two hydrogen atoms in all when they are oxidized to a disulfide.
    alt: Cysteine, with an SH group, and cystine, in which two cysteines are joined by a sulfur–sulfur bond.
    smiles:
      - { smiles: 'NC(CS)C(=O)O', label: Thiol (reduced) }
      - { smiles: 'NC(CSSCC(N)C(=O)O)C(=O)O', label: Disulfide (oxidized) }
passages:
  - id: cp-peptides
    body: |
      Many animals secrete short peptides that bind to the negatively charged surfaces of bacteria. To study how sequence affects this binding, chemists prepared a mixture of the four pentapeptides in Table 1. Each is linear, with a free amino group at one end and a free carboxyl group at the other.

      | Peptide | Sequence | Mass (Da) |
      | --- | --- | --: |
      | W | Lys-Arg-Trp-Lys-Gly | 674 |
      | X | Asp-Tyr-Glu-Ala-Gly | 554 |
      | Y | Leu-Lys-Leu-Lys-Leu | 614 |
      | Z | Arg-Cys-Trp-Glu-Lys | 721 |

      **Table 1** Components of the mixture

      The mixture was dissolved in dilute buffer at pH 6.5 and loaded onto a column of beads bearing sulfonate (–SO₃⁻) groups. The column was washed with the same buffer and then with buffer containing a steadily increasing concentration of NaCl. A detector recorded the absorbance of the emerging liquid at 280 nm. It showed only three peaks, although a chemical test for amino groups found that four well-separated peptides had been collected.

      Because salt interferes with assays of bacterial binding, each peptide was next passed through a size-exclusion column. The uncharged beads in this column had pores that admit only solutes smaller than about 500 Da.

      To confirm its composition, a portion of Peptide Y was completely hydrolyzed in hot acid. The product was spotted 1.0 cm above the bottom edge of a silica thin-layer chromatography (TLC) plate, which was developed in a solvent less polar than silica. Staining revealed two spots, 3.0 cm and 7.0 cm above the bottom edge. The solvent front was 9.0 cm above that edge.

      The purified peptides were stored at pH 8 in loosely capped tubes. After a week, mass spectrometry showed that three were unchanged, but most of Peptide Z had been converted to a compound with a mass of 1440 Da.
    questions:
      - id: cp-peptides-1
        topic: 5C
        skill: 2
        stem: In what order, from first to last, did the peptides most likely emerge from the sulfonate column?
        choices: { A: 'W, Y, Z, X', B: 'Z, W, Y, X', C: 'X, Z, Y, W', D: 'X, Y, W, Z' }
        answer: C
        explanation:
          takeaway: A negatively charged column holds cations. Peptides leave it in order of **increasing net positive charge**.
          reasoning: |
            At pH 6.5, each Lys or Arg side chain carries +1 and each Asp or Glu carries −1. The charges of the two ends of a peptide roughly cancel. The net charges are therefore +3 for W, −2 for X, +2 for Y and +1 for Z, whose Glu offsets one of its two basic residues.

            The sulfonate beads repel X, which leaves in the wash. The other three bind. As the salt concentration rises, Na⁺ competes for the sulfonate groups and displaces the most weakly held peptide first.

            ![](fig:elution)

            The order is **X, Z, Y, W**.
          wrong:
            A: This runs from most positive to most negative, as if the beads repelled cations. Sulfonate groups attract them.
            B: This is the order of decreasing mass, the rule for size exclusion. This column separates by charge.
            D: This is the order of increasing mass, as if small peptides simply moved faster through the column.
          skill: Derive a property from each sequence and match it to the way the stationary phase works.
          evidence: [Table 1, loaded onto a column of beads bearing sulfonate (–SO₃⁻) groups]
      - id: cp-peptides-2
        topic: 5C
        skill: 3
        stem: The chemists repeat the separation with Arg-Arg-Trp-Arg-Arg in place of Peptide Y. The detector shows three peaks, and analysis of all the collected liquid finds only three peptides. Which change would most likely allow the detector to show a peak for each of the four?
        choices:
          A: Ending with more NaCl, to free tightly bound cations
          B: Monitoring at 257 nm, where benzene rings absorb
          C: Adding NaCl more gradually, to resolve similar charges
          D: Monitoring at 214 nm, where amide groups absorb
        answer: A
        explanation:
          takeaway: A missing peak may mean that a compound was **not detected**, **not resolved** or **not eluted**. An independent assay tells these apart.
          reasoning: |
            In the original run, four peptides were collected but only three were seen, so the fault lay in detection. The new result is different: the fourth peptide is absent from the collected liquid altogether. It must still be on the column.

            ![](fig:chromophores)

            Its sequence agrees. The tryptophan would absorb at 280 nm if the peptide reached the detector. Its four arginines, however, give it a net charge of about +4 at pH 6.5, so it binds the sulfonate groups more tightly than any peptide in Table 1. **Ending with more NaCl** supplies enough Na⁺ to compete for those groups and release it.
          wrong:
            B: The new peptide already absorbs at 280 nm through its tryptophan. It never reached the detector.
            C: If two peptides had shared one peak, all four would have been found in the collected liquid.
            D: This would reveal Peptide Y, which has no aromatic ring. No wavelength can reveal a peptide that stays on the column.
          skill: Locate the missing material before choosing which step of a method to change.
          evidence:
            - Table 1
            - a column of beads bearing sulfonate (–SO₃⁻) groups
      - id: cp-peptides-3
        topic: 5C
        skill: 1
        stem: When the solution of Peptide W and NaCl is passed through the second column, which component emerges first, and why?
        choices:
          A: "The salt, because it spends more time inside the beads"
          B: "The salt, because it spends less time inside the beads"
          C: "The peptide, because it spends more time inside the beads"
          D: "The peptide, because it spends less time inside the beads"
        answer: D
        explanation:
          takeaway: In size-exclusion chromatography, **large solutes emerge first** because they cannot enter the pores of the beads.
          reasoning: |
            A size-exclusion column contains liquid in two places, flowing between the beads and resting inside their pores. A solute advances only while it is in the flowing liquid.

            At 674 Da, Peptide W is above the 500 Da limit, so it stays between the beads and is carried straight through. Na⁺ and Cl⁻ are far below the limit. They diffuse in and out of the pores, spending part of their time out of the stream.

            ![](fig:beads)

            The peptide is therefore collected before the salt arrives, which is why this technique is a standard way to desalt a sample.
          wrong:
            A: "The salt does enter the pores, but they are no shortcut. Liquid inside a bead is not flowing down the column."
            B: This pictures the larger solute getting stuck in the pores. The peptide is above the size limit and does not enter them.
            C: "The order is right, but the peptide is too large for the pores, and time spent inside a bead delays a solute."
          skill: Recall the physical basis of the technique, and check the reason in each choice as well as its prediction.
          evidence: [The uncharged beads in this column had pores that admit only solutes smaller than about 500 Da, Table 1]
      - id: cp-peptides-4
        topic: 5C
        skill: 2
        stem: What is the retention factor, $R_f$, of leucine on the TLC plate?
        choices: { A: '0.25', B: '0.33', C: '0.67', D: '0.75' }
        answer: D
        explanation:
          takeaway: On silica, the less polar compound travels farther. Its retention factor is its distance divided by the solvent's, both measured **from the origin**.
          reasoning: |
            Hydrolysis of Peptide Y gives leucine and lysine. Silica is very polar and holds the charged side chain of lysine tightly. Leucine has a hydrocarbon side chain and spends more time in the moving solvent, so it is the upper spot, 7.0 cm from the edge.

            ![](fig:plate)

            The sample started 1.0 cm above the edge. Leucine therefore moved 6.0 cm, while the solvent moved 8.0 cm beyond the same starting line. The retention factor is the ratio of these two distances:

            (6.0 cm)/(8.0 cm) = **0.75**
          wrong:
            A: This is 2.0/8.0, the value for the lower spot. That spot is the more polar lysine.
            B: This is 3.0/9.0, which takes the lysine spot and measures from the edge of the plate.
            C: This is 6.0/9.0, which measures the spot from the origin but the solvent front from the edge.
          skill: Use polarity to identify the spot, then convert positions into distances traveled.
          evidence: [The product was spotted 1.0 cm above the bottom edge, 'Staining revealed two spots, 3.0 cm and 7.0 cm above the bottom edge. The solvent front was 9.0 cm above that edge']
      - id: cp-peptides-5
        topic: 5D
        skill: 2
        stem: The chemists want to prepare the 1440 Da compound from fresh Peptide Z in minutes rather than days. Which type of reagent should they add?
        choices:
          A: A reducing agent
          B: An oxidizing agent
          C: A dehydrating agent
          D: A hydrolyzing agent
        answer: B
        explanation:
          takeaway: Joining two thiols into a **disulfide** removes two hydrogen atoms and is an **oxidation**.
          reasoning: |
            Start with the masses. Two molecules of Peptide Z total 2 × 721 = 1442 Da, so the 1440 Da compound is a dimer that has lost 2 Da, or two hydrogen atoms.

            Peptide Z is the only one of the four that contains cysteine, and the only one that changed. Two cysteine thiols can each give up a hydrogen atom and join through a sulfur–sulfur bond.

            ![](fig:disulfide)

            That loss of hydrogen is an oxidation. In the loosely capped tubes, oxygen from the air carried it out slowly. A mild **oxidizing agent**, such as iodine, forms the same disulfide much faster.
          wrong:
            A: A reducing agent keeps cysteine in its thiol form and would split any dimer that had formed.
            C: Joining two molecules by removing water would give 1442 − 18 = 1424 Da.
            D: Hydrolysis cuts peptide bonds and would give fragments lighter than 721 Da.
          skill: Use an exact difference in mass to identify a reaction, then classify it.
          evidence:
            - Table 1
            - most of Peptide Z had been converted to a compound with a mass of 1440 Da
