import { SECTION_FACTS, SECTIONS, type Section } from '@stemlark/domain/blueprint';
import { percentOf } from '@stemlark/domain/breakdown';
import { trendOf, type FirstTry } from '@stemlark/domain/performance';
import { useMemo, useState, type ReactElement } from 'react';
import { space } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Menu } from '../ui/Menu';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';
import { TrendChart } from './TrendChart';

const nameOf = (section: Section | null): string =>
  section ? SECTION_FACTS[section].name : 'All sections';

interface Props {
  firstTries: readonly FirstTry[];
  tall?: boolean;
}

export function TrendCard({ firstTries, tall }: Props): ReactElement {
  const [section, setSection] = useState<Section | null>(null);
  const [choosing, setChoosing] = useState(false);
  const { points, setsPerPoint } = useMemo(
    () => trendOf(firstTries, section),
    [firstTries, section],
  );
  const latest = points.at(-1);

  return (
    <Card
      label="Score trend"
      aside={<Chip label={nameOf(section)} icon="chevron-down" onPress={() => setChoosing(true)} />}
      style={{ paddingTop: space.sm, gap: space.xs }}
    >
      {latest ? (
        <>
          <TrendChart points={points} tone={section ?? 'brand'} height={tall ? 332 : 150} />
          <Text variant="caption">
            First tries, {setsPerPoint === 1 ? 'set by set' : `${setsPerPoint} sets to a point`},
            without omitted questions. Latest: {percentOf(latest)}% (
            {outOf(latest.correct, latest.total)}).
            {points.length === 1 && ' Your next set starts the line.'}
          </Text>
        </>
      ) : (
        <Text color="inkSoft">
          Finish a set with {nameOf(section)} questions to start this line.
        </Text>
      )}
      <Menu
        visible={choosing}
        title="Show the trend for"
        items={[null, ...SECTIONS].map((option) => ({
          label: nameOf(option),
          icon: option === section ? 'radio-button-on' : 'radio-button-off',
          iconTone: option ?? 'brand',
          onPress: () => setSection(option),
        }))}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}
