format: 1
section: CARS
figures:
  map:
    caption: The author accepts that patches are needed, and objects to what they conceal.
    alt: Argument map. Patches keep work going but hide defects from managers. Reports fail because they bring no result and threaten the worker's importance. A quick response and a role in the repair answer those obstacles, so that problems surface and do not recur.
    dot: |
      digraph { a [label="Patches keep work going (¶1, ¶2)", fillcolor="@grayWash"]; b [label="Thesis: they also hide defects\nfrom those who can fix them (¶3)", fillcolor="@blueWash"]; c [label="Reports take time\nand vanish (¶4)", fillcolor="@orangeWash"]; d [label="Patching makes a\nworker matter (¶4)", fillcolor="@orangeWash"]; e [label="Respond the\nsame day (¶5)", fillcolor="@greenWash"]; f [label="Let her help design\nthe repair (¶5)", fillcolor="@greenWash"]; g [label="More problems recorded,\nfewer repeated (¶6)"];
      a -> b [label=" but"]; b -> c; b -> d; c -> e [label=" remedy"]; d -> f [label=" remedy"]; e -> g; f -> g; }
  signal:
    caption: A successful patch blocks the true message and sends a false one from the ward next door.
    alt: Two paths from a defect toward a manager. Without a patch, work stops and the signal arrives. With a patch, the signal is blocked and the manager sees nothing wrong there, while a new shortage appears in the next ward.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 256">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="170" y="16">Without a patch</text><text x="170" y="114">With a patch</text></g>
      <path d="M40 30l17 30H23zM40 128l17 30H23z" fill="@orangeWash" stroke="@orange" stroke-width="2"/><text x="40" y="56">!</text><text x="40" y="154">!</text>
      <path d="M66 47H262l-9 -6m9 6l-9 6M66 145H162" fill="none" stroke="@orange" stroke-width="2.5"/><path d="M180 145H262" stroke="@muted" stroke-dasharray="2 6"/><rect x="164" y="127" width="12" height="36" fill="@green"/>
      <g fill="@blue"><circle cx="288" cy="36" r="8"/><circle cx="288" cy="134" r="8"/><path d="M273 62a15 15 0 0 1 30 0zM273 160a15 15 0 0 1 30 0z"/></g>
      <text x="40" y="79">Defect</text><text x="165" y="79">Work stops</text><text x="284" y="79">Manager learns</text><text x="44" y="180">Defect stays</text><text x="168" y="180">Work goes on</text><text x="284" y="180">Hears nothing</text>
      <path d="M170 188V212l-6 -9m6 9l6 -9" fill="none" stroke="@orange" stroke-width="2.5"/><rect x="30" y="218" width="280" height="30" rx="6" fill="@orangeWash" stroke="@orange" stroke-width="2"/><text x="170" y="237" font-weight="600">False message: the next ward runs short</text>
      </g>
      </svg>
passages:
  - id: cars-workarounds
    body: |
      A nurse beginning her shift finds that the ward is out of clean linen. She walks to the next ward, takes an armful from its cart, and is back in four minutes. Her patients notice nothing. If her supervisor hears of it at all, it will be as further evidence that she is the kind of person who gets things done. By every ordinary standard she has behaved well, and the linen will be short again tomorrow.

      Students of organizations once regarded departures from official procedure as a problem of discipline. A later generation, which took the trouble to watch people working, reversed the verdict. No procedure anticipates everything, they found, and enterprises run only because employees are continually patching the gaps. The proof is that workers can bring a railway to a halt merely by following all its rules. This was a real discovery, and it has hardened into a piety. We have become so fond of the resourceful employee that we seldom ask what becomes of the information she absorbs.

      For a failure is also a message. An empty shelf says that something is wrong in the laundry, or in the purchasing office, or in the budget. The person who finds the shelf can seldom repair these things, and the people who can repair them do not visit shelves. They learn of trouble when work stops. By seeing to it that work does not stop, the nurse intercepts the message; and she has also, without intending it, sent a false one, since the shortage will now turn up in the ward next door. The abler the staff, the better the system looks from above, and the longer its defects can mature. Managers in such places are often sincerely astonished when the retirement of one clerk is followed by the collapse of a department.

      The customary remedy is to urge employees to report what they fix. Forms are provided. They go largely unused, and this is put down to fear of blame, so that assurances are issued, and the forms go unused still. But consider the matter from the ward. The patch takes four minutes and succeeds at once; the report takes ten and vanishes. There is also a less obvious obstacle. In a closely scripted job, knowing where the spare linen hides may be the one part that feels like a personal accomplishment, and the one thing that makes its possessor hard to replace. We are asking her to contribute, unpaid, to the abolition of her own importance.

      Some factories have taken the heroic course of forbidding the patch. A worker who meets a defect must stop the line, and the resulting silence brings a manager at a run. The method works, but cars can be left waiting in a way that patients cannot. What other institutions might borrow from it is less the stopping than the running. Where a brief word reliably produces someone with authority, that same day, and where the person who spoke is given a hand in designing the repair, employees turn out to have a great deal to say.

      Such an institution should be prepared to look worse. Its count of recorded problems will climb, and will compare badly with that of a rival where everyone is coping beautifully. Nor will it ever be finished with improvisation, since new gaps open as old ones close. The reasonable ambition is that its people should be ingenious about something different each week. The first time a difficulty is cleverly overcome, someone deserves praise. The hundredth time, someone else deserves a question.
    questions:
      - id: cars-workarounds-1
        topic: Social sciences
        skill: 1
        stem: 'The author''s hope that employees will be "ingenious about something different each week" (paragraph 6) is best understood as a hope that:'
        choices:
          A: no one employee will become impossible to replace.
          B: clever fixes will not harden into official rules.
          C: scripted jobs will still leave some room for pride.
          D: faults will be repaired once they have been found.
        answer: D
        explanation:
          takeaway: An author who accepts a practice in one form and criticizes it in another is drawing a line. Find where it falls.
          reasoning: |
            The last paragraph admits that improvisation will always be needed, "since new gaps open as old ones close." The author's target is therefore narrower than patching as such. It is patching the same gap again and again, as with linen that will be short again tomorrow.

            ![](fig:map)

            If employees are ingenious about something different each week, then last week's problem must have been reported and repaired. The closing sentences draw the same line. A first clever fix deserves praise, whereas a hundredth shows that someone with authority has failed to remove the cause. The phrase describes an organization that learns from its patches.
          wrong:
            A: The difficulties are supposed to change, not the people. A new nurse would meet the same empty shelf.
            B: The author's worry is that the defect persists, not that the patch becomes official.
            C: Pride is the obstacle of paragraph 4. New gaps open anyway; the hope is that old ones get closed.
          skill: Read a wry phrase together with the sentences around it, which state the contrast more plainly.
          evidence:
            - new gaps open as old ones close
            - The first time a difficulty is cleverly overcome, someone deserves praise. The hundredth time, someone else deserves a question.
      - id: cars-workarounds-2
        topic: Social sciences
        skill: 2
        stem: "The author's charge that the nurse has sent a false message, in addition to intercepting a true one (paragraph 3), rests on the claim that:"
        choices:
          A: able workers make a system look sounder than it really is.
          B: workers have reason to guard what makes them hard to replace.
          C: a fix in one place can create a shortage in another.
          D: workers can halt an enterprise just by following its rules.
        answer: C
        explanation:
          takeaway: Hiding a true signal and creating a misleading one are different harms, and need different support.
          reasoning: |
            Paragraph 3 treats an empty shelf as a message that something is wrong elsewhere in the hospital. The nurse does two things to it. By keeping work going, she stops the news from reaching anyone who could repair the cause. That is the interception, and it explains why the system looks well from above.

            ![](fig:signal)

            The false message is a further effect. She got her linen from another ward's cart, so "the shortage will now turn up in the ward next door." Anyone who notices it will look for a fault in a ward whose supply was adequate. This second charge depends on the fact that her patch moved the problem instead of removing it.
          wrong:
            A: This follows from intercepting the true message. The false one signals trouble, but in the wrong ward.
            B: This comes in paragraph 4, as an obstacle to reporting. The false message is sent "without intending it."
            D: This is the proof in paragraph 2 that patches are necessary. It does not concern what they communicate.
          skill: When a sentence makes two charges, use the word "since" to find the support for each.
          evidence:
            - sent a false one, since the shortage will now turn up in the ward next door
      - id: cars-workarounds-3
        topic: Social sciences
        skill: 3
        stem: 'A regulator plans to forbid nurses to borrow or substitute supplies, so that every shortage halts work until a manager has dealt with it. The author would most likely object that the plan:'
        choices:
          A: would punish hospitals for failures that begin with their suppliers.
          B: would draw managers toward problems too small to deserve their time.
          C: would favor the hospitals whose staff are best at making do.
          D: would stamp out the informal fixes on which good care depends.
        answer: D
        explanation:
          takeaway: An author who points out the hidden cost of a practice does not necessarily want it abolished.
          reasoning: |
            The plan may look like the author's own, since it would make every shortage visible. But it copies the "heroic course" of the factories that forbid the patch, and the author says why that cannot be carried over: "cars can be left waiting in a way that patients cannot."

            ![](fig:map)

            The author accepts that enterprises run only because employees patch the gaps in procedure, and says that no institution will ever be finished with improvisation. What hospitals should borrow is "less the stopping than the running." The nurse should still fetch the linen, and someone with authority should then respond promptly. The regulator has borrowed the stopping.
          wrong:
            A: The plan assigns no penalty for shortages, and the causes that the author lists are internal.
            B: The author wants managers to come running even for an empty shelf. The harm lies in making care wait for them.
            C: That would be the objection to ranking hospitals by recorded problems. This plan forbids making do.
          skill: Check a proposal against the author's qualifications as well as the thesis.
          evidence:
            - cars can be left waiting in a way that patients cannot
            - What other institutions might borrow from it is less the stopping than the running.
      - id: cars-workarounds-4
        topic: Social sciences
        skill: 2
        stem: Which feature of the approach recommended in paragraph 5 most directly answers the "less obvious obstacle" described in paragraph 4?
        choices:
          A: A problem can be raised without leaving a written record.
          B: The employee helps to work out the lasting solution.
          C: Someone with authority arrives on the very same day.
          D: Work is allowed to continue in the meantime.
        answer: B
        explanation:
          takeaway: When a proposal follows a list of obstacles, each of its parts is usually meant for one of them.
          reasoning: |
            Paragraph 4 gives two reasons why employees do not report. The plain one is that a report costs time and produces nothing. The "less obvious" one is that private know-how gives a worker a sense of accomplishment and makes her hard to replace, so reporting means helping to abolish her own importance.

            ![](fig:map)

            The remedy has matching parts. A brief word and a same-day response make reporting cheap and effective. Neither, however, replaces what she loses when her special knowledge is no longer needed. Giving her a hand in designing the repair does, because it turns that knowledge into a recognized contribution.
          wrong:
            A: This answers the obvious obstacle, the ten-minute form. It does nothing for her sense of importance.
            C: This answers the complaint that reports vanish. It does not restore the worker's importance.
            D: This answers the point that patients cannot be left waiting, which is no part of paragraph 4.
          skill: Relate two paragraphs by pairing each problem in one with its solution in the other.
          evidence:
            - We are asking her to contribute, unpaid, to the abolition of her own importance.
            - the person who spoke is given a hand in designing the repair
      - id: cars-workarounds-5
        topic: Social sciences
        skill: 1
        stem: 'The author regards the view of the "later generation" of researchers (paragraph 2) as:'
        choices:
          A: a true insight that is now too often forgotten.
          B: an attractive error that is now rightly forgotten.
          C: a true insight that is now too seldom questioned.
          D: an attractive error that is now too seldom questioned.
        answer: C
        explanation:
          takeaway: "An author's attitude can be mixed: a finding may be accepted while the uncritical use of it is not."
          reasoning: |
            One sentence holds both halves of the author's attitude: "This was a real discovery, and it has hardened into a piety." The discovery is that organizations run only because employees patch the gaps in procedure. The author never retracts it, and repeats at the end that improvisation will always be needed.

            ![](fig:map)

            A piety is a belief too well loved to be questioned. Fondness for the resourceful employee has kept people from asking what happens to the information that she absorbs. The rest of the passage takes up that neglected question, so it builds on the later researchers' work while correcting its emphasis.
          wrong:
            A: The view has not been forgotten. The author says that it has hardened into a piety.
            B: The author calls it a real discovery, and says that it has become a piety.
            D: It is too seldom questioned, but the author calls it a real discovery and agrees that improvisation will always be needed.
          skill: Identify attitude from evaluative words, and choose the answer that accounts for both the praise and the reservation.
          evidence:
            - This was a real discovery, and it has hardened into a piety.
            - we seldom ask what becomes of the information she absorbs
