import type { Session, User } from '@stemlark/domain/auth';
import { addHours, min } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { sessions, sessionTokens, users } from '../db/schema/accounts';
import { digest, keyedDigest, randomToken } from './secrets';
import { toUser } from './users';

const SESSION_HOURS = 30 * 24;
const TOKEN_HOURS = 1;

export type IssuedSession = Session & { refreshToken: string };

/** A refresh token is `family.secret`, so that even a long-replaced one names its session. */
function familyOf(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

async function issue(db: Db, user: User, refreshToken: string, end: Date): Promise<IssuedSession> {
  const sessionToken = randomToken();
  await db.insert(sessionTokens).values({
    tokenHash: digest(sessionToken),
    familyHash: digest(familyOf(refreshToken)),
    expiresAt: min([addHours(new Date(), TOKEN_HOURS), end]),
  });
  return { user, sessionToken, refreshToken, sessionEndsAt: end.toISOString() };
}

export async function startSession(db: Db, user: User): Promise<IssuedSession> {
  const family = randomToken();
  const refreshToken = `${family}.${randomToken()}`;
  const expiresAt = addHours(new Date(), SESSION_HOURS);
  await db.insert(sessions).values({
    familyHash: digest(family),
    userId: user.id,
    refreshHash: digest(refreshToken),
    expiresAt,
  });
  return issue(db, user, refreshToken, expiresAt);
}

/**
 * Trades a refresh token for its successor, or returns null. The successor is derived from the
 * token, so a device that lost the reply gets the same one again. Once the successor has been
 * used, the old token can only be a copy, and presenting it ends the session.
 */
export function refreshSession(
  db: Db,
  secret: string,
  refreshToken: string,
): Promise<IssuedSession | null> {
  const family = familyOf(refreshToken);
  const inFamily = eq(sessions.familyHash, digest(family));
  const presented = digest(refreshToken);
  const successor = `${family}.${keyedDigest(secret, `refresh:${refreshToken}`)}`;

  return db.transaction(async (tx) => {
    const [found] = await tx
      .select({ session: sessions, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(inFamily, gt(sessions.expiresAt, new Date())))
      .for('update', { of: sessions });
    if (!found) return null;

    if (![found.session.refreshHash, found.session.previousRefreshHash].includes(presented)) {
      await endSession(tx, refreshToken);
      return null;
    }
    await tx
      .update(sessions)
      .set({ refreshHash: digest(successor), previousRefreshHash: presented })
      .where(inFamily);
    return issue(tx, toUser(found.user), successor, found.session.expiresAt);
  });
}

export async function endSession(db: Db, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.familyHash, digest(familyOf(refreshToken))));
}

export async function userOfToken(db: Db, sessionToken: string): Promise<User | null> {
  const [found] = await db
    .select({ user: users })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.familyHash, sessionTokens.familyHash))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessionTokens.tokenHash, digest(sessionToken)),
        gt(sessionTokens.expiresAt, new Date()),
      ),
    );
  return found ? toUser(found.user) : null;
}
