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

/** What a question and its catalog entry share. */
const FACTS = {
  id: questions.id,
  section: questions.section,
  topic: questions.topic,
  reasoningSkill: questions.reasoningSkill,
  passageId: questions.passageId,
  baseSeconds: questions.baseSeconds,
  version: questions.version,
};

function withImageUrls<Item extends RichAssets>(item: Item): Item & { imageUrls: string[] } {
  return { ...item, imageUrls: figureHashes([item]).map(figureUrl) };
}

export async function loadBankRevision(db: Db): Promise<number> {
  const [state] = await db.select().from(bankState);
  return state?.revision ?? 0;
}

export function loadCatalog(db: Db): Promise<Catalog> {
  return inSnapshot(db, async (tx) => ({
    revision: await loadBankRevision(tx),
    entries: await tx
      .select({ ...FACTS, retired: questions.retired })
      .from(questions)
      .orderBy(...AUTHORED_ORDER),
  }));
}

export async function loadQuestions(db: Db, ids: readonly string[]): Promise<Question[]> {
  const { stem, choices, correctIndex, explanation, figures, math, keyCorrectedIn } = questions;
  const rows = await db
    .select({ ...FACTS, stem, choices, correctIndex, explanation, figures, math, keyCorrectedIn })
    .from(questions)
    .where(isAnyOf(questions.id, ids))
    .orderBy(...AUTHORED_ORDER);
  return rows.map(withImageUrls);
}

export async function loadPassages(db: Db, ids: readonly string[]): Promise<Passage[]> {
  const { id, section, body, figures, math, version } = passages;
  const rows = await db
    .select({ id, section, body, figures, math, version })
    .from(passages)
    .where(isAnyOf(id, ids));
  return rows.map(withImageUrls);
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
