import type { ReactElement } from 'react';
import { CountPicker } from '../components/builder/CountPicker';
import { CreateBar } from '../components/builder/CreateBar';
import { PaceNote } from '../components/builder/PaceNote';
import { ModePicker, TimingPicker } from '../components/builder/PacePickers';
import { Presets } from '../components/builder/Presets';
import { SectionTiles } from '../components/builder/SectionTiles';
import { SourcePicker } from '../components/builder/SourcePicker';
import { TopicFilter } from '../components/builder/TopicFilter';
import { FirstSync } from '../components/sets/FirstSync';
import { Columns } from '../components/ui/Columns';
import { Group } from '../components/ui/Group';
import { Screen } from '../components/ui/Screen';
import { space } from '../constants/theme';
import { useBuilder } from '../hooks/useBuilder';
import { useStudy } from '../hooks/useStudy';
import type { RootScreenProps } from '../navigation/routes';

export function BuilderScreen({ navigation, route }: RootScreenProps<'Builder'>): ReactElement {
  const builder = useBuilder(route.params);
  const { plan, change } = builder;
  const synced = useStudy((state) => state.catalog !== null);
  const frame = { title: 'New set', width: 'wide', onBack: () => navigation.goBack() } as const;

  if (!synced) {
    return (
      <Screen {...frame}>
        <FirstSync />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      action={<Presets builder={builder} />}
      footer={
        <CreateBar
          builder={builder}
          onCreated={(setId) => navigation.replace('Player', { setId })}
        />
      }
    >
      <Columns
        gap={space.lg}
        left={
          <>
            <Group
              label="Sections"
              note={plan.sections.length === 0 ? 'All four, until you choose' : undefined}
            >
              <SectionTiles builder={builder} />
              <TopicFilter builder={builder} />
            </Group>
            <Group label="Draw from">
              <SourcePicker builder={builder} />
            </Group>
          </>
        }
        right={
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
        }
      />
    </Screen>
  );
}
