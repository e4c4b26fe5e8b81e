format: 1
section: ChemPhys
figures:
  route:
    caption: Figure 1 The Strecker synthesis, with all compounds shown uncharged
    alt: An aldehyde reacts with ammonia to form an imine, then with cyanide to form an aminonitrile, which hot aqueous acid converts to an amino acid.
    dot: |
      digraph {
      a [label="R–CHO"]; b [label="R–CH=NH"]; c [label="R–CH(NH₂)–CN"]; d [label="R–CH(NH₂)–COOH"]
      a -> b [label="  Step 1: ammonia"]; b -> c [label="  Step 2: cyanide"]; c -> d [label="  Step 3: H₃O⁺, heat"]
      }
  aldehyde-a:
    alt: A four-carbon aldehyde with a methyl group on carbon 3.
    smiles: CC(C)CC=O
  aldehyde-b:
    alt: A three-carbon aldehyde with a methyl group on carbon 2.
    smiles: CC(C)C=O
  aldehyde-c:
    alt: A four-carbon aldehyde with a methyl group on carbon 2.
    smiles: CCC(C)C=O
  aldehyde-d:
    alt: An unbranched four-carbon aldehyde.
    smiles: CCCC=O
  valine:
    caption: The branched group is carried through unchanged while the carbonyl carbon gains a nitrogen and one more carbon.
    alt: Structures of 2-methylpropanal, its imine, its aminonitrile and valine.
    smiles:
    - smiles: CC(C)C=O
      label: 1. Aldehyde
    - smiles: CC(C)C=N
      label: 2. Imine
    - smiles: CC(C)C(N)C#N
      label: 3. Aminonitrile
    - smiles: CC(C)C(N)C(=O)O
      label: 4. Valine
  labels:
    caption: The two atoms of cyanide part company during hydrolysis.
    alt: The labeled aminonitrile gives an amino acid with carbon-13 in its carboxyl group and an ammonium ion containing nitrogen-15.
    dot: |
      digraph {
      a [label="R–CH(NH₂)–¹³C¹⁵N"]; b [label="R–CH(NH₂)–¹³COOH", fillcolor="@greenWash"]; c [label="¹⁵NH₄⁺", fillcolor="@orangeWash"]
      a -> b [label=" carbon stays  "]; a -> c [label="  nitrogen leaves"]
      }
  isomers:
    caption: Each row is a pair of enantiomers. Compounds in different rows are diastereomers.
    alt: 'Four stereoisomers of isoleucine: 2S,3S and 2R,3R, then 2S,3R and 2R,3S.'
    smiles:
    - smiles: CC[C@H](C)[C@@H](C(=O)O)N
      label: 2S,3S
    - smiles: CC[C@@H](C)[C@H](C(=O)O)N
      label: 2R,3R
    - smiles: CC[C@@H](C)[C@@H](C(=O)O)N
      label: 2S,3R
    - smiles: CC[C@H](C)[C@H](C(=O)O)N
      label: 2R,3S
  charge:
    caption: The net charge of ornithine crosses zero midway between its two highest pKₐ values.
    alt: Net charge falls from plus 2 to a long plateau at plus 1, crosses zero at pH 9.8 and ends at minus 1.
    vegaLite:
      data: {sequence: {start: 0, stop: 14.05, step: 0.1, as: x}}
      transform:
      - {calculate: '1/(1+pow(10,datum.x-2))+1/(1+pow(10,datum.x-8.8))+1/(1+pow(10,datum.x-10.8))-1', as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: pH, scale: {domain: [0, 14], nice: false}, axis: {values: [0, 2, 4, 6, 8, 10, 12, 14], grid: true}}
        y: {field: value, type: quantitative, title: Average net charge}
  missing:
    caption: The share of the second aldehyde that was neither converted to product nor recovered.
    alt: The share unaccounted for is 62 percent at pH 5, 4 percent at pH 9 and 45 percent at pH 12.
    vegaLite:
      data:
        values:
          - { x: pH 5, y: 62, label: "62" }
          - { x: pH 9, y: 4, label: "4" }
          - { x: pH 12, y: 45, label: "45" }
      encoding:
        x: { field: x, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        y: { field: y, type: quantitative, title: Unaccounted for (%), scale: { domain: [ 0, 70 ] } }
      layer:
        - { mark: bar }
        - { mark: { type: text, dy: -9 }, encoding: { text: { field: label } } }
passages:
- id: cp-strecker
  body: |
    Amino acids labeled with the stable isotopes ¹³C and ¹⁵N are used to measure how quickly patients build and break down protein. One route to them is the Strecker synthesis, which assembles an α-amino acid from an aldehyde, ammonia and cyanide. Because the last two reagents are available in labeled form, an isotope can be placed at a chosen position.

    In Step 1, the aldehyde condenses with ammonia to form an imine. In Step 2, cyanide adds to the carbon of the protonated imine, giving an α-aminonitrile. Both steps take place in the same flask. In Step 3, the aminonitrile is isolated and heated in aqueous acid, which hydrolyzes the nitrile group (Figure 1). No chiral reagent or catalyst is used.

    ![](fig:route)

    Before using the costly labeled reagents, chemists optimized the preparation of valine, whose side chain is –CH(CH₃)₂. They stirred the appropriate aldehyde with NH₄Cl and KCN for one hour at 25°C in sealed vessels, each held at a different pH. The pKₐ of NH₄⁺ is 9.3. They then measured the percentage of the aldehyde that had been converted to the aminonitrile and the percentage that could be recovered (Table 1). The recovery procedure also released any aldehyde that had combined reversibly with water or cyanide.

    | pH | Aminonitrile (%) | Aldehyde recovered (%) |
    | --: | --: | --: |
    | 5 | 1 | 98 |
    | 7 | 18 | 80 |
    | 9 | 82 | 14 |
    | 12 | 45 | 10 |

    **Table 1** Outcome of Steps 1 and 2 after one hour

    The chemists adopted pH 9 for later work. By changing the aldehyde, and protecting reactive side chains where necessary, they went on to prepare several other amino acids.
  questions:
  - id: cp-strecker-1
    topic: 5D
    skill: 2
    stem: Which aldehyde did the chemists use to obtain the data in Table 1?
    choices:
      A: '![](fig:aldehyde-a)'
      B: '![](fig:aldehyde-b)'
      C: '![](fig:aldehyde-c)'
      D: '![](fig:aldehyde-d)'
    answer: B
    explanation:
      takeaway: In the Strecker synthesis, the aldehyde's carbonyl carbon becomes the **α carbon**, and the group attached to it becomes the side chain.
      reasoning: |
        Follow the R group through Figure 1. It begins attached to –CHO and ends attached to the α carbon of the amino acid, without being changed. The aldehyde needed for any amino acid is therefore its side chain joined directly to –CHO.

        The side chain of valine is –CH(CH₃)₂, so the aldehyde is (CH₃)₂CH–CHO, or **2-methylpropanal**.

        ![](fig:valine)

        Counting carbons confirms this. Valine has five, and cyanide supplies one of them, so the aldehyde must have four. It must also contain the branch, since none of the steps creates one in the side chain.
      wrong:
        A: This already has all five carbons of valine. Cyanide adds a sixth, giving leucine.
        C: This branches at the right position but has an extra carbon, and would give isoleucine.
        D: This has the right number of carbons, but the synthesis does not rearrange them, so the side chain would be unbranched.
      skill: Work backward from the product, removing the atoms that the other reagents supply.
      evidence:
      - Figure 1
      - valine, whose side chain is –CH(CH₃)₂
  - id: cp-strecker-2
    topic: 5D
    skill: 2
    stem: 'Valine is prepared with unlabeled NH₄Cl and with cyanide in which both atoms are labeled, ¹³C¹⁵N⁻. The product will contain:'
    choices:
      A: ¹³C at the α carbon, and no ¹⁵N label.
      B: ¹³C at the α carbon, and ¹⁵N in the amino group.
      C: ¹³C in the carboxyl group, and no ¹⁵N label.
      D: ¹³C in the carboxyl group, and ¹⁵N in the amino group.
    answer: C
    explanation:
      takeaway: Hydrolysis of a nitrile **keeps its carbon** as a carboxyl group and releases its nitrogen as ammonium.
      reasoning: |
        The aminonitrile has two nitrogen atoms. One came from ammonia in Step 1 and is already the amino group. The other arrived with cyanide in Step 2, when the cyanide carbon bonded to the former carbonyl carbon.

        In Step 3, water attacks the nitrile carbon and replaces all three of its bonds to nitrogen with bonds to oxygen. That carbon becomes the **carboxyl carbon**, and its nitrogen leaves as NH₄⁺.

        ![](fig:labels)

        The valine therefore carries ¹³C but **no ¹⁵N label**. Labeling the amino group would require labeled ammonium chloride instead.
      wrong:
        A: The nitrogen is right, but the α carbon comes from the aldehyde. Cyanide attaches to it.
        B: This keeps the C–N unit of cyanide together as the α carbon and its amino group. Those come from the aldehyde and ammonia.
        D: The carbon is right, but the amino nitrogen is attached in Step 1, before cyanide reacts.
      skill: Trace each labeled atom through the mechanism separately, including any that leave in a by-product.
      evidence:
      - Figure 1
      - which hydrolyzes the nitrile group
  - id: cp-strecker-3
    topic: 5B
    skill: 1
    stem: If the synthesis is carried out with racemic 2-methylbutanal, CH₃CH₂CH(CH₃)CHO, how many stereoisomers of the amino acid will form?
    choices:
      A: '8'
      B: '4'
      C: '3'
      D: '2'
    answer: B
    explanation:
      takeaway: A molecule with *n* stereocenters and no internal symmetry has **2ⁿ stereoisomers**.
      reasoning: |
        Carbon 2 of the aldehyde carries four different groups: hydrogen, methyl, ethyl and –CHO. It is a stereocenter, and a racemic sample contains both of its configurations.

        Step 2 creates a second stereocenter at the α carbon. The imine is planar, so cyanide can add to either face, giving both configurations there from each form of the aldehyde.

        ![](fig:isomers)

        The two ends of the product are different, so none of the combinations is a meso compound. There are 2² = **4** stereoisomers, in two pairs of enantiomers. Only one is the L-isoleucine found in proteins.
      wrong:
        A: This counts three stereocenters. The carboxyl carbon is planar and has only three attached groups.
        C: This assumes a meso form, which would require the two stereocenters to carry the same groups.
        D: This counts only one stereocenter. The side chain has one, and the synthesis creates another.
      skill: Count the stereocenters in the product, both inherited and new, and check for symmetry.
      evidence:
      - No chiral reagent or catalyst is used
  - id: cp-strecker-4
    topic: 5A
    skill: 2
    stem: Another product, ornithine, has the side chain –CH₂CH₂CH₂NH₂. If its pKₐ values are 2.0, 8.8 and 10.8, what is its isoelectric point?
    choices:
      A: '10.8'
      B: '9.8'
      C: '7.2'
      D: '5.4'
    answer: B
    explanation:
      takeaway: The isoelectric point is the average of the **two pKₐ values on either side of the neutral form**.
      reasoning: |
        Start at very low pH, where every group is protonated. Ornithine has two amino groups, so its charge is +2. Each pKₐ that is passed removes one proton.

        Above 2.0, the carboxyl group is ionized and the net charge is +1. Above 8.8, the α-amino group is neutral and the net charge is zero. Above 10.8, the side chain is neutral too and the net charge is −1.

        ![](fig:charge)

        The form with no net charge lies between the second and third values:

        pI = (8.8 + 10.8)/2 = **9.8**
      wrong:
        A: At this pH the last amino group is half protonated, so the average net charge is −0.5.
        C: This averages all three values. Only the two on either side of the neutral form count.
        D: This averages the two lowest values, as for an acidic side chain. At this pH, ornithine has a charge of +1.
      skill: Track the net charge through each ionization instead of averaging by habit.
      evidence:
      - they went on to prepare several other amino acids
  - id: cp-strecker-5
    topic: 5E
    skill: 4
    stem: 'A second aldehyde gives the same results as those in Table 1 at pH 9 and pH 12. At pH 5, it gives 30% aminonitrile, and 8% of the aldehyde is recovered. Compared with the result at pH 9, its lower yields are best attributed to:'
    choices:
      A: slow reaction at both pH 5 and pH 12.
      B: side reactions at both pH 5 and pH 12.
      C: side reactions at pH 5 and slow reaction at pH 12.
      D: slow reaction at pH 5 and side reactions at pH 12.
    answer: B
    explanation:
      takeaway: A slow reaction leaves **starting material** behind. Side reactions leave material that is **neither product nor reactant**.
      reasoning: |
        Add the product to the recovered aldehyde and see how much is missing. At pH 9, 82% + 14% = 96%, so almost everything is accounted for.

        At pH 12, the second aldehyde matches Table 1: 45% + 10% = 55%, leaving 45% that became something else. At pH 5, it gives 30% + 8% = 38%, leaving 62%.

        ![](fig:missing)

        Reversible adducts cannot explain either gap, because the recovery procedure releases them. In both cases more aldehyde was consumed than at pH 9, yet less product formed, which points to **side reactions at both pH values**. The original aldehyde behaved differently at pH 5, where 98% of it was recovered.
      wrong:
        A: Slow reaction would leave more aldehyde than the 14% at pH 9, but only 8% and 10% were recovered.
        C: Side reactions do explain pH 5, but 45% of the material is also missing at pH 12.
        D: This fits the original aldehyde. Only 8% of the second one survives at pH 5.
      skill: Do a mass balance for each condition before deciding why a yield is low.
      evidence:
        - Table 1
        - The recovery procedure also released any aldehyde that had combined reversibly with water or cyanide
