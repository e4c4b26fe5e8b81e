import { scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import { timeStateOf } from '@stemlark/domain/sitting';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useRedoMisses, useResults } from '../../hooks/useResults';
import { useTask } from '../../hooks/useTask';
import type { RootScreenProps } from '../../navigation/routes';
import { BreakdownCard, GroupingCard } from '../charts/BreakdownCard';
import { CountTiles } from '../charts/CountTiles';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { OUTCOMES } from './outcomes';
import { PaceCard } from './PaceCard';
import { ScoreCard } from './ScoreCard';

interface Props extends Pick<RootScreenProps<'Results'>, 'navigation'> {
  set: PracticeSet;
}

export function SetResults({ set, navigation }: Props): ReactElement {
  const { wide } = useLayout();
  const { answers, breakdown } = useResults(set);
  const redoMisses = useRedoMisses(set, answers);
  const redoing = useTask();
  const score = scoreOf(set);
  const timedOut = set.mode === 'exam' && timeStateOf(set.timeLimitSec, set.elapsedSec) === 'up';
  const setId = set.id;

  async function redo(): Promise<void> {
    const redoId = await redoMisses?.();
    if (redoId) navigation.replace('Player', { setId: redoId });
  }

  const tiles = (['correct', 'incorrect', 'omitted'] as const).map((outcome) => ({
    label: OUTCOMES[outcome].name,
    tone: OUTCOMES[outcome].tone,
    count: score[outcome],
    onPress:
      outcome === 'correct'
        ? undefined
        : () => navigation.navigate('Review', { setId, filter: outcome }),
  }));

  return (
    <Screen
      title="Results"
      width="wide"
      onClose={() => navigation.popToTop()}
      footer={
        <Row style={styles.actions}>
          {redoMisses && (
            <Button label="Redo misses" variant="secondary" onPress={() => redoing.run(redo)} />
          )}
          <Button
            label="Review"
            onPress={() => navigation.navigate('Review', { setId })}
            style={styles.main}
          />
        </Row>
      }
    >
      {timedOut && <Notice icon="alarm-outline" message="Time ran out, which ended this set." />}
      <Columns
        left={
          <>
            <ScoreCard set={set} />
            <CountTiles tiles={tiles} />
            {wide &&
              Object.entries(breakdown).map(([grouping, groups]) => (
                <GroupingCard key={grouping} label={`By ${grouping}`} groups={groups} />
              ))}
          </>
        }
        right={
          <>
            {answers.length > 0 && (
              <PaceCard
                answers={answers}
                roomy={wide}
                onOpen={(questionId) => navigation.navigate('Review', { setId, questionId })}
              />
            )}
            {!wide && <BreakdownCard label="Breakdown" breakdown={breakdown} />}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: size.formWidth, alignSelf: 'flex-end' },
  main: { flex: 1 },
});
