import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '../components/ui/BrandMark';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { radius, size, space } from '../constants/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { tabItems } from './tabItems';

export function SideRail(props: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: props.insets.top + space.xxl }]}>
      <Row gap={space.md} style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="numeral">Stemlark</Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabItems(props).map(({ name, icon, selected, onPress }) => {
          const color = selected ? 'brandInk' : 'inkSoft';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={onPress}
              activeColor={selected ? colors.brandWash : colors.raised}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="strong" color={color}>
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
  rail: {
    width: 216,
    paddingHorizontal: space.md,
    gap: space.xl,
    backgroundColor: colors.sheet,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  brand: { minHeight: size.target, paddingHorizontal: space.sm },
  tabs: { gap: space.xs },
  tab: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.brandWash },
}));
