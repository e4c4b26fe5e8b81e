import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = space.sm, spread, wrap, style, ...rest }: Props): ReactElement {
  // Not the `gap` shorthand: in a browser it would beat a caller's own `rowGap`.
  const gaps = { rowGap: gap, columnGap: gap };
  return (
    <View
      {...rest}
      style={[styles.row, gaps, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
