import type { TextRange } from '@stemlark/domain/richText/document';
import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no mouse. The browser's version is in the .web file beside this one. */
export function hasMouse(): boolean {
  return false;
}

export function offsetProps(_start: number): object | null {
  return null;
}

export function useMouseSelection(
  _root: RefObject<View | null>,
  _onRange?: (range: TextRange) => void,
): void {}
