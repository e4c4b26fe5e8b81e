/** Questions and passages as they were read from any kind of file. Every text is Markdown. */
import { createHash } from 'node:crypto';
import type { Section } from '@stemlark/domain/blueprint';
import type { Explanation } from '@stemlark/domain/content';
import { figureNamesIn } from '@stemlark/domain/richText/text';
import type { FigureSource } from '../figures/source';
import type { Place } from './problems';

export interface DraftFigure {
  caption: string;
  alt: string;
  source: FigureSource;
}

interface DraftBase {
  place: Place;
  id: string;
  /** False where the file gave no id, or only a row number, and `id` was made from the text. */
  hasOwnId: boolean;
  section: Section | null;
  /** The figures that its texts may name. */
  figures: ReadonlyMap<string, DraftFigure>;
}

export interface DraftPassage extends DraftBase {
  body: string;
}

export interface DraftQuestion extends DraftBase {
  topic: string | null;
  reasoningSkill: number | null;
  seconds: number | null;
  passage: DraftPassage | null;
  stem: string;
  choices: string[];
  correctIndex: number;
  explanation: Explanation;
}

export type Draft = DraftPassage | DraftQuestion;

export type ReportProgress = (progress: { step: string; done: number; total: number }) => void;

export function explanationTexts({
  takeaway,
  reasoning,
  choiceNotes,
  skillNote,
}: Explanation): string[] {
  return [takeaway, reasoning, ...choiceNotes, skillNote].filter((text): text is string => !!text);
}

export function textsOf(draft: Draft): string[] {
  if ('body' in draft) return [draft.body];
  return [draft.stem, ...draft.choices, ...explanationTexts(draft.explanation)];
}

export function figureNames(texts: readonly string[]): string[] {
  return [...new Set(texts.filter((text) => text.includes('fig:')).flatMap(figureNamesIn))];
}

export function passagesOf(questions: readonly DraftQuestion[]): DraftPassage[] {
  return [...new Set(questions.flatMap((question) => question.passage ?? []))];
}

export function withPassages(questions: readonly DraftQuestion[]): Draft[] {
  return [...passagesOf(questions), ...questions];
}

export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}
