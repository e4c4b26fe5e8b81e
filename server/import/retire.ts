import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { questions } from '../db/schema/bank';
import { InputError, someOf } from './problems';
import { lockBank, raiseRevision } from './stored';

/** Withdraws questions from new sets, or brings them back. Returns how many that changed. */
export function setRetired(db: Db, ids: readonly string[], retired: boolean): Promise<number> {
  return db.transaction(async (tx) => {
    await lockBank(tx);
    const named = isAnyOf(questions.id, ids);
    const found = await tx
      .select({ id: questions.id, retired: questions.retired })
      .from(questions)
      .where(named);
    const known = new Set(found.map(({ id }) => id));
    const missing = ids.filter((id) => !known.has(id));
    if (missing.length > 0)
      throw new InputError(
        `No question has the id ${someOf(missing)}. An export lists every id. Nothing was changed.`,
      );

    const changed = found.filter((question) => question.retired !== retired).length;
    if (changed === 0) return 0;
    await tx.update(questions).set({ retired }).where(named);
    await raiseRevision(tx);
    return changed;
  });
}
