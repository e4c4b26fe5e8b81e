format: 1
section: BioBiochem

figures:
  complement:
    caption: Two recessive mutants give normal offspring only when each supplies the gene that the other lacks.
    alt: A hybrid with both mutations in one gene has no working copy and is white. A hybrid with mutations in different genes has a working copy of each and is purple.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="85" y="14" text-anchor="middle" font-size="12">Line 1 × line 3</text>
        <text x="54" y="38" text-anchor="middle" font-size="12" fill="@muted">Gene A</text>
        <text x="116" y="38" text-anchor="middle" font-size="12" fill="@muted">Gene B</text>
        <path d="M15 57h140" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="29" y="46" width="50" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <text x="54" y="61" text-anchor="middle" font-size="12">mutant</text>
        <rect x="91" y="46" width="50" height="22" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="116" y="61" text-anchor="middle" font-size="12">works</text>
        <path d="M15 87h140" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="29" y="76" width="50" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <text x="54" y="91" text-anchor="middle" font-size="12">mutant</text>
        <rect x="91" y="76" width="50" height="22" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="116" y="91" text-anchor="middle" font-size="12">works</text>
        <path d="M85 104L85 124M88 118L85 124L82 118" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="45" y="128" width="80" height="26" rx="4" fill="@paper" stroke="@muted"/>
        <text x="85" y="145" text-anchor="middle" font-size="12">White</text>
        <text x="255" y="14" text-anchor="middle" font-size="12">Line 1 × line 2</text>
        <text x="224" y="38" text-anchor="middle" font-size="12" fill="@muted">Gene A</text>
        <text x="286" y="38" text-anchor="middle" font-size="12" fill="@muted">Gene B</text>
        <path d="M185 57h140" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="199" y="46" width="50" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <text x="224" y="61" text-anchor="middle" font-size="12">mutant</text>
        <rect x="261" y="46" width="50" height="22" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="286" y="61" text-anchor="middle" font-size="12">works</text>
        <path d="M185 87h140" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="199" y="76" width="50" height="22" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="224" y="91" text-anchor="middle" font-size="12">works</text>
        <rect x="261" y="76" width="50" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <text x="286" y="91" text-anchor="middle" font-size="12">mutant</text>
        <path d="M255 104L255 124M258 118L255 124L252 118" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="215" y="128" width="80" height="26" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="255" y="145" text-anchor="middle" font-size="12">Purple</text>
      </svg>
  testcross:
    caption: Without A, no colored compound is made, so the genotype at R makes no difference.
    alt: 'Four equally likely offspring: Aa Rr is purple, Aa rr is red, and both aa Rr and aa rr are white.'
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140">
        <rect x="8" y="20" width="80" height="28" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="48" y="38" text-anchor="middle" font-size="12">Colorless</text>
        <path d="M92 34L126 34M120 31L126 34L120 37" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="109" y="24" text-anchor="middle" font-size="12">A</text>
        <rect x="130" y="20" width="80" height="28" rx="4" fill="@redWash" stroke="@red"/>
        <text x="170" y="38" text-anchor="middle" font-size="12">Red</text>
        <path d="M214 34L248 34M242 31L248 34L242 37" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="231" y="24" text-anchor="middle" font-size="12">R</text>
        <rect x="252" y="20" width="80" height="28" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="292" y="38" text-anchor="middle" font-size="12">Purple</text>
        <text x="46" y="80" text-anchor="middle" font-size="12">Aa Rr</text>
        <rect x="8" y="88" width="76" height="28" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="46" y="106" text-anchor="middle" font-size="12">Purple</text>
        <text x="46" y="133" text-anchor="middle" font-size="12">1/4</text>
        <text x="129" y="80" text-anchor="middle" font-size="12">Aa rr</text>
        <rect x="91" y="88" width="76" height="28" rx="4" fill="@redWash" stroke="@red"/>
        <text x="129" y="106" text-anchor="middle" font-size="12">Red</text>
        <text x="129" y="133" text-anchor="middle" font-size="12">1/4</text>
        <text x="212" y="80" text-anchor="middle" font-size="12">aa Rr</text>
        <rect x="174" y="88" width="76" height="28" rx="4" fill="@paper" stroke="@muted"/>
        <text x="212" y="106" text-anchor="middle" font-size="12">White</text>
        <text x="212" y="133" text-anchor="middle" font-size="12">1/4</text>
        <text x="295" y="80" text-anchor="middle" font-size="12">aa rr</text>
        <rect x="257" y="88" width="76" height="28" rx="4" fill="@paper" stroke="@muted"/>
        <text x="295" y="106" text-anchor="middle" font-size="12">White</text>
        <text x="295" y="133" text-anchor="middle" font-size="12">1/4</text>
      </svg>
  square:
    caption: Of the three red cells in the F₂ square, only AA rr is homozygous at both genes.
    alt: A sixteen-cell Punnett square with nine purple, three red and four white cells. The red cells are one AA rr and two Aa rr.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185">
        <text x="76" y="14" text-anchor="middle" font-size="12">AR</text>
        <text x="22" y="41" text-anchor="middle" font-size="12">AR</text>
        <text x="148" y="14" text-anchor="middle" font-size="12">Ar</text>
        <text x="22" y="73" text-anchor="middle" font-size="12">Ar</text>
        <text x="220" y="14" text-anchor="middle" font-size="12">aR</text>
        <text x="22" y="105" text-anchor="middle" font-size="12">aR</text>
        <text x="292" y="14" text-anchor="middle" font-size="12">ar</text>
        <text x="22" y="137" text-anchor="middle" font-size="12">ar</text>
        <rect x="42" y="22" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="76.5" y="40.5" text-anchor="middle" font-size="12">AA RR</text>
        <rect x="114" y="22" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="148.5" y="40.5" text-anchor="middle" font-size="12">AA Rr</text>
        <rect x="186" y="22" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="220.5" y="40.5" text-anchor="middle" font-size="12">Aa RR</text>
        <rect x="258" y="22" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="292.5" y="40.5" text-anchor="middle" font-size="12">Aa Rr</text>
        <rect x="42" y="54" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="76.5" y="72.5" text-anchor="middle" font-size="12">AA Rr</text>
        <rect x="114" y="54" width="69" height="29" rx="4" fill="@redWash" stroke="@red"/>
        <text x="148.5" y="72.5" text-anchor="middle" font-size="12">AA rr</text>
        <rect x="186" y="54" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="220.5" y="72.5" text-anchor="middle" font-size="12">Aa Rr</text>
        <rect x="258" y="54" width="69" height="29" rx="4" fill="@redWash" stroke="@red"/>
        <text x="292.5" y="72.5" text-anchor="middle" font-size="12">Aa rr</text>
        <rect x="42" y="86" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="76.5" y="104.5" text-anchor="middle" font-size="12">Aa RR</text>
        <rect x="114" y="86" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="148.5" y="104.5" text-anchor="middle" font-size="12">Aa Rr</text>
        <rect x="186" y="86" width="69" height="29" rx="4" fill="@paper" stroke="@muted"/>
        <text x="220.5" y="104.5" text-anchor="middle" font-size="12">aa RR</text>
        <rect x="258" y="86" width="69" height="29" rx="4" fill="@paper" stroke="@muted"/>
        <text x="292.5" y="104.5" text-anchor="middle" font-size="12">aa Rr</text>
        <rect x="42" y="118" width="69" height="29" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="76.5" y="136.5" text-anchor="middle" font-size="12">Aa Rr</text>
        <rect x="114" y="118" width="69" height="29" rx="4" fill="@redWash" stroke="@red"/>
        <text x="148.5" y="136.5" text-anchor="middle" font-size="12">Aa rr</text>
        <rect x="186" y="118" width="69" height="29" rx="4" fill="@paper" stroke="@muted"/>
        <text x="220.5" y="136.5" text-anchor="middle" font-size="12">aa Rr</text>
        <rect x="258" y="118" width="69" height="29" rx="4" fill="@paper" stroke="@muted"/>
        <text x="292.5" y="136.5" text-anchor="middle" font-size="12">aa rr</text>
        <path d="M114 54h69v29h-69z" fill="none" stroke="@ink" stroke-width="2.5"/>
        <rect x="42" y="160" width="90" height="20" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="87" y="174" text-anchor="middle" font-size="12">9 purple</text>
        <rect x="140" y="160" width="90" height="20" rx="4" fill="@redWash" stroke="@red"/>
        <text x="185" y="174" text-anchor="middle" font-size="12">3 red</text>
        <rect x="238" y="160" width="90" height="20" rx="4" fill="@paper" stroke="@muted"/>
        <text x="283" y="174" text-anchor="middle" font-size="12">4 white</text>
      </svg>
  chi:
    caption: With two degrees of freedom, only a statistic above 5.99 is rare enough to reject the model.
    alt: The p value falls as chi-square rises. The observed 0.08 has p of 0.96, and the critical value 5.99 has p of 0.05.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Chi-square statistic
          scale:
            domain: [0, 8]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: p value
          scale:
            domain: [0, 1]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 8.04, step: 0.08, as: x}
        transform:
        - {calculate: exp(-datum.x/2), as: y}
        mark: {type: line, color: '@blue', clip: true}
      - data:
          values:
          - {x: 0.08, y: 0.96}
        mark: {type: point, filled: true, size: 70, opacity: 1, color: '@green'}
      - data:
          values:
          - {x: 1.9, y: 0.93}
        mark: {type: text, text: 'Observed: 0.08', color: '@green', fontSize: 12}
      - data:
          values:
          - {x: 5.99, y: 0.05}
        mark: {type: point, filled: true, size: 70, opacity: 1, color: '@red'}
      - data:
          values:
          - {x: 6, y: 0.16}
        mark: {type: text, text: 'Critical: 5.99', color: '@red', fontSize: 12}

passages:
- id: bb-petal-pigments
  body: |
    The petals of a wild annual plant are purple because their cells accumulate a pigment in the central vacuole. The pigment is made from a colorless precursor by a linear series of enzymatic reactions. Only the last intermediate in the series, which is red, and the purple end product absorb visible light. The plant is diploid and can either pollinate itself or be crossed by hand.

    Researchers collected seeds from unusual plants in several isolated meadows and established four true-breeding lines. Lines 1, 2, and 3 had white flowers, and line 4 had red flowers. When each line was crossed with a true-breeding purple plant, all of the offspring were purple. Self-pollination of those offspring gave purple and mutant plants in a ratio close to 3:1, indicating that each line differs from the wild type at a single gene.

    The researchers next crossed the mutant lines with one another. They removed the anthers from each seed parent before its pollen matured and covered the flowers to exclude insects. At least 40 offspring were raised from each cross, and all offspring of a given cross had the same color (Table 1). Reversing the sexes of the parents did not change any result.

    | Cross | F₁ flower color |
    | --- | --- |
    | Line 1 × line 2 | Purple |
    | Line 1 × line 3 | White |
    | Line 1 × line 4 | Purple |
    | Line 2 × line 3 | Purple |
    | Line 2 × line 4 | Purple |
    | Line 3 × line 4 | Purple |

    **Table 1** Crosses between the mutant lines

    Finally, F₁ plants from the cross of line 1 with line 4 were allowed to pollinate themselves. Of 320 F₂ plants, 181 were purple, 58 were red, and 81 were white. Nearly all seeds germinated and survived to flower. The researchers proposed that the two genes assort independently and that the enzyme missing from line 1 acts earlier in the pathway than the enzyme missing from line 4.
  questions:
  - id: bb-petal-pigments-1
    topic: 1C
    skill: 2
    stem: The mutations in the four lines lie in how many different genes?
    choices:
      A: One
      B: Two
      C: Three
      D: Four
    answer: C
    explanation:
      takeaway: Recessive mutations that give a mutant hybrid are in the same gene. Those that give a wild-type hybrid are in different genes.
      reasoning: |
        Each line is homozygous for one recessive defect. When two lines have defects in different genes, each parent supplies a working copy of the gene that the other lacks, and the hybrid makes purple pigment. When both defects are in the same gene, the hybrid has no working copy.

        ![](fig:complement)

        Only the cross of line 1 with line 3 fails to restore purple, so those lines share one gene. Lines 2 and 4 complement that pair and each other, adding two more genes for a total of three.
      wrong:
        A: If all four were alleles of one gene, no cross between the lines would restore purple.
        B: This assigns one gene to each mutant color, but white lines 1 and 2 complement each other.
        D: This assigns one gene to each line, but lines 1 and 3 fail to complement.
      skill: Group the lines that fail to complement, then count the groups.
      evidence:
      - Table 1
  - id: bb-petal-pigments-2
    topic: 1C
    skill: 2
    stem: An F₁ plant from the cross of lines 1 and 4 is crossed with a plant homozygous for both mutations. According to the researchers’ proposal, what fraction of the offspring will be white?
    choices:
      A: 1/16
      B: 3/16
      C: 1/4
      D: 1/2
    answer: D
    explanation:
      takeaway: A block early in a pathway hides the genotype at later steps, a relationship called epistasis.
      reasoning: |
        Let *A* be the working allele of the gene altered in line 1, and *R* that of the gene altered in line 4. The cross is *Aa Rr* × *aa rr*. With independent assortment, it gives four genotypes in equal numbers.

        ![](fig:testcross)

        Plants with *Aa Rr* complete the pathway and are purple. Plants with *Aa rr* stop at the red intermediate. Both *aa Rr* and *aa rr* stop before any colored compound forms, so the white fraction is 1/4 + 1/4 = 1/2.
      wrong:
        A: This is the frequency of double homozygotes after self-pollination, which is a different cross.
        B: This is the frequency of one single-mutant class after self-pollination.
        C: This counts only one of the two genotypes that lack the earlier enzyme.
      skill: List the genotypes first, then use the pathway to assign each a color.
      evidence:
      - the enzyme missing from line 1 acts earlier in the pathway
  - id: bb-petal-pigments-3
    topic: 1C
    skill: 2
    stem: What fraction of the red F₂ plants are expected to produce only red offspring when self-pollinated?
    choices:
      A: 1/3
      B: 1/2
      C: 2/3
      D: 3/4
    answer: A
    explanation:
      takeaway: Among F₂ individuals that show a dominant trait, one-third are homozygous for it.
      reasoning: |
        Let *A* and *R* be the working alleles of the genes altered in lines 1 and 4. A red plant must have at least one *A* to make the red intermediate, and it must be *rr* so that the intermediate is not converted. Such plants make up 3/16 of the F₂: 1/16 are *AA rr* and 2/16 are *Aa rr*.

        ![](fig:square)

        Only *AA rr* plants breed true, because one-quarter of the offspring of *Aa rr* plants are white. The fraction is (1/16) ÷ (3/16) = 1/3.
      wrong:
        B: The red plants have two genotypes, but the heterozygous one is twice as common.
        C: This is the fraction that are heterozygous and will produce some white offspring.
        D: This is the fraction of red offspring from one heterozygous red plant.
      skill: Restrict the denominator to the phenotype named in the question.
      evidence:
      - 58 were red
      - the two genes assort independently
  - id: bb-petal-pigments-4
    topic: 1C
    skill: 4
    stem: 'A chi-square test of the F₂ counts against the researchers’ proposal gives χ² = 0.08. Critical values at the 0.05 level are 5.99 for two degrees of freedom and 7.81 for three. The researchers should compare their result with:'
    choices:
      A: 5.99 and retain the proposal.
      B: 5.99 and reject the proposal.
      C: 7.81 and retain the proposal.
      D: 7.81 and reject the proposal.
    answer: A
    explanation:
      takeaway: A goodness-of-fit test has one fewer degree of freedom than it has classes, and a small statistic means that the data fit the model.
      reasoning: |
        The proposal predicts purple, red, and white plants in a ratio of 9:3:4, or 180, 60, and 80 out of 320. There are three observable classes. Once two counts are known the third is fixed, so there are 3 − 1 = 2 degrees of freedom.

        ![](fig:chi)

        The statistic measures how far the counts depart from the prediction. At 0.08, it is far below 5.99, so chance easily explains the differences. The proposal is retained, although a good fit does not prove that it is the only possible model.
      wrong:
        B: The critical value is right, but rejection requires a statistic larger than it.
        C: Three degrees of freedom suit the four classes of a 9:3:3:1 ratio. Only three colors were counted here.
        D: This uses the number of classes without subtracting one, and it reverses the decision rule.
      skill: Count the observed classes, then apply the decision rule in the right direction.
      evidence:
      - 181 were purple, 58 were red, and 81 were white
