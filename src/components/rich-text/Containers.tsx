import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useLineStyle } from './useLineStyle';

interface Props {
  children: ReactNode;
}

export function List({ children }: Props): ReactElement {
  return (
    <View role="list" style={useStyles().list}>
      {children}
    </View>
  );
}

export function ListItem({ marker, children }: Props & { marker: string }): ReactElement {
  const styles = useStyles();
  const line = useLineStyle('body');
  return (
    <View role="listitem" style={styles.item}>
      <Text style={[line, styles.marker]}>{marker}</Text>
      <View style={styles.itemBody}>{children}</View>
    </View>
  );
}

export function Quote({ children }: Props): ReactElement {
  return <View style={useStyles().quote}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors }) => ({
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  marker: { color: colors.inkSoft, fontVariant: ['tabular-nums'] },
  itemBody: { flex: 1, gap: space.sm },
  quote: { gap: space.sm, paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.outline },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
