import type { Question } from '@stemlark/domain/content';
import { useMemo, useState } from 'react';
import { useRotation } from '../../hooks/useRotation';
import type { Shortcuts } from '../../hooks/useShortcuts';

type SheetName = 'menu' | 'navigator' | 'elements' | 'reading' | 'shortcuts' | 'end' | 'toTutor';

export interface Sheets {
  showing: SheetName | null;
  hasPeriodicTable: boolean;
  keys: Shortcuts;
  rotate: (() => void) | null;
  open(name: SheetName): void;
  openMenu(): void;
  openNavigator(): void;
  close(): void;
}

/** Which sheet or dialog is over the question: one at a time. */
export function useSheets({ section }: Question): Sheets {
  const [showing, open] = useState<SheetName | null>(null);
  const rotate = useRotation();
  const controls = useMemo(
    () => ({
      open,
      openMenu: () => open('menu'),
      openNavigator: () => open('navigator'),
      close: () => open(null),
    }),
    [],
  );
  const hasPeriodicTable = section !== 'CARS';
  const keys = {
    n: controls.openNavigator,
    t: hasPeriodicTable ? () => open('elements') : undefined,
    '?': () => open('shortcuts'),
  };
  return { ...controls, showing, hasPeriodicTable, keys, rotate };
}
