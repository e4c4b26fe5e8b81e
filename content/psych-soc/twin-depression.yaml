format: 1
section: PsychSoc

figures:
  onset-results:
    caption: Figure 1 One-year onset of depression by number of severe life events and genetic risk
    alt: Line graph. With 0, 1, 2 and 3 events, onset is 2, 4, 6 and 8 percent in the low-risk group, and 3, 11, 19 and 27 percent in the high-risk group.
    vegaLite:
      data: { values: [ { x: 0, y: 2, g: Low risk }, { x: 1, y: 4, g: Low risk }, { x: 2, y: 6, g: Low risk }, { x: 3, y: 8, g: Low risk }, { x: 0, y: 3, g: High risk }, { x: 1, y: 11, g: High risk }, { x: 2, y: 19, g: High risk }, { x: 3, y: 27, g: High risk } ] }
      mark: { type: line, point: true }
      encoding:
        x: { field: x, type: ordinal, title: Severe life events, axis: { labelAngle: 0 } }
        y: { field: y, type: quantitative, title: Onset (%) }
        color: { field: g, type: nominal, title: null }
  variance-parts:
    caption: The extra half of their genes that MZ twins share adds 0.20 to the correlation, so the whole genetic contribution is 0.40.
    alt: Stacked bars. The DZ correlation of 0.26 is 0.06 shared environment plus 0.20 genes. The MZ correlation of 0.46 is 0.06 shared environment plus 0.40 genes.
    vegaLite:
      height: 110
      data: { values: [ { t: DZ, p: Shared environment, v: 0.06, o: 1 }, { t: DZ, p: Shared genes, v: 0.2, o: 2 }, { t: MZ, p: Shared environment, v: 0.06, o: 1 }, { t: MZ, p: Shared genes, v: 0.4, o: 2 } ] }
      mark: bar
      encoding:
        y: { field: t, type: nominal, title: null }
        x: { field: v, type: quantitative, title: Correlation between twins }
        order: { field: o }
        color: { field: p, type: nominal, title: null }
  equal-environments:
    caption: The twin method credits all of the extra MZ resemblance to the left path. Anything that travels by the right path is miscounted as genetic.
    alt: Being monozygotic leads to more similar scores through more shared genes, and possibly also through more similar treatment.
    dot: |
      digraph { m [label="MZ instead of DZ"]; g [label="More genes\nin common", fillcolor="@blueWash"]; e [label="More similar\ntreatment", fillcolor="@orangeWash"]; r [label="Larger MZ − DZ gap"]; h [label="Higher heritability estimate"]; m -> g -> r -> h; m -> e -> r [style=dashed, color="@orange"]; }
  diathesis-threshold:
    caption: The same stress carries a vulnerable person over the threshold and leaves a less vulnerable person below it.
    alt: Four stacked bars. Low vulnerability with or without stress, and high vulnerability without stress, stay below a threshold. High vulnerability with stress crosses it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <path d="M20 150h62v25H20zM92 150h62v25H92zM186 85h62v90h-62zM258 85h62v90h-62z" fill="@blueWash" stroke="@blue"/><path d="M92 90h62v60H92zM258 25h62v60h-62z" fill="@orangeWash" stroke="@orange"/>
      <path d="M10 62H330" stroke="@red" stroke-width="2" stroke-dasharray="5 4"/><text x="85" y="53" fill="@red">Threshold for disorder</text>
      <text x="123" y="124">Stress</text><text x="289" y="48">Stress</text><text x="51" y="167">Diathesis</text><text x="123" y="167">Diathesis</text><text x="217" y="135">Diathesis</text><text x="289" y="135">Diathesis</text><text x="87" y="196">Low vulnerability</text><text x="253" y="196">High vulnerability</text></svg>
  mood-courses:
    caption: Mood disorders come in sustained episodes that depart from a person’s usual mood. Swings lasting only hours fit neither course.
    alt: Two mood timelines. Major depressive disorder dips below the usual mood twice. Bipolar I disorder has the same dips and one high peak of mania.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 225" font-size="12">
      <text x="10" y="18" font-weight="600">Major depressive disorder</text><text x="10" y="122" font-weight="600">Bipolar I disorder</text>
      <path d="M10 38H330M10 165H330" stroke="@muted" stroke-dasharray="4 3"/><text x="330" y="30" text-anchor="end" fill="@muted">Usual mood</text>
      <path d="M10 38H40q35 84 70 0H230q35 84 70 0h30" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M10 165H40q35 84 70 0h35q25-100 50 0h35q35 84 70 0h30" fill="none" stroke="@orange" stroke-width="2.5"/>
      <text x="104" y="80">Depression (2+ weeks)</text><text x="188" y="122">Mania (1+ week)</text><text x="150" y="217" fill="@muted">Time →</text></svg>
  five-factors:
    caption: The five-factor model describes a person by a position on each of five dimensions.
    alt: Five scales run from conventional to curious for openness, careless to organized for conscientiousness, reserved to outgoing for extraversion, suspicious to trusting for agreeableness, and calm to easily upset for neuroticism.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 220" font-size="12">
      <rect x="2" y="172" width="336" height="44" rx="8" fill="@orangeWash"/>
      <path d="M95 32H245m-6-4l6 4-6 4M95 74H245m-6-4l6 4-6 4M95 116H245m-6-4l6 4-6 4M95 158H245m-6-4l6 4-6 4M95 200H245m-6-4l6 4-6 4" fill="none" stroke="@blue" stroke-width="2"/>
      <g text-anchor="middle" font-weight="600"><text x="170" y="23">Openness</text><text x="170" y="65">Conscientiousness</text><text x="170" y="107">Extraversion</text><text x="170" y="149">Agreeableness</text><text x="170" y="191">Neuroticism</text></g>
      <g text-anchor="end"><text x="87" y="36">Conventional</text><text x="87" y="78">Careless</text><text x="87" y="120">Reserved</text><text x="87" y="162">Suspicious</text><text x="87" y="204">Calm</text></g>
      <text x="253" y="36">Curious</text><text x="253" y="78">Organized</text><text x="253" y="120">Outgoing</text><text x="253" y="162">Trusting</text><text x="253" y="204">Easily upset</text></svg>

passages:
  - id: ps-twin-depression
    body: |
      Major depressive disorder runs in families, but relatives share environments as well as genes. Twin studies attempt to separate the two. Monozygotic (MZ) twins share essentially all of their genetic variants, whereas dizygotic (DZ) twins share half on average. The heritability of a trait can therefore be estimated as twice the difference between the MZ and DZ correlations for that trait.

      Researchers recruited 4,200 pairs of same-sex adult twins who had been raised together. In Study 1, each twin completed an inventory based on the five-factor model of personality. One factor, Trait X, predicted a history of depression more strongly than did any other. People with high scores on it endorsed statements such as “Small setbacks upset me for hours” and “I often feel tense without knowing why.” The correlation between twins’ Trait X scores was 0.46 in MZ pairs and 0.26 in DZ pairs.

      In Study 2, the researchers followed twins who had never been depressed. A participant was classified as being at high genetic risk if his or her MZ co-twin had a history of major depressive disorder, and at low genetic risk if the MZ co-twin did not. One year later, interviewers who were unaware of these classifications recorded the number of severe life events, such as a job loss or divorce, that each participant had experienced. A separate team of clinicians determined whether a first episode of depression had followed. Participants whose histories indicated a bipolar disorder were excluded from the analysis. The results are shown in Figure 1.

      ![](fig:onset-results)

      The researchers cautioned that life events are not randomly assigned, and that heritable traits may influence which environments a person enters.
    questions:
      - id: ps-twin-depression-1
        topic: 7A
        skill: 4
        stem: Which interpretation of the correlations in Study 1 is most accurate?
        choices:
          A: Genes account for about 20% of the variation in Trait X among people.
          B: Genes account for about 40% of the variation in Trait X among people.
          C: Genes account for about 20% of the level of Trait X within each person.
          D: Genes account for about 40% of the level of Trait X within each person.
        answer: B
        explanation:
          takeaway: '**Heritability** is the share of the variation in a population that is associated with genetic differences. It does not divide up one person’s trait.'
          reasoning: |
            MZ twins share all of their genetic variants and DZ twins share half, so the gap between their correlations reflects half of the genetic influence. Doubling the gap gives the whole:

            $$h^2 = 2(r_\text{MZ} - r_\text{DZ})$$

            Substituting gives 2 × (0.46 − 0.26) = 2 × 0.20 = 0.40, or 40%.

            ![](fig:variance-parts)

            Correlations describe how scores vary across people, so the result is a statement about variation. About 40% of the differences in Trait X within this population are attributable to genetic differences. It makes no sense to say that 40% of one person’s score came from genes, since every score requires both genes and an environment.
          wrong:
            A: This stops at the difference between the correlations, which captures only half of the genetic influence.
            C: This omits the doubling and also applies a population statistic to an individual.
            D: The number is right, but heritability describes differences among people, not the makeup of one person.
          skill: Calculate the statistic, then state exactly what it is a proportion of.
          evidence: [ twice the difference between the MZ and DZ correlations, 0.46 in MZ pairs and 0.26 in DZ pairs ]
      - id: ps-twin-depression-2
        topic: 7A
        skill: 3
        stem: Which finding would most strongly suggest that Study 1 overestimates the heritability of Trait X?
        choices:
          A: Parents of MZ twins work harder to steer them toward different temperaments.
          B: People tend to have children with partners who resemble them on the trait.
          C: Parenting that shapes the trait is more uniform for twins thought to be MZ.
          D: Some of the pairs that were recorded as DZ are shown by genotyping to be MZ.
        answer: C
        explanation:
          takeaway: Twin studies rest on the **equal environments assumption**. If MZ twins are treated more alike than DZ twins in ways that matter, heritability is overestimated.
          reasoning: |
            The twin method compares two kinds of pairs that are assumed to differ in only one way: genetic similarity. Any extra resemblance between MZ twins is then credited to genes.

            ![](fig:equal-environments)

            Suppose that parents treat twins more alike simply because they have been told that the twins are identical, and that this treatment affects Trait X. Environmental similarity is now confounded with genetic similarity. It raises the MZ correlation more than the DZ correlation, widening the gap between them. The formula doubles that gap and calls all of it heritability, so the estimate comes out too high. To inflate the estimate, a factor has to widen the gap.
          wrong:
            A: This would make MZ twins less alike, which narrows the gap between the correlations and lowers the estimate.
            B: Similar parents make DZ twins share more than half of the relevant variants. That narrows the gap and lowers the estimate.
            D: Hidden MZ pairs raise the DZ correlation. That narrows the gap and lowers the estimate.
          skill: Identify the assumption behind a design, and work out the direction of the bias when it fails.
          evidence: [ relatives share environments as well as genes, twins who had been raised together ]
      - id: ps-twin-depression-3
        topic: 7A
        skill: 2
        stem: Which account of depression is most consistent with the results of Study 2?
        choices:
          A: Inherited risk matters most when there is little adversity to explain an episode.
          B: Inherited risk acts by leading people into a greater number of adverse events.
          C: Inherited risk adds a fixed amount to the rate at each level of adversity.
          D: Inherited risk increases the effect of each adverse event.
        answer: D
        explanation:
          takeaway: In the **diathesis–stress model**, a disorder emerges when a predisposition meets enough environmental stress.
          reasoning: |
            A diathesis is a vulnerability, often inherited, that need not cause illness by itself. The model predicts that vulnerable and less vulnerable people will look similar when life is calm and will diverge as stress increases.

            ![](fig:diathesis-threshold)

            Figure 1 has that fan shape. With no severe events, onset is nearly equal in the two groups, at 3% and 2%, a gap of 1 point. With three events it is 27% and 8%, a gap of 19 points. Each event adds about 8 points for people at high risk but only 2 points for people at low risk. Genetic risk appears chiefly as greater sensitivity to adversity.
          wrong:
            A: This predicts lines that converge as events accumulate, but the gap is smallest with no events.
            B: If that were its route, the two groups would have equal rates at any given number of events.
            C: This predicts parallel lines, but the gap grows from 1 point to 19.
          skill: Sketch the graph that each account predicts, then choose the one that matches the observed shape.
          evidence: [Figure 1]
      - id: ps-twin-depression-4
        topic: 7A
        skill: 2
        stem: Four participants each had a major depressive episode during Study 2. Which additional report most suggests a coexisting personality disorder that a screener might mistake for grounds for exclusion?
        choices:
          A: Two winters of sleeping late, craving sweets and avoiding friends
          B: Ten days of needing little sleep, talking rapidly and spending recklessly
          C: Years of mood swings that last hours and follow fears of being abandoned
          D: Three weeks of waking before dawn, feeling exhausted and pacing restlessly
        answer: C
        explanation:
          takeaway: Bipolar disorders involve **distinct episodes** lasting days to weeks. Borderline personality disorder involves an enduring pattern of brief, reactive shifts in mood.
          reasoning: |
            Participants were excluded if their histories indicated a bipolar disorder. Bipolar I and II disorders require a manic or hypomanic episode, a distinct period of elevated or irritable mood and increased energy that lasts for days or longer and departs from the person’s usual state.

            ![](fig:mood-courses)

            A personality disorder, in contrast, is a long-standing pattern that is the person’s usual state. Mood swings may sound bipolar, but swings that last only hours, recur for years and are set off by fears of abandonment point to borderline personality disorder. Their duration and their interpersonal trigger distinguish them from the episodes of a mood disorder.
          wrong:
            A: This suggests depression with a seasonal pattern, which comes in episodes and is not a personality disorder.
            B: This describes a manic episode, which would be true grounds for exclusion.
            D: Early waking, fatigue and agitation over three weeks are symptoms of a depressive episode, not an enduring pattern of personality.
          skill: Use time course and triggers to separate disorders that share a symptom.
          evidence: [ Participants whose histories indicated a bipolar disorder were excluded ]
      - id: ps-twin-depression-5
        topic: 7A
        skill: 1
        stem: A person with a very LOW score on Trait X would most likely be described in which way?
        choices: { A: Sociable and talkative, B: Orderly and self-disciplined, C: Trusting and helpful, D: Calm and even-tempered }
        answer: D
        explanation:
          takeaway: '**Neuroticism** is the tendency to experience negative emotion. Its low end is emotional stability.'
          reasoning: |
            The five-factor model describes personality along five broad dimensions: openness, conscientiousness, extraversion, agreeableness and neuroticism. They are largely separate, so a person’s position on one says little about the others.

            ![](fig:five-factors)

            The sample statements for Trait X describe being easily upset and chronically tense. These are marks of neuroticism, which is also the factor most strongly associated with depression and anxiety. A low scorer sits at the opposite end of the same dimension and is slow to become distressed and quick to recover. Such a person could be either outgoing or reserved, and either tidy or careless, since those qualities belong to other factors.
          wrong:
            A: This is high extraversion, a separate dimension and not the opposite of neuroticism.
            B: This is high conscientiousness, which concerns control of tasks and impulses instead of emotional reactivity.
            C: This is high agreeableness, which concerns how a person treats others.
          skill: Identify a trait from the items used to measure it, then recall its opposite pole.
          evidence: [ Small setbacks upset me for hours ]
