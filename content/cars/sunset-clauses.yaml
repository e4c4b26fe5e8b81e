format: 1
section: CARS
figures:
  map:
    caption: Sunset clauses have real effects, though seldom the advertised one.
    alt: Argument map. Routine renewal undercuts the textbook account that a law must prove its merits, but fierce bargaining shows that the clauses matter. They ease passage and keep industries dependent. Real review requires an influential opponent and a tolerable lapse.
    dot: |
      digraph { t [label="Textbook: at expiry, a law\nmust prove its merits (¶1)", fillcolor="@grayWash"]; a [label="Renewal is routine, yet the\nclauses are fought over (¶2)", fillcolor="@grayWash"]; b [label="They win doubters'\nvotes; the law then\ntakes root (¶3)", fillcolor="@orangeWash"]; c [label="They keep industry\ncoming back to\nlegislators (¶4)", fillcolor="@orangeWash"]; d [label="Thesis: a deadline favors\nwhoever is organized (¶6)", fillcolor="@blueWash"]; e [label="Real review needs a strong opponent\nand a tolerable lapse (¶5)", fillcolor="@greenWash"];
      t -> a [label=" but", style=dashed]; a -> b [label="why?  "]; a -> c; b -> d; c -> d; d -> e [dir=back, label=" supports"]; }
  burden:
    caption: By the renewal date, the law has created its own supporters.
    alt: Two balances. At the first vote, doubts outweigh an untried proposal. At renewal, staff, contractors and public habit outweigh the same doubts.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <g font-weight="600"><text x="85" y="18">First vote</text><text x="255" y="18">Renewal</text></g>
      <path d="M15 150L155 124M185 124L325 150" stroke="@ink" stroke-width="3"/><path d="M85 138l-12 28h24zM255 138l-12 28h24z" fill="@muted"/>
      <path d="M14 109h56v30H14zM184 92h56v30h-56z" fill="@blueWash" stroke="@blue"/><path d="M96 102h62v20H96zM256 113h78v24h-78zM256 87h78v24h-78zM256 61h78v24h-78z" fill="@orangeWash" stroke="@orange"/>
      <text x="42" y="128">Doubts</text><text x="212" y="111">Doubts</text><text x="127" y="116">Proposal</text><text x="295" y="129">Staff</text><text x="295" y="103">Contractors</text><text x="295" y="77">Public habit</text><text x="85" y="184">Saying no is easy</text><text x="255" y="184">Saying no is costly</text>
      </g>
      </svg>
  conditions:
    caption: A deadline produces real review only where both conditions hold.
    alt: Two overlapping circles, one for an influential party gaining from a lapse and one for a lapse being tolerable. Real review lies in the overlap.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <circle cx="120" cy="100" r="92" fill="@blueWash"/><circle cx="220" cy="100" r="92" fill="@orangeWash"/><path d="M170 22.8A92 92 0 0 1 170 177.2A92 92 0 0 1 170 22.8" fill="@greenWash" stroke="@green" stroke-width="2"/>
      <text x="80" y="80">Someone</text><text x="80" y="96">influential</text><text x="80" y="112">gains from</text><text x="80" y="128">a lapse</text><text x="260" y="88">A lapse</text><text x="260" y="104">would be</text><text x="260" y="120">tolerable</text><g font-weight="600"><text x="170" y="96">Real</text><text x="170" y="112">review</text></g>
      </g>
      </svg>
passages:
  - id: cars-sunset-clauses
    body: |
      Few devices of government are admired by so many factions as the sunset clause, which provides that a law shall expire on a stated date unless the legislature renews it. Those who distrust the state see a way of clearing out dead regulation. Those who would enlarge it see a license to experiment. Both accept the same account of how the thing works: the deadline arrives, the evidence is reviewed, and the law is kept or dropped on its merits.

      Measured against that account, the device is a failure. Most expiring laws are renewed, commonly in bundles, late at night, by members who could not list what the bundle contains. Critics conclude that sunset clauses do nothing. But it would be odd for seasoned politicians to bargain so fiercely over a provision that did nothing, and they do bargain fiercely. The mistake is to look for the effect at the end of the law's life. It is to be found at the beginning.

      Consider the legislator who doubts the wisdom of some new police power. Asked to grant it forever, she would refuse. Asked to grant it for three years, she reflects that she can always vote against it later, and she supplies the majority. Yet the question that returns in three years is not the one she postponed. By then an office has been staffed to exercise the power, and firms have contracted to equip the office. The public has come to regard the arrangement as normal. Formerly she had only to decline an untried proposal; now she must remove a protection, and be blamed for whatever happens next. On paper, the burden of proof still rests with the law's supporters. In practice it has crossed the aisle. A device advertised as a means of having fewer permanent laws may thus leave us with more of them.

      Nor do legislators always regret having to return to a subject. A tax concession granted permanently earns an industry's gratitude once. The same concession granted for two years at a time brings the industry back every other spring, attentive and generous. That such concessions are nearly always renewed does not make the ritual pointless, any more than a landlord's habit of renewing leases makes him willing to hand over the deed. The cost falls on the public purpose that the concession was supposed to serve, since a firm will hesitate to build a thirty-year plant on a two-year promise.

      It does not follow that the device should be abandoned. Now and then a deadline produces just the searching review that the textbooks describe, and these occasions have something in common. Someone with influence stands to gain if the law lapses, and the lapse would be tolerable enough for the threat to be believed. Where expiry would close the airports, everyone knows that it will not be permitted, and no official troubles to prepare a defense. Where expiry would please nobody in particular, no one troubles to prepare an attack. Reformers who hope to improve matters by requiring ever more thorough expert reports have misjudged the shortage. Legislatures are already well supplied with unread reports. Evidence begins to matter when somebody has a use for it.

      A date, in short, cannot deliberate. It can only hand an advantage to whoever is organized when it arrives. The wavering legislator would do well to ask who that is likely to be; and if she cannot name anyone who will then be on the side of her doubts, she should vote as though the word "temporary" did not appear in the bill.
    questions:
      - id: cars-sunset-clauses-1
        topic: Social sciences
        skill: 1
        stem: "If the account of sunset clauses that both factions accept (paragraph 1) were accurate, the arrival of a law's expiry date would mean that:"
        choices:
          A: the law's backers must now show results where promises once sufficed.
          B: the law is now defended by the party that first opposed it.
          C: the law is now questioned by the party that first proposed it.
          D: those who doubt the law are now the ones who must make a case.
        answer: A
        explanation:
          takeaway: Keep the official account of how a device works apart from the author's account of what it really does.
          reasoning: |
            Both factions believe that when the deadline arrives, "the evidence is reviewed, and the law is kept or dropped on its merits." A law is first passed as an untried proposal, on the strength of what it is expected to do. By the expiry date it has a record, and it dies unless its supporters can win another vote on that record.

            ![](fig:map)

            This is the situation that paragraph 3 says exists "on paper," where the burden of proof rests with the law's supporters. The author goes on to argue that staff, contractors, and public habit shift the burden in practice. The question, however, asks what would follow if the textbook account were true.
          wrong:
            B: The account says that evidence decides the law's fate. It does not predict that opponents will become defenders.
            C: A review might change some minds, but the account does not require the proposers to turn against their law.
            D: This is what the author says happens in practice, and is a reason for rejecting the factions' account.
          skill: Note whose view the question names, and answer from within that view.
          evidence:
            - the deadline arrives, the evidence is reviewed, and the law is kept or dropped on its merits
            - On paper, the burden of proof still rests with the law's supporters.
      - id: cars-sunset-clauses-2
        topic: Social sciences
        skill: 2
        stem: "In rejecting the critics' conclusion in paragraph 2, the author assumes that:"
        choices:
          A: laws renewed in bundles are seldom examined on their merits.
          B: experienced legislators can generally tell which provisions matter.
          C: legislators are blamed more for repealing than for refusing.
          D: laws admired by rival factions are likely to be effective.
        answer: B
        explanation:
          takeaway: An argument that infers importance from people's behavior assumes that those people know what they are doing.
          reasoning: |
            The critics reason that because nearly everything is renewed, sunset clauses do nothing. The author accepts their evidence but answers with another fact: seasoned politicians bargain fiercely over these clauses. From this the author concludes that the clauses must have some effect, and goes looking for it.

            ![](fig:map)

            The step works only if politicians' efforts are a fair guide to what matters. If veterans routinely fought over empty provisions, their bargaining would be no evidence of anything and the critics' conclusion would stand. The author signals the assumption with "it would be odd" but never argues for it.
          wrong:
            A: The author believes this, but it is the critics' own evidence, not a ground for rejecting their conclusion.
            C: This belongs to paragraph 3's account of how the clause works. Paragraph 2 infers only that it must do something.
            D: The factions' admiration rests on an account that the author calls a failure. The reply rests on fierce bargaining.
          skill: Find the gap between the stated evidence and the conclusion, then negate each choice to see which one the step needs.
          evidence:
            - it would be odd for seasoned politicians to bargain so fiercely over a provision that did nothing
      - id: cars-sunset-clauses-3
        topic: Social sciences
        skill: 3
        stem: Suppose that the law behind each of the following is renewed without serious review. Which case would best show that the first condition named in paragraph 5 is not enough without the second?
        choices:
          A: A modest tariff on imported sugar, which several large candy makers resent paying
          B: A costly air traffic system, whose failures a powerful faction has denounced
          C: A small grant to county archives, which three expert panels have found wasteful
          D: A licensing fee for street musicians, which a few scattered performers dislike
        answer: B
        explanation:
          takeaway: To show that one condition is insufficient, find a case that meets it, lacks the other, and fails to produce the result.
          reasoning: |
            Paragraph 5 names two conditions for a searching review. First, someone with influence stands to gain if the law lapses. Second, the lapse would be tolerable enough for the threat to be believed. The case required must have an influential opponent and an intolerable lapse.

            ![](fig:conditions)

            The air traffic system has both features. A powerful faction is against it, but letting it expire would close the airports, and everyone knows that this will not be permitted. Officials therefore need not prepare a defense, however loudly they are denounced. Its quiet renewal would show that an enemy with influence achieves little without a believable threat.
          wrong:
            A: This meets both conditions, so renewal without review would count against the author's account.
            C: This meets the second condition and lacks the first. Expert panels are not influential parties who gain from a lapse.
            D: A lapse would be tolerable, and those who would gain have no influence. It is the first condition that is missing.
          skill: Turn the author's generalization into a checklist, and find the case that isolates one item.
          evidence:
            - Someone with influence stands to gain if the law lapses, and the lapse would be tolerable enough for the threat to be believed.
      - id: cars-sunset-clauses-4
        topic: Social sciences
        skill: 2
        stem: 'The comparison to a landlord (paragraph 4) is used to support the idea that:'
        choices:
          A: legislators gain something by keeping a benefit temporary.
          B: a temporary arrangement soon comes to be regarded as normal.
          C: a temporary promise is a poor basis for a lasting investment.
          D: a threat to end an arrangement works only if it is believed.
        answer: A
        explanation:
          takeaway: An analogy supports one particular claim. Map its parts onto that claim and leave other associations aside.
          reasoning: |
            The paragraph faces an objection: if tax concessions are nearly always renewed, why would legislators bother to keep them temporary? The landlord supplies the answer. He may renew a lease every year, yet he would never give the tenant the deed, because being able to say no is what keeps the rent coming.

            ![](fig:map)

            The legislator corresponds to the landlord, the industry to the tenant, and a permanent concession to the deed. So long as refusal remains possible, the industry returns "attentive and generous." A high renewal rate therefore does not show that the deadline is worthless to those who control it.
          wrong:
            B: 'Paragraph 3 says this of a police power. The landlord illustrates the difference that remains: he keeps the deed.'
            C: The next sentence says this of firms, but the landlord illustrates why legislators value the ritual.
            D: That is the lesson of the airports in paragraph 5, about when a review is searching.
          skill: Identify the objection that an analogy answers, then pair each of its parts with a part of the real case.
          evidence:
            - any more than a landlord's habit of renewing leases makes him willing to hand over the deed
      - id: cars-sunset-clauses-5
        topic: Social sciences
        skill: 3
        stem: Which finding would most challenge the author's claim about where the effect of a sunset clause is to be found?
        choices:
          A: Laws with sunset clauses stay in force just as long as laws without them.
          B: Agencies facing an expiry date behave no differently from permanent ones.
          C: Bills win no more votes after a sunset clause is added than before.
          D: Legislators who voted for a law with misgivings seldom oppose its renewal.
        answer: C
        explanation:
          takeaway: To challenge a causal claim, look for evidence that the outcome is the same with and without the supposed cause.
          reasoning: |
            The author says that the effect of a sunset clause lies at the beginning of a law's life. The mechanism is the doubtful legislator, who would reject a permanent power but accepts a temporary one and so "supplies the majority." Once passed, the law gathers supporters and becomes hard to remove.

            ![](fig:burden)

            If adding a clause made undecided legislators no more willing to vote yes, the first step would be missing. The same bills would pass either way, and the clause could not be blamed for leaving us with more permanent laws. The other findings all concern what happens after passage, and agree with the author's account.
          wrong:
            A: The author agrees that the clause does little at the end of a law's life.
            B: The author claims no effect on agencies' conduct. The effect claimed is on the vote that passes the law.
            D: 'This is what paragraph 3 predicts: the question that returns is not the one that was postponed.'
          skill: Pin down the claim being tested. Evidence that the clauses fail as advertised does not harm an author who says so too.
          evidence:
            - It is to be found at the beginning.
            - she reflects that she can always vote against it later, and she supplies the majority
      - id: cars-sunset-clauses-6
        topic: Social sciences
        skill: 3
        stem: 'A legislature proposes that an independent evaluation be published six months before any law expires. The author would most likely predict that the evaluations will:'
        choices:
          A: carry weight mainly where the law's expiry would cause a crisis.
          B: carry weight mainly where a powerful group wants the law ended.
          C: carry weight mainly where the law first passed by a narrow vote.
          D: carry weight mainly where no organized group has a stake in the law.
        answer: B
        explanation:
          takeaway: If an author says that motive is what is lacking, more information will help only where the motive already exists.
          reasoning: |
            The proposal is a version of one that the passage has already considered. Reformers who call for more thorough reports "have misjudged the shortage," because legislatures have plenty of information and few people with a reason to use it. Independence and early publication do not change that.

            ![](fig:conditions)

            The author stops short of saying that evidence never counts. It "begins to matter when somebody has a use for it," which is to say when an influential party would gain from a lapse and can credibly press for one. The evaluations should therefore become weapons in those contests, and be ignored elsewhere.
          wrong:
            A: Where expiry would close the airports, everyone knows that it will not be permitted, and nobody prepares a case.
            C: The wavering legislator who supplied the majority is the very one who finds it hard to vote no later.
            D: This reverses paragraph 5. Where expiry would please nobody in particular, no one prepares an attack.
          skill: Extend the author's view to a new proposal while keeping its qualification intact.
          evidence:
            - Legislatures are already well supplied with unread reports. Evidence begins to matter when somebody has a use for it.
