format: 1
section: ChemPhys
figures:
  continuity:
    caption: The two shaded volumes are equal and pass in the same time. Half the diameter leaves a quarter of the area, so the fluid moves four times as fast.
    alt: A short, wide slug of fluid in an 8 millimeter tube becomes a slug four times as long in a 4 millimeter tube.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="13" text-anchor="middle">
      <path d="M55 35h28v80H55zM200 55h112v40H200z" fill="@blueWash" stroke="@blue"/><path d="M10 35H125L175 55H330M10 115H125L175 95H330" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M55 135h28m-7-5 7 5-7 5M200 135h112m-7-5 7 5-7 5" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="69" y="23">8.0 mm, area A</text><text x="256" y="43">4.0 mm, area A/4</text><text x="69" y="160">0.50 m/s</text><text x="256" y="160">2.0 m/s</text></svg>
  bernoulli:
    caption: Fluid speeds up because it is pushed from higher to lower pressure. The side tubes show the pressure at each point.
    alt: Liquid stands high in a side tube over the wide, slow part of a pipe and low in a side tube over the narrow, fast part.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13">
      <path d="M10 110H55V30H73V110H130L175 130H220V90H238V130H330V170H175L130 190H10Z" fill="@blueWash"/><path d="M10 110H55V15M73 15V110H130L175 130H220V15M238 15V130H330M10 190H130L175 170H330" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M73 30H208M192 90H220" stroke="@muted" stroke-dasharray="4 3"/><path d="M200 30V90m-5-8 5 8 5-8" fill="none" stroke="@orange" stroke-width="2"/><text x="104" y="65">Pressure falls</text>
      <path d="M70 150h22m-7-5 7 5-7 5M228 150h88m-7-5 7 5-7 5" fill="none" stroke="@blue" stroke-width="2"/><text x="30" y="154">Slow</text><text x="192" y="154">Fast</text></svg>
  doppler:
    caption: The probe senses only the part of the velocity that lies along its beam. That part shrinks as θ grows toward 90°.
    alt: A beam meets a tube at angle theta. The flow velocity v is projected onto the beam, giving a shorter arrow, v cosine theta.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="13">
      <rect x="10" y="80" width="320" height="108" fill="@blueWash"/><path d="M10 80H330M10 188H330" stroke="@ink" stroke-width="2"/><path d="M90 160L205 45M155 95L220 160" stroke="@muted" stroke-dasharray="4 4"/><path d="M197 37l16 16 26-26-16-16z" fill="@grayWash" stroke="@ink"/>
      <path d="M90 160H220m-9-5 9 5-9 5" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M90 160L155 95m-11 3 11-3-3 11" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M118 160a28 28 0 0 0-8-20" fill="none" stroke="@ink"/><circle cx="90" cy="160" r="5" fill="@ink"/>
      <text x="123" y="150">θ</text><text x="228" y="164">v (flow)</text><text x="72" y="118">v cos θ</text><text x="246" y="36">Probe</text></svg>
  poiseuille:
    caption: In laminar flow at a fixed rate, the pressure difference needed varies as 1/r⁴.
    alt: Relative pressure difference is 1 at the full radius, about 2.4 at 80 percent and 16 at half the radius.
    vegaLite:
      data: { sequence: { start: 50, stop: 101, step: 10, as: r } }
      transform: [{ calculate: 'pow(100/datum.r,4)', as: P }]
      mark: { type: line, point: true, interpolate: monotone }
      encoding:
        x: { field: r, type: quantitative, title: Radius (% of original), scale: { domain: [50, 100] } }
        y: { field: P, type: quantitative, title: Relative pressure difference }
passages:
  - id: cp-stenosis
    body: |
      An atherosclerotic plaque can produce a stenosis, a short segment in which the channel of an artery is narrowed. Because the width of the channel is difficult to measure through the skin, clinicians often grade a stenosis by the speed of the blood that passes through it.

      To examine this method, researchers built a model artery from a rigid, horizontal tube with an inner diameter of 8.0 mm. A pump drove a blood substitute through the tube at a constant volume flow rate. The fluid was incompressible, had a density of 1.0 × 10³ kg/m³, and carried suspended particles that reflect ultrasound. Its speed upstream of the stenosis was 0.50 m/s in every trial. Short, smoothly tapered inserts narrowed the tube to a circular throat. Energy losses between the upstream tube and the throat were negligible.

      Speed was measured with a Doppler probe, which emits ultrasound and detects the echoes from the moving particles. The echoes differ in frequency from the emitted wave by

      $$\Delta f = \frac{2 f v \cos\theta}{c}$$

      where *f* is the emitted frequency, *v* is the speed of the particles, *c* is the speed of sound in the fluid, and θ is the angle between the beam and the axis of the tube. The instrument calculates *v* from the measured shift on the assumption that θ is 45°. A clamp held the probe at this angle while the data in Table 1 were collected.

      | Insert | Throat diameter (mm) | Throat speed (m/s) |
      | --- | --: | --: |
      | None | 8.0 | 0.50 |
      | 1 | 5.7 | 1.0 |
      | 2 | 4.6 | 1.5 |
      | 3 | 4.0 | 2.0 |

      **Table 1** Fluid speed at the narrowest point

      The researchers noted that the model does not represent diffuse disease, in which a small artery is narrowed along its whole length. In such vessels, flow is laminar and viscous resistance determines the fall in pressure.
    questions:
      - id: cp-stenosis-1
        topic: 4B
        skill: 4
        stem: The data in Table 1 would lie closest to a straight line through the origin if throat speed were plotted against which function of the throat diameter *d*?
        choices: { A: 1/d, B: 1/d², C: 1/d⁴, D: 1/√d }
        answer: B
        explanation:
          takeaway: At a constant flow rate, fluid speed is inversely proportional to cross-sectional area, and therefore to the **square** of the diameter.
          reasoning: |
            A plot is a straight line through the origin only when the two quantities are directly proportional. Test this with the easiest pair of rows. From 8.0 mm to 4.0 mm the diameter is halved, and the speed rises from 0.50 m/s to 2.0 m/s, a factor of 4. The function that is multiplied by 4 when d is halved is **1/d²**.

            ![](fig:continuity)

            The continuity equation explains the pattern. An incompressible fluid cannot pile up, so the same volume passes every cross section each second, and Av is constant. For a circular tube A = πd²/4, which makes v proportional to 1/d².
          wrong:
            A: This treats area as proportional to diameter. Halving the diameter would then give 1.0 m/s, not the observed 2.0 m/s.
            C: The fourth power belongs to viscous resistance. It would predict a speed of 8.0 m/s for Insert 3.
            D: This swaps the variables. It is the diameter that varies as the inverse square root of the speed.
          skill: To find a power law in a table, choose two rows in which one variable changes by a simple factor and see what the other does.
          evidence: [Table 1, at a constant volume flow rate]
      - id: cp-stenosis-2
        topic: 4B
        skill: 2
        stem: With Insert 3 in place, how does the fluid pressure at the throat compare with the pressure just upstream of the insert?
        choices: { A: It is about 1.9 kPa higher., B: It is about 1.1 kPa higher., C: It is about 1.9 kPa lower., D: It is about 1.1 kPa lower. }
        answer: C
        explanation:
          takeaway: In level flow without losses, pressure falls by as much as the kinetic energy per unit volume, **½ρv²**, rises.
          reasoning: |
            Fluid can speed up on entering the throat only if the pressure behind it exceeds the pressure ahead, so the throat must be at the lower pressure. Bernoulli's equation gives the size of the difference. In a horizontal tube the height terms cancel, leaving P + ½ρv² constant.

            ![](fig:bernoulli)

            P₁ − P₂ = ½ρ(v₂² − v₁²)

            = ½(1.0 × 10³ kg/m³)[(2.0 m/s)² − (0.50 m/s)²]

            = (500 kg/m³)(3.75 m²/s²) = 1875 Pa

            The pressure at the throat is therefore about **1.9 kPa lower**. In a real, flexible artery, this drop can allow the narrowed segment to close further.
          wrong:
            A: The size is right, but this assumes that squeezing a flow raises its pressure. Higher pressure in the throat would slow the entering fluid.
            B: This reverses the direction and also squares the difference of the speeds, instead of subtracting their squares.
            D: This uses (2.0 − 0.50)² = 2.25. Each speed must be squared before subtracting, which gives 3.75.
          skill: Settle the direction with a force argument first, then use conservation of energy for the size.
          evidence: [Table 1, Its speed upstream of the stenosis was 0.50 m/s in every trial, Energy losses between the upstream tube and the throat were negligible]
      - id: cp-stenosis-3
        topic: 4D
        skill: 3
        stem: Suppose that the clamp slips unnoticed, so that θ becomes 60°. How will this affect the reported throat speed and a throat diameter inferred from that speed?
        choices:
          A: The speed will be too high, and the diameter will be too small.
          B: The speed will be too high, and the diameter will be too large.
          C: The speed will be too low, and the diameter will be too large.
          D: The speed will be too low, and the diameter will be too small.
        answer: C
        explanation:
          takeaway: A Doppler shift reports only motion **along the beam**. A beam closer to perpendicular than assumed makes flow seem slower than it is.
          reasoning: |
            The Doppler effect arises when a reflector approaches or recedes from the probe. Only the component of velocity along the beam, v cos θ, does that.

            ![](fig:doppler)

            As θ goes from 45° to 60°, cos θ falls from about 0.71 to 0.50, and the frequency shift falls with it. The instrument still divides by cos 45°, so it reports 0.50/0.71, or about 70%, of the true speed.

            At a fixed flow rate, slower flow implies a wider channel. The inferred diameter is therefore too large, and the stenosis looks milder than it is. This error is systematic, so averaging repeated readings would not remove it.
          wrong:
            A: This follows if the cosine is taken to grow with the angle. It is the sine that grows between 45° and 60°.
            B: This has the cosine growing with the angle and also pairs faster flow with a wider throat.
            D: The speed is right, but Table 1 shows that lower speeds go with wider throats, not narrower ones.
          skill: Trace a violated assumption of a measurement through to the conclusion that would be drawn from it.
          evidence: [on the assumption that θ is 45°, Table 1]
      - id: cp-stenosis-4
        topic: 4B
        skill: 1
        stem: Diffuse disease reduces the radius of a small artery to half of its original value. To maintain the original volume flow rate, the pressure difference between the ends of the artery must increase by what factor?
        choices: { A: '4', B: '8', C: '16', D: '64' }
        answer: C
        explanation:
          takeaway: Resistance to laminar flow varies as **1/r⁴**, so halving a vessel's radius multiplies its resistance by 16.
          reasoning: |
            The passage says that flow in diffuse disease is laminar and governed by viscosity, which are the conditions for Poiseuille's law:

            $$Q = \frac{\pi r^4 \Delta P}{8 \eta L}$$

            The radius matters twice over. A narrower tube has less area, which contributes r². Its fluid also lies closer to the stationary wall and moves more slowly under the same push, which contributes another r².

            ![](fig:poiseuille)

            With the viscosity η and length L unchanged, halving r multiplies r⁴ by (½)⁴ = 1/16. To keep Q the same, ΔP must be **16** times as large.
          wrong:
            A: This accounts for the smaller cross-sectional area but not for the greater viscous drag in a narrow tube.
            B: This cubes the factor of 2, as for the volume of a sphere. Poiseuille's law has the fourth power.
            D: This multiplies the 16-fold resistance by the 4-fold speed. The fourth power already includes the change in speed.
          skill: Recognize which law of flow fits the stated conditions, and recall how it depends on radius.
          evidence: [flow is laminar and viscous resistance determines the fall in pressure]
