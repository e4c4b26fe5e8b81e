import { sectionsIn, topicsIn, type Filters } from '@stemlark/domain/builder/plan';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { counted } from '../ui/wording';
import { TopicSheet } from './TopicSheet';

export function TopicFilter({ builder }: { builder: Builder }): ReactElement {
  const [open, setOpen] = useState(false);
  const narrowing = describe(builder.plan);
  return (
    <>
      <Card onPress={() => setOpen(true)} style={styles.row}>
        <Text variant="strong">Topics and skills</Text>
        <Text variant="small" tone={narrowing ? 'brand' : undefined} style={styles.summary}>
          {narrowing || 'All topics'}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Card>
      {open && <TopicSheet builder={builder} onClose={() => setOpen(false)} />}
    </>
  );
}

function describe(filters: Filters): string {
  const topicCount = (topics: readonly string[]): number =>
    sectionsIn(filters).flatMap((section) => topicsIn({ topics }, section)).length;
  return [
    filters.topics.length > 0 && `${topicCount(filters.topics)} of ${topicCount([])} topics`,
    filters.skills.length > 0 && counted(filters.skills.length, 'skill'),
    filters.format === 'passage' && 'Passages',
    filters.format === 'discrete' && 'Discrete',
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  summary: { flex: 1, textAlign: 'right' },
});
