import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLatestCallback } from './useLatestCallback';
import type { Shortcuts } from './useShortcuts';

function controlAt({ target }: Event): Element | null {
  return target instanceof Element ? target.closest('button, [role=radio], [role=tab]') : null;
}

function nameOf({ key, shiftKey }: KeyboardEvent): string {
  return `${shiftKey && key !== '?' ? 'shift+' : ''}${key.toLowerCase()}`;
}

function belongsElsewhere({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  if (ctrlKey || metaKey || altKey || document.querySelector('[aria-modal=true]')) return true;
  // The arrows scroll a wide table that has the focus.
  return (
    key.startsWith('Arrow') &&
    target instanceof Element &&
    getComputedStyle(target).overflowX === 'auto' &&
    target.scrollWidth > target.clientWidth
  );
}

/** Listens while the screen is in front and no sheet is open. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const focused = useIsFocused();
  const find = useLatestCallback((event: KeyboardEvent) => shortcuts[nameOf(event)]);

  useEffect(() => {
    if (!focused) return;
    // Enter presses a control that was reached with Tab, but not one that merely kept the focus
    // after a click: it would clear the choice just made.
    let leftBehind: Element | null = null;

    function onPointerDown(event: Event): void {
      leftBehind = controlAt(event);
    }

    function onKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Tab') leftBehind = null;
      const shortcut = find(event);
      const control = controlAt(event);
      if (!shortcut || belongsElsewhere(event)) return;
      if (event.key === 'Enter' && control && control !== leftBehind) return;
      leftBehind = control;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) shortcut();
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('pointerdown', onPointerDown, options);
    window.addEventListener('keydown', onKeyDown, options);
    return () => listening.abort();
  }, [focused, find]);
}
