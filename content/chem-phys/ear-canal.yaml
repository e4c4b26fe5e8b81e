format: 1
section: ChemPhys
figures:
  modes:
    caption: Air cannot move at the sealed end and moves most at the open end. Only odd numbers of quarter wavelengths fit, whatever gas fills the tube.
    alt: Two tubes sealed on the right show air displacement. The first holds one quarter of a wavelength. The second holds three quarters and has three times the frequency.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13" text-anchor="middle">
      <text x="170" y="16">Lowest resonance: L = λ/4, frequency f</text>
      <path d="M35 26H305V82H35" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M35 30Q170 30 305 54Q170 78 35 78" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="170" y="112">Next resonance: L = 3λ/4, frequency 3f</text>
      <path d="M35 122H305V178H35" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M35 126Q80 126 125 150Q215 198 305 150Q215 102 125 150Q80 174 35 174" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="35" y="197" text-anchor="start">Open: antinode</text>
      <text x="305" y="197" text-anchor="end">Sealed: node</text>
      </svg>
  decibels:
    caption: Equal steps in sound level are equal multiples of intensity.
    alt: A scale pairs 0, 20, 40 and 60 decibels with ten to the minus 12, minus 10, minus 8 and minus 6 watts per square meter.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="13" text-anchor="middle">
      <path d="M35 75H305M35 69v12M125 69v12M215 69v12M305 69v12" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="35" y="61">0</text><text x="35" y="100">10⁻¹²</text>
      <text x="125" y="61">20</text><text x="125" y="100">10⁻¹⁰</text>
      <text x="215" y="61">40</text><text x="215" y="100">10⁻⁸</text>
      <text x="305" y="61">60</text><text x="305" y="100">10⁻⁶</text>
      <text x="20" y="30" text-anchor="start">Level (dB)</text>
      <text x="20" y="130" text-anchor="start">Intensity (W/m²)</text>
      <path d="M215 36L305 36M298 32L305 36L298 40" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="260" y="24" fill="@blue">+20 dB</text>
      <path d="M215 115L305 115M298 111L305 115L298 119" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="260" y="137" fill="@orange">× 100</text>
      </svg>
  speed:
    caption: With the wavelength fixed by the length of Tube 1, its resonant frequency is proportional to the speed of sound.
    alt: A straight line rises from 5000 hertz at 340 meters per second to 10,000 hertz at 680 meters per second.
    vegaLite:
      data: {sequence: {start: 340, stop: 722.5, step: 85, as: x}}
      transform:
      - {calculate: datum.x/0.068, as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Speed of sound (m/s), scale: {domain: [340, 680], nice: false}, axis: {values: [340, 425, 510, 595, 680], grid: true}}
        y: {field: value, type: quantitative, title: Lowest resonance (Hz)}
  reference:
    caption: In this illustration, a loudspeaker bump at 1500 Hz cancels between the series. The peak at 3400 Hz belongs to the tube, but could come from its wall or its air.
    alt: Both curves have a bump at 1500 hertz. Only the curve with the tube has a further peak at 3400 hertz.
    vegaLite:
      data: {sequence: {start: 500, stop: 5025.0, step: 50, as: x}}
      transform:
      - {calculate: '40+10*exp(-pow((datum.x-1500)/250,2))', as: Bare}
      - {calculate: '40+10*exp(-pow((datum.x-1500)/250,2))+20/(1+pow((datum.x-3400)/500,2))', as: With tube}
      - {fold: [Bare, With tube]}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Frequency (Hz), scale: {domain: [500, 5000], nice: false}, axis: {values: [1000, 2000, 3000, 4000, 5000], grid: true}}
        y: {field: value, type: quantitative, title: Sound level (dB)}
        color: {field: key, type: nominal, title: null}
        strokeDash: {field: key, type: nominal, title: null}
passages:
- id: cp-ear-canal
  body: |
    The human ear canal is an air-filled passage that is open to the outside at one end and sealed by the eardrum at the other. Sound reflected from the eardrum overlaps with incoming sound, and at certain frequencies a standing wave forms. This resonance makes hearing especially sensitive to frequencies that are important for recognizing consonants. Because the canal lengthens during childhood, a hearing aid adjusted for an adult may amplify the wrong frequencies in an infant.

    Audiology students modeled the canal with narrow, rigid plastic tubes. One end of each tube was left open, and the other was sealed with a hard plug that held a small microphone. A loudspeaker 1.0 m away played pure tones in steps from 500 Hz to 6000 Hz, and the sound level at the microphone was recorded for each tone. The students then removed the tube and repeated the whole series with the bare microphone in the same position.

    The gain at each frequency was defined as the sound level with the tube minus the sound level without it. Each tube showed a single peak in gain within the range tested, at its lowest resonant frequency (Table 1).

    | Tube | Length (cm) | Peak (Hz) | Peak gain (dB) |
    | --: | --: | --: | --: |
    | 1 | 1.7 | 5000 | 17 |
    | 2 | 2.5 | 3400 | 20 |
    | 3 | 3.4 | 2500 | 22 |

    **Table 1** Resonance of three model ear canals

    Sound levels were expressed in decibels (dB), with 0 dB corresponding to an intensity of 1 × 10⁻¹² W/m². All trials took place in a room lined with sound-absorbing foam, where the speed of sound was 340 m/s.
  questions:
  - id: cp-ear-canal-1
    topic: 4D
    skill: 2
    stem: For Tube 2, what is the wavelength of the sound at the next resonance above the one listed in Table 1?
    choices:
      A: 3.3 cm
      B: 5.0 cm
      C: 10 cm
      D: 30 cm
    answer: A
    explanation:
      takeaway: A tube closed at one end resonates only at **odd multiples** of its lowest frequency.
      reasoning: |
        In a standing wave, the air cannot move at the sealed end of the tube and moves most at the open end. The shortest distance from a node to an antinode is a quarter of a wavelength, so the lowest resonance has λ = 4L.

        ![](fig:modes)

        The next pattern that keeps a node at one end and an antinode at the other fits three quarters of a wavelength into the tube:

        λ = 4L/3 = 4(2.5 cm)/3 ≈ **3.3 cm**

        Its frequency is 3 × 3400 Hz = 10,200 Hz, beyond the range that the students tested.
      wrong:
        B: This doubles the frequency. A tube sealed at one end has no even harmonics.
        C: This is four times the length of the tube, the wavelength of the resonance already listed.
        D: This multiplies the wavelength by 3. It is the frequency that triples, so the wavelength falls to one-third.
      skill: Use the conditions at the two ends of the tube to decide which standing waves can exist.
      evidence:
      - One end of each tube was left open, and the other was sealed with a hard plug
      - Table 1
  - id: cp-ear-canal-2
    topic: 4D
    skill: 2
    stem: A 3400 Hz tone registers 40 dB at the bare microphone. With Tube 2 in place, the recorded level corresponds to what intensity?
    choices:
      A: 1 × 10⁻¹⁰ W/m²
      B: 1 × 10⁻⁸ W/m²
      C: 2 × 10⁻⁷ W/m²
      D: 1 × 10⁻⁶ W/m²
    answer: D
    explanation:
      takeaway: Decibels are logarithmic. Every **10 dB added multiplies the intensity by 10**.
      reasoning: |
        Table 1 gives Tube 2 a gain of 20 dB at 3400 Hz. Gain is a difference between two levels, so the level with the tube is 40 dB + 20 dB = 60 dB.

        Sound level is defined as 10 log(I/I₀), where I₀ is the intensity at 0 dB. A level of 60 dB means that the logarithm is 6:

        I = (10⁶)(1 × 10⁻¹² W/m²) = **1 × 10⁻⁶ W/m²**

        ![](fig:decibels)

        The resonance therefore has the same effect on the microphone as making the tone 100 times as intense.
      wrong:
        A: This is the intensity for 20 dB, which results from subtracting the gain or from using the gain alone.
        B: This is the intensity for 40 dB, the level without the tube.
        C: This treats a gain of 20 dB as a factor of 20. It is two factors of 10.
      skill: Add on the decibel scale first, and convert to intensity only once, at the end.
      evidence:
      - Table 1
      - the sound level with the tube minus the sound level without it
  - id: cp-ear-canal-3
    topic: 4D
    skill: 1
    stem: 'Suppose that the experiment is repeated in a chamber filled with a helium–oxygen mixture, in which sound travels faster than in air. At the lowest resonance of Tube 1, the sound will have:'
    choices:
      A: a longer wavelength and the same frequency as before.
      B: a shorter wavelength and the same frequency as before.
      C: the same wavelength as before and a lower frequency.
      D: the same wavelength as before and a higher frequency.
    answer: D
    explanation:
      takeaway: A tube's length fixes its resonant **wavelengths**. The speed of sound in the gas then sets the frequencies.
      reasoning: |
        Resonance occurs when a wave fits the tube, with a node of air motion at the plug and an antinode at the opening. That is a matter of geometry. The tube is still 1.7 cm long, so the wavelength that fits it is unchanged.

        Frequency, wavelength and speed are related by f = v/λ. With λ fixed and v greater, the resonant **frequency rises** in proportion to the speed.

        ![](fig:speed)

        The same effect changes a voice after a breath of helium. The throat and mouth keep their size, but their resonances move to higher frequencies.
      wrong:
        A: This is what happens to a tone of fixed frequency. A resonance is instead selected by the wavelength that fits the tube.
        B: A shorter wavelength at the same frequency would mean slower sound, and it would no longer fit the tube.
        C: The wavelength is right, but at a fixed wavelength the frequency is directly proportional to the speed.
      skill: Recall the wave equation and ask which of its three quantities the apparatus holds fixed.
      evidence:
      - at certain frequencies a standing wave forms
  - id: cp-ear-canal-4
    topic: 4D
    skill: 3
    stem: The students find that each peak recurs whenever the procedure is repeated. They then test steel tubes with the same inner dimensions and obtain the same peak frequencies. Which explanation for a peak is ruled out only by the trials with steel?
    choices:
      A: The source of the tones is strongest at that frequency.
      B: A passing noise in the room coincided with that tone.
      C: The air in the tube loses the least energy at that frequency.
      D: The wall of the tube vibrates most at that frequency.
    answer: D
    explanation:
      takeaway: A control rules out an explanation by **changing the factor that it depends on** while everything else stays the same.
      reasoning: |
        Each comparison deals with a different alternative. Subtracting the bare-microphone series removes anything that belongs to the loudspeaker or microphone, and repeating the procedure exposes chance events.

        ![](fig:reference)

        A peak that survives both checks belongs to the tube, but the tube has two parts that could resonate: its solid wall and the air inside. The natural frequencies of the wall depend on its stiffness and density, which differ greatly between plastic and steel. Those of the air depend on the length of the column and the speed of sound, which did not change. Because the peaks stayed in place, **vibration of the wall** cannot be their cause.
      wrong:
        A: An uneven loudspeaker affects both series alike. It had already been canceled in calculating the gain.
        B: A passing noise would not recur at the same tone, so repetition had already ruled it out.
        C: The air column is the same in both kinds of tube, so changing the wall cannot rule out an explanation based on the air.
      skill: Name the one thing that a new trial changes, and find the explanation that depends on it.
      evidence:
        - narrow, rigid plastic tubes
        - repeated the whole series with the bare microphone in the same position
