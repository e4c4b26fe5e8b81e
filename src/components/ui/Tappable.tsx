import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../../hooks/useTheme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The ground while hovered or pressed. Without it, the control's own colors shift a little. */
  activeColor?: string;
  ref?: Ref<View>;
}

/** react-native-web lets Space press buttons only, but radios and checkboxes are expected to too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of every control: a role, hover, a focus ring and a press scale. */
export function Tappable({
  role = 'button',
  onPress,
  disabled,
  style,
  activeColor,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const active = activeColor ? { backgroundColor: activeColor } : styles.shifted;
  const needsSpace = Platform.OS === 'web' && role !== 'button' && onPress && !disabled;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...(needsSpace ? pressOnSpace(onPress) : null)}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.ring,
        style,
        (pressed || hovered) && !disabled && active,
        pressed && !still && styles.pressed,
      ]}
    />
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  // Colors the browser's own ring, which shows for the keyboard and not for a click.
  ring: { outlineColor: colors.brandInk, outlineOffset: 1 },
  shifted: { filter: scheme === 'dark' ? 'brightness(1.18)' : 'brightness(0.97)' },
  pressed: { transform: [{ scale: 0.98 }] },
}));
