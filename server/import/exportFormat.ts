/** What `export` writes and `import` reads back, beyond the columns that any sheet can have. */
import { z } from 'zod';
import type { DraftFigure } from './drafts';
import { InputError } from './problems';

/** In the Markup column: the row's texts are Markdown exactly as the bank stores it. */
export const EXPORTED_MARKUP = 'exported';

/** A spreadsheet would run a CSV cell that starts with one of these, unless an apostrophe leads. */
export function guardCell(text: string): string {
  return text.replace(/^(?='*[=+\-@])/, "'");
}

export function unguardCell(text: string): string {
  return text.replace(/^'(?='*[=+\-@])/, '');
}

/** Figures by name, with `light` and `dark` as paths from the sheet. */
const figureData = z.record(
  z.string(),
  z.object({
    caption: z.string(),
    alt: z.string(),
    width: z.int32().positive(),
    height: z.int32().positive(),
    light: z.string(),
    dark: z.string(),
    onCard: z.boolean(),
  }),
);

export function readFigureData(cell: string, folder: string): [string, DraftFigure][] {
  try {
    return Object.entries(figureData.parse(JSON.parse(cell))).map(
      ([name, { caption, alt, ...drawn }]) => [
        name,
        { caption, alt, source: { kind: 'exported', folder, ...drawn } },
      ],
    );
  } catch {
    throw new InputError('Its figure data is damaged. Copy that cell from a fresh export.');
  }
}
