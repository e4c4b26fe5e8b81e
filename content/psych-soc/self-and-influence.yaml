format: 1
section: PsychSoc

figures:
  symptom-tree:
    caption: If nothing is feigned, lost function points to conversion disorder and fear of disease points to illness anxiety disorder.
    alt: Deliberately produced symptoms suggest factitious disorder. Otherwise, lost motor or sensory function suggests conversion disorder, and fear of disease suggests illness anxiety disorder.
    dot: |
      digraph {
        a [label="Deliberately produced?"];
        b [label="Factitious\ndisorder"];
        c [label="Main complaint?"];
        d [label="Conversion\ndisorder"];
        e [label="Illness anxiety\ndisorder", fillcolor="@orangeWash"];
        a -> b [label=" yes"];
        a -> c [label=" no"];
        c -> d [label=" lost\n function"];
        c -> e [label=" fear of\n disease"];
      }
  identity-swap:
    caption: Resocialization removes an established identity while it builds a new one.
    alt: After entry into an institution, the hold of old norms declines and the hold of new norms rises.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <path d="M34 8V145H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 77) rotate(-90)">Hold on behavior</text><text x="183" y="163">Time</text>
      <path d="M110 22V145" fill="none" stroke="@muted" stroke-width="1" stroke-dasharray="4 4"/>
      <text x="110" y="16">Entry</text>
      <path d="M38 44H110C170 44 170 128 250 128H328" fill="none" stroke="@blue" stroke-width="3"/>
      <path d="M38 136H130C210 136 200 44 280 44H328" fill="none" stroke="@orange" stroke-width="3"/>
      <text x="72" y="62" fill="@blue">Old norms</text>
      <text x="290" y="34" fill="@orange">New norms</text>
      </svg>
  request-design:
    caption: The two groups should differ only in whether a small request came first.
    alt: The experimental group receives a small request and then the target request. The control group receives the target request with nothing before it. Agreement to the target is compared.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150" font-size="12" text-anchor="middle">
      <text x="6" y="44" text-anchor="start" font-weight="600">Experimental</text>
      <text x="6" y="98" text-anchor="start" font-weight="600">Control</text>
      <rect x="100" y="22" width="92" height="36" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="146" y="44">Wear a pin</text>
      <path d="M194 40L228 40M221 36L228 40L221 44" fill="none" stroke="@muted" stroke-width="2"/>
      <text x="146" y="98">(nothing)</text>
      <path d="M194 94L228 94M221 90L228 94L221 98" fill="none" stroke="@muted" stroke-width="2"/>
      <rect x="232" y="22" width="100" height="36" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="282" y="44">Give blood</text>
      <rect x="232" y="76" width="100" height="36" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="282" y="98">Give blood</text>
      <text x="272" y="136">Compare agreement</text>
      </svg>
  validity-map:
    caption: A sound scale correlates strongly with measures of the same construct and weakly with measures of different ones.
    alt: The circle for a new scale overlaps widely with another self-esteem scale, showing convergent validity, and barely with a scale of social approval, showing discriminant validity.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <text x="85" y="16" font-weight="600">Convergent</text>
      <text x="250" y="16" font-weight="600">Discriminant</text>
      <circle cx="76" cy="72" r="42" fill="@blueWash" stroke="@blue"/>
      <circle cx="212" cy="72" r="42" fill="@blueWash" stroke="@blue"/>
      <g fill="none" stroke="@orange" stroke-width="2"><circle cx="94" cy="72" r="42"/><circle cx="290" cy="72" r="42"/></g>
      <text x="84" y="70">New</text><text x="84" y="85">scale</text>
      <text x="208" y="70">New</text><text x="208" y="85">scale</text>
      <text x="85" y="138">with another measure</text><text x="85" y="153">of self-esteem</text>
      <text x="250" y="138">with a measure of the</text><text x="250" y="153">wish to look good</text>
      </svg>
  reference-circles:
    caption: A reference group supplies a person’s standards, whether or not the person belongs to it.
    alt: A student stands inside a circle of classmates, her membership group. An arrow of comparison points to surgeons, a reference group of which she is not a member.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 165" font-size="12" text-anchor="middle">
      <circle cx="80" cy="72" r="60" fill="@blueWash" stroke="@blue"/>
      <text x="80" y="42">Classmates</text>
      <circle cx="90" cy="84" r="26" fill="@grayWash" stroke="@muted"/>
      <text x="90" y="88">Student</text>
      <circle cx="275" cy="72" r="52" fill="@orangeWash" stroke="@orange"/>
      <text x="275" y="76">Surgeons</text>
      <path d="M118 84L220 78M213 75L220 78L213 82" fill="none" stroke="@orange" stroke-width="2"/>
      <text x="182" y="52">judges</text><text x="182" y="67">herself by</text>
      <text x="80" y="154" font-weight="600">Membership group</text>
      <text x="275" y="154" font-weight="600">Reference group</text>
      </svg>

questions:
  - id: ps-self-and-influence-1
    topic: 7A
    skill: 1
    stem: For a year, a man has noticed an occasional faint tingling in his left leg. It does not bother him in itself, and he walks normally. Despite repeated normal examinations, he tests his reflexes many times a day and spends his evenings reading about multiple sclerosis. Which diagnosis is most likely?
    choices:
      A: Conversion disorder
      B: Factitious disorder
      C: Illness anxiety disorder
      D: Acute stress disorder
    answer: C
    explanation:
      takeaway: '**Illness anxiety disorder** is a lasting preoccupation with having a serious disease when bodily symptoms are mild or absent.'
      reasoning: |
        Several disorders involve health complaints that examinations do not explain. They are separated by asking whether the symptom is deliberately produced and, if it is not, what the main problem is.

        ![](fig:symptom-tree)

        Nothing suggests that this man is deceiving anyone, and he has lost no function. The sensation itself is trivial. What disrupts his life is what he thinks it might mean, as his constant checking and reading show. A preoccupation with serious disease that lasts at least six months, survives medical reassurance and leads to excessive health-related behavior is the pattern of illness anxiety disorder.
      wrong:
        A: Conversion disorder centers on altered motor or sensory function that examination shows to be incompatible with neurological disease. His main problem is fear of a diagnosis.
        B: Factitious disorder requires falsifying or inducing symptoms, and there is no sign of deception.
        D: Acute stress disorder follows a traumatic event and lasts no more than a month.
      skill: Look past the location of a symptom to what is actually impairing the person.
  - id: ps-self-and-influence-2
    topic: 7B
    skill: 2
    stem: Which person is most clearly undergoing resocialization?
    choices:
      A: A man who enters a monastery and gives up his name and former habits
      B: A student who reads law journals and dresses as she expects to at a firm
      C: A toddler who learns from his parents to take turns and stop grabbing toys
      D: A cashier who joins a choir and picks up its customs for weekly rehearsals
    answer: A
    explanation:
      takeaway: '**Resocialization** replaces a person’s established norms and identity with new ones, often within a total institution.'
      reasoning: |
        Most socialization adds to what a person has already learned. Resocialization is different because earlier values and habits must be discarded to make room for new ones. It is most thorough in total institutions, such as monasteries, prisons and military camps, where one authority regulates all of daily life.

        ![](fig:identity-swap)

        The process typically has two parts. The institution first removes the supports of the old identity, including names, clothing and routines. It then builds a new identity through its own rules and rewards. A man who gives up his name and habits on entering a monastery is undergoing this replacement.
      wrong:
        B: Rehearsing for a role that one does not yet hold is anticipatory socialization.
        C: Acquiring basic norms for the first time is primary socialization.
        D: Adding the norms of one more setting is secondary socialization. Nothing has to be unlearned.
      skill: Look for the case in which old norms are removed as well as new ones learned.
  - id: ps-self-and-influence-3
    topic: 7C
    skill: 3
    stem: 'To test the foot-in-the-door effect, a researcher asks shoppers to wear a pin supporting blood donation and later asks the same shoppers to give blood. The most appropriate control group would be asked:'
    choices:
      A: to wear the pin, with no later request.
      B: to give blood monthly for a year, and then to give blood once.
      C: to sign a petition about donation, and then to give blood.
      D: to give blood, with no earlier request.
    answer: D
    explanation:
      takeaway: In the **foot-in-the-door** effect, agreeing to a small request makes a person more likely to agree to a larger one than if asked outright.
      reasoning: |
        People infer their attitudes partly from their own behavior and prefer to act consistently. Someone who has agreed to wear a pin may come to see herself as a supporter of blood donation, which makes a later request harder to refuse.

        ![](fig:request-design)

        The independent variable is whether a small request comes first, and the dependent variable is agreement to give blood. The control group must therefore receive the same final request without the earlier one. If shoppers are randomly assigned, a higher rate of agreement in the group that was offered the pin can be attributed to the first request.
      wrong:
        A: This group would supply no measure of willingness to give blood, the dependent variable.
        B: This is the door-in-the-face technique, a second treatment that provides no baseline.
        C: Signing is another small request, so both groups would receive the treatment.
      skill: A control group omits the proposed cause but is measured on the same outcome.
  - id: ps-self-and-influence-4
    topic: 8A
    skill: 3
    stem: A researcher is concerned that a new self-esteem scale merely measures the wish to make a good impression. Which finding would best answer this concern?
    choices:
      A: Scores on the scale are strongly related to scores obtained a month later.
      B: Scores on the scale are weakly related to a tendency to agree with any statement.
      C: Scores on the scale are weakly related to a tendency to choose extreme ratings.
      D: Scores on the scale are weakly related to a tendency to deny common faults.
    answer: D
    explanation:
      takeaway: A scale has **discriminant validity** when it is only weakly related to measures of the constructs with which it might be confused.
      reasoning: |
        Self-esteem is a person’s overall evaluation of his or her own worth. Because it is measured by self-report, a high score might instead reflect social desirability, the tendency to give answers that others will approve of. That tendency is assessed by asking whether people deny faults that nearly everyone has, such as ever having told a lie.

        ![](fig:validity-map)

        If the new scale merely measured the wish to look good, people who scored high on it would also deny those faults. A weak relationship shows that the two are distinct. Evidence of reliability cannot settle the matter, since a scale can measure the wrong thing consistently.
      wrong:
        A: This is test–retest reliability. The wish to make a good impression could be just as stable.
        B: This separates the scale from acquiescence, a habit of saying yes whether or not the answer is flattering.
        C: This separates the scale from a habit of using the end points, whether they are flattering or not.
      skill: Name the rival construct, then look for evidence that separates the scale from that construct in particular.
  - id: ps-self-and-influence-5
    topic: 8A
    skill: 1
    stem: 'A first-year medical student earns the highest marks in her class but feels inadequate because she measures her skill against that of surgeons whom she has never met. For this student, the surgeons serve as:'
    choices:
      A: a secondary group.
      B: a reference group.
      C: an out-group.
      D: a peer group.
    answer: B
    explanation:
      takeaway: A **reference group** is any group whose standards a person uses to evaluate himself or herself.
      reasoning: |
        People judge their abilities largely by comparison, so self-evaluation depends on which group is used as the standard. That group need not be one to which the person belongs. It is often one that the person hopes to join, and it can shape identity without any direct contact.

        ![](fig:reference-circles)

        Compared with her classmates, this student is doing very well. She feels inadequate because her standard comes from practicing surgeons, which makes them her reference group. The concept explains why people with the same objective achievements can have very different opinions of themselves.
      wrong:
        A: A secondary group is one in which a person takes part for a practical purpose. She does not interact with the surgeons.
        C: She is not a member, but an out-group is one from which a person feels distant or opposed. She adopts their standards.
        D: Peers share a person’s age and status, as her classmates do.
      skill: Classify the group by the function that it serves for the person, not by whether she belongs to it.
