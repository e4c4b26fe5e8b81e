format: 1
section: CARS
figures:
  map:
    caption: The same unsettled account has opposite effects, depending on whether the debt can change sides.
    alt: Argument map. Needless borrowing and vague accounts show that open debts maintain ties. If both parties can give, they are equals by turns and exact accounts are a loss. If only one can, the result is deference and exact accounts are a release.
    dot: |
      digraph { a [label="Needless loans, vague accounts:\nmore than insurance (¶2)", fillcolor="@grayWash"]; b [label="Open debts keep a\nrelationship going (¶1, ¶3)", fillcolor="@blueWash"]; c [label="Equals by\nturns (¶3)", fillcolor="@greenWash"]; d [label="Endless\ndeference (¶4)", fillcolor="@orangeWash"]; e [label="Exact accounts\nare a loss (¶5)"]; f [label="Exact accounts\nare a release (¶4, ¶5)"];
      a -> b; b -> c [label="both give  "]; b -> d [label=" one gives"]; c -> e; d -> f; }
  balance:
    caption: A debt that keeps crossing zero makes equals. One that only grows makes a dependent.
    alt: Three sketches of a balance over time. Prompt repayment returns to zero and stays there. Overshooting swings above and below zero. One-way giving steps steadily away from zero.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 270">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="180" y="16">Repaid exactly: the tie ends</text><text x="180" y="88">Repaid with excess: roles alternate</text><text x="180" y="178">Never repaid: deference grows</text></g>
      <path d="M40 55H325M40 125H325M40 245H325" stroke="@muted" stroke-dasharray="3 4"/>
      <text x="26" y="59">0</text><text x="26" y="129">0</text><text x="26" y="249">0</text><text x="180" y="264" fill="@muted">Amount owed, over time</text>
      <g fill="none" stroke-width="2.5"><path d="M40 55H60V33H85V55H325" stroke="@blue"/><path d="M40 125H60V105H115V143H170V107H225V145H280V106H325" stroke="@green"/><path d="M40 245H60V232H130V219H200V206H270V193H325" stroke="@orange"/></g>
      </g>
      </svg>
passages:
  - id: cars-small-debts
    body: |
      Newcomers to farming villages often give offense by being honest. Lent a ladder, they return it that afternoon with a bottle of wine of about the right value; handed six eggs, they appear next morning with six eggs. They are then puzzled to find their neighbors growing cool. The neighbors, who have owed one another eggs since before anyone can remember, have understood the message perfectly, though the newcomer did not know he was sending it. A person who squares an account at once is arranging to need no further conversation.

      Economists have a respectable explanation for the web of petty obligation found in such places. Where incomes are uncertain and banks are distant, lending in a good month buys the right to borrow in a bad one. The web is insurance. No doubt it does insure, but the explanation leaves a remainder. Households borrow things they already have. A woman with salt in her cupboard sends a child next door for salt, and does so most reliably after a quarrel. Nor is the vagueness of the accounts what one would expect of an insurer. People who can recall to the penny what a calf fetched at market nine years ago profess not to know who is ahead in the matter of borrowed flour.

      This ignorance is an accomplishment. If both parties knew the balance, either could pay it and be gone. So repayments are made late, in a different commodity, and slightly to excess: plums for eggs, an hour's hoeing for plums. Each return overshoots the mark, so that the creditor becomes the debtor without the account ever resting at zero. What circulates is a standing excuse to knock on the door. And since to ask for something is to place oneself a little below the person asked, the alternation allows two households to be equals in the only way available to them, which is by turns.

      It is tempting to grow sentimental here, and to mourn the arrival of cash as the end of fellowship. But taking turns requires having something to give. The widow with no garden receives plums every autumn and returns nothing, and her account, being unwritten, can be neither disputed nor discharged. She pays in other ways. She laughs at her benefactor's jokes, and takes his side in the dispute over the well. No one has demanded this, and so there is no amount of it that would be enough. We should not be surprised that when a shop opens, with marked prices and a written ledger, the poorest are often its first customers, although it charges them for what they might have had next door for nothing. Observers who put this down to improvidence have counted only one kind of cost.

      The telephone applications that now allow city friends to divide a dinner bill to the cent are commonly accused of making friendship mercenary. The charge is misdrawn, since nobody is making a profit. What the applications do is make it impossible not to know. Between friends of similar means, that may be a real loss; the pleasant fiction that it must be my turn cannot survive a running total. Between a surgeon and her old schoolmate who drives a delivery van, the same total may be what allows them to go on meeting. Before we lament that an account has been closed, we ought to ask whether the debt had ever been in the habit of changing sides.
    questions:
      - id: cars-small-debts-1
        topic: Social sciences
        skill: 1
        stem: 'In calling the villagers'' ignorance "an accomplishment" (paragraph 3), the author suggests that they:'
        choices:
          A: have learned to forgive debts that they know will not be repaid.
          B: take care not to notice which of their neighbors are in need.
          C: have come to trust one another too well to care about repayment.
          D: take care to repay one another in ways that are difficult to add up.
        answer: D
        explanation:
          takeaway: When an author praises something that is normally a lack, look for the effort that produces it and the purpose it serves.
          reasoning: |
            Ignorance is usually something that simply happens to people. Calling it an accomplishment implies that it takes work, and the next sentences say what the work is. Repayments come late, in a different commodity, and slightly to excess, all of which make the balance hard to calculate.

            ![](fig:balance)

            The purpose is stated too. A known balance could be paid off, ending the connection, whereas an uncertain one keeps swinging from one household to the other. The villagers' exact memory for the price of a calf confirms that their vagueness about flour is cultivated and does not come from inability.
          wrong:
            A: The debts of paragraph 3 are repaid, and slightly to excess. What goes unknown is the balance.
            B: The ignorance concerns who is ahead in an exchange, not who is poor.
            C: They care enough to repay, and slightly to excess. What they avoid is an exact reckoning.
          skill: Define a surprising word by the sentences that follow it, where an author usually unpacks it.
          evidence:
            - If both parties knew the balance, either could pay it and be gone.
            - repayments are made late, in a different commodity, and slightly to excess
      - id: cars-small-debts-2
        topic: Social sciences
        skill: 2
        stem: "The example of the borrowed salt bears on the economists' explanation by:"
        choices:
          A: confirming it in a case where it might have seemed to fail.
          B: identifying a kind of borrowing that it does not cover.
          C: showing that it has mistaken an effect for a cause.
          D: showing that it holds only among households of equal means.
        answer: B
        explanation:
          takeaway: An example can show that a theory is incomplete without showing that it is false.
          reasoning: |
            The economists treat neighborly lending as insurance: people lend when they have plenty so that they can borrow when they are short. On that account, borrowing should follow shortage. The woman in the example has salt in her cupboard, and what prompts her to borrow is a quarrel.

            ![](fig:map)

            Her request must therefore be doing something else, namely reopening a relationship. The author is careful about how much this proves. The web does insure, but the explanation "leaves a remainder," and the salt is part of that remainder. It prepares for the claim that debts supply an excuse to knock on the door.
          wrong:
            A: This would rescue the economists' account. The author offers the salt as the "remainder" that it does not explain.
            C: The author does not reverse the economists' reasoning, and agrees that the web insures. The salt is something left over.
            D: Unequal means enter in paragraph 4, with the widow. Nothing is said of the means of the woman's neighbor.
          skill: Decide both the direction and the strength of an example. This one limits a rival view and leaves part of it standing.
          evidence:
            - No doubt it does insure, but the explanation leaves a remainder.
            - does so most reliably after a quarrel
      - id: cars-small-debts-3
        topic: Social sciences
        skill: 1
        stem: 'The "real loss" mentioned in the final paragraph corresponds most closely, in village life, to:'
        choices:
          A: having one's poverty made known to the whole village.
          B: having to return each favor with a slightly larger one.
          C: having no further excuse to call on a neighbor.
          D: having to stay on the right side of a neighbor.
        answer: C
        explanation:
          takeaway: A modern example placed at the end of an essay usually repeats a mechanism that was explained earlier.
          reasoning: |
            The applications make it "impossible not to know" who owes what, and a running total destroys the fiction that it must be someone's turn. To see why that is a loss, go back to the village. There, if both parties knew the balance, "either could pay it and be gone."

            ![](fig:balance)

            What an open account provides is "a standing excuse to knock on the door." The friends' vague sense that one of them owes the next dinner does the same work, giving them a reason to meet again. When the bill is divided to the cent, that reason disappears, as it does for a villager whose account with the next house rests at zero.
          wrong:
            A: The applications reveal the balance between two friends, not anyone's poverty, and the passage never discusses such publicity.
            B: Overshooting is how villagers keep an account open. It corresponds to what the friends had before the loss.
            D: This is the widow's burden, which comes from an account that cannot be closed. An exact total would relieve it.
          skill: Match a phrase in the closing example with its counterpart in the main one.
          evidence:
            - What circulates is a standing excuse to knock on the door.
            - the pleasant fiction that it must be my turn cannot survive a running total
      - id: cars-small-debts-4
        topic: Social sciences
        skill: 3
        stem: 'A prosperous farmer regularly gives firewood to a poor neighbor and wants the two of them to remain close, as equals. The passage suggests that he would do best to:'
        choices:
          A: ask the neighbor now and then for a hand with the work in his barn.
          B: say that the wood is surplus that would otherwise go to rot.
          C: vary the kind and timing of his gifts so that no total can be kept.
          D: assure the neighbor that nothing is expected in return.
        answer: A
        explanation:
          takeaway: On this author's account, an open debt produces equality only if each party is sometimes the one who asks.
          reasoning: |
            Paragraph 3 explains that asking for something puts a person slightly below the one asked, so households can be equal only "by turns." Paragraph 4 shows what happens when the turns stop: the person who only receives ends up paying in deference.

            ![](fig:balance)

            The farmer's gifts now run in one direction, like the plums given to the widow. To keep the tie and remove the inequality, he has to let the debt change sides. Asking for help does that, since it gives the neighbor something to give and makes the farmer the petitioner. The passage's mention of hoeing shows that labor counts as a return.
          wrong:
            B: A tactful story leaves the gifts running one way. Equality needs the debt to change sides.
            C: Vagueness helps only when giving goes both ways. Here it leaves a one-sided debt that cannot be discharged.
            D: Nothing is demanded of the widow either, and that is why no amount of deference is ever enough.
          skill: Apply the mechanism, and check that its conditions hold. Several choices borrow the villagers' methods without the alternation.
          evidence:
            - to ask for something is to place oneself a little below the person asked
            - But taking turns requires having something to give.
      - id: cars-small-debts-5
        topic: Social sciences
        skill: 3
        stem: Suppose that a study followed pairs of friends who began using a bill-splitting application. Which result would best support the author's view?
        choices:
          A: Pairs met less often than before, whether their incomes were alike or far apart.
          B: Pairs with like incomes drifted apart, while pairs with unlike incomes met more often.
          C: Pairs with like incomes met more often, while pairs with unlike incomes drifted apart.
          D: Pairs met more often than before, whether their incomes were alike or far apart.
        answer: B
        explanation:
          takeaway: A claim that an effect depends on circumstances is best supported by results that differ in the predicted direction.
          reasoning: |
            The author does not hold that exact accounting is simply good or simply bad. Its effect depends on whether the debt used to change sides. Friends of similar means can take turns, so a running total removes the pleasant uncertainty that gave them a reason to meet again.

            ![](fig:map)

            Friends of very different means, like the surgeon and the van driver, cannot easily alternate. For them an open account threatens to make one a dependent, and an exact split removes that threat. The view thus predicts harm to the first kind of pair and help to the second, which is the pattern in this result.
          wrong:
            A: A uniform loss fits the sentimental view that the author warns against.
            C: This reverses the prediction. It is equals who benefit from not knowing the balance.
            D: This extends the benefit to everyone and ignores the "real loss" between friends of similar means.
          skill: Turn the author's view into a prediction for each group before reading the results on offer.
          evidence:
            - Between friends of similar means, that may be a real loss
            - the same total may be what allows them to go on meeting
      - id: cars-small-debts-6
        topic: Social sciences
        skill: 2
        stem: |
          Given the author's reasoning, which of the following would leave two parties free of any further obligation to each other?

          I. Returning six eggs the morning after receiving six

          II. Returning a generous basket of plums a month after receiving eggs

          III. Paying the marked price for eggs at a shop
        choices:
          A: I only
          B: III only
          C: I and II only
          D: I and III only
        answer: D
        explanation:
          takeaway: Two acts can work in the same way even though an author presents one as a blunder and the other as a relief.
          reasoning: |
            An obligation ends when the balance is known and paid exactly. Item I is the newcomer's mistake: he squares the account at once and so needs "no further conversation." Item III has the same structure. A marked price can be paid in full, which is why the poorest villagers prefer the shop to a neighbor's charity.

            ![](fig:balance)

            Item II follows the village recipe of repaying late, in a different commodity, and to excess. It does more than cancel the debt. It carries the balance past zero, so that the other household now owes something and the relationship continues.
          wrong:
            A: This misses that the shop does the same thing as the newcomer. The poor value it because payment ends the obligation.
            B: The newcomer's repayment gives offense, but it does so precisely because it closes the account.
            C: A generous return overshoots, making the former creditor a debtor. The shop's price does close the account.
          skill: Connect examples from different paragraphs by their mechanism, setting aside the author's tone toward each.
          evidence:
            - A person who squares an account at once is arranging to need no further conversation.
            - the creditor becomes the debtor without the account ever resting at zero
            - with marked prices and a written ledger
