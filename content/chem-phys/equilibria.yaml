format: 1
section: ChemPhys
figures:
  neutral:
    caption: The pH of neutral water falls as the temperature rises. A solution that lies above this line is basic.
    alt: Neutral pH falls from about 7.5 at 0 degrees Celsius through 7.0 at 25 to 6.8 at 37.
    vegaLite:
      data: {sequence: {start: 0, stop: 61.0, step: 2, as: x}}
      transform:
      - {calculate: (4470.99/(datum.x+273.15)-6.0875+0.01706*(datum.x+273.15))/2, as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Temperature (°C), scale: {domain: [0, 60], nice: false}, axis: {values: [0, 10, 25, 37, 50, 60], grid: true}}
        y: {field: value, type: quantitative, title: pH of pure water, scale: {domain: [6.4, 7.6]}}
  phosphate:
    caption: The pH passes 7.2 at 30 mL, midway between the equivalence points at 20 mL and 40 mL.
    alt: A titration curve rises steeply at 20 and 40 milliliters, with a flat region around pH 7.2 between them.
    vegaLite:
      data: {sequence: {start: 1.7, stop: 11.8, step: 0.1, as: pH}}
      transform:
      - {calculate: 'pow(10,-datum.pH)-pow(10,datum.pH-14)', as: d}
      - {calculate: '20*(0.1*(1/(1+pow(10,2.1-datum.pH))+1/(1+pow(10,7.2-datum.pH))+1/(1+pow(10,12.3-datum.pH)))-datum.d)/(0.1+datum.d)', as: v}
      mark: line
      encoding:
        x: {field: v, type: quantitative, title: NaOH added (mL), axis: {values: [0, 10, 20, 30, 40, 50], grid: true}}
        y: {field: pH, type: quantitative, title: pH}
  quotient:
    caption: Each tenfold fall in the ratio of product to reactant lowers ΔG by 6 kJ/mol. Below a ratio of 0.1, the reaction runs forward.
    alt: A straight line passes through minus 6 kilojoules per mole at log Q of minus 2, zero at minus 1 and plus 6 at zero.
    vegaLite:
      data: {sequence: {start: -3, stop: 1.5, step: 1, as: x}}
      transform:
      - {calculate: 6+6*datum.x, as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: 'log([Y]/[X])', scale: {domain: [-3, 1], nice: false}, axis: {values: [-3, -2, -1, 0, 1], grid: true}}
        y: {field: value, type: quantitative, title: ΔG (kJ/mol)}
  constant:
    caption: The equilibrium constant for this endothermic reaction has one value at each temperature, whatever the volume.
    alt: The constant curves upward from about 0.15 at 25 degrees Celsius to about 3 at 70 degrees.
    vegaLite:
      data: {sequence: {start: 10, stop: 71.0, step: 2, as: x}}
      transform:
      - {calculate: 0.15*exp(-57000/8.314*(1/(datum.x+273)-1/298)), as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Temperature (°C), scale: {domain: [10, 70], nice: false}}
        y: {field: value, type: quantitative, title: Equilibrium constant}
  concentration-cell:
    caption: Copper dissolves on the dilute side and plates out on the concentrated side.
    alt: Electrons flow through a wire from an anode in dilute solution to a cathode in concentrated solution. A salt bridge joins the solutions.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13" text-anchor="middle">
      <path d="M20 85h125v72h-125z" fill="@grayWash" stroke="@ink" stroke-width="1"/>
      <path d="M195 85h125v72h-125z" fill="@blueWash" stroke="@ink" stroke-width="1"/>
      <path d="M60 60V32H280V60" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M55 60h10v75h-10z" fill="@orangeWash" stroke="@ink" stroke-width="1"/>
      <path d="M271 60h18v75h-18z" fill="@orangeWash" stroke="@ink" stroke-width="1"/>
      <path d="M122 115V72H218V115" fill="none" stroke="@muted" stroke-width="7"/>
      <text x="170" y="62">Salt bridge</text>
      <path d="M150 20L205 20M198 16L205 20L198 24" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="136" y="24" fill="@blue">e⁻</text>
      <text x="82" y="176">Anode, 0.010 M</text>
      <text x="82" y="195">Cu → Cu²⁺ + 2e⁻</text>
      <text x="257" y="176">Cathode, 1.0 M</text>
      <text x="257" y="195">Cu²⁺ + 2e⁻ → Cu</text>
      </svg>
questions:
- id: cp-equilibria-1
  topic: 5A
  skill: 1
  stem: 'At 37°C, the ion product of water is 2.5 × 10⁻¹⁴. A sample of cytosol at this temperature has a hydroxide concentration of 4.0 × 10⁻⁷ M. The sample has a pH of about:'
  choices:
    A: 6.8 and contains more H₃O⁺ than OH⁻.
    B: 7.2 and contains less H₃O⁺ than OH⁻.
    C: 6.8 and contains as much H₃O⁺ as OH⁻.
    D: 7.2 and contains as much H₃O⁺ as OH⁻.
  answer: B
  explanation:
    takeaway: A solution is basic when **OH⁻ outnumbers H₃O⁺**. At 37°C, that is true at any pH above 6.8.
    reasoning: |
      The ion product links the two concentrations in any aqueous solution:

      [H₃O⁺] = (2.5 × 10⁻¹⁴) ÷ (4.0 × 10⁻⁷) ≈ 6.3 × 10⁻⁸ M

      This is a little less than 10⁻⁷ M, so the pH is a little above 7: pH = 8 − log 6.3 ≈ **7.2**.

      ![](fig:neutral)

      Now compare the ions directly. Hydroxide, at 4.0 × 10⁻⁷ M, is about six times as concentrated as hydronium, so the sample contains **less H₃O⁺ than OH⁻**. The two would be equal only at the square root of the ion product, 1.6 × 10⁻⁷ M, which corresponds to pH 6.8.
    wrong:
      A: A pH of 6.8 is neutral at 37°C, and this sample has more hydroxide than a neutral solution does.
      C: This describes pure water at 37°C, in which each ion is at 1.6 × 10⁻⁷ M.
      D: The pH is right, but warming moves the neutral point down to 6.8, not up to 7.2.
    skill: Use the ion product for the stated temperature, and judge acidity by comparing the two ions.
- id: cp-equilibria-2
  topic: 5A
  skill: 2
  stem: Phosphoric acid has pKₐ values of 2.1, 7.2 and 12.3. What volume of 0.10 M NaOH must be added to 20 mL of 0.10 M H₃PO₄ to make a buffer with a pH of 7.2?
  choices:
    A: 60 mL
    B: 50 mL
    C: 40 mL
    D: 30 mL
  answer: D
  explanation:
    takeaway: A polyprotic acid loses its protons in turn. Reaching the **second pKₐ takes 1.5 equivalents** of base.
    reasoning: |
      A pH of 7.2 equals the second pKₐ, so the buffer must contain equal amounts of H₂PO₄⁻ and HPO₄²⁻.

      The flask starts with (20 mL)(0.10 M) = 2.0 mmol of H₃PO₄. It takes 2.0 mmol of hydroxide to convert all of this to H₂PO₄⁻, and another 1.0 mmol to convert half of that to HPO₄²⁻.

      V = (3.0 mmol)/(0.10 mmol/mL) = **30 mL**

      ![](fig:phosphate)

      This point lies in the middle of the second flat region of the titration curve, where added acid or base changes the pH very little.
    wrong:
      A: This removes all three protons and gives a strongly basic solution.
      B: This is halfway through the third proton, the region buffered by HPO₄²⁻ and PO₄³⁻.
      C: This is the second equivalence point. The pH equals the second pKₐ halfway through that step, not at its end.
    skill: Translate the target pH into a mixture of species, then count the protons that must be removed.
- id: cp-equilibria-3
  topic: 5E
  skill: 2
  stem: The isomerization of metabolite X to metabolite Y has a standard free energy change of +6 kJ/mol. What is ΔG in a cell that contains 2.0 mM X and 0.020 mM Y? (At this temperature, 2.3*RT* ≈ 6 kJ/mol.)
  choices:
    A: +18 kJ/mol
    B: +12 kJ/mol
    C: −6 kJ/mol
    D: −12 kJ/mol
  answer: C
  explanation:
    takeaway: A reaction with a positive ΔG° still runs forward if its **product is kept scarce** enough.
    reasoning: |
      For an isomerization, ΔG equals the standard value when reactant and product are equally concentrated. For any other mixture, a term that depends on the reaction quotient, Q, is added:

      ΔG = ΔG° + 2.3RT log Q

      Here Q = [Y]/[X] = 0.020/2.0 = 10⁻², so log Q = −2.

      ΔG = 6 kJ/mol + (6 kJ/mol)(−2) = **−6 kJ/mol**

      ![](fig:quotient)

      The negative value means that X is converted to Y spontaneously. Cells maintain such conditions by using the product of one reaction as the substrate of the next.
    wrong:
      A: This inverts the reaction quotient, putting the reactant over the product.
      B: This inverts the reaction quotient and also leaves out the standard free energy change.
      D: This is the concentration term alone. The standard free energy change must be added to it.
    skill: Separate the fixed, standard part of a free energy change from the part set by concentrations.
- id: cp-equilibria-4
  topic: 5E
  skill: 1
  stem: |
    The following reaction is at equilibrium in a sealed cylinder.

    N₂O₄(*g*) ⇌ 2 NO₂(*g*), ΔH° = +57 kJ/mol

    Which change will increase the value of its equilibrium constant?
  choices:
    A: Heating the gas at constant volume
    B: Cooling the gas at constant volume
    C: Expanding the gas at constant temperature
    D: Compressing the gas at constant temperature
  answer: A
  explanation:
    takeaway: Of the changes that shift an equilibrium, only **temperature** changes the equilibrium constant.
    reasoning: |
      Changing the volume or adding a reactant moves the reaction quotient away from the equilibrium constant. The mixture then reacts until the quotient is back at its original value. The amounts change, but the constant does not.

      Temperature is different, because it changes the relative stability of reactants and products. This reaction has a positive ΔH°, so the forward direction absorbs heat and is favored by **heating**.

      ![](fig:constant)

      The equilibrium constant of an endothermic reaction therefore rises with temperature. For an exothermic reaction, it would fall.
    wrong:
      B: Cooling favors the direction that releases heat, which here is the reverse reaction.
      C: Expansion does produce more NO₂, but only until the reaction quotient returns to the same constant.
      D: Compression briefly raises the reaction quotient. The mixture then shifts toward N₂O₄, and the constant is unchanged.
    skill: Distinguish a shift in the position of an equilibrium from a change in its constant.
- id: cp-equilibria-5
  topic: 4C
  skill: 1
  stem: 'One copper electrode is placed in 0.010 M CuSO₄ and another in 1.0 M CuSO₄. The solutions are joined by a salt bridge and the electrodes by a wire. The electrode in the more dilute solution will:'
  choices:
    A: gain mass as it receives electrons from the wire.
    B: gain mass as it releases electrons to the wire.
    C: lose mass as it receives electrons from the wire.
    D: lose mass as it releases electrons to the wire.
  answer: D
  explanation:
    takeaway: A concentration cell runs in the direction that **makes its two concentrations more alike**.
    reasoning: |
      The two half-cells have the same standard potential, so the only driving force is the difference in concentration. The cell does indirectly what mixing the solutions would do.

      On the dilute side, the concentration of Cu²⁺ must rise. Copper atoms are oxidized and enter the solution, so that electrode **loses mass and releases electrons** to the wire. It is the anode.

      ![](fig:concentration-cell)

      On the concentrated side, the arriving electrons reduce Cu²⁺ to metal and lower its concentration. The voltage falls to zero when the two solutions become equally concentrated.
    wrong:
      A: This describes the electrode in the concentrated solution. Plating from the dilute one would widen the difference.
      B: The direction of flow is right, but copper atoms that give up electrons leave the electrode as ions.
      C: The loss of mass is right, but dissolving copper is an oxidation, which produces electrons.
    skill: Use the direction of spontaneous change to decide which half-reaction occurs on each side.
