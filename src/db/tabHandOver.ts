/** A browser lets one tab at a time hold the database, so the newest tab takes it from the last. */
import { connect } from './connection';
import type { Database } from './database';

const NAME = 'stemlark.database';
const PARKED = 'stemlark.parked';

let holdsLock = false;

/** Null in a tab that has just given the database up; calling it again takes it back. */
export async function connectInThisTab(): Promise<Database | null> {
  if (sessionStorage.getItem(PARKED)) {
    sessionStorage.removeItem(PARKED);
    return null;
  }
  // An earlier try failed. Only a new page frees the lock and gives SQLite a fresh worker.
  if (holdsLock) return new Promise(() => location.reload());

  const channel = new BroadcastChannel(NAME);
  // Asking again covers a holder that was itself still opening when first asked.
  const asking = setInterval(() => channel.postMessage('release'), 150);
  await new Promise<void>((granted) => {
    void navigator.locks.request(NAME, () => new Promise(() => granted()));
  });
  holdsLock = true;
  clearInterval(asking);
  await filesReleased(await navigator.storage.getDirectory());

  const database = await connect();
  // Asks the browser not to evict unsent answers when it runs short of space.
  void navigator.storage.persist();
  channel.onmessage = () => {
    channel.close();
    // Only unloading the page frees the files. Holding the turn lets earlier writes finish first.
    void database.read(
      () =>
        new Promise(() => {
          sessionStorage.setItem(PARKED, 'yes');
          location.reload();
        }),
    );
  };
  return database;
}

/** The lock can be granted a moment before the last holder's worker has closed its files. */
async function filesReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') await filesReleased(entry);
    else
      for (let tries = 0; tries < 100 && !(await isFree(entry)); tries += 1) {
        await new Promise((wake) => setTimeout(wake, 50));
      }
  }
}

async function isFree(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort();
    return true;
  } catch (error) {
    return (error as Error).name !== 'NoModificationAllowedError';
  }
}
