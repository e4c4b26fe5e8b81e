format: 1
section: PsychSoc

figures:
  two-measures:
    caption: Out of every 100 youths, about as many offended in each group, but twice as many were arrested after court.
    alt: Two grids of 100 dots. In the warning group, 30 offended and 10 of them were arrested. In the court group, 31 offended and 21 of them were arrested.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <text x="88" y="16" font-weight="600">Warning</text>
      <text x="252" y="16" font-weight="600">Court</text>
      <path d="M25 34h127M25 48h127M25 62h127M25 76h127M25 90h127M25 104h127M25 118h127M25 132h127M25 146h127M25 160h127" fill="none" stroke="@grid" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/><path d="M25 34h127M25 48h127M25 62h127" fill="none" stroke="@blue" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/><path d="M25 34h127" fill="none" stroke="@orange" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/>
      <path d="M189 34h127M189 48h127M189 62h127M189 76h127M189 90h127M189 104h127M189 118h127M189 132h127M189 146h127M189 160h127" fill="none" stroke="@grid" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/><path d="M189 34h127M189 48h127M189 62h127M189 76h1" fill="none" stroke="@blue" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/><path d="M189 34h127M189 48h127M189 62h1" fill="none" stroke="@orange" stroke-width="10" stroke-linecap="round" stroke-dasharray="0.01 13.99"/>
      <circle cx="25" cy="186" r="5" fill="@orange"/><circle cx="170" cy="186" r="5" fill="@blue"/>
      <text x="35" y="190" text-anchor="start">Offended, arrested</text>
      <text x="180" y="190" text-anchor="start">Offended, not arrested</text>
      </svg>
  definitions-scale:
    caption: Social bond theory looks only at what restrains a person. Differential association also weighs the messages that favor deviance.
    alt: A balance tips toward three messages from friends that favor stealing, against one from parents and school that opposes it.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <path d="M20 128L320 92" fill="none" stroke="@ink" stroke-width="3"/>
      <path d="M170 112l-18 38h36z" fill="@grayWash" stroke="@muted"/>
      <rect x="14" y="24" width="118" height="26" rx="4" fill="@orangeWash" stroke="@orange"/><text x="73" y="41">“Here is how.”</text>
      <rect x="14" y="54" width="118" height="26" rx="4" fill="@orangeWash" stroke="@orange"/><text x="73" y="71">“Stores expect it.”</text>
      <rect x="14" y="84" width="118" height="26" rx="4" fill="@orangeWash" stroke="@orange"/><text x="73" y="101">“No one is hurt.”</text>
      <rect x="208" y="62" width="118" height="26" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="267" y="79">“It is wrong.”</text>
      <text x="73" y="152">Friends seen</text><text x="73" y="167">every day</text>
      <text x="267" y="130">Bonds to parents</text><text x="267" y="145">and school</text>
      </svg>
  norm-grid:
    caption: Classify the norm by its moral weight and the sanction by who applies it.
    alt: Folkways and mores can each be enforced formally or informally. Shunning a betrayer is informal enforcement of mores.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 212" font-size="12" text-anchor="middle">
      <text x="107" y="16">Formal sanction</text><text x="261" y="16">Informal sanction</text><text transform="translate(18 70) rotate(-90)">Folkways</text><text transform="translate(18 164) rotate(-90)">Mores</text>
      <rect x="32" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="59" font-weight="600">Custom + official</text><text x="107" y="78">detention for an</text><text x="107" y="93">untucked shirt</text>
      <rect x="186" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="59" font-weight="600">Custom + peers</text><text x="261" y="78">teasing about</text><text x="261" y="93">odd clothes</text>
      <rect x="32" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="153" font-weight="600">Morality + official</text><text x="107" y="172">expulsion for</text><text x="107" y="187">cheating</text>
      <rect x="186" y="119" width="150" height="90" rx="4" fill="@orangeWash" stroke="@orange"/><text x="261" y="153" font-weight="600">Morality + peers</text><text x="261" y="172">shunning for</text><text x="261" y="187">a betrayal</text>
      </svg>
  anonymity-path:
    caption: Anonymity and arousal loosen the hold of personal standards. Being identifiable restores it.
    alt: Anonymity and crowd arousal reduce self-awareness, which leads people to follow the crowd. Being identifiable blocks anonymity.
    dot: |
      digraph {
        i [label="Being identifiable", fillcolor="@greenWash"];
        a [label="Anonymity"];
        b [label="Crowd arousal"];
        c [label="Less self-awareness", fillcolor="@orangeWash"];
        d [label="Crowd’s cues replace\npersonal standards"];
        i -> a [label="  removes", style=dashed];
        a -> c;
        b -> c;
        c -> d;
      }

passages:
  - id: ps-first-offenders
    body: |
      Formal punishment is intended to discourage crime, but it also gives a person a public record. That record may alter how the person sees himself or herself, and how other people respond.

      Researchers studied 600 youths who had been caught shoplifting for the first time. With the agreement of a juvenile court, the youths were randomly assigned either to receive a private warning or to appear before a judge. A court appearance was reported to the youth’s school and to local police. Two years later, the researchers examined arrest records and gave the youths a confidential survey, which had been shown to measure offending equally accurately in people with and without court records (Table 1). Among those who reported a new offense, the number and seriousness of offenses were similar in the two groups.

      | Outcome | Warning | Court |
      | --- | --: | --: |
      | Reported a new offense | 30% | 31% |
      | Called self a troublemaker | 18% | 19% |
      | Was arrested again | 10% | 21%† |

      **Table 1** Outcomes after two years († differs from the warning group, *p* < 0.05)

      Some of the youths were also interviewed. Youth 1 had a generous allowance, good grades and a close relationship with her parents. She said, “I used to think it was wrong. Then I started spending every afternoon with some girls who showed me how to get the tags off. They explained that big stores plan for it, so no one is hurt.”

      Youth 2 said that among his friends, giving a name to the police was “about the most evil thing a person can do.” When they learned that one boy had done so, they all stopped speaking to him.

      Youth 3 had been arrested again for breaking windows during a nighttime street celebration. The researchers attributed his behavior to deindividuation.
    questions:
      - id: ps-first-offenders-1
        topic: 7B
        skill: 4
        stem: Table 1 best supports the conclusion that appearing in court had which effect?
        choices:
          A: It led youths to adopt a deviant identity and act on it.
          B: It deterred minor offenses while encouraging serious ones.
          C: It introduced youths to peers who drew them into crime.
          D: It made youths’ later offenses more likely to lead to arrest.
        answer: D
        explanation:
          takeaway: Official crime records reflect both **deviant behavior and social control**. A label can change how others respond without changing what a person does.
          reasoning: |
            An arrest requires two things: someone must act, and an authority must notice and respond. The survey measures the first, while arrest records combine both. The groups reported nearly identical rates of offending, 30% and 31%, with similar numbers and kinds of offenses. Yet 21% of the court group were arrested again, against 10% of the warning group.

            ![](fig:two-measures)

            Random assignment allows that difference to be attributed to the court appearance. Since behavior was alike, the response to it must have differed. Schools and police had been told about these youths and may have watched them more closely or treated them less leniently.
          wrong:
            A: This is secondary deviance, but neither self-description nor reported offending differed between the groups.
            B: The share who offended and the seriousness of their offenses were similar in the two groups.
            C: New criminal contacts would raise offending itself, which was 31% against 30%.
          skill: When two measures of one outcome disagree, ask what one of them includes that the other does not.
          evidence:
            - Table 1
            - the number and seriousness of offenses were similar in the two groups
      - id: ps-first-offenders-2
        topic: 7B
        skill: 1
        stem: Youth 1’s closeness to her parents makes her first offense most surprising under which explanation of deviance?
        choices:
          A: Structural strain theory
          B: Social bond theory
          C: Labeling theory
          D: Differential association theory
        answer: B
        explanation:
          takeaway: '**Social bond theory** holds that attachment to conventional people and a stake in conventional success restrain deviance.'
          reasoning: |
            Most theories of deviance ask why people break rules. Social bond theory asks why they obey them, and answers that attachment, commitment, involvement and belief give a person too much to lose. Deviance is expected when those ties are weak.

            Youth 1 was close to her parents (attachment) and earned good grades (commitment), so this theory would place her at low risk.

            ![](fig:definitions-scale)

            Her own account points to something that the theory leaves out. Friends taught her both a technique and a justification for stealing, and their messages came to outweigh the opposing ones although her family ties were intact.
          wrong:
            A: Strain theory turns on blocked access to goals such as money. Her allowance bears on it, but her closeness to her parents does not.
            C: Labeling theory concerns how others’ reactions promote later deviance. It makes no prediction from family closeness about a first offense.
            D: This theory readily explains her case. Daily contact with friends who favored stealing could outweigh her parents’ influence.
          skill: Identify the variable that each theory treats as decisive, and match it to the fact named in the stem.
          evidence:
            - good grades and a close relationship with her parents
      - id: ps-first-offenders-3
        topic: 7B
        skill: 1
        stem: Youth 2 describes which kind of norms and which kind of enforcement?
        choices:
          A: Folkways, enforced by informal sanctions
          B: Folkways, enforced by formal sanctions
          C: Mores, enforced by informal sanctions
          D: Mores, enforced by formal sanctions
        answer: C
        explanation:
          takeaway: '**Mores** are norms with moral significance. Sanctions are **informal** when they come from ordinary members of a group instead of from officials.'
          reasoning: |
            Norms vary in how seriously a group takes them. Folkways are everyday customs, and violating them seems merely impolite or strange. Mores express the group’s sense of right and wrong. The classification depends on the view of the group that holds the norm, even when the wider society disagrees.

            ![](fig:norm-grid)

            Youth 2’s friends regard informing as evil, so their rule against it is among their mores. The penalty was that everyone stopped speaking to the offender. Ostracism can be very painful, but it follows no written procedure and is imposed by no authority, so it is an informal sanction.
          wrong:
            A: The sanction is informal, but breaking a folkway is considered rude or odd, not evil.
            B: The norm carries moral weight, and no official body enforces it.
            D: A sanction is formal because an institution imposes it, not because it is severe.
          skill: Classify the norm and the sanction separately, since the strength of one does not determine the type of the other.
          evidence:
            - about the most evil thing a person can do
      - id: ps-first-offenders-4
        topic: 7B
        skill: 2
        stem: If the researchers are correct about Youth 3, which change to the celebration would most likely have prevented his behavior?
        choices:
          A: Giving rival groups in the crowd a task that required cooperation
          B: Moving anyone who gave orders farther away from the crowd
          C: Holding the event in a brightly lit place among his neighbors
          D: Having a friend argue against the plans made before the event
        answer: C
        explanation:
          takeaway: '**Deindividuation** is a loss of self-awareness and restraint in an anonymous, arousing group. Making people identifiable counteracts it.'
          reasoning: |
            In a large, excited crowd, attention turns outward and people feel that their actions cannot be traced to them. They monitor themselves less, and their usual standards give way to whatever the people around them are doing. Darkness, masks and being among strangers all strengthen the effect.

            ![](fig:anonymity-path)

            If this is why Youth 3 broke windows, the remedy is to remove his anonymity. Bright light would make him visible, and neighbors would know who he was. Both would direct his attention back to himself as an individual who can be held accountable. The other changes address different group processes.
          wrong:
            A: A shared goal reduces hostility between groups, which is not the cause that the researchers proposed.
            B: Distance from an authority reduces obedience. Deindividuation needs no orders.
            D: A devil’s advocate counters groupthink in deliberate decisions, not a loss of self-awareness in a crowd.
          skill: Identify the condition on which the proposed cause depends, and choose the change that removes it.
          evidence:
            - The researchers attributed his behavior to deindividuation.
