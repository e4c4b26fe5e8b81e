import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { fonts, textVariants } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

/** The room around the plotting area, for the axes' labels. */
export const MARGIN = { left: 40, right: 6, top: 10, bottom: 22 };

export interface Scale {
  /** From 0 at the left edge to 1 at the right. */
  x(share: number): number;
  y(value: number): number;
}

interface Props {
  height: number;
  /** The chart in words, for screen readers. */
  summary: string;
  /** The vertical axis, lowest first. */
  ticks: readonly number[];
  formatTick: (value: number) => string;
  xLabels: readonly { share: number; text: string }[];
  children: (scale: Scale) => ReactNode;
}

/** Labeled axes and grid lines, as wide as the parent. */
export function Plot({
  height,
  summary,
  ticks,
  formatTick,
  xLabels,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [low, high] = [ticks[0] ?? 0, ticks.at(-1) ?? 1];
  const scale: Scale = {
    x: (share) => MARGIN.left + share * (width - MARGIN.left - MARGIN.right),
    y: (value) =>
      MARGIN.top + ((high - value) / (high - low)) * (height - MARGIN.top - MARGIN.bottom),
  };
  const type = {
    fill: colors.inkSoft,
    fontFamily: fonts.regular,
    fontSize: textVariants.caption.fontSize,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth((was) => nativeEvent.layout.width || was)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={scale.x(0)}
                x2={scale.x(1)}
                y1={scale.y(tick)}
                y2={scale.y(tick)}
                stroke={colors.hairline}
              />
              <SvgText {...type} x={MARGIN.left - 7} y={scale.y(tick) + 4} textAnchor="end">
                {formatTick(tick)}
              </SvgText>
            </G>
          ))}
          {xLabels.map(({ share, text }) => (
            <SvgText
              {...type}
              key={share}
              x={scale.x(share)}
              y={height - 4}
              textAnchor={share === 0 ? 'start' : share === 1 ? 'end' : 'middle'}
            >
              {text}
            </SvgText>
          ))}
          {children(scale)}
        </Svg>
      )}
    </View>
  );
}
