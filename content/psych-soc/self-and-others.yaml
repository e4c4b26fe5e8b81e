format: 1
section: PsychSoc

figures:
  strain-grid:
    caption: Conformity (highlighted) and ritualism both keep to the approved means. Only the conformist still pursues the goal.
    alt: Accepting goals and means is conformity. Accepting goals but rejecting means is innovation. Rejecting goals but accepting means is ritualism. Rejecting both is retreatism.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <text x="132" y="18">Accepts means</text><text x="268" y="18">Rejects means</text><text x="32" y="56">Accepts</text><text x="32" y="71">goals</text><text x="32" y="124">Rejects</text><text x="32" y="139">goals</text>
      <path d="M66 96h132v64H66zM202 28h132v64H202zM202 96h132v64H202z" fill="@grayWash"/><path d="M66 28h132v64H66z" fill="@greenWash" stroke="@green"/>
      <g font-weight="600"><text x="132" y="56">Conformity</text><text x="268" y="56">Innovation</text><text x="132" y="124">Ritualism</text><text x="268" y="124">Retreatism</text></g><text x="132" y="74">works to get ahead</text><text x="268" y="74">cheats to get ahead</text><text x="132" y="142">just follows the rules</text><text x="268" y="142">drops out</text></svg>
  bystander-steps:
    caption: Other people can block helping at different steps. Seeing them stay calm affects interpretation; merely knowing that they exist affects responsibility.
    alt: Helping requires noticing, interpreting an emergency, taking responsibility and acting. Pluralistic ignorance blocks interpretation and diffusion of responsibility blocks taking responsibility.
    dot: |
      digraph { a [label="Notice the event", group=m]; b [label="See it as an\nemergency", group=m]; c [label="Take\nresponsibility", group=m]; d [label="Help", fillcolor="@greenWash", group=m]; p [label="Pluralistic ignorance\n“No one looks worried”", fillcolor="@blueWash"]; r [label="Diffusion\n“Someone else will”", fillcolor="@orangeWash"]; a -> b -> c -> d; {rank=same; b -> p [dir=back, label="blocks"]} {rank=same; c -> r [dir=back, label="blocks"]} }
  moral-steps:
    caption: Each level of moral reasoning appeals to a wider standard. The level is set by the reason given, not by the decision.
    alt: Three rising steps. Preconventional reasoning concerns punishment and reward, conventional reasoning concerns approval and law, and postconventional reasoning concerns rights and principles.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <path d="M2 100h110v70H2z" fill="@grayWash"/><path d="M114 62h106v108H114z" fill="@greenWash" stroke="@green"/><path d="M222 24h116v146H222z" fill="@grayWash"/>
      <g font-weight="600"><text x="57" y="120">Preconventional</text><text x="167" y="82">Conventional</text><text x="280" y="44">Postconventional</text></g><text x="57" y="140">1 Punishment</text><text x="57" y="157">2 Self-interest</text><text x="167" y="102">3 Approval</text><text x="167" y="119">4 Law and order</text><text x="280" y="64">5 Social contract</text><text x="280" y="81">6 Universal ethics</text>
      <g fill="@muted"><text x="57" y="92">Me</text><text x="167" y="54">My society</text><text x="280" y="16">Any society</text></g></svg>
  cultural-lenses:
    caption: The difference lies in whose standards are used to judge the practice.
    alt: An unfamiliar practice judged by the observer’s own standards leads to ethnocentrism. Viewed by the standards of its own culture, it leads to cultural relativism.
    dot: |
      digraph { p [label="Unfamiliar practice:\nthe family decides together"]; a [label="Measured by\nmy culture’s norms"]; b [label="Understood by\nits own culture’s norms"]; e [label="Ethnocentrism\n“That is backward.”", fillcolor="@orangeWash"]; r [label="Cultural relativism\n“That expresses care.”", fillcolor="@blueWash"]; p -> {a b}; a -> e; b -> r; }
  bureaucracy-chart:
    caption: In an ideal bureaucracy, authority belongs to offices. Written rules connect them, and qualifications decide who fills them.
    alt: An organization chart with a director above two specialized departments and their staff. Labels mark hierarchy running downward and division of labor running across.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <path d="M190 40V54M115 68V54H265V68M115 98v24M265 98v24" fill="none" stroke="@muted" stroke-width="1.5"/><g fill="@blueWash"><rect x="140" y="10" width="100" height="30" rx="6"/><rect x="55" y="68" width="120" height="30" rx="6"/><rect x="205" y="68" width="120" height="30" rx="6"/><rect x="55" y="122" width="120" height="30" rx="6"/><rect x="205" y="122" width="120" height="30" rx="6"/></g>
      <text x="190" y="29">Director</text><text x="115" y="87">Head of nursing</text><text x="265" y="87">Head of billing</text><text x="115" y="141">Licensed nurses</text><text x="265" y="141">Trained clerks</text>
      <path d="M34 12V150m-5-8l5 8 5-8M58 170H322m-8-5l8 5-8 5M66 165l-8 5 8 5" fill="none" stroke="@orange" stroke-width="2"/><text transform="translate(22 80) rotate(-90)">Hierarchy</text><text x="190" y="190">Division of labor</text></svg>

questions:
  - id: ps-self-and-others-1
    topic: 7B
    skill: 1
    stem: A clerk has been passed over for promotion for ten years and complains that the system is unfair. He arrives on time, follows every office procedure exactly and applies for each opening, since he is determined to own a large house one day. Strain theory would classify his response as which of the following?
    choices: { A: Ritualism, B: Conformity, C: Innovation, D: Retreatism }
    answer: B
    explanation:
      takeaway: In strain theory, **conformity** means accepting both society’s goals and its approved means, whether or not the effort succeeds.
      reasoning: |
        Merton’s strain theory classifies responses to blocked opportunity with two questions. Does the person still pursue the culturally approved goal of material success? Does the person keep to the legitimate means of reaching it?

        ![](fig:strain-grid)

        The clerk still seeks promotion and a large house, so he accepts the goal. He pursues it by working and applying for openings, so he accepts the means. That combination is conformity, which Merton considered the most common response even among people under strain. Frustration and lack of success do not change the category unless they lead him to abandon the goal or the means.
      wrong:
        A: A ritualist also follows the rules exactly, but has given up on success. This clerk is still striving for it.
        C: An innovator pursues success by illegitimate means, such as fraud. Complaining about the system is not such a means.
        D: A retreatist abandons both the goal and the means. The clerk has abandoned neither.
      skill: Classify by the theory’s two dimensions and not by resemblance to a textbook example.
  - id: ps-self-and-others-2
    topic: 7B
    skill: 3
    stem: A researcher wants to show that pluralistic ignorance delays helping even when each witness’s share of the responsibility is held constant. Participants will overhear a staged emergency. Which manipulation best serves this purpose?
    choices:
      A: Seat participants alone, and vary how many others they believe will later judge their conduct.
      B: Seat participants alone, and vary how many others they believe can hear the victim.
      C: Seat participants with passive confederates, and vary how many confederates are present.
      D: Seat participants with one confederate, and vary how alarmed the confederate looks.
    answer: D
    explanation:
      takeaway: '**Pluralistic ignorance** arises when people take others’ calm as evidence that nothing is wrong. To isolate it, vary the reactions and fix the number of witnesses.'
      reasoning: |
        Bystanders can inhibit helping at two different steps. Their apparent calm can persuade a person that the event is no emergency, which is pluralistic ignorance. Their mere number can also reduce the person’s sense of obligation, which is diffusion of responsibility.

        ![](fig:bystander-steps)

        A test of the first process must change what other witnesses appear to think without changing how many could help. With one confederate in every condition, responsibility is always shared between two people. If participants help more slowly when that confederate looks unconcerned than when the confederate looks alarmed, the delay can be attributed to how they interpreted the event.
      wrong:
        A: This varies concern about being evaluated and gives participants no reactions to interpret.
        B: This isolates diffusion of responsibility, the very factor that the researcher wants to hold constant.
        C: Adding passive confederates increases both the number of calm faces and the number of possible helpers, confounding the two processes.
      skill: A clean manipulation changes the proposed cause while leaving the rival cause the same in every condition.
  - id: ps-self-and-others-3
    topic: 8A
    skill: 1
    stem: Four people explain whether they would report a friend who falsified a prescription. Which explanation reflects the conventional level of moral reasoning in Kohlberg’s theory?
    choices:
      A: “I would report it, because I could be punished if anyone learned that I knew.”
      B: “I would not report it, because friends who cover for you are useful to have.”
      C: “I would not report it, because the right to relief from pain outweighs any statute.”
      D: “I would report it, because a society can stay orderly only if everyone obeys its laws.”
    answer: D
    explanation:
      takeaway: '**Conventional** moral reasoning appeals to social approval or to maintaining law and order.'
      reasoning: |
        Kohlberg’s theory classifies the reason for a moral decision and ignores which decision is reached. At the preconventional level, right and wrong depend on consequences to oneself. At the conventional level, they depend on the expectations and rules of one’s society. At the postconventional level, they depend on rights and principles by which the rules themselves can be judged.

        ![](fig:moral-steps)

        The person who says that order depends on everyone obeying the law treats the law as worth upholding for society’s sake, apart from any personal reward or penalty. This is the law-and-order orientation, the second of the two conventional stages.
      wrong:
        A: The decision follows the law, but the reason is fear of punishment, which is preconventional.
        B: This mentions friendship, but the reason is an exchange of favors, the second preconventional stage.
        C: Placing a human right above the law is postconventional reasoning.
      skill: Classify each statement by the standard that it appeals to, not by the action it recommends.
  - id: ps-self-and-others-4
    topic: 8B
    skill: 1
    stem: A physician learns that an immigrant patient wants her relatives to make treatment decisions with her. He honors the request but tells a colleague that the custom is backward compared with “our way” of deciding for oneself. His remark best illustrates which concept?
    choices: { A: Ethnocentrism, B: Implicit bias, C: Out-group homogeneity, D: Institutional discrimination }
    answer: A
    explanation:
      takeaway: '**Ethnocentrism** is judging another culture by the standards of one’s own, usually with the conclusion that one’s own is superior.'
      reasoning: |
        People absorb the norms of their culture so thoroughly that those norms can seem like the natural way to live. When they use them as the yardstick for other cultures, differences look like defects. The alternative, cultural relativism, is to understand a practice in terms of the values of the people who follow it.

        ![](fig:cultural-lenses)

        The physician takes individual decision-making, the norm in his own culture, as the standard and ranks the patient’s custom below it. That judgment is ethnocentric. The fact that he honors the request does not change this, because ethnocentrism is an attitude and need not lead to unequal treatment.
      wrong:
        B: An implicit bias operates without awareness or endorsement. The physician states his judgment openly.
        C: This is seeing another group’s members as all alike. He ranks a custom without saying that everyone follows it.
        D: This requires an organizational policy or practice that disadvantages a group. The remark is one person’s opinion.
      skill: Focus on the part of the scenario that the question names, here the remark and not the action.
  - id: ps-self-and-others-5
    topic: 8C
    skill: 1
    stem: 'A growing clinic reorganizes itself along the lines of Weber’s ideal type of bureaucracy. It would be expected to adopt each of the following practices EXCEPT:'
    choices:
      A: paying officials a fixed salary instead of a share of the fees.
      B: declining to bend a rule for a patient in unusual hardship.
      C: passing over a loyal employee for one with better credentials.
      D: settling major questions of policy by a formal ballot of the staff.
    answer: D
    explanation:
      takeaway: An **ideal bureaucracy** has a hierarchy of authority, a division of labor, written rules, impersonality and selection by technical competence.
      reasoning: |
        An ideal type is a model that lists the defining features of a social form. Weber’s bureaucracy is an organization designed for efficiency and predictability. Work is divided among specialized offices, officials are chosen for their qualifications, and cases are handled impersonally according to written rules.

        ![](fig:bureaucracy-chart)

        The offices are arranged in a hierarchy, with each one supervised by the one above it. Decisions are made by whoever holds the appropriate office and are passed down the chain of command. Giving every employee an equal vote on policy would replace that chain with collective authority. Bureaucracy applies its rules equally, but it does not distribute power equally.
      wrong:
        A: Salaried officials who do not own their office or its income are part of the ideal type.
        B: Formal rules applied impersonally are a defining feature, even if they can feel uncaring.
        C: Selecting for competence instead of kinship or loyalty is a defining feature.
      skill: Recall the features of a model and find the practice that contradicts one of them.
