format: 1
section: CARS
figures:
  map:
    caption: The author is sure that the fires were deliberate, and less sure of each further claim.
    alt: Argument map. Replicas show that many fires were deliberate. The motive may be ceremony, but that account goes untested. Asking what burning required shows helpers and consent, and a link with equality whose direction is uncertain.
    dot: |
      digraph {
        a [label="Replicas need added fuel (¶2)", fillcolor="@grayWash"];
        b [label="Beyond doubt: many\nfires were deliberate", fillcolor="@blueWash"];
        c [label="What was believed?\nPerhaps a funeral (¶3)", fillcolor="@grayWash"];
        d [label="But full or empty,\nall counts as ritual (¶4)", fillcolor="@orangeWash"];
        e [label="What was required?\nHelp, consent (¶5)", fillcolor="@greenWash"];
        f [label="Equality: effect\nor cause? (¶5)", fillcolor="@orangeWash"];
        a -> b;
        b -> c;
        c -> d;
        b -> e;
        e -> f;
      }
  evidence:
    caption: Two different findings are cited against different explanations.
    alt: A grid. The need for added fuel counts against accident and warfare and fits cleansing and ceremony. Vessels left inside are cited against cleansing and for ceremony.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <text x="150" y="16" font-weight="600">Added fuel</text><text x="150" y="31" font-weight="600">was needed</text><text x="275" y="16" font-weight="600">Vessels were</text><text x="275" y="31" font-weight="600">left inside</text>
      <text x="6" y="62" text-anchor="start">Accident</text><rect x="92" y="42" width="116" height="31" rx="6" fill="@redWash"/><text x="150" y="62">against</text><rect x="217" y="42" width="116" height="31" rx="6" fill="@grayWash"/><text x="275" y="62">not cited</text>
      <text x="6" y="98" text-anchor="start">Warfare</text><rect x="92" y="78" width="116" height="31" rx="6" fill="@redWash"/><text x="150" y="98">against</text><rect x="217" y="78" width="116" height="31" rx="6" fill="@grayWash"/><text x="275" y="98">not cited</text>
      <text x="6" y="134" text-anchor="start">Cleansing</text><rect x="92" y="114" width="116" height="31" rx="6" fill="@greenWash"/><text x="150" y="134">fits</text><rect x="217" y="114" width="116" height="31" rx="6" fill="@redWash"/><text x="275" y="134">against</text>
      <text x="6" y="170" text-anchor="start">Ceremony</text><rect x="92" y="150" width="116" height="31" rx="6" fill="@greenWash"/><text x="150" y="170">fits</text><rect x="217" y="150" width="116" height="31" rx="6" fill="@greenWash"/><text x="275" y="170">fits</text>
      </g>
      </svg>
  sample:
    caption: In this imagined village, digging only at magnetic signals makes four burned houses out of nine look like four out of four.
    alt: Nine houses, four burned and five unburned. Excavation trenches surround only the four burned ones.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180">
      <g font-size="12" text-anchor="middle">
      <text x="170" y="16" font-weight="600">Where the instruments say to dig</text>
      <rect x="30" y="40" width="24" height="18" rx="2" fill="@orange"/><path d="M23 33h38v32h-38z" fill="none" stroke="@blue" stroke-width="2" stroke-dasharray="5 4"/>
      <rect x="85" y="62" width="24" height="18" rx="2" fill="@grayWash" stroke="@muted"/>
      <rect x="135" y="36" width="24" height="18" rx="2" fill="@grayWash" stroke="@muted"/>
      <rect x="190" y="60" width="24" height="18" rx="2" fill="@orange"/><path d="M183 53h38v32h-38z" fill="none" stroke="@blue" stroke-width="2" stroke-dasharray="5 4"/>
      <rect x="245" y="38" width="24" height="18" rx="2" fill="@grayWash" stroke="@muted"/>
      <rect x="292" y="66" width="24" height="18" rx="2" fill="@orange"/><path d="M285 59h38v32h-38z" fill="none" stroke="@blue" stroke-width="2" stroke-dasharray="5 4"/>
      <rect x="40" y="100" width="24" height="18" rx="2" fill="@grayWash" stroke="@muted"/>
      <rect x="120" y="102" width="24" height="18" rx="2" fill="@orange"/><path d="M113 95h38v32h-38z" fill="none" stroke="@blue" stroke-width="2" stroke-dasharray="5 4"/>
      <rect x="235" y="104" width="24" height="18" rx="2" fill="@grayWash" stroke="@muted"/>
      <rect x="14" y="155" width="16" height="12" rx="2" fill="@orange"/><text x="36" y="165" text-anchor="start">burned</text>
      <rect x="112" y="155" width="16" height="12" rx="2" fill="@grayWash" stroke="@muted"/><text x="134" y="165" text-anchor="start">unburned</text>
      <path d="M226 153h20v16h-20z" fill="none" stroke="@blue" stroke-width="2" stroke-dasharray="5 4"/><text x="254" y="165" text-anchor="start">excavated</text>
      </g>
      </svg>
passages:
  - id: cars-burned-houses
    body: |
      For some two thousand years, the farming villages of southeastern Europe left behind a distinctive kind of ruin. Their houses, built of timber and woven branches under a thick coat of clay, are found burned, often so fiercely that the clay has turned to something like brick. At many sites an unburned house is the exception. Four explanations have been proposed.

      The oldest is accident. The houses stood close together and contained ovens, grain, and cloth. Experiments with full-sized replicas, however, have been discouraging. A fire left to itself consumes the roof and dies down, baking very little of the wall; to reproduce the ancient rubble, experimenters must stack the rooms with extra fuel and tend the blaze for hours. The same result tells against the second explanation, warfare, since raiders are unlikely to have lingered to haul wood. Weapons and unburied bodies, moreover, are rare in the debris.

      The third explanation is practical. Old clay houses grow damp and harbor vermin, and firing one would both cleanse the plot and yield a hard material for new floors. The fourth is ceremonial: a house was regarded as having a life, bound up with that of its household, and on the death of some principal member it was given a funeral. Advocates of this view point to the contents. Many houses went into the fire with dozens of sound vessels inside, sometimes more than a single family could have used. People who are merely ridding themselves of a building, it is argued, first take out the dishes.

      The ceremonial account now prevails, and it may well be correct. Its ascent has nevertheless owed something to a questionable procedure. The experiments establish that the fires were intended; they are silent as to the intention. Yet there is a tendency in the discipline to treat ritual as what remains when other motives have been eliminated, so that it alone is never required to pass a test. A house found full is said to have been furnished with offerings, and a house found empty to have been ritually cleared. The opposition between the last two explanations may itself be an import. A people who believed that a death made a dwelling unwholesome would not have understood the question whether they burned it for religion or for hygiene.

      More progress may be made by setting aside what the burners believed and asking what the burning required. The fuel for a single house probably exceeded what its occupants could readily gather, and in a crowded village no one could have lit such a fire without the forbearance of those downwind. Each burning therefore implies helpers and consent. It also had a consequence, whether or not anyone desired it: a household's accumulated goods were withdrawn from inheritance. It is at least suggestive that these villages, over many generations, show few of the differences in house size that elsewhere mark the rise of leading families. The direction of the connection is uncertain. Burning may have kept households equal, or it may be that only households with little hope of getting ahead were willing to burn.

      One caution applies to all parties. Fire preserves a clay house. An abandoned dwelling that is not burned slumps back into the soil, leaving a stain that is easily missed, whereas burned rubble registers clearly on the magnetic instruments by which excavators decide where to dig. That many houses were deliberately fired is beyond reasonable doubt. That nearly all of them were is a conclusion drawn from the houses that have been found.
    questions:
      - id: cars-burned-houses-1
        topic: Social sciences
        skill: 2
        stem: |
          According to the passage, the experiments with replicas count against which explanations of the fires?

          I. Accident

          II. Warfare

          III. Cleansing the plot
        choices:
          A: I and II only
          B: I and III only
          C: II and III only
          D: I, II, and III
        answer: A
        explanation:
          takeaway: Evidence that an act was deliberate does not choose among the purposes for which it might have been done.
          reasoning: |
            The replicas show that an untended fire bakes very little of a clay wall. Matching the ancient rubble takes extra fuel and hours of attention. That counts against accident, item I. The passage adds that "the same result tells against" warfare, item II, because raiders would hardly stay to haul wood.

            ![](fig:evidence)

            Villagers who wanted to cleanse a plot and harden its clay would have had every reason to build a hot fire, so item III survives. The argument against it comes from different evidence, the sound vessels left inside. Paragraph 4 confirms that the experiments do not reveal the intention.
          wrong:
            B: Cleansing a plot is deliberate, and villagers could have added fuel for it. Raiders are the ones unlikely to have done so.
            C: Accident is the first explanation that the experiments discourage, and cleansing is untouched by them.
            D: The experiments are silent about which intention the villagers had. It is the dishes that are cited against the practical account.
          skill: Keep track of which piece of evidence bears on which hypothesis.
          evidence:
            - The same result tells against the second explanation, warfare
            - The experiments establish that the fires were intended; they are silent as to the intention.
      - id: cars-burned-houses-2
        topic: Social sciences
        skill: 2
        stem: 'The author imagines a people for whom "a death made a dwelling unwholesome" (paragraph 4) in order to raise the possibility that the case for the ceremonial account:'
        choices:
          A: has been excused from the risk of being proved wrong.
          B: depends on a distinction that the villagers did not draw.
          C: rests on a sample that may not represent all houses.
          D: explains a wider range of findings than its rivals do.
        answer: B
        explanation:
          takeaway: Two explanations that seem to be rivals may be divided only in the mind of the investigator.
          reasoning: |
            In paragraph 3, advocates of the ceremonial account argue for it by arguing against the practical one: people who were merely cleansing a plot would have removed the dishes. That reasoning treats ceremony and cleansing as alternatives, so that a point against one is a point for the other.

            ![](fig:evidence)

            The author suggests that this opposition "may itself be an import," something brought to the evidence by modern scholars. The imagined people illustrate how. For them, burning a house after a death would be a rite and a sanitary measure at once, and they would not understand being asked which it was. The contest that the ceremonial account has won may thus be unreal.
          wrong:
            A: That is the point of the houses found full and found empty, a separate criticism made just before.
            C: That caution belongs to the last paragraph and applies to every account.
            D: The example does not rank the accounts. It questions whether two of them are really different.
          skill: Read an illustration together with the general claim that it follows.
          evidence:
            - The opposition between the last two explanations may itself be an import.
      - id: cars-burned-houses-3
        topic: Social sciences
        skill: 1
        stem: The author expresses the LEAST doubt about which of the following claims?
        choices:
          A: Few of the houses in a village were simply left to decay.
          B: Many of the vessels in the houses were left as offerings.
          C: Many of the houses were set alight on purpose.
          D: The loss of goods did something to keep households equal.
        answer: C
        explanation:
          takeaway: Academic writers grade their confidence, and the grading is part of what they assert.
          reasoning: |
            The passage attaches a different level of assurance to each claim. The funeral account "may well be correct." The link with equality is "at least suggestive," and could run in either direction. The belief that nearly all houses were burned may reflect only which houses get found.

            ![](fig:map)

            One claim is called "beyond reasonable doubt": that many houses were deliberately fired. It rests on the experiments, which show that the rubble could not have been produced without added fuel and tending. The problem of sampling does not touch it, because the burned houses exist however many unburned ones have been overlooked.
          wrong:
            A: This is the conclusion that the last paragraph questions, since unburned houses are easily missed.
            B: This belongs to the funeral account, which the author says only "may well be correct."
            D: The link is called suggestive, and its direction uncertain.
          skill: Compare the qualifying words attached to each claim.
          evidence:
            - That many houses were deliberately fired is beyond reasonable doubt.
      - id: cars-burned-houses-4
        topic: Social sciences
        skill: 3
        stem: 'Suppose that in many villages a new trade in copper let some households grow rich while burning was still general, and that these households then became the first to give it up. This would most support the idea that:'
        choices:
          A: the custom had been restraining inequality.
          B: the custom had owed more to hygiene than to religion.
          C: equality had been sustaining the custom.
          D: the custom had owed more to religion than to hygiene.
        answer: C
        explanation:
          takeaway: When an outside cause changes one of two linked things and the other then follows, the first was probably affecting the second.
          reasoning: |
            Paragraph 5 notes that villages that burned houses show little inequality, and leaves the direction of the connection open. Burning may have kept households equal by destroying what they would have inherited. Or households may have been willing to burn only while they had little hope of getting ahead.

            ![](fig:map)

            The supposed finding separates the two. Inequality arrives first, from an outside source, and the fires do not prevent it. The custom then gives way, beginning with just those households that now have something to pass on. That order of events is what we would expect if the willingness to burn had depended on nobody's being able to rise.
          wrong:
            A: On this view burning should stop first and inequality follow. Here households grew rich while the custom was still in force.
            B: Rich households might abandon a costly practice whatever its purpose. The finding does not reveal what the burners believed.
            D: A funeral and a cleansing would both destroy property, so the reluctance of the rich favors neither.
          skill: Use the order of events to decide between two causal readings that the author leaves open.
          evidence:
            - Burning may have kept households equal, or it may be that only households with little hope of getting ahead were willing to burn.
      - id: cars-burned-houses-5
        topic: Social sciences
        skill: 3
        stem: Which research plan would best address the concern raised in the final paragraph?
        choices:
          A: Surveying a random sample of village sites with magnetic instruments
          B: Burning replicas with and without a supply of extra fuel
          C: Digging plots chosen by lot from across a village site
          D: Digging the smallest burned houses at a site as well as the largest
        answer: C
        explanation:
          takeaway: A biased sample is corrected by changing how cases are selected, not by collecting more in the same way.
          reasoning: |
            The final paragraph points out that burned houses are more likely to be found. Fire hardens them, and their rubble shows up on the instruments that excavators use to choose where to dig. Unburned houses leave only a faint stain. The proportion burned among excavated houses may thus be far above the true proportion.

            ![](fig:sample)

            The remedy is to choose where to dig by a method that has nothing to do with burning. Plots drawn by lot would include faint stains about as often as they really occur, and so would show whether an unburned house was truly the exception.
          wrong:
            A: Choosing the sites at random leaves the bias within each site, where the instruments would still pick out burned rubble.
            B: This would refine the evidence that fires were deliberate, which the last paragraph does not doubt.
            D: This would give a fairer picture of the burned houses. It cannot reveal houses that were never burned.
          skill: Locate the step at which the bias enters, and choose the plan that alters that step.
          evidence:
            - burned rubble registers clearly on the magnetic instruments by which excavators decide where to dig
      - id: cars-burned-houses-6
        topic: Social sciences
        skill: 3
        stem: 'A scholar studying an ancient stone circle follows the approach recommended in paragraph 5. She would be most likely to:'
        choices:
          A: ask what similar circles mean to peoples who still build them.
          B: rule out each practical use before calling the circle a shrine.
          C: look for signs that its builders saw worship and healing as one.
          D: estimate how many people had to cooperate to move the stones.
        answer: D
        explanation:
          takeaway: Even when the meaning of a practice is lost, its material demands can reveal how a society was organized.
          reasoning: |
            Paragraph 5 proposes "setting aside what the burners believed and asking what the burning required." From the amount of fuel the author infers helpers, and from the danger to neighbors, consent. Neither inference depends on knowing whether the fire was a funeral or a cleansing.

            ![](fig:map)

            The parallel for a stone circle is to begin with the physical task and reason to the social arrangements needed to carry it out. The weight of the stones implies a number of workers, and so some means of bringing them together. Each of the other projects tries to recover what the monument meant or was for.
          wrong:
            A: This seeks the builders' beliefs, which paragraph 5 proposes to set aside.
            B: This is the procedure of elimination that paragraph 4 calls questionable.
            C: This echoes the remark about religion and hygiene in paragraph 4, but it is still a question about belief.
          skill: Abstract the method from its original subject and carry it to a new one.
          evidence:
            - setting aside what the burners believed and asking what the burning required
