import type { Token } from 'markdown-it';
import {
  OBJECT_MARK,
  type Block,
  type BlockContent,
  type BlockOf,
  type Cell,
  type Line,
  type RichDocument,
  type Run,
} from './document';
import { markdown } from './markdown';

const FIGURE_PREFIX = 'fig:';
const CAPTION_LEAD = /^(Table|Figure) \d+[.:]?$/;
/** Room for the texts of a full-length set, so that paging through it parses nothing twice. */
const CACHE_SIZE = 1000;

function imageSource(token: Token): string {
  return markdown.normalizeLinkText(String(token.attrGet('src') ?? ''));
}

function isFigure(token: Token): boolean {
  return token.type === 'image' && imageSource(token).startsWith(FIGURE_PREFIX);
}

function wordsOf(token: Token): string {
  if (token.type === 'softbreak') return ' ';
  if (token.type === 'hardbreak') return '\n';
  // An outside image is never loaded. Like a link, it is shown as it was written.
  if (token.type === 'image') return `![${token.content}](${imageSource(token)})`;
  return token.content;
}

function alignOf(cell: Token): Cell['align'] {
  const style = String(cell.attrGet('style') ?? '');
  return (['center', 'right'] as const).find((side) => style.endsWith(side)) ?? 'left';
}

/** Turns markdown-it's flat tokens into blocks, counting offsets as it goes. */
class DocumentBuilder {
  readonly document: RichDocument = { blocks: [], text: '', formulas: [] };
  private readonly parents: Block[] = [];
  private rows: Cell[][] = [];
  private boldDepth = 0;
  private italicDepth = 0;

  take(token: Token, previous: Token | undefined): void {
    switch (token.type) {
      case 'inline':
        if (previous?.type === 'th_open' || previous?.type === 'td_open') {
          this.rows.at(-1)?.push({ ...this.line(token.children ?? []), align: alignOf(previous) });
          return;
        }
        return this.flow(
          token.children ?? [],
          previous?.type === 'heading_open' ? 'heading' : 'body',
        );
      case 'fence':
      case 'math_display':
        return this.flow([token], 'body');
      case 'hr':
        this.open({ type: 'divider' });
        return this.close();
      case 'table_open':
        this.rows = [];
        return this.open({ type: 'table', rows: this.rows });
      case 'tr_open':
        this.rows.push([]);
        return;
      case 'bullet_list_open':
      case 'ordered_list_open':
        return this.open({ type: 'list' });
      case 'list_item_open':
        return this.open({ type: 'item', marker: token.info ? token.info + token.markup : '•' });
      case 'blockquote_open':
        return this.open({ type: 'quote' });
      case 'table_close':
      case 'bullet_list_close':
      case 'ordered_list_close':
      case 'list_item_close':
      case 'blockquote_close':
        return this.close();
    }
  }

  private open(content: BlockContent, start = this.document.text.length): void {
    const siblings = this.parents.at(-1)?.children ?? this.document.blocks;
    const key = `${content.type}${siblings.length}`;
    // With the spread first, V8 takes far more memory for each block of a large import.
    const block: Block = { key, start, end: start, children: [], ...content };
    siblings.push(block);
    this.parents.push(block);
  }

  private close(): void {
    const block = this.parents.pop();
    if (block) block.end = this.document.text.length;
  }

  /** A figure or display formula in the middle of a paragraph splits it in two. */
  private flow(tokens: Token[], role: BlockOf<'paragraph'>['role']): void {
    let words: Token[] = [];
    for (const token of tokens) {
      if (token.type !== 'math_display' && !isFigure(token)) {
        words.push(token);
        continue;
      }
      this.paragraph(words, role);
      words = [];
      this.object(token);
    }
    this.paragraph(words, role);
  }

  private object(token: Token): void {
    if (isFigure(token)) {
      this.open({ type: 'figure', name: imageSource(token).slice(FIGURE_PREFIX.length) });
    } else {
      this.open({ type: 'formula', tex: token.content });
      this.document.formulas.push({ tex: token.content, display: true });
    }
    this.document.text += `${OBJECT_MARK}\n`;
    this.close();
  }

  private paragraph(tokens: Token[], role: BlockOf<'paragraph'>['role']): void {
    const solid = tokens.filter((token) => token.nesting !== 0 || wordsOf(token).trim());
    const [first, last] = [solid[0], solid.at(-1)];
    if (!first || !last) return;
    first.content = first.content.trimStart();
    last.content = last.content.trimEnd();

    const { runs, start } = this.line(
      tokens.slice(tokens.indexOf(first), tokens.indexOf(last) + 1),
    );
    const isCaption = runs[0]?.bold && CAPTION_LEAD.test(runs[0].text);
    this.open({ type: 'paragraph', role: isCaption ? 'caption' : role, runs }, start);
    this.close();
  }

  private line(tokens: Token[]): Line {
    const start = this.document.text.length;
    const runs = tokens.flatMap((token) => this.run(token));
    this.document.text += '\n';
    return { runs, start, end: this.document.text.length };
  }

  private run(token: Token): Run[] {
    if (token.tag === 'strong') this.boldDepth += token.nesting;
    if (token.tag === 'em') this.italicDepth += token.nesting;
    const tex = token.type.startsWith('math_') ? token.content : null;
    const text = tex === null ? wordsOf(token) : OBJECT_MARK;
    if (!text) return [];

    if (tex !== null) this.document.formulas.push({ tex, display: false });
    const start = this.document.text.length;
    this.document.text += text;
    const style = { bold: this.boldDepth > 0, italic: this.italicDepth > 0 };
    return [{ text, tex, start, end: start + text.length, ...style }];
  }
}

function build(source: string): RichDocument {
  // One line is never a list, quote or heading: `> 5 mM`, `- 3` and `1.` are answer choices.
  const tokens = source.includes('\n')
    ? markdown.parse(source, {})
    : markdown.parseInline(source, {});
  const builder = new DocumentBuilder();
  tokens.forEach((token, index) => builder.take(token, tokens[index - 1]));
  return builder.document;
}

const cache = new Map<string, RichDocument>();

/** The result is shared between callers, so treat it as read-only. */
export function parseRichText(source: string): RichDocument {
  const document = cache.get(source) ?? build(source.trim());
  if (cache.size >= CACHE_SIZE) cache.clear();
  cache.set(source, document);
  return document;
}
