/** Writes the bank as a sheet that imports back unchanged. */
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CHOICE_LETTERS, type Section } from '@stemlark/domain/blueprint';
import { figureHashes, type RichAssets } from '@stemlark/domain/content';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import { inSnapshot, type Db } from '../db/connection';
import { figureFiles, passages, questions } from '../db/schema/bank';
import { batches } from './collections';
import { EXPORTED_MARKUP } from './exportFormat';
import { InputError } from './problems';
import { writeCsv, writeXlsx, type SheetRow } from './writeSheet';

const FILES_PER_QUERY = 100;
const QUESTIONS_PER_QUERY = 200;

interface Entry {
  questions: typeof questions.$inferSelect;
  passages: typeof passages.$inferSelect | null;
}

function figureData(figures: RichAssets['figures'] = {}, fileOf: (hash: string) => string): string {
  const entries = Object.entries(figures).map(([name, figure]) => [
    name,
    { ...figure, light: fileOf(figure.light), dark: fileOf(figure.dark) },
  ]);
  return entries.length > 0 ? JSON.stringify(Object.fromEntries(entries)) : '';
}

function toRow(
  { questions: question, passages: passage }: Entry,
  opensPassage: boolean,
  fileOf: (hash: string) => string,
): SheetRow {
  const { explanation } = question;
  const perChoice = (prefix: string, texts: readonly (string | null)[]): SheetRow =>
    Object.fromEntries(
      CHOICE_LETTERS.map((letter, index) => [prefix + letter, texts[index] ?? '']),
    );
  return {
    Id: question.id,
    Section: question.section,
    Topic: question.topic,
    Skill: String(question.reasoningSkill),
    Seconds: String(question.baseSeconds),
    'Passage id': passage?.id ?? '',
    Passage: (opensPassage && passage?.body) || '',
    Question: question.stem,
    ...perChoice('', question.choices),
    Answer: CHOICE_LETTERS[question.correctIndex] ?? '',
    Takeaway: explanation.takeaway ?? '',
    Explanation: explanation.reasoning,
    ...perChoice('Why not ', explanation.choiceNotes),
    'Skill note': explanation.skillNote ?? '',
    Evidence: explanation.evidence.join('\n'),
    Markup: EXPORTED_MARKUP,
    'Figure data': figureData(question.figures, fileOf),
    'Passage figure data': opensPassage ? figureData(passage?.figures, fileOf) : '',
  };
}

async function writeFigures(
  db: Db,
  hashes: readonly string[],
  pathOf: (hash: string) => string,
): Promise<void> {
  for (const batch of batches(hashes, FILES_PER_QUERY)) {
    const files = await db.select().from(figureFiles).where(isAnyOf(figureFiles.hash, batch));
    for (const { hash, bytes } of files) {
      await mkdir(path.dirname(pathOf(hash)), { recursive: true });
      await writeFile(pathOf(hash), bytes);
    }
  }
}

/** The questions' rows, a batch at a time. Their figures are saved on the way. */
async function* rowsOf(db: Db, ids: readonly string[], file: string): AsyncGenerator<SheetRow[]> {
  const { dir, name } = path.parse(file);
  const fileOf = (hash: string): string => `${name}-figures/${hash}.webp`;
  let previous: Entry | undefined;
  for (const batch of batches(ids, QUESTIONS_PER_QUERY)) {
    const entries = await db
      .select()
      .from(questions)
      .leftJoin(passages, eq(passages.id, questions.passageId))
      .where(isAnyOf(questions.id, batch))
      .orderBy(questions.position, questions.positionInPassage);
    const hashes = figureHashes(
      entries.flatMap((entry) => [entry.questions, entry.passages ?? []].flat()),
    );
    await writeFigures(db, hashes, (hash) => path.join(dir, fileOf(hash)));
    yield entries.map((entry, index) =>
      toRow(entry, entry.passages?.id !== (entries[index - 1] ?? previous)?.passages?.id, fileOf),
    );
    previous = entries.at(-1);
  }
}

/** Figures go in a folder beside the sheet. Retired questions are left out. Returns the count. */
export async function exportBank(db: Db, file: string, section?: Section): Promise<number> {
  const write = { '.csv': writeCsv, '.xlsx': writeXlsx }[path.extname(file).toLowerCase()];
  if (!write) throw new InputError('Name a file that ends in .xlsx or .csv.');
  if (existsSync(file))
    throw new InputError(
      `${file} already exists, and may hold corrections. Remove it or choose another name.`,
    );

  return inSnapshot(db, async (tx) => {
    const chosen = await tx
      .select({ id: questions.id })
      .from(questions)
      .where(and(eq(questions.retired, false), section && eq(questions.section, section)))
      .orderBy(questions.position, questions.positionInPassage);
    const ids = chosen.map(({ id }) => id);
    if (ids.length === 0) throw new InputError('There are no questions to export.');
    await mkdir(path.dirname(file), { recursive: true });
    await write(file, rowsOf(tx, ids, file));
    return ids.length;
  });
}
