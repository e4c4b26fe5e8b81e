format: 1
section: BioBiochem
figures:
  okazaki:
    caption: Fragments stay separate until DNA polymerase I replaces their RNA primers with DNA.
    alt: Without polymerase I the new lagging strand is three separate pieces, each with RNA at its 5′ end. With polymerase I and then ligase it is continuous DNA.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="8" y="16" font-weight="600" font-size="12">Without polymerase I</text>
        <path d="M28 44L116 44M110 41L116 44L110 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <path d="M124 44L212 44M206 41L212 44L206 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <path d="M220 44L308 44M302 41L308 44L302 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <text x="8" y="96" font-weight="600" font-size="12">With polymerase I, then ligase</text>
        <path d="M28 114L308 114M302 111L308 114L302 117" fill="none" stroke="@green" stroke-width="1.5"/>
        <path d="M28 60H308" fill="none" stroke="@blue" stroke-width="3"/>
        <text x="16" y="47" text-anchor="middle" font-size="12">5′</text>
        <text x="324" y="47" text-anchor="middle" font-size="12">3′</text>
        <text x="16" y="65" text-anchor="middle" font-size="12">3′</text>
        <text x="324" y="65" text-anchor="middle" font-size="12">5′</text>
        <text x="170" y="76" text-anchor="middle" fill="@blue" font-size="12">Template</text>
        <path d="M28 130H308" fill="none" stroke="@blue" stroke-width="3"/>
        <text x="16" y="117" text-anchor="middle" font-size="12">5′</text>
        <text x="324" y="117" text-anchor="middle" font-size="12">3′</text>
        <text x="16" y="135" text-anchor="middle" font-size="12">3′</text>
        <text x="324" y="135" text-anchor="middle" font-size="12">5′</text>
        <text x="170" y="146" text-anchor="middle" fill="@blue" font-size="12">Template</text>
        <path d="M28 44h24M124 44h24M220 44h24" fill="none" stroke="@red" stroke-width="4"/>
        <text x="40" y="36" text-anchor="middle" fill="@red" font-size="12">RNA</text>
        <text x="136" y="36" text-anchor="middle" fill="@red" font-size="12">RNA</text>
        <text x="232" y="36" text-anchor="middle" fill="@red" font-size="12">RNA</text>
      </svg>
  anticodon:
    caption: 'The strands are antiparallel, so the anticodon is read from the other end: 5′-CCA-3′.'
    alt: The codon 5′ U G G 3′ pairs with the anticodon 3′ A C C 5′.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 115">
        <text x="8" y="34" font-weight="600" font-size="12">tRNA</text>
        <text x="8" y="92" font-weight="600" font-size="12">mRNA</text>
        <rect x="110" y="14" width="48" height="30" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="134" y="33" text-anchor="middle" font-size="12">A</text>
        <rect x="110" y="72" width="48" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="134" y="91" text-anchor="middle" font-size="12">U</text>
        <path d="M134 46V70" fill="none" stroke="@ink" stroke-width="1.5" stroke-dasharray="4 3"/>
        <rect x="166" y="14" width="48" height="30" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="190" y="33" text-anchor="middle" font-size="12">C</text>
        <rect x="166" y="72" width="48" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="190" y="91" text-anchor="middle" font-size="12">G</text>
        <path d="M190 46V70" fill="none" stroke="@ink" stroke-width="1.5" stroke-dasharray="4 3"/>
        <rect x="222" y="14" width="48" height="30" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="246" y="33" text-anchor="middle" font-size="12">C</text>
        <rect x="222" y="72" width="48" height="30" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="246" y="91" text-anchor="middle" font-size="12">G</text>
        <path d="M246 46V70" fill="none" stroke="@ink" stroke-width="1.5" stroke-dasharray="4 3"/>
        <text x="92" y="34" text-anchor="middle" font-size="12">3′</text>
        <text x="290" y="34" text-anchor="middle" font-size="12">5′</text>
        <text x="92" y="92" text-anchor="middle" font-size="12">5′</text>
        <text x="290" y="92" text-anchor="middle" font-size="12">3′</text>
      </svg>
  chromatin:
    caption: Acetyl groups cancel the positive charges that help pack nucleosomes together.
    alt: Positively charged nucleosomes are tightly packed. Acetylated nucleosomes are spread out, leaving DNA accessible.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="8" y="16" font-weight="600" font-size="12">Deacetylated: compact, less transcription</text>
        <path d="M70 48H270" fill="none" stroke="@blue" stroke-width="3"/>
        <circle cx="122" cy="48" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="122" y="52" text-anchor="middle" font-size="12">+</text>
        <circle cx="154" cy="48" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="154" y="52" text-anchor="middle" font-size="12">+</text>
        <circle cx="186" cy="48" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="186" y="52" text-anchor="middle" font-size="12">+</text>
        <circle cx="218" cy="48" r="16" fill="@orangeWash" stroke="@orange"/>
        <text x="218" y="52" text-anchor="middle" font-size="12">+</text>
        <text x="8" y="96" font-weight="600" font-size="12">Acetylated: open, more transcription</text>
        <path d="M10 130q40 -22 80 0t80 0t80 0t80 0" fill="none" stroke="@blue" stroke-width="3"/>
        <circle cx="50" cy="122" r="16" fill="@greenWash" stroke="@green"/>
        <text x="50" y="126" text-anchor="middle" font-size="12">Ac</text>
        <circle cx="130" cy="138" r="16" fill="@greenWash" stroke="@green"/>
        <text x="130" y="142" text-anchor="middle" font-size="12">Ac</text>
        <circle cx="210" cy="122" r="16" fill="@greenWash" stroke="@green"/>
        <text x="210" y="126" text-anchor="middle" font-size="12">Ac</text>
        <circle cx="290" cy="138" r="16" fill="@greenWash" stroke="@green"/>
        <text x="290" y="142" text-anchor="middle" font-size="12">Ac</text>
        <text x="292" y="52" text-anchor="middle" fill="@blue" font-size="12">DNA</text>
      </svg>
  pedigree:
    caption: The woman must be a carrier. One of her four equally likely outcomes is an affected son.
    alt: A Punnett square for a carrier mother and unaffected father gives a noncarrier daughter, carrier daughter, unaffected son and affected son.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="145" y="18" text-anchor="middle" font-size="12">Mother’s normal X</text>
        <text x="272" y="18" text-anchor="middle" fill="@red" font-size="12">Mother’s variant X</text>
        <text x="74" y="60" text-anchor="end" font-size="12">Father’s X</text>
        <text x="74" y="118" text-anchor="end" font-size="12">Father’s Y</text>
        <rect x="82" y="28" width="124" height="54" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="144" y="59" text-anchor="middle" font-size="12">Noncarrier girl</text>
        <rect x="210" y="28" width="124" height="54" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="272" y="59" text-anchor="middle" font-size="12">Carrier girl</text>
        <rect x="82" y="86" width="124" height="54" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="144" y="117" text-anchor="middle" font-size="12">Unaffected boy</text>
        <rect x="210" y="86" width="124" height="54" rx="4" fill="@redWash" stroke="@red"/>
        <text x="272" y="117" text-anchor="middle" font-size="12">Affected boy</text>
      </svg>
  nondisjunction:
    caption: If X and Y stay together in meiosis I, a normal meiosis II gives sperm that carry both.
    alt: An error in meiosis I sends both X and Y to one cell and neither to the other. Meiosis II in the first cell gives two XY sperm.
    dot: |
      digraph {
        a [label="Replicated X and Y"]; b [label="Both X and Y"]; n [label="Neither"]; p [label="XY sperm" fillcolor="@redWash"]; q [label="XY sperm" fillcolor="@redWash"]
        a -> b [color="@red"]; a -> n [color="@red" label=" meiosis I error"]; b -> p; b -> q [label=" meiosis II"]
      }
  barriers:
    caption: Barriers are classified by whether they act before or after a zygote forms.
    alt: Mating and fertilization can be blocked by prezygotic barriers. Hybrid survival and fertility can be blocked by postzygotic barriers.
    dot: |
      digraph {
        a [label="Mating"]; b [label="Fertilization"]; c [label="Hybrid survives"]; d [label="Hybrid breeds"]; a -> b -> c -> d
        w [label="Timing, behavior\n(prezygotic)" fillcolor="@blueWash"]; x [label="Gamete mismatch\n(prezygotic)" fillcolor="@blueWash"]; y [label="Inviability\n(postzygotic)" fillcolor="@orangeWash"]; z [label="Sterility\n(postzygotic)" fillcolor="@orangeWash"]
        nodesep=0.5; edge [dir=back arrowtail=nonetee arrowsize=1.1 color="@red"]
        {rank=same; a -> w} {rank=same; b -> x} {rank=same; c -> y} {rank=same; d -> z}
      }
questions:
- id: bb-genes-and-inheritance-1
  topic: 1B
  skill: 2
  stem: At high temperature, a bacterial mutant accumulates short, newly made DNA strands. The strands form at the usual rate, but each keeps several ribonucleotides at its 5′ end. Which enzyme is most likely defective?
  choices:
    A: DNA polymerase I
    B: DNA helicase
    C: DNA ligase
    D: Primase
  answer: A
  explanation:
    takeaway: In bacteria, DNA polymerase I replaces RNA primers with DNA. Okazaki fragments cannot be joined until it has done so.
    reasoning: |
      The short strands are Okazaki fragments from the lagging strand. Each begins as an RNA primer, which DNA polymerase III extends from its 3′ end. Fragments forming at the usual rate show that unwinding, priming, and extension all work.

      Next, DNA polymerase I should remove each primer with its 5′→3′ exonuclease activity and fill the space with DNA. Ribonucleotides that persist at the 5′ ends place the defect at this step.

      ![](fig:okazaki)

      Ligase acts last, on nicks with DNA on both sides. Fragments therefore pile up when either enzyme fails, and the leftover RNA tells the two defects apart.
    wrong:
      B: Without helicase the fork would stop, and new fragments would not form at the usual rate.
      C: A ligase defect also leaves short strands, but their primers would already have been replaced with DNA.
      D: The ribonucleotides are primers, so primase is working.
    skill: Use the structure of the intermediate that accumulates to find the first step that failed.
- id: bb-genes-and-inheritance-2
  topic: 1B
  skill: 1
  stem: Tryptophan is specified by the sequence 5′-TGG-3′ in the coding strand of a gene. What is the anticodon of the tRNA that reads this codon?
  choices:
    A: 5′-ACC-3′
    B: 5′-UGG-3′
    C: 5′-GGU-3′
    D: 5′-CCA-3′
  answer: D
  explanation:
    takeaway: An mRNA codon matches the coding strand, with U for T. The anticodon is its reverse complement.
    reasoning: |
      RNA polymerase copies the template strand, so the transcript has the same sequence as the coding strand except that uracil replaces thymine. The codon in the mRNA is therefore 5′-UGG-3′.

      ![](fig:anticodon)

      A tRNA pairs with its codon in antiparallel fashion, just as the two strands of DNA do. The bases opposite U, G, and G are A, C, and C, running from 3′ to 5′. Sequences are conventionally written from the 5′ end, so 3′-ACC-5′ must be turned around to give 5′-CCA-3′. Labeling both ends before pairing any bases prevents this common slip.
    wrong:
      A: These are the complementary bases, but written as though the strands were parallel.
      B: This is the mRNA codon itself.
      C: This reverses the codon without taking its complement.
    skill: Apply the pairing rules while keeping track of each strand’s direction.
- id: bb-genes-and-inheritance-3
  topic: 1B
  skill: 1
  stem: 'A coactivator keeps a gene active by using acetyl-CoA to modify nearby histones. After the coactivator is inhibited, these histones most likely have:'
  choices:
    A: more positive charges on their lysines.
    B: fewer positive charges on their lysines.
    C: fewer negative charges on their serines.
    D: more negative charges on their serines.
  answer: A
  explanation:
    takeaway: Acetylation neutralizes histone lysines. Losing the acetyl groups restores their positive charge and tightens chromatin.
    reasoning: |
      An enzyme that modifies histones with acetyl-CoA is a histone acetyltransferase. It converts the positively charged amino group of a lysine side chain into a neutral amide, which weakens the attraction between histones and negatively charged DNA.

      ![](fig:chromatin)

      Acetyl groups turn over continually. When the transferase is inhibited, deacetylases keep removing them and nothing puts them back. The freed amino groups are protonated at cellular pH, so the histones gain positive charge, the nucleosomes pack more tightly, and transcription of the gene falls.
    wrong:
      B: This is the effect of the active coactivator. Inhibiting it lets deacetylases restore the charges.
      C: This would follow the loss of phosphate groups. The coactivator adds acetyl groups to lysines.
      D: Serines become negative through phosphorylation, which uses ATP instead of acetyl-CoA.
    skill: Identify a modification from its donor molecule, then work out what its loss does to charge.
- id: bb-genes-and-inheritance-4
  topic: 1C
  skill: 2
  stem: An unaffected woman’s father has an X-linked recessive clotting disorder. Her partner is unaffected. What is the probability that their first two children, who are not twins, will both have the disorder?
  choices:
    A: 1/2
    B: 1/4
    C: 1/32
    D: 1/16
  answer: D
  explanation:
    takeaway: Every daughter of a man with an X-linked recessive condition carries the allele. With an unaffected partner, each of her children has a 1/4 chance of being affected.
    reasoning: |
      A father gives his only X chromosome to every daughter, so the woman certainly carries the allele. Since she is unaffected, her other X is normal. Her partner gives each daughter a normal X, so only sons can have the disorder.

      ![](fig:pedigree)

      For one child, the probability is P(son) × P(variant X) = 1/2 × 1/2 = 1/4. Separate pregnancies are independent, so the probability that both children are affected is 1/4 × 1/4 = 1/16. The sexes are not given, so they must be included in the calculation.
    wrong:
      A: This is the chance that one child known to be a son is affected.
      B: This is the chance for one child of unknown sex, or for two children known to be sons.
      C: This gives the woman only a one-half chance of being a carrier. Her father had just one X to pass on.
    skill: Fix the parent’s genotype first, then multiply independent probabilities.
- id: bb-genes-and-inheritance-5
  topic: 1C
  skill: 2
  stem: 'A boy with the karyotype 47,XXY has a red cell antigen encoded by a dominant X-linked allele. His father has the antigen and his mother does not. If one error in meiosis was responsible, nondisjunction occurred during:'
  choices:
    A: meiosis I in the father.
    B: meiosis II in the father.
    C: meiosis I in the mother.
    D: meiosis II in the mother.
  answer: A
  explanation:
    takeaway: A sperm carries both an X and a Y when the two fail to separate in meiosis I.
    reasoning: |
      The mother lacks a dominant trait, so neither of her X chromosomes carries the allele. The boy must have received an X from his father. His Y also came from his father, so the sperm carried both sex chromosomes and the egg supplied one X as usual.

      The X and Y pair as homologs and normally move to opposite poles in meiosis I. They reach the same sperm only if that division fails.

      ![](fig:nondisjunction)

      After a normal meiosis I, each cell holds only the X or only the Y, so an error in meiosis II can give XX or YY sperm but not XY.
    wrong:
      B: Failure of sister chromatids to separate gives XX or YY sperm, and an XXX or XYY child.
      C: The boy would have both of his mother’s X chromosomes, and neither carries the allele.
      D: This can produce XXY, but both X chromosomes would be maternal and the boy would lack the antigen.
    skill: Use the marker to assign each chromosome to a parent, then ask whether homologs or sisters stayed together.
- id: bb-genes-and-inheritance-6
  topic: 1C
  skill: 1
  stem: 'In a pond shared by two related frog species, mixed pairs form as often as same-species pairs and release normal gametes together. Eggs from mixed pairs never contain paternal DNA, even minutes after spawning. The species most likely remain distinct because:'
  choices:
    A: their breeding seasons fall in different months.
    B: their males attract mates with different calls.
    C: their sperm cannot bind each other’s eggs.
    D: their hybrids cannot make functional gametes.
  answer: C
  explanation:
    takeaway: Gametic isolation is a prezygotic barrier that acts after mating but before fertilization.
    reasoning: |
      Reproductive barriers act in sequence: two species must meet, mate, form a zygote, and produce a hybrid that survives and breeds. The barrier that separates them is found at the first step that fails.

      ![](fig:barriers)

      These frogs pair freely and spawn together, so neither timing nor courtship keeps them apart. The absence of paternal DNA shows that sperm never enter the eggs, and no zygote forms. This is gametic isolation. It commonly arises when proteins on the sperm no longer match receptors on the egg coat, and it is especially important in animals with external fertilization.
    wrong:
      A: Mixed pairs spawn together, so the breeding seasons overlap.
      B: Isolation by mating calls would make mixed pairs rare.
      D: Hybrid sterility is postzygotic. It requires fertilized eggs, which would contain paternal DNA.
    skill: Put the steps of reproduction in order and find the earliest one that fails.
