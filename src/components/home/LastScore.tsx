import { useNavigation } from '@react-navigation/native';
import { percentOf } from '@stemlark/domain/breakdown';
import { scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { ScoreRing } from '../charts/ScoreRing';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { formatDay } from '../ui/wording';

export function LastScore({ set }: { set: PracticeSet }): ReactElement {
  const navigation = useNavigation();
  const { twoColumns } = useLayout();
  const score = scoreOf(set);
  return (
    <Card
      onPress={() => navigation.navigate('Results', { setId: set.id })}
      style={[styles.card, twoColumns && styles.tall]}
    >
      <ScoreRing percent={percentOf(score)} size={64} />
      <View style={styles.words}>
        <Text variant="label">Last score</Text>
        <Text variant="strong" numberOfLines={2}>
          {score.correct} of {score.total} · {set.name}
        </Text>
        <Text variant="small">{formatDay(set.completedAt ?? set.updatedAt)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  tall: { flexGrow: 1 },
  words: { flex: 1, gap: 1 },
});
