import { overlaps, type TextRange } from '@stemlark/domain/richText/document';
import {
  anchorMarks,
  applyTool,
  type HighlightEdit,
  type HighlightTool,
  type Mark,
} from '@stemlark/domain/richText/highlights';
import type { Wash } from '@stemlark/domain/richText/spans';
import { useMemo, useState } from 'react';
import { useLatestCallback } from '../../hooks/useLatestCallback';

interface Highlighter {
  washes: Wash[];
  /** These two are set only while a tool is armed. */
  onWordPress?: (word: TextRange) => void;
  onRange?: (range: TextRange) => void;
}

/** A tap on the first word and one on the last make a range. The eraser takes a mark in one tap. */
export function useHighlighter(
  text: string,
  stored: readonly Mark[] | undefined,
  tool: HighlightTool | null,
  onEdit?: (edit: HighlightEdit) => void,
): Highlighter {
  const marks = useMemo(() => anchorMarks(text, stored ?? []), [text, stored]);
  const [anchor, setAnchor] = useState<(TextRange & { text: string }) | null>(null);
  if (anchor && (anchor.text !== text || !tool || tool === 'erase')) setAnchor(null);

  function onRange(range: TextRange): void {
    setAnchor(null);
    const edit = tool && applyTool(text, marks, range, tool);
    if (edit && edit.add.length + edit.remove.length > 0) onEdit?.(edit);
  }

  function press(word: TextRange): void {
    const end = word.start + text.slice(word.start, word.end).trimEnd().length;
    if (tool === 'erase') onRange(marks.find((mark) => overlaps(mark, word)) ?? word);
    else if (!anchor) setAnchor({ start: word.start, end, text });
    else onRange({ start: Math.min(anchor.start, word.start), end: Math.max(anchor.end, end) });
  }

  // One identity for the handler, so that a tap redraws only the paragraphs that it changes.
  const onWordPress = useLatestCallback(press);

  const washes = useMemo<Wash[]>(
    () => (anchor ? [...marks, { ...anchor, color: 'anchor' }] : marks),
    [marks, anchor],
  );
  return tool ? { washes, onWordPress, onRange } : { washes };
}
