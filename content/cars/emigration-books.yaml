format: 1
section: CARS
figures:
  map:
    caption: The books share a fact and split over an assumption. A stray detail in one suggests when each is right.
    alt: Argument map. Money from abroad makes households need government less. The economist infers that they demand less, counting only national change. The anthropologist infers that they fear less, from a town chosen for its revival. The reviewer asks whether emigrants expect to return.
    dot: |
      digraph {
        a [label="Shared: households need\nthe government less (¶3)", fillcolor="@grayWash"];
        b [label="Economist: so\nthey demand less", fillcolor="@orangeWash"];
        c [label="Anthropologist: so\nthey fear less", fillcolor="@greenWash"];
        d [label="Counts only the fall\nof governments", fillcolor="@orangeWash"];
        e [label="One town, chosen\nfor its revival", fillcolor="@greenWash"];
        f [label="Reviewer: do they expect\nto come back? (¶4)", fillcolor="@blueWash"];
        a -> b;
        a -> c;
        b -> d;
        c -> e;
        d -> f;
        e -> f [label=" empty houses"];
      }
  return:
    caption: On the reviewer's account all emigrants send money, but only those who will return send pressure too.
    alt: Temporary emigrants send both money and pressure for reform to the homeland. Settled emigrants, who are better off themselves, send money only.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190">
      <g font-size="12" text-anchor="middle">
      <rect x="4" y="10" width="112" height="72" rx="6" fill="@orangeWash"/><text x="60" y="35" font-weight="600">Temporary:</text><text x="60" y="51">insecure, and</text><text x="60" y="66">will return</text>
      <rect x="4" y="108" width="112" height="72" rx="6" fill="@greenWash"/><text x="60" y="133" font-weight="600">Settled:</text><text x="60" y="149">secure, and</text><text x="60" y="164">will stay</text>
      <rect x="256" y="10" width="80" height="170" rx="6" fill="@grayWash"/><text x="296" y="99" font-weight="600">Homeland</text>
      <text x="185" y="26">money</text><path d="M122 33H250" fill="none" stroke="@blue" stroke-width="2"/><path d="M242 28l8 5l-8 5" fill="none" stroke="@blue" stroke-width="2"/>
      <text x="185" y="61">pressure to reform</text><path d="M122 69H250" fill="none" stroke="@orange" stroke-width="2"/><path d="M242 64l8 5l-8 5" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="185" y="137">money</text><path d="M122 144H250" fill="none" stroke="@blue" stroke-width="2"/><path d="M242 139l8 5l-8 5" fill="none" stroke="@blue" stroke-width="2"/>
      </g>
      </svg>
passages:
  - id: cars-emigration-books
    body: |
      What does a badly governed country lose when its people leave? According to the first of the two books under review, nothing that its rulers will miss. The author, an economist, regards emigration as the cheapest form of repression. Those who go are the young, the able, and the exasperated, the very people of whom oppositions are made. Once abroad they send money home, and the money buys privately what the state has failed to supply: a generator, a water tank, a place at a fee-paying school. A family with a generator does not march about the power cuts. The regime thus exports its critics and is paid for them.

      The second book, by an anthropologist who spent six years between a highland town and the foreign suburb where a third of it now lives, reports that the money never travels alone. It comes with telephone calls, in which a daughter mentions that she got a driver's license without bribing anybody. And it frees those who receive it. The local boss used to buy the town's votes with sacks of cement; now that people can afford their own cement, he has lost two elections running.

      The publishers are promoting these books as adversaries, and the authors seem willing to oblige. Yet they agree on the central fact, which is that money from abroad makes a household need the government less. The economist assumes that people who need less will demand less. The anthropologist assumes that they will fear less. Neither notices that an assumption has been made, and each has chosen a method that keeps the other's evidence out of view. He compares ninety countries, and counts as political change only the fall of a national government; a hundred bosses could be turned out without disturbing his tables. She knows one town, to which she was first drawn, she tells us disarmingly, by reports of its remarkable civic revival.

      Read together, they suggest a question that neither asks: do the emigrants expect to come back? Hers do. They work on temporary permits, and have built, along the road into town, a row of tall, empty houses for their retirement. Naturally they pester the mayor about the drains. The economist's most persuasive chapters, by contrast, concern countries whose emigrants leave with their children and are promptly naturalized elsewhere. Such people support their mothers faithfully, but a mother can be supported without reforming a ministry, and in time she can be sent for.

      If this is right, the consequence is uncomfortable for those of us who favor a generous welcome. The country that offers newcomers a secure and permanent home may be doing a favor to the despot they fled, while the country that keeps them perpetually on the point of departure is, through no virtue of its own, supplying him with opponents. I do not conclude that anyone should be kept insecure for the good of a homeland. People are not their birthplace's medicine. But we might give up the agreeable belief that whatever is best for the migrant must also be best for those who stay.

      The economist has written the more rigorous book, and it will be the more cited. He writes as though being charged by the adjective, and I found no error in him. The anthropologist is repetitive, partial, and too fond of her hosts. Nevertheless hers is the one I would keep, for she records so much more than her thesis requires that a reader can find in her pages the means of correcting it. The empty houses are mentioned only because she admired the balconies.
    questions:
      - id: cars-emigration-books-1
        topic: Social sciences
        skill: 1
        stem: 'According to the reviewer, both authors accept that money sent home by emigrants:'
        choices:
          A: reduces families' willingness to protest.
          B: carries foreign expectations along with it.
          C: matters more in local than in national politics.
          D: reduces families' reliance on those in power.
        answer: D
        explanation:
          takeaway: Opposed conclusions can begin from the same fact and differ only in what they assume follows from it.
          reasoning: |
            The economist's family buys a generator and stops caring about power cuts. The anthropologist's townspeople buy their own cement and stop selling their votes. In paragraph 3 the reviewer points out that these are the same event: money from abroad "makes a household need the government less."

            ![](fig:map)

            The authors part company only at the next step. He assumes that people who need less will demand less, so the regime is safer. She assumes that they will fear less, so the boss is in danger. The question asks for the common starting point and not for either inference.
          wrong:
            A: Only the economist holds this. It is what he assumes will follow from the shared fact.
            B: Only the anthropologist reports that the money never travels alone.
            C: A reader might reconcile the books in this way, but neither author is said to accept it.
          skill: Separate the premise that two positions share from the conclusions that divide them.
          evidence:
            - they agree on the central fact, which is that money from abroad makes a household need the government less
      - id: cars-emigration-books-2
        topic: Social sciences
        skill: 2
        stem: 'The reviewer mentions what first drew the anthropologist to the town in order to suggest that:'
        choices:
          A: her case was selected in a way that favored her conclusion.
          B: her affection for her hosts colored what she wrote of them.
          C: her measure of political change was too narrow to be useful.
          D: her town had begun to reform before anyone had emigrated.
        answer: A
        explanation:
          takeaway: A case chosen because it shows an outcome cannot reveal how often that outcome occurs.
          reasoning: |
            The reviewer says that each author "has chosen a method that keeps the other's evidence out of view," and then gives one illustration for each. The economist's tables cannot register local change. The anthropologist studied a single town, and went there because she had heard of its civic revival.

            ![](fig:map)

            A town picked for that reason was bound to show emigration alongside lively politics. Towns where the money produced only generators and silence would never have attracted her. Her observations may be entirely accurate and still give no indication of whether the town is typical.
          wrong:
            B: The last paragraph calls her too fond of them, but this detail concerns a choice made before she knew them.
            C: That is the criticism of the economist, who counts only the fall of national governments.
            D: The revival preceded her arrival. Nothing suggests that it preceded the emigration.
          skill: Connect a detail with the general criticism that it is introduced to illustrate.
          evidence:
            - each has chosen a method that keeps the other's evidence out of view
            - by reports of its remarkable civic revival
      - id: cars-emigration-books-3
        topic: Social sciences
        skill: 3
        stem: "Suppose that the highland town's emigrants are granted citizenship abroad and decide to settle there. The reviewer would most likely predict that over the next few years they will:"
        choices:
          A: keep supporting their relatives and press the mayor more.
          B: stop supporting their relatives and press the mayor less.
          C: keep supporting their relatives and press the mayor less.
          D: stop supporting their relatives and press the mayor more.
        answer: C
        explanation:
          takeaway: If a behavior is explained by an expectation, removing the expectation should end that behavior and leave others intact.
          reasoning: |
            The reviewer reconciles the books by asking whether emigrants expect to come back. The town's emigrants hold temporary permits and have built houses for their retirement, so the local drains are their own future drains. That is why they pester the mayor.

            ![](fig:return)

            Once settled abroad, they would resemble the emigrants in the economist's best chapters. Those people "support their mothers faithfully," but have no personal need for better government at home. Family loyalty keeps the money flowing, while the motive for political pressure disappears. The prediction therefore has two parts, and only one behavior changes.
          wrong:
            A: Security might seem to embolden them, but the reviewer traces their pressure to the expectation of returning.
            B: Naturalized emigrants are said to support their mothers faithfully.
            D: This reverses both parts of the reviewer's description of permanent emigrants.
          skill: Move a group from one of the author's categories to the other and read off what changes.
          evidence:
            - Such people support their mothers faithfully, but a mother can be supported without reforming a ministry
      - id: cars-emigration-books-4
        topic: Social sciences
        skill: 3
        stem: Which finding would best support the reviewer's criticism of the economist's method?
        choices:
          A: Emigrants who win permanent residence by lottery send home as much money as those who lose.
          B: Emigrants on temporary permits report far more anxiety than those who have been naturalized.
          C: Emigrants who win permanent residence by lottery lobby their hometowns as much as those who lose.
          D: Emigrants on temporary permits more often unseat local officials than national governments.
        answer: D
        explanation:
          takeaway: A measure is shown to be too narrow when the effect being sought occurs mostly where the measure does not look.
          reasoning: |
            The reviewer says that each author has chosen a method that hides the other's evidence. The economist compares ninety countries and counts as political change only the fall of a national government, so that "a hundred bosses could be turned out without disturbing his tables."

            ![](fig:map)

            That is a serious fault only if emigrants really do bring about change below the national level. A finding that they unseat local officials more often than governments shows that they do, and that most of their successes would escape his count. His tables could then be free of error and still understate what emigration does to those in power.
          wrong:
            A: Both authors accept that money is sent home. The amount does not show whether his measure of political change misses anything.
            B: This bears on the cost of insecurity to migrants, which is no part of the complaint about his tables.
            C: This would weaken the reviewer's own idea about expecting to return. It compares two groups' efforts, and shows no change that his tables miss.
          skill: Locate the particular criticism, and ask what would have to be true for it to matter.
          evidence:
            - counts as political change only the fall of a national government
            - a hundred bosses could be turned out without disturbing his tables
      - id: cars-emigration-books-5
        topic: Social sciences
        skill: 2
        stem: 'The statement "People are not their birthplace''s medicine" (paragraph 5) functions in the argument to:'
        choices:
          A: cast doubt on whether emigrants can do much to reform a homeland.
          B: reject a policy that the reviewer's analysis might seem to recommend.
          C: deny that the interests of migrants and of those who stay can conflict.
          D: excuse the emigrants who send for their parents instead of returning.
        answer: B
        explanation:
          takeaway: Showing that a policy would have a good effect does not commit a writer to endorsing the policy.
          reasoning: |
            The reviewer's hypothesis implies that countries which keep migrants insecure supply despots with opponents. A reader might conclude that receiving countries ought to withhold permanent status in order to promote reform abroad. The reviewer says at once, "I do not conclude" this.

            ![](fig:return)

            The remark about medicine gives the reason: people should not be used as a treatment for the place where they happened to be born. It is a moral limit, and leaves the factual claim standing. The reviewer continues to favor a generous welcome, while admitting that it may have a cost for those who remain behind.
          wrong:
            A: The reviewer has just argued that some emigrants do. The statement concerns how they may be treated, not what they can achieve.
            C: The next sentence asks us to give up the belief that those interests always coincide.
            D: No charge against those emigrants is under discussion. The paragraph concerns what receiving countries should do.
          skill: Distinguish a claim about what ought to be done from a claim about what causes what.
          evidence:
            - I do not conclude that anyone should be kept insecure for the good of a homeland.
      - id: cars-emigration-books-6
        topic: Social sciences
        skill: 3
        stem: Given the reason for preferring one book in the final paragraph, the reviewer would most likely value which of the following most highly?
        choices:
          A: A statistical study in which even a hostile reader can find no mistake
          B: A memoir whose author wins the trust of her hosts by openly taking their side
          C: An excavation report that lists even the finds that its author could not use
          D: A travel book that finds even in the smallest details a proof of its thesis
        answer: C
        explanation:
          takeaway: A record that exceeds its author's purpose lets later readers reach conclusions that the author did not.
          reasoning: |
            The reviewer grants that the economist's book is more rigorous and that the anthropologist's has real faults. Hers is preferred for one reason: she "records so much more than her thesis requires" that a reader can use her material to correct her.

            ![](fig:map)

            The empty houses are the example. She mentioned them only for their balconies, yet they gave the reviewer the clue that her emigrants plan to return. An excavation report that lists finds irrelevant to its author's argument has the same virtue, since it preserves evidence whose importance someone else may be the first to see.
          wrong:
            A: This has the economist's rigor, which the reviewer respects but does not prefer.
            B: Partiality is listed among the anthropologist's faults. The book is kept in spite of it.
            D: The empty houses matter because they were not recorded to serve the thesis. Here every detail is made to serve it.
          skill: Isolate the stated ground of a preference from the other traits of the thing preferred.
          evidence:
            - she records so much more than her thesis requires that a reader can find in her pages the means of correcting it
