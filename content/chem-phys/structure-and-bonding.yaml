format: 1
section: ChemPhys
figures:
  dipoles:
    caption: Arrows point toward the more electronegative atom. They cancel in flat, symmetric BF₃ but not in bent SO₂.
    alt: Three bond dipoles at 120 degrees around boron sum to zero. Two bond dipoles in bent sulfur dioxide add to a net dipole.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="13" text-anchor="middle">
      <g fill="none" stroke="@blue" stroke-width="2"><path d="M85 77V37m-5 8 5-8 5 8"/><path transform="rotate(120 85 88)" d="M85 77V37m-5 8 5-8 5 8"/><path transform="rotate(240 85 88)" d="M85 77V37m-5 8 5-8 5 8"/><path transform="rotate(120 255 60)" d="M255 49V9m-5 8 5-8 5 8"/><path transform="rotate(240 255 60)" d="M255 49V9m-5 8 5-8 5 8"/></g><path d="M255 85v42m-6-9 6 9 6-9" fill="none" stroke="@orange" stroke-width="3"/><circle cx="251" cy="46" r="1.800" fill="@ink"/><circle cx="259" cy="46" r="1.800" fill="@ink"/>
      <g font-size="15"><text x="85" y="93">B</text><text x="85" y="30">F</text><text x="31" y="125">F</text><text x="139" y="125">F</text><text x="255" y="65">S</text><text x="201" y="97">O</text><text x="309" y="97">O</text></g><text x="85" y="155">Trigonal planar</text><text x="85" y="173">No net dipole</text><text x="255" y="155">Bent</text><text x="255" y="173">Net dipole</text></svg>
  pi-bonds:
    caption: Every pair of bonded atoms shares one σ bond. The second and third lines of a multiple bond are π bonds.
    alt: Acrylonitrile drawn in full, with six sigma bonds, one pi bond between two carbons and two pi bonds between carbon and nitrogen.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="15" text-anchor="middle">
      <path d="M73 60L56 32M73 82L56 110M92 71H138M157 60L174 32M157 82L174 110M187 132L205 162M235 65h24" stroke="@blue" stroke-width="3"/><path d="M94 63H136M194 128L212 158M180 136L198 166M235 95h24" stroke="@orange" stroke-width="3" stroke-dasharray="5 2"/>
      <text x="80" y="76">C</text><text x="150" y="76">C</text><text x="50" y="27">H</text><text x="50" y="126">H</text><text x="180" y="27">H</text><text x="180" y="126">C</text><text x="212" y="180">N</text><g font-size="13" text-anchor="start"><text x="266" y="70">6 σ bonds</text><text x="266" y="100">3 π bonds</text></g></svg>
  coordinate:
    caption: The same kind of step at the enzyme's zinc ion. Both electrons of the new bond come from the Lewis base, here a nitrogen of histidine.
    alt: A curved arrow runs from the lone pair on a ring nitrogen of histidine to a zinc ion.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13" text-anchor="middle">
      <path d="M124 61L104 34L66 46M60 58V92L104 106L124 79M118 64L102 42M66 87L101 98M60 92L38 108" fill="none" stroke="@ink" stroke-width="1.8"/><text x="131" y="75" font-size="15">N</text><text x="53" y="53" font-size="15">HN</text><text x="30" y="120" font-size="15">R</text><circle cx="144" cy="66" r="2.200" fill="@blue"/><circle cx="144" cy="74" r="2.200" fill="@blue"/>
      <path d="M152 63Q190 25 230 58m-3-10 3 10-11-1" fill="none" stroke="@blue" stroke-width="2"/><circle cx="260" cy="70" r="26" fill="@orangeWash" stroke="@orange"/><text x="260" y="75" font-size="15">Zn²⁺</text><text x="90" y="148">Donates a pair</text><text x="90" y="167">Lewis base</text><text x="260" y="148">Accepts a pair</text><text x="260" y="167">Lewis acid</text></svg>
  product-a: { alt: A six-carbon straight-chain aldehyde with a hydroxyl group on carbon 4., smiles: 'CCC(O)CCC=O' }
  product-b: { alt: A five-carbon aldehyde with a methyl group on carbon 2 and a double bond between carbons 2 and 3., smiles: 'CC/C=C(C)/C=O' }
  product-c: { alt: A five-carbon aldehyde with a methyl group on carbon 2 and a hydroxyl group on carbon 3., smiles: 'CCC(O)C(C)C=O' }
  product-d: { alt: A six-carbon straight chain with a ketone at carbon 3 and a hydroxyl group on carbon 4., smiles: 'CCC(O)C(=O)CC' }
  aldol:
    caption: The α carbon of the enolate bonds to the carbonyl carbon of a second molecule, whose oxygen becomes the hydroxyl group.
    alt: The enolate of propanal and a second propanal combine to give an alkoxide, which is protonated to 3-hydroxy-2-methylpentanal.
    smiles:
      - { smiles: 'C/C=C/[O-]', label: 1. Enolate forms }
      - { smiles: 'CCC=O', label: 2. It attacks propanal }
      - { smiles: 'CCC([O-])C(C)C=O', label: 3. Alkoxide results }
      - { smiles: 'CCC(O)C(C)C=O', label: 4. Water gives it H⁺ }
  funnel:
    caption: The second extraction. Benzoic acid has already been removed, and of the three compounds left, only the phenol is ionized by NaOH.
    alt: A separatory funnel. The upper ether layer holds the amine and naphthalene. The lower aqueous layer holds the phenoxide ion.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13">
      <path d="M22 55H128L106 105H44z" fill="@orangeWash"/><path d="M44 105h62L80 163H70z" fill="@blueWash"/><path d="M65 8V22Q16 32 22 55L70 163V192M85 8V22Q134 32 128 55L80 163V192M58 172H94m0-7v14" fill="none" stroke="@ink" stroke-width="2"/><path d="M122 76H150M98 135H150" stroke="@muted"/>
      <text x="156" y="62" font-weight="600">Ether layer</text><text x="156" y="80">4-Ethylaniline (ArNH₂)</text><text x="156" y="98">Naphthalene</text><text x="156" y="139" font-weight="600">Aqueous layer, pH 13</text><text x="156" y="157">4-Ethylphenoxide (ArO⁻)</text></svg>
questions:
  - id: cp-structure-1
    topic: 5B
    skill: 1
    stem: Which molecule has both a trigonal planar arrangement of electron domains around its central atom and a permanent dipole moment?
    choices:
      A: SO₂
      B: NF₃
      C: BF₃
      D: CH₂F₂
    answer: A
    explanation:
      takeaway: '**Electron domains** include lone pairs. A lone pair in place of an atom keeps the remaining bond dipoles from canceling.'
      reasoning: |
        Count the electron domains around each central atom, treating a multiple bond as one. Boron in BF₃ has three bonds. Sulfur in SO₂ has bonds to two oxygens and one lone pair. Both therefore have three domains in a trigonal planar arrangement. The central atoms of NF₃ and CH₂F₂ each have four domains, arranged tetrahedrally.

        ![](fig:dipoles)

        Now add the bond dipoles as vectors. In BF₃, three equal dipoles 120° apart sum to zero. In **SO₂**, the lone pair takes one of the three positions and leaves the molecule bent, so its two bond dipoles add to a net dipole.
      wrong:
        B: NF₃ is polar, but its three bonds and one lone pair make four domains.
        C: BF₃ has three domains, but its three equal bond dipoles cancel.
        D: CH₂F₂ is polar, but its four bonds are arranged tetrahedrally.
      skill: Find the arrangement of domains first, then use the positions of the atoms to judge polarity.
  - id: cp-structure-2
    topic: 5B
    skill: 1
    stem: In the active site of carbonic anhydrase, a hydroxide ion held by Zn²⁺ combines with CO₂ to form HCO₃⁻. In this step, the hydroxide ion acts as which of the following?
    choices:
      A: A Lewis acid, by accepting an electron pair
      B: A Lewis base, by donating an electron pair
      C: A reducing agent, by giving up two electrons
      D: An oxidizing agent, by removing two electrons
    answer: B
    explanation:
      takeaway: A **Lewis base** supplies both electrons of a new bond. Sharing a pair in this way does not change oxidation states.
      reasoning: |
        The carbon of CO₂ is bonded to two electronegative oxygens and carries a partial positive charge. Hydroxide uses a lone pair to form a bond to that carbon, while one C=O π pair moves onto oxygen. The species that donates the pair is a **Lewis base**, and CO₂, which accepts it, is a Lewis acid. Histidine plays the same donor role when it binds the enzyme's zinc ion.

        ![](fig:coordinate)

        To exclude a redox reaction, check the oxidation states. Carbon is +4 in both CO₂ and HCO₃⁻, and every oxygen stays at −2. The pair has been shared, but nothing has been oxidized or reduced.
      wrong:
        A: This is the role of CO₂ in this step, and of Zn²⁺ toward the groups that bind it.
        C: Hydroxide shares two electrons but does not give them up. Its oxygen remains at −2.
        D: Hydroxide takes no electrons from CO₂, whose carbon is already at its highest oxidation state.
      skill: Trace where the electrons of the new bond come from, then check whether any oxidation state changed.
  - id: cp-structure-3
    topic: 5D
    skill: 2
    stem: Propanal, CH₃CH₂CHO, is treated with cold, dilute NaOH. Which compound is the product of aldol addition, before any loss of water?
    choices: { A: '![](fig:product-a)', B: '![](fig:product-b)', C: '![](fig:product-c)', D: '![](fig:product-d)' }
    answer: C
    explanation:
      takeaway: Aldol addition joins the **α carbon** of one carbonyl compound to the carbonyl carbon of another, giving a β-hydroxy carbonyl compound.
      reasoning: |
        Hydroxide removes a proton from the α carbon, the one next to C=O, because the resulting enolate is stabilized by resonance. In propanal this is the middle carbon.

        That carbon attacks the carbonyl carbon of a second propanal molecule. The attacked C=O becomes an alkoxide and then, by taking a proton from water, a hydroxyl group.

        ![](fig:aldol)

        The attacking molecule keeps its aldehyde group, and its end carbon is left as a methyl branch. The product is **3-hydroxy-2-methylpentanal**, which has the hydroxyl group on the β carbon, two carbons away from the carbonyl.
      wrong:
        A: This straight chain would require attack by the terminal CH₃ carbon, whose anion is not stabilized by resonance.
        B: This is the condensation product, which forms only after the addition product loses water.
        D: This joins the two carbonyl carbons, as if base removed the aldehyde's own hydrogen. The α hydrogens are the acidic ones.
      skill: Apply a general mechanism to a particular molecule by finding its nucleophilic and electrophilic carbons.
  - id: cp-structure-4
    topic: 5C
    skill: 1
    stem: An ether solution of four compounds is extracted thoroughly with aqueous sodium bicarbonate at pH 8, and the aqueous layer is removed. The ether is then shaken with aqueous NaOH at pH 13. Which compound is found in the greatest amount, in its ionized form, in the NaOH layer?
    choices:
      A: Benzoic acid (pKₐ = 4)
      B: 4-Ethylaniline (conjugate acid pKₐ = 5)
      C: 4-Ethylphenol (pKₐ = 10)
      D: Naphthalene (pKₐ above 40)
    answer: C
    explanation:
      takeaway: Extracting with a **weak base and then a strong one** separates acids by strength, because each enters the water only when ionized.
      reasoning: |
        An acid is mostly ionized when the pH is above its pKₐ, and ions favor water over ether. A pH of 8 is four units above the pKₐ of benzoic acid, so it leaves as benzoate in the bicarbonate layer. The phenol is only about 1% ionized and stays behind.

        ![](fig:funnel)

        The ether now holds the phenol, the amine and naphthalene. At pH 13, three units above its pKₐ, **4-ethylphenol** has a ratio of ion to neutral molecule of 10³ to 1, so it moves into the NaOH layer. The other two compounds remain uncharged and stay in the ether.
      wrong:
        A: Benzoic acid would be ionized at pH 13, but it has already been removed with the bicarbonate.
        B: The amine is uncharged at both pH values. It would take an acidic wash, well below pH 5, to extract it.
        D: Naphthalene is far too weak an acid to be ionized in water.
      skill: Compare the pH with each pKₐ at every step, and keep track of what has already been removed.
  - id: cp-structure-5
    topic: 5B
    skill: 1
    stem: Acrylonitrile, CH₂CHCN, is used to make examination gloves. How many σ bonds and π bonds does one molecule contain?
    choices: { A: 3 σ and 3 π, B: 6 σ and 2 π, C: 6 σ and 3 π, D: 3 σ and 2 π }
    answer: C
    explanation:
      takeaway: Every bonded pair of atoms shares **one σ bond**. A double bond adds one π bond, and a triple bond adds two.
      reasoning: |
        First expand the condensed formula so that each carbon has four bonds and nitrogen has three. The result is H₂C=CH–C≡N.

        A σ bond forms by head-on overlap along the line between two nuclei, and only one can join any pair of atoms. There are three C–H connections, two carbon–carbon connections and one carbon–nitrogen connection, for **six σ bonds**.

        ![](fig:pi-bonds)

        Any further bond between the same atoms forms by side-to-side overlap of p orbitals. The C=C double bond has one of these and the C≡N triple bond has two, for **three π bonds**.
      wrong:
        A: This counts only the skeleton and leaves out the three C–H bonds.
        B: This gives each multiple bond one π bond. A triple bond has two, at right angles to each other.
        D: This leaves out the three C–H bonds and also gives the triple bond only one π bond.
      skill: Draw the full structure from the condensed formula, then apply the definitions of the two kinds of bond.
