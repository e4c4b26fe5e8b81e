import type { Db } from '../../server/db/connection';
import { figureFiles, passages, questions, questionVersions } from '../../server/db/schema/bank';
import type { FakeBank } from '../fake/fakeBank';

/** Puts the fake API's bank straight into the tables, for tests that aren't about importing. */
export async function stockBank(db: Db, bank: FakeBank): Promise<void> {
  await db
    .insert(passages)
    .values(bank.passages.map((passage) => ({ ...passage, contentHash: '' })));
  await db.insert(questions).values(
    bank.questions.map((question, position) => ({
      ...question,
      position,
      positionInPassage: 0,
      contentHash: '',
    })),
  );
  await db
    .insert(questionVersions)
    .values(bank.questions.map((question) => ({ ...question, questionId: question.id })));
  await db
    .insert(figureFiles)
    .values([...bank.files].map(([hash, bytes]) => ({ hash, bytes: Buffer.from(bytes) })));
}
