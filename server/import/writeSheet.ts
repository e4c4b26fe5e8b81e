/** Writes rows as they arrive, so that a whole bank is never in memory. */
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import ExcelJS from 'exceljs';
import { guardCell } from './exportFormat';

const COLUMN_WIDTHS = { narrowest: 9, widest: 48 };

export type SheetRow = Record<string, string>;

export async function writeCsv(file: string, batches: AsyncIterable<SheetRow[]>): Promise<void> {
  await pipeline(
    async function* (): AsyncGenerator<SheetRow> {
      for await (const rows of batches) yield* rows;
    },
    stringify({ bom: true, header: true, cast: { string: guardCell } }),
    createWriteStream(file),
  );
}

/** Cells are formatted as text, so that none runs as a formula or turns into a date when edited. */
function columnsFor(rows: readonly SheetRow[]): Partial<ExcelJS.Column>[] {
  return Object.keys(rows[0] ?? {}).map((key) => {
    const longest = Math.max(COLUMN_WIDTHS.narrowest, ...rows.map((row) => row[key]?.length ?? 0));
    return {
      key,
      header: key,
      width: Math.min(COLUMN_WIDTHS.widest, longest + 2),
      style: { numFmt: '@' },
    };
  });
}

export async function writeXlsx(file: string, batches: AsyncIterable<SheetRow[]>): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    filename: file,
    useStyles: true,
    // Shared strings would all wait in memory until the end.
    useSharedStrings: false,
  });
  const sheet = workbook.addWorksheet('Questions', {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  });
  for await (const rows of batches) {
    if (!sheet.columns) {
      sheet.columns = columnsFor(rows);
      sheet.getRow(1).font = { bold: true };
    }
    for (const row of rows) sheet.addRow(row).commit();
  }
  await workbook.commit();
}
