import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size } from '../../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { closeThen } from './Overlay';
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

/** A sheet of actions that closes itself when one is picked. */
export function Menu({ visible, title, items, onClose }: Props): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} maxWidth={size.formWidth}>
      <View>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                {...item}
                onPress={() => closeThen(onClose, item.onPress)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
