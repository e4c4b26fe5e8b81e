import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  hidden: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** Covers its parent. Hidden, it is out of sight and reach but still laid out, so nothing in it moves. */
export function Layer({ hidden, style, ref, children }: Props): ReactElement {
  return (
    <View
      ref={ref}
      aria-hidden={hidden}
      collapsable={false}
      style={[styles.layer, style, hidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  hidden: Platform.select<object>({
    // This also takes its controls out of a browser's tab order.
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
