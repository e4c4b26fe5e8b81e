import type { ReactElement } from 'react';
import { SetResults } from '../components/results/SetResults';
import { FirstSync } from '../components/sets/FirstSync';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';
import { useStudy } from '../hooks/useStudy';
import type { RootScreenProps } from '../navigation/routes';

export function ResultsScreen({ route, navigation }: RootScreenProps<'Results'>): ReactElement {
  const set = useStudy((state) => state.sets.get(route.params.setId));
  const synced = useStudy((state) => state.catalog !== null);

  if (synced && set?.status === 'completed' && !set.deleted)
    return <SetResults key={set.id} set={set} navigation={navigation} />;
  return (
    <Screen title="Results" onClose={() => navigation.popToTop()}>
      {synced ? (
        <EmptyState
          icon="stats-chart-outline"
          title="No results here"
          message="This set isn’t finished yet, or it was deleted."
          action={{
            label: 'See your sets',
            onPress: () => navigation.popTo('Tabs', { screen: 'Sets' }),
          }}
        />
      ) : (
        <FirstSync />
      )}
    </Screen>
  );
}
