import { createHash, createHmac, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Enough for a random token, which can't be guessed from its hash. */
export function digest(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For what must stay unknown to someone who holds only a copy of the database. */
export function keyedDigest(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}
