format: 1
section: BioBiochem

figures:
  sense:
    caption: A positive-sense genome can be translated at once. A negative-sense genome must first be copied by an enzyme that arrives with it.
    alt: Negative-sense RNA is copied by a packaged viral polymerase into positive-sense RNA, which host ribosomes translate into viral proteins.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        n [label="Negative-sense RNA\n(genome of Y)" fillcolor="@orangeWash"]; p [label="Positive-sense RNA\n(genome of X, mRNA of Y)" fillcolor="@greenWash"]; v [label="Viral proteins,\nincluding new polymerase"]
        n -> p [label="  Packaged polymerase"]; p -> v [label="  Host ribosomes"]
      }
  window:
    caption: A drug works only if it arrives before its target step ends. The bars show ammonium chloride, which acts on entry.
    alt: On a 12-hour timeline, entry is in the first two hours, RNA copying starts at three and assembly and release at six. Ammonium chloride blocks the virus when present from zero hours but not from two hours.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
        <rect x="20" y="6" width="50" height="22" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="45" y="21" text-anchor="middle" font-size="12">Entry</text>
        <rect x="95" y="6" width="225" height="22" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="207.5" y="21" text-anchor="middle" font-size="12">RNA copying</text>
        <rect x="170" y="32" width="150" height="22" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="245" y="47" text-anchor="middle" font-size="12">Assembly, release</text>
        <path d="M20 66H320" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M20 62v8" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="20" y="84" text-anchor="middle" font-size="12">0 h</text>
        <path d="M70 62v8" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="70" y="84" text-anchor="middle" font-size="12">2 h</text>
        <path d="M170 62v8" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="170" y="84" text-anchor="middle" font-size="12">6 h</text>
        <path d="M320 62v8" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="320" y="84" text-anchor="middle" font-size="12">12 h</text>
        <rect x="20" y="100" width="300" height="26" rx="4" fill="@redWash" stroke="@red"/>
        <text x="170" y="117" text-anchor="middle" font-size="12">NH₄Cl from 0 h: yield falls 1,000-fold</text>
        <rect x="70" y="136" width="250" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="195" y="153" text-anchor="middle" font-size="12">NH₄Cl from 2 h: yield nearly normal</text>
      </svg>
  supplies:
    caption: A virus brings instructions. The cell provides the machinery, materials, and energy.
    alt: Viral mRNA and the host’s ribosomes, transfer RNAs and ATP all feed into viral proteins and then new particles.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        v [label="From the virus:\ngenetic message" fillcolor="@orangeWash"]; h [label="From the cell:\nribosomes, tRNA,\namino acids, ATP" fillcolor="@greenWash"]; p [label="Viral proteins"]; n [label="New particles"]
        v -> p; h -> p; p -> n
      }

passages:
- id: bb-hatchery-viruses
  body: |
    Two viruses, X and Y, were isolated from young trout during an outbreak of disease at a hatchery. Each contained a single molecule of single-stranded RNA, and each multiplied in a line of cultured fish cells. To choose suitable disinfectants and identify possible drug targets, researchers compared the structures and replication strategies of the two viruses.

    In the standard procedure, cells were exposed to enough virus to infect nearly all of them. Unattached particles were washed away, and the infectious particles produced in a single round of replication were counted 12 hours later. In untreated cultures, new viral RNA was first detected at three hours and new particles at six hours.

    The procedure was then varied in four ways. In one trial, the virus was shaken with a lipid solvent, which was removed before infection. In another, the cells were treated with actinomycin D, which binds double-stranded DNA and prevents it from serving as a template. In the remaining trials, ammonium chloride was added either at the time of infection or two hours afterward and was left in the medium until the end. This weak base raises the pH of acidic compartments within minutes. None of the treatments killed uninfected cells during the experiment. The results are shown in Table 1.

    | Treatment | Virus X | Virus Y |
    | --- | --: | --: |
    | None | 8.0 | 7.0 |
    | Lipid solvent | 7.9 | 2.0 |
    | Actinomycin D | 8.0 | 6.9 |
    | NH₄Cl from 0 hours | 7.9 | 4.0 |
    | NH₄Cl from 2 hours | 8.0 | 6.9 |

    **Table 1** Virus yield (log₁₀ of infectious particles per milliliter)

    In a separate experiment, RNA was extracted from each virus, freed of all protein, and delivered intact into the cytoplasm of healthy cells. Cells that received RNA from virus X released infectious particles. Cells that received RNA from virus Y made neither viral proteins nor new particles.
  questions:
  - id: bb-hatchery-viruses-1
    topic: 2B
    skill: 2
    stem: 'Virus X is best described as:'
    choices:
      A: nonenveloped, with a negative-sense genome.
      B: nonenveloped, with a positive-sense genome.
      C: enveloped, with a negative-sense genome.
      D: enveloped, with a positive-sense genome.
    answer: B
    explanation:
      takeaway: Resistance to lipid solvents indicates that a virus has no envelope, and infectious naked RNA indicates a positive-sense genome.
      reasoning: |
        An envelope is a lipid bilayer that carries the proteins a virus needs to enter cells. Dissolving it destroys infectivity. The yield of X was essentially unchanged by solvent, so its outer surface must be a protein capsid with no envelope.

        ![](fig:sense)

        The RNA of X started an infection with no viral protein present. Host ribosomes must therefore have read it directly as mRNA, producing the enzymes needed to copy it. An RNA genome that can be translated as it stands is called positive-sense.
      wrong:
        A: Negative-sense RNA cannot be translated, so it could not start an infection without viral proteins.
        C: This describes virus Y, which is sensitive to solvent and whose RNA is not infectious.
        D: The genome is right, but a lipid solvent would inactivate an enveloped virus.
      skill: Use a separate experiment to settle each half of the description.
      evidence:
      - Table 1
      - Cells that received RNA from virus X released infectious particles
  - id: bb-hatchery-viruses-2
    topic: 2B
    skill: 2
    stem: 'Intact particles of virus Y most likely contain an enzyme that makes:'
    choices:
      A: DNA from an RNA template.
      B: DNA from a DNA template.
      C: RNA from an RNA template.
      D: RNA from a DNA template.
    answer: C
    explanation:
      takeaway: A negative-sense RNA virus must carry its own RNA-dependent RNA polymerase into the cell.
      reasoning: |
        Whole particles of Y are infectious, but the purified RNA does not even direct the synthesis of protein. The particle must supply something that turns the genome into a readable message. Two kinds of single-stranded RNA virus carry a polymerase: retroviruses and negative-sense viruses.

        ![](fig:sense)

        Actinomycin D separates these possibilities. A retrovirus makes its mRNA from a DNA copy and would be blocked, whereas Y multiplies normally. It must copy RNA directly into complementary RNA, using an enzyme that the host cell does not provide.
      wrong:
        A: A retrovirus carries this enzyme, but it must then transcribe its DNA, which actinomycin D would prevent.
        B: The genome is RNA, and resistance to actinomycin D argues against any DNA stage.
        D: This is the activity that actinomycin D blocks, and the drug did not reduce the yield.
      skill: Narrow the candidates with one result and choose between them with another.
      evidence:
      - Table 1
      - made neither viral proteins nor new particles
  - id: bb-hatchery-viruses-3
    topic: 2B
    skill: 2
    stem: A new drug lowers the yield of virus Y as much as ammonium chloride from 0 hours does. It is equally effective when added at four hours, and it does not change the amount of viral RNA made. The drug most likely interferes with which step?
    choices:
      A: Attachment of particles to the cell surface
      B: Transport of viral proteins through the Golgi
      C: Synthesis of new copies of the genome
      D: Delivery of the genome to the cytosol
    answer: B
    explanation:
      takeaway: A drug that still works when added late must act on a step that has not yet been completed.
      reasoning: |
        A time-of-addition experiment locates a drug’s target within the replication cycle. Ammonium chloride loses its effect when delayed by two hours, so it acts during entry.

        ![](fig:window)

        The new drug is fully effective at four hours. New viral RNA is already present by then, so attachment and delivery of the genome are over. The normal amount of viral RNA also rules out a block in copying. That leaves the production of particles. Virus Y is inactivated by a lipid solvent and so has an envelope, whose glycoproteins must pass through the ER and Golgi before infectious particles can form.
      wrong:
        A: Attachment ends when unattached particles are washed away, long before four hours.
        C: Copying is still under way at four hours, but blocking it would reduce the amount of viral RNA.
        D: This fits ammonium chloride. A drug that blocked entry would have no effect when added at four hours.
      skill: Rule out the steps that finish before the drug arrives, then those whose products are normal.
      evidence:
      - Table 1
      - new viral RNA was first detected at three hours and new particles at six hours
  - id: bb-hatchery-viruses-4
    topic: 2B
    skill: 1
    stem: |
      To make its capsid proteins, virus Y relies on the host cell to provide which of the following?

      I. Ribosomes

      II. Transfer RNAs

      III. ATP
    choices:
      A: I only
      B: I and II only
      C: I and III only
      D: I, II, and III
    answer: D
    explanation:
      takeaway: Viruses are obligate intracellular parasites because they have neither a translation system nor an energy metabolism.
      reasoning: |
        A virus particle is a genome in a protective coat, sometimes with an envelope and a few enzymes. It has no working ribosomes, so its messages must be translated by those of the host, and I is correct. The same host tRNAs that read cellular messages deliver amino acids for viral proteins, so II is correct.

        ![](fig:supplies)

        Attaching each amino acid to its tRNA consumes ATP. A virus has no glycolysis or respiration of its own and draws on the cell’s supply, so III is also correct.
      wrong:
        A: Ribosomes cannot work without charged tRNAs and energy, and the virus supplies neither.
        B: Viruses have no metabolism with which to make ATP.
        C: A small RNA virus encodes no set of tRNAs. Its codons are read by those of the host.
      skill: Recall what a virus particle lacks.
      evidence:
      - each multiplied in a line of cultured fish cells
