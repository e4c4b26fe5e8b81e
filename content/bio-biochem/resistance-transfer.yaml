format: 1
section: BioBiochem
figures:
  routes:
    caption: Each route of gene transfer has its own weak point.
    alt: Conjugation needs cell contact and is stopped by a filter. Transformation uses naked DNA and is stopped by DNase. Transduction uses a phage and survives both.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210">
        <text x="170" y="14" text-anchor="middle" font-weight="600" font-size="12">Conjugation</text>
        <rect x="8" y="21" width="84" height="30" rx="15" fill="@orangeWash" stroke="@orange"/>
        <text x="50" y="40" text-anchor="middle" font-size="12">Donor</text>
        <rect x="248" y="21" width="84" height="30" rx="15" fill="@blueWash" stroke="@blue"/>
        <text x="290" y="40" text-anchor="middle" font-size="12">Recipient</text>
        <text x="170" y="62" text-anchor="middle" fill="@red" font-size="12">Stopped by a filter</text>
        <text x="170" y="84" text-anchor="middle" font-weight="600" font-size="12">Transformation</text>
        <rect x="8" y="91" width="84" height="30" rx="15" fill="@orangeWash" stroke="@orange"/>
        <text x="50" y="110" text-anchor="middle" font-size="12">Donor</text>
        <rect x="248" y="91" width="84" height="30" rx="15" fill="@blueWash" stroke="@blue"/>
        <text x="290" y="110" text-anchor="middle" font-size="12">Recipient</text>
        <text x="170" y="132" text-anchor="middle" fill="@red" font-size="12">Stopped by DNase</text>
        <text x="170" y="154" text-anchor="middle" font-weight="600" font-size="12">Transduction</text>
        <rect x="8" y="161" width="84" height="30" rx="15" fill="@orangeWash" stroke="@orange"/>
        <text x="50" y="180" text-anchor="middle" font-size="12">Donor</text>
        <rect x="248" y="161" width="84" height="30" rx="15" fill="@blueWash" stroke="@blue"/>
        <text x="290" y="180" text-anchor="middle" font-size="12">Recipient</text>
        <text x="170" y="202" text-anchor="middle" fill="@green" font-size="12">Survives both</text>
        <path d="M92 36H248" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M130 106q10 -14 20 0t20 0t20 0t20 0" fill="none" stroke="@orange" stroke-width="2"/>
        <path d="M140 176l7 -11h14l7 11l-7 11h-14zM168 176h26l9 -8m-9 8l9 8" fill="none" stroke="@violet" stroke-width="2"/>
        <path d="M146 176q4 -8 8 0t8 0" fill="none" stroke="@orange" stroke-width="2"/>
      </svg>
  dilution:
    caption: 'Work backward from the plate: correct for the volume, then for the dilution.'
    alt: Forty colonies from 0.1 milliliter mean 400 cells per milliliter in the diluted tube and 40,000 per milliliter in the culture.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140">
        <circle cx="46" cy="52" r="36" fill="@grayWash" stroke="@muted"/>
        <circle cx="49" cy="52" r="2" fill="@ink"/>
        <circle cx="42" cy="56" r="2" fill="@ink"/>
        <circle cx="47" cy="44" r="2" fill="@ink"/>
        <circle cx="51" cy="59" r="2" fill="@ink"/>
        <circle cx="36" cy="50" r="2" fill="@ink"/>
        <circle cx="55" cy="46" r="2" fill="@ink"/>
        <circle cx="43" cy="64" r="2" fill="@ink"/>
        <circle cx="40" cy="40" r="2" fill="@ink"/>
        <circle cx="59" cy="57" r="2" fill="@ink"/>
        <circle cx="32" cy="58" r="2" fill="@ink"/>
        <circle cx="53" cy="38" r="2" fill="@ink"/>
        <circle cx="51" cy="68" r="2" fill="@ink"/>
        <circle cx="31" cy="43" r="2" fill="@ink"/>
        <circle cx="63" cy="48" r="2" fill="@ink"/>
        <circle cx="35" cy="67" r="2" fill="@ink"/>
        <circle cx="44" cy="33" r="2" fill="@ink"/>
        <circle cx="61" cy="65" r="2" fill="@ink"/>
        <circle cx="26" cy="53" r="2" fill="@ink"/>
        <circle cx="61" cy="37" r="2" fill="@ink"/>
        <circle cx="45" cy="73" r="2" fill="@ink"/>
        <circle cx="32" cy="35" r="2" fill="@ink"/>
        <circle cx="68" cy="55" r="2" fill="@ink"/>
        <circle cx="27" cy="65" r="2" fill="@ink"/>
        <circle cx="51" cy="29" r="2" fill="@ink"/>
        <circle cx="58" cy="73" r="2" fill="@ink"/>
        <circle cx="23" cy="45" r="2" fill="@ink"/>
        <circle cx="68" cy="42" r="2" fill="@ink"/>
        <circle cx="36" cy="75" r="2" fill="@ink"/>
        <circle cx="37" cy="28" r="2" fill="@ink"/>
        <circle cx="69" cy="64" r="2" fill="@ink"/>
        <circle cx="20" cy="59" r="2" fill="@ink"/>
        <circle cx="61" cy="29" r="2" fill="@ink"/>
        <circle cx="51" cy="79" r="2" fill="@ink"/>
        <circle cx="24" cy="35" r="2" fill="@ink"/>
        <circle cx="74" cy="50" r="2" fill="@ink"/>
        <circle cx="27" cy="73" r="2" fill="@ink"/>
        <circle cx="46" cy="23" r="2" fill="@ink"/>
        <circle cx="66" cy="74" r="2" fill="@ink"/>
        <circle cx="16" cy="49" r="2" fill="@ink"/>
        <circle cx="70" cy="34" r="2" fill="@ink"/>
        <path d="M90 52L144 52M138 49L144 52L138 55" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="117" y="42" text-anchor="middle" font-size="12">÷ 0.1 mL</text>
        <path d="M156 18V76a14 14 0 0 0 28 0V18" fill="@blueWash" stroke="@blue" stroke-width="1.5"/>
        <path d="M196 52L264 52M258 49L264 52L258 55" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="230" y="42" text-anchor="middle" font-size="12">× 100</text>
        <path d="M276 18V76a14 14 0 0 0 28 0V18" fill="@orangeWash" stroke="@orange" stroke-width="1.5"/>
        <text x="46" y="110" text-anchor="middle" font-size="12">Plate</text>
        <text x="46" y="128" text-anchor="middle" font-weight="600" font-size="12">40 colonies</text>
        <text x="170" y="110" text-anchor="middle" font-size="12">Diluted sample</text>
        <text x="170" y="128" text-anchor="middle" font-weight="600" font-size="12">400/mL</text>
        <text x="290" y="110" text-anchor="middle" font-size="12">Culture</text>
        <text x="290" y="128" text-anchor="middle" font-weight="600" font-size="12">4 × 10⁴/mL</text>
      </svg>
  ribosomes:
    caption: Bacterial and human cytosolic ribosomes differ enough for a drug to bind only one.
    alt: The bacterial 70S ribosome has 50S and 30S subunits, with drug bound to the 30S. The human cytosolic 80S ribosome has 60S and 40S subunits.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 145">
        <text x="85" y="16" text-anchor="middle" font-weight="600" font-size="12">Bacterial: 70S</text>
        <rect x="40" y="34" width="90" height="52" rx="26" fill="@blueWash" stroke="@blue"/>
        <text x="85" y="64" text-anchor="middle" font-size="12">50S</text>
        <rect x="48" y="88" width="74" height="30" rx="15" fill="@blueWash" stroke="@blue"/>
        <text x="85" y="107" text-anchor="middle" font-size="12">30S</text>
        <circle cx="124" cy="110" r="8" fill="@redWash" stroke="@red"/>
        <text x="128" y="136" text-anchor="middle" fill="@red" font-size="12">Drug</text>
        <text x="250" y="16" text-anchor="middle" font-weight="600" font-size="12">Human cytosolic: 80S</text>
        <rect x="196" y="26" width="108" height="60" rx="30" fill="@greenWash" stroke="@green"/>
        <text x="250" y="60" text-anchor="middle" font-size="12">60S</text>
        <rect x="206" y="88" width="88" height="36" rx="18" fill="@greenWash" stroke="@green"/>
        <text x="250" y="110" text-anchor="middle" font-size="12">40S</text>
      </svg>
  control:
    caption: If new mutations explained the colonies, recipients grown alone would yield just as many.
    alt: Under gene transfer, a recipient-only plate is empty and a plate with donor has colonies. Under mutation, both plates have colonies.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175">
        <text x="160" y="16" text-anchor="middle" font-weight="600" font-size="12">With donor</text>
        <text x="270" y="16" text-anchor="middle" font-weight="600" font-size="12">Recipient alone</text>
        <text x="8" y="62" font-size="12">If transfer</text>
        <text x="8" y="138" font-size="12">If mutation</text>
        <circle cx="160" cy="58" r="32" fill="@grayWash" stroke="@muted"/>
        <circle cx="146" cy="48" r="3" fill="@ink"/>
        <circle cx="164" cy="40" r="3" fill="@ink"/>
        <circle cx="176" cy="60" r="3" fill="@ink"/>
        <circle cx="156" cy="62" r="3" fill="@ink"/>
        <circle cx="148" cy="75" r="3" fill="@ink"/>
        <circle cx="170" cy="76" r="3" fill="@ink"/>
        <circle cx="160" cy="134" r="32" fill="@grayWash" stroke="@muted"/>
        <circle cx="146" cy="124" r="3" fill="@ink"/>
        <circle cx="164" cy="116" r="3" fill="@ink"/>
        <circle cx="176" cy="136" r="3" fill="@ink"/>
        <circle cx="156" cy="138" r="3" fill="@ink"/>
        <circle cx="148" cy="151" r="3" fill="@ink"/>
        <circle cx="170" cy="152" r="3" fill="@ink"/>
        <circle cx="270" cy="58" r="32" fill="@grayWash" stroke="@muted"/>
        <circle cx="270" cy="134" r="32" fill="@grayWash" stroke="@muted"/>
        <circle cx="256" cy="124" r="3" fill="@ink"/>
        <circle cx="274" cy="116" r="3" fill="@ink"/>
        <circle cx="286" cy="136" r="3" fill="@ink"/>
        <circle cx="266" cy="138" r="3" fill="@ink"/>
        <circle cx="258" cy="151" r="3" fill="@ink"/>
        <circle cx="280" cy="152" r="3" fill="@ink"/>
      </svg>
passages:
- id: bb-resistance-transfer
  body: |
    Antibiotic resistance can spread among bacteria much faster than it arises by mutation. After an outbreak of wound infections, microbiologists investigated how a gene for tetracycline resistance was moving between strains of a gram-positive coccus. Tetracycline binds the small subunit of the bacterial ribosome and prevents aminoacyl-tRNA from entering the A site. The resistance gene encodes a membrane protein that expels the drug from the cell.

    The donor strain was resistant to tetracycline but sensitive to rifampin. The recipient strain was sensitive to tetracycline but resistant to rifampin because of a chromosomal mutation. Equal numbers of donor and recipient cells were incubated for four hours in a vessel with two chambers. In some trials, the strains were mixed in one chamber. In others, they were separated by a filter with 0.2 µm pores, which allowed the medium to circulate but retained the cells. Where indicated, the medium contained enough DNase to degrade any exposed DNA within seconds.

    After incubation, samples were spread on agar containing both antibiotics. Genetic markers confirmed that the resulting colonies descended from the recipient strain. Transfer frequency was defined as the number of doubly resistant cells divided by the total number of recipient cells (Table 1).

    | Arrangement | DNase | Transfer frequency |
    | --- | --- | --: |
    | Mixed | No | 6 × 10⁻⁶ |
    | Mixed | Yes | 6 × 10⁻⁶ |
    | Separated | No | 5 × 10⁻⁶ |
    | Separated | Yes | 5 × 10⁻⁶ |

    **Table 1** Acquisition of tetracycline resistance

    In a final trial, the donor was briefly exposed to a DNA-damaging drug and washed before the incubation. The donor culture became visibly less cloudy during the next two hours, yet the transfer frequency rose. The microbiologists cautioned that some treatments might promote the spread of resistance even while killing bacteria.
  questions:
  - id: bb-resistance-transfer-1
    topic: 2B
    skill: 4
    stem: The data best support transfer of the resistance gene by which process?
    choices:
      A: Transduction
      B: Transformation
      C: Conjugation
      D: Transposition
    answer: A
    explanation:
      takeaway: Gene transfer that needs no cell contact and resists DNase points to transduction by a bacteriophage.
      reasoning: |
        Bacteria acquire genes by three classic routes. Conjugation passes DNA directly between touching cells. Transformation is the uptake of naked DNA from the surroundings. Transduction delivers DNA inside the protein coat of a bacteriophage.

        ![](fig:routes)

        Transfer was nearly unchanged when the strains were separated, when DNase was present, and when both conditions applied. The DNA must therefore travel in a particle that is small enough to cross the filter and that shields it from the enzyme. A phage fits. The final trial agrees: DNA damage induces a prophage to lyse its host and release more particles.
      wrong:
        B: Naked DNA could cross the filter, but DNase would have destroyed it.
        C: Conjugation requires contact between cells, which the filter prevented.
        D: A transposon moves between DNA molecules within one cell. It needs a vehicle to cross a filter.
      skill: Treat each condition as a test that eliminates one mechanism.
      evidence:
      - Table 1
      - The donor culture became visibly less cloudy
  - id: bb-resistance-transfer-2
    topic: 2B
    skill: 2
    stem: In the final trial, a culture with 2 × 10⁸ recipient cells/mL was diluted 100-fold, and 0.1 mL was spread on agar with both antibiotics. If 40 colonies grew, what was the transfer frequency?
    choices:
      A: 2 × 10⁻⁶
      B: 2 × 10⁻⁵
      C: 2 × 10⁻⁴
      D: 2 × 10⁻²
    answer: C
    explanation:
      takeaway: Cells per milliliter equal colonies divided by the volume plated, multiplied by the dilution factor.
      reasoning: |
        Each colony grows from one cell, or one clump, that can survive both antibiotics. To compare that count with the total number of recipients, both must describe the same volume of undiluted culture.

        ![](fig:dilution)

        Concentration = colonies ÷ volume plated × dilution factor = 40 ÷ 0.1 mL × 100 = 4 × 10⁴ cells/mL.

        Transfer frequency = (4 × 10⁴ cells/mL) ÷ (2 × 10⁸ cells/mL) = 2 × 10⁻⁴. This is more than 30 times the frequencies measured with an untreated donor.
      wrong:
        A: This corrects for the plated volume but leaves out the 100-fold dilution.
        B: This corrects for the dilution but treats the plated volume as 1 mL.
        D: This counts the dilution twice, scaling the colonies up while also scaling the total cells down.
      skill: Apply the passage’s definition after putting both counts on the same basis.
      evidence:
      - the number of doubly resistant cells divided by the total number of recipient cells
  - id: bb-resistance-transfer-3
    topic: 2B
    skill: 3
    stem: Which control would best establish that the colonies counted in Table 1 did not arise by spontaneous mutation?
    choices:
      A: Recipient cells incubated alone and plated on rifampin only
      B: Recipient cells given donor filtrate and plated on both antibiotics
      C: Recipient cells given donor filtrate and plated on rifampin only
      D: Recipient cells incubated alone and plated on both antibiotics
    answer: D
    explanation:
      takeaway: A negative control omits the proposed cause while keeping the method of detection exactly the same.
      reasoning: |
        The colonies descend from recipients that became resistant to tetracycline. They might have received a gene from the donor, or a few might have mutated on their own. Because every trial in Table 1 included the donor, the table alone cannot separate these explanations.

        ![](fig:control)

        The control must leave out the donor and keep everything else, including selection on both antibiotics. Any colonies on that plate give the background frequency of mutation. If that frequency is far below 5 × 10⁻⁶, the colonies in the experiment can be attributed to transfer.
      wrong:
        A: All recipients already resist rifampin, so this plate counts cells without detecting new mutants.
        B: The gene can pass through a filter, so colonies on this plate could come from either transfer or mutation.
        C: This leaves a route for transfer, and every recipient would grow whether or not it resisted tetracycline.
      skill: Remove only the suspected cause, and keep the same readout.
      evidence:
      - the resulting colonies descended from the recipient strain
  - id: bb-resistance-transfer-4
    topic: 2B
    skill: 1
    stem: Tetracycline inhibits the growth of sensitive bacteria by binding to which ribosomal subunit?
    choices:
      A: 60S
      B: 50S
      C: 30S
      D: 40S
    answer: C
    explanation:
      takeaway: Bacterial 70S ribosomes consist of 30S and 50S subunits. Eukaryotic cytosolic 80S ribosomes consist of 40S and 60S subunits.
      reasoning: |
        Every ribosome has a small subunit, which binds mRNA and checks codon–anticodon pairing, and a large subunit, which forms peptide bonds. In bacteria these are the 30S and 50S subunits. In the eukaryotic cytosol they are the 40S and 60S subunits. The values measure sedimentation rate, so they do not add arithmetically.

        ![](fig:ribosomes)

        The passage places tetracycline on the small subunit of the bacterial ribosome, which is the 30S subunit. Structural differences between the two kinds of ribosome help many antibiotics stop bacterial translation at doses that the patient tolerates.
      wrong:
        A: This is the large subunit of a eukaryotic cytosolic ribosome.
        B: This subunit is bacterial, but it is the large one, where peptide bonds form.
        D: This is the small subunit of a eukaryotic cytosolic ribosome.
      skill: Connect the passage’s description to a known difference between prokaryotes and eukaryotes.
      evidence:
      - binds the small subunit of the bacterial ribosome
