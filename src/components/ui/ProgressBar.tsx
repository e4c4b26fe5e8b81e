import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  height?: number;
  /** Without a label the bar is decorative, for where text beside it gives the number. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  tone = 'brand',
  height = 6,
  label,
  style,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const fill = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration: 300 }) }),
    [percent],
  );
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.round, { height, backgroundColor: colors.hairline }, style]}
    >
      <Animated.View style={[styles.round, { height, backgroundColor: tones[tone].ink }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill, overflow: 'hidden' },
});
