format: 1
section: PsychSoc

figures:
  status-grid:
    caption: The four identity statuses are the four combinations of exploration and commitment.
    alt: High commitment with low exploration is foreclosure, and with high exploration is achievement. Low commitment with low exploration is diffusion, and with high exploration is moratorium.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 200" font-size="12" text-anchor="middle">
      <path d="M36 10h146v76H36z" fill="@orangeWash" stroke="@orange"/><path d="M186 10h146v76H186zM36 90h146v76H36zM186 90h146v76H186z" fill="@grayWash"/><path d="M30 8V172H334" fill="none" stroke="@muted"/><text transform="translate(18 88) rotate(-90)">Commitment →</text><text x="184" y="192">Exploration →</text>
      <g font-weight="600"><text x="109" y="44">Foreclosure</text><text x="259" y="44">Achievement</text><text x="109" y="124">Diffusion</text><text x="259" y="124">Moratorium</text></g><text x="109" y="62">“It was set for me.”</text><text x="259" y="62">“I looked, then chose.”</text><text x="109" y="142">“I haven’t thought.”</text><text x="259" y="142">“I’m still looking.”</text></svg>
  looking-glass:
    caption: The looking-glass self is built from imagined judgments. What the other person actually thinks may never enter it.
    alt: Imagining how I appear leads to imagining how I am judged and then to a feeling about myself. The other person’s real opinion is linked only by a dashed line.
    dot: |
      digraph { a [label="How I think I appear\n“My hands shook.”"]; r [label="Their real\nopinion"]; b [label="How I think they judge me\n“They think I’m hopeless.”", fillcolor="@blueWash"]; c [label="How I see myself\n“I am clumsy.”", fillcolor="@orangeWash"]; a -> b -> c; r -> b [style=dashed, label="  may be misread"]; }
  control-beliefs:
    caption: Self-efficacy concerns the link from person to performance. Locus of control concerns the link from performance to outcome.
    alt: A chain from me to skilled performance to outcome. The first link is labeled self-efficacy, can I do it. The second is labeled locus of control, does what I do decide the result.
    dot: |
      digraph { a [label="Me"]; b [label="Skilled performance", fillcolor="@blueWash"]; c [label="Outcome", fillcolor="@orangeWash"]; a -> b [label="  Self-efficacy:\l  can I do it?\l", color="@blue"]; b -> c [label="  Locus of control:\l  does what I do\l  decide the result?\l", color="@orange"]; }
  strain-conflict:
    caption: Count the statuses. Competing demands within one are role strain; competing demands from two are role conflict.
    alt: On the left, one circle labeled nurse is pulled toward comfort and speed. On the right, two circles labeled nurse and parent pull against each other.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <text x="85" y="18" font-weight="600">Role strain</text><text x="255" y="18" font-weight="600">Role conflict</text><path d="M170 8V162" stroke="@grid"/>
      <g fill="@blueWash" stroke="@blue"><circle cx="85" cy="60" r="28"/><circle cx="215" cy="60" r="28"/></g><circle cx="295" cy="60" r="28" fill="@orangeWash" stroke="@orange"/><text x="85" y="64">Nurse</text><text x="215" y="64">Nurse</text><text x="295" y="64">Parent</text>
      <path d="M70 85L45 120m1-9l-1 9 8-4M100 85l25 35m-8-4l8 4-1-9M215 89v31m-4-7l4 7 4-7" fill="none" stroke="@blue" stroke-width="2"/><path d="M295 89v31m-4-7l4 7 4-7" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="42" y="138">Take time</text><text x="42" y="153">to listen</text><text x="127" y="138">Keep to the</text><text x="127" y="153">schedule</text><text x="215" y="138">Work the</text><text x="215" y="153">late shift</text><text x="295" y="138">Be home</text><text x="295" y="153">at bedtime</text></svg>

passages:
  - id: ps-nursing-identity
    body: |
      Professional training changes how people see themselves as well as what they can do. To study this change, researchers followed 300 nursing students, aged 18 to 22, through their first two years of training.

      At entry, students completed two scales. The exploration scale measured how seriously they had questioned their goals and considered other careers. The commitment scale measured how firmly they had settled on nursing. Students were classified as high or low on each, producing four clusters. The researchers later recorded how many students in each cluster had left the program (Table 1).

      | Cluster | Exploration | Commitment | Left |
      | --- | --- | --- | --: |
      | 1 | High | High | 5% |
      | 2 | High | Low | 16% |
      | 3 | Low | High | 24% |
      | 4 | Low | Low | 35% |

      **Table 1** Percentage of each cluster that left within two years

      Forty students were also interviewed after their first hospital placement. Student W explained her choice of career: “My mother and grandmother are nurses. It was settled before I could read, and I have never wanted to think about anything else.”

      Student X, whose written evaluations were excellent but had not yet been shown to him, said, “When the senior nurses go quiet, I picture how I must look to them, fumbling with the tubing. They must think I’m hopeless. I’ve started to see myself as a clumsy person.”

      Student Y said, “I can do every procedure on the list, even the hard ones. But whether you pass comes down to which examiner you draw and what mood she is in.”

      Many students also described expectations that they found hard to meet at the same time. The researchers coded each of these accounts as either role strain or role conflict, and repeated the interviews after every later placement. Reports of role strain became more frequent as training progressed, whereas reports of role conflict did not.
    questions:
      - id: ps-nursing-identity-1
        topic: 8A
        skill: 2
        stem: Which identity status does Student W display, and what percentage of the students with that status left the program?
        choices: { A: Foreclosure; 5%, B: Foreclosure; 24%, C: Achievement; 5%, D: Achievement; 24% }
        answer: B
        explanation:
          takeaway: '**Identity foreclosure** is commitment without exploration, often to a role handed down by family.'
          reasoning: |
            Identity status depends on two questions: has the person explored alternatives, and has the person made a commitment? Achievement involves both and diffusion involves neither. Moratorium is exploration that has not yet led to commitment, and foreclosure is commitment that was never preceded by exploration.

            ![](fig:status-grid)

            Student W regards her career as settled, so her commitment is high. She adopted it from her family and has never considered anything else, so her exploration is low. That combination is foreclosure. In Table 1, low exploration with high commitment is Cluster 3, of which 24% left the program.
          wrong:
            A: The status is right, but 5% belongs to Cluster 1, whose members explored before committing.
            C: This treats any firm commitment as achievement, which also requires having weighed alternatives.
            D: This finds the right row but misnames it. Achievement is high on both scales.
          skill: Translate a quotation into the study’s two variables, then use them to find both the concept and the row.
          evidence: ['It was settled before I could read, and I have never wanted to think about anything else', Table 1]
      - id: ps-nursing-identity-2
        topic: 8A
        skill: 1
        stem: Student X’s account best illustrates which concept?
        choices: { A: Upward social comparison, B: Self-serving bias, C: The looking-glass self, D: Anticipatory socialization }
        answer: C
        explanation:
          takeaway: The **looking-glass self** is a self-concept formed from how we imagine that others see and judge us.
          reasoning: |
            The looking-glass self develops in three steps. We imagine how we appear to other people, we imagine their judgment of that appearance, and we form a feeling about ourselves in response.

            ![](fig:looking-glass)

            Student X reports each step in order. He pictures how he looks to the senior nurses, supposes that they find him hopeless, and comes to regard himself as clumsy. His evaluations were actually excellent, which highlights the central point of the concept: the self is shaped by the judgments that we believe others make, whether or not we have read them correctly. All he really observed was silence.
          wrong:
            A: He is not measuring his skill against that of the senior nurses. He is imagining their opinion of him.
            B: A self-serving bias protects self-esteem by blaming failure on the situation. He blames himself.
            D: Anticipatory socialization is rehearsing the norms of a future role, which his remark does not describe.
          skill: Match the sequence in a first-person account to the steps that define a concept.
          evidence: [I picture how I must look to them, I’ve started to see myself as a clumsy person]
      - id: ps-nursing-identity-3
        topic: 8A
        skill: 2
        stem: Student Y would most likely obtain which pattern of scores on measures of beliefs about her training?
        choices:
          A: High self-efficacy and an internal locus of control
          B: Low self-efficacy and an internal locus of control
          C: High self-efficacy and an external locus of control
          D: Low self-efficacy and an external locus of control
        answer: C
        explanation:
          takeaway: '**Self-efficacy** is the belief that one can perform a task. **Locus of control** is the belief about whether one’s actions or outside forces decide outcomes.'
          reasoning: |
            Getting a result involves two links. A person must be able to perform the behavior, and the behavior must actually determine what happens. People hold separate beliefs about each link, so confidence in one can coexist with doubt about the other.

            ![](fig:control-beliefs)

            Student Y’s first sentence concerns performance: she can do every procedure, even the hard ones. That is high self-efficacy. Her second sentence concerns outcomes: passing depends on which examiner she draws and on the examiner’s mood. Luck and powerful other people are forces outside her control, so her locus of control in this setting is external.
          wrong:
            A: This assumes that confidence implies control. She says that luck and the examiner decide who passes.
            B: This reverses both beliefs, describing someone who thinks that skill decides the result but that she lacks it.
            D: This reads her pessimism about passing as doubt about her ability, which she does not express.
          skill: Evaluate two related constructs separately, using a different part of the evidence for each.
          evidence: ['I can do every procedure on the list, even the hard ones', whether you pass comes down to which examiner you draw]
      - id: ps-nursing-identity-4
        topic: 8C
        skill: 2
        stem: |
          Which statements illustrate the kind of tension that became more frequent as training progressed?

          I. “I am expected to listen to each patient, but also to finish my rounds on time.”

          II. “I am expected to follow physicians’ orders, but also to question them on my patients’ behalf.”

          III. “I am expected to work evening shifts, but also to be home to put my son to bed.”
        choices: { A: III only, B: I and II only, C: I and III only, D: 'I, II and III' }
        answer: B
        explanation:
          takeaway: '**Role strain** is tension among the demands of one status. **Role conflict** is tension between the demands of two or more.'
          reasoning: |
            A status is a social position, and a role is the set of expectations attached to it. One status can carry expectations that are hard to meet together, which produces role strain. A person also holds several statuses at once, and clashes between them produce role conflict.

            ![](fig:strain-conflict)

            The passage says that only role strain increased. In statement I, listening to patients and finishing rounds are both duties of a student nurse. In statement II, so are following orders and speaking up for patients. Both are role strain. In statement III, the shift belongs to the status of student nurse and bedtime to the status of parent, which makes it role conflict.
          wrong:
            A: This swaps the terms. Statement III involves two statuses, so it is role conflict.
            C: This takes role strain to mean a shortage of time. What defines it is that both demands come from one status.
            D: This counts every competing demand as role strain, but being a parent is a separate status.
          skill: Find which concept the result concerns, then count the statuses in each new example.
          evidence: [Reports of role strain became more frequent as training progressed]
