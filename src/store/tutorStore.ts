import type { Question } from '@stemlark/domain/content';
import type { TutorMessage, TutorOverview } from '@stemlark/domain/tutor';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Thread {
  /** Null until the device's copy has been read. */
  messages: TutorMessage[] | null;
  question: Question | null;
  draft: string;
  /** The message that is waiting for its reply. */
  sending: string | null;
  /** The last message, if it got no reply, and why. */
  failure: { text: string; reason: string } | null;
}

export interface TutorState {
  overview: TutorOverview | null;
  /** Why the last refresh failed. */
  loadError: string | null;
  /** By question id. The general thread's is null. */
  threads: ReadonlyMap<string | null, Thread>;
}

export type TutorStore = StoreApi<TutorState>;

const UNOPENED: Thread = {
  messages: null,
  question: null,
  draft: '',
  sending: null,
  failure: null,
};

export function createTutorStore(): TutorStore {
  return createStore<TutorState>(() => ({ overview: null, loadError: null, threads: new Map() }));
}

export function threadIn(state: TutorState, questionId: string | null): Thread {
  return state.threads.get(questionId) ?? UNOPENED;
}

export function updateThread(
  store: TutorStore,
  questionId: string | null,
  changes: Partial<Thread>,
): void {
  store.setState((state) => ({
    threads: new Map(state.threads).set(questionId, { ...threadIn(state, questionId), ...changes }),
  }));
}
