format: 1
section: BioBiochem

figures:
  doubling:
    caption: Both curves pass through half of Vₘₐₓ at 8 mM, but the cooperative one climbs faster beyond it.
    alt: A sigmoid with n of 2 and a hyperbola with n of 1 cross at 8 millimolar. At 16 millimolar they reach 80 and 67.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 40]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate (µM/min)
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 40.2, step: 0.4, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark: {type: line, color: '@blue', clip: true}
      - data:
          values:
          - {x: 10, y: 83}
        mark: {type: text, text: n = 2, color: '@blue', fontSize: 12}
      - data:
          sequence: {start: 0, stop: 40.2, step: 0.4, as: x}
        transform:
        - {calculate: '100*pow(datum.x,1)/(pow(8,1)+pow(datum.x,1))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          values:
          - {x: 23, y: 63}
        mark: {type: text, text: n = 1, color: '@muted', fontSize: 12}
      - data:
          values:
          - {x: 16, y: 80}
        mark: {type: point, filled: true, size: 70, opacity: 1, color: '@blue'}
      - data:
          values:
          - {x: 16, y: 66.7}
        mark: {type: point, filled: true, size: 70, opacity: 1, color: '@muted'}
  early-hyperbola:
    alt: The solid curve rises at once, without a lag, and reaches half height before the dashed curve.
    vegaLite:
      height: 100
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 30]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,1)/(pow(3,1)+pow(datum.x,1))', as: y}
        mark: {type: line, color: '@blue', clip: true}
  early-sigmoid:
    alt: The solid curve is S-shaped and reaches half height before the dashed curve.
    vegaLite:
      height: 100
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 30]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,4)/(pow(4,4)+pow(datum.x,4))', as: y}
        mark: {type: line, color: '@blue', clip: true}
  late-hyperbola:
    alt: The solid curve rises at once, without a lag, and reaches half height after the dashed curve.
    vegaLite:
      height: 100
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 30]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,1)/(pow(20,1)+pow(datum.x,1))', as: y}
        mark: {type: line, color: '@blue', clip: true}
  late-sigmoid:
    alt: The solid curve is S-shaped and reaches half height after the dashed curve.
    vegaLite:
      height: 100
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 30]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          sequence: {start: 0, stop: 30.15, step: 0.3, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2.9)/(pow(24,2.9)+pow(datum.x,2.9))', as: y}
        mark: {type: line, color: '@blue', clip: true}
  effectors:
    caption: The effectors move the curve sideways and change its shape, but all three curves approach the same maximum.
    alt: Valine gives a hyperbola to the left of the control sigmoid. Isoleucine gives a sigmoid far to the right.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Threonine (mM)
          scale:
            domain: [0, 40]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Rate (µM/min)
          scale:
            domain: [0, 100]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 40.2, step: 0.4, as: x}
        transform:
        - {calculate: '100*pow(datum.x,1)/(pow(3,1)+pow(datum.x,1))', as: y}
        mark: {type: line, color: '@green', clip: true}
      - data:
          values:
          - {x: 7, y: 87}
        mark: {type: text, text: + Val, color: '@green', fontSize: 12}
      - data:
          sequence: {start: 0, stop: 40.2, step: 0.4, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2)/(pow(8,2)+pow(datum.x,2))', as: y}
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [5, 4]
      - data:
          values:
          - {x: 16, y: 56}
        mark: {type: text, text: No effector, color: '@muted', fontSize: 12}
      - data:
          sequence: {start: 0, stop: 40.2, step: 0.4, as: x}
        transform:
        - {calculate: '100*pow(datum.x,2.9)/(pow(24,2.9)+pow(datum.x,2.9))', as: y}
        mark: {type: line, color: '@orange', clip: true}
      - data:
          values:
          - {x: 27, y: 42}
        mark: {type: text, text: + Ile, color: '@orange', fontSize: 12}
  loop:
    caption: The end product normally slows the first committed step. L352Q cuts this loop.
    alt: Threonine passes through TD to alpha-ketobutyrate and on to isoleucine, which inhibits TD in the wild type only.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        t [label="Threonine"]; e [label="TD" fillcolor="@greenWash"]; k [label="α-Ketobutyrate"]; i [label="Isoleucine" fillcolor="@orangeWash"]
        t -> e -> k; k -> i [label=" 4 steps"]; i -> e [arrowhead=nonetee color="@red" label=" inhibits\n wild type only" constraint=false]
      }
  residues:
    caption: L and Q are similar in size but differ in polarity. F and E are shown for comparison.
    alt: Structures of leucine, glutamine, phenylalanine and glutamic acid.
    smiles:
    - {smiles: 'CC(C)C[C@H](N)C(=O)O', label: Leucine (L)}
    - {smiles: 'NC(=O)CC[C@H](N)C(=O)O', label: Glutamine (Q)}
    - {smiles: 'c1ccccc1C[C@H](N)C(=O)O', label: Phenylalanine (F)}
    - {smiles: 'OC(=O)CC[C@H](N)C(=O)O', label: Glutamic acid (E)}
  dialysis:
    caption: Free ligand equalizes across the membrane, so any excess on the enzyme side is bound ligand.
    alt: Two chambers each hold four free isoleucine molecules. The chamber with the enzyme holds four more, bound to its subunits.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
        <rect x="10" y="26" width="320" height="110" rx="4" fill="@grayWash" stroke="@muted"/>
        <path d="M170 26V136" fill="none" stroke="@ink" stroke-width="1.5" stroke-dasharray="4 3"/>
        <text x="90" y="17" text-anchor="middle" font-size="12">Enzyme side</text>
        <text x="250" y="17" text-anchor="middle" font-size="12">Buffer side</text>
        <circle cx="77" cy="68" r="14" fill="@blueWash" stroke="@blue"/>
        <circle cx="65" cy="56" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="77" cy="94" r="14" fill="@blueWash" stroke="@blue"/>
        <circle cx="65" cy="106" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="103" cy="68" r="14" fill="@blueWash" stroke="@blue"/>
        <circle cx="115" cy="56" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="103" cy="94" r="14" fill="@blueWash" stroke="@blue"/>
        <circle cx="115" cy="106" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="28" cy="48" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="30" cy="115" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="150" cy="50" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="148" cy="112" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="200" cy="60" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="240" cy="112" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="275" cy="50" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="305" cy="100" r="5" fill="@orange" stroke="@orange"/>
        <circle cx="115" cy="152" r="5" fill="@orange" stroke="@orange"/>
        <text x="126" y="156" text-anchor="start" font-size="12">Labeled isoleucine</text>
      </svg>

passages:
- id: bb-feedback-enzyme
  body: |
    Bacteria make isoleucine from threonine in five steps. The first, which commits threonine to the pathway, is catalyzed by threonine deaminase (TD). The enzyme has four identical subunits, each with a catalytic domain and a separate regulatory domain. Later enzymes of the pathway are shared with the synthesis of valine, so the cell must balance the flow of material toward the two products.

    Researchers hoping to improve the industrial production of amino acids purified TD from a soil bacterium. They measured its initial rate, *v*, over a range of threonine concentrations, [S], and fitted the results to the Hill equation:

    $$v = \frac{V_\text{max}[\text{S}]^n}{K^n + [\text{S}]^n}$$

    Here *K* is the substrate concentration that gives half of the maximum rate, and *n* is the Hill coefficient, a measure of interaction among the active sites. The measurements were repeated in the presence of a fixed concentration of isoleucine or valine. Neither of these amino acids was consumed during the assay.

    The researchers also screened randomly mutated copies of the gene and selected one variant, L352Q, for further study. The altered residue lies in the regulatory domain. The variant assembled into tetramers, was as stable as the wild type, and was present in cells at the same concentration. All assays contained equal amounts of enzyme and were run in triplicate at pH 8.0 and 30°C. Fitted values varied by less than 5% among replicates (Table 1).

    | Enzyme and addition | *K* (mM) | *n* | Vₘₐₓ (µM/min) |
    | --- | --: | --: | --: |
    | Wild type | 8 | 2.0 | 100 |
    | Wild type + Ile | 24 | 2.9 | 100 |
    | Wild type + Val | 3 | 1.0 | 100 |
    | L352Q | 8 | 2.0 | 98 |
    | L352Q + Ile | 8 | 2.0 | 99 |

    **Table 1** Fitted constants for threonine deaminase

    In growing wild-type cells, the concentration of threonine is well below *K*, and TD limits the rate of the whole pathway.
  questions:
  - id: bb-feedback-enzyme-1
    topic: 1A
    skill: 2
    stem: With no other amino acid added, what is the initial rate of wild-type TD at 16 mM threonine?
    choices:
      A: 20 µM/min
      B: 50 µM/min
      C: 67 µM/min
      D: 80 µM/min
    answer: D
    explanation:
      takeaway: Near its half-saturation point, a cooperative enzyme responds more sharply to substrate than a Michaelis–Menten enzyme does.
      reasoning: |
        The first row of Table 1 gives *K* = 8 mM, *n* = 2, and Vₘₐₓ = 100 µM/min. Substituting into the Hill equation, *v* = 100 µM/min × 16² ÷ (8² + 16²) = 100 µM/min × 256 ÷ 320, which is exactly 80 µM/min.

        ![](fig:doubling)

        An enzyme with independent sites would reach only two-thirds of its maximum at twice its half-saturating concentration. TD does better because substrate bound at one site makes the remaining sites bind more readily. A Hill coefficient above 1 is the sign of this positive cooperativity.
      wrong:
        A: This puts *K*² in the numerator, giving the unused fraction of the enzyme’s capacity.
        B: This is the rate at 8 mM, where the substrate concentration equals *K*.
        C: This leaves out the exponent and treats TD as a Michaelis–Menten enzyme.
      skill: Choose the matching row of constants and substitute into the model given.
      evidence:
      - Table 1
  - id: bb-feedback-enzyme-2
    topic: 1A
    skill: 4
    stem: Which graph best shows the rate of wild-type TD with valine (solid) and with no addition (dashed)?
    choices:
      A: '![](fig:early-sigmoid)'
      B: '![](fig:early-hyperbola)'
      C: '![](fig:late-sigmoid)'
      D: '![](fig:late-hyperbola)'
    answer: B
    explanation:
      takeaway: The half-saturating concentration sets a rate curve’s position, and the Hill coefficient sets its shape.
      reasoning: |
        Valine changes two constants. It lowers *K* from 8 mM to 3 mM, so the enzyme reaches half of its maximum rate at a lower threonine concentration and the midpoint moves left. It also lowers *n* to 1, which turns the Hill equation into the Michaelis–Menten equation, a hyperbola.

        ![](fig:effectors)

        Both changes are expected of an allosteric activator. If valine has already shifted the subunits into their high-affinity form, the first threonine to bind has nothing left to switch on, and cooperativity disappears.
      wrong:
        A: The shift is in the right direction, but an S shape requires a Hill coefficient above 1.
        C: This is the effect of isoleucine, which raises both *K* and *n*.
        D: The shape is right, but a smaller *K* means that less substrate is needed, not more.
      skill: Translate each fitted constant into one visible feature of a graph.
      evidence:
      - Table 1
  - id: bb-feedback-enzyme-3
    topic: 1A
    skill: 2
    stem: 'Wild-type and L352Q cells are growing without added amino acids. If isoleucine is added and enters the cells, the rate at which TD consumes threonine will immediately:'
    choices:
      A: fall in the wild-type strain only.
      B: fall in both strains.
      C: stay the same in both strains.
      D: fall in the L352Q strain only.
    answer: A
    explanation:
      takeaway: An inhibitor that raises the half-saturating concentration slows an enzyme whenever substrate is scarce, even if Vₘₐₓ is unchanged.
      reasoning: |
        Isoleucine raises *K* for the wild-type enzyme from 8 mM to 24 mM. Because cells hold threonine well below these values, the enzyme works on the low part of its curve, where a shift to the right sharply reduces the rate. This is feedback inhibition: a plentiful end product shuts down its own synthesis.

        ![](fig:loop)

        The constants of L352Q are the same with and without isoleucine. Those cells keep committing threonine to the pathway however much product is present, which is useful for industrial production.
      wrong:
        B: This assumes that the variant is still inhibited, but isoleucine changes none of its constants.
        C: An unchanged Vₘₐₓ protects the rate only at saturation. Cellular threonine is well below *K*.
        D: This reverses the strains. It is the wild-type enzyme whose *K* triples.
      skill: Apply constants measured in a tube at the substrate concentration found in the cell.
      evidence:
      - Table 1
      - the concentration of threonine is well below
  - id: bb-feedback-enzyme-4
    topic: 1A
    skill: 1
    stem: 'The substitution in the TD variant replaces:'
    choices:
      A: an aliphatic side chain with a neutral polar one.
      B: an aliphatic side chain with an acidic one.
      C: an aromatic side chain with a neutral polar one.
      D: an aromatic side chain with an acidic one.
    answer: A
    explanation:
      takeaway: A variant’s name lists the original residue, its position, and the replacement. L is leucine and Q is glutamine.
      reasoning: |
        L352Q means that the leucine normally at position 352 has been replaced by glutamine. Leucine has a branched hydrocarbon side chain with no ring, so it is aliphatic and nonpolar. Glutamine ends in an amide group, which forms hydrogen bonds but neither gains nor loses a proton at cellular pH.

        ![](fig:residues)

        The substitution therefore adds polarity without adding charge. Such a change can disturb a hydrophobic pocket or a contact between domains while leaving the overall fold of the protein intact, as seen here.
      wrong:
        B: The acidic residue glutamate is E. Q is its amide, glutamine.
        C: Glutamine is neutral and polar, but L is leucine, which has no ring.
        D: This would describe a change such as F to E. Leucine has no ring, and glutamine is not an acid.
      skill: Decode the one-letter names and classify each side chain.
      evidence:
      - selected one variant, L352Q, for further study
  - id: bb-feedback-enzyme-5
    topic: 1A
    skill: 3
    stem: L352Q is placed on one side of a membrane that only small molecules can cross, and one radiolabeled amino acid is allowed to reach equilibrium. Which result would show that the variant can bind the allosteric inhibitor of wild-type TD?
    choices:
      A: Labeled isoleucine is more concentrated on the enzyme side.
      B: Labeled isoleucine is equally concentrated on the two sides.
      C: Labeled valine is more concentrated on the enzyme side.
      D: Labeled valine is equally concentrated on the two sides.
    answer: A
    explanation:
      takeaway: An activity assay cannot separate failure to bind an effector from failure to respond. That takes a direct measurement of binding.
      reasoning: |
        Table 1 identifies isoleucine as the inhibitor and shows that the variant ignores it. Either the regulatory site no longer binds isoleucine, or binding no longer changes the active sites. The two explanations predict the same kinetics but different amounts of bound ligand.

        ![](fig:dialysis)

        Free isoleucine crosses the membrane until its concentration is equal on both sides. Molecules held by the enzyme cannot cross, so they add to the total on that side. An excess of label there shows that binding survives and that the defect lies in passing on the signal.
      wrong:
        B: This would support the rival explanation, that the variant no longer binds the inhibitor.
        C: Valine lowers *K*, so it is the activator. Its binding does not establish that the inhibitor binds.
        D: This would show loss of activator binding and leave the question about the inhibitor open.
      skill: Find the observation on which two explanations of the same result disagree.
      evidence:
      - Table 1
      - The altered residue lies in the regulatory domain
