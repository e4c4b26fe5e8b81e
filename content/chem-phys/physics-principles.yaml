format: 1
section: ChemPhys
figures:
  board:
    caption: About the support at the feet, the scale's upward torque balances the downward torque of the person's weight.
    alt: A 2.0 meter board pivots at the feet. A weight of 700 newtons acts 1.1 meters from the pivot, and a scale pushes up with 385 newtons at the far end.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="13" text-anchor="middle">
      <path d="M30 90H300" stroke="@ink" stroke-width="4"/><path d="M30 92l-12 22h24z" fill="@grayWash" stroke="@ink"/><path d="M33 66V82H242M225 82l-55-10" fill="none" stroke="@muted" stroke-width="5" stroke-linejoin="round"/><circle cx="255" cy="75" r="12" fill="@grayWash" stroke="@muted" stroke-width="2"/>
      <path d="M178 90V168m-6-10 6 10 6-10" fill="none" stroke="@orange" stroke-width="3"/><path d="M300 136V93m-6 10 6-10 6 10" fill="none" stroke="@blue" stroke-width="3"/><path d="M30 30v10m0-5H300m0-5v10M30 135v10m0-5H174" fill="none" stroke="@muted"/>
      <text x="165" y="26">2.0 m</text><text x="105" y="132">x = 1.1 m</text><text x="178" y="186">700 N</text><text x="300" y="154">385 N</text></svg>
  pressures:
    caption: Water vapor takes up part of the total pressure. Oxygen is 20% of what is left.
    alt: A total of 447 millimeters of mercury is divided into 47 of water vapor, 80 of oxygen and 320 of other gases.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="13" text-anchor="middle">
      <path d="M10 45h34v46H10z" fill="@blueWash" stroke="@blue"/><path d="M101 45H330v46H101z" fill="@grayWash" stroke="@muted"/><path d="M44 45h57v46H44z" fill="@orangeWash" stroke="@orange"/><path d="M10 39v-7H330v7M44 97v7H330v-7" fill="none" stroke="@muted"/>
      <text x="27" y="64">H₂O</text><text x="27" y="82">47</text><text x="72" y="64">O₂</text><text x="72" y="82">80</text><text x="215" y="64">Other gases</text><text x="215" y="82">320</text><text x="170" y="23">Total, 447 mmHg</text><text x="187" y="124">Dry gases, 400 mmHg</text></svg>
  cell:
    caption: During recharging, the supply pushes electrons from silver back to zinc across a gap of 1.56 V.
    alt: On a scale of reduction potential, zinc is at minus 0.76 volt and silver at plus 0.80 volt. Electrons are driven from silver to zinc across 1.56 volts.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13">
      <path d="M65 25V185" stroke="@ink"/><path d="M65 45H175" stroke="@blue" stroke-width="3"/><path d="M65 170H175" stroke="@orange" stroke-width="3"/><path d="M60 109H100" stroke="@muted" stroke-dasharray="4 3"/><path d="M125 50V166m-6-10 6 10 6-10" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="45" y="15">E° (V)</text><g text-anchor="end"><text x="56" y="50">+0.80</text><text x="56" y="114">0</text><text x="56" y="175">−0.76</text></g><text x="135" y="112">Driven electron flow, 1.56 V</text><text x="185" y="41">Anode</text><text x="185" y="59">Ag → Ag⁺ + e⁻</text><text x="185" y="166">Cathode</text><text x="185" y="184">Zn²⁺ + 2e⁻ → Zn</text></svg>
  orbitals:
    caption: Chromium and Fe²⁺ each have six electrons beyond the argon core. The neutral atom spreads them over all six orbitals.
    alt: Orbital boxes show one 4s and five 3d electrons for chromium, and an empty 4s with six 3d electrons for the iron(II) ion.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="14" text-anchor="middle">
      <path d="M70 30h38v34H70zM70 90h38v34H70z" fill="@orangeWash" stroke="@orange"/><path d="M135 30h190v34H135zM135 90h190v34H135z" fill="@blueWash" stroke="@blue"/><path d="M173 30v34m38-34v34m38-34v34m38-34v34M173 90v34m38-34v34m38-34v34m38-34v34" stroke="@blue"/>
      <text x="89" y="20">4s</text><text x="230" y="20">3d</text><text x="32" y="52">Cr</text><text x="32" y="112">Fe²⁺</text>
      <path d="M89 57V37l-5 7M154 57V37l-5 7M192 57V37l-5 7M230 57V37l-5 7M268 57V37l-5 7M306 57V37l-5 7M149 117V97l-5 7M159 97V117l5-7M192 117V97l-5 7M230 117V97l-5 7M268 117V97l-5 7M306 117V97l-5 7" fill="none" stroke="@ink" stroke-width="1.6"/></svg>
  photoelectric:
    caption: The metal takes the same 2.0 eV from each photon. All of the added photon energy goes to the electron.
    alt: A 3 electronvolt photon is split into a work function of 2 and kinetic energy of 1. A 6 electronvolt photon is split into 2 and 4.
    vegaLite:
      data: { values: [{ p: Original light, k: Work function, e: 2, o: 0 }, { p: Original light, k: Kinetic energy, e: 1, o: 1 }, { p: Half the wavelength, k: Work function, e: 2, o: 0 }, { p: Half the wavelength, k: Kinetic energy, e: 4, o: 1 }] }
      mark: bar
      encoding:
        x: { field: p, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        y: { field: e, type: quantitative, title: Energy per photon (eV) }
        color: { field: k, type: nominal, title: null }
        order: { field: o }
questions:
  - id: cp-physics-1
    topic: 4A
    skill: 2
    stem: A person who weighs 700 N lies on a level, 2.0 m board of negligible weight. One end of the board rests on a support directly below the person's feet, and the other end rests on a scale, which reads 385 N. How far from the feet is the person's center of mass?
    choices: { A: 1.8 m, B: 1.1 m, C: 1.0 m, D: 0.9 m }
    answer: B
    explanation:
      takeaway: For an object at rest, the **torques** about any point balance. Choosing a pivot at an unknown force removes that force from the equation.
      reasoning: |
        Torque is force multiplied by its perpendicular distance from a pivot. Take the pivot at the support under the feet, so that the force there exerts no torque.

        Two torques remain. The person's whole weight acts downward at the center of mass, a distance x from the feet. The scale pushes upward at the far end, 2.0 m away.

        ![](fig:board)

        (700 N)(x) = (385 N)(2.0 m)

        x = (770 N·m)/(700 N) = **1.1 m**

        The scale bears slightly more than half of the weight, so the center of mass should be slightly nearer to the scale than to the feet.
      wrong:
        A: This is 700/385, a ratio of the forces that is upside down and leaves out the length of the board.
        C: This is the middle of the board. A center of mass there would give a scale reading of 350 N.
        D: This is the distance from the scale. It results from using the 315 N borne by the support in place of the scale's reading.
      skill: Turn a description into a diagram of forces and choose the pivot that leaves a single unknown.
  - id: cp-physics-2
    topic: 4B
    skill: 2
    stem: On a mountain where atmospheric pressure is 447 mmHg, a climber inhales dry air that is 20% oxygen by moles. In the trachea, the air becomes saturated with water vapor at a partial pressure of 47 mmHg. What is the partial pressure of oxygen in the trachea?
    choices: { A: 80 mmHg, B: 89 mmHg, C: 99 mmHg, D: 143 mmHg }
    answer: A
    explanation:
      takeaway: Partial pressures **add up to the total**. At a fixed total pressure, adding water vapor dilutes every other gas.
      reasoning: |
        The airway is open to the atmosphere, so the total pressure in the trachea stays at 447 mmHg. By Dalton's law, that total is the sum of the partial pressures of all the gases present.

        Water vapor accounts for 47 mmHg, which leaves 447 − 47 = 400 mmHg for the gases of the original dry air. Their proportions among themselves have not changed, so oxygen contributes

        (0.20)(400 mmHg) = **80 mmHg**

        ![](fig:pressures)

        The vapor pressure of water depends on body temperature and not on altitude, so it takes a larger share of each breath as the climber ascends.
      wrong:
        B: This is 20% of 447 mmHg, the partial pressure in the dry air before it is humidified.
        C: This adds the water vapor to the atmospheric pressure before taking 20%. The total cannot rise in an open airway.
        D: This is 20% of (760 − 47) mmHg, the value at sea level.
      skill: Decide what stays fixed, here the total pressure, and which part of the mixture the stated percentage describes.
  - id: cp-physics-3
    topic: 4C
    skill: 1
    stem: |
      A galvanic cell is built from the following half-cells under standard conditions.

      Ag⁺ + e⁻ → Ag, E° = +0.80 V

      Zn²⁺ + 2e⁻ → Zn, E° = −0.76 V

      A power supply is then connected to recharge the cell. What voltage must the supply exceed, and which electrode gains mass during recharging?
    choices:
      A: 1.56 V; the silver electrode
      B: 1.56 V; the zinc electrode
      C: 2.36 V; the zinc electrode
      D: 2.36 V; the silver electrode
    answer: B
    explanation:
      takeaway: Recharging **reverses** a cell's spontaneous reaction and requires a voltage greater than the cell's own potential.
      reasoning: |
        Left to itself, the cell reduces the ion with the higher reduction potential, Ag⁺, and oxidizes zinc. Its potential is the difference between the two values:

        E° = 0.80 V − (−0.76 V) = **1.56 V**

        Two silver ions react for each zinc atom, but a potential is energy per unit of charge and is not multiplied by a coefficient.

        ![](fig:cell)

        To recharge the cell, the supply must oppose this potential and exceed it, pushing electrons the other way:

        2 Ag + Zn²⁺ → 2 Ag⁺ + Zn

        Silver now dissolves, and Zn²⁺ is reduced to metal, so the **zinc electrode** gains mass.
      wrong:
        A: The voltage is right, but silver is deposited during discharge. It dissolves during recharging.
        C: The electrode is right, but this doubles the silver potential, which does not depend on the coefficient.
        D: This doubles the silver potential and also follows the spontaneous direction of the reaction.
      skill: Work out the spontaneous reaction first, then reverse it for a driven cell.
  - id: cp-physics-4
    topic: 4E
    skill: 1
    stem: A neutral atom of a certain trace metal has the same number of electrons as an Fe²⁺ ion. What is the ground-state electron configuration of this atom? (The atomic number of iron is 26.)
    choices:
      A: '[Ar] 4s¹ 3d⁵'
      B: '[Ar] 3d⁶'
      C: '[Ar] 4s² 3d⁴'
      D: '[Ar] 4s² 3d⁸'
    answer: A
    explanation:
      takeaway: An atom and a transition-metal ion with the **same number of electrons** need not have the same configuration.
      reasoning: |
        An Fe²⁺ ion has 26 − 2 = 24 electrons. The neutral atom with 24 electrons is chromium, which has six beyond the argon core.

        ![](fig:orbitals)

        In a transition-metal cation, the 3d orbitals lie well below 4s, so Fe²⁺ keeps all six in 3d. In a neutral atom, the two subshells are close in energy and 4s is occupied. The usual filling order would predict 4s² 3d⁴, but chromium is an exception. Placing one electron in each of the six orbitals, with parallel spins, avoids pairing and lowers the total energy. Its ground state is **[Ar] 4s¹ 3d⁵**, with both subshells half filled.
      wrong:
        B: This is the configuration of Fe²⁺ itself. With two fewer protons, the neutral atom does not favor 3d so strongly.
        C: This follows the usual filling order, but chromium is more stable with half-filled 4s and 3d subshells.
        D: This has 28 electrons, the result of adding two to iron rather than removing two.
      skill: Count electrons to identify the element, then check whether it is an exception to the filling order.
  - id: cp-physics-5
    topic: 4E
    skill: 2
    stem: Photons with an energy of 3.0 eV eject electrons from a metal with a maximum kinetic energy of 1.0 eV. If the wavelength of the light is halved, what is the new maximum kinetic energy?
    choices: { A: 0.5 eV, B: 1.0 eV, C: 2.0 eV, D: 4.0 eV }
    answer: D
    explanation:
      takeaway: An ejected electron keeps the photon's energy **minus the work function**, a fixed cost that depends only on the metal.
      reasoning: |
        In the photoelectric effect, one photon gives all of its energy to one electron. A minimum amount, the work function, is spent escaping from the metal, and the rest can appear as kinetic energy.

        The first measurement gives the work function: 3.0 eV − 1.0 eV = 2.0 eV.

        Photon energy is E = hc/λ, so halving the wavelength doubles the energy to 6.0 eV. The metal has not changed, so the new maximum kinetic energy is

        6.0 eV − 2.0 eV = **4.0 eV**

        ![](fig:photoelectric)
      wrong:
        A: This makes the kinetic energy proportional to wavelength. Shorter wavelengths carry more energy per photon.
        B: The maximum kinetic energy is unchanged when the intensity changes. It does depend on wavelength.
        C: This doubles the electron's energy. It is the photon's energy that doubles, while the work function stays the same.
      skill: Use one measurement to find a hidden constant and then apply it to a new condition.
