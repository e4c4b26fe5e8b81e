format: 1
section: BioBiochem

figures:
  tether:
    caption: Cutting the tail or removing actin breaks the same tether.
    alt: Three copies of M span a membrane. The first is tied by its tail to actin and is held. The second lacks its tail and the third has no actin beneath it; both are free.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <rect x="5" y="50" width="330" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <rect x="52" y="42" width="16" height="42" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="60" cy="32" r="13" fill="@blueWash" stroke="@blue"/>
        <text x="60" y="152" text-anchor="middle" font-size="12">Intact: held</text>
        <rect x="162" y="42" width="16" height="42" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="170" cy="32" r="13" fill="@blueWash" stroke="@blue"/>
        <text x="170" y="152" text-anchor="middle" font-size="12">No tail: free</text>
        <rect x="272" y="42" width="16" height="42" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="280" cy="32" r="13" fill="@blueWash" stroke="@blue"/>
        <text x="280" y="152" text-anchor="middle" font-size="12">No actin: free</text>
        <path d="M60 84V112M280 84V112" fill="none" stroke="@blue" stroke-width="3"/>
        <circle cx="20" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="32" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="44" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="56" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="68" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="80" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="92" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="104" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="116" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="128" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="140" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="152" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="164" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="176" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="188" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="200" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <circle cx="212" cy="118" r="6" fill="@greenWash" stroke="@green"/>
        <path d="M182 63L206 63M200 60L206 63L200 66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M158 63L134 63M140 66L134 63L140 60" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M292 63L316 63M310 60L316 63L310 66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M268 63L244 63M250 66L244 63L250 60" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="115" y="104" text-anchor="middle" font-size="12" fill="@green">Actin</text>
        <text x="115" y="40" text-anchor="middle" font-size="12" fill="@muted">Outside</text>
      </svg>
  packing:
    caption: Long, straight tails touch along their whole length. Short, kinked tails leave gaps.
    alt: Tightly packed lipids with long straight tails beside loosely packed lipids with short bent tails.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 145">
        <path d="M31 28v66M39 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="35" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M51 28v66M59 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="55" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M71 28v66M79 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="75" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M91 28v66M99 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="95" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M111 28v66M119 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="115" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M131 28v66M139 28v66" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="135" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M196 28v46M204 28v24l13 18" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="200" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M230 28v46M238 28v24l13 18" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="234" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M264 28v46M272 28v24l13 18" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="268" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <path d="M298 28v46M306 28v24l13 18" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="302" cy="20" r="9" fill="@blueWash" stroke="@blue"/>
        <text x="85" y="116" text-anchor="middle" font-size="12">Long and saturated</text>
        <text x="85" y="134" text-anchor="middle" font-size="12" fill="@orange">Slower diffusion</text>
        <text x="255" y="116" text-anchor="middle" font-size="12">Short and unsaturated</text>
        <text x="255" y="134" text-anchor="middle" font-size="12" fill="@green">Faster diffusion</text>
      </svg>
  reservoir:
    caption: Recovery by diffusion needs a supply of unbleached molecules elsewhere in the membrane.
    alt: After a small spot is bleached, the lipid signal returns almost fully. After the whole cell is bleached, diffusion predicts no return.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Time after bleaching (s)
          scale:
            domain: [ 0, 12 ]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Predicted lipid signal (%)
          scale:
            domain: [ 0, 100 ]
            nice: false
            zero: false
      layer:
      - data:
          sequence: { start: 0, stop: 12.06, step: 0.12, as: x }
        transform:
        - { calculate: '98*(1-pow(2,-datum.x/2))', as: y }
        mark: { type: line, color: '@blue', clip: true }
      - data:
          values:
          - { x: 8, y: 72 }
        mark: { type: text, text: Small spot bleached, color: '@blue', fontSize: 12 }
      - data:
          sequence: { start: 0, stop: 12.06, step: 0.12, as: x }
        transform:
        - { calculate: '1', as: y }
        mark: { type: line, color: '@orange', clip: true }
      - data:
          values:
          - { x: 8, y: 10 }
        mark: { type: text, text: Whole cell bleached, color: '@orange', fontSize: 12 }
  division:
    caption: Microtubules move the chromosomes, and an actin ring divides the cytoplasm.
    alt: A dividing cell with microtubules drawing chromatids toward two poles and an actin ring at its waist.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
        <path d="M170 38C120 0 30 15 30 75S120 150 170 112C220 150 310 135 310 75S220 0 170 38" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M170 38q-12 37 0 74q12 -37 0 -74" fill="none" stroke="@orange" stroke-width="3"/>
        <path d="M55 75L108 50M285 75L232 50" fill="none" stroke="@green" stroke-width="1.5"/>
        <path d="M126 43L108 50L126 57M214 43L232 50L214 57" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M55 75L108 75M285 75L232 75" fill="none" stroke="@green" stroke-width="1.5"/>
        <path d="M126 68L108 75L126 82M214 68L232 75L214 82" fill="none" stroke="@blue" stroke-width="3"/>
        <path d="M55 75L108 100M285 75L232 100" fill="none" stroke="@green" stroke-width="1.5"/>
        <path d="M126 93L108 100L126 107M214 93L232 100L214 107" fill="none" stroke="@blue" stroke-width="3"/>
        <circle cx="55" cy="75" r="4" fill="@green" stroke="@green"/>
        <circle cx="285" cy="75" r="4" fill="@green" stroke="@green"/>
        <text x="62" y="157" text-anchor="middle" font-size="12" fill="@green">Microtubules</text>
        <path d="M62 144L80 92" fill="none" stroke="@muted" stroke-width="1"/>
        <text x="170" y="157" text-anchor="middle" font-size="12" fill="@orange">Actin ring</text>
        <path d="M170 144V118" fill="none" stroke="@muted" stroke-width="1"/>
        <text x="270" y="157" text-anchor="middle" font-size="12" fill="@blue">Chromatids</text>
        <path d="M262 144L226 108" fill="none" stroke="@muted" stroke-width="1"/>
      </svg>

passages:
- id: bb-membrane-mobility
  body: |
    The fluid mosaic model describes a membrane as a two-dimensional liquid in which lipids and proteins diffuse. Many cells nevertheless keep particular proteins in fixed positions. Such proteins may be held by the cytoskeleton, by the extracellular matrix, or by contacts with neighboring cells.

    Movement within a membrane can be measured by photobleaching. A component is labeled with a fluorescent dye, and a brief laser pulse destroys the dye in a small spot. Fluorescence returns as unbleached molecules diffuse in from the surrounding membrane and bleached ones leave. The half-time of recovery reflects how quickly the mobile molecules move. The percentage of the lost signal that eventually returns, called the mobile fraction, reflects how many are free to move at all.

    Researchers applied this method to cultured epithelial cells containing either a labeled phospholipid or a labeled form of protein M, which crosses the plasma membrane once. They also examined two shortened forms of M. One lacked most of the extracellular domain, and the other lacked the cytoplasmic tail. Both reached the cell surface in normal amounts. Some cells with full-length M were first treated with drug L, which prevents actin from polymerizing, or with drug N, which prevents tubulin from polymerizing. All measurements were made at 37°C on spots of the same diameter, each covering less than 1% of the cell surface (Table 1).

    | Labeled molecule | Half-time (s) | Mobile fraction (%) |
    | --- | --: | --: |
    | Phospholipid | 2 | 98 |
    | Full-length M | 30 | 40 |
    | M without outer domain | 29 | 41 |
    | M without tail | 29 | 90 |
    | Full-length M + drug L | 30 | 90 |
    | Full-length M + drug N | 31 | 40 |

    **Table 1** Recovery of fluorescence after bleaching

    The cells remained attached to the dish throughout the experiment and continued to exclude a dye that enters only through damaged membranes.
  questions:
  - id: bb-membrane-mobility-1
    topic: 2A
    skill: 2
    stem: 'If cells containing M without its tail were treated with drug N, the mobile fraction would most likely be closest to:'
    choices:
      A: 10%.
      B: 40%.
      C: 65%.
      D: 90%.
    answer: D
    explanation:
      takeaway: A membrane protein can be held in place by a link between its cytoplasmic tail and the actin cytoskeleton.
      reasoning: |
        Only 40% of full-length M is free to move. Removing the tail raises that value to 90%, and so does disrupting actin. The simplest explanation is that the tail ties about half of the molecules to actin filaments beneath the membrane.

        ![](fig:tether)

        Drug N leaves the mobile fraction of the full-length protein at 40%, so microtubules neither hold M nor help it move. A protein that has already been freed by losing its tail should stay free when microtubules are removed, giving a value near 90%.
      wrong:
        A: This is the fraction of tailless M that is immobile.
        B: This is the value for full-length M with drug N. The drug did not cause that low value; the tail did.
        C: This averages the two treatments as if they pulled in opposite directions, but drug N has no effect.
      skill: Build a model from the single treatments and use it to predict a combination.
      evidence:
      - Table 1
  - id: bb-membrane-mobility-2
    topic: 2A
    skill: 1
    stem: After the cells are grown with a lipid supplement, the labeled phospholipid has a half-time of 5 s under the conditions used for Table 1. Which change to the fatty acyl chains of the membrane best accounts for this result?
    choices:
      A: Shorter chains with fewer cis double bonds
      B: Shorter chains with more cis double bonds
      C: Longer chains with fewer cis double bonds
      D: Longer chains with more cis double bonds
    answer: C
    explanation:
      takeaway: Long, saturated acyl chains pack tightly, which makes a membrane less fluid and slows diffusion within it.
      reasoning: |
        In Table 1, the phospholipid has a half-time of 2 s. A value of 5 s at the same temperature and spot size means that unbleached molecules take longer to arrive. The membrane has become less fluid.

        ![](fig:packing)

        Two features of acyl chains reduce fluidity. Longer chains have more surface in contact, which strengthens the London forces between neighbors. Chains with fewer cis double bonds have fewer kinks and lie closer together. Only the combination of greater length and greater saturation pushes both features toward slower diffusion.
      wrong:
        A: Removing kinks slows diffusion, but shortening the chains works in the opposite direction.
        B: Both changes increase fluidity, which would bring the half-time below 2 s.
        D: Longer chains slow diffusion, but added kinks work in the opposite direction.
      skill: Translate the change in half-time into fluidity, then consider length and saturation separately.
      evidence:
      - Table 1
      - The half-time of recovery reflects how quickly the mobile molecules move
  - id: bb-membrane-mobility-3
    topic: 2A
    skill: 3
    stem: The researchers repeat their measurements with a new dye attached to the phospholipid. Which observation would indicate that this dye is unsuitable for measuring mobility?
    choices:
      A: No signal returns after the entire cell is bleached.
      B: The usual signal returns after the entire cell is bleached.
      C: The half-time is longer when the spot is made wider.
      D: The half-time is shorter when the cells are made warmer.
    answer: B
    explanation:
      takeaway: Photobleaching measures movement only if bleaching is permanent, so that any returning signal must come from elsewhere.
      reasoning: |
        The method assumes that the laser destroys the dye for good. Fluorescence can then return to a spot only when unbleached molecules diffuse in from the surrounding membrane.

        ![](fig:reservoir)

        Bleaching the entire cell tests this assumption by removing the supply of unbleached molecules. With a suitable dye, the cell stays dark, as in the lower trace. If the usual signal comes back anyway, the dye must be regaining its fluorescence where it sits. Recovery in a small spot would then reflect the chemistry of the dye, and even an immobile molecule would seem to move.
      wrong:
        A: 'This is what a suitable dye does: with no unbleached molecules left, there is nothing to diffuse in.'
        C: Molecules take longer to diffuse across a wider spot, so this supports the method.
        D: Warming speeds diffusion, so a shorter half-time is expected with a suitable dye.
      skill: Identify the assumption behind a method, then find the result that could not occur if it held.
      evidence:
      - Fluorescence returns as unbleached molecules diffuse in from the surrounding membrane
  - id: bb-membrane-mobility-4
    topic: 2A
    skill: 1
    stem: 'In dividing cells, the drug that did NOT change the mobile fraction of M would most directly prevent:'
    choices:
      A: disassembly of the nuclear lamina.
      B: condensation of the chromatin.
      C: constriction of the cleavage furrow.
      D: movement of chromosomes to the poles.
    answer: D
    explanation:
      takeaway: Microtubules form the mitotic spindle, actin forms the contractile ring, and intermediate filaments form the nuclear lamina.
      reasoning: |
        Drug N left the mobile fraction at 40%, the same as in untreated cells. It prevents the polymerization of tubulin, the subunit of microtubules. During mitosis, microtubules grow from the two poles of the cell and attach to the kinetochores of the chromosomes.

        ![](fig:division)

        Without a spindle, chromosomes still condense and the nuclear envelope still breaks down, but nothing can align the chromosomes or pull them apart. The cell arrests at the spindle checkpoint. Any later failure to divide is an indirect result of that arrest.
      wrong:
        A: The lamina is made of intermediate filaments, which come apart when they are phosphorylated.
        B: Condensin proteins compact chromosomes without help from microtubules.
        C: The contractile ring is made of actin and myosin, so this is the direct effect of drug L.
      skill: Identify the drug from the data, then match its filament to a function.
      evidence:
      - Table 1
      - drug N, which prevents tubulin from polymerizing
