format: 1
section: BioBiochem
figures:
  cross:
    caption: The two rare classes come from crossovers. Together they give the map distance.
    alt: Parental chromosomes R B and r b account for 425 and 415 offspring. Recombinants R b and r B account for 78 and 82.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="8" y="16" font-weight="600" font-size="12">Parental</text>
        <rect x="8" y="26" width="60" height="20" rx="8" fill="@blueWash" stroke="@blue"/>
        <text x="38" y="40" text-anchor="middle" font-size="12">R</text>
        <rect x="68" y="26" width="60" height="20" rx="8" fill="@blueWash" stroke="@blue"/>
        <text x="98" y="40" text-anchor="middle" font-size="12">B</text>
        <rect x="8" y="54" width="60" height="20" rx="8" fill="@orangeWash" stroke="@orange"/>
        <text x="38" y="68" text-anchor="middle" font-size="12">r</text>
        <rect x="68" y="54" width="60" height="20" rx="8" fill="@orangeWash" stroke="@orange"/>
        <text x="98" y="68" text-anchor="middle" font-size="12">b</text>
        <text x="146" y="40" text-anchor="middle" font-size="12">425</text>
        <text x="146" y="68" text-anchor="middle" font-size="12">415</text>
        <text x="182" y="16" font-weight="600" font-size="12">Recombinant</text>
        <rect x="182" y="26" width="60" height="20" rx="8" fill="@blueWash" stroke="@blue"/>
        <text x="212" y="40" text-anchor="middle" font-size="12">R</text>
        <rect x="242" y="26" width="60" height="20" rx="8" fill="@orangeWash" stroke="@orange"/>
        <text x="272" y="40" text-anchor="middle" font-size="12">b</text>
        <rect x="182" y="54" width="60" height="20" rx="8" fill="@orangeWash" stroke="@orange"/>
        <text x="212" y="68" text-anchor="middle" font-size="12">r</text>
        <rect x="242" y="54" width="60" height="20" rx="8" fill="@blueWash" stroke="@blue"/>
        <text x="272" y="68" text-anchor="middle" font-size="12">B</text>
        <text x="318" y="40" text-anchor="middle" font-size="12">78</text>
        <text x="318" y="68" text-anchor="middle" font-size="12">82</text>
        <path d="M242 82L242 112M245 106L242 112L239 106" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="170" y="134" text-anchor="middle" font-weight="600" font-size="12">(78 + 82) ÷ 1,000 = 16% = 16 cM</text>
      </svg>
  tetrad:
    caption: In prophase I, nonsister chromatids of paired homologs exchange segments.
    alt: Four chromatids lie side by side. The inner two cross between the R and B loci, yielding R b and r B, while the outer two stay R B and r b.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <path d="M40 30H250" fill="none" stroke="@blue" stroke-width="5"/>
        <path d="M40 55H120L145 75" fill="none" stroke="@blue" stroke-width="5"/>
        <path d="M145 75L170 55H250" fill="none" stroke="@blue" stroke-width="5"/>
        <path d="M40 95H120L145 75L170 95H250" fill="none" stroke="@orange" stroke-width="5"/>
        <path d="M40 120H250" fill="none" stroke="@orange" stroke-width="5"/>
        <path d="M55 30V55M55 95V120" fill="none" stroke="@ink" stroke-width="4"/>
        <text x="24" y="34" text-anchor="middle" font-size="12">R</text>
        <text x="264" y="34" text-anchor="middle" font-size="12">B</text>
        <text x="24" y="59" text-anchor="middle" font-size="12">R</text>
        <text x="264" y="59" text-anchor="middle" font-size="12">B</text>
        <text x="24" y="99" text-anchor="middle" font-size="12">r</text>
        <text x="264" y="99" text-anchor="middle" font-size="12">b</text>
        <text x="24" y="124" text-anchor="middle" font-size="12">r</text>
        <text x="264" y="124" text-anchor="middle" font-size="12">b</text>
        <path d="M274 75L165 75M171 78L165 75L171 72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="280" y="79" font-size="12">Chiasma</text>
        <text x="170" y="144" text-anchor="middle" font-size="12">Crossing at the chiasma joins R to b and r to B</text>
      </svg>
  hw:
    caption: 'Areas are genotype frequencies. Heterozygotes fill two rectangles: 2 × 0.24 = 0.48.'
    alt: A square divided at allele frequencies 0.4 and 0.6 has areas 0.16 for RR, 0.24 twice for Rr and 0.36 for rr.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215">
        <text x="130" y="18" text-anchor="middle" font-size="12">R: 0.4</text>
        <text x="220" y="18" text-anchor="middle" font-size="12">r: 0.6</text>
        <text x="84" y="68" text-anchor="end" font-size="12">R: 0.4</text>
        <text x="84" y="158" text-anchor="end" font-size="12">r: 0.6</text>
        <rect x="94" y="28" width="72" height="72" rx="0" fill="@blueWash" stroke="@blue"/>
        <text x="130" y="68" text-anchor="middle" font-size="12">RR 0.16</text>
        <rect x="166" y="28" width="108" height="72" rx="0" fill="@greenWash" stroke="@green"/>
        <text x="220" y="68" text-anchor="middle" font-size="12">Rr 0.24</text>
        <rect x="94" y="100" width="72" height="108" rx="0" fill="@greenWash" stroke="@green"/>
        <text x="130" y="158" text-anchor="middle" font-size="12">Rr 0.24</text>
        <rect x="166" y="100" width="108" height="108" rx="0" fill="@orangeWash" stroke="@orange"/>
        <text x="220" y="158" text-anchor="middle" font-size="12">rr 0.36</text>
      </svg>
  drift:
    caption: Selection pushes replicate populations the same way. Drift scatters them.
    alt: Three illustrative lines under selection fall together from 0.4 to about 0.1. Two lines under drift wander above and below 0.4.
    vegaLite:
      encoding:
        x: {field: x, type: quantitative, title: Generation, scale: {domain: [0, 12], nice: false, zero: false}}
        y: {field: v, type: quantitative, title: Frequency of R, scale: {domain: [0, 0.7], nice: false, zero: false}}
      layer:
      - data: {values: [{x: [0, 4, 8, 12], v: [0.4, 0.265, 0.195, 0.085]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@blue', clip: true, interpolate: linear}
      - data: {values: [{x: [0, 4, 8, 12], v: [0.4, 0.28, 0.18, 0.1]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@blue', clip: true, interpolate: linear}
      - data: {values: [{x: [0, 4, 8, 12], v: [0.4, 0.29500000000000004, 0.16499999999999998, 0.115]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@blue', clip: true, interpolate: linear}
      - data: {values: [{x: [0, 2, 4, 6, 8, 10, 12], v: [0.4, 0.46, 0.43, 0.52, 0.49, 0.57, 0.55]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@orange', clip: true, strokeDash: [5, 4], interpolate: linear}
      - data: {values: [{x: [0, 2, 4, 6, 8, 10, 12], v: [0.4, 0.37, 0.41, 0.35, 0.39, 0.31, 0.34]}]}
        transform:
        - {flatten: [x, v]}
        mark: {type: line, color: '@orange', clip: true, strokeDash: [5, 4], interpolate: linear}
      - {data: {values: [{x: 6, v: 0.62}]}, mark: {type: text, text: Drift (small populations), color: '@orange', fontSize: 12}}
      - {data: {values: [{x: 4, v: 0.15}]}, mark: {type: text, text: Selection, color: '@blue', fontSize: 12}}
passages:
- id: bb-beetle-linkage
  body: |
    Beetles that infest stored grain are commonly controlled by fumigation. In one species, resistance to a fumigant is conferred by a dominant autosomal allele, *R*. Beetles with the genotype *rr* die at the standard dose. Because testing for resistance kills susceptible animals, researchers sought a visible marker that could be used to follow the allele in breeding experiments. They examined an autosomal gene for body color, at which the brown allele (*B*) is completely dominant to the black allele (*b*).

    In Study 1, true-breeding resistant brown beetles were crossed with susceptible black beetles. Females of the F₁ generation were then mated with susceptible black males. The researchers recorded the color of 1,000 offspring and exposed each to the fumigant (Table 1). Sons and daughters appeared in similar numbers in every class, and body color had no effect on survival to adulthood.

    | Offspring phenotype | Number |
    | --- | --: |
    | Resistant, brown | 425 |
    | Susceptible, black | 415 |
    | Resistant, black | 78 |
    | Susceptible, brown | 82 |

    **Table 1** Offspring of the F₁ females

    In Study 2, the researchers sampled a large, randomly mating population from a warehouse that had been fumigated in earlier years. The standard dose killed 36% of the sampled beetles. Genotype frequencies in the sample were consistent with Hardy–Weinberg proportions.

    In Study 3, untested beetles from the same warehouse were used to found eight sealed colonies. Each colony was maintained at about 5,000 breeding adults, with abundant food and no exposure to the fumigant. After 12 generations, the frequency of *R* had fallen to between 0.08 and 0.12 in every colony. On the basis of this result, the researchers recommended that warehouses alternate between unrelated fumigants instead of applying a single product continuously.
  questions:
  - id: bb-beetle-linkage-1
    topic: 1C
    skill: 2
    stem: What is the approximate map distance between the resistance gene and the body color gene?
    choices:
      A: 4 cM
      B: 8 cM
      C: 16 cM
      D: 84 cM
    answer: C
    explanation:
      takeaway: In a testcross, map distance in centimorgans is approximately the percentage of offspring that are recombinant.
      reasoning: |
        Each F₁ female received *R* and *B* on one chromosome and *r* and *b* on the other. Her mate contributes only recessive alleles, so each offspring’s phenotype reveals which chromosome she passed on. Resistant black and susceptible brown beetles carry new combinations produced by crossing over.

        ![](fig:cross)

        Recombination frequency = recombinants ÷ total = (78 + 82) ÷ 1,000 = 0.16.

        One percent recombination corresponds to one centimorgan, so the genes are about 16 cM apart. Unlinked genes would have given four classes of about 250 each.
      wrong:
        A: This counts one recombinant class and halves it again. Recombinant offspring already measure recombinant gametes directly.
        B: This counts only one of the two recombinant classes.
        D: This uses the parental classes. Observed recombination between two genes does not exceed 50%.
      skill: Identify the parental combinations from the cross before counting recombinants.
      evidence:
      - Table 1
      - true-breeding resistant brown beetles were crossed with susceptible black beetles
  - id: bb-beetle-linkage-2
    topic: 1C
    skill: 1
    stem: 'The resistant black offspring in Study 1 resulted from an exchange of DNA between:'
    choices:
      A: sister chromatids during prophase I.
      B: sister chromatids during prophase II.
      C: nonsister chromatids during prophase I.
      D: nonsister chromatids during prophase II.
    answer: C
    explanation:
      takeaway: Crossing over exchanges segments between nonsister chromatids of homologous chromosomes during prophase I.
      reasoning: |
        A resistant black beetle received *R* and *b* from its mother, although she carried those alleles on different homologs. They could reach the same chromosome only through a physical exchange between the homologs.

        ![](fig:tetrad)

        During prophase I of meiosis, replicated homologs pair along their lengths to form a tetrad of four chromatids. A chromatid from one homolog breaks and rejoins with a chromatid from the other at a chiasma. When the exchange falls between the two genes, it produces one *R b* chromatid and one *r B* chromatid, while the other two remain parental.
      wrong:
        A: Sister chromatids carry identical alleles, so an exchange between them creates no new combination.
        B: Crossing over is complete before meiosis II, and it involves homologs rather than sisters.
        D: By prophase II the homologs are in separate cells and cannot pair.
      skill: Connect a class of offspring to the meiotic event that produces it.
      evidence:
      - Table 1
  - id: bb-beetle-linkage-3
    topic: 1C
    skill: 2
    stem: What fraction of the beetles that survived the fumigant in Study 2 were expected to be heterozygous?
    choices:
      A: '0.25'
      B: '0.48'
      C: '0.64'
      D: '0.75'
    answer: D
    explanation:
      takeaway: Start Hardy–Weinberg problems from the recessive phenotype (q²), and change the denominator if the question asks about a subgroup.
      reasoning: |
        Only *rr* beetles die, so the 36% killed gives q² = 0.36. Then q = 0.6 and p = 1 − 0.6 = 0.4. Before exposure, the frequency of *RR* is p² = 0.16 and the frequency of *Rr* is 2pq = 2 × 0.4 × 0.6 = 0.48.

        ![](fig:hw)

        The question asks about survivors, who make up 0.16 + 0.48 = 0.64 of the sample. The heterozygous fraction among them is 0.48 ÷ 0.64 = 0.75 exactly. Most survivors thus still carry the susceptible allele.
      wrong:
        A: 'This is the fraction of survivors that are RR: 0.16 ÷ 0.64.'
        B: This is the frequency of heterozygotes before fumigation. The dead beetles must be removed from the denominator.
        C: This is the fraction of all beetles that survived, counting both RR and Rr.
      skill: Move from phenotype to allele to genotype frequencies, then condition on survival.
      evidence:
      - The standard dose killed 36% of the sampled beetles
  - id: bb-beetle-linkage-4
    topic: 1C
    skill: 2
    stem: Which explanation best accounts for the results of Study 3?
    choices:
      A: Genetic drift within each colony
      B: Natural selection within each colony
      C: A founder effect at the start of each colony
      D: Assortative mating within each colony
    answer: B
    explanation:
      takeaway: A consistent change in allele frequency across large replicate populations points to selection rather than drift.
      reasoning: |
        Allele frequencies change through selection, drift, migration, or mutation. The colonies were sealed, which excludes migration, and mutation is much too slow to take a frequency from 0.4 to about 0.1 in 12 generations.

        ![](fig:drift)

        Drift has no preferred direction and is strongest in small populations. Here, eight large populations all moved the same way by nearly the same amount. That pattern indicates selection: without the fumigant, carrying *R* reduces reproductive success. Such a fitness cost is the reason that alternating fumigants can allow susceptibility to return.
      wrong:
        A: Drift is weak in populations of 5,000 and would not move all eight colonies by the same large amount.
        C: Chance in the choice of founders would raise R in some colonies and lower it in others. All eight moved the same way.
        D: Assortative mating raises homozygosity but does not by itself change allele frequencies.
      skill: Use population size and agreement among replicates to choose between evolutionary forces.
      evidence:
      - about 5,000 breeding adults
      - between 0.08 and 0.12 in every colony
