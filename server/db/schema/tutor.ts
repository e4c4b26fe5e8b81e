import type { MathTable } from '@stemlark/domain/richText/formula';
import {
  bigint,
  bigserial,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const tutorMessages = pgTable(
  'tutor_messages',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Orders a thread: a message and its reply are stored together, at one time. */
    arrival: bigserial('arrival', { mode: 'number' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null in the general thread. */
    questionId: text('question_id'),
    role: text('role', { enum: ['user', 'tutor'] }).notNull(),
    text: text('text').notNull(),
    math: json('math').$type<MathTable>().notNull(),
    createdAt: bigint('created_at', { mode: 'number' }).notNull(),
  },
  (table) => [index('tutor_messages_thread').on(table.userId, table.questionId, table.arrival)],
);

export const tutorUsage = pgTable(
  'tutor_usage',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** In UTC. */
    day: date('day').notNull(),
    used: integer('used').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);
