format: 1
section: CARS
figures:
  map:
    caption: No design separates the three effects unaided, yet cohort claims can be made responsibly and matter greatly.
    alt: Argument map. One survey confuses age with cohort. Following one group with an unchanged question confuses age with period. So assumptions must be open, and a cohort claim must name an event instead of an arbitrary date. Where cohort rules, opinion changes by replacement.
    dot: |
      digraph {
        a [label="One survey: age\nor cohort? (¶2)", fillcolor="@orangeWash"];
        b [label="Same question, later:\nage or period? (¶3–4)", fillcolor="@orangeWash"];
        c [label="Assumptions are needed;\nstate them openly (¶4)", fillcolor="@blueWash"];
        d [label="No arbitrary dates: name the\nevent and the age exposed (¶5)", fillcolor="@greenWash"];
        e [label="Society can change by\nreplacement alone (¶6)", fillcolor="@grayWash"];
        a -> c;
        b -> c;
        c -> d [label=" for a cohort claim"];
        d -> e [label=" if it holds"];
      }
  patterns:
    caption: Following two birth groups through time shows how the three pure effects differ.
    alt: 'Three graphs of attitude against year. Age: each group climbs the same slope, the later one starting later. Cohort: two flat lines at different levels. Period: both groups jump at the same date.'
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200">
      <g font-size="12" text-anchor="middle">
      <text x="68" y="16" font-weight="600">Age</text><path d="M20 26V116H116" fill="none" stroke="@muted" stroke-width="1"/><text x="68" y="131" fill="@muted">year</text><path d="M26 106L82 38" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M56 106L112 38" fill="none" stroke="@orange" stroke-width="2.5" stroke-dasharray="5 4"/><text x="68" y="150">each in turn</text>
      <text x="178" y="16" font-weight="600">Cohort</text><path d="M130 26V116H226" fill="none" stroke="@muted" stroke-width="1"/><text x="178" y="131" fill="@muted">year</text><path d="M136 50H222" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M160 94H222" fill="none" stroke="@orange" stroke-width="2.5" stroke-dasharray="5 4"/><text x="178" y="150">fixed for life</text>
      <text x="288" y="16" font-weight="600">Period</text><path d="M240 26V116H336" fill="none" stroke="@muted" stroke-width="1"/><text x="288" y="131" fill="@muted">year</text><path d="M246 94H286V46H332" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M258 100H286V52H332" fill="none" stroke="@orange" stroke-width="2.5" stroke-dasharray="5 4"/><text x="288" y="150">all at once</text>
      <text transform="translate(12 72) rotate(-90)" fill="@muted">attitude</text>
      <path d="M50 181h26" fill="none" stroke="@blue" stroke-width="2.5"/><text x="82" y="185" text-anchor="start">born earlier</text><path d="M190 181h26" fill="none" stroke="@orange" stroke-width="2.5" stroke-dasharray="5 4"/><text x="222" y="185" text-anchor="start">born later</text>
      </g>
      </svg>
passages:
  - id: cars-generations
    body: |
      Let's start with a headline. You've all seen it: the young don't trust their neighbors. And there's a survey, and it's a perfectly good survey, and the twenty-year-olds do come out far warier than the sixty-year-olds. So we have a suspicious generation, and somebody gets a book contract. What I want to do this morning is make you unable to read that headline ever again.

      Because there are three things that could be going on when attitudes vary with time. Maybe people are wary at twenty and mellow as they acquire a mortgage and a hedge. Call that age. Maybe something marked these particular people while they were impressionable, and they'll carry it to the grave. Call that cohort; it's the only one of the three that deserves the word "generation." Or maybe something happens that shifts everybody at once, old and young together. That's period. Now, period can't explain a gap within a single survey, since everyone's answering in the same year. But the other two? Your sixty-year-olds are older, and they were also born earlier. You can interview a million of them and you won't find one who isn't.

      Fine, you say, ask the sixty-year-olds what they were like at twenty. I'm afraid they'll tell you. People rebuild their former opinions out of their present ones, and then they're sincerely shocked at the young. No, you need somebody to have asked them at the time. That's why the most valuable thing in my field is a dull question that nobody has been allowed to improve for fifty years.

      And even then you're not home. Suppose I follow one batch of people and they grow more trusting. Did they mature, or did the times get gentler? They got older and it got later, at exactly the same rate. Add more batches and you can rule out some simple stories, but there will always be more than one mixture of the three that fits. There's software that claims to do the unmixing, and it will give you an answer to three decimal places, because somewhere inside it has made an assumption on your behalf. I don't mind assumptions. I make them for a living. I want them out where somebody who knows some history can object.

      Now, some of my colleagues go on to say that generations are astrology, and as far as the brand names go, I agree. Nothing happens at midnight on New Year's Eve to make one baby an idealist and the next a cynic. But don't throw out cohorts along with the labels. People who go looking for a first job in a slump can still be earning less, a decade on, than those who started just before it. Everybody lived through that slump, you see, but only some were standing in the doorway when it hit. That's what a serious claim looks like. It names the event, says why one age was exposed, and lets the boundaries fall where they fall.

      Why should you care? Suppose you run an orchestra, and your audience is gray. If that's age, relax: the world is making new sixty-year-olds every day. If it's cohort, you are looking at the last audience you'll ever have. Same hall, same gray heads. And notice the stranger implication. Where cohort rules, a whole society can change its mind without a single person in it doing so. The campaigners will think they've persuaded people, and they'll write memoirs about how it was done. Perhaps they did reach the children. But a good deal of the work was done by the undertaker.
    questions:
      - id: cars-generations-1
        topic: Social sciences
        skill: 3
        stem: "Surveys repeated over fifty years find that in every decade, people near thirty report more worry about money than people near seventy, and that the level at each age has hardly changed. The simplest explanation, in the lecturer's terms, is:"
        choices:
          A: an age effect alone.
          B: a cohort effect alone.
          C: a period effect alone.
          D: a cohort effect together with a period effect.
        answer: A
        explanation:
          takeaway: If successive groups show the same attitude at the same stage of life and then lose it, the simplest explanation is age.
          reasoning: |
            Over fifty years, the people who were thirty in the first survey have become seventy in a later one. Since the level at each age has stayed the same, they must have worried a good deal when young and less when old, just as those after them did.

            ![](fig:patterns)

            They did not carry their early attitude with them, as a cohort effect requires. Nor did the whole population shift together, as in a period effect. The worry belongs to a stage of life through which each group passes. The lecturer says that more complicated mixtures can always fit, which is why the question asks for the simplest.
          wrong:
            B: Worried thirty-year-olds would then become worried seventy-year-olds, and the level at seventy would change.
            C: A period effect moves everyone together over time, and cannot produce a gap within one survey.
            D: Some such mixture could be made to fit, as the lecturer warns, but it would need two trends that happen to cancel. It is not the simplest.
          skill: Follow one group through the data and compare its path with each of the three definitions.
          evidence:
            - Maybe people are wary at twenty and mellow as they acquire a mortgage and a hedge. Call that age.
      - id: cars-generations-2
        topic: Social sciences
        skill: 2
        stem: 'The remark "You can interview a million of them" (paragraph 2) is meant to show that a single survey, however large, cannot distinguish:'
        choices:
          A: an age effect from a period effect.
          B: a cohort effect from a period effect.
          C: a period effect from a fault of memory.
          D: an age effect from a cohort effect.
        answer: D
        explanation:
          takeaway: When two possible causes always occur together in the data, more data of the same kind cannot tell them apart.
          reasoning: |
            The lecturer first sets period aside, because everyone in a single survey answers in the same year. That leaves "the other two," age and cohort. The sixty-year-olds might be more trusting because they have lived longer, or because they grew up at a different time.

            ![](fig:patterns)

            To separate these, one would need people who are older without having been born earlier, and in a single year there are none. The million interviews dramatize the point that the trouble lies in the design. The survey is "perfectly good," and enlarging it would only measure the same ambiguous gap more precisely.
          wrong:
            A: That confusion arises in paragraph 4, from following one group over time. Within one survey the period is the same for all.
            B: Period has just been ruled out as the cause of a gap within one survey.
            C: Memory is the subject of paragraph 3. The survey in question asks only about present attitudes.
          skill: Work out which two explanations are still in play at this point in the argument.
          evidence:
            - Your sixty-year-olds are older, and they were also born earlier.
      - id: cars-generations-3
        topic: Social sciences
        skill: 2
        stem: 'As the lecturer defines the terms, those who conclude from the survey that "we have a suspicious generation" (paragraph 1) are assuming that:'
        choices:
          A: people answer dull questions more honestly than lively ones.
          B: opinions formed in youth generally last for the rest of a life.
          C: the earliest surveys were more carefully written than later ones.
          D: a change of wording could be mistaken for a change of opinion.
        answer: B
        explanation:
          takeaway: An inference that picks one of several possible explanations assumes whatever sets that explanation apart.
          reasoning: |
            The survey shows only that twenty-year-olds are now warier than sixty-year-olds. The lecturer calls it "perfectly good," so the trouble lies in the step from that result to talk of a generation. Paragraph 2 reserves the word for a cohort effect, in which people are marked while impressionable and "carry it to the grave."

            ![](fig:patterns)

            To announce a suspicious generation is thus to suppose that the young will keep their wariness, and that their elders have kept an early trust. Try denying it. If people commonly outgrow their youthful attitudes, the same gap could appear because everyone mellows with age, and the survey would reveal nothing special about those who are young today.
          wrong:
            A: The lecturer prizes a dull question for having stayed the same. The headline makes no comparison between kinds of question.
            C: The headline makes no use of earlier surveys, which is part of what is wrong with it.
            D: This is the lecturer's own assumption about comparing surveys over time. The headline rests on a single survey.
          skill: Negate each candidate assumption and see whether the conclusion still follows.
          evidence:
            - they'll carry it to the grave
            - Maybe people are wary at twenty and mellow
      - id: cars-generations-4
        topic: Social sciences
        skill: 1
        stem: 'The lecturer accepts the comparison with "astrology" insofar as the thinking under attack:'
        choices:
          A: divides people into generations at arbitrary dates.
          B: relies on assumptions where it should rely on data.
          C: keeps a debatable choice out of the sight of its user.
          D: needs more years of surveys than anyone has gathered.
        answer: A
        explanation:
          takeaway: A partial agreement covers only the part that the speaker goes on to specify.
          reasoning: |
            Some colleagues say that generations are astrology, and the lecturer agrees "as far as the brand names go." The next sentence gives the reason. Nothing happens at midnight on New Year's Eve to make one baby an idealist and the next a cynic. Like star signs, the popular labels assign a character according to which side of a line a birthday falls on.

            ![](fig:map)

            The agreement stops there. The lecturer warns against throwing out cohorts with the labels, since an event really can mark people who meet it at a particular age. In a serious claim the event sets the boundaries. The fault of the brand names is that their boundaries answer to no such event.
          wrong:
            B: The lecturer does not mind assumptions, and says that the data alone can never settle the matter.
            C: That is the complaint about the software in paragraph 4. The boundaries of the brand names are in plain view.
            D: Long-running surveys are prized in paragraph 3, but no number of them would make midnight a real dividing line.
          skill: Use the example that follows a concession to fix how far the concession goes.
          evidence:
            - as far as the brand names go, I agree
            - to make one baby an idealist and the next a cynic
      - id: cars-generations-5
        topic: Social sciences
        skill: 3
        stem: Which of the following describes an effect of the kind that would allow the orchestra's manager in the final paragraph to "relax"?
        choices:
          A: Those who lived through a currency collapse, at whatever age, became more cautious savers.
          B: Those who have just left their parents' homes change jobs more often than those long settled.
          C: Those born in the first twenty years of a century are more idealistic than those born later.
          D: Those who were learning to read when a war shut the schools still read less than others.
        answer: B
        explanation:
          takeaway: A trait that belongs to a stage of life is renewed as each new group reaches that stage.
          reasoning: |
            The manager can relax if the gray audience reflects age, because "the world is making new sixty-year-olds every day." A taste for concerts would then be something that people acquire at a certain point in life, whenever they were born. The task is to find another trait that comes and goes with a stage of life.

            ![](fig:patterns)

            Frequent job changes among those who have just left home fit. Each group passes through that stage and later settles down, and another takes its place. No historical event or birth date is involved, so the supply of restless beginners, like the supply of concertgoers, would never run out.
          wrong:
            A: An event that shifts people of every age at once is a period effect.
            C: This ties a trait to dates of birth, so it would vanish with the people who have it.
            D: This is a cohort effect, a lasting mark on one group. It is the kind that would leave the manager with a last audience.
          skill: Translate the example into the lecturer's terms, then classify each new case in the same terms.
          evidence:
            - the world is making new sixty-year-olds every day
            - Maybe people are wary at twenty and mellow as they acquire a mortgage and a hedge.
      - id: cars-generations-6
        topic: Social sciences
        skill: 1
        stem: 'The statement that much of the work "was done by the undertaker" means that public opinion changed because:'
        choices:
          A: people who held the old view were replaced by younger ones.
          B: people softened their views as they neared the end of life.
          C: people of all ages were moved by a shared experience of loss.
          D: people felt free to speak once their elders were gone.
        answer: A
        explanation:
          takeaway: A population's average opinion can shift through turnover even if no individual's opinion shifts.
          reasoning: |
            The lecturer has just said that where cohort rules, a society can change its mind "without a single person in it doing so." If each cohort keeps its early views for life, then the overall balance moves only as older cohorts die and younger ones reach adulthood.

            ![](fig:map)

            The undertaker is a figure for that turnover. Campaigners see the polls moving and believe that they have converted their opponents, when the opponents have merely become fewer. The lecturer allows that the campaign may have shaped the young, who were still impressionable, but that too requires no adult to have been persuaded.
          wrong:
            B: That would be an age effect, and would involve individuals changing their minds.
            C: That would be a period effect. The undertaker stands for ordinary mortality, not a public tragedy.
            D: The lecturer describes no concealed opinions. The younger cohorts simply hold different ones.
          skill: Restate a closing figure of speech in terms of the concept that it illustrates.
          evidence:
            - a whole society can change its mind without a single person in it doing so
