format: 1
section: ChemPhys
figures:
  orders:
    caption: Rate is proportional to hydroxide concentration, and doubling the ester concentration doubles the slope.
    alt: Two straight lines through the origin. At 100 micromolar hydroxide the rate is 200 nanomolar per second with 1 millimolar ester and 400 with 2 millimolar.
    vegaLite:
      data: { values: [{ x: 0, r: 0, e: 1.0 mM ester }, { x: 100, r: 200, e: 1.0 mM ester }, { x: 0, r: 0, e: 2.0 mM ester }, { x: 100, r: 400, e: 2.0 mM ester }] }
      mark: line
      encoding:
        x: { field: x, type: quantitative, title: Hydroxide (µM) }
        y: { field: r, type: quantitative, title: Initial rate (nM/s) }
        color: { field: e, type: nominal, title: null }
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
    caption: Predicted results if an esterase is responsible. Blocking the enzyme, with all else in plasma unchanged, brings the rate back toward that in buffer.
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
        stem: Which rate law is consistent with the data in Table 1?
        choices: { A: 'Rate = k[ester][OH⁻]', B: 'Rate = k[ester][OH⁻]²', C: 'Rate = k[ester]²[OH⁻]', D: "Rate = k[ester]²[OH⁻]²" }
        answer: A
        explanation:
          takeaway: A reaction is **first order** in a species if the rate changes by the same factor as its concentration. One pH unit is a factor of 10.
          reasoning: |
            Trials 1 and 2 differ only in the ester. Tripling its concentration triples the rate, so the reaction is first order in ester.

            From Trial 1 to Trial 3, two things change and the rate rises 20-fold. Doubling the ester explains a factor of 2, which leaves a factor of 10. Raising the pH from 9.0 to 10.0 raises the hydroxide concentration from 10 µM to 100 µM, also a factor of 10. The reaction is therefore first order in hydroxide as well.

            ![](fig:orders)

            This fits a slow step in which one hydroxide ion attacks one ester molecule.
          wrong:
            B: Second order in hydroxide would make Trial 3 faster than Trial 1 by 2 × 10², or 200 times, instead of 20.
            C: Second order in ester would make Trial 2 nine times as fast as Trial 1. It is three times as fast.
            D: "This gives each reactant the overall order of 2. It predicts that Trial 3 would be 400 times as fast as Trial 1, instead of 20."
          skill: When two variables change between trials, divide out the effect you already know to isolate the other.
          evidence: [Table 1]
      - id: cp-prodrug-2
        topic: 5D
        skill: 2
        stem: The compound with which R group would most likely release the drug fastest in buffer at pH 9.0?
        choices: { A: –CHF₂, B: –CH₂CH₃, C: –C(CH₃)₃, D: –N(CH₃)₂ }
        answer: A
        explanation:
          takeaway: A carbonyl reacts faster with nucleophiles when its neighbors **withdraw electrons** and leave it uncrowded.
          reasoning: |
            Basic hydrolysis begins when hydroxide attacks the partially positive carbonyl carbon, forming a negatively charged tetrahedral intermediate. Anything that makes that carbon more positive, or stabilizes the developing negative charge, lowers the barrier.

            Fluorine is highly electronegative. In –CHF₂, two fluorine atoms pull electron density through the σ bonds and away from the carbonyl. They are also small enough not to block the approach of hydroxide.

            ![](fig:acyl-groups)

            Each of the other groups donates electron density, crowds the carbonyl, or does both. The leaving group is the same throughout the series, so it does not affect the comparison.
          wrong:
            B: An ethyl group causes little crowding, but it is weakly electron donating and does nothing to activate the carbonyl.
            C: Branching speeds reactions that pass through a carbocation. None forms here, and the branches block the incoming hydroxide.
            D: Nitrogen is electronegative, but when attached directly to a carbonyl it donates its lone pair by resonance, which greatly slows attack.
          skill: Predict a trend in rate by asking how each substituent affects the slow step of a known mechanism.
          evidence: [differed only in the group R attached to the carbonyl carbon]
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
        stem: Which result would best support the chemists' proposal over the colleague's alternatives?
        choices:
          A: Hydrolysis slows when the plasma is treated with a cysteine-blocking agent.
          B: Hydrolysis slows when the plasma is cooled from 37°C to room temperature.
          C: Hydrolysis slows when the plasma is treated with a metal-binding reagent.
          D: Hydrolysis slows when the plasma is treated with a serine-blocking agent.
        answer: D
        explanation:
          takeaway: A result favors one hypothesis only if the **competing hypotheses predict something different**.
          reasoning: |
            Three explanations have been offered for the fast reaction in plasma: a serine esterase, metal ions, and small nucleophiles. A useful experiment disables one candidate while leaving the others in place.

            An agent that blocks reactive serine side chains removes the nucleophile from the active site of the proposed enzyme. It does not remove metal ions or change the temperature or concentration of the plasma. If the rate then falls, the lost activity most likely belonged to the esterase.

            ![](fig:plasma-control)

            Cooling would slow the reaction under all three explanations, so that result cannot choose among them.
          wrong:
            A: This would point to a thiol, either in a different kind of enzyme or in a small nucleophile such as free cysteine.
            B: Cooling slows nearly all reactions, whether or not an enzyme is involved.
            C: This result would discriminate between the explanations, but in favor of the colleague's metal ions.
          skill: For each result, ask whether the rival explanation would have predicted it too.
          evidence: [an enzyme that uses a serine side chain as a nucleophile, plasma also contains metal ions and small nucleophilic molecules]
