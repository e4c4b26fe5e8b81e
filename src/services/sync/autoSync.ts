import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Study } from '../study';

const AFTER_CHANGE_MS = 600;
const IDLE_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Left alone, NetInfo would probe a third party's server. Call this before anything listens. */
export function probeReachabilityAt(serverUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
}

/** Syncs now, after each change, on reconnecting, and on leaving or returning. Returns its stop. */
export function startAutoSync(study: Study): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueSoon = false;
  let failures = 0;
  let stopped = false;

  function runIn(delay: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(), delay);
  }

  async function run(): Promise<void> {
    clearTimeout(timer);
    dueSoon = false;
    failures = (await study.sync()) ? 0 : failures + 1;
    if (failures > 0) {
      const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
      runIn(ceiling * (0.5 + Math.random() / 2));
    } else if (!dueSoon) {
      runIn(IDLE_MS);
    }
  }

  let connection: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Only a hint, in either direction: the sync that it starts finds out for sure.
    const now = `${isConnected} ${isInternetReachable !== false}`;
    if (connection !== undefined && now !== connection) runIn(0);
    connection = now;
  });
  // Not by a timer: Android runs none in the background, and the last answer should leave now.
  const foreground = AppState.addEventListener('change', () => void run());
  const stopWatchingQueue = study.store.subscribe(({ pending }, was) => {
    const newest = pending.at(-1);
    if (!newest || newest === was.pending.at(-1) || dueSoon) return;
    dueSoon = true;
    runIn(AFTER_CHANGE_MS);
  });
  void run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatchingNetwork();
    stopWatchingQueue();
    foreground.remove();
  };
}
