format: 1
section: ChemPhys
figures:
  activity:
    caption: Figure 1 Activity of a sealed sample of FDG
    alt: Activity falls along a curve from 800 megabecquerels at time zero, through about 550 at 60 minutes, 375 at 120 minutes and 260 at 180 minutes, to about 175 at 240 minutes.
    vegaLite:
      data: { sequence: { start: 0, stop: 241, step: 20, as: t } }
      transform: [{ calculate: '800*pow(0.5,datum.t/110)', as: A }]
      mark: { type: line, point: true }
      encoding:
        x: { field: t, type: quantitative, title: Time (min), scale: { domain: [0, 240], nice: false }, axis: { values: [0, 40, 80, 120, 160, 200, 240], grid: true } }
        y: { field: A, type: quantitative, title: Activity (MBq) }
  nucleus:
    caption: In positron emission, one proton becomes a neutron, so neon-18 becomes fluorine-18.
    alt: Neon-18, with 10 protons and 8 neutrons, becomes fluorine-18, with 9 protons and 9 neutrons, and emits a positron and a neutrino.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="13" text-anchor="middle">
      <circle cx="58" cy="65" r="48" fill="@blueWash" stroke="@blue"/><circle cx="204" cy="65" r="48" fill="@greenWash" stroke="@green"/><circle cx="305" cy="32" r="14" fill="@orangeWash" stroke="@orange"/>
      <path d="M113 65h35m-8-5 8 5-8 5M256 49l30-10m-9-2 9 2-6 7M256 82l30 10m-6-7 6 7-9 2" fill="none" stroke="@ink" stroke-width="1.5"/>
      <text x="58" y="60">10 protons</text><text x="58" y="79">8 neutrons</text><text x="204" y="60">9 protons</text><text x="204" y="79">9 neutrons</text><text x="305" y="37">e⁺</text><text x="302" y="112">neutrino</text><text x="58" y="136">Neon-18</text><text x="204" y="136">Fluorine-18</text></svg>
  halvings:
    caption: Each half-life of 110 minutes removes half of whatever activity remains.
    alt: Bars of 3200, 1600, 800 and 400 megabecquerels at 0, 110, 220 and 330 minutes.
    vegaLite:
      data: { values: [{ t: 0, A: 3200 }, { t: 110, A: 1600 }, { t: 220, A: 800 }, { t: 330, A: 400 }] }
      encoding:
        x: { field: t, type: ordinal, title: Time since dispatch (min), axis: { labelAngle: 0 } }
        y: { field: A, type: quantitative, title: Activity (MBq), scale: { domain: [0, 4000] } }
      layer:
        - mark: bar
        - mark: { type: text, dy: -9 }
          encoding: { text: { field: A } }
  annihilation:
    caption: The two particles' mass becomes two photons. Each photon's own energy sets its frequency.
    alt: An electron and a positron meet, and two waves of 511 kiloelectronvolts leave in opposite directions.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140" font-size="13" text-anchor="middle">
      <circle cx="156" cy="58" r="14" fill="@orangeWash" stroke="@orange"/><circle cx="184" cy="58" r="14" fill="@blueWash" stroke="@blue"/><text x="156" y="63">e⁺</text><text x="184" y="63">e⁻</text>
      <path d="M204 58q8-22 16 0t16 0 16 0 16 0 16 0 16 0h24m-8-5 8 5-8 5M136 58q-8-22-16 0t-16 0-16 0-16 0-16 0-16 0h-24m8-5-8 5 8 5" fill="none" stroke="@violet" stroke-width="2"/>
      <text x="80" y="30">511 keV</text><text x="260" y="30">511 keV</text><text x="80" y="98">E = 8.2 × 10⁻¹⁴ J</text><text x="260" y="98">E = 8.2 × 10⁻¹⁴ J</text><text x="80" y="120">f = 1.2 × 10²⁰ Hz</text><text x="260" y="120">f = 1.2 × 10²⁰ Hz</text></svg>
  inversion:
    caption: The nucleophile bonds on the side opposite the leaving group (LG), and the other three groups flip like an umbrella in the wind.
    alt: Fluoride approaches a tetrahedral carbon from the left as the leaving group departs to the right. In the product, the three other bonds point right instead of left.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="13" text-anchor="middle">
      <text x="16" y="75" fill="@green">F⁻</text><path d="M28 70H80m-8-5 8 5-8 5" fill="none" stroke="@green" stroke-width="2"/>
      <path d="M107 70h28M94 60L82 32M243 70h26M282 60l12-28M172 70h40m-8-5 8 5-8 5" fill="none" stroke="@ink" stroke-width="1.6"/><path d="M96 80l-12 30 9 2zM280 80l12 30-9 2z" fill="@ink"/><path d="M90 77L66 98M286 77l24 21" stroke="@ink" stroke-width="5" stroke-dasharray="1.5 3"/>
      <text x="98" y="75">C</text><text x="148" y="75" fill="@orange">LG</text><text x="79" y="27">H</text><text x="55" y="110">R</text><text x="87" y="127">R′</text>
      <text x="235" y="75" fill="@green">F</text><text x="278" y="75">C</text><text x="297" y="27">H</text><text x="320" y="110">R</text><text x="291" y="127">R′</text><text x="85" y="152">Backside attack</text><text x="272" y="152">Inverted carbon</text></svg>
passages:
  - id: cp-pet-tracer
    body: |
      Positron emission tomography (PET) locates tissues that consume glucose rapidly, including many tumors. The usual tracer is FDG, an analogue of D-glucose in which the hydroxyl group on carbon 2 is replaced by radioactive fluorine-18, with no other change in structure or stereochemistry. Cells take up FDG and phosphorylate it, but the product cannot continue through glycolysis and so accumulates.

      Fluorine-18 is made in a cyclotron and collected as aqueous fluoride ion. The fluoride is dried, dissolved in the polar aprotic solvent acetonitrile, and heated with a sugar precursor. The precursor carries an excellent leaving group on carbon 2, and its other hydroxyl groups are protected as acetate esters. Fluoride displaces the leaving group in a single, concerted step. The protecting groups are then removed without breaking any bond to carbons 2 through 5.

      A fluorine-18 nucleus decays by emitting a positron, which travels about a millimeter through tissue before it meets an electron. The two particles annihilate, producing two photons that leave in opposite directions, each with an energy of 511 keV. A ring of detectors around the patient records pairs of photons that arrive at nearly the same instant, and a computer reconstructs where the decays took place.

      Many hospitals have no cyclotron and must order FDG from a distant supplier, who allows for decay in transit. As part of quality control, a technician placed a sealed sample from one batch in a radiation counter and recorded its activity for four hours (Figure 1). One megabecquerel (MBq) is 10⁶ decays per second. The results were consistent with the presence of a single radioactive isotope.

      ![](fig:activity)
    questions:
      - id: cp-pet-tracer-1
        topic: 4E
        skill: 1
        stem: A short-lived nucleus decays in the same way that fluorine-18 does, and the product of its decay is fluorine-18. This short-lived nucleus contains which particles? (The atomic number of fluorine is 9.)
        choices:
          A: 8 protons and 10 neutrons
          B: 8 protons and 9 neutrons
          C: 10 protons and 8 neutrons
          D: 9 protons and 8 neutrons
        answer: C
        explanation:
          takeaway: '**Positron emission** turns a proton into a neutron, so the parent has one more proton and one fewer neutron than its product.'
          reasoning: |
            The passage says that fluorine-18 decays by emitting a positron. In that process, a proton becomes a neutron and the positron carries away one unit of positive charge. The atomic number falls by one, and the mass number does not change.

            ![](fig:nucleus)

            Here fluorine-18 is the product, so work backward. It has 9 protons and 18 − 9 = 9 neutrons. Before the decay, one of those neutrons was a proton. The parent therefore had **10 protons and 8 neutrons**, which makes it neon-18.

            As a check, charge is conserved (10 = 9 + 1), and there are 18 nucleons on each side.
          wrong:
            A: This is oxygen-18, which is formed by the decay of fluorine-18 rather than forming it.
            B: This nucleus, oxygen-17, has only 17 nucleons. It would have to gain a proton to become fluorine-18.
            D: This is fluorine-17. It would have to gain a neutron, but positron emission leaves the mass number unchanged.
          skill: Note whether the known nucleus is the parent or the product before balancing a decay.
          evidence:
            - A fluorine-18 nucleus decays by emitting a positron
      - id: cp-pet-tracer-2
        topic: 4E
        skill: 4
        stem: A dose of FDG must have an activity of 400 MBq when it is injected, 5.5 hours after leaving the supplier. Based on Figure 1, approximately what activity must it have when it leaves?
        choices: { A: 1200 MBq, B: 1600 MBq, C: 3200 MBq, D: 6400 MBq }
        answer: C
        explanation:
          takeaway: Activity halves in each half-life. To work backward through *n* half-lives, multiply by **2ⁿ**.
          reasoning: |
            First read the half-life from Figure 1. The activity falls from 800 MBq to 400 MBq in about 110 minutes, and reaches 200 MBq at 220 minutes. The half-life is a property of the isotope, so it applies to a sample of any size.

            The delay is (5.5 h)(60 min/h) = 330 min, which is 330/110 = 3 half-lives. Only (½)³ = 1/8 of the starting activity will be left at the time of injection.

            ![](fig:halvings)

            The supplier must therefore send 8 × 400 MBq = **3200 MBq**.
          wrong:
            A: This multiplies by the number of half-lives, 3, instead of by 2³.
            B: This doubles only twice, which covers 220 minutes of the 330-minute delay.
            D: This doubles four times, counting the times 0, 110, 220 and 330 minutes instead of the three intervals between them.
          skill: Extract a constant from a graph and use it beyond the range that is plotted.
          evidence: [Figure 1]
      - id: cp-pet-tracer-3
        topic: 4D
        skill: 2
        stem: What is the approximate frequency of each photon recorded by the PET detectors? (Use *h* = 6.6 × 10⁻³⁴ J·s and 1 eV = 1.6 × 10⁻¹⁹ J.)
        choices: { A: 1.2 × 10²⁰ Hz, B: 6.2 × 10¹⁹ Hz, C: 1.2 × 10¹⁷ Hz, D: 6.2 × 10¹⁶ Hz }
        answer: A
        explanation:
          takeaway: A photon's frequency is **f = E/h**, with the energy converted to joules to match Planck's constant.
          reasoning: |
            The energy of a photon is proportional to its frequency: E = hf. The passage gives 511 keV for each photon, which is about 5.1 × 10⁵ eV. Planck's constant is given in joule-seconds, so convert the energy to joules before dividing:

            E = (5.1 × 10⁵ eV)(1.6 × 10⁻¹⁹ J/eV) ≈ 8.2 × 10⁻¹⁴ J

            f = (8.2 × 10⁻¹⁴ J)/(6.6 × 10⁻³⁴ J·s) ≈ **1.2 × 10²⁰ Hz**

            ![](fig:annihilation)

            This is gamma radiation, with about 200,000 times the frequency of visible light. Many such photons pass out of the body without being absorbed, which is what makes the scan possible.
          wrong:
            B: This shares 511 keV between the two photons. Each one has 511 keV.
            C: This drops the prefix kilo- and uses 511 eV.
            D: This drops the prefix kilo- and also divides the energy between the two photons.
          skill: The formula is short, so the work lies in tracking the prefix, the unit conversion and the powers of ten.
          evidence: [each with an energy of 511 keV]
      - id: cp-pet-tracer-4
        topic: 5D
        skill: 2
        stem: To measure nonspecific uptake, researchers want the mirror image of FDG. If they make it by the method in the passage, the sugar precursor must have the stereochemical configuration of which compound?
        choices:
          A: L-Mannose, the C2 epimer of L-glucose
          B: D-Mannose, the C2 epimer of D-glucose
          C: L-Glucose, the enantiomer of D-glucose
          D: D-Glucose, the parent sugar of FDG
        answer: A
        explanation:
          takeaway: A concerted substitution **inverts only the carbon attacked**, whereas a mirror image differs at **every** stereocenter.
          reasoning: |
            First identify the target. FDG has the configuration of D-glucose, so its mirror image has the configuration of L-glucose, with every stereocenter reversed.

            Next, work backward through the synthesis. Fluoride displaces the leaving group in one concerted step, an $\text{S}_\text{N}2$ reaction. It attacks from the side opposite the leaving group and inverts carbon 2.

            ![](fig:inversion)

            No bond to carbons 3 through 5 is broken, so those centers must already match L-glucose in the precursor, while carbon 2 must start out opposite. The sugar that differs from L-glucose only at carbon 2 is **L-mannose**.
          wrong:
            B: Inverting carbon 2 of D-mannose gives ordinary FDG, not its mirror image.
            C: This is the configuration of the target. Starting from it would give an L-mannose analogue after inversion.
            D: Inverting only carbon 2 of D-glucose gives an epimer of FDG. A mirror image differs at every stereocenter.
          skill: Fix the configuration of the product, then undo each step that changes a stereocenter.
          evidence:
            - Fluoride displaces the leaving group in a single, concerted step
            - with no other change in structure or stereochemistry
