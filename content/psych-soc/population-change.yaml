format: 1
section: PsychSoc

figures:
  vital-rates:
    caption: Figure 1 Crude birth and death rates in Country Q
    alt: Line graph for 1940, 1960, 1980, 2000 and 2020. Births per 1,000 are 44, 44, 40, 24 and 12. Deaths per 1,000 are 40, 24, 12, 8 and 8.
    vegaLite:
      data: { values: [ { x: 1940, Births: 44, Deaths: 40 }, { x: 1960, Births: 44, Deaths: 24 }, { x: 1980, Births: 40, Deaths: 12 }, { x: 2000, Births: 24, Deaths: 8 }, { x: 2020, Births: 12, Deaths: 8 } ] }
      transform: [ { fold: [ Births, Deaths ] } ]
      encoding:
        x: { field: x, type: ordinal, title: Year, axis: { labelAngle: 0 } }
        y: { field: value, type: quantitative, title: 'Per 1,000 people per year', scale: { domain: [ 0, 50 ] }, axis: { grid: false } }
      layer:
        - { mark: { type: line, point: true }, encoding: { color: { field: key, type: nominal, title: null } } }
        - { transform: [ { filter: { field: key, equal: Births } } ], mark: { type: text, dx: 5, dy: -11 }, encoding: { text: { field: value } } }
        - { transform: [ { filter: { field: key, equal: Deaths } } ], mark: { type: text, dx: -6, dy: 12 }, encoding: { text: { field: value } } }
  transition-stages:
    caption: Deaths fall first and births fall later. The shaded gap between them is the rate of natural increase.
    alt: Across four stages, the death rate falls in stage 2 and the birth rate falls in stage 3. The gap is narrow in stages 1 and 4 and widest between stages 2 and 3.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 215" font-size="12" text-anchor="middle">
      <path d="M28 30H165C215 30 215 138 262 140H332V148H230C130 148 145 40 100 38H28Z" fill="@greenWash"/><path d="M104 15V170M180 15V170M256 15V170" stroke="@grid"/><path d="M28 12V170H334" fill="none" stroke="@muted"/>
      <path d="M28 30H165C215 30 215 138 262 140H332" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M28 38H100C145 40 130 148 230 148H332" fill="none" stroke="@orange" stroke-width="2.5"/>
      <text x="228" y="58" fill="@blue">Births</text><text x="128" y="130" fill="@orange">Deaths</text><text x="172" y="82">Growth</text><text transform="translate(16 92) rotate(-90)">Rate →</text>
      <g font-weight="600"><text x="66" y="188">Stage 1</text><text x="142" y="188">Stage 2</text><text x="218" y="188">Stage 3</text><text x="294" y="188">Stage 4</text></g><text x="66" y="204">Both high</text><text x="142" y="204">Deaths fall</text><text x="218" y="204">Births fall</text><text x="294" y="204">Both low</text></svg>
  momentum:
    caption: Momentum in Country Q. Many parents and few elders keep births above deaths, which is not the case in Country R.
    alt: A schematic population pyramid with narrow bars at old ages, the widest bars at childbearing ages and narrower bars for children.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12">
      <path d="M125 24h20v23h-20zM110 50h50v23h-50z" fill="@orange"/><path d="M88 76h94v23H88zM80 154h110v23H80z" fill="@muted"/><path d="M58 102h154v23H58zM55 128h160v23H55z" fill="@blue"/><path d="M135 20V180" stroke="@paper" stroke-width="2"/>
      <text x="6" y="16" font-weight="600">Age</text><text x="6" y="40">75+</text><text x="6" y="66">60–74</text><text x="6" y="92">45–59</text><text x="6" y="118">30–44</text><text x="6" y="144">15–29</text><text x="6" y="170">0–14</text><text x="92" y="194">Male</text><text x="146" y="194">Female</text>
      <text x="224" y="44" fill="@orange">Few elders,</text><text x="224" y="60" fill="@orange">so few deaths</text><text x="224" y="122" fill="@blue">Many parents,</text><text x="224" y="138" fill="@blue">so many births</text><text x="224" y="170">Smaller families</text></svg>
  push-pull:
    caption: Push factors are conditions at the origin. Pull factors are conditions at the destination.
    alt: An arrow runs from countryside to city. Crop failure, loss of land and violence push from the origin. Jobs, schools and relatives pull from the destination.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <path d="M35 80V52L58 32 81 52V80ZM88 80V62l14-13 14 13V80Z" fill="@orangeWash" stroke="@orange"/><path d="M228 80V36h24V80ZM256 80V12h26V80ZM286 80V46h24V80Z" fill="@blueWash" stroke="@blue"/><path d="M10 80H330" stroke="@muted"/>
      <path d="M130 56H214m-9-6l9 6-9 6" fill="none" stroke="@ink" stroke-width="2"/><text x="170" y="44">Migration</text>
      <text x="75" y="104" font-weight="600" fill="@orange">Push from origin</text><text x="75" y="125">Crop failure</text><text x="75" y="143">Loss of land</text><text x="75" y="161">Violence</text><text x="265" y="104" font-weight="600" fill="@blue">Pull to destination</text><text x="265" y="125">Higher wages</text><text x="265" y="143">Schools</text><text x="265" y="161">Relatives</text></svg>
  functions:
    caption: Manifest and latent functions differ in whether they were intended, not in how large or useful they are.
    alt: Compulsory schooling has intended, manifest functions of literacy and job skills, and unintended, latent functions of child care and meeting partners.
    dot: |
      digraph { s [label="Compulsory schooling"]; m [label="Manifest functions", fillcolor="@blueWash"]; l [label="Latent functions", fillcolor="@orangeWash"]; a [label="Literacy, job skills,\nnational identity"]; b [label="Child care,\nfriendship networks"]; s -> m [label=" intended   "]; s -> l [label="  unintended", style=dashed]; m -> a; l -> b; }

passages:
  - id: ps-population-change
    body: |
      Demographic transition theory describes how birth and death rates change as a society industrializes. Demographers applied the theory to Country Q, which moved from a mainly agricultural economy to one based on manufacturing and services in less than a century. Figure 1 shows rates reconstructed from its civil registers. International migration was negligible throughout the period.

      ![](fig:vital-rates)

      The total fertility rate, the number of children that a woman would bear in her lifetime at current age-specific rates, fell from 6.2 in 1960 to 1.6 in 2020. A rate of about 2.1 is needed for each generation to replace itself. Officials who had expected the population to begin shrinking as soon as fertility dropped below that level were surprised when the 2020 census showed that it was still growing.

      The population also moved. Between 1960 and 2020, the share living in cities rose from 18% to 71%. In interviews, people who had left the countryside gave a variety of reasons. Some described conditions that had made village life untenable, while others emphasized what they had hoped to find in the city. Most had moved before the age of 30.

      The demographers gave particular attention to a 1975 law that made schooling compulsory through age 15. The law’s stated aims were to achieve universal literacy, to prepare young people for industrial work and to build a common national identity among the country’s regions. Its effects reached further. Children who had once contributed farm labor became an expense to their households, and women who had completed school married an average of four years later than their mothers had. The demographers concluded that changes in one institution, education, had reshaped another, the family.
    questions:
      - id: ps-population-change-1
        topic: 9B
        skill: 2
        stem: According to demographic transition theory, which development most likely accounts for the change in Country Q’s rate of population growth between 1940 and 1960?
        choices:
          A: A rise in the economic value of children’s labor
          B: Wider access to schooling and paid work for women
          C: Better treatment of the diseases of old age
          D: A more dependable supply of food and clean drinking water
        answer: D
        explanation:
          takeaway: In **stage 2** of the demographic transition, population grows rapidly because death rates fall while birth rates stay high.
          reasoning: |
            With no migration, growth equals births minus deaths. In 1940 that was 44 − 40 = 4 per 1,000 per year. In 1960 it was 44 − 24 = 20 per 1,000. Growth became five times as fast, and the whole change came from the death rate.

            ![](fig:transition-stages)

            A falling death rate with a high, steady birth rate marks stage 2. In a preindustrial society, most early deaths result from infection and undernutrition, especially among infants and children. Clean water, sewers and a more dependable food supply cut these deaths quickly. Norms about family size change more slowly, so births do not fall until stage 3.
          wrong:
            A: This assumes that faster growth means more births. The birth rate was 44 in both years.
            B: These lower the birth rate, which is the mark of stage 3 and came decades later.
            C: Chronic diseases dominate late in the transition. With a death rate of 40, relatively few people reach old age.
          skill: Determine which rate changed, place the period in the model, and then recall the model’s cause for that stage.
          evidence: [ Figure 1, International migration was negligible throughout the period ]
      - id: ps-population-change-2
        topic: 9B
        skill: 2
        stem: In 2020, Country R had the same total fertility rate as Country Q, and its population was also growing. Unlike Country Q, it had a crude death rate above its crude birth rate. Which feature of Country R best explains its growth?
        choices:
          A: A large share of its people were between 20 and 40 years old.
          B: A large share of its women were postponing births until their thirties.
          C: Workers arriving from abroad were offsetting the shortfall in births.
          D: High fertility in its villages was offsetting low fertility in its cities.
        answer: C
        explanation:
          takeaway: Population change equals **natural increase plus net migration**. When deaths outnumber births, only migration can produce growth.
          reasoning: |
            A population can grow with fertility below replacement in two ways. One is momentum: a large generation of young adults produces more births than a small elderly generation produces deaths. That explains Country Q, where migration was negligible.

            ![](fig:momentum)

            Momentum works by keeping the crude birth rate above the crude death rate. In Country R the order is reversed, so natural increase is negative. The crude rates already count every birth, whatever the age or residence of the mother. The only remaining source of people is net immigration, which must have been greater than the excess of deaths over births.
          wrong:
            A: A young age structure produces growth by keeping births above deaths, as in Country Q. In Country R, deaths were higher.
            B: Postponement can depress the fertility rate for a time, but births that have yet to occur add no one to the population.
            D: Village births are already included in the national birth rate, which was below the death rate.
          skill: Write out the components of population change and see which one can still be positive.
          evidence:
            - International migration was negligible throughout the period.
            - the 2020 census showed that it was still growing
      - id: ps-population-change-3
        topic: 9B
        skill: 1
        stem: Which statement by a person who left the countryside describes a pull factor that operated through social capital?
        choices:
          A: “The technical college had begun to admit women like me.”
          B: “My cousins had a spare room and promised to show me around.”
          C: “The new harvesting machines had taken over the work that we did.”
          D: “The factories were offering steady wages to anyone willing to learn.”
        answer: B
        explanation:
          takeaway: Pull factors are attractions of a destination. Ties to people who already live there are a pull factor based on **social capital**.
          reasoning: |
            Push factors are conditions that drive people from their place of origin, and pull factors are conditions that draw them to a destination. Wages, relatives and a college are all located in the city, so three of the statements describe pulls.

            ![](fig:push-pull)

            Social capital consists of the resources that a person can reach through relationships. Factory jobs and college places were offered to whole categories of people, with no personal connection required. The spare room and the local guidance were available only because the speaker had cousins in the city. Such ties lower the cost of moving, which is why migrants often follow one another to the same place.
          wrong:
            A: Education is a pull factor that builds human capital. Admission came from a change of policy, not from a personal tie.
            C: The loss of farm work is a condition at the origin, which makes it a push factor.
            D: Wages are a pull factor, but these were open to anyone and required no relationship.
          skill: Sort the reasons by where each condition is located, then by the kind of resource involved.
          evidence: [ 'Some described conditions that had made village life untenable, while others emphasized what they had hoped to find in the city' ]
      - id: ps-population-change-4
        topic: 9A
        skill: 2
        stem: Which outcome would a functionalist classify as a manifest function of the 1975 law that served mainly to strengthen what Durkheim called the collective conscience?
        choices:
          A: Pupils from distant regions came to see themselves as one people.
          B: Pupils acquired the punctual habits that factory work required.
          C: More young adults were able to read contracts for themselves.
          D: More parents were able to take paid jobs during the working day.
        answer: A
        explanation:
          takeaway: A **manifest function** is an intended, recognized consequence. Building shared identity is manifest when an institution openly sets out to do it.
          reasoning: |
            Whether a function is manifest or latent depends on whether it was intended. The law had three stated aims: literacy, preparation for industrial work and a common national identity. Outcomes that fulfill these aims are manifest, and side benefits such as child care are latent.

            ![](fig:functions)

            The collective conscience is the body of beliefs and sentiments that members of a society hold in common and that binds them together. Of the three intended outcomes, two equip individuals with useful skills or habits. The third, a sense among pupils from distant regions that they are one people, directly creates shared sentiment.
          wrong:
            B: Preparation for industry was a stated aim, but it served mainly the economy’s need for labor.
            C: Literacy was a stated aim, but reading one’s own contracts is an individual skill and not a shared sentiment.
            D: Freeing parents for paid work was not a stated aim, so it is a latent function.
          skill: Check each outcome against the stated aims, then ask which social need it meets.
          evidence: [ 'to achieve universal literacy, to prepare young people for industrial work and to build a common national identity' ]
