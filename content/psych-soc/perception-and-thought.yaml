format: 1
section: PsychSoc

figures:
  opponent-rebound:
    caption: An opponent channel adapts during staring and then swings past neutral toward the paired color.
    alt: The blue–yellow signal jumps toward blue and fades during staring. On viewing white, it swings toward yellow and then returns to neutral.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <rect x="80" y="10" width="130" height="135" rx="4" fill="@grayWash"/>
      <path d="M60 10V145" fill="none" stroke="@muted" stroke-width="1.5"/>
      <path d="M60 80H332" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="4 4"/>
      <text x="54" y="30" text-anchor="end">Blue</text>
      <text x="54" y="84" text-anchor="end">Neutral</text>
      <text x="54" y="134" text-anchor="end">Yellow</text>
      <path d="M62 80H80V22Q120 56 210 58" fill="none" stroke="@blue" stroke-width="3"/>
      <path d="M210 58V122Q245 84 330 81" fill="none" stroke="@orange" stroke-width="3"/>
      <text x="145" y="162">Staring at blue</text>
      <text x="272" y="162">Looking at white</text>
      <text x="282" y="122">Afterimage</text>
      </svg>
  anchor-line:
    caption: Estimates move away from a starting number but stop too soon.
    alt: On a scale from 0 to 100, one group adjusts upward from 10 to 25 and another adjusts downward from 90 to 55.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 120" font-size="12" text-anchor="middle">
      <path d="M20 70H320" fill="none" stroke="@muted" stroke-width="1.5"/>
      <circle cx="50" cy="70" r="6" fill="@grayWash" stroke="@muted"/><circle cx="95" cy="70" r="6" fill="@blueWash" stroke="@blue"/><path d="M50 50L95 50M88 46L95 50L88 54" fill="none" stroke="@blue" stroke-width="2"/><text x="50" y="92">10</text><text x="50" y="107">Anchor</text><text x="101" y="92" font-weight="600">25</text><text x="101" y="107" font-weight="600">Estimate</text>
      <circle cx="290" cy="70" r="6" fill="@grayWash" stroke="@muted"/><circle cx="185" cy="70" r="6" fill="@orangeWash" stroke="@orange"/><path d="M290 50L185 50M192 54L185 50L192 46" fill="none" stroke="@orange" stroke-width="2"/><text x="290" y="92">90</text><text x="290" y="107">Anchor</text><text x="191" y="92" font-weight="600">55</text><text x="191" y="107" font-weight="600">Estimate</text>
      <text x="170" y="24">Same case, different starting points</text>
      </svg>
  language-areas:
    caption: In the left hemisphere, a frontal area supports producing speech and a temporal area supports understanding it.
    alt: Side view of the left hemisphere. Broca’s area lies in the lower frontal lobe and Wernicke’s area in the upper rear temporal lobe, joined by the arcuate fasciculus.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <path d="M52 105C35 55 100 18 170 18S298 60 294 115Q290 142 245 142C205 165 135 172 112 150Q100 138 108 126Q65 132 52 105z" fill="@grayWash" stroke="@muted"/>
      <path d="M108 126Q150 104 205 98M172 18L152 100" fill="none" stroke="@muted" stroke-width="1.5"/>
      <path d="M102 96C125 50 235 50 214 108" fill="none" stroke="@violet" stroke-width="3"/>
      <circle cx="98" cy="103" r="14" fill="@blueWash" stroke="@blue"/>
      <circle cx="208" cy="117" r="14" fill="@orangeWash" stroke="@orange"/>
      <text x="218" y="52">Arcuate</text><text x="242" y="67">fasciculus</text>
      <path d="M90 116L62 166M216 130L252 166" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text x="62" y="180" font-weight="600">Broca’s area</text>
      <text x="62" y="196">production</text>
      <text x="260" y="180" font-weight="600">Wernicke’s area</text>
      <text x="260" y="196">comprehension</text>
      <text x="28" y="50">Front</text>
      </svg>
  iris-muscles:
    caption: The two autonomic divisions contract different muscles of the iris, with opposite results.
    alt: Sympathetic activity contracts radial muscle and widens the pupil. Parasympathetic activity contracts circular muscle and narrows it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="12" text-anchor="middle">
      <text x="85" y="16" font-weight="600">Sympathetic</text>
      <text x="255" y="16" font-weight="600">Parasympathetic</text>
      <circle cx="85" cy="80" r="52" fill="@orangeWash" stroke="@orange"/>
      <circle cx="255" cy="80" r="52" fill="@blueWash" stroke="@blue"/>
      <circle cx="85" cy="80" r="28" fill="@muted"/><circle cx="255" cy="80" r="10" fill="@muted"/>
      <path d="M117 80L133 80M126 76L133 80L126 84" fill="none" stroke="@orange" stroke-width="2"/><path d="M297 80L273 80M280 84L273 80L280 76" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M53 80L37 80M44 84L37 80L44 76" fill="none" stroke="@orange" stroke-width="2"/><path d="M213 80L237 80M230 76L237 80L230 84" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M85 112L85 128M89 121L85 128L81 121" fill="none" stroke="@orange" stroke-width="2"/><path d="M255 122L255 98M251 105L255 98L259 105" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M85 48L85 32M81 39L85 32L89 39" fill="none" stroke="@orange" stroke-width="2"/><path d="M255 38L255 62M259 55L255 62L251 55" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="85" y="154">Radial muscle:</text><text x="85" y="169">pupil widens</text>
      <text x="255" y="154">Circular muscle:</text><text x="255" y="169">pupil narrows</text>
      </svg>
  defense-arrows:
    caption: Each defense alters a different part of the unacceptable thought “I resent him.”
    alt: Displacement changes the target, reaction formation changes the feeling, sublimation changes the outlet, and projection changes who has the feeling.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="6" y="29" text-anchor="start" font-weight="600">Displacement</text><rect x="108" y="8" width="44" height="32" rx="4" fill="@grayWash"/><text x="130" y="29">I</text><text x="206" y="20">resent</text><path d="M156 29L258 29M251 25L258 29L251 33" fill="none" stroke="@muted" stroke-width="2"/><rect x="262" y="8" width="70" height="32" rx="4" fill="@orangeWash" stroke="@orange"/><text x="297" y="29">another</text>
      <text x="6" y="67" text-anchor="start" font-weight="600">Reaction</text><text x="6" y="82" text-anchor="start" font-weight="600">formation</text><rect x="108" y="54" width="44" height="32" rx="4" fill="@grayWash"/><text x="130" y="75">I</text><text x="206" y="66" fill="@orange" font-weight="600">admire</text><path d="M156 75L258 75M251 71L258 75L251 79" fill="none" stroke="@muted" stroke-width="2"/><rect x="262" y="54" width="70" height="32" rx="4" fill="@grayWash"/><text x="297" y="75">him</text>
      <text x="6" y="121" text-anchor="start" font-weight="600">Sublimation</text><rect x="108" y="100" width="44" height="32" rx="4" fill="@grayWash"/><text x="130" y="121">I</text><text x="206" y="112">compete in</text><path d="M156 121L258 121M251 117L258 121L251 125" fill="none" stroke="@muted" stroke-width="2"/><rect x="262" y="100" width="70" height="32" rx="4" fill="@orangeWash" stroke="@orange"/><text x="297" y="121">sport</text>
      <text x="6" y="167" text-anchor="start" font-weight="600">Projection</text><rect x="108" y="146" width="44" height="32" rx="4" fill="@orangeWash" stroke="@orange"/><text x="130" y="167">He</text><text x="206" y="158">resents</text><path d="M156 167L258 167M251 163L258 167L251 171" fill="none" stroke="@muted" stroke-width="2"/><rect x="262" y="146" width="70" height="32" rx="4" fill="@grayWash"/><text x="297" y="167">me</text>
      </svg>

questions:
  - id: ps-perception-and-thought-1
    topic: 6A
    skill: 2
    stem: 'A person stares for a minute at a blue circle on a green background and then looks at a white wall. Opponent-process theory predicts an afterimage of a:'
    choices:
      A: greenish circle on a bluish background.
      B: yellowish circle on a reddish background.
      C: reddish circle on a yellowish background.
      D: bluish circle on a greenish background.
    answer: B
    explanation:
      takeaway: In **opponent-process theory**, color is coded in red–green and blue–yellow channels, so adapting to one color produces an afterimage of its partner.
      reasoning: |
        Signals from the three types of cones are combined into channels that respond in opposite directions to paired colors. One channel signals blue against yellow, and another signals red against green. White light normally drives both sides of each channel equally, so it appears colorless.

        ![](fig:opponent-rebound)

        Staring at a color weakens the response to it in that part of the retina. When the person then looks at white, the unadapted side of the channel dominates. The region that viewed the blue circle now signals yellow, and the region that viewed the green background signals red.
      wrong:
        A: This swaps the two colors. Each region shifts toward its own opponent, not toward its neighbor.
        C: This pairs blue with red and green with yellow. The pairs are blue–yellow and red–green.
        D: A positive afterimage can follow a brief flash, but prolonged staring reverses the colors.
      skill: Recall the opponent pairs, then apply them separately to each region of the image.
  - id: ps-perception-and-thought-2
    topic: 6B
    skill: 2
    stem: 'Physicians each draw a ticket that they know to be randomly numbered 10 or 90. They judge whether the percent chance that a patient has pneumonia is above or below that number, and then estimate the chance. For the same patient, mean estimates are 25% and 55%, respectively. This result best illustrates:'
    choices:
      A: the availability heuristic.
      B: the anchoring heuristic.
      C: the representativeness heuristic.
      D: the framing effect.
    answer: B
    explanation:
      takeaway: In **anchoring**, an estimate is pulled toward an initial value, even when that value is known to be irrelevant.
      reasoning: |
        When people must estimate an uncertain quantity, they often begin from whatever number is at hand and adjust until they reach a plausible value. Because they stop at the near edge of the plausible range, the final answer stays too close to the starting point.

        ![](fig:anchor-line)

        The two groups of physicians had the same clinical information and differed only in the number that they first considered. Those who began at 10 moved up to 25%, and those who began at 90 moved down to 55%. The 30-point gap shows the influence of an anchor that they knew to be meaningless.
      wrong:
        A: The tickets did not change how easily cases of pneumonia could be recalled.
        C: The patient resembled a typical case equally in both groups.
        D: Framing presents equivalent facts in different terms, such as survival or death. The tickets state no fact about the patient.
      skill: Find the one thing that differs between the groups, and name the shortcut that depends on it.
  - id: ps-perception-and-thought-3
    topic: 6B
    skill: 1
    stem: After a stroke, a patient speaks in long, effortless sentences that make little sense. She has normal hearing but cannot follow simple spoken requests. The damage most likely involves which part of the left hemisphere?
    choices:
      A: The inferior part of the frontal lobe
      B: The posterior part of the temporal lobe
      C: The tract linking the temporal and frontal lobes
      D: The anterior part of the parietal lobe
    answer: B
    explanation:
      takeaway: Damage to **Wernicke’s area**, in the posterior temporal lobe, produces fluent but meaningless speech and poor comprehension.
      reasoning: |
        Aphasias are distinguished mainly by fluency and comprehension. Broca’s area, in the inferior frontal lobe, organizes the production of speech. Wernicke’s area, in the upper rear part of the temporal lobe, helps to connect the sounds of words with their meanings. In most people both are in the left hemisphere.

        ![](fig:language-areas)

        This patient speaks without effort, so the frontal machinery for production is working. Her speech lacks meaning, and she cannot understand others even though she hears them. Fluent output with impaired comprehension is Wernicke’s aphasia, which points to the posterior temporal lobe.
      wrong:
        A: Damage to Broca’s area produces slow, effortful speech with fairly good comprehension.
        C: Damage to the arcuate fasciculus impairs repetition but largely spares comprehension.
        D: This is the somatosensory cortex. Damage there impairs touch on the right side of the body.
      skill: Classify the aphasia by fluency and comprehension, then recall where the affected area lies.
  - id: ps-perception-and-thought-4
    topic: 6C
    skill: 1
    stem: 'A patient takes a drug that blocks the acetylcholine receptors on glands and smooth muscle but does not affect autonomic ganglia. When she is frightened, the part of the normal fear response most likely to be missing is:'
    choices:
      A: relaxation of smooth muscle in the airways.
      B: constriction of blood vessels in the skin.
      C: contraction of the circular muscle of the iris.
      D: secretion by sweat glands in the palms.
    answer: D
    explanation:
      takeaway: Most sympathetic nerves release norepinephrine onto their targets. Those that supply **sweat glands** release acetylcholine.
      reasoning: |
        Fear activates the sympathetic division, which constricts blood vessels in the skin, opens the airways, widens the pupils and makes the palms sweat. Most of these effects are produced by norepinephrine or epinephrine. Sweating is the exception, because the sympathetic fibers to sweat glands release acetylcholine onto muscarinic receptors. Blocking those receptors leaves a frightened person with dry palms and little change in skin conductance.

        ![](fig:iris-muscles)

        The drug also blocks parasympathetic effects, including contraction of the circular muscle of the iris. That contraction narrows the pupil, however, and is no part of the response to fear.
      wrong:
        A: Epinephrine relaxes the airways through adrenergic receptors. Blocking acetylcholine would, if anything, widen them further.
        B: This sympathetic response depends on norepinephrine acting at adrenergic receptors, which the drug spares.
        C: The drug does block this contraction, but it is parasympathetic. Fear contracts the radial muscle.
      skill: 'Apply both conditions: the response must belong to fear, and it must depend on the blocked transmitter.'
  - id: ps-perception-and-thought-5
    topic: 7A
    skill: 2
    stem: A resident resents her supervisor but finds the feeling unacceptable. Which behavior would a psychoanalytic theorist interpret as projection?
    choices:
      A: She snaps at a student who asks her a reasonable question.
      B: She praises the supervisor lavishly at every opportunity.
      C: She trains fiercely for a boxing tournament after work.
      D: She reads hostility into the supervisor’s routine messages.
    answer: D
    explanation:
      takeaway: '**Projection** is attributing one’s own unacceptable feelings to someone else.'
      reasoning: |
        In psychoanalytic theory, the ego reduces anxiety by unconsciously distorting an impulse that a person cannot admit. The defenses differ in what they distort. Some change the target of the feeling, some change the feeling itself, and some find it an acceptable outlet.

        ![](fig:defense-arrows)

        Projection changes the owner of the feeling. The thought “I resent him” becomes “He resents me,” which allows the resident to be aware of the hostility without recognizing it as her own. Finding ill will in neutral messages is the behavior that this reversal would produce.
      wrong:
        A: Redirecting a feeling toward a safer target is displacement.
        B: Expressing the opposite of a feeling is reaction formation.
        C: Channeling an impulse into an approved activity is sublimation.
      skill: Work out what the defense does to the original feeling, then find the behavior that would result.
