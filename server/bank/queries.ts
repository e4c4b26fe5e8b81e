import {
  figureHashes,
  figureUrl,
  type Catalog,
  type Passage,
  type Question,
  type RichAssets,
} from '@stemlark/domain/content';
import type { Bundle } from '@stemlark/domain/sync';
import { eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import { inSnapshot, type Db } from '../db/connection';
import { bankState, figureFiles, passages, questions } from '../db/schema/bank';

const AUTHORED_ORDER = [questions.position, questions.positionInPassage];

function withImageUrls<Item extends RichAssets>(item: Item): Item & { imageUrls: string[] } {
  return { ...item, imageUrls: figureHashes([item]).map(figureUrl) };
}

export async function loadBankRevision(db: Db): Promise<number> {
  const [state] = await db.select().from(bankState);
  return state?.revision ?? 0;
}

export function loadCatalog(db: Db): Promise<Catalog> {
  const { id, section, topic, reasoningSkill, passageId, baseSeconds, version, retired } =
    questions;
  return inSnapshot(db, async (tx) => ({
    revision: await loadBankRevision(tx),
    entries: await tx
      .select({ id, section, topic, reasoningSkill, passageId, baseSeconds, version, retired })
      .from(questions)
      .orderBy(...AUTHORED_ORDER),
  }));
}

export async function loadQuestions(db: Db, ids: readonly string[]): Promise<Question[]> {
  const rows = await db
    .select()
    .from(questions)
    .where(isAnyOf(questions.id, ids))
    .orderBy(...AUTHORED_ORDER);
  return rows.map(({ retired, position, positionInPassage, contentHash, ...question }) =>
    withImageUrls(question),
  );
}

export async function loadPassages(db: Db, ids: readonly string[]): Promise<Passage[]> {
  const rows = await db.select().from(passages).where(isAnyOf(passages.id, ids));
  return rows.map(({ contentHash, ...passage }) => withImageUrls(passage));
}

export async function loadFigure(db: Db, hash: string): Promise<Buffer | undefined> {
  const [file] = await db.select().from(figureFiles).where(eq(figureFiles.hash, hash));
  return file?.bytes;
}

/** These questions with all that they need offline. */
export function loadContent(
  db: Db,
  questionIds: readonly string[],
): Promise<Omit<Bundle, 'peers'>> {
  return inSnapshot(db, async (tx) => {
    const asked = await loadQuestions(tx, questionIds);
    const read = await loadPassages(
      tx,
      asked.flatMap(({ passageId }) => passageId ?? []),
    );
    const images = await tx
      .select({ hash: figureFiles.hash, bytes: sql<number>`octet_length(${figureFiles.bytes})` })
      .from(figureFiles)
      .where(isAnyOf(figureFiles.hash, figureHashes([...asked, ...read])));
    return { questions: asked, passages: read, images };
  });
}
