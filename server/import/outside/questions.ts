import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Explanation } from '@stemlark/domain/content';
import type { DraftPassage, DraftQuestion } from '../drafts';
import { readLabels } from '../labels';
import { fingerprint } from '../likeness';
import type { KeySpelling, ReadOptions } from '../options';
import { InputError, type ProblemLog } from '../problems';
import { choiceTexts, decideSpelling, readKey, settleKeyColumn } from './keys';
import { markupWarnings, TextReader } from './markup';
import { gatherPassages, identify } from './passages';
import { columnWarnings, type OutsideRecord } from './record';

function assertFourChoices({ choices }: OutsideRecord): void {
  if (choices.length !== CHOICE_LETTERS.length) {
    throw new InputError(
      `A question needs exactly four choices, and this has ${choices.length}. Rewrite or remove it.`,
    );
  }
  const empty = choices.findIndex(({ text }) => !text);
  if (empty >= 0)
    throw new InputError(
      `Choice ${CHOICE_LETTERS[empty]} is empty. A question needs four choices.`,
    );
}

function readExplanation(
  { fields, choices }: OutsideRecord,
  correctIndex: number,
  reader: TextReader,
): Explanation {
  const choiceNotes = choices.map(({ note }) => reader.read(note) || null);
  const reasoning = [
    reader.read(fields.explanation, fields.explanationImage, fields.explanationImageAlt),
  ];
  // Other systems keep feedback on the right choice too, whereas our own notes only say why not.
  if (!reader.isExported) reasoning.push(choiceNotes.splice(correctIndex, 1, null)[0] ?? '');
  return {
    takeaway: reader.read(fields.takeaway) || null,
    reasoning: reasoning.filter(Boolean).join('\n\n'),
    choiceNotes,
    skillNote: reader.read(fields.skillNote) || null,
    evidence: fields.evidence?.split(/\s*\n\s*/).map((entry) => reader.read(entry)) ?? [],
  };
}

function draftQuestion(
  record: OutsideRecord,
  passage: DraftPassage | null,
  spelling: KeySpelling,
  options: ReadOptions,
  log: ProblemLog,
): DraftQuestion {
  const { place, fields, choices } = record;
  if (!fields.stem)
    throw new InputError(
      'There is no question text. Write it, or name its column with --map stem=COLUMN.',
    );
  assertFourChoices(record);
  const reader = new TextReader(record, options.markup, fields.figureData);
  const texts = reader.isExported ? choices.map(({ text }) => text) : choiceTexts(choices);
  const wording = {
    stem: reader.read(fields.stem, fields.image, fields.imageAlt),
    choices: texts.map((text, index) => reader.read(text, choices[index]?.image)),
    correctIndex: readKey(record, spelling),
  };
  if (![wording.stem, ...wording.choices].every(Boolean)) {
    throw new InputError(
      'The question or a choice is nothing but HTML tags. To show them as typed, pass --markup plain.',
    );
  }
  // Starting with a spread would give each draft a hidden class of its own in V8, at 3 KB apiece.
  return {
    place,
    passage,
    ...identify(fields.id, reader, 'q', fingerprint(wording, passage?.body)),
    ...readLabels(fields, options, place, log),
    ...wording,
    explanation: readExplanation(record, wording.correctIndex, reader),
    figures: reader.figures,
  };
}

export function draftQuestions(
  file: string,
  records: readonly OutsideRecord[],
  options: ReadOptions,
  log: ProblemLog,
): DraftQuestion[] {
  const warnings = [
    ...columnWarnings(records, options.map),
    ...(options.markup ? [] : markupWarnings(records)),
  ];
  for (const warning of warnings) log.warn({ file, record: null }, warning);
  settleKeyColumn(records);
  const spelling = options.key ?? decideSpelling(records);
  const passages = gatherPassages(records, options, log);

  return records.flatMap((record) => {
    const { passage, passageId, stem } = record.fields;
    if (passage && passageId && !stem && record.choices.length === 0) return [];
    try {
      return draftQuestion(record, passages.get(record) ?? null, spelling, options, log);
    } catch (error) {
      log.caught(record.place, error);
      return [];
    }
  });
}
