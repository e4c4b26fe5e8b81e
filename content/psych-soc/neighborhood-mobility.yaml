format: 1
section: PsychSoc

figures:
  gradient-threshold:
    caption: If only poverty harmed health, risk would be flat above the poverty line. Instead it falls at every step.
    alt: Observed hypertension falls from 40 to 35, 30, 25 and 20 percent across income fifths. A poverty-only prediction drops from 40 to 20 and then stays flat.
    vegaLite:
      data: { values: [ { x: 1, Observed: 40, Poverty-only model: 40 }, { x: 2, Observed: 35, Poverty-only model: 20 }, { x: 3, Observed: 30, Poverty-only model: 20 }, { x: 4, Observed: 25, Poverty-only model: 20 }, { x: 5, Observed: 20, Poverty-only model: 20 } ] }
      transform: [ { fold: [ Observed, Poverty-only model ] } ]
      mark: { type: line, point: true }
      encoding:
        x: { field: x, type: ordinal, title: Income fifth (1 = lowest), axis: { labelAngle: 0 } }
        y: { field: value, type: quantitative, title: Hypertension (%) }
        color: { field: key, type: nominal, title: null }
  network-bridge:
    caption: Social capital is what a person can reach through relationships. A tight cluster offers dependable help, and an acquaintance offers a bridge to news.
    alt: A tight cluster of family and friends is joined by a single dashed tie to a second cluster in which someone knows of a job.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <path d="M30 45L85 30 120 85 70 125 22 100 30 45 120 85 22 100 85 30 70 125 30 45" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M220 85L260 35 315 65 290 122 220 85 315 65M260 35L290 122" fill="none" stroke="@muted" stroke-width="1.5"/><path d="M120 85H220" stroke="@muted" stroke-width="1.5" stroke-dasharray="5 4"/>
      <g fill="@blue"><circle cx="30" cy="45" r="8"/><circle cx="85" cy="30" r="8"/><circle cx="70" cy="125" r="8"/><circle cx="22" cy="100" r="8"/></g><g fill="@green"><circle cx="220" cy="85" r="8"/><circle cx="315" cy="65" r="8"/><circle cx="290" cy="122" r="8"/></g>
      <circle cx="120" cy="85" r="17" fill="@blueWash" stroke="@blue"/><text x="120" y="89">Me</text><circle cx="260" cy="35" r="17" fill="@greenWash" stroke="@green"/><text x="260" y="39">Job</text><text x="175" y="74" fill="@muted">Weak tie</text><text x="62" y="14" fill="@orange">Strong ties</text><text x="72" y="160">Family, close friends</text><text x="262" y="160">Acquaintance’s circle</text></svg>
  mobility-kinds:
    caption: Intergenerational mobility compares a person with his or her parents. Intragenerational mobility compares points in one career.
    alt: On a vertical scale of social position, an arrow rises from the parents’ jobs to the child’s first job, then runs level to the child’s later job.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="12" text-anchor="middle">
      <path d="M28 10V185" stroke="@muted"/><text transform="translate(16 98) rotate(-90)">Social position →</text>
      <rect x="38" y="145" width="76" height="34" rx="8" fill="@grayWash"/><text x="76" y="166">Parents</text><rect x="108" y="50" width="80" height="34" rx="8" fill="@blueWash"/><text x="148" y="71">First job</text><rect x="254" y="50" width="80" height="34" rx="8" fill="@blueWash"/><text x="294" y="71">Later job</text>
      <path d="M84 142L134 88m-10 3l10-3-2 10" fill="none" stroke="@green" stroke-width="2"/><path d="M191 67H250m-8-5l8 5-8 5" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="221" y="22" fill="@blue">Intragenerational,</text><text x="221" y="38" fill="@blue">horizontal</text><text x="178" y="120" fill="@green">Intergenerational,</text><text x="178" y="136" fill="@green">vertical</text></svg>
  self-selection:
    caption: The lottery decides who gets an offer, but families decide who moves. Whatever guides that decision can also affect health.
    alt: The lottery leads to a voucher offer, which leads to moving, which may affect health. Family resources and motivation point to both moving and health.
    dot: |
      digraph { l [label="Voucher offer\n(random)", fillcolor="@greenWash"]; f [label="Family resources\nand motivation", fillcolor="@orangeWash"]; m [label="Moving\n(chosen)"]; h [label="Later health"]; l -> m; m -> h [label="  ?"]; f -> m [color="@orange"]; f -> h [color="@orange", label="  confounds"]; }

passages:
  - id: ps-neighborhood-mobility
    body: |
      In many cities, households are sorted into neighborhoods by income, so that families with few resources of their own also live far from well-funded schools, full-service grocery stores and growing employers. Researchers investigated the consequences of this pattern in one metropolitan area.

      They first surveyed 10,000 adults, all of whom were covered by the same public health insurance plan. Respondents were divided into fifths by household income. Only those in the lowest fifth had incomes too low to secure adequate food and housing. Table 1 shows the age-adjusted prevalence of hypertension. Each group differed significantly from the next.

      | Income fifth | Hypertension |
      | --- | --: |
      | Lowest | 40% |
      | Second | 35% |
      | Middle | 30% |
      | Fourth | 25% |
      | Highest | 20% |

      **Table 1** Prevalence of hypertension by household income

      The researchers next examined a housing program that had operated 25 years earlier. Families in high-poverty neighborhoods had entered a lottery, and the winners had been offered a rent voucher that could be used only in a low-poverty neighborhood. About half of the winning families used the voucher. The others stayed where they were, often because they could not find an apartment before the offer expired. The researchers obtained current health and employment records for nearly all of the people who had been children in the families that entered the lottery.

      Finally, the researchers interviewed some of those who had moved as children. One respondent, whose parents had both cleaned offices for the minimum wage, had worked as a pharmacist since finishing her education. She had recently left one hospital for a position with similar pay and responsibility at another. Asked how her career began, she said, “A neighbor we barely knew heard that I liked chemistry. She told me about a scholarship that was never advertised, and she called a friend on the committee.”
    questions:
      - id: ps-neighborhood-mobility-1
        topic: 10A
        skill: 4
        stem: The results in Table 1 most directly challenge which claim?
        choices:
          A: The link between income and health is due to a lack of basic necessities.
          B: The link between income and health is due to the stress of lower rank.
          C: The link between income and health is due to differences in daily habits.
          D: The link between income and health is due to illness limiting earnings.
        answer: A
        explanation:
          takeaway: Health improves at every step up the socioeconomic ladder. This **social gradient** cannot be explained by absolute poverty alone.
          reasoning: |
            Absolute poverty is the lack of basic necessities such as food and shelter. If it were the only link between income and health, there would be a threshold: people below it would be sicker, and everyone above it would be about equally healthy.

            ![](fig:gradient-threshold)

            The passage says that only the lowest fifth lacked necessities. Yet hypertension keeps falling across the other four groups, from 35% to 20%, and each step is significant. Of the 40 − 20 = 20 points separating the extremes, 15 lie among people who are not in absolute poverty. Something that varies across the whole range, such as chronic stress, control over work or neighborhood conditions, must be involved.
          wrong:
            B: Relative standing changes at every step, so this claim predicts the gradient that was found.
            C: Habits were not measured and could vary at every step of income, so the table leaves this claim open.
            D: A one-time survey cannot show which came first, so it neither establishes nor challenges reverse causation.
          skill: Distinguish a threshold from a graded relationship, and separate claims that the data contradict from those they merely leave open.
          evidence: [ Table 1, Only those in the lowest fifth had incomes too low to secure adequate food and housing ]
      - id: ps-neighborhood-mobility-2
        topic: 10A
        skill: 3
        stem: Which comparison of adult health would provide the strongest evidence that the housing program had a causal effect?
        choices:
          A: Children of winners who moved versus children of winners who stayed
          B: Children of all lottery winners versus children of all lottery losers
          C: Children of winners who moved versus children of all lottery losers
          D: Children of all lottery winners versus children of families who did not enter
        answer: B
        explanation:
          takeaway: Random assignment supports a causal claim only when groups are compared **as they were assigned**. Sorting people by what they chose to do brings selection bias back.
          reasoning: |
            Families in different neighborhoods usually differ in many other ways, which makes the effects of residential segregation hard to isolate. A lottery solves this problem. Winners and losers should be alike, on average, in every respect except the offer of a voucher.

            ![](fig:self-selection)

            Using the voucher, however, was not random. Families that found an apartment in time may have had more savings, better health or more flexible jobs, and these advantages could benefit their children wherever they lived. Any comparison that singles out movers mixes the effect of the program with those traits. Comparing all winners with all losers preserves the randomization, so a difference can be attributed to the program.
          wrong:
            A: Both groups won, and their own circumstances determined who moved. This comparison is not randomized.
            C: Movers are a self-selected half of the winners, whereas the losers include families who would not have moved.
            D: Families who entered the lottery may differ in need and motivation from those who did not.
          skill: Find the exact step at which chance was used, and compare the groups which that step created.
          evidence: [ About half of the winning families used the voucher, they could not find an apartment before the offer expired ]
      - id: ps-neighborhood-mobility-3
        topic: 10A
        skill: 1
        stem: The history of the respondent who became a pharmacist shows which combination of social mobility?
        choices:
          A: Horizontal intergenerational and upward intragenerational
          B: Horizontal intergenerational and horizontal intragenerational
          C: Upward intergenerational and upward intragenerational
          D: Upward intergenerational and horizontal intragenerational
        answer: D
        explanation:
          takeaway: '**Intergenerational** mobility is measured against one’s parents, and **intragenerational** mobility within one’s own career. Either can be vertical or horizontal.'
          reasoning: |
            Describing mobility takes two decisions: which positions are being compared, and whether the move changes the person’s rank. A move to a position of higher or lower income and prestige is vertical. A move between positions of about the same standing is horizontal.

            ![](fig:mobility-kinds)

            The respondent’s parents were minimum-wage cleaners and she is a pharmacist. Between generations, then, she moved upward. Her own working life began in pharmacy, and her one job change took her to a post with similar pay and responsibility. Within her career she has changed employers without changing rank, which is horizontal mobility.
          wrong:
            A: This swaps the prefixes. Inter- means between generations, and intra- means within one.
            B: This overlooks the rise in income and prestige from her parents’ occupation to her own.
            C: This counts any job change as advancement. Her new position has similar pay and responsibility.
          skill: Make each comparison separately, parent with child and first job with later job.
          evidence: [ whose parents had both cleaned offices for the minimum wage, a position with similar pay and responsibility at another ]
      - id: ps-neighborhood-mobility-4
        topic: 8C
        skill: 2
        stem: Another respondent says, “My godmother, who half raised me, knew nothing about college or how to act there. But my mother had once nursed her through an illness, so she housed me for all four years.” This account best supports which proposition about social networks?
        choices:
          A: Weak ties supply social capital by passing along news and favors.
          B: Strong ties supply social capital by creating lasting obligations to help.
          C: Weak ties supply cultural capital by revealing another class’s unwritten rules of conduct.
          D: Strong ties supply cultural capital by passing on tastes and manners.
        answer: B
        explanation:
          takeaway: '**Social capital** is what a person can obtain through relationships. Strong ties are the usual source of costly, sustained support.'
          reasoning: |
            Two distinctions are needed. A tie is strong if it is close and long-lasting, and weak if it is a mere acquaintance. Social capital consists of resources reached through other people, whereas cultural capital consists of knowledge, tastes and manners that a person carries.

            ![](fig:network-bridge)

            A godmother who helped to raise the respondent belongs to the tight inner cluster of the network. She passed on no knowledge of college life, but she supplied years of housing out of a sense of reciprocity. That is social capital from a strong tie. The pharmacist’s neighbor illustrates the complementary value of weak ties, which bring news from outside the cluster.
          wrong:
            A: This fits the pharmacist’s barely known neighbor. A godmother who half raised someone is a strong tie.
            C: The tie is not weak, and the godmother knew nothing of how to act at college.
            D: The tie is strong, but the godmother provided housing, not tastes or manners.
          skill: Classify the relationship and the resource separately before combining them.
          evidence:
            - the researchers interviewed some of those who had moved as children
