/** Finds the questions in a grid of cells. */
import { bareName } from '../labels';
import type { ReadOptions } from '../options';
import { InputError, quoted, someOf, type ProblemLog } from '../problems';
import { findColumns, hasChoices, isFieldName, type Columns } from './columns';
import { toRecord, type OutsideRecord } from './record';

export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
  /** Why a cell can't be trusted. */
  fault?: string;
}

export interface Sheet {
  name: string;
  rows: Row[];
}

/** How far down a title and notes may push the header. */
export const HEADER_SEARCH_ROWS = 50;
const CELL_ERROR = /^#(NAME\?|REF!|VALUE!|DIV\/0!|NUM!|ERROR!|N\/A)$/;
const BARE_COLUMNS = ['stem', 'A', 'B', 'C', 'D', 'key'];

export function widthOf({ cells }: Pick<Row, 'cells'>): number {
  return cells.findLastIndex((cell) => cell.trim()) + 1;
}

export function isHeader(cells: readonly string[], options: ReadOptions): boolean {
  const columns = findColumns(cells, options.map);
  return 'stem' in columns.fields && hasChoices(columns);
}

function headedColumns({ cells }: Row, options: ReadOptions): Columns {
  const names = cells.map(bareName);
  const twice = cells.find(
    (cell, column) => isFieldName(cell) && names.indexOf(bareName(cell)) < column,
  );
  if (twice) throw new InputError(`Two columns are named ${quoted(twice)}. Rename or remove one.`);
  return findColumns(cells, options.map);
}

function isWide({ cells }: Row): boolean {
  return new Set(cells.filter(Boolean)).size > 3;
}

/** Without a header, columns are known by --map as "column 1" and so on, or there are just six. */
function bareColumns(rows: readonly Row[], options: ReadOptions): Columns {
  const widths = rows
    .filter(isWide)
    .map(widthOf)
    .sort((a, b) => a - b);
  const names = Array.from({ length: widths.at(-1) ?? 0 }, (_, index) => `column ${index + 1}`);
  if (isHeader(names, options)) return findColumns(names, options.map);
  const firstCells = (rows.find(isWide) ?? rows[0])?.cells ?? [];
  const { fields } = findColumns(firstCells);
  const isHeaded = 'stem' in fields && 'key' in fields;
  if (!isHeaded && widths[Math.floor(widths.length / 2)] === BARE_COLUMNS.length)
    return findColumns(BARE_COLUMNS);
  const seen = firstCells.filter(Boolean).map(quoted);
  throw new InputError(
    `No header names a question column and its choices; the columns begin ${someOf(seen, 12)}. Head them Question, A, B, C, D and Answer, or name them with --map stem=COLUMN,A=COLUMN and so on.`,
  );
}

/** Templates number their rows in advance. */
function isOnlyNumbered({ cells, fault }: Row): boolean {
  const [first = '', ...rest] = cells.filter((cell) => cell.trim());
  return !fault && rest.length === 0 && /^\d+\.?$/.test(first);
}

function faultIn(row: Row, columns: Columns): string | undefined {
  if (widthOf(row) > columns.names.length) {
    return 'It has more cells than there are columns. Put quotation marks around a text that holds the separator.';
  }
  const spoiled = row.cells.find(
    (cell, column) => CELL_ERROR.test(cell) && !columns.unread.includes(column),
  );
  return (
    spoiled &&
    `A cell reads ${spoiled}, because a spreadsheet took its text for a formula. Retype it after an apostrophe.`
  );
}

function readSheet(
  file: string,
  { name, rows }: Sheet,
  options: ReadOptions,
  log: ProblemLog,
): OutsideRecord[] {
  const header = rows.slice(0, HEADER_SEARCH_ROWS).find(({ cells }) => isHeader(cells, options));
  const columns = header ? headedColumns(header, options) : bareColumns(rows, options);
  if (!('key' in columns.fields)) {
    throw new InputError(
      'There is no key column, so the correct answers are unknown. Add a column named Answer, or name it with --map key=COLUMN.',
    );
  }

  if (columns.names === BARE_COLUMNS) {
    log.warn(
      { file, record: name || null },
      'No header was recognized, so the columns are read as question, four choices and key. If they are something else, pass --map.',
    );
  }

  const first = header ? rows.indexOf(header) + 1 : rows.findIndex(isWide);
  const headerText = header?.cells.join();
  return rows.flatMap((row, index) => {
    const place = { file, record: `${name} row ${row.number}`.trim() };
    if (index < first && !header) log.warn(place, 'It was taken for a title and left out.');
    if (index < first || row.cells.join() === headerText || isOnlyNumbered(row)) return [];
    const fault = row.fault ?? faultIn(row, columns);
    if (!fault) return toRecord(place, row.cells, columns);
    log.error(place, fault);
    return [];
  });
}

export function sheetRecords(
  file: string,
  sheets: readonly Sheet[],
  options: ReadOptions,
  log: ProblemLog,
): OutsideRecord[] {
  const filled = sheets
    .map(({ name, rows }) => ({ name, rows: rows.filter((row) => row.fault ?? widthOf(row)) }))
    .filter(({ rows }) => rows.length > 0);
  return filled.flatMap(({ name, rows }) => {
    if (filled.length === 1) return readSheet(file, { name: '', rows }, options, log);
    const place = { file, record: `sheet ${quoted(name)}` };
    try {
      if (rows.some((row) => isWide(row) || isHeader(row.cells, options)))
        return readSheet(file, { name: place.record, rows }, options, log);
      log.warn(place, 'It holds no questions and was left out.');
    } catch (error) {
      log.caught(place, error);
    }
    return [];
  });
}
