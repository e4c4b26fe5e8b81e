import type { Outcome } from '@stemlark/domain/sets';
import { formatClock } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, type RectProps } from 'react-native-svg';
import { space } from '../../constants/theme';
import type { AnswerResult } from '../../hooks/useResults';
import { useTheme } from '../../hooks/useTheme';
import { MARGIN, Plot } from '../charts/Plot';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { OUTCOMES } from './outcomes';

const WIDEST_BAR = 22;

interface Props {
  answers: readonly AnswerResult[];
  onOpen: (questionId: string) => void;
}

export function PaceChart({ answers, onOpen }: Props): ReactElement {
  const { colors } = useTheme();
  const count = answers.length;
  const pace = answers.reduce((sum, { entry }) => sum + entry.baseSeconds, 0) / count;
  const top = Math.ceil(Math.max(pace, ...answers.map(({ seconds }) => seconds)) / 60) * 60;
  const slow = answers.filter(({ entry, seconds }) => seconds > entry.baseSeconds).length;
  const labelEvery = count <= 12 ? 1 : count <= 30 ? 5 : 10;
  const middleOf = (index: number): number => (index + 0.5) / count;

  // Solid, hollow and dotted, so that the three differ by more than color.
  const looks: Record<Outcome, RectProps> = {
    correct: { fill: colors.brandInk },
    incorrect: { fill: colors.badInk, fillOpacity: 0.3, stroke: colors.badInk, strokeWidth: 1.5 },
    omitted: { fill: colors.raised, stroke: colors.inkMuted, strokeDasharray: [2, 2] },
  };
  const paceLine = { stroke: colors.inkSoft, strokeDasharray: [4, 3] };

  return (
    <>
      <View>
        <Plot
          height={124}
          summary={`Time per question. ${slow} of ${count} took longer than exam pace.`}
          ticks={[0, top / 2, top]}
          formatTick={formatClock}
          xLabels={answers.flatMap((_, index) =>
            index === 0 || (index + 1) % labelEvery === 0
              ? { share: middleOf(index), text: String(index + 1) }
              : [],
          )}
        >
          {({ x, y }) => {
            const width = Math.min(WIDEST_BAR, ((x(1) - x(0)) / count) * 0.62);
            return (
              <>
                {answers.map(({ entry, outcome, seconds }, index) => {
                  const height = Math.max(4, y(0) - y(seconds));
                  return (
                    <Rect
                      key={entry.id}
                      {...looks[outcome]}
                      x={x(middleOf(index)) - width / 2}
                      y={y(0) - height}
                      width={width}
                      height={height}
                      rx={Math.min(3, width / 2)}
                    />
                  );
                })}
                <Line {...paceLine} x1={x(0)} x2={x(1)} y1={y(pace)} y2={y(pace)} />
              </>
            );
          }}
        </Plot>
        {/* For a pointer. The list under the chart gives the same at full size, to everyone. */}
        <View aria-hidden style={styles.targets}>
          {answers.map(({ entry }) => (
            <Tappable
              key={entry.id}
              tabIndex={-1}
              onPress={() => onOpen(entry.id)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      <Row aria-hidden wrap gap={space.md} style={styles.legend}>
        {[...new Set(answers.map(({ outcome }) => outcome))].sort().map((outcome) => (
          <Row key={outcome} gap={space.xs}>
            <Svg width={12} height={12}>
              <Rect {...looks[outcome]} x={1} y={1} width={10} height={10} rx={2} />
            </Svg>
            <Text variant="caption">{OUTCOMES[outcome].name}</Text>
          </Row>
        ))}
        <Row gap={space.xs}>
          <Svg width={18} height={12}>
            <Line {...paceLine} x1={0} x2={18} y1={6} y2={6} />
          </Svg>
          <Text variant="caption">Exam pace {formatClock(pace)}</Text>
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', ...MARGIN, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
  legend: { rowGap: space.xs },
});
