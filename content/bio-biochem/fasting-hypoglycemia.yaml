format: 1
section: BioBiochem
figures:
  fast:
    caption: Figure 1 Plasma glucose during a supervised fast
    alt: Reference glucose falls from 5.0 to 4.0 millimolar over 18 hours. The patient matches it for 8 hours, then falls to 2.3 at 18 hours.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Hours since last meal, scale: { domain: [ 0, 18 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Plasma glucose (mM), scale: { domain: [ 0, 6 ], nice: false, zero: false } }
      layer:
      - data: { values: [ { x: [ 0, 4, 8, 12, 18 ], v: [ 5, 4.8, 4.6, 4.3, 4 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@blue', clip: true, strokeDash: [ 5, 4 ], interpolate: linear }
      - data: { values: [ { x: [ 0, 4, 8, 12, 15, 18 ], v: [ 5.1, 4.8, 4.5, 3.7, 3, 2.3 ] } ] }
        transform:
        - { flatten: [ x, v ] }
        mark: { type: line, color: '@orange', clip: true, interpolate: linear }
      - { data: { values: [ { x: 15, v: 4.7 } ] }, mark: { type: text, text: Reference, color: '@blue', fontSize: 12 } }
      - { data: { values: [ { x: 13, v: 2.6 } ] }, mark: { type: text, text: Patient, color: '@orange', fontSize: 12 } }
  fat:
    caption: Material builds up before a block and runs short after it.
    alt: Triacylglycerol yields fatty acids, which are high. Beta oxidation is blocked, so acetyl-CoA and ketone bodies are low.
    dot: |
      digraph {
        a [label="Stored fat"]; b [label="Fatty acids: high" fillcolor="@orangeWash"]; c [label="C8 acyl groups\nin matrix: high" fillcolor="@orangeWash"]; d [label="Acetyl-CoA: low" fillcolor="@blueWash"]; e [label="Ketones: low" fillcolor="@blueWash"]
        {rank=same; a -> b}
        b -> c [label=" import, first cycles"]; c -> d [label=" blocked" color="@red" fontcolor="@red" style=dashed]
        {rank=same; d -> e}
      }
  fork:
    caption: Acetyl-CoA from fat steers pyruvate toward glucose and away from oxidation.
    alt: Pyruvate goes either through pyruvate carboxylase to oxaloacetate and glucose, or through pyruvate dehydrogenase to oxidation. Acetyl-CoA activates the first and inhibits the second.
    dot: |
      digraph {
        c [label="Carboxylase:\nacetyl-CoA activates" fillcolor="@greenWash"]; d [label="Dehydrogenase:\nacetyl-CoA inhibits" fillcolor="@redWash"]
        Pyruvate -> c -> Oxaloacetate -> Glucose; Pyruvate -> d -> Oxidation [style=dashed]
      }
  cuts:
    caption: Shortening a chain from 16 carbons to eight takes four cuts.
    alt: A 16-carbon chain is cut in four places to give four acetyl-CoA and an eight-carbon acyl-CoA. Each cut produces one NADH and one FADH₂.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135">
        <path d="M20 70H290" fill="none" stroke="@ink" stroke-width="1.5"/>
        <circle cx="20" cy="70" r="12" fill="@greenWash" stroke="@green"/>
        <text x="20" y="74" text-anchor="middle" font-size="12">C</text>
        <circle cx="50" cy="70" r="12" fill="@greenWash" stroke="@green"/>
        <text x="50" y="74" text-anchor="middle" font-size="12">C</text>
        <path d="M69 44V96" fill="none" stroke="@red" stroke-width="2" stroke-dasharray="4 3"/>
        <text x="69" y="18" text-anchor="middle" font-size="12">NADH</text>
        <text x="69" y="34" text-anchor="middle" font-size="12">FADH₂</text>
        <text x="35" y="110" text-anchor="middle" font-size="12">Acetyl-</text>
        <text x="35" y="126" text-anchor="middle" font-size="12">CoA</text>
        <circle cx="88" cy="70" r="12" fill="@blueWash" stroke="@blue"/>
        <text x="88" y="74" text-anchor="middle" font-size="12">C</text>
        <circle cx="118" cy="70" r="12" fill="@blueWash" stroke="@blue"/>
        <text x="118" y="74" text-anchor="middle" font-size="12">C</text>
        <path d="M137 44V96" fill="none" stroke="@red" stroke-width="2" stroke-dasharray="4 3"/>
        <text x="137" y="18" text-anchor="middle" font-size="12">NADH</text>
        <text x="137" y="34" text-anchor="middle" font-size="12">FADH₂</text>
        <text x="103" y="110" text-anchor="middle" font-size="12">Acetyl-</text>
        <text x="103" y="126" text-anchor="middle" font-size="12">CoA</text>
        <circle cx="156" cy="70" r="12" fill="@greenWash" stroke="@green"/>
        <text x="156" y="74" text-anchor="middle" font-size="12">C</text>
        <circle cx="186" cy="70" r="12" fill="@greenWash" stroke="@green"/>
        <text x="186" y="74" text-anchor="middle" font-size="12">C</text>
        <path d="M205 44V96" fill="none" stroke="@red" stroke-width="2" stroke-dasharray="4 3"/>
        <text x="205" y="18" text-anchor="middle" font-size="12">NADH</text>
        <text x="205" y="34" text-anchor="middle" font-size="12">FADH₂</text>
        <text x="171" y="110" text-anchor="middle" font-size="12">Acetyl-</text>
        <text x="171" y="126" text-anchor="middle" font-size="12">CoA</text>
        <circle cx="224" cy="70" r="12" fill="@blueWash" stroke="@blue"/>
        <text x="224" y="74" text-anchor="middle" font-size="12">C</text>
        <circle cx="254" cy="70" r="12" fill="@blueWash" stroke="@blue"/>
        <text x="254" y="74" text-anchor="middle" font-size="12">C</text>
        <path d="M273 44V96" fill="none" stroke="@red" stroke-width="2" stroke-dasharray="4 3"/>
        <text x="273" y="18" text-anchor="middle" font-size="12">NADH</text>
        <text x="273" y="34" text-anchor="middle" font-size="12">FADH₂</text>
        <text x="239" y="110" text-anchor="middle" font-size="12">Acetyl-</text>
        <text x="239" y="126" text-anchor="middle" font-size="12">CoA</text>
        <rect x="281" y="57" width="54" height="26" rx="13" fill="@grayWash" stroke="@muted"/>
        <text x="308" y="74" text-anchor="middle" font-size="12">8 C</text>
        <text x="308" y="110" text-anchor="middle" font-size="12">Acyl-</text>
        <text x="308" y="126" text-anchor="middle" font-size="12">CoA</text>
      </svg>
  cascade:
    caption: One kinase signal turns glycogen breakdown on and glycogen synthesis off.
    alt: Glucagon raises cAMP and activates protein kinase A, which activates phosphorylase kinase and then phosphorylase, and inhibits glycogen synthase.
    dot: |
      digraph {
        g [label="Glucagon receptor → G protein"]; c [label="Adenylyl cyclase → cAMP"]; k [label="Protein kinase A"]; p [label="Phosphorylase\nkinase"]; q [label="Phosphorylase on" fillcolor="@greenWash"]; s [label="Glycogen\nsynthase off" fillcolor="@redWash"]
        g -> c -> k -> p -> q; k -> s [arrowhead=nonetee arrowsize=1.1 color="@red"]
      }
passages:
- id: bb-fasting-hypoglycemia
  body: |
    Between meals, the liver maintains plasma glucose first by breaking down glycogen and then, increasingly, by gluconeogenesis. As a fast continues, adipose tissue releases fatty acids, most of which have 16 or 18 carbons. These enter liver mitochondria by way of the carnitine shuttle and are shortened by β-oxidation. The first reaction of each cycle is catalyzed by one of several acyl-CoA dehydrogenases, each specific for a range of chain lengths. Much of the resulting acetyl-CoA is converted to ketone bodies, which reduce the brain’s need for glucose.

    A three-year-old child was evaluated after two episodes of extreme lethargy. Both had occurred during minor illnesses in which the child ate very little. Growth and development were normal, neither parent had a history of similar episodes, and the child had no symptoms when eating regularly. Physicians monitored plasma glucose during a closely supervised fast and compared it with reference values for healthy children of the same age (Figure 1).

    ![](fig:fast)

    At 18 hours, a blood sample was collected and the fast was ended with intravenous glucose. Results from the sample are shown in Table 1. Acyl groups that accumulate in mitochondria can be transferred to carnitine and exported, so plasma acylcarnitines reflect the intermediates present in the matrix.

    | Substance | Patient | Fasting reference |
    | --- | --: | --: |
    | Free fatty acids (mM) | 2.6 | 0.8–1.6 |
    | Ketone bodies (mM) | 0.2 | 1.0–3.0 |
    | 8-carbon acylcarnitine (µM) | 9.0 | below 0.3 |
    | Insulin (pM) | 5 | below 20 |

    **Table 1** Plasma measurements at 18 hours

    On a different day, glucagon was injected three hours after a meal. The child’s plasma glucose rose promptly and by a normal amount. The family was advised to avoid long intervals between meals and to seek care whenever illness prevented the child from eating.
  questions:
  - id: bb-fasting-hypoglycemia-1
    topic: 1D
    skill: 2
    stem: The findings are most consistent with a defect in which process?
    choices:
      A: Oxidation of acyl-CoA in the matrix
      B: Transfer of acyl groups into the matrix
      C: Hydrolysis of stored triacylglycerol
      D: Conversion of acetyl-CoA to ketone bodies
    answer: A
    explanation:
      takeaway: A metabolic block lies between the last intermediate that accumulates and the first product that is missing.
      reasoning: |
        Follow the fuel from adipose tissue to ketone bodies. Free fatty acids are high, so fat is being mobilized. Eight-carbon acyl groups are at least 30 times the reference limit, so long chains are entering mitochondria and completing their first few rounds of β-oxidation.

        ![](fig:fat)

        The process then stalls. Ketone bodies are low despite abundant starting material, showing that too little acetyl-CoA is produced. The defect must be in the enzyme that handles chains of about eight carbons. Glucose stays normal for the first eight hours because glycogen covers that period.
      wrong:
        B: Without import, fatty acids would not be shortened, and eight-carbon intermediates would not accumulate.
        C: Free fatty acids are above the reference range, so lipolysis is working.
        D: This would lower ketone bodies, but it would not make β-oxidation stall at chains of eight carbons.
      skill: Bracket the faulty step using what is high and what is low.
      evidence:
      - Table 1
      - each specific for a range of chain lengths
  - id: bb-fasting-hypoglycemia-2
    topic: 1D
    skill: 2
    stem: The patient’s plasma glucose after 12 hours is partly explained by reduced allosteric activation of which liver enzyme?
    choices:
      A: Phosphofructokinase-1
      B: Pyruvate kinase
      C: Acetyl-CoA carboxylase
      D: Pyruvate carboxylase
    answer: D
    explanation:
      takeaway: Fatty acid oxidation supports gluconeogenesis by supplying ATP and acetyl-CoA, the activator of pyruvate carboxylase.
      reasoning: |
        The patient’s glucose departs from the reference curve as glycogen runs low and gluconeogenesis should take over. That pathway begins when pyruvate carboxylase converts pyruvate to oxaloacetate, and the enzyme is nearly inactive unless acetyl-CoA is bound to it.

        ![](fig:fork)

        In a healthy fasting liver, β-oxidation keeps acetyl-CoA high, signaling that pyruvate is not needed as fuel and can be used to make glucose. In this patient acetyl-CoA is scarce, so the signal is missing. Glucose production falls just when tissues, lacking ketone bodies, depend on it most.
      wrong:
        A: This glycolytic enzyme does lose an activator during a fast, but that change helps the liver release glucose.
        B: This enzyme is glycolytic. Lower activity would favor glucose production.
        C: This enzyme begins fatty acid synthesis, is activated by citrate, and is normally off during a fast.
      skill: Use the timing to identify the failing pathway, then link it to the missing metabolite.
      evidence:
      - Figure 1
      - then, increasingly, by gluconeogenesis
  - id: bb-fasting-hypoglycemia-3
    topic: 1D
    skill: 1
    stem: 'In a healthy liver, shortening one saturated 16-carbon acyl-CoA to the length of the acyl group measured as an acylcarnitine in Table 1 directly produces:'
    choices:
      A: 3 acetyl-CoA, 4 NADH, and 4 FADH₂.
      B: 4 acetyl-CoA, 3 NADH, and 3 FADH₂.
      C: 3 acetyl-CoA, 3 NADH, and 3 FADH₂.
      D: 4 acetyl-CoA, 4 NADH, and 4 FADH₂.
    answer: D
    explanation:
      takeaway: Each round of β-oxidation yields one acetyl-CoA, one NADH, and one FADH₂. Only the last round of a chain yields a second acetyl-CoA.
      reasoning: |
        The acyl group in Table 1 has eight carbons. Each round of β-oxidation removes two, so the number of rounds is (16 − 8) ÷ 2 = 4. Every round reduces one FAD and one NAD⁺ and releases one acetyl-CoA, giving four of each product.

        ![](fig:cuts)

        If the eight-carbon chain is oxidized further, its final cut splits a four-carbon unit into two acetyl-CoA, which is why complete oxidation gives one more acetyl-CoA than NADH. A chain that is only shortened never reaches that cut, so the three products are equal.
      wrong:
        A: Four rounds are needed, and each of them releases an acetyl-CoA.
        B: This is the yield from completely oxidizing an eight-carbon chain. Removing eight carbons from a longer chain takes four cuts.
        C: Three rounds remove only six carbons and leave a ten-carbon chain.
      skill: Count the cuts, and check whether the piece left at the end is itself an acetyl-CoA.
      evidence:
      - Table 1
      - are shortened by β-oxidation
  - id: bb-fasting-hypoglycemia-4
    topic: 3A
    skill: 1
    stem: 'The injected hormone raised the child’s plasma glucose by binding to a liver receptor that:'
    choices:
      A: phosphorylates its own tyrosine residues.
      B: stimulates the production of cyclic AMP.
      C: enters the nucleus and binds to specific genes.
      D: converts GTP directly to cyclic GMP.
    answer: B
    explanation:
      takeaway: Glucagon is a peptide hormone that acts through a G protein–coupled receptor, cyclic AMP, and protein kinase A.
      reasoning: |
        As a peptide, glucagon cannot cross the plasma membrane. It binds a G protein–coupled receptor on the surface of liver cells. The activated G protein stimulates adenylyl cyclase, and the resulting cyclic AMP activates protein kinase A.

        ![](fig:cascade)

        Protein kinase A switches on phosphorylase kinase, which switches on glycogen phosphorylase, while glycogen synthase is switched off. Because the cascade modifies enzymes that already exist and amplifies the signal at each step, glucose rises within minutes. The child’s normal response shows that glycogen storage and breakdown are intact.
      wrong:
        A: This describes the insulin receptor, whose signal promotes glucose storage.
        C: This describes receptors for steroids such as cortisol, which act over hours.
        D: This describes the receptor for atrial natriuretic peptide, which regulates salt balance.
      skill: Connect a hormone’s chemical class and speed to its signaling mechanism.
      evidence:
      - glucagon was injected three hours after a meal
