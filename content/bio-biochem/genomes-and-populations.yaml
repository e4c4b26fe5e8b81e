format: 1
section: BioBiochem

figures:
  strands:
    caption: The two original strands persist, each in a different molecule.
    alt: Eight DNA molecules after three rounds. Two have one heavy strand and one light strand, and six have two light strands.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
        <text x="4" y="22" text-anchor="start" font-size="12">Start</text>
        <path d="M201 4v28" fill="none" stroke="@orange" stroke-width="4"/>
        <path d="M209 4v28" fill="none" stroke="@orange" stroke-width="4"/>
        <text x="4" y="60" text-anchor="start" font-size="12">Round 1</text>
        <path d="M185 42v28" fill="none" stroke="@orange" stroke-width="4"/>
        <path d="M193 42v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M217 42v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M225 42v28" fill="none" stroke="@orange" stroke-width="4"/>
        <text x="4" y="98" text-anchor="start" font-size="12">Round 2</text>
        <path d="M153 80v28" fill="none" stroke="@orange" stroke-width="4"/>
        <path d="M161 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M185 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M193 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M217 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M225 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M249 80v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M257 80v28" fill="none" stroke="@orange" stroke-width="4"/>
        <text x="4" y="136" text-anchor="start" font-size="12">Round 3</text>
        <path d="M89 118v28" fill="none" stroke="@orange" stroke-width="4"/>
        <path d="M97 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M121 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M129 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M153 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M161 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M185 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M193 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M217 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M225 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M249 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M257 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M281 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M289 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M313 118v28" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M321 118v28" fill="none" stroke="@orange" stroke-width="4"/>
        <text x="140" y="168" text-anchor="middle" font-size="12" fill="@orange">Thick: ¹⁵N</text>
        <text x="260" y="168" text-anchor="middle" font-size="12" fill="@blue">Thin: ¹⁴N</text>
      </svg>
  repair:
    caption: Base excision repair removes the damaged base first and then replaces its nucleotide.
    alt: A uracil opposite guanine is removed by a glycosylase. The empty site is cut out, and polymerase and ligase restore cytosine.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 130">
        <path d="M6 20h84M6 76h84" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="9" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="21" y="38" text-anchor="middle" font-size="12">A</text>
        <rect x="9" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="21" y="66" text-anchor="middle" font-size="12">T</text>
        <rect x="36" y="22" width="24" height="24" rx="4" fill="@redWash" stroke="@red"/>
        <text x="48" y="38" text-anchor="middle" font-size="12">U</text>
        <rect x="36" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="48" y="66" text-anchor="middle" font-size="12">G</text>
        <rect x="63" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="75" y="38" text-anchor="middle" font-size="12">T</text>
        <rect x="63" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="75" y="66" text-anchor="middle" font-size="12">A</text>
        <text x="48" y="100" text-anchor="middle" font-size="12">Cytosine has</text>
        <text x="48" y="116" text-anchor="middle" font-size="12">become uracil</text>
        <path d="M128 20h84M128 76h84" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="131" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="143" y="38" text-anchor="middle" font-size="12">A</text>
        <rect x="131" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="143" y="66" text-anchor="middle" font-size="12">T</text>
        <rect x="158" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="170" y="66" text-anchor="middle" font-size="12">G</text>
        <rect x="185" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="197" y="38" text-anchor="middle" font-size="12">T</text>
        <rect x="185" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="197" y="66" text-anchor="middle" font-size="12">A</text>
        <text x="170" y="100" text-anchor="middle" font-size="12">Glycosylase</text>
        <text x="170" y="116" text-anchor="middle" font-size="12">removes base</text>
        <path d="M250 20h84M250 76h84" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="253" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="265" y="38" text-anchor="middle" font-size="12">A</text>
        <rect x="253" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="265" y="66" text-anchor="middle" font-size="12">T</text>
        <rect x="280" y="22" width="24" height="24" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="292" y="38" text-anchor="middle" font-size="12">C</text>
        <rect x="280" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="292" y="66" text-anchor="middle" font-size="12">G</text>
        <rect x="307" y="22" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="319" y="38" text-anchor="middle" font-size="12">T</text>
        <rect x="307" y="50" width="24" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="319" y="66" text-anchor="middle" font-size="12">A</text>
        <text x="292" y="100" text-anchor="middle" font-size="12">Site is cut,</text>
        <text x="292" y="116" text-anchor="middle" font-size="12">filled, sealed</text>
        <path d="M96 48L122 48M116 45L122 48L116 51" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M218 48L244 48M238 45L244 48L238 51" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>
  transfer:
    caption: Translocation carries the chain to the P site and leaves the A site empty.
    alt: Before translocation, the chain is on the A-site tRNA. Afterward, it is on the P-site tRNA with its amino end farthest away, and the A site is empty.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170">
        <rect x="10" y="84" width="130" height="58" rx="16" fill="@grayWash" stroke="@muted"/>
        <path d="M52 80v38M100 80v38" fill="none" stroke="@green" stroke-width="5"/>
        <text x="52" y="135" text-anchor="middle" font-size="12">P</text>
        <text x="100" y="135" text-anchor="middle" font-size="12">A</text>
        <text x="75" y="162" text-anchor="middle" font-size="12">Before translocation</text>
        <circle cx="100" cy="72" r="8" fill="@orangeWash" stroke="@orange"/>
        <rect x="200" y="84" width="130" height="58" rx="16" fill="@grayWash" stroke="@muted"/>
        <path d="M242 80v38" fill="none" stroke="@green" stroke-width="5"/>
        <text x="242" y="135" text-anchor="middle" font-size="12">P</text>
        <text x="290" y="135" text-anchor="middle" font-size="12">A</text>
        <text x="265" y="162" text-anchor="middle" font-size="12">After: stalled</text>
        <circle cx="242" cy="72" r="8" fill="@orangeWash" stroke="@orange"/>
        <circle cx="100" cy="56" r="8" fill="@blueWash" stroke="@blue"/>
        <circle cx="100" cy="40" r="8" fill="@blueWash" stroke="@blue"/>
        <circle cx="242" cy="56" r="8" fill="@blueWash" stroke="@blue"/>
        <circle cx="242" cy="40" r="8" fill="@blueWash" stroke="@blue"/>
        <circle cx="242" cy="24" r="8" fill="@blueWash" stroke="@blue"/>
        <text x="86" y="27" text-anchor="end" font-size="12">Amino end</text>
        <text x="256" y="27" font-size="12">Amino end</text>
        <path d="M150 110L190 110M184 107L190 110L184 113" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="100" cy="24" r="8" fill="@blueWash" stroke="@blue"/>
        <text x="256" y="76" font-size="12">Carboxyl end</text>
      </svg>
  maternal:
    caption: Mitochondrial DNA passes through daughters and stops at sons. Filled symbols carry the variant.
    alt: A carrier woman passes the variant to her son and daughter. The son’s children do not inherit it; both of the daughter’s children do.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
        <path d="M170 20V48M90 76V48H250V76M90 76V108M55 134V108H125V134M250 76V108M215 134V108H285V134" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="170" cy="20" r="12" fill="@orange" stroke="@ink"/>
        <rect x="78" y="64" width="24" height="24" fill="@orange" stroke="@ink"/>
        <circle cx="250" cy="76" r="12" fill="@orange" stroke="@ink"/>
        <rect x="43" y="122" width="24" height="24" fill="@paper" stroke="@ink"/>
        <circle cx="125" cy="134" r="12" fill="@paper" stroke="@ink"/>
        <rect x="203" y="122" width="24" height="24" fill="@orange" stroke="@ink"/>
        <circle cx="285" cy="134" r="12" fill="@orange" stroke="@ink"/>
        <text x="108" y="80" text-anchor="start" font-size="12">Son</text>
        <text x="268" y="80" text-anchor="start" font-size="12">Daughter</text>
        <text x="90" y="166" text-anchor="middle" font-size="12">None inherit it</text>
        <text x="250" y="166" text-anchor="middle" font-size="12">All inherit it</text>
      </svg>
  spread:
    caption: Selection against intermediate forms widens a distribution without moving its center.
    alt: A single central peak before selection becomes two peaks on either side of the same mean.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Shell thickness
          scale:
            domain: [ 0, 10 ]
            nice: false
            zero: false
          axis: { labels: false, ticks: false }
        y:
          field: y
          type: quantitative
          title: Frequency
          scale:
            domain: [ 0, 1.2 ]
            nice: false
            zero: false
          axis: { labels: false, ticks: false }
      layer:
      - data:
          sequence: { start: 0, stop: 10.05, step: 0.1, as: x }
        transform:
        - { calculate: 'exp(-pow((datum.x-5)/1.7,2))', as: y }
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [ 5, 4 ]
      - data:
          values:
          - { x: 5, y: 1.09 }
        mark: { type: text, text: Before, color: '@muted', fontSize: 12 }
      - data:
          sequence: { start: 0, stop: 10.05, step: 0.1, as: x }
        transform:
        - { calculate: '0.7*exp(-pow((datum.x-3)/1.2,2))+0.7*exp(-pow((datum.x-7)/1.2,2))', as: y }
        mark: { type: line, color: '@blue', clip: true }
      - data:
          values:
          - { x: 8.5, y: 0.62 }
        mark: { type: text, text: After, color: '@blue', fontSize: 12 }
  meiosis:
    caption: In anaphase II, both sets of separated sisters still share one cell. Two of the six pairs are drawn.
    alt: A primary spermatocyte has 12 chromosomes and 24 DNA molecules, a secondary spermatocyte in anaphase 12 and 12, and a spermatid 6 and 6.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <circle cx="55" cy="62" r="36" fill="@grayWash" stroke="@muted"/>
        <text x="55" y="16" text-anchor="middle" font-size="12">Primary</text>
        <text x="55" y="120" text-anchor="middle" font-size="12">12 chromosomes</text>
        <text x="55" y="137" text-anchor="middle" font-size="12">24 DNA helices</text>
        <circle cx="172" cy="62" r="36" fill="@grayWash" stroke="@muted"/>
        <text x="172" y="16" text-anchor="middle" font-size="12">Secondary, anaphase</text>
        <text x="172" y="120" text-anchor="middle" font-size="12">12 chromosomes</text>
        <text x="172" y="137" text-anchor="middle" font-size="12">12 DNA helices</text>
        <circle cx="287" cy="62" r="36" fill="@grayWash" stroke="@muted"/>
        <text x="287" y="16" text-anchor="middle" font-size="12">Spermatid</text>
        <text x="287" y="120" text-anchor="middle" font-size="12">6 chromosomes</text>
        <text x="287" y="137" text-anchor="middle" font-size="12">6 DNA helices</text>
        <path d="M39 38L49 62M49 38L39 62" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M61 38L71 62M71 38L61 62" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M39 71L49 85M49 71L39 85" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M61 71L71 85M71 71L61 85" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M160 42l-11 8l11 8M184 42l11 8l-11 8" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M157 68l-7 5l7 5M187 68l7 5l-7 5" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M279 50v24" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M296 55v14" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M96 62L131 62M125 59L131 62L125 65" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M213 62L246 62M240 59L246 62L240 65" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>

questions:
- id: bb-genomes-and-populations-1
  topic: 1B
  skill: 2
  stem: Bacteria whose DNA contains only ¹⁵N are moved to a medium containing only ¹⁴N. After exactly three rounds of replication, what fraction of the double-stranded DNA molecules contain any ¹⁵N?
  choices:
    A: 1/8
    B: 1/4
    C: 1/2
    D: All of them
  answer: B
  explanation:
    takeaway: 'Replication is semiconservative: the two original strands remain intact and end up in two different molecules.'
    reasoning: |
      Each round of replication separates the strands of a double helix and builds a new partner for each. Starting from one fully heavy molecule, the first round gives two hybrids, each with one ¹⁵N strand and one ¹⁴N strand. No new heavy strands are ever made.

      ![](fig:strands)

      After three rounds there are 2³ = 8 molecules. The two original strands are still present, in two separate hybrids, and the other six molecules are entirely light. The fraction containing any ¹⁵N is 2 ÷ 8 = 1/4.
    wrong:
      A: This is the fraction of single strands that are heavy, or the result if the two original strands stayed together.
      C: This is the fraction after two rounds of replication.
      D: This is true after one round. It would remain true only if old DNA were scattered among all new strands.
    skill: Track the number that stays constant while the total doubles.
- id: bb-genomes-and-populations-2
  topic: 1B
  skill: 1
  stem: In a nondividing cell, a cytosine in DNA spontaneously loses its amino group. Which process normally restores the original sequence?
  choices:
    A: Base excision repair
    B: Nucleotide excision repair
    C: Homologous recombination
    D: Nonhomologous end joining
  answer: A
  explanation:
    takeaway: Small chemical changes to a single base are corrected by base excision repair.
    reasoning: |
      Deamination converts cytosine to uracil. The change barely distorts the helix, but uracil pairs with adenine, so it would cause a mutation if the strand were copied. Because uracil does not belong in DNA, the cell can tell which base of the pair is wrong.

      ![](fig:repair)

      A glycosylase cuts the uracil from its sugar. An endonuclease then opens the backbone at the empty site, a polymerase inserts cytosine opposite the undamaged guanine, and ligase seals the strand. This sequence of steps is base excision repair.
    wrong:
      B: This removes a stretch of DNA around a bulky lesion, such as a pyrimidine dimer.
      C: This repairs double-strand breaks by copying from an intact DNA molecule.
      D: Nondividing cells use this to rejoin double-strand breaks, but deamination leaves the backbone intact.
    skill: Match the kind and size of a lesion to the system that handles it.
- id: bb-genomes-and-populations-3
  topic: 1B
  skill: 1
  stem: 'A drug lets an elongating ribosome complete translocation but prevents the delivery of the next aminoacyl-tRNA. In the stalled ribosome, the growing chain is attached through its:'
  choices:
    A: carboxyl end to the tRNA in the P site.
    B: carboxyl end to the tRNA in the A site.
    C: amino end to the tRNA in the P site.
    D: amino end to the tRNA in the A site.
  answer: A
  explanation:
    takeaway: After translocation, the growing chain is held by its carboxyl end on the P-site tRNA, and the A site is empty.
    reasoning: |
      Elongation repeats three steps. An aminoacyl-tRNA enters the A site, the chain is transferred onto it as the peptide bond forms, and translocation moves that tRNA to the P site. A ribosome that has translocated but cannot accept another tRNA is left with the chain in the P site.

      ![](fig:transfer)

      Each amino acid is joined to its tRNA by an ester bond at its carboxyl group. The newest residue therefore links the chain’s carboxyl end to the tRNA, while the amino end, made first, is free.
    wrong:
      B: The chain is in the A site only between peptide bond formation and translocation.
      C: The site is right, but the amino end is made first and leads the way out of the ribosome.
      D: The A site is empty, and the amino end of the chain is never attached to a tRNA.
    skill: Stop the elongation cycle at the blocked step, then recall the direction of chain growth.
- id: bb-genomes-and-populations-4
  topic: 1C
  skill: 2
  stem: A woman carries a variant in all copies of her mitochondrial DNA. Her son and her daughter each have children with partners who lack the variant. Which of the grandchildren are expected to carry it?
  choices:
    A: The girls in both families
    B: The boys in both families
    C: The boys and girls in the son’s family
    D: The boys and girls in the daughter’s family
  answer: D
  explanation:
    takeaway: Mothers pass mitochondrial DNA to all of their children, and fathers pass it to none.
    reasoning: |
      An embryo receives nearly all of its cytoplasm from the egg. The few mitochondria that enter with the sperm are destroyed, so mitochondrial DNA follows the maternal line. The woman passes her variant to both her son and her daughter.

      ![](fig:maternal)

      In the next generation, the daughter’s eggs carry the variant to every child, regardless of sex. The son’s children receive their mitochondria from his partner, who lacks it. What matters is the sex of the transmitting parent, not the sex of the child.
    wrong:
      A: Girls transmit mitochondrial DNA, but the son’s girls receive theirs from his partner.
      B: Mitochondrial inheritance does not favor boys, and the son does not transmit his mitochondria.
      C: The son carries the variant, but mitochondria from sperm do not persist in the embryo.
    skill: Apply a rule of transmission one generation at a time.
- id: bb-genomes-and-populations-5
  topic: 1C
  skill: 1
  stem: 'Over many generations in a large, isolated snail population, predation leaves the mean of a heritable trait, shell thickness, unchanged while its variance increases. This pattern best fits:'
  choices:
    A: a population bottleneck.
    B: directional selection.
    C: disruptive selection.
    D: stabilizing selection.
  answer: C
  explanation:
    takeaway: Disruptive selection favors both extremes of a trait and increases its variance.
    reasoning: |
      The modes of selection can be told apart by what they do to a distribution. Directional selection moves the mean toward one extreme. Stabilizing selection removes both extremes and narrows the distribution. Disruptive selection removes intermediate individuals, so the distribution widens and may split into two peaks.

      ![](fig:spread)

      Here the spread grows while the center stays in place, so both thin and thick shells must be doing better than average ones. Thin shells might allow early breeding, for example, while only very thick ones resist being crushed.
    wrong:
      A: A bottleneck requires a sharp fall in numbers and tends to remove variation.
      B: Favoring one extreme would move the mean.
      D: Favoring intermediate shells also preserves the mean, but it reduces the variance.
    skill: Translate a mean and a variance into the shape of a distribution.
- id: bb-genomes-and-populations-6
  topic: 1C
  skill: 1
  stem: In an animal whose diploid number is 12, how many chromosomes and how many double-stranded chromosomal DNA molecules are in a secondary spermatocyte in late anaphase, before its cytoplasm divides?
  choices:
    A: 12 chromosomes and 24 DNA molecules
    B: 12 chromosomes and 12 DNA molecules
    C: 6 chromosomes and 12 DNA molecules
    D: 6 chromosomes and 6 DNA molecules
  answer: B
  explanation:
    takeaway: When sister chromatids separate, each counts as a chromosome. The chromosome number doubles while the amount of DNA stays the same.
    reasoning: |
      A secondary spermatocyte is a product of meiosis I. It starts with one member of each homologous pair, or 6 chromosomes. Each has two sister chromatids, making 12 DNA molecules, and no replication occurs before meiosis II.

      ![](fig:meiosis)

      In anaphase II, the sisters separate at their centromeres and each becomes a chromosome in its own right. Until the cytoplasm divides, both sets lie in one cell, which holds 12 chromosomes of one DNA molecule each. Cytokinesis then gives each spermatid 6 of them.
    wrong:
      A: This describes a primary spermatocyte, before meiosis I has halved its contents.
      C: This describes the same cell before anaphase, while its sister chromatids are still joined.
      D: This counts one pole only. It describes a spermatid after the cytoplasm has divided.
    skill: Count separate centromeres for chromosomes and double helices for DNA molecules.
