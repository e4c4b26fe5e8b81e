import { allBlocks, type RichDocument, type TextRange } from './document';
import { parseRichText } from './parse';

/** Evens out what differs between keyboards, one character for one, so offsets hold. */
function fold(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s/g, ' ');
}

function locateLabel(passage: RichDocument, type: string, number: number): TextRange | null {
  const block = allBlocks(passage.blocks).filter((each) => each.type === type)[number - 1];
  return block ? { start: block.start, end: block.end } : null;
}

/** Where a quote, `Table N` or `Figure N` is in a passage, or null if it isn't there. */
export function locateEvidence(passageBody: string, entry: string): TextRange | null {
  const passage = parseRichText(passageBody);
  const [, type, number] = /^(table|figure) (\d+)$/.exec(entry.trim().toLowerCase()) ?? [];
  if (type) return locateLabel(passage, type, Number(number));

  const quote = fold(parseRichText(entry.replace(/\s*\n\s*/g, ' ')).text).trim();
  const start = quote ? fold(passage.text).indexOf(quote) : -1;
  return start < 0 ? null : { start, end: start + quote.length };
}
