/** By key in lower case: "a", "shift+a", "arrowleft", "enter", "?". */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** React Native gives a phone app no key events outside a text field. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
