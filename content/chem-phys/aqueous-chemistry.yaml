format: 1
section: ChemPhys
figures:
  common-ion:
    caption: Because fluoride is squared in the solubility product, each tenfold rise in fluoride cuts the solubility of CaF₂ a hundredfold.
    alt: On logarithmic axes, solubility falls from 4 times ten to the minus 7 molar at 0.01 molar fluoride to 4 times ten to the minus 9 at 0.1 molar and 4 times ten to the minus 11 at 1 molar.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13">
      <path d="M80 24V168H325" fill="none" stroke="@ink"/><path d="M80 40H110V168M80 150H300V168" fill="none" stroke="@grid"/><path d="M80 95H205V168" fill="none" stroke="@orange" stroke-dasharray="4 3"/><path d="M110 40L300 150" stroke="@blue" stroke-width="2.5"/><circle cx="205" cy="95" r="5" fill="@orange"/><text x="15" y="15">Solubility (M), log scale</text>
      <g text-anchor="end"><text x="73" y="45">4 × 10⁻⁷</text><text x="73" y="100">4 × 10⁻⁹</text><text x="73" y="155">4 × 10⁻¹¹</text></g><g text-anchor="middle"><text x="110" y="184">0.01</text><text x="205" y="184">0.10</text><text x="300" y="184">1.0</text><text x="205" y="204">Fluoride (M), log scale</text></g></svg>
  titration:
    caption: The indicator should change color on the steep part of the curve. For this weak base, that part is centered near pH 5.3, inside the shaded range of methyl red.
    alt: As acid is added to ammonia, pH falls slowly through 9.3 at the halfway point, then steeply through 5.3 at the equivalence point.
    vegaLite:
      layer:
        - data: { values: [{ pH: 4.4, top: 6.2 }] }
          mark: { type: rect, color: '@orangeWash' }
          encoding: { y: { field: pH, type: quantitative }, y2: { field: top } }
        - data: { sequence: { start: 1.8, stop: 11.11, step: 0.1, as: pH } }
          transform: [{ calculate: 'pow(10,-datum.pH)-pow(10,datum.pH-14)', as: d }, { calculate: '(0.1/(1+pow(10,datum.pH-9.26))+datum.d)/(0.1-datum.d)', as: x }]
          mark: line
          encoding:
            x: { field: x, type: quantitative, title: Moles of HCl per mole of NH₃ }
            y: { field: pH, type: quantitative, title: pH }
  particles:
    caption: Osmotic pressure follows the total concentration of dissolved particles, counting each ion separately.
    alt: Particle concentrations are 0.25 molar for glucose, 0.30 for sodium chloride, 0.36 for calcium chloride and 0.32 for sodium citrate.
    vegaLite:
      data: { values: [{ s: Glucose, c: 0.25, t: 1 × 0.25 }, { s: NaCl, c: 0.3, t: 2 × 0.15 }, { s: CaCl₂, c: 0.36, t: 3 × 0.12 }, { s: Citrate, c: 0.32, t: 4 × 0.08 }] }
      encoding:
        x: { field: s, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        y: { field: c, type: quantitative, title: Particles (mol/L), scale: { domain: [0, 0.45] } }
      layer:
        - mark: bar
        - { mark: { type: text, dy: -9 }, encoding: { text: { field: t } } }
  buffer:
    caption: Strong base converts acid into conjugate base mole for mole, so one bar falls by as much as the other rises.
    alt: Before the base is added there is 0.30 mole of acid and 0.25 mole of conjugate base. Afterward there is 0.05 and 0.50 mole.
    vegaLite:
      data: { values: [{ w: Before NaOH, s: Lactic acid, m: 0.3 }, { w: Before NaOH, s: Lactate, m: 0.25 }, { w: After NaOH, s: Lactic acid, m: 0.05 }, { w: After NaOH, s: Lactate, m: 0.5 }] }
      mark: bar
      encoding:
        x: { field: w, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        xOffset: { field: s }
        y: { field: m, type: quantitative, title: Amount (mol) }
        color: { field: s, type: nominal, title: null }
  cold-pack:
    caption: Approximate values for dissolving ammonium nitrate at 25°C. The favorable entropy term outweighs the unfavorable enthalpy.
    alt: Bars show an enthalpy change of plus 26, an entropy term of minus 32 and a free energy change of minus 6 kilojoules per mole.
    vegaLite:
      data: { values: [{ q: ΔH°, e: 26 }, { q: −TΔS°, e: -32 }, { q: ΔG° (sum), e: -6 }] }
      mark: bar
      encoding:
        x: { field: q, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        y: { field: e, type: quantitative, title: Energy (kJ/mol) }
        color: { field: q, type: nominal, legend: null }
questions:
  - id: cp-aqueous-1
    topic: 5A
    skill: 2
    stem: A dental rinse deposits CaF₂ on tooth enamel. If the solubility product of CaF₂ is 4 × 10⁻¹¹, what is its approximate molar solubility in 0.10 M NaF?
    choices: { A: 2 × 10⁻¹⁰ M, B: 4 × 10⁻¹⁰ M, C: 4 × 10⁻⁹ M, D: 2 × 10⁻⁴ M }
    answer: C
    explanation:
      takeaway: A salt is less soluble in a solution that already contains one of its ions. Put the **actual concentration** of that ion into the solubility product.
      reasoning: |
        Calcium fluoride dissolves to give one Ca²⁺ and two F⁻, so at saturation:

        $$K_\text{sp} = [\mathrm{Ca^{2+}}][\mathrm{F^-}]^2$$

        The NaF already supplies 0.10 M fluoride, and the tiny amount added by CaF₂ can be neglected. Each formula unit that dissolves releases one calcium ion, so the molar solubility s equals the calcium concentration.

        s = (4 × 10⁻¹¹)/(0.10)² = **4 × 10⁻⁹ M**

        ![](fig:common-ion)

        This is about 50,000 times lower than the solubility in pure water. As Le Châtelier's principle predicts, adding a product pushes the equilibrium toward the solid.
      wrong:
        A: This doubles the fluoride concentration instead of squaring it. A coefficient of 2 becomes an exponent in the solubility product.
        B: This divides by 0.10 without squaring it. Fluoride has a coefficient of 2 in the dissolution equation.
        D: This solves 4s³ = 4 × 10⁻¹¹, which gives the solubility in pure water and ignores the NaF.
      skill: Write an equilibrium expression and simplify it by seeing which source of an ion dominates.
  - id: cp-aqueous-2
    topic: 5A
    skill: 3
    stem: A student plans to find the concentration of an approximately 0.1 M ammonia solution by titrating it with 0.100 M HCl. The pKₐ of NH₄⁺ is 9.3. Which indicator, listed with the pH range of its color change, would give the most accurate result?
    choices: { A: Methyl red (4.4–6.2), B: Cresol red (7.2–8.8), C: Phenolphthalein (8.3–10.0), D: Methyl violet (0.0–1.6) }
    answer: A
    explanation:
      takeaway: An indicator should change color at the **equivalence point**, which is acidic when a weak base is titrated with a strong acid.
      reasoning: |
        At the equivalence point, all of the NH₃ has been converted to NH₄⁺. The volume has roughly doubled, so the flask holds about 0.05 M of this weak acid, and the pH must be below 7.

        To estimate it, use [H⁺]² ≈ KₐC = (5 × 10⁻¹⁰)(0.05) = 2.5 × 10⁻¹¹. Then [H⁺] = 5 × 10⁻⁶ M, and the pH is about 5.3.

        ![](fig:titration)

        Near this point, one drop of acid moves the pH through the whole range of **methyl red**. Its color therefore changes sharply, and at the correct volume.
      wrong:
        B: This looks for an end point near neutrality. The color would drift gradually while some ammonia remained, giving too low a concentration.
        C: This range brackets the pKₐ of 9.3, which is the pH at the half-equivalence point, not at the equivalence point.
        D: This range matches the pH of the HCl itself. The flask would approach it only after a large excess had been added.
      skill: Choosing an indicator is a design decision. Predict the conditions at the event you want to detect, then pick the tool that responds there.
  - id: cp-aqueous-3
    topic: 5A
    skill: 1
    stem: A membrane permeable only to water separates 0.16 M potassium chloride from a second solution at the same temperature and pressure. Assuming ideal behavior and complete dissociation of salts, which second solution would produce no net flow of water?
    choices:
      A: 0.25 M glucose
      B: 0.15 M sodium chloride
      C: 0.08 M trisodium citrate
      D: 0.12 M calcium chloride
    answer: C
    explanation:
      takeaway: Two solutions are in osmotic balance when their **total concentrations of dissolved particles** are equal.
      reasoning: |
        Osmotic pressure is Π = *iMRT*, where *M* is the molarity and *i* is the number of particles released by each formula unit. At one temperature, water has no net tendency to cross when the product *iM* is the same on both sides.

        Potassium chloride gives two ions, so the first solution holds 2 × 0.16 M = 0.32 M of particles.

        ![](fig:particles)

        Trisodium citrate gives three Na⁺ ions and one citrate ion, which stays in one piece. Its particle concentration is 4 × 0.08 M = **0.32 M**, an exact match even though its molarity is only half as great.
      wrong:
        A: Glucose does not dissociate. With 0.25 M of particles, this solution would lose water to the potassium chloride.
        B: This has the nearest molarity, but 2 × 0.15 M = 0.30 M of particles falls short of 0.32 M.
        D: Calcium chloride gives three ions, or 0.36 M of particles, so this solution would gain water.
      skill: Convert every molarity to a particle concentration before comparing colligative properties.
  - id: cp-aqueous-4
    topic: 5A
    skill: 2
    stem: One liter of a buffer contains 0.30 mol of lactic acid (pKₐ = 3.9) and 0.25 mol of sodium lactate. What is the pH after 0.25 mol of solid NaOH is dissolved in it?
    choices: { A: '2.9', B: '3.8', C: '4.1', D: '4.9' }
    answer: D
    explanation:
      takeaway: Strong base added to a buffer **uses up acid and makes conjugate base**. Update both amounts before calculating the pH.
      reasoning: |
        Hydroxide reacts essentially completely with a weak acid, so begin with the stoichiometry. The 0.25 mol of OH⁻ converts 0.25 mol of lactic acid into lactate. That leaves 0.30 − 0.25 = 0.05 mol of acid and 0.25 + 0.25 = 0.50 mol of lactate.

        ![](fig:buffer)

        Both members of the pair are still present, so the Henderson–Hasselbalch equation applies:

        pH = 3.9 + log(0.50/0.05) = 3.9 + 1.0 = **4.9**

        The buffer is now near the edge of its useful range. Another 0.05 mol of NaOH would exhaust the acid.
      wrong:
        A: This inverts the ratio, putting acid over base. Adding NaOH cannot lower the pH.
        B: This is the pH before the addition. A buffer limits a change in pH but does not prevent it.
        C: This uses 0.50/0.30, which adds to the lactate without subtracting from the lactic acid.
      skill: Solve this in two stages, a reaction that goes to completion followed by an equilibrium.
  - id: cp-aqueous-5
    topic: 5E
    skill: 1
    stem: When the seal in an instant cold pack is broken, solid NH₄NO₃ dissolves spontaneously in water and the pack becomes cold. What are the signs of ΔH and ΔS for the dissolution?
    choices: { A: ΔH is positive and ΔS is positive., B: ΔH is positive and ΔS is negative., C: ΔH is negative and ΔS is positive., D: ΔH is negative and ΔS is negative. }
    answer: A
    explanation:
      takeaway: An endothermic process can be spontaneous only if the **entropy of the system increases**.
      reasoning: |
        The pack becomes cold because dissolving the salt draws thermal energy from the water and from whatever touches it. A process that absorbs heat is endothermic, so ΔH is positive.

        The process is also spontaneous, so ΔG = ΔH − TΔS must be negative. With a positive ΔH, that is possible only if ΔS is positive and TΔS is the larger term.

        ![](fig:cold-pack)

        This agrees with what happens to the particles. Ions that were fixed in a crystal lattice spread through the solution, where far more arrangements are open to them.
      wrong:
        B: With these signs, ΔG would be positive at every temperature and the salt would not dissolve spontaneously.
        C: This reads a falling temperature as a loss of enthalpy. A process with a negative ΔH releases heat and would warm the pack.
        D: These are the signs for the reverse process, crystallization of the salt from solution.
      skill: Translate each observation into a sign, then use the definition of free energy to find the one that remains.
