format: 1
section: PsychSoc

figures:
  operant-grid:
    caption: Removing discomfort strengthens smoking. Removing something valued weakens it, which is negative punishment (highlighted).
    alt: A two-by-two grid of positive and negative reinforcement and punishment. Negative punishment, in which a stimulus is removed and behavior decreases, is highlighted.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 190" font-size="12" text-anchor="middle">
      <text x="136" y="18">Behavior increases</text><text x="270" y="18">Behavior decreases</text><text x="35" y="62">Stimulus</text><text x="35" y="77">added</text><text x="35" y="142">Stimulus</text><text x="35" y="157">removed</text>
      <path d="M71 28h130v76H71zM205 28h130v76H205zM71 108h130v76H71z" fill="@grayWash"/><path d="M205 108h130v76H205z" fill="@greenWash" stroke="@green"/>
      <g font-weight="600"><text x="136" y="51">Positive</text><text x="136" y="66">reinforcement</text><text x="270" y="51">Positive</text><text x="270" y="66">punishment</text><text x="136" y="131">Negative</text><text x="136" y="146">reinforcement</text><text x="270" y="131">Negative</text><text x="270" y="146">punishment</text></g>
      <text x="136" y="89">voucher earned</text><text x="270" y="89">scolding given</text><text x="136" y="169">irritability ends</text><text x="270" y="169">voucher lost</text></svg>
  schedules:
    caption: Continuous reinforcement makes the end of rewards obvious. After a variable-ratio schedule, the same dry spell looks like ordinary bad luck.
    alt: Two rows of responses. Every response is rewarded in the continuous row and an unpredictable few in the variable-ratio row. After a dashed line, neither row is rewarded.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 180" font-size="12">
      <text x="10" y="38" font-weight="600">Continuous</text><text x="10" y="98" font-weight="600">Variable ratio</text>
      <path d="M10 58H330M10 118H330" stroke="@grid" stroke-width="20" stroke-dasharray="14 6"/><path d="M10 58H246" stroke="@green" stroke-width="20" stroke-dasharray="14 6"/><path d="M50 118h14M190 118h14M230 118h14" stroke="@green" stroke-width="20"/>
      <path d="M247 24V140" stroke="@red" stroke-width="2" stroke-dasharray="4 3"/><text x="247" y="16" text-anchor="middle" fill="@red">Rewards stop</text>
      <path d="M10 155h14v14H10z" fill="@green"/><text x="30" y="167">Rewarded response</text><path d="M170 155h14v14h-14z" fill="@grid"/><text x="190" y="167">Unrewarded response</text></svg>
  conditioning:
    caption: A neutral cue that reliably comes before a drug acquires a response of its own.
    alt: Smoke in the mouth, the unconditioned stimulus, causes reflex salivation. The pack, repeatedly followed by smoke, becomes a conditioned stimulus that causes learned salivation.
    dot: |
      digraph { c [label="Sight of the pack\n(conditioned\nstimulus)", fillcolor="@orangeWash"]; u [label="Smoke in mouth\n(unconditioned\nstimulus)", fillcolor="@blueWash"]; r [label="Salivation\n(conditioned\nresponse)", fillcolor="@orangeWash"]; v [label="Salivation\n(unconditioned\nresponse)", fillcolor="@blueWash"]; {rank=same; c -> u [label="predicts", style=dashed]} c -> r [label="  learned"]; u -> v [label="  reflex"]; }
  recovery-curve:
    caption: A conditioned response fades when the cue is presented alone, then partly returns after a rest with no new pairings.
    alt: A response curve falls during extinction. After a rest interval it restarts at an intermediate height, labeled spontaneous recovery, and falls again.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="12" text-anchor="middle">
      <path d="M190 20h45v140h-45z" fill="@grayWash"/><path d="M28 15V160H334" fill="none" stroke="@muted"/><path d="M108 20V160" stroke="@grid"/><text transform="translate(16 88) rotate(-90)">Conditioned response</text>
      <path d="M30 157Q50 36 108 34Q125 145 190 150" fill="none" stroke="@blue" stroke-width="2.5"/><path d="M236 92Q255 150 325 154" fill="none" stroke="@orange" stroke-width="2.5"/><circle cx="236" cy="92" r="4" fill="@orange"/>
      <text x="68" y="178">Acquisition</text><text x="149" y="178">Extinction</text><text x="212" y="178">Rest</text><text x="285" y="178">Cue alone</text><text x="286" y="72" fill="@orange">Spontaneous</text><text x="286" y="87" fill="@orange">recovery</text></svg>
  dissonance-routes:
    caption: An attitude shifts to match a behavior when nothing else explains why one behaved that way.
    alt: Arguing against one’s own view with a large payment gives an external justification and little change. With a small payment, dissonance remains and the attitude shifts.
    dot: |
      digraph { a [label="I freely argued for\nsomething I doubt"]; b [label="“I did it for\nthe money”", fillcolor="@orangeWash"]; c [label="No good excuse:\ndissonance"]; d [label="Attitude stays", fillcolor="@greenWash"]; e [label="Attitude moves\ntoward the message"]; a -> b [label=" large payment   "]; a -> c [label="  small payment"]; b -> d; c -> e; }

passages:
  - id: ps-smoking-incentives
    body: |
      Several kinds of learning maintain cigarette smoking. New smokers typically report smoking for pleasure, whereas long-term smokers more often say that they light a cigarette to end the irritability and restlessness that build up after a few hours without one. Objects that regularly accompany smoking can also come to trigger bodily responses. For example, smoke in the mouth reflexively increases salivation, and many smokers begin to salivate on seeing their usual pack.

      In Study 1, 180 smokers who wished to quit gave a breath sample each day for eight weeks. They were randomly assigned to three groups. Group 1 received a \$5 voucher for every smoke-free sample. Group 2 received a \$20 voucher after an unpredictable number of smoke-free samples, averaging four. Group 3 received vouchers of similar total value regardless of their results. After week 8, vouchers were discontinued without announcement, but daily testing continued (Table 1).

      | Group | Week 1 | Week 8 | Week 12 |
      | --- | --: | --: | --: |
      | 1 | 58% | 62% | 24% |
      | 2 | 41% | 60% | 47% |
      | 3 | 18% | 17% | 16% |

      **Table 1** Percentage of samples that were smoke-free

      In Study 2, participants who had stopped smoking attended six sessions in which they looked at and handled their usual pack without smoking. Salivation in response to the pack declined to nearly zero by the sixth session. Three weeks later, the participants, who had remained abstinent and had not seen the pack in the meantime, were tested in the same room. The pack again elicited salivation, at about half of its original level.

      In Study 3, smokers who believed that the dangers of smoking were exaggerated were asked to record a video warning teenagers about those dangers. They were reminded that they could refuse, but all agreed. Half were promised \$2 and half were promised \$100. Their private beliefs were measured one week later.
    questions:
      - id: ps-smoking-incentives-1
        topic: 7C
        skill: 1
        stem: A long-term smoker joins a program that gives her a stock of vouchers at the outset and takes one back whenever a breath sample shows that she has smoked. After several such occasions, she lights up less often. Her smoking has been changed by which process?
        choices: { A: Negative punishment, B: Positive punishment, C: Negative reinforcement, D: Positive reinforcement }
        answer: A
        explanation:
          takeaway: In **negative punishment**, a behavior becomes less frequent because it is followed by the loss of something valued.
          reasoning: |
            Two questions classify an operant consequence. If the behavior becomes more frequent, it has been reinforced, and if it becomes less frequent, it has been punished. The consequence is positive if a stimulus is added and negative if one is removed.

            ![](fig:operant-grid)

            Here the behavior is smoking, and it declines, so the process is punishment. The consequence is the removal of a voucher that she already held, so the punishment is negative. It works against the negative reinforcement described in the passage, in which smoking removes irritability and therefore increases. Both involve a removal, but of opposite kinds of stimulus.
          wrong:
            B: Positive punishment adds something unpleasant, such as a reprimand. This program takes something away.
            C: Negative reinforcement increases a behavior by removing something unpleasant. It explains why she smoked, not why she now smokes less.
            D: Nothing is delivered after the behavior. She received the vouchers at the outset, regardless of what she did.
          skill: Name the behavior first, then ask which way it changed and whether something was added or removed.
          evidence:
            - they light a cigarette to end the irritability and restlessness
      - id: ps-smoking-incentives-2
        topic: 7C
        skill: 4
        stem: Which of the following best describes Group 2’s reinforcement schedule and its effects relative to Group 1’s?
        choices:
          A: A variable-interval schedule that produced faster acquisition and faster extinction
          B: A variable-interval schedule that produced slower acquisition and slower extinction
          C: A variable-ratio schedule that produced faster acquisition and faster extinction
          D: A variable-ratio schedule that produced slower acquisition and slower extinction
        answer: D
        explanation:
          takeaway: Continuous reinforcement establishes a behavior fastest, but a **variable-ratio** schedule makes it more resistant to extinction.
          reasoning: |
            Group 1 was rewarded for every smoke-free sample, which is continuous reinforcement. Group 2 was rewarded after an unpredictable number of such samples. A schedule that counts responses is a ratio schedule, so Group 2’s was variable-ratio.

            Acquisition shows in week 1, when Group 2 lagged behind Group 1 (41% against 58%) before catching up by week 8. Extinction shows after the vouchers stopped. Group 1 fell by 62 − 24 = 38 points, while Group 2 fell by only 60 − 47 = 13 points.

            ![](fig:schedules)

            People who are used to unrewarded stretches have difficulty telling that rewards have ended, so they persist for longer.
          wrong:
            A: This mistakes a count of responses for a time interval, and also swaps the two groups’ results.
            B: The trends are right, but the reward depended on the number of smoke-free samples, not on time elapsed.
            C: The schedule is right, but the quick start and steep drop belong to Group 1.
          skill: Decide which columns reflect acquisition and which reflect extinction before comparing the groups.
          evidence: [ Table 1, 'after an unpredictable number of smoke-free samples, averaging four' ]
      - id: ps-smoking-incentives-3
        topic: 7C
        skill: 1
        stem: For a smoker who salivates on seeing a cigarette pack, the pack and smoke in the mouth serve, respectively, as which of the following?
        choices:
          A: A conditioned stimulus and an unconditioned stimulus
          B: An unconditioned stimulus and a conditioned stimulus
          C: A discriminative stimulus and a primary reinforcer
          D: A secondary reinforcer and a primary reinforcer
        answer: A
        explanation:
          takeaway: An **unconditioned stimulus** elicits a response without learning. A **conditioned stimulus** does so only after it has come to predict the unconditioned one.
          reasoning: |
            Classical conditioning begins with a reflex. Smoke in the mouth increases salivation even in someone who has never smoked, so smoke is the unconditioned stimulus and the salivation it causes is the unconditioned response.

            ![](fig:conditioning)

            A cardboard pack has no such effect at first. For a smoker, however, the sight of it has come just before smoke thousands of times. It has become a reliable signal and now elicits salivation by itself, which makes it a conditioned stimulus. A useful test is to imagine a person with no relevant experience: whichever stimulus would still work on that person is the unconditioned one.
          wrong:
            B: This reverses the roles. The pack would do nothing to someone who had never smoked.
            C: These are operant terms for the cue and consequence of a voluntary act. Salivation here is an elicited reflex.
            D: Reinforcers follow a response and strengthen it. Both of these stimuli come before salivation and elicit it.
          skill: Assign the terms of classical conditioning by asking which link had to be learned.
          evidence: [ 'smoke in the mouth reflexively increases salivation, and many smokers begin to salivate on seeing their usual pack' ]
      - id: ps-smoking-incentives-4
        topic: 7C
        skill: 2
        stem: The result of the final test in Study 2 most strongly suggests that the six sessions had which effect?
        choices:
          A: They erased the association but left it quicker to be learned again.
          B: They suppressed the association only in the room where they were held.
          C: They suppressed the association in a way that wore off with time.
          D: They suppressed the association only for the particular pack that was handled.
        answer: C
        explanation:
          takeaway: '**Spontaneous recovery** shows that extinction suppresses a conditioned response without erasing the original learning.'
          reasoning: |
            Presenting a conditioned stimulus repeatedly without the unconditioned stimulus is extinction. In Study 2 the pack appeared without smoke, and salivation fell nearly to zero. That decline alone could mean either that the association was erased or that it was being held in check.

            ![](fig:recovery-curve)

            The final test separates these possibilities. The response returned after three weeks even though participants had not smoked, so there had been no new pairings from which to learn it. It could come back only if the original association was still stored. Extinction must therefore add new, inhibitory learning, which weakens with time. This is one reason that cues can provoke a relapse long after treatment.
          wrong:
            A: Relearning requires new pairings of the pack with smoke, but the participants remained abstinent.
            B: Extinction can be tied to its setting, but the response returned in the same room, and no other room was tested.
            D: Extinction can be specific to one stimulus, but the response returned to that same pack, and no other was tested.
          skill: Infer an unseen mechanism by asking what must be true for the observed response to return.
          evidence: [ who had remained abstinent, 'The pack again elicited salivation, at about half of its original level' ]
      - id: ps-smoking-incentives-5
        topic: 7C
        skill: 2
        stem: A week after recording the video in Study 3, a participant confides to a friend, “The risks of smoking are overblown.” Cognitive dissonance theory predicts that such remarks will be more common in which group, and for what reason?
        choices:
          A: The \$100 group, because they feel more conflict about what they said
          B: The \$100 group, because they have more justification for what they said
          C: The \$2 group, because they feel less conflict about what they said
          D: The \$2 group, because they have less justification for what they said
        answer: B
        explanation:
          takeaway: A large reward gives **sufficient external justification** for acting against a belief, so little dissonance arises and the belief survives.
          reasoning: |
            All of the participants began by believing that the dangers of smoking were exaggerated. The remark therefore comes from someone whose private attitude has not moved, despite having freely recorded a message that contradicts it.

            ![](fig:dissonance-routes)

            Dissonance theory predicts attitude change when people cannot otherwise explain their own behavior. Those promised \$2 have a poor excuse, feel the inconsistency and reduce it by coming to believe the warning. Those promised \$100 can tell themselves that they spoke for the money. They feel little dissonance, have no need to revise their view and are more likely to go on voicing it.
          wrong:
            A: A large payment reduces conflict. Greater conflict would move beliefs toward the message of the video.
            C: A small payment leaves more conflict, not less, because it provides little excuse for the video.
            D: This group does have less justification, but that pushes its members to accept the warning and abandon their original view.
          skill: Establish the starting attitude before deciding whether a statement shows change or stability.
          evidence:
            - smokers who believed that the dangers of smoking were exaggerated
            - They were reminded that they could refuse, but all agreed
