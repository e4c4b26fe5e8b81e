format: 1
section: ChemPhys
figures:
  angles:
    caption: Lone pairs, shown in orange, push the bonds together. The ion with two has the smallest angle.
    alt: Planar methyl cation and tetrahedral ammonium have no lone pairs, pyramidal hydronium has one, and the bent amide ion has two.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 145" font-size="13" text-anchor="middle">
      <path d="M45 55V22M45 55l-29 17M45 55l29 17M128 55V22M128 55l-30 13M128 55l30 13M128 55l8 28M212 55l-30 13M212 55l30 13M212 55l8 28M295 55l-26 21M295 55l26 21" fill="none" stroke="@ink" stroke-width="2"/>
      <circle cx="45" cy="55" r="11" fill="@blueWash" stroke="@blue"/><text x="45" y="60">C</text><text x="45" y="112">CH₃⁺</text><text x="45" y="131">Planar</text>
      <circle cx="128" cy="55" r="11" fill="@blueWash" stroke="@blue"/><text x="128" y="60">N</text><text x="128" y="112">NH₄⁺</text><text x="128" y="131">Tetrahedral</text>
      <circle cx="212" cy="55" r="11" fill="@blueWash" stroke="@blue"/><text x="212" y="60">O</text><text x="212" y="112">H₃O⁺</text><text x="212" y="131">Pyramidal</text>
      <circle cx="295" cy="55" r="11" fill="@blueWash" stroke="@blue"/><text x="295" y="60">N</text><text x="295" y="112">NH₂⁻</text><text x="295" y="131">Bent</text>
      <circle cx="208" cy="35" r="3" fill="@orange"/>
      <circle cx="216" cy="35" r="3" fill="@orange"/>
      <circle cx="278" cy="43" r="3" fill="@orange"/>
      <circle cx="284" cy="37" r="3" fill="@orange"/>
      <circle cx="306" cy="37" r="3" fill="@orange"/>
      <circle cx="312" cy="43" r="3" fill="@orange"/>
      </svg>
  amines:
    caption: The unbranched primary amine has the highest boiling point, so it has the lowest vapor pressure at a given temperature.
    alt: Trimethylamine boils at 3 degrees Celsius, isopropylamine at 32, ethylmethylamine at 36 and propylamine at 48.
    smiles:
    - smiles: CN(C)C
      label: 'No N–H: 3°C'
    - smiles: CC(C)N
      label: 'Two N–H: 32°C'
    - smiles: CCNC
      label: 'One N–H: 36°C'
    - smiles: CCCN
      label: 'Two N–H: 48°C'
  vacuum:
    caption: Estimated boiling point of a liquid that normally boils at 240°C. At 0.1 atm, it boils well below 180°C.
    alt: A curve of boiling point falls from 240 degrees Celsius at 1 atmosphere to about 150 at 0.1 atmosphere.
    vegaLite:
      data:
        sequence: { start: 0.01, stop: 1.005, step: 0.01, as: x }
      transform:
        - { calculate: 513/(1-log(datum.x)/10.6)-273, as: value }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Pressure (atm), scale: { domain: [ 0.01, 1 ], nice: false } }
        y: { field: value, type: quantitative, title: Boiling point (°C) }
  isomer-a:
    alt: A carbonyl carbon bonded to a methyl group and to an oxygen that bears an ethyl group.
    smiles: CCOC(C)=O
  isomer-b:
    alt: A carbonyl carbon bonded to a methyl group and to a CH2 that bears a methoxy group.
    smiles: COCC(C)=O
  isomer-c:
    alt: A carbonyl carbon bonded to an ethyl group and to an oxygen that bears a methyl group.
    smiles: CCC(=O)OC
  isomer-d:
    alt: A carbonyl carbon bonded to a propyl group and to a hydroxyl group.
    smiles: CCCC(=O)O
  nmr:
    caption: The spectrum of methyl propanoate. The group on oxygen is farthest to the left, and the two halves of the ethyl group split each other.
    alt: A single line at 3.7 ppm is assigned to the methoxy group, four lines at 2.3 to CH2 and three lines at 1.1 to CH3.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="13" text-anchor="middle">
      <path d="M20 145H325" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M61 145V35M153 145v-10M157 145v-28M161 145v-28M165 145v-10M239 145v-28M243 145v-55M247 145v-28" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="61" y="25">O–CH₃</text>
      <text x="159" y="88">CH₂–C=O</text>
      <text x="159" y="105">3 neighbors</text>
      <text x="250" y="62">CH₃</text>
      <text x="250" y="79">2 neighbors</text>
      <text x="320" y="161">0</text>
      <text x="250" y="161">1</text>
      <text x="180" y="161">2</text>
      <text x="110" y="161">3</text>
      <text x="40" y="161">4</text>
      <text x="170" y="179">Chemical shift (ppm)</text>
      </svg>
  alcohols:
    caption: Count the carbons attached to the carbon that bears OH. With three, no hydrogen is left there to remove.
    alt: Structures show that 2-methyl-2-butanol is tertiary and the other three alcohols are secondary.
    smiles:
    - smiles: CC1CCCCC1O
      label: 'A: secondary'
    - smiles: CCC(C)(C)O
      label: 'B: tertiary'
    - smiles: CC(O)C(C)(C)C
      label: 'C: secondary'
    - smiles: CCC(O)c1ccccc1
      label: 'D: secondary'
questions:
- id: cp-organic-1
  topic: 5B
  skill: 1
  stem: Which species has the smallest angle between its bonds?
  choices:
    A: NH₄⁺
    B: NH₂⁻
    C: CH₃⁺
    D: H₃O⁺
  answer: B
  explanation:
    takeaway: With four electron groups around an atom, **more lone pairs mean smaller bond angles**.
    reasoning: |
      Count all of the electron groups on the central atom, allowing for the charge. In **NH₂⁻**, nitrogen has five valence electrons and one extra. Two are used in bonds, which leaves two lone pairs.

      Its four groups point roughly toward the corners of a tetrahedron. Lone pairs spread out more than bonding pairs, so they squeeze the two bonds together to a little less than 105°, much as in water.

      ![](fig:angles)

      H₃O⁺ has only one lone pair and NH₄⁺ has none. CH₃⁺ has just three electron groups, which lie 120° apart.
    wrong:
      A: This has the most bonds, but no lone pair to compress them, so its angles are 109.5°.
      C: With three bonds and no lone pair, this is trigonal planar, with angles of 120°.
      D: Oxygen has two lone pairs in water but only one in this ion, so its bonds are less compressed.
    skill: Draw the Lewis structure first, since a formula does not show the lone pairs that determine shape.
- id: cp-organic-2
  topic: 5B
  skill: 1
  stem: Four liquid amines with the formula C₃H₉N are sealed in separate evacuated flasks at 0°C. If some liquid remains in each flask at equilibrium, which amine produces the lowest pressure?
  choices:
    A: CH₃CH₂CH₂NH₂
    B: (CH₃)₂CHNH₂
    C: CH₃CH₂NHCH₃
    D: (CH₃)₃N
  answer: A
  explanation:
    takeaway: Stronger intermolecular forces mean a **lower vapor pressure** and a higher boiling point.
    reasoning: |
      The pressure in each flask is the vapor pressure of the liquid. It is lowest for the liquid whose molecules hold one another most tightly. These isomers have the same mass, so the differences come from hydrogen bonding and shape.

      A primary amine has two N–H bonds to donate to hydrogen bonds, a secondary amine has one, and a tertiary amine has none. Of the two primary amines, the unbranched one has more surface in contact with its neighbors and so has stronger dispersion forces.

      ![](fig:amines)

      **Propylamine**, CH₃CH₂CH₂NH₂, leads on both counts. It has the highest boiling point and the lowest vapor pressure.
    wrong:
      B: This is also a primary amine, but its compact, branched shape weakens its attraction to its neighbors.
      C: This chain is unbranched, but it has only one N–H bond and forms fewer hydrogen bonds.
      D: With no N–H bond, trimethylamine has the lowest boiling point, which means the highest vapor pressure.
    skill: Translate the measurement into a strength of attraction, then compare hydrogen bonding and shape.
- id: cp-organic-3
  topic: 5C
  skill: 1
  stem: A liquid has an estimated normal boiling point of 240°C but begins to decompose at 180°C. Its only impurity is a dissolved polymer. Which kind of distillation would purify a small sample with the least loss?
  choices:
    A: Simple distillation at reduced pressure
    B: Fractional distillation at elevated pressure
    C: Fractional distillation at reduced pressure
    D: Simple distillation at elevated pressure
  answer: A
  explanation:
    takeaway: '**Simple** distillation is enough when only one component is volatile, and **reduced pressure** lets it boil at a lower temperature.'
    reasoning: |
      There are two separate decisions. The first is the pressure. A liquid boils when its vapor pressure equals the pressure above it, so **reducing the pressure** lets this one boil below 180°C, before it decomposes.

      ![](fig:vacuum)

      The second is whether to use a fractionating column. A column provides repeated cycles of condensation and evaporation, which are needed when two components both enter the vapor. A polymer has essentially no vapor pressure, so the first vapor is already pure. A column would add nothing, and part of a small sample would be left wetting its large surface. **Simple distillation** recovers more.
    wrong:
      B: Higher pressure raises the boiling point further above the temperature of decomposition, and the column is unnecessary.
      C: A column is needed for liquids with similar boiling points. Here it would only retain some of the sample and prolong the heating.
      D: No column is needed, but at elevated pressure the liquid would decompose before it boiled.
    skill: Choose the pressure from the compound's stability and the apparatus from the volatility of the impurity.
- id: cp-organic-4
  topic: 5D
  skill: 2
  stem: The ¹H NMR spectrum of a compound with the formula C₄H₈O₂ has a singlet at 3.7 ppm (3 H), a quartet at 2.3 ppm (2 H) and a triplet at 1.1 ppm (3 H). What is its structure?
  choices:
    A: '![](fig:isomer-a)'
    B: '![](fig:isomer-b)'
    C: '![](fig:isomer-c)'
    D: '![](fig:isomer-d)'
  answer: C
  explanation:
    takeaway: In ¹H NMR, **splitting** counts neighboring hydrogens, and **chemical shift** shows which group is next to an electronegative atom.
    reasoning: |
      A signal is split into n + 1 lines by n hydrogens on adjacent carbons. A quartet for 2 H together with a triplet for 3 H therefore indicates an ethyl group. The singlet for 3 H is a methyl group with no such neighbors.

      Two of the structures contain both pieces, so the shifts must decide. Hydrogens on a carbon attached to an ester oxygen appear near 4 ppm, and those next to a carbonyl appear near 2 ppm.

      ![](fig:nmr)

      Here the singlet is at 3.7 ppm, so the methyl group is on oxygen. The compound is **methyl propanoate**.
    wrong:
      A: This has the same splitting pattern, but its CH₂ is on oxygen, so the quartet would be near 4.1 ppm and the singlet near 2.0 ppm.
      B: This has three signals of the right sizes, but no hydrogens on adjacent carbons, so all three would be singlets.
      D: This would give four signals, including one from the acidic hydrogen near 12 ppm.
    skill: Use splitting to identify the fragments, then use chemical shifts to connect them.
- id: cp-organic-5
  topic: 5D
  skill: 1
  stem: 'Each of the following alcohols can be oxidized to a ketone without breaking a carbon–carbon bond EXCEPT:'
  choices:
    A: 2-methylcyclohexanol.
    B: 2-methyl-2-butanol.
    C: 3,3-dimethyl-2-butanol.
    D: 1-phenyl-1-propanol.
  answer: B
  explanation:
    takeaway: Oxidizing an alcohol requires a **hydrogen on the carbon that bears the OH**. A tertiary alcohol has none.
    reasoning: |
      To turn C–OH into C=O, an oxidant removes the hydrogen from the oxygen and a second hydrogen from the carbon. A secondary alcohol, whose carbon has two carbon neighbors and one hydrogen, becomes a ketone.

      In **2-methyl-2-butanol**, the carbon that bears the hydroxyl group is bonded to two methyl groups and an ethyl group. It has no hydrogen to lose, so it could form a double bond to oxygen only by breaking a carbon–carbon bond.

      ![](fig:alcohols)

      Branching elsewhere in a molecule does not matter, and each of the other three is a secondary alcohol.
    wrong:
      A: The methyl group is on the neighboring carbon, so this is a secondary alcohol and gives 2-methylcyclohexanone.
      C: The carbon with no hydrogens is next to the one bearing OH. The alcohol itself is secondary and gives a ketone.
      D: Although the OH is on carbon 1, that carbon is also bonded to the ring, so the alcohol is secondary and gives a ketone.
    skill: Draw each structure from its name and classify only the carbon that carries the hydroxyl group.
