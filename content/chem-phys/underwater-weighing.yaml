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
    caption: For a 74 kg person with 17% fat, each extra liter of gas subtracted lowers the estimate by almost 7 percentage points.
    alt: Estimated fat falls in a straight line from 17 percent with no extra air to about 4 percent with 2 liters.
    vegaLite:
      data:
        sequence: { start: 0, stop: 2.25, step: 0.5, as: x }
      transform:
        - { calculate: 495*(70-datum.x)/74.2-450, as: value }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Air held back in helium test (L), scale: { domain: [ 0, 2 ], nice: false }, axis: { values: [ 0, 0.5, 1, 1.5, 2 ], grid: true } }
        y: { field: value, type: quantitative, title: Estimated fat (%) }
  depth:
    caption: For a block 0.2 m tall, salt raises each pressure by only about 1%, but the difference between them grows from 2.0 to 2.2 kPa.
    alt: In fresh water, a block has 109 kilopascals above and 111 below. At the same depth in salt water, it has 109.9 above and 112.1 below.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215" font-size="13" text-anchor="middle">
      <text x="170" y="15">Surface: 100 kPa</text>
      <path d="M15 22h152v188h-152z" fill="@blueWash"/><path d="M173 22h152v188h-152z" fill="@greenWash"/>
      <text x="91" y="48">Fresh water</text><text x="249" y="48">Salt water</text>
      <path d="M45 146h50v28h-50z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <path d="M70 118L70 144M74 137L70 144L66 137" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M70 206L70 176M66 183L70 176L74 183" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="82" y="134" text-anchor="start">109.0 kPa</text>
      <text x="82" y="197" text-anchor="start">111.0 kPa</text>
      <path d="M200 146h50v28h-50z" fill="@paper" stroke="@ink" stroke-width="1"/>
      <path d="M225 118L225 144M229 137L225 144L221 137" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M225 206L225 176M221 183L225 176L229 183" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="237" y="134" text-anchor="start">109.9 kPa</text>
      <text x="237" y="197" text-anchor="start">112.1 kPa</text>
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
    stem: A volunteer exhales completely while underwater but holds back some air just before breathing from the helium bag. How will the calculated tissue density and percentage of fat be affected?
    choices:
      A: Both the density and the percentage of fat will be too high.
      B: The density will be too low, and the percentage of fat too high.
      C: The density will be too high, and the percentage of fat too low.
      D: Both the density and the percentage of fat will be too low.
    answer: C
    explanation:
      takeaway: Subtracting **too much gas** makes the tissues seem smaller, and therefore **denser and leaner**, than they are.
      reasoning: |
        Follow the error through the calculation. The helium mixes with all of the gas in the lungs, including the air held back, so the measured residual volume is too large. The underwater weighing was done properly and gives the correct total volume.

        Tissue volume is the total volume minus the residual volume, so it comes out too small. The mass is unaffected, and dividing it by too small a volume gives a **density that is too high**.

        ![](fig:bias)

        Fat is less dense than the other tissues. A higher density is therefore read as a leaner body, and the **percentage of fat is too low**.
      wrong:
        A: The density is too high, but fat is the less dense component, so a higher density implies less of it.
        B: This would result from holding back air underwater, which leaves some gas counted as tissue.
        D: Subtracting too much gas shrinks the calculated volume, which raises the density rather than lowering it.
      skill: Identify which measurement is wrong and in which direction, then carry the error through each step.
      evidence:
        - fat has a density of about 0.90 kg/L
        - it must be subtracted from the body's total volume
  - id: cp-body-density-4
    topic: 4B
    skill: 1
    stem: The aluminum block is held at rest 1.0 m below the surface while enough salt is dissolved in the open tank to raise the water's density to 1.10 kg/L. How do the absolute pressure on the block and the buoyant force on it change?
    choices:
      A: The pressure doubles, and the buoyant force is unchanged.
      B: The pressure doubles, and the buoyant force increases.
      C: The pressure rises slightly, and the buoyant force increases.
      D: The pressure rises slightly, and the buoyant force is unchanged.
    answer: C
    explanation:
      takeaway: Buoyant force is proportional to the **fluid's density**, but absolute pressure at shallow depths is mostly **atmospheric**.
      reasoning: |
        Absolute pressure is *P* = *P*₀ + ρ*gh*, where atmospheric pressure, *P*₀, is about 100 kPa. In fresh water, ρ*gh* = (1000 kg/m³)(10 m/s²)(1.0 m) = 10 kPa. In the salt water it is 11 kPa. The total goes from 110 to 111 kPa, a **rise of about 1%**.

        ![](fig:depth)

        The buoyant force comes from the difference in pressure between the bottom and the top of the block, so the atmosphere's share cancels. What remains is ρ*Vg*, the weight of the displaced liquid. The block displaces the same volume of a liquid that is 10% denser, so the **buoyant force increases** by 10%.
      wrong:
        A: Only the water's small share of the pressure grows, and the displaced liquid now weighs more.
        B: The buoyant force does increase, but the pressure rises by only 1 kPa out of 110.
        D: This would be true of moving the block a little deeper in the same liquid. A denser liquid gives more buoyancy.
      skill: Write out each quantity and see which of its terms contain the variable that changed.
      evidence:
        - a solid aluminum block of known volume
        - 1.00 kg/L at all depths
