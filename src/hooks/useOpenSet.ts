import type { History } from '@stemlark/domain/history';
import type { PracticeSet } from '@stemlark/domain/sets';
import { useEffect, useMemo, useState } from 'react';
import type { StudyState } from '../store/studyStore';
import { useStudy, useStudyActions } from './useStudy';

const SYNC_PATIENCE_MS = 1000;

export type SetStage = 'loading' | 'missing' | 'open' | 'completed';

function stageOf(set: PracticeSet | undefined): SetStage {
  if (!set || set.deleted) return 'missing';
  return set.status === 'completed' ? 'completed' : 'open';
}

/** Whether the server could know more of the set than this device does. */
function mayHaveMoved({ online, pending }: StudyState, setId: string): boolean {
  return (
    online && !pending.some(({ change }) => change.entity === 'create' && change.setId === setId)
  );
}

/** Where a set stands, after a short wait for what another device may have done to it. */
export function useOpenSet(setId: string): SetStage {
  const { sync, store } = useStudyActions();
  const stage = useStudy((state) => stageOf(state.sets.get(setId)));
  const [waited, setWaited] = useState(() => !mayHaveMoved(store.getState(), setId));
  const [synced, setSynced] = useState(false);

  useEffect(() => {
    void sync().then(() => setSynced(true));
    const timer = setTimeout(() => setWaited(true), SYNC_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [sync]);

  return synced || stage === 'completed' || (waited && stage === 'open') ? stage : 'loading';
}

export function setIn({ sets }: StudyState, setId: string): PracticeSet {
  const set = sets.get(setId);
  if (!set) throw new Error('The set is not on this device.');
  return set;
}

/**
 * Plain data taken from an open set. Every save and sync makes the set a new object, so this
 * compares by value, and redraws only when what it selected has really changed.
 */
export function useSetView<T>(setId: string, select: (set: PracticeSet, history: History) => T): T {
  const json = useStudy((state) => JSON.stringify(select(setIn(state, setId), state.history)));
  return useMemo(() => JSON.parse(json) as T, [json]);
}
