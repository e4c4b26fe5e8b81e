format: 1
section: CARS
figures:
  map:
    caption: One aim governs how the company performs and what it chooses to play.
    alt: Argument map. The aim is attention on the subject. In manner this means plain figures, visible operators, and starting over when skill is admired. In matter it means undivided feelings and, like the old showman, present-day targets. The friends of folklore would keep his jokes unchanged.
    dot: |
      digraph {
        a [label="Keep attention on the subject,\nnot on the performer (1)", fillcolor="@blueWash"];
        b [label="One face; operators\nin plain view (2, 3)", fillcolor="@greenWash"];
        c [label="Start over once skill\nis admired (6)", fillcolor="@orangeWash"];
        d [label="Hunger, fear, age; no\ndivided hearts (5)", fillcolor="@greenWash"];
        e [label="Today’s targets, as\nthe showman had (4)", fillcolor="@greenWash"];
        f [label="Folklore: keep his\njokes unchanged (4)", fillcolor="@grayWash"];
        a -> b [label=" manner"];
        b -> c [label=" danger"];
        a -> d [label=" matter"];
        d -> e [label=" and"];
        e -> f [label=" unlike", style=dashed];
      }
  attention:
    caption: Whatever makes the performance interesting in itself stops attention short of the subject.
    alt: Above, a spectator's attention is stopped by a barrier of virtuosity, hidden wires, or fumbling before it reaches grief. Below, it passes through a plain figure and reaches grief.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 205">
      <g font-size="12" text-anchor="middle">
      <text x="170" y="16" font-weight="600">Virtuosity, hidden wires, or fumbling</text>
      <circle cx="36" cy="55" r="13" fill="@blue"/><text x="36" y="88">spectator</text>
      <path d="M54 55H158" fill="none" stroke="@orange" stroke-width="2"/><path d="M150 50l8 5l-8 5" fill="none" stroke="@orange" stroke-width="2"/>
      <rect x="163" y="28" width="14" height="54" rx="2" fill="@orange"/>
      <text x="170" y="98">"How is it done?"</text>
      <rect x="262" y="37" width="72" height="36" rx="6" fill="@grayWash"/><text x="298" y="59" fill="@muted">grief</text>
      <text x="170" y="128" font-weight="600">A plain figure, openly worked</text>
      <circle cx="36" cy="167" r="13" fill="@blue"/><text x="36" y="199">spectator</text>
      <path d="M163 140h14v54h-14z" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="5 4"/>
      <path d="M54 167H256" fill="none" stroke="@green" stroke-width="2"/><path d="M248 162l8 5l-8 5" fill="none" stroke="@green" stroke-width="2"/>
      <rect x="262" y="149" width="72" height="36" rx="6" fill="@greenWash"/><text x="298" y="171" font-weight="600">grief</text>
      </g>
      </svg>
passages:
  - id: cars-puppet-manifesto
    body: |
      We have rented a cellar, we have carved eleven figures, and on Saturday we open. Since the newspapers will misunderstand us in any case, let them have something definite to misunderstand.

      **First.** We have no quarrel with bad actors. It is the great actor who must go. When he plays a beggar, the whole house whispers: how wonderfully he does it! They have come to see a man who dined well pretend to be hungry, and the wider the gap, the louder they applaud. Nobody has a thought to spare for hunger. Our beggar is a stick of limewood. He was never anything else, he has no career, and he will not rise at the end to show us that he is quite all right.

      **Second.** We declare war on the ingenious puppet. We have seen those marvels from the fashionable workshops, with their thirty strings, their rolling eyes, their little chests that heave. Imbeciles! You have spent ten years in manufacturing a second-rate human being, and the public says of your doll just what it said of the great actor. Our figures have one face apiece. When our widow lowers her head, the spectators will swear that her expression changed. Who changed it? They did. They have had to fetch the grief from their own supply, and no one can sit in judgment on a performance that he is giving himself.

      **Third.** We shall not hide. Our operators will stand in full light, in their work clothes, looking at the figures. We are warned that this will destroy the illusion. But a hidden operator is a riddle, and the audience spends its evening hunting for the wires. Show them everything in the first minute and they will be free to forget it in the second. Only let the operator keep his own face empty. If he once begins to suffer along with the widow, he has turned actor, and will be dismissed.

      **Fourth.** To the friends of folklore, who have kindly offered us money: keep it. You love the fairground puppet because he is dying, and you would have us repeat his old jokes about officials whose very uniforms are forgotten. But the showman you revere never preserved anything. He insulted the magistrate who was then in office, and packed up before the constable came. We shall be faithful to him by keeping none of his material.

      **Fifth.** It will be said that wood cannot do everything. Agreed! A puppet cannot change his mind. He cannot say one thing while his eyes confess another; he is all of a piece, like a proverb. Let the drawing-room drama, with its second thoughts and its divided hearts, remain with the living, who are welcome to it. We claim only those matters in which one person is the same as the next: being hungry, being afraid, being hit with a stick, growing old. We are told that this is a small territory. We have not yet met anyone who lives outside it.

      **Sixth.** We know our danger. We shall practice daily, since a fumbled string calls attention to the hand as surely as a flourish does. And by practicing we shall become good; and some evening a connoisseur will descend our stairs and cry out that the widow's left wrist is a miracle; and the next night there will be forty people watching the wrist. On that day we undertake to burn the eleven figures and begin again with spoons.

      Doors open at eight. Children will be admitted, but are asked not to explain things to their parents.
    questions:
      - id: cars-puppet-manifesto-1
        topic: Humanities
        skill: 2
        stem: 'The authors object to both the great actor and the ingenious puppet on the ground that each:'
        choices:
          A: shows a feeling that it does not actually have.
          B: conceals the means by which its effects are made.
          C: suits only characters who are all of a piece.
          D: draws notice to how well the thing is being done.
        answer: D
        explanation:
          takeaway: When two unlike targets are attacked together, look for the single effect that they share.
          reasoning: |
            Watching the great actor play a beggar, the house whispers "how wonderfully he does it," and nobody thinks about hunger. Of the thirty-string puppet, the authors say that the public says "just what it said of the great actor." The cross-reference identifies the common fault.

            ![](fig:attention)

            In both cases admiration for the execution takes the place of concern with the subject. The same principle explains the rest of the manifesto, including the promise to burn the figures once spectators begin to watch the widow's wrist. Whether the performer is flesh or wood matters less than where the audience's attention goes.
          wrong:
            A: The authors' own limewood figures feel nothing either. Sincerity is not their standard.
            B: Concealment is the fault of the hidden operator. The actor's skill is all too evident.
            C: This is the limit that the authors accept for their own plain figures.
          skill: Follow a cross-reference between two sections to recover the principle behind both.
          evidence:
            - how wonderfully he does it!
            - the public says of your doll just what it said of the great actor
      - id: cars-puppet-manifesto-2
        topic: Humanities
        skill: 1
        stem: 'According to the manifesto, the operators will stand in full light so that the spectators will:'
        choices:
          A: keep in mind that the story is only a fiction.
          B: see the performance as a kind of ordinary labor.
          C: learn from a human face what a figure is feeling.
          D: stop wondering how the figures are being moved.
        answer: D
        explanation:
          takeaway: Use the reason that the passage gives for a practice, even when a different reason is better known.
          reasoning: |
            The third article answers a warning that visible operators will destroy the illusion. The authors reply that hiding does more harm. A concealed operator is "a riddle," and people spend the evening looking for the wires when they should be attending to the play.

            ![](fig:attention)

            Showing everything at the start satisfies that curiosity, leaving the audience "free to forget it." Exposure is thus a way of making the operators less noticeable. The demand that they keep their faces empty and look at the figures serves the same end, since an expressive operator would become something to watch.
          wrong:
            A: This is a familiar reason for exposing stage machinery, but these authors want the machinery forgotten.
            B: The work clothes may suggest this, but no point is made about labor. The operators are to drop out of notice.
            C: An operator who shows the figure's feelings has turned actor, and will be dismissed.
          skill: Separate the stated purpose from other purposes that the same device could serve.
          evidence:
            - Show them everything in the first minute and they will be free to forget it in the second.
      - id: cars-puppet-manifesto-3
        topic: Humanities
        skill: 3
        stem: Which of the following stories would the authors be most likely to leave to a theater of living actors?
        choices:
          A: A ferryman finds that he has grown too weak to row.
          B: A mayor now in office is chased from a market by geese.
          C: A guest congratulates a bride whom he had hoped to marry.
          D: A mother hides in a cellar while soldiers search the street.
        answer: C
        explanation:
          takeaway: The manifesto divides subjects by whether a character's feeling is single or divided, not by whether it is serious.
          reasoning: |
            In the fifth article the authors concede that a puppet is "all of a piece." Having one face, he cannot say one thing while his eyes confess another. They leave second thoughts and divided hearts to living actors, and claim the experiences that are the same for everyone.

            ![](fig:map)

            The disappointed guest must speak pleasure while betraying pain, which is exactly what wood cannot do. The ferryman's age, the mother's fear, and the mayor's comic punishment each involve a single plain condition, and so fall within the territory that the authors have marked out for themselves.
          wrong:
            A: Growing old is on the list of matters that the authors claim for puppets.
            B: Mocking a sitting official is what they admire in the fairground showman.
            D: The scene is serious, but its feeling is undivided fear, which they claim as their territory.
          skill: Identify the boundary that the authors draw, then see which new case falls outside it.
          evidence:
            - He cannot say one thing while his eyes confess another
            - being hungry, being afraid, being hit with a stick, growing old
      - id: cars-puppet-manifesto-4
        topic: Humanities
        skill: 3
        stem: Which of the following most resembles the stance of those whose money the authors refuse?
        choices:
          A: A singer honors a village balladeer by setting his verses to the dance rhythms of her own day.
          B: An architect honors a pioneer of cast iron by building in the newest material of her own day.
          C: A printer honors an early master by reissuing his books with all of their errors left intact.
          D: A painter honors her late teacher by giving up the kind of work in which he could not be equaled.
        answer: C
        explanation:
          takeaway: One can honor a predecessor by preserving what he made, or by doing for one's own time what he did for his.
          reasoning: |
            The money is offered by the friends of folklore in the fourth article. They revere the fairground showman and want his old jokes repeated, even though the officials mocked in them are forgotten. For these patrons, fidelity means handing on the material unchanged, including the parts that no longer serve any purpose.

            ![](fig:map)

            The printer takes the same view. He reproduces the master's books exactly, and keeps even the errors because they are the master's. The authors stand on the other side. They point out that the showman "never preserved anything," and propose to follow his practice of attacking present targets while discarding everything that he actually said.
          wrong:
            A: She updates the old material for a new audience. The friends of folklore want it repeated as it was.
            B: "This is the authors' own stance: keep the predecessor's practice of being current, and drop his material."
            D: She withdraws from her predecessor's work. The friends of folklore want the showman's work to go on being performed.
          skill: Identify the party described, state its attitude abstractly, and keep it apart from the authors' reply.
          evidence:
            - you would have us repeat his old jokes about officials whose very uniforms are forgotten
      - id: cars-puppet-manifesto-5
        topic: Humanities
        skill: 3
        stem: Spectators watch one scene of mourning played by a fixed-faced puppet and by a puppet with moving features. Which result would most challenge the manifesto?
        choices:
          A: They talk of their own losses after the first, and of the handling after the second.
          B: They talk of the handling after the first, and of their own losses after the second.
          C: They recall changes of expression in the first as well as in the second.
          D: They judge the first to be less like a human being than the second.
        answer: B
        explanation:
          takeaway: The strongest challenge to a theory is a result that reverses its central prediction.
          reasoning: |
            The second article makes two predictions. An elaborate puppet will set people admiring its workmanship, as a great actor does. A puppet with one face will make them "fetch the grief from their own supply," leaving them in no position to judge the performance.

            ![](fig:attention)

            If the fixed face led people to discuss technique while the moving features turned them toward their own sorrows, both predictions would fail together. The authors' chosen means would be producing the very response that they want to abolish, and the rival workshops would be achieving the authors' aim better than they do.
          wrong:
            A: This is just what the second article predicts.
            C: The authors expect spectators to swear that a fixed face changed.
            D: The authors would agree. They have no wish to manufacture a second-rate human being.
          skill: Write down what the passage predicts for each condition, then look for the opposite pattern.
          evidence:
            - They have had to fetch the grief from their own supply
      - id: cars-puppet-manifesto-6
        topic: Humanities
        skill: 2
        stem: 'The "danger" described in the sixth article arises because:'
        choices:
          A: the cure for one distraction tends in time to create another.
          B: a figure seen often enough leaves spectators nothing to supply.
          C: a company that mocks old jokes will in time have old jokes of its own.
          D: an operator who knows a figure well begins to suffer along with it.
        answer: A
        explanation:
          takeaway: A dilemma arises when the step needed to avoid one failure leads toward a second.
          reasoning: |
            The authors want attention to rest on the subject. Clumsiness defeats that aim, because "a fumbled string calls attention to the hand," and so they must practice. But practice produces excellence, excellence attracts connoisseurs, and soon people are watching the widow's wrist.

            ![](fig:attention)

            The company would then have become the great actor over again. Since both too little skill and conspicuous skill pull the eye toward the performer, there is no permanent solution. That is why the authors promise to burn the figures and start over with something cruder, instead of promising to stop practicing.
          wrong:
            B: The figures do not wear out through familiarity. The forty spectators are fascinated, but by the wrong thing.
            C: Stale material is the subject of the fourth article. The sixth concerns how well the figures are handled.
            D: That fault belongs to the third article, and its remedy is dismissal. The connoisseur is watching the wrist, not the operator's face.
          skill: Trace the chain of causes and notice that it ends at the same fault that it set out to avoid.
          evidence:
            - a fumbled string calls attention to the hand as surely as a flourish does
            - there will be forty people watching the wrist
