format: 1
section: ChemPhys
figures:
  myopia:
    caption: An eye that is too long focuses distant light in front of its retina. A diverging lens moves the focus back. Distances are not to scale.
    alt: Without correction, parallel rays cross at 20 centimeters, before the screen at 25. With a diverging lens in front, they meet on the screen.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 225" font-size="13" text-anchor="middle">
      <g fill="@blueWash" stroke="@blue"><ellipse cx="100" cy="60" rx="8" ry="34"/><ellipse cx="100" cy="170" rx="8" ry="34"/><path d="M62 136h18q-12 34 0 68H62q12-34 0-68z"/></g><path d="M300 26V94M300 136V204" stroke="@ink" stroke-width="3"/>
      <path d="M10 38H100L300 65.5M10 82H100L300 54.500M10 149H71L100 145L300 170M10 191H71L100 195L300 170" fill="none" stroke="@orange" stroke-width="1.7"/><circle cx="260" cy="60" r="3" fill="@ink"/>
      <text x="100" y="18">+5 D</text><text x="300" y="18">Screen</text><text x="242" y="90">Focus at 20 cm</text><text x="63" y="128">−1 D</text><text x="106" y="128">+5 D</text><text x="242" y="205">Focus at 25 cm</text></svg>
  image:
    caption: A ray through the center of a thin lens is not bent. It makes two similar triangles, so heights are in the same ratio as distances.
    alt: An upright 8 centimeter object 100 centimeters from a lens forms an inverted 2 centimeter image 25 centimeters behind it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="13" text-anchor="middle">
      <ellipse cx="240" cy="95" rx="7" ry="76" fill="@blueWash" stroke="@blue"/><path d="M30 95H325" stroke="@muted"/><path d="M56 35L286 110M56 35H240L286 110" fill="none" stroke="@orange" stroke-width="1.6"/><path d="M56 95V35m-5 9 5-9 5 9M286 95V110m-4-7 4 7 4-7" fill="none" stroke="@ink" stroke-width="2.2"/>
      <path d="M56 175v10m0-5H286m0-5v10M240 175v10" fill="none" stroke="@muted"/><text x="27" y="70">8.0 cm</text><text x="305" y="128">2.0 cm</text><text x="148" y="172">100 cm</text><text x="269" y="172">25 cm</text></svg>
  wave:
    caption: The new radiation has a wavelength 1.5 times as long in air as in glass, and the same frequency in both.
    alt: A wave in air has a wavelength of 900 nanometers. Inside glass the same wave has a wavelength of 600 nanometers.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="13" text-anchor="middle">
      <rect x="172" y="5" width="163" height="155" fill="@blueWash"/><path d="M10 72q13.500-50 27 0t27 0 27 0 27 0 27 0 27 0q9-50 18 0t18 0 18 0 18 0 18 0 18 0 18 0 18 0 18 0" fill="none" stroke="@orange" stroke-width="2.2"/>
      <text x="88" y="25">Air, n = 1.0</text><text x="254" y="25">Glass, n = 1.5</text><text x="88" y="126">λ = 900 nm</text><text x="254" y="126">λ = 600 nm</text><text x="88" y="147">f = 3.3 × 10¹⁴ Hz</text><text x="254" y="147">f = 3.3 × 10¹⁴ Hz</text></svg>
  aberration:
    caption: The ring blocks the edge rays that cause spherical aberration, but light spreads out from a very narrow opening. The spread is exaggerated here.
    alt: An opaque ring stops the rays headed for the edge of a lens. Light passing through its narrow central opening fans out to a blur on the screen.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13">
      <path d="M90 15q32 75 0 150q-32-75 0-150z" fill="@blueWash" stroke="@blue"/><path d="M70 12V86M70 94V168" stroke="@ink" stroke-width="4"/><path d="M10 30H68M10 150H68" fill="none" stroke="@muted" stroke-width="1.7" stroke-dasharray="6 3"/><path d="M10 90H70L280 55M70 90L280 125" fill="none" stroke="@orange" stroke-width="2"/><path d="M280 35V145" stroke="@ink" stroke-width="3"/><path d="M288 55h6v70h-6" fill="none" stroke="@muted"/>
      <text x="6" y="22">Edge ray</text><text x="6" y="82">Central</text><text x="195" y="95">Diffraction</text><text x="300" y="95">Blur</text><text x="259" y="26">Screen</text></svg>
passages:
  - id: cp-model-eye
    body: |
      The cornea and lens of the eye together act as a converging lens that forms an image on the retina. A relaxed, normal eye focuses light from distant objects. For near objects, the lens becomes more sharply curved, which increases its power. Many refractive errors arise not from a faulty lens but from an eyeball that has grown too long or too short.

      Students built an enlarged model of a relaxed eye on an optical bench in air. A thin glass lens with spherical surfaces, a refractive index of 1.5, and a power of +5.0 diopters (D) represented the cornea and lens. A movable white screen represented the retina. The object was an arrow-shaped opening 8.0 cm tall, lit from behind by light with a single wavelength of 600 nm. An attachment could make the rays from each point of the object parallel, so that it behaved as if it were very far away.

      For each of three distances between the lens and the screen, the students found the object distance that gave the sharpest image (Table 1). Corrective lenses could be mounted directly against the model's lens, close enough that the space between the two was negligible.

      | Model | Lens to screen (cm) | Object to lens (cm) |
      | --: | --: | --: |
      | 1 | 20 | Very far |
      | 2 | 25 | 100 |
      | 3 | 30 | 60 |

      **Table 1** Positions giving the sharpest image

      Even at the best position, the edges of each image were slightly blurred. When the students covered the outer part of the lens with an opaque ring, leaving a central opening 2 cm wide to imitate a constricted pupil, the image became dimmer but noticeably sharper.
    questions:
      - id: cp-model-eye-1
        topic: 4D
        skill: 2
        stem: A corrective lens of what power would allow Model 2 to form a sharp image of a very distant object?
        choices: { A: −1.0 D, B: −4.0 D, C: +1.0 D, D: +4.0 D }
        answer: A
        explanation:
          takeaway: The powers of thin lenses in contact **add**. An eye that is too long has too much power for its length and needs a diverging lens.
          reasoning: |
            Parallel rays from a distant object meet at the focal point. The +5.0 D lens has a focal length of 1/(5.0 D) = 0.20 m, but the screen in Model 2 is 0.25 m away. The image forms in front of the screen, as in a nearsighted eye.

            ![](fig:myopia)

            To focus on the screen, the combination needs a power of 1/(0.25 m) = +4.0 D. The corrective lens must supply the difference:

            4.0 D − 5.0 D = **−1.0 D**

            Such a lens makes distant objects appear to be 100 cm away, exactly where Table 1 shows that this model sees clearly.
          wrong:
            B: This treats the 25 cm screen distance as the farthest point of clear vision. That point is 100 cm away.
            C: The size is right, but a converging lens would move the focus even farther in front of the screen.
            D: This is the total power required. The model's own lens already supplies +5.0 D.
          skill: Find the power that the whole system needs and compare it with the power already present.
          evidence: [Table 1, a power of +5.0 diopters (D)]
      - id: cp-model-eye-2
        topic: 4D
        skill: 2
        stem: With the object at the position listed for Model 2, the image on the screen is best described as which of the following?
        choices: { A: Upright and 32 cm tall, B: Inverted and 32 cm tall, C: Upright and 2.0 cm tall, D: Inverted and 2.0 cm tall }
        answer: D
        explanation:
          takeaway: A real image formed by a single lens is **inverted**, and its size is scaled by image distance over object distance.
          reasoning: |
            An image that can be caught on a screen is real, because rays actually meet there. A ray from the top of the object passes straight through the center of the lens and continues below the axis, so the image is upside down.

            ![](fig:image)

            The magnification is the negative of the image distance divided by the object distance:

            m = −(25 cm)/(100 cm) = −0.25

            The passage gives the object's height as 8.0 cm, so the image is (0.25)(8.0 cm) = **2.0 cm** tall, and the negative sign means **inverted**. Images on a real retina are inverted in the same way.
          wrong:
            A: This inverts the ratio of distances and drops the sign. An enlarged, upright image forms only with the object inside the focal length.
            B: This divides object distance by image distance. Whichever of the two is nearer to the lens is the smaller.
            C: The size is right, but an upright image from a single lens is virtual and cannot appear on a screen.
          skill: Combine distances from the table with a height from the text and interpret the sign of the result.
          evidence: [Table 1, an arrow-shaped opening 8.0 cm tall]
      - id: cp-model-eye-3
        topic: 4D
        skill: 1
        stem: The students switch to a source whose radiation has the same wavelength inside the lens as the original light had in air. What are the wavelength and frequency of the new radiation in air? (The speed of light in air is 3.0 × 10⁸ m/s.)
        choices:
          A: 400 nm and 7.5 × 10¹⁴ Hz
          B: 900 nm and 3.3 × 10¹⁴ Hz
          C: 400 nm and 5.0 × 10¹⁴ Hz
          D: 900 nm and 5.0 × 10¹⁴ Hz
        answer: B
        explanation:
          takeaway: Light that leaves glass speeds up and **lengthens in wavelength** by the refractive index, while its **frequency stays the same**.
          reasoning: |
            Inside a material of refractive index *n*, light travels at *c*/*n*. Crests cross the surface as often as they reach it, so the frequency is the same on both sides, and the wavelength in glass is the wavelength in air divided by *n*.

            ![](fig:wave)

            The new radiation has a wavelength of 600 nm inside the lens. In air, its wavelength is therefore

            λ = 1.5 × 600 nm = **900 nm**

            Its frequency follows from the speed and wavelength in the same medium:

            *f* = *c*/λ = (3.0 × 10⁸ m/s) ÷ (9.0 × 10⁻⁷ m) ≈ **3.3 × 10¹⁴ Hz**

            The new source is infrared.
          wrong:
            A: This divides by the refractive index, as if the radiation were entering the glass rather than leaving it.
            C: These values describe the original light while it is inside the lens.
            D: The wavelength is right, but this frequency pairs the speed in air with the wavelength in glass.
          skill: In *v* = *f*λ, take the speed and the wavelength from the same medium.
          evidence:
            - a refractive index of 1.5
            - light with a single wavelength of 600 nm
      - id: cp-model-eye-4
        topic: 4D
        skill: 1
        stem: Hoping for a still sharper image, the students narrow the ring's opening to 0.1 mm and brighten the lamp to compensate. The edges of the image become more blurred instead. Which effect is most likely responsible?
        choices:
          A: Chromatic aberration
          B: Spherical aberration
          C: Polarization at the surface
          D: Diffraction at the aperture
        answer: D
        explanation:
          takeaway: Narrowing an aperture reduces spherical aberration but increases **diffraction**, so the sharpest image comes at an intermediate size.
          reasoning: |
            Two sources of blur respond in opposite ways to the size of the opening. Spherical aberration comes from rays that pass through the outer part of the lens. The 2 cm opening blocked many of them, and a smaller one blocks still more.

            ![](fig:aberration)

            The new blur must come from an effect that grows as the opening shrinks. Light passing through an opening of width *d* spreads by **diffraction** through an angle of roughly λ/*d*. Here that is (6 × 10⁻⁷ m) ÷ (1 × 10⁻⁴ m) = 0.006 radian, which smears each point over about a millimeter on a screen 20 cm away. The spread is 200 times that from the 2 cm opening.
          wrong:
            A: Chromatic aberration requires a mixture of wavelengths, and the source emits only one.
            B: Spherical aberration explains the blur with the lens uncovered. Narrowing the opening reduces it.
            C: Polarization concerns the direction of the electric field. It can alter brightness but does not spread the rays.
          skill: Ask how each candidate effect scales with the quantity that was changed.
          evidence:
            - light with a single wavelength of 600 nm
            - leaving a central opening 2 cm wide
