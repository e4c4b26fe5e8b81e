import { contentVersionOf } from '@stemlark/domain/content';
import type { Bundle } from '@stemlark/domain/sync';
import type { Download } from '../../db/queries/downloads';
import { fetchFigure } from '../content/figures';
import type { FileStore } from '../services';
import type { StudyContext } from '../studyContext';
import { figureFileName } from './fileNames';

const PARALLEL_FIGURES = 6;
/** Left free, so that a download can never take the room that answers need. */
const RESERVE_BYTES = 2_000_000;

export class OutOfSpace extends Error {}

type Progress = Pick<Download, 'bytes' | 'progress'>;

interface Watcher {
  /** Called before any file is written, so that a crash leaves none unaccounted for. */
  onPlanned(files: string[]): Promise<void>;
  onProgress(progress: Progress): void;
  isWanted(): boolean;
}

/** Fetches a set's bundle, and stores those of its figures that are not there whole already. */
export async function fetchDownload(
  { api, userId }: StudyContext,
  store: FileStore,
  setId: string,
  watcher: Watcher,
): Promise<{ download: Download; bundle: string }> {
  const fetched = await api.request<Bundle>({ url: `/downloads/${setId}`, timeout: 60_000 });
  const bundle = JSON.stringify(fetched);
  const images = fetched.images.map((image) => ({
    ...image,
    name: figureFileName(userId, setId, image.hash),
  }));
  const files = images.map((image) => image.name);
  const sizeOf = (some: typeof images): number => some.reduce((sum, image) => sum + image.bytes, 0);
  const total = new TextEncoder().encode(bundle).length + sizeOf(images);

  const stored = await store.list();
  const missing = images.filter((image) => stored.get(image.name) !== image.bytes);
  let bytes = sizeOf(images) - sizeOf(missing);
  async function ensureRoom(): Promise<void> {
    if ((await store.freeBytes()) < total - bytes + RESERVE_BYTES) throw new OutOfSpace();
  }
  await ensureRoom();
  await watcher.onPlanned(files);

  async function storeMissing(): Promise<void> {
    for (let image = missing.shift(); image && watcher.isWanted(); image = missing.shift()) {
      await store.write(image.name, await fetchFigure(api, image.hash));
      bytes += image.bytes;
      watcher.onProgress({ bytes, progress: bytes / total });
    }
  }
  const lanes = await Promise.allSettled(Array.from({ length: PARALLEL_FIGURES }, storeMissing));
  const failed = lanes.find((lane) => lane.status === 'rejected');
  if (failed) {
    // Each platform words a full disk differently, so ask the disk instead of reading the error.
    await ensureRoom();
    throw failed.reason;
  }

  const contentVersion = contentVersionOf(fetched.questions);
  return {
    bundle,
    download: {
      setId,
      status: 'ready',
      bytes: total,
      progress: 1,
      contentVersion,
      files,
      error: null,
    },
  };
}
