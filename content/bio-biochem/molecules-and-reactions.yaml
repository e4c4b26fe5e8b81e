format: 1
section: BioBiochem

figures:
  barrier:
    caption: The enzyme lowers the one peak that both directions must cross.
    alt: Free energy along a reaction from S to P. The catalyzed path has a lower peak but the same starting and ending levels.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Reaction progress (S to P)
          scale:
            domain: [ 0, 10 ]
            nice: false
            zero: false
          axis: { labels: false, ticks: false }
        y:
          field: y
          type: quantitative
          title: Free energy
          scale:
            domain: [ 0, 11 ]
            nice: false
            zero: false
          axis: { labels: false, ticks: false }
      layer:
      - data:
          sequence: { start: 0, stop: 10.05, step: 0.1, as: x }
        transform:
        - { calculate: '3-2/(1+exp(-2*(datum.x-5)))+7.5*exp(-pow((datum.x-5)/1.4,2))', as: y }
        mark:
          type: line
          color: '@muted'
          clip: true
          strokeDash: [ 5, 4 ]
      - data:
          values:
          - { x: 7.6, y: 8.5 }
        mark: { type: text, text: No enzyme, color: '@muted', fontSize: 12 }
      - data:
          sequence: { start: 0, stop: 10.05, step: 0.1, as: x }
        transform:
        - { calculate: '3-2/(1+exp(-2*(datum.x-5)))+3*exp(-pow((datum.x-5)/1.4,2))', as: y }
        mark: { type: line, color: '@blue', clip: true }
      - data:
          values:
          - { x: 4.7, y: 2.6 }
        mark: { type: text, text: Enzyme, color: '@blue', fontSize: 12 }
  water:
    caption: Unfolding frees the chain but forces water to organize around its nonpolar groups.
    alt: A folded protein hides three nonpolar groups. In the unfolded chain, each is exposed and ringed by ordered water.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <circle cx="60" cy="62" r="34" fill="@grayWash" stroke="@muted"/>
        <circle cx="51" cy="56" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="69" cy="56" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="60" cy="72" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="12" cy="25" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="100" cy="18" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="14" cy="100" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="108" cy="98" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="50" cy="12" r="3" fill="@blue" stroke="@blue"/>
        <path d="M108 62L142 62M136 59L142 62L136 65" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M152 92q15 -16 30 0t30 0t30 0t30 0t30 0t30 0" fill="none" stroke="@muted" stroke-width="3"/>
        <path d="M170 84V60" fill="none" stroke="@muted" stroke-width="2"/>
        <circle cx="170" cy="52" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="157" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="151" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="156" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="170" cy="33" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="184" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="189" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="183" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <path d="M228 84V60" fill="none" stroke="@muted" stroke-width="2"/>
        <circle cx="228" cy="52" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="215" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="209" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="214" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="228" cy="33" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="242" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="247" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="241" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <path d="M287 84V60" fill="none" stroke="@muted" stroke-width="2"/>
        <circle cx="287" cy="52" r="9" fill="@orangeWash" stroke="@orange"/>
        <circle cx="274" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="268" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="273" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="287" cy="33" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="301" cy="39" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="306" cy="53" r="3" fill="@blue" stroke="@blue"/>
        <circle cx="300" cy="66" r="3" fill="@blue" stroke="@blue"/>
        <text x="60" y="122" text-anchor="middle" font-size="12">Folded</text>
        <text x="240" y="122" text-anchor="middle" font-size="12">Unfolded</text>
        <circle cx="60" cy="141" r="6" fill="@orangeWash" stroke="@orange"/>
        <text x="72" y="145" text-anchor="start" font-size="12">Nonpolar group</text>
        <circle cx="210" cy="141" r="3" fill="@blue" stroke="@blue"/>
        <text x="220" y="145" text-anchor="start" font-size="12">Water</text>
      </svg>
  short-amide:
    alt: An amino acid whose side chain has one CH2 group and an amide.
    smiles: NC(=O)C[C@H](N)C(=O)O
  long-amide:
    alt: An amino acid whose side chain has two CH2 groups and an amide.
    smiles: NC(=O)CC[C@H](N)C(=O)O
  short-acid:
    alt: An amino acid whose side chain has one CH2 group and a carboxyl group.
    smiles: OC(=O)C[C@H](N)C(=O)O
  long-acid:
    alt: An amino acid whose side chain has two CH2 groups and a carboxyl group.
    smiles: OC(=O)CC[C@H](N)C(=O)O
  glycan:
    caption: An N-linked sugar chain is attached to the side-chain nitrogen of asparagine.
    alt: A branched sugar chain joins the amide nitrogen of asparagine in the sequence asparagine, any residue but proline, then serine or threonine.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <path d="M20 128H320" fill="none" stroke="@muted" stroke-width="3"/>
        <rect x="60" y="114" width="60" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="90" y="132" text-anchor="middle" font-size="12">Asn</text>
        <rect x="130" y="114" width="70" height="28" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="165" y="132" text-anchor="middle" font-size="12">Not Pro</text>
        <rect x="210" y="114" width="84" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="252" y="132" text-anchor="middle" font-size="12">Ser or Thr</text>
        <path d="M90 114V104M90 88V78M90 62V52M98 42H215L245 24H280M215 42L245 60H280M84 68H72M84 72H72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="96" y="100" text-anchor="middle" font-size="12">CH₂</text>
        <text x="90" y="74" text-anchor="middle" font-size="12">C</text>
        <text x="65" y="74" text-anchor="middle" font-size="12">O</text>
        <text x="86" y="47" text-anchor="middle" font-size="12" fill="@orange">HN</text>
        <rect x="130" y="33" width="18" height="18" rx="4" fill="@blueWash" stroke="@blue"/>
        <rect x="168" y="33" width="18" height="18" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="215" cy="42" r="9" fill="@greenWash" stroke="@green"/>
        <circle cx="245" cy="24" r="9" fill="@greenWash" stroke="@green"/>
        <circle cx="280" cy="24" r="9" fill="@greenWash" stroke="@green"/>
        <circle cx="245" cy="60" r="9" fill="@greenWash" stroke="@green"/>
        <circle cx="280" cy="60" r="9" fill="@greenWash" stroke="@green"/>
        <text x="165" y="20" text-anchor="middle" font-size="12">Sugar chain</text>
      </svg>
  keto:
    caption: Transamination exchanges an amino group for a carbonyl and leaves each carbon skeleton intact.
    alt: Aspartic acid beside oxaloacetic acid, both with four carbons, and alpha-ketoglutaric acid beside glutamic acid, both with five.
    smiles:
    - { smiles: 'OC(=O)C[C@H](N)C(=O)O', label: Aspartic acid }
    - { smiles: OC(=O)CC(=O)C(=O)O, label: Oxaloacetic acid }
    - { smiles: OC(=O)CCC(=O)C(=O)O, label: α-Ketoglutaric acid }
    - { smiles: 'OC(=O)CC[C@H](N)C(=O)O', label: Glutamic acid }

questions:
- id: bb-molecules-and-reactions-1
  topic: 1A
  skill: 2
  stem: The reaction S ⇌ P has an equilibrium constant of 100. If an enzyme multiplies the forward rate constant by 10⁶, by what factor does it multiply the reverse rate constant?
  choices:
    A: 10⁻⁶
    B: '1'
    C: 10⁴
    D: 10⁶
  answer: D
  explanation:
    takeaway: An enzyme accelerates the forward and reverse reactions by the same factor, leaving the equilibrium unchanged.
    reasoning: |
      An enzyme stabilizes the transition state without changing the free energy of the substrate or the product. The barrier is therefore lowered by the same amount whether it is approached from the left or from the right.

      ![](fig:barrier)

      The equilibrium constant equals the forward rate constant divided by the reverse rate constant, and it must remain 100. If the numerator is multiplied by 10⁶, the denominator must be multiplied by 10⁶ as well. The mixture reaches the same final composition, only much sooner than it would without the enzyme.
    wrong:
      A: This assumes that helping one direction hinders the other. Both cross the same lowered barrier.
      B: Speeding only the forward reaction would change the equilibrium constant, which no catalyst can do.
      C: This divides by the equilibrium constant, but that ratio is already present in the uncatalyzed rate constants.
    skill: Use a quantity that cannot change to constrain one that does.
- id: bb-molecules-and-reactions-2
  topic: 1A
  skill: 1
  stem: When a globular protein unfolds in water at room temperature, how do the entropies of the polypeptide and of the water around its nonpolar side chains change?
  choices:
    A: Both entropies decrease.
    B: Both entropies increase.
    C: That of the chain decreases, and that of the water increases.
    D: That of the chain increases, and that of the water decreases.
  answer: D
  explanation:
    takeaway: Exposing nonpolar groups orders the surrounding water. Avoiding that cost is a main force behind protein folding.
    reasoning: |
      A folded protein is confined to a narrow range of shapes, whereas an unfolded chain can adopt an enormous number. Unfolding therefore increases the entropy of the polypeptide itself. It also exposes the nonpolar side chains that were packed in the core.

      ![](fig:water)

      Water cannot form hydrogen bonds with those groups, so the molecules beside them are restricted to the few orientations that preserve bonds with one another. The entropy of the water falls. This penalty, the basis of the hydrophobic effect, helps keep proteins folded.
    wrong:
      A: Water does become more ordered, but an unfolded chain has many more conformations.
      B: The chain gains freedom, but water beside exposed nonpolar groups loses it.
      C: These are the changes during folding, when nonpolar groups are buried.
    skill: Treat the solute and the solvent separately, and note the direction of the process.
- id: bb-molecules-and-reactions-3
  topic: 1A
  skill: 1
  stem: A point mutation removes the residue to which an N-linked oligosaccharide is normally attached. Which amino acid has been lost?
  choices:
    A: '![](fig:short-acid)'
    B: '![](fig:long-acid)'
    C: '![](fig:short-amide)'
    D: '![](fig:long-amide)'
  answer: C
  explanation:
    takeaway: N-linked sugars are attached to asparagine. O-linked sugars are usually attached to serine or threonine.
    reasoning: |
      N-linked glycosylation begins in the rough endoplasmic reticulum, where a preassembled oligosaccharide is transferred to a nitrogen atom in a side chain of the growing protein. The acceptor is asparagine, whose side chain consists of one CH₂ group followed by an amide.

      ![](fig:glycan)

      The enzyme recognizes asparagine when serine or threonine lies two positions farther along the chain. Glutamine differs by only one additional CH₂ group but is not normally used, so researchers often replace asparagine with glutamine to remove a sugar chain with little other change.
    wrong:
      A: This is aspartic acid. It is the right length but has no side-chain nitrogen.
      B: This is glutamic acid. Its side chain has no nitrogen to which a sugar could be linked.
      D: This is glutamine. It has an amide, but the transferring enzyme does not normally accept its longer side chain.
    skill: Recall the modified residue, then distinguish it from its closest structural relatives.
- id: bb-molecules-and-reactions-4
  topic: 1D
  skill: 1
  stem: 'A purified aminotransferase is incubated with unlabeled aspartate and with α-ketoglutarate that contains ¹⁴C. The label will appear in:'
  choices:
    A: oxaloacetate.
    B: pyruvate.
    C: glutamate.
    D: fumarate.
  answer: C
  explanation:
    takeaway: 'Transamination moves an amino group and no carbon: α-ketoglutarate becomes glutamate, and aspartate becomes oxaloacetate.'
    reasoning: |
      An aminotransferase uses pyridoxal phosphate to take the amino group from an amino acid and hand it to an α-keto acid. No carbon–carbon bond is made or broken, so a carbon label stays with the skeleton on which it began.

      ![](fig:keto)

      The label starts in α-ketoglutarate, a five-carbon keto acid. Accepting the amino group turns it into the five-carbon amino acid glutamate. The four carbons of aspartate leave as oxaloacetate and remain unlabeled. The reaction is reversible, but running it backward only returns the label to α-ketoglutarate.
    wrong:
      A: Oxaloacetate is formed, but its carbons come from the unlabeled aspartate.
      B: Pyruvate is the three-carbon keto acid that corresponds to alanine.
      D: Aspartate’s carbons become fumarate in the urea cycle, which is not a transamination.
    skill: Pair each keto acid with the amino acid that has the same carbon skeleton.
