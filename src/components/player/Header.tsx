import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Tool } from './Tool';
import { useChrome } from './useChrome';

const GRID = <Icon name="grid-outline" size={15} tone="brand" />;

/** "3 of 10". It comes by context so that a move redraws nothing else in the header. */
export const PlaceContext = createContext({ position: 0, total: 0 });

export interface HeaderProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  onOpenNavigator(): void;
  /** The middle of the header. */
  status?: ReactNode;
  /** A second line. */
  subheader?: ReactNode;
  tools: ReactNode;
  actions: ReactNode;
}

function NavigatorButton({ onPress }: { onPress(): void }): ReactElement | null {
  const styles = useStyles();
  const { position, total } = use(PlaceContext);
  const { tight } = useChrome();
  if (total === 0) return null;
  return (
    <Tappable
      aria-label={`Question ${position} of ${total}`}
      aria-live="polite"
      accessibilityHint="Opens the list of questions"
      style={[styles.navigator, tight && styles.tightNavigator]}
      onPress={onPress}
    >
      {!tight && GRID}
      <Text variant="small" weight="heavy" tone="brand" tabular maxFontSizeMultiplier={1.2}>
        {`${position} of ${total}`}
      </Text>
    </Tappable>
  );
}

export const Header = memo(function Header({
  title,
  closeLabel,
  onClose,
  onOpenNavigator,
  status,
  subheader,
  tools,
  actions,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, tight } = useChrome();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
      <View style={[styles.header, tight && styles.tight]}>
        <View style={[styles.side, wide && styles.fill]}>
          <Tool icon="close" label={closeLabel} onPress={onClose} />
          <NavigatorButton onPress={onOpenNavigator} />
          {wide && (
            <Text variant="strong" level={1} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          )}
        </View>
        <View style={[styles.status, !wide && styles.fill]}>{status}</View>
        <View style={[styles.side, styles.end, wide && styles.fill]}>
          {tools}
          {actions && <View style={styles.headerActions}>{actions}</View>}
        </View>
      </View>
      {subheader}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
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
}));
