/** Turns a record's texts into Markdown, collecting the images that they show. */
import path from 'node:path';
import { escapeMarkdown } from '@stemlark/domain/richText/text';
import type { DraftFigure } from '../drafts';
import { EXPORTED_MARKUP, readFigureData, unguardCell } from '../exportFormat';
import { LIMITS } from '../limits';
import { MARKUPS, type Markup } from '../options';
import { InputError, quoted } from '../problems';
import { htmlToMarkdown, looksLikeHtml, type ShowImage } from './html';
import type { OutsideRecord } from './record';

const FORMULA = /(\$\$.+?\$\$|\\\(.+?\\\)|\\\[.+?\\\]|(?<!\\)\$(?!\s)[^$]+(?<![\s\\])\$(?!\d))/s;
const MARKDOWN_IMAGE = /(?<!\\)!\[([^\]]*)\]\((?!fig:)([^)]+)\)/g;
/** A private-use character, which holds a formula's place while the words around it are escaped. */
const PLACEHOLDER = '\u{F0000}';

function plainWithFormulas(text: string): string {
  const parts = text.split(FORMULA);
  const formulas = parts.filter((_, index) => index % 2 === 1);
  const words = parts.filter((_, index) => index % 2 === 0).join(PLACEHOLDER);
  return escapeMarkdown(words.replaceAll('\\$', '$')).replaceAll(
    PLACEHOLDER,
    () => formulas.shift() ?? '',
  );
}

const CONVERTERS: Record<
  Markup | typeof EXPORTED_MARKUP,
  (text: string, showImage: ShowImage) => string
> = {
  plain: escapeMarkdown,
  math: plainWithFormulas,
  markdown: (text, showImage) =>
    text.replace(MARKDOWN_IMAGE, (_, alt: string, file: string) => showImage(file, alt)),
  html: htmlToMarkdown,
  [EXPORTED_MARKUP]: unguardCell,
};

export class TextReader {
  readonly figures: Map<string, DraftFigure>;
  readonly isExported: boolean;
  private readonly markup: keyof typeof CONVERTERS | undefined;
  private readonly folder: string;

  constructor(
    { place, fields }: OutsideRecord,
    fileMarkup: Markup | undefined,
    figureData: string | undefined,
  ) {
    const own = ([...MARKUPS, EXPORTED_MARKUP] as const).find(
      (name) => name === fields.markup?.toLowerCase(),
    );
    if (fields.markup && !own)
      throw new InputError(
        `The markup ${quoted(fields.markup)} is unknown. Write one of ${MARKUPS.join(', ')}.`,
      );
    this.markup = own ?? fileMarkup;
    this.isExported = own === EXPORTED_MARKUP;
    this.folder = path.dirname(place.file);
    this.figures = new Map(figureData ? readFigureData(figureData, this.folder) : []);
  }

  /** The text, followed by the images that a column names for it. */
  read(text = '', images = '', alt?: string): string {
    const markup = this.markup ?? (looksLikeHtml(text) ? 'html' : 'plain');
    // An overlong text is refused later, and isn't worth parsing first.
    const words =
      text.length > LIMITS.textCharacters ? text : CONVERTERS[markup](text, this.showImage);
    const files = images.split(/\s*[;\n]\s*/).filter(Boolean);
    return [words, ...files.map((file) => this.showImage(file, alt))].filter(Boolean).join('\n\n');
  }

  private readonly showImage: ShowImage = (file, alt) => {
    const name = file.replace(
      /[^a-z\d.-]/giu,
      (character) => `_${character.codePointAt(0)?.toString(16)}`,
    );
    this.figures.set(name, {
      caption: '',
      alt: alt || 'Figure',
      source: { kind: 'file', folder: this.folder, path: file },
    });
    return `![](fig:${name})`;
  };
}

/** What an editor who named no markup should know about how the file's texts were taken. */
export function markupWarnings(records: readonly OutsideRecord[]): string[] {
  const firstWith = (test: (text: string) => boolean): string | null | undefined =>
    records.find(
      ({ fields, choices }) =>
        !fields.markup && [...Object.values(fields), ...choices.map(({ text }) => text)].some(test),
    )?.place.record;
  const html = firstWith(looksLikeHtml);
  const tex = firstWith((text) => /[\\^_]/.test(FORMULA.exec(text)?.[0] ?? ''));
  return [
    html &&
      `Texts with HTML, as in ${html}, were converted. To show the tags as typed, pass --markup plain.`,
    tex &&
      `What looks like TeX, as in ${tex}, is shown as typed. To typeset it, pass --markup math.`,
  ].filter((warning): warning is string => !!warning);
}
