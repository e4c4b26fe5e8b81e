import type { User } from '@stemlark/domain/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Study } from '../services/study';

export interface SessionState {
  user: User | null;
  /** The signed-in student's data on this device. */
  study: Study | null;
  /** Something to say on Sign-in about how the last session ended. */
  notice: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ user: null, study: null, notice: null }));
}
