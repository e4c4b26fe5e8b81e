/** Everything that one signed-in student has on this device. */
import type { User } from '@stemlark/domain/auth';
import type { Draft } from '@stemlark/domain/changes';
import type { Catalog } from '@stemlark/domain/content';
import { readNote, writeNote } from '../db/queries/notes';
import { deleteUserRows } from '../db/queries/users';
import { catalogState, createStudyStore, raiseAlert, type StudyStore } from '../store/studyStore';
import type { Api } from './api/api';
import { isUnreachable, messageOf } from './api/errors';
import type { SessionApi } from './auth/sessionApi';
import { createFigureLoader, type FigureLoader } from './content/figures';
import { createSetContentLoader, type SetContentLoader } from './content/setContent';
import { openDownloads, type Downloads } from './downloads/downloads';
import { oneAtATime } from './oneAtATime';
import type { StudyContext } from './studyContext';
import { exchange } from './sync/exchange';
import { openLedger } from './sync/ledger';

export interface Study {
  store: StudyStore;
  api: Api;
  downloads: Downloads;
  content: SetContentLoader;
  figures: FigureLoader;
  /** JSON kept for this student until they sign out. */
  cache: {
    get<T>(key: string): Promise<T | null>;
    set(key: string, value: unknown): Promise<void>;
  };
  /** True once the changes are on disk and on screen. On false, the student has been told. */
  save(...drafts: Draft[]): Promise<boolean>;
  /** Whether a whole round with the server, begun after this call, got through. */
  sync(): Promise<boolean>;
  close(): void;
  erase(): Promise<void>;
}

interface Opening extends Omit<StudyContext, 'store'> {
  api: SessionApi;
  justSignedIn: boolean;
  /** Called as a sync begins. What it returns takes the account that the sync brings. */
  expectUser(): (user: User) => Promise<void>;
}

export async function openStudy({ expectUser, justSignedIn, ...opening }: Opening): Promise<Study> {
  const { database, api, userId } = opening;
  const store = createStudyStore();
  const context = { ...opening, store };
  const cache: Study['cache'] = {
    get: (key) => database.read((sql) => readNote(sql, userId, key)),
    set: (key, value) => database.write((sql) => writeNote(sql, userId, key, value)),
  };

  const ledger = await openLedger(context);
  // The last session may have ended because the server was restored from a backup.
  if (justSignedIn) ledger.rewind();
  store.setState(catalogState(await cache.get<Catalog>('catalog')));

  const inTurn = oneAtATime();
  let waiting: Promise<boolean> | null = null;
  function sync(): Promise<boolean> {
    waiting ??= inTurn(async () => {
      waiting = null;
      try {
        const onUser = expectUser();
        const user = await exchange(context, ledger);
        await onUser(user);
        store.setState({ online: true, syncError: null });
        if (user.subscriptionActive) void downloads.catchUp();
        return true;
      } catch (error) {
        store.setState({ online: !isUnreachable(error), syncError: messageOf(error) });
        return false;
      }
    });
    return waiting;
  }
  const downloads = await openDownloads(context, sync);

  return {
    store,
    api,
    cache,
    downloads,
    sync,
    content: createSetContentLoader(context),
    figures: createFigureLoader(context),
    close: api.close,

    async save(...drafts) {
      try {
        await ledger.save(drafts);
      } catch {
        raiseAlert(store, {
          title: 'That was not saved',
          message:
            'This device could not store your last change. Free up some space and try again. Everything before it is safe.',
        });
        return false;
      }
      if (drafts.some((draft) => draft.entity === 'delete')) await downloads.tidy();
      return true;
    },

    async erase() {
      await downloads.clear();
      await database.write((sql) => deleteUserRows(sql, userId));
    },
  };
}
