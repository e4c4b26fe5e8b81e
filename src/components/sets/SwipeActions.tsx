import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import type { MenuItem } from '../ui/Menu';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  actions: readonly (MenuItem | false)[];
  /** A mouse ends a swipe with a click on the row, which the row must ignore while `swiped`. */
  children: (swiped: boolean) => ReactNode;
}

export function SwipeActions({ actions, children }: Props): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);

  const button = ({ label, icon, destructive, onPress }: MenuItem): ReactElement => {
    const ink = destructive ? 'onFill' : 'ink';
    const ground = destructive ? colors.dangerFill : colors.raised;
    return (
      <Tappable
        onPress={() => {
          swipeable.current?.close();
          onPress();
        }}
        activeColor={ground}
        style={[styles.button, { backgroundColor: ground }]}
      >
        {icon && <Icon name={icon} size={22} color={ink} />}
        <Text variant="caption" weight="semibold" color={ink} center>
          {label}
        </Text>
      </Tappable>
    );
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      // The slots keep their width for the swipe to measure; hidden buttons would take focus.
      renderRightActions={() => (
        <View style={styles.slots}>
          {actions.map(
            (action) =>
              action && (
                <View key={action.label} style={styles.slot}>
                  {swiped && button(action)}
                </View>
              ),
          )}
        </View>
      )}
    >
      {children(swiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row' },
  slot: { width: 92, paddingLeft: space.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
});
