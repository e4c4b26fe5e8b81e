import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

export function focusOn(control: View | Element | null): void {
  if (control instanceof HTMLElement) control.focus({ preventScroll: true });
}

/** When `subject` changes and leaves the focus nowhere, or out of sight, `home` takes it. */
export function useStrayFocus(home: RefObject<View | null>, subject: unknown): void {
  const inFront = useIsFocused();
  useEffect(() => {
    const strayed = document.activeElement?.matches('body, [aria-hidden=true] *');
    if (!inFront || !strayed || !(home.current instanceof HTMLElement)) return;
    const quietly = { preventScroll: true, focusVisible: false };
    home.current.querySelector<HTMLElement>('[tabindex="0"]')?.focus(quietly);
  }, [home, subject, inFront]);
}

/** A Modal gives the focus back by itself, except where a field inside took it first. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => focusOn(opener), [opener]);
}
