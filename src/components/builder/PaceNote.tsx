import { formatClock, timeLimitSec } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import type { Builder } from '../../hooks/useBuilder';
import { Text } from '../ui/Text';

/** What the chosen mode and timing mean together. */
export function PaceNote({ builder: { plan, drawn } }: { builder: Builder }): ReactElement | null {
  if (drawn.length === 0) return null;
  const limit = timeLimitSec(drawn, plan.timing);
  const atZero = plan.mode === 'exam' ? 'The set ends at zero.' : 'You can run over.';
  return (
    <Text variant="small">
      {limit === null
        ? 'No limit. Your time is still recorded.'
        : `About ${formatClock(limit / drawn.length)} a question. ${atZero}`}
    </Text>
  );
}
