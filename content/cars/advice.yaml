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
          A: recommend a course that they would be afraid to follow themselves.
          B: tell the listener whatever she already seems to want to hear.
          C: substitute their own temperament for that of the person they advise.
          D: recite general facts without committing themselves to an opinion.
        answer: C
        explanation:
          takeaway: When an author reverses a familiar phrase, work out what the original means and then what the reversal changes.
          reasoning: |
            "If I were you" is called exact because it describes what an adviser should do: take on the other person's aims, means, and tolerance for disappointment, and reason from those. Reversing the pronouns reverses the exercise. The adviser now imagines that the listener has his character and priorities.

            ![](fig:grid)

            The next sentence gives the illustration: "The bold recommend boldness." A bold adviser urges a risk because he could bear it, without asking whether she could. The author counts this as a failure whatever the result, because the adviser claimed to have considered her case and considered only his own.
          wrong:
            A: This describes hypocrisy. The bold sincerely recommend what they themselves would do.
            B: Flattery attends too closely to the listener. These advisers hardly attend to her at all.
            D: That describes the timetable or the scrupulous professional. These advisers do recommend something.
          skill: Interpret a compressed phrase with the help of the short example that follows it.
          evidence:
            - to have taken up your aims, your means, and your tolerance for disappointment
            - The bold recommend boldness.
      - id: cars-advice-2
        topic: Humanities
        skill: 2
        stem: 'The author argues against the view that responsibility is "a fixed quantity" chiefly by:'
        choices:
          A: denying that people are really free to ignore their friends.
          B: observing that people drop the view when there is credit to be had.
          C: warning that no one would give advice if the view were widely accepted.
          D: showing that an adviser's share of an outcome cannot be measured.
        answer: B
        explanation:
          takeaway: One way to discredit a principle is to show that its holders apply it only when it suits them.
          reasoning: |
            The excuse assumes that if the friend has all the responsibility for deciding, none can be left for the adviser. The author tests this by changing the outcome. When the friend prospers, the adviser happily remembers his part, and does not think that doing so takes anything from her.

            ![](fig:map)

            So in good times we accept that two people can each be responsible without dividing a fixed amount. Using the opposite rule only after failures looks like convenience, hence "probably not a principle." This clears the ground for the thesis that deciding and advising are separate acts, each with its own answerable author.
          wrong:
            A: The author grants the friend's freedom and calls her wholly answerable for deciding.
            C: That warning concerns having to guarantee results, a different idea in paragraph 3.
            D: This still treats responsibility as something cut into shares. The author says each party is wholly answerable for a different act.
          skill: Describe the form of the argument, here an appeal to inconsistency, and keep it apart from arguments made elsewhere.
          evidence:
            - But we do not reason this way when things turn out well.
            - A principle that we consult only after failures is probably not a principle.
      - id: cars-advice-3
        topic: Humanities
        skill: 3
        stem: "After carefully weighing a student's goals and finances, a teacher recommends a graduate program. A year later the program closes without warning. The author would most approve of the teacher's saying:"
        choices:
          A: '"I steered you wrong, and I hope that you can forgive me."'
          B: '"No one could have known, and you did make the choice yourself."'
          C: '"I had better keep my opinions out of your plans from now on."'
          D: '"That is hard news, and we should look at where you can go next."'
        answer: D
        explanation:
          takeaway: For this author, a blameless adviser owes no apology for bad luck but does owe continued attention.
          reasoning: |
            First classify the case. The teacher reasoned from the student's own goals and means, and the closure could not have been foreseen. This is the situation of the last paragraph, in which someone advised as well as anyone could and the result was ruin all the same.

            ![](fig:grid)

            The author rules out two responses to it. Apologizing claims a fault that does not exist, and stepping away abandons an affair that the adviser had made partly her own. What remains is "to turn up" and think through the new situation together. Only the offer to consider next steps does that.
          wrong:
            A: The teacher advised well, so the author would call an apology false and possibly presumptuous.
            B: Both statements are true, but so are those in the opening excuse that the author condemns.
            C: This retreats into the self-protective neutrality of paragraph 4 at the moment when help is owed.
          skill: Match the new case to one of the author's categories, then apply the verdict given for that category.
          evidence:
            - I have done no wrong, and an apology would be false
            - "What I owe is to turn up: to think the new situation through with her, as I did the old."
      - id: cars-advice-4
        topic: Humanities
        skill: 2
        stem: 'The remark that professional delicacy "invariably leaves the professional in the clear" (paragraph 4) serves mainly to:'
        choices:
          A: concede a practical advantage that justifies withholding an opinion.
          B: explain why frightened clients tend to treat suggestions as orders.
          C: distinguish the duties of paid advisers from those of friends.
          D: cast doubt on the stated motive for withholding an opinion.
        answer: D
        explanation:
          takeaway: Pointing out who reliably benefits from a practice is a way of questioning the reason given for it.
          reasoning: |
            Professionals who refuse to recommend anything say that they are respecting the client's autonomy. The author allows that this is sometimes so, then makes two criticisms of the blanket policy. The first is that it insults clients by presuming that they cannot withstand an opinion.

            ![](fig:map)

            The quoted remark is the second. Its contrast is between an uncertain benefit to the client ("whatever it does") and a certain one to the professional ("invariably"). The reader is invited to suspect that avoiding blame is the real attraction. That ties the silent professional to the friend of paragraph 1, since both try to escape answering for advice.
          wrong:
            A: This misses the irony. The advantage is raised as a ground for suspicion.
            B: Those clients appear in an earlier concession. The remark concerns what the professional gains.
            C: The author applies one standard to both and never discusses payment.
          skill: Use tone to identify function. A dry aside beginning "And I notice" adds to the criticism before it.
          evidence:
            - it goes by the name of respect for autonomy
            - whatever it does for the client, invariably leaves the professional in the clear
      - id: cars-advice-5
        topic: Humanities
        skill: 3
        stem: In which situation would the author be most likely to approve of a physician's declining to say which of two treatments she favors?
        choices:
          A: The patient has read widely and is likely to dispute her opinion.
          B: The treatment she favors could fail, and she might then be blamed.
          C: The patient is so anxious to please that he agrees to all she says.
          D: The patient has explained priorities that differ sharply from her own.
        answer: C
        explanation:
          takeaway: An author who criticizes a general policy may still endorse it in a stated exception.
          reasoning: |
            The author objects to refusing recommendations as a rule, but says that the refusal sometimes deserves to be called respect for autonomy. The exception is for listeners "so frightened, or so overawed" that a suggestion acts on them as an order. With them, giving an opinion would in effect take the decision away.

            ![](fig:map)

            A patient who agrees to everything the physician says fits that description. In each of the other situations the patient is still able to decide for himself, so the ordinary duty holds: the physician should take up his aims and tell him what she thinks would serve them best.
          wrong:
            A: A patient who argues can plainly hear an opinion and keep his own judgment.
            B: This is the self-protection that the author suspects behind professional neutrality.
            D: Differing aims call for reasoning from the patient's aims. They give no reason for silence.
          skill: Locate the concession, state its condition, and find the new case that meets it.
          evidence:
            - There are listeners so frightened, or so overawed, that a suggestion falls on them with the force of an order
      - id: cars-advice-6
        topic: Humanities
        skill: 3
        stem: "A financial planner urges every client to buy the same risky stock that he holds himself, and the stock triples. The author would most likely judge that the planner:"
        choices:
          A: advised well, because he exposed himself to the same risk as his clients.
          B: advised well, because the result served the aims that his clients had.
          C: advised badly, because he gave no weight to the differences among his clients.
          D: advised badly, because he went beyond setting out his clients' options.
        answer: C
        explanation:
          takeaway: If a standard concerns how a judgment was reached, a lucky result cannot satisfy it.
          reasoning: |
            Paragraph 3 separates good advice from both successful advice and true statements. What an adviser claims is to have considered your case, including your means and your tolerance for disappointment. Someone who tells every client the same thing resembles the timetable, and someone who prescribes his own appetite for risk resembles the bold who recommend boldness.

            ![](fig:grid)

            The planner does both. His clients surely differ in what they can afford to lose, and he has ignored that. The rise in the stock makes no difference to the verdict, since the author says that such an adviser has failed you even when the gamble pays.
          wrong:
            A: Sharing a risk shows sincerity. It does not show that he considered whether the clients could bear it.
            B: This judges by outcome, but an adviser can fail you "even if the gamble happens to pay."
            D: The verdict is right and the reason wrong. The author wants advisers to make recommendations.
          skill: Apply the author's criterion to a new case, checking the reason in each choice as well as the verdict.
          evidence:
            - An adviser claims to have considered your case
            - Such a person has failed you even if the gamble happens to pay.
