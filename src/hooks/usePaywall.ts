import { useState } from 'react';
import { useAccount, useBilling } from './useRuntime';
import { useStudyActions } from './useStudy';
import { useTask } from './useTask';

type Step = 'purchase' | 'restore';

interface Paywall {
  /** False when the app was handed no Billing, and the prep provider activates plans. */
  canPurchase: boolean;
  busyWith: Step | null;
  /** Why the student is still here after trying. */
  problem: string | null;
  start(step: Step): void;
}

const STILL_INACTIVE: Record<Step, string> = {
  purchase: 'The purchase was not completed.',
  restore: 'No active plan was found for this account.',
};
const NOT_ARRIVED = 'Your purchase hasn’t reached your account yet. Try Restore in a moment.';

/** Only the server's word opens the app: once the account reads as active, the navigator leaves for Home. */
export function usePaywall(): Paywall {
  const billing = useBilling();
  const { refreshUser } = useAccount();
  const { sync } = useStudyActions();
  const task = useTask();
  const [last, setLast] = useState<{ step: Step; outcome?: string } | null>(null);

  return {
    canPurchase: billing !== null,
    busyWith: task.busy && last ? last.step : null,
    problem: task.error ?? last?.outcome ?? null,
    start: (step) =>
      task.run(async () => {
        setLast({ step });
        // Nobody should pay again for a plan that was activated while this screen was open.
        const owned = await billing?.getStatus();
        const status = owned?.active && step === 'purchase' ? owned : await billing?.[step]();
        const user = await refreshUser();
        if (user.subscriptionActive) void sync();
        else setLast({ step, outcome: status?.active ? NOT_ARRIVED : STILL_INACTIVE[step] });
      }),
  };
}
