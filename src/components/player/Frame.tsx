import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { themedStyles } from '../../hooks/useTheme';
import { pageColumn } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Header, PlaceContext, type HeaderProps } from './Header';
import { useChrome } from './useChrome';

interface Props extends HeaderProps {
  /** From 1. */
  position: number;
  total: number;
  children: ReactNode;
}

/** The header and footer that the Player and Review share. */
export function Frame({ position, total, actions, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, actionsInHeader } = useChrome();
  const { surface } = useServices();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" aria-label={header.title} style={styles.page}>
      <PlaceContext value={{ position, total }}>
        <Header {...header} actions={actionsInHeader && actions} />
      </PlaceContext>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${total && (100 * position) / total}%` }]} />
      </View>
      <View style={[styles.fill, sides, actionsInHeader && { paddingBottom: insets.bottom }]}>
        <View style={styles.fill}>{children}</View>
      </View>
      {!actionsInHeader && actions && (
        <View style={[styles.bar, styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <View style={[styles.actions, wide && styles.wideActions]}>{actions}</View>
          {wide && surface === 'desktop' && (
            <Text variant="caption" color="inkMuted" style={styles.hint}>
              Press ? for shortcuts
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: { backgroundColor: colors.sheet },
  track: { backgroundColor: colors.hairline },
  progress: { height: 3, backgroundColor: colors.brandInk },
  hint: { position: 'absolute', right: space.xl },
  footer: { justifyContent: 'center', borderTopWidth: 1, borderColor: colors.hairline },
  actions: { ...pageColumn(), paddingVertical: space.md },
  wideActions: { maxWidth: size.sheetWidth },
}));
