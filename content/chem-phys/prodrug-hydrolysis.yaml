format: 1
section: ChemPhys
figures:
  orders:
    caption: The rate is proportional to the ester concentration but curves upward with hydroxide, as a second-order dependence does.
    alt: Two curves bend upward from the origin. At 100 micromolar hydroxide the rate is 500 nanomolar per second with 1 millimolar ester and 1000 with 2 millimolar.
    vegaLite:
      data:
        sequence: { start: 0, stop: 101, step: 5, as: x }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Hydroxide (µM) }
        y: { field: value, type: quantitative, title: Initial rate (nM/s) }
        color: { field: key, type: nominal, title: null }
      transform:
        - { calculate: "0.05*pow(datum.x,2)", as: 1 mM ester }
        - { calculate: "0.1*pow(datum.x,2)", as: 2 mM ester }
        - { fold: [ 1 mM ester, 2 mM ester ] }
  acyl-groups:
    caption: Electron-withdrawing atoms make the carbonyl carbon more inviting to hydroxide. Alkyl branches and a resonance donor make it less so.
    alt: Four esters, labeled from the fastest, a difluoroacetate, through a propanoate and a branched ester to the slowest, a dimethylcarbamate.
    smiles:
      - { smiles: 'FC(F)C(=O)OC', label: Withdrawing (fastest) }
      - { smiles: 'CCC(=O)OC', label: Simple alkyl (slower) }
      - { smiles: 'CC(C)(C)C(=O)OC', label: Crowded (slower still) }
      - { smiles: 'CN(C)C(=O)OC', label: Donating (slowest) }
  profile-a:
    alt: Compared with the solid curve, the dashed curve has a lower peak and a lower final level.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="15" text-anchor="middle">
      <path d="M26 5V126H328" fill="none" stroke="@ink"/><path d="M30 72H75C110 72 120 30 155 30S205 94 245 94H320" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M30 72H75C110 72 120 52 155 52S205 116 245 116H320" fill="none" stroke="@blue" stroke-width="2.5" stroke-dasharray="7 5"/>
      <text transform="translate(16 66) rotate(-90)">Free energy</text><text x="177" y="144">Reaction progress</text></svg>
  profile-b:
    alt: Compared with the solid curve, the dashed curve has a lower peak and the same final level.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="15" text-anchor="middle">
      <path d="M26 5V126H328" fill="none" stroke="@ink"/><path d="M30 72H75C110 72 120 30 155 30S205 94 245 94H320" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M30 72H75C110 72 120 52 155 52S205 94 245 94H320" fill="none" stroke="@blue" stroke-width="2.5" stroke-dasharray="7 5"/>
      <text transform="translate(16 66) rotate(-90)">Free energy</text><text x="177" y="144">Reaction progress</text></svg>
  profile-c:
    alt: Compared with the solid curve, the dashed curve has the same peak and a lower final level.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="15" text-anchor="middle">
      <path d="M26 5V126H328" fill="none" stroke="@ink"/><path d="M30 72H75C110 72 120 30 155 30S205 94 245 94H320" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M30 72H75C110 72 120 30 155 30S205 116 245 116H320" fill="none" stroke="@blue" stroke-width="2.5" stroke-dasharray="7 5"/>
      <text transform="translate(16 66) rotate(-90)">Free energy</text><text x="177" y="144">Reaction progress</text></svg>
  profile-d:
    alt: Compared with the solid curve, the dashed curve has a higher peak and the same final level.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="15" text-anchor="middle">
      <path d="M26 5V126H328" fill="none" stroke="@ink"/><path d="M30 72H75C110 72 120 30 155 30S205 94 245 94H320" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M30 72H75C110 72 120 8 155 8S205 94 245 94H320" fill="none" stroke="@blue" stroke-width="2.5" stroke-dasharray="7 5"/>
      <text transform="translate(16 66) rotate(-90)">Free energy</text><text x="177" y="144">Reaction progress</text></svg>
  barrier:
    caption: A catalyst lowers the barrier from both sides. It leaves the energies of the reactants and products, and so the equilibrium, alone.
    alt: Two free energy curves join the same reactant and product levels. The curve with enzyme has a lower peak.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215" font-size="13">
      <path d="M20 24V190H330" fill="none" stroke="@ink"/><path d="M25 125H75C115 125 120 35 155 35S205 168 250 168H325" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M75 125C115 125 125 90 155 90S205 168 250 168" fill="none" stroke="@blue" stroke-width="2.5" stroke-dasharray="6 3"/>
      <path d="M240 125H295" stroke="@muted" stroke-dasharray="3 3"/><path d="M280 125V166m-5-8 5 8 5-8" fill="none" stroke="@ink"/><text x="290" y="150">ΔG°</text>
      <text x="8" y="15">Free energy</text><text x="185" y="42" fill="@orange">No enzyme</text><text x="128" y="128" fill="@blue">Enzyme</text><text x="26" y="143">Reactants</text><text x="262" y="184">Products</text><text x="115" y="208">Reaction progress</text></svg>
  plasma-control:
    caption: 'Predicted results when an inhibitor matches the catalyst: the rate in plasma falls toward that in buffer. For a metal ion, the matching inhibitor is a metal-binding reagent.'
    alt: Relative rates of 1 in buffer, 500 in plasma and nearly 1 in plasma with an inhibitor.
    vegaLite:
      data: { values: [{ c: Buffer, r: 1 }, { c: Plasma, r: 500 }, { c: + Inhibitor, r: 1 }] }
      encoding:
        x: { field: c, type: nominal, title: null, sort: null, axis: { labelAngle: 0 } }
        y: { field: r, type: quantitative, title: Relative rate, scale: { domain: [0, 600] } }
      layer:
        - mark: bar
        - { mark: { type: text, dy: -9 }, encoding: { text: { field: r } } }
passages:
  - id: cp-prodrug
    body: |
      A drug with an exposed hydroxyl group may be too polar to cross the lining of the intestine. One remedy is to convert it to an ester, an inactive prodrug that is absorbed more readily and then hydrolyzed in the body. A useful prodrug must survive storage but release the active drug promptly once it reaches the blood.

      Chemists prepared a series of esters of an antiviral alcohol, R′OH, that differed only in the group R attached to the carbonyl carbon. In basic solution, each ester reacts as follows:

      RCOOR′ + OH⁻ → RCOO⁻ + R′OH

      The acetate ester, in which R is CH₃, was studied first. It was dissolved in dilute buffers at 25°C, and the formation of R′OH was followed by liquid chromatography. Initial rates were determined before 5% of the ester had been consumed. Separate trials showed that the buffer salts themselves did not affect the rate and that the pH remained constant throughout each run.

      | Trial | Ester (mM) | pH | Initial rate (nM/s) |
      | --: | --: | --: | --: |
      | 1 | 1.0 | 9.0 | 20 |
      | 2 | 3.0 | 9.0 | 60 |
      | 3 | 2.0 | 10.0 | 400 |

      **Table 1** Hydrolysis of the acetate ester at 25°C

      The chemists next compared the stability of the acetate ester in buffer and in human plasma, both held at pH 7.4 and 37°C. The same products formed in each, but the reaction was about 500 times as fast in plasma. They proposed that a serine esterase, an enzyme that uses a serine side chain as a nucleophile, was responsible. A colleague cautioned that plasma also contains metal ions and small nucleophilic molecules, either of which might accelerate the hydrolysis of an ester.
    questions:
      - id: cp-prodrug-1
        topic: 5E
        skill: 4
        stem: Another ester is tested under the conditions of Trials 1, 2 and 3 in Table 1. Its initial rates are 5, 15 and 1000 nM/s, respectively. Which rate law is consistent with these results?
        choices:
          A: Rate = k[ester][OH⁻]²
          B: Rate = k[ester][OH⁻]
          C: Rate = k[ester]²[OH⁻]
          D: Rate = k[ester]²[OH⁻]²
        answer: A
        explanation:
          takeaway: Find one order at a time, and remember that **one pH unit is a tenfold change** in hydroxide concentration.
          reasoning: |
            Trials 1 and 2 share a pH. Tripling the ester concentration triples the rate, from 5 to 15 nM/s, so the reaction is **first order in ester**.

            From Trial 1 to Trial 3, the ester concentration doubles, which alone would raise the rate to 10 nM/s. The observed rate is 1000 nM/s, another factor of 100. Going from pH 9.0 to pH 10.0 multiplies [OH⁻] by 10, and 100 = 10², so the reaction is **second order in hydroxide**.

            ![](fig:orders)

            The acetate ester behaves differently. Once its concentration is allowed for, its rate rises only tenfold over the same change in pH.
          wrong:
            B: This fits the acetate ester. For the new ester it predicts only 5 × 2 × 10 = 100 nM/s in Trial 3.
            C: Second order in ester would give 5 × 3² = 45 nM/s in Trial 2.
            D: This predicts 45 nM/s in Trial 2 and 5 × 2² × 10² = 2000 nM/s in Trial 3.
          skill: When two concentrations change together, divide out the known effect and assign what remains to the other.
          evidence:
            - Table 1
      - id: cp-prodrug-2
        topic: 5D
        skill: 2
        stem: One compound in the series is hydrolyzed at pH 9.0 far more slowly than the acetate ester, although its R group cannot donate electrons to the carbonyl group by resonance. Which R group does it most likely have?
        choices:
          A: –C(CH₃)₃
          B: –CH₂CH₃
          C: –CHF₂
          D: –N(CH₃)₂
        answer: A
        explanation:
          takeaway: '**Bulky groups** beside a carbonyl slow nucleophilic attack by blocking the approach and crowding the tetrahedral intermediate.'
          reasoning: |
            Hydroxide attacks the carbonyl carbon to form a tetrahedral intermediate. An R group can slow this step in two main ways: by donating electrons, which makes the carbon less positive, or by getting in the way.

            ![](fig:acyl-groups)

            Strong donation requires resonance, as when the lone pair of an attached nitrogen spreads into the carbonyl group. The compound in question cannot do that, so a large drop in rate points to steric hindrance. In **–C(CH₃)₃**, three methyl groups surround the atom next to the carbonyl carbon. They obstruct the incoming hydroxide and become still more crowded as the bond angles close from 120° to about 109°.
          wrong:
            B: An ethyl group is only a little larger than a methyl group and changes the rate only slightly.
            C: Fluorine withdraws electrons and makes the carbonyl carbon more positive, so this ester reacts much faster than the acetate.
            D: This group does slow hydrolysis greatly, but it does so by sharing the nitrogen's lone pair with the carbonyl group.
          skill: Sort the effects of a substituent into inductive, resonance and steric, and see which the evidence leaves.
          evidence:
            - differed only in the group R attached to the carbonyl carbon
      - id: cp-prodrug-3
        topic: 5E
        skill: 1
        stem: In each simplified diagram, the solid curve shows standard free energy during hydrolysis of the ester in buffer. Which dashed curve best represents the same reaction in the presence of the proposed esterase?
        choices:
          A: '![](fig:profile-a)'
          B: '![](fig:profile-b)'
          C: '![](fig:profile-c)'
          D: '![](fig:profile-d)'
        answer: B
        explanation:
          takeaway: A catalyst changes **how fast** equilibrium is reached, not where the equilibrium lies.
          reasoning: |
            The rate of a reaction depends on the activation energy, the barrier between the reactants and the transition state. An enzyme provides a pathway with a lower barrier, so a greater fraction of molecules can react at a given temperature.

            ![](fig:barrier)

            The equilibrium constant depends only on the difference in standard free energy between products and reactants, through ΔG° = −RT ln K. The enzyme is regenerated in each cycle, so the overall reactants and products are the same with or without it. Neither ΔG° nor K changes, and the forward and reverse reactions are accelerated by the same factor. The correct curve has a **lower peak and the same end points**.
          wrong:
            A: This lowers the products as well as the barrier, which would raise the equilibrium constant. With an enzyme, product appears sooner but its final amount is no greater.
            C: This explains a faster reaction by making it more favorable. Rate is set by the barrier, not by the equilibrium constant.
            D: This reads activation energy as energy that the enzyme supplies. It is a barrier, and raising it would slow the reaction.
          skill: This tests whether you keep kinetic quantities apart from thermodynamic ones.
          evidence: ['The same products formed in each, but the reaction was about 500 times as fast in plasma']
      - id: cp-prodrug-4
        topic: 5E
        skill: 3
        stem: The colleague predicts that the catalyst in plasma works by accepting an electron pair from the ester's carbonyl oxygen, rather than by attacking its carbonyl carbon. Which result would best support this prediction?
        choices:
          A: Hydrolysis slows when the plasma is treated with a cysteine-blocking agent.
          B: Hydrolysis slows when the plasma is cooled from 37°C to room temperature.
          C: Hydrolysis slows when the plasma is treated with a serine-blocking agent.
          D: Hydrolysis slows when the plasma is treated with a metal-binding reagent.
        answer: D
        explanation:
          takeaway: To test a mechanism, **selectively remove** the one kind of catalyst that could act in that way.
          reasoning: |
            A species that accepts an electron pair is a Lewis acid. Of the candidates in the passage, only the metal ions fit. A cation bound to the carbonyl oxygen draws electrons away from the carbon and makes it easier for water to attack. Serine side chains and small nucleophiles do the opposite: they donate a pair to the carbon.

            ![](fig:plasma-control)

            A **metal-binding reagent** ties up the ions while leaving the nucleophiles free. If the colleague is right, it should bring the rate in plasma down toward that in buffer. If a nucleophile alone is responsible, it should have little effect. The two mechanisms thus predict different results.
          wrong:
            A: The thiol of cysteine is a nucleophile, so this result would point to attack on the carbonyl carbon.
            B: Cooling slows nearly every reaction, whatever its mechanism.
            C: This would support the chemists' proposal, in which serine attacks the carbonyl carbon as a nucleophile.
          skill: Turn a proposed mechanism into a kind of chemical species, then find the treatment specific to it.
          evidence:
            - an enzyme that uses a serine side chain as a nucleophile
            - plasma also contains metal ions and small nucleophilic molecules
