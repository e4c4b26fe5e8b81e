/** Cuts a line's runs into what is drawn: spans of one look, and words that wrap whole. */
import type { HighlightColor } from '../sets';
import { overlaps, type Run, type TextRange } from './document';

/** A highlight, the evidence for an answer, or the first word of a highlight in the making. */
export interface Wash extends TextRange {
  color: HighlightColor | 'evidence' | 'anchor';
}

export interface Span extends Run {
  washes: Wash['color'][];
}

export interface Word extends TextRange {
  spans: Span[];
}

/** A line may break after a space, a dash, or a hyphen between letters. */
const BREAK = /[ \n—]+|[a-z][-–](?=[a-z])/gi;

/** The spaces inside "37 °C" and "1.0 × 10⁻⁴ F". */
const INSIDE_QUANTITY =
  /\d × 10|[\d⁰¹²³⁴-⁹] (?=°|[kcmµμnp]?(?:[MmgLsVJNWFK]|Hz|Pa|mol|Da|eV|Ω)(?!\w))/g;

function keepQuantitiesWhole(run: Run): Run {
  return {
    ...run,
    text: run.text.replace(INSIDE_QUANTITY, (part) => part.replaceAll(' ', '\u00A0')),
  };
}

function cut(runs: readonly Run[], washes: readonly Wash[], breaks: readonly number[]): Span[] {
  const edges = [...new Set([...breaks, ...washes.flatMap(({ start, end }) => [start, end])])].sort(
    (a, b) => a - b,
  );
  return runs.flatMap((run) => {
    const starts = [run.start, ...edges.filter((edge) => edge > run.start && edge < run.end)];
    return starts.map((start, index) => {
      const range = { start, end: starts[index + 1] ?? run.end };
      return {
        ...run,
        ...range,
        text: run.text.slice(start - run.start, range.end - run.start),
        washes: washes.filter((wash) => overlaps(wash, range)).map((wash) => wash.color),
      };
    });
  });
}

export function toSpans(runs: readonly Run[], washes: readonly Wash[]): Span[] {
  return cut(runs.map(keepQuantitiesWhole), washes, []);
}

/** Each word holds its punctuation and the space after it. */
export function toWords(line: readonly Run[], washes: readonly Wash[]): Word[] {
  const runs = line.map(keepQuantitiesWhole);
  const origin = runs[0]?.start ?? 0;
  const text = runs.map((run) => run.text).join('');
  const breaks = [...text.matchAll(BREAK)].map((match) => origin + match.index + match[0].length);
  const words: Word[] = [];
  for (const span of cut(runs, washes, breaks)) {
    const open = breaks.includes(span.start) ? undefined : words.pop();
    words.push({
      start: open?.start ?? span.start,
      end: span.end,
      spans: [...(open?.spans ?? []), span],
    });
  }
  return words;
}
