export interface Molecule {
  smiles: string;
  label?: string;
}

/** What a figure is made from. Paths are relative to `folder` and may not leave it. */
export type FigureSource =
  | { kind: 'vegaLite'; spec: Record<string, unknown> }
  | { kind: 'smiles'; molecules: Molecule[] }
  | { kind: 'dot'; text: string }
  | { kind: 'svg'; text: string }
  | { kind: 'file'; folder: string; path: string }
  | ExportedSource;

/** A figure that `export` wrote out, which comes back byte for byte. */
interface ExportedSource extends Frame {
  kind: 'exported';
  folder: string;
  light: string;
  dark: string;
}

interface Frame {
  width: number;
  height: number;
  onCard: boolean;
}

/** A figure's WebP file for each theme, and its size in points. */
export interface Drawing extends Frame {
  light: Buffer;
  dark: Buffer;
}

/** The width of a figure on a typical phone, in points. */
export const PHONE_WIDTH = 340;
