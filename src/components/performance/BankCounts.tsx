import { useNavigation } from '@react-navigation/native';
import type { Standing } from '@stemlark/domain/performance';
import type { ReactElement } from 'react';
import { CountTiles } from '../charts/CountTiles';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';

export function BankCounts({ counts }: Pick<Standing, 'counts'>): ReactElement {
  const navigation = useNavigation();
  const { used, incorrect, flagged, inBank } = counts;
  return (
    <>
      <CountTiles
        tiles={[
          { label: 'Used', count: used },
          {
            label: 'Incorrect',
            count: incorrect,
            tone: 'bad',
            onPress: () => navigation.navigate('Builder', { source: 'incorrect' }),
          },
          {
            label: 'Flagged',
            count: flagged,
            tone: 'warn',
            onPress: () => navigation.navigate('Builder', { source: 'flagged' }),
          },
        ]}
      />
      <Card
        label="Question bank"
        aside={<Text variant="small">{outOf(inBank - used, inBank)} left</Text>}
      >
        <ProgressBar value={used / inBank} />
      </Card>
    </>
  );
}
