import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Fills its parent. Hidden, it is out of sight and reach but still laid out, so nothing in it moves. */
export function Layer({
  hidden,
  children,
}: {
  hidden: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden={hidden} collapsable={false} style={hidden ? styles.hidden : styles.shown}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    pointerEvents: 'none',
    // Takes its controls out of a browser's tab order.
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
