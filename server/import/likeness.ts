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

export function choiceSet({ choices }: Wording): string {
  return choices.map(evenSpaces).sort().join('\n');
}

/** Equal for questions that differ at most in spacing, accents' encoding, order of choices, key and explanation. */
export function fingerprint(question: Wording, passageBody = ''): string {
  return sha256(
    [evenSpaces(passageBody), evenSpaces(question.stem), choiceSet(question)]
      .join('\n')
      .normalize(),
  );
}

/** True when most of their words are the same. */
export function isAlike(first: string, second: string): boolean {
  if (first === second) return true;
  const wordsOf = (text: string): Set<string> =>
    new Set(
      text
        .normalize()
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
  if (evenSpaces(a.stem) === evenSpaces(b.stem)) return sharedChoices(a, b) >= 2;
  const sameKey = a.choices[a.correctIndex] === b.choices[b.correctIndex];
  return sameKey && choiceSet(a) === choiceSet(b) && isAlike(a.stem, b.stem);
}

export function isUnrelated(a: Wording, b: Wording): boolean {
  return sharedChoices(a, b) < 2 && !isAlike(a.stem, b.stem);
}
