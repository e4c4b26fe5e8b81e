format: 1
section: CARS
figures:
  map:
    caption: The author defends the edge of a story, while agreeing that who stands there should change.
    alt: Argument map. Against the view that small parts are injustices, a glimpse shows a world beyond the plot and trains us to credit unseen lives. Novels therefore need an edge. The objection that the same people are always at the edge calls for changing places.
    dot: |
      digraph { a [label="Retellers: a small part\nis an injustice (¶1)", fillcolor="@grayWash"]; b [label="A glimpse gives a\nbook an outside (¶2)"]; c [label="It trains us to credit\nunseen lives (¶3)"]; d [label="Thesis: novels need minor figures\nwith lives beyond the plot (¶4)", fillcolor="@blueWash"]; e [label="Objection: it is always\nthe cook who is minor (¶5)", fillcolor="@orangeWash"]; f [label="Change who is at the edge,\nbut keep an edge (¶5, ¶6)", fillcolor="@greenWash"];
      a -> b [label="but  "]; a -> c; b -> d; c -> d; d -> e [style=dashed]; e -> f [label=" granted, so"]; }
  edge:
    caption: Two parts can be equally small. Only one suggests a life that continues outside the book.
    alt: A frame marks what the novel shows. The heroine's large circle and a letter carrier's tiny circle lie wholly inside it. The cab driver's circle is as large as the heroine's, but only a sliver falls inside the frame.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <rect x="8" y="28" width="222" height="160" rx="6" fill="none" stroke="@ink" stroke-width="2"/><text x="119" y="18" font-weight="600">What the novel shows</text>
      <circle cx="70" cy="92" r="52" fill="@blueWash" stroke="@blue" stroke-width="2"/><text x="70" y="96">Heroine</text>
      <circle cx="160" cy="130" r="13" fill="@orangeWash" stroke="@orange" stroke-width="2"/><text x="160" y="160">Letter bringer:</text><text x="160" y="176">only a function</text>
      <circle cx="270" cy="92" r="52" fill="none" stroke="@green" stroke-width="2" stroke-dasharray="5 4"/><path d="M230 58.8A52 52 0 0 0 230 125.2z" fill="@green"/><text x="275" y="82">Cab driver:</text><text x="275" y="98">a whole life,</text><text x="275" y="114">glimpsed</text>
      </g>
      </svg>
passages:
  - id: cars-minor-characters
    body: |
      A flourishing kind of novel now takes a servant, a first wife, or a discarded suitor from some classic and retells the story from that person's side. The enterprise is generally described in the language of justice. The old author, it is said, lavished an inner life on one young lady while the cook got eleven lines; the new author restores what was withheld. Some of these books are excellent. But I distrust the theory, which supposes that a minor character is a major character to whom something has been done.

      Think of how such a figure actually strikes us. The heroine, on the worst night of her life, takes a cab, and the driver remarks that he would not ordinarily be out so late, only they have had the doctor in again at home. Nothing comes of this. We never learn who is ill. Yet for a moment the whole novel tilts, and we perceive that the catastrophe we have been following for three hundred pages is, to someone a yard away, a fare. The effect depends entirely on our not following him home. Give the driver his chapter and he becomes one more person whom we understand, and the book, though longer, has lost its outside.

      It is often claimed that fiction educates us morally by admitting us to other minds. So it may; but consider what an odd preparation this is for life, where we are never admitted to any. A reader might become exquisitely responsive to everyone whose thoughts had been laid before her in good prose, and be left with the impression that people are owed consideration once they have proved interesting. Nearly all those whom we can help or injure will remain, to us, cab drivers. What we need is practice in crediting a life that we are not going to be shown, and this the minor character alone can give.

      I do not say that every small part gives it. There are novels in which the servants exist only to bring in letters, and seem to be stored in a cupboard between deliveries. The test is not the number of lines but whether any of them is unnecessary: whether the figure is permitted some scrap of concern for which the plot has no use. A careless author makes a character who is exhausted by his function. A great one, in no more space, makes a character who appears to have been interrupted.

      The retellers have a reply, and it is a strong one. Obscurity, they point out, has not been handed round by lot. If it is always the cook who is glimpsed and always the lady who is known, then readers learn something besides the mystery of other people; they learn which people it is normal to leave mysterious. I accept this. It is an excellent reason for writing novels about cooks. But it is a reason for changing who stands at the edge, and cannot be a reason for having no edge, since the cook's novel will have a boy who delivers the fish. And here I find many retellings oddly less generous than their originals. So anxious are they to vindicate the new heroine that everyone else is put to work on her case, and the lady, who once had a soul, now has only the duty of being obtuse.

      I should like to read a retelling in which the lady passes through the kitchen once, on some errand, with her eyes red; and the cook notices, and wonders, and has the sauce to think of.
    questions:
      - id: cars-minor-characters-1
        topic: Humanities
        skill: 1
        stem: 'A book that "has lost its outside" (paragraph 2) is one that no longer:'
        choices:
          A: invites its readers to invent the scenes that it omits.
          B: hints at the existence of people whose affairs it leaves unexplored.
          C: has a shape distinct enough to set it apart from ordinary life.
          D: offers a standpoint from which its heroine's conduct can be judged.
        answer: B
        explanation:
          takeaway: An abstract phrase at the end of an example usually names the effect that the example has just shown.
          reasoning: |
            The cab driver mentions an illness at home, and nothing comes of it. For a moment the reader sees that the heroine's catastrophe is only a fare to someone with troubles of his own. The novel seems to be surrounded by other lives that it does not contain. That surrounding world is its "outside."

            ![](fig:edge)

            The author says that the effect "depends entirely on our not following him home." If the driver gets a chapter, his life is brought inside the book and he becomes another person whom we understand. Nothing is then left to point beyond the story's limits.
          wrong:
            A: The author does not want us to invent the driver's story. The effect lies in crediting a life without knowing it.
            C: This reads "outside" as outline. What is lost is the sense of a world beyond the plot, which makes a book more like life.
            D: The driver passes no judgment on the heroine. To him she is simply a fare.
          skill: Interpret the metaphor by asking what was present before the change that the author describes and absent after it.
          evidence:
            - The effect depends entirely on our not following him home.
      - id: cars-minor-characters-2
        topic: Humanities
        skill: 3
        stem: Which of these minor characters in a detective novel would the author be likely to admire on first meeting, but finally to judge "exhausted" by a function (paragraph 4)?
        choices:
          A: A porter whose idle grumbling about his sore feet turns out to be the vital clue
          B: A clerk who hands over a file in a hurry because she is late for choir practice
          C: A landlady who shows in each visitor in silence, and about whom nothing is ever learned
          D: A constable whose marriage, though irrelevant to the case, gets a chapter of its own
        answer: A
        explanation:
          takeaway: A detail suggests a life beyond the story only so long as the story has no use for it.
          reasoning: |
            The author's test is whether a figure is permitted "some scrap of concern for which the plot has no use." One who has such a concern appears to have been interrupted in a life of his own. One whose every line serves the story is exhausted by his function. The question asks for a character who seems to be the first kind and proves to be the second.

            ![](fig:edge)

            The porter's sore feet at first resemble the illness at the cab driver's home, a private trouble mentioned in passing. But of the driver's remark the author says, "Nothing comes of this." Once the grumbling solves the case, it is revealed as part of the machinery, and nothing of the porter is left over.
          wrong:
            B: Her choir practice never becomes useful to the plot, so the author would admire her to the end.
            C: She is only a function from the start, like the servants who bring in letters. There is nothing to admire at first.
            D: The author might regret the chapter, but because it explains too much. The marriage still serves no function in the case.
          skill: Apply the author's test twice, once to what a reader first sees and once to the finished book.
          evidence:
            - whether the figure is permitted some scrap of concern for which the plot has no use
            - Nothing comes of this.
      - id: cars-minor-characters-3
        topic: Humanities
        skill: 2
        stem: "The author responds to the retellers' reply in paragraph 5 by:"
        choices:
          A: disputing its account of older novels while welcoming its remedy.
          B: accepting it for careless novelists while exempting the great ones.
          C: accepting its account of older novels while narrowing its remedy.
          D: accepting it as a point about life while denying that it bears on art.
        answer: C
        explanation:
          takeaway: An author can accept an objection as true and still deny that it reaches the thesis.
          reasoning: |
            The retellers say that the same kinds of people are always left at the margins, and that this teaches readers whom it is normal to ignore. The author calls the reply strong and accepts it. The next move is a distinction between two conclusions that might be drawn.

            ![](fig:map)

            The objection justifies "changing who stands at the edge," so there should be novels about cooks. It cannot justify "having no edge," because every novel, including the cook's, will have minor figures of its own. The author's thesis concerns the value of having an edge, and so it survives the concession untouched.
          wrong:
            A: 'The author accepts its account: obscurity has not been handed round by lot.'
            B: That distinction belongs to paragraph 4. The reply concerns who is left obscure, and no novelist is exempted from it.
            D: 'The author says that it does bear on art: it is an excellent reason for writing novels about cooks.'
          skill: After a concession, find the "but" and identify exactly what the author keeps.
          evidence:
            - I accept this.
            - it is a reason for changing who stands at the edge, and cannot be a reason for having no edge
      - id: cars-minor-characters-4
        topic: Humanities
        skill: 3
        stem: Which research finding would most challenge the argument of paragraph 3?
        choices:
          A: Regard for strangers rises most after stories that disclose every character's thoughts.
          B: Regard for strangers is no higher in readers who are deeply moved by characters' thoughts.
          C: Readers recall far less about a story's minor characters than about its central ones.
          D: People are more willing to help a stranger after they have heard an engaging account of his life.
        answer: A
        explanation:
          takeaway: A claim that only one thing can produce an effect is challenged when the effect appears without it.
          reasoning: |
            Paragraph 3 argues that access to characters' minds is poor training for life, where other minds stay closed. It may even teach us to care only about people whose inner lives have been displayed. Practice in respecting unknown people is something that "the minor character alone can give."

            ![](fig:map)

            Stories that disclose everyone's thoughts contain no such glimpsed figures. If those stories did the most to increase regard for strangers, then sympathy learned from open minds would carry over to closed ones after all. The minor character would not be the only source of that training, or even the best.
          wrong:
            B: This challenges the common claim that the author is questioning. It is just what paragraph 3 fears.
            C: The argument needs readers to credit a life that they are not shown, not to remember as much about it.
            D: This illustrates the habit of waiting for people to prove interesting, which the author describes.
          skill: Notice exclusive words such as "alone." They show where an argument is most exposed to new evidence.
          evidence:
            - What we need is practice in crediting a life that we are not going to be shown, and this the minor character alone can give.
      - id: cars-minor-characters-5
        topic: Humanities
        skill: 1
        stem: 'The retelling imagined in the final paragraph would appeal to the author because it:'
        choices:
          A: grants the lady a trouble that has nothing to do with the cook.
          B: grants the cook an insight that the lady's own family lacks.
          C: shows the cook to have a concern for which the plot has no use.
          D: shows the lady to be blind to the labor that supports her.
        answer: A
        explanation:
          takeaway: A closing image often acts out the thesis. Match its details to the earlier examples.
          reasoning: |
            The scene repeats the episode of the cab with the social positions exchanged. The cook is now the central figure, and the lady appears once, with red eyes that hint at some grief. The cook wonders about it and returns to her sauce, so the reader never learns the cause.

            ![](fig:edge)

            This satisfies both of the author's commitments. It changes who stands at the edge, as fairness requires, and it keeps an edge, where a person is glimpsed as having a life that the story does not use. It also avoids the fault of retellings in which the lady has "only the duty of being obtuse."
          wrong:
            B: The cook notices, but learns nothing. The scene is not about her superior insight.
            C: This applies the test to the wrong woman. In a retelling the cook is the heroine, and the minor figure is the lady.
            D: That would leave the lady only "the duty of being obtuse," which is the author's complaint against retellings.
          skill: Infer the point of an unexplained ending from the pattern that the passage has already set up.
          evidence:
            - the lady passes through the kitchen once, on some errand, with her eyes red
            - the lady, who once had a soul, now has only the duty of being obtuse
      - id: cars-minor-characters-6
        topic: Humanities
        skill: 3
        stem: 'A painter who accepts "the theory" mentioned in paragraph 1 is planning a large picture of a coronation. She would most likely:'
        choices:
          A: show a maid's whole day in a row of side panels.
          B: show a page at the edge with his face left blank.
          C: show a beggar at a window straining to see the crown.
          D: show a guard by the door frowning over a letter.
        answer: A
        explanation:
          takeaway: Before applying a view to a new case, check whether it is the author's or the one that the author opposes.
          reasoning: |
            The theory belongs to the retellers, and the author distrusts it. It supposes that a minor character is "a major character to whom something has been done." A small part is an injustice, and the remedy is to restore what was withheld by telling the servant's story in full.

            ![](fig:map)

            A painter who believed this would not be content to hint at the lives of those around the throne. She would pick someone whom such pictures neglect and give that person the space ordinarily reserved for the monarch. Panels that follow a maid through her whole day do this. They are the equivalent of giving the cab driver his chapter.
          wrong:
            B: A blank face withholds an inner life, which is the very wrong that the theory wants repaired.
            C: The beggar is humble, but he remains at the margin, attending to someone else's story.
            D: 'This is what the author would paint: a glimpse of a concern that is never explained. The theory would count the guard as still slighted.'
          skill: State the opposing view in general terms, then find its counterpart in a different medium.
          evidence:
            - the new author restores what was withheld
            - a minor character is a major character to whom something has been done
