format: 1
section: PsychSoc

figures:
  graph-a:
    alt: Drinking is lowest at 4 kHz and higher toward both ends.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135" font-size="14" text-anchor="middle">
      <path d="M34 8V96H332" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text transform="translate(22 52) rotate(-90)">Drinking</text>
      <text x="53" y="112">1</text><text x="118" y="112">2</text><text x="183" y="112">4</text><text x="248" y="112">8</text><text x="313" y="112">16</text>
      <text x="183" y="130">Tone (kHz)</text>
      <path d="M53 20C135 20 150 86 183 86S231 20 313 20" fill="none" stroke="@blue" stroke-width="3"/>
      </svg>
  graph-b:
    alt: Drinking is highest at 4 kHz and lower toward both ends.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135" font-size="14" text-anchor="middle">
      <path d="M34 8V96H332" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text transform="translate(22 52) rotate(-90)">Drinking</text>
      <text x="53" y="112">1</text><text x="118" y="112">2</text><text x="183" y="112">4</text><text x="248" y="112">8</text><text x="313" y="112">16</text>
      <text x="183" y="130">Tone (kHz)</text>
      <path d="M53 86C135 86 150 20 183 20S231 86 313 86" fill="none" stroke="@blue" stroke-width="3"/>
      </svg>
  graph-c:
    alt: Drinking falls steadily from 1 to 16 kHz.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135" font-size="14" text-anchor="middle">
      <path d="M34 8V96H332" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text transform="translate(22 52) rotate(-90)">Drinking</text>
      <text x="53" y="112">1</text><text x="118" y="112">2</text><text x="183" y="112">4</text><text x="248" y="112">8</text><text x="313" y="112">16</text>
      <text x="183" y="130">Tone (kHz)</text>
      <path d="M53 20L313 86" fill="none" stroke="@blue" stroke-width="3"/>
      </svg>
  graph-d:
    alt: Drinking is equally low at every frequency.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135" font-size="14" text-anchor="middle">
      <path d="M34 8V96H332" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text transform="translate(22 52) rotate(-90)">Drinking</text>
      <text x="53" y="112">1</text><text x="118" y="112">2</text><text x="183" y="112">4</text><text x="248" y="112">8</text><text x="313" y="112">16</text>
      <text x="183" y="130">Tone (kHz)</text>
      <path d="M53 84H313" fill="none" stroke="@blue" stroke-width="3"/>
      </svg>
  cue-fit:
    caption: Each cue was learned with one consequence, so neither cue was simply too weak to notice.
    alt: Relative to the saline group, nausea cut sweet-water intake by 9 mL and clicking-water intake by 0. Shock cut them by 0 and 8 mL.
    vegaLite:
      data:
        values:
          - { x: Nausea, g: Sweet, y: 9 }
          - { x: Shock, g: Sweet, y: 0 }
          - { x: Nausea, g: Clicking, y: 0 }
          - { x: Shock, g: Clicking, y: 8 }
      encoding:
        x: { field: x, type: ordinal, sort: null, title: Consequence, axis: { labelAngle: 0 } }
        y: { field: y, type: quantitative, title: Drop from Group 1 (mL), scale: { domainMax: 11 } }
        xOffset: { field: g, sort: null }
      layer:
        - { mark: bar, encoding: { color: { field: g, type: nominal, sort: null, title: null } } }
        - { mark: { type: text, dy: -7 }, encoding: { text: { field: y } } }
  fear-gradient:
    caption: Fear is greatest at the trained tone. Because fear interrupts drinking, the measured curve is upside down.
    alt: Fear peaks at 4 kHz and falls on either side. Drinking is its mirror image, with a trough at 4 kHz.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="12" text-anchor="middle">
      <path d="M34 8V145H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 77) rotate(-90)">Response</text>
      <path d="M45 132C135 132 150 28 183 28S231 132 321 132" fill="none" stroke="@orange" stroke-width="3"/>
      <path d="M45 36C135 36 150 136 183 136S231 36 321 36" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="183" y="19" fill="@orange">Fear</text>
      <text x="290" y="27" fill="@blue">Drinking</text>
      <text x="53" y="161">1</text><text x="118" y="161">2</text><text x="183" y="161">4</text><text x="248" y="161">8</text><text x="313" y="161">16</text>
      <text x="183" y="179">Tone (kHz)</text>
      </svg>
  moving-criterion:
    caption: In shaping, the requirement for a reward moves step by step, and behavior follows it.
    alt: Three overlapping distributions of behavior shift from facing the lever to touching it to pressing it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <path d="M34 8V130H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 69) rotate(-90)">Frequency</text>
      <path d="M38 130C75 130 70 45 95 45S120 130 170 130" fill="none" stroke="@muted" stroke-width="2"/>
      <path d="M115 130C165 130 160 45 185 45S210 130 260 130" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M205 130C255 130 250 45 275 45S300 130 330 130" fill="none" stroke="@orange" stroke-width="3"/>
      <text x="95" y="34">Early</text>
      <text x="185" y="34">Middle</text>
      <text x="275" y="34">Late</text>
      <path d="M120 30L155 30M148 26L155 30L148 34" fill="none" stroke="@muted" stroke-width="2"/>
      <path d="M214 30L252 30M245 26L252 30L245 34" fill="none" stroke="@muted" stroke-width="2"/>
      <text x="95" y="147">Faces</text><text x="95" y="162">lever</text>
      <text x="185" y="147">Touches</text><text x="185" y="162">lever</text>
      <text x="275" y="147">Presses</text><text x="275" y="162">lever</text>
      </svg>
  second-order:
    caption: First-order conditioning pairs a signal with the unconditioned stimulus itself. Second-order conditioning pairs a new signal with the first.
    alt: First the tone is paired with shock. Then the light is paired with the tone, with no shock. Finally the light alone produces fear.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="12" text-anchor="middle">
      <text x="8" y="33" text-anchor="start" font-weight="600">First</text><rect x="56" y="10" width="68" height="36" rx="4" fill="@blueWash" stroke="@blue"/><text x="90" y="33">Tone</text><text x="138" y="33">+</text><rect x="152" y="10" width="68" height="36" rx="4" fill="@redWash" stroke="@red"/><text x="186" y="33">Shock</text><path d="M226 28L280 28M273 24L280 28L273 32" fill="none" stroke="@muted" stroke-width="2"/><text x="306" y="33">Fear</text>
      <text x="8" y="83" text-anchor="start" font-weight="600">Then</text><rect x="56" y="60" width="68" height="36" rx="4" fill="@orangeWash" stroke="@orange"/><text x="90" y="83">Light</text><text x="138" y="83">+</text><rect x="152" y="60" width="68" height="36" rx="4" fill="@blueWash" stroke="@blue"/><text x="186" y="83">Tone</text><path d="M226 78L280 78M273 74L280 78L273 82" fill="none" stroke="@muted" stroke-width="2"/><text x="306" y="83">Fear</text>
      <text x="8" y="133" text-anchor="start" font-weight="600">Test</text><rect x="56" y="110" width="68" height="36" rx="4" fill="@orangeWash" stroke="@orange"/><text x="90" y="133">Light</text><path d="M130 128L280 128M273 124L280 128L273 132" fill="none" stroke="@muted" stroke-width="2"/><text x="306" y="133">Fear</text>
      </svg>
  push-and-pull:
    caption: A drive pushes behavior from within. An incentive pulls it from outside, even when no need exists.
    alt: A bodily need pushes lever pressing, and an attractive reward pulls it. In sated rats the push is absent and the pull remains.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 135" font-size="12" text-anchor="middle">
      <text x="50" y="20" font-weight="600">Drive</text>
      <text x="290" y="20" font-weight="600">Incentive</text>
      <rect x="4" y="32" width="92" height="50" rx="4" fill="@grayWash"/>
      <text x="50" y="54">Hunger</text><text x="50" y="69">or thirst</text>
      <path d="M98 57L132 57M125 53L132 57L125 61" fill="none" stroke="@muted" stroke-width="2"/>
      <text x="114" y="46">push</text>
      <circle cx="170" cy="57" r="34" fill="@blueWash" stroke="@blue"/>
      <text x="170" y="54">Lever</text><text x="170" y="69">pressing</text>
      <path d="M206 57L242 57M235 53L242 57L235 61" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="223" y="46">pull</text>
      <rect x="244" y="32" width="92" height="50" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="290" y="54">Sweet</text><text x="290" y="69">taste</text>
      <text x="50" y="104">Absent in</text><text x="50" y="119">sated rats</text>
      <text x="290" y="104">Still</text><text x="290" y="119">present</text>
      </svg>

passages:
  - id: ps-flavor-aversion
    body: |
      Patients who receive chemotherapy often come to dislike foods eaten before treatment, and some feel ill at the sight of the clinic. Researchers used rats to examine how such responses are acquired.

      In Experiment 1, thirsty rats drank water sweetened with saccharin, which has no calories and was new to them. Each lick also produced a clicking sound. The rats then received an injection of harmless saline (Group 1), an injection of a drug that causes nausea (Group 2) or a mild foot shock (Group 3). Three days later, each rat was offered sweet water without clicks and plain water with clicks in separate tests (Table 1).

      | Group | Sweet water | Clicking water |
      | --- | --: | --: |
      | 1 (saline) | 12 | 12 |
      | 2 (nausea) | 3 | 12 |
      | 3 (shock) | 12 | 4 |

      **Table 1** Mean intake during the tests (mL)

      In Experiment 2, new rats heard a 4-kHz tone just before each of several shocks. They soon froze whenever the tone sounded, even if they had been drinking. In a second phase, a light was repeatedly turned on just before the tone, and no shocks were given. The light, which had previously had no effect, then caused freezing when it was presented alone.

      In Experiment 3, a third set of rats learned to operate a lever. At first, a drop of saccharin solution was delivered whenever a rat faced the lever. Later it was delivered only when the rat touched the lever, and finally only when the rat pressed it. The rats were then given unlimited food and water in their home cages. They continued to press at a high rate in sessions in which the lever delivered saccharin, but soon stopped in sessions in which it delivered plain water or a changing display of lights.
    questions:
      - id: ps-flavor-aversion-1
        topic: 7C
        skill: 3
        stem: Which explanation of Group 2’s results can be ruled out only because Group 3 was included?
        choices:
          A: The clicks were appealing enough to encourage drinking.
          B: The rats were wary of a flavor that was still unfamiliar.
          C: The clicks were too faint to serve as a signal.
          D: The drug had left the rats less thirsty at the test.
        answer: C
        explanation:
          takeaway: '**Biological preparedness** is shown when a cue is easily associated with one consequence but not with another.'
          reasoning: |
            Group 2 experienced a taste and a sound before becoming ill but later avoided only the taste. One explanation is that rats are predisposed to connect illness with flavors. A simpler one is that they barely noticed the clicks and could not have learned anything about them.

            ![](fig:cue-fit)

            Group 3 decides between these. With the same two cues and a different consequence, rats drank only 4 mL of clicking water, against 12 mL in the saline group. The clicks were therefore a usable signal. What mattered was the match between cue and consequence: taste with illness, and sound with pain.
          wrong:
            A: Group 1 rules this out. Those rats drank no more clicking water than sweet water.
            B: Group 1 rules this out. Those rats had equally little experience of saccharin.
            D: Group 2’s own normal intake of clicking water rules this out.
          skill: For each rival explanation, find the particular group or comparison that eliminates it.
          evidence:
            - Table 1
      - id: ps-flavor-aversion-2
        topic: 7C
        skill: 2
        stem: Immediately after the first phase of Experiment 2, thirsty rats are allowed to drink while equally audible tones of several frequencies are played. Which graph shows the most likely result?
        choices:
          A: '![](fig:graph-a)'
          B: '![](fig:graph-b)'
          C: '![](fig:graph-c)'
          D: '![](fig:graph-d)'
        answer: A
        explanation:
          takeaway: In **stimulus generalization**, a conditioned response is strongest to the trained stimulus and weakens as stimuli become less similar to it.
          reasoning: |
            The 4-kHz tone predicted shock and became a conditioned stimulus for freezing. Tones that resemble it will also produce some freezing, even though they were never paired with shock. The response falls off gradually on both sides of the trained value, forming a generalization gradient.

            ![](fig:fear-gradient)

            The graphs, however, plot drinking. A rat that is frozen does not drink, so more fear means less intake. Drinking should be lowest at 4 kHz, somewhat reduced at 2 and 8 kHz, and closest to normal at the frequencies that are least like the original tone.
          wrong:
            B: This is the gradient of fear itself. Freezing interrupts drinking, so the measured curve is inverted.
            C: This treats higher tones as stronger signals. The response depends on similarity to the trained tone.
            D: This assumes complete generalization, but responses weaken as a stimulus becomes less like the trained one.
          skill: Predict the underlying response, then convert it into the variable that is actually on the axis.
          evidence:
            - They soon froze whenever the tone sounded, even if they had been drinking.
      - id: ps-flavor-aversion-3
        topic: 7C
        skill: 1
        stem: The rats in Experiment 3 first came to press the lever through which process?
        choices:
          A: Shaping
          B: Latent learning
          C: Instinctive drift
          D: Avoidance learning
        answer: A
        explanation:
          takeaway: '**Shaping** builds a new behavior by reinforcing successively closer approximations to it.'
          reasoning: |
            A behavior can be reinforced only after it occurs, and an untrained rat may seldom press a lever. The solution is to begin with something that the animal already does. Once that response is frequent, the trainer stops rewarding it and waits for a variation that is closer to the goal.

            ![](fig:moving-criterion)

            The researchers first rewarded facing the lever, then touching it, and finally pressing it. At each step, the earlier response ceased to be enough. This gradual raising of the requirement is shaping, an operant procedure that is also used to teach skills in rehabilitation.
          wrong:
            B: Latent learning occurs without reinforcement and appears later. These rats were rewarded from the start.
            C: Drift is the intrusion of innate behavior on a trained response. It disrupts training.
            D: Avoidance prevents an unpleasant event. No shock or illness was used in Experiment 3.
          skill: Recognize a procedure from the way in which the requirement for reward changes.
          evidence:
            - Later it was delivered only when the rat touched the lever, and finally only when the rat pressed it.
      - id: ps-flavor-aversion-4
        topic: 7C
        skill: 2
        stem: A patient became nauseated after each of her chemotherapy infusions at a clinic. Which development is most analogous to the change in the rats’ behavior during the first phase of Experiment 2?
        choices:
          A: She feels ill on seeing the clinic again months after the reaction had faded.
          B: She feels ill on tasting a candy that she used to eat just before each infusion.
          C: She feels ill at a new bus announcement made just before the clinic comes into view.
          D: She feels ill on seeing an unfamiliar building that looks like the clinic.
        answer: B
        explanation:
          takeaway: In **acquisition**, a neutral stimulus comes to elicit a response because it has directly preceded an unconditioned stimulus.
          reasoning: |
            In the first phase of Experiment 2, a tone came just before each shock, and the rats began to freeze at the tone. This is first-order acquisition: a neutral stimulus is paired directly with an unconditioned stimulus and becomes a conditioned stimulus.

            ![](fig:second-order)

            For the patient, the unconditioned stimulus is the infused drug, which causes nausea without any learning. A candy eaten just before each infusion stands in the same relation to the drug as the tone does to the shock. The second phase was different, because the light was paired only with the tone and never with the shock itself.
          wrong:
            A: This is spontaneous recovery, the return of a response that had faded. The rats were acquiring a response for the first time.
            C: This parallels the light in the second phase. The announcement precedes another conditioned stimulus, the sight of the clinic.
            D: This is generalization. The unfamiliar building was never paired with the drug and merely resembles something that was.
          skill: Label the stimuli in the experiment, then find the case in which the same roles are paired in the same order.
          evidence:
            - new rats heard a 4-kHz tone just before each of several shocks
      - id: ps-flavor-aversion-5
        topic: 7A
        skill: 2
        stem: The rats’ behavior at the end of Experiment 3 is best explained by which theory of motivation?
        choices:
          A: Drive reduction theory
          B: Optimal arousal theory
          C: Incentive theory
          D: Instinct theory
        answer: C
        explanation:
          takeaway: '**Incentive theory** explains behavior by the attraction of an external reward, which can operate without any bodily need.'
          reasoning: |
            Theories of motivation differ in where they locate the cause of behavior. Drive reduction points to an internal deficit, arousal theory to a preferred level of stimulation, and incentive theory to the appeal of the outcome itself.

            ![](fig:push-and-pull)

            These rats had unlimited food and water, and saccharin supplies no energy, so pressing did not restore homeostasis. They would not work for plain water, which confirms that they were not thirsty, or for changing lights, which argues against boredom. Pressing depended on whether the outcome tasted sweet. The behavior was being drawn out by the value of the reward.
          wrong:
            A: The rats were neither hungry nor thirsty, and saccharin corrects no bodily deficit.
            B: If the rats were seeking stimulation, the changing lights should also have sustained pressing.
            D: An instinct is an unlearned, fixed pattern. Pressing was trained, and it changed with its outcome.
          skill: Use each comparison condition to eliminate one theory.
          evidence:
            - They continued to press at a high rate in sessions in which the lever delivered saccharin
