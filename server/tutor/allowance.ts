/** The daily limit. It is counted in the database, so it holds across servers. */
import {
  allowanceAfter,
  DAILY_MESSAGES,
  TUTOR_NOTICES,
  type Allowance,
} from '@stemlark/domain/tutor';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { tutorUsage } from '../db/schema/tutor';
import { ApiError } from '../http/errors';

function dayOf(now: number): string {
  return new Date(now).toISOString().slice(0, 10);
}

function usageRow(userId: string, now: number): SQL | undefined {
  return and(eq(tutorUsage.userId, userId), eq(tutorUsage.day, dayOf(now)));
}

export async function loadAllowance(db: Db, userId: string): Promise<Allowance> {
  const now = Date.now();
  const [usage] = await db.select().from(tutorUsage).where(usageRow(userId, now));
  return allowanceAfter(usage?.used ?? 0, now);
}

/** Takes one of today's messages before `work` starts, and gives it back if `work` fails. */
export async function spendMessage<Result>(
  db: Db,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const now = Date.now();
  const [taken] = await db
    .insert(tutorUsage)
    .values({ userId, day: dayOf(now), used: 1 })
    .onConflictDoUpdate({
      target: [tutorUsage.userId, tutorUsage.day],
      set: { used: sql`${tutorUsage.used} + 1` },
      setWhere: lt(tutorUsage.used, DAILY_MESSAGES),
    })
    .returning();
  if (!taken) throw new ApiError('rate_limited', TUTOR_NOTICES.usedUp);

  try {
    return await work();
  } catch (error) {
    await db
      .update(tutorUsage)
      .set({ used: sql`${tutorUsage.used} - 1` })
      .where(usageRow(userId, now));
    throw error;
  }
}
