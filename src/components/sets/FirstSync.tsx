import type { ReactElement } from 'react';
import { useStudy, useStudyActions } from '../../hooks/useStudy';
import { useTask } from '../../hooks/useTask';
import { ErrorState, LoadingState } from '../ui/States';

/** Stands in for a screen's content until this device has heard from the server once. */
export function FirstSync(): ReactElement {
  const { sync } = useStudyActions();
  const error = useStudy((state) => state.syncError);
  const retry = useTask();
  if (error === null || retry.busy) return <LoadingState label="Loading your questions…" />;
  return (
    <ErrorState
      title="Your questions haven’t loaded"
      message={error}
      onRetry={() => retry.run(sync)}
    />
  );
}
