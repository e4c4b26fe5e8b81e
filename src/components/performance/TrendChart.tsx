import { percentOf } from '@stemlark/domain/breakdown';
import type { TrendPoint } from '@stemlark/domain/performance';
import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { Plot } from '../charts/Plot';
import { outOf } from '../ui/wording';
import { trendDates } from './trendDates';

const TICKS = [0, 25, 50, 75, 100];

export function TrendChart({
  points,
  tone,
  height,
}: {
  points: readonly TrendPoint[];
  tone: Tone;
  height: number;
}): ReactElement {
  const { ink } = useTheme().tones[tone];
  const { now } = useServices();
  const lowest = Math.min(50, ...points.map(percentOf));
  const last = points.length - 1;
  const shareOf = (index: number): number => (last === 0 ? 0.5 : index / last);
  const dateOf = trendDates(
    points.map(({ at }) => at),
    now(),
  );

  return (
    <Plot
      height={height}
      summary={`Score trend. ${points.map((point) => `${dateOf(point.at)}: ${percentOf(point)}%, ${outOf(point.correct, point.total)}.`).join(' ')}`}
      ticks={TICKS.filter((tick) => tick > lowest - 25)}
      formatTick={(tick) => `${tick}%`}
      xLabels={points.flatMap((point, index) =>
        index === 0 || index === last ? { share: shareOf(index), text: dateOf(point.at) } : [],
      )}
    >
      {({ x, y }) => {
        const dots = points.map((point, index) => ({
          cx: x(shareOf(index)),
          cy: y(percentOf(point)),
        }));
        return (
          <>
            <Polyline
              points={dots.flatMap(({ cx, cy }) => [cx, cy])}
              fill="none"
              stroke={ink}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.map((dot) => (
              <Circle key={dot.cx} {...dot} r={last === 0 ? 5 : 3.5} fill={ink} />
            ))}
          </>
        );
      }}
    </Plot>
  );
}
