format: 1
section: PsychSoc

figures:
  covariation:
    caption: Behavior that follows one person across targets points to the person. Behavior that follows one target across people points to the target.
    alt: Two grids of patients by nurses. In the first, one patient complains about every nurse. In the second, every patient complains about one nurse.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="12" text-anchor="middle">
      <text x="86" y="16" font-weight="600">Cause: the patient</text><text x="86" y="36">Nurses</text><text transform="translate(30 88) rotate(-90)">Patients</text><rect x="38" y="44" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="53" y="62" font-weight="600">!</text><rect x="71" y="44" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="86" y="62" font-weight="600">!</text><rect x="104" y="44" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="119" y="62" font-weight="600">!</text><rect x="38" y="74" width="30" height="27" rx="4" fill="@grayWash"/><rect x="71" y="74" width="30" height="27" rx="4" fill="@grayWash"/><rect x="104" y="74" width="30" height="27" rx="4" fill="@grayWash"/><rect x="38" y="104" width="30" height="27" rx="4" fill="@grayWash"/><rect x="71" y="104" width="30" height="27" rx="4" fill="@grayWash"/><rect x="104" y="104" width="30" height="27" rx="4" fill="@grayWash"/><text x="86" y="154">Low consensus,</text><text x="86" y="169">low distinctiveness</text>
      <text x="256" y="16" font-weight="600">Cause: the nurse</text><text x="256" y="36">Nurses</text><text transform="translate(200 88) rotate(-90)">Patients</text><rect x="208" y="44" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="223" y="62" font-weight="600">!</text><rect x="241" y="44" width="30" height="27" rx="4" fill="@grayWash"/><rect x="274" y="44" width="30" height="27" rx="4" fill="@grayWash"/><rect x="208" y="74" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="223" y="92" font-weight="600">!</text><rect x="241" y="74" width="30" height="27" rx="4" fill="@grayWash"/><rect x="274" y="74" width="30" height="27" rx="4" fill="@grayWash"/><rect x="208" y="104" width="30" height="27" rx="4" fill="@orangeWash" stroke="@orange"/><text x="223" y="122" font-weight="600">!</text><rect x="241" y="104" width="30" height="27" rx="4" fill="@grayWash"/><rect x="274" y="104" width="30" height="27" rx="4" fill="@grayWash"/><text x="256" y="154">High consensus,</text><text x="256" y="169">high distinctiveness</text>
      </svg>
  authority-sources:
    caption: Weber classified authority by the reason that followers give for obeying.
    alt: Obeying because of a leader’s extraordinary qualities is charismatic authority, because of custom is traditional, and because of enacted rules is rational-legal.
    dot: |
      digraph {
        rankdir=LR;
        nodesep=0.18;
        a [label="Why\nobey?"];
        b [label="Charismatic\n“She is extraordinary.”", fillcolor="@blueWash"];
        c [label="Traditional\n“It has always been so.”", fillcolor="@orangeWash"];
        d [label="Rational-legal\n“The rules appoint her.”"];
        a -> {b c d};
      }
  rising-bar:
    caption: Under credentialism, the education required for a job rises while the skill that it uses does not.
    alt: Schematic over time. The qualification required rises in steps from a diploma to a bachelor’s degree, while the skill used stays level.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <path d="M34 8V145H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 77) rotate(-90)">Level</text><text x="183" y="163">Time</text>
      <path d="M38 112H130V76H230V38H328" fill="none" stroke="@orange" stroke-width="3"/>
      <path d="M38 120H328" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="82" y="104">Diploma</text>
      <text x="178" y="68">Certificate</text>
      <text x="280" y="30">Degree</text>
      <text x="250" y="137" fill="@blue">Skill the job uses</text>
      </svg>
  norm-gap:
    caption: Anomie arises in the interval after old norms lose their hold and before new ones form.
    alt: Schematic over time. Regulation by shared norms is high, falls sharply after a sudden boom or bust, and slowly recovers.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <rect x="135" y="28" width="100" height="117" rx="4" fill="@orangeWash" stroke="@orange"/>
      <path d="M34 8V145H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 77) rotate(-90)">Hold of shared norms</text><text x="183" y="163">Time</text>
      <path d="M38 45H105C135 45 135 122 175 122S250 55 328 50" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="105" y="16">Boom or bust</text>
      <path d="M105 21L105 40M109 33L105 40L101 33" fill="none" stroke="@muted" stroke-width="2"/>
      <text x="185" y="52" font-weight="600">Anomie</text>
      </svg>
  city-rings:
    caption: Suburbanization moves residents outward within a metropolitan area that still depends on its center.
    alt: Arrows lead from a central city to a surrounding ring. The countryside lies outside the ring and is not involved.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <circle cx="120" cy="95" r="86" fill="@orangeWash" stroke="@orange"/>
      <circle cx="120" cy="95" r="36" fill="@blueWash" stroke="@blue"/>
      <text x="120" y="92">Central</text><text x="120" y="107">city</text>
      <path d="M158 95L196 95M189 91L196 95L189 99" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M82 95L44 95M51 99L44 95L51 91" fill="none" stroke="@ink" stroke-width="2"/>
      <path d="M120 133L120 170M124 163L120 170L116 163" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="120" y="40" font-weight="600">Suburbs</text>
      <text x="275" y="24">Countryside</text>
      <text x="275" y="88">Homes move out;</text><text x="275" y="103">many jobs stay</text><text x="275" y="118">in the center</text>
      </svg>

questions:
  - id: ps-culture-and-community-1
    topic: 8B
    skill: 2
    stem: 'A patient complains about a certain nurse at every visit. According to the covariation model, an observer is most likely to attribute the complaints to the patient’s disposition after learning that:'
    choices:
      A: most patients complain about this nurse, and this patient complains about no other nurse.
      B: most patients complain about this nurse, and this patient complains about most other nurses.
      C: few patients complain about this nurse, and this patient complains about most other nurses.
      D: few patients complain about this nurse, and this patient complains about no other nurse.
    answer: C
    explanation:
      takeaway: Observers make a **dispositional attribution** when a behavior is consistent over time, unusual among other people and shown toward many targets.
      reasoning: |
        The covariation model says that observers look for whatever is present when a behavior occurs and absent when it does not. Consistency is whether the person acts this way repeatedly. Consensus is whether other people act the same way, and distinctiveness is whether the person acts this way only toward one target.

        ![](fig:covariation)

        Complaining at every visit establishes high consistency. If few others complain about the nurse, consensus is low, and if the patient complains about most nurses, distinctiveness is low. The complaints then follow the patient wherever he goes, so he appears to be their cause.
      wrong:
        A: High consensus with high distinctiveness points to something about the nurse.
        B: High consensus gives the observer a reason to blame the nurse as well as the patient.
        D: This points to something about the particular pairing, not to a general trait of the patient.
      skill: Ask whether the behavior varies with the person or with the target.
  - id: ps-culture-and-community-2
    topic: 9A
    skill: 2
    stem: 'A religious community first obeyed its founder because members believed that she had extraordinary gifts. Two centuries later, it obeys her eldest descendant, whatever that person’s abilities, because it has always done so. In Weber’s terms, authority in the community has changed from:'
    choices:
      A: charismatic to rational-legal.
      B: charismatic to traditional.
      C: traditional to rational-legal.
      D: traditional to charismatic.
    answer: B
    explanation:
      takeaway: '**Charismatic** authority rests on a leader’s personal qualities, **traditional** authority on custom, and **rational-legal** authority on formal rules.'
      reasoning: |
        Authority is power that people accept as legitimate, and Weber classified it by the grounds for that acceptance. The founder was obeyed because of qualities that followers saw in her personally, so her authority was charismatic.

        ![](fig:authority-sources)

        Charisma is unstable because it ends with the leader’s life. A community that survives must convert it into a lasting form, either by custom or by formal procedures for filling an office. Here leadership passes by descent, regardless of ability, and is justified by long practice. The founder’s charismatic authority has been converted into traditional authority.
      wrong:
        A: Rational-legal authority rests on enacted rules and offices. This community appeals to custom and descent.
        C: A religious setting does not make authority traditional, and a predictable succession does not make it rational-legal.
        D: This reverses the order. Personal gifts mattered for the founder and are irrelevant for her descendant.
      skill: Identify the reason for obedience at each time, and classify the two separately.
  - id: ps-culture-and-community-3
    topic: 9A
    skill: 1
    stem: 'A hospital that once hired high school graduates as records clerks now requires a bachelor’s degree in any subject. The duties have not changed, and clerks with degrees perform no better than those without. This change best illustrates:'
    choices:
      A: credentialism.
      B: meritocracy.
      C: educational tracking.
      D: the hidden curriculum.
    answer: A
    explanation:
      takeaway: '**Credentialism** is reliance on educational qualifications to allocate jobs, even when they are unrelated to the skills required.'
      reasoning: |
        Education can affect employment in two ways. It can teach skills that make a worker more productive, or it can supply a certificate that employers use to screen and rank applicants. As more people earn a given certificate, employers may demand a higher one even though the work is the same.

        ![](fig:rising-bar)

        The hospital accepts a degree in any subject, the job is unchanged, and graduates do it no better. The requirement therefore concerns the credential itself. Because access to college depends partly on family resources, such requirements can also pass inequality from one generation to the next.
      wrong:
        B: Meritocracy rewards ability and performance, but the degree does not predict performance here.
        C: Tracking sorts students into different courses of study within schools.
        D: This is the set of norms that schools teach implicitly, not a requirement set by employers.
      skill: Check whether the new requirement is tied to performance before deciding what it represents.
  - id: ps-culture-and-community-4
    topic: 7B
    skill: 2
    stem: Which resident’s remark about a rapidly changing town best reflects anomie?
    choices:
      A: “Everyone here watches you, and one wrong step is remembered for years.”
      B: “I make one small part all day, and the finished product means nothing to me.”
      C: “With all this new money, nobody can say what is fair or how much is enough.”
      D: “Our circle rejects what this town stands for, and we live by a stricter code.”
    answer: C
    explanation:
      takeaway: '**Anomie** is a condition in which shared norms are too weak or unclear to guide people’s conduct and desires.'
      reasoning: |
        Durkheim argued that people depend on society to define what they may reasonably want and how they may pursue it. Rapid change can make the old standards irrelevant before new ones have formed. He called the resulting lack of regulation anomie and linked it to higher rates of deviance and suicide.

        ![](fig:norm-gap)

        Sudden prosperity can have this effect just as an economic collapse can. The resident who says that no one knows what is fair or how much is enough is describing the loss of shared limits. Each of the other speakers lives under clear norms, whether or not he or she likes them.
      wrong:
        A: This describes strong informal social control, the opposite of weak regulation.
        B: This is alienation from one’s labor. The rules of the work are perfectly clear.
        D: This describes a counterculture, whose members have strong norms of their own.
      skill: Separate the absence of norms from norms that are oppressive, unfulfilling or rejected.
  - id: ps-culture-and-community-5
    topic: 9B
    skill: 1
    stem: 'Over 30 years, the population of a metropolitan area stays constant. The share living in its central city falls from 70% to 40%, while the number of people commuting into that city doubles. These changes best illustrate:'
    choices:
      A: gentrification.
      B: urbanization.
      C: suburbanization.
      D: deindustrialization.
    answer: C
    explanation:
      takeaway: '**Suburbanization** is the movement of residents from a central city to surrounding communities that remain tied to it.'
      reasoning: |
        A metropolitan area consists of a central city and the surrounding communities that are economically connected to it. If the total population is constant while the central city’s share falls from 70% to 40%, the share in the surrounding communities must have doubled, from 30% to 60%.

        ![](fig:city-rings)

        The rise in commuting shows that many of these residents still depend on the city for work. Homes have moved outward while jobs have remained, which is suburbanization. Because those who move tend to have higher incomes, the process can reduce the city’s tax base and increase residential segregation.
      wrong:
        A: Gentrification is an influx of wealthier residents into poorer urban neighborhoods. No such influx is described.
        B: Urbanization is a shift from rural to urban areas, but this movement occurred within one metropolitan area.
        D: A loss of industry can empty a city, but nothing here shows a loss of jobs, and commuting into the city rose.
      skill: Work out where people moved from and to, then name that pattern.
