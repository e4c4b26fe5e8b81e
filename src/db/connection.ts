import { openDatabaseAsync } from 'expo-sqlite';
import { prepareDatabase, type Database } from './database';

export async function connect(): Promise<Database> {
  const sqlite = await openDatabaseAsync('stemlark.db');
  // Gives the space of a removed download back to the device. It has effect only on a new file.
  await sqlite.execAsync('PRAGMA auto_vacuum = FULL');
  return prepareDatabase(sqlite);
}
