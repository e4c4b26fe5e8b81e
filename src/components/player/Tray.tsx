import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { pageColumn } from '../ui/Screen';

/** Holds a notice or a tool below the panes, where its arrival moves no choice from under a finger. */
export function Tray({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tray}>{children}</View>;
}

const styles = StyleSheet.create({
  tray: {
    ...pageColumn(),
    maxWidth: size.sheetWidth,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
