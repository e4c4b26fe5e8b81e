/** The question bank. Only the import tool writes these tables. */
import type { Section } from '@stemlark/domain/blueprint';
import type { Explanation, RichAssets } from '@stemlark/domain/content';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const passages = pgTable('passages', {
  id: text('id').primaryKey(),
  section: text('section').$type<Section>().notNull(),
  body: text('body').notNull(),
  figures: jsonb('figures').$type<RichAssets['figures']>().notNull(),
  math: jsonb('math').$type<RichAssets['math']>().notNull(),
  version: integer('version').notNull(),
  contentHash: text('content_hash').notNull(),
});

export const questions = pgTable(
  'questions',
  {
    id: text('id').primaryKey(),
    section: text('section').$type<Section>().notNull(),
    topic: text('topic').notNull(),
    passageId: text('passage_id').references(() => passages.id),
    stem: text('stem').notNull(),
    choices: jsonb('choices').$type<string[]>().notNull(),
    correctIndex: integer('correct_index').notNull(),
    explanation: jsonb('explanation').$type<Explanation>().notNull(),
    figures: jsonb('figures').$type<RichAssets['figures']>().notNull(),
    math: jsonb('math').$type<RichAssets['math']>().notNull(),
    reasoningSkill: integer('reasoning_skill').notNull(),
    baseSeconds: integer('base_seconds').notNull(),
    version: integer('version').notNull(),
    keyCorrectedIn: integer('key_corrected_in'),
    retired: boolean('retired').notNull().default(false),
    /** Authored order is by these two; a passage's questions share one `position`. */
    position: integer('position').notNull(),
    positionInPassage: integer('position_in_passage').notNull(),
    contentHash: text('content_hash').notNull(),
    /** Where it was imported from, so that a corrected copy of a file without ids is recognized. */
    sourceFile: text('source_file').notNull().default(''),
  },
  (table) => [index('questions_passage').on(table.passageId)],
);

/** The choices and key of every version, the current one included, for carrying picks forward. */
export const questionVersions = pgTable(
  'question_versions',
  {
    questionId: text('question_id')
      .notNull()
      .references(() => questions.id),
    version: integer('version').notNull(),
    choices: jsonb('choices').$type<string[]>().notNull(),
    correctIndex: integer('correct_index').notNull(),
  },
  (table) => [primaryKey({ columns: [table.questionId, table.version] })],
);

/** WebP files by the SHA-256 of their bytes, in hex. */
export const figureFiles = pgTable('figure_files', {
  hash: text('hash').primaryKey(),
  bytes: bytea('bytes').notNull(),
});

/** What each figure source was drawn as, so that an unchanged one is not drawn again. */
export const figureDrawings = pgTable('figure_drawings', {
  sourceHash: text('source_hash').primaryKey(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  light: text('light').notNull(),
  dark: text('dark').notNull(),
  onCard: boolean('on_card').notNull(),
});

/** At most one row; a bank that was never imported into has none, and revision 0. */
export const bankState = pgTable('bank_state', {
  id: boolean('id').primaryKey().default(true),
  revision: bigint('revision', { mode: 'number' }).notNull(),
});
