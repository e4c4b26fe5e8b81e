format: 1
section: PsychSoc

figures:
  pair-ties:
    caption: Doubling a group’s size more than quadruples the number of pairs within it.
    alt: Four people are joined by 6 lines. Eight people are joined by 28 lines.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <path d="M126 113L44 113M126 113L44 31M126 113L126 31M44 113L44 31M44 113L126 31M44 31L126 31" fill="none" stroke="@muted" stroke-width="1"/><circle cx="126" cy="113" r="8" fill="@blueWash" stroke="@blue"/><circle cx="44" cy="113" r="8" fill="@blueWash" stroke="@blue"/><circle cx="44" cy="31" r="8" fill="@blueWash" stroke="@blue"/><circle cx="126" cy="31" r="8" fill="@blueWash" stroke="@blue"/>
      <path d="M304 94L272 126M304 94L228 126M304 94L196 94M304 94L196 50M304 94L228 18M304 94L272 18M304 94L304 50M272 126L228 126M272 126L196 94M272 126L196 50M272 126L228 18M272 126L272 18M272 126L304 50M228 126L196 94M228 126L196 50M228 126L228 18M228 126L272 18M228 126L304 50M196 94L196 50M196 94L228 18M196 94L272 18M196 94L304 50M196 50L228 18M196 50L272 18M196 50L304 50M228 18L272 18M228 18L304 50M272 18L304 50" fill="none" stroke="@muted" stroke-width="1"/><circle cx="304" cy="94" r="8" fill="@blueWash" stroke="@blue"/><circle cx="272" cy="126" r="8" fill="@blueWash" stroke="@blue"/><circle cx="228" cy="126" r="8" fill="@blueWash" stroke="@blue"/><circle cx="196" cy="94" r="8" fill="@blueWash" stroke="@blue"/><circle cx="196" cy="50" r="8" fill="@blueWash" stroke="@blue"/><circle cx="228" cy="18" r="8" fill="@blueWash" stroke="@blue"/><circle cx="272" cy="18" r="8" fill="@blueWash" stroke="@blue"/><circle cx="304" cy="50" r="8" fill="@blueWash" stroke="@blue"/>
      <text x="85" y="156" font-weight="600">4 people, 6 ties</text>
      <text x="250" y="156" font-weight="600">8 people, 28 ties</text>
      </svg>
  oligarchy-loop:
    caption: Delegation gives leaders advantages that make them harder to replace.
    alt: Growth leads to delegation. Leaders gain expertise and control of information, members withdraw, and leaders are returned to office, which adds to their advantages.
    dot: |
      digraph {
        a [label="Growth requires delegation"];
        b [label="Leaders gain expertise and\ncontrol of information", fillcolor="@orangeWash"];
        c [label="Members defer\nand withdraw"];
        d [label="Same leaders\nare returned"];
        a -> b;
        b -> c;
        {rank=same c -> d};
        d -> b;
      }
  belonging-grid:
    caption: Why people join and how they relate to one another are separate questions.
    alt: Normative or utilitarian membership can be combined with primary or secondary ties. The founders were normative with primary ties, and the recent members are utilitarian with secondary ties.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 212" font-size="12" text-anchor="middle">
      <text x="107" y="16">Primary ties</text><text x="261" y="16">Secondary ties</text><text transform="translate(18 70) rotate(-90)">Normative</text><text transform="translate(18 164) rotate(-90)">Utilitarian</text>
      <rect x="32" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="59" font-weight="600">The founders</text><text x="107" y="78">close friends</text><text x="107" y="93">with a cause</text>
      <rect x="186" y="25" width="150" height="90" rx="4" fill="@grayWash"/><text x="261" y="59" font-weight="600">Donors to a charity</text><text x="261" y="78">strangers</text><text x="261" y="93">with a cause</text>
      <rect x="32" y="119" width="150" height="90" rx="4" fill="@grayWash"/><text x="107" y="153" font-weight="600">A close-knit crew</text><text x="107" y="172">close friends</text><text x="107" y="187">earning a wage</text>
      <rect x="186" y="119" width="150" height="90" rx="4" fill="@orangeWash" stroke="@orange"/><text x="261" y="153" font-weight="600">Recent members</text><text x="261" y="172">strangers earning</text><text x="261" y="187">a discount</text>
      </svg>
  mindguard:
    caption: A mindguard stops unwelcome information before the group can consider it.
    alt: Supportive information reaches the board. An accountant’s warning is stopped by one member standing between it and the board.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="12" text-anchor="middle">
      <circle cx="275" cy="75" r="55" fill="@blueWash" stroke="@blue"/>
      <text x="275" y="72">Board’s</text><text x="275" y="87">consensus</text>
      <rect x="6" y="22" width="100" height="40" rx="4" fill="@greenWash" stroke="@green"/>
      <text x="56" y="39">Supportive</text><text x="56" y="54">news</text>
      <path d="M108 42L222 52M215 48L222 52L215 55" fill="none" stroke="@green" stroke-width="2"/>
      <rect x="6" y="88" width="100" height="40" rx="4" fill="@redWash" stroke="@red"/>
      <text x="56" y="105">Outside</text><text x="56" y="120">warning</text>
      <path d="M108 108L160 108M153 104L160 108L153 112" fill="none" stroke="@red" stroke-width="2"/>
      <circle cx="178" cy="108" r="14" fill="@orangeWash" stroke="@orange"/>
      <text x="178" y="141" font-weight="600">Mindguard</text>
      </svg>

passages:
  - id: ps-food-cooperative
    body: |
      Organizations that are founded on equality often change as they grow. A sociologist used archives and interviews to reconstruct the history of a grocery cooperative, a store that is owned and staffed by its members.

      The cooperative was started by a circle of close friends who hoped to change how food was produced. They received no material benefit, ate together most evenings and made every decision at a general meeting. As membership grew, they created an elected board to negotiate with suppliers. Board members gradually took charge of the accounts, the newsletter and the nomination of candidates. Every member kept an equal vote, and each work team remained free to organize its tasks as it liked. Table 1 summarizes the changes.

      | Measure | Year 3 | Year 10 | Year 20 |
      | --- | --: | --: | --: |
      | Members | 40 | 400 | 2,000 |
      | People per work team | 4 | 6 | 8 |
      | Attendance at meetings | 90% | 35% | 4% |
      | Board seats kept by incumbents | 20% | 60% | 100% |

      **Table 1** Characteristics of the cooperative over time

      Members who had joined recently said that they worked their monthly shift in order to qualify for a discount and would leave if another store became cheaper. Most knew their teammates only by the jobs that they did, and teams were frequently reshuffled without complaint.

      In Year 21, the board voted unanimously to borrow money for a second store, which failed within a year. Before the vote, an outside accountant had sent the board a letter warning that the plan was unsound. The secretary, who strongly favored the plan, did not circulate it. “Everyone was so united,” she later explained, “and I didn’t want them upset.” The other board members said that they had considered the project risky but had heard no specific argument against it.
    questions:
      - id: ps-food-cooperative-1
        topic: 8C
        skill: 2
        stem: Between Year 3 and Year 20, the number of possible two-person relationships within a work team increased by how many?
        choices:
          A: '4'
          B: '6'
          C: '22'
          D: '44'
        answer: C
        explanation:
          takeaway: A group of n people contains **n(n − 1)/2** possible pairs, so relationships multiply much faster than members do.
          reasoning: |
            Each of the n members of a group can have a relationship with n − 1 others. Multiplying these counts every pair twice, so the number of possible ties is n(n − 1)/2. Table 1 shows that teams grew from 4 people to 8.

            ![](fig:pair-ties)

            A team of 4 has 4 × 3 ÷ 2 = 6 ties, and a team of 8 has 8 × 7 ÷ 2 = 28. The increase is 28 − 6 = 22. Members cannot keep up so many relationships with equal intensity, which is one reason that larger groups are less intimate, though more stable when someone leaves.
          wrong:
            A: This is the increase in people. Each new person adds a tie to every other member.
            B: This assumes that doubling the team doubles its ties, from 6 to 12.
            D: This counts each pair twice, once from each person’s side.
          skill: Take the group sizes from the table, count the pairs for each, and then find the difference.
          evidence:
            - Table 1
      - id: ps-food-cooperative-2
        topic: 8C
        skill: 1
        stem: The changes in the cooperative over its first 20 years best illustrate which concept?
        choices:
          A: McDonaldization
          B: The iron law of oligarchy
          C: The routinization of charisma
          D: The tragedy of the commons
        answer: B
        explanation:
          takeaway: The **iron law of oligarchy** holds that large organizations come to be ruled by a few, even when they are founded as democracies.
          reasoning: |
            A large membership cannot make every decision together, so it delegates. Those who are chosen acquire specialized knowledge and control over communication. Ordinary members, who have less information and little individual influence, participate less, and the leaders become very hard to replace.

            ![](fig:oligarchy-loop)

            The cooperative followed this course. As it grew from 40 members to 2,000, attendance at meetings fell from 90% to 4%, and incumbents went from keeping a fifth of board seats to keeping all of them. The board also controlled the accounts, the newsletter and nominations. Votes remained formally equal while real power became concentrated.
          wrong:
            A: This involves standardized, closely controlled work, but teams remained free to organize their own tasks.
            C: This is the transfer of one extraordinary leader’s authority to an office. The cooperative began with no leader.
            D: This is the depletion of a shared resource through individual overuse, which is not described.
          skill: Combine the trends in the table with the description of the board to recognize the concept.
          evidence:
            - Table 1
            - Board members gradually took charge of the accounts, the newsletter and the nomination of candidates.
      - id: ps-food-cooperative-3
        topic: 8C
        skill: 2
        stem: 'For members who joined recently, the cooperative and the work team function, respectively, as a:'
        choices:
          A: utilitarian organization and a secondary group.
          B: utilitarian organization and a primary group.
          C: normative organization and a secondary group.
          D: normative organization and a primary group.
        answer: A
        explanation:
          takeaway: People join a **utilitarian organization** for material reward. A **secondary group** is impersonal and organized around a task.
          reasoning: |
            Organizations can be classified by why people take part. Members of normative organizations are committed to a cause, members of utilitarian ones receive a material return, and members of coercive ones have no choice. The recent members work in exchange for a discount and would leave for a better price, so their membership is utilitarian.

            ![](fig:belonging-grid)

            Groups are classified by the quality of their relationships. In a primary group, people value one another as individuals and cannot be easily replaced. The recent members know their teammates only by function and do not mind being reshuffled, so their teams are secondary groups.
          wrong:
            B: A team is small and meets in person, but a primary group also requires lasting, personal ties.
            C: Joining voluntarily is not enough to make membership normative. These members joined for a discount.
            D: This describes the founders, who shared a cause and were close friends.
          skill: Use the members’ motive for one classification and their relationships for the other.
          evidence:
            - they worked their monthly shift in order to qualify for a discount
            - Most knew their teammates only by the jobs that they did
      - id: ps-food-cooperative-4
        topic: 7B
        skill: 1
        stem: The secretary’s action before the vote is an example of which symptom of groupthink?
        choices:
          A: Mindguarding
          B: Self-censorship
          C: Collective rationalization
          D: Pressure on dissenters
        answer: A
        explanation:
          takeaway: In groupthink, a **mindguard** is a member who shields the group from information that might disturb its consensus.
          reasoning: |
            Groupthink occurs when a cohesive group values agreement more than a realistic appraisal of its options. Several of its symptoms keep objections from being heard. Members may silence their own doubts, press a doubter to conform, explain away warnings together or prevent warnings from arriving at all.

            ![](fig:mindguard)

            The secretary did the last of these. She had no doubts of her own, but she intercepted an outsider’s criticism in order to preserve the board’s unity. The others therefore heard no argument against the plan, and their unanimous vote rested on incomplete information.
          wrong:
            B: Self-censorship is withholding one’s own doubts. She favored the plan and withheld someone else’s.
            C: This is explaining away a warning as a group, but the board never saw the warning.
            D: No one was urged to fall into line. The objection was simply kept out of the room.
          skill: Distinguish related symptoms by whose objection is suppressed and at what point.
          evidence:
            - The secretary, who strongly favored the plan, did not circulate it.
