import { percentOf } from '@stemlark/domain/breakdown';
import type { TrendPoint } from '@stemlark/domain/performance';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Plot } from '../charts/Plot';

const TICKS = [0, 25, 50, 75, 100];

const dayOf = ({ at }: TrendPoint): string => format(at, 'MMM d');
const timeOf = ({ at }: TrendPoint): string => format(at, 'p');

export function TrendChart({
  points,
  tone,
}: {
  points: readonly TrendPoint[];
  tone: Tone;
}): ReactElement {
  const { ink } = useTheme().tones[tone];
  const lowest = Math.min(50, ...points.map(percentOf));
  const last = points.length - 1;
  const shareOf = (index: number): number => (last === 0 ? 0.5 : index / last);
  const oneDay = last > 0 && new Set(points.map(dayOf)).size === 1;
  const labelOf = oneDay ? timeOf : dayOf;

  return (
    <Plot
      height={150}
      summary={`Score trend. ${points.map((point) => `${dayOf(point)}: ${percentOf(point)}%, ${point.correct} of ${point.total}.`).join(' ')}`}
      ticks={TICKS.filter((tick) => tick > lowest - 25)}
      formatTick={(tick) => `${tick}%`}
      xLabels={points.flatMap((point, index) =>
        index === 0 || index === last ? { share: shareOf(index), text: labelOf(point) } : [],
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
              <Circle key={dot.cx} {...dot} r={3.5} fill={ink} />
            ))}
          </>
        );
      }}
    </Plot>
  );
}
