format: 1
section: BioBiochem

figures:
  default:
    caption: N produces neural tissue by removing a signal for epidermis.
    alt: Protein N and dispersal each block protein B. Ectoderm with B signaling becomes epidermis, and ectoderm without it becomes neural.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        n [label="Protein N" fillcolor="@greenWash"]; d [label="Dispersal" fillcolor="@greenWash"]; b [label="Signaling by B" fillcolor="@orangeWash"]; e [label="Epidermis" fillcolor="@orangeWash"]; u [label="Neural tissue"]
        n -> b [arrowhead=nonetee color="@red"]; d -> b [arrowhead=nonetee color="@red"]; b -> e [label=" on  "]; b -> u [label="  off" style=dashed]
      }
  commit:
    caption: Boxes show what a graft from each stage becomes on the belly. Its fate is fixed well before it looks neural.
    alt: Grafts from the blastula and early gastrula become skin. Grafts from the late gastrula and neurula stay neural. Determination lies between the gastrula stages, and visible differentiation comes last.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="46" y="16" text-anchor="middle" font-size="12">Late</text>
        <text x="46" y="31" text-anchor="middle" font-size="12">blastula</text>
        <rect x="8" y="40" width="76" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="46" y="58" text-anchor="middle" font-size="12">Epidermis</text>
        <text x="128" y="16" text-anchor="middle" font-size="12">Early</text>
        <text x="128" y="31" text-anchor="middle" font-size="12">gastrula</text>
        <rect x="90" y="40" width="76" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="128" y="58" text-anchor="middle" font-size="12">Epidermis</text>
        <text x="210" y="16" text-anchor="middle" font-size="12">Late</text>
        <text x="210" y="31" text-anchor="middle" font-size="12">gastrula</text>
        <rect x="172" y="40" width="76" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="210" y="58" text-anchor="middle" font-size="12">Neural</text>
        <text x="292" y="16" text-anchor="middle" font-size="12">Early</text>
        <text x="292" y="31" text-anchor="middle" font-size="12">neurula</text>
        <rect x="254" y="40" width="76" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="292" y="58" text-anchor="middle" font-size="12">Neural</text>
        <path d="M8 84L334 84M328 81L334 84L328 87" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M169 118L169 90M166 96L169 90L172 96" fill="none" stroke="@green" stroke-width="2"/>
        <text x="160" y="136" text-anchor="middle" font-size="12" fill="@green">Determination</text>
        <path d="M329 118L329 92M326 98L329 92L332 98" fill="none" stroke="@violet" stroke-width="2"/>
        <text x="334" y="136" text-anchor="end" font-size="12" fill="@violet">Differentiation</text>
      </svg>
  layers:
    caption: Each germ layer gives rise to its own set of tissues.
    alt: Three concentric layers. Ectoderm forms epidermis, nerves, pituitary and adrenal medulla. Mesoderm forms muscle, bone, kidney and adrenal cortex. Endoderm forms the gut lining, liver and thyroid follicles.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <circle cx="70" cy="80" r="64" fill="@blueWash" stroke="@blue"/>
        <circle cx="70" cy="80" r="45" fill="@redWash" stroke="@red"/>
        <circle cx="70" cy="80" r="25" fill="@greenWash" stroke="@green"/>
        <path d="M102 36L150 10" fill="none" stroke="@muted" stroke-width="1"/>
        <text x="155" y="14" text-anchor="start" font-size="12" fill="@blue">Ectoderm</text>
        <text x="155" y="29" text-anchor="start" font-size="12">Epidermis, nerves, pituitary,</text>
        <text x="155" y="44" text-anchor="start" font-size="12">adrenal medulla</text>
        <path d="M105 76L150 64" fill="none" stroke="@muted" stroke-width="1"/>
        <text x="155" y="68" text-anchor="start" font-size="12" fill="@red">Mesoderm</text>
        <text x="155" y="83" text-anchor="start" font-size="12">Muscle, bone, kidney,</text>
        <text x="155" y="98" text-anchor="start" font-size="12">adrenal cortex</text>
        <path d="M78 90L150 118" fill="none" stroke="@muted" stroke-width="1"/>
        <text x="155" y="122" text-anchor="start" font-size="12" fill="@green">Endoderm</text>
        <text x="155" y="137" text-anchor="start" font-size="12">Gut lining, liver,</text>
        <text x="155" y="152" text-anchor="start" font-size="12">thyroid follicles</text>
      </svg>
  tracer:
    caption: The tracer shows whose cells built the new tissue.
    alt: Two possible neural patches in a row of host cells. A fluorescent patch came from the graft. An unlabeled patch came from the host.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="10" y="14" text-anchor="start" font-size="12">Labeled: the graft kept its own fate</text>
        <rect x="10" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="50" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="90" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="130" y="38" width="38" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <rect x="170" y="38" width="38" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <rect x="210" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="250" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="290" y="38" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <circle cx="149" cy="51" r="5" fill="@green" stroke="@green"/>
        <circle cx="189" cy="51" r="5" fill="@green" stroke="@green"/>
        <path d="M130 34v-6h78v6" fill="none" stroke="@blue" stroke-width="2"/>
        <text x="214" y="33" text-anchor="start" font-size="12" fill="@blue">Neural patch</text>
        <text x="10" y="92" text-anchor="start" font-size="12">Unlabeled: host cells were recruited</text>
        <rect x="10" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="50" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="90" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="130" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="170" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="210" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="250" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <rect x="290" y="116" width="38" height="26" rx="4" fill="@grayWash" stroke="@muted"/>
        <path d="M130 112v-6h78v6" fill="none" stroke="@blue" stroke-width="2"/>
        <text x="214" y="111" text-anchor="start" font-size="12" fill="@blue">Neural patch</text>
      </svg>

passages:
- id: bb-neural-induction
  body: |
    During gastrulation in amphibians, dorsal mesoderm moves into the embryo and comes to lie beneath a sheet of ectoderm. The ectoderm above it becomes the neural plate, while ectoderm elsewhere becomes epidermis. Researchers investigated how and when this choice is made.

    In Experiment 1, small pieces of ectoderm were cut from frog embryos just before gastrulation and cultured in a simple salt solution. Some pieces were left intact. Others were dispersed into single cells in a large volume of solution for four hours and then allowed to reassemble. Cultures were supplemented with dorsal mesoderm, with protein N, which dorsal mesoderm secretes, or with protein B, which ectoderm itself secretes. Two days later, the cells were stained for neural and epidermal markers (Table 1). Survival and cell division were similar in all cultures.

    | Ectoderm culture | Neural (%) | Epidermal (%) |
    | --- | --: | --: |
    | Intact | 1 | 97 |
    | Intact + dorsal mesoderm | 72 | 25 |
    | Intact + N | 80 | 17 |
    | Dispersed | 85 | 11 |
    | Dispersed + B | 3 | 94 |
    | Dispersed + B + N | 82 | 14 |

    **Table 1** Cells expressing each marker

    In Experiment 2, donor embryos were injected at the one-cell stage with a fluorescent tracer that cannot pass between cells. Ectoderm from the region that normally forms the neural plate was later removed and grafted onto the belly of an unlabeled early gastrula. Grafts taken from blastulas or early gastrulas formed epidermis, like the tissue around them. Grafts taken from late gastrulas or from neurulas formed patches of neural tissue on the belly.

    At the time of removal, cells from early and late gastrulas looked alike under the microscope. In undisturbed embryos, cells with axons and the other features of neurons did not appear until the end of the neurula stage. The researchers concluded that signals between neighboring tissues restrict the fate of a cell well before that fate becomes visible.
  questions:
  - id: bb-neural-induction-1
    topic: 2C
    skill: 2
    stem: 'The results of Experiment 1 suggest that protein N acts by:'
    choices:
      A: blocking a signal that epidermal development requires.
      B: supplying a signal that neural development requires.
      C: multiplying cells that have begun neural development.
      D: killing cells that have begun epidermal development.
    answer: A
    explanation:
      takeaway: One tissue can induce a fate in another by inhibiting the signal for a competing fate.
      reasoning: |
        Dispersing the ectoderm dilutes whatever its cells secrete, and 85% of them then become neural without any contact with mesoderm. Adding back protein B restores the epidermal fate. Ectoderm therefore becomes neural unless B tells it to become epidermis.

        ![](fig:default)

        N has the same effect as washing B away, and it cancels the effect of added B. Because neural tissue can form with no N at all, the simplest interpretation is that N is an antagonist of B, not an essential neural signal in its own right.
      wrong:
        B: Dispersed cells become neural without any N, so it is not required.
        C: Cell division was similar in all cultures, so selective growth cannot explain the shift.
        D: Survival was similar in all cultures, so the cells changed fate rather than dying.
      skill: Look for the condition in which the outcome occurs without its supposed cause.
      evidence:
      - Table 1
      - Survival and cell division were similar in all cultures
  - id: bb-neural-induction-2
    topic: 2C
    skill: 2
    stem: 'Experiment 2 indicates that, when dorsal mesoderm is just beginning to move into the embryo, cells of the future neural plate are:'
    choices:
      A: determined but not differentiated.
      B: both determined and differentiated.
      C: neither determined nor differentiated.
      D: differentiated but not determined.
    answer: C
    explanation:
      takeaway: A cell is determined only if it keeps its fate in new surroundings, and differentiated only once it shows specialized features.
      reasoning: |
        Dorsal mesoderm moves inward during gastrulation, so the stage described is the early gastrula. Determination is tested by moving cells to a new site. Grafts from early gastrulas formed epidermis on the belly, following their new neighbors instead of their usual fate. They were not yet determined.

        ![](fig:commit)

        Differentiation is the appearance of specialized structure and function. Axons and other features of neurons did not appear until the end of the neurula stage, so the cells were not differentiated either. Lying in the region that normally becomes neural plate does not by itself commit a cell.
      wrong:
        A: This describes the late gastrula, whose grafts stayed neural on the belly.
        B: This is not true until the end of the neurula stage, when neurons appear.
        D: The cells had no features of neurons at this stage, and differentiation normally follows determination.
      skill: Identify the stage from the event described, then apply separate tests for commitment and specialization.
      evidence:
      - During gastrulation in amphibians, dorsal mesoderm moves into the embryo
      - Grafts taken from blastulas or early gastrulas formed epidermis
  - id: bb-neural-induction-3
    topic: 2C
    skill: 1
    stem: Which endocrine tissue develops from the same germ layer as the cells that secrete protein N?
    choices:
      A: Adrenal medulla
      B: Adrenal cortex
      C: Thyroid follicles
      D: Anterior pituitary
    answer: B
    explanation:
      takeaway: Mesoderm forms muscle, bone, blood, the kidneys, the gonads, and the adrenal cortex.
      reasoning: |
        Protein N is secreted by dorsal mesoderm. The mesoderm is the middle germ layer, and it gives rise to the notochord, the musculoskeletal and circulatory systems, and most of the urinary and reproductive organs. The adrenal cortex develops beside the gonads and, like them, makes steroid hormones.

        ![](fig:layers)

        The adrenal gland has two origins. Its medulla is formed by neural crest cells that migrate into the developing cortex, which explains why the medulla behaves like a sympathetic ganglion and releases catecholamines rather than steroids.
      wrong:
        A: The medulla comes from neural crest cells, which are ectodermal.
        C: These bud from the endoderm of the floor of the pharynx.
        D: This lobe grows from the ectoderm that forms the roof of the mouth.
      skill: Identify the germ layer in the passage and recall its derivatives.
      evidence:
      - protein N, which dorsal mesoderm secretes
  - id: bb-neural-induction-4
    topic: 2C
    skill: 3
    stem: 'The tracer in Experiment 2 allowed the researchers to determine whether the neural patches:'
    choices:
      A: descended from the grafted cells or from host cells.
      B: responded to a secreted signal or to direct contact.
      C: expressed new genes or translated stored messages.
      D: formed working synapses or remained unconnected.
    answer: A
    explanation:
      takeaway: A lineage tracer marks a cell and its descendants, showing where a tissue came from.
      reasoning: |
        A neural patch on the belly could arise in two ways. The grafted cells might have kept their own neural fate, or they might have induced the surrounding host ectoderm to become neural. Only the first would show that the graft was already committed.

        ![](fig:tracer)

        Because the tracer was injected at the one-cell stage, every donor cell contains it. Because it cannot pass between cells, no host cell does. Fluorescence in the patch therefore identifies the tissue as a descendant of the graft, even after the wound has healed.
      wrong:
        B: That would require a barrier between the tissues. The tracer neither blocks nor reports signals.
        C: The tracer is inert and says nothing about transcription or translation.
        D: A tracer that cannot pass between cells does not reveal whether they communicate.
      skill: Ask which two interpretations would look the same without this step.
      evidence:
      - a fluorescent tracer that cannot pass between cells
