/** Highlights never change: recoloring, merging and trimming remove some and add others. */
import type { Highlight, HighlightColor } from '../sets';
import { overlaps, type TextRange } from './document';

const CONTEXT_LENGTH = 16;
const MAX_QUOTE_LENGTH = 5000;

export type HighlightTool = HighlightColor | 'erase';
export type Mark = Omit<Highlight, 'setId' | 'targetId'>;
type NewMark = Omit<Mark, 'id'>;

export interface HighlightEdit {
  add: NewMark[];
  remove: string[];
}

function contextOf(text: string, { start, end }: TextRange): Pick<Mark, 'before' | 'after'> {
  return {
    before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    after: text.slice(end, end + CONTEXT_LENGTH),
  };
}

function occurrences(text: string, quote: string): TextRange[] {
  const found: TextRange[] = [];
  for (let at = quote ? text.indexOf(quote) : -1; at >= 0; at = text.indexOf(quote, at + 1)) {
    found.push({ start: at, end: at + quote.length });
  }
  return found;
}

function relocate(text: string, mark: Mark): TextRange | undefined {
  const places = occurrences(text, mark.quote).map((range) => ({
    ...range,
    ...contextOf(text, range),
  }));
  const exact = places.filter(
    ({ before, after }) => before === mark.before && after === mark.after,
  );
  // One side is enough only if it is whole: "at the very start" would fit any new first sentence.
  const likely = places.filter((place) =>
    (['before', 'after'] as const).some(
      (side) => mark[side].length === CONTEXT_LENGTH && place[side] === mark[side],
    ),
  );
  const candidates = exact.length > 0 ? exact : likely;
  return candidates.length === 1 ? candidates[0] : exact.find(({ start }) => start === mark.start);
}

/** Where the marks are in today's text. One whose words are gone, or in doubt, is left out. */
export function anchorMarks(text: string, marks: readonly Mark[]): Mark[] {
  return marks.flatMap((mark) => {
    const range = relocate(text, mark);
    return range ? { ...mark, start: range.start, end: range.end } : [];
  });
}

function newMarks(text: string, range: TextRange, color: HighlightColor): NewMark[] {
  const words = text.slice(range.start, range.end);
  const first = range.start + words.length - words.trimStart().length;
  const last = range.start + words.trimEnd().length;
  const marks: NewMark[] = [];
  for (let start = first; start < last; start += MAX_QUOTE_LENGTH) {
    const end = Math.min(last, start + MAX_QUOTE_LENGTH);
    marks.push({
      start,
      end,
      color,
      quote: text.slice(start, end),
      ...contextOf(text, { start, end }),
    });
  }
  return marks;
}

/**
 * Applies a tool to a range. Marks of the same color that touch it join it, and any other mark
 * keeps just the words outside it. `marks` are anchored in `text`.
 */
export function applyTool(
  text: string,
  marks: readonly Mark[],
  range: TextRange,
  tool: HighlightTool,
): HighlightEdit {
  const touches = (mark: Mark): boolean =>
    text.slice(Math.min(mark.end, range.end), Math.max(mark.start, range.start)).trim() === '';
  const joined = marks.filter((mark) => mark.color === tool && touches(mark));
  const cut = marks.filter((mark) => mark.color !== tool && overlaps(mark, range));

  const remnants = cut.flatMap((mark) => [
    ...newMarks(text, { start: mark.start, end: range.start }, mark.color),
    ...newMarks(text, { start: range.end, end: mark.end }, mark.color),
  ]);
  const start = Math.min(range.start, ...joined.map((mark) => mark.start));
  const end = Math.max(range.end, ...joined.map((mark) => mark.end));
  return {
    add: tool === 'erase' ? remnants : [...remnants, ...newMarks(text, { start, end }, tool)],
    remove: [...joined, ...cut].map((mark) => mark.id),
  };
}
