import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { radius, size, space } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useTheme';
import { tabItems } from './tabItems';

const DISC = 58;

export function TabBar(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { short, narrow } = useLayout();
  const { bottom, left, right } = props.insets;
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabItems(props).map(({ name, icon, selected, onPress }) => {
          const color = selected ? 'brandInk' : 'inkMuted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={onPress}
              activeColor="transparent"
              style={[styles.tab, short && styles.flatTab]}
            >
              {name === 'Tutor' && !short ? (
                <View style={styles.disc}>
                  <Icon name="chatbubble-ellipses" size={26} color="onFill" />
                </View>
              ) : (
                <Icon name={icon} size={short ? 20 : 24} color={color} />
              )}
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                center
                maxFontSizeMultiplier={1.1}
                style={[
                  !short && name === 'Performance' && styles.longLabel,
                  narrow && styles.smallLabel,
                ]}
              >
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.sheet, borderTopWidth: 1, borderColor: colors.hairline },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    height: 66,
    paddingBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderRadius: radius.md,
  },
  flatTab: {
    height: size.target,
    paddingBottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
  },
  // "Performance" is wider than a fifth of a small phone, and borrows from its neighbors.
  longLabel: { alignSelf: 'stretch', marginHorizontal: -space.md, pointerEvents: 'none' },
  smallLabel: { fontSize: 11 },
  disc: {
    width: DISC,
    height: DISC,
    marginBottom: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.brandFill,
    boxShadow: `0 0 14px ${colors.glow}`,
  },
}));
