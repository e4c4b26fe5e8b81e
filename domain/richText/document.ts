/**
 * A parsed text. Positions are half-open UTF-16 offsets into `RichDocument.text`, so they don't
 * depend on markup, font size or screen.
 */
import type { FormulaSource } from './formula';

/** Stands in `RichDocument.text` for a formula or a figure. */
export const OBJECT_MARK = '\uFFFC';

export interface TextRange {
  start: number;
  end: number;
}

/** Text in one style, or one inline formula. */
export interface Run extends TextRange {
  text: string;
  tex: string | null;
  bold: boolean;
  italic: boolean;
}

export interface Line extends TextRange {
  runs: Run[];
}

export interface Cell extends Line {
  align: 'left' | 'center' | 'right';
}

export type BlockContent =
  | { type: 'paragraph'; role: 'body' | 'heading' | 'caption'; runs: Run[] }
  | { type: 'formula'; tex: string }
  | { type: 'figure'; name: string }
  | { type: 'table'; rows: Cell[][] }
  | { type: 'list' }
  | { type: 'item'; marker: string }
  | { type: 'quote' }
  | { type: 'divider' };

export type Block = BlockContent & TextRange & { key: string; children: Block[] };
export type BlockOf<Type extends Block['type']> = Extract<Block, { type: Type }>;

export interface RichDocument {
  blocks: Block[];
  /** The words without markup. Every paragraph, cell, display formula and figure ends in a newline. */
  text: string;
  formulas: FormulaSource[];
}

export function overlaps(a: TextRange, b: TextRange): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Every block in reading order, nested ones included. */
export function allBlocks(blocks: readonly Block[]): Block[] {
  return blocks.flatMap((block) => [block, ...allBlocks(block.children)]);
}
