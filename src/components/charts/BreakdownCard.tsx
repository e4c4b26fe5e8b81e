import type { Breakdown, Group, Grouping } from '@stemlark/domain/breakdown';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { Segmented, type Segment } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { AccuracyBars } from './AccuracyBars';

const GROUPINGS: Segment<Grouping>[] = [
  { value: 'section', label: 'Section' },
  { value: 'topic', label: 'Topic' },
  { value: 'skill', label: 'Skill' },
];

function BarsCard({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Card
      label={label}
      aside={
        <Text variant="caption" color="inkMuted">
          Pick one to practice it
        </Text>
      }
    >
      {children}
    </Card>
  );
}

/** The three groupings as tabs, for want of room to show them together. */
export function BreakdownCard({
  label,
  breakdown,
}: {
  label: string;
  breakdown: Breakdown;
}): ReactElement {
  const [picked, setPicked] = useState<Grouping | null>(null);
  // A lone section's bar would only repeat the score.
  const grouping = picked ?? (breakdown.section.length > 1 ? 'section' : 'topic');
  return (
    <BarsCard label={label}>
      <Segmented tabs label="Group by" options={GROUPINGS} value={grouping} onChange={setPicked} />
      <AccuracyBars groups={breakdown[grouping]} />
    </BarsCard>
  );
}

/** One grouping. A card that spans a wide page is `split` into two columns. */
export function GroupingCard({
  label,
  groups,
  split,
}: {
  label: string;
  groups: readonly Group[];
  split?: boolean;
}): ReactElement {
  const half = Math.ceil(groups.length / 2);
  return (
    <BarsCard label={label}>
      {split ? (
        <Columns
          left={<AccuracyBars groups={groups.slice(0, half)} />}
          right={<AccuracyBars groups={groups.slice(half)} />}
        />
      ) : (
        <AccuracyBars groups={groups} />
      )}
    </BarsCard>
  );
}
