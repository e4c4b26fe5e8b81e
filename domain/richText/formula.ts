/** Formulas as the server typesets them and the app draws them. */

export const UNITS_PER_EM = 1000;

/** A stretch of a formula that never breaks across lines. The baseline is at y = 0. */
export interface FormulaPiece {
  /** SVG path data. Bars are kept apart from glyphs so that overlaps don't cancel when filled. */
  glyphs: string;
  bars: string;
  width: number;
  /** Above and below the baseline. */
  height: number;
  depth: number;
  spaceBefore: number;
}

/** Simple enough for Unicode, such as SO₄²⁻, or else drawn. `label` is the formula spoken. */
export type Formula = { label: string } & ({ text: string } | { pieces: FormulaPiece[] });

export interface FormulaSource {
  tex: string;
  /** On a line of its own. */
  display: boolean;
}

/** Keyed by `formulaKey`. A formula that is missing here is shown as its source. */
export type MathTable = Record<string, Formula>;

export function formulaKey({ tex, display }: FormulaSource): string {
  return `${display ? 'D' : 'I'}:${tex}`;
}

/** The drawing of an inline formula, or null where there is only text to show. */
export function piecesOf(tex: string | null, math: MathTable): FormulaPiece[] | null {
  const formula = tex === null ? undefined : math[formulaKey({ tex, display: false })];
  return formula && 'pieces' in formula ? formula.pieces : null;
}
