import { useEffect, useState } from 'react';
import { startRuntime, type Runtime } from '../services/runtime';
import type { Services } from '../services/services';
import { probeReachabilityAt } from '../services/sync/autoSync';

/** Opening hangs, and does not fail, when a browser can't load SQLite's worker. */
const PATIENCE_MS = 12_000;

export type StartupTrouble = 'otherTab' | 'slow' | 'failed';

/** The runtime, or why there is none; null while starting. Also a way to start again. */
export function useStartup(services: Services): [Runtime | StartupTrouble | null, () => void] {
  const [outcome, setOutcome] = useState<Runtime | StartupTrouble | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    probeReachabilityAt(services.http.getUri());
    const slow = setTimeout(() => setOutcome('slow'), PATIENCE_MS);
    void startRuntime(services)
      .then(
        (runtime) => setOutcome(runtime ?? 'otherTab'),
        () => setOutcome('failed'),
      )
      .finally(() => clearTimeout(slow));
  }, [services, attempt]);

  function startAgain(): void {
    setOutcome(null);
    setAttempt(attempt + 1);
  }
  return [outcome, startAgain];
}
