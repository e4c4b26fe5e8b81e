/** What an import needs to know of the bank as it stands. */
import { sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { revisionAfter } from '../db/revision';
import { bankState, passages, questions } from '../db/schema/bank';

export type StoredQuestion = Pick<
  typeof questions.$inferSelect,
  | 'id'
  | 'passageId'
  | 'stem'
  | 'choices'
  | 'correctIndex'
  | 'version'
  | 'keyCorrectedIn'
  | 'retired'
  | 'position'
  | 'positionInPassage'
  | 'contentHash'
  | 'sourceFile'
>;

export interface StoredBank {
  questions: Map<string, StoredQuestion>;
  passages: Map<string, Pick<typeof passages.$inferSelect, 'body' | 'version' | 'contentHash'>>;
}

/** Changes to the bank take turns. The lock ends with the transaction. */
export async function lockBank(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('stemlark bank'))`);
}

export async function raiseRevision(tx: Db): Promise<void> {
  await tx
    .insert(bankState)
    .values({ revision: revisionAfter(0) })
    .onConflictDoUpdate({
      target: bankState.id,
      set: { revision: revisionAfter(bankState.revision) },
    });
}

export async function loadBank(tx: Db): Promise<StoredBank> {
  const questionRows = await tx
    .select({
      id: questions.id,
      passageId: questions.passageId,
      stem: questions.stem,
      choices: questions.choices,
      correctIndex: questions.correctIndex,
      version: questions.version,
      keyCorrectedIn: questions.keyCorrectedIn,
      retired: questions.retired,
      position: questions.position,
      positionInPassage: questions.positionInPassage,
      contentHash: questions.contentHash,
      sourceFile: questions.sourceFile,
    })
    .from(questions)
    .orderBy(questions.position, questions.positionInPassage);
  const passageRows = await tx
    .select({
      id: passages.id,
      body: passages.body,
      version: passages.version,
      contentHash: passages.contentHash,
    })
    .from(passages);
  return {
    questions: new Map(questionRows.map((row) => [row.id, row])),
    passages: new Map(passageRows.map((row) => [row.id, row])),
  };
}
