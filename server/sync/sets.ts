import type { NewSet } from '@stemlark/domain/changes';
import { openSet } from '@stemlark/domain/merge';
import type { PracticeSet } from '@stemlark/domain/sets';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { questions } from '../db/schema/bank';
import { ApiError } from '../http/errors';
import { commitSets } from './commit';
import { writeAsStudent } from './locks';
import { loadSets, saveSets } from './setStore';

export async function requireSet(db: Db, userId: string, id: string): Promise<PracticeSet> {
  const set = (await loadSets(db, userId, [id])).get(id);
  if (!set) throw new ApiError('not_found', 'That set does not exist.');
  return set;
}

/** A set that is known already stays as it is, so a lost reply can be asked for again. */
export function createSet(
  db: Db,
  userId: string,
  fields: NewSet,
): Promise<{ set: PracticeSet; created: boolean }> {
  return writeAsStudent(db, userId, async (tx, revision) => {
    const known = (await loadSets(tx, userId, [fields.id])).get(fields.id);
    if (known) return { set: known, created: false };

    // Retired questions stay in the table, so a set built offline before a retirement passes.
    const found = await tx.$count(questions, isAnyOf(questions.id, fields.questionIds));
    if (found < fields.questionIds.length) {
      throw new ApiError('invalid_request', 'That set has a question that is not in the bank.');
    }
    const set = openSet(fields);
    await saveSets(tx, userId, revision, [{ now: set }]);
    return { set, created: true };
  });
}

export function deleteSet(db: Db, userId: string, id: string): Promise<void> {
  return writeAsStudent(db, userId, async (tx, revision) => {
    const was = await requireSet(tx, userId, id);
    await commitSets(tx, userId, revision, [{ was, now: { ...was, deleted: true } }]);
  });
}
