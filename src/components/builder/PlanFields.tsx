import type { ReactElement } from 'react';
import type { Builder } from '../../hooks/useBuilder';
import { Group } from '../ui/Group';
import { CountPicker } from './CountPicker';
import { PaceNote } from './PaceNote';
import { ModePicker, TimingPicker } from './PacePickers';
import { SectionTiles } from './SectionTiles';
import { SourcePicker } from './SourcePicker';
import { TopicFilter } from './TopicFilter';

/** Which questions may be drawn. */
export function FilterFields({ builder }: { builder: Builder }): ReactElement {
  const unchosen = builder.plan.sections.length === 0;
  return (
    <>
      <Group label="Sections" note={unchosen ? 'All four, until you choose' : undefined}>
        <SectionTiles builder={builder} />
        <TopicFilter builder={builder} />
      </Group>
      <Group label="Draw from">
        <SourcePicker builder={builder} />
      </Group>
    </>
  );
}

/** How many there are, and how they are taken. */
export function SittingFields({ builder }: { builder: Builder }): ReactElement {
  const { plan, change } = builder;
  return (
    <>
      <Group label="Questions">
        <CountPicker builder={builder} />
      </Group>
      <Group label="Mode">
        <ModePicker label="Mode" value={plan.mode} onChange={(mode) => change({ mode })} />
      </Group>
      <Group label="Timing">
        <TimingPicker
          label="Timing"
          value={plan.timing}
          onChange={(timing) => change({ timing })}
        />
        <PaceNote builder={builder} />
      </Group>
    </>
  );
}
