import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size } from '../../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface Props {
  visible: boolean;
  title: string;
  /** `false` stands for an item that isn't offered now. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** iOS won't present an item's dialog while the menu's own modal is still on its way out. */
const DISMISS_MS = 50;

/** A sheet of actions that closes itself when one is picked. */
export function Menu({ visible, title, items, onClose }: Props): ReactElement {
  const pick = (item: MenuItem): void => {
    onClose();
    setTimeout(item.onPress, DISMISS_MS);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose} maxWidth={size.formWidth}>
      <View>
        {items.map(
          (item) => item && <ListRow key={item.label} {...item} onPress={() => pick(item)} />,
        )}
      </View>
    </Sheet>
  );
}
