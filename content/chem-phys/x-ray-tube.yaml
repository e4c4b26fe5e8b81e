format: 1
section: ChemPhys
figures:
  levels:
    caption: Each arrow is labeled with its photon energy in keV. The shortest arrow gives the longest wavelength.
    alt: Molybdenum has transitions of 17.4 and 19.6 kiloelectronvolts. Rhodium has transitions of 20.2 and 22.7.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13" text-anchor="middle">
      <path d="M60 31H180M60 47H180M60 168H180M205 32H325M205 49H325M205 190H325" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="120" y="18">Mo</text>
      <text x="265" y="18">Rh</text>
      <text x="28" y="33">n = 3</text>
      <text x="28" y="52">n = 2</text>
      <text x="28" y="172">n = 1</text>
      <path d="M75 47L75 166M79 159L75 166L71 159" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="97" y="110" fill="@orange">17.4</text>
      <path d="M135 31L135 166M139 159L135 166L131 159" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="157" y="110">19.6</text>
      <path d="M220 49L220 188M224 181L220 188L216 181" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="242" y="110">20.2</text>
      <path d="M280 32L280 188M284 181L280 188L276 181" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="302" y="110">22.7</text>
      </svg>
  spectrum:
    caption: A sketch of the spectrum. The target fixes the positions of the lines, and the voltage fixes where the spectrum ends.
    alt: A broad hump ends at 31 kiloelectronvolts. Two sharp lines rise from it just below 20.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="13" text-anchor="middle">
      <path d="M35 22V155H330" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M70 155Q100 70 150 92L184 104l3-66 3 68L203 110l3-40 3 42L305 155" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="198" y="30">K lines</text>
      <path d="M305 112L305 148M309 141L305 148L301 141" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="292" y="87" fill="@orange">31 keV</text>
      <text x="292" y="104" fill="@orange">0.040 nm</text>
      <text x="35" y="171">0</text>
      <text x="122" y="171">10</text>
      <text x="209" y="171">20</text>
      <text x="296" y="171">30</text>
      <text x="180" y="189">Photon energy (keV)</text>
      <text x="12" y="14" text-anchor="start">Intensity</text>
      </svg>
  shell:
    caption: The third shell has nine orbitals, each holding two electrons of opposite spin.
    alt: One 3s box, three 3p boxes and five 3d boxes each hold a pair of arrows, for 2, 6 and 10 electrons.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 145" font-size="13" text-anchor="middle">
      <text x="25" y="31">3d</text><path d="M48 10h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="67" y="31">↑↓</text><path d="M86 10h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="105" y="31">↑↓</text><path d="M124 10h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="143" y="31">↑↓</text><path d="M162 10h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="181" y="31">↑↓</text><path d="M200 10h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="219" y="31">↑↓</text><text x="330" y="31" text-anchor="end">10 electrons</text>
      <text x="25" y="76">3p</text><path d="M48 55h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="67" y="76">↑↓</text><path d="M86 55h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="105" y="76">↑↓</text><path d="M124 55h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="143" y="76">↑↓</text><text x="330" y="76" text-anchor="end">6 electrons</text>
      <text x="25" y="121">3s</text><path d="M48 100h38v32h-38z" fill="@blueWash" stroke="@ink" stroke-width="1"/><text x="67" y="121">↑↓</text><text x="330" y="121" text-anchor="end">2 electrons</text>
      </svg>
  threshold:
    caption: K lines appear only when the energy of each incoming electron exceeds the binding energy of the first shell.
    alt: Molybdenum emits K lines above 20 kiloelectronvolts and rhodium above 23.2. A marker at 22 crosses only the molybdenum range, and one at 25 crosses both.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="13" text-anchor="middle">
      <path d="M95 35h235v28h-235z" fill="@greenWash" stroke="@ink" stroke-width="1"/>
      <path d="M191 75h139v28h-139z" fill="@greenWash" stroke="@ink" stroke-width="1"/>
      <text x="25" y="54">Mo</text>
      <text x="25" y="94">Rh</text>
      <text x="290" y="54">K lines</text>
      <text x="290" y="94">K lines</text>
      <path d="M45 118H330M95 114v8M191 114v8" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M155 25V118M245 25V118" fill="none" stroke="@orange" stroke-width="2" stroke-dasharray="5 4"/>
      <text x="155" y="17" fill="@orange">22 kV</text>
      <text x="245" y="17" fill="@orange">25 kV</text>
      <text x="95" y="136">20.0</text>
      <text x="191" y="136">23.2</text>
      <text x="185" y="155">Electron energy (keV)</text>
      </svg>
passages:
- id: cp-x-ray-tube
  body: |
    Mammography uses X-rays of relatively low energy, because they distinguish well between soft tissues of similar density. The X-rays are produced in an evacuated tube. Electrons leave a hot filament with negligible speed, accelerate through a potential difference, and strike a metal target. The operator can separately adjust this tube voltage and the tube current, which is the rate at which charge reaches the target.

    Two processes generate X-rays. In the first, an electron is deflected as it passes near a nucleus, and any fraction of its kinetic energy, up to all of it, is converted into a single photon. This process gives a continuous spectrum.

    In the second process, an incoming electron knocks an electron out of the *n* = 1 shell of a target atom, removing it from the atom entirely. An electron from a higher shell then falls into the vacancy, and a photon is emitted. This process gives sharp lines, called K lines, whose energies are characteristic of the element.

    Many mammography units have two interchangeable targets, one of molybdenum (Mo, atomic number 42) and one of rhodium (Rh, atomic number 45). Table 1 lists approximate energies of electrons in their inner shells, relative to a free electron at rest. Small differences between the subshells of a given shell have been ignored.

    | Shell | Mo (keV) | Rh (keV) |
    | --- | --: | --: |
    | *n* = 3 | −0.4 | −0.5 |
    | *n* = 2 | −2.6 | −3.0 |
    | *n* = 1 | −20.0 | −23.2 |

    **Table 1** Electron energies in two target metals

    One electronvolt (eV) is the energy gained by an electron that accelerates through 1 V. The product of Planck's constant and the speed of light, *hc*, is 1.24 keV·nm.
  questions:
  - id: cp-x-ray-tube-1
    topic: 4E
    skill: 4
    stem: Based on Table 1, which transition produces the K line with the longest wavelength?
    choices:
      A: From *n* = 2 to *n* = 1 in Mo
      B: From *n* = 3 to *n* = 1 in Mo
      C: From *n* = 2 to *n* = 1 in Rh
      D: From *n* = 3 to *n* = 1 in Rh
    answer: A
    explanation:
      takeaway: An emitted photon carries the **difference** between two energy levels. The smallest difference gives the longest wavelength.
      reasoning: |
        When an electron falls to a lower level, the energy that it loses leaves as a photon. Because E = hc/λ, the longest wavelength belongs to the photon with the least energy.

        Subtract the levels in Table 1. In molybdenum, the falls from the second and third shells release 17.4 keV and 19.6 keV. In rhodium, they release 20.2 keV and 22.7 keV.

        ![](fig:levels)

        The smallest is the fall from the **second shell to the first in molybdenum**. Its nucleus has fewer protons, so its levels are less deep and lie closer together.
      wrong:
        B: This starts from the level nearest to zero, but the photon carries the difference between levels, a larger 19.6 keV.
        C: This is rhodium's smaller gap, but its greater nuclear charge makes that gap 20.2 keV.
        D: This is the largest gap, 22.7 keV, so it gives the highest frequency and the shortest wavelength.
      skill: Turn the tabulated levels into differences before ranking them, and remember that wavelength ranks in reverse.
      evidence:
      - Table 1
  - id: cp-x-ray-tube-2
    topic: 4D
    skill: 2
    stem: What is the shortest wavelength emitted by the molybdenum target when the tube voltage is 31 kV?
    choices:
      A: 0.113 nm
      B: 0.071 nm
      C: 0.062 nm
      D: 0.040 nm
    answer: D
    explanation:
      takeaway: A photon cannot carry more energy than the electron that made it, so the **tube voltage** sets the shortest X-ray wavelength.
      reasoning: |
        An electron that accelerates through 31 kV reaches the target with 31 keV of kinetic energy. According to the passage, a deflection can convert any fraction of this energy into one photon. The most energetic photon, and so the one with the shortest wavelength, receives all of it:

        λ = hc/E = (1.24 keV·nm)/(31 keV) = **0.040 nm**

        ![](fig:spectrum)

        The K lines of molybdenum all have energies below 20 keV, so their wavelengths are longer. Changing the target would move those lines but would leave the limit of the continuous spectrum where it is.
      wrong:
        A: This subtracts 20.0 keV first, as if it were a work function. A deflected electron does not have to ionize an atom.
        B: This is the wavelength of the 17.4 keV line. The continuous spectrum extends to higher energies.
        C: This uses the 20.0 keV depth of the lowest shell, which limits the K lines but not the continuous spectrum.
      skill: Decide which of the two processes can give the more energetic photon, then apply conservation of energy.
      evidence:
      - any fraction of its kinetic energy, up to all of it, is converted into a single photon
  - id: cp-x-ray-tube-3
    topic: 4E
    skill: 1
    stem: The highest shell listed in Table 1 is completely filled in a ground-state molybdenum atom. How many electrons does that shell contain?
    choices:
      A: '8'
      B: '18'
      C: '28'
      D: '32'
    answer: B
    explanation:
      takeaway: Shell *n* contains *n*² orbitals and holds up to **2n² electrons**.
      reasoning: |
        The highest shell in the table has a principal quantum number of 3. The angular momentum quantum number can be any whole number from 0 to n − 1, so this shell has three subshells: 3s, 3p and 3d.

        These contain one, three and five orbitals, for a total of nine. By the Pauli exclusion principle, each orbital holds at most two electrons, with opposite spins.

        ![](fig:shell)

        The filled shell therefore has 2 + 6 + 10 = **18** electrons. The 3d subshell fills in the fourth row of the periodic table, but it still belongs to the third shell.
      wrong:
        A: This counts only 3s and 3p, the subshells that fill across the third row of the periodic table.
        C: This is the total for the first three shells, 2 + 8 + 18.
        D: This includes an f subshell, which first appears in the fourth shell.
      skill: Recall how the quantum numbers limit the subshells and orbitals in a shell.
      evidence:
      - Table 1
  - id: cp-x-ray-tube-4
    topic: 4E
    skill: 2
    stem: |
      A unit that is operated at 22 kV with the rhodium target emits no K lines. Which changes, each made alone, would cause K lines to appear?

      I. Doubling the tube current

      II. Raising the tube voltage to 25 kV

      III. Switching to the molybdenum target
    choices:
      A: II only
      B: I and II only
      C: II and III only
      D: I and III only
    answer: C
    explanation:
      takeaway: Ionization has a **threshold energy for each particle**. Sending more particles cannot make up for too little energy in each.
      reasoning: |
        A K line can be emitted only after an electron has been removed from the first shell. Table 1 shows that this takes 23.2 keV in rhodium, so electrons with 22 keV cannot do it, even though that exceeds the energy of one of the lines.

        ![](fig:threshold)

        Doubling the current doubles the number of electrons but leaves each with 22 keV, so I fails. At 25 kV, each electron has more than the 23.2 keV required, so **II** works. In molybdenum the requirement is only 20.0 keV, which 22 keV already exceeds, so **III** works too.
      wrong:
        A: This overlooks the shallower first shell of molybdenum, from which 22 keV is enough to remove an electron.
        B: A larger current supplies more electrons, but no more energy for each. A change of target does lower the threshold.
        D: This swaps the roles of current and voltage. Voltage sets the energy of each electron.
      skill: Find the condition that the mechanism requires, then test each change against that condition.
      evidence:
      - removing it from the atom entirely
      - Table 1
