format: 1
section: ChemPhys
figures:
  loading:
    caption: Figure 1 Tension in a fresh tendon and a ribose-treated tendon
    alt: Two straight lines start at the origin. At extensions of 2 and 4 millimeters, tension is 400 and 800 newtons in the fresh tendon and 600 and 1200 newtons in the treated tendon.
    vegaLite:
      data: {sequence: {start: 0, stop: 4.5, step: 1, as: x}}
      transform:
      - {calculate: 200*datum.x, as: Fresh}
      - {calculate: 300*datum.x, as: Treated}
      - {fold: [Fresh, Treated]}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Extension (mm), scale: {domain: [0, 4], nice: false}, axis: {values: [0, 1, 2, 3, 4], grid: true}}
        y: {field: value, type: quantitative, title: Tension (N), axis: {values: [0, 200, 400, 600, 800, 1000, 1200]}}
        color: {field: key, type: nominal, title: null}
        strokeDash: {field: key, type: nominal, title: null}
  area:
    caption: Equal stretches do not take equal work. The second 2 mm takes three times as much as the first.
    alt: Under a rising straight line, a triangle from 0 to 2 millimeters has an area of 0.4 joule and a trapezoid from 2 to 4 millimeters has an area of 1.2 joules.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13" text-anchor="middle">
      <path d="M55 165L180 100V165z" fill="@grayWash"/>
      <path d="M180 165V100L305 35V165z" fill="@blueWash"/>
      <path d="M55 25V165H325" fill="none" stroke="@ink" stroke-width="1"/>
      <path d="M55 165L305 35" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="145" y="152">0.4 J</text>
      <text x="243" y="130">1.2 J</text>
      <text x="48" y="104" text-anchor="end">400</text>
      <text x="48" y="40" text-anchor="end">800</text>
      <text x="55" y="181">0</text>
      <text x="180" y="181">2</text>
      <text x="305" y="181">4</text>
      <text x="180" y="199">Extension (mm)</text>
      <text x="15" y="15" text-anchor="start">Tension (N)</text>
      </svg>
  lever:
    caption: The tendon has one-third of the lever arm, so it pulls three times as hard as the floor pushes. The joint bears both forces.
    alt: A bar has an upward force of 1800 newtons 5 centimeters behind the joint, an upward force of 600 newtons 15 centimeters ahead, and a downward force of 2400 newtons at the joint.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215" font-size="13" text-anchor="middle">
      <path d="M60 92h230v8h-230z" fill="@grayWash" stroke="@ink" stroke-width="1"/>
      <path d="M62 92L62 26M58 33L62 26L66 33" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="66" y="17" fill="@blue">Tendon 1800 N</text>
      <path d="M288 92L288 70M284 77L288 70L292 77" fill="none" stroke="@green" stroke-width="2"/>
      <text x="285" y="60" fill="@green">Floor 600 N</text>
      <circle cx="118" cy="96" r="5" fill="@orange"/>
      <path d="M118 100L118 188M122 181L118 188L114 181" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="118" y="206" fill="@orange">Shinbone 2400 N</text>
      <text x="88" y="118">5 cm</text>
      <text x="205" y="118">15 cm</text>
      </svg>
  control:
    caption: The added group splits one comparison with two differences into two comparisons with one each.
    alt: Fresh tendons differ from the control only by soaking, and the control differs from the treated tendons only by ribose.
    dot: |
      digraph {
      a [label="Fresh"]; b [label="7 days in saline", fillcolor="@greenWash"]; c [label="7 days in saline with ribose"]
      a -> b [label="  effect of soaking"]; b -> c [label="  effect of sugar"]
      }
  equal-force:
    caption: At any given tension, the stiffer, treated tendon stores two-thirds as much energy as the fresh one.
    alt: Stored energy rises with the square of tension, reaching 0.9 joule at 600 newtons for the fresh tendon and 0.6 joule for the treated tendon.
    vegaLite:
      data: {sequence: {start: 0, stop: 610.0, step: 20, as: x}}
      transform:
      - {calculate: datum.x*datum.x/400000, as: Fresh}
      - {calculate: datum.x*datum.x/600000, as: Treated}
      - {fold: [Fresh, Treated]}
      mark: line
      encoding:
        x: {field: x, type: quantitative, title: Tension (N), scale: {domain: [0, 600], nice: false}}
        y: {field: value, type: quantitative, title: Stored energy (J)}
        color: {field: key, type: nominal, title: null}
        strokeDash: {field: key, type: nominal, title: null}
passages:
- id: cp-tendon
  body: |
    The Achilles tendon joins the calf muscles to the heel. During running, it stretches as the foot takes the body's weight and recoils as the foot leaves the ground, returning energy that the muscles would otherwise have to supply. With age, and more quickly in diabetes, sugars such as glucose react with collagen to form covalent cross-links between neighboring fibers.

    To learn how cross-linking affects a tendon's mechanics, researchers obtained pairs of tendons from the hind legs of sheep. One tendon of each pair was tested fresh, within an hour of removal. The other was first soaked for 7 days at 37°C in sterile saline containing ribose, a sugar that forms cross-links faster than glucose does. Each tendon was clamped in a testing machine, pulled just taut, and then slowly lengthened while the tension was recorded. Figure 1 shows the results for a typical pair. Both tendons returned to their original lengths when released, and the energy lost as heat was negligible.

    ![](fig:loading)

    The researchers concluded that reaction with sugar makes a tendon stiffer. To estimate the loads that a human tendon must bear, they modeled the foot as a rigid, horizontal bar of negligible weight. When a person balances on the ball of one foot with the heel barely raised, three vertical forces act on this bar. The floor pushes up on the ball of the foot, 15 cm in front of the ankle joint. The tendon pulls up on the heel, 5.0 cm behind the joint. The shinbone pushes down at the joint itself.
  questions:
  - id: cp-tendon-1
    topic: 4A
    skill: 4
    stem: Based on Figure 1, how much work is done on the fresh tendon as its extension increases from 2.0 mm to 4.0 mm?
    choices:
      A: 0.4 J
      B: 0.8 J
      C: 1.2 J
      D: 1.6 J
    answer: C
    explanation:
      takeaway: The work done by a changing force is the **area under the graph** of force against distance.
      reasoning: |
        Work equals force times distance only when the force is constant. A tendon pulls back harder the farther it is stretched, so the work must be found from the area under its line.

        The tension in the fresh tendon is 400 N at 2.0 mm and 800 N at 4.0 mm. Because the line is straight, the average over this interval is 600 N.

        W = (600 N)(2.0 × 10⁻³ m) = **1.2 J**

        ![](fig:area)

        The formula for a spring agrees. The stored energy, ½kx², is 1.6 J at 4.0 mm and 0.4 J at 2.0 mm, and the work is the difference.
      wrong:
        A: This is the work for the first 2.0 mm. The second 2.0 mm takes more, because the tendon is already under tension.
        B: This multiplies the starting tension of 400 N by 2.0 mm, as if the force stayed constant.
        D: This is all of the energy stored at 4.0 mm, including what was stored before the extension reached 2.0 mm.
      skill: Read two points from the correct line, then decide whether the question calls for a slope or an area.
      evidence:
      - Figure 1
  - id: cp-tendon-2
    topic: 4A
    skill: 2
    stem: According to the model, what force does the shinbone exert on the foot when a person who weighs 600 N balances on the ball of that foot?
    choices:
      A: 2400 N
      B: 1800 N
      C: 1200 N
      D: 800 N
    answer: A
    explanation:
      takeaway: A body at rest has **zero net torque and zero net force**. Use the torques to find one unknown force, then the forces to find the other.
      reasoning: |
        The person is at rest on one foot, so the floor pushes up with the full weight of 600 N. Take torques about the ankle joint, where the unknown force of the shinbone has no lever arm:

        T(5.0 cm) = (600 N)(15 cm), so T = 1800 N

        ![](fig:lever)

        The tendon and the floor both act upward, and the shinbone supplies the only downward force. It must therefore equal their sum:

        1800 N + 600 N = **2400 N**

        Because muscles attach close to joints, the forces inside a joint are often several times body weight.
      wrong:
        B: This is the tension in the tendon. The shinbone must balance the floor's upward push as well.
        C: This subtracts the floor's force from the tendon's, although both act upward on the foot.
        D: This swaps the two lever arms, which gives a tension of 200 N, and then adds 600 N.
      skill: Turn the description into a force diagram and apply the two conditions for equilibrium in turn.
      evidence:
      - 15 cm in front of the ankle joint
      - The tendon pulls up on the heel, 5.0 cm behind the joint
  - id: cp-tendon-3
    topic: 4A
    skill: 3
    stem: The researchers' conclusion would be best tested by comparing the treated tendons with tendons soaked at 37°C under which conditions?
    choices:
      A: For 1 hour in saline containing glucose
      B: For 1 hour in saline containing no sugar
      C: For 7 days in saline containing glucose
      D: For 7 days in saline containing no sugar
    answer: D
    explanation:
      takeaway: A good control receives **every part of the treatment except** the one that is claimed to cause the effect.
      reasoning: |
        The treated tendons differed from the fresh ones in two ways. They were exposed to ribose, and they spent a week in warm saline. Soaking alone might alter a tendon's water content or structure, so the original comparison cannot show which difference made them stiffer.

        ![](fig:control)

        Tendons kept for **7 days in saline with no sugar** would share the time, temperature and salt of the treated group. If they stayed as compliant as fresh tendons, the stiffening could be attributed to ribose. If they became as stiff as the treated tendons, the conclusion would be undermined.
      wrong:
        A: This changes both the sugar and the time, so a difference could still be due to a week of soaking.
        B: This controls for wetting the tendon, but not for changes that develop over a week outside the body.
        C: Glucose also forms cross-links. If these tendons were equally stiff, either sugar or soaking could be the cause.
      skill: List every way in which the two groups differ, then choose the control that leaves only one difference.
      evidence:
      - One tendon of each pair was tested fresh
      - soaked for 7 days at 37°C in sterile saline containing ribose
  - id: cp-tendon-4
    topic: 4A
    skill: 2
    stem: 'Both tendons in Figure 1 are placed under a tension of 600 N. Compared with the fresh tendon, the treated tendon has:'
    choices:
      A: a larger spring constant and less stored energy.
      B: a larger spring constant and more stored energy.
      C: a smaller spring constant and less stored energy.
      D: a smaller spring constant and more stored energy.
    answer: A
    explanation:
      takeaway: Under the **same force**, a stiffer spring stretches less and so stores less energy.
      reasoning: |
        By Hooke's law, F = kx, the spring constant is the slope of a graph of tension against extension. It is 200 N/mm for the fresh tendon and 300 N/mm for the treated one.

        A tension of 600 N therefore stretches the fresh tendon by 3.0 mm and the treated tendon by only 2.0 mm. The stored energy is ½Fx:

        Fresh: ½(600 N)(0.0030 m) = 0.90 J

        Treated: ½(600 N)(0.0020 m) = 0.60 J

        ![](fig:equal-force)

        The treated tendon has the **larger spring constant but less stored energy**, so it would return less in each stride at a given load.
      wrong:
        B: The stiffer tendon stores more energy at equal extension. At equal tension it stretches less, so less work is done on it.
        C: The energy is right, but the spring constant is force divided by extension, so the steeper line has the larger value.
        D: This describes the fresh tendon, and results from reading the steeper line as the one that stretches more easily.
      skill: Before comparing two springs, identify whether the force or the extension is being held equal.
      evidence:
      - Figure 1
