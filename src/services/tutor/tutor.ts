/** The student's tutor threads: the server's are the truth, and a copy is kept to read offline. */
import type { Question } from '@stemlark/domain/content';
import {
  MODEL_TIMEOUT_MS,
  TUTOR_NOTICES,
  type TutorMessage,
  type TutorOverview,
  type TutorReply,
  type TutorRequest,
} from '@stemlark/domain/tutor';
import {
  createTutorStore,
  threadIn,
  updateThread,
  type Thread,
  type TutorStore,
} from '../../store/tutorStore';
import { ApiError, hasStatus, messageOf } from '../api/errors';
import { oneAtATime } from '../oneAtATime';
import type { Study } from '../study';

/** The model's time, and then some for typesetting and the network. */
const REPLY_TIMEOUT_MS = MODEL_TIMEOUT_MS + 20_000;
/** Older threads are copied when they are opened. */
const THREADS_KEPT_AHEAD = 20;
const OVERVIEW_KEY = 'tutor overview';

type ThreadId = string | null;

export interface Tutor {
  store: TutorStore;
  /** Shows the device's copy of a thread at once, then brings it and the recent ones up to date. */
  open(questionId: ThreadId): Promise<void>;
  setDraft(questionId: ThreadId, draft: string): void;
  send(questionId: ThreadId, text: string): Promise<void>;
}

function reasonFor(error: unknown): string {
  const timedOut = hasStatus(error, 504) || (error instanceof ApiError && error.code === 'timeout');
  return timedOut ? TUTOR_NOTICES.busy : messageOf(error);
}

export function createTutor(study: Study): Tutor {
  const { api, cache } = study;
  const store = createTutorStore();
  const inTurn = oneAtATime();
  const thread = (id: ThreadId): Thread => threadIn(store.getState(), id);
  const keyOf = (id: ThreadId): string => `tutor thread ${id ?? ''}`;
  // A full disk costs only the offline copy.
  const keep = (key: string, value: unknown): Promise<void> =>
    cache.set(key, value).catch(() => undefined);

  async function readCopy(id: ThreadId): Promise<void> {
    if (thread(id).messages) return;
    const copy = await cache.get<TutorMessage[]>(keyOf(id));
    updateThread(store, id, { messages: thread(id).messages ?? copy ?? [] });
  }

  async function attachQuestion(id: ThreadId): Promise<void> {
    if (id === null || thread(id).question) return;
    const isIt = (question: Question): boolean => question.id === id;
    const inPlayer = [...study.store.getState().sets.keys()].flatMap(
      (setId) => study.content.peek(setId)?.questions ?? [],
    );
    const { questions } = inPlayer.some(isIt)
      ? { questions: inPlayer }
      : await api.request<{ questions: Question[] }>({ url: '/questions', params: { ids: id } });
    updateThread(store, id, { question: questions.find(isIt) ?? null });
  }

  async function refresh(openId: ThreadId): Promise<void> {
    const overview = await api.request<TutorOverview>({ url: '/tutor/threads' });
    store.setState({ overview });
    await keep(OVERVIEW_KEY, overview);

    const wanted = overview.threads.filter(
      ({ questionId }, index) => index < THREADS_KEPT_AHEAD || questionId === openId,
    );
    await Promise.all(
      wanted.map(async ({ questionId, updatedAt }) => {
        await readCopy(questionId);
        const held = thread(questionId).messages;
        if (held?.at(-1)?.createdAt === updatedAt) return;
        const { messages } = await api.request<{ messages: TutorMessage[] }>({
          url: '/tutor/messages',
          params: { questionId },
        });
        await keep(keyOf(questionId), messages);
        // A message sent meanwhile may or may not be among these. Its own refresh follows.
        const isStill = thread(questionId).messages === held && thread(questionId).sending === null;
        if (isStill) updateThread(store, questionId, { messages });
      }),
    );
  }

  async function open(id: ThreadId): Promise<void> {
    try {
      const copy = await cache.get<TutorOverview>(OVERVIEW_KEY);
      store.setState(({ overview }) => ({ overview: overview ?? copy }));
      await readCopy(id);
      await Promise.all([attachQuestion(id), inTurn(() => refresh(id))]);
      store.setState({ loadError: null });
    } catch (error) {
      // A sync finds out whether the device is offline. Once only, since a sync reopens the thread.
      if (hasStatus(error, 0) && store.getState().loadError === null) await study.sync();
      store.setState({ loadError: study.store.getState().online ? messageOf(error) : null });
    }
  }

  async function exchange(id: ThreadId, text: string): Promise<void> {
    // The server refuses help on a set that it does not yet know was ended.
    if (id !== null && study.store.getState().pending.length > 0) await study.sync();
    const data: TutorRequest = {
      questionId: id ?? undefined,
      explanation: thread(id).question?.explanation.reasoning ?? '',
      text,
    };
    const reply = await api.request<TutorReply>({
      url: '/tutor',
      method: 'POST',
      data,
      timeout: REPLY_TIMEOUT_MS,
    });

    // Undated, so that the next refresh swaps them for the server's, with any from another device.
    const unsynced = { id: '', questionId: id, createdAt: 0 };
    const asked: TutorMessage = { ...unsynced, role: 'user', text, math: {} };
    const answered: TutorMessage = {
      ...unsynced,
      role: 'tutor',
      text: reply.text,
      math: reply.math,
    };
    updateThread(store, id, {
      messages: [...(thread(id).messages ?? []), asked, answered],
      sending: null,
    });
  }

  return {
    store,
    open,
    setDraft: (id, draft) => updateThread(store, id, { draft, failure: null }),

    async send(id, text) {
      const { draft, sending } = thread(id);
      if (sending !== null) return;
      const wasTyped = draft.trim() === text;
      updateThread(store, id, { sending: text, failure: null, draft: wasTyped ? '' : draft });
      try {
        await exchange(id, text);
      } catch (error) {
        const restored = [wasTyped && draft, thread(id).draft].filter(Boolean).join('\n');
        updateThread(store, id, {
          sending: null,
          draft: restored,
          failure: { text, reason: reasonFor(error) },
        });
      }
      await open(id);
    },
  };
}
