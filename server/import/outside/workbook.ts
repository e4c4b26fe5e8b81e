import ExcelJS, { type CellValue, type RichText } from 'exceljs';
import { unzipSync } from 'fflate';
import { format } from 'numfmt';
import { escapeXml } from '../../figures/text';
import { LIMITS, MB } from '../limits';
import { InputError } from '../problems';
import type { Row, Sheet } from './sheet';

/** Sub- and superscripts made with a cell's formatting carry meaning, so they go on as HTML. */
function richText(runs: readonly RichText[]): string {
  const tagOf = ({ font }: RichText): string | undefined =>
    /^su[bp]/.exec(font?.vertAlign ?? '')?.[0];
  if (!runs.some(tagOf)) return runs.map(({ text }) => text).join('');
  return runs
    .map((run) => {
      const [tag, html] = [tagOf(run), escapeXml(run.text).replaceAll('\n', '<br>')];
      return tag ? `<${tag}>${html}</${tag}>` : html;
    })
    .join('');
}

/** What the editor sees in a cell, or null for an error or a formula that was never calculated. */
function shown(value: CellValue, pattern: string): string | null {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return value;
  if (typeof value !== 'object' || value instanceof Date)
    return format(pattern, value, { ignoreTimezone: false, throws: false, invalid: String(value) });
  if ('richText' in value) return richText(value.richText);
  if ('hyperlink' in value) return shown(value.text, pattern);
  return 'error' in value || value.result === undefined ? null : shown(value.result, pattern);
}

function readRow(source: ExcelJS.Row): Row {
  const row: Row = { number: source.number, cells: [] };
  source.eachCell({ includeEmpty: true }, (cell) => {
    // A formula's `value` leaves out a result of 0 or FALSE.
    const value =
      cell.type === ExcelJS.ValueType.Formula ? { formula: '', result: cell.result } : cell.value;
    const text = shown(value, cell.numFmt || 'General');
    if (text === null)
      row.fault = `Cell ${cell.address} holds an error or a formula with no result. Type its text instead.`;
    row.cells.push(text ?? '');
  });
  return row;
}

function unpackedBytes(zip: Buffer): number {
  let total = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const workbook = new ExcelJS.Workbook();
  try {
    if (unpackedBytes(bytes) > LIMITS.unpackedWorkbookMb * MB) {
      throw new InputError(
        `Unpacked, the workbook is over the limit of ${LIMITS.unpackedWorkbookMb} MB. Split it.`,
      );
    }
    await workbook.xlsx.load(new Uint8Array(bytes).buffer, {
      ignoreNodes: ['dataValidations', 'conditionalFormatting'],
    });
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(
      'The workbook is damaged or has a password. Open it and save it as XLSX again.',
    );
  }
  return workbook.worksheets.map((worksheet) => {
    const pictured = new Set(worksheet.getImages().map(({ range }) => range.tl.nativeRow + 1));
    const rows: Row[] = [];
    worksheet.eachRow((row) => rows.push(readRow(row)));
    for (const row of rows.filter(({ number }) => pictured.has(number))) {
      row.fault =
        'A picture is pasted over it. Save the picture beside the workbook, and put its file name in an Image column.';
    }
    return { name: worksheet.name, rows };
  });
}
