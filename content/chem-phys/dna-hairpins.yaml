format: 1
section: ChemPhys
figures:
  melting:
    caption: Figure 1 Unfolding of two hairpins in 100 mM NaCl
    alt: Two S-shaped curves of fraction unfolded against temperature. Hairpin P passes 0.2 at 40, 0.5 at 47 and 0.8 at 54 degrees Celsius. Hairpin Q passes 0.2 at 61, 0.5 at 67 and 0.8 at 73 degrees.
    vegaLite:
      data: { sequence: { start: 20, stop: 91, as: T } }
      transform:
        - { calculate: '1/(1+exp(160000/8.314*(1/(datum.T+273)-1/320)))', as: Hairpin P }
        - { calculate: '1/(1+exp(220000/8.314*(1/(datum.T+273)-1/340)))', as: Hairpin Q }
        - { fold: [Hairpin P, Hairpin Q] }
      mark: line
      encoding:
        x: { field: T, type: quantitative, title: Temperature (°C), scale: { domain: [20, 90] }, axis: { values: [20, 30, 40, 50, 60, 70, 80, 90], grid: true } }
        y: { field: value, type: quantitative, title: Fraction unfolded, axis: { values: [0, 0.2, 0.4, 0.6, 0.8, 1] } }
        color: { field: key, type: nominal, title: null }
        strokeDash: { field: key, type: nominal, title: null }
  one-in-five:
    caption: When one molecule in five is unfolded, the fraction unfolded is 1/5 but the equilibrium constant is 1/4.
    alt: Four folded hairpins and one unfolded strand.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="13" text-anchor="middle">
      <path d="M30 95V50a16 16 0 1 1 16 0V95M85 95V50a16 16 0 1 1 16 0V95M140 95V50a16 16 0 1 1 16 0V95M195 95V50a16 16 0 1 1 16 0V95" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M38 55V95M93 55V95M148 55V95M203 55V95" stroke="@muted" stroke-width="13" stroke-dasharray="1.500 5.500"/><path d="M270 18q40 5 18 25t4 28-10 26" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M22 105v7H220v-7M255 105v7h66v-7" fill="none" stroke="@muted"/><text x="121" y="132">Folded, 0.80</text><text x="286" y="132">Unfolded, 0.20</text></svg>
  free-energy:
    caption: The standard free energy of unfolding for Hairpin P crosses zero at 320 K. The slope of the line is −ΔS°.
    alt: Free energy of unfolding falls linearly from plus 10 kilojoules per mole at 300 kelvins to minus 10 at 340 kelvins.
    vegaLite:
      encoding:
        x: { field: T, type: quantitative, title: Temperature (K), scale: { domain: [300, 340] } }
        y: { field: G, type: quantitative, title: ΔG° (kJ/mol) }
      layer:
        - { data: { values: [{ T: 300, G: 0 }, { T: 340, G: 0 }] }, mark: { type: line, color: '@muted', strokeDash: [4, 4], strokeWidth: 1 } }
        - { data: { values: [{ T: 300, G: 10 }, { T: 320, G: 0 }, { T: 340, G: -10 }] }, mark: { type: line, point: true } }
        - { data: { values: [{ T: 315, G: 8, s: Mostly folded }, { T: 324, G: -8, s: Mostly unfolded }] }, mark: text, encoding: { text: { field: s } } }
  pairs:
    caption: A G–C pair has three hydrogen bonds (dashed) and an A–T pair has two. G–C pairs also stack more strongly on their neighbors.
    alt: Guanine and cytosine are joined by O to H–N, N–H to N and N–H to O hydrogen bonds. Adenine and thymine are joined by N–H to O and N to H–N.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="13">
      <path d="M15 10h90v85H15zM245 10h80v85h-80z" fill="@blueWash" stroke="@blue"/><path d="M15 112h90v62H15zM245 112h80v62h-80z" fill="@greenWash" stroke="@green"/>
      <g text-anchor="middle"><text x="60" y="57">Guanine</text><text x="285" y="57">Cytosine</text><text x="60" y="148">Adenine</text><text x="285" y="148">Thymine</text></g>
      <text x="110" y="32">C=O</text><text x="110" y="57">N–H</text><text x="110" y="82">N–H</text><text x="110" y="135">N–H</text><text x="110" y="160">N</text>
      <g text-anchor="end"><text x="240" y="32">H–N</text><text x="240" y="57">N</text><text x="240" y="82">O=C</text><text x="240" y="135">O=C</text><text x="240" y="160">H–N</text></g><path d="M143 27h64M143 52h82M143 77h64M143 130h64M125 155h82" stroke="@orange" stroke-width="2" stroke-dasharray="5 4"/></svg>
  screening:
    caption: Cations gather around the phosphates and screen their charge. The more positive charge gathers there, the less the two sides of the stem repel each other.
    alt: Magnesium ions crowd around two negative strands that lie close together. Sodium ions gather less closely, and the strands push apart.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="13" text-anchor="middle">
      <path d="M68 35V145M102 35V145M220 35V145M290 35V145" stroke="@blue" stroke-width="2.5"/><path d="M68 55v.1M68 90v.1M68 125v.1M102 55v.1M102 90v.1M102 125v.1M220 55v.1M220 90v.1M220 125v.1M290 55v.1M290 90v.1M290 125v.1" stroke="@blueWash" stroke-width="20" stroke-linecap="round"/><path d="M64 55h8M64 90h8M64 125h8M98 55h8M98 90h8M98 125h8M216 55h8M216 90h8M216 125h8M286 55h8M286 90h8M286 125h8" stroke="@ink" stroke-width="1.5"/>
      <g fill="@orange"><text x="40" y="76">Mg²⁺</text><text x="40" y="118">Mg²⁺</text><text x="131" y="76">Mg²⁺</text><text x="321" y="75">Na⁺</text><text x="190" y="112">Na⁺</text></g><path d="M236 90h38m-7-5 7 5-7 5M243 85l-7 5 7 5" fill="none" stroke="@red" stroke-width="2"/>
      <text x="85" y="20">50 mM MgCl₂</text><text x="255" y="20">100 mM NaCl</text><text x="85" y="170">Higher Tₘ</text><text x="255" y="170">Lower Tₘ</text></svg>
passages:
  - id: cp-hairpins
    body: |
      A single strand of DNA whose two ends are complementary can fold back on itself to form a hairpin, a base-paired stem capped by an unpaired loop. Hairpins are used as probes in diagnostic tests. A fluorescent dye is attached to one end of the strand and a quencher to the other, so that the probe emits light only when the stem is open. A good probe stays folded at the temperature of the test until it meets its target sequence, which pairs with the loop and forces the stem apart.

      In the absence of a target, a short hairpin is in equilibrium between just two states:

      folded ⇌ unfolded

      The melting temperature, Tₘ, is the temperature at which half of the molecules are unfolded. Over the range of interest, the standard enthalpy and entropy of unfolding can be treated as independent of temperature.

      Researchers designed two probes, Hairpins P and Q. They have identical loops, and each has a stem of six correctly matched base pairs, but the sequences of their stems differ. Each probe was dissolved in a pH 7.0 buffer containing 100 mM NaCl, at a concentration low enough that separate strands did not pair with each other. The solutions were warmed slowly, and their fluorescence was used to calculate the fraction of molecules unfolded (Figure 1). Slow cooling retraced the same curves, confirming that the samples had been at equilibrium.

      ![](fig:melting)

      The Tₘ of Hairpin P was 47°C. In a separate experiment, calorimetry showed that this hairpin absorbs 160 kJ of heat per mole as it unfolds at constant pressure.
    questions:
      - id: cp-hairpins-1
        topic: 5E
        skill: 4
        stem: Based on Figure 1, what is the approximate equilibrium constant for the unfolding of Hairpin P at 40°C?
        choices: { A: '5.0', B: '0.80', C: '0.25', D: '0.20' }
        answer: C
        explanation:
          takeaway: An equilibrium constant compares **product with reactant**, not product with the total.
          reasoning: |
            At 40°C, the curve for Hairpin P shows that about 0.20 of the molecules are unfolded. There are only two states, so the other 0.80 are folded.

            For the reaction as written, the unfolded strand is the product and the folded hairpin is the reactant. One molecule gives one molecule, so the total concentration cancels:

            K = (fraction unfolded)/(fraction folded) = 0.20/0.80 = **0.25**

            ![](fig:one-in-five)

            A value below 1 makes sense, because 40°C is below the melting temperature, at which K equals 1, and the folded form still predominates.
          wrong:
            A: "This is 1/0.20, the total divided by the unfolded fraction. The product belongs on top and the reactant below."
            B: This is the fraction of molecules that are folded, not a ratio of the two forms.
            D: "This is the fraction unfolded, read straight from the graph. It compares the product with the total, not with the reactant."
          skill: Read a fraction from a graph, infer its complement, and turn the two into the ratio that is asked for.
          evidence: [Figure 1, a short hairpin is in equilibrium between just two states]
      - id: cp-hairpins-2
        topic: 5E
        skill: 2
        stem: What is the standard entropy change for the unfolding of Hairpin P?
        choices: { A: +3400 J/(mol·K), B: +500 J/(mol·K), C: +3.4 J/(mol·K), D: +0.50 J/(mol·K) }
        answer: B
        explanation:
          takeaway: At the midpoint of a two-state unfolding, K = 1 and ΔG° = 0, so **ΔS° = ΔH°/T** with T in kelvins.
          reasoning: |
            At the melting temperature, the folded and unfolded forms are equally abundant. Then K = 1, and ΔG° = −RT ln K = 0. Because ΔG° = ΔH° − TΔS°, the enthalpy and entropy terms must be equal at that temperature.

            The hairpin absorbs heat as it unfolds, so ΔH° = +160 kJ/mol. Its melting temperature is 47 + 273 = 320 K.

            ΔS° = (160,000 J/mol)/(320 K) = **+500 J/(mol·K)**

            ![](fig:free-energy)

            The positive sign fits the physical picture, since a flexible strand can adopt many more conformations than a paired stem.
          wrong:
            A: This divides by 47, the Celsius temperature. Thermodynamic equations need kelvins.
            C: This leaves the enthalpy in kilojoules and also divides by the Celsius temperature.
            D: "This is 160/320, which leaves the enthalpy in kilojoules although the answer is in joules."
          skill: Recognize a special condition that makes one term of an equation zero, then solve for the remaining unknown.
          evidence: [The Tₘ of Hairpin P was 47°C, absorbs 160 kJ of heat per mole as it unfolds]
      - id: cp-hairpins-3
        topic: 5D
        skill: 1
        stem: Compared with the stem of Hairpin P, the stem of Hairpin Q most likely contains more of which component?
        choices: { A: Cytosine bases, B: Thymine bases, C: Purine bases, D: Phosphate groups }
        answer: A
        explanation:
          takeaway: For paired DNA of a given length, a greater share of **G–C pairs** gives a higher melting temperature.
          reasoning: |
            The curve for Hairpin Q lies about 20°C to the right of that for Hairpin P, so Q has the more stable stem. The two probes have the same loop and the same number of base pairs and were tested in the same solution. The difference must lie in which pairs they contain.

            ![](fig:pairs)

            Guanine and cytosine share three hydrogen bonds, while adenine and thymine share two. G–C pairs also stack more favorably with adjacent pairs. The stem of Q therefore most likely has more G–C pairs, and each of them contains one **cytosine**.
          wrong:
            B: More thymine means more A–T pairs, which would shift the curve toward lower temperatures.
            C: Guanine is a purine, but so is adenine. Every matched pair has one purine, so both stems contain six.
            D: Each nucleotide contributes one phosphate whatever its base, and the two stems are the same length.
          skill: Recall what stabilizes paired DNA, and use the pairing rules to see which quantities can differ at all.
          evidence: [Figure 1, each has a stem of six correctly matched base pairs]
      - id: cp-hairpins-4
        topic: 5B
        skill: 2
        stem: If the experiment were repeated at the same pH with 50 mM MgCl₂ in place of the NaCl, how would the Tₘ of Hairpin P most likely change?
        choices:
          A: It would rise, because fewer ions would compete for the bases' hydrogen bonds.
          B: It would fall, because the phosphate groups would repel each other more.
          C: It would fall, because fewer ions would form bridges between paired bases.
          D: It would rise, because the phosphate groups would repel each other less.
        answer: D
        explanation:
          takeaway: Cations stabilize paired DNA by **screening its phosphates**, and divalent cations do so far better than monovalent ones.
          reasoning: |
            At pH 7.0, each phosphate in the backbone carries a negative charge. Folding brings two stretches of backbone close together, and their repulsion works against base pairing and stacking. Cations that gather around the backbone weaken this repulsion.

            ![](fig:screening)

            The new buffer has half as many cations, but the same total positive charge. Each Mg²⁺ ion is drawn to the backbone much more strongly than a Na⁺ ion is, so more of that charge sits right beside the phosphates. The two sides of the stem **repel each other less**, the folded state is more stable, and a **higher temperature** is needed to unfold half of the molecules.
          wrong:
            A: The direction is right, but these ions act on the charged backbone. They do not compete appreciably for the hydrogen bonds between bases.
            B: This would follow from simply diluting the NaCl. It counts the cations and overlooks the much tighter association of Mg²⁺ with phosphate.
            C: Paired bases are joined by hydrogen bonds, not by bridges of ions.
          skill: When one salt replaces another, compare the charges of the ions as well as their numbers.
          evidence:
            - a pH 7.0 buffer containing 100 mM NaCl
