import { randomBytes } from 'node:crypto';
import { createDatabase } from '../../dev/server/claimDatabase';
import { localDatabaseUrl, queryOnce, withDatabaseName } from '../../dev/server/postgres';
import { openDatabase, type Database } from '../../server/db/connection';

interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export type TestDatabase = Database & ScratchDatabase;

/** The address of a database that doesn't exist yet, on the server that development uses. */
export function scratchDatabase(): ScratchDatabase {
  const name = `stemlark_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  const drop = async (): Promise<void> => {
    await queryOnce(withDatabaseName(url, 'postgres'), `drop database ${name} with (force)`);
  };
  return { name, url, drop };
}

/** A migrated database of its own, empty or copied. `drop` closes its connections too. */
export async function createTestDatabase(template?: string): Promise<TestDatabase> {
  const { name, url, drop } = scratchDatabase();
  await createDatabase(url, template);
  const database = await openDatabase(url);
  return { ...database, name, url, drop: () => database.close().then(drop) };
}
