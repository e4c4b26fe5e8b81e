import { firstAttempts } from '@stemlark/domain/peers';
import type { Response } from '@stemlark/domain/sets';
import { inArray } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { revisionAfter } from '../db/revision';
import { users } from '../db/schema/accounts';
import { responses } from '../db/schema/study';
import { shiftPeerCounts } from '../peers/counts';
import { loadGrader } from './grader';
import { pauseGrading } from './locks';
import { loadHistorySets, saveSets } from './setStore';

/**
 * Carries every stored answer to these questions to their newest version, inside the transaction
 * that wrote it. Peer counts follow, and devices pull the sets again. Returns how many grades changed.
 */
export async function regradeResponses(tx: Db, questionIds: readonly string[]): Promise<number> {
  if (questionIds.length === 0) return 0;
  await pauseGrading(tx);
  const grade = await loadGrader(tx, questionIds);
  const answerers = tx
    .select({ id: responses.userId })
    .from(responses)
    .where(isAnyOf(responses.questionId, questionIds));
  const students = await tx
    .update(users)
    .set({ revision: revisionAfter(users.revision) })
    .where(inArray(users.id, answerers))
    .returning({ id: users.id, revision: users.revision });

  let changedGrades = 0;
  const corrected = new Set(questionIds);
  function regrade(stored: Response): Response {
    // Strike-outs name places, which other choices may now hold.
    const response = corrected.has(stored.questionId) ? { ...stored, struck: [] } : stored;
    const standing = response.picks.findLast(({ updatedAt }) => updatedAt === response.updatedAt);
    if (!standing || response.chosenIndex === null) return response;
    const graded = grade(response.questionId, standing);
    if (graded.isCorrect !== response.isCorrect) changedGrades++;
    return { ...response, ...graded };
  }

  const recounts = [];
  for (const { id, revision } of students) {
    const sets = await loadHistorySets(tx, id, questionIds);
    const updates = sets.map((was) => ({
      was,
      now: { ...was, responses: was.responses.map(regrade) },
    }));
    await saveSets(tx, id, revision, updates);
    recounts.push({
      before: firstAttempts(sets),
      after: firstAttempts(updates.map(({ now }) => now)),
    });
  }
  await shiftPeerCounts(tx, {
    before: recounts.flatMap(({ before }) => before),
    after: recounts.flatMap(({ after }) => after),
  });
  return changedGrades;
}
