format: 1
section: CARS
figures:
  map:
    caption: The author keeps both the gain and the loss in view, and ends undecided.
    alt: Argument map. Translation brought honest assent and challenges to the elders, but words now interrupt and can exclude. Going back is no answer, because chosen ignorance differs from trust. The author hesitates over freshening the text.
    dot: |
      digraph {
        a [label="Prayers are put into\neveryday speech (¶2)", fillcolor="@grayWash"];
        b [label="Gain: honest assent;\nelders disputed (¶2)", fillcolor="@greenWash"];
        c [label="Loss: the meaning\ninterrupts (¶3–5)", fillcolor="@orangeWash"];
        d [label="No going back: chosen ignorance\nis not her trust (¶6)", fillcolor="@grayWash"];
        e [label="Freshen the worn words?\nRight, and yet... (¶7)", fillcolor="@blueWash"];
        a -> b;
        a -> c;
        b -> d;
        c -> d;
        d -> e;
      }
  models:
    caption: In a letter the words are the point. In a visit they only keep two parties together.
    alt: Above, an envelope travels from a sender to a receiver, and the sender must mean what it says. Below, two figures sit inside one ring of familiar words, which holds whatever is brought.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 225">
      <g font-size="12" text-anchor="middle">
      <text x="170" y="16" font-weight="600">Prayer as a letter</text>
      <circle cx="50" cy="50" r="13" fill="@blue"/><circle cx="290" cy="50" r="13" fill="@violet"/>
      <path d="M68 50H140" fill="none" stroke="@blue" stroke-width="2"/><path d="M200 50H270" fill="none" stroke="@blue" stroke-width="2"/><path d="M262 45l8 5l-8 5" fill="none" stroke="@blue" stroke-width="2"/>
      <rect x="144" y="33" width="52" height="34" rx="2" fill="@blueWash" stroke="@blue"/><path d="M144 33l26 19l26 -19" fill="none" stroke="@blue" stroke-width="1"/>
      <text x="170" y="88">The sender must know and mean the contents</text>
      <text x="170" y="122" font-weight="600">Prayer as a visit</text>
      <ellipse cx="170" cy="164" rx="90" ry="30" fill="@greenWash" stroke="@green" stroke-width="2" stroke-dasharray="5 4"/>
      <circle cx="150" cy="164" r="13" fill="@blue"/><circle cx="190" cy="164" r="13" fill="@violet"/>
      <text x="298" y="160" fill="@muted">familiar</text><text x="298" y="175" fill="@muted">words</text>
      <text x="170" y="215">The words hold whatever the visitor brings</text>
      </g>
      </svg>
passages:
  - id: cars-old-prayers
    body: |
      My grandmother prayed every morning for eighty years in a language of which she knew perhaps forty words. She stood at the kitchen window with the kettle on, and the syllables ran out of her like water over stones. At fifteen, having acquired a grammar, I informed her that the passage she always said most tenderly was a list of the measurements of a tent. She thanked me. The next morning she said it exactly as before.

      I belonged, in my twenties, to the party that got the services put into everyday speech, and I have not changed sides. We said that people should not be made to put their names to what they could not read. We said that wherever the words are dark, there will be a few men who own the lamp. Both things were so. Within a year of the change, women who had never spoken in a meeting were disputing a verse about obedience with the elders, and I have seldom been happier.

      My grandmother attended the new service without complaint. When I pressed her for an opinion, she said that it was very interesting, and that it kept interrupting her.

      I took this for a confession that she had never been praying at all, only humming. I assumed that a prayer is a kind of letter, and that a person who does not know what is in the letter cannot be its sender. It did not occur to me that she might have thought of it as more like a visit. One goes to sit with someone; something has to be said, so that the sitting can go on; and it may be a positive convenience if the talk does not demand much attention. The new words were always about something. They required her to be thankful at a quarter past nine and contrite at half past, whereas the old ones had held whatever she brought.

      She died in February. At the graveside the family asked for the old form, and I, who by then could parse every verb of it, found that I could not stop parsing. It says that the judgment is just. I did not think the judgment just, and I stood there, in honesty, with my mouth shut, while my cousins, who have no more of the language than she had, wept and roared it out together. I am told that they were affirming something they might not believe, and I was the only one present who took the words seriously. That is true. It is also true that they buried her and I attended.

      I do not know what follows. Certainly not that we should go back: an ignorance that has been chosen for its benefits is a different article from hers, and I have seen the young people who drive out from the city to enjoy not understanding things. She never thought the words beautiful or mysterious. She thought they were correct, and that somebody, somewhere, knew why. Her freedom rested on that somebody, and I had seen what he could do with the position.

      But lately I notice that the translation, now forty years old, is wearing smooth. The children run its phrases together, and one of my own hard-won sentences has become a single long word, which my neighbor's boy delivers while looking at the ceiling. There is a committee to freshen the language, so that people will have to think about what they are saying. They are quite right, and they have asked me to join. I have not yet answered the letter.
    questions:
      - id: cars-old-prayers-1
        topic: Humanities
        skill: 1
        stem: 'In saying that the new service "kept interrupting her," the grandmother most likely meant that:'
        choices:
          A: its plainness left her with nothing to wonder at.
          B: its doctrines were ones that she could not accept.
          C: its verses set off quarrels in the congregation.
          D: its meanings got in the way of her own feelings.
        answer: D
        explanation:
          takeaway: A puzzling remark is often interpreted by the paragraph that follows it.
          reasoning: |
            The author first took the remark to show that the grandmother had only been humming. The later reading is that she treated prayer as a visit, in which words keep the sitting going and need not claim much attention.

            ![](fig:models)

            Words that she understood did claim attention. They were "always about something," telling her when to be thankful and when contrite, while the old syllables "had held whatever she brought." The interruption was therefore the sense of the words breaking in on a devotion that had gone on quite well without it, as it did when she spoke tenderly of a tent.
          wrong:
            A: The author says that she never thought the old words beautiful or mysterious.
            B: It is the author, at the graveside, who balks at a doctrine. The grandmother disputes nothing.
            C: The disputes took place in meetings, and it is the author who recalls them. Her remark concerns her own praying.
          skill: Use the narrator's mature interpretation of a remark, and keep the narrator's attitudes apart from the speaker's.
          evidence:
            - They required her to be thankful at a quarter past nine and contrite at half past, whereas the old ones had held whatever she brought.
      - id: cars-old-prayers-2
        topic: Humanities
        skill: 2
        stem: Which detail gives the most direct support to the reformers' claim about "a few men who own the lamp"?
        choices:
          A: The grandmother spoke tenderly of the measurements of a tent.
          B: The cousins recited a judgment that they might not believe.
          C: Women began to argue with the elders over a verse of the text.
          D: A boy runs a whole sentence together into a single word.
        answer: C
        explanation:
          takeaway: Evidence that a barrier protected someone's authority is that the authority is challenged once the barrier falls.
          reasoning: |
            The reformers made two claims. One concerned honesty: people should not affirm what they cannot read. The other concerned power: where the words are dark, the few who understand them control everyone else's access. The lamp is an image for that second claim.

            ![](fig:map)

            Its support is what happened after the translation. Within a year, women who had never spoken in a meeting were disputing a verse about obedience with the elders. Once they could read the text, the elders lost their monopoly on saying what it required. The other details concern understanding or sincerity, and show nothing about who holds authority.
          wrong:
            A: This shows that worshippers did not know what they were saying, but not that anyone gained authority from it.
            B: This illustrates the reformers' other claim, that people put their names to what they cannot read.
            D: This shows that even everyday speech wears smooth. No one controls its meaning.
          skill: Decode the metaphor, distinguish it from the neighboring claim, and match the evidence to it.
          evidence:
            - wherever the words are dark, there will be a few men who own the lamp
            - disputing a verse about obedience with the elders
      - id: cars-old-prayers-3
        topic: Humanities
        skill: 2
        stem: The author's silence at the graveside is most consistent with which idea in the passage?
        choices:
          A: That a prayer is a kind of visit
          B: That repetition wears words smooth
          C: That obscure words give power to a few
          D: That a prayer is a kind of letter
        answer: D
        explanation:
          takeaway: A person's conduct can reveal which of two theories that person still lives by.
          reasoning: |
            If a prayer is a letter, the one who says it is its sender and answers for its contents. If it is a visit, the words mainly allow people to remain in someone's company. The author has come to understand the second view, and attributes it to the grandmother.

            ![](fig:models)

            At the grave, however, the author acts on the first. The prayer says that the judgment is just, the author does not believe it, and so "in honesty" says nothing. That is a refusal to sign. The cousins, who are not attending to the content, take part fully, and the author feels the cost of the difference.
          wrong:
            A: On this view the content would matter little, and the author could have joined in as the cousins did.
            B: The words had not worn smooth for the author, who could not stop parsing them.
            C: The author's reason is disagreement with what the prayer says, not resistance to those who interpret it.
          skill: Link a narrated action to the abstract idea that would justify it.
          evidence:
            - I assumed that a prayer is a kind of letter
            - I did not think the judgment just, and I stood there, in honesty, with my mouth shut
      - id: cars-old-prayers-4
        topic: Humanities
        skill: 3
        stem: Which of the following people is most like the young people who "drive out from the city"?
        choices:
          A: A patient who follows a prescription that she trusts but cannot read
          B: A juror who declines to take an oath because he doubts one phrase in it
          C: An operagoer who switches off the translated captions to keep the mood
          D: A pupil who has said a pledge so often that he no longer hears its words
        answer: C
        explanation:
          takeaway: Seeking out incomprehension for the experience it gives differs from simply not understanding something that one trusts.
          reasoning: |
            The author refuses to return to the old language because "an ignorance that has been chosen for its benefits is a different article" from the grandmother's. The young visitors are the example. They come in order to enjoy not understanding, whereas she found nothing mysterious in the words and merely took them to be correct.

            ![](fig:map)

            The operagoer likewise has understanding within reach and turns it down for the sake of an effect. The patient and the pupil also fail to attend to meaning, but neither has chosen that condition as a pleasure, and the juror attends to meaning very closely.
          wrong:
            A: She resembles the grandmother, who believed that the words were correct and that somebody knew why.
            B: He resembles the author at the graveside.
            D: He resembles the neighbor's boy. His inattention comes from habit, and was not sought.
          skill: Each choice parallels someone in the passage. Identify the feature that sets the named group apart.
          evidence:
            - an ignorance that has been chosen for its benefits is a different article from hers
      - id: cars-old-prayers-5
        topic: Humanities
        skill: 3
        stem: 'Suppose that the committee proposes rewording the service every few years so that it never becomes automatic. The author would most likely think that the plan:'
        choices:
          A: serves a good end, but would hand authority back to a learned few.
          B: serves a good end, but would deny people one real way of praying.
          C: is misguided, since a mystery that has been arranged is no longer a mystery.
          D: is misguided, since people understand best the words they have said longest.
        answer: B
        explanation:
          takeaway: To predict an ambivalent author's response, preserve both of the commitments that produce the ambivalence.
          reasoning: |
            The author says that the committee is "quite right," and still values what understanding brought: honest assent and the power to dispute with the elders. Yet the invitation goes unanswered. The reason lies in what the author has learned from the grandmother and at the grave.

            ![](fig:models)

            Words worn smooth can hold whatever a worshipper brings, and the translation is just beginning to allow that. Constant rewording would make sure that the service always interrupted. The author would therefore approve of the purpose while seeing that it rules out prayer as a visit, which no longer seems to be mere humming.
          wrong:
            A: The author ties that danger to words that people cannot understand. Fresh wording would keep them understood.
            C: The author says something like this about chosen ignorance. The committee is seeking understanding, not mystery.
            D: 'The neighbor''s boy shows the reverse: long use wears the meaning away. The author calls the committee "quite right."'
          skill: Infer the reason for the closing hesitation, and extend it to a stronger version of the same proposal.
          evidence:
            - They are quite right, and they have asked me to join. I have not yet answered the letter.
            - is wearing smooth
