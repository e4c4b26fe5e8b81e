/** Browser stand-ins for the phone's keychain and file system. */
import { createHttp } from '../../src/services/api/api';
import type { FileStore, Services, Tokens, TokenStore } from '../../src/services/services';

const TOKENS = 'stemlark.dev.tokens';

const tokens: TokenStore = {
  delivery: 'body',
  load: async () => JSON.parse(localStorage.getItem(TOKENS) ?? 'null') as Tokens | null,
  save: async (value) => localStorage.setItem(TOKENS, JSON.stringify(value)),
};

const folder = (): Promise<Cache> => caches.open('stemlark.dev.figures');

async function read(name: string): Promise<Blob> {
  const file = await (await folder()).match(`/${name}`);
  if (!file) throw new Error(`${name} is not stored.`);
  return file.blob();
}

const files: FileStore = {
  async list() {
    const names = (await (await folder()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
    return new Map(
      await Promise.all(
        names.map(
          async (name) =>
            [
              name,
              await read(name).then(
                ({ size }) => size,
                () => 0,
              ),
            ] as const,
        ),
      ),
    );
  },
  write: async (name, bytes) =>
    (await folder()).put(`/${name}`, new Response(new Blob([bytes], { type: 'image/webp' }))),
  remove: async (name) => void (await (await folder()).delete(`/${name}`)),
  uri: async (name) => URL.createObjectURL(await read(name)),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export function actsAsPhone(): boolean {
  return (
    location.port !== process.env.EXPO_PUBLIC_DESKTOP_PORT &&
    localStorage.getItem('stemlark.dev.surface') !== 'desktop'
  );
}

export function phoneInBrowser(desktop: Services): Services {
  return {
    ...desktop,
    surface: 'mobile',
    http: createHttp(desktop.http.getUri(), { cookies: false }),
    tokens,
    files,
  };
}
