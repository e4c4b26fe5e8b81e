format: 1
section: PsychSoc

figures:
  cochlear-map:
    caption: The cochlea’s basilar membrane, uncoiled. Each frequency moves one place most, and bone conduction skips the middle ear.
    alt: Air-conducted sound passes through the middle ear to the cochlea, while bone-conducted sound enters it directly. The narrow base responds to high frequencies and the wide apex to low ones.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <text x="42" y="22" font-weight="600">Air</text>
      <path d="M42 28L42 58M46 51L42 58L38 51" fill="none" stroke="@blue" stroke-width="2"/>
      <rect x="6" y="62" width="72" height="46" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="42" y="82">Eardrum,</text><text x="42" y="97">ossicles</text>
      <path d="M80 85L104 85M97 81L104 85L97 89" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="150" y="22" font-weight="600">Bone</text>
      <path d="M150 28L150 68M154 61L150 68L146 61" fill="none" stroke="@green" stroke-width="2"/>
      <path d="M108 78L330 60V110L108 92z" fill="@grayWash" stroke="@muted"/>
      <circle cx="172" cy="85" r="8" fill="@violetWash" stroke="@violet"/>
      <circle cx="280" cy="85" r="14" fill="@orangeWash" stroke="@orange"/>
      <text x="172" y="118">4,000 Hz</text>
      <text x="280" y="124">500 Hz</text>
      <text x="135" y="148" font-weight="600">Base</text>
      <text x="135" y="164">narrow, stiff</text>
      <text x="295" y="148" font-weight="600">Apex</text>
      <text x="295" y="164">wide, flexible</text>
      </svg>
  catch-trials:
    caption: Without silent trials, the right-hand column is never observed, and guessing looks like good hearing.
    alt: A press is a hit when a tone is present and a false alarm when it is absent. No press is a miss or a correct rejection.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 212" font-size="12" text-anchor="middle">
      <text x="107" y="16">Tone</text><text x="261" y="16">No tone</text><text transform="translate(18 70) rotate(-90)">Press</text><text transform="translate(18 164) rotate(-90)">No press</text>
      <rect x="32" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="59" font-weight="600">Hit</text><text x="107" y="78">heard, or guessed</text>
      <rect x="186" y="25" width="150" height="90" rx="4" fill="@orangeWash" stroke="@orange"/><text x="261" y="59" font-weight="600">False alarm</text><text x="261" y="78">exposes guessing</text>
      <rect x="32" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="153" font-weight="600">Miss</text><text x="107" y="172">tone not reported</text>
      <rect x="186" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="153" font-weight="600">Correct rejection</text><text x="261" y="172">silence recognized</text>
      </svg>
  mirror-sources:
    caption: Seen from above, sources mirrored across the line of the ears have the same two path lengths.
    alt: A head faces up the page. Speakers at 45 and 135 degrees each have a short path to the right ear and an equally longer path to the left ear.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 220" font-size="12" text-anchor="middle">
      <path d="M40 115H300" fill="none" stroke="@grid" stroke-width="1.5" stroke-dasharray="4 4"/>
      <circle cx="130" cy="115" r="28" fill="@grayWash" stroke="@muted"/>
      <path d="M122 88l8-12 8 12" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text x="130" y="66">0°</text>
      <path d="M215 30L158 115L215 200" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M215 30L102 115L215 200" fill="none" stroke="@orange" stroke-width="2"/>
      <circle cx="102" cy="115" r="5" fill="@orangeWash" stroke="@orange"/>
      <circle cx="158" cy="115" r="5" fill="@blueWash" stroke="@blue"/>
      <circle cx="215" cy="30" r="9" fill="@violetWash" stroke="@violet"/>
      <circle cx="215" cy="200" r="9" fill="@violetWash" stroke="@violet"/>
      <text x="232" y="34" text-anchor="start">45°, in front</text>
      <text x="232" y="204" text-anchor="start">135°, behind</text>
      <text x="55" y="92">Left ear:</text><text x="55" y="107">later</text>
      <text x="225" y="92">Right ear:</text><text x="225" y="107">sooner</text>
      </svg>
  hair-cell:
    caption: Hair cells in the cochlea and in the vestibular organs turn bending into a voltage change.
    alt: At rest, a hair cell’s bundle stands upright. When the bundle bends toward its tallest member, channels open, potassium enters and the cell releases more transmitter.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 185" font-size="12" text-anchor="middle">
      <text x="80" y="16" font-weight="600">At rest</text>
      <text x="250" y="16" font-weight="600">Bundle bent</text>
      <rect x="50" y="78" width="60" height="62" rx="4" fill="@grayWash"/>
      <path d="M65 78V56M80 78V44M95 78V32" fill="none" stroke="@ink" stroke-width="3"/>
      <rect x="220" y="78" width="60" height="62" rx="4" fill="@orangeWash" stroke="@orange"/>
      <path d="M235 78l9-20M250 78l14-31M265 78l19-42" fill="none" stroke="@ink" stroke-width="3"/>
      <path d="M185 48L230 48M223 44L230 48L223 52" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="190" y="38">Force</text>
      <text x="308" y="58">K⁺</text>
      <path d="M300 64L268 98M276 96L268 98L270 90" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M250 142L250 160M254 153L250 160L246 153" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="80" y="176">Most channels closed</text>
      <text x="250" y="176">More transmitter released</text>
      </svg>
  early-filter:
    caption: In an early-selection model, the ignored message is blocked before its meaning is analyzed.
    alt: Both messages reach analysis of physical features. Only the attended message passes the filter to analysis of words and meaning.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="12" text-anchor="middle">
      <rect x="78" y="25" width="92" height="100" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="124" y="62">Pitch,</text><text x="124" y="77">loudness,</text><text x="124" y="92">location</text>
      <rect x="246" y="25" width="88" height="100" rx="4" fill="@greenWash" stroke="@green"/>
      <text x="290" y="70">Words and</text><text x="290" y="85">meaning</text>
      <text x="36" y="40">Attended</text>
      <path d="M8 50L75 50M68 46L75 50L68 54" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="36" y="92">Ignored</text>
      <path d="M8 102L75 102M68 98L75 102L68 106" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M172 50L243 50M236 46L243 50L236 54" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M172 102L202 102M195 98L202 102L195 106" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M208 22V40M208 60V128" fill="none" stroke="@ink" stroke-width="5"/>
      <text x="208" y="144" font-weight="600">Filter</text>
      </svg>

passages:
  - id: ps-hearing-clinic
    body: |
      Difficulty in following speech can arise at any point between the outer ear and the systems that direct attention. Researchers at a hearing clinic examined several of these points.

      In Study 1, they measured absolute thresholds for pure tones in three patients. On every trial, a light flashed, a tone was presented, and the patient pressed a button if he or she heard it. Tones were delivered either through an earphone (air conduction) or through a vibrator placed on the skull (bone conduction), which stimulates the receptor cells of the inner ear directly. Threshold was defined as the lowest level reported on half of the trials. Table 1 gives thresholds relative to those of typical young adults. Values of 20 dB or less are considered normal.

      | Patient | Route | 500 Hz | 4,000 Hz |
      | --- | --- | --: | --: |
      | 1 | Air | 10 | 60 |
      | 1 | Bone | 10 | 60 |
      | 2 | Air | 45 | 45 |
      | 2 | Bone | 5 | 5 |
      | 3 | Air | 50 | 15 |
      | 3 | Bone | 50 | 15 |

      **Table 1** Detection thresholds (dB), which were alike in each patient’s two ears

      In Study 2, blindfolded volunteers with normal hearing sat at the center of a ring of loudspeakers with their heads held still. Positions were measured clockwise from straight ahead (0°), so that 90° was directly to the right. The volunteers named the position from which a brief 500-Hz tone had come. At this frequency, listeners rely almost entirely on the difference between the times at which a sound reaches the two ears.

      In Study 3, the same volunteers wore headphones that played a different spoken message to each ear. They repeated one message aloud, word for word, and were told to ignore the other. Partway through each trial, the researchers altered the ignored message. The volunteers were then asked whether they had noticed anything about it.
    questions:
      - id: ps-hearing-clinic-1
        topic: 6A
        skill: 4
        stem: Patient 3’s thresholds are best explained by damage to which part of the ear?
        choices:
          A: The ossicles on the inner side of the eardrum
          B: Hair cells toward the base of the cochlea
          C: Hair cells toward the apex of the cochlea
          D: The canal on the outer side of the eardrum
        answer: C
        explanation:
          takeaway: A loss that persists with bone conduction is **sensorineural**. Low frequencies are detected toward the apex of the cochlea, and high frequencies toward its base.
          reasoning: |
            A higher threshold means poorer hearing. First compare the two routes. If the fault lay in the eardrum or ossicles, sending vibration through the skull would bypass it and restore a normal threshold. Patient 3 needs 50 dB at 500 Hz by either route, so the fault lies in the inner ear or beyond.

            ![](fig:cochlear-map)

            Next compare the frequencies. The basilar membrane is narrow and stiff at the base, where it responds to high frequencies, and wide and flexible at the apex, where it responds to low ones. Patient 3 hears 4,000 Hz normally but not 500 Hz, which points toward the apex.
          wrong:
            A: Bone conduction bypasses the ossicles, so it would be normal, as it is in Patient 2.
            B: The base responds to high frequencies. Damage there gives Patient 1’s pattern.
            D: A damaged or blocked ear canal raises thresholds only for air-conducted sound.
          skill: Use one comparison in the table to find the level of the damage and a second to find its place.
          evidence:
            - Table 1
            - stimulates the receptor cells of the inner ear directly
      - id: ps-hearing-clinic-2
        topic: 6A
        skill: 3
        stem: A patient who wants to pass a workplace hearing test might obtain misleadingly low thresholds in Study 1. Which change would most directly reveal this?
        choices:
          A: Presenting the frequencies in a random order
          B: Keeping the tester unaware of the patient’s history
          C: Leaving out the tone on some of the trials
          D: Repeating the measurements on a second day
        answer: C
        explanation:
          takeaway: '**Catch trials**, on which no stimulus is presented, separate true detection from a willingness to say yes.'
          reasoning: |
            A detection response reflects both what a person senses and how willing the person is to report a doubtful sensation. In Study 1, every flash of the light was accompanied by a tone. A patient who pressed the button whenever the light flashed could never be wrong, and would appear to hear very faint sounds.

            ![](fig:catch-trials)

            Trials with a flash but no tone make a new kind of error possible, the false alarm. A patient who really hears the tones will seldom press on those trials, whereas one who is guessing will press about as often as on trials with a faint tone.
          wrong:
            A: This controls for practice and fatigue, but pressing after every flash would still be scored as correct.
            B: Blinding limits the tester’s bias. The bias in question is the patient’s.
            D: This checks reliability. A patient who guesses on both days will give consistent but invalid results.
          skill: Ask how a participant could score well without the ability being measured, then find the control that exposes it.
          evidence:
            - On every trial, a light flashed, a tone was presented
      - id: ps-hearing-clinic-3
        topic: 6A
        skill: 2
        stem: Volunteers in Study 2 would most often confuse tones from which pair of positions?
        choices:
          A: 45° and 135°
          B: 30° and 330°
          C: 90° and 270°
          D: 150° and 210°
        answer: A
        explanation:
          takeaway: Differences in arrival time tell a listener how far **left or right** a source is, but not whether it is in front or behind.
          reasoning: |
            A sound reaches the nearer ear first. The delay is zero for a source on the midline and greatest for one directly to the side, and the brainstem uses its size and direction to locate the source. Two positions that produce the same delay cannot be distinguished by this cue.

            ![](fig:mirror-sources)

            The speakers at 45° and 135° are both on the right, one 45° in front of the line through the ears and the other 45° behind it. Each is the same extra distance from the left ear. Turning the head would resolve the ambiguity, but the volunteers’ heads were held still.
          wrong:
            B: The delays are equal in size but opposite in sign. The right ear leads at 30° and the left at 330°.
            C: These give the largest possible delays in opposite directions, so they are the easiest to tell apart.
            D: Both are behind the listener, but the right ear leads at 150° and the left at 210°.
          skill: Work out what the available cue would be at each position, and look for two positions that give the same value.
          evidence:
            - listeners rely almost entirely on the difference between the times at which a sound reaches the two ears
      - id: ps-hearing-clinic-4
        topic: 6A
        skill: 1
        stem: 'The receptor cells stimulated in Study 1 transduce stimuli in the way most similar to the receptors that detect:'
        choices:
          A: a tilt of the head.
          B: a bitter taste.
          C: a warming of the skin.
          D: a dim light.
        answer: A
        explanation:
          takeaway: Hearing and the vestibular sense both rely on **hair cells**, mechanoreceptors that respond to bending.
          reasoning: |
            Sensory receptors are classified by the kind of energy that they convert into a neural signal. In the cochlea, vibration bends the bundle of stereocilia on each hair cell. Bending pulls ion channels open, potassium enters from the surrounding fluid, and the cell depolarizes. Hair cells are therefore mechanoreceptors.

            ![](fig:hair-cell)

            The vestibular organs use the same kind of cell. When the head tilts, gravity shifts a layer of tiny crystals in the utricle and saccule, which bends the bundles beneath it. The two senses differ in what supplies the force, but they transduce that force in the same way.
          wrong:
            B: Bitter compounds bind to G protein-coupled receptors on chemoreceptor cells.
            C: Thermoreceptors have channels that are opened by temperature, not by movement.
            D: Rods are photoreceptors, in which light changes the shape of a pigment.
          skill: Recall the class of receptor used in hearing, then find another sense that uses that class.
          evidence:
            - the receptor cells of the inner ear
      - id: ps-hearing-clinic-5
        topic: 6B
        skill: 2
        stem: A strict early-selection model of attention predicts that volunteers in Study 3 would notice which alteration of the ignored message?
        choices:
          A: The speaker says the volunteer’s own name.
          B: The speaker’s voice shifts to a higher pitch.
          C: The speaker begins to contradict the other message.
          D: The speaker’s words become threatening.
        answer: B
        explanation:
          takeaway: In an **early-selection** model, ignored input is analyzed for physical features but is filtered out before its meaning is processed.
          reasoning: |
            Models of selective attention differ in where they place the bottleneck. An early-selection model holds that all input is briefly registered and sorted by physical features such as pitch, loudness and location. A filter then admits one channel for the analysis of meaning and blocks the rest.

            ![](fig:early-filter)

            A rise in pitch is a physical change, so it can be detected before the filter. Names, threats and contradictions can be recognized only after words have been identified. The fact that real listeners sometimes notice such things led to later models, in which ignored input is weakened instead of blocked.
          wrong:
            A: Some listeners do notice their names, but that requires recognizing a word and is evidence against a strict early filter.
            C: Detecting a contradiction requires analyzing the meaning of both messages.
            D: Noticing emotional words would suggest attenuation or late selection, since it depends on meaning.
          skill: Derive the prediction from the model that is named, even where real listeners are known to depart from it.
          evidence:
            - They repeated one message aloud, word for word, and were told to ignore the other.
