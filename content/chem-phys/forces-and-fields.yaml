format: 1
section: ChemPhys
figures:
  ramp:
    caption: The two kinds of work use different distances. The slope is exaggerated.
    alt: A ramp 10 meters long rises 1 meter. Friction takes 200 joules along its length and lifting takes 800 joules.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="13" text-anchor="middle">
      <path d="M20 130H275V60z" fill="@grayWash" stroke="@ink" stroke-width="2"/>
      <path d="M20 116L270 47M19 111l2 10M269 42l2 10" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="115" y="38" fill="@orange">Against friction</text>
      <text x="115" y="56">20 N × 10 m = 200 J</text>
      <path d="M288 130V60M283 130h10M283 60h10" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="315" y="100" fill="@blue">1.0 m</text>
      <text x="325" y="154" fill="@blue" text-anchor="end">Lifting: 800 N × 1.0 m = 800 J</text>
      </svg>
  drip:
    caption: At the minimum height, the pressures on the two sides of the needle are equal.
    alt: A bag at 100 kilopascals is 0.20 meter above a needle, where both the saline and the vein are at 102 kilopascals.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13" text-anchor="middle">
      <path d="M80 22h46v48h-46z" fill="@blueWash" stroke="@ink" stroke-width="1"/>
      <path d="M103 70V140H215" fill="none" stroke="@blue" stroke-width="4"/>
      <path d="M215 124h112v32h-112z" fill="@redWash" stroke="@ink" stroke-width="1"/>
      <text x="271" y="145">Vein: 102 kPa</text>
      <text x="136" y="28" text-anchor="start">Surface: 100 kPa</text>
      <text x="116" y="98" text-anchor="start">ρgh adds 2 kPa</text>
      <path d="M56 22h12M62 22V140M56 140h12" fill="none" stroke="@ink" stroke-width="1"/>
      <text x="31" y="86">0.20 m</text>
      <text x="150" y="164">Saline: 102 kPa</text>
      </svg>
  radii:
    caption: Mass per unit of charge, not mass alone, sets the radius of the path.
    alt: Mass-to-charge ratios are 7 for lithium, 18.7 for iron, 20 for calcium and 23 for sodium.
    vegaLite:
      data: {values: [{x: Li⁺, y: 7, label: 7/1}, {x: Fe³⁺, y: 18.7, label: 56/3}, {x: Ca²⁺, y: 20, label: 40/2}, {x: Na⁺, y: 23, label: 23/1}]}
      encoding:
        x: {field: x, type: nominal, title: null, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: 'Relative radius, m/q', scale: {domain: [0, 27.14]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
  fiber:
    caption: A ray near the normal mostly escapes into the coating. A ray beyond the critical angle is entirely reflected.
    alt: At a boundary between a core and a coating of lower index, a ray at 15 degrees passes through and a ray at 75 degrees reflects.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="13" text-anchor="middle">
      <path d="M10 10h320v65h-320z" fill="@grayWash"/>
      <path d="M10 75h320v92h-320z" fill="@blueWash"/>
      <path d="M10 75H330" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M65 22V150M225 45V130" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="5 4"/>
      <path d="M45 150L65 75" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M65 75L82 20M76 26L82 20L84 28" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="32" y="125">15°</text>
      <path d="M128 101L225 75" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M225 75L322 101M316 95L322 101L314 103" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="206" y="102">75°</text>
      <text x="322" y="30" text-anchor="end">Coating, n = 1.4</text>
      <text x="322" y="157" text-anchor="end">Core, n = 1.6</text>
      </svg>
  ionization:
    caption: The jump after the third electron marks the boundary between the valence shell and the core.
    alt: Three low bars are followed by two that are more than four times as tall.
    vegaLite:
      data: {values: [{x: 1st, y: 578, label: 3p}, {x: 2nd, y: 1817, label: 3s}, {x: 3rd, y: 2745, label: 3s}, {x: 4th, y: 11577, label: 2p}, {x: 5th, y: 14842, label: 2p}]}
      encoding:
        x: {field: x, type: nominal, title: Electron removed, sort: null, axis: {labelAngle: 0}}
        y: {field: y, type: quantitative, title: Ionization energy (kJ/mol), scale: {domain: [0, 17513.56]}}
      layer:
      - {mark: bar}
      - {mark: {type: text, dy: -9}, encoding: {text: {field: label}}}
questions:
- id: cp-forces-1
  topic: 4A
  skill: 2
  stem: An aide pushes a patient in a wheelchair, with a combined mass of 80 kg, up a ramp 10 m long that rises 1.0 m. The trip takes 20 s at constant speed, against a frictional force of 20 N. What average power does the aide deliver to the wheelchair? (Use *g* = 10 m/s².)
  choices:
    A: 40 W
    B: 50 W
    C: 400 W
    D: 410 W
  answer: B
  explanation:
    takeaway: Work against gravity depends on the **height gained**, while work against friction depends on the **length of the path**.
    reasoning: |
      The speed is constant, so none of the aide's work becomes kinetic energy. It goes into gravitational potential energy and into heat from friction.

      Against gravity: mgh = (80 kg)(10 m/s²)(1.0 m) = 800 J

      Against friction: fd = (20 N)(10 m) = 200 J

      ![](fig:ramp)

      Power is the rate of doing work:

      P = (1000 J)/(20 s) = **50 W**

      Equivalently, the aide pushes with 80 N + 20 N = 100 N along the ramp at a speed of 0.50 m/s.
    wrong:
      A: This counts the gain in potential energy but leaves out the work done against friction.
      C: This multiplies the weight by the length of the ramp instead of its height, and leaves out friction.
      D: This includes friction but lifts the weight through 10 m. Work against gravity depends only on the vertical rise.
    skill: Account for every place that the energy goes, pairing each force with its own distance.
- id: cp-forces-2
  topic: 4B
  skill: 1
  stem: A flexible bag of saline is connected by a filled tube to a vein in which the gauge pressure is 2.0 kPa. For saline to enter the vein, the surface of the liquid must be more than what height above the needle? (The saline's density is 1000 kg/m³, atmospheric pressure is 100 kPa, and *g* = 10 m/s².)
  choices:
    A: 0.20 m
    B: 2.0 m
    C: 9.8 m
    D: 10.2 m
  answer: A
  explanation:
    takeaway: A column of liquid that is exposed to atmospheric pressure at its top supplies a **gauge pressure of ρgh** at its base.
    reasoning: |
      Gauge pressure is the amount by which a pressure exceeds that of the atmosphere. The bag is flexible, so the liquid at its surface is at atmospheric pressure, and the weight of the saline below adds ρgh at the needle.

      ![](fig:drip)

      Atmospheric pressure appears on both sides of the needle and cancels. Flow begins when ρgh exceeds the gauge pressure in the vein:

      h = (2000 Pa)/[(1000 kg/m³)(10 m/s²)] = **0.20 m**

      In practice, the bag is hung higher, so that extra pressure is available to drive the saline through the narrow needle at a useful rate.
    wrong:
      B: This divides the pressure by the density alone and leaves out g.
      C: This treats 2.0 kPa as an absolute pressure and uses its difference from the atmosphere's.
      D: This uses the vein's absolute pressure but forgets that the atmosphere also presses on the bag.
    skill: Recall the meaning of gauge pressure, and recognize that one of the given values cancels.
- id: cp-forces-3
  topic: 4C
  skill: 2
  stem: In a mass spectrometer, four ions enter a uniform magnetic field at the same speed, moving perpendicular to the field. Which ion follows the circular path with the largest radius?
  choices:
    A: ²³Na⁺
    B: ⁷Li⁺
    C: ⁴⁰Ca²⁺
    D: ⁵⁶Fe³⁺
  answer: A
  explanation:
    takeaway: At a given speed in a magnetic field, the radius of an ion’s path is proportional to its **mass divided by its charge**.
    reasoning: |
      A magnetic field exerts a force of qvB at right angles to an ion's velocity. This force changes the direction of motion but not the speed, so it acts as a centripetal force:

      qvB = mv²/r, which gives r = mv/(qB)

      All four ions have the same v and B, so only m/q matters. More mass makes an ion harder to turn, and more charge turns it more strongly.

      ![](fig:radii)

      Dividing each mass number by the charge gives 7 for lithium, about 19 for iron, 20 for calcium and **23 for sodium**.
    wrong:
      B: This ranks by charge divided by mass. The lightest ion is turned most sharply and has the smallest radius.
      C: This is heavier than sodium, but less than twice as heavy, and it feels twice the force.
      D: This ranks by mass alone. With three charges, its mass per charge is only about 19.
    skill: Combine two force laws, then reduce the comparison to the one ratio that differs.
- id: cp-forces-4
  topic: 4D
  skill: 1
  stem: In an endoscope, light travels along a glass core with a refractive index of 1.6 that is surrounded by a transparent coating. Which refractive index of the coating and which angle of incidence on it will result in total internal reflection?
  choices:
    A: An index of 1.4 and an angle of 75°
    B: An index of 1.4 and an angle of 15°
    C: An index of 1.8 and an angle of 75°
    D: An index of 1.8 and an angle of 15°
  answer: A
  explanation:
    takeaway: Total internal reflection requires light to meet a **lower refractive index** at more than the **critical angle** from the normal.
    reasoning: |
      By Snell's law, light that passes into a medium of lower index bends away from the normal. At the critical angle, the refracted ray runs along the boundary. At any greater angle there is no refracted ray, and all of the light is reflected.

      For a coating with an index of **1.4**, the sine of the critical angle is 1.4/1.6 = 0.875. Since sin 60° is about 0.87, the critical angle is about 61°, and **75°** exceeds it.

      ![](fig:fiber)

      Rays that travel nearly parallel to the fiber therefore stay inside it, even around gentle bends.
    wrong:
      B: This measures the angle from the surface. An angle of incidence is measured from the normal, so this ray strikes almost head-on.
      C: Light entering a higher index bends toward the normal, so a refracted ray exists at every angle.
      D: This reverses both conditions. The coating needs the lower index, and the angle must be large.
    skill: Recall both conditions for the effect, and the line from which angles are measured.
- id: cp-forces-5
  topic: 4E
  skill: 4
  stem: The first five ionization energies of an element in the third period are 578, 1817, 2745, 11,577 and 14,842 kJ/mol. What is the element?
  choices:
    A: Sodium
    B: Silicon
    C: Magnesium
    D: Aluminum
  answer: D
  explanation:
    takeaway: Successive ionization energies **jump sharply once the valence electrons are gone**.
    reasoning: |
      Each electron is harder to remove than the one before, because it leaves an ion with a greater positive charge. The increase is much larger when the next electron must come from an inner shell, which is closer to the nucleus and less shielded from it.

      ![](fig:ionization)

      Here the first two increases are about 1200 and 900 kJ/mol, but the next is nearly 9000 kJ/mol. Three electrons are removed fairly easily, and the fourth belongs to the core. The third-period element with three valence electrons is **aluminum**, whose configuration is [Ne] 3s² 3p¹.
    wrong:
      A: Sodium has one valence electron, so its second ionization energy is about nine times its first, with no later jump among the first five.
      B: This counts the fourth electron as a valence electron. Its very high energy shows that it comes from the core.
      C: Magnesium has two valence electrons, so its large jump comes between the second and third values.
    skill: Look for the break in a trend, and count the values that come before it.
