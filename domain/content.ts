/** The bank as the server sends it. Every text is Markdown with TeX. */
import type { Section } from './blueprint';
import type { MathTable } from './richText/formula';

/** A stored image. Text refers to it as `![](fig:name)`. */
export interface Figure {
  caption: string;
  alt: string;
  /** The size it was designed for, in points. */
  width: number;
  height: number;
  /** Content hashes of the WebP file for each theme; equal for an outside picture. */
  light: string;
  dark: string;
  /** An outside picture, which sits on a white card in both themes. */
  onCard: boolean;
}

/** What a piece of content needs beside its text to be drawn. */
export interface RichAssets {
  figures: Record<string, Figure>;
  math: MathTable;
}

export interface Explanation {
  takeaway: string | null;
  reasoning: string;
  /** One per choice, in order; null for the key and where the author wrote none. */
  choiceNotes: (string | null)[];
  skillNote: string | null;
  /** Quotes from the passage, or labels such as "Table 1" and "Figure 2". */
  evidence: string[];
}

export interface Question extends RichAssets {
  id: string;
  section: Section;
  topic: string;
  passageId: string | null;
  stem: string;
  choices: string[];
  correctIndex: number;
  explanation: Explanation;
  imageUrls: string[];
  reasoningSkill: number;
  baseSeconds: number;
  version: number;
  /** The version in which the key was last corrected, if it ever was. */
  keyCorrectedIn: number | null;
}

export interface Passage extends RichAssets {
  id: string;
  section: Section;
  body: string;
  imageUrls: string[];
  version: number;
}

/** What a device knows of every question without fetching it: no text and no key. */
export interface CatalogEntry {
  id: string;
  section: Section;
  topic: string;
  reasoningSkill: number;
  passageId: string | null;
  baseSeconds: number;
  /** Also rises when the question's passage changes. */
  version: number;
  retired: boolean;
}

export interface Catalog {
  /** Rises with every import or retirement that changes the bank. */
  revision: number;
  /** In authored order, with a passage's questions adjacent. */
  entries: CatalogEntry[];
}

export function figureUrl(hash: string): string {
  return `/figures/${hash}`;
}

export function figureHashes(items: readonly Pick<RichAssets, 'figures'>[]): string[] {
  const figures = items.flatMap((item) => Object.values(item.figures));
  return [...new Set(figures.flatMap((figure) => [figure.light, figure.dark]))];
}

/** One number for the state of some questions. Versions only rise, so any change raises it. */
export function contentVersionOf(questions: readonly ({ version: number } | undefined)[]): number {
  return questions.reduce((sum, question) => sum + (question?.version ?? 0), 0);
}
