import type { User } from '@stemlark/domain/auth';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { users } from '../db/schema/accounts';

/** PostgreSQL takes at most 65,535 parameters in a statement. */
const ROWS_PER_INSERT = 1000;

export function toUser(row: typeof users.$inferSelect): User {
  const planEnd = row.subscriptionExpiresAt;
  return {
    id: row.id,
    email: row.authSubject,
    displayName: row.displayName,
    subscriptionActive: planEnd !== null && planEnd > new Date(),
    subscriptionExpiresAt: planEnd?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export interface NewAccount {
  email: string;
  displayName: string;
}

/** Returns the accounts that were new; an address that has one already is left as it is. */
export async function createAccounts(
  db: Db,
  accounts: readonly NewAccount[],
  planEnd: Date | null,
): Promise<User[]> {
  const values = accounts.map(({ email, displayName }) => ({
    authSubject: email,
    displayName,
    subscriptionExpiresAt: planEnd,
  }));
  const created: User[] = [];
  while (values.length > 0) {
    const rows = await db
      .insert(users)
      .values(values.splice(0, ROWS_PER_INSERT))
      .onConflictDoNothing()
      .returning();
    created.push(...rows.map(toUser));
  }
  return created;
}

/** Grants, extends or ends plans. Returns the accounts that were found. */
export async function setPlanEnd(db: Db, emails: string[], planEnd: Date): Promise<User[]> {
  const rows = await db
    .update(users)
    .set({ subscriptionExpiresAt: planEnd })
    .where(isAnyOf(users.authSubject, emails))
    .returning();
  return rows.map(toUser);
}
