import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

export function ScoreRing({ percent, size }: { percent: number; size: number }): ReactElement {
  const { colors } = useTheme();
  const middle = size / 2;
  const strokeWidth = size / 11;
  const circle = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.hairline} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors.brandInk}
            strokeLinecap="round"
            strokeDasharray={[(around * percent) / 100, around]}
            transform={`rotate(-90 ${middle} ${middle})`}
          />
        )}
      </Svg>
      <Text
        weight="heavy"
        allowFontScaling={false}
        style={{ fontSize: size * (percent < 100 ? 0.25 : 0.22), lineHeight: size * 0.32 }}
      >
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
