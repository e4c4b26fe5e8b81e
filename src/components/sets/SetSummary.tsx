import type { Section } from '@stemlark/domain/blueprint';
import { percentOf } from '@stemlark/domain/breakdown';
import { answeredCount, scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { OfflineCopy } from '../../hooks/useSetList';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';
import { describeSet, STATUS_BADGES } from './describeSet';
import { DownloadBadge } from './DownloadBadge';

interface Props {
  set: PracticeSet;
  sections: readonly Section[];
  copy: OfflineCopy;
  /** Everything on one line, like a table's row. */
  flat: boolean;
  onPress: () => void;
}

export function SetSummary({ set, sections, copy, flat, onPress }: Props): ReactElement {
  const tone = (sections.length === 1 && sections[0]) || 'brand';
  const score = scoreOf(set);
  const words = (
    <View style={styles.words}>
      <Text variant="strong" numberOfLines={2}>
        {set.name}
      </Text>
      <Text variant="small">{describeSet(set, sections)}</Text>
    </View>
  );
  const percent = set.status === 'completed' && <Text variant="numeral">{percentOf(score)}%</Text>;
  const progress = set.status === 'in_progress' && (
    <ProgressBar
      value={answeredCount(set) / score.total}
      tone={tone}
      style={flat ? styles.across : styles.below}
    />
  );
  const badges = (
    <Row wrap gap={6} style={!flat && [styles.below, styles.clearOfButtons]}>
      <Badge {...STATUS_BADGES[set.status]} />
      <DownloadBadge copy={copy} />
    </Row>
  );

  return (
    <StripedRow tone={tone} onPress={onPress} trailing={null} style={styles.row}>
      {flat ? (
        <Row gap={space.lg} style={styles.columns}>
          {words}
          {badges}
          <View style={styles.result}>{percent || progress}</View>
        </Row>
      ) : (
        <>
          <Row style={[styles.head, styles.clearOfButtons]}>
            {words}
            {percent}
          </Row>
          {progress}
          {badges}
        </>
      )}
    </StripedRow>
  );
}

const styles = StyleSheet.create({
  // The swipe clips whatever lies outside the row, so the focus ring is drawn inside it.
  row: { outlineOffset: -2 },
  clearOfButtons: { paddingRight: space.xl },
  head: { alignItems: 'flex-start' },
  words: { flex: 1 },
  below: { marginTop: 6 },
  columns: { paddingRight: space.xxl + space.sm },
  result: { width: 72, alignItems: 'flex-end' },
  across: { alignSelf: 'stretch' },
});
