format: 1
section: ChemPhys
figures:
  capacity:
    caption: The standard fixes the slope of this line at 10 kJ per degree. Any other temperature rise can then be read as heat.
    alt: A straight line through the origin reaches 25 kilojoules at a rise of 2.5 degrees Celsius.
    vegaLite:
      data: {sequence: {start: 0, stop: 3.25, step: 0.5, as: x}}
      transform:
      - {calculate: 10*datum.x, as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Temperature rise (°C), scale: {domain: [0, 3], nice: false}, axis: {values: [0, 0.5, 1, 1.5, 2, 2.5, 3], grid: true}}
        y: {field: value, type: quantitative, title: Heat released (kJ)}
  hess:
    caption: Both routes end at the same products, so the small step is the difference between the two large ones. Not to scale.
    alt: Glucose lies 2800 kilojoules above its combustion products and two lactic acids lie 2700 above them, leaving a step of 100.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13" text-anchor="middle">
      <path d="M20 28H230M165 72H325M20 178H325" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="80" y="19">Glucose + 6 O₂</text>
      <text x="262" y="63">2 lactic acid + 6 O₂</text>
      <text x="170" y="197">6 CO₂ + 6 H₂O</text>
      <path d="M45 28L45 176M49 169L45 176L41 169" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="55" y="115" text-anchor="start">−2800 kJ</text>
      <path d="M180 28L180 70M184 63L180 70L176 63" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="170" y="54" fill="@orange" text-anchor="end">−100 kJ</text>
      <path d="M235 72L235 176M239 169L235 176L231 169" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="245" y="130" text-anchor="start">−2700 kJ</text>
      </svg>
  water:
    caption: The sample releases 28 kJ each time. The result is right only when the true heat capacity matches the calibrated 10 kJ/°C.
    alt: Reported heat is 35 kilojoules with less water, 28 with the usual amount and 23 with more water.
    vegaLite:
      data: {values: [{x: Less water, y: 35, label: Rise 3.5°C}, {x: Usual, y: 28, label: Rise 2.8°C}, {x: More water, y: 23, label: Rise 2.3°C}]}
      encoding:
        x: {field: x, type: nominal, title: null, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: Reported heat (kJ), scale: {domain: [0, 41.3]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
  oxidation:
    caption: The closer a fuel's carbon starts to the +4 of CO₂, the fewer electrons it passes to oxygen.
    alt: On a scale of oxidation state, oxaloacetic acid runs from plus 1.5 to plus 4 and glucose runs from 0 to plus 4.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="13" text-anchor="middle">
      <path d="M140 35L298 35M291 31L298 35L291 39" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="212" y="23">Oxaloacetic acid: 2.5 e⁻ per carbon</text>
      <path d="M45 80L298 80M291 76L298 80L291 84" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="172" y="68">Glucose: 4 e⁻ per carbon</text>
      <path d="M20 108H325M45 103v10M140 103v10M298 103v10" fill="none" stroke="@ink" stroke-width="1"/>
      <text x="45" y="128">0</text>
      <text x="140" y="128">+1.5</text>
      <text x="298" y="128">+4 (CO₂)</text>
      <text x="170" y="152">Average oxidation state of carbon</text>
      </svg>
passages:
- id: cp-calorimeter
  body: |
    The energy values used in planning intravenous nutrition trace back to measurements of heat of combustion. Cells oxidize a fuel in many small steps, whereas a flame does so all at once, but the overall change in energy is the same when the starting materials and products are the same.

    Students measured heats of combustion with a bomb calorimeter. A dry, weighed sample was sealed in a steel vessel with excess oxygen, and the vessel was immersed in a measured amount of water inside an insulated jacket. The sample was ignited electrically and burned completely to carbon dioxide and liquid water. The students stirred the surrounding water and recorded its rise in temperature.

    The heat capacity of the whole apparatus, including the water, was found by burning benzoic acid, a standard that releases 26.4 kJ per gram. This heat capacity does not vary appreciably with temperature, and the same value was used to analyze all later trials. The water was replaced between trials. Table 1 shows the results for the standard and for three compounds that take part in human metabolism: glucose (C₆H₁₂O₆), lactic acid (C₃H₆O₃) and palmitic acid (C₁₆H₃₂O₂).

    | Compound | Molar mass (g/mol) | Sample (g) | Rise (°C) |
    | --- | --: | --: | --: |
    | Benzoic acid | 122 | 1.00 | 2.64 |
    | Glucose | 180 | 1.80 | 2.80 |
    | Lactic acid | 90 | 1.80 | 2.70 |
    | Palmitic acid | 256 | 0.64 | 2.50 |

    **Table 1** Temperature rise on combustion

    The energy supplied by the ignition wire and the stirrer was negligible. Although the vessel has a fixed volume, the heat released by each of these compounds differs by less than 1% from the value at constant pressure, so the students treated it as an enthalpy change.
  questions:
  - id: cp-calorimeter-1
    topic: 5E
    skill: 2
    stem: According to the data, how much heat is released by the combustion of one mole of palmitic acid?
    choices:
      A: 1.0 × 10⁴ kJ
      B: 6.4 × 10³ kJ
      C: 4.1 × 10³ kJ
      D: 3.9 × 10¹ kJ
    answer: A
    explanation:
      takeaway: Heat released equals the calorimeter's **heat capacity times its temperature rise**. A known standard supplies the heat capacity.
      reasoning: |
        Begin with the calibration. Burning 1.00 g of benzoic acid released 26.4 kJ and warmed the apparatus by 2.64°C, so

        C = (26.4 kJ)/(2.64°C) = 10.0 kJ/°C

        The palmitic acid raised the temperature by 2.50°C and therefore released 25.0 kJ.

        ![](fig:capacity)

        The amount burned was (0.64 g)/(256 g/mol) = 2.5 × 10⁻³ mol, which gives

        (25.0 kJ)/(2.5 × 10⁻³ mol) = **1.0 × 10⁴ kJ/mol**

        This is about 39 kJ per gram, close to the familiar 9 kilocalories per gram of dietary fat.
      wrong:
        B: This multiplies 25 kJ by the molar mass, as if the sample had weighed 1.00 g.
        C: This multiplies by the sample's mass of 0.64 g instead of dividing by it.
        D: This is the heat released per gram, which must still be multiplied by 256 g/mol.
      skill: Use the standard to calibrate the instrument, then convert from a sample to a mole.
      evidence:
      - a standard that releases 26.4 kJ per gram
      - Table 1
  - id: cp-calorimeter-2
    topic: 5E
    skill: 2
    stem: Red blood cells convert each molecule of glucose into two molecules of lactic acid. Based on Table 1, what is ΔH for this conversion, per mole of glucose?
    choices:
      A: −100 kJ
      B: −1450 kJ
      C: +100 kJ
      D: +1450 kJ
    answer: A
    explanation:
      takeaway: By **Hess's law**, two substances that burn to the same products differ in enthalpy by the difference between their heats of combustion.
      reasoning: |
        The standard gives a heat capacity of 10.0 kJ/°C. Thus 0.0100 mol of glucose released 28.0 kJ, or 2800 kJ/mol, and 0.0200 mol of lactic acid released 27.0 kJ, or 1350 kJ/mol.

        Enthalpy is a state function, so any route from glucose to lactic acid has the same ΔH. Imagine burning one mole of glucose, then running the combustion of two moles of lactic acid backward:

        ΔH = −2800 kJ + 2(1350 kJ) = **−100 kJ**

        ![](fig:hess)

        Less than 4% of the heat available from glucose is released by this conversion.
      wrong:
        B: This subtracts the heat of combustion of only one mole of lactic acid. Two moles are formed.
        C: This takes products minus reactants, the rule for heats of formation. With heats of combustion, the order is reversed.
        D: This counts only one mole of lactic acid and also reverses the subtraction.
      skill: Build an indirect route from the measured reactions, keeping track of directions and coefficients.
      evidence:
      - Table 1
      - the overall change in energy is the same when the starting materials and products are the same
  - id: cp-calorimeter-3
    topic: 5E
    skill: 3
    stem: Which departure from the procedure, made only in the glucose trial, would cause the students to overestimate the heat released per gram?
    choices:
      A: Surrounding the vessel with more water than usual
      B: Surrounding the vessel with less water than usual
      C: Weighing a sample that had absorbed water from the air
      D: Starting with water that was slightly warmer than usual
    answer: B
    explanation:
      takeaway: A calibration holds only while the apparatus is **unchanged**. With a smaller heat capacity, the same heat gives a larger temperature rise.
      reasoning: |
        The students calculate heat as q = CΔT, using the value of C that they found with benzoic acid. Most of that heat capacity belongs to the water.

        With **less water**, the true heat capacity is smaller. The glucose releases the same heat as before, but that heat now produces a larger temperature rise. Multiplying this larger rise by the old value of C gives a result that is too high.

        ![](fig:water)

        For example, if the true heat capacity were 8.0 kJ/°C, then 28 kJ would cause a rise of 3.5°C and be reported as 35 kJ.
      wrong:
        A: More water would warm by less, so the calculated heat would be too small.
        C: Part of the recorded mass would not burn, so the heat per gram would be too small.
        D: The calculation uses the rise in temperature, which does not depend on the starting value.
      skill: Separate what an error does to the measured quantity from what the calculation continues to assume.
      evidence:
      - The heat capacity of the whole apparatus, including the water
      - the same value was used to analyze all later trials
  - id: cp-calorimeter-4
    topic: 5D
    skill: 1
    stem: 'The students next burn oxaloacetic acid, C₄H₄O₅ (132 g/mol). Compared with the sugar in Table 1, this compound has carbon atoms with:'
    choices:
      A: a higher average oxidation state, and it consumes more O₂ per gram.
      B: a lower average oxidation state, and it consumes more O₂ per gram.
      C: a higher average oxidation state, and it consumes less O₂ per gram.
      D: a lower average oxidation state, and it consumes less O₂ per gram.
    answer: C
    explanation:
      takeaway: The **more oxidized** a fuel's carbon already is, the less oxygen it takes to finish burning it.
      reasoning: |
        Assign +1 to hydrogen and −2 to oxygen, and let carbon balance the total. In glucose, C₆H₁₂O₆, these cancel, so carbon averages 0. In C₄H₄O₅ they sum to 4 − 10 = −6, so the four carbons average **+1.5**.

        ![](fig:oxidation)

        Combustion takes every carbon to +4, and a carbon that starts nearer that value has fewer electrons to give to oxygen. The balanced equation agrees:

        C₄H₄O₅ + 2.5 O₂ → 4 CO₂ + 2 H₂O

        Oxaloacetic acid uses 2.5/132 ≈ 0.019 mol of O₂ per gram, whereas glucose uses 6/180 ≈ 0.033 mol per gram.
      wrong:
        A: The oxidation state is higher, but that leaves fewer electrons to pass to O₂, so less is consumed.
        B: This describes a more reduced fuel, such as palmitic acid. Oxaloacetic acid is richer in oxygen than glucose is.
        D: Less O₂ is consumed, but bonds to oxygen raise the oxidation state of carbon rather than lowering it.
      skill: Get an average oxidation state from the formula, then see how far it lies from the +4 of CO₂.
      evidence:
        - glucose (C₆H₁₂O₆)
        - burned completely to carbon dioxide and liquid water
