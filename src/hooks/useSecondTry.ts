import type { Question } from '@stemlark/domain/content';
import { afterChoosing, afterStriking, type Work } from '@stemlark/domain/sitting';
import { useState } from 'react';
import { useLatestCallback } from './useLatestCallback';

const UNTRIED: Work = { chosenIndex: null, struck: [], verdict: null };

interface SecondTry {
  hiding: boolean;
  /** The stored answer, or the second try while answers are hidden. */
  work: Work;
  tryOn(question: Question): Work | undefined;
  toggle(): void;
  choose(choice: number): void;
  strike(choice: number): void;
  reveal(): void;
}

/** Review's "Hide answers". A second try is kept in memory alone, so no score can change. */
export function useSecondTry(question: Question, stored: Work): SecondTry {
  const [tries, setTries] = useState<ReadonlyMap<string, Work> | null>(null);
  const tryOn = ({ id }: Question): Work | undefined =>
    tries ? (tries.get(id) ?? UNTRIED) : undefined;
  const work = tryOn(question) ?? stored;

  function update(change: Partial<Work>): void {
    if (tries && !work.verdict) setTries(new Map(tries).set(question.id, { ...work, ...change }));
  }

  return {
    hiding: tries !== null,
    work,
    tryOn,
    toggle: () => setTries(tries ? null : new Map()),
    choose: useLatestCallback((choice) => update(afterChoosing(work, choice))),
    strike: useLatestCallback((choice) => update(afterStriking(work, choice))),
    reveal() {
      if (work.chosenIndex === null) return;
      const isCorrect = work.chosenIndex === question.correctIndex;
      update({ verdict: { isCorrect, answeredVersion: question.version } });
    },
  };
}
