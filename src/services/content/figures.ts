import { figureUrl } from '@stemlark/domain/content';
import { fromByteArray } from 'base64-js';
import type { Api } from '../api/api';
import { figureFileName } from '../downloads/fileNames';
import type { StudyContext } from '../studyContext';

/** Enough for both themes of the largest set. */
const FIGURES_IN_MEMORY = 300;

export interface FigureLoader {
  /** The downloaded file, or else the server's copy held in memory. */
  load(hash: string): Promise<string>;
  /** Fetches figures ahead, one by one, so that an open set survives losing the connection. */
  preload(hashes: readonly string[]): Promise<void>;
}

export async function fetchFigure(api: Api, hash: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(
    await api.request<ArrayBuffer>({
      url: figureUrl(hash),
      responseType: 'arraybuffer',
      timeout: 60_000,
    }),
  );
}

export function createFigureLoader({ services, api, userId, store }: StudyContext): FigureLoader {
  const fetched = new Map<string, Promise<string>>();

  function load(hash: string): Promise<string> {
    for (const { setId, status, files } of store.getState().downloads.values()) {
      const name = figureFileName(userId, setId, hash);
      if (services.files && status === 'ready' && files.includes(name))
        return services.files.uri(name);
    }

    const uri =
      fetched.get(hash) ??
      fetchFigure(api, hash).then((bytes) => `data:image/webp;base64,${fromByteArray(bytes)}`);
    uri.catch(() => fetched.delete(hash));
    // A Map keeps insertion order, so putting it back makes the first key the least recently used.
    fetched.delete(hash);
    fetched.set(hash, uri);
    if (fetched.size > FIGURES_IN_MEMORY) fetched.delete(fetched.keys().next().value ?? hash);
    return uri;
  }

  return {
    load,
    async preload(hashes) {
      try {
        for (const hash of hashes) await load(hash);
      } catch {
        // A figure that is missing when its turn comes offers its own retry.
      }
    },
  };
}
