format: 1
section: PsychSoc

figures:
  stacked-penalties:
    caption: The separate penalties explain only 9 of the 17 points between younger men and older women.
    alt: A waterfall falls from 24 percent for younger men by 3 points for gender, 6 for age and a further 8 for the combination, to 7 percent for older women.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="12" text-anchor="middle">
      <path d="M6 158H334" fill="none" stroke="@muted" stroke-width="1.5"/>
      <rect x="12" y="14" width="54" height="144" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="39" y="90" font-weight="600">24%</text>
      <rect x="78" y="14" width="54" height="18" rx="4" fill="@grayWash"/>
      <text x="105" y="27">−3</text>
      <rect x="144" y="32" width="54" height="36" rx="4" fill="@grayWash"/>
      <text x="171" y="54">−6</text>
      <rect x="210" y="68" width="54" height="48" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="237" y="96" font-weight="600">−8</text>
      <rect x="276" y="116" width="54" height="42" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="303" y="141" font-weight="600">7%</text>
      <path d="M198 68H334" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="4 4"/>
      <text x="280" y="60">Predicted: 15%</text>
      <text x="39" y="174">Younger</text><text x="39" y="189">men</text>
      <text x="105" y="174">Gender</text>
      <text x="171" y="174">Age</text>
      <text x="237" y="174">Both</text><text x="237" y="189">at once</text>
      <text x="303" y="174">Older</text><text x="303" y="189">women</text>
      </svg>
  warmth-grid:
    caption: Each combination of perceived warmth and competence evokes its own emotion.
    alt: High warmth with low competence evokes pity, and with high competence admiration. Low warmth with low competence evokes contempt, and with high competence envy.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 212" font-size="12" text-anchor="middle">
      <text x="107" y="16">Low competence</text><text x="261" y="16">High competence</text><text transform="translate(18 70) rotate(-90)">High warmth</text><text transform="translate(18 164) rotate(-90)">Low warmth</text>
      <rect x="32" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="59" font-weight="600">Pity</text><text x="107" y="78">low status,</text><text x="107" y="93">not a rival</text>
      <rect x="186" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="59" font-weight="600">Admiration</text><text x="261" y="78">high status,</text><text x="261" y="93">not a rival</text>
      <rect x="32" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="153" font-weight="600">Contempt</text><text x="107" y="172">low status,</text><text x="107" y="187">seen as a rival</text>
      <rect x="186" y="119" width="150" height="90" rx="4" fill="@orangeWash" stroke="@orange"/><text x="261" y="153" font-weight="600">Envy</text><text x="261" y="172">high status,</text><text x="261" y="187">seen as a rival</text>
      </svg>
  neutral-filter:
    caption: A rule that never mentions age can still filter by age before any manager makes a choice.
    alt: Equal numbers of younger and older job seekers approach a campus-only job board. Nearly all of those who pass through it are younger.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 160" font-size="12" text-anchor="middle">
      <text x="60" y="18" font-weight="600">Job seekers</text>
      <text x="280" y="18" font-weight="600">Applicants</text>
      <circle cx="24" cy="52" r="9" fill="@blueWash" stroke="@blue"/><circle cx="24" cy="96" r="9" fill="@orangeWash" stroke="@orange"/><circle cx="244" cy="52" r="9" fill="@blueWash" stroke="@blue"/>
      <circle cx="48" cy="52" r="9" fill="@blueWash" stroke="@blue"/><circle cx="48" cy="96" r="9" fill="@orangeWash" stroke="@orange"/><circle cx="268" cy="52" r="9" fill="@blueWash" stroke="@blue"/>
      <circle cx="72" cy="52" r="9" fill="@blueWash" stroke="@blue"/><circle cx="72" cy="96" r="9" fill="@orangeWash" stroke="@orange"/><circle cx="292" cy="52" r="9" fill="@blueWash" stroke="@blue"/>
      <circle cx="96" cy="52" r="9" fill="@blueWash" stroke="@blue"/><circle cx="96" cy="96" r="9" fill="@orangeWash" stroke="@orange"/><circle cx="316" cy="52" r="9" fill="@blueWash" stroke="@blue"/>
      <circle cx="244" cy="96" r="9" fill="@orangeWash" stroke="@orange"/>
      <path d="M114 52L228 52M221 48L228 52L221 56" fill="none" stroke="@blue" stroke-width="2"/>
      <path d="M114 96L162 96M155 92L162 96L155 100" fill="none" stroke="@orange" stroke-width="2"/>
      <path d="M170 26V40M170 64V118" fill="none" stroke="@ink" stroke-width="5"/>
      <text x="170" y="138">Campus-only</text><text x="170" y="153">job boards</text>
      <text x="60" y="77">Younger</text>
      <text x="60" y="122">Older</text>
      </svg>
  credit-blame:
    caption: 'The self-serving pattern follows the diagonal: credit for success, and outside causes for failure.'
    alt: Success attributed internally and failure attributed externally protect self-esteem. The other two combinations do not.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 212" font-size="12" text-anchor="middle">
      <text x="107" y="16">Internal cause</text><text x="261" y="16">External cause</text><text transform="translate(18 70) rotate(-90)">My success</text><text transform="translate(18 164) rotate(-90)">My failure</text>
      <rect x="32" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="59" font-weight="600">Self-serving</text><text x="107" y="78">“I have an eye</text><text x="107" y="93">for talent.”</text>
      <rect x="186" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="59" font-weight="600">Modest</text><text x="261" y="78">“I was lucky.”</text>
      <rect x="32" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="153" font-weight="600">Self-critical</text><text x="107" y="172">“I misjudged.”</text>
      <rect x="186" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="153" font-weight="600">Self-serving</text><text x="261" y="172">“The applicant pool</text><text x="261" y="187">was weak.”</text>
      </svg>

passages:
  - id: ps-hiring-audit
    body: |
      Differences in employment between groups do not by themselves demonstrate discrimination, because the groups may also differ in qualifications. Audit studies address this problem by presenting employers with applicants who are alike in every respect except group membership.

      In Study 1, researchers sent 8,000 fictitious applications in response to advertisements for office jobs. The applications described equivalent skills and recent experience. Each was randomly given a first name that signaled gender and a graduation date that implied an age of about 30 or about 60. Table 1 shows how often applicants were invited to an interview.

      | Applicant | Men | Women |
      | --- | --: | --: |
      | Younger | 24% | 21% |
      | Older | 18% | 7% |

      **Table 1** Percentage of applications that received an invitation

      In Study 2, 200 hiring managers rated how various groups are viewed in their industry, on scales from 1 (not at all) to 7 (extremely). Older workers received mean ratings of 5.9 for being sincere and good-natured and 2.8 for being capable and efficient. Graduates of elite business schools received ratings of 2.4 and 6.2, respectively.

      In Study 3, the researchers observed hiring at one large firm. To save money, the firm had long advertised its trainee positions only on university job boards, which few older adults ever saw. One manager privately discarded applications from anyone who appeared to be over 50. Several others said that they felt uneasy around older coworkers. Some older applicants reported that worry about seeming slow had distracted them during the firm’s computer test.

      The managers were also asked about their own past decisions. Most said that employees who had worked out well reflected their “eye for talent,” whereas those who had worked out badly reflected a weak pool of applicants.
    questions:
      - id: ps-hiring-audit-1
        topic: 10A
        skill: 4
        stem: An intersectional analysis holds that combined statuses can produce a disadvantage beyond the sum of their separate effects. Taking younger men as the reference group, how large is this additional disadvantage for older women in Table 1?
        choices:
          A: 17 percentage points
          B: 11 percentage points
          C: 8 percentage points
          D: 3 percentage points
        answer: C
        explanation:
          takeaway: '**Intersectionality** means that the effect of one social status depends on a person’s other statuses, so disadvantages do not simply add.'
          reasoning: |
            Begin with younger men, 24% of whom were invited. Changing only gender lowers the rate by 24 − 21 = 3 points. Changing only age lowers it by 24 − 18 = 6 points. If the two effects simply added, older women would be invited at a rate of 24 − 3 − 6 = 15%.

            ![](fig:stacked-penalties)

            Their actual rate was 7%, which is 15 − 7 = 8 points lower. That remainder belongs to the combination of being older and being a woman. A study that examined only age or only gender would misdescribe this group’s experience.
          wrong:
            A: This is the whole gap from younger men, including the separate effects of age and gender.
            B: This is the gender gap among older applicants, 3 points of which also appear among younger ones.
            D: This is the separate effect of gender, measured among younger applicants.
          skill: Calculate what an additive model predicts, then compare that prediction with the observed value.
          evidence:
            - Table 1
      - id: ps-hiring-audit-2
        topic: 8B
        skill: 2
        stem: According to the stereotype content model, the ratings in Study 2 suggest that graduates of elite business schools are most likely to evoke which emotion?
        choices:
          A: Pity
          B: Admiration
          C: Contempt
          D: Envy
        answer: D
        explanation:
          takeaway: In the **stereotype content model**, groups seen as competent but cold evoke envy, and groups seen as warm but incompetent evoke pity.
          reasoning: |
            The model describes stereotypes along two dimensions. Warmth concerns a group’s intentions and is judged to be low when the group is seen as a competitor. Competence concerns its ability to carry out those intentions and tends to follow its social status.

            ![](fig:warmth-grid)

            In Study 2, being sincere and good-natured measures warmth, and being capable and efficient measures competence. The graduates were rated well below the scale’s midpoint of 4 on warmth (2.4) and well above it on competence (6.2). This combination produces envious prejudice, in which respect for a group’s ability is mixed with resentment.
          wrong:
            A: Pity is directed at groups seen as warm but not competent, as the older workers were.
            B: Admiration requires high warmth as well as competence. The graduates’ warmth rating was 2.4.
            C: Contempt is directed at groups seen as low on both dimensions. The graduates’ competence rating was 6.2.
          skill: Translate the rating items into the model’s two dimensions, then locate the group on both.
          evidence:
            - Graduates of elite business schools received ratings of 2.4 and 6.2, respectively.
      - id: ps-hiring-audit-3
        topic: 8B
        skill: 2
        stem: Which action would most directly address the institutional discrimination observed in Study 3?
        choices:
          A: Having uneasy managers work with older colleagues as equals
          B: Assuring applicants that the computer test shows no age differences
          C: Removing dates from applications before managers review them
          D: Announcing the firm’s openings for trainees in a wider range of places
        answer: D
        explanation:
          takeaway: '**Institutional discrimination** arises from an organization’s ordinary practices and can disadvantage a group without anyone’s intending it.'
          reasoning: |
            Study 3 describes several obstacles for older applicants. One manager’s private decision to discard applications is individual discrimination. Other managers’ unease is prejudice, and the applicants’ distraction is stereotype threat. Only the advertising policy is a standard practice of the firm itself.

            ![](fig:neutral-filter)

            That policy was adopted to save money and says nothing about age. It nevertheless keeps most older adults from learning that the positions exist, and it would go on doing so even if every manager were free of bias. Changing where the openings are announced is the action that removes this barrier.
          wrong:
            A: Equal-status contact reduces prejudice, which is an attitude and not an organizational practice.
            B: This addresses stereotype threat, the applicants’ worry about confirming a stereotype.
            C: This would hinder the manager who discards applications, but his private conduct is individual discrimination.
          skill: Classify each problem in the passage, then match the remedy to the one that the question names.
          evidence:
            - the firm had long advertised its trainee positions only on university job boards
      - id: ps-hiring-audit-4
        topic: 8B
        skill: 1
        stem: 'The managers’ explanations of their own past decisions best illustrate:'
        choices:
          A: the fundamental attribution error.
          B: the self-serving bias.
          C: the actor–observer bias.
          D: the hindsight bias.
        answer: B
        explanation:
          takeaway: The **self-serving bias** is the tendency to attribute one’s successes to oneself and one’s failures to circumstances.
          reasoning: |
            An attribution is internal when it locates a cause in the person, such as ability or effort, and external when it locates the cause in the situation. People often switch between the two in whichever way protects their self-esteem.

            ![](fig:credit-blame)

            The managers were explaining one kind of act, their own hiring decisions. When the result was good, they credited a personal ability, their eye for talent. When it was bad, they blamed something outside their control, the pool of applicants. An attribution that changes with the outcome, always in one’s own favor, is the self-serving bias.
          wrong:
            A: This is overemphasizing disposition when explaining other people’s behavior. The managers are explaining their own results.
            C: This would lead managers to cite the situation for their own decisions, whether those turned out well or badly.
            D: They do not claim to have known all along which employees would fail.
          skill: Ask whose behavior is being explained and what makes the explanation change.
          evidence:
            - whereas those who had worked out badly reflected a weak pool of applicants
