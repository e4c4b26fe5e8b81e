import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const instant = { withTimezone: true } as const;

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** The e-mail address, trimmed and in lower case. */
  authSubject: text('auth_subject').notNull().unique(),
  displayName: text('display_name').notNull(),
  /** The plan is active until then. */
  subscriptionExpiresAt: timestamp('subscription_expires_at', instant),
  /** The pull cursor. Every write to the student's work raises it first, which also locks the row. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', instant).notNull().defaultNow(),
});

export const signInCodes = pgTable('sign_in_codes', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: timestamp('expires_at', instant).notNull(),
});

/** One sign-in on one device: a family of refresh tokens, of which the last two are remembered. */
export const sessions = pgTable(
  'sessions',
  {
    familyHash: text('family_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshHash: text('refresh_hash').notNull(),
    previousRefreshHash: text('previous_refresh_hash'),
    expiresAt: timestamp('expires_at', instant).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    familyHash: text('family_hash')
      .notNull()
      .references(() => sessions.familyHash, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', instant).notNull(),
  },
  (table) => [index('session_tokens_family').on(table.familyHash)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: text('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    /** COSE, in base64url. */
    publicKey: text('public_key').notNull(),
    counter: bigint('counter', { mode: 'number' }).notNull(),
    createdAt: timestamp('created_at', instant).notNull().defaultNow(),
    lastUsedAt: timestamp('last_used_at', instant),
  },
  (table) => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text('challenge').primaryKey(),
  /** Who is adding a passkey; null for a sign-in, where nobody is known yet. */
  userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: timestamp('expires_at', instant).notNull(),
});

/** Laid out as rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
