import { availableCount } from '@stemlark/domain/builder/counts';
import { SOURCES, type Source } from '@stemlark/domain/builder/plan';
import type { ReactElement } from 'react';
import type { Builder } from '../../hooks/useBuilder';
import { Segmented } from '../ui/Segmented';
import { formatCount } from '../ui/wording';

const NAMES: Record<Source, string> = {
  unused: 'Unused',
  incorrect: 'Incorrect',
  flagged: 'Flagged',
  all: 'All',
};

export function SourcePicker({
  builder: { plan, pool, change },
}: {
  builder: Builder;
}): ReactElement {
  return (
    <Segmented
      label="Draw from"
      options={SOURCES.map((source) => ({
        value: source,
        label: NAMES[source],
        detail: formatCount(availableCount(pool, { ...plan, source })),
      }))}
      value={plan.source}
      onChange={(source) => change({ source })}
    />
  );
}
