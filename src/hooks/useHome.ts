import { lastCompletedSet, setToResume } from '@stemlark/domain/recentSets';
import { recommend, type Recommendation } from '@stemlark/domain/recommend';
import type { PracticeSet } from '@stemlark/domain/sets';
import { useMemo } from 'react';
import { useStudy } from './useStudy';

const RECOMMENDATIONS_SHOWN = 3;

interface Home {
  resume: PracticeSet | null;
  lastCompleted: PracticeSet | null;
  /** Null until the first sync. */
  recommendations: Recommendation[] | null;
}

export function useHome(): Home {
  const sets = useStudy((state) => state.sets);
  const catalog = useStudy((state) => state.catalog);
  const history = useStudy((state) => state.history);
  const recommendations = useMemo(
    () => catalog && recommend(catalog.entries, history).slice(0, RECOMMENDATIONS_SHOWN),
    [catalog, history],
  );
  return {
    resume: setToResume(sets.values()),
    lastCompleted: lastCompletedSet(sets.values()),
    recommendations,
  };
}
