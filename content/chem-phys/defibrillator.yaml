format: 1
section: ChemPhys
figures:
  circuit:
    caption: Figure 1 The test circuit, with the switch in the charging position
    alt: A switch connects capacitor C either to a power supply, at position 1, or to load resistor R, at position 2.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="13">
      <path d="M40 85V30H135M40 97V150H300V125l-9-5 18-10-18-10 18-10-18-10 18-10-9-5V30H205M170 150V107M170 95V65L137 32M150 95h40M150 107h40M22 85h36M31 97h18" fill="none" stroke="@ink" stroke-width="2"/>
      <g fill="@blue"><circle cx="135" cy="30" r="4"/><circle cx="205" cy="30" r="4"/><circle cx="170" cy="65" r="4"/></g>
      <text x="131" y="19">1</text><text x="201" y="19">2</text><text x="64" y="96">2000 V</text><text x="198" y="106">C</text><text x="272" y="100">R</text><text x="22" y="77">+</text></svg>
  energy-area:
    caption: Voltage climbs as charge is added, so the stored energy is the triangle, half of Q × V.
    alt: Voltage rises linearly to 2000 volts at 0.20 coulomb. The triangle under the line is 200 joules.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13">
      <path d="M60 160L300 35V160Z" fill="@blueWash"/><path d="M60 35H300V160" fill="none" stroke="@muted" stroke-dasharray="4 4"/><path d="M60 160L300 35" stroke="@blue" stroke-width="2.5"/><path d="M60 24V160H320" fill="none" stroke="@ink"/>
      <text x="20" y="15">Voltage (V)</text><text x="20" y="40">2000</text><text x="46" y="172">0</text><text x="286" y="177">0.20</text><text x="145" y="190">Charge (C)</text><text x="188" y="135">½QV = 200 J</text></svg>
  decay:
    caption: A larger resistance drains the same capacitor more slowly. Each curve crosses the dashed line (37%) at t = RC.
    alt: Voltage decays from 2000 volts, reaching 740 volts at 2.5, 5 and 10 milliseconds for 25, 50 and 100 ohms.
    vegaLite:
      layer:
        - data: { sequence: { start: 0, stop: 15.1, step: 0.25, as: t } }
          transform: [{ calculate: '[25,50,100]', as: R }, { flatten: [R] }, { calculate: '2000*exp(-10*datum.t/datum.R)', as: V }, { calculate: "datum.R+' Ω'", as: load }]
          mark: line
          encoding:
            x: { field: t, type: quantitative, title: Time (ms) }
            y: { field: V, type: quantitative, title: Voltage (V) }
            color: { field: load, type: nominal, title: null, sort: null }
        - data: { values: [{ V: 740 }] }
          mark: { type: rule, strokeDash: [4, 4], color: '@muted' }
          encoding: { y: { field: V, type: quantitative } }
  dielectric:
    caption: A weaker dielectric cancels less of the field between the foils, so the same charge produces a higher voltage.
    alt: Two capacitors carry the same charge. The one with half the dielectric constant has twice the voltage.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="13" text-anchor="middle">
      <rect x="25" y="50" width="120" height="60" fill="@greenWash"/><rect x="195" y="50" width="120" height="60" fill="@greenWash"/><path d="M25 50h120M25 110h120M195 50h120M195 110h120" stroke="@ink" stroke-width="3"/>
      <g fill="@paper" stroke="@green"><ellipse cx="85" cy="80" rx="11" ry="22"/><ellipse cx="220" cy="80" rx="11" ry="22"/><ellipse cx="255" cy="80" rx="11" ry="22"/><ellipse cx="290" cy="80" rx="11" ry="22"/></g>
      <path d="M81 70h8M81 90h8m-4-4v8M216 70h8M251 70h8M286 70h8M216 90h8m-4-4v8M251 90h8m-4-4v8M286 90h8m-4-4v8" stroke="@ink" stroke-width="1.5"/>
      <path d="M31 39h8m-4-4v8M51 39h8m-4-4v8M71 39h8m-4-4v8M91 39h8m-4-4v8M111 39h8m-4-4v8M131 39h8m-4-4v8M201 39h8m-4-4v8M221 39h8m-4-4v8M241 39h8m-4-4v8M261 39h8m-4-4v8M281 39h8m-4-4v8M301 39h8m-4-4v8" stroke="@red" stroke-width="1.8"/><path d="M31 121h8M51 121h8M71 121h8M91 121h8M111 121h8M131 121h8M201 121h8M221 121h8M241 121h8M261 121h8M281 121h8M301 121h8" stroke="@blue" stroke-width="1.8"/>
      <text x="85" y="20">Altered film, κ/2</text><text x="255" y="20">Original film, κ</text><text x="85" y="152">4000 V, 0.20 C</text><text x="255" y="152">2000 V, 0.20 C</text></svg>
  series:
    caption: One current passes through all three resistances, so each takes energy in proportion to its resistance.
    alt: A 15 ohm contact, 20 ohms of tissue and another 15 ohm contact in series take 30, 40 and 30 percent of the energy.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="13" text-anchor="middle">
      <path d="M8 60H40l5-9 10 18 10-18 10 18 10-18 5 9H145l5-9 10 18 10-18 10 18 10-18 5 9H250l5-9 10 18 10-18 10 18 10-18 5 9H330m-8-5 8 5-8 5" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="65" y="20">Contact</text><text x="170" y="20">Tissue</text><text x="275" y="20">Contact</text><text x="65" y="39">15 Ω</text><text x="170" y="39">20 Ω</text><text x="275" y="39">15 Ω</text>
      <path d="M20 90h90v34H20zM230 90h90v34h-90z" fill="@orangeWash" stroke="@orange"/><path d="M110 90h120v34H110z" fill="@blueWash" stroke="@blue"/><text x="65" y="112">30%</text><text x="170" y="112">40%</text><text x="275" y="112">30%</text><text x="170" y="146">Share of the energy</text></svg>
  warming:
    caption: For a 100 J pulse into gel with c = 4.0 J/(g·°C), the temperature rise is inversely proportional to the mass.
    alt: Temperature rise falls from 25 degrees for 1 gram of gel to 5 degrees for 5 grams and 2.5 degrees for 10 grams.
    vegaLite:
      data: { sequence: { start: 1, stop: 11, as: m } }
      transform: [{ calculate: 25/datum.m, as: T }]
      mark: { type: line, point: true, interpolate: monotone }
      encoding:
        x: { field: m, type: quantitative, title: Mass of gel (g) }
        y: { field: T, type: quantitative, title: Temperature rise (°C) }
passages:
  - id: cp-defibrillator
    body: |
      In ventricular fibrillation, the muscle cells of the heart contract out of step and little blood is pumped. A defibrillator passes a brief, large current through the chest, depolarizing most of the cells at once so that the heart's pacemaker can regain control. A portable battery cannot supply this current directly. Instead, energy is accumulated in a capacitor over several seconds and released in a few milliseconds.

      Engineers tested a prototype with the circuit in Figure 1. The 100 µF capacitor consists of two metal foils separated by a polymer film that completely fills the gap between them. With the switch in position 1, the supply charges the capacitor to 2000 V. Moving the switch to position 2 discharges it through a load resistor that represents the patient.

      ![](fig:circuit)

      During discharge, the voltage across the capacitor falls exponentially. The engineers recorded the peak current and the time constant, defined as the time needed for the voltage to fall to 37% of its initial value. The capacitor was fully recharged before each trial, and the resistance of the wires was negligible.

      | Load (Ω) | Peak current (A) | Time constant (ms) |
      | --: | --: | --: |
      | 25 | 80 | 2.5 |
      | 50 | 40 | 5.0 |
      | 100 | 20 | 10.0 |

      **Table 1** Discharge through three test loads

      In clinical use, current crosses the contact between one electrode pad and the skin, then the tissues of the chest, and finally the contact at the second pad. Energy dissipated at the contacts does nothing to restore the heart's rhythm and can burn the skin. Each pad is therefore coated with an electrolyte gel, which lowers the contact resistance and absorbs heat. The gel has a specific heat of 4.0 J/(g·°C).
    questions:
      - id: cp-defibrillator-1
        topic: 4C
        skill: 2
        stem: How much energy is stored in the prototype's capacitor when it is fully charged?
        choices: { A: 100 J, B: 200 J, C: 400 J, D: 800 J }
        answer: B
        explanation:
          takeaway: A capacitor stores **½CV²**. The factor of ½ appears because its voltage rises from zero as it charges.
          reasoning: |
            Voltage is energy per unit charge. The first bit of charge moves onto an empty capacitor at almost no cost, while the last must be pushed against the full voltage. On average, each coulomb is raised through half of the final voltage, so the stored energy is ½QV. Because Q = CV, this equals ½CV².

            ![](fig:energy-area)

            Convert 100 µF to 1.0 × 10⁻⁴ F, then substitute:

            U = ½(1.0 × 10⁻⁴ F)(2000 V)² = **200 J**

            As a check, the charge is CV = 0.20 C and the average voltage is 1000 V, and their product is again 200 J.
          wrong:
            A: This halves twice, by putting the average voltage of 1000 V into ½QV. The ½ already does the averaging.
            C: This is CV², which treats all of the charge as if it had been moved through the full 2000 V.
            D: This is 2CV², the result of dividing by ½ instead of multiplying by it.
          skill: Pick the two passage values that fix the energy and convert the prefix before substituting. The load plays no part.
          evidence: [The 100 µF capacitor, the supply charges the capacitor to 2000 V]
      - id: cp-defibrillator-2
        topic: 4C
        skill: 4
        stem: When the prototype is discharged through an unknown load, the peak current is 25 A. Based on Table 1, the time constant is closest to which value?
        choices: { A: 2.5 ms, B: 3.1 ms, C: 5.0 ms, D: 8.0 ms }
        answer: D
        explanation:
          takeaway: A larger resistance draws a smaller current from a capacitor, so the same charge takes proportionally longer to drain.
          reasoning: |
            Table 1 holds two patterns. The load multiplied by the peak current is always 2000 V, which is Ohm's law. The time constant is directly proportional to the load, at 0.10 ms for each ohm.

            First find the unknown load: R = V/I = (2000 V)/(25 A) = 80 Ω.

            Then scale the time constant: (80 Ω)(0.10 ms/Ω) = **8.0 ms**. This is the product RC.

            ![](fig:decay)

            You can also bracket the answer. A current of 25 A lies between the rows for 40 A and 20 A, so the time constant must lie between 5.0 ms and 10.0 ms.
          wrong:
            A: This reads the row for a load of 25 Ω. The question gives a current of 25 A.
            B: This scales 5.0 ms by 25/40, as if the time constant were directly proportional to current. The two are inversely related.
            C: This takes the middle trial's value as a fixed property of the capacitor. The time constant also depends on the load.
          skill: Decide whether each pair of columns is directly or inversely proportional before you estimate between rows.
          evidence: [Table 1]
      - id: cp-defibrillator-3
        topic: 4C
        skill: 1
        stem: The capacitor is fully charged, and the switch is left between its two positions, touching neither. A change in temperature then halves the film's dielectric constant without altering its dimensions. If no current leaks, how are the capacitor's charge and stored energy affected?
        choices:
          A: The charge is unchanged, and the energy is halved.
          B: The charge is doubled, and the energy is doubled.
          C: The charge is doubled, and the energy is halved.
          D: The charge is unchanged, and the energy is doubled.
        answer: D
        explanation:
          takeaway: An **isolated** capacitor keeps its charge, so its energy, *Q*²/2*C*, rises when its capacitance falls.
          reasoning: |
            First decide what is held fixed. With the switch touching neither contact, charge has no path to or from the foils. It stays at *Q* = *CV* = (100 µF)(2000 V) = 0.20 C.

            ![](fig:dielectric)

            Capacitance is proportional to the dielectric constant, so it falls to 50 µF. The film now cancels less of the field between the foils, and the voltage rises to *V* = *Q*/*C* = 0.20 C ÷ 50 µF = 4000 V.

            The stored energy is ½*QV*. With the **same charge** at twice the voltage, the **energy doubles**. The extra energy comes from the surroundings that altered the film.
          wrong:
            A: This applies ½*CV*² as though the voltage were fixed. The voltage of an isolated capacitor rises as its capacitance falls.
            B: The energy does double, but because the voltage doubles. The charge could change only if the capacitor were connected.
            C: Charge cannot reach the foils through an open switch, and a lower capacitance at fixed charge means more energy.
          skill: Ask whether charge or voltage is fixed, then use the form of the energy equation that contains it.
          evidence:
            - a polymer film that completely fills the gap
            - Figure 1
      - id: cp-defibrillator-4
        topic: 4C
        skill: 2
        stem: In one patient, each pad has a contact resistance of 15 Ω and the chest tissues have a resistance of 20 Ω. What percentage of the delivered energy is dissipated in the chest tissues?
        choices: { A: 27%, B: 40%, C: 43%, D: 57% }
        answer: B
        explanation:
          takeaway: Resistors in series carry the same current, so each dissipates energy in proportion to its resistance.
          reasoning: |
            The current crosses one contact, then the tissues, then the other contact. With only one path available, the three resistances are in series and add: 15 Ω + 20 Ω + 15 Ω = 50 Ω.

            ![](fig:series)

            The power dissipated in each is P = I²R. Although the current falls during the pulse, at every instant it is the same in all three, so I² cancels from the ratio. The tissues' share of the energy is (20 Ω)/(50 Ω) = **40%**. This is why lowering the contact resistance with gel sends more of the stored energy into the chest.
          wrong:
            A: This treats the three resistances as parallel branches, which would share power in proportion to 1/R.
            C: "This is 15/35, which counts only one contact and then finds that contact's share instead of the tissues' share."
            D: "This is 20/35, which counts only one contact. Current must both enter and leave the body."
          skill: Turn a verbal description of a current's path into a circuit, then choose the power formula that uses the shared quantity.
          evidence: ['current crosses the contact between one electrode pad and the skin, then the tissues of the chest, and finally the contact at the second pad']
      - id: cp-defibrillator-5
        topic: 5E
        skill: 2
        stem: Two shocks in quick succession each deposit 50 J in the 5.0 g of gel on one pad. If the gel starts at 30°C and loses no heat, what is its final temperature?
        choices: { A: 32.5°C, B: 35.0°C, C: 50.0°C, D: 55.0°C }
        answer: B
        explanation:
          takeaway: Without a phase change, heat raises temperature by **ΔT = q/(mc)**.
          reasoning: |
            Specific heat is the energy needed to warm one gram of a material by one degree. Multiplying it by the mass gives the heat capacity of the whole sample: (5.0 g)(4.0 J/(g·°C)) = 20 J/°C.

            No heat escapes between the shocks, so their energies add to q = 100 J.

            ΔT = q/(mc) = (100 J)/(20 J/°C) = 5.0°C

            The final temperature is 30°C + 5.0°C = **35.0°C**.

            ![](fig:warming)

            The same energy in a smaller mass gives a larger rise, which is one reason that a thin or dried-out layer of gel is more likely to burn the skin.
          wrong:
            A: This counts the 50 J of only one shock.
            C: This divides 100 J by the mass alone, as if the specific heat were 1 J/(g·°C).
            D: This divides 100 J by the specific heat alone, which gives the rise for a single gram of gel.
          skill: Combine a constant from the passage with values in the question, then turn a change into a final value.
          evidence: [The gel has a specific heat of 4.0 J/(g·°C)]
