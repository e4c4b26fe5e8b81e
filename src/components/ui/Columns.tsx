import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** Between the things in a column. */
  gap?: number;
}

/** Side by side where two phone-wide columns fit; else `left` above `right`. */
export function Columns({ left, right, gap = space.md }: Props): ReactElement {
  const { twoColumns } = useLayout();
  const column = [{ gap }, twoColumns && styles.half];
  return (
    <View style={twoColumns ? styles.row : { gap }}>
      <View style={column}>{left}</View>
      <View style={column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});
