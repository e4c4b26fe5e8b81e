format: 1
section: BioBiochem

figures:
  synthesis:
    caption: Figure 1 Glycogen synthesis in isolated muscle (mean ± standard error)
    alt: Rates without and with insulin are 10 and 50 in the wild type, 13 and 52 in line S, and 7 and 13 in line R. Standard errors are 4 or less.
    vegaLite:
      width: 270
      data:
        values:
        - {mice: Wild type, condition: No insulin, rate: 10, low: 9, high: 11}
        - {mice: Wild type, condition: With insulin, rate: 50, low: 46, high: 54}
        - {mice: Line S, condition: No insulin, rate: 13, low: 11, high: 15}
        - {mice: Line S, condition: With insulin, rate: 52, low: 48, high: 56}
        - {mice: Line R, condition: No insulin, rate: 7, low: 6, high: 8}
        - {mice: Line R, condition: With insulin, rate: 13, low: 11, high: 15}
      encoding:
        x:
          field: mice
          type: nominal
          sort: null
          title: null
          axis: {labelAngle: 0}
        xOffset: {field: condition}
      layer:
      - mark: bar
        encoding:
          y: {field: rate, type: quantitative, title: Glucose stored (nmol/g per min)}
          color:
            field: condition
            scale:
              range: ['@blue', '@orange']
            legend: {title: null, orient: top}
      - mark: {type: rule, color: '@ink', strokeWidth: 2}
        encoding:
          y: {field: low, type: quantitative}
          y2: {field: high}
  gain:
    caption: Removing control by phosphorylation (line S) costs almost nothing. Removing control by G6P (line R) costs most of the response.
    alt: Insulin raises synthesis by 40 units in the wild type, 39 in line S and 6 in line R.
    vegaLite:
      width: 235
      height: 102
      data:
        values:
        - {name: Wild type, value: 40}
        - {name: Line S, value: 39}
        - {name: Line R, value: 6}
      mark: {type: bar, color: '@blue'}
      encoding:
        y: {field: name, type: nominal, sort: null, title: null}
        x:
          field: value
          type: quantitative
          title: Rise with insulin (nmol/g per min)
          axis: {tickMinStep: 1, format: d}
  ledger:
    caption: Three high-energy bonds are spent and four are recovered.
    alt: Hexokinase, activation with UTP and phosphofructokinase each cost one ATP equivalent. Phosphorylase costs none, and the payoff phase yields four.
    vegaLite:
      width: 235
      height: 170
      data:
        values:
        - {name: Hexokinase, value: -1}
        - {name: UTP activation, value: -1}
        - {name: Phosphorylase, value: 0}
        - {name: PFK-1, value: -1}
        - {name: Payoff phase, value: 4}
      mark: {type: bar, color: '@blue'}
      encoding:
        y: {field: name, type: nominal, sort: null, title: null}
        x:
          field: value
          type: quantitative
          title: ATP equivalents gained
          axis: {tickMinStep: 1, format: d}
  focus:
    caption: Removing negative phosphate groups raises the pH at which a protein has no net charge.
    alt: A focusing gel runs from low pH at the anode to high pH at the cathode. The dephosphorylated protein lies closer to the cathode than the phosphorylated protein.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 130">
        <rect x="20" y="42" width="300" height="40" rx="4" fill="@grayWash" stroke="@muted"/>
        <path d="M115 44V80" fill="none" stroke="@orange" stroke-width="7"/>
        <path d="M225 44V80" fill="none" stroke="@blue" stroke-width="7"/>
        <path d="M128 62L212 62M206 59L212 62L206 65" fill="none" stroke="@ink" stroke-width="1.5"/>
        <text x="105" y="32" text-anchor="middle" font-size="12" fill="@orange">Phosphorylated</text>
        <text x="235" y="32" text-anchor="middle" font-size="12" fill="@blue">Dephosphorylated</text>
        <text x="20" y="100" text-anchor="start" font-size="12">Low pH</text>
        <text x="20" y="118" text-anchor="start" font-size="12">Anode (+)</text>
        <text x="320" y="100" text-anchor="end" font-size="12">High pH</text>
        <text x="320" y="118" text-anchor="end" font-size="12">Cathode (−)</text>
      </svg>
  signals:
    caption: Muscle phosphorylase answers to contraction, energy shortage, and epinephrine.
    alt: Calcium and epinephrine activate phosphorylase kinase, which activates phosphorylase. AMP activates phosphorylase directly.
    dot: |
      digraph {
        nodesep=0.35; ranksep=0.32
        c [label="Ca²⁺" fillcolor="@orangeWash"]; e [label="Epinephrine,\nthrough cAMP" fillcolor="@orangeWash"]; k [label="Phosphorylase\nkinase"]; a [label="AMP" fillcolor="@orangeWash"]; p [label="Glycogen phosphorylase" fillcolor="@greenWash"]
        c -> k; e -> k; k -> p; a -> p
      }

passages:
- id: bb-glycogen-control
  body: |
    After a meal, skeletal muscle removes much of the glucose from the blood and stores it as glycogen. Glucose entering a fiber is phosphorylated by hexokinase, isomerized to glucose 1-phosphate, and activated by reaction with UTP. Glycogen synthase then transfers the glucose unit from UDP-glucose to a growing chain. During exercise, glycogen phosphorylase uses inorganic phosphate to release the stored units as glucose 1-phosphate.

    Insulin can stimulate glycogen synthase in two ways. First, it inactivates a kinase that phosphorylates the synthase on several serine residues. Phosphatases then remove these inhibitory phosphates. Second, insulin increases glucose transport into the fiber, raising the concentration of glucose 6-phosphate (G6P). This metabolite binds an arginine-rich pocket on the synthase and activates the enzyme allosterically. Because the two changes normally occur together, their relative importance is difficult to judge.

    Researchers addressed the problem with two lines of genetically altered mice. In line S, the serines targeted by the kinase were replaced with alanines; the purified enzyme still responded normally to G6P. In line R, one arginine in the pocket was replaced with alanine; this enzyme no longer responded to G6P but was still regulated normally by phosphorylation. Both lines produced the usual amount of synthase protein.

    Leg muscles were removed from fasted animals and incubated at rest with radiolabeled glucose, with or without insulin. After 40 minutes, glycogen was isolated and its radioactivity was used to calculate the rate of synthesis (Figure 1).

    ![](fig:synthesis)

    Insulin stimulated glucose transport and inactivated the kinase to the same extent in all three groups. Glycogen breakdown was negligible during the incubations.
  questions:
  - id: bb-glycogen-control-1
    topic: 1D
    skill: 4
    stem: According to Figure 1, which form of regulation must be intact for insulin to produce most of its effect on glycogen synthesis?
    choices:
      A: Either one, because each can replace the other
      B: Both control by G6P and control by the kinase
      C: Control by the kinase, but not control by G6P
      D: Control by G6P, but not control by the kinase
    answer: D
    explanation:
      takeaway: A mechanism is necessary for a response if removing that mechanism alone removes the response.
      reasoning: |
        Compare the rise caused by insulin in each group. The wild type gains about 50 − 10 = 40 units. Line S, whose synthase cannot be phosphorylated by the kinase, gains 52 − 13 = 39 units, a difference well within the error. Line R, whose synthase cannot sense G6P, gains only 13 − 7 = 6 units.

        ![](fig:gain)

        Glucose transport responded equally in all groups, so line R is not simply short of substrate. Under these conditions, allosteric activation is needed for most of the effect, and dephosphorylation is not.
      wrong:
        A: If each could replace the other, both lines would respond normally. Line R does not.
        B: If both were required, line S would also respond poorly. Its response is nearly normal.
        C: This reverses the lines. Line R keeps control by the kinase, yet loses most of the response.
      skill: Compare changes rather than final values, and keep track of what each line has lost.
      evidence:
      - Figure 1
      - this enzyme no longer responded to G6P
  - id: bb-glycogen-control-2
    topic: 1D
    skill: 2
    stem: A glucose molecule enters a muscle fiber, is stored in glycogen, and is later released by phosphorylase and converted to lactate. Counting UTP as equivalent to ATP, what is the net yield of the entire sequence?
    choices:
      A: 1 ATP
      B: 2 ATP
      C: 3 ATP
      D: 4 ATP
    answer: A
    explanation:
      takeaway: Passing through glycogen costs one extra ATP equivalent per glucose, but the cost is paid at rest.
      reasoning: |
        Storage uses one ATP at hexokinase and one UTP to form UDP-glucose. The UDP released is restored to UTP by one ATP, so storage costs two equivalents in all. Phosphorylase uses inorganic phosphate and costs nothing. Its product enters glycolysis after the hexokinase step, so only phosphofructokinase-1 requires another ATP.

        ![](fig:ledger)

        The payoff phase makes four ATP, and forming lactate makes none. The net yield is 4 − 1 − 1 − 1 = 1 ATP. During the exercise itself, the fiber gains three.
      wrong:
        B: This is the yield when glucose goes directly through glycolysis. It leaves out the UTP spent on storage.
        C: This is the yield starting from glycogen. It leaves out both costs of putting the glucose there.
        D: This is the gross output of glycolysis, before any investment is subtracted.
      skill: Keep one ledger across both the storage and the use of a fuel.
      evidence:
      - activated by reaction with UTP
      - uses inorganic phosphate to release the stored units
  - id: bb-glycogen-control-3
    topic: 1A
    skill: 2
    stem: 'Glycogen synthase from wild-type muscle is analyzed by isoelectric focusing. After insulin treatment, the enzyme will have a:'
    choices:
      A: lower isoelectric point and settle closer to the anode.
      B: lower isoelectric point and settle closer to the cathode.
      C: higher isoelectric point and settle closer to the anode.
      D: higher isoelectric point and settle closer to the cathode.
    answer: D
    explanation:
      takeaway: Phosphorylation lowers a protein’s isoelectric point, and dephosphorylation raises it.
      reasoning: |
        Insulin inactivates the kinase, so the synthase loses phosphate groups and the negative charges that they carry. At the pH where it used to be neutral, the protein is now positive. A higher pH is needed to remove enough protons to make it neutral again, so its isoelectric point has risen.

        ![](fig:focus)

        In isoelectric focusing, a protein moves through a pH gradient until it has no net charge. The more positive, dephosphorylated enzyme travels toward the negative cathode, which is at the basic end, and stops there at its new isoelectric point.
      wrong:
        A: This is the effect of adding phosphates, but insulin causes their removal from the synthase.
        B: Removing acidic groups raises the isoelectric point, and the low-pH end of the gel is at the anode.
        C: The isoelectric point does rise, but the high-pH end of the gel is at the cathode.
      skill: Go from the signal to the modification, then to charge and movement.
      evidence:
      - Phosphatases then remove these inhibitory phosphates
  - id: bb-glycogen-control-4
    topic: 1D
    skill: 1
    stem: |
      A rise in which of the following would directly signal a skeletal muscle fiber to break down its glycogen?

      I. Plasma glucagon

      II. Cytosolic AMP

      III. Cytosolic Ca²⁺
    choices:
      A: I and II only
      B: II and III only
      C: I and III only
      D: I, II, and III
    answer: B
    explanation:
      takeaway: Muscle glycogen serves the muscle itself, so its breakdown responds to contraction and energy need rather than to glucagon.
      reasoning: |
        The calcium that triggers contraction also binds the calmodulin subunit of phosphorylase kinase, which then activates glycogen phosphorylase. III is correct. When ATP is used rapidly, AMP accumulates and activates muscle phosphorylase allosterically, so II is correct as well.

        ![](fig:signals)

        Glucagon reports low blood glucose and mobilizes glycogen in the liver. Muscle lacks glucose 6-phosphatase, so it could not export the glucose, and it does not respond to the hormone. I is incorrect. The hormone that does mobilize muscle glycogen is epinephrine, which prepares the body for exertion.
      wrong:
        A: Glucagon acts on the liver, and this omits the calcium signal that links breakdown to contraction.
        C: Glucagon acts on the liver, and this omits AMP, an allosteric activator of muscle phosphorylase.
        D: Skeletal muscle has essentially no glucagon receptors and does not release glucose for other tissues.
      skill: Match the regulators of a pathway to its purpose in a particular tissue.
      evidence:
      - During exercise, glycogen phosphorylase
