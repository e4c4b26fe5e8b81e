/** The render rules are made once, so what differs from text to text reaches them by context. */
import type { RichAssets } from '@stemlark/domain/content';
import { overlaps, type TextRange } from '@stemlark/domain/richText/document';
import type { Wash } from '@stemlark/domain/richText/spans';
import { createContext, use } from 'react';

export type RichVariant = 'body' | 'stem' | 'choice' | 'note';

export interface RichContext {
  assets: RichAssets;
  variant: RichVariant;
  struck: boolean;
  washes: readonly Wash[];
  /** Set while the highlighter is armed. */
  onWordPress?: (word: TextRange) => void;
  onEvidenceShown?: (y: number) => void;
}

export const NO_ASSETS: RichAssets = { figures: {}, math: {} };

export const RichTextContext = createContext<RichContext>({
  assets: NO_ASSETS,
  variant: 'body',
  struck: false,
  washes: [],
});

/** Whether a whole table or figure is the evidence, rather than some words in it. */
export function useIsEvidence(block: TextRange): boolean {
  return use(RichTextContext).washes.some(
    (wash) => wash.color === 'evidence' && overlaps(wash, block) && wash.end >= block.end,
  );
}
