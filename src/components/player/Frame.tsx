import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { pageColumn } from '../ui/Screen';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Tool } from './Tool';
import { useChrome } from './useChrome';

interface Props {
  title: string;
  closeLabel: string;
  onClose(): void;
  /** From 1. */
  position: number;
  total: number;
  onOpenNavigator(): void;
  /** The middle of the header. */
  status?: ReactNode;
  /** A second line of the header. */
  subheader?: ReactNode;
  tools: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/** The header and footer that the Player and Review share. */
export function Frame({
  title,
  closeLabel,
  onClose,
  position,
  total,
  onOpenNavigator,
  status,
  subheader,
  tools,
  actions,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, actionsInHeader, tight } = useChrome();
  const { surface } = useServices();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" aria-label={title} style={styles.page}>
      <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
        <View style={[styles.header, tight && styles.tight]}>
          <View style={[styles.side, wide && styles.fill]}>
            <Tool icon="close" label={closeLabel} onPress={onClose} />
            {total > 0 && (
              <Tappable
                aria-label={`Question ${position} of ${total}`}
                aria-live="polite"
                accessibilityHint="Opens the list of questions"
                style={[styles.navigator, tight && styles.tightNavigator]}
                onPress={onOpenNavigator}
              >
                {!tight && <Icon name="grid-outline" size={15} tone="brand" />}
                <Text
                  variant="small"
                  weight="heavy"
                  tone="brand"
                  tabular
                  maxFontSizeMultiplier={1.2}
                >
                  {`${position} of ${total}`}
                </Text>
              </Tappable>
            )}
            {wide && (
              <Text variant="strong" level={1} numberOfLines={1} style={styles.title}>
                {title}
              </Text>
            )}
          </View>
          <View style={[styles.status, !wide && styles.fill]}>{status}</View>
          <View style={[styles.side, styles.end, wide && styles.fill]}>
            {tools}
            {actionsInHeader && <View style={styles.headerActions}>{actions}</View>}
          </View>
        </View>
        {subheader}
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${total && (100 * position) / total}%` }]} />
      </View>
      <View style={[styles.fill, sides, actionsInHeader && { paddingBottom: insets.bottom }]}>
        {children}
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
  header: { flexDirection: 'row', alignItems: 'center', padding: 6 },
  tight: { paddingHorizontal: 0 },
  side: { flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  status: { alignItems: 'center' },
  title: { flexShrink: 1, paddingHorizontal: space.lg },
  navigator: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  tightNavigator: { paddingHorizontal: space.sm },
  headerActions: { paddingHorizontal: 6 },
  track: { backgroundColor: colors.hairline },
  progress: { height: 3, backgroundColor: colors.brandInk },
  hint: { position: 'absolute', right: space.xl },
  footer: { justifyContent: 'center', borderTopWidth: 1, borderColor: colors.hairline },
  actions: { ...pageColumn(), paddingVertical: space.md },
  wideActions: { maxWidth: size.sheetWidth },
}));
