/** A student's standing over all their sets. Accuracy counts first attempts alone. */
import type { Section } from './blueprint';
import type { Mark, Tally } from './breakdown';
import type { CatalogEntry } from './content';
import type { Attempt, History } from './history';

/** More than this, and neighboring sets are pooled so that the line stays readable. */
const MOST_TREND_POINTS = 24;

export type FirstTry = Mark & Attempt;

export interface Standing {
  firstTries: FirstTry[];
  /** Of the questions that the builder can still draw, so they agree with its counts. */
  counts: Record<'used' | 'incorrect' | 'flagged' | 'inBank', number>;
}

export interface TrendPoint extends Tally {
  at: number;
}

export function standingOf(entries: readonly CatalogEntry[], history: History): Standing {
  const firstTries: FirstTry[] = [];
  const counts = { used: 0, incorrect: 0, flagged: 0, inBank: 0 };
  for (const entry of entries) {
    const stat = history.get(entry.id);
    const first = stat?.first;
    if (first) firstTries.push({ entry, setId: first.setId, correct: first.correct, at: first.at });
    if (entry.retired) continue;
    counts.inBank += 1;
    if (stat?.used) counts.used += 1;
    if (stat?.lastCorrect === false) counts.incorrect += 1;
    if (stat?.flagged) counts.flagged += 1;
  }
  return { firstTries, counts };
}

/** Oldest first. `setsPerPoint` is above 1 once there are too many sets for a point each. */
export function trendOf(
  firstTries: readonly FirstTry[],
  section: Section | null,
): { points: TrendPoint[]; setsPerPoint: number } {
  const bySet = new Map<string, TrendPoint>();
  for (const { entry, setId, correct, at } of firstTries) {
    if (section && entry.section !== section) continue;
    let point = bySet.get(setId);
    if (!point) bySet.set(setId, (point = { at, correct: 0, total: 0 }));
    point.at = Math.max(point.at, at);
    point.correct += Number(correct);
    point.total += 1;
  }

  const sets = [...bySet.values()].sort((a, b) => a.at - b.at);
  const setsPerPoint = Math.max(1, Math.ceil(sets.length / MOST_TREND_POINTS));
  const points: TrendPoint[] = [];
  // From the newest back, so that the point a student cares most about is a full one.
  while (sets.length > 0) {
    points.unshift(
      sets.splice(-setsPerPoint).reduce((sum, set) => ({
        at: set.at,
        correct: sum.correct + set.correct,
        total: sum.total + set.total,
      })),
    );
  }
  return { points, setsPerPoint };
}
