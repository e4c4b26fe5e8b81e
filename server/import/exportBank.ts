/** Writes the bank as a sheet that imports back unchanged. */
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CHOICE_LETTERS, type Section } from '@stemlark/domain/blueprint';
import { figureHashes, type RichAssets } from '@stemlark/domain/content';
import { and, eq } from 'drizzle-orm';
import ExcelJS from 'exceljs';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { figureFiles, passages, questions } from '../db/schema/bank';
import { batches } from './collections';
import { EXPORTED_MARKUP, guardCell } from './exportFormat';
import { InputError } from './problems';

const FILES_PER_QUERY = 100;
const COLUMN_WIDTHS = { narrowest: 9, widest: 48 };

interface Entry {
  questions: typeof questions.$inferSelect;
  passages: typeof passages.$inferSelect | null;
}

type SheetRow = Record<string, string>;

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

async function writeCsv(file: string, rows: readonly SheetRow[]): Promise<void> {
  const workbook = new ExcelJS.Workbook();
  workbook
    .addWorksheet()
    .addRows([Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row).map(guardCell))]);
  await workbook.csv.writeFile(file, {
    formatterOptions: { writeBOM: true, includeEndRowDelimiter: true },
  });
}

/** Cells are formatted as text, so that none runs as a formula or turns into a date when edited. */
async function writeXlsx(file: string, rows: readonly SheetRow[]): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    filename: file,
    useStyles: true,
    useSharedStrings: true,
  });
  const sheet = workbook.addWorksheet('Questions', {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  });
  sheet.columns = Object.keys(rows[0] ?? {}).map((key) => ({
    key,
    header: key,
    width: Math.min(
      COLUMN_WIDTHS.widest,
      rows.reduce((width, row) => Math.max(width, row[key]?.length ?? 0), COLUMN_WIDTHS.narrowest) +
        2,
    ),
    style: { numFmt: '@' },
  }));
  sheet.getRow(1).font = { bold: true };
  for (const row of rows) sheet.addRow(row).commit();
  await workbook.commit();
}

/** Figures go in a folder beside the sheet. Retired questions are left out. Returns the count. */
export async function exportBank(db: Db, file: string, section?: Section): Promise<number> {
  const { dir, name, ext } = path.parse(path.resolve(file));
  const write = { '.csv': writeCsv, '.xlsx': writeXlsx }[ext.toLowerCase()];
  if (!write) throw new InputError('Name a file that ends in .xlsx or .csv.');
  if (existsSync(file))
    throw new InputError(
      `${file} already exists, and may hold corrections. Remove it or choose another name.`,
    );

  const entries = await db
    .select()
    .from(questions)
    .leftJoin(passages, eq(passages.id, questions.passageId))
    .where(and(eq(questions.retired, false), section && eq(questions.section, section)))
    .orderBy(questions.position, questions.positionInPassage);
  if (entries.length === 0) throw new InputError('There are no questions to export.');

  const fileOf = (hash: string): string => `${name}-figures/${hash}.webp`;
  const hashes = figureHashes(
    entries.flatMap((entry) => [entry.questions, entry.passages ?? []].flat()),
  );
  await mkdir(hashes.length > 0 ? path.join(dir, `${name}-figures`) : dir, { recursive: true });
  for (const batch of batches(hashes, FILES_PER_QUERY)) {
    for (const { hash, bytes } of await db
      .select()
      .from(figureFiles)
      .where(isAnyOf(figureFiles.hash, batch))) {
      await writeFile(path.join(dir, fileOf(hash)), bytes);
    }
  }
  await write(
    file,
    entries.map((entry, index) =>
      toRow(entry, entry.passages?.id !== entries[index - 1]?.passages?.id, fileOf),
    ),
  );
  return entries.length;
}
