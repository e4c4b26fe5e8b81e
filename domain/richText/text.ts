/** Questions that the import, the tutor and previews ask of a text. */
import { allBlocks, type Block, type Run } from './document';
import { formulaKey, type FormulaSource, type MathTable } from './formula';
import { parseRichText } from './parse';

const PREVIEW_LENGTH = 200;

export function formulasIn(source: string): readonly FormulaSource[] {
  return parseRichText(source).formulas;
}

/** The names in `![](fig:name)`, in order of first use. */
export function figureNamesIn(source: string): string[] {
  const blocks = allBlocks(parseRichText(source).blocks);
  return [...new Set(blocks.flatMap((block) => (block.type === 'figure' ? [block.name] : [])))];
}

function formulaText(source: FormulaSource, math: MathTable): string {
  const formula = math[formulaKey(source)];
  if (!formula) return source.tex;
  return 'text' in formula ? formula.text : formula.label;
}

export function runsText(runs: readonly Run[], math: MathTable): string {
  return runs
    .map(({ text, tex }) => (tex === null ? text : formulaText({ tex, display: false }, math)))
    .join('');
}

function blockText(block: Block, math: MathTable): string {
  switch (block.type) {
    case 'paragraph':
      return runsText(block.runs, math);
    case 'formula':
      return formulaText({ tex: block.tex, display: true }, math);
    case 'table':
      return block.rows
        .map((row) => row.map((cell) => runsText(cell.runs, math)).join('\t'))
        .join('\n');
    default: {
      const inner = block.children.map((child) => blockText(child, math)).join('\n');
      return block.type === 'item' ? `${block.marker} ${inner}` : inner;
    }
  }
}

/**
 * The text as a student reads it, without figures. A formula is its TeX source, or is put into
 * words if `math` has it.
 */
export function plainText(source: string, math: MathTable = {}): string {
  const { blocks } = parseRichText(source);
  return blocks
    .map((block) => blockText(block, math))
    .filter(Boolean)
    .join('\n\n');
}

/** The start of a text on one line, for a list row. */
export function preview(source: string, math: MathTable): string {
  return plainText(source, math).replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH);
}

function escapeLine(line: string): string {
  return line
    .trim()
    .replace(/[\\`*_$|]|&(?=#?\w+;)|!(?=\[)/g, '\\$&')
    .replace(/^[-+>#~]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

/** Markdown that shows `plain` as it is, with its line breaks and paragraphs. */
export function escapeMarkdown(plain: string): string {
  return plain
    .replace(/\r\n?/g, '\n')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').map(escapeLine).join('\\\n'))
    .join('\n\n');
}
