/** What a run looks like to a person and to a script. */
import {
  CHOICE_LETTERS,
  SECTION_FACTS,
  SECTIONS,
  SKILL_NAMES,
  TOPICS,
  type Section,
} from '@stemlark/domain/blueprint';
import { balanceOf, percent } from './balance';
import type { CheckResult } from './checkBank';
import { groupBy } from './collections';
import { explanationTexts, figureNames, passagesOf, type DraftQuestion } from './drafts';
import type { ImportResult } from './importBank';
import { skillsOf } from './labels';
import { describeProblem, hasErrors, someOf, type Problem } from './problems';
import { shownText } from './shownText';

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Records of one file that share a problem share a line. Errors come last, where the eye is. */
export function problemLines(problems: readonly Problem[]): string[] {
  const warnings = problems.filter(({ severity }) => severity === 'warning');
  const errors = problems.filter(({ severity }) => severity === 'error');
  const alike = groupBy([...warnings, ...errors], ({ file, message }) => `${file}\n${message}`);
  const lines = [...alike.values()].flatMap((group) => {
    const record = someOf(group.flatMap((problem) => problem.record ?? [])) || null;
    return group.slice(0, 1).map((problem) => describeProblem({ ...problem, record }));
  });
  return [...lines, `${counted(errors.length, 'error')}, ${counted(warnings.length, 'warning')}.`];
}

function sectionLines(section: Section, questions: readonly DraftQuestion[]): string[] {
  const line = (label: string, matches: (question: DraftQuestion) => boolean): string => {
    const count = questions.filter(matches).length;
    return `  ${label.padEnd(42)}${String(count).padStart(6)}${percent(count / questions.length).padStart(6)}`;
  };
  const { letters, longest, shortest } = balanceOf(questions);
  return [
    `${SECTION_FACTS[section].name}: ${counted(questions.length, 'question')}, ${counted(passagesOf(questions).length, 'passage')}`,
    ...TOPICS.filter((topic) => topic.section === section).map(({ code, name }) =>
      line(code === name ? name : `${code} ${name}`, ({ topic }) => topic === code),
    ),
    ...skillsOf(section).map((key, index) =>
      line(
        `Skill ${index + 1}: ${SKILL_NAMES[key]}`,
        ({ reasoningSkill }) => reasoningSkill === index + 1,
      ),
    ),
    line('Without a passage', ({ passage }) => !passage),
    line(
      'Explained with a figure',
      ({ explanation }) => figureNames(explanationTexts(explanation)).length > 0,
    ),
    `  Keys: ${letters.map((share, index) => `${CHOICE_LETTERS[index]} ${percent(share)}`).join(', ')}`,
    `  Always picking the longest choice scores ${percent(longest)}; the shortest, ${percent(shortest)}`,
    '',
  ];
}

export function coverageLines(questions: readonly DraftQuestion[]): string[] {
  const bySection = groupBy(questions, (question) => question.section);
  return SECTIONS.flatMap((section) => {
    const own = bySection.get(section);
    return own ? sectionLines(section, own) : [];
  });
}

export function outcomeLines(result: ImportResult, dryRun = false): string[] {
  const { written, added, changed, unchanged, correctedKeys, regraded, problems } = result;
  if (!written)
    return [
      'Nothing was imported. Fix the errors, or pass --skip-invalid to import the valid questions.',
    ];
  return [
    hasErrors(problems) && 'The records with errors were skipped.',
    correctedKeys.length > 0 &&
      `Key corrected in ${someOf(correctedKeys, 20)}: ${counted(regraded, 'answer')} regraded.`,
    dryRun && 'This was a dry run, so the bank is as it was.',
    `${added} added, ${changed} changed, ${unchanged} unchanged.`,
  ].filter((line) => line !== false);
}

function plainQuestion(question: DraftQuestion): object {
  const { id, section, topic, reasoningSkill, correctIndex } = question;
  const explanation = explanationTexts(question.explanation);
  return {
    id,
    section,
    topic,
    reasoningSkill,
    passageId: question.passage?.id ?? null,
    stem: shownText(question.stem),
    choices: question.choices.map(shownText),
    correctIndex,
    explanation: explanation.map(shownText).join('\n\n'),
    explanationImages: figureNames(explanation),
  };
}

function* itemLines<Item>(
  items: readonly Item[],
  shown: (item: Item) => object,
): Generator<string> {
  for (const [index, item] of items.entries())
    yield JSON.stringify(shown(item)) + (index < items.length - 1 ? ',' : '');
}

/** One JSON object, a line at a time. As a single text, a large bank's would double the memory used. */
export function* checkJsonLines({ questions, problems }: CheckResult): Generator<string> {
  yield '{"questions":[';
  yield* itemLines(questions, plainQuestion);
  yield '],"passages":[';
  yield* itemLines(passagesOf(questions), ({ id, section, body }) => ({
    id,
    section,
    body: shownText(body),
  }));
  yield '],"problems":[';
  yield* itemLines(problems, (problem) => problem);
  yield ']}';
}
