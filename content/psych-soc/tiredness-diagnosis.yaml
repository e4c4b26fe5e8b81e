format: 1
section: PsychSoc

figures:
  at-risk:
    caption: Prevalence is a share of everyone. Incidence is a share of those who did not already have the condition.
    alt: In North, 20 percent are existing cases, and 800 of the remaining 16,000 become cases. In South, 10 percent are existing cases, and 450 of the remaining 9,000 become cases.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="10" y="16" text-anchor="start" font-weight="600">North</text><rect x="10" y="22" width="320" height="26" rx="4" fill="@grayWash"/><rect x="10" y="22" width="64" height="26" rx="4" fill="@blueWash" stroke="@blue"/><text x="42" y="39">20%</text><rect x="74" y="22" width="13" height="26" rx="4" fill="@orangeWash" stroke="@orange"/><path d="M74 52v5H330v-5" fill="none" stroke="@muted" stroke-width="1.5"/><text x="202" y="72">800 new of 16,000 at risk = 5%</text>
      <text x="10" y="96" text-anchor="start" font-weight="600">South</text><rect x="10" y="102" width="320" height="26" rx="4" fill="@grayWash"/><rect x="10" y="102" width="32" height="26" rx="4" fill="@blueWash" stroke="@blue"/><text x="26" y="119">10%</text><rect x="42" y="102" width="14" height="26" rx="4" fill="@orangeWash" stroke="@orange"/><path d="M42 132v5H330v-5" fill="none" stroke="@muted" stroke-width="1.5"/><text x="186" y="152">450 new of 9,000 at risk = 5%</text>
      <rect x="60" y="170" width="12" height="12" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="78" y="180" text-anchor="start">Existing cases</text>
      <rect x="190" y="170" width="12" height="12" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="208" y="180" text-anchor="start">New cases</text>
      </svg>
  redefinition:
    caption: One matter can be defined as ordinary, criminal or medical. Criminalization hands it to the law, and medicalization hands it to medicine.
    alt: An ordinary part of life becomes a crime through criminalization or an illness through medicalization. An illness becomes a normal variation through demedicalization.
    dot: |
      digraph {
        a [label="Ordinary part\nof life"];
        b [label="Crime to police\nand punish", fillcolor="@orangeWash"];
        c [label="Illness to diagnose\nand treat"];
        d [label="Normal variation"];
        a -> b [label="  criminalization"];
        a -> c [label="  medicalization"];
        c -> d [label="  demedicalization", style=dashed];
      }
  two-readings:
    caption: The same hardship can be read as many private failings or as one shared condition.
    alt: Under false consciousness, separate workers each identify with the owners. Under class consciousness, workers are linked to one another and address the owners together.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="12" text-anchor="middle">
      <text x="85" y="16" font-weight="600">False consciousness</text>
      <text x="255" y="16" font-weight="600">Class consciousness</text>
      <path d="M170 6V174" fill="none" stroke="@grid" stroke-width="1.5"/>
      <rect x="49" y="28" width="72" height="26" rx="4" fill="@blueWash" stroke="@blue"/><text x="85" y="45">Owners</text>
      <rect x="219" y="28" width="72" height="26" rx="4" fill="@blueWash" stroke="@blue"/><text x="255" y="45">Owners</text>
      <path d="M40 105L75 55M85 105V55M130 105L95 55" fill="none" stroke="@muted" stroke-width="1.5" stroke-dasharray="4 4"/>
      <path d="M210 112H300" fill="none" stroke="@orange" stroke-width="3"/>
      <path d="M255 98L255 60M251 67L255 60L259 67" fill="none" stroke="@orange" stroke-width="2"/>
      <circle cx="40" cy="112" r="12" fill="@orangeWash" stroke="@orange"/><circle cx="85" cy="112" r="12" fill="@orangeWash" stroke="@orange"/><circle cx="130" cy="112" r="12" fill="@orangeWash" stroke="@orange"/><circle cx="210" cy="112" r="12" fill="@orangeWash" stroke="@orange"/><circle cx="255" cy="112" r="12" fill="@orangeWash" stroke="@orange"/><circle cx="300" cy="112" r="12" fill="@orangeWash" stroke="@orange"/>
      <text x="85" y="148">“Their interest is mine.</text><text x="85" y="163">The fault is my own.”</text>
      <text x="255" y="148">“We share a problem</text><text x="255" y="163">and an interest.”</text>
      </svg>
  disease-illness:
    caption: Records capture the diagnosed disease. The illness experience has to be learned from the person.
    alt: An iceberg with diagnosis and prescriptions above the waterline, and meaning, identity, relationships and daily routines below it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <path d="M150 8L205 30L240 80L270 140L205 182H85L30 138L62 78L98 30z" fill="@blueWash" stroke="@blue"/>
      <path d="M6 80H334" fill="none" stroke="@muted" stroke-width="1.5" stroke-dasharray="4 4"/>
      <text x="150" y="48">Diagnosis,</text><text x="150" y="63">prescriptions</text>
      <text x="150" y="110">What it means</text><text x="150" y="125">Sense of self</text><text x="150" y="140">Relationships</text><text x="150" y="155">Daily routines</text>
      <text x="290" y="52" font-weight="600">Disease</text>
      <text x="298" y="100" font-weight="600">Illness</text><text x="298" y="115" font-weight="600">experience</text>
      </svg>

passages:
  - id: ps-tiredness-diagnosis
    body: |
      The boundary between ordinary discomfort and disease is drawn differently in different times and places. Sociologists traced the history of a diagnosis, here called Condition T, in one country. Persistent daytime tiredness had long been regarded there as a normal consequence of hard work. After a manufacturer introduced a drug that promotes wakefulness, a professional association published diagnostic criteria, patient groups campaigned for recognition, and insurers began to pay for treatment. No new biological cause had been discovered.

      The sociologists first examined one year of health records from two districts. Once assigned, the diagnosis remained on a person’s record and could not be assigned again. Migration and deaths during the year were negligible. Table 1 shows the number of adults in each district, the number who already had the diagnosis on January 1, and the number who received it during the year.

      | Count | North | South |
      | --- | --: | --: |
      | All adults | 20,000 | 10,000 |
      | Existing cases | 4,000 | 1,000 |
      | New cases | 800 | 450 |

      **Table 1** Diagnoses of Condition T in two districts

      They next surveyed employees of a distribution company in North. The company had recently introduced rotating shifts, which had increased its profits but had not raised wages. Diagnoses among its employees had since doubled. Nevertheless, most employees agreed with the statements “People who cannot keep up have only themselves to blame” and “Whatever is good for the owners is good for us.” Most also opposed a proposal to bargain collectively for regular hours.

      The sociologists concluded that the diagnosis had directed attention toward individual bodies and away from working conditions. They acknowledged that their data revealed little about the illness experience of people with Condition T, and proposed a further study on that subject.
    questions:
      - id: ps-tiredness-diagnosis-1
        topic: 9A
        skill: 4
        stem: Compared with South, North had which prevalence of Condition T on January 1 and which incidence among adults at risk during the year?
        choices:
          A: A higher prevalence and a higher incidence
          B: A higher prevalence and a lower incidence
          C: A higher prevalence and the same incidence
          D: The same prevalence and a lower incidence
        answer: C
        explanation:
          takeaway: '**Prevalence** is existing cases divided by the whole population. **Incidence** is new cases divided by the population at risk over a period.'
          reasoning: |
            Prevalence on January 1 was 4,000 ÷ 20,000 = 20% in North and 1,000 ÷ 10,000 = 10% in South, so it was higher in North. Incidence counts only people who could become new cases, which excludes everyone who already had the diagnosis.

            ![](fig:at-risk)

            North had 20,000 − 4,000 = 16,000 adults at risk, so its incidence was 800 ÷ 16,000 = 5% per year. South had 10,000 − 1,000 = 9,000 at risk, and its incidence was 450 ÷ 9,000 = 5% per year. An undiagnosed adult was equally likely to receive the diagnosis in either district.
          wrong:
            A: North had more new cases, but it also had more adults at risk.
            B: This divides new cases by all adults, giving 4% and 4.5%. Existing cases were not at risk.
            D: North has twice the adults but four times the existing cases, and those cases must be left out of the incidence denominator.
          skill: Choose the right denominator for each rate before comparing populations of different sizes.
          evidence:
            - Table 1
            - could not be assigned again
      - id: ps-tiredness-diagnosis-2
        topic: 9A
        skill: 2
        stem: The history of Condition T shows something once accepted as ordinary being redefined as a problem. Which development shows a similar redefinition that hands the problem to a different institution of social control?
        choices:
          A: Healers who once trained informally come to need a degree and a license.
          B: A stimulant once sold freely comes to be prohibited by criminal law.
          C: Grief once left to relatives and clergy comes to be managed in clinics.
          D: A fever long treated by physicians is traced to a newly identified virus.
        answer: B
        explanation:
          takeaway: Deviance is socially defined. **Criminalization** places a matter under the legal system, just as medicalization places it under medicine.
          reasoning: |
            Tiredness was once regarded as a normal result of hard work. Without any new biological discovery, it became a disorder for physicians to diagnose and treat. This is medicalization, and the institution that gained control was medicine.

            ![](fig:redefinition)

            The same matter can be regarded as ordinary, as an offense or as an illness, depending on who has the authority to define it. The question asks for a case that also begins with something ordinary but ends outside medicine. When a freely sold stimulant is banned, accepted conduct becomes deviant, and responsibility for it passes to the police and the courts.
          wrong:
            A: This is professionalization. It changes who is qualified to treat illness, and healing remains the business of medicine.
            C: This redefines something ordinary, but it hands the problem to medicine, the same institution as in the passage.
            D: The fever was already regarded as a medical problem. Finding its cause changes neither its status nor the institution in charge.
          skill: Break an analogy into its starting point and its end point, and check which must match and which must differ.
          evidence:
            - had long been regarded there as a normal consequence of hard work
            - No new biological cause had been discovered.
      - id: ps-tiredness-diagnosis-3
        topic: 10A
        skill: 1
        stem: 'A conflict theorist would most likely describe the employees’ survey responses as evidence of:'
        choices:
          A: relative deprivation.
          B: false consciousness.
          C: social exclusion.
          D: status inconsistency.
        answer: B
        explanation:
          takeaway: '**False consciousness** is a subordinate class’s acceptance of beliefs that hide its shared interests and serve the dominant class.'
          reasoning: |
            Conflict theory holds that owners and workers have opposing interests, and that inequality persists partly because workers come to see the world from the owners’ point of view. Workers who recognize their common position and act on it have class consciousness. Those who do not are said to have false consciousness.

            ![](fig:two-readings)

            The new shifts brought profit to the owners and tiredness, with no extra pay, to the employees. Yet the employees blame individuals, equate the owners’ interests with their own and reject collective action. A conflict theorist would say that these beliefs conceal the structural source of their problem.
          wrong:
            A: This is resentment at having less than one deserves. The employees express no sense of unfairness.
            C: This is being shut out of society’s institutions. The responses are beliefs held by people who are employed.
            D: This is a mismatch among a person’s income, prestige and power, which the survey did not examine.
          skill: Compare what the group believes with where the theory says that its interests lie.
          evidence:
            - Whatever is good for the owners is good for us.
      - id: ps-tiredness-diagnosis-4
        topic: 9A
        skill: 3
        stem: Which method is best suited to the further study that the sociologists proposed?
        choices:
          A: Asking patients to keep open-ended diaries for several months
          B: Recording patients’ sleep with wrist sensors on workdays and days off
          C: Observing the meetings at which physicians revise the criteria
          D: Asking supervisors open-ended questions about diagnosed employees
        answer: A
        explanation:
          takeaway: The **illness experience** is how people perceive, interpret and live with a condition. It is studied mainly through their own accounts.
          reasoning: |
            Sociologists distinguish disease, a condition as medicine defines it, from illness, the condition as a person lives it. The illness experience includes making sense of symptoms, deciding whom to tell, reorganizing daily life and revising one’s sense of self.

            ![](fig:disease-illness)

            These are matters of subjective meaning, so the method must let patients describe them in their own terms. Open-ended diaries are a qualitative method that does this, and keeping them for months shows how the meanings change. Sensors may be more objective, but an objective measure of a different construct would not answer the research question.
          wrong:
            B: This measures a bodily process, not how patients understand and live with it.
            C: This would show how professionals construct the diagnosis, not how patients experience it.
            D: This could reveal stigma, but it records other people’s views of the condition, not patients’ own.
          skill: Define the construct first, then choose the method that gives access to it.
          evidence:
            - their data revealed little about the illness experience of people with Condition T
