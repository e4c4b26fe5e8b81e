/** How alike two questions are, for files that give no ids. */
import { sha256 } from './drafts';

const ALIKE_SHARE = 0.7;

export interface Wording {
  stem: string;
  choices: readonly string[];
  correctIndex: number;
}

export function evenSpaces(text: string): string {
  return text.replace(/(?:\\\n|\s)+/g, ' ').trim();
}

/** The same for texts that differ only in spacing, or in how their accents are stored. */
export function comparable(text: string): string {
  return evenSpaces(text).normalize();
}

export function choiceSet({ choices }: Wording): string {
  return choices.map(comparable).sort().join('\n');
}

/** Equal for questions that differ at most in spacing, order of choices, key and explanation. */
export function fingerprint(question: Wording, passageBody = ''): string {
  return sha256(
    [comparable(passageBody), comparable(question.stem), choiceSet(question)].join('\n'),
  );
}

/** True when most of their words are the same. */
export function isAlike(first: string, second: string): boolean {
  if (first === second) return true;
  const wordsOf = (text: string): Set<string> =>
    new Set(
      comparable(text)
        .toLowerCase()
        .match(/[\p{L}\p{N}]+/gu),
    );
  const [a, b] = [wordsOf(first), wordsOf(second)];
  return (2 * [...a].filter((word) => b.has(word)).length) / (a.size + b.size) >= ALIKE_SHARE;
}

function sharedChoices(a: Wording, b: Wording): number {
  return a.choices.filter((choice) => b.choices.includes(choice)).length;
}

/** One reads like a small correction of the other: in its stem, or in a choice or two. */
export function isRewording(a: Wording, b: Wording): boolean {
  if (comparable(a.stem) === comparable(b.stem)) return sharedChoices(a, b) >= 2;
  const sameKey = a.choices[a.correctIndex] === b.choices[b.correctIndex];
  return sameKey && choiceSet(a) === choiceSet(b) && isAlike(a.stem, b.stem);
}

export function isUnrelated(a: Wording, b: Wording): boolean {
  return sharedChoices(a, b) < 2 && !isAlike(a.stem, b.stem);
}
