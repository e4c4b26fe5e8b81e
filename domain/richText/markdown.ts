/** The Markdown dialect: no HTML, links or smart punctuation, and TeX between `$`, `$$`, `\(` or `\[`. */
import MarkdownIt, { type StateBlock, type StateInline } from 'markdown-it';

const DELIMITERS = [
  { open: '$$', close: '$$', type: 'math_display' },
  { open: '\\[', close: '\\]', type: 'math_display' },
  { open: '\\(', close: '\\)', type: 'math_inline' },
  { open: '$', close: '$', type: 'math_inline' },
] as const;

function findCloser(source: string, close: string, from: number): number {
  for (let at = from; at < source.length; at += source[at] === '\\' ? 2 : 1) {
    if (source.startsWith(close, at)) return at;
  }
  return -1;
}

function mathInLine(state: StateInline, silent: boolean): boolean {
  const delimiter = DELIMITERS.find(({ open }) => state.src.startsWith(open, state.pos));
  if (!delimiter) return false;
  const from = state.pos + delimiter.open.length;
  const to = findCloser(state.src, delimiter.close, from);
  const next = to + delimiter.close.length;
  if (to < 0 || next > state.posMax) return false;

  const tex = state.src.slice(from, to);
  const isMoney =
    delimiter.open === '$' && (tex !== tex.trim() || /\d/.test(state.src[next] ?? ''));
  if (isMoney || !tex.trim()) return false;

  if (!silent) state.push(delimiter.type, '', 0).content = tex.trim();
  state.pos = next;
  return true;
}

/** A display formula over several lines, some of which may look like list items or table rows. */
function mathOverLines(state: StateBlock, first: number, limit: number, silent: boolean): boolean {
  const lineAt = (line: number): string =>
    state.getLines(line, line + 1, state.blkIndent, false).trim();
  const opening = lineAt(first);
  const delimiter = DELIMITERS.find(({ open }) => opening.startsWith(open));
  if (delimiter?.type !== 'math_display') return false;

  const lines: string[] = [];
  for (let line = first; line < limit && !state.isEmpty(line); line += 1) {
    const text = line === first ? opening.slice(delimiter.open.length) : lineAt(line);
    const to = findCloser(text, delimiter.close, 0);
    lines.push(to < 0 ? text : text.slice(0, to));
    if (to < 0) continue;

    const tex = lines.join('\n').trim();
    if (!tex || to + delimiter.close.length < text.length) return false;
    if (silent) return true;
    state.push(delimiter.type, '', 0).content = tex;
    state.line = line + 1;
    return true;
  }
  return false;
}

/** `2*3*4` is arithmetic, not an italic 3. */
function timesSign(state: StateInline, silent: boolean): boolean {
  if (!/^\d\*\d$/.test(state.src.slice(state.pos - 1, state.pos + 2))) return false;
  if (!silent) state.pending += '*';
  state.pos += 1;
  return true;
}

// The typographer would turn (R)-2-butanol into ®-2-butanol, and links would swallow [S](mM).
export const markdown = new MarkdownIt({ html: false, typographer: false, linkify: false });
markdown.disable(['link', 'autolink', 'reference', 'code', 'lheading', 'strikethrough']);
markdown.inline.ruler.before('escape', 'math', mathInLine);
markdown.inline.ruler.before('emphasis', 'times', timesSign);
markdown.block.ruler.before('table', 'math', mathOverLines, { alt: ['paragraph'] });
