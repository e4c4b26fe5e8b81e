/** Mode and timing, as far as this surface offers them. The builder and Settings share these. */
import type { Mode, Timing } from '@stemlark/domain/sets';
import { MODE_NAMES, modesOn, timingName, timingsOn } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

const MODE_DETAILS: Record<Mode, string> = { tutor: 'Explain as I go', exam: 'Results at the end' };

const TIMING_DETAILS: Record<Timing, string> = {
  unlimited: 'No clock',
  x1: 'Test\u00a0day',
  x125: '+25%',
  x15: '+50%',
  x2: 'Double',
};

interface Props<T> {
  label: string;
  value: T;
  onChange: (value: T) => void;
}

export function ModePicker(props: Props<Mode>): ReactElement {
  const options = modesOn(useServices().surface).map((value) => ({
    value,
    label: MODE_NAMES[value],
    detail: MODE_DETAILS[value],
  }));
  return (
    <>
      <Segmented {...props} options={options} />
      {options.length === 1 && <Text variant="small">Tutor Mode is in the phone app.</Text>}
    </>
  );
}

export function TimingPicker(props: Props<Timing>): ReactElement {
  const { narrow } = useLayout();
  const options = timingsOn(useServices().surface).map((value) => ({
    value,
    label: timingName(value),
    detail: TIMING_DETAILS[value],
    ownLine: narrow && value === 'unlimited',
  }));
  return <Segmented {...props} options={options} />;
}
