import type { ErrorCode, Session, User } from '@stemlark/domain/auth';
import { randomInt, randomUUID } from 'node:crypto';

export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(`Refused: ${code}`);
  }
}

/** One sign-in. Its refresh tokens are in the order that they were issued. */
interface Family {
  user: User;
  refreshTokens: string[];
  endsAt: string;
}

const DAY_MS = 86_400_000;

export function createFakeAccounts() {
  const users = new Map<string, User>();
  const codes = new Map<string, string>();
  const families = new Set<Family>();
  const sessionTokens = new Map<string, Family>();

  const familyOf = (refreshToken: string) =>
    [...families].find((family) => family.refreshTokens.includes(refreshToken));

  function sessionOf(family: Family): Session {
    const sessionToken = randomUUID();
    sessionTokens.set(sessionToken, family);
    return {
      user: family.user,
      sessionToken,
      refreshToken: family.refreshTokens.at(-1)!,
      sessionEndsAt: family.endsAt,
    };
  }

  return {
    add(email: string): User {
      const user = {
        id: randomUUID(),
        email,
        displayName: 'Student',
        subscriptionActive: true,
        subscriptionExpiresAt: new Date(Date.now() + 365 * DAY_MS).toISOString(),
        createdAt: new Date().toISOString(),
      };
      users.set(email, user);
      return user;
    },
    sendCode(email: string) {
      if (users.has(email)) codes.set(email, String(randomInt(100_000, 1_000_000)));
    },
    mailedCode: (email: string) => codes.get(email)!,
    signIn(email: string, code: string): Session {
      if (codes.get(email) !== code) throw new Refusal('sign_in_refused');
      codes.delete(email);
      const family = {
        user: users.get(email)!,
        refreshTokens: [randomUUID()],
        endsAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
      };
      families.add(family);
      return sessionOf(family);
    },
    refresh(token: string): Session {
      const family = familyOf(token);
      if (family?.refreshTokens.at(-1) === token) family.refreshTokens.push(randomUUID());
      if (family?.refreshTokens.at(-2) === token) return sessionOf(family);
      if (family) families.delete(family);
      throw new Refusal('unauthorized');
    },
    signOut: (token: string) => void families.delete(familyOf(token)!),
    userOf(sessionToken = ''): User {
      const family = sessionTokens.get(sessionToken);
      if (!family || !families.has(family)) throw new Refusal('unauthorized');
      return family.user;
    },
    expireSessionTokens: () => sessionTokens.clear(),
    endSessions: () => families.clear(),
  };
}
