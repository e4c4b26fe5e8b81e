import { lt } from 'drizzle-orm';
import type { Db } from '../db/connection';
import {
  passkeyChallenges,
  rateLimits,
  sessions,
  sessionTokens,
  signInCodes,
} from '../db/schema/accounts';

/** Frees the rows of what has expired. Nothing depends on it for refusing them. */
export async function sweepExpired(db: Db): Promise<void> {
  const now = new Date();
  for (const table of [signInCodes, passkeyChallenges, sessionTokens, sessions]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
