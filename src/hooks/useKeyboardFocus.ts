/** A phone's screens have no keyboard focus to look after. */
import type { RefObject } from 'react';
import type { View } from 'react-native';

export function focusOn(_control: View | null): void {}

export function useStrayFocus(_home: RefObject<View | null>, _subject: unknown): void {}

export function useFocusReturn(): void {}
