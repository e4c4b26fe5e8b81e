import { firstAttempts } from '@stemlark/domain/peers';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { users } from '../db/schema/accounts';
import { shiftPeerCounts } from '../peers/counts';
import { writeAsStudent } from './locks';
import { loadHistorySets } from './setStore';

/** Deletes an account with all that refers to it, and takes its attempts out of the peer counts. */
export function eraseStudent(db: Db, userId: string): Promise<void> {
  return writeAsStudent(db, userId, async (tx) => {
    const before = firstAttempts(await loadHistorySets(tx, userId));
    await tx.delete(users).where(eq(users.id, userId));
    await shiftPeerCounts(tx, { before, after: [] });
  });
}
