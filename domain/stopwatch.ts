import type { Draft } from './changes';
import { responseTo, type PracticeSet } from './sets';

export interface Stopwatch {
  /** Charges the time from now on to this question. Null stops the watch. */
  run(questionId: string | null): void;
  elapsedMs(): number;
  /** The whole seconds that the stored set doesn't have yet. */
  unsaved(): Draft[];
}

/**
 * Times a set on a monotonic clock. The stored set is a floor under every reading, so time spent on
 * another device counts and nothing runs backward. An Exam set stops at its limit.
 */
export function createStopwatch(stored: () => PracticeSet, now: () => number): Stopwatch {
  const spentMs = new Map<string, number>();
  let totalMs = 0;
  let running: string | null = null;
  let since = now();

  function read(): number {
    const set = stored();
    const limitSec = set.mode === 'exam' ? (set.timeLimitSec ?? Infinity) : Infinity;
    const moment = now();
    const lap =
      running === null ? 0 : Math.max(0, Math.min(moment - since, limitSec * 1000 - totalMs));
    since = moment;
    totalMs = Math.max(totalMs + lap, set.elapsedSec * 1000);
    if (running !== null) {
      const floor = (responseTo(set, running)?.timeSpentSec ?? 0) * 1000;
      spentMs.set(running, Math.max((spentMs.get(running) ?? floor) + lap, floor));
    }
    return Math.round(totalMs);
  }

  return {
    elapsedMs: read,

    run(questionId) {
      read();
      running = questionId;
    },

    unsaved() {
      const set = stored();
      const elapsedSec = Math.floor(read() / 1000);
      const times = [...spentMs].map(([questionId, ms]) => ({
        entity: 'time' as const,
        setId: set.id,
        questionId,
        timeSpentSec: Math.round(ms / 1000),
        elapsedSec,
      }));
      const grown = times.filter(
        ({ questionId, timeSpentSec }) =>
          timeSpentSec > (responseTo(set, questionId)?.timeSpentSec ?? 0),
      );
      return grown.length === 0 && elapsedSec > set.elapsedSec ? times.slice(-1) : grown;
    },
  };
}
