import { questionsAffected } from '@stemlark/domain/history';
import { firstAttempts } from '@stemlark/domain/peers';
import type { Db } from '../db/connection';
import { recordSpread, shiftPeerCounts } from '../peers/counts';
import { loadHistorySets, saveSets, type SetUpdate } from './setStore';

/** Stores a student's changed sets, and moves the peer counters by what that did to first attempts. */
export async function commitSets(
  tx: Db,
  userId: string,
  revision: number,
  updates: readonly SetUpdate[],
): Promise<void> {
  const affected = new Set(updates.flatMap(({ was, now }) => questionsAffected(was, now)));
  const stored = affected.size > 0 ? await loadHistorySets(tx, userId, [...affected]) : [];
  const untouched = stored.filter((set) => !updates.some(({ now }) => now.id === set.id));
  const before = firstAttempts(stored);
  const after = firstAttempts([...untouched, ...updates.map(({ now }) => now)]).filter(
    ({ questionId }) => affected.has(questionId),
  );

  await saveSets(tx, userId, revision, updates);
  for (const { was, now } of updates) {
    if (now.completedAt && !was?.completedAt)
      await recordSpread(tx, userId, now, { before, after });
  }
  // Last, because every student shares these rows and holds their locks until the commit.
  await shiftPeerCounts(tx, { before, after });
}
