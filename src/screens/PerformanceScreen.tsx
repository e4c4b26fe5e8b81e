import { breakdownOf, tallyOf } from '@stemlark/domain/breakdown';
import type { Standing } from '@stemlark/domain/performance';
import { useMemo, type ReactElement } from 'react';
import { BreakdownCard, GroupingCard } from '../components/charts/BreakdownCard';
import { BankCounts } from '../components/performance/BankCounts';
import { Headline } from '../components/performance/Headline';
import { TrendCard } from '../components/performance/TrendCard';
import { FirstSync } from '../components/sets/FirstSync';
import { Columns } from '../components/ui/Columns';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';
import { useLayout } from '../hooks/useLayout';
import { useStanding } from '../hooks/usePerformance';
import { useStudyActions } from '../hooks/useStudy';
import type { TabScreenProps } from '../navigation/routes';

export function PerformanceScreen({ navigation }: TabScreenProps<'Performance'>): ReactElement {
  const standing = useStanding();
  const { sync } = useStudyActions();

  return (
    <Screen title="Performance" width="wide" onRefresh={sync}>
      {!standing ? (
        <FirstSync />
      ) : standing.firstTries.length === 0 ? (
        <>
          <EmptyState
            icon="stats-chart-outline"
            title="No scores yet"
            message="Finish a set to see your trend, your accuracy by topic and how you compare with peers."
            action={{ label: 'Build a set', onPress: () => navigation.navigate('Builder') }}
          />
          <BankCounts counts={standing.counts} />
        </>
      ) : (
        <Scores {...standing} />
      )}
    </Screen>
  );
}

function Scores({ firstTries, counts }: Standing): ReactElement {
  const { wide } = useLayout();
  const breakdown = useMemo(() => breakdownOf(firstTries), [firstTries]);
  const overview = (
    <>
      <Headline score={tallyOf(firstTries)} />
      <TrendCard firstTries={firstTries} tall={wide} />
      <BankCounts counts={counts} />
    </>
  );
  if (!wide)
    return (
      <Columns left={overview} right={<BreakdownCard label="Accuracy" breakdown={breakdown} />} />
    );
  return (
    <>
      <Columns
        left={overview}
        right={
          <>
            <GroupingCard label="Accuracy by section" groups={breakdown.section} />
            <GroupingCard label="Accuracy by skill" groups={breakdown.skill} />
          </>
        }
      />
      <GroupingCard split label="Accuracy by topic" groups={breakdown.topic} />
    </>
  );
}
