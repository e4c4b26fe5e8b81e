format: 1
section: BioBiochem
figures:
  route:
    caption: The M6P tag diverts an enzyme from the default route, which is secretion.
    alt: Proteins pass from rough ER to Golgi. With a tag and receptor they go to an endosome and lysosome. Lacking either, they are secreted.
    dot: |
      digraph {
        a [label="Rough ER"]; s [label="Either missing:\nsecreted" fillcolor="@orangeWash"]; Lysosome [fillcolor="@greenWash"]
        a -> Golgi; Endosome [label="With tag and receptor:\nendosome"]; Golgi -> Endosome; Endosome -> Lysosome; Golgi -> s
      }
  rescue:
    caption: Line 2 makes a good tag and line 1 has a good receptor, so rescue runs in one direction.
    alt: Tagged enzyme from line 2 binds a receptor on line 1 and is taken up. Untagged enzyme from line 1 is not taken up by line 2, which has no receptor.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170">
        <rect x="6" y="22" width="76" height="46" rx="16" fill="@orangeWash" stroke="@orange"/>
        <text x="44" y="49" text-anchor="middle" font-size="12">Line 2</text>
        <path d="M86 45L140 45M134 42L140 45L134 48" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="160" cy="45" r="14" fill="@violetWash" stroke="@violet"/>
        <text x="160" y="49" text-anchor="middle" font-size="12">E</text>
        <circle cx="182" cy="45" r="8" fill="@greenWash" stroke="@green"/>
        <text x="182" y="26" text-anchor="middle" fill="@green" font-size="12">M6P</text>
        <path d="M194 45L222 45M216 42L222 45L216 48" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M228 35Q246 45 228 55M238 45H256" fill="none" stroke="@green" stroke-width="3"/>
        <rect x="256" y="22" width="78" height="46" rx="16" fill="@blueWash" stroke="@blue"/>
        <text x="295" y="49" text-anchor="middle" font-size="12">Line 1</text>
        <text x="170" y="82" text-anchor="middle" fill="@green" font-weight="600" font-size="12">Tag meets receptor: uptake</text>
        <rect x="6" y="102" width="76" height="46" rx="16" fill="@blueWash" stroke="@blue"/>
        <text x="44" y="129" text-anchor="middle" font-size="12">Line 1</text>
        <path d="M86 125L140 125M134 122L140 125L134 128" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="160" cy="125" r="14" fill="@violetWash" stroke="@violet"/>
        <text x="160" y="129" text-anchor="middle" font-size="12">E</text>
        <path d="M180 125H236M236 115V135" fill="none" stroke="@red" stroke-width="1.5"/>
        <rect x="256" y="102" width="78" height="46" rx="16" fill="@orangeWash" stroke="@orange"/>
        <text x="295" y="129" text-anchor="middle" font-size="12">Line 2</text>
        <text x="170" y="164" text-anchor="middle" fill="@red" font-weight="600" font-size="12">No tag, no receptor: no uptake</text>
      </svg>
  release:
    caption: The receptor holds its cargo near neutral pH and lets go in acid.
    alt: Illustrative binding rises from near zero at pH 5 to near full at pH 6.6. A normal endosome lies on the low part and a neutralized endosome on the high part.
    vegaLite:
      encoding:
        x: {field: x, type: quantitative, title: Compartment pH, scale: {domain: [5, 7], nice: false, zero: false}, axis: {values: [5, 5.5, 6, 6.5, 7]}}
        y: {field: v, type: quantitative, title: Receptor occupied (%), scale: {domain: [0, 120], nice: false, zero: false}, axis: {values: [0, 50, 100]}}
      layer:
      - data: {sequence: {start: 5, stop: 7.01, step: 0.02, as: x}}
        transform:
        - {calculate: '100/(1+pow(10,3*(6-datum.x)))', as: v}
        mark: {type: line, color: '@blue', clip: true}
      - {data: {values: [{x: 5.48, v: 72}]}, mark: {type: text, text: ['Acidic endosome:', cargo released], color: '@green', fontSize: 12}}
      - {data: {values: [{x: 6.45, v: 109}]}, mark: {type: text, text: 'Neutralized: still bound', color: '@red', fontSize: 12}}
  leak:
    caption: A cytosolic marker appears outside only when the plasma membrane is broken.
    alt: An intact cell releases hydrolase but retains LDH. A ruptured cell releases both.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <text x="84" y="16" text-anchor="middle" font-weight="600" font-size="12">Secretion</text>
        <text x="254" y="16" text-anchor="middle" font-weight="600" font-size="12">Cell damage</text>
        <circle cx="66" cy="72" r="42" fill="@grayWash" stroke="@muted"/>
        <path d="M268 48A42 42 0 1 0 268 96" fill="@grayWash" stroke="@muted" stroke-width="1.5"/>
        <circle cx="50" cy="56" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="76" cy="84" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="48" cy="88" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="222" cy="64" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="280" cy="72" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="312" cy="88" r="5" fill="@orangeWash" stroke="@orange"/>
        <rect x="78" y="52" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <rect x="122" y="56" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <rect x="136" y="82" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <rect x="230" y="86" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <rect x="296" y="50" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <rect x="290" y="98" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <circle cx="30" cy="142" r="5" fill="@orangeWash" stroke="@orange"/>
        <text x="42" y="146" font-size="12">LDH (cytosolic)</text>
        <rect x="190" y="137" width="9" height="9" rx="0" fill="@violetWash" stroke="@violet"/>
        <text x="206" y="146" font-size="12">Hydrolase</text>
      </svg>
passages:
- id: bb-lysosomal-sorting
  body: |
    Soluble lysosomal hydrolases share the early part of their route through the cell with secreted proteins. The two groups are separated by a carbohydrate tag. In the Golgi apparatus, a phosphotransferase recognizes hydrolases and initiates the formation of mannose 6-phosphate (M6P) on their oligosaccharides. M6P receptors bind the tagged enzymes at the nearly neutral pH of the Golgi and carry them in vesicles to endosomes. There, the acidic interior causes the receptors to release their cargo. The empty receptors return for reuse, and the hydrolases continue to lysosomes.

    Some M6P receptors also cycle through the plasma membrane, where they capture tagged enzymes from the extracellular fluid. This route is the basis of enzyme replacement therapy for several lysosomal storage diseases.

    Researchers isolated two mutant fibroblast lines whose lysosomes were swollen with undigested material. Each line had a single defect in the sorting pathway. The researchers cultured the cells for 24 hours and measured the percentage of a representative hydrolase, β-glucuronidase, found in the medium. They also measured the percentage of lactate dehydrogenase (LDH) in the medium. In a separate test, the cells were given fluorescent, M6P-tagged β-glucuronidase, and its uptake was recorded (Table 1).

    | Cells | Hydrolase in medium (%) | LDH in medium (%) | Relative uptake |
    | --- | --: | --: | --: |
    | Normal | 8 | 2 | 1.00 |
    | Line 1 | 88 | 2 | 1.04 |
    | Line 2 | 85 | 3 | 0.03 |

    **Table 1** Enzyme distribution and uptake of tagged hydrolase

    The total amount of β-glucuronidase, counting cells and medium together, was similar in all three cultures. Enzyme collected from each culture had normal catalytic activity when assayed at pH 4.5. Electron microscopy showed that, apart from the enlarged lysosomes, the organelles of both mutant lines were normal in number and appearance. Both lines also secreted collagen at the usual rate.
  questions:
  - id: bb-lysosomal-sorting-1
    topic: 2A
    skill: 1
    stem: 'Before reaching the Golgi apparatus, newly made β-glucuronidase is located in the:'
    choices:
      A: lumen of the rough endoplasmic reticulum.
      B: lumen of a vesicle coated with clathrin.
      C: cytosol surrounding free ribosomes.
      D: interior of an early endosome.
    answer: A
    explanation:
      takeaway: Soluble proteins bound for lysosomes or for secretion enter the rough ER lumen as they are translated, then travel to the Golgi.
      reasoning: |
        A lysosomal hydrolase begins with an N-terminal signal sequence. As that sequence emerges from the ribosome, the signal recognition particle binds it and docks the ribosome on the rough endoplasmic reticulum. The growing chain is threaded through a channel into the lumen, where it folds and receives its oligosaccharides.

        ![](fig:route)

        From then on the enzyme stays inside membrane-bound compartments. Vesicles carry it to the Golgi, where the M6P tag distinguishes it from proteins destined for secretion, and then to endosomes and lysosomes. It never needs to cross a membrane again.
      wrong:
        B: Clathrin-coated vesicles carry hydrolases away from the Golgi, not toward it.
        C: Its signal sequence brings the ribosome to the ER, so the finished chain is not released into the cytosol.
        D: Endosomes come after the Golgi on this route.
      skill: Recall the order of compartments in the secretory pathway.
      evidence:
      - share the early part of their route through the cell with secreted proteins
  - id: bb-lysosomal-sorting-2
    topic: 2A
    skill: 2
    stem: 'Lines 1 and 2 are grown in one dish, separated by a filter that allows proteins to pass. Lysosomal swelling will most likely decrease in:'
    choices:
      A: both lines.
      B: line 1 only.
      C: line 2 only.
      D: neither line.
    answer: B
    explanation:
      takeaway: A cell that cannot make a targeting signal can be rescued by tagged protein from outside. A cell that lacks the receptor cannot.
      reasoning: |
        Both lines secrete their hydrolases, so both fail at sorting. The uptake test shows why. Line 1 takes up tagged enzyme normally, so its receptors work and its defect must be in making the tag. Line 2 cannot take up tagged enzyme, so its single defect involves the receptor and its tagging is intact.

        ![](fig:rescue)

        In shared medium, line 2 releases active hydrolases that bear M6P. Surface receptors on line 1 capture them and deliver them to lysosomes, where they digest the stored material. Line 2 has no way to retrieve enzymes from either source.
      wrong:
        A: Line 2 cannot take up even properly tagged enzyme, so the exchange does not work in both directions.
        C: This reverses the defects. Line 2 is the one that fails the uptake test.
        D: Each line fails alone, but line 2 secretes tagged enzyme that line 1 can capture.
      skill: Diagnose each mutant from the data, then ask what each can supply to the other.
      evidence:
      - Table 1
      - Each line had a single defect in the sorting pathway
  - id: bb-lysosomal-sorting-3
    topic: 2A
    skill: 2
    stem: Normal fibroblasts are treated with a drug that raises endosomal pH to that of the Golgi. Which outcome is most likely?
    choices:
      A: Receptors stay occupied, and more new hydrolase is secreted.
      B: Receptors stay occupied, and less new hydrolase is secreted.
      C: Receptors unload early, and more new hydrolase is secreted.
      D: Receptors unload early, and less new hydrolase is secreted.
    answer: A
    explanation:
      takeaway: Endosomal acidity separates receptors from their cargo. Without it, free receptors run out and new cargo follows the default route.
      reasoning: |
        A sorting receptor must bind in one compartment and let go in another. The M6P receptor uses pH to tell them apart: it binds in the nearly neutral Golgi and releases in the acidic endosome.

        ![](fig:release)

        If the endosome is no more acidic than the Golgi, the receptors never unload. The cell soon has no empty receptors to collect newly tagged hydrolases. Soluble proteins that are not captured in the Golgi enter secretory vesicles by default, so the treated cells come to resemble line 2 and release their hydrolases into the medium.
      wrong:
        B: Occupied receptors cannot collect new hydrolase, and uncollected protein leaves the Golgi by secretion.
        C: Acid triggers unloading, so raising the pH prevents release rather than hastening it.
        D: This reverses the effect of pH. Unloading and reuse of the receptors depend on an acidic endosome.
      skill: Interrupt one step of a cycle and follow the consequence back to the earlier steps.
      evidence:
      - the acidic interior causes the receptors to release their cargo
      - The empty receptors return for reuse
  - id: bb-lysosomal-sorting-4
    topic: 2A
    skill: 3
    stem: 'The researchers most likely measured LDH in the medium to rule out the possibility that the mutant cells:'
    choices:
      A: synthesized more hydrolase than the normal cells did.
      B: leaked hydrolase through their membranes.
      C: secreted all Golgi proteins at an increased rate.
      D: released hydrolase by fusing lysosomes with the surface.
    answer: B
    explanation:
      takeaway: A cytosolic enzyme such as LDH in the culture medium is a marker of cell rupture.
      reasoning: |
        Finding a lysosomal enzyme in the medium has two possible explanations. Living cells may have secreted it, or dying cells may have broken open and spilled their contents. The second is a real concern in cells burdened with undigested material.

        ![](fig:leak)

        LDH is a cytosolic enzyme that does not enter secretory vesicles, so it escapes in quantity only when the plasma membrane fails. Just 2–3% of LDH was outside the cells in every culture, while 85–88% of the hydrolase was outside the mutants. The release was therefore selective, as expected for a sorting defect.
      wrong:
        A: Total β-glucuronidase addresses this. The location of LDH says nothing about hydrolase synthesis.
        C: LDH does not pass through the Golgi, so it cannot report on the secretory pathway.
        D: LDH is not in lysosomes, so it would stay inside the cells whether or not this happened.
      skill: Ask which alternative explanation a control measurement would have exposed.
      evidence:
      - Table 1
      - percentage of lactate dehydrogenase (LDH) in the medium
