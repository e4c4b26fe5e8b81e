import { breakdownOf, tallyOf } from '@stemlark/domain/breakdown';
import { useMemo, type ReactElement } from 'react';
import { BreakdownCard } from '../components/charts/BreakdownCard';
import { BankCounts } from '../components/performance/BankCounts';
import { Headline } from '../components/performance/Headline';
import { TrendCard } from '../components/performance/TrendCard';
import { FirstSync } from '../components/sets/FirstSync';
import { Columns } from '../components/ui/Columns';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';
import { useStanding } from '../hooks/usePerformance';
import { useStudyActions } from '../hooks/useStudy';
import type { TabScreenProps } from '../navigation/routes';

export function PerformanceScreen({ navigation }: TabScreenProps<'Performance'>): ReactElement {
  const standing = useStanding();
  const { sync } = useStudyActions();
  const breakdown = useMemo(() => breakdownOf(standing?.firstTries ?? []), [standing]);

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
        <Columns
          left={
            <>
              <Headline score={tallyOf(standing.firstTries)} />
              <TrendCard firstTries={standing.firstTries} />
              <BankCounts counts={standing.counts} />
            </>
          }
          right={<BreakdownCard label="Accuracy" breakdown={breakdown} />}
        />
      )}
    </Screen>
  );
}
