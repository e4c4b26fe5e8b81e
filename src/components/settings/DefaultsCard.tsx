import { offeredOn } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { setPreferences, usePreferences } from '../../store/preferencesStore';
import { ModePicker, TimingPicker } from '../builder/PacePickers';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function DefaultsCard(): ReactElement {
  const { defaultMode, defaultTiming } = usePreferences();
  const { mode, timing } = offeredOn(useServices().surface, {
    mode: defaultMode,
    timing: defaultTiming,
  });
  return (
    <Card label="New sets">
      <Text variant="strong">Default mode</Text>
      <ModePicker
        label="Default mode"
        value={mode}
        onChange={(next) => setPreferences({ defaultMode: next })}
      />
      <Text variant="strong">Default timing</Text>
      <TimingPicker
        label="Default timing"
        value={timing}
        onChange={(next) => setPreferences({ defaultTiming: next })}
      />
    </Card>
  );
}
