format: 1
section: ChemPhys
figures:
  forces:
    caption: The water supports all but 20 N of the weight. A buoyant force of 610 N means that 61 L of water is displaced.
    alt: A submerged body has a weight of 630 newtons downward, a buoyant force of 610 newtons upward and a pull of 20 newtons from the scale.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13" text-anchor="middle">
      <path d="M15 12h310v190h-310z" fill="@blueWash"/>
      <path d="M130 88h80v38h-80z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <text x="170" y="112">63 kg</text>
      <path d="M150 88L150 27M146 34L150 27L154 34" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="140" y="48" text-anchor="end">Buoyant force</text>
      <text x="140" y="65" text-anchor="end">610 N</text>
      <path d="M192 88L192 74M188 81L192 74L196 81" fill="none" stroke="@green" stroke-width="2"/>
      <text x="204" y="78" text-anchor="start">Scale 20 N</text>
      <path d="M170 126L170 190M174 183L170 190L166 183" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="182" y="168" text-anchor="start">Weight 630 N</text>
      </svg>
  dilution:
    caption: Width shows volume and height shows helium concentration. The two areas, the amounts of helium, are equal.
    alt: A rectangle 3 liters wide and 10 percent tall has the same area as one 5 liters wide and 6 percent tall, made of a 3 liter bag and 2 liters of lung.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="13" text-anchor="middle">
      <path d="M15 30h105v100h-105z" fill="@blueWash" stroke="@ink" stroke-width="1"/>
      <text x="67" y="20">Before: 10%</text>
      <text x="67" y="85">Bag</text>
      <text x="67" y="150">3.0 L</text>
      <path d="M150 70h105v60h-105z" fill="@blueWash" stroke="@ink" stroke-width="1"/>
      <path d="M255 70h70v60h-70z" fill="@orangeWash" stroke="@ink" stroke-width="1"/>
      <text x="237" y="60">After: 6.0%</text>
      <text x="202" y="105">Bag</text>
      <text x="290" y="105">Lungs</text>
      <text x="202" y="150">3.0 L</text>
      <text x="290" y="150">2.0 L</text>
      </svg>
  bias:
    caption: For a 74 kg person with 17% fat, each liter of unmeasured air lowers the apparent density enough to add almost 7 percentage points.
    alt: Estimated fat rises in a straight line from 17 percent with no extra air to about 30 percent with 2 liters.
    vegaLite:
      data: {sequence: {start: 0, stop: 2.25, step: 0.5, as: x}}
      transform:
      - {calculate: 495*(70+datum.x)/74.2-450, as: value}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Air held back (L), scale: {domain: [0, 2], nice: false}, axis: {values: [0, 0.5, 1, 1.5, 2], grid: true}}
        y: {field: value, type: quantitative, title: Estimated fat (%)}
  depth:
    caption: For a block 0.2 m tall, the pressure below exceeds the pressure above by 2 kPa at either depth.
    alt: A shallow block has 104 kilopascals above and 106 below. A deeper block has 109 above and 111 below.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215" font-size="13" text-anchor="middle">
      <text x="170" y="15">Surface: 100 kPa</text>
      <path d="M15 22h310v188h-310z" fill="@blueWash"/>
      <path d="M45 78h50v28h-50z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <path d="M70 54L70 76M74 69L70 76L66 69" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M70 134L70 108M66 115L70 108L74 115" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="82" y="66" text-anchor="start">104 kPa</text>
      <text x="82" y="129" text-anchor="start">106 kPa</text>
      <path d="M200 146h50v28h-50z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <path d="M225 118L225 144M229 137L225 144L221 137" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M225 206L225 176M221 183L225 176L229 183" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="237" y="134" text-anchor="start">109 kPa</text>
      <text x="237" y="197" text-anchor="start">111 kPa</text>
      </svg>
passages:
- id: cp-body-density
  body: |
    Body mass alone does not distinguish fat from muscle and bone. Because fat has a density of about 0.90 kg/L and the rest of the body's tissues average about 1.10 kg/L, a person's percentage of fat can be estimated from the overall density of the tissues.

    Exercise physiologists measured this density in three volunteers. Each was first weighed in air. The volunteer then sat on a light seat that hung from a scale, exhaled as completely as possible, and remained motionless and fully submerged in a tank of water while the scale was read. The reading for the empty seat was subtracted. Before each session, the scale was checked with a solid aluminum block of known volume.

    Even after a complete exhalation, some gas remains in the lungs. This residual volume adds almost nothing to the body's mass, and it must be subtracted from the body's total volume to obtain the volume of the tissues. It was measured separately, outside the tank, by helium dilution. After exhaling completely, the volunteer breathed in and out of a bag containing a known volume of oxygen mixed with helium until the helium was evenly distributed between the bag and the lungs. Helium is not absorbed into the blood in significant amounts. The temperature, pressure and combined volume of the gas were treated as constant.

    | Volunteer | Weight in air (N) | Reading in water (N) | Residual volume (L) |
    | --: | --: | --: | --: |
    | 1 | 630 | 20 | 1.0 |
    | 2 | 824 | 9 | 1.5 |
    | 3 | 742 | 28 | 1.4 |

    **Table 1** Measurements of three volunteers

    The density of the water was taken to be 1.00 kg/L at all depths, and *g* = 10 m/s².
  questions:
  - id: cp-body-density-1
    topic: 4B
    skill: 2
    stem: What is the density of the tissues of Volunteer 1?
    choices:
      A: 0.97 kg/L
      B: 1.02 kg/L
      C: 1.03 kg/L
      D: 1.05 kg/L
    answer: D
    explanation:
      takeaway: A submerged body appears lighter by the **weight of the fluid it displaces**, which reveals its volume.
      reasoning: |
        The scale and the buoyant force together support the volunteer's weight, so the buoyant force is 630 N − 20 N = 610 N.

        ![](fig:forces)

        By Archimedes' principle, this is the weight of the displaced water. That water has a mass of 61 kg and so a volume of 61 L. Subtracting the 1.0 L of gas in the lungs leaves 60 L of tissue.

        The volunteer's mass is (630 N)/(10 m/s²) = 63 kg, which gives

        ρ = (63 kg)/(60 L) = **1.05 kg/L**

        This lies between the densities of fat and lean tissue, as it must.
      wrong:
        A: This is 610/630, which inverts the ratio. A body that still pulls down on the scale is denser than water.
        B: This is 63/62, which adds the residual volume instead of subtracting it.
        C: This is 63/61, the density of the whole body including the gas in the lungs.
      skill: Chain a force balance, the principle of buoyancy and the correction that the passage describes.
      evidence:
      - Table 1
      - it must be subtracted from the body's total volume
  - id: cp-body-density-2
    topic: 4B
    skill: 2
    stem: For a fourth volunteer, the bag initially holds 3.0 L of gas that is 10% helium by moles. After mixing, the gas is 6.0% helium. What is the residual volume?
    choices:
      A: 7.5 L
      B: 5.0 L
      C: 4.5 L
      D: 2.0 L
    answer: D
    explanation:
      takeaway: When a fixed amount of a tracer spreads out, **concentration times volume stays constant**.
      reasoning: |
        At constant temperature and pressure, the volume of an ideal gas is proportional to its number of moles. The bag therefore starts with the equivalent of (0.10)(3.0 L) = 0.30 L of pure helium.

        None is absorbed, so the same 0.30 L makes up 6.0% of the gas after mixing:

        V = (0.30 L)/0.060 = 5.0 L

        ![](fig:dilution)

        This is the whole space that the helium now occupies. The bag supplied 3.0 L of it, so the gas that was already in the lungs accounts for 5.0 L − 3.0 L = **2.0 L**.
      wrong:
        A: This divides the amount of helium by the 4% fall in its concentration instead of by its final concentration.
        B: This is the combined volume of the bag and the lungs. The bag's 3.0 L must be subtracted.
        C: This multiplies 3.0 L by 6/4. The lungs hold 4 parts of the helium for every 6 in the bag, so the ratio is 4/6.
      skill: Identify the conserved quantity, and check whether the volume that you solved for is the one requested.
      evidence:
      - until the helium was evenly distributed between the bag and the lungs
      - Helium is not absorbed into the blood in significant amounts
  - id: cp-body-density-3
    topic: 4B
    skill: 3
    stem: A volunteer exhales completely for the helium test but holds back some air while underwater. How will the calculated tissue density and percentage of fat be affected?
    choices:
      A: Both the density and the percentage of fat will be too high.
      B: The density will be too high, and the percentage of fat too low.
      C: The density will be too low, and the percentage of fat too high.
      D: Both the density and the percentage of fat will be too low.
    answer: C
    explanation:
      takeaway: A correction is valid only if it is measured under the **same conditions** as the quantity that it corrects.
      reasoning: |
        Extra air expands the chest and displaces more water while adding almost no mass. The buoyant force rises, the scale reads less, and the total volume calculated for the body is larger.

        The helium test, performed after a full exhalation, does not include this extra air. It is therefore never subtracted and is counted as tissue. Dividing the true mass by too large a volume gives a **density that is too low**.

        ![](fig:bias)

        Fat is less dense than other tissue, so a low density is interpreted as a **higher percentage of fat** than the volunteer really has.
      wrong:
        A: This treats the extra air as added weight, and also pairs a higher density with more fat.
        B: This would follow from the opposite error, holding back air during the helium test, which subtracts too much volume.
        D: The density is right, but fat is the less dense component, so a lower density implies more of it.
      skill: Follow a procedural error through each step, from the raw reading to the final estimate.
      evidence:
      - fat has a density of about 0.90 kg/L
      - It was measured separately, outside the tank
  - id: cp-body-density-4
    topic: 4B
    skill: 1
    stem: The fully submerged aluminum block is moved from a depth of 0.5 m to a depth of 1.0 m and held at rest. How do the absolute pressure on the block and the buoyant force on it change?
    choices:
      A: The pressure doubles, and the buoyant force is unchanged.
      B: The pressure doubles, and the buoyant force increases.
      C: The pressure rises slightly, and the buoyant force is unchanged.
      D: The pressure rises slightly, and the buoyant force increases.
    answer: C
    explanation:
      takeaway: Pressure increases with depth, but the buoyant force on a rigid, submerged object **does not depend on depth**.
      reasoning: |
        Absolute pressure is atmospheric pressure plus ρgh. The atmosphere contributes about 100 kPa, and each half meter of water adds (1000 kg/m³)(10 m/s²)(0.5 m) = 5 kPa. The pressure therefore **rises slightly**, from about 105 kPa to 110 kPa.

        ![](fig:depth)

        Buoyancy arises because the water pushes harder on the bottom of an object than on its top. Lowering the block raises both pressures equally and leaves their difference alone. Equivalently, the block displaces the same volume of water at either depth, so the **buoyant force is unchanged**.
      wrong:
        A: Only the gauge pressure doubles. Absolute pressure includes the much larger pressure of the atmosphere.
        B: This leaves out atmospheric pressure and ties buoyancy to the pressure instead of to a difference in pressure.
        D: The push on the bottom of the block does rise, but the push on its top rises by just as much.
      skill: Distinguish absolute from gauge pressure, and recall what determines a buoyant force.
      evidence:
      - a solid aluminum block of known volume
      - 1.00 kg/L at all depths
