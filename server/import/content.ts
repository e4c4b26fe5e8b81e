/** A valid draft as the columns that students see. Their hash tells whether it changed. */
import { SECTION_FACTS } from '@stemlark/domain/blueprint';
import type { Passage, Question, RichAssets } from '@stemlark/domain/content';
import { sha256, type Draft, type DraftPassage, type DraftQuestion } from './drafts';

type Derived = 'math' | 'imageUrls' | 'version' | 'keyCorrectedIn';
type Figures = RichAssets['figures'];

export function passageContent(
  { id, section, body }: DraftPassage,
  figures: Figures = {},
): Omit<Passage, Derived> {
  if (!section) throw new Error(`Passage ${id} was not validated.`);
  return { id, section, body, figures };
}

export function questionContent(
  draft: DraftQuestion,
  figures: Figures = {},
): Omit<Question, Derived> {
  const { id, section, topic, reasoningSkill, stem, choices, correctIndex, explanation } = draft;
  if (!section || !topic || !reasoningSkill) throw new Error(`Question ${id} was not validated.`);
  const baseSeconds = draft.seconds ?? SECTION_FACTS[section].paceSeconds;
  const passageId = draft.passage?.id ?? null;
  return {
    id,
    section,
    topic,
    reasoningSkill,
    baseSeconds,
    passageId,
    stem,
    choices,
    correctIndex,
    explanation,
    figures,
  };
}

function inKeyOrder(_: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
}

export function contentHash(draft: Draft, figures?: Figures): string {
  const content =
    'body' in draft ? passageContent(draft, figures) : questionContent(draft, figures);
  return sha256(JSON.stringify(content, inKeyOrder));
}
