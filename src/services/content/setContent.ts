import type { Passage, Question } from '@stemlark/domain/content';
import type { PracticeSet } from '@stemlark/domain/sets';
import type { Bundle, PeerReply } from '@stemlark/domain/sync';
import { readBundle } from '../../db/queries/downloads';
import { readNote, writeNote } from '../../db/queries/notes';
import { ApiError } from '../api/errors';
import type { StudyContext } from '../studyContext';

export interface SetContent {
  /** In the set's order. */
  questions: Question[];
  passages: ReadonlyMap<string, Passage>;
}

type SetKey = Pick<PracticeSet, 'id' | 'questionIds'>;

export interface SetContentLoader {
  /** The set last opened, if it is this one. */
  peek(setId: string): SetContent | null;
  load(set: SetKey): Promise<SetContent>;
  /** The peer figures last seen for a set; needs no connection. */
  storedPeers(setId: string): Promise<PeerReply | null>;
  freshPeers(set: SetKey): Promise<PeerReply>;
}

export function createSetContentLoader({
  database,
  api,
  userId,
  store,
}: StudyContext): SetContentLoader {
  let last: { setId: string; content: SetContent } | null = null;
  const peek = (setId: string): SetContent | null => (last?.setId === setId ? last.content : null);
  const byIds = <T>(url: string, ids: readonly string[]): Promise<T> =>
    api.request<T>({ url, params: { ids: ids.join() } });

  const downloaded = async (setId: string): Promise<Bundle | null> =>
    store.getState().downloads.get(setId)?.status === 'ready'
      ? database.read((sql) => readBundle(sql, userId, setId))
      : null;

  async function fetched({ questionIds }: SetKey): Promise<Pick<Bundle, 'questions' | 'passages'>> {
    const { questions } = await byIds<Pick<Bundle, 'questions'>>('/questions', questionIds);
    const passageIds = [...new Set(questions.flatMap((question) => question.passageId ?? []))];
    if (passageIds.length === 0) return { questions, passages: [] };
    return { questions, ...(await byIds<Pick<Bundle, 'passages'>>('/passages', passageIds)) };
  }

  /** The set's own download, or another that holds all its questions, as after "Redo misses". */
  async function storedFor({ id, questionIds }: SetKey): Promise<Bundle | null> {
    const { downloads, sets } = store.getState();
    const holder = [...downloads.values()].find(
      ({ setId, status }) =>
        status === 'ready' &&
        questionIds.every((each) => sets.get(setId)?.questionIds.includes(each)),
    );
    return (await downloaded(id)) ?? (holder ? downloaded(holder.setId) : null);
  }

  /** A higher version is out of date too: the server was restored to a time before it. */
  function isCurrent(questions: readonly Question[]): boolean {
    const { entries } = store.getState();
    return questions.every(({ id, version }) => version === (entries.get(id)?.version ?? version));
  }

  return {
    peek,

    async load(set) {
      const held = peek(set.id);
      if (held && isCurrent(held.questions)) return held;

      const stored = await storedFor(set);
      const source =
        stored && isCurrent(stored.questions)
          ? stored
          : await fetched(set).catch((error: unknown) => stored ?? Promise.reject(error));
      const questions = set.questionIds.flatMap(
        (id) => source.questions.find((question) => question.id === id) ?? [],
      );
      if (questions.length < set.questionIds.length) {
        throw new ApiError(
          404,
          'not_found',
          'Some of this set’s questions are no longer in the bank.',
        );
      }
      last = {
        setId: set.id,
        content: {
          questions,
          passages: new Map(source.passages.map((passage) => [passage.id, passage])),
        },
      };
      return last.content;
    },

    async storedPeers(setId) {
      const seen = await database.read((sql) => readNote<PeerReply>(sql, userId, `peers ${setId}`));
      return seen ?? (await downloaded(setId))?.peers ?? null;
    },

    async freshPeers(set) {
      const peers = await byIds<PeerReply>('/peerstats', set.questionIds);
      await database.write((sql) => writeNote(sql, userId, `peers ${set.id}`, peers));
      return peers;
    },
  };
}
