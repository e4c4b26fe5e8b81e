format: 1
section: CARS
figures:
  map:
    caption: The treatment of a difficulty depends on where it came from.
    alt: Argument map. Time's obscurities are explained, and will return as the translation ages. The Poet's ambiguities are kept. The Copyists' ruined lines are marked, since readers cannot check. Tedious passages are kept whole.
    dot: |
      digraph {
        rankdir=LR;
        h [label="Keep it whole", fillcolor="@blueWash"];
        g [label="Changed taste:\nthe horses (¶5)", fillcolor="@grayWash"];
        f [label="Mark a gap: readers\ncannot check", fillcolor="@orangeWash"];
        e [label="Copyists: ruined\nlines (¶4)", fillcolor="@grayWash"];
        d [label="Keep it just\nas doubtful", fillcolor="@blueWash"];
        c [label="Poet: the Queen’s\nfarewell (¶3)", fillcolor="@grayWash"];
        b [label="Explain; each age\nmust redo it (¶6)", fillcolor="@greenWash"];
        a [label="Time: coin,\ncake (¶2)", fillcolor="@grayWash"];
        g -> h;
        e -> f;
        c -> d;
        a -> b;
      }
  audiences:
    caption: The translator matches the first audience's understanding, but does not try to match its pleasure.
    alt: Three rows compare the first audience with the modern reader. The coin is clear to both, once explained. The farewell is doubtful to both. The horses delighted the first audience and bore the modern reader.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <text x="135" y="16" font-weight="600">First audience</text><text x="280" y="16" font-weight="600">His reader</text>
      <text x="4" y="50" text-anchor="start">The coin</text><rect x="88" y="28" width="94" height="36" rx="6" fill="@greenWash"/><text x="135" y="50">at ease</text><text x="208" y="52" font-size="18">=</text><rect x="234" y="28" width="94" height="36" rx="6" fill="@greenWash"/><text x="281" y="50">at ease</text>
      <text x="4" y="94" text-anchor="start">The farewell</text><rect x="88" y="72" width="94" height="36" rx="6" fill="@blueWash"/><text x="135" y="94">in doubt</text><text x="208" y="96" font-size="18">=</text><rect x="234" y="72" width="94" height="36" rx="6" fill="@blueWash"/><text x="281" y="94">in doubt</text>
      <text x="4" y="178" text-anchor="start">The horses</text><rect x="88" y="156" width="94" height="36" rx="6" fill="@greenWash"/><text x="135" y="178">delighted</text><text x="208" y="180">but</text><rect x="234" y="156" width="94" height="36" rx="6" fill="@orangeWash"/><text x="281" y="178">bored</text>
      <path d="M4 131H336" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="5 4"/>
      <text x="170" y="125" fill="@muted">above: what they knew</text>
      <text x="170" y="147" fill="@muted">below: what they loved</text>
      </g>
      </svg>
passages:
  - id: cars-translators-preface
    body: |
      It being the custom for a translator to beg pardon at the door, I shall here acquaint the Reader with the liberties I have taken with my Poet, and with those, more likely to be resented, which I have declined to take.

      Whoever opens an author two thousand years old will find him frequently dark; but it has not been enough considered that this darkness is of several kinds, and that they call for opposite treatment. The first is the work of Time. My Poet names a coin, a magistrate, or a kind of cake, which every porter in his city knew, and which now puzzles a university. Here I have made no scruple of putting a plain word, or slipping half a line of explanation into the verse; for he who preserves such a difficulty, and calls it faithfulness, makes a man talk like an antiquary who in truth talked like a neighbor.

      The second is the work of the Poet himself, who sometimes, as in the Queen's farewell, chose an expression that may be taken either for a blessing or a curse. His first hearers disputed about it as we do. My predecessors have each obligingly determined the question, some one way and some the other; but I have labored a fortnight to be exactly as doubtful as my original. The rule in both cases is the same: that my Reader should be at ease where the first audience was at ease, and should stumble where they stumbled.

      The third is the work of the Copyists, who have left us certain lines that mean nothing whatever. These I might easily have replaced with something handsome, and never been detected; which is the very reason I have left a gap, and marked it with stars. A Reader who has the ancient tongue may call me to account; but I write for him who has it not, and he is in the condition of a blind man receiving change.

      There remains a fault which is no darkness at all, being only too clear: I mean that my Poet is sometimes tedious. His catalogue of the horses runs to two hundred lines. I have been urged by persons of taste to abridge it, and they press me with my own rule; for his countrymen, they say, whose grandfathers bred those horses, heard it with delight, and to weary an Englishman where they were delighted is to misrepresent him. I confess I have no answer that wholly contents me. Yet I observe that to explain a word is to remove an obstacle between the Reader and the Poet, whereas to strike out whatever the Reader does not care for is to remove the Poet. I can undertake to supply what the ancients knew; I cannot undertake to supply what they loved; and it may be some part of the profit of old books to discover that men were once transported by what puts us to sleep. The horses are therefore all present, and the Reader is at liberty to turn the leaf, which is an abridgment he may perform for himself without imposing it upon his neighbor.

      I do not expect that this version will last. The very words by which I have made my author familiar will grow strange in their turn, and some successor will be obliged to clear away my cakes and magistrates as I have cleared away the Poet's. I wish him joy of it. An original is a house, and a translation only the road to it, which every age must mend at its own charge.
    questions:
      - id: cars-translators-preface-1
        topic: Humanities
        skill: 1
        stem: 'The translator leaves gaps marked with stars at places where:'
        choices:
          A: the Poet mentions things now forgotten.
          B: the Poet's words can be taken in two ways.
          C: the text was damaged in being handed down.
          D: the verse would weary a modern reader.
        answer: C
        explanation:
          takeaway: When an author sorts problems into kinds, keep each kind paired with its own remedy.
          reasoning: |
            The preface names three kinds of darkness by their makers. Time has made once-familiar things obscure, and these are explained. The Poet made some expressions doubtful on purpose, and these are kept doubtful. The Copyists, who transmitted the poem, left some lines that "mean nothing whatever."

            ![](fig:map)

            It is the third kind that gets the stars. The translator could have invented something handsome for those lines, but marks the loss instead, because a reader without the ancient language would have no way to detect the invention. Tedium is a fourth problem, and leads to no omission at all.
          wrong:
            A: These are the work of Time, and receive a plain word or half a line of explanation.
            B: There the translator labors to be exactly as doubtful as the original, and omits nothing.
            D: 'The tedious catalogue is kept whole: the horses are all present.'
          skill: Translate the period phrase "the work of the Copyists" into plain terms and find the treatment attached to it.
          evidence:
            - The third is the work of the Copyists
            - I have left a gap, and marked it with stars
      - id: cars-translators-preface-2
        topic: Humanities
        skill: 2
        stem: 'The comparison to "a blind man receiving change" (paragraph 4) supports the idea that a translator should:'
        choices:
          A: help most boldly where his reader can least help himself.
          B: deal honestly with a reader who has to take his word.
          C: leave his reader in doubt wherever the first audience was in doubt.
          D: give equal value even when he cannot give the same words.
        answer: B
        explanation:
          takeaway: Someone who cannot verify what he is given depends wholly on the giver's honesty, which increases the giver's duty.
          reasoning: |
            A blind man cannot inspect the coins put into his hand, so cheating him is both easy and especially shameful. The reader who lacks the ancient language is in the same position, since he cannot compare the translation with its source.

            ![](fig:map)

            The image explains an apparently odd piece of reasoning. The translator says that he could have filled the ruined lines and never been detected, and that this is "the very reason" he did not. Safety from detection, which might seem to permit a liberty, is for him what forbids it. A learned reader could call him to account, but the intended reader can only trust him.
          wrong:
            A: The translator supplies missing knowledge in paragraph 2. The blind man's trouble is that he can be cheated, and here nothing is supplied.
            C: That is the rule for the Queen's farewell in paragraph 3. The starred lines were spoiled by copyists, and did not trouble the first audience.
            D: This follows the image of money but not its use. The translator is refusing to offer any substitute.
          skill: Ask which feature of a comparison is needed by the sentence that it supports.
          evidence:
            - and never been detected; which is the very reason I have left a gap
            - I write for him who has it not
      - id: cars-translators-preface-3
        topic: Humanities
        skill: 3
        stem: 'A character in an old foreign comedy calls a miser by the name of a moneylender then notorious and now forgotten. The author of the preface would most likely:'
        choices:
          A: keep the name unexplained, as a mark of the play's age.
          B: devise a phrase that could be either praise or blame.
          C: drop the line and show that something is missing.
          D: swap the name for a familiar term such as "skinflint."
        answer: D
        explanation:
          takeaway: A difficulty created only by the passage of time is no part of the work, so this translator removes it.
          reasoning: |
            First classify the difficulty. The moneylender was notorious, so the original audience understood the insult at once. It is obscure now only because he has been forgotten. That makes it the work of Time, like the coin or the cake that every porter once knew.

            ![](fig:audiences)

            The rule is that the reader should be at ease where the first audience was at ease. For such cases the translator makes "no scruple of putting a plain word." His refusal to cut the horses does not apply, because what the modern reader lacks here is a piece of knowledge and not a taste.
          wrong:
            A: This preserves a difficulty that the first audience never had, and makes a neighbor talk like an antiquary.
            B: That suits an ambiguity intended by the author. This insult was perfectly clear to its first hearers.
            C: Gaps are for lines that copyists have ruined. This line is intact and its meaning can be recovered.
          skill: Place the new case in the author's scheme, then apply the treatment given to that class.
          evidence:
            - Here I have made no scruple of putting a plain word
            - my Reader should be at ease where the first audience was at ease
      - id: cars-translators-preface-4
        topic: Humanities
        skill: 2
        stem: 'The translator answers the "persons of taste" chiefly by distinguishing between:'
        choices:
          A: a poet's deliberate effects and his oversights.
          B: a learned reader's needs and an unlearned one's.
          C: a poem's original lines and its later additions.
          D: an audience's stock of facts and its enthusiasms.
        answer: D
        explanation:
          takeaway: When a rule is turned against its author, one reply is to limit the range of things that the rule covers.
          reasoning: |
            The persons of taste use the translator's own rule. If the reader should fare as the first audience did, then a passage that delighted them should not be allowed to bore him. The translator admits that he has no wholly satisfying answer, but offers a limit.

            ![](fig:audiences)

            He can supply "what the ancients knew," but not "what they loved." A missing fact is an obstacle between reader and poem, and may be removed. A difference in taste is part of what an old book has to show us. The rule thus covers understanding, and stops short of guaranteeing the same pleasure.
          wrong:
            A: The catalogue is not treated as an oversight. Everyone agrees that it delighted those for whom it was made.
            B: That distinction explains the stars in paragraph 4, and plays no part in the reply about the horses.
            C: Nobody suggests that the catalogue is not the Poet's own.
          skill: Find the contrast on which a reply turns, and restate it in general terms.
          evidence:
            - I can undertake to supply what the ancients knew; I cannot undertake to supply what they loved
      - id: cars-translators-preface-5
        topic: Humanities
        skill: 3
        stem: Which discovery would do most to relieve the translator of the objection to which he has "no answer that wholly contents" him?
        choices:
          A: The catalogue of the horses was thought tiresome by many of the Poet's own countrymen.
          B: The wording of the Queen's farewell was a routine formula of goodwill in the Poet's day.
          C: The cakes that the Poet mentions were sold on every street corner in his native city.
          D: The lines marked with stars have been given graceful renderings by earlier translators.
        answer: A
        explanation:
          takeaway: An objection that rests on a contrast fails if the two things contrasted turn out to be alike.
          reasoning: |
            The objection comes from the persons of taste, who turn the translator's own rule against him. His reader is supposed to fare as the first audience did. That audience, they say, heard the catalogue with delight, so a version that wearies the modern reader misrepresents the Poet.

            ![](fig:audiences)

            Everything depends on the premise about ancient delight. If many of the Poet's countrymen were bored too, then a reader who is bored today has much the same experience as they had. Keeping all two hundred lines would satisfy the rule instead of straining it, and the translator would no longer need the reply with which he is only partly content.
          wrong:
            B: This would create a new difficulty, since he has made doubtful what the first audience found plain.
            C: This confirms his treatment of forgotten things, about which he has "no scruple."
            D: He is confident about the stars, and already knows that something handsome could be put in their place.
          skill: Locate the objection, identify its factual premise, and find the discovery that denies it.
          evidence:
            - they press me with my own rule
            - to weary an Englishman where they were delighted is to misrepresent him
      - id: cars-translators-preface-6
        topic: Humanities
        skill: 2
        stem: "The final paragraph implies that the translator's own version will eventually suffer from the same trouble as:"
        choices:
          A: the Queen's parting words.
          B: the lines marked with stars.
          C: the Poet's mention of a coin.
          D: the catalogue of the horses.
        answer: C
        explanation:
          takeaway: An author's categories can often be applied to a case that the author does not explicitly label.
          reasoning: |
            The translator predicts that the words with which he made the Poet familiar "will grow strange in their turn." They are clear to his own readers and will puzzle later ones, though nothing in the text will have changed.

            ![](fig:map)

            That is the first kind of darkness, the work of Time, whose examples were a coin, a magistrate, and a cake. He signals the link by saying that a successor will clear away "my cakes and magistrates." Because a translation is fitted to what one generation knows, it must be remade for the next, like a road that every age has to mend.
          wrong:
            A: Those were doubtful by design and from the start. The translator's plain words will become obscure without his intending it.
            B: Those were spoiled in copying. He predicts that his words will grow strange, not that they will be miscopied.
            D: The catalogue is "only too clear." He predicts that his words will need explaining, not that they will bore.
          skill: Connect the conclusion with the earlier category whose examples it echoes.
          evidence:
            - will grow strange in their turn
            - My Poet names a coin, a magistrate, or a kind of cake
