format: 1
section: BioBiochem
figures:
  synapse:
    caption: A miniature potential tests steps 3 and 4. An evoked potential needs steps 1 and 2 as well.
    alt: An impulse reaches a nerve terminal, calcium enters, vesicles release acetylcholine, and receptors on the muscle open.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
        <path d="M70 6V36C10 50 14 116 50 116H130C166 116 170 50 110 36V6" fill="@blueWash" stroke="@blue" stroke-width="1.5"/>
        <path d="M90 10L90 42M93 36L90 42L87 36" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="190" y="26" font-size="12">1 Impulse arrives</text>
        <path d="M184 70L134 76M140 79L134 76L140 72" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="190" y="72" font-size="12">2 Ca²⁺ enters</text>
        <circle cx="64" cy="76" r="15" fill="@greenWash" stroke="@green"/>
        <text x="64" y="80" text-anchor="middle" font-size="12">ACh</text>
        <circle cx="100" cy="98" r="15" fill="@greenWash" stroke="@green"/>
        <text x="100" y="102" text-anchor="middle" font-size="12">ACh</text>
        <circle cx="84" cy="128" r="2" fill="@ink"/>
        <circle cx="100" cy="124" r="2" fill="@ink"/>
        <circle cx="114" cy="134" r="2" fill="@ink"/>
        <circle cx="96" cy="140" r="2" fill="@ink"/>
        <circle cx="70" cy="138" r="2" fill="@ink"/>
        <text x="190" y="124" fill="@green" font-weight="600" font-size="12">3 Vesicles release ACh</text>
        <rect x="14" y="160" width="156" height="34" rx="4" fill="@redWash" stroke="@red"/>
        <text x="92" y="181" text-anchor="middle" font-size="12">Muscle fiber</text>
        <rect x="50" y="150" width="14" height="16" rx="4" fill="@violetWash" stroke="@violet"/>
        <rect x="84" y="150" width="14" height="16" rx="4" fill="@violetWash" stroke="@violet"/>
        <rect x="118" y="150" width="14" height="16" rx="4" fill="@violetWash" stroke="@violet"/>
        <text x="190" y="166" font-size="12">4 Receptors open</text>
      </svg>
  quanta:
    caption: Evoked size ÷ miniature size counts the vesicles released.
    alt: Control releases 50 vesicles, toxin X releases 5, and toxin Y releases 50.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 140">
        <text x="60" y="27" text-anchor="end" font-size="12">Control</text>
        <rect x="68" y="10" width="140" height="24" rx="4" fill="@grayWash" stroke="@muted"/>
        <text x="216" y="27" font-size="12">40 ÷ 0.8 = 50</text>
        <text x="60" y="61" text-anchor="end" font-size="12">Toxin X</text>
        <rect x="68" y="44" width="14" height="24" rx="4" fill="@orangeWash" stroke="@orange"/>
        <text x="90" y="61" font-size="12">4 ÷ 0.8 = 5</text>
        <text x="60" y="95" text-anchor="end" font-size="12">Toxin Y</text>
        <rect x="68" y="78" width="140" height="24" rx="4" fill="@blueWash" stroke="@blue"/>
        <text x="216" y="95" font-size="12">10 ÷ 0.2 = 50</text>
        <text x="170" y="128" text-anchor="middle" font-weight="600" font-size="12">Vesicles per nerve impulse</text>
      </svg>
  epp:
    caption: Slowing acetylcholine breakdown makes a weak end-plate potential larger and longer.
    alt: With toxin Y the potential peaks at 10 millivolts, below a 15 millivolt threshold. With an esterase inhibitor added, an illustrative trace crosses threshold.
    vegaLite:
      encoding:
        x: { field: x, type: quantitative, title: Time (ms), scale: { domain: [ 0, 12 ], nice: false, zero: false } }
        y: { field: v, type: quantitative, title: Depolarization (mV), scale: { domain: [ 0, 25 ], nice: false, zero: false } }
      layer:
      - data: { sequence: { start: 0, stop: 12.06, step: 0.12, as: x } }
        transform:
        - { calculate: '15', as: v }
        mark: { type: line, color: '@muted', clip: true, strokeDash: [ 5, 4 ] }
      - data: { sequence: { start: 0, stop: 12.06, step: 0.12, as: x } }
        transform:
        - { calculate: 10*datum.x*exp(1-datum.x), as: v }
        mark: { type: line, color: '@orange', clip: true }
      - data: { sequence: { start: 0, stop: 12.06, step: 0.12, as: x } }
        transform:
        - { calculate: 19*datum.x/2*exp(1-datum.x/2), as: v }
        mark: { type: line, color: '@green', clip: true }
      - { data: { values: [ { x: 10, v: 16.5 } ] }, mark: { type: text, text: Threshold, color: '@muted', fontSize: 12 } }
      - { data: { values: [ { x: 4.2, v: 5.5 } ] }, mark: { type: text, text: Y alone, color: '@orange', fontSize: 12 } }
      - { data: { values: [ { x: 4, v: 21.5 } ] }, mark: { type: text, text: Y + esterase inhibitor, color: '@green', fontSize: 12 } }
  troponin:
    caption: Ca²⁺ binds troponin, which pulls tropomyosin away from the myosin-binding sites on actin.
    alt: At rest tropomyosin covers the binding sites on actin. With calcium bound to troponin it shifts and a myosin head attaches.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
        <text x="8" y="16" font-weight="600" font-size="12">Rest: sites covered</text>
        <circle cx="24" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="24" cy="58" r="3" fill="@ink"/>
        <circle cx="50" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="50" cy="58" r="3" fill="@ink"/>
        <circle cx="76" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="76" cy="58" r="3" fill="@ink"/>
        <circle cx="102" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="102" cy="58" r="3" fill="@ink"/>
        <circle cx="128" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="128" cy="58" r="3" fill="@ink"/>
        <circle cx="154" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="154" cy="58" r="3" fill="@ink"/>
        <circle cx="180" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="180" cy="58" r="3" fill="@ink"/>
        <circle cx="206" cy="52" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="206" cy="58" r="3" fill="@ink"/>
        <path d="M10 58H222" fill="none" stroke="@orange" stroke-width="7"/>
        <circle cx="154" cy="48" r="9" fill="@greenWash" stroke="@green"/>
        <text x="8" y="98" font-weight="600" font-size="12">Active: sites open</text>
        <circle cx="24" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="24" cy="140" r="3" fill="@ink"/>
        <circle cx="50" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="50" cy="140" r="3" fill="@ink"/>
        <circle cx="76" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="76" cy="140" r="3" fill="@ink"/>
        <circle cx="102" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="102" cy="140" r="3" fill="@ink"/>
        <circle cx="128" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="128" cy="140" r="3" fill="@ink"/>
        <circle cx="154" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="154" cy="140" r="3" fill="@ink"/>
        <circle cx="180" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="180" cy="140" r="3" fill="@ink"/>
        <circle cx="206" cy="134" r="13" fill="@blueWash" stroke="@blue"/>
        <circle cx="206" cy="140" r="3" fill="@ink"/>
        <path d="M10 125H222" fill="none" stroke="@orange" stroke-width="7"/>
        <circle cx="154" cy="115" r="9" fill="@greenWash" stroke="@green"/>
        <text x="236" y="44" fill="@blue" font-size="12">Actin</text>
        <text x="236" y="64" fill="@orange" font-size="12">Tropomyosin</text>
        <text x="168" y="108" fill="@green" font-size="12">Troponin + Ca²⁺</text>
        <circle cx="102" cy="156" r="11" fill="@violetWash" stroke="@violet"/>
        <path d="M96 166L76 188H220" fill="none" stroke="@violet" stroke-width="4"/>
        <text x="236" y="190" fill="@violet" font-size="12">Myosin</text>
      </svg>
passages:
- id: bb-neuromuscular-toxins
  body: |
    At the vertebrate neuromuscular junction, an action potential in a motor neuron causes many synaptic vesicles to release acetylcholine (ACh) almost simultaneously. ACh opens cation channels in the muscle membrane, producing a depolarization called the end-plate potential (EPP). If the EPP reaches threshold, the fiber fires its own action potential and contracts.

    Even when the neuron is silent, single vesicles occasionally fuse with the terminal membrane. Each produces a miniature end-plate potential (mEPP). Because vesicles contain similar amounts of transmitter, an EPP can be treated as the sum of many simultaneous mEPPs. Comparing the two signals helps to locate the site at which a drug or disease interferes with transmission.

    Researchers purified two paralytic peptides, toxins X and Y, from the venom of a marine snail. They applied each toxin to an isolated frog nerve–muscle preparation and recorded from muscle fibers with an intracellular electrode placed near the end plate. During these recordings, a separate agent selectively blocked the muscle’s voltage-gated Na⁺ channels so that EPPs could be measured without triggering contraction. The researchers also delivered a fixed pulse of ACh directly to the end plate through a micropipette. Mean responses are shown in Table 1.

    | Condition | EPP (mV) | mEPP (mV) | ACh pulse (mV) |
    | --- | --: | --: | --: |
    | Control | 40 | 0.8 | 20 |
    | Toxin X | 4 | 0.8 | 20 |
    | Toxin Y | 10 | 0.2 | 5 |

    **Table 1** Amplitudes of depolarization at the end plate

    Neither toxin altered the resting potential of the muscle or the action potential recorded at the nerve terminal. The effects of both toxins reversed rapidly on washing. In preparations without the Na⁺ channel blocker, a depolarization of about 15 mV was required to produce a muscle action potential.
  questions:
  - id: bb-neuromuscular-toxins-1
    topic: 3A
    skill: 2
    stem: After prolonged exposure to a third toxin, an active preparation has the same EPP and mEPP as with toxin Y but the same response to the ACh pulse as with toxin X. The third toxin most likely blocks which of the following?
    choices:
      A: Ligand-gated cation channels in the muscle membrane
      B: Transporters that load ACh into synaptic vesicles
      C: Voltage-gated Na⁺ channels along the motor axon
      D: Voltage-gated Ca²⁺ channels in the nerve terminal
    answer: B
    explanation:
      takeaway: A small miniature potential with a normal response to applied transmitter means that each vesicle holds less transmitter.
      reasoning: |
        From Table 1, the third toxin gives an EPP of 10 mV, an mEPP of 0.2 mV, and a pulse response of 20 mV. The mEPP, which is the response to one vesicle, is a quarter of normal. Either each vesicle contains less ACh or the muscle is less sensitive to it.

        ![](fig:synapse)

        The pulse bypasses the nerve and tests the muscle alone. Its normal size shows that the receptors work, so the vesicles must be underfilled. This also accounts for the whole fall in the EPP, which is likewise a quarter of its control value.
      wrong:
        A: Blocking the receptors would also reduce the response to the ACh pulse.
        C: Blocking conduction would abolish the EPP and leave spontaneous mEPPs at their normal size.
        D: Less Ca²⁺ entry releases fewer vesicles but leaves the response to each one unchanged, as with toxin X.
      skill: Work out which steps each measurement depends on, and find the step that only the abnormal ones share.
      evidence:
      - Table 1
      - delivered a fixed pulse of ACh directly to the end plate
  - id: bb-neuromuscular-toxins-2
    topic: 3A
    skill: 2
    stem: 'Compared with the control, the number of vesicles released per nerve impulse in the presence of toxin Y is:'
    choices:
      A: about the same.
      B: about one-tenth as large.
      C: about one-fourth as large.
      D: about four times as large.
    answer: A
    explanation:
      takeaway: The number of vesicles released equals the evoked potential divided by the potential from one vesicle.
      reasoning: |
        An mEPP is the response to one vesicle, and the passage treats an EPP as the sum of many such responses. The number of vesicles is therefore EPP ÷ mEPP, with both measured under the same condition.

        ![](fig:quanta)

        For the control, 40 mV ÷ 0.8 mV = 50 vesicles. With toxin Y, 10 mV ÷ 0.2 mV = 50 vesicles. Release is unchanged; each vesicle simply has one-quarter of its usual effect. The response to applied ACh also falls to one-quarter, confirming that Y acts on the muscle side of the synapse.
      wrong:
        B: This is the result for toxin X, with which an impulse releases only 5 vesicles.
        C: This compares EPPs alone and ignores the smaller effect of each vesicle.
        D: This divides the control EPP by the toxin Y mEPP, mixing two conditions.
      skill: Derive a quantity that was not measured from two that were.
      evidence:
      - an EPP can be treated as the sum of many simultaneous mEPPs
      - Table 1
  - id: bb-neuromuscular-toxins-3
    topic: 3A
    skill: 2
    stem: 'In a preparation exposed only to toxin Y, nerve-evoked contraction would most likely be restored by a drug that inhibits:'
    choices:
      A: hydrolysis of ACh in the synaptic cleft.
      B: reuptake of choline by the nerve terminal.
      C: entry of Ca²⁺ into the nerve terminal.
      D: return of Ca²⁺ to the sarcoplasmic reticulum.
    answer: A
    explanation:
      takeaway: Inhibiting acetylcholinesterase can overcome a partial receptor block by keeping more acetylcholine in the cleft for longer.
      reasoning: |
        Toxin Y reduces the muscle’s response to ACh, so the EPP reaches only 10 mV. That falls short of the 15 mV needed for an action potential, and the fiber does not contract. Because some receptors still respond, a stronger signal could close the gap.

        ![](fig:epp)

        Acetylcholinesterase normally destroys ACh within about a millisecond, some of it before it ever binds. Inhibiting the enzyme lets each molecule survive to activate the available receptors repeatedly. The EPP grows larger and longer and can reach threshold. The same strategy is used to treat myasthenia gravis.
      wrong:
        B: Choline is recycled to make ACh. Blocking its uptake depletes transmitter rather than prolonging its action.
        C: Calcium triggers vesicle fusion, so less entry would shrink the EPP further.
        D: This prolongs a contraction once it starts, but the EPP would still be too small to trigger one.
      skill: Identify the shortfall, then choose the intervention that pushes in the opposite direction.
      evidence:
      - Table 1
      - a depolarization of about 15 mV was required
  - id: bb-neuromuscular-toxins-4
    topic: 3B
    skill: 1
    stem: 'The nerve is stimulated once in a preparation exposed only to toxin X. Just afterward, most of the cross-bridge attachment sites on the fiber’s actin are in direct contact with:'
    choices:
      A: myosin.
      B: troponin.
      C: tropomyosin.
      D: calmodulin.
    answer: C
    explanation:
      takeaway: Until Ca²⁺ is released in a skeletal muscle fiber, tropomyosin covers the sites on actin to which myosin binds.
      reasoning: |
        With toxin X, the EPP is 4 mV, well short of the 15 mV needed for a muscle action potential. No signal travels down the T tubules, the sarcoplasmic reticulum releases no Ca²⁺, and the thin filaments stay in their resting state.

        ![](fig:troponin)

        At rest, long strands of tropomyosin lie along the actin filament and cover its myosin-binding sites. Troponin sits at intervals on these strands and acts as the Ca²⁺ sensor. Only when it binds Ca²⁺ does tropomyosin shift aside and let cross-bridges form.
      wrong:
        A: Myosin would bind if the fiber fired, but a 4 mV EPP is below threshold.
        B: Troponin senses Ca²⁺ and controls the position of tropomyosin, which is the strand that covers the sites.
        D: Calmodulin is the Ca²⁺ sensor for contraction in smooth muscle. It does not cover sites on actin.
      skill: Decide whether the fiber reaches threshold, then recall the matching state of the thin filament.
      evidence:
      - Table 1
      - a depolarization of about 15 mV was required
