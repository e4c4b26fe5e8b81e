/** Accounts on the wire. Every route but `/auth/*` takes `Authorization: Bearer <sessionToken>`. */
import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export interface User {
  id: string;
  /** The address that the student signs in with. */
  email: string;
  displayName: string;
  subscriptionActive: boolean;
  /** When the plan ends or ended; null if there is none. Dates here are ISO 8601. */
  subscriptionExpiresAt: string | null;
  createdAt: string;
}

export interface Session {
  user: User;
  /** Lasts an hour; a 401 calls for one refresh. */
  sessionToken: string;
  /** Null when it travels in an HttpOnly cookie. */
  refreshToken: string | null;
  /** 30 days after signing in. Refreshing does not move it. */
  sessionEndsAt: string;
}

export interface Passkey {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid email address.')
  .pipe(z.email('Enter a valid email address.'));

export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(60, 'Use at most 60 characters.')
  .regex(/^\P{Cc}*$/u, 'Use letters, numbers and punctuation only.');

/** The phone keeps its refresh token itself; a browser is given a cookie that scripts can't read. */
const delivery = z.enum(['body', 'cookie']);
export type TokenDelivery = z.infer<typeof delivery>;

export const passkeyIdSchema = z.base64url().max(1400);

/** An authenticator's reply, passed through as the platform gave it. */
const credential = z.looseObject({ id: passkeyIdSchema });

/** `POST /auth/code`: 204, whether or not the address has an account. */
export const codeRequestSchema = z.object({ email: emailSchema });

/**
 * `POST /auth/signin`: a Session. A passkey answers the WebAuthn request options that
 * `POST /auth/passkey-options` returns.
 */
export const signInRequestSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('code'), email: emailSchema, code: codeSchema, delivery }),
  z.object({ method: z.literal('passkey'), credential, delivery }),
]);

/** `POST /auth/refresh` (a Session) and `POST /auth/signout` (204). No token means the cookie's. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200).nullish() });

/** `PATCH /me`: the User. `GET /me` returns it too, and `DELETE /me` (204) erases the account. */
export const profileRequestSchema = z.object({ displayName: displayNameSchema });

/**
 * `POST /passkeys`: the new Passkey, answering the creation options of `POST /passkeys/options`.
 * `GET /passkeys` returns `{ passkeys }`, and `DELETE /passkeys/:id` is 204.
 */
export const addPasskeyRequestSchema = z.object({ name: displayNameSchema, credential });

export const ERROR_STATUS = {
  invalid_request: 400,
  /** A wrong, used or expired code, or a passkey that could not be verified. */
  sign_in_refused: 400,
  unauthorized: 401,
  plan_required: 402,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. `message` is written to be shown to the student. */
export interface ErrorReply {
  error: { code: ErrorCode; message: string };
}
