import { CsvError, parse } from 'csv-parse/sync';
import type { ReadOptions } from '../options';
import { InputError } from '../problems';
import { HEADER_SEARCH_ROWS, isHeader, widthOf, type Sheet } from './sheet';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTERS = 200_000;
const LENIENT = { relax_column_count: true, relax_quotes: true };

/** A separator that reveals a header is the one. Otherwise, the more rows of one width, the better. */
function merit(text: string, delimiter: string, options: ReadOptions): number {
  const rows = parse(text.slice(0, SAMPLE_CHARACTERS), {
    ...LENIENT,
    delimiter,
    to: HEADER_SEARCH_ROWS,
    skip_records_with_error: true,
  });
  if (rows.some((cells) => isHeader(cells, options))) return HEADER_SEARCH_ROWS + 1;
  const widths = rows.map((cells) => widthOf({ cells })).filter((width) => width > 3);
  return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
}

export function readDelimited(text: string, options: ReadOptions): Sheet {
  const merits = SEPARATORS.map((separator) => merit(text, separator, options));
  const delimiter = SEPARATORS[merits.indexOf(Math.max(...merits))];
  try {
    // Trimming would swallow the tabs around an empty cell.
    const rows = parse(text, { ...LENIENT, delimiter, ltrim: delimiter !== '\t' });
    return { name: '', rows: rows.map((cells, index) => ({ number: index + 1, cells })) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `Row ${Number(error.records) + 1} cannot be read. Check its quotation marks (${error.message}).`,
    );
  }
}
