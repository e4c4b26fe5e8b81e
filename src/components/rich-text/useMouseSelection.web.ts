import type { TextRange } from '@stemlark/domain/richText/document';
import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

export function hasMouse(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

/** Tags a span with its place in the text, which is how a selection is traced back. */
export function offsetProps(start: number): object | null {
  return { dataSet: { offset: start } };
}

function selectedPart(span: HTMLElement, selection: Range): TextRange {
  const offset = Number(span.dataset.offset);
  const text = span.firstChild;
  // A formula counts as one character, whatever it shows.
  if (!(text instanceof Text)) return { start: offset, end: offset + 1 };
  return {
    start: offset + (selection.startContainer === text ? selection.startOffset : 0),
    end: offset + (selection.endContainer === text ? selection.endOffset : text.length),
  };
}

function selectedRange(root: HTMLElement, selection: Range): TextRange | null {
  const parts = [...root.querySelectorAll<HTMLElement>('[data-offset]')]
    .filter((span) => selection.intersectsNode(span.firstChild ?? span))
    .map((span) => selectedPart(span, selection))
    .filter(({ start, end }) => start < end);
  const [first, last] = [parts[0], parts.at(-1)];
  return first && last ? { start: first.start, end: last.end } : null;
}

/** Hands over what the mouse has selected inside `root` when the button is released. */
export function useMouseSelection(
  root: RefObject<View | null>,
  onRange?: (range: TextRange) => void,
): void {
  useEffect(() => {
    const element = root.current;
    if (!onRange || !(element instanceof HTMLElement)) return;

    const release = (): void => {
      const selection = window.getSelection();
      if (!selection || selection.isCollapsed) return;
      const range = selectedRange(element, selection.getRangeAt(0));
      if (!range) return;
      selection.removeAllRanges();
      onRange(range);

      // A drag within one word ends in a click, which would start a second highlight.
      const swallow = (click: Event): void => click.stopPropagation();
      window.addEventListener('click', swallow, true);
      setTimeout(() => window.removeEventListener('click', swallow, true));
    };
    document.addEventListener('mouseup', release);
    return () => document.removeEventListener('mouseup', release);
  }, [root, onRange]);
}
