import type { Passage } from '@stemlark/domain/content';
import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { space } from '../../constants/theme';
import { RichText } from '../rich-text/RichText';
import { Text } from '../ui/Text';
import { Pane, type PaneHandle } from './Pane';
import { useMarks } from './useMarks';

interface Props {
  setId: string;
  passage: Passage;
  title: string;
  tool: HighlightTool | null;
  /** A new array each time that the student asks to see it. */
  evidence: readonly string[] | undefined;
}

export const PassagePane = memo(function PassagePane({
  setId,
  passage,
  title,
  tool,
  evidence,
}: Props): ReactElement {
  const marks = useMarks(setId, passage.id);
  const pane = useRef<PaneHandle>(null);
  const evidenceAt = useRef<number | null>(null);

  const noteEvidence = useCallback((y: number) => {
    if (evidenceAt.current === null) pane.current?.scrollTo(y - space.xxl);
    evidenceAt.current = y - space.xxl;
  }, []);

  // The student may scroll away and ask again, which lays nothing out.
  useEffect(() => {
    if (!evidence) evidenceAt.current = null;
    else if (evidenceAt.current !== null) pane.current?.scrollTo(evidenceAt.current);
  }, [evidence]);

  return (
    <Pane ref={pane} label="Passage">
      <Text variant="label" level={2}>
        {title}
      </Text>
      <RichText
        {...marks}
        text={passage.body}
        assets={passage}
        tool={tool}
        evidence={evidence}
        onEvidenceShown={noteEvidence}
      />
    </Pane>
  );
});
