format: 1
section: BioBiochem
figures:
  okazaki:
    caption: After the primers are replaced, only ligase can close the nicks between fragments.
    alt: Without ligase the new lagging strand is three separate DNA pieces paired with the template. With ligase it is continuous.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="8" y="16" font-weight="600" font-size="12">Without ligase</text>
        <path d="M28 44L116 44M110 41L116 44L110 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <path d="M124 44L212 44M206 41L212 44L206 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <path d="M220 44L308 44M302 41L308 44L302 47" fill="none" stroke="@orange" stroke-width="1.5"/>
        <text x="120" y="34" text-anchor="middle" fill="@red" font-size="12">nick</text>
        <text x="216" y="34" text-anchor="middle" fill="@red" font-size="12">nick</text>
        <text x="8" y="96" font-weight="600" font-size="12">With ligase</text>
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
    caption: Two Y chromosomes in one sperm are sister chromatids that failed to part in meiosis II.
    alt: A spermatocyte separates X from Y in meiosis I. In meiosis II the X cell gives two X sperm, while the Y cell gives one YY sperm and one with no sex chromosome.
    dot: |
      digraph {
        a [label="Replicated X and Y"]; x [label="Replicated X"]; y [label="Replicated Y"]; p [label="X" width=0.5]; q [label="X" width=0.5]; YY [fillcolor="@redWash" width=0.5]; n [label="Neither"]
        a -> x; a -> y [label=" meiosis I"]; x -> p; x -> q; y -> YY [color="@red"]; y -> n [color="@red" label=" meiosis II"]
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
  stem: At high temperature, a bacterial mutant accumulates short, newly made DNA strands. The strands contain no RNA and are paired with the template without any missing nucleotides between them. Which enzyme is most likely defective?
  choices:
    A: DNA ligase
    B: Primase
    C: DNA polymerase I
    D: DNA helicase
  answer: A
  explanation:
    takeaway: DNA ligase forms the last phosphodiester bond between Okazaki fragments after their primers have been replaced.
    reasoning: |
      DNA polymerases build only in the 5′ to 3′ direction, so the lagging strand is made in pieces. Primase starts each piece with RNA, DNA polymerase III extends it, and DNA polymerase I replaces the primer with DNA. That leaves a nick: adjacent nucleotides with no bond between them.

      ![](fig:okazaki)

      In the mutant, the fragments exist, their RNA is gone, and no nucleotides are missing. Every step has been completed except the last. DNA ligase normally seals each nick by joining a 3′ hydroxyl to the neighboring 5′ phosphate.
    wrong:
      B: Without primers, the short strands would not be started at all.
      C: This enzyme replaces primers with DNA. Its failure would leave RNA or gaps.
      D: A helicase defect stops the fork instead of leaving completed fragments unjoined.
    skill: Use the state of the accumulated intermediate to find the first step that failed.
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
  stem: 'A histone deacetylase inhibitor increases transcription of a silenced gene. In treated cells, the histones near this gene most likely have:'
  choices:
    A: fewer positive charges on their lysines.
    B: more positive charges on their lysines.
    C: more negative charges on their serines.
    D: fewer negative charges on their serines.
  answer: A
  explanation:
    takeaway: Acetylation neutralizes lysines on histones, loosening chromatin and generally increasing transcription.
    reasoning: |
      Histone tails are rich in lysine, whose positive side chains attract the negative phosphates of DNA and help nucleosomes pack together. Histone acetyltransferases convert those amines into neutral amides. Histone deacetylases remove the acetyl groups and restore the charge.

      ![](fig:chromatin)

      When the deacetylase is inhibited, acetyl groups continue to be added but are no longer removed. The histones lose positive charge, their hold on DNA weakens, and the chromatin opens. Transcription factors and RNA polymerase can then reach a promoter that was previously hidden.
    wrong:
      B: This is the result of removing acetyl groups, the reaction that the drug prevents.
      C: Serines gain negative charge by phosphorylation, which a phosphatase inhibitor would preserve. Acetyl groups are neutral.
      D: This describes the removal of phosphate groups. Histone deacetylases act on lysine.
    skill: Connect a chemical modification to charge, and charge to chromatin structure.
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
  stem: 'A child with the karyotype 47,XYY is born to parents with typical karyotypes. If one error in meiosis was responsible, nondisjunction occurred during:'
  choices:
    A: meiosis II in the father.
    B: meiosis I in the father.
    C: meiosis II in the mother.
    D: meiosis I in the mother.
  answer: A
  explanation:
    takeaway: Nondisjunction in meiosis I puts both homologs in a gamete. In meiosis II it puts in two copies of the same chromosome.
    reasoning: |
      Only the father has a Y chromosome, so the child must have come from a normal X-bearing egg and a sperm with two Y chromosomes. The question is how one sperm could receive two.

      ![](fig:nondisjunction)

      Before meiosis, the single Y is replicated into two sister chromatids. Meiosis I separates the X from the Y, and meiosis II separates the sisters. Two Y chromosomes can end up together only if those sisters fail to part, which is an error of meiosis II. An error in meiosis I would leave X and Y together.
    wrong:
      B: Failure of X and Y to separate gives an XY sperm and an XXY child.
      C: This gives an egg with two X chromosomes or none. It cannot supply a Y.
      D: The mother has no Y chromosome, so no error of hers can add one.
    skill: Work backward from the child to the gamete, then to the division that could make it.
- id: bb-genes-and-inheritance-6
  topic: 1C
  skill: 1
  stem: 'Each of the following is a prezygotic barrier between two related frog species EXCEPT:'
  choices:
    A: their males attract mates with different calls.
    B: their breeding seasons fall in different months.
    C: their hybrids cannot make functional gametes.
    D: their sperm cannot bind each other’s eggs.
  answer: C
  explanation:
    takeaway: Prezygotic barriers prevent fertilization. Postzygotic barriers reduce the survival or fertility of hybrids that have already formed.
    reasoning: |
      Species stay distinct when something prevents genes from flowing between them. The dividing line for classifying such barriers is the formation of a zygote. Differences in habitat, timing, courtship, anatomy, or gamete recognition all act before fertilization and are prezygotic.

      ![](fig:barriers)

      If a hybrid exists, fertilization between the two species has already succeeded. Its failure to make working gametes is hybrid sterility, a postzygotic barrier. This often happens because chromosomes from the two parents cannot pair properly in meiosis. The mention of gametes does not make it gametic isolation.
    wrong:
      A: This is behavioral isolation, which prevents mating and so is prezygotic.
      B: This is temporal isolation, which prevents mating and so is prezygotic.
      D: Gametic isolation acts after mating but still before a zygote forms.
    skill: Place each example before or after fertilization.
