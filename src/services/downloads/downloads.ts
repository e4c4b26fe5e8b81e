/** Which sets are kept for offline use, and keeping their files in step with that. */
import { contentVersionOf } from '@stemlark/domain/content';
import {
  deleteDownload,
  readDownloads,
  writeDownload,
  type Download,
} from '../../db/queries/downloads';
import { hasStatus, isUnreachable } from '../api/errors';
import { oneAtATime } from '../oneAtATime';
import type { FileStore } from '../services';
import type { StudyContext } from '../studyContext';
import { fetchDownload, OutOfSpace } from './fetchDownload';
import { isFileOf } from './fileNames';

export interface Downloads {
  /** Queues a set, or tries a failed one again. */
  add(setId: string): Promise<void>;
  remove(setId: string): Promise<void>;
  clear(): Promise<void>;
  /** Drops the downloads of deleted sets, and any file that no download names. */
  tidy(): Promise<void>;
  /** Fetches whatever is queued or out of date. */
  catchUp(): Promise<void>;
}

const queued = (setId: string): Download => ({
  setId,
  status: 'queued',
  bytes: 0,
  progress: 0,
  contentVersion: 0,
  files: [],
  error: null,
});

function afterFailure(setId: string, error: unknown): Partial<Download> {
  if (isUnreachable(error) || hasStatus(error, 401) || hasStatus(error, 402))
    return { status: 'queued' };
  const message = error instanceof OutOfSpace ? 'Not enough space.' : 'The download failed.';
  return { ...queued(setId), status: 'failed', error: message };
}

export async function openDownloads(
  context: StudyContext,
  sync: () => Promise<boolean>,
): Promise<Downloads> {
  const {
    services: { files },
    database,
    userId,
    store,
  } = context;
  const inTurn = oneAtATime();
  const all = (): Download[] => [...store.getState().downloads.values()];
  const find = (setId: string): Download | undefined => store.getState().downloads.get(setId);

  function show(download: Download): void {
    store.setState(({ downloads }) => ({
      downloads: new Map(downloads).set(download.setId, download),
    }));
  }

  /** Does nothing to a download that the student has removed in the meantime. */
  function showChange(setId: string, fields: Partial<Download>): void {
    const current = find(setId);
    if (current) show({ ...current, ...fields });
  }

  async function update(
    setId: string,
    fields: Partial<Download>,
    bundle: string | null = null,
  ): Promise<void> {
    const current = find(setId);
    if (!current) return;
    await database.write((sql) => writeDownload(sql, userId, { ...current, ...fields }, bundle));
    showChange(setId, fields);
  }

  async function drop(setIds: readonly string[]): Promise<void> {
    if (setIds.length > 0) {
      store.setState(({ downloads }) => ({
        downloads: new Map([...downloads].filter(([id]) => !setIds.includes(id))),
      }));
    }
    for (const setId of setIds) await database.write((sql) => deleteDownload(sql, userId, setId));
    for (const name of (await files?.list())?.keys() ?? []) {
      if (isFileOf(userId, name) && !all().some((download) => download.files.includes(name)))
        await files?.remove(name);
    }
  }

  const ofDeletedSets = (): string[] =>
    all().flatMap(({ setId }) =>
      store.getState().sets.get(setId)?.deleted === false ? [] : setId,
    );

  function isDue({ setId, status, contentVersion }: Download): boolean {
    const { sets, entries, pending } = store.getState();
    if (pending.some(({ change }) => change.entity === 'create' && change.setId === setId))
      return false;
    if (status !== 'ready') return status === 'queued';
    return (
      contentVersion !==
      contentVersionOf(sets.get(setId)?.questionIds.map((id) => entries.get(id)) ?? [])
    );
  }

  /** A ready download stays usable while it is refreshed, and if the refresh fails. */
  async function fetchOne(fileStore: FileStore, was: Download): Promise<void> {
    const { setId } = was;
    const showProgress = (progress: Partial<Download>): void => {
      if (was.status !== 'ready') showChange(setId, { status: 'downloading', ...progress });
    };
    // Once removed, its files are gone, even if the student queues the set again at once.
    let wanted = true;
    const stopWatching = store.subscribe(({ downloads }) => {
      wanted &&= downloads.has(setId);
    });
    try {
      showProgress({});
      const { download, bundle } = await fetchDownload(context, fileStore, setId, {
        onPlanned: (planned) => update(setId, { files: [...new Set([...was.files, ...planned])] }),
        onProgress: showProgress,
        isWanted: () => wanted,
      });
      await (wanted ? update(setId, download, bundle) : update(setId, queued(setId)));
    } catch (error) {
      const fields = wanted && was.status === 'ready' ? was : afterFailure(setId, error);
      // A full disk can't record even this.
      await update(setId, fields).catch(() => showChange(setId, fields));
    } finally {
      stopWatching();
      await drop([]);
    }
  }

  for (const stored of await database.read((sql) => readDownloads(sql, userId))) {
    show(stored.status === 'downloading' ? { ...stored, status: 'queued' } : stored);
  }
  // Housekeeping that fails is done again at the next launch or sync, so nobody needs telling.
  const tidy = (): Promise<void> => drop(ofDeletedSets()).catch(() => undefined);
  void inTurn(tidy);

  return {
    tidy,
    remove: (setId) => drop([setId]),
    clear: () => drop(all().map((download) => download.setId)),

    async add(setId) {
      if (!files || (find(setId)?.status ?? 'failed') !== 'failed') return;
      show(queued(setId));
      await update(setId, {}).catch(() => showChange(setId, afterFailure(setId, new OutOfSpace())));
      void sync();
    },

    catchUp: () =>
      inTurn(async () => {
        if (ofDeletedSets().length > 0) await tidy();
        for (const { setId } of all()) {
          const download = find(setId);
          if (files && download && isDue(download)) await fetchOne(files, download);
        }
      }).catch(() => undefined),
  };
}
