format: 1
section: BioBiochem
figures:
  gene:
    caption: Figure 1 The MZP pre-mRNA, with exon lengths in nucleotides (introns not to scale)
    alt: Four exons of 150, 120, 100 and 230 nucleotides. The start codon is in exon 1, the variant in exon 3, and the stop codon near the end of exon 4.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 100">
        <path d="M10 55H330" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="6" y="40" width="66" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="39" y="59" text-anchor="middle" font-size="12">Exon 1</text>
        <text x="39" y="88" text-anchor="middle" font-size="12">150</text>
        <rect x="90" y="40" width="56" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="118" y="59" text-anchor="middle" font-size="12">Exon 2</text>
        <text x="118" y="88" text-anchor="middle" font-size="12">120</text>
        <rect x="164" y="40" width="50" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="189" y="59" text-anchor="middle" font-size="12">Exon 3</text>
        <text x="189" y="88" text-anchor="middle" font-size="12">100</text>
        <rect x="232" y="40" width="102" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="283" y="59" text-anchor="middle" font-size="12">Exon 4</text>
        <text x="283" y="88" text-anchor="middle" font-size="12">230</text>
        <text x="30" y="16" text-anchor="middle" font-size="12">Start</text>
        <path d="M30 21L30 38M33 32L30 38L27 32" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="189" y="16" text-anchor="middle" font-size="12">Variant</text>
        <path d="M189 21L189 38M192 32L189 38L186 32" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="312" y="16" text-anchor="middle" font-size="12">Stop</text>
        <path d="M312 21L312 38M315 32L312 38L309 32" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>
  splice:
    caption: Skipping an exon shortens the product by exactly that exon’s length.
    alt: The full message joins exons of 150, 120, 100 and 230 nucleotides for 600. The short message omits the 100-nucleotide exon for 500.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140">
        <text x="10" y="16" font-weight="600" font-size="12">All four exons: 600 bp</text>
        <rect x="10" y="26" width="80" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="50" y="45" text-anchor="middle" font-size="12">1: 150</text>
        <rect x="90" y="26" width="64" height="30" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="122" y="45" text-anchor="middle" font-size="12">2: 120</text>
        <rect x="154" y="26" width="53" height="30" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="180.5" y="45" text-anchor="middle" font-size="12">3: 100</text>
        <rect x="207" y="26" width="123" height="30" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="268.5" y="45" text-anchor="middle" font-size="12">4: 230</text>
        <text x="10" y="88" font-weight="600" font-size="12">Exon 3 skipped: 500 bp</text>
        <rect x="10" y="98" width="80" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="50" y="117" text-anchor="middle" font-size="12">1: 150</text>
        <rect x="90" y="98" width="64" height="30" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="122" y="117" text-anchor="middle" font-size="12">2: 120</text>
        <rect x="154" y="98" width="123" height="30" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="215.5" y="117" text-anchor="middle" font-size="12">4: 230</text>
      </svg>
  frame:
    caption: Adding 45 bases leaves the downstream codons as they were. A frameshift would regroup them.
    alt: After 45 added bases, downstream bases still read as GCU, GAU, AAG, CUA. Shifted by one base they would read CUG, AUA, AGC, UAA, ending in a stop.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="10" y="16" font-weight="600" font-size="12">Frame kept (45 = 3 × 15)</text>
        <rect x="10" y="24" width="76" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="48" y="41" text-anchor="middle" font-size="12">GCU</text>
        <text x="48" y="66" text-anchor="middle" font-size="12">Ala</text>
        <rect x="91" y="24" width="76" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="129" y="41" text-anchor="middle" font-size="12">GAU</text>
        <text x="129" y="66" text-anchor="middle" font-size="12">Asp</text>
        <rect x="172" y="24" width="76" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="210" y="41" text-anchor="middle" font-size="12">AAG</text>
        <text x="210" y="66" text-anchor="middle" font-size="12">Lys</text>
        <rect x="253" y="24" width="76" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="291" y="41" text-anchor="middle" font-size="12">CUA</text>
        <text x="291" y="66" text-anchor="middle" font-size="12">Leu</text>
        <text x="10" y="98" font-weight="600" font-size="12">For contrast: shifted by one</text>
        <rect x="10" y="106" width="76" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="48" y="123" text-anchor="middle" font-size="12">CUG</text>
        <text x="48" y="148" text-anchor="middle" font-size="12">Leu</text>
        <rect x="91" y="106" width="76" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="129" y="123" text-anchor="middle" font-size="12">AUA</text>
        <text x="129" y="148" text-anchor="middle" font-size="12">Ile</text>
        <rect x="172" y="106" width="76" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="210" y="123" text-anchor="middle" font-size="12">AGC</text>
        <text x="210" y="148" text-anchor="middle" font-size="12">Ser</text>
        <rect x="253" y="106" width="76" height="26" rx="4" fill="@redWash" stroke="@red"/>
        <text x="291" y="123" text-anchor="middle" font-size="12">UAA</text>
        <text x="291" y="148" text-anchor="middle" font-size="12">Stop</text>
      </svg>
  decay:
    caption: Once synthesis stops, the fall in mRNA reflects degradation alone.
    alt: After transcription is blocked, a stable message halves in four hours and an unstable one in one hour. Values are illustrative.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Hours after transcription stops, scale: { domain: [ 0, 8 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: mRNA remaining (%), scale: { domain: [ 0, 100 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 0, stop: 8.04, step: 0.08, as: x } }
        transform:
        - { calculate: '100*pow(2,-datum.x/4)', as: v }
        mark: { type: line, color: '@blue', clip: true }
      - data: { sequence: { start: 0, stop: 8.04, step: 0.08, as: x } }
        transform:
        - { calculate: '100*pow(2,-datum.x)', as: v }
        mark: { type: line, color: '@orange', clip: true }
      - { data: { values: [ { x: 5, v: 56 } ] }, mark: { type: text, text: Stable, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 3.6, v: 21 } ] }, mark: { type: text, text: Unstable, color: '@orange', fontSize: 12 } }
  lariat:
    caption: Small nuclear RNAs base-pair with the intron, which is then released as a lariat.
    alt: U1 binds the GU at the start of an intron and U2 binds the branch point. The two exons are joined and the intron leaves as a loop.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
        <path d="M70 55H270" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="6" y="41" width="64" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="38" y="59" text-anchor="middle" font-size="12">Exon</text>
        <rect x="270" y="41" width="64" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="302" y="59" text-anchor="middle" font-size="12">Exon</text>
        <circle cx="90" cy="36" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="90" y="40" text-anchor="middle" font-size="12">U1</text>
        <circle cx="210" cy="36" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="210" y="40" text-anchor="middle" font-size="12">U2</text>
        <text x="150" y="24" text-anchor="middle" fill="@orange" font-size="12">snRNPs</text>
        <text x="86" y="73" text-anchor="middle" font-size="12">GU</text>
        <text x="205" y="73" text-anchor="middle" font-size="12">Branch A</text>
        <text x="257" y="73" text-anchor="middle" font-size="12">AG</text>
        <path d="M150 78L150 108M153 102L150 108L147 102" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="20" y="122" width="64" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="52" y="140" text-anchor="middle" font-size="12">Exon</text>
        <rect x="84" y="122" width="64" height="28" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="116" y="140" text-anchor="middle" font-size="12">Exon</text>
        <path d="M305 144H255C180 154 200 90 255 144" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="84" y="168" text-anchor="middle" font-size="12">Spliced mRNA</text>
        <text x="255" y="168" text-anchor="middle" font-size="12">Intron lariat</text>
      </svg>
  enhancer:
    caption: 'An exon carries two messages: codons for the ribosome and binding sites for splicing factors.'
    alt: With GAA in exon 3, protein S binds and the exon is included. With GAG, still glutamate, protein S does not bind and the exon is skipped.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
        <path d="M8 56H172" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="40" y="42" width="100" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="90" y="60" text-anchor="middle" font-size="12">GAA (Glu)</text>
        <path d="M180 56L214 56M208 53L214 56L208 59" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="222" y="60" fill="@green" font-weight="600" font-size="12">Exon included</text>
        <path d="M8 142H172" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="40" y="128" width="100" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="90" y="146" text-anchor="middle" font-size="12">GAG (Glu)</text>
        <path d="M180 142L214 142M208 139L214 142L208 145" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="222" y="146" fill="@red" font-weight="600" font-size="12">Exon skipped</text>
        <circle cx="90" cy="26" r="16" fill="@greenWash" stroke="@green"/>
        <text x="90" y="30" text-anchor="middle" font-size="12">S</text>
        <text x="112" y="26" font-size="12">bound</text>
        <circle cx="90" cy="98" r="16" fill="@grayWash" stroke="@muted"/>
        <text x="90" y="102" text-anchor="middle" font-size="12">S</text>
        <text x="112" y="102" font-size="12">cannot bind</text>
      </svg>
passages:
- id: bb-exon-skipping
  body: |
    Substitutions that leave a codon’s meaning unchanged are often dismissed as harmless. However, exons also contain short sequences that recruit regulatory proteins to the pre-mRNA, and these proteins influence whether nearby splice sites are used.

    Researchers studied a recessive muscle disorder in which a membrane-anchoring protein, MZP, is nearly absent. Affected individuals were homozygous for a single substitution in exon 3 that changes a GAA codon to GAG. Both codons specify glutamate. No other differences were found in the gene or its promoter. The structure of the pre-mRNA is shown in Figure 1.

    ![](fig:gene)

    In Experiment 1, RNA from cultured muscle cells was reverse transcribed. The resulting cDNA was amplified by PCR with primers matching the first nucleotides of exon 1 and the last nucleotides of exon 4. Cells from unaffected donors yielded a single product of 600 base pairs (bp). Cells from patients yielded a faint 600 bp product and a more prominent 500 bp product. A separate quantitative assay showed that the total amount of MZP mRNA in patient cells was about 40% of that in donor cells.

    In Experiment 2, short synthetic RNAs containing the normal or variant region of exon 3 were attached to beads and incubated with nuclear extract. One nuclear protein, designated S, was recovered with the normal RNA but not with the variant RNA. Patient and donor cells contained equal amounts of S. When S was depleted from donor cells, the procedure used in Experiment 1 yielded mainly the 500 bp product. Depleting an unrelated nuclear protein by the same method had no effect on the size of the product. The researchers are now considering treatments that would act on the RNA without editing the gene.
  questions:
  - id: bb-exon-skipping-1
    topic: 1B
    skill: 4
    stem: The more prominent PCR product from patient cells most likely contains which exons?
    choices:
      A: 1, 2, and 3
      B: 1, 2, and 4
      C: 1, 3, and 4
      D: 2, 3, and 4
    answer: B
    explanation:
      takeaway: PCR of cDNA measures spliced mRNA, so a shortened product reveals the length of the sequence that was left out.
      reasoning: |
        Reverse transcriptase copies mature mRNA, from which the introns have already been removed. With primers at the two ends, the product is as long as the exons it contains. The normal message gives 150 + 120 + 100 + 230 = 600 bp.

        ![](fig:splice)

        The main product from patients is 600 − 500 = 100 bp shorter, exactly the length of exon 3. Exons 1 and 4 must be present, because the primers bind there. The variant therefore causes exon 2 to be joined directly to exon 4.
      wrong:
        A: These total 370 bp, and a message without exon 4 would lack a primer site.
        C: Omitting exon 2 removes 120 nucleotides and gives 480 bp.
        D: These total 450 bp, and a message without exon 1 would lack a primer site.
      skill: Match the difference between two measurements to a length in the diagram.
      evidence:
      - Figure 1
      - a more prominent 500 bp product
  - id: bb-exon-skipping-2
    topic: 1B
    skill: 2
    stem: 'Cells with a different MZP variant yield a single 645 bp product in the procedure of Experiment 1. The product contains all four exons and part of the second intron, which contributes no stop codon. Compared with normal MZP, the protein from these cells would most likely have:'
    choices:
      A: the same terminal sequences and a deletion of internal residues.
      B: the same terminal sequences and an insertion of internal residues.
      C: a different N-terminal sequence and the same C-terminal sequence.
      D: the same N-terminal sequence and a different C-terminal sequence.
    answer: B
    explanation:
      takeaway: Adding a multiple of three nucleotides to a coding region adds amino acids without shifting the reading frame.
      reasoning: |
        The four exons total 600 nucleotides, so the retained piece of intron is 645 − 600 = 45 nucleotides long. It lies between exons 2 and 3, after the start codon and before the stop codon, and is therefore translated.

        Because 45 ÷ 3 = 15 exactly, the ribosome adds 15 residues and enters exon 3 in its usual frame. Both ends of the protein are normal.

        ![](fig:frame)

        The downstream codons are read as in the upper row of the figure. Only a change in length that is not a multiple of three regroups them, as in the lower row.
      wrong:
        A: The frame is preserved, but the product is longer than the normal 600 bp and no exon is missing.
        C: The start codon and the rest of exon 1 lie upstream of the added sequence, so the N-terminus is unchanged.
        D: A new C-terminus would follow a frameshift, but 45 nucleotides is a whole number of codons.
      skill: Find the change in length, locate it relative to the start and stop codons, and divide by three.
      evidence:
      - Figure 1
      - a single product of 600 base pairs
  - id: bb-exon-skipping-3
    topic: 1B
    skill: 3
    stem: Which procedure would best determine whether faster degradation contributes to the low level of MZP mRNA in patient cells?
    choices:
      A: Inhibit RNA polymerase II, then track the mRNA in patient and donor cells.
      B: Inhibit RNA polymerase I, then track the mRNA in patient and donor cells.
      C: Inhibit the ribosome, then track the protein in patient and donor cells.
      D: Isolate polysomes, then compare ribosomes per mRNA in patient and donor cells.
    answer: A
    explanation:
      takeaway: A steady-state level reflects both synthesis and degradation. To measure degradation alone, stop synthesis and follow the decline.
      reasoning: |
        A cell can have little of an mRNA because it makes the message slowly or because it destroys the message quickly. A single measurement, such as the 40% value in the passage, cannot distinguish these possibilities.

        ![](fig:decay)

        RNA polymerase II transcribes protein-coding genes. Once it is inhibited, no new MZP message appears, and the rate at which the existing message disappears gives its half-life. A shorter half-life in patient cells than in donor cells would show faster degradation. Equal half-lives would point to reduced production instead.
      wrong:
        B: Polymerase I makes ribosomal RNA. New mRNA would still be made and would mask its decay.
        C: This measures the half-life of the protein, not of its mRNA.
        D: Ribosome loading reports how efficiently a message is translated, not how long it lasts.
      skill: Isolate one of two opposing processes by switching the other off, and keep a comparison group.
      evidence:
      - about 40% of that in donor cells
  - id: bb-exon-skipping-4
    topic: 1B
    skill: 1
    stem: The complex that removes introns from the MZP pre-mRNA recognizes splice sites using which type of RNA?
    choices:
      A: Small nucleolar RNA
      B: Small nuclear RNA
      C: Small interfering RNA
      D: MicroRNA
    answer: B
    explanation:
      takeaway: The spliceosome is built from snRNPs, whose small nuclear RNAs locate splice sites by base pairing.
      reasoning: |
        Introns are removed in the nucleus by the spliceosome, an assembly of small nuclear ribonucleoproteins (snRNPs). Each contains a small nuclear RNA and several proteins. The RNA of U1 pairs with the 5′ splice site, and the RNA of U2 pairs with the sequence around the branch point.

        ![](fig:lariat)

        A branch-point adenosine then attacks the 5′ splice site, forming a loop. The freed exon attacks the 3′ splice site, joining the two exons and releasing the intron as a lariat. Regulatory proteins bound to exons help determine where the snRNPs assemble.
      wrong:
        A: These RNAs mainly guide the chemical modification of ribosomal RNA in the nucleolus.
        C: These RNAs direct the cleavage of complementary messages and so silence genes.
        D: These RNAs pair with mature messages and reduce their translation or stability.
      skill: Match a class of noncoding RNA to its function.
      evidence:
      - influence whether nearby splice sites are used
  - id: bb-exon-skipping-5
    topic: 1B
    skill: 2
    stem: Which treatment would most likely increase the amount of normal MZP protein in patient cells?
    choices:
      A: Removing S from the nucleus
      B: Attaching S to exon 3
      C: Masking the variant codon with antisense RNA
      D: Masking an exon 3 splice site with antisense RNA
    answer: B
    explanation:
      takeaway: A synonymous substitution can cause disease by destroying a splicing enhancer. Restoring exon inclusion then restores a normal protein.
      reasoning: |
        Two observations identify the role of S. It binds the normal exon but not the variant, and removing it from healthy cells reproduces the patients’ splicing pattern. S therefore promotes the inclusion of exon 3, and the substitution destroys its binding site.

        ![](fig:enhancer)

        Patient cells have plenty of S; it simply is not recruited. Attaching S to the exon by another means would bypass the lost site. The restored message would still contain GAG, but because that codon also specifies glutamate, the protein would have the normal sequence.
      wrong:
        A: This treats S as a repressor. Depleting S causes skipping, even in donor cells.
        C: This could help if the variant had created a site for a repressor. It has instead lost the site for an activator, which masking cannot restore.
        D: Hiding a splice site from the spliceosome would make the exon be skipped more often.
      skill: Build a causal model from both experiments and choose the intervention that repairs the broken link.
      evidence:
      - recovered with the normal RNA but not with the variant RNA
      - When S was depleted from donor cells
