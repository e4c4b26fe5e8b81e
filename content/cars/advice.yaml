format: 1
section: CARS
figures:
  map:
    caption: An adviser has duties before and after the decision, and neither is a guarantee of success.
    alt: Argument map. Responsibility is not a fixed quantity, so the adviser answers for advising. Beforehand he must reason from the other person's aims, which rules out projection and blanket neutrality. Afterward he must stay involved, though he need not apologize for bad luck.
    dot: |
      digraph { a [label="We share credit, so responsibility\nis no fixed quantity (¶2)", fillcolor="@grayWash"]; b [label="Thesis: the adviser\nanswers for advising", fillcolor="@blueWash"]; c [label="Reason from\nher aims (¶3)", fillcolor="@greenWash"]; d [label="Stay and think\nagain (¶5)", fillcolor="@greenWash"]; e [label="Project your tastes\nor stay mute (¶3, ¶4)", fillcolor="@orangeWash"]; f [label="Apologize for luck\nor leave (¶5)", fillcolor="@orangeWash"];
      a -> b; b -> c [label="before  "]; b -> d [label=" after"]; c -> e [label=" do not", style=dashed]; d -> f [label=" do not", style=dashed]; }
  grid:
    caption: The row decides whether the adviser did wrong. The outcome does not.
    alt: A two-by-two grid of how the adviser reasoned against the outcome. Reasoning from her aims is faultless in both columns, though a bad outcome calls for further help. Reasoning from his own tastes is a failure in both.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="153" y="20">Turns out well</text><text x="275" y="20">Turns out badly</text><text x="46" y="64">Reasons from</text><text x="46" y="80">her aims</text><text x="46" y="142">Reasons from</text><text x="46" y="158">his tastes</text></g>
      <path d="M95 32h117v73H95zM217 32h117v73H217z" fill="@greenWash"/><path d="M95 110h117v73H95zM217 110h117v73H217z" fill="@orangeWash"/>
      <text x="153" y="64">No fault;</text><text x="153" y="80">shares the credit</text><text x="275" y="64">No fault;</text><text x="275" y="80">still owes help</text><text x="153" y="142">Failed her,</text><text x="153" y="158">despite the luck</text><text x="275" y="150">Failed her</text>
      </g>
      </svg>
passages:
  - id: cars-advice
    body: |
      "It was only advice," we say, when the friend who took it has come to grief. "The decision was yours." Both statements are true, and it is worth asking why the person who makes them cuts so poor a figure.

      The thought behind the excuse is that responsibility is a fixed quantity, like a cake, so that whatever is assigned to one party must be withheld from another. Since my friend was free to ignore me, the whole of the decision is hers; since the whole is hers, none is left for me. But we do not reason this way when things turn out well. Let her prosper in the career I urged upon her, and I will recall my part in it for the rest of my life, without supposing that I subtract anything from her achievement. A principle that we consult only after failures is probably not a principle. She is wholly answerable for deciding, and I am wholly answerable for something else, namely advising.

      What, then, does advising commit me to? Not to being right. The world may upset the best counsel, and a person who had to guarantee results would be wise to say nothing. Nor is it enough that I say only what is true, for a railway timetable does as much. The timetable tells every reader the same thing. An adviser claims to have considered your case: to have taken up your aims, your means, and your tolerance for disappointment, and to have deliberated as though these were his own. This is why the familiar preface "If I were you" is so exact, and so seldom lived up to. Most who use it go on to report what they would do if you were they. The bold recommend boldness. Such a person has failed you even if the gamble happens to pay.

      Seeing the danger, a scrupulous sort of person resolves never to recommend anything. He lays out the options, attaches to each its advantages, and, when asked what he thinks best, replies that it is not for him to say. The manner has become common in the professions, where it goes by the name of respect for autonomy. Sometimes it deserves the name. There are listeners so frightened, or so overawed, that a suggestion falls on them with the force of an order, and with these one must go carefully. But to treat everyone so is to presume that no one can hear an opinion and survive with her own judgment intact, which is a curious form of respect. And I notice that this delicacy, whatever it does for the client, invariably leaves the professional in the clear.

      There remains the case in which I advised as well as anyone could, and the result was ruin all the same. I have done no wrong, and an apology would be false; it might even be presumptuous, implying that the choice had been mine to make. Yet I cannot receive the news as a stranger might. By entering into her deliberations I made her affair for a time my own, and I am not entitled to choose the moment of disaster for discovering that it is none of my business. What I owe is to turn up: to think the new situation through with her, as I did the old. Perhaps there is some limit to how long this can be asked of me. But the person who says "It was only advice" is not offering a theory of where the limit lies. He is reaching for his hat.
    questions:
      - id: cars-advice-1
        topic: Humanities
        skill: 1
        stem: 'The author says that most advisers "report what they would do if you were they" (paragraph 3). This means that they:'
        choices:
          A: recommend whatever is least likely to bring blame on themselves.
          B: recommend whatever the listener already seems inclined to do.
          C: recommend whatever suits their own temperament and means.
          D: recommend a bolder course than they would dare to take themselves.
        answer: C
        explanation:
          takeaway: When an author reverses a familiar phrase, work out what the original means and then what the reversal changes.
          reasoning: |
            "If I were you" is called exact because it describes what an adviser should do: take on the other person's aims, means, and tolerance for disappointment, and reason from those. Reversing the pronouns reverses the exercise. The adviser now imagines that the listener has his character and priorities.

            ![](fig:grid)

            The next sentence gives the illustration: "The bold recommend boldness." A bold adviser urges a risk because he could bear it, without asking whether she could. The author counts this as a failure whatever the result, because the adviser claimed to have considered her case and considered only his own.
          wrong:
            A: Self-protection is the fault of paragraphs 1 and 4. The bold adviser here recommends a gamble.
            B: This would take too much notice of the listener. The complaint is that advisers take too little.
            D: It is the bold who recommend boldness. They report what they really would do.
          skill: Interpret a compressed phrase with the help of the short example that follows it.
          evidence:
            - to have taken up your aims, your means, and your tolerance for disappointment
            - The bold recommend boldness.
      - id: cars-advice-2
        topic: Humanities
        skill: 2
        stem: 'The author keeps the claim that an adviser is "wholly answerable" (paragraph 2) from demanding too much chiefly by:'
        choices:
          A: observing that advisers remember their part in a success.
          B: observing that the best counsel may be upset by events.
          C: observing that some listeners take a suggestion as an order.
          D: observing that an adviser cannot hear bad news as a stranger would.
        answer: B
        explanation:
          takeaway: After asserting a responsibility, an author often limits it by saying what it does not cover.
          reasoning: |
            Paragraph 2 ends by making the adviser wholly answerable for advising. That might seem to make him guilty whenever things go wrong, so paragraph 3 asks at once what advising commits him to, and begins with an exclusion: "Not to being right." The reason is that the world may upset the best counsel.

            ![](fig:grid)

            If advisers had to guarantee results, a sensible person would never advise at all. The author therefore attaches the responsibility to something within the adviser's control, namely whether he reasoned from the other person's aims and means. He answers fully for that, and is not at fault for bad luck.
          wrong:
            A: This establishes that advisers have a responsibility. It does nothing to limit it.
            C: This adds a duty of care with certain listeners. It belongs to the later discussion of refusing to advise at all.
            D: This extends what is asked of the adviser, who owes further help even when he has done no wrong.
          skill: Sort an author's observations by whether they establish, limit, or extend the thesis.
          evidence:
            - The world may upset the best counsel, and a person who had to guarantee results would be wise to say nothing.
      - id: cars-advice-3
        topic: Humanities
        skill: 3
        stem: After carefully weighing a student's goals and finances, a teacher recommends a graduate program. A year later the program closes without warning. Which remark would the author consider a correct verdict on the advice, but also a way of "reaching for his hat"?
        choices:
          A: '"I had a hand in this choice, and I apologize for steering you there."'
          B: '"Come by tomorrow, and we will work out where you should apply next."'
          C: '"Here is a list of other programs. Which is best is not for me to say."'
          D: '"You chose well on what we knew, so neither of us need dwell on it."'
        answer: D
        explanation:
          takeaway: A statement can be true and still serve as an excuse for leaving.
          reasoning: |
            The teacher reasoned from the student's own goals and means, and the closure could not have been foreseen. This is the case of the last paragraph, in which the adviser has "done no wrong." A correct verdict will therefore find no fault in the choice.

            ![](fig:grid)

            Blamelessness does not end the matter, however. The adviser still owes it to the student to turn up and think through the new situation, and the person who reaches for his hat is preparing to leave instead. To say that the choice was sound, and that there is therefore nothing more to discuss, does this politely. Like "It was only advice," it uses a truth about the past to escape a present duty.
          wrong:
            A: This gets the verdict wrong. After good advice an apology would be false, and perhaps presumptuous.
            B: This is what the author would approve. The teacher stays to think through the new situation.
            C: This passes no verdict on the earlier advice. Its fault is the false delicacy of paragraph 4.
          skill: Translate the closing image, then check each remark against both parts of the question.
          evidence:
            - I am not entitled to choose the moment of disaster for discovering that it is none of my business
            - He is reaching for his hat.
      - id: cars-advice-4
        topic: Humanities
        skill: 2
        stem: 'The author speaks of "a curious form of respect" (paragraph 4) mainly in order to:'
        choices:
          A: concede that withholding an opinion is sometimes the right course.
          B: question the motive of those who make a rule of withholding an opinion.
          C: show that saying only true things falls short of giving advice.
          D: suggest that withholding an opinion underrates the client's judgment.
        answer: D
        explanation:
          takeaway: An ironic phrase can show that a practice offends the very value cited in its defense.
          reasoning: |
            Professionals who never recommend anything call their manner respect for autonomy. The author allows that it sometimes deserves the name, then asks what is implied by treating everyone in this way. The policy makes sense only if no client can hear an opinion and still think for herself.

            ![](fig:map)

            That is a low estimate of clients, and a low estimate is the opposite of respect. The word "curious" points to the contradiction. The criticism would hold even for a perfectly sincere professional, since it concerns what his silence presumes about the listener. Only in the next sentence does the author raise the separate suspicion that silence is self-serving.
          wrong:
            A: The concession comes earlier, with "Sometimes it deserves the name." The quoted phrase follows the "But" that ends it.
            B: Motive is questioned in the next sentence, about leaving the professional in the clear. This phrase concerns what is presumed about the client.
            C: That is the point of the timetable in paragraph 3.
          skill: When two criticisms stand side by side, attach the quoted words to the right one.
          evidence:
            - to presume that no one can hear an opinion and survive with her own judgment intact
      - id: cars-advice-5
        topic: Humanities
        skill: 3
        stem: In which situation would the author be most likely to approve of a physician's declining to say which of two treatments she favors?
        choices:
          A: The patient has studied the options and is inclined to argue with her.
          B: The patient will have to live with a result she cannot guarantee.
          C: The patient admires her greatly and does whatever she may suggest.
          D: The patient has priorities that she would not choose for herself.
        answer: C
        explanation:
          takeaway: An author who criticizes a general policy may still endorse it in a stated exception.
          reasoning: |
            The author objects to refusing recommendations as a rule, but says that the refusal sometimes deserves to be called respect for autonomy. The exception is for listeners "so frightened, or so overawed" that a suggestion acts on them as an order. With them, giving an opinion would in effect take the decision away.

            ![](fig:map)

            A patient who agrees to everything the physician says fits that description. In each of the other situations the patient is still able to decide for himself, so the ordinary duty holds: the physician should take up his aims and tell him what she thinks would serve them best.
          wrong:
            A: Such a patient can hear an opinion with his judgment intact, so silence would be the "curious form of respect" that the author mocks.
            B: Advising never commits one to being right. If uncertainty excused silence, no one would advise at all.
            D: Different priorities are no reason for silence. The adviser's job is to take up the other person's aims as though they were her own.
          skill: Locate the concession, state its condition, and find the new case that meets it.
          evidence:
            - There are listeners so frightened, or so overawed, that a suggestion falls on them with the force of an order
      - id: cars-advice-6
        topic: Humanities
        skill: 3
        stem: 'A financial planner urges every client to buy the same risky stock that he holds himself, and the stock triples. The author would most likely judge that the planner:'
        choices:
          A: advised well, because he stood to share any loss that his clients suffered.
          B: advised well, because he committed himself where others would have hedged.
          C: advised badly, because he took no account of what each client could afford to lose.
          D: advised badly, because his own stake kept him from judging the stock coolly.
        answer: C
        explanation:
          takeaway: If a standard concerns how a judgment was reached, a lucky result cannot satisfy it.
          reasoning: |
            Paragraph 3 separates good advice from both successful advice and true statements. What an adviser claims is to have considered your case, including your means and your tolerance for disappointment. Someone who tells every client the same thing resembles the timetable, and someone who prescribes his own appetite for risk resembles the bold who recommend boldness.

            ![](fig:grid)

            The planner does both. His clients surely differ in what they can afford to lose, and he has ignored that. The rise in the stock makes no difference to the verdict, since the author says that such an adviser has failed you even when the gamble pays.
          wrong:
            A: Sharing the risk shows sincerity, but the author's test is whether the adviser considered the other person's case. He reported only his own.
            B: The author dislikes hedging, but an opinion is not enough. Like the timetable, he told everyone the same thing.
            D: The verdict is right, but conflict of interest is not the author's reason. The advice would fail the test if he owned no shares.
          skill: Apply the author's criterion to a new case, checking the reason in each choice as well as the verdict.
          evidence:
            - An adviser claims to have considered your case
            - Such a person has failed you even if the gamble happens to pay.
