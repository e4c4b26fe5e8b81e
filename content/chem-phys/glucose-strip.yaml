format: 1
section: ChemPhys
figures:
  reaction:
    caption: Figure 1 The substrate and product of glucose oxidase
    alt: Both compounds have a six-membered ring containing one oxygen. A ring carbon next to that oxygen bears OH in glucose and a doubly bonded oxygen in Compound 1.
    smiles:
    - smiles: OC[C@H]1O[C@@H](O)[C@H](O)[C@@H](O)[C@@H]1O
      label: β-D-Glucose
    - smiles: OC[C@H]1OC(=O)[C@H](O)[C@@H](O)[C@@H]1O
      label: Compound 1
  electrodes:
    caption: The electrons that ferrocyanide gives up at the anode pass through the meter and reduce the iron in the film on the cathode.
    alt: Two electrodes face each other across the sample. At the working electrode, dissolved iron goes from +2 to +3. Electrons flow from it through the meter to the opposite electrode, where iron in a film goes from +3 to +2.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13" text-anchor="middle">
      <path d="M10 72h245v68h-245z" fill="@orangeWash"/>
      <path d="M10 40h245v32h-245z" fill="@blueWash" stroke="@blue" stroke-width="1"/>
      <path d="M10 10h245v30h-245zM10 140h245v30h-245z" fill="@grayWash" stroke="@ink" stroke-width="1"/>
      <text x="132" y="30">Opposite electrode: cathode</text>
      <text x="132" y="61">Film: Fe +3 → +2 (reduction)</text>
      <text x="132" y="128">Sample: Fe +2 → +3 (oxidation)</text>
      <text x="132" y="160">Working electrode: anode</text>
      <path d="M255 155H302V106M302 74V25H258M265 21L258 25L265 29M298 113L302 106L306 113" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M274 75h56v30h-56z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <text x="302" y="95">Meter</text>
      <text x="318" y="54">e⁻</text>
      <text x="318" y="137">e⁻</text>
      </svg>
  calibration:
    caption: Read across from the measured charge and down to the concentration. The line starts above zero because of other substances in blood.
    alt: A straight calibration line starts at 0.1 millicoulomb. A charge of 1.6 millicoulombs meets it at 7.5 millimolar.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13" text-anchor="middle">
      <path d="M55 25V165H325" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M55 159L305 39" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M55 69H242V165" fill="none" stroke="@orange" stroke-width="2" stroke-dasharray="5 4"/>
      <circle cx="242" cy="69" r="4" fill="@orange"/>
      <text x="48" y="73" text-anchor="end">1.6</text>
      <text x="48" y="162" text-anchor="end">0.1</text>
      <text x="55" y="181">0</text>
      <text x="180" y="181">5</text>
      <text x="242" y="181">7.5</text>
      <text x="305" y="181">10</text>
      <text x="180" y="199">Glucose (mM)</text>
      <text x="15" y="15" text-anchor="start">Charge (mC)</text>
      </svg>
  groups:
    caption: Four groups on simple rings. A hemiacetal keeps an OH that an acetal lacks, and an ester has an oxygen next to its carbonyl that a ketone lacks.
    alt: Six-membered rings illustrate a hemiacetal, an ester, an acetal and a ketone.
    smiles:
    - smiles: OC1CCCCO1
      label: Hemiacetal
    - smiles: O=C1CCCCO1
      label: Ester (lactone)
    - smiles: COC1CCCCO1
      label: Acetal
    - smiles: O=C1CCCCC1
      label: Ketone
  currents:
    caption: The two currents start at the same value. The smaller chamber holds half as much glucose, so the area under its curve, the charge, is half as large.
    alt: Two currents start at 400 microamperes. The one for the smaller chamber decays twice as fast.
    vegaLite:
      data:
        sequence: { start: 0, stop: 20.25, step: 0.5, as: x }
      transform:
        - { calculate: 400*exp(-datum.x/4), as: Prototype }
        - { calculate: 400*exp(-datum.x/2), as: Half volume }
        - { fold: [ Prototype, Half volume ] }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Time (s), scale: { domain: [ 0, 20 ], nice: false } }
        y: { field: value, type: quantitative, title: Current (µA) }
        color: { field: key, type: nominal, title: null }
        strokeDash: { field: key, type: nominal, title: null }
  gap:
    caption: The same volume in half the thickness has twice the area, and one-quarter of the resistance.
    alt: A sample of area A and thickness L is beside one of area 2A and thickness L over 2.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="13" text-anchor="middle">
      <path d="M20 35h80v60h-80z" fill="@blueWash"/>
      <path d="M20 35h80M20 95h80" fill="none" stroke="@ink" stroke-width="4"/>
      <text x="60" y="23">Area A</text>
      <text x="112" y="70">L</text>
      <path d="M60 43L60 87M64 80L60 87L56 80" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M140 50h160v30h-160z" fill="@blueWash"/>
      <path d="M140 50h160M140 80h160" fill="none" stroke="@ink" stroke-width="4"/>
      <text x="220" y="38">Area 2A</text>
      <text x="319" y="70">L/2</text>
      <path d="M180 55L180 75M184 68L180 75L176 68" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M260 55L260 75M264 68L260 75L256 68" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="60" y="125">Resistance R</text>
      <text x="220" y="125">Resistance R/4</text>
      </svg>
passages:
- id: cp-glucose-strip
  body: |
    Many people with diabetes measure their blood glucose with disposable test strips. In one design, blood is drawn into a thin chamber whose floor and ceiling are two flat electrodes. The sample fills the chamber and dissolves a dry coating that contains the enzyme glucose oxidase and a large excess of ferricyanide, Fe(CN)₆³⁻.

    The enzyme converts glucose to Compound 1 (Figure 1). For each molecule of glucose consumed, two ferricyanide ions are converted to ferrocyanide, Fe(CN)₆⁴⁻.

    ![](fig:reaction)

    A battery in the meter maintains a small potential difference across the chamber. At one electrode, called the working electrode, ferrocyanide is converted back to ferricyanide almost as soon as it forms. A separate half-reaction at the other electrode completes the circuit. The current is therefore limited by the rate of the enzymatic reaction. The meter records this current until it has fallen to zero, however long that takes, and calculates the total charge that has passed.

    Engineers calibrated a prototype with a 1.0 µL chamber. They used blood from which the glucose had been removed and to which known amounts were then added back. A new strip was used for each sample, and all measurements were made at 25°C. The results are shown in Table 1.

    | Glucose (mM) | Total charge (mC) |
    | --: | --: |
    | 0 | 0.10 |
    | 2.5 | 0.60 |
    | 5.0 | 1.10 |
    | 10.0 | 2.10 |

    **Table 1** Calibration of the prototype

    The engineers attributed the charge measured without glucose to other substances in blood, such as ascorbate, that react directly at the working electrode. They also noted that the electrical resistance of the sample should be kept low, so that little of the applied voltage is lost across the liquid.
  questions:
  - id: cp-glucose-strip-1
    topic: 4C
    skill: 1
    stem: 'Suppose that the electrode opposite the working electrode carries an insoluble film of an iron compound, whose half-reaction completes the circuit. During a measurement, this coated electrode acts as:'
    choices:
      A: an anode, at which iron changes from +2 to +3.
      B: a cathode, at which iron changes from +2 to +3.
      C: an anode, at which iron changes from +3 to +2.
      D: a cathode, at which iron changes from +3 to +2.
    answer: D
    explanation:
      takeaway: Oxidation at one electrode is always matched by reduction at the other, and **reduction occurs at the cathode**.
      reasoning: |
        Each cyanide ligand has a charge of −1. Iron is therefore +3 in ferricyanide, Fe(CN)₆³⁻, and +2 in ferrocyanide, Fe(CN)₆⁴⁻. The working electrode converts ferrocyanide to ferricyanide, taking one electron from each ion. That is an oxidation, which makes the working electrode the anode.

        ![](fig:electrodes)

        Those electrons pass through the meter to the opposite electrode, where the film must accept them, so its iron goes from **+3 to +2**. An electrode at which reduction occurs is a **cathode**, whether the cell runs spontaneously or is driven by a battery.

        Because the film is insoluble, its reduced iron cannot cross the chamber and be oxidized again. The current therefore stops once the glucose is used up.
      wrong:
        A: This describes the working electrode. The electrons released there must be accepted at the other electrode, so both cannot be anodes.
        B: The electrode is a cathode, but a change from +2 to +3 is an oxidation.
        C: The change in iron is right, but it is a reduction, which does not occur at an anode.
      skill: Settle what happens at the electrode that is described, then follow its electrons around the circuit.
      evidence:
        - ferrocyanide is converted back to ferricyanide almost as soon as it forms
        - A separate half-reaction at the other electrode completes the circuit
  - id: cp-glucose-strip-2
    topic: 4C
    skill: 4
    stem: A blood sample produces an average current of 80 µA during a measurement that lasts 20 s. Based on Table 1, what is its glucose concentration?
    choices:
      A: 4.0 mM
      B: 7.5 mM
      C: 8.0 mM
      D: 8.5 mM
    answer: B
    explanation:
      takeaway: Charge is **current multiplied by time**. When a calibration line misses the origin, subtract its intercept before dividing by its slope.
      reasoning: |
        An ampere is one coulomb per second, so the total charge is

        Q = It = (80 × 10⁻⁶ A)(20 s) = 1.6 × 10⁻³ C = 1.6 mC

        In Table 1, each additional 2.5 mM of glucose adds 0.50 mC, a slope of 0.20 mC per mM. Even blood with no glucose gives 0.10 mC, so only 1.5 mC of this sample's charge is due to glucose.

        (1.5 mC)/(0.20 mC/mM) = **7.5 mM**

        ![](fig:calibration)

        As a check, 1.6 mC lies halfway between the charges for 5.0 mM and 10.0 mM.
      wrong:
        A: This ignores the background and divides by 2 for the two electrons, which the calibration already includes.
        C: This divides the whole 1.6 mC by the slope, without subtracting the charge that passes with no glucose.
        D: This adds the background charge of 0.10 mC instead of subtracting it.
      skill: Convert the measurement to the quantity in the table, then interpolate with both the slope and the intercept.
      evidence:
      - Table 1
  - id: cp-glucose-strip-3
    topic: 5D
    skill: 1
    stem: Glucose oxidase brings about which change of functional group?
    choices:
      A: A hemiacetal becomes an ester.
      B: A hemiacetal becomes a ketone.
      C: An acetal becomes an ester.
      D: An acetal becomes a ketone.
    answer: A
    explanation:
      takeaway: The anomeric carbon of a cyclic aldose is a **hemiacetal**. Oxidizing it gives a cyclic ester, or lactone.
      reasoning: |
        Only carbon 1 differs between the two structures, so name each group from the atoms attached to that carbon.

        In glucose, carbon 1 carries a hydrogen, a hydroxyl group and the ring oxygen, which leads on to another carbon. One –OH and one –OR on the same carbon make a **hemiacetal**.

        ![](fig:groups)

        The enzyme removes two hydrogen atoms, turning CH–OH into C=O while the ring stays closed. A carbonyl carbon that is bonded to an –OR group belongs to an **ester**. An ester within a ring is called a lactone, and Compound 1 is gluconolactone.
      wrong:
        B: A ketone's carbonyl carbon is bonded to two carbons. This one is bonded to the ring oxygen.
        C: An acetal has two –OR groups on one carbon, as in a glycoside. Carbon 1 of free glucose has one –OR and one –OH.
        D: This counts the –OH on carbon 1 as an –OR group and overlooks the ring oxygen next to the new carbonyl.
      skill: Find the one carbon that changes, and identify its functional group from all of its neighbors.
      evidence:
      - Figure 1
  - id: cp-glucose-strip-4
    topic: 5E
    skill: 2
    stem: 'A strip is made with a 0.5 µL chamber but the same mass of each ingredient in its coating. Ignoring substances other than glucose, compared with the prototype given the same blood, this strip will show:'
    choices:
      A: the same initial current and the same total charge.
      B: a smaller initial current and the same total charge.
      C: the same initial current and a smaller total charge.
      D: a smaller initial current and a smaller total charge.
    answer: C
    explanation:
      takeaway: Current measures **how fast** substrate reacts, and total charge measures **how much** substrate there was.
      reasoning: |
        The current is set by the number of glucose molecules that react each second. That equals the number of enzyme molecules times the rate at which each works. The coating supplies as many enzyme molecules as before, and each initially meets the same concentration of glucose, because the blood is the same. The **initial current is unchanged**.

        ![](fig:currents)

        The total charge is the area under the curve of current against time. It counts two electrons for every glucose molecule in the chamber. Half the volume holds half as much glucose, so the current dies away sooner and the **total charge is halved**.
      wrong:
        A: The concentration of glucose is the same, but charge depends on its amount, which is halved.
        B: This would result from less enzyme acting on the same amount of glucose, the reverse of this change.
        D: There is less glucose, but its initial concentration and the amount of enzyme are unchanged, so the current starts as high.
      skill: Keep concentration apart from amount, and rate apart from extent.
      evidence:
        - The current is therefore limited by the rate of the enzymatic reaction
        - a prototype with a 1.0 µL chamber
  - id: cp-glucose-strip-5
    topic: 4C
    skill: 2
    stem: The chamber is redesigned so that its electrodes are half as far apart, while its volume remains 1.0 µL. The resistance of the sample between the electrodes will be multiplied by what factor?
    choices:
      A: 1/4
      B: 1/2
      C: '1'
      D: '4'
    answer: A
    explanation:
      takeaway: Resistance is **ρL/A**. It falls when the path is shorter and when the cross section is wider.
      reasoning: |
        Current crosses the sample from one electrode to the other. The length of the conductor, L, is therefore the gap, and its cross-sectional area, A, is the area of an electrode.

        The volume of the chamber is A × L. If the gap is halved and the volume is unchanged, the area must double. The resistivity, ρ, is a property of the liquid and stays the same.

        ![](fig:gap)

        R = ρ(L/2)/(2A) = **¼** × ρL/A

        Each change halves the resistance, because ions have half as far to travel and twice as many parallel paths.
      wrong:
        B: This accounts for the shorter path but not for the doubled area needed to keep the volume the same.
        C: This lets the two changes cancel, as if resistance were proportional to volume. A greater area lowers resistance.
        D: This inverts the relation. It is the conductance that is multiplied by 4.
      skill: Use the fixed volume to find the change that the question leaves unstated, then scale the formula.
      evidence:
      - a thin chamber whose floor and ceiling are two flat electrodes
