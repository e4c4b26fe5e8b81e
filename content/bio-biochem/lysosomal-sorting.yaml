format: 1
section: BioBiochem
figures:
  route:
    caption: The M6P tag diverts an enzyme from the default route, which is secretion.
    alt: Proteins pass from rough ER to Golgi. With a tag and receptor they go in a clathrin-coated vesicle to an endosome and then a lysosome. Lacking either, they are secreted.
    dot: |
      digraph {
        a [label="Rough ER"]; s [label="Either missing:\nsecreted" fillcolor="@orangeWash"]; v [label="With tag and receptor:\nclathrin-coated vesicle" fillcolor="@greenWash"]
        a -> Golgi; Golgi -> v; v -> Endosome; Endosome -> Lysosome; Golgi -> s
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
    alt: Illustrative binding rises from near zero at pH 5 to near full at pH 6.6. The acidified Golgi exit lies on the low part and the normal Golgi on the high part.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Compartment pH, scale: { domain: [ 5, 7 ], nice: false, zero: false }, axis: { values: [ 5, 5.5, 6, 6.5, 7 ] } }
        y: { field: v, type: quantitative, title: Receptor occupied (%), scale: { domain: [ 0, 120 ], nice: false, zero: false }, axis: { values: [ 0, 50, 100 ] } }
      layer:
      - data: { sequence: { start: 5, stop: 7.01, step: 0.02, as: x } }
        transform:
        - { calculate: '100/(1+pow(10,3*(6-datum.x)))', as: v }
        mark: { type: line, color: '@blue', clip: true }
      - { data: { values: [ { x: 5.48, v: 72 } ] }, mark: { type: text, text: [ 'Acidified Golgi exit:', cargo released ], color: '@red', fontSize: 12 } }
      - { data: { values: [ { x: 6.45, v: 109 } ] }, mark: { type: text, text: 'Normal Golgi: bound', color: '@green', fontSize: 12 } }
  leak:
    caption: LDH tells secretion from cell damage. Only collagen tells whether all secretion has sped up.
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
    stem: 'Immediately after leaving the Golgi apparatus of a normal cell, most newly made β-glucuronidase is located in the:'
    choices:
      A: lumen of a vesicle coated with clathrin.
      B: lumen of the rough endoplasmic reticulum.
      C: interior of an early endosome.
      D: cytosol surrounding free ribosomes.
    answer: A
    explanation:
      takeaway: Clathrin-coated vesicles carry receptor-bound hydrolases from the Golgi to endosomes.
      reasoning: |
        A lysosomal hydrolase enters the rough ER as it is translated and then moves to the Golgi, where it gains its M6P tag. In normal cells only 8% reaches the medium, so most follows the receptor-dependent branch.

        ![](fig:route)

        M6P receptors span the Golgi membrane. Their inner ends hold the enzyme, while their cytosolic tails bind adaptor proteins that recruit clathrin. The coat shapes the membrane into a vesicle with the enzyme inside. That vesicle must pinch off and shed its coat before it can fuse with an endosome. The same coat protein serves in receptor-mediated endocytosis.
      wrong:
        B: The enzyme passes through the rough ER before it reaches the Golgi.
        C: An endosome is the next stop, but the enzyme has to be carried there from the Golgi.
        D: After entering the ER, the enzyme stays inside membranes and does not return to the cytosol.
      skill: Trace the route in order, including the carriers between one organelle and the next.
      evidence:
      - carry them in vesicles to endosomes
      - Table 1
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
    stem: In normal fibroblasts, a treatment gives the exit region of the Golgi the same pH as the most acidic endosomes. Tagging, receptor binding earlier in the Golgi, and vesicle formation all continue. Which outcome is most likely?
    choices:
      A: Receptors unload early, and more new hydrolase is secreted.
      B: Receptors unload early, and less new hydrolase is secreted.
      C: Receptors stay occupied, and more new hydrolase is secreted.
      D: Receptors stay occupied, and less new hydrolase is secreted.
    answer: A
    explanation:
      takeaway: Acid makes M6P receptors release their cargo. A hydrolase that is free in the Golgi follows the default route and is secreted.
      reasoning: |
        Sorting depends on a difference in pH between two compartments. The receptor holds tagged enzyme in the nearly neutral Golgi and lets go in the acidic endosome.

        ![](fig:release)

        The treatment moves the exit of the Golgi to the low end of this binding curve. Receptors now drop their cargo before it has been packed into vesicles bound for endosomes. A tag is of no use without a receptor holding it, so the freed hydrolase travels with the other soluble proteins in the Golgi lumen. Those proteins are carried to the cell surface and released into the medium.
      wrong:
        B: Early release does not speed delivery to lysosomes. Enzyme freed in the Golgi is secreted.
        C: Receptors would stay occupied if endosomes were made neutral. Here the Golgi is made acidic.
        D: Low pH weakens binding, and weaker binding sends more enzyme out of the cell.
      skill: Apply the receptor’s pH rule in the new location, then follow the cargo from there.
      evidence:
      - the acidic interior causes the receptors to release their cargo
      - share the early part of their route through the cell with secreted proteins
  - id: bb-lysosomal-sorting-4
    topic: 2A
    skill: 3
    stem: 'Suppose the researchers had made every measurement described except the one involving collagen. They would have lost their most direct evidence against the possibility that the mutant cells:'
    choices:
      A: released hydrolase by fusing lysosomes with the surface.
      B: secreted all Golgi proteins at an increased rate.
      C: leaked hydrolase through their membranes.
      D: synthesized more hydrolase than the normal cells did.
    answer: B
    explanation:
      takeaway: To show that a defect is specific to one cargo, measure another cargo that travels the same route.
      reasoning: |
        Extra hydrolase in the medium has several possible causes, and each control addresses one. Collagen passes through the ER and Golgi but carries no M6P tag. If the whole secretory pathway were running faster, collagen output would rise too. Its normal rate shows that the change is selective.

        LDH answers a different question. It is a cytosolic enzyme that never enters the Golgi, so it appears outside only when cells are damaged.

        ![](fig:leak)

        A low LDH value shows that the hydrolase left intact cells, but only a second secreted protein can show whether everything else was leaving faster as well.
      wrong:
        A: New collagen is not secreted by way of lysosomes, so its rate says nothing about their fusion with the surface.
        C: Leakage is ruled out by the low percentage of cytosolic LDH in the medium.
        D: Overproduction is ruled out by the similar total amount of β-glucuronidase in all three cultures.
      skill: Ask where a control protein travels and which rival explanation would have changed its value.
      evidence:
      - Both lines also secreted collagen at the usual rate
