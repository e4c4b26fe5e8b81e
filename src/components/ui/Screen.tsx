import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { size, space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

const WIDTHS = { form: size.formWidth, reading: size.readingWidth, wide: size.pageWidth };
type Width = keyof typeof WIDTHS;

/** The height of a banner above the screens, which keyboard avoidance can't see for itself. */
export const useSpaceAboveScreens = create<number>(() => 0);

/** The centered column with its gutters, for a screen that brings its own list. */
export function pageColumn(width: Width = 'reading'): ViewStyle {
  return {
    width: '100%',
    maxWidth: WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  };
}

interface Props {
  title?: string;
  /** A small violet line above the title. */
  eyebrow?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Sits at the far end of the title's line. */
  action?: ReactNode;
  footer?: ReactNode;
  /** Draws the footer straight on the page, with no bar behind it. */
  plainFooter?: boolean;
  onRefresh?: () => Promise<unknown>;
  width?: Width;
  /** When false the children fill the screen edge to edge, and scroll themselves. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  eyebrow,
  onBack,
  onClose,
  action,
  footer,
  plainFooter,
  onRefresh,
  width,
  scroll = true,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide, short } = useLayout();
  const refreshControl = usePullToRefresh(onRefresh);
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined && !wide;
  const bottom = aboveTabBar ? size.tabOverhang : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = pageColumn(width);
  const pushedDown = useSpaceAboveScreens();

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={pushedDown}
      style={styles.page}
    >
      <View style={[styles.fill, sides, { paddingTop: insets.top + (wide ? space.lg : 0) }]}>
        {title !== undefined && (
          <View style={[column, styles.header, wide && styles.airy, short && styles.squeezed]}>
            {onBack && (
              <IconButton variant="disc" icon="chevron-back" label="Back" onPress={onBack} />
            )}
            {onClose && <IconButton variant="disc" icon="close" label="Close" onPress={onClose} />}
            <View style={styles.fill}>
              {eyebrow !== undefined && (
                <Text variant="small" weight="semibold" tone="brand" numberOfLines={1}>
                  {eyebrow}
                </Text>
              )}
              <Text variant="title" level={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </View>
            {action}
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: space.lg + (footer ? 0 : bottom) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[!plainFooter && styles.bar, sides, { paddingBottom: bottom }]}>
          <View style={[column, styles.footer, short && styles.squeezed]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 68,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  content: { flexGrow: 1, paddingTop: space.xs, gap: space.md },
  bar: { backgroundColor: colors.sheet, borderTopWidth: 1, borderColor: colors.hairline },
  footer: { paddingTop: space.md, paddingBottom: space.md, gap: space.sm },
  airy: { paddingBottom: space.lg },
  squeezed: { minHeight: size.target + 12, paddingTop: 6, paddingBottom: 6 },
}));
