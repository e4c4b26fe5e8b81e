/** What the editor sees in a cell. */
import { dateToSerial, format, isDateFormat } from 'numfmt';
import { escapeXml } from '../../../figures/text';
import { childOf, type XmlElement } from './archive';

const DAYS_FROM_1900_TO_1904 = 1462;
const ELAPSED_TIME = /\[[hms]+\]/i;

/** What cells take from the workbook as a whole. */
export interface WorkbookFacts {
  sharedTexts: string[];
  numberFormats: (string | undefined)[];
  countsFrom1904: boolean;
  /** The program that wrote it left the formulas for Excel to calculate. */
  awaitsCalculation: boolean;
}

/** Characters that XML can't hold are written as _x000D_. */
function wordsOf(element: XmlElement | undefined): string {
  return (element?.text ?? '')
    .replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r+\n?/g, '\n');
}

function shiftOf(run: XmlElement): string | undefined {
  return /^su[bp]/.exec(childOf(childOf(run, 'rPr'), 'vertAlign')?.attributes.val ?? '')?.[0];
}

/** Sub- and superscripts made with a cell's formatting carry meaning, so they go on as HTML. */
export function richText(text: XmlElement): string {
  const runs = [text, ...text.children.filter(({ name }) => name === 'r')];
  if (!runs.some(shiftOf)) return runs.map((run) => wordsOf(childOf(run, 't'))).join('');
  return runs
    .map((run) => {
      const tag = shiftOf(run);
      const html = escapeXml(wordsOf(childOf(run, 't'))).replaceAll('\n', '<br>');
      return tag ? `<${tag}>${html}</${tag}>` : html;
    })
    .join('');
}

function formatted(value: number, pattern: string): string {
  return format(pattern, value, { throws: false, invalid: String(value) });
}

/** Null for an error, or a formula that was never calculated. */
export function cellText(cell: XmlElement, facts: WorkbookFacts): string | null {
  const { t: type = 'n', s: style = '0' } = cell.attributes;
  const [inline, stored] = [childOf(cell, 'is'), childOf(cell, 'v')];
  if (inline) return richText(inline);
  const value = wordsOf(stored);
  if (childOf(cell, 'f')) {
    // A program that can't calculate stores either no result or 0.
    const hasResult = type === 'str' ? stored : value;
    if (!hasResult || (facts.awaitsCalculation && type === 'n' && value === '0')) return null;
  }
  if (type === 'e') return null;
  if (!value) return '';

  const pattern = facts.numberFormats[Number(style)] || 'General';
  switch (type) {
    case 's':
      return facts.sharedTexts[Number(value)] ?? null;
    case 'b':
      return isTrue(value) ? 'TRUE' : 'FALSE';
    case 'd': {
      const serial = /^\d{4}-/.test(value) && dateToSerial(value.split(/\D/, 6).map(Number));
      return serial && isDateFormat(pattern) ? formatted(serial, pattern) : value;
    }
    case 'n': {
      if (Number.isNaN(Number(value))) return value;
      const isLater = facts.countsFrom1904 && isDateFormat(pattern) && !ELAPSED_TIME.test(pattern);
      return formatted(Number(value) + (isLater ? DAYS_FROM_1900_TO_1904 : 0), pattern);
    }
    default:
      return value;
  }
}

export function isTrue(flag: string | undefined): boolean {
  return flag === '1' || flag === 'true';
}
