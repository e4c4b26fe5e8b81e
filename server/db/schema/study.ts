/** Students' work. Devices make the ids, so every key starts with the student's own. */
import type {
  HighlightColor,
  Mode,
  Pick,
  PracticeSet,
  SetStatus,
  Surface,
  Timing,
} from '@stemlark/domain/sets';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

const stamp = { mode: 'number' } as const;

const owned = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const practiceSets = pgTable(
  'practice_sets',
  {
    ...owned,
    id: text('id').notNull(),
    name: text('name').notNull(),
    questionIds: jsonb('question_ids').$type<string[]>().notNull(),
    mode: text('mode').$type<Mode>().notNull(),
    timing: text('timing').$type<Timing>().notNull(),
    status: text('status').$type<SetStatus>().notNull(),
    timeLimitSec: integer('time_limit_sec'),
    elapsedSec: integer('elapsed_sec').notNull(),
    currentIndex: integer('current_index').notNull(),
    createdOn: text('created_on').$type<Surface>().notNull(),
    createdAt: bigint('created_at', stamp).notNull(),
    updatedAt: bigint('updated_at', stamp).notNull(),
    completedAt: bigint('completed_at', stamp),
    deleted: boolean('deleted').notNull(),
    stamps: jsonb('stamps').$type<PracticeSet['stamps']>().notNull(),
    erasedHighlightIds: jsonb('erased_highlight_ids').$type<string[]>().notNull(),
    /** The student's revision when the set, or anything in it, last changed. */
    revision: bigint('revision', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('practice_sets_revision').on(table.userId, table.revision),
  ],
);

export const responses = pgTable(
  'responses',
  {
    ...owned,
    setId: text('set_id').notNull(),
    questionId: text('question_id').notNull(),
    chosenIndex: integer('chosen_index'),
    isCorrect: boolean('is_correct'),
    questionVersion: integer('question_version').notNull(),
    answeredVersion: integer('answered_version').notNull(),
    updatedAt: bigint('updated_at', stamp).notNull(),
    picks: jsonb('picks').$type<Pick[]>().notNull(),
    revealedAt: bigint('revealed_at', stamp),
    flagged: boolean('flagged').notNull(),
    flaggedAt: bigint('flagged_at', stamp).notNull(),
    struck: jsonb('struck').$type<number[]>().notNull(),
    struckAt: bigint('struck_at', stamp).notNull(),
    timeSpentSec: integer('time_spent_sec').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.setId, table.questionId] }),
    index('responses_question').on(table.userId, table.questionId),
  ],
);

export const highlights = pgTable(
  'highlights',
  {
    ...owned,
    setId: text('set_id').notNull(),
    id: text('id').notNull(),
    targetId: text('target_id').notNull(),
    start: integer('start').notNull(),
    end: integer('end').notNull(),
    color: text('color').$type<HighlightColor>().notNull(),
    quote: text('quote').notNull(),
    before: text('before').notNull(),
    after: text('after').notNull(),
    /** Keeps them in the order they came, which decides the color where two overlap. */
    arrival: bigint('arrival', { mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.setId, table.id] })],
);

/** The last `clientSeq` received from each launch of the app. */
export const writers = pgTable(
  'writers',
  { ...owned, id: text('id').notNull(), clientSeq: integer('client_seq').notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** What students say is wrong with a question, for the content editor. */
export const reports = pgTable(
  'reports',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    ...owned,
    questionId: text('question_id').notNull(),
    text: text('text').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('reports_user').on(table.userId)],
);
