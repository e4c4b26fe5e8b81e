/** Whether a student could score by a habit instead of by knowing. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Wording } from './likeness';
import { shownText } from './shownText';

/** Fewer questions than this can be lopsided by chance. */
const MIN_QUESTIONS = 8;
const CHANCE = 1 / CHOICE_LETTERS.length;

/** What always picking each letter, the longest choice or the shortest would score, from 0 to 1. */
interface Balance {
  letters: number[];
  longest: number;
  shortest: number;
}

export function balanceOf(questions: readonly Wording[]): Balance {
  const measured = questions.map(({ choices, correctIndex }) => ({
    lengths: choices.map((choice) => shownText(choice).length),
    correctIndex,
  }));
  const scoreOf = (extreme: (...lengths: number[]) => number): number =>
    measured.reduce((sum, { lengths, correctIndex }) => {
      const target = extreme(...lengths);
      const ties = lengths.filter((length) => length === target).length;
      return sum + (lengths[correctIndex] === target ? 1 / ties : 0);
    }, 0) / questions.length;
  return {
    letters: CHOICE_LETTERS.map(
      (_, index) =>
        questions.filter((each) => each.correctIndex === index).length / questions.length,
    ),
    longest: scoreOf(Math.max),
    shortest: scoreOf(Math.min),
  };
}

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** Warns of a habit that beats chance by ten points and by three standard errors. */
export function balanceWarnings(questions: readonly Wording[]): string[] {
  if (questions.length < MIN_QUESTIONS) return [];
  const limit = CHANCE + Math.max(0.1, 3 * Math.sqrt((CHANCE * (1 - CHANCE)) / questions.length));
  const { letters, ...byLength } = balanceOf(questions);
  return [
    ...letters.flatMap((share, index) =>
      share > limit
        ? `The keys are lopsided: ${CHOICE_LETTERS[index]} is the key of ${percent(share)} of the questions. Reorder some choices.`
        : [],
    ),
    ...Object.entries(byLength).flatMap(([habit, share]) =>
      share > limit
        ? `Always picking the ${habit} choice scores ${percent(share)}. Even out the choices' lengths.`
        : [],
    ),
  ];
}
