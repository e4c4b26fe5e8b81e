format: 1
section: BioBiochem

figures:
  breath:
    caption: The chamber takes its volume out of the useful part of every breath.
    alt: Two 500 milliliter breaths. In trial 1, 150 is dead space and 350 reaches the alveoli. In trial 4, the chamber takes another 70 and 280 reaches the alveoli.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <text x="10" y="14" text-anchor="start" font-size="12">Trial 1 (mL)</text>
        <rect x="10" y="22" width="96" height="32" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="58" y="42" text-anchor="middle" font-size="12">150</text>
        <rect x="106" y="22" width="224" height="32" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="218" y="42" text-anchor="middle" font-size="12">350</text>
        <text x="10" y="80" text-anchor="start" font-size="12">Trial 4 (mL)</text>
        <rect x="10" y="88" width="96" height="32" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="58" y="108" text-anchor="middle" font-size="12">150</text>
        <rect x="106" y="88" width="45" height="32" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="128.5" y="108" text-anchor="middle" font-size="12">70</text>
        <rect x="151" y="88" width="179" height="32" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="240.5" y="108" text-anchor="middle" font-size="12">280</text>
        <text x="52" y="138" text-anchor="middle" font-size="12">Airways</text>
        <text x="128" y="138" text-anchor="middle" font-size="12" fill="@orange">Chamber</text>
        <text x="245" y="138" text-anchor="middle" font-size="12" fill="@blue">Fresh air to alveoli</text>
      </svg>
  acid:
    caption: At a given bicarbonate level, lowering PCO₂ raises pH. Excreting bicarbonate brings pH back down.
    alt: Blood pH falls as PCO2 rises. The curve for 21 millimolar bicarbonate lies below the curve for 24 millimolar.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Arterial PCO₂ (mmHg)
          scale:
            domain: [28, 52]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: pH
          scale:
            domain: [7.2, 7.6]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 28, stop: 52.12, step: 0.24, as: x}
        transform:
        - {calculate: 6.1+log(24/(0.03*datum.x))/LN10, as: y}
        mark: {type: line, color: '@blue', clip: true}
      - data:
          values:
          - {x: 44, y: 7.47}
        mark: {type: text, text: 24 mM bicarbonate, color: '@blue', fontSize: 12}
      - data:
          sequence: {start: 28, stop: 52.12, step: 0.24, as: x}
        transform:
        - {calculate: 6.1+log(21/(0.03*datum.x))/LN10, as: y}
        mark: {type: line, color: '@orange', clip: true}
      - data:
          values:
          - {x: 36, y: 7.28}
        mark: {type: text, text: 21 mM bicarbonate, color: '@orange', fontSize: 12}
      - data:
          values:
          - {x: 40, y: 7.401}
          - {x: 35, y: 7.459}
        mark: {type: point, filled: true, size: 70, opacity: 1, color: '@blue'}
  pleura:
    caption: Pleural pressure stays below atmospheric pressure throughout a quiet breath.
    alt: Pleural pressure falls from minus 5 to minus 8 centimeters of water during inspiration and returns to minus 5 during expiration.
    vegaLite:
      encoding:
        x:
          field: x
          type: quantitative
          title: Time (s)
          scale:
            domain: [0, 4]
            nice: false
            zero: false
        y:
          field: y
          type: quantitative
          title: Pleural pressure (cm H₂O)
          scale:
            domain: [-10, 0]
            nice: false
            zero: false
      layer:
      - data:
          sequence: {start: 0, stop: 4.02, step: 0.04, as: x}
        transform:
        - {calculate: 'datum.x<=2.001 ? -6.5+1.5*cos(PI*datum.x/2) : null', as: y}
        mark: {type: line, color: '@blue', clip: true}
      - data:
          values:
          - {x: 1, y: -3.6}
        mark: {type: text, text: Inspiration, color: '@blue', fontSize: 12}
      - data:
          sequence: {start: 0, stop: 4.02, step: 0.04, as: x}
        transform:
        - {calculate: 'datum.x>=1.999 ? -6.5+1.5*cos(PI*datum.x/2) : null', as: y}
        mark: {type: line, color: '@orange', clip: true}
      - data:
          values:
          - {x: 3, y: -3.6}
        mark: {type: text, text: Expiration, color: '@orange', fontSize: 12}
  shift:
    caption: In the lungs, the exchange that occurred in the tissues runs backward.
    alt: Bicarbonate enters a red cell as chloride leaves. Inside, bicarbonate and a proton form water and carbon dioxide, which diffuses to the alveolus.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
        <rect x="85" y="24" width="165" height="116" rx="40" fill="@redWash" stroke="@red"/>
        <text x="36" y="16" text-anchor="middle" font-size="12">Plasma</text>
        <text x="168" y="16" text-anchor="middle" font-size="12">Red cell</text>
        <text x="300" y="16" text-anchor="middle" font-size="12">Alveolus</text>
        <text x="4" y="62" text-anchor="start" font-size="12" fill="@blue">HCO₃⁻</text>
        <path d="M52 58L112 58M106 55L112 58L106 61" fill="none" stroke="@blue" stroke-width="2"/>
        <text x="170" y="62" text-anchor="middle" font-size="12">HCO₃⁻ + H⁺</text>
        <path d="M180 70L180 96M183 90L180 96L177 90" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="190" y="114" text-anchor="middle" font-size="12">H₂O + CO₂</text>
        <path d="M112 104L52 104M58 107L52 104L58 101" fill="none" stroke="@green" stroke-width="2"/>
        <text x="22" y="108" text-anchor="start" font-size="12" fill="@green">Cl⁻</text>
        <circle cx="303" cy="104" r="28" fill="@grayWash" stroke="@muted"/>
        <text x="303" y="108" text-anchor="middle" font-size="12">CO₂</text>
        <path d="M228 108L272 106M266 103L272 106L266 110" fill="none" stroke="@ink" stroke-width="2"/>
      </svg>
  order:
    caption: When the order varies, no trial is always early or always late.
    alt: Four example animals receive the four trials in different orders as time under anesthesia increases.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170">
        <text x="6" y="25" text-anchor="start" font-size="12">Sheep 1</text>
        <rect x="68" y="8" width="62" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="99" y="25" text-anchor="middle" font-size="12">Trial 3</text>
        <rect x="134" y="8" width="62" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="165" y="25" text-anchor="middle" font-size="12">Trial 1</text>
        <rect x="200" y="8" width="62" height="26" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="231" y="25" text-anchor="middle" font-size="12">Trial 4</text>
        <rect x="266" y="8" width="62" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="297" y="25" text-anchor="middle" font-size="12">Trial 2</text>
        <text x="6" y="57" text-anchor="start" font-size="12">Sheep 2</text>
        <rect x="68" y="40" width="62" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="99" y="57" text-anchor="middle" font-size="12">Trial 2</text>
        <rect x="134" y="40" width="62" height="26" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="165" y="57" text-anchor="middle" font-size="12">Trial 4</text>
        <rect x="200" y="40" width="62" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="231" y="57" text-anchor="middle" font-size="12">Trial 3</text>
        <rect x="266" y="40" width="62" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="297" y="57" text-anchor="middle" font-size="12">Trial 1</text>
        <text x="6" y="89" text-anchor="start" font-size="12">Sheep 3</text>
        <rect x="68" y="72" width="62" height="26" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="99" y="89" text-anchor="middle" font-size="12">Trial 4</text>
        <rect x="134" y="72" width="62" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="165" y="89" text-anchor="middle" font-size="12">Trial 2</text>
        <rect x="200" y="72" width="62" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="231" y="89" text-anchor="middle" font-size="12">Trial 1</text>
        <rect x="266" y="72" width="62" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="297" y="89" text-anchor="middle" font-size="12">Trial 3</text>
        <text x="6" y="121" text-anchor="start" font-size="12">Sheep 4</text>
        <rect x="68" y="104" width="62" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="99" y="121" text-anchor="middle" font-size="12">Trial 1</text>
        <rect x="134" y="104" width="62" height="26" rx="4" fill="@greenWash" stroke="@green"/>
        <text x="165" y="121" text-anchor="middle" font-size="12">Trial 3</text>
        <rect x="200" y="104" width="62" height="26" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="231" y="121" text-anchor="middle" font-size="12">Trial 2</text>
        <rect x="266" y="104" width="62" height="26" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="297" y="121" text-anchor="middle" font-size="12">Trial 4</text>
        <path d="M68 144L328 144M322 141L328 144L322 147" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="198" y="163" text-anchor="middle" font-size="12">Time under anesthesia</text>
      </svg>

passages:
- id: bb-dead-space
  body: |
    Not all of the air in a breath takes part in gas exchange. The last portion inhaled remains in the trachea, bronchi, and other conducting passages, whose combined volume is called the dead space. Alveolar ventilation is the volume of fresh air that reaches the gas-exchanging surface each minute. It equals the breathing rate multiplied by the difference between the tidal volume and the dead space.

    At steady state, the lungs remove CO₂ as quickly as the tissues produce it. As long as production is constant, the partial pressure of CO₂ in arterial blood (PCO₂) is inversely proportional to alveolar ventilation. A conscious animal adjusts its breathing to hold PCO₂ nearly constant, which makes the relationship difficult to observe directly.

    Researchers evaluating a ventilator for veterinary surgery studied eight anesthetized sheep of similar size. The animals received a muscle relaxant so that the machine alone determined the rate and depth of breathing. The dead space, including the standard airway connector, was 150 mL and did not vary appreciably with tidal volume. Body temperature was kept constant, and the inspired gas contained enough oxygen to saturate arterial hemoglobin in every trial.

    Each sheep underwent four trials, in an order chosen at random for that animal. Trials 1 through 3 used different combinations of tidal volume and rate. In trial 4, a humidifying chamber was inserted next to the airway connector, so that gas passed through it during both inspiration and expiration. Arterial blood was sampled after PCO₂ had stabilized (Table 1).

    | Trial | Tidal volume (mL) | Breaths per minute | PCO₂ (mmHg) |
    | --- | --: | --: | --: |
    | 1 | 500 | 12 | 40 |
    | 2 | 300 | 20 | 56 |
    | 3 | 750 | 8 | 35 |
    | 4 | 500 | 12 | 50 |

    **Table 1** Ventilator settings and mean arterial PCO₂

    After the last trial, the drugs were withdrawn. All of the animals resumed quiet, spontaneous breathing and recovered without complications.
  questions:
  - id: bb-dead-space-1
    topic: 3B
    skill: 2
    stem: How much dead space did the humidifying chamber add?
    choices:
      A: 70 mL
      B: 100 mL
      C: 220 mL
      D: 280 mL
    answer: A
    explanation:
      takeaway: Added dead space reduces alveolar ventilation and raises arterial PCO₂, even when the rate and depth of breathing are unchanged.
      reasoning: |
        In trial 1, each breath delivers 500 mL − 150 mL = 350 mL of fresh air to the alveoli. Trial 4 uses the same rate, but PCO₂ rises from 40 to 50 mmHg. Because the two quantities are inversely proportional, the fresh air per breath must be 350 mL × 40/50 = 280 mL.

        ![](fig:breath)

        The ventilator still delivers 500 mL, so the missing volume remains in the chamber. The added dead space is 350 mL − 280 mL = 70 mL exactly.
      wrong:
        B: This scales the whole tidal volume by 40/50. Only the alveolar portion determines PCO₂.
        C: This is the total dead space in trial 4, including the original 150 mL.
        D: This is the fresh air that reaches the alveoli with each breath in trial 4.
      skill: Work backward through an inverse proportion to an unmeasured volume.
      evidence:
      - Table 1
      - is inversely proportional to alveolar ventilation
  - id: bb-dead-space-2
    topic: 3B
    skill: 2
    stem: 'A sheep is switched from the settings of trial 1 to those of trial 3 and kept there for two days. Its arterial pH will first:'
    choices:
      A: rise, and its kidneys will then retain more bicarbonate.
      B: rise, and its kidneys will then retain less bicarbonate.
      C: fall, and its kidneys will then retain more bicarbonate.
      D: fall, and its kidneys will then retain less bicarbonate.
    answer: B
    explanation:
      takeaway: The kidneys compensate for a respiratory disturbance by moving bicarbonate in the same direction as PCO₂.
      reasoning: |
        Slow, deep breaths waste a smaller share of each breath in the dead space, so trial 3 lowers PCO₂ from 40 to 35 mmHg. Carbon dioxide is in equilibrium with carbonic acid. Removing it consumes hydrogen ions and raises the pH, producing a mild respiratory alkalosis.

        ![](fig:acid)

        Blood pH depends on the ratio of bicarbonate to dissolved CO₂. Over the next few days, the kidneys secrete less acid and reabsorb less bicarbonate. As plasma bicarbonate falls, the ratio and the pH return toward normal.
      wrong:
        A: The pH does rise, but keeping more base would push it higher still.
        C: This is the response to trial 2. Trial 3 has fewer breaths but a lower PCO₂.
        D: Losing CO₂ removes acid, so the pH rises.
      skill: Start from the measured gas rather than the breathing rate, then oppose the change.
      evidence:
      - Table 1
  - id: bb-dead-space-3
    topic: 3B
    skill: 1
    stem: After the sheep recover, which changes occur during each quiet expiration?
    choices:
      A: The diaphragm contracts, and pleural pressure becomes less negative.
      B: The diaphragm contracts, and pleural pressure becomes more negative.
      C: The diaphragm relaxes, and pleural pressure becomes less negative.
      D: The diaphragm relaxes, and pleural pressure becomes more negative.
    answer: C
    explanation:
      takeaway: 'Quiet expiration is passive: the diaphragm relaxes and the stretched lungs recoil.'
      reasoning: |
        During spontaneous inspiration, the diaphragm contracts and enlarges the chest. Pressure in the pleural space falls further below atmospheric pressure, and the lungs are stretched open. That stretch stores energy in elastic fibers and in the liquid surface lining the alveoli.

        ![](fig:pleura)

        When the diaphragm relaxes, the chest becomes smaller and pleural pressure returns toward its resting value, which is still slightly negative. The recoil of the lungs raises alveolar pressure above atmospheric pressure, and air flows out with no need for muscular effort.
      wrong:
        A: Contraction flattens the diaphragm and enlarges the chest. It does not push air out.
        B: These changes expand the lungs and produce inspiration.
        D: A more negative pleural pressure would hold the lungs at a larger volume.
      skill: Link the state of a muscle to volume, and volume to pressure.
      evidence:
      - resumed quiet, spontaneous breathing
  - id: bb-dead-space-4
    topic: 3B
    skill: 1
    stem: As blood unloads CO₂ in the pulmonary capillaries, which net movements occur across the red cell membrane?
    choices:
      A: Bicarbonate leaves, and chloride enters.
      B: Bicarbonate enters, and chloride leaves.
      C: Bicarbonate and chloride both leave.
      D: Bicarbonate and chloride both enter.
    answer: B
    explanation:
      takeaway: 'The chloride shift reverses in the lungs: bicarbonate enters red cells to become CO₂, and chloride leaves.'
      reasoning: |
        Most CO₂ travels from the tissues as bicarbonate dissolved in plasma. To be exhaled, it must be turned back into a gas, and most of the carbonic anhydrase that speeds this reaction is inside red cells. As CO₂ diffuses into the alveoli, the enzyme consumes the bicarbonate within those cells.

        ![](fig:shift)

        More bicarbonate then moves in from the plasma, down its gradient. The carrier is an antiporter that sends one chloride ion out for each bicarbonate ion admitted, so the exchange moves no net charge across the membrane.
      wrong:
        A: This is the exchange in the tissues, where red cells are making bicarbonate from CO₂.
        C: Bicarbonate cannot be exhaled. It must enter the cell to be converted rapidly to CO₂.
        D: Bicarbonate does enter, but its carrier exchanges one anion for another.
      skill: Let the removal of a product set the direction of each linked step.
      evidence:
      - the lungs remove CO₂ as quickly as the tissues produce it
  - id: bb-dead-space-5
    topic: 3B
    skill: 3
    stem: 'The way in which the order of the trials was chosen mainly guards against bias from:'
    choices:
      A: expectations of the person analyzing the blood.
      B: a constant offset in the blood gas analyzer.
      C: differences in lung size among the animals.
      D: changes in metabolism during anesthesia.
    answer: D
    explanation:
      takeaway: Randomizing the order of repeated treatments keeps the effects of time from being mistaken for effects of treatment.
      reasoning: |
        Arterial PCO₂ depends on CO₂ production as well as ventilation. If metabolism slowed gradually under anesthesia, later samples would have a lower PCO₂ whatever the settings. Running the trials in the same order for every sheep would make that drift look like a difference between the settings.

        ![](fig:order)

        With a separate random order for each animal, every trial is equally likely to come early or late. Drift still adds some scatter to the measurements, but it no longer favors one setting over another in the group means.
      wrong:
        A: This calls for blinding. A random order does not hide which trial a sample came from.
        B: This calls for calibration. It would affect every trial equally in any order.
        C: This is controlled by giving every animal all four trials, in whatever order.
      skill: Match a design feature to the particular source of bias that it removes.
      evidence:
      - in an order chosen at random for that animal
