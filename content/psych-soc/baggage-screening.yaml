format: 1
section: PsychSoc

figures:
  criterion-shift:
    caption: Moving the criterion to the left raises hits and false alarms together. Sensitivity, the distance between the peaks, stays the same.
    alt: Two overlapping bell curves, for safe bags and knife bags. A neutral criterion lies where they cross and a strict criterion lies farther right.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <path d="M15 160C80 160 90 60 125 60S170 160 235 160" fill="none" stroke="@blue" stroke-width="2.5"/>
      <path d="M95 160C160 160 170 60 205 60S250 160 315 160" fill="none" stroke="@orange" stroke-width="2.5"/>
      <path d="M10 161H330" stroke="@muted"/><path d="M165 30V161" stroke="@muted" stroke-dasharray="4 3"/><path d="M205 30V161" stroke="@ink" stroke-width="2"/>
      <text x="157" y="22">Neutral</text><text x="208" y="22">Strict</text><text x="272" y="46">Report a knife →</text>
      <text x="55" y="92" fill="@blue">Safe bags</text><text x="278" y="92" fill="@orange">Knife bags</text>
      <text x="170" y="186">How knife-like the image looks →</text></svg>
  weber-line:
    caption: The just-noticeable difference is a fixed fraction of the starting intensity, here 5%.
    alt: A straight line through the origin. The just-noticeable difference is 2 at a background of 40 and 6 at a background of 120.
    vegaLite:
      data: { values: [ { x: 0, y: 0, t: '' }, { x: 40, y: 2, t: 40 vs. 42 }, { x: 120, y: 6, t: 120 vs. 126 }, { x: 160, y: 8, t: '' } ] }
      encoding:
        x: { field: x, type: quantitative, title: Background luminance (cd/m²) }
        y: { field: y, type: quantitative, title: Noticeable increase (cd/m²) }
      layer:
        - mark: { type: line, point: true }
        - mark: { type: text, align: left, dx: 8, dy: 10 }
          encoding: { text: { field: t } }
  two-directions:
    caption: A percept is built from two directions. Feature detection (highlighted) is a bottom-up step that follows the image.
    alt: Knowledge and expectation feed down to the percept, while edges and contrast from the retina feed up to it.
    dot: |
      digraph { k [label="Knowledge and expectation\n“Look for a folding knife”"]; p [label="Percept\nhandle and blade"]; f [label="Features\nedges, angles, contrast", fillcolor="@greenWash"]; r [label="Light on the retina"];
      k -> p [label="  top-down"]; p -> f [dir=back, label="  bottom-up"]; f -> r [dir=back, label="  transduction"]; }
  counterbalancing:
    caption: Each condition is run first by half of the sample and second by the other half, so practice and fatigue fall on both equally.
    alt: Half of the participants do the common block and then the rare block. The other half do them in reverse.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="13" text-anchor="middle">
      <path d="M70 52H330V14Z" fill="@grayWash" stroke="@muted"/><text x="145" y="22">Practice and fatigue</text>
      <path d="M70 64h126v40H70zM204 114h126v40H204z" fill="@blueWash" stroke="@blue"/><path d="M204 64h126v40H204zM70 114h126v40H70z" fill="@orangeWash" stroke="@orange"/>
      <text x="34" y="89">Half 1</text><text x="34" y="139">Half 2</text><text x="133" y="89">Common</text><text x="267" y="89">Rare</text><text x="133" y="139">Rare</text><text x="267" y="139">Common</text>
      <text x="133" y="175" fill="@muted">First block</text><text x="267" y="175" fill="@muted">Second block</text></svg>
  attention-gate:
    caption: Both objects reach the eye, but the search goal decides which one reaches awareness.
    alt: Arrows from a knife and a lizard approach a barrier labeled attention. The knife passes through a gap to awareness and the lizard is stopped.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="13" text-anchor="middle">
      <text x="55" y="20">In plain view</text><text x="180" y="20">Attention</text><text x="180" y="36" font-size="12" fill="@muted">set for blades</text>
      <rect x="10" y="58" width="90" height="36" rx="8" fill="@blueWash"/><text x="55" y="81">Knife</text><rect x="10" y="118" width="90" height="36" rx="8" fill="@orangeWash"/><text x="55" y="141">Lizard</text>
      <path d="M180 44V64M180 88V170" stroke="@muted" stroke-width="10"/>
      <path d="M102 76H238m-8-5l8 5-8 5" fill="none" stroke="@blue" stroke-width="2"/><path d="M102 136H168m0-9v18" fill="none" stroke="@orange" stroke-width="2"/>
      <rect x="242" y="58" width="90" height="36" rx="8" fill="@greenWash"/><text x="287" y="81">Awareness</text><text x="264" y="141" fill="@muted">Never noticed</text></svg>

passages:
  - id: ps-baggage-screening
    body: |
      Airport screeners search for objects that are almost never present. Signal detection theory separates two influences on their performance: sensitivity (d′), the ability to tell targets from nontargets, and the criterion, the amount of evidence an observer requires before reporting a target.

      Researchers asked whether the rarity of a target alters either influence. Forty adults with normal vision first completed a display calibration in which they judged whether a small patch was brighter than its background. Against a background of 40 cd/m², the average participant could just detect the difference when the patch was 42 cd/m².

      Each participant then inspected two blocks of 1,000 simulated X-ray images of luggage and reported whether each bag held a knife. Knives appeared in 50% of the bags in the common block and in 4% of the bags in the rare block. Images in the two blocks were matched for clutter and contrast, and the correct answer was displayed after every response. Half of the participants completed the common block first, and the others completed the rare block first. Results are shown in Table 1.

      | Block | Hit rate | False alarm rate | d′ |
      | --- | --: | --: | --: |
      | Common | 84% | 16% | 2.0 |
      | Rare | 50% | 2.3% | 2.0 |

      **Table 1** Detection of knives in each block

      In the last image of the session, the high-contrast skeleton of a lizard was placed near the center of a bag. Eye tracking showed that 31 participants looked directly at it. When questioned immediately afterward, 22 of these 31 said that they had seen nothing unusual, although all of them identified the skeleton when shown the image again with no search task.

      In a follow-up session, participants viewed cluttered images that they had earlier described as meaningless overlapping lines. After being told that the bags belonged to a collector of folding knives, many reported that the same lines now plainly formed a handle and a blade.
    questions:
      - id: ps-baggage-screening-1
        topic: 6A
        skill: 4
        stem: 'In an added block, knives appear in 4% of the bags and participants are paid according to their responses. The hit rate is 84% and the false alarm rate is 16%. Based on Table 1, compared with their performance in the original block with the same frequency of knives, participants:'
        choices:
          A: required less evidence before reporting a knife.
          B: required more evidence before reporting a knife.
          C: became better at telling knives from other objects.
          D: became worse at telling knives from other objects.
        answer: A
        explanation:
          takeaway: When hits and false alarms rise together and d′ is unchanged, the observer has adopted a more **lenient criterion** and is no more sensitive.
          reasoning: |
            Knives appeared in 4% of the bags in the rare block, so that row is the comparison. With payment, hits rose from 50% to 84%, but false alarms also rose, from 2.3% to 16%.

            These two rates determine d′. The new pair matches the common row of Table 1, so d′ must be 2.0, exactly as in the rare block.

            ![](fig:criterion-shift)

            Participants were therefore no better at separating knives from other objects. They had moved their criterion to the left, from the strict position to the neutral one, and reported a knife on weaker evidence whether or not one was there.
          wrong:
            B: A stricter criterion lowers hits and false alarms. That is the change from the common block to the rare block.
            C: The higher hit rate came with a higher false alarm rate, leaving d′ at 2.0.
            D: False alarms rose, but so did hits. Table 1 shows that this pair of rates still gives a d′ of 2.0.
          skill: Choose the matching row, and never interpret a hit rate without its false alarm rate.
          evidence: [ Table 1, the amount of evidence an observer requires before reporting a target ]
      - id: ps-baggage-screening-2
        topic: 6A
        skill: 2
        stem: If Weber’s law holds, what is the dimmest patch that the average participant could identify as brighter than a background of 120 cd/m²?
        choices: { A: 122 cd/m², B: 125 cd/m², C: 126 cd/m², D: 162 cd/m² }
        answer: C
        explanation:
          takeaway: By **Weber’s law**, the just-noticeable difference is a constant proportion of the starting stimulus.
          reasoning: |
            The just-noticeable difference (ΔI) is the smallest change that a person can reliably detect. Weber’s law says that it grows in step with the starting intensity (I), so their ratio is constant. The calibration gives that ratio:

            $$k = \frac{\Delta I}{I} = \frac{42 - 40}{40} = 0.05$$

            Against the brighter background, ΔI = 0.05 × 120 cd/m² = 6 cd/m². The patch must therefore be 120 + 6 = 126 cd/m², with no rounding needed.

            ![](fig:weber-line)

            As a check, the background tripled from 40 to 120, so the increase needed must also triple, from 2 to 6. A step that is visible on a dim part of the screen can vanish on a bright part.
          wrong:
            A: This holds the difference at 2 cd/m². Weber’s law holds the ratio constant.
            B: This finds the 5% fraction but then adds 5 cd/m² instead of 5% of 120.
            D: This adds the whole calibration patch, 42 cd/m², as though it were the difference threshold.
          skill: Extract a constant from one measurement, then use it to predict another.
          evidence: [ 'Against a background of 40 cd/m², the average participant could just detect the difference when the patch was 42 cd/m²' ]
      - id: ps-baggage-screening-3
        topic: 6A
        skill: 1
        stem: Suppose that, in the follow-up session, certain neurons in a participant’s visual cortex respond to the slanted line that she comes to see as a blade. They respond just as strongly before she hears about the collector, and they fall silent if the line is rotated. Their activity best illustrates which process?
        choices: { A: Top-down processing, B: Perceptual constancy, C: Parallel processing, D: Feature detection }
        answer: D
        explanation:
          takeaway: In **feature detection**, neurons respond selectively to simple properties of a stimulus, such as the orientation of an edge.
          reasoning: |
            Perception draws on two sources. Bottom-up processing begins with the image, from which neurons in the visual cortex extract edges, angles and movement. Top-down processing uses knowledge and expectation to interpret those elements.

            ![](fig:two-directions)

            The stem varies each source in turn. Hearing about the collector changes the participant’s expectation, but the neurons’ response stays the same. Rotating the line changes the image, and the response disappears. The neurons are therefore tuned to a physical property, orientation, and are acting as feature detectors. Their output is raw material that later processing may or may not interpret as a knife.
          wrong:
            A: Expectation explains why she comes to see a blade, but these neurons responded equally before she had that expectation.
            B: Constancy is stable perception despite a changing image. These neurons stop responding when the image changes.
            C: Parallel processing is the simultaneous analysis of several attributes, such as color, form and motion. Only one attribute is involved here.
          skill: Ask whether a response follows the stimulus or follows what the observer knows.
          evidence: [ the same lines now plainly formed a handle and a blade ]
      - id: ps-baggage-screening-4
        topic: 6A
        skill: 3
        stem: Suppose that every participant had completed the common block first. Which alternative explanation for the lower hit rate in the rare block would this change introduce?
        choices:
          A: Participants had come to expect fewer knives in the rare block.
          B: Participants were less practiced in the rare block.
          C: Participants saw fewer examples of knives in the rare block.
          D: Participants had grown less alert by the time of the rare block.
        answer: D
        explanation:
          takeaway: A within-subjects design needs **counterbalancing** so that order effects, such as fatigue and practice, are not confounded with the conditions.
          reasoning: |
            Testing the same people in every condition removes differences between individuals as an explanation, but it creates a new problem: one condition has to come later. By then participants may be more practiced, more bored or more tired.

            ![](fig:counterbalancing)

            The researchers handled this by reversing the order for half of the sample. Without that step, the rare block would always begin after 1,000 images had already been searched. Target rarity and time on task would change together, and a drop in hits could be credited to either one. A variable that changes along with the independent variable and could produce the same result is a confound.
          wrong:
            A: A changed expectation is how rarity itself would act. It is the effect under study, in either order.
            B: This would be a confound if the rare block always came first. Coming second, it would benefit from practice.
            C: This is true in either order, so fixing the order would not introduce it.
          skill: To see what a design feature controls, remove it and ask what else now varies with the independent variable.
          evidence: [ 'Half of the participants completed the common block first, and the others completed the rare block first' ]
      - id: ps-baggage-screening-5
        topic: 6B
        skill: 2
        stem: Which situation involves the same phenomenon as the participants’ failure to report the lizard skeleton?
        choices:
          A: A shopper who glances down at his wallet fails to notice that a new clerk has replaced the first.
          B: A baker who has been at work for an hour fails to notice the smell of the bread.
          C: A witness who has read a mistaken news report fails to recognize the car that she saw.
          D: A referee who is watching the players for fouls fails to notice a coach standing on the court.
        answer: D
        explanation:
          takeaway: '**Inattentional blindness** is the failure to notice a clearly visible but unexpected object while attention is occupied by another task.'
          reasoning: |
            Looking at an object is not enough to become aware of it. Selective attention favors whatever matches the current goal, and unexpected objects that do not match may go unnoticed.

            ![](fig:attention-gate)

            The passage rules out the other explanations. Participants looked directly at the skeleton and could identify it once the search task was removed, so their eyes were capable of registering it. They were questioned immediately, so there was little time to forget. What remains is attention, which was set for knives. The referee is in the same position: the coach is fully visible, but is unexpected and irrelevant to a demanding search for fouls.
          wrong:
            A: This is change blindness, a failure to compare views across an interruption. The skeleton was continuously in view.
            B: This is sensory adaptation to a constant stimulus. The skeleton was new, and was seen once the search task ended.
            C: This is the misinformation effect. The witness noticed the car, and her memory of it was altered later.
          skill: Locate the failure at sensation, attention or memory, then find the case that fails at the same stage.
          evidence: [ Eye tracking showed that 31 participants looked directly at it, all of them identified the skeleton when shown the image again with no search task ]
