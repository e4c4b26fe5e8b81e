import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { Menu, type MenuItem } from '../ui/Menu';
import { PeriodicTableSheet } from './PeriodicTableSheet';
import { ReadingSheet } from './ReadingSheet';
import { ShortcutsSheet, type KeyList } from './ShortcutsSheet';
import type { Sheets } from './useSheets';

interface Props {
  title: string;
  sheets: Sheets;
  /** The screen's own items and keys, beside those that the Player and Review share. */
  items?: (MenuItem | false)[];
  keys: KeyList;
}

/** The menu, and the reference sheets that it opens. */
export function MoreMenu({ title, sheets, items = [], keys }: Props): ReactElement {
  const { surface } = useServices();
  const { landscape } = useLayout();
  const { showing, hasPeriodicTable, rotate, open, close } = sheets;

  if (showing === 'elements') return <PeriodicTableSheet onClose={close} />;
  if (showing === 'reading') return <ReadingSheet onClose={close} />;
  if (showing === 'shortcuts') return <ShortcutsSheet own={keys} onClose={close} />;
  return (
    <Menu
      visible={showing === 'menu'}
      title={title}
      onClose={close}
      items={[
        hasPeriodicTable && {
          label: 'Periodic table',
          icon: 'flask-outline',
          onPress: () => open('elements'),
        },
        { label: 'Text size and theme', icon: 'text-outline', onPress: () => open('reading') },
        rotate !== null && {
          label: `Rotate to ${landscape ? 'portrait' : 'landscape'}`,
          icon: landscape ? 'phone-portrait-outline' : 'phone-landscape-outline',
          onPress: rotate,
        },
        surface === 'desktop' && {
          label: 'Keyboard shortcuts',
          icon: 'keypad-outline',
          onPress: () => open('shortcuts'),
        },
        ...items,
      ]}
    />
  );
}
