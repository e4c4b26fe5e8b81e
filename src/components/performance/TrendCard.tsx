import { SECTION_FACTS, SECTIONS, type Section } from '@stemlark/domain/blueprint';
import { percentOf } from '@stemlark/domain/breakdown';
import { trendOf, type FirstTry } from '@stemlark/domain/performance';
import { useMemo, useState, type ReactElement } from 'react';
import { space } from '../../constants/theme';
import { Card } from '../ui/Card';
import { ChipMenu } from '../ui/ChipMenu';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';
import { TrendChart } from './TrendChart';

const nameOf = (section: Section | null): string =>
  section ? SECTION_FACTS[section].name : 'All sections';

const SCOPES = [null, ...SECTIONS].map((value) => ({
  value,
  label: nameOf(value),
  tone: value ?? undefined,
}));

interface Props {
  firstTries: readonly FirstTry[];
  tall?: boolean;
}

export function TrendCard({ firstTries, tall }: Props): ReactElement {
  const [section, setSection] = useState<Section | null>(null);
  const { points, setsPerPoint } = useMemo(
    () => trendOf(firstTries, section),
    [firstTries, section],
  );
  const latest = points.at(-1);

  return (
    <Card
      label="Score trend"
      aside={
        <ChipMenu
          label={nameOf(section)}
          title="Show the trend for"
          options={SCOPES}
          value={section}
          onChange={setSection}
        />
      }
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
    </Card>
  );
}
