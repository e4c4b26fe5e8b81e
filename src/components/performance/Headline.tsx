import { percentOf, type Tally } from '@stemlark/domain/breakdown';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOverallPeers } from '../../hooks/usePerformance';
import { useStudy } from '../../hooks/useStudy';
import { themedStyles } from '../../hooks/useTheme';
import { NO_PEER_DATA, ordinal } from '../charts/peerWording';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { counted, outOf } from '../ui/wording';

export function Headline({ score }: { score: Tally }): ReactElement {
  const styles = useStyles();
  const peers = useOverallPeers();
  const online = useStudy((state) => state.online);
  const unknown = online ? 'Comparing with peers…' : 'Needs a connection.';

  return (
    <Card style={styles.card}>
      <View accessible style={styles.half}>
        <Text variant="label">First-try score</Text>
        <Text variant="title">{percentOf(score)}%</Text>
        <Text variant="small">{outOf(score.correct, score.total)}</Text>
      </View>
      <View style={styles.rule} />
      <View accessible style={styles.half}>
        <Text variant="label">Peer percentile</Text>
        {peers?.percentile ? (
          <>
            <Text variant="title">{ordinal(peers.percentile)}</Text>
            <Text variant="small">Estimated on {counted(peers.compared, 'answer')}</Text>
          </>
        ) : (
          <Text variant="small">{peers ? NO_PEER_DATA : unknown}</Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row' },
  half: { flex: 1, gap: 2 },
  rule: { width: 1, backgroundColor: colors.hairline },
}));
