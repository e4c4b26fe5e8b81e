import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'ghost';

interface Look {
  ink: ColorName;
  ground?: ColorName;
  active?: ColorName;
}

const LOOKS: Record<ButtonVariant, Look> = {
  primary: { ink: 'onFill', ground: 'brandFill', active: 'brandPressed' },
  secondary: { ink: 'brandInk', ground: 'brandWash' },
  neutral: { ink: 'ink', ground: 'raised' },
  danger: { ink: 'onFill', ground: 'dangerFill', active: 'dangerFill' },
  ghost: { ink: 'brandInk', active: 'brandWash' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high with smaller text, for headers and rows. */
  compact?: boolean;
  pill?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  pill,
  disabled,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const usual = LOOKS[variant];
  const look: Look = disabled ? { ink: 'inkMuted', ground: usual.ground && 'raised' } : usual;
  return (
    <Tappable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      activeColor={look.active && colors[look.active]}
      style={[
        styles.button,
        compact && styles.compact,
        pill && styles.pill,
        look.ground && { backgroundColor: colors[look.ground] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {icon && !busy && <Icon name={icon} size={18} color={look.ink} />}
      <Text
        variant="button"
        color={look.ink}
        center
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.target, gap: 6 },
  pill: { borderRadius: radius.pill },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14, lineHeight: 18 },
});
