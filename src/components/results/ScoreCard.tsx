import { percentOf } from '@stemlark/domain/breakdown';
import { compareWithPeers, type PeerComparison } from '@stemlark/domain/peers';
import { scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useSetPeers } from '../../hooks/useSetPeers';
import { NO_PEER_DATA, ordinal } from '../charts/peerWording';
import { ScoreRing } from '../charts/ScoreRing';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function describePeers({ compared, correct, peerPercent }: PeerComparison, total: number): string {
  const average = `Estimated. Peers average ${((peerPercent * compared) / 100).toFixed(1)} of ${compared}`;
  return compared === total
    ? `${average} on these questions.`
    : `${average} on the questions with peer data; you got ${correct}.`;
}

export function ScoreCard({ set }: { set: PracticeSet }): ReactElement {
  const { narrow } = useLayout();
  const { peers, settled } = useSetPeers(set.id);
  const comparison = useMemo(() => peers && compareWithPeers(set, peers), [set, peers]);
  const score = scoreOf(set);
  const unknown = settled ? 'Peer comparison needs a connection.' : 'Comparing with peers…';

  return (
    <Card style={styles.card}>
      <ScoreRing percent={percentOf(score)} size={narrow ? 84 : 104} />
      <View style={styles.words}>
        <Text variant="label" level={2} numberOfLines={2}>
          {set.name}
        </Text>
        <Text variant="heading">
          {score.correct} of {score.total} correct
        </Text>
        {comparison && (
          <Text variant="strong" tone="brand">
            {ordinal(comparison.percentile)} percentile
          </Text>
        )}
        <Text variant="small">
          {comparison ? describePeers(comparison, score.total) : peers ? NO_PEER_DATA : unknown}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
});
