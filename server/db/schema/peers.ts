import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** Every student's first attempt at each question, counted. */
export const peerCounts = pgTable('peer_counts', {
  questionId: text('question_id').primaryKey(),
  correct: integer('correct').notNull(),
  /** One per choice; their sum is the number of attempts. */
  picks: integer('picks').array().notNull(),
});

/** One row per completed set that could be compared with peers. */
export const scoreSpreads = pgTable(
  'score_spreads',
  {
    id: integer('id').primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    excess: doublePrecision('excess').notNull(),
    room: doublePrecision('room').notNull(),
  },
  (table) => [index('score_spreads_user').on(table.userId)],
);
