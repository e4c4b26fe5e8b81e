import { useEffect, useState } from 'react';
import { startRuntime, type Runtime } from '../services/runtime';
import type { Services } from '../services/services';
import { probeReachabilityAt } from '../services/sync/autoSync';

/** Opening hangs, and does not fail, when a browser can't load SQLite's worker. */
const PATIENCE_MS = 12_000;

export type StartupTrouble = 'otherTab' | 'slow' | 'failed';

const started = new WeakMap<Services, Promise<Runtime | StartupTrouble>>();

/**
 * Android mounts the app again, in the same JavaScript, after Back or a change of font size.
 * A second runtime would share the first one's SQLite connection without taking turns with it.
 */
function startOnce(services: Services): Promise<Runtime | StartupTrouble> {
  let starting = started.get(services);
  if (!starting) {
    probeReachabilityAt(services.http.getUri());
    starting = startRuntime(services).then(
      (runtime) => runtime ?? 'otherTab',
      () => 'failed',
    );
    started.set(services, starting);
  }
  return starting;
}

/** The runtime, or why there is none; null while starting. Also a way to start again. */
export function useStartup(services: Services): [Runtime | StartupTrouble | null, () => void] {
  const [outcome, setOutcome] = useState<Runtime | StartupTrouble | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const slow = setTimeout(() => setOutcome('slow'), PATIENCE_MS);
    void startOnce(services)
      .then(setOutcome)
      .finally(() => clearTimeout(slow));
  }, [services, attempt]);

  function startAgain(): void {
    started.delete(services);
    setOutcome(null);
    setAttempt(attempt + 1);
  }
  return [outcome, startAgain];
}
