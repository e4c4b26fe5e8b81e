format: 1
section: BioBiochem

figures:
  activator:
    caption: R must be both active and bound beside the promoter to recruit RNA polymerase.
    alt: With active R on the Z box, polymerase binds and transcribes the operon. With no Z box, active R has nowhere to bind and the operon stays off.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
        <text x="10" y="14" text-anchor="start" font-size="12">Active R on the Z box: on</text>
        <path d="M10 74H330" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="20" y="62" width="56" height="24" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="48" y="78" text-anchor="middle" font-size="12">Z box</text>
        <rect x="84" y="62" width="76" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="122" y="78" text-anchor="middle" font-size="12">Promoter</text>
        <rect x="168" y="62" width="74" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="205" y="78" text-anchor="middle" font-size="12">zutA</text>
        <rect x="248" y="62" width="74" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="285" y="78" text-anchor="middle" font-size="12">zutB</text>
        <circle cx="52" cy="45" r="17" fill="@greenWash" stroke="@green"/>
        <text x="52" y="49" text-anchor="middle" font-size="12">R</text>
        <rect x="70" y="32" width="92" height="29" rx="12" fill="@violetWash" stroke="@violet"/>
        <text x="116" y="50.5" text-anchor="middle" font-size="12">Polymerase</text>
        <path d="M170 46L320 46M314 43L320 46L314 49" fill="none" stroke="@green" stroke-width="2"/>
        <text x="245" y="38" text-anchor="middle" font-size="12">mRNA</text>
        <text x="10" y="118" text-anchor="start" font-size="12">Active R, no Z box: off</text>
        <path d="M10 182H330" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="84" y="170" width="76" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="122" y="186" text-anchor="middle" font-size="12">Promoter</text>
        <rect x="168" y="170" width="74" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="205" y="186" text-anchor="middle" font-size="12">zutA</text>
        <rect x="248" y="170" width="74" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="285" y="186" text-anchor="middle" font-size="12">zutB</text>
        <circle cx="48" cy="145" r="17" fill="@greenWash" stroke="@green"/>
        <text x="48" y="149" text-anchor="middle" font-size="12">R</text>
      </svg>
  logic:
    caption: Deleting a regulator reveals its sign.
    alt: If deleting a regulator leaves the genes always off, it is an activator. If it leaves them always on, it is a repressor.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        d [label="Delete the regulator of\nan inducible operon"]; a [label="Always off" fillcolor="@greenWash"]; r [label="Always on" fillcolor="@grayWash"]; x [label="Activator:\nthe inducer\nturns it on" fillcolor="@greenWash"]; y [label="Repressor:\nthe inducer\nturns it off" fillcolor="@grayWash"]
        d -> a -> x; d -> r -> y
      }
  blots:
    caption: Each blot reports on one stage of gene expression.
    alt: DNA, detected by Southern blot, gives mRNA, detected by northern blot, which gives protein, detected by western blot.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 125">
        <path d="M20 25q9 -18 18 0t18 0t18 0t18 0" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M20 25q9 18 18 0t18 0t18 0t18 0" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M100 25L126 25M120 22L126 25L120 28" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M135 25q9 -14 18 0t18 0t18 0t18 0" fill="none" stroke="@orange" stroke-width="2"/>
        <path d="M216 25L244 25M238 22L244 25L238 28" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="258" cy="21" r="7" fill="@greenWash" stroke="@green"/>
        <circle cx="271" cy="29" r="7" fill="@greenWash" stroke="@green"/>
        <circle cx="284" cy="21" r="7" fill="@greenWash" stroke="@green"/>
        <circle cx="297" cy="29" r="7" fill="@greenWash" stroke="@green"/>
        <circle cx="310" cy="21" r="7" fill="@greenWash" stroke="@green"/>
        <text x="56" y="60" text-anchor="middle" font-size="12">Gene</text>
        <rect x="10" y="72" width="92" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="56" y="88" text-anchor="middle" font-size="12">Southern</text>
        <text x="56" y="114" text-anchor="middle" font-size="12">DNA probe</text>
        <text x="170" y="60" text-anchor="middle" font-size="12">mRNA</text>
        <rect x="124" y="72" width="92" height="24" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="170" y="88" text-anchor="middle" font-size="12">Northern</text>
        <text x="170" y="114" text-anchor="middle" font-size="12">DNA probe</text>
        <text x="284" y="60" text-anchor="middle" font-size="12">Protein</text>
        <rect x="238" y="72" width="92" height="24" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="284" y="88" text-anchor="middle" font-size="12">Western</text>
        <text x="284" y="114" text-anchor="middle" font-size="12">Antibody</text>
      </svg>
  cistrons:
    caption: One bacterial mRNA can offer ribosomes several places to start.
    alt: An mRNA has a ribosome-binding site before zutA and another before zutB. Each coding region gives its own protein.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135">
        <text x="2" y="46" text-anchor="start" font-size="12">5′</text>
        <path d="M16 42H322" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="326" y="46" text-anchor="start" font-size="12">3′</text>
        <rect x="22" y="30" width="38" height="24" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="41" y="46" text-anchor="middle" font-size="12">RBS</text>
        <rect x="64" y="30" width="100" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="114" y="46" text-anchor="middle" font-size="12">zutA</text>
        <text x="64" y="22" text-anchor="start" font-size="12">Start</text>
        <text x="164" y="22" text-anchor="end" font-size="12">Stop</text>
        <path d="M114 58L114 78M117 72L114 78L111 72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="72" y="82" width="84" height="26" rx="13" fill="@greenWash" stroke="@green"/>
        <text x="114" y="99" text-anchor="middle" font-size="12">Hydrolase</text>
        <rect x="174" y="30" width="38" height="24" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="193" y="46" text-anchor="middle" font-size="12">RBS</text>
        <rect x="216" y="30" width="100" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="266" y="46" text-anchor="middle" font-size="12">zutB</text>
        <text x="216" y="22" text-anchor="start" font-size="12">Start</text>
        <text x="316" y="22" text-anchor="end" font-size="12">Stop</text>
        <path d="M266 58L266 78M269 72L266 78L263 72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="224" y="82" width="84" height="26" rx="13" fill="@greenWash" stroke="@green"/>
        <text x="266" y="99" text-anchor="middle" font-size="12">Kinase</text>
        <text x="170" y="129" text-anchor="middle" font-size="12" fill="@muted">RBS: ribosome-binding site</text>
      </svg>
  bases:
    caption: Transitions stay within a class of base. Transversions cross between the classes.
    alt: A and G, the purines, are joined by a transition, as are C and T, the pyrimidines. The four links between the rows are transversions, with A to C emphasized.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <path d="M130 35H230M130 125H230" fill="none" stroke="@blue" stroke-width="2"/>
        <path d="M230 35V125M130 35L230 125M230 35L130 125" fill="none" stroke="@orange" stroke-width="1.5" stroke-dasharray="4 3"/>
        <path d="M130 52L130 106M133 100L130 106L127 100" fill="none" stroke="@orange" stroke-width="3"/>
        <circle cx="130" cy="35" r="17" fill="@blueWash" stroke="@blue"/>
        <text x="130" y="39" text-anchor="middle" font-size="12">A</text>
        <circle cx="230" cy="35" r="17" fill="@blueWash" stroke="@blue"/>
        <text x="230" y="39" text-anchor="middle" font-size="12">G</text>
        <circle cx="130" cy="125" r="17" fill="@greenWash" stroke="@green"/>
        <text x="130" y="129" text-anchor="middle" font-size="12">C</text>
        <circle cx="230" cy="125" r="17" fill="@greenWash" stroke="@green"/>
        <text x="230" y="129" text-anchor="middle" font-size="12">T</text>
        <text x="10" y="39" text-anchor="start" font-size="12">Purines</text>
        <text x="10" y="129" text-anchor="start" font-size="12">Pyrimidines</text>
        <text x="180" y="24" text-anchor="middle" font-size="12" fill="@blue">Transition</text>
        <text x="180" y="146" text-anchor="middle" font-size="12" fill="@blue">Transition</text>
        <text x="240" y="84" text-anchor="start" font-size="12" fill="@orange">Transversion</text>
      </svg>

passages:
- id: bb-sugar-operon
  body: |
    Bacteria that live on plant roots encounter sugars that are rare elsewhere. Producing the enzymes for every such sugar at all times would be wasteful, so the corresponding genes are usually expressed only when their substrate is available. This pattern can be achieved by either positive or negative control of transcription.

    One root bacterium grows on a sugar, Z, by using a hydrolase and a kinase encoded by the adjacent genes *zutA* and *zutB*. The two genes are transcribed as a single mRNA. A third gene, located elsewhere on the chromosome, encodes a DNA-binding protein called R. Purified R recognizes a sequence of 20 base pairs, the Z box, which lies close to the promoter of the operon but does not overlap any coding sequence.

    To learn how the operon is controlled, researchers constructed strains lacking either the gene for R or the Z box. They also isolated a spontaneous mutant with an altered form of R. In this mutant, one codon in the coding strand of the gene had changed from 5′-TAC-3′ to 5′-TCC-3′. Finally, they supplied each deletion strain with a low-copy plasmid carrying the sequence that it lacked. Neither plasmid carried *zutA* or *zutB*.

    Each strain was grown to the same density in a glycerol medium, with or without Z. Glycerol has no effect on the operon, and Z entered all strains equally well. The cells were then broken open and assayed for hydrolase (Table 1).

    | Strain | Without Z | With Z |
    | --- | --: | --: |
    | 1: wild type | 2 | 100 |
    | 2: R deleted | 2 | 2 |
    | 3: Z box deleted | 2 | 2 |
    | 4: R altered | 96 | 101 |
    | 5: strain 2 + R plasmid | 2 | 98 |
    | 6: strain 3 + Z box plasmid | 2 | 2 |

    **Table 1** Hydrolase activity (units per milligram of protein)

    In every culture, kinase activity and the amount of the operon’s mRNA varied in proportion to hydrolase activity.
  questions:
  - id: bb-sugar-operon-1
    topic: 1B
    skill: 4
    stem: 'The results indicate that wild-type R:'
    choices:
      A: activates transcription when Z is absent.
      B: activates transcription when Z is present.
      C: represses transcription when Z is absent.
      D: represses transcription when Z is present.
    answer: B
    explanation:
      takeaway: Losing an activator leaves an operon off. Losing a repressor leaves it on.
      reasoning: |
        The wild type alone cannot reveal the mechanism, since Z could either switch an activator on or switch a repressor off. The deletion decides between them. Without R, activity stays at 2 units even when Z is present, so R is needed for expression. Restoring the gene on a plasmid restores induction.

        ![](fig:logic)

        R is therefore an activator that works only in the presence of Z. Strain 4 does not contradict this: its R is altered rather than missing, and it behaves as though Z were always bound.
      wrong:
        A: Without Z, the wild type has no more activity than the strain that lacks R.
        C: This is how the lac repressor works, but deleting such a repressor would give high activity in both media.
        D: A repressor that needed Z would make wild-type activity fall when Z was added.
      skill: Infer a protein’s normal role from the strain that lacks it entirely.
      evidence:
      - Table 1
  - id: bb-sugar-operon-2
    topic: 1B
    skill: 2
    stem: 'A new strain has the altered R of strain 4 and the deletion of strain 3. Its hydrolase activity will most likely be:'
    choices:
      A: low with Z and high without it.
      B: low both with and without Z.
      C: high both with and without Z.
      D: high with Z and low without it.
    answer: B
    explanation:
      takeaway: A transcription factor acts through its DNA site, so losing the site masks any change in the factor’s activity.
      reasoning: |
        Put the components in order. Z acts on R, R binds the Z box, and bound R stimulates the neighboring promoter. The mutation in strain 4 removes only the first requirement, making R active without the sugar. It gives the protein no new way to reach the operon.

        ![](fig:activator)

        Deleting the Z box breaks a later link, so the double mutant should resemble strain 3 and stay near 2 units in both media. Strain 6 shows how strict the requirement is: even a Z box on another DNA molecule cannot substitute.
      wrong:
        A: Neither mutation turns Z into an inhibitor of transcription.
        C: This is the phenotype of strain 4, but the altered protein still needs a binding site beside the promoter.
        D: The two mutations do not cancel. Neither restores the step that the other changes.
      skill: Order the steps, then let the later block determine the outcome.
      evidence:
      - Table 1
      - Purified R recognizes a sequence of 20 base pairs
  - id: bb-sugar-operon-3
    topic: 1B
    skill: 3
    stem: A reviewer suggests that deleting the Z box lowers hydrolase activity only because it causes R protein to disappear from the cell. Which comparison with strain 1 would test this most directly?
    choices:
      A: A northern blot of strain 3
      B: A northern blot of strain 2
      C: A western blot of strain 3
      D: A western blot of strain 2
    answer: C
    explanation:
      takeaway: A western blot measures a particular protein, whereas a northern blot measures a particular RNA.
      reasoning: |
        The reviewer’s claim names both a cause, loss of the Z box, and an effect, loss of R protein. A direct test must use the strain with that deletion, which is strain 3, and must measure the protein itself. In a western blot, proteins are separated by size and one of them is detected with an antibody.

        ![](fig:blots)

        A band of normal strength in strain 3 would refute the suggestion. Measuring the message would be less decisive, because a protein can be lost through poor translation or rapid degradation.
      wrong:
        A: The strain is right, but normal mRNA would not show that the protein is made and survives.
        B: Strain 2 still has its Z box, and a northern blot detects RNA.
        D: This strain lacks the gene for R. It is a useful check on the antibody but does not test the Z box.
      skill: Match both the sample and the method to the claim being tested.
      evidence:
      - strains lacking either the gene for R or the Z box
  - id: bb-sugar-operon-4
    topic: 1B
    skill: 1
    stem: 'The hydrolase and the kinase are produced as separate polypeptides because each coding region has its own:'
    choices:
      A: promoter and transcription termination site.
      B: initiation codon and termination codon.
      C: 5′ cap and poly(A) tail.
      D: splice donor and splice acceptor.
    answer: B
    explanation:
      takeaway: A polycistronic mRNA holds several coding regions, each translated from its own start codon to its own stop codon.
      reasoning: |
        Transcription and translation use different punctuation. One promoter and one terminator define the operon’s mRNA, but ribosomes respond to signals inside that message. A bacterial ribosome can assemble at an internal ribosome-binding site, the Shine–Dalgarno sequence, and begin at the start codon just beyond it.

        ![](fig:cistrons)

        The stop codon of *zutA* releases the finished hydrolase, and translation begins afresh at the start codon of *zutB*. The cell thus obtains two separate enzymes whose amounts rise and fall together under the control of a single promoter.
      wrong:
        A: Separate promoters would give separate messages, but these genes share one mRNA.
        C: These mark the two ends of a eukaryotic mRNA, not the coding regions within a bacterial one.
        D: Alternative splicing yields several proteins from a eukaryotic gene. Bacteria have no spliceosome.
      skill: Keep the signals for transcription distinct from those for translation.
      evidence:
      - The two genes are transcribed as a single mRNA
  - id: bb-sugar-operon-5
    topic: 1B
    skill: 1
    stem: 'The change in the DNA of strain 4 is a:'
    choices:
      A: transversion that causes a missense mutation.
      B: transversion that causes a nonsense mutation.
      C: transition that causes a missense mutation.
      D: transition that causes a nonsense mutation.
    answer: A
    explanation:
      takeaway: A transversion exchanges a purine and a pyrimidine. A missense mutation exchanges one amino acid for another.
      reasoning: |
        The codon changes from TAC to TCC, so adenine has been replaced by cytosine. Adenine is a purine, with two rings, and cytosine is a pyrimidine, with one. A substitution that crosses between these classes is a transversion.

        ![](fig:bases)

        The mRNA matches the coding strand, so the new codon is UCC. The only stop codons are UAA, UAG, and UGA, which means that translation continues with a different amino acid, serine in place of tyrosine. That fits the data: strain 4 makes a working protein with altered behavior.
      wrong:
        B: Changing TAC to TAA or TAG would do this. UCC specifies an amino acid.
        C: The effect is missense, but a transition would replace A with the other purine, G.
        D: A and C belong to different classes of base, and UCC is not a stop codon.
      skill: Classify one mutation at the level of the base and at the level of the protein.
      evidence:
      - changed from 5′-TAC-3′ to 5′-TCC-3′
