format: 1
section: CARS
figures:
  map:
    caption: The cadenza is judged by what it does for the notes around it, and that effect rests on trust.
    alt: Argument map. Familiar works sound inevitable. An audibly improvised cadenza shows other paths, so the score sounds chosen again. Real risk sustains the effect, while seamless imitation hides it.
    dot: |
      digraph { a [label="Familiar works sound\ninevitable (¶3, ¶6)", fillcolor="@grayWash"]; r [label="Real risk keeps\nlisteners' trust (¶5)", fillcolor="@greenWash"]; b [label="Evident improvising\nshows other paths (¶3)"]; c [label="Thesis: the score\nsounds chosen again", fillcolor="@blueWash"]; x [label="Reverence ended it (¶2)\nand now hides it (¶4)", fillcolor="@orangeWash"];
      a -> b [label=" remedy"]; r -> b [label=" sustains"]; b -> c [label=" so"]; b -> x [dir=back, style=dashed, label=" blocks"]; }
  paths:
    caption: Hearing where a theme might have gone turns the written route into a choice.
    alt: Above, a theme runs along one straight line to its ending. Below, the same line has dashed branches opened by improvisation.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 220">
      <g font-size="12" text-anchor="middle">
      <text x="170" y="18" font-weight="600">Score alone: "it had to go this way"</text>
      <path d="M40 50H300M40 160H300" stroke="@blue" stroke-width="3"/>
      <g fill="@blue"><circle cx="40" cy="50" r="6"/><circle cx="300" cy="50" r="6"/><circle cx="40" cy="160" r="6"/><circle cx="300" cy="160" r="6"/></g>
      <text x="40" y="73">theme</text><text x="290" y="73">written ending</text>
      <text x="170" y="106" font-weight="600">After improvising: "this way was chosen"</text>
      <path d="M80 160Q120 160 150 124M130 160Q170 160 200 192M190 160Q230 160 260 124" fill="none" stroke="@orange" stroke-width="2" stroke-dasharray="5 4"/>
      <text x="200" y="210">routes the soloist tries</text>
      </g>
      </svg>
  order:
    caption: The author reverses the usual order of cause and effect.
    alt: Two timelines. In the usual account skill is lost and then cadenzas are prepared. In the author's, reverence leads to prepared cadenzas, and skill is lost last.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <text x="170" y="16" font-weight="600">Usual account</text><text x="170" y="106" font-weight="600">Author's account</text>
      <path d="M15 38H325l-8 -5m8 5l-8 5M15 128H325l-8 -5m8 5l-8 5" fill="none" stroke="@muted" stroke-width="2"/>
      <circle cx="60" cy="38" r="7" fill="@orange"/><circle cx="170" cy="38" r="7" fill="@blue"/><circle cx="60" cy="128" r="7" fill="@green"/><circle cx="170" cy="128" r="7" fill="@blue"/><circle cx="280" cy="128" r="7" fill="@orange"/>
      <text x="60" y="62">Skill is lost</text><text x="170" y="62">Cadenzas are</text><text x="170" y="77">prepared</text><text x="60" y="152">Concertos</text><text x="60" y="167">are revered</text><text x="170" y="152">Cadenzas are</text><text x="170" y="167">prepared</text><text x="280" y="152">Skill is lost</text>
      </g>
      </svg>
passages:
  - id: cars-cadenza
    body: |
      Near the end of a concerto's first movement, the orchestra arrives at a chord that plainly cannot be the last, and stops. In the eighteenth century the score often stopped too. A small sign over the chord told the soloist to go on alone, inventing as she pleased, until a trill summoned the others back. This interval, the cadenza, survives in our concert halls, but it is now usually filled with notes that were printed long ago and practiced for months. We have kept the window and bricked it up.

      The usual explanation is that performers lost the knack. This seems to me to have the order of events backward. Pianists were still improvising brilliantly in drawing rooms for decades after they had begun bringing prepared cadenzas to the platform. What had changed was the standing of the concerto. Once it had been an occasion, like a dinner; now it was a masterpiece, and to put one's passing thoughts in the middle of a masterpiece seemed an impertinence. Conservatories, which are practical institutions, eventually stopped teaching what the most important stages had stopped requesting. Reverence came first, and incapacity followed at a respectful distance.

      Defenders of the prepared cadenza answer that it is simply better music, and I do not dispute it. A month at the desk will generally beat two minutes at the keyboard. Transcribe a successful improvisation and you will find it marking time, repeating a figure while the mind hunts for an exit. But the defense supposes that the cadenza's job is to be two more minutes of good music, of which the concerto already has plenty. Its real service is to the music around it. A familiar work comes to sound inevitable, and we cannot admire a decision that we no longer recognize as one. When a player takes up the composer's themes and, visibly unsure, leads them somewhere else, we learn that they could have gone somewhere else. The orchestra returns, and for a while the written notes sound chosen again.

      It might be thought that I should welcome the specialists who have lately revived the practice. To a degree I do. Yet the most scrupulous of them permit themselves no harmony that the composer could not have used, and count it the highest praise that a listener could not tell where the score left off. Their skill is astonishing, and it is spent on concealing the one thing I want disclosed. Here is the old reverence, which has merely learned to think on its feet. I would rather hear a clumsier player who let the seam show.

      There is an awkward objection. A good actor could memorize a cadenza, hesitations and all, and an audience that believed it spontaneous would receive the whole benefit I have described. I admit this, for one evening. But audiences compare notes, and recordings circulate. The counterfeit spends a trust that only real risk can replenish; if it became the rule, listeners would soon hear each hesitation as one more rehearsed effect. For this reason the occasional disaster, the soloist stranded in a remote key while the conductor studies his shoes, is not altogether a loss. It vouches for all the other nights.

      I do not ask that the printed cadenzas be burned. For a concerto that nobody knows, they will do very well. It is the works we love best, and can hum from end to end, that need someone to stand up in the middle of them and not know what comes next.
    questions:
      - id: cars-cadenza-1
        topic: Humanities
        skill: 1
        stem: Which of the following best states the central claim of the passage?
        choices:
          A: Improvised cadenzas died out because soloists were no longer taught to play them.
          B: Improvised cadenzas restore the soloist to an equal footing with the composer.
          C: Improvised cadenzas succeed when an audience cannot tell them from the score.
          D: Improvised cadenzas help an audience to admire what the composer himself wrote.
        answer: D
        explanation:
          takeaway: A main idea includes the author's reason for a position. Several choices may share the position and supply the wrong reason.
          reasoning: |
            The author plainly favors improvisation, so the task is to find out why. Paragraph 3 first gives away the obvious reason, agreeing that a prepared cadenza is generally better music. It then names the cadenza's "real service," which is to the surrounding score.

            ![](fig:map)

            A well-known work sounds as if it could not have been otherwise. Hearing its themes led elsewhere reminds listeners that the composer made decisions. The later paragraphs all depend on this claim: seamless imitation hides the effect, fakery wears it out, and familiar works need it most.
          wrong:
            A: 'This is the "usual explanation" that paragraph 2 reverses: reverence came first, and incapacity followed.'
            B: The author claims no promotion for the soloist, whose music is generally worse. The benefit goes to the listener.
            C: This is the specialists' standard, which paragraph 4 rejects in favor of letting the seam show.
          skill: Look for the claim that the other paragraphs depend on. It often comes just after a concession.
          evidence:
            - Its real service is to the music around it.
            - for a while the written notes sound chosen again
      - id: cars-cadenza-2
        topic: Humanities
        skill: 2
        stem: 'The author mentions improvisation in drawing rooms (paragraph 2) in order to show that:'
        choices:
          A: pianists gave up improvising in concertos while still able to do it.
          B: pianists improvised best when they were free of a composer's themes.
          C: audiences went on wanting improvisation after pianists had tired of it.
          D: improvising was learned in company and not in the conservatory.
        answer: A
        explanation:
          takeaway: A cause must come before its effect. Showing that the supposed cause came later defeats the explanation.
          reasoning: |
            The usual explanation says that performers stopped improvising cadenzas because they no longer could. The author replies that this has "the order of events backward," and the drawing rooms are the evidence for that reply.

            ![](fig:order)

            If pianists improvised brilliantly in private for decades after they began preparing their cadenzas, then the skill was still there when the public practice faded. Its loss cannot have been the cause. That clears the way for the author's own sequence, in which reverence for the masterpiece ended the demand, teaching stopped, and only then did the ability disappear.
          wrong:
            B: Their private improvising is called brilliant, but it is not ranked against their cadenzas. What matters is how long it lasted.
            C: The pianists had not tired of it, since they were the ones improvising. The example concerns ability, not demand.
            D: Conservatories did teach it, until the important stages stopped requesting it.
          skill: To find an example's job, read the claim immediately before it and ask how the example proves it.
          evidence:
            - This seems to me to have the order of events backward.
            - Reverence came first, and incapacity followed at a respectful distance.
      - id: cars-cadenza-3
        topic: Humanities
        skill: 1
        stem: 'In saying that the old reverence "has merely learned to think on its feet" (paragraph 4), the author means that some specialists:'
        choices:
          A: are still unwilling to intrude on a masterpiece.
          B: now defer to a custom instead of to a composer.
          C: are still unwilling to risk a failure in public.
          D: now pass off rehearsed music as spontaneous.
        answer: A
        explanation:
          takeaway: A figurative phrase often joins two ideas from earlier in the passage. Translate each half before choosing.
          reasoning: |
            "The old reverence" points back to paragraph 2, where performers felt that putting their own thoughts into a masterpiece was an impertinence. To "think on its feet" is to invent on the spot. Put together, the phrase says that the method has changed while the attitude has not.

            ![](fig:map)

            The specialists do improvise, but they aim to sound so much like the composer that nobody notices. They are therefore still keeping themselves out of the work. That is why the author welcomes them only to a degree: an improvisation that no one detects cannot show that the music might have gone differently.
          wrong:
            B: Their reverence has not found a new object. It is the old one, for the composer, expressed through a new skill.
            C: They do improvise, and so do run the risk. The complaint is that they hide the seam.
            D: That is the counterfeit of paragraph 5. The specialists do the opposite, making spontaneous music sound composed.
          skill: This asks for meaning in context. The word "old" tells you to retrieve an idea introduced earlier.
          evidence:
            - count it the highest praise that a listener could not tell where the score left off
      - id: cars-cadenza-4
        topic: Humanities
        skill: 3
        stem: Which of the following practices would serve a purpose most like the one the author assigns to the cadenza?
        choices:
          A: A museum leaves a fresco's repairs visible so that no one is misled about what is original.
          B: An acrobat works without a net so that spectators will feel that the evening is unique.
          C: A teacher has her students make up new endings for a poem that they already know by heart.
          D: A director leaves one scene unscripted so that the actors can make the play their own.
        answer: C
        explanation:
          takeaway: To match an analogy, state the function in general terms first, then ignore surface likeness.
          reasoning: |
            Stripped of music, the cadenza's purpose is this: show people other directions that a familiar work could have taken, so that they return to the original and see it as a set of decisions. A match needs a familiar work, visible alternatives, and a return.

            ![](fig:paths)

            The poetry exercise has all three. The students' endings will probably be worse than the poet's, just as an improvisation is generally worse than a composed passage, but that does not matter. Having seen that the poem could have ended otherwise, they can admire the ending that the poet picked.
          wrong:
            A: The visible seam is a surface likeness. Its purpose here is honesty about authorship, not showing that the original could have been otherwise.
            B: Risk matters to the author only as a guarantee. The cadenza's purpose is to change how the surrounding work is heard.
            D: This resembles a cadenza in form, but serves the performers. The author's cadenza serves the audience's view of the written work.
          skill: You carry a relationship from the passage into a new field. Match what the practice does for its audience.
          evidence:
            - we cannot admire a decision that we no longer recognize as one
            - we learn that they could have gone somewhere else
      - id: cars-cadenza-5
        topic: Humanities
        skill: 3
        stem: Which finding would support the "awkward objection" in paragraph 5 while leaving the author's reply to it intact?
        choices:
          A: Listeners respond to a cadenza in the same way after learning that it was rehearsed.
          B: Listeners who discover one staged cadenza begin to doubt the genuine ones.
          C: Listeners who witness a soloist's breakdown rate that evening's concert very poorly.
          D: Even expert listeners cannot tell rehearsed hesitations from real ones on one hearing.
        answer: D
        explanation:
          takeaway: Evidence for an objection does no harm to a reply that has already conceded the point.
          reasoning: |
            The objection is that a good actor could memorize a cadenza, hesitations and all, and give an audience the whole benefit of improvisation. It needs the fake to be convincing. A finding that even experts cannot detect rehearsed hesitations on one hearing supplies just that premise.

            ![](fig:map)

            The author's reply begins, "I admit this, for one evening." It rests on what happens later, when audiences compare notes, recordings circulate, and listeners cease to believe in any hesitation. A result confined to a single hearing says nothing about those later effects. The objection gains its support, and the reply stands as it did before.
          wrong:
            A: This would help the objection, but by destroying the reply, which needs exposure to spoil the effect.
            B: This supports the reply, not the objection. It shows the counterfeit spending a trust on which other performances depend.
            C: This has no bearing on whether a fake can succeed, and the author also calls such an evening a disaster.
          skill: Mark exactly what a reply concedes, then check each finding against both conditions in the question.
          evidence:
            - I admit this, for one evening.
            - But audiences compare notes, and recordings circulate.
      - id: cars-cadenza-6
        topic: Humanities
        skill: 2
        stem: The author's dispute with those who defend the present way of performing cadenzas proceeds from which shared premise?
        choices:
          A: Music heard for the first time does not yet seem predictable.
          B: Music written at a desk is usually better than music made up on stage.
          C: Music must earn its standing before anyone may take liberties with it.
          D: Music heard for the first time is easily mistaken for improvisation.
        answer: B
        explanation:
          takeaway: Opponents can agree on a fact and differ over whether it is the fact that matters.
          reasoning: |
            The present practice is to play a cadenza that was printed long ago and practiced for months. Its defenders say that this is simply better music. One might expect a champion of improvisation to deny it, but the author replies, "I do not dispute it," and even adds that a transcribed improvisation will be found marking time.

            ![](fig:map)

            The disagreement begins at the next step. The defenders suppose that a cadenza's job is to be good music, so for them its quality settles the matter. The author thinks that it has another job, which a rougher piece can do better. The comparison of quality is thus common ground, and only its relevance is in dispute.
          wrong:
            A: The author assumes this in exempting unknown concertos, but the defenders' argument makes no use of familiarity.
            C: Neither side says so. In the author's history, a work's standing is what made liberties seem an impertinence.
            D: Neither side claims this. The only music said to be mistaken for improvisation is an actor's deliberate counterfeit.
          skill: Separate the premise that an author grants from the inference that the author refuses.
          evidence:
            - Defenders of the prepared cadenza answer that it is simply better music, and I do not dispute it.
