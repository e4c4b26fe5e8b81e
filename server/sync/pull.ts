import type { User } from '@stemlark/domain/auth';
import type { PullReply } from '@stemlark/domain/sync';
import { eq, sql } from 'drizzle-orm';
import { loadBankRevision } from '../bank/queries';
import { inSnapshot, type Db } from '../db/connection';
import { users } from '../db/schema/accounts';
import { loadSets } from './setStore';

const PAGE_SIZE = 100;

/** The sets that changed after the cursor `since`, a page at a time. */
export function pullSets(db: Db, user: User, since: number): Promise<PullReply> {
  return inSnapshot(db, async (tx) => {
    const [account] = await tx
      .select({ revision: users.revision })
      .from(users)
      .where(eq(users.id, user.id));
    const latest = account?.revision ?? 0;
    // A cursor from the future means that the database was restored from a backup.
    const from = since > latest ? 0 : since;
    // "With ties" keeps the sets of one revision on one page, as the cursor needs.
    const { rows } = await tx.execute<{ id: string; revision: string }>(sql`
      select id, revision from practice_sets where user_id = ${user.id} and revision > ${from}
      order by revision fetch first ${PAGE_SIZE} rows with ties`);
    const sets = await loadSets(
      tx,
      user.id,
      rows.map(({ id }) => id),
    );
    const cursor = Number(rows[PAGE_SIZE - 1]?.revision ?? latest);
    return {
      sets: [...sets.values()],
      cursor,
      more: cursor < latest,
      bankRevision: await loadBankRevision(tx),
      serverTime: Date.now(),
      user,
    };
  });
}
