import type { Row } from '../sheet';
import { childOf, type Archive, type XmlElement } from './archive';
import { cellText, type WorkbookFacts } from './cells';

const PICTURE_ADVICE =
  'Save the picture beside the workbook, and put its file name in an Image column.';

/** "B7" is column 1 of row 7. */
function locate(address: string): { column: number; row: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/i.exec(address) ?? [];
  if (!letters) throw new Error(`${address} is not a cell.`);
  const count = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { column: count - 1, row: Number(digits) };
}

/** Cells that hold only formatting can run to the sheet's far edge, so empty ones aren't kept. */
function put({ cells }: Row, column: number, text: string): void {
  if (!text) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

function readRow({ children }: XmlElement, number: number, facts: WorkbookFacts): Row {
  const row: Row = { number, cells: [] };
  let column = -1;
  for (const cell of children.filter(({ name }) => name === 'c')) {
    const { r: address, vm: richValue } = cell.attributes;
    column = address ? locate(address).column : column + 1;
    const text = cellText(cell, facts);
    if (text !== null) put(row, column, text);
    // Excel stores a picture that was placed in a cell as it does its newer errors.
    else if (richValue)
      row.fault = `Cell ${address} holds an error or a picture. ${PICTURE_ADVICE}`;
    else
      row.fault = `Cell ${address ?? column + 1} holds an error or a formula with no result. Type its text instead.`;
  }
  return row;
}

/** Every cell of a merged range reads as its first, as when a passage stands beside its questions. */
function fillMerged(rows: ReadonlyMap<number, Row>, ranges: readonly string[]): void {
  const width = [...rows.values()].reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const height = [...rows.keys()].reduce((most, number) => Math.max(most, number), 0);
  for (const range of ranges) {
    const [first, last] = range.split(':').map(locate);
    if (!first || !last) continue;
    const text = rows.get(first.row)?.cells[first.column] ?? '';
    for (let number = first.row; number <= Math.min(last.row, height); number++) {
      const row = rows.get(number);
      if (!row) continue;
      for (let column = first.column; column <= Math.min(last.column, width - 1); column++)
        put(row, column, text);
    }
  }
}

function holdsPicture({ name, children }: XmlElement): boolean {
  return name === 'pic' || children.some(holdsPicture);
}

async function picturedRows(archive: Archive, sheet: string): Promise<number[]> {
  const numbers: number[] = [];
  const visit = (anchor: XmlElement): void => {
    if (holdsPicture(anchor))
      numbers.push(Number(childOf(childOf(anchor, 'from'), 'row')?.text) + 1);
  };
  for (const drawing of await archive.linkedParts(sheet, 'drawing'))
    await archive.read(drawing, { oneCellAnchor: visit, twoCellAnchor: visit });
  return numbers;
}

export async function readWorksheet(
  archive: Archive,
  sheet: string,
  facts: WorkbookFacts,
): Promise<Row[]> {
  const rows = new Map<number, Row>();
  const merged: string[] = [];
  let number = 0;
  await archive.read(sheet, {
    row(element) {
      number = Number(element.attributes.r ?? number + 1);
      const row = readRow(element, number, facts);
      if (row.fault ?? row.cells.length) rows.set(number, row);
    },
    mergeCell: ({ attributes }) => merged.push(attributes.ref ?? ''),
  });
  fillMerged(rows, merged);
  for (const pictured of await picturedRows(archive, sheet)) {
    const row = rows.get(pictured);
    if (row) row.fault = `A picture is pasted over it. ${PICTURE_ADVICE}`;
  }
  return [...rows.values()];
}
