format: 1
section: ChemPhys
figures:
  soap:
    caption: Methoxide and hydroxide compete for the same carbonyl carbon. Only the hydroxide route ends in an irreversible loss of a proton.
    alt: A fat reacts with methoxide to give a methyl ester, or with hydroxide to give an acid that base converts to a carboxylate.
    dot: |
      digraph {
      a [label="Fat\nRCOOR′"]; b [label="Methyl ester\nRCOOCH₃"]; c [label="Acid\nRCOOH"]; d [label="Soap\nRCOO⁻", fillcolor="@greenWash"]
      a -> b [label=" CH₃O⁻ "]; a -> c [label=" OH⁻"]; c -> d [label=" base takes H⁺"]
      }
  masses:
    caption: Peak areas scaled to the 2 mg standard, 17:0. The saturated esters from the fat add up to 1 + 5 + 2 = 8 mg.
    alt: Areas of 20, 100, 40, 240 and 40 correspond to 1, 5, 2, 12 and 2 milligrams.
    vegaLite:
      data: {values: [{x: '14:0', y: 20, label: 1 mg}, {x: '16:0', y: 100, label: 5 mg}, {x: '17:0', y: 40, label: 2 mg}, {x: '18:1', y: 240, label: 12 mg}, {x: '18:0', y: 40, label: 2 mg}]}
      encoding:
        x: {field: x, type: nominal, title: Ester, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: Peak area, scale: {domain: [0, 283.2]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
  partition:
    caption: Cooling moves molecules out of the flowing gas and into the stationary liquid, which is shaded.
    alt: In a hot column four of six molecules are in the moving gas. In a cool column only one of six is.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="13" text-anchor="middle">
      <text x="15" y="17" text-anchor="start">Hotter: emerges sooner</text><path d="M15 25h310v58h-310z" fill="@paper" stroke="@ink" stroke-width="1"/><path d="M15 63h310v20h-310z" fill="@blueWash" stroke="@ink" stroke-width="1"/><circle cx="40" cy="44" r="5" fill="@orange"/><path d="M48 44L70 44M63 40L70 44L63 48" fill="none" stroke="@ink" stroke-width="2"/><circle cx="88" cy="73" r="5" fill="@orange"/><circle cx="136" cy="44" r="5" fill="@orange"/><path d="M144 44L166 44M159 40L166 44L159 48" fill="none" stroke="@ink" stroke-width="2"/><circle cx="184" cy="44" r="5" fill="@orange"/><path d="M192 44L214 44M207 40L214 44L207 48" fill="none" stroke="@ink" stroke-width="2"/><circle cx="232" cy="73" r="5" fill="@orange"/><circle cx="280" cy="44" r="5" fill="@orange"/><path d="M288 44L310 44M303 40L310 44L303 48" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="15" y="114" text-anchor="start">Cooler: emerges later</text><path d="M15 122h310v58h-310z" fill="@paper" stroke="@ink" stroke-width="1"/><path d="M15 160h310v20h-310z" fill="@blueWash" stroke="@ink" stroke-width="1"/><circle cx="40" cy="170" r="5" fill="@orange"/><circle cx="88" cy="170" r="5" fill="@orange"/><circle cx="136" cy="141" r="5" fill="@orange"/><path d="M144 141L166 141M159 137L166 141L159 145" fill="none" stroke="@ink" stroke-width="2"/><circle cx="184" cy="170" r="5" fill="@orange"/><circle cx="232" cy="170" r="5" fill="@orange"/><circle cx="280" cy="170" r="5" fill="@orange"/>
      </svg>
  packing:
    caption: A cis double bond, in orange, bends the chain. Trans and saturated chains are nearly straight and melt at higher temperatures.
    alt: Bent cis chains melt at 13 degrees Celsius, nearly straight trans chains at 44 and straight saturated chains at 69.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13" text-anchor="middle">
      <path d="M48 18V70L18 118M72 18V70L102 118" fill="none" stroke="@ink" stroke-width="3"/>
      <path d="M48 62V76M72 62V76" fill="none" stroke="@orange" stroke-width="5"/>
      <path d="M153 18V66l5 10V126" fill="none" stroke="@ink" stroke-width="3"/><path d="M153 65l5 12" fill="none" stroke="@orange" stroke-width="5"/>
      <path d="M169 18V66l5 10V126" fill="none" stroke="@ink" stroke-width="3"/><path d="M169 65l5 12" fill="none" stroke="@orange" stroke-width="5"/>
      <path d="M185 18V66l5 10V126" fill="none" stroke="@ink" stroke-width="3"/><path d="M185 65l5 12" fill="none" stroke="@orange" stroke-width="5"/>
      <path d="M268 18V126M280 18V126M292 18V126" fill="none" stroke="@ink" stroke-width="3"/>
      <circle cx="48" cy="16" r="5" fill="@blue"/>
      <circle cx="72" cy="16" r="5" fill="@blue"/>
      <circle cx="153" cy="16" r="5" fill="@blue"/>
      <circle cx="169" cy="16" r="5" fill="@blue"/>
      <circle cx="185" cy="16" r="5" fill="@blue"/>
      <circle cx="268" cy="16" r="5" fill="@blue"/>
      <circle cx="280" cy="16" r="5" fill="@blue"/>
      <circle cx="292" cy="16" r="5" fill="@blue"/>
      <text x="60" y="150">cis 18:1</text>
      <text x="170" y="150">trans 18:1</text>
      <text x="280" y="150">18:0</text>
      <text x="60" y="169">13°C</text>
      <text x="170" y="169">44°C</text>
      <text x="280" y="169">69°C</text>
      </svg>
  hydrogenation:
    caption: Hydrogenation moves the area of the 18:1 peak into the 18:0 peak.
    alt: Before hydrogenation there are peaks of area 240 at 11.6 minutes and 40 at 12.0 minutes. Afterward there is one peak of area 280 at 12.0 minutes.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13" text-anchor="middle">
      <path d="M20 85H140l12-60 12 60H240l12-10 12 10H325" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="20" y="55" text-anchor="start">Before</text>
      <text x="152" y="17">18:1, area 240</text>
      <text x="252" y="65">18:0, area 40</text>
      <path d="M20 185H240l12-70 12 70H325" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="20" y="155" text-anchor="start">After H₂</text>
      <text x="238" y="127" text-anchor="end">18:0, area 280</text>
      <text x="152" y="203">11.6 min</text>
      <text x="252" y="203">12.0 min</text>
      </svg>
passages:
- id: cp-fatty-acids
  body: |
    Nutrition labels list saturated and unsaturated fat separately, so food laboratories must determine which fatty acids a product contains. Most of these are present in triacylglycerols, which are too large to vaporize easily. They are therefore converted to smaller methyl esters and analyzed by gas chromatography.

    Analysts dried a sample of a cooking fat and warmed it with sodium methoxide, NaOCH₃, in a large excess of methanol. The reaction released glycerol and converted each fatty acyl group to its methyl ester. Water was carefully excluded, because earlier trials with wet methanol had given a lower yield of esters and a by-product that made the mixture foam when it was shaken with water.

    The esters were extracted into hexane, and 2.0 mg of the methyl ester of a 17-carbon acid that was absent from the fat was added as an internal standard. A small portion of this solution was vaporized and carried by helium through a long, heated column coated with a nonpolar liquid. The flow of helium was held constant. For each ester, the area of the detector's peak was proportional to mass, with the same constant of proportionality.

    In Table 1, each ester is identified by the number of carbon atoms in its fatty acid, followed by the number of carbon–carbon double bonds. None of the chains was branched.

    | Ester | Retention time (min) | Peak area |
    | --- | --: | --: |
    | 14:0 | 6.1 | 20 |
    | 16:0 | 9.0 | 100 |
    | 17:0 (standard) | 10.5 | 40 |
    | 18:1 | 11.6 | 240 |
    | 18:0 | 12.0 | 40 |

    **Table 1** Gas chromatography of the methyl esters

    Further analysis showed that the 18:1 acid was entirely the *cis* isomer, with its double bond at the middle of the chain. The corresponding *trans* isomer, which can form during industrial processing of oils, was not detected.
  questions:
  - id: cp-fatty-acids-1
    topic: 5D
    skill: 1
    stem: The by-product that formed in wet methanol most likely consisted of a long hydrocarbon chain attached to which group?
    choices:
      A: –CHO
      B: –COOH
      C: –COO⁻
      D: –CH₂O⁻
    answer: C
    explanation:
      takeaway: Hydrolysis of a fat in base, or **saponification**, gives glycerol and the carboxylate salts known as soaps.
      reasoning: |
        Methoxide is a strong base, so in the presence of water it produces hydroxide. Hydroxide attacks the carbonyl carbon of an ester and displaces the alcohol portion, just as methoxide does.

        The difference is that the product is a carboxylic acid, which the basic mixture immediately converts to a **carboxylate, –COO⁻**. This anion resists further attack, so each chain that is hydrolyzed is lost from the yield of methyl esters.

        ![](fig:soap)

        With a charged head and a long nonpolar tail, the product is a soap. It collects at the surface between air and water, which explains the foam.
      wrong:
        A: An aldehyde would require reduction of the ester, and the mixture contains no reducing agent for it.
        B: Hydrolysis in acid would leave this group. In a strongly basic mixture, it loses its proton at once.
        D: The alkoxide that leaves during hydrolysis belongs to glycerol. The long chain stays attached to the carbonyl carbon.
      skill: Recall what water does to an ester, then choose the form of the product that exists in base.
      evidence:
      - warmed it with sodium methoxide
      - a by-product that made the mixture foam
  - id: cp-fatty-acids-2
    topic: 5C
    skill: 4
    stem: Based on Table 1, what total mass of saturated methyl esters was obtained from the fat?
    choices:
      A: 20 mg
      B: 12 mg
      C: 10 mg
      D: 8.0 mg
    answer: D
    explanation:
      takeaway: An **internal standard** of known amount converts peak areas into amounts, but is not itself part of the sample.
      reasoning: |
        The standard and the other esters were in the same solution, so the same fraction of each reached the detector. The standard's area of 40 represents 2.0 mg in the whole extract, or 0.050 mg for each unit of area.

        Saturated chains have no carbon–carbon double bonds. Those that came from the fat are 14:0, 16:0 and 18:0, with a combined area of 20 + 100 + 40 = 160.

        Mass = (160)(0.050 mg) = **8.0 mg**

        ![](fig:masses)

        Because the method uses a ratio of areas, the exact volume injected does not need to be known.
      wrong:
        A: This is the mass of all four esters from the fat, including the unsaturated one.
        B: This is the mass of the 18:1 ester, the only one that is not saturated.
        C: This includes the 17:0 standard. It is saturated, but it was added by the analysts.
      skill: Use one row of the table as a scale, and decide which of the other rows belong in the total.
      evidence:
      - Table 1
      - 2.0 mg of the methyl ester of a 17-carbon acid that was absent from the fat
  - id: cp-fatty-acids-3
    topic: 5C
    skill: 2
    stem: 'If the analysis were repeated with a cooler column, the retention time of the 16:0 ester would be:'
    choices:
      A: shorter, because more of the ester would be in the gas phase.
      B: shorter, because more of the ester would be in the liquid phase.
      C: longer, because more of the ester would be in the gas phase.
      D: longer, because more of the ester would be in the liquid phase.
    answer: D
    explanation:
      takeaway: In gas chromatography, a compound advances only while it is **in the gas**, so anything that lowers its volatility delays it.
      reasoning: |
        Each ester molecule passes back and forth many times between the flowing helium and the liquid coating. While in the gas, it moves at the speed of the helium. While dissolved in the coating, it stays where it is.

        ![](fig:partition)

        Escaping from the liquid takes energy to overcome London forces. At a lower temperature, fewer molecules have that energy, so the equilibrium shifts toward the **liquid phase**. With the helium flow unchanged, the ester takes **longer** to reach the detector. Longer chains emerge later in Table 1 for a related reason: they are less volatile.
      wrong:
        A: This describes a hotter column. Cooling lowers the vapor pressure of the ester.
        B: The shift is right, but the liquid is the stationary phase, so time spent in it delays the ester.
        C: The time is right, but cooling favors the liquid, and molecules in the gas are the ones that move.
      skill: Predict the shift in a phase equilibrium, then connect it to motion along the column.
      evidence:
      - a long, heated column coated with a nonpolar liquid
      - The flow of helium was held constant
  - id: cp-fatty-acids-4
    topic: 5B
    skill: 1
    stem: Which list places the 18-carbon fatty acids described in the passage in order of increasing melting point?
    choices:
      A: '*cis* 18:1, *trans* 18:1, 18:0'
      B: '*trans* 18:1, *cis* 18:1, 18:0'
      C: 18:0, *trans* 18:1, *cis* 18:1
      D: 18:0, *cis* 18:1, *trans* 18:1
    answer: A
    explanation:
      takeaway: Among fatty acids of equal length, **straighter chains pack better** and melt at higher temperatures.
      reasoning: |
        Melting separates molecules from their neighbors in a crystal. All three acids have the same carboxyl group, so the differences come from London forces between their hydrocarbon chains, which depend on close contact.

        A saturated chain can lie in a regular zigzag against its neighbors. A *trans* double bond disturbs this shape only slightly. A *cis* double bond puts a fixed bend in the chain and prevents close packing.

        ![](fig:packing)

        The melting points therefore rise from the *cis* acid to the *trans* acid to the **saturated acid**. Only the first is liquid at room temperature.
      wrong:
        B: This ranks the cis isomer higher for its slightly greater polarity. In a long chain, packing matters far more.
        C: This is the order of decreasing melting point. A bend weakens the contact between chains instead of locking them together.
        D: This credits the unsaturated acids for their stronger C=C bonds. Melting breaks no covalent bonds.
      skill: Connect the geometry of a bond to molecular shape, and shape to the strength of intermolecular forces.
      evidence:
      - with its double bond at the middle of the chain
  - id: cp-fatty-acids-5
    topic: 5D
    skill: 2
    stem: The hexane solution is treated with excess H₂ over a palladium catalyst at room temperature. If an equal portion is then analyzed, what will be the approximate area of the peak at 12.0 min?
    choices:
      A: '240'
      B: '280'
      C: '400'
      D: '440'
    answer: B
    explanation:
      takeaway: Catalytic hydrogenation converts an unsaturated chain to the **saturated chain of the same length**.
      reasoning: |
        Over palladium at room temperature, H₂ adds across carbon–carbon double bonds but leaves ester groups unchanged. Only the 18:1 ester has such a bond, and adding two hydrogen atoms turns it into the 18:0 ester.

        The product is identical to the compound that already emerges at 12.0 min, so the two contribute to a single peak. The added hydrogen increases the mass by less than 1%, which can be neglected:

        Area ≈ 240 + 40 = **280**

        ![](fig:hydrogenation)

        The peak at 11.6 min disappears, and the other three peaks stay as they were.
      wrong:
        A: This counts the newly reduced ester but leaves out the 18:0 ester that was already present.
        C: This merges all four esters from the fat. Hydrogenation does not change the lengths of their chains.
        D: This merges every peak, including the standard, as if the column separated esters only by saturation.
      skill: Predict the product of a reaction, then work out where it would appear in the data.
      evidence:
      - Table 1
