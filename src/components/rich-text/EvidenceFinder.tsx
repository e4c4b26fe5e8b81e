import { overlaps, type Block } from '@stemlark/domain/richText/document';
import { use, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { RichTextContext } from './context';

/** Measures the block that holds the topmost evidence, so that its pane can scroll there. */
export function EvidenceFinder({
  blocks,
  children,
}: {
  blocks: Block[];
  children: ReactNode[];
}): ReactNode {
  const { washes } = use(RichTextContext);
  const [evidence] = washes
    .filter((wash) => wash.color === 'evidence')
    .sort((a, b) => a.start - b.start);
  if (!evidence) return children;
  return blocks.map((block, index) =>
    overlaps(block, evidence) ? (
      <Measured
        key={evidence.start}
        share={(evidence.start - block.start) / (block.end - block.start)}
      >
        {children[index]}
      </Measured>
    ) : (
      children[index]
    ),
  );
}

/** `share` is how far through the block the evidence starts: a paragraph can outgrow the screen. */
function Measured({ share, children }: { share: number; children: ReactNode }): ReactElement {
  const { onEvidenceShown } = use(RichTextContext);

  function report({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) onEvidenceShown?.(layout.y + layout.height * share);
  }

  return <View onLayout={report}>{children}</View>;
}
