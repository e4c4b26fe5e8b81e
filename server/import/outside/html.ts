/** Turns the HTML of course systems into Markdown. It is only parsed, so nothing in it ever runs. */
import { escapeMarkdown, plainText } from '@stemlark/domain/richText/text';
import { parseFragment, type DefaultTreeAdapterTypes } from 'parse5';
import { LIMITS } from '../limits';
import { InputError } from '../problems';

type Node = DefaultTreeAdapterTypes.ChildNode;

/** Registers an image file, and returns the Markdown that shows it. */
export type ShowImage = (file: string, alt?: string) => string;

const TAGS =
  'a|b|blockquote|br|caption|center|code|col|colgroup|div|em|figcaption|figure|font|h[1-6]|hr|i|iframe|img|li|ol|p|pre|script|small|span|strong|style|sub|sup|table|tbody|td|tfoot|th|thead|tr|u|ul';
const OPENING_TAG = new RegExp(`<(?:${TAGS})[\\s>]`, 'i');
const CLOSING_TAG = new RegExp(`</(?:${TAGS})>`, 'i');
const LONE_MARK = /<(?:br|p)\s*\/?>|<img\s[^<>]*src=|&(?:[a-z]{2,8}\d{0,2}|#\d+|#x[\da-f]+);/i;
/** As in "a<b and c>d", which a browser would take for a tag. */
const LESS_THAN = new RegExp(`<(?!!--|/?(?:${TAGS})(?:\\s*/?>|\\s[^<>=]*=[^<>]*>))`, 'gi');

const LEVEL = '0123456789+-−–()';
const SHIFTS = {
  sub: { forms: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₍₎', tex: '_' },
  sup: { forms: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾', tex: '^' },
};

export function looksLikeHtml(text: string): boolean {
  return LONE_MARK.test(text) || (CLOSING_TAG.test(text) && OPENING_TAG.test(text));
}

function childrenOf(node: Node): Node[] {
  return 'childNodes' in node ? node.childNodes : [];
}

function assertShallow(nodes: readonly Node[], depth = 0): void {
  if (depth > LIMITS.nesting)
    throw new InputError(`Its HTML nests deeper than the limit of ${LIMITS.nesting}.`);
  for (const node of nodes) assertShallow(childrenOf(node), depth + 1);
}

function wordsIn(node: Node): string {
  return 'value' in node ? node.value : childrenOf(node).map(wordsIn).join('');
}

function descendants(node: Node, name: RegExp): Node[] {
  return childrenOf(node).flatMap((child) =>
    name.test(child.nodeName) ? child : descendants(child, name),
  );
}

/** Changes the words of a text and keeps the spaces around them. */
function inside(text: string, change: (words: string) => string): string {
  return text.replace(/\S(?:.*\S)?/s, change);
}

function shifted(text: string, { forms, tex }: typeof SHIFTS.sub): string {
  const characters = [...text].map((character) => forms[LEVEL.indexOf(character)]);
  if (characters.every(Boolean)) return characters.join('');
  return `\\(${tex}{\\text{${text.replace(/[{}$%&#_]/g, '\\$&')}}}\\)`;
}

function convert(nodes: readonly Node[], showImage: ShowImage, withEmphasis: boolean): string {
  const inner = (node: Node): string => childrenOf(node).map(write).join('');
  const oneLine = (node: Node): string => inner(node).replace(/\s+/g, ' ').trim();
  const block = (text: string): string => `\n\n${text}\n\n`;
  const emphasized = (node: Node, mark: string): string =>
    inside(inner(node), (words) => (withEmphasis ? mark + words + mark : words));

  function table(node: Node): string {
    const rows = descendants(node, /^tr$/).map((row) => descendants(row, /^t[dh]$/).map(oneLine));
    const rule = Array<string>(Math.max(0, ...rows.map((cells) => cells.length))).fill('---');
    const lines = rows
      .toSpliced(1, 0, rule)
      .map((cells) => `| ${rule.map((_, at) => cells[at] ?? '').join(' | ')} |`);
    return (
      block(lines.join('\r')) +
      block(
        descendants(node, /^caption$/)
          .map(oneLine)
          .join(' '),
      )
    );
  }

  function write(node: Node): string {
    if ('value' in node) return inside(node.value.replace(/[ \t\r\n]+/g, ' '), escapeMarkdown);
    const attribute = (name: string): string | undefined =>
      'attrs' in node ? node.attrs.find((each) => each.name === name)?.value : undefined;
    const tag = node.nodeName;
    if (tag === 'sub' || tag === 'sup')
      return inside(wordsIn(node), (words) => shifted(words, SHIFTS[tag]));
    if (tag === 'br') return '\n';
    if (tag === 'img') return block(showImage(attribute('src') ?? '', attribute('alt')));
    if (tag === 'table') return table(node);
    if (/^(b|strong)$/.test(tag)) return emphasized(node, '**');
    if (/^(i|em)$/.test(tag)) return emphasized(node, '*');
    if (/^(script|style|iframe)$/.test(tag)) return '';
    if (/^[ou]l$/.test(tag)) {
      const style = tag === 'ul' ? '•' : attribute('type');
      return descendants(node, /^li$/)
        .map((item, index) => block(`${listMarker(style, index)} ${oneLine(item)}`))
        .join('');
    }
    return /^(p|div|h\d|li|blockquote|pre|hr|fig\w+)$/.test(tag) ? block(inner(node)) : inner(node);
  }

  // Until here \n is a line break, and \r holds a table's rows together.
  const paragraphs = nodes
    .map(write)
    .join('')
    .trim()
    .split(/\s*\n\s*\n\s*/);
  return paragraphs
    .map((text) => text.replace(/ *\n */g, '\\\n').replaceAll('\r', '\n'))
    .join('\n\n');
}

/** Choices refer to a list's items by these, so its style of numbering is kept. */
function listMarker(style: string | undefined, index: number): string {
  if (style === '•') return style;
  const marks = { I: 'I II III IV V VI VII VIII IX X', A: 'A B C D E F G H I J' }[
    style?.toUpperCase() ?? ''
  ];
  const mark = marks?.split(' ')[index] ?? String(index + 1);
  return `${style === style?.toLowerCase() ? mark.toLowerCase() : mark}\\.`;
}

export function htmlToMarkdown(html: string, showImage: ShowImage): string {
  // Where no tag lays out the text, its own line breaks do.
  const laidOut = /<(p|div|br|li|tr)\b/i.test(html) ? html : html.replaceAll('\n', '<br>');
  const { childNodes } = parseFragment(laidOut.replace(LESS_THAN, '&lt;'));
  assertShallow(childNodes);
  const [rich, plain] = [
    convert(childNodes, showImage, true),
    convert(childNodes, showImage, false),
  ];
  // Markdown can't start emphasis everywhere that HTML can, and stray asterisks are worse than none.
  return rich === plain || plainText(rich) === plainText(plain) ? rich : plain;
}
