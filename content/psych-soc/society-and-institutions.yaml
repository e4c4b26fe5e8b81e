format: 1
section: PsychSoc

figures:
  paradigms:
    caption: Sociological perspectives differ first in scale and then in what they think drives social life.
    alt: At the macro level, functionalism stresses stability and conflict theory stresses power. At the micro level, symbolic interactionism stresses meaning and exchange theory stresses costs and rewards.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <text x="170" y="16" fill="@muted">Macro: whole institutions</text><text x="170" y="118" fill="@muted">Micro: face-to-face encounters</text><path d="M4 24h164v70H4zM4 126h164v70H4zM172 126h164v70H172z" fill="@grayWash"/><path d="M172 24h164v70H172z" fill="@greenWash" stroke="@green"/>
      <g font-weight="600"><text x="86" y="45">Functionalism</text><text x="254" y="45">Conflict theory</text><text x="86" y="147">Symbolic interactionism</text><text x="254" y="147">Exchange theory</text></g><text x="86" y="65">How does it keep</text><text x="86" y="81">society stable?</text><text x="254" y="65">Who gains, and at</text><text x="254" y="81">whose expense?</text><text x="86" y="167">What does it mean</text><text x="86" y="183">to those involved?</text><text x="254" y="167">Do the rewards</text><text x="254" y="183">outweigh the costs?</text></svg>
  sick-role:
    caption: The sick role is a bargain. Its two rights are granted on condition that its two obligations are met.
    alt: A balance with two rights on one side, excused from duties and not blamed, and two obligations on the other, try to get well and seek and follow care.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <text x="85" y="20" font-weight="600">Rights</text><text x="255" y="20" font-weight="600">Obligations</text><path d="M10 32h150v34H10zM10 70h150v34H10z" fill="@blueWash" stroke="@blue"/><path d="M180 32h150v34H180zM180 70h150v34H180z" fill="@orangeWash" stroke="@orange"/>
      <text x="85" y="53">Excused from duties</text><text x="85" y="91">Not blamed</text><text x="255" y="53">Try to get well</text><text x="255" y="91">Seek and follow care</text><path d="M6 109H334" stroke="@ink" stroke-width="4"/><path d="M170 111l26 44h-52z" fill="@muted"/></svg>
  culture-lag:
    caption: Technology changes quickly, and norms and laws catch up later. The interval between them is cultural lag.
    alt: Two S-shaped curves over time. Material culture rises first and nonmaterial culture rises later. The horizontal gap is labeled lag.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="12" text-anchor="middle">
      <path d="M28 12V165H332" fill="none" stroke="@muted"/><text transform="translate(16 90) rotate(-90)">Change →</text><text x="180" y="186">Time →</text><path d="M32 155C110 155 80 40 160 40H328" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M32 159H150C240 159 220 46 328 46" fill="none" stroke="@orange" stroke-width="2.5"/>
      <path d="M102 98H228m-7-4l7 4-7 4M109 94l-7 4 7 4" fill="none" stroke="@ink" stroke-width="1.5"/><text x="165" y="90">Lag</text><text x="170" y="28" fill="@blue">Material: tools, technology</text><text x="280" y="132" fill="@orange">Nonmaterial:</text><text x="280" y="148" fill="@orange">norms, laws</text></svg>
  religiosity:
    caption: A construct with several dimensions needs an indicator for the particular dimension that the hypothesis names.
    alt: Secularization can mean less personal belief, measured by prayer and faith; less participation, measured by attendance; or less institutional authority, measured by who runs schools, courts and hospitals.
    dot: |
      digraph { rankdir=LR; a [label="Personal\nbelief"]; b [label="Religious\nparticipation"]; c [label="Institutional\nauthority", fillcolor="@greenWash"]; x [label="Reported faith,\nprivate prayer"]; y [label="Attendance,\nmembership"]; z [label="Who runs schools,\ncourts, hospitals", fillcolor="@greenWash"]; c -> z [label="seen in"]; b -> y [label="seen in"]; a -> x [label="seen in"]; }
  deprivation-gap:
    caption: In this illustration both groups gain, but the gap between them widens. Grievance follows the gap.
    alt: Over ten years, one group’s income index rises from 100 to 115 while its reference group’s rises from 100 to 160.
    vegaLite:
      data: { values: [{ x: 0, y: 100, g: Own group }, { x: 10, y: 115, g: Own group }, { x: 0, y: 100, g: Reference group }, { x: 10, y: 160, g: Reference group }] }
      mark: { type: line, point: true }
      encoding:
        x: { field: x, type: quantitative, title: Years }
        y: { field: y, type: quantitative, title: Real income (start = 100), scale: { domain: [80, 170] } }
        color: { field: g, type: nominal, title: null }

questions:
  - id: ps-society-and-institutions-1
    topic: 9A
    skill: 1
    stem: Which claim about medical licensing is most consistent with conflict theory?
    choices:
      A: It lets strangers entrust their bodies to people whose skill they have no way to judge.
      B: It gives the title of doctor a meaning that is acted out in each consultation.
      C: It limits the number of practitioners, so that those admitted can charge more.
      D: It attracts students who expect its rewards to exceed its costs.
    answer: C
    explanation:
      takeaway: '**Conflict theory** explains institutions as the means by which powerful groups gain and keep scarce resources.'
      reasoning: |
        Conflict theory views society as an arena in which groups compete for wealth, power and prestige. Rules that appear neutral are examined for whom they benefit, since the groups that already hold power usually write them.

        ![](fig:paradigms)

        Applied to licensing, this perspective notes that a profession which controls entry to its own field can limit the supply of practitioners and exclude competing kinds of healers. The result is higher income and greater authority for those already inside. The claim names a dominant group, a scarce resource and a mechanism of exclusion, which together are the signature of a conflict analysis.
      wrong:
        A: Explaining an institution by its contribution to society as a whole is functionalism.
        B: Attention to meanings created in face-to-face encounters is symbolic interactionism.
        D: Individuals weighing rewards against costs is the rational choice, or exchange, perspective.
      skill: Recognize a theory from the kind of explanation that it gives, without its usual keywords.
  - id: ps-society-and-institutions-2
    topic: 9A
    skill: 1
    stem: Coworkers willingly cover for an employee with a back injury until they learn that he has been skipping his prescribed physical therapy. They then begin to resent his absence. The concept of the sick role attributes this change to which belief?
    choices:
      A: People are responsible for illnesses that their own habits bring on.
      B: People who are ill are expected to be making an effort to get well again.
      C: People who accept favors while ill take on a debt to repay them.
      D: People are not truly ill until a physician has certified the illness.
    answer: B
    explanation:
      takeaway: The **sick role** excuses a person from normal duties and from blame, provided that the person tries to get well and cooperates with treatment.
      reasoning: |
        From a functionalist perspective, illness disrupts society because sick people cannot perform their usual roles. The sick role contains the disruption by granting two rights and imposing two obligations. The person is exempt from normal responsibilities and is not held at fault. In return, he or she must want to recover and must seek and follow competent care.

        ![](fig:sick-role)

        The coworkers at first honored the employee’s rights by covering for him. His injury did not change, but skipping therapy broke his side of the arrangement. Once he appeared not to be working toward recovery, his exemption lost its legitimacy and his absence came to be seen as deviant.
      wrong:
        A: The sick role holds people blameless for falling ill, and the coworkers did not object to the injury itself.
        C: This is reciprocity, from exchange theory. The resentment followed the skipped therapy, not a failure to repay.
        D: Physicians do legitimate the sick role, but this employee had already been prescribed treatment.
      skill: Recall both the rights and the obligations of a role, and identify which one the scenario turns on.
  - id: ps-society-and-institutions-3
    topic: 9A
    skill: 1
    stem: Inexpensive home genetic tests come into wide use in a country years before its people agree on whether a customer should tell relatives about a shared risk, or whether insurers may see the results. This situation best illustrates which concept?
    choices: { A: Cultural diffusion, B: Culture shock, C: Cultural assimilation, D: Cultural lag }
    answer: D
    explanation:
      takeaway: '**Cultural lag** is the period in which norms, values and laws have not yet adjusted to a change in technology.'
      reasoning: |
        Material culture consists of a society’s objects and technologies. Nonmaterial, or symbolic, culture consists of its beliefs, values, norms and laws. A new device can be adopted as quickly as it can be manufactured and sold, but agreement on its proper use requires debate, experience and legislation.

        ![](fig:culture-lag)

        The genetic tests are material culture, and they are already widespread. The rules about disclosure to relatives and access by insurers are nonmaterial culture, and they remain unsettled. One part of the culture has moved ahead of another within the same society, leaving people with choices for which no shared guidance exists.
      wrong:
        A: Diffusion is the spread of an item between groups. The point here is the delay in forming norms for it.
        B: Culture shock is a person’s disorientation on entering an unfamiliar culture.
        C: Assimilation is a minority group’s adoption of a dominant culture. Only one culture is involved here.
      skill: Distinguish similarly named concepts by the relationship that each one describes.
  - id: ps-society-and-institutions-4
    topic: 9A
    skill: 3
    stem: A sociologist hypothesizes that religion in a certain country has lost authority over other social institutions, even though individual religiosity has remained stable. Which measure, tracked over time, best operationalizes the part of the hypothesis that predicts a decline?
    choices:
      A: The share of schools whose curriculum is approved by clergy
      B: The share of adults who profess belief but attend no services
      C: The share of parents who say that they pray with their children
      D: The share of congregations that belong to a national denomination
    answer: A
    explanation:
      takeaway: '**Secularization** at the institutional level is a loss of religious authority over areas such as education and law. It can occur without a fall in personal religiosity.'
      reasoning: |
        To operationalize a concept is to choose an observable measure for it. The measure is valid only if it captures the concept that the hypothesis names, at the right level of analysis.

        ![](fig:religiosity)

        This hypothesis has two parts. Religiosity, the strength of individuals’ belief and practice, is predicted to stay the same. The authority of religion over other institutions is predicted to fall. Education is one of those institutions, and the power to approve a curriculum is a direct form of authority over it. A shrinking share of schools under such control would show the predicted decline, however devout the population remained.
      wrong:
        B: Belief and attendance are aspects of individual religiosity, which the hypothesis expects to remain stable.
        C: Family prayer is voluntary personal practice. It does not show that religious bodies control another institution.
        D: This measures how religion is organized internally, not its authority over other institutions.
      skill: Match the measure to the construct and to its level of analysis, institutional or individual.
  - id: ps-society-and-institutions-5
    topic: 9B
    skill: 2
    stem: Relative deprivation theory predicts that a social movement is most likely to arise among which group of workers?
    choices:
      A: Those whose pay has risen less than that of workers they see as equals
      B: Those whose union has just gained funds and experienced organizers
      C: Those whose employers have just lost their allies in the government
      D: Those whose pay is furthest below that of executives they see as deserving
    answer: A
    explanation:
      takeaway: '**Relative deprivation** is a perceived, unjust gap between what people have and what they believe they should have, judged against a reference group.'
      reasoning: |
        The poorest groups in a society are often not the ones that protest. Relative deprivation theory explains this by locating discontent in comparison. People form expectations by looking at a reference group, and they become aggrieved when they receive less than they feel entitled to.

        ![](fig:deprivation-gap)

        Two conditions are therefore needed: a perceived gap and a belief that the gap is unfair. Workers who fall behind people they regard as equals meet both, since equals are expected to receive equal rewards. It does not matter that their pay has improved in absolute terms. This is why movements often emerge in periods of growing but unevenly shared prosperity.
      wrong:
        B: This is the prediction of resource mobilization theory. It identifies no perceived gap.
        C: This is a political opportunity. It makes protest easier but implies no sense of unfair disadvantage.
        D: A gap that is accepted as deserved does not create a sense of injustice, however large it is.
      skill: Extract the conditions that a theory requires and test each case against all of them.
