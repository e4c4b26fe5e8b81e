import { carryPick, type ChoiceVersion } from '@stemlark/domain/corrections';
import type { Grader } from '@stemlark/domain/merge';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { questionVersions } from '../db/schema/bank';

/** Marks picks at these questions by the bank's own keys, whatever the device made of them. */
export async function loadGrader(db: Db, questionIds: readonly string[]): Promise<Grader> {
  const histories = new Map<string, ChoiceVersion[]>(questionIds.map((id) => [id, []]));
  if (histories.size > 0) {
    const rows = await db
      .select()
      .from(questionVersions)
      .where(isAnyOf(questionVersions.questionId, [...histories.keys()]))
      .orderBy(questionVersions.version);
    for (const row of rows) histories.get(row.questionId)?.push(row);
  }

  return (questionId, { chosenIndex, questionVersion }) => {
    const history = histories.get(questionId) ?? [];
    const seen = history.findLast(({ version }) => version <= questionVersion) ?? history[0];
    if (!seen || chosenIndex === null) return { chosenIndex, questionVersion, isCorrect: null };
    const isCorrect = chosenIndex === seen.correctIndex;
    return carryPick({ chosenIndex, isCorrect, questionVersion: seen.version }, history);
  };
}
