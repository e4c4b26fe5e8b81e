import type { RichAssets } from '@stemlark/domain/content';
import { locateEvidence } from '@stemlark/domain/richText/evidence';
import type { HighlightEdit, HighlightTool, Mark } from '@stemlark/domain/richText/highlights';
import { parseRichText } from '@stemlark/domain/richText/parse';
import type { Wash } from '@stemlark/domain/richText/spans';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReadingSize } from '../../hooks/useTheme';
import { Blocks } from './Blocks';
import { RichTextContext, type RichContext, type RichVariant } from './context';
import { useHighlighter } from './useHighlighter';
import { useMouseSelection } from './useMouseSelection';

const BLOCK_GAP_EM = 0.75;

interface Props {
  /** Markdown with TeX. */
  text: string;
  assets: RichAssets;
  variant?: RichVariant;
  /** A choice that the student has ruled out. */
  struck?: boolean;
  /** As stored. They are found again here if the text has changed since. */
  highlights?: readonly Mark[];
  /** Arms the highlighter. */
  tool?: HighlightTool | null;
  onHighlight?: (edit: HighlightEdit) => void;
  /** Quotes, or labels such as "Table 1", to light up. */
  evidence?: readonly string[];
  /** Says how far down the first evidence is, each time that it is laid out. */
  onEvidenceShown?: (y: number) => void;
}

function evidenceWashes(text: string, evidence: readonly string[] = []): Wash[] {
  return evidence.flatMap((entry) => {
    const range = locateEvidence(text, entry);
    return range ? { ...range, color: 'evidence' as const } : [];
  });
}

/** The one renderer for passages, stems, choices, explanations and tutor replies. */
export const RichText = memo(function RichText({
  text,
  assets,
  variant = 'body',
  struck = false,
  highlights,
  tool = null,
  onHighlight,
  evidence,
  onEvidenceShown,
}: Props): ReactElement {
  const { fontSize } = useReadingSize();
  const root = useRef<View>(null);
  const document = parseRichText(text);
  const { washes, onWordPress, onRange } = useHighlighter(
    document.text,
    highlights,
    tool,
    onHighlight,
  );
  useMouseSelection(root, onRange);

  const context = useMemo<RichContext>(
    () => ({
      assets,
      variant,
      struck,
      washes: [...evidenceWashes(text, evidence), ...washes],
      onWordPress,
      onEvidenceShown,
    }),
    [assets, variant, struck, text, evidence, washes, onWordPress, onEvidenceShown],
  );

  return (
    <View ref={root} style={{ gap: fontSize * BLOCK_GAP_EM }}>
      <RichTextContext value={context}>
        <Blocks blocks={document.blocks} />
      </RichTextContext>
    </View>
  );
});
