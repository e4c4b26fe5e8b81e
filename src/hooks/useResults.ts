import { breakdownOf, type Breakdown } from '@stemlark/domain/breakdown';
import type { CatalogEntry } from '@stemlark/domain/content';
import {
  MAX_SET_NAME_LENGTH,
  outcomeOf,
  responseTo,
  type Outcome,
  type PracticeSet,
} from '@stemlark/domain/sets';
import { offeredOn, timeLimitSec } from '@stemlark/domain/timing';
import { useMemo } from 'react';
import { useServices } from './useRuntime';
import { useSetEntries } from './useSetList';
import { useStudyActions } from './useStudy';

const REDO = 'Redo: ';

export interface AnswerResult {
  entry: CatalogEntry;
  outcome: Outcome;
  seconds: number;
}

export function useResults(set: PracticeSet): { answers: AnswerResult[]; breakdown: Breakdown } {
  const entries = useSetEntries(set);
  return useMemo(() => {
    const answers = entries.map((entry) => {
      const response = responseTo(set, entry.id);
      return { entry, outcome: outcomeOf(response), seconds: response?.timeSpentSec ?? 0 };
    });
    return {
      answers,
      breakdown: breakdownOf(
        answers.map(({ entry, outcome }) => ({ entry, correct: outcome === 'correct' })),
      ),
    };
  }, [set, entries]);
}

/** Makes a set of just this one's incorrect answers, and gives its id. Null when it had none. */
export function useRedoMisses(
  set: PracticeSet,
  answers: readonly AnswerResult[],
): (() => Promise<string | null>) | null {
  const { surface, newId } = useServices();
  const { save } = useStudyActions();
  const misses = answers.flatMap(({ entry, outcome }) =>
    outcome === 'incorrect' && !entry.retired ? entry : [],
  );
  if (misses.length === 0) return null;

  return async () => {
    const setId = newId();
    const { mode, timing } = offeredOn(surface, set);
    const saved = await save({
      entity: 'create',
      setId,
      name: set.name.startsWith(REDO)
        ? set.name
        : `${REDO}${set.name}`.slice(0, MAX_SET_NAME_LENGTH),
      questionIds: misses.map((entry) => entry.id),
      mode,
      timing,
      timeLimitSec: timeLimitSec(misses, timing),
      createdOn: surface,
    });
    return saved ? setId : null;
  };
}
