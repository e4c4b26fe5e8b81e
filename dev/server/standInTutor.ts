/** Answers the three moves from a question's stored explanation, when no model is set. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { formulasIn } from '@stemlark/domain/richText/text';
import { QUICK_PROMPTS } from '@stemlark/domain/tutor';
import type { Lesson } from '../../server/tutor/lesson';
import type { Turn, TutorModel } from '../../server/tutor/model';

const DISCLOSURE =
  '*This is a development stand-in, not a language model. Set TUTOR_BASE_URL to connect one.*';
const NO_QUESTION =
  '*No question is attached, so this is a sample lesson on buffers. Choose “Ask tutor” after a question to work on that one.*';

const SAMPLE: Lesson = {
  question: null,
  explanation: {
    takeaway:
      'A buffer’s pH equals its pKₐ when the acid and its conjugate base are **equal** in concentration.',
    reasoning: String.raw`A weak acid gives up protons and its conjugate base takes them back, so their **ratio** sets the pH:

$$\text{pH} = \text{p}K_a + \log\frac{[\ce{A-}]}{[\ce{HA}]}$$

[HA] is the acid and [A⁻] its conjugate base, both in mol/L, so the units cancel. For 1.0 M acetate with 0.10 M acetic acid, whose pKₐ is 4.8:

$$\text{pH} = 4.8 + \log\frac{1.0}{0.10} = 5.8$$

With more base than acid, the pH must come out **above** the pKₐ, and it does.`,
    choiceNotes: [],
    skillNote:
      'The ratio is usually a power of ten. Each factor of ten moves the pH one unit from the pKₐ.',
  },
};

type Parts = (string | null | false)[];

interface Check {
  prompt: string;
  answer: string;
  why: string;
}

function paragraphs({ explanation }: Lesson): string[] {
  return explanation.reasoning.split(/\n\s*\n/).filter((text) => !text.startsWith('(Figure:'));
}

function walkThrough(lesson: Lesson): Parts {
  const steps = paragraphs(lesson);
  const hasFormula = steps.some((step) => formulasIn(step).length > 0 || step.includes('='));
  const { question, explanation } = lesson;
  return [
    hasFormula
      ? '**The working, step by step**'
      : '**No formula is needed here. These are the steps.**',
    ...steps,
    question &&
      `**Sanity check:** this leads to choice ${CHOICE_LETTERS[question.correctIndex]}. ${explanation.takeaway ?? ''}`,
  ];
}

function deepDive(lesson: Lesson): Parts {
  const { takeaway, skillNote, choiceNotes } = lesson.explanation;
  const traps = choiceNotes.flatMap((note, index) =>
    note ? `- **${CHOICE_LETTERS[index]}:** ${note.trim()}` : [],
  );
  return [
    '**From first principles**',
    takeaway,
    ...paragraphs(lesson),
    skillNote && `**How the exam asks it**\n\n${skillNote}`,
    traps.length > 0 && `**The traps it sets**\n\n${traps.join('\n')}`,
  ];
}

/** Blanks out each bold term of the explanation, then asks which choice each mistake leads to. */
function checksOf(lesson: Lesson): Check[] {
  const { question, explanation } = lesson;
  const sentences = [explanation.takeaway ?? '', ...paragraphs(lesson)].flatMap((text) =>
    text.split(/(?<=\.)\s+(?=[A-Z])/),
  );
  const blanks = sentences.flatMap((sentence) => {
    const [bold, answer] = /\*\*([a-z][a-z -]+)\*\*/i.exec(sentence) ?? [];
    if (!bold || !answer) return [];
    return {
      prompt: `Fill in the blank: ${sentence.replace(bold, '\\_'.repeat(6))}`,
      answer,
      why: sentence,
    };
  });
  const mistakes = CHOICE_LETTERS.flatMap((answer, index) => {
    const note = explanation.choiceNotes[index];
    if (!note || !question) return [];
    const prompt = `Which choice does this rule out? Reply with its letter.\n\n> ${note.trim()}`;
    return { prompt, answer, why: `Choice ${answer} reads: ${question.choices[index]}` };
  });
  const recall = question && {
    prompt: 'Without looking back, which choice is right? Reply with its letter.',
    answer: CHOICE_LETTERS[question.correctIndex] ?? '',
    why: paragraphs(lesson).join('\n\n'),
  };
  return [...blanks, ...mistakes, ...(recall ? [recall] : [])];
}

function mark({ answer, why }: Check, attempt: string): Parts {
  const given = answer.length === 1 ? (attempt.match(/\b[a-d]\b/gi)?.at(-1) ?? '') : attempt;
  const isRight = new RegExp(`\\b${answer}\\b`, 'i').test(given);
  return [isRight ? '**Correct.**' : `**Not quite.** The answer is **${answer}**.`, why];
}

function respond(lesson: Lesson, turns: readonly Turn[]): Parts {
  const asked = turns.at(-1)?.text ?? '';
  const checks = checksOf(lesson);
  if (asked === QUICK_PROMPTS.formula) return walkThrough(lesson);
  if (asked === QUICK_PROMPTS.deepDive) return deepDive(lesson);
  if (asked === QUICK_PROMPTS.quickCheck) {
    const unasked = checks.find(({ prompt }) => !turns.some(({ text }) => text.includes(prompt)));
    return [unasked?.prompt ?? 'You have had every check that this explanation offers.'];
  }
  const open = checks.find(({ prompt }) => turns.at(-2)?.text.includes(prompt));
  if (open) return mark(open, asked);
  return [
    'I can’t follow free questions, but this is the heart of it:',
    lesson.explanation.takeaway ?? paragraphs(lesson).join('\n\n'),
  ];
}

export const standInTutor: TutorModel = {
  reply(lesson, turns) {
    const parts = lesson.question
      ? respond(lesson, turns)
      : [...respond(SAMPLE, turns), NO_QUESTION];
    return Promise.resolve([...parts, DISCLOSURE].filter(Boolean).join('\n\n'));
  },
};
