/**
 * Every writer takes its locks in one order, so none can deadlock: the grading lock, then the
 * student's row, then peer counters by question id.
 */
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { revisionAfter } from '../db/revision';
import { users } from '../db/schema/accounts';
import { signedOutError } from '../http/errors';

const GRADING = sql.raw(`hashtext('stemlark grading')`);

/** A machine that loses power closes no socket. Its locks would stall other students for hours. */
const LIMIT_SILENCE = sql.raw(`set_config('idle_in_transaction_session_timeout', '10s', true)`);

/** A transaction on one student's work. Their writes take turns, each with the next revision. */
export function writeAsStudent<Result>(
  db: Db,
  userId: string,
  write: (tx: Db, revision: number) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select ${LIMIT_SILENCE}, pg_advisory_xact_lock_shared(${GRADING})`);
    const [user] = await tx
      .update(users)
      .set({ revision: revisionAfter(users.revision) })
      .where(eq(users.id, userId))
      .returning({ revision: users.revision });
    if (!user) throw signedOutError();
    return write(tx, user.revision);
  });
}

/** Holds back every student's writes until `tx` ends, so that none is graded by an outgoing key. */
export async function pauseGrading(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${GRADING})`);
}
