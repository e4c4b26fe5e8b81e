import type { Cell } from '@stemlark/domain/richText/document';
import { piecesOf, type MathTable } from '@stemlark/domain/richText/formula';
import { toWords, type Span } from '@stemlark/domain/richText/spans';
import { runsText } from '@stemlark/domain/richText/text';
import { PixelRatio } from 'react-native';
import { drawnWidth, unitSize } from './FormulaDrawing';

/** A cell this short, such as "4.2 ± 0.3", stays on one line. */
const UNBROKEN_EM = 6.5;

interface ColumnWidth {
  /** Narrower than this would break a word. */
  least: number;
  /** Wide enough for every cell on one line. */
  ideal: number;
}

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

/** Errs on the wide side of Inter's semibold, since text can't be measured before it is laid out. */
function characterEm(character: string): number {
  if (/[MWmw%—]/.test(character)) return 1;
  if (/[\s.,:;()/ijlftrI]/.test(character)) return 0.38;
  return /[A-ZΑ-Ω]/.test(character) ? 0.76 : 0.65;
}

export function columnWidths(rows: Cell[][], math: MathTable, fontSize: number): ColumnWidth[] {
  const em = fontSize * PixelRatio.getFontScale();
  const spanWidth = (span: Span): number =>
    sum(
      piecesOf(span.tex, math)?.map((piece) => drawnWidth(piece) * unitSize(fontSize)) ??
        [...runsText([span], math)].map((character) => characterEm(character) * em),
    );

  return (rows[0] ?? []).map((_, column) => {
    const cells = rows.map((row) =>
      toWords(row[column]?.runs ?? [], []).map((word) => sum(word.spans.map(spanWidth))),
    );
    const values = cells.slice(1).map((words) => Math.min(sum(words), UNBROKEN_EM * em));
    return { least: Math.max(0, ...cells.flat(), ...values), ideal: Math.max(...cells.map(sum)) };
  });
}
