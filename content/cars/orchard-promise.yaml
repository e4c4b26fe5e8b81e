format: 1
section: CARS
figures:
  map:
    caption: Each of the Younger's objections (orange) draws an answer from the Elder (green), and the last changes the Elder's view.
    alt: Argument map. He cannot feel it is answered by the slander. He no longer exists is answered by the remedy. So the debt is owed to him, not to public trust. He would have released her, so an impartial judge must ask what he would say.
    dot: |
      digraph {
        a [label="He will never\nfeel the injury", fillcolor="@orangeWash"];
        b [label="Slander: wrongs\nneed not be felt", fillcolor="@greenWash"];
        c [label="No one is left\nto be wronged", fillcolor="@orangeWash"];
        d [label="Remedy: later events\nbear on a past life", fillcolor="@greenWash"];
        e [label="The debt is owed to him,\neven if a sale stays secret", fillcolor="@blueWash"];
        f [label="Alive, he would\nhave let me off", fillcolor="@orangeWash"];
        g [label="Someone with no stake must\nask what he would have said", fillcolor="@blueWash"];
        a -> b;
        c -> d;
        b -> e;
        d -> e;
        e -> f [label=" but"];
        f -> g [label=" so"];
      }
  test:
    caption: Only a verdict that goes against the interpreter's wish shows that someone else is being consulted.
    alt: A grid of what the heir wants against what the heir says the dead person would answer. Where the two agree, the answer may be self-interest. Where they differ, it is credible.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <text x="215" y="16" font-weight="600">"He would have said..."</text>
      <text x="152" y="38">yes</text>
      <text x="276" y="38">no</text>
      <text x="44" y="76">Heir wants</text><text x="44" y="91">to do it</text>
      <text x="44" y="146">Heir would</text><text x="44" y="161">rather not</text>
      <rect x="92" y="48" width="120" height="64" rx="6" fill="@grayWash"/><text x="152" y="76">Convenient:</text><text x="152" y="91">proves nothing</text>
      <rect x="216" y="48" width="120" height="64" rx="6" fill="@greenWash"/><text x="276" y="76" font-weight="600">Costly refusal:</text><text x="276" y="91" font-weight="600">the Elder’s test</text>
      <rect x="92" y="118" width="120" height="64" rx="6" fill="@greenWash"/><text x="152" y="146">Unwelcome,</text><text x="152" y="161">so credible</text>
      <rect x="216" y="118" width="120" height="64" rx="6" fill="@grayWash"/><text x="276" y="146">Convenient:</text><text x="276" y="161">proves nothing</text>
      </g>
      </svg>
passages:
  - id: cars-orchard-promise
    body: |
      *Two sisters are walking in the orchard that their father left them.*

      **The Elder:** You promised him that you would never sell it.

      **The Younger:** I did, and it eased his last week, which was the purpose. But to break a promise is wrong because it injures someone, and he is past injuring. He will not hear of the sale. He will not sit waiting for a harvest that never comes.

      **The Elder:** Then if I slander you in a country that you will never visit, and no word of it comes back, I have done nothing to you?

      **The Younger:** You have done something. I want a good name, and not merely the belief that I have one. Very well: a person may be wronged without feeling it. But in your example I am at least alive to be the owner of the grievance. Who is the owner here?

      **The Elder:** The man who asked. I do not say that some ghost is troubled. I say that a living man, last March, staked something on you, and that it is not yet settled whether he was a fool to do so. We often settle such things afterward. A woman who spends her life on a remedy, and dies the night before it is proved, has not wasted her life; and had the trial gone otherwise, she would have.

      **The Younger:** Most people would have told me that if such promises were commonly broken, the dying would cease to take comfort in them.

      **The Elder:** Most people would thereby have told you to sell quietly. Theirs is a reason for keeping up appearances before the living. It makes the debt payable to everyone except the man to whom you gave your word.

      **The Younger:** Suppose, then, that I owe it to him. See what a monstrous creditor you have made of him! While he lived I could have gone to him and said, Father, the trees are blighted, and my daughter needs schooling; and he would have grumbled for a day and let me off. Every promise between the living has that door in it, and we should hardly dare to promise if it had not. Is he to become more exacting by dying than he ever was in his life? You honor him by turning him into a man who cannot listen.

      **The Elder:** I had not thought of that, and I think it is true. The power to release you cannot simply have vanished. Someone must exercise it for him, asking what he would have said.

      **The Younger:** And who knew him better than I?

      **The Elder:** Nobody. But you are also the one who gets the money. I have noticed that the dead grow wonderfully reasonable in the keeping of their heirs. They always turn out to have wanted us to be happy.

      **The Younger:** He did want it.

      **The Elder:** He wanted the orchard too, or he need not have asked. I will believe that you are consulting him, and not yourself, when you can tell me of something you wish to do that he would still refuse.

      **The Younger:** He would refuse to let it go to the quarry company, at any price. And theirs is much the best offer.

      **The Elder:** And shall you take it?

      **The Younger:** I had meant to. Will you be the judge, then, since you gain nothing by a sale?

      **The Elder:** I walk here every evening. No; we had better look for someone who was fond of him and does not care for apples.
    questions:
      - id: cars-orchard-promise-1
        topic: Humanities
        skill: 1
        stem: 'By the end of the dialogue, the sisters appear to agree that a promise to someone who has died:'
        choices:
          A: binds the promiser for the sake of others who will one day be dying.
          B: binds the promiser unless keeping it would come at a cost to the living.
          C: binds the promiser until whoever knew the dead person best releases her.
          D: binds the promiser unless the dead person would have agreed to drop it.
        answer: D
        explanation:
          takeaway: In a dialogue, the shared conclusion is what remains after each speaker's concessions, and may be neither one's opening view.
          reasoning: |
            The Younger begins by holding that the promise has done its work and can injure nobody. The Elder begins by simply holding her to it. Each then gives ground. The Younger comes to argue on the footing that she owes something to her father, and the Elder admits that a living father could have let her off.

            ![](fig:map)

            What survives is a debt that can still be released, by someone "asking what he would have said." Their remaining problem, the choice of a judge, makes sense only if both accept this much.
          wrong:
            A: This is the view of "most people," which the Elder rejects because it makes the debt payable to everyone except the father.
            B: The Younger would plead her costs to her father, but it is his answer that would release her. He would refuse the quarry company at any price.
            C: The Younger suggests this, but the Elder objects that the one who knew him best is also the one who gets the money.
          skill: Track what each speaker concedes, then state the position that both are taking for granted at the close.
          evidence:
            - Someone must exercise it for him, asking what he would have said.
            - Will you be the judge, then
      - id: cars-orchard-promise-2
        topic: Humanities
        skill: 2
        stem: 'The Younger gives up part of her opening argument. The premise from which she reasons to that first concession is that:'
        choices:
          A: a person can be wronged by an act of which she never hears.
          B: events after a person's death can alter what is true of her life.
          C: those who survive a person are apt to misreport her wishes.
          D: a person may want a thing and not merely the belief that she has it.
        answer: D
        explanation:
          takeaway: A concession and the reason for making it are separate claims, even when they are spoken together.
          reasoning: |
            The Younger begins by arguing that her father cannot be injured, since he will never hear of the sale. The Elder asks about a slander of which no word comes back. The Younger answers in two steps: "I want a good name, and not merely the belief that I have one," and then, "Very well: a person may be wronged without feeling it."

            ![](fig:map)

            The words "Very well" mark the second statement as the conclusion. The first is its ground. If what she wants is the reputation itself, a distant slander takes it from her while leaving her peace of mind untouched, and so an injury need not be an experience.
          wrong:
            A: This is the concession itself. The question asks for the premise that leads her to it.
            B: This is the Elder's point about the remedy, offered after the first concession to meet a new objection.
            C: This is the Elder's later suspicion about heirs, and plays no part in the exchange about slander.
          skill: Use a speaker's connecting words to tell a premise from the conclusion drawn from it.
          evidence:
            - I want a good name, and not merely the belief that I have one.
      - id: cars-orchard-promise-3
        topic: Humanities
        skill: 2
        stem: 'In speaking of "a monstrous creditor," the Younger implies that her sister''s position, as stated so far:'
        choices:
          A: leaves no room for a promiser to be released.
          B: treats a promise as spent once it has given comfort.
          C: supposes a grievance with no one left to own it.
          D: gives no reason against a breach that stays hidden.
        answer: A
        explanation:
          takeaway: A speaker may grant an opponent's premise in order to show that it has an unacceptable consequence.
          reasoning: |
            The Younger begins this speech with a concession: "Suppose, then, that I owe it to him." She is no longer denying the debt. Her new complaint concerns what kind of debt it has become. A living father could have heard about the blight and the schooling, and could have let her off.

            ![](fig:map)

            Every promise between the living "has that door in it." If the obligation survives his death but his power to waive it does not, he becomes a creditor who can never be asked for mercy. That is what makes him monstrous. The Elder's answer confirms the reading, since she agrees that this power cannot simply have vanished.
          wrong:
            B: That is the Younger's own opening view. Her sister holds that the promise still binds.
            C: That was the Younger's earlier objection. In calling her father a creditor, she grants that the debt has an owner.
            D: That is the Elder's objection to the argument of "most people." Her own position forbids a hidden breach too.
          skill: Track which objections a speaker has given up, and use the reply to confirm the new one.
          evidence:
            - Every promise between the living has that door in it
            - You honor him by turning him into a man who cannot listen.
      - id: cars-orchard-promise-4
        topic: Humanities
        skill: 3
        stem: Four executors each claim to be doing what a dead novelist would have wanted. By the test that the Elder sets her sister, whose claim is most credible?
        choices:
          A: One who publishes the letters but gives up a film deal that he had hoped for
          B: One who knew the novelist best and can quote her in support of each of his plans
          C: One who releases the diaries but turns away a biographer whom he distrusts
          D: One who licenses a sequel but freely admits that he stands to profit from it
        answer: A
        explanation:
          takeaway: An interpreter shows that he is consulting another person's wishes when those wishes sometimes defeat his own.
          reasoning: |
            The Elder suspects that the dead "grow wonderfully reasonable" when their heirs speak for them. An imagined father who approves of everything cannot be told apart from the daughter's own desires. She therefore asks for something that the Younger wishes to do and that he would still refuse.

            ![](fig:test)

            The test has two parts: the interpreter must want the thing, and the dead person, as interpreted, must say no. Only the executor who gives up the film deal meets both. It does not count against him that he publishes the letters, since the Elder accepts that the dead may permit some things.
          wrong:
            B: Intimacy is the Younger's first credential, and the Elder finds it insufficient. Constant agreement is what makes her suspicious.
            C: He refuses something, but the refusal suits him. The test asks for a refusal that goes against the interpreter's own wish.
            D: Admitting an interest does not show that the novelist's wishes ever overrule it. He still gets what he wants.
          skill: Extract both conditions of the test before comparing the new cases.
          evidence:
            - when you can tell me of something you wish to do that he would still refuse
      - id: cars-orchard-promise-5
        topic: Humanities
        skill: 3
        stem: 'Suppose that the father had been known never to excuse anyone from a commitment, whatever the hardship. This would most weaken:'
        choices:
          A: the Younger's claim that her sister's view makes him harsher than he was.
          B: the Younger's claim that he would have turned away the quarry company.
          C: the Elder's claim that he staked something on his daughter's word.
          D: the Elder's claim that heirs tend to credit the dead with convenient wishes.
        answer: A
        explanation:
          takeaway: New information weakens the claim whose factual premise it contradicts.
          reasoning: |
            The Younger's strongest objection is that holding her to the promise makes her father "more exacting by dying than he ever was in his life." It rests on a statement of fact about him: told of the blight and the schooling, he would have grumbled for a day and let her off.

            ![](fig:map)

            If he never let anyone off, that premise is false. Holding her to her word would treat him as just the creditor that he always was. The general principle that someone should ask what he would have said could still stand, but the answer would no longer favor her.
          wrong:
            B: An unbending father would be all the more likely to refuse the quarry.
            C: A man who took commitments so seriously would have staked at least as much on this one.
            D: The Younger would have invented a lenient father, which illustrates this claim.
          skill: Test the supposition against each claim separately, asking whether it contradicts, supports, or misses it.
          evidence:
            - he would have grumbled for a day and let me off
            - Is he to become more exacting by dying than he ever was in his life?
      - id: cars-orchard-promise-6
        topic: Humanities
        skill: 1
        stem: 'The Elder''s closing remark, "I walk here every evening," conveys that she:'
        choices:
          A: would be sure to find out if the land were quietly sold.
          B: knows the trees to be healthier than her sister says.
          C: has a motive of her own for wanting the land to be kept.
          D: has found a way of her own to keep faith with their father.
        answer: C
        explanation:
          takeaway: A stake in keeping things as they are can bias a judge as much as a stake in changing them.
          reasoning: |
            The Elder has objected to her sister as judge because her sister gets the money. The Younger then proposes the Elder, who gains nothing by a sale. The reply is that she walks in the orchard every evening, followed at once by "No."

            ![](fig:test)

            She is applying her own standard to herself. She would lose a pleasure if the land were sold, so a father who always forbade the sale would be as convenient for her as a permissive one is for her sister. Hence the search for someone who was fond of him and "does not care for apples," that is, who has no interest either way.
          wrong:
            A: A quiet sale came up only as a flaw in the argument of "most people." Here she is explaining why she cannot be the judge.
            B: She never disputes the blight. The remark answers the suggestion that she has nothing at stake.
            D: She does not connect her walks with his memory. She offers them as a reason for disqualifying herself.
          skill: Read an indirect remark as an answer to the question that comes just before it.
          evidence:
            - since you gain nothing by a sale
            - we had better look for someone who was fond of him and does not care for apples
