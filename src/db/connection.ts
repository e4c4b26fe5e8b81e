import { openDatabaseAsync } from 'expo-sqlite';
import { prepareDatabase, type Database } from './database';

export async function connect(): Promise<Database> {
  const sqlite = await openDatabaseAsync('stemlark.db');
  // Both have effect only on a new file. A set takes more than a default page, so larger pages speed
  // up a first sync. Vacuuming gives the space of a removed download back to the device.
  await sqlite.execAsync('PRAGMA page_size = 16384; PRAGMA auto_vacuum = FULL');
  return prepareDatabase(sqlite);
}
