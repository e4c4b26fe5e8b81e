import type { Mode } from '@stemlark/domain/sets';
import { canReveal } from '@stemlark/domain/sitting';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useRuntime';
import type { Sitting } from '../../services/sitting';
import { Notice } from '../ui/Notice';
import { Tray } from './Tray';

const WARNINGS = {
  exam: { low: 'Time is running low. The set ends at zero.', up: 'Time is up.' },
  tutor: { low: 'Time is running low.', up: 'Time is up. In Tutor Mode you can keep going.' },
};

export const PlayerNotices = memo(function PlayerNotices({
  sitting,
  mode,
}: {
  sitting: Sitting;
  mode: Mode;
}): ReactElement {
  const { surface } = useServices();
  const [understood, setUnderstood] = useState(false);
  const warning = useStore(
    sitting.store,
    (state) => state.warning && WARNINGS[mode][state.warning],
  );

  useEffect(() => {
    if (warning) AccessibilityInfo.announceForAccessibility(warning);
  }, [warning]);

  return (
    <>
      {mode === 'tutor' && !canReveal(mode, surface) && !understood && (
        <Tray>
          <Notice
            tone="brand"
            message="Tutor Mode is on your phone. Here, nothing new is revealed before you end the set."
            action={{ label: 'OK', onPress: () => setUnderstood(true) }}
          />
        </Tray>
      )}
      {warning && (
        <Tray>
          <Notice
            icon="alarm-outline"
            message={warning}
            action={{ label: 'OK', onPress: sitting.dismissWarning }}
          />
        </Tray>
      )}
    </>
  );
});
