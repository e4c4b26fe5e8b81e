format: 1
section: PsychSoc

figures:
  paradigms:
    caption: Conflict theory and functionalism study whole institutions. Symbolic interactionism (highlighted) studies meaning in face-to-face encounters.
    alt: At the macro level, functionalism stresses stability and conflict theory stresses power. At the micro level, symbolic interactionism stresses meaning and exchange theory stresses costs and rewards.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205" font-size="12" text-anchor="middle">
      <text x="170" y="16" fill="@muted">Macro: whole institutions</text><text x="170" y="118" fill="@muted">Micro: face-to-face encounters</text><path d="M4 24h164v70H4zM172 24h164v70H172zM172 126h164v70H172z" fill="@grayWash"/><path d="M4 126h164v70H4z" fill="@greenWash" stroke="@green"/>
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
    caption: Each dimension has its own indicators. Institutional authority can hold steady while practice in the home (highlighted) declines.
    alt: Secularization can mean less personal belief, measured by prayer and faith; less participation, measured by attendance; or less institutional authority, measured by who runs schools, courts and hospitals.
    dot: |
      digraph { rankdir=LR; a [label="Private belief\nand practice", fillcolor="@greenWash"]; b [label="Religious\nparticipation"]; c [label="Institutional\nauthority"]; x [label="Reported faith,\nprayer at home", fillcolor="@greenWash"]; y [label="Attendance,\nmembership"]; z [label="Who runs schools,\ncourts, hospitals"]; c -> z [label="seen in"]; b -> y [label="seen in"]; a -> x [label="seen in"]; }
  deprivation-gap:
    caption: In this illustration both groups gain, but the gap between them widens. Grievance follows the gap.
    alt: Over ten years, one group’s income index rises from 100 to 115 while its reference group’s rises from 100 to 160.
    vegaLite:
      data: { values: [ { x: 0, y: 100, g: Own group }, { x: 10, y: 115, g: Own group }, { x: 0, y: 100, g: Reference group }, { x: 10, y: 160, g: Reference group } ] }
      mark: { type: line, point: true }
      encoding:
        x: { field: x, type: quantitative, title: Years }
        y: { field: y, type: quantitative, title: Real income (start = 100), scale: { domain: [ 80, 170 ] } }
        color: { field: g, type: nominal, title: null }

questions:
  - id: ps-society-and-institutions-1
    topic: 9A
    skill: 1
    stem: Which claim about medical licensing is most consistent with the sociological perspective that grew out of the work of Mead and Cooley?
    choices:
      A: It attracts students who expect its rewards to exceed its costs.
      B: It limits the number of practitioners, so that those admitted can charge more.
      C: It gives the title of doctor a meaning that is acted out in each consultation.
      D: It lets strangers entrust their bodies to people whose skill they have no way to judge.
    answer: C
    explanation:
      takeaway: '**Symbolic interactionism** studies how people create and sustain shared meanings in face-to-face encounters.'
      reasoning: |
        Mead and Cooley argued that the self and the social world are built through communication. Their work gave rise to symbolic interactionism, a micro-level perspective in which people act toward things according to the meanings that those things have acquired in interaction.

        ![](fig:paradigms)

        An interactionist would treat a license as a symbol. It matters because patients and physicians share an understanding of what the title of doctor signifies, and because they renew that understanding whenever one gives advice and the other defers. The other claims concern the needs of society, the interests of a powerful group or an individual’s calculation of gain.
      wrong:
        A: This is also a micro-level claim, but weighing rewards against costs belongs to exchange and rational choice theories.
        B: This is a conflict theorist’s claim about how a group protects its advantages, in the tradition of Marx and Weber.
        D: This is a functionalist claim about how an institution supports trust and stability in society as a whole.
      skill: Identify the perspective, then match both its scale and its central idea.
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
    stem: A sociologist hypothesizes that religious organizations in a certain country have kept their public authority, even though religion is playing a smaller part in primary socialization. Which measure, tracked over time, best operationalizes the part of the hypothesis that predicts a decline?
    choices:
      A: The share of parents who say that they pray with their children
      B: The share of congregations that belong to a national denomination
      C: The share of schools whose curriculum is approved by clergy
      D: The share of adults who profess belief but attend no services
    answer: A
    explanation:
      takeaway: An operational definition must match the **specific dimension** named in a hypothesis. Religion’s part in primary socialization is measured in the home.
      reasoning: |
        Religion has several dimensions that can change independently, including private belief and practice, participation in organizations and authority over other institutions. Each needs its own indicator.

        ![](fig:religiosity)

        This hypothesis predicts stability in institutional authority and a decline in religion’s part in primary socialization. Primary socialization is the early learning of norms and values, which takes place chiefly within the family. The measure must therefore capture whether parents are passing religious practice on to their children. The share who pray with their children does so directly, and a fall in that share over time would support the prediction.
      wrong:
        B: This describes how congregations are organized, not how families raise children.
        C: Control of the curriculum measures institutional authority, which is predicted to be stable. Schools are also agents of secondary socialization.
        D: This measures a gap between adults’ belief and attendance. It does not show what children are taught at home.
      skill: Isolate the clause that makes the prediction, define its construct, and choose the indicator closest to it.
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
