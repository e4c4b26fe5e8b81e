/** The rules that hold for a question whatever kind of file it came from. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { locateEvidence } from '@stemlark/domain/richText/evidence';
import { groupBy } from './collections';
import { passagesOf, textsOf, type Draft, type DraftQuestion } from './drafts';
import { fingerprint } from './likeness';
import { LIMITS } from './limits';
import { quoted, type Place, type ProblemLog } from './problems';

export const ID = new RegExp(`^\\w[\\w.:-]{0,${LIMITS.idCharacters - 1}}$`);
/** PostgreSQL can store neither a null character nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function seenFrom(here: Place, there: Place): string {
  return here.file === there.file ? `${there.record}` : `${there.record} of ${there.file}`;
}

function checkIds(drafts: readonly Draft[], log: ProblemLog): void {
  for (const [id, [first, ...others]] of groupBy(drafts, (draft) => draft.id)) {
    if (!first) continue;
    if (!ID.test(id)) {
      log.error(
        first.place,
        `The id ${quoted(id)} can hold only letters, digits and . _ : - and at most ${LIMITS.idCharacters} of them.`,
      );
    }
    for (const [index, other] of others.entries()) {
      if (!other.hasOwnId) other.id = `${id}-${index + 2}`;
      else
        log.error(
          other.place,
          `The id ${quoted(id)} is also used by ${seenFrom(other.place, first.place)}. Give each its own.`,
        );
    }
  }
}

function checkTexts(draft: Draft, log: ProblemLog): void {
  const captions = [...draft.figures.values()].flatMap(({ caption, alt }) => [caption, alt]);
  const texts = [...textsOf(draft), ...captions];
  if (texts.some((text) => text.length > LIMITS.textCharacters)) {
    log.error(
      draft.place,
      `A text is over the limit of ${LIMITS.textCharacters} characters. Look for a quotation mark that is never closed.`,
    );
  }
  if (texts.some((text) => UNSTORABLE.test(text))) {
    log.error(draft.place, 'A text holds a null or broken character. Retype it.');
  }
}

function checkQuestion(question: DraftQuestion, log: ProblemLog): void {
  const { place, passage, section, choices, correctIndex, explanation } = question;
  if (!explanation.reasoning) {
    log.error(
      place,
      'There is no explanation. Write one, or name its column with --map explanation=COLUMN.',
    );
  }
  if (new Set(choices).size < choices.length)
    log.warn(place, 'Two choices are the same. Reword one.');
  if (explanation.choiceNotes[correctIndex]) {
    log.warn(
      place,
      `${CHOICE_LETTERS[correctIndex]} is the key, so the note on why it is wrong is left out. Check the key.`,
    );
    explanation.choiceNotes[correctIndex] = null;
  }
  for (const entry of explanation.evidence) {
    if (!passage)
      log.error(place, `The evidence ${quoted(entry)} has no passage to point to. Remove it.`);
    else if (!locateEvidence(passage.body, entry)) {
      log.error(
        place,
        `The evidence ${quoted(entry)} is not in the passage. Copy it exactly, from one paragraph.`,
      );
    }
  }
  if (!passage || !section) return;
  passage.section ??= section;
  if (passage.section !== section) {
    log.error(
      place,
      `It is in ${section}, but its passage is in ${passage.section}. Keep a passage's questions in one section.`,
    );
  }
}

function checkDuplicates(questions: readonly DraftQuestion[], log: ProblemLog): void {
  const keyText = ({ choices, correctIndex }: DraftQuestion): string | undefined =>
    choices[correctIndex];
  for (const [first, ...copies] of groupBy(questions, (each) =>
    fingerprint(each, each.passage?.body),
  ).values()) {
    if (!first) continue;
    for (const copy of copies) {
      const clash = keyText(copy) === keyText(first) ? '' : ', with a different key';
      log.warn(
        copy.place,
        `It is a duplicate of ${seenFrom(copy.place, first.place)}${clash}. Remove one.`,
      );
    }
  }
}

/** Also settles what depends on several records: a passage's section, and ids for duplicates. */
export function validate(questions: readonly DraftQuestion[], log: ProblemLog): void {
  for (const drafts of [passagesOf(questions), questions]) {
    checkIds(drafts, log);
    for (const draft of drafts) checkTexts(draft, log);
  }
  for (const question of questions) checkQuestion(question, log);
  checkDuplicates(questions, log);
}
