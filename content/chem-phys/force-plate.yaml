format: 1
section: ChemPhys
figures:
  free-body:
    caption: The plate reads the whole upward push. Only the part that exceeds the weight accelerates the jumper.
    alt: A crouching jumper has an upward force of 1500 newtons and a downward weight of 600 newtons, for a net upward force of 900 newtons.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13" text-anchor="middle">
      <rect x="15" y="160" width="90" height="10" fill="@grayWash" stroke="@ink"/><circle cx="68" cy="48" r="12" fill="none" stroke="@ink" stroke-width="2.5"/><path d="M63 60L42 108L76 124L52 158H72M59 70L36 80L44 102" fill="none" stroke="@ink" stroke-width="2.5" stroke-linejoin="round"/>
      <g fill="none" stroke-width="3"><path d="M150 150V25m-7 11 7-11 7 11" stroke="@blue"/><path d="M220 25V75m-7-11 7 11 7-11" stroke="@orange"/><path d="M290 150V75m-7 11 7-11 7 11" stroke="@green"/></g><path d="M150 25H220M220 75H290" stroke="@muted" stroke-dasharray="3 4"/>
      <text x="150" y="170">Plate</text><text x="150" y="188">1500 N</text><text x="220" y="170">Weight</text><text x="220" y="188">600 N</text><text x="290" y="170">Net</text><text x="290" y="188">900 N</text></svg>
  flight:
    caption: Velocity falls by 10 m/s each second. The rise takes half of the flight, and the shaded area is the height gained.
    alt: Velocity falls linearly from 3 to minus 3 meters per second over 0.6 second. The triangle before 0.3 second has an area of 0.45 meter.
    vegaLite:
      encoding:
        x: { field: t, type: quantitative, title: Time after takeoff (s) }
        y: { field: v, type: quantitative, title: Upward velocity (m/s) }
      layer:
        - { data: { values: [{ t: 0, v: 3 }, { t: 0.3, v: 0 }] }, mark: { type: area, color: '@blueWash', opacity: 1 } }
        - { data: { values: [{ t: 0, v: 3 }, { t: 0.6, v: -3 }] }, mark: line }
        - { data: { values: [{ t: 0.09, v: 0.8, s: 0.45 m }, { t: 0.39, v: 0.4, s: Top of jump }] }, mark: text, encoding: { text: { field: s } } }
  landing:
    caption: The same kinetic energy can be removed by a large force over a short distance or a small force over a long one. The areas are equal.
    alt: Two rectangles on a graph of net force against distance, 2700 newtons by 0.10 meter and 900 newtons by 0.30 meter. Each is 270 joules.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 210" font-size="13">
      <path d="M55 35h80v135H55z" fill="@orangeWash"/><path d="M55 125h240v45H55z" fill="@blueWash" stroke="@blue" stroke-width="2"/><path d="M55 35h80v135" fill="none" stroke="@orange" stroke-width="2"/><path d="M55 24V170H325" fill="none" stroke="@ink"/>
      <text x="15" y="15">Average net force (N)</text><text x="16" y="40">2700</text><text x="24" y="130">900</text><text x="122" y="186">0.10</text><text x="281" y="186">0.30</text><text x="125" y="204">Stopping distance (m)</text><text x="143" y="55">Stiff, 270 J</text><text x="215" y="116">Soft, 270 J</text></svg>
  tuck:
    caption: Landing with bent legs lets the center of mass fall below its takeoff level. The flight lasts longer, although the peak is no higher.
    alt: A parabola of height against time returns to takeoff level at the normal landing, then continues lower to a later, tucked landing.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="13">
      <path d="M25 24V180H330" fill="none" stroke="@ink"/><path d="M25 125H225" stroke="@muted" stroke-dasharray="4 4"/><path d="M25 125Q125-45 225 125" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M225 125Q235 142 245 162" fill="none" stroke="@orange" stroke-width="3"/><circle cx="225" cy="125" r="4" fill="@blue"/><circle cx="245" cy="162" r="4" fill="@orange"/>
      <text x="10" y="15">Height of center of mass</text><text x="85" y="142">Takeoff level</text><text x="235" y="123">Legs straight</text><text x="255" y="165">Legs bent</text><text x="160" y="198">Time</text></svg>
passages:
  - id: cp-force-plate
    body: |
      Physical therapists use the vertical jump to follow the recovery of leg strength after knee surgery. The patient stands on a force plate, a rigid platform whose sensors record the normal force between the platform and the feet. The reading equals the patient's weight during quiet standing, rises as the legs push, and is zero while the patient is in the air.

      In one assessment, a 60 kg athlete performed squat jumps at three stages of rehabilitation. She began each jump motionless in a crouch, kept her hands on her hips, and pushed straight upward without first dipping. The push phase lasted from the first rise in force until her feet left the plate. Flight time was the interval during which the plate read zero. Table 1 shows the results. Her mass did not change during the study.

      | Week | Mean plate force in push (N) | Push time (s) | Flight time (s) |
      | --: | --: | --: | --: |
      | 16 | 1000 | 0.30 | 0.40 |
      | 24 | 1200 | 0.25 | 0.50 |
      | 40 | 1500 | 0.20 | 0.60 |

      **Table 1** Squat jumps at three times after surgery

      The plate's software reports jump height, defined as the rise of the center of mass from takeoff to the top of the flight. It calculates this height from flight time alone, assuming that the body has the same straight-legged posture at the instants of takeoff and touchdown.

      Because many knee injuries occur on landing, the therapist also compared two techniques after jumps of equal height. In a stiff landing, the athlete's center of mass descended 0.10 m between touchdown and rest. In a soft landing, she touched down at the same speed but then flexed her hips and knees further, so that it descended 0.30 m.

      Air resistance is negligible, and *g* = 10 m/s².
    questions:
      - id: cp-force-plate-1
        topic: 4A
        skill: 2
        stem: What was the mean upward acceleration of the athlete's center of mass during the push phase in week 40?
        choices: { A: 15 m/s², B: 24 m/s², C: 25 m/s², D: 35 m/s² }
        answer: A
        explanation:
          takeaway: Acceleration depends on the **net** force. For a jumper, that is the ground's upward push minus the jumper's weight.
          reasoning: |
            Two forces act on the athlete during the push. The plate pushes up with a mean force of 1500 N, and gravity pulls down with mg = (60 kg)(10 m/s²) = 600 N.

            ![](fig:free-body)

            Newton's second law uses their vector sum:

            a = (1500 N − 600 N)/(60 kg) = **15 m/s²**

            The rest of the row confirms this. Accelerating at 15 m/s² for 0.20 s gives a takeoff speed of 3.0 m/s, and a body launched upward at 3.0 m/s stays in the air for the recorded 0.60 s.
          wrong:
            B: This subtracts the mass, 60 kg, from the force. The quantity to subtract is the weight, 600 N.
            C: This divides the plate's force by the mass and ignores gravity. By that logic she would accelerate upward while standing still.
            D: This adds the weight to the plate's force, although the two point in opposite directions.
          skill: Sketch the forces before using a measured value. An instrument's reading is often just one of them.
          evidence: [Table 1, a 60 kg athlete]
      - id: cp-force-plate-2
        topic: 4A
        skill: 2
        stem: What jump height should the software report for week 40?
        choices: { A: 0.20 m, B: 0.45 m, C: 0.90 m, D: 1.80 m }
        answer: B
        explanation:
          takeaway: A projectile that lands at its launch height rises for **half** of its flight time, and its peak height is ½gt² for that half.
          reasoning: |
            Once the athlete leaves the plate, gravity is the only force on her. Her motion is symmetric, so a flight of 0.60 s consists of 0.30 s going up and 0.30 s coming down.

            At the top her vertical velocity is zero. The height of the jump is therefore the distance that a body falls from rest in 0.30 s:

            h = ½gt² = ½(10 m/s²)(0.30 s)² = **0.45 m**

            ![](fig:flight)

            Equivalently, she takes off at 3.0 m/s and slows steadily to zero, averaging 1.5 m/s for 0.30 s.
          wrong:
            A: This puts the push time, 0.20 s, into ½gt². She is not in free fall during the push.
            C: This multiplies the takeoff speed of 3.0 m/s by 0.30 s, as if she did not slow down while rising.
            D: This uses the whole 0.60 s as the time of the fall. Half of that time is spent rising.
          skill: Select the relevant interval and use the symmetry of free fall to simplify the calculation.
          evidence: [Table 1, It calculates this height from flight time alone]
      - id: cp-force-plate-3
        topic: 4A
        skill: 1
        stem: |
          Between touchdown and rest, which quantities are smaller in magnitude for the soft landing than for the stiff landing?

          I. The average net force on the athlete

          II. The change in the athlete's kinetic energy

          III. The average acceleration of the athlete
        choices: { A: II only, B: I and II only, C: II and III only, D: I and III only }
        answer: D
        explanation:
          takeaway: Stopping over a longer distance removes the **same kinetic energy** with a smaller force.
          reasoning: |
            The athlete touches down at the same speed in both landings and ends at rest in both. Her change in kinetic energy is therefore the same, and II is false.

            By the work–energy theorem, that change equals the average net force multiplied by the stopping distance. Tripling the distance from 0.10 m to 0.30 m cuts the average net force to one-third, so I is true. The figure shows this for a touchdown at 3.0 m/s, where ½mv² = 270 J.

            ![](fig:landing)

            Her mass is unchanged, so a smaller net force means a smaller acceleration, and III is also true.
          wrong:
            A: This credits the gentler stop to a smaller loss of kinetic energy. Both landings start at the same speed and end at rest.
            B: The change in kinetic energy depends only on the initial and final speeds, which the two landings share. It is the acceleration that falls with the force.
            C: This credits the gentler stop to a smaller loss of kinetic energy. The loss is equal, and a smaller acceleration requires a smaller net force.
          skill: Separate the quantities fixed by the initial and final states from those that depend on how the change takes place.
          evidence: [she touched down at the same speed but then flexed her hips and knees further]
      - id: cp-force-plate-4
        topic: 4A
        skill: 3
        stem: Which departure from the procedure would cause the software to report a height greater than the true height of that jump?
        choices:
          A: Dipping at the knees just before the push
          B: Touching down with the knees already bent
          C: Leaving the plate with the knees still bent
          D: Sinking at the knees just after touching down
        answer: B
        explanation:
          takeaway: An indirect measurement is biased when an **assumption** behind its calculation fails, not merely when the measured quantity changes.
          reasoning: |
            The software takes half of the flight time as the time spent rising. That is valid only if the center of mass is at the same height at takeoff and at touchdown.

            If the athlete bends her knees in the air, her center of mass follows the same path and reaches the same peak. Her feet, however, meet the plate later, because her body must fall below its takeoff level before they touch.

            ![](fig:tuck)

            The software assigns half of this extra time to the rise and reports too great a height. Bent knees at takeoff cause the opposite error. Bending them only before the push or after touchdown causes none.
          wrong:
            A: A quick dip can produce a higher jump, but the extra height is real and the software measures it correctly.
            C: Her center of mass would be higher at touchdown than at takeoff. That cuts the fall short, so the reported height would be too small.
            D: Flight time ends when her feet meet the plate, so nothing that she does afterward affects the reported height.
          skill: Distinguish a change in the true value from an error in measuring it by checking each choice against the method's assumption.
          evidence: [assuming that the body has the same straight-legged posture at the instants of takeoff and touchdown]
