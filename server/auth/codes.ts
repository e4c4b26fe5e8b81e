import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type User } from '@stemlark/domain/auth';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { signInCodes, users } from '../db/schema/accounts';
import type { MailCode } from './mailer';
import { keyedDigest } from './secrets';
import { toUser } from './users';

const MAX_TRIES = 5;

function hashCode(secret: string, email: string, code: string): string {
  return keyedDigest(secret, `code:${email}:${code}`);
}

/** Mails a new code. It replaces the earlier one only once it has gone out. */
export async function issueCode(
  db: Db,
  secret: string,
  email: string,
  mail: MailCode,
): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, email));
  if (!user) return mail(email, null);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await mail(email, code);
  const fresh = {
    codeHash: hashCode(secret, email, code),
    tries: 0,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ userId: user.id, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.userId, set: fresh });
}

/** Spends a try before comparing, so that guesses sent at once get no more than guesses in turn. */
export async function redeemCode(
  db: Db,
  secret: string,
  email: string,
  code: string,
): Promise<User | null> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, email));
  if (!user) return null;
  const theirs = eq(signInCodes.userId, user.id);
  const tried = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(theirs, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, new Date())));
  if (!tried.rowCount) return null;
  const used = await db
    .delete(signInCodes)
    .where(and(theirs, eq(signInCodes.codeHash, hashCode(secret, email, code))));
  return used.rowCount ? toUser(user) : null;
}
