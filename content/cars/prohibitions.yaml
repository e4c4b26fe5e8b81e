format: 1
section: CARS
figures:
  map:
    caption: The author rejects both a trusting and a despairing way of reading laws, and offers a third.
    alt: Argument map. The trick treats bans as proof of common behavior, but laws may record fears and repetition may be ritual. Skeptics conclude that laws show only official minds. The author answers that detailed amendments reveal people's arguments, though not their numbers.
    dot: |
      digraph { a [label="The trick: a ban proves\nthe act was common (¶1)", fillcolor="@grayWash"]; b [label="A ban may record\nonly a fear (¶2)"]; c [label="Repeating it may\nbe ritual (¶3)"]; d [label="Skeptics: laws show only\nofficial minds (¶4)", fillcolor="@orangeWash"]; e [label="Thesis: amendments reveal people's\narguments, not their numbers (¶4, ¶5)", fillcolor="@blueWash"];
      a -> b [label="but  "]; a -> c [label=" but"]; b -> d; c -> d; d -> e [label=" gives up too soon", style=dashed]; }
  conversation:
    caption: Each fussy amendment is a reply, from which the lost remark can be inferred.
    alt: A dialogue. Solid bubbles hold the recorded laws. Between them, dashed bubbles hold the excuses that householders must have offered.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 240">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="85" y="16">Council (recorded)</text><text x="250" y="16">Householder (inferred)</text></g>
      <g fill="@blueWash" stroke="@blue"><rect x="8" y="28" width="180" height="32" rx="12"/><rect x="8" y="112" width="180" height="32" rx="12"/><rect x="8" y="196" width="180" height="32" rx="12"/></g>
      <g fill="@orangeWash" stroke="@orange" stroke-dasharray="5 4"><rect x="152" y="70" width="180" height="32" rx="12"/><rect x="152" y="154" width="180" height="32" rx="12"/></g>
      <path d="M190 44H242V67l-4 -7m4 7l4 -7M150 86H98V109l-4 -7m4 7l4 -7M190 128H242V151l-4 -7m4 7l4 -7M150 170H98V193l-4 -7m4 7l4 -7" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text x="98" y="48">No pigs in the street.</text><text x="242" y="90">"But mine is tied up."</text><text x="98" y="132">Tethered pigs count too.</text><text x="242" y="174">"It is my brother's pig."</text><text x="98" y="216">You still pay the fine.</text>
      </g>
      </svg>
passages:
  - id: cars-prohibitions
    body: |
      Every apprentice historian is taught a trick for reading old laws: turn them upside down. If a town council forbade the keeping of pigs in the street, we are not to conclude that the streets were free of pigs. We are to conclude that they were full of them, since nobody prohibits what nobody does. And if the council issued the same order eleven times in forty years, so much the better; the pigs were evidently winning. The trick seems to make the authorities testify against themselves, and much of what we say about the daily life of people who left no writings has been obtained by it.

      I used it for years before it occurred to me to try it on my own century. A scholar of the remote future, working through our statutes and school regulations, would certainly learn that we drove too fast. But by the same method he would discover epidemics of offenses that were committed once, in a distant city, and talked about everywhere; and some that were never committed at all. He could not tell the one kind from the other. We already concede the point where the offense is impossible. No one infers from the laws against raising storms by witchcraft that storms were often so raised. We say, in that case, that the law records a fear. It is only when the offense strikes us as likely that we promote the fear to a fact, and then what has the document told us that we did not bring to it?

      Repetition is no safer a guide. We assume that a law, once made, stays made, so that to repeat it is to confess defeat. But in a town where few could read, an ordinance lived by being cried aloud, and incoming magistrates might proclaim the whole stock afresh, much as a new tenant walks through all the rooms. The eleven orders against pigs may signify nothing more than eleven new mayors.

      Some of my colleagues, having come this far, declare that documents reveal only the minds of those who wrote them, and settle down to write the history of official anxiety. This has the look of rigor. Its effect, however, is to hand the past back to the very councillors from whom we had hoped to pry it loose. And it gives up too soon, for laws are not all alike. An order copied word for word across a century tells me little. But suppose that the second order adds that a pig is not excused by being tethered; the third, that the owner may not escape the fine by claiming that it is his brother's pig; the fourth, that a sty built over the public gutter counts as the street. No councillor dreamed these things in his chamber. Someone stood before him and tried them. Fear, left to itself, paints in broad and lurid strokes; it takes an opponent to make a lawgiver tedious.

      Such amendments will not give us a census. A handful of ingenious householders could have provoked them all, and I no longer expect to learn from the statute book how many pigs there were. What we recover is one side of a conversation, from which, as when we overhear someone on the telephone, a fair amount of the other side may be made out. We learn what ordinary people thought might pass as an excuse, and so what they took the rule to be for, and where they believed their own doorsteps ended. I am not sure that this is less than we were promised.
    questions:
      - id: cars-prohibitions-1
        topic: Humanities
        skill: 1
        stem: Which of the following best expresses the author's main conclusion about old laws?
        choices:
          A: They can reveal which offenses were most common in a town.
          B: They can reveal what officials feared, but not what townspeople did.
          C: They can reveal how power was displayed, but not how it was used.
          D: They can reveal how townspeople understood the rules imposed on them.
        answer: D
        explanation:
          takeaway: When a passage rejects two opposed positions, its thesis is usually the narrower claim that follows both.
          reasoning: |
            The passage moves in three stages. It describes the trick of treating a prohibition as proof of a common practice, and undermines it. It then describes the skeptical reaction, that laws reveal only official anxiety, and rejects that as well. The author's own view comes last.

            ![](fig:map)

            Detailed amendments preserve the excuses that real people tried, so they let us hear part of an argument between the council and the town. The author attaches a limit at once: they "will not give us a census," since a few householders could have provoked them all. What they do show is what people took a rule to be for.
          wrong:
            A: This is the apprentice's trick of paragraph 1. The author concludes that laws will not give us a census.
            B: This is the colleagues' view in paragraph 4, which the author says gives up too soon.
            C: Paragraph 3 says that reissuing might be ceremony, but the amendments show laws being enforced on real people.
          skill: Keep track of whose view each paragraph reports, so that a position described is not mistaken for one held.
          evidence:
            - Such amendments will not give us a census.
            - What we recover is one side of a conversation
      - id: cars-prohibitions-2
        topic: Humanities
        skill: 2
        stem: 'The author refers to laws against raising storms in order to show that historians:'
        choices:
          A: mistake the routine repetition of a law for a sign of its failure.
          B: give up too soon when they treat a law as the record of a fear.
          C: rely on their own sense of what is likely when reading a law.
          D: depend on officials for news of people who left no writings.
        answer: C
        explanation:
          takeaway: A case in which everyone refuses to use a method can reveal that something other than the method is producing the conclusions.
          reasoning: |
            The trick says that nobody prohibits what nobody does. Applied consistently, it would prove that witches often raised storms. Historians of course refuse that inference and say that the law records a fear. Yet they accept the identical inference about pigs.

            ![](fig:map)

            The two documents are of the same kind, so the difference must come from the historian, who finds one offense believable and the other not. That is the force of the closing question, which asks what the document has told us "that we did not bring to it." The method appears to yield discoveries while only confirming prior beliefs.
          wrong:
            A: That is the error of paragraph 3. The laws about storms are not said to have been repeated.
            B: The author says this of some colleagues in paragraph 4, but agrees that the laws about storms record a fear.
            D: Paragraph 1 says so, but the storms are brought in to expose an inconsistency in how that news is read.
          skill: Follow an extreme example through to the general lesson drawn from it at the end of the paragraph.
          evidence:
            - It is only when the offense strikes us as likely that we promote the fear to a fact
      - id: cars-prohibitions-3
        topic: Humanities
        skill: 3
        stem: A future historian is studying a college's dormitory rules. Judging by its wording, which rule would the author most suspect of having been prompted by a rumor from some other campus?
        choices:
          A: A ban on candles that is reprinted without change in thirty annual handbooks
          B: A ban on pets that is extended in a later handbook to animals staying only for the day
          C: A ban on gambling whose penalty is doubled by each of three successive deans
          D: A ban on hazing that is adopted abruptly and describes the rituals in vivid terms
        answer: D
        explanation:
          takeaway: A rule written from alarm tends to be dramatic, while one written from experience tends to be fussy.
          reasoning: |
            Paragraph 2 warns that a law may answer an offense committed once, far away, and talked about everywhere. Such a law records a fear. Paragraph 4 then offers a way to recognize one from its language: "Fear, left to itself, paints in broad and lurid strokes," whereas real opponents make a lawgiver tedious.

            ![](fig:map)

            The ban on hazing has those marks. It appears all at once, as a response to a sensational story would, and it dwells on the horror of the offense without answering any excuse. Its vividness might seem to show firsthand knowledge, but for this author the sign of contact with real offenders is a dull clause that closes a loophole.
          wrong:
            A: An order copied word for word "tells me little." It suggests routine, not alarm.
            B: This petty amendment answers an excuse, so it is the rule most likely to have come from the college's own students.
            C: Rising penalties may show concern, or new deans asserting themselves. Nothing in the wording is lurid or points to a distant story.
          skill: Join a warning in one paragraph to the test supplied in another, and apply both to new documents.
          evidence:
            - offenses that were committed once, in a distant city, and talked about everywhere
            - Fear, left to itself, paints in broad and lurid strokes
      - id: cars-prohibitions-4
        topic: Humanities
        skill: 3
        stem: Which discovery would most directly bear out the reason that the author gives for saying that the amendments "will not give us a census"?
        choices:
          A: The added clauses appear in an older textbook owned by the town clerk.
          B: Market records show that pigs grew scarcer while the clauses were being added.
          C: Court rolls trace all of the added clauses to a single family.
          D: The added clauses are missing from the laws of all the neighboring towns.
        answer: C
        explanation:
          takeaway: Evidence that something was tried does not show how many people tried it.
          reasoning: |
            The author believes that each fussy clause answers an excuse that someone really offered. The last paragraph then limits what follows from this. The amendments cannot tell us how common the offense was, because "a handful of ingenious householders could have provoked them all."

            ![](fig:conversation)

            Court rolls that trace every clause to one family would turn that possibility into a fact. The tethered pig, the brother's pig, and the sty over the gutter would all be real excuses, as the author claims, and yet the whole series would be consistent with a town in which only one household kept pigs in the street. The amendments would preserve an argument without measuring a practice.
          wrong:
            A: This would suggest that no householder provoked the clauses. It undermines the author's account instead of bearing it out.
            B: This concerns a trend in the number of pigs. It does not show how few people lay behind the clauses, which is the author's stated reason.
            D: This suggests that the disputes were local, but they might have involved three households or three hundred.
          skill: Find the reason attached to a qualification, and choose the evidence that matches that reason.
          evidence:
            - A handful of ingenious householders could have provoked them all
      - id: cars-prohibitions-5
        topic: Humanities
        skill: 2
        stem: |
          Which of the following objections does the author make to colleagues who write "the history of official anxiety"?

          I. Their approach leaves ordinary people out of history.

          II. Their approach overlooks differences among laws.

          III. Their approach wrongly supposes that laws can arise from groundless fears.
        choices:
          A: I only
          B: II only
          C: II and III only
          D: I and II only
        answer: D
        explanation:
          takeaway: An author may accept an opponent's starting point and object only to where the opponent takes it.
          reasoning: |
            Paragraph 4 makes two complaints. The first is that the colleagues' approach hands the past "back to the very councillors," when the aim had been to learn about people who left no writings. That is item I. The second is that it gives up too soon, "for laws are not all alike," since some contain traces of real disputes. That is item II.

            ![](fig:map)

            Item III is no objection of the author's. Paragraph 2 argues that laws can record offenses that were never committed, and the colleagues are described as "having come this far" along the same road. The disagreement begins only after that point.
          wrong:
            A: This misses the second objection, that they give up too soon because "laws are not all alike."
            B: This misses the complaint that they hand the past back to the councillors.
            C: The author shares the belief in III and argues for it in paragraph 2. Item I is also an objection made.
          skill: Mark where two positions agree and where they part before judging each numbered statement.
          evidence:
            - to hand the past back to the very councillors from whom we had hoped to pry it loose
            - it gives up too soon, for laws are not all alike
      - id: cars-prohibitions-6
        topic: Humanities
        skill: 3
        stem: "Suppose that a town's order against dice was proclaimed nine times, always in the week when a new magistrate took office and always along with its other ordinances. This would most directly support the author's suggestion that:"
        choices:
          A: a law may be reissued without having been defied.
          B: a law may record a fear of something that never happened.
          C: a law may be provoked by a mere handful of offenders.
          D: a law may preserve one side of a conversation.
        answer: A
        explanation:
          takeaway: If an act's timing follows an official routine, the routine explains it better than events outside do.
          reasoning: |
            The apprentice's trick would take nine proclamations as nine admissions that dice playing was out of control. Paragraph 3 offers another reading. Where few could read, laws had to be cried aloud, and incoming magistrates might proclaim the whole stock as a way of taking possession of their office.

            ![](fig:map)

            The two readings predict different timing. Orders provoked by defiance should appear when trouble arises and should single out the offense. Orders repeated as ceremony should coincide with new magistrates and come in a batch. The supposed record shows the second pattern, so the repetitions give no reason to think that the law was failing.
          wrong:
            B: The author says so in paragraph 2, but the timing of these proclamations shows routine, not fear.
            C: That concerns amendments answering excuses. These proclamations follow the calendar of office.
            D: That remark is about detailed amendments. Unchanged repetition answers nobody.
          skill: Work out which of the author's several claims a new fact bears on, using the details of the fact.
          evidence:
            - incoming magistrates might proclaim the whole stock afresh
            - The eleven orders against pigs may signify nothing more than eleven new mayors.
