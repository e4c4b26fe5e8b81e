import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/auth/account';
import type { Runtime } from '../services/runtime';
import type { Billing, Services } from '../services/services';
import type { SessionState } from '../store/sessionStore';

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app has not started.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAccount(): Account {
  return useRuntime().account;
}

export function useSession<T>(select: (state: SessionState) => T): T {
  return useStore(useRuntime().session, select);
}

export function useBilling(): Billing | null {
  const { createBilling } = useServices();
  const api = useSession((state) => state.study?.api);
  return useMemo(() => (api && createBilling ? createBilling(api) : null), [api, createBilling]);
}
