import type { ReactElement } from 'react';
import type { StartupTrouble } from '../../hooks/useStartup';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';

interface Props {
  problem: StartupTrouble;
  onRetry: () => void;
}

export function StartupProblem({ problem, onRetry }: Props): ReactElement {
  return (
    <Screen width="form">
      {problem === 'otherTab' && (
        <EmptyState
          icon="browsers-outline"
          title="Stemlark is open in another tab"
          message="It runs in one tab at a time. Your work is saved and comes with you."
          action={{ label: 'Use here', onPress: onRetry }}
        />
      )}
      {problem === 'slow' && (
        <LoadingState label="Still opening your saved work. If this goes on, close Stemlark everywhere on this device and open it again." />
      )}
      {problem === 'failed' && (
        <ErrorState
          title="Stemlark can’t open its storage"
          message="Check that this device has free space, and that it isn’t in private browsing."
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
