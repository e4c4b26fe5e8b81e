import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MARK } from '../../constants/mark';
import { useTheme } from '../../hooks/useTheme';

export function BrandMark({ size = 56 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-10 -10 120 120">
      <Rect x={-10} y={-10} width={120} height={120} rx={32} fill={colors.brandFill} />
      <G fill={colors.onFill} fillRule="evenodd">
        <Path d={MARK.lark} />
        <Path d={MARK.wing} />
      </G>
    </Svg>
  );
}
