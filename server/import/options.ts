import type { WrittenLabels } from './labels';

export const KEY_SPELLINGS = ['letter', 'text', '0-based', '1-based'] as const;
export type KeySpelling = (typeof KEY_SPELLINGS)[number];

export const MARKUPS = ['plain', 'math', 'markdown', 'html'] as const;
export type Markup = (typeof MARKUPS)[number];

/** What an editor can say about files that the files don't say themselves. */
export interface ReadOptions extends WrittenLabels {
  /** Pairs of our name for a field and the file's name for it. */
  map?: [field: string, column: string][];
  key?: KeySpelling;
  markup?: Markup;
  encoding?: string;
}
