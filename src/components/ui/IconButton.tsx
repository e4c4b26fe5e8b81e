import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { radius, size } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `square` and `filled` are as high as a Button, to stand beside one. */
  variant?: 'plain' | 'disc' | 'square' | 'filled';
  color?: ColorName;
  /** Makes the button a toggle. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onFill' : 'inkSoft',
  selected,
  disabled,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      // Browsers read the first of these two, and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={onPress}
      activeColor={variant === 'filled' ? colors.brandPressed : colors.raised}
      style={[styles.plain, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const edged = { backgroundColor: colors.well, borderWidth: 1, borderColor: colors.hairline };
  const square = { width: size.button, height: size.button, borderRadius: radius.button };
  return {
    plain: {
      width: size.target,
      height: size.target,
      borderRadius: radius.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disc: edged,
    square: { ...square, ...edged },
    filled: { ...square, backgroundColor: colors.brandFill },
    disabled: { opacity: 0.4 },
  };
});
