import type { Question } from '@stemlark/domain/content';
import { isInRun, runsOf, type Progress } from '@stemlark/domain/sitting';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { focusOn } from '../../hooks/useKeyboardFocus';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { runTitle } from './labels';

const LOOKS: Record<Progress['state'] | 'flagged', { tone: Tone; icon: IconName }> = {
  correct: { tone: 'good', icon: 'checkmark-circle' },
  incorrect: { tone: 'bad', icon: 'close-circle' },
  omitted: { tone: 'neutral', icon: 'remove-circle' },
  answered: { tone: 'brand', icon: 'ellipse' },
  unanswered: { tone: 'neutral', icon: 'ellipse-outline' },
  flagged: { tone: 'warn', icon: 'flag' },
};

/** Left showing above the current question: its heading, and the row before it. */
const LEAD_IN = 2 * size.button;

interface Props {
  questions: readonly Question[];
  cells: readonly Progress[];
  current: number;
  footer?: ReactNode;
  onPick(index: number): void;
  onClose(): void;
}

export function NavigatorSheet({
  questions,
  cells,
  current,
  footer,
  onPick,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { twoColumns } = useLayout();
  const [runTop, setRunTop] = useState(0);
  const [cellTop, setCellTop] = useState(0);
  const measureRun = (event: LayoutChangeEvent): void => setRunTop(event.nativeEvent.layout.y);
  const currentCell = useRef<View>(null);

  function findCell(event: LayoutChangeEvent): void {
    setCellTop(event.nativeEvent.layout.y);
    focusOn(currentCell.current);
  }

  const legend = Object.entries(LOOKS).map(([name, look]) => {
    const count = cells.filter((cell) =>
      name === 'flagged' ? cell.flagged : cell.state === name,
    ).length;
    return count > 0 && <Badge key={name} label={`${count} ${name}`} {...look} />;
  });

  function cellFor({ index, state, flagged }: Progress): ReactElement {
    const { tone, icon } = LOOKS[state];
    return (
      <Tappable
        key={index}
        aria-label={`Question ${index + 1}, ${state}${flagged ? ', flagged' : ''}`}
        // Browsers read the first of these two, and phones the second.
        aria-current={index === current}
        accessibilityState={{ selected: index === current }}
        style={[
          styles.cell,
          { backgroundColor: tones[tone].wash },
          index === current && styles.current,
        ]}
        {...(index === current && { ref: currentCell, onLayout: findCell })}
        onPress={() => {
          onClose();
          onPick(index);
        }}
      >
        <Text variant="button" tone={tone} tabular>
          {index + 1}
        </Text>
        <Row gap={2}>
          <Icon name={icon} size={13} tone={tone} />
          {flagged && <Icon name="flag" size={13} tone="warn" />}
        </Row>
      </Tappable>
    );
  }

  return (
    <Sheet
      visible
      title="Questions"
      maxWidth={twoColumns ? size.readingWidth : undefined}
      header={<Row wrap>{legend}</Row>}
      footer={footer}
      scrollTo={Math.max(0, runTop + cellTop - LEAD_IN)}
      onClose={onClose}
    >
      <Row wrap gap={space.md} style={styles.runs}>
        {runsOf(questions).map((run) => {
          const own = cells.filter(({ index }) => isInRun(run, index));
          return (
            own.length > 0 && (
              <View
                key={run.first}
                style={[styles.run, twoColumns && styles.halfRun]}
                onLayout={isInRun(run, current) ? measureRun : undefined}
              >
                <Text variant="label" level={3}>
                  {runTitle(run)}
                </Text>
                <Row wrap>{own.map(cellFor)}</Row>
              </View>
            )
          );
        })}
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  runs: { alignItems: 'flex-start' },
  run: { minWidth: '100%', maxWidth: '100%', gap: space.sm, paddingTop: space.xs },
  halfRun: { minWidth: '49%' },
  cell: {
    minWidth: size.button,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  current: { borderWidth: 2, borderColor: colors.ink },
}));
