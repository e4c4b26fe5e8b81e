import { formatClock } from '@stemlark/domain/timing';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Sitting } from '../../services/sitting';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useChrome } from './useChrome';

const LOOKS = {
  plenty: { icon: 'time-outline', tone: undefined },
  low: { icon: 'alarm', tone: 'warn' },
  up: { icon: 'alert-circle', tone: 'bad' },
} as const;

/** The only part of the Player that follows the seconds. */
export const Timer = memo(function Timer({
  sitting,
  limitSec,
}: {
  sitting: Sitting;
  limitSec: number;
}): ReactElement {
  const elapsedSec = useStore(sitting.store, (state) => state.elapsedSec);
  const { icon, tone } = LOOKS[useStore(sitting.store, (state) => state.time)];
  const { tight } = useChrome();
  const over = elapsedSec > limitSec;
  const clock = formatClock(Math.abs(limitSec - elapsedSec));
  return (
    <Row accessible role="timer" aria-label={`${clock} ${over ? 'over time' : 'left'}`} gap={5}>
      {!tight && <Icon name={icon} size={17} tone={tone} />}
      <Text variant="strong" tone={tone} tabular maxFontSizeMultiplier={1.2}>
        {over ? `+${clock}` : clock}
      </Text>
    </Row>
  );
});
