format: 1
section: BioBiochem
figures:
  balance:
    caption: What is filtered but not excreted must have been reabsorbed.
    alt: Of 200 milligrams of glucose filtered per minute, 120 return to the blood and 80 leave in urine.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <circle cx="42" cy="58" r="28" fill="@redWash" stroke="@red"/>
        <text x="42" y="62" text-anchor="middle" font-size="12">Filter</text>
        <rect x="70" y="44" width="200" height="28" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="170" y="62" text-anchor="middle" font-size="12">Tubule</text>
        <path d="M272 58L325 58M319 55L325 58L319 61" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="48" y="18" text-anchor="middle" font-weight="600" font-size="12">200 mg/min</text>
        <text x="296" y="24" text-anchor="middle" font-size="12">Urine</text>
        <text x="296" y="40" text-anchor="middle" font-weight="600" font-size="12">80 mg/min</text>
        <path d="M150 74L150 116M153 110L150 116L147 110" fill="none" stroke="@green" stroke-width="1.5"/>
        <text x="160" y="100" fill="@green" font-weight="600" font-size="12">120 mg/min reabsorbed</text>
        <rect x="70" y="120" width="200" height="28" rx="4" fill="@redWash" stroke="@red"/>
        <text x="170" y="138" text-anchor="middle" font-size="12">Peritubular blood</text>
      </svg>
  cell:
    caption: The pump spends ATP to keep cell Na⁺ low; SGLT2 uses that gradient to pull glucose in.
    alt: Sodium and glucose enter a tubule cell together by SGLT2. On the blood side, the sodium–potassium pump expels sodium and GLUT2 releases glucose.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180">
        <text x="36" y="16" text-anchor="middle" font-weight="600" font-size="12">Lumen</text>
        <text x="170" y="16" text-anchor="middle" font-weight="600" font-size="12">Tubule cell</text>
        <text x="304" y="16" text-anchor="middle" font-weight="600" font-size="12">Blood</text>
        <rect x="96" y="26" width="150" height="145" rx="14" fill="@grayWash" stroke="@muted"/>
        <rect x="70" y="80" width="54" height="36" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="97" y="102" text-anchor="middle" font-size="12">SGLT2</text>
        <text x="32" y="86" text-anchor="middle" font-size="12">Na⁺</text>
        <text x="32" y="119" text-anchor="middle" font-size="12">Glucose</text>
        <path d="M14 98L66 98M60 95L66 98L60 101" fill="none" stroke="@ink" stroke-width="1.5"/>
        <rect x="216" y="42" width="60" height="32" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="246" y="62" text-anchor="middle" font-size="12">ATPase</text>
        <rect x="216" y="124" width="60" height="32" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="246" y="144" text-anchor="middle" font-size="12">GLUT2</text>
        <path d="M128 90L212 60M205 59L212 60L207 65" fill="none" stroke="@orange" stroke-width="1.5"/>
        <path d="M128 106L212 138M207 133L212 138L205 139" fill="none" stroke="@green" stroke-width="1.5"/>
        <text x="152" y="60" text-anchor="middle" font-size="12">Low Na⁺</text>
        <text x="150" y="142" text-anchor="middle" font-size="12">Glucose</text>
        <path d="M278 52L298 52M292 49L298 52L292 55" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="319" y="56" text-anchor="middle" font-size="12">3 Na⁺</text>
        <path d="M298 68L278 68M284 71L278 68L284 65" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="316" y="73" text-anchor="middle" font-size="12">2 K⁺</text>
        <path d="M278 140L320 140M314 137L320 140L314 143" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>
  osmotic:
    caption: Glucose left in the tubule holds water there, so less is reabsorbed.
    alt: A tubule with little glucose loses much water to the blood. A tubule full of glucose loses little water and makes more urine.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
        <text x="8" y="16" font-weight="600" font-size="12">Glucose reabsorbed</text>
        <rect x="8" y="24" width="230" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="30" cy="38" r="5" fill="@orangeWash" stroke="@orange"/>
        <path d="M50 54L50 80M53 74L50 80L47 74" fill="none" stroke="@blue" stroke-width="1.5"/>
        <path d="M90 54L90 80M93 74L90 80L87 74" fill="none" stroke="@blue" stroke-width="1.5"/>
        <path d="M130 54L130 80M133 74L130 80L127 74" fill="none" stroke="@blue" stroke-width="1.5"/>
        <path d="M170 54L170 80M173 74L170 80L167 74" fill="none" stroke="@blue" stroke-width="1.5"/>
        <text x="200" y="74" text-anchor="middle" fill="@blue" font-size="12">H₂O</text>
        <text x="248" y="42" font-size="12">Less urine</text>
        <text x="8" y="112" font-weight="600" font-size="12">Glucose left behind</text>
        <rect x="8" y="120" width="230" height="28" rx="4" fill="@blueWash" stroke="@blue"/>
        <circle cx="30" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="54" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="78" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="102" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="126" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="150" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="174" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="198" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <circle cx="222" cy="134" r="5" fill="@orangeWash" stroke="@orange"/>
        <path d="M130 150L130 176M133 170L130 176L127 170" fill="none" stroke="@blue" stroke-width="1.5"/>
        <path d="M170 150L170 176M173 170L170 176L167 170" fill="none" stroke="@blue" stroke-width="1.5"/>
        <text x="200" y="170" text-anchor="middle" fill="@blue" font-size="12">H₂O</text>
        <text x="248" y="138" font-size="12">More urine</text>
      </svg>
  glomerulus:
    caption: Narrowing the inlet lowers pressure in the glomerulus; narrowing the outlet raises it.
    alt: With a narrow afferent arteriole, glomerular pressure and filtration fall. With a narrow efferent arteriole, they rise.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165">
        <text x="48" y="16" text-anchor="middle" font-size="12">Afferent (in)</text>
        <text x="186" y="16" text-anchor="middle" font-size="12">Efferent (out)</text>
        <rect x="8" y="48.5" width="84" height="7" rx="4" fill="@redWash" stroke="@red"/>
        <rect x="142" y="41" width="84" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <circle cx="117" cy="52" r="28" fill="@redWash" stroke="@red"/>
        <text x="117" y="56" text-anchor="middle" font-size="12">P ↓</text>
        <text x="240" y="56" font-weight="600" font-size="12">GFR falls</text>
        <rect x="8" y="115" width="84" height="22" rx="4" fill="@redWash" stroke="@red"/>
        <rect x="142" y="122.5" width="84" height="7" rx="4" fill="@redWash" stroke="@red"/>
        <circle cx="117" cy="126" r="28" fill="@redWash" stroke="@red"/>
        <text x="117" y="130" text-anchor="middle" font-size="12">P ↑</text>
        <text x="240" y="130" font-weight="600" font-size="12">GFR rises</text>
        <path d="M165 52L205 52M199 49L205 52L199 55" fill="none" stroke="@ink" stroke-width="1.5"/>
        <path d="M28 126L68 126M62 123L68 126L62 129" fill="none" stroke="@ink" stroke-width="1.5"/>
      </svg>
  intervals:
    caption: A 95% confidence interval that excludes zero marks a change significant at the 0.05 level.
    alt: The interval for the change in GFR runs from minus 16 to minus 4 and excludes zero. That for systolic pressure runs from minus 9 to plus 1 and includes zero.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160">
        <path d="M20 120H320" fill="none" stroke="@muted" stroke-width="1.5"/>
        <path d="M260 10V120" fill="none" stroke="@muted" stroke-width="1.5" stroke-dasharray="4 3"/>
        <text x="20" y="136" text-anchor="middle" font-size="12">−20</text>
        <text x="80" y="136" text-anchor="middle" font-size="12">−15</text>
        <text x="140" y="136" text-anchor="middle" font-size="12">−10</text>
        <text x="200" y="136" text-anchor="middle" font-size="12">−5</text>
        <text x="260" y="136" text-anchor="middle" font-size="12">0</text>
        <text x="320" y="136" text-anchor="middle" font-size="12">5</text>
        <text x="170" y="154" text-anchor="middle" font-size="12">Mean change with treatment</text>
        <path d="M68 42H212M68 36V48M212 36V48" fill="none" stroke="@green" stroke-width="2"/>
        <circle cx="140" cy="42" r="5" fill="@greenWash" stroke="@green"/>
        <text x="140" y="26" text-anchor="middle" font-size="12">GFR (mL/min)</text>
        <path d="M152 94H272M152 88V100M272 88V100" fill="none" stroke="@orange" stroke-width="2"/>
        <circle cx="212" cy="94" r="5" fill="@orangeWash" stroke="@orange"/>
        <text x="172" y="78" text-anchor="middle" font-size="12">Systolic pressure (mmHg)</text>
      </svg>
passages:
- id: bb-renal-glucose
  body: |
    Glucose is freely filtered at the glomerulus and is not secreted into the nephron. In healthy people, nearly all filtered glucose is reclaimed in the proximal tubule. Most enters the epithelial cells through SGLT2, an apical protein that carries one Na⁺ ion with each glucose molecule and does not hydrolyze ATP. Glucose then leaves the cells through a basolateral uniporter. When the filtered load exceeds the capacity of the transporters, the remainder appears in the urine.

    Sodium handling in the proximal tubule also influences filtration. Farther along the nephron, cells of the macula densa monitor the NaCl in the tubular fluid. When NaCl delivery rises, they release a local signal that contracts smooth muscle in a neighboring arteriole, adjusting the glomerular filtration rate (GFR).

    Researchers gave an experimental SGLT2 inhibitor to 24 adults with type 2 diabetes. Each participant was studied before treatment and again on the third day of treatment. During both sessions, plasma glucose was held at 2.0 mg/mL by intravenous infusion, and fluid intake was the same. GFR was determined from the clearance of inulin, a polysaccharide that is filtered but neither reabsorbed nor secreted. Table 1 gives the mean values, together with the 95% confidence interval (CI) for each mean change.

    | Measure | Before | With drug | 95% CI of change |
    | --- | --: | --: | --: |
    | GFR (mL/min) | 110 | 100 | −16 to −4 |
    | Glucose excreted (mg/min) | 2 | 80 | +68 to +88 |
    | Urine flow (mL/min) | 1.0 | 1.8 | +0.5 to +1.1 |
    | Systolic pressure (mmHg) | 136 | 132 | −9 to +1 |

    **Table 1** Renal and cardiovascular measurements

    No participant developed hypoglycemia between sessions. All participants followed a diet with a fixed sodium content, and none was taking a diuretic or any other medication for blood pressure. The researchers suggested that long-term treatment might protect the kidney by reducing mechanical stress on the glomerular capillaries.
  questions:
  - id: bb-renal-glucose-1
    topic: 3B
    skill: 2
    stem: Based on the mean values, at what rate was glucose reabsorbed during treatment?
    choices:
      A: 20 mg/min
      B: 80 mg/min
      C: 120 mg/min
      D: 280 mg/min
    answer: C
    explanation:
      takeaway: For a substance that is not secreted, reabsorption equals the filtered load (GFR × plasma concentration) minus excretion.
      reasoning: |
        Glucose is freely filtered, so each milliliter of filtrate starts with the same concentration as plasma. The amount entering the nephrons each minute is the filtered load. Every milligram of that load is either returned to the blood or lost in the urine.

        ![](fig:balance)

        Filtered load = GFR × plasma concentration = 100 mL/min × 2.0 mg/mL = 200 mg/min.

        Reabsorption = filtered load − excretion = 200 mg/min − 80 mg/min = 120 mg/min. Before treatment the same calculation gives 218 mg/min, so the drug nearly halved reabsorption.
      wrong:
        A: This subtracts excretion from GFR without first converting the filtered volume to a mass of glucose.
        B: This is the rate of excretion, the part that escaped reabsorption.
        D: This adds excretion to the filtered load. The tubule cannot reclaim more than was filtered.
      skill: Combine a value from the text with two from the table in a mass balance.
      evidence:
      - plasma glucose was held at 2.0 mg/mL
      - Table 1
  - id: bb-renal-glucose-2
    topic: 2A
    skill: 1
    stem: The gradient that supplies the energy for glucose uptake through SGLT2 is maintained by a protein in the basolateral membrane. That protein operates by which mechanism?
    choices:
      A: Secondary active symport
      B: Primary active antiport
      C: Passive facilitated uniport
      D: Secondary active antiport
    answer: B
    explanation:
      takeaway: The Na⁺/K⁺-ATPase hydrolyzes ATP to move two ions in opposite directions, creating the gradient that powers Na⁺-coupled transport.
      reasoning: |
        SGLT2 does not hydrolyze ATP. It pulls glucose into the cell by letting Na⁺ run down its electrochemical gradient, which lasts only as long as the entering Na⁺ is removed.

        ![](fig:cell)

        The Na⁺/K⁺-ATPase on the basolateral side does this, exporting three Na⁺ and importing two K⁺ for each ATP. It is a primary active transporter because it hydrolyzes ATP itself, and it carries out antiport because the two ions cross in opposite directions. If the pump stops, Na⁺ builds up in the cell and glucose uptake fails.
      wrong:
        A: This describes SGLT2, which spends the Na⁺ gradient instead of maintaining it.
        C: This describes the basolateral exit of glucose. A passive carrier cannot push Na⁺ uphill.
        D: The ions do move in opposite directions, but both go uphill, powered directly by ATP.
      skill: Trace the energy to its source, then classify that transporter by fuel and by direction.
      evidence:
      - carries one Na⁺ ion with each glucose molecule and does not hydrolyze ATP
  - id: bb-renal-glucose-3
    topic: 3B
    skill: 2
    stem: Which mechanism best explains the drug’s effect on urine flow?
    choices:
      A: Higher hydrostatic pressure in the glomerulus increases filtration.
      B: Lower plasma glucose reduces osmolarity and antidiuretic hormone release.
      C: More solute in the tubule reduces the reabsorption of water.
      D: Higher arterial pressure reduces the reabsorption of sodium.
    answer: C
    explanation:
      takeaway: Solute that stays in the nephron holds water with it, producing an osmotic diuresis.
      reasoning: |
        The kidney has no water pump. Water leaves the tubule by osmosis, following the solutes that are reabsorbed or moving toward the concentrated interstitium of the medulla. Anything that keeps extra solute in the lumen weakens the gradient that draws water out.

        ![](fig:osmotic)

        With SGLT2 inhibited, glucose excretion rises from 2 to 80 mg/min. That glucose remains osmotically active all the way through the collecting duct, so more water stays with it. Urine flow rises even though filtration falls. The same mechanism causes the heavy urination of untreated diabetes.
      wrong:
        A: GFR fell from 110 to 100 mL/min, so less water was filtered.
        B: Plasma glucose was held at the same value in both sessions.
        D: A rise in pressure can cause a diuresis, but mean systolic pressure did not rise.
      skill: Check each proposed mechanism against what was measured and what was held constant.
      evidence:
      - Table 1
      - fluid intake was the same
  - id: bb-renal-glucose-4
    topic: 3B
    skill: 2
    stem: The change in GFR during treatment is best explained by which response to the macula densa signal?
    choices:
      A: Dilation of the afferent arteriole
      B: Constriction of the efferent arteriole
      C: Dilation of the efferent arteriole
      D: Constriction of the afferent arteriole
    answer: D
    explanation:
      takeaway: More NaCl at the macula densa constricts the afferent arteriole, lowering glomerular pressure and GFR.
      reasoning: |
        Filtration is driven by hydrostatic pressure in the glomerular capillaries, which lie between two arterioles. Narrowing the afferent arteriole, upstream, lowers that pressure. Narrowing the efferent arteriole, downstream, raises it.

        ![](fig:glomerulus)

        Because SGLT2 carries sodium along with glucose, inhibiting it lets more sodium travel on to the macula densa. The passage says that the resulting signal contracts an arteriole, and Table 1 shows that GFR falls. The constriction must therefore be on the afferent side. This tubuloglomerular feedback normally keeps a nephron from filtering more than it can process.
      wrong:
        A: A wider inlet would raise glomerular pressure and GFR.
        B: A narrower outlet backs blood up in the glomerulus and tends to raise GFR.
        C: This would lower GFR, but the signal described contracts smooth muscle rather than relaxing it.
      skill: Use the passage to decide between constriction and dilation, and the data to decide which vessel.
      evidence:
      - contracts smooth muscle in a neighboring arteriole
      - Table 1
  - id: bb-renal-glucose-5
    topic: 3B
    skill: 4
    stem: At a significance level of 0.05, which conclusion about GFR and systolic pressure is supported by Table 1?
    choices:
      A: Both of the decreases were significant.
      B: Neither decrease was significant.
      C: Only the fall in pressure was significant.
      D: Only the fall in GFR was significant.
    answer: D
    explanation:
      takeaway: A mean change is significant at the 0.05 level when its 95% confidence interval excludes zero.
      reasoning: |
        A confidence interval gives the range of true effects that are reasonably compatible with the sample. For a before-and-after difference, the value that represents no effect is zero.

        ![](fig:intervals)

        The interval for GFR runs from −16 to −4 mL/min. Every value in it is a decrease, so the change is significant. The interval for systolic pressure runs from −9 to +1 mmHg and includes zero, so the study cannot rule out no change. That does not prove that the drug has no effect on pressure; a larger sample might detect one.
      wrong:
        A: Both means fell, but the interval for systolic pressure includes zero.
        B: The interval for GFR lies wholly below zero. A wide interval can still exclude no change.
        C: The pressure interval is numerically narrower, but what matters is whether it contains zero.
      skill: Judge an effect by where its interval lies relative to zero, not by the means alone.
      evidence:
      - Table 1
