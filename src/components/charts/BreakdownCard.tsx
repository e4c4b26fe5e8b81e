import { useNavigation } from '@react-navigation/native';
import type { Breakdown, Grouping } from '@stemlark/domain/breakdown';
import { useState, type ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Segmented, type Segment } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { AccuracyBars } from './AccuracyBars';

const GROUPINGS: Segment<Grouping>[] = [
  { value: 'section', label: 'Section' },
  { value: 'topic', label: 'Topic' },
  { value: 'skill', label: 'Skill' },
];

export function BreakdownCard({
  label,
  breakdown,
}: {
  label: string;
  breakdown: Breakdown;
}): ReactElement {
  const navigation = useNavigation();
  const [grouping, setGrouping] = useState<Grouping>('section');
  return (
    <Card
      label={label}
      aside={
        <Text variant="caption" color="inkMuted">
          Pick one to practice it
        </Text>
      }
    >
      <Segmented
        tabs
        label="Group by"
        options={GROUPINGS}
        value={grouping}
        onChange={setGrouping}
      />
      <AccuracyBars
        groups={breakdown[grouping]}
        onPractice={({ prefill }) => navigation.navigate('Builder', prefill)}
      />
    </Card>
  );
}
