/** Splits choices that were written into one cell. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { parseDocument } from 'yaml';

const BEFORE_LETTER = /(?<![\s,;])[\s,;]+(?=\([a-j]\)|[a-j] ?[.):]\s)/i;
const OPENING_LETTER = /^\(?([a-j]) ?[.):]/i;

function bracketed(cell: string): unknown[] | undefined {
  const list = /^\[\s*["']/.test(cell) ? parseDocument(cell, { schema: 'failsafe' }) : null;
  const items: unknown = list?.errors.length === 0 ? list.toJSON() : null;
  return Array.isArray(items) ? items : undefined;
}

function lettered(cell: string): string[] | undefined {
  const parts = cell.split(BEFORE_LETTER);
  const letters = parts.map((part) => OPENING_LETTER.exec(part)?.[1] ?? '?').join('');
  return parts.length > 1 && 'abcdefghij'.startsWith(letters.toLowerCase()) ? parts : undefined;
}

/** Choices hold commas of their own, so a split is believed only if the key spells out a part. */
function punctuated(cell: string, key: string): string[] | undefined {
  const parts = cell.split(cell.includes(';') ? ';' : ',').map((part) => part.trim());
  const isSure = cell.includes(';') || parts.includes(key);
  return isSure && parts.length === CHOICE_LETTERS.length ? parts : undefined;
}

export function splitChoices(cell: string, key: string): unknown[] {
  const list = bracketed(cell);
  if (list) return list;
  if (/[\n|]/.test(cell)) return cell.split(cell.includes('\n') ? /\n+/ : '|');
  return lettered(cell) ?? punctuated(cell, key) ?? [cell];
}
