import type { Draft } from '@stemlark/domain/changes';
import type { HighlightEdit, Mark } from '@stemlark/domain/richText/highlights';
import { useCallback } from 'react';
import { useSetView } from '../../hooks/useOpenSet';
import { useServices } from '../../hooks/useRuntime';
import { useStudyActions } from '../../hooks/useStudy';

interface Marks {
  highlights: Mark[];
  onHighlight(edit: HighlightEdit): void;
}

/** The highlights on one passage or stem, as RichText takes them. */
export function useMarks(setId: string, targetId: string): Marks {
  const { newId } = useServices();
  const { save } = useStudyActions();
  const highlights = useSetView(setId, (set) =>
    set.highlights.filter((mark) => mark.targetId === targetId),
  );
  const onHighlight = useCallback(
    ({ add, remove }: HighlightEdit) =>
      void save(
        ...remove.map((highlightId): Draft => ({ entity: 'erase', setId, highlightId })),
        ...add.map((mark): Draft => ({
          entity: 'highlight',
          setId,
          highlight: { ...mark, id: newId(), targetId },
        })),
      ),
    [save, newId, setId, targetId],
  );
  return { highlights, onHighlight };
}
