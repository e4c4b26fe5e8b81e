import type { PracticeSet } from './sets';

function latestBy(
  sets: Iterable<PracticeSet>,
  momentOf: (set: PracticeSet) => number | null,
): PracticeSet | null {
  let latest: PracticeSet | null = null;
  let latestAt = -Infinity;
  for (const set of sets) {
    const at = set.deleted ? null : momentOf(set);
    if (at !== null && at > latestAt) [latest, latestAt] = [set, at];
  }
  return latest;
}

/** The last touched set that has an answer, or that was left past its first question without one. */
export function setToResume(sets: Iterable<PracticeSet>): PracticeSet | null {
  return latestBy(sets, ({ status, currentIndex, updatedAt }) =>
    status === 'in_progress' || (status === 'not_started' && currentIndex > 0) ? updatedAt : null,
  );
}

export function lastCompletedSet(sets: Iterable<PracticeSet>): PracticeSet | null {
  return latestBy(sets, (set) => set.completedAt);
}
