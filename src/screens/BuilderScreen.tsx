import type { ReactElement } from 'react';
import { CreateBar } from '../components/builder/CreateBar';
import { FilterFields, SittingFields } from '../components/builder/PlanFields';
import { Presets, PresetsButton } from '../components/builder/Presets';
import { SetOutline } from '../components/builder/SetOutline';
import { FirstSync } from '../components/sets/FirstSync';
import { Card } from '../components/ui/Card';
import { Columns } from '../components/ui/Columns';
import { Group } from '../components/ui/Group';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { space } from '../constants/theme';
import { useBuilder } from '../hooks/useBuilder';
import { useLayout } from '../hooks/useLayout';
import { useStudy } from '../hooks/useStudy';
import type { RootScreenProps } from '../navigation/routes';

export function BuilderScreen({ navigation, route }: RootScreenProps<'Builder'>): ReactElement {
  const builder = useBuilder(route.params);
  const { wide } = useLayout();
  const synced = useStudy((state) => state.catalog !== null);
  const frame = { title: 'New set', width: 'wide', onBack: () => navigation.goBack() } as const;

  if (!synced) {
    return (
      <Screen {...frame}>
        <FirstSync />
      </Screen>
    );
  }

  const create = (
    <CreateBar builder={builder} onCreated={(setId) => navigation.replace('Player', { setId })} />
  );
  const summary = (
    <Group label="Your set">
      <Card accent>
        <Text variant="numeral">{builder.name ?? 'Nothing to draw'}</Text>
        {create}
      </Card>
    </Group>
  );

  // A wide window keeps Create under the last field, instead of at its foot.
  return (
    <Screen
      {...frame}
      action={!wide && <PresetsButton builder={builder} />}
      footer={!wide && create}
    >
      <Columns
        gap={wide ? space.xl : space.lg}
        left={
          <>
            <FilterFields builder={builder} />
            {wide && (
              <Group label="Or start from a preset">
                <Card>
                  <Presets builder={builder} />
                </Card>
              </Group>
            )}
          </>
        }
        right={
          <>
            <SittingFields builder={builder} />
            {wide && summary}
            {builder.drawn.length > 0 && (
              <Group label="In this set">
                <SetOutline drawn={builder.drawn} />
              </Group>
            )}
          </>
        }
      />
    </Screen>
  );
}
