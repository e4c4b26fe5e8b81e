import pg from 'pg';
import { SetupError } from '../../server/settings';
import { queryOnce, withDatabaseName } from './postgres';

/** An empty schema of this name marks a database as development's own. */
const MARK = 'stemlark_dev_mark';

function hasCode(error: unknown, code: string): boolean {
  if (error instanceof SetupError) return hasCode(error.cause, code);
  return error instanceof pg.DatabaseError && error.code === code;
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function createDatabase(url: string, template = 'template0'): Promise<void> {
  const name = nameIn(url);
  try {
    await queryOnce(
      withDatabaseName(url, 'postgres'),
      `create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
    );
  } catch (error) {
    if (!hasCode(error, '42501')) throw error;
    const { user = '' } = new pg.Client(url);
    throw new SetupError(
      `The login "${user}" may not create the database "${name}". Allow it with:\n` +
        `  sudo -u postgres psql -c 'alter role ${pg.escapeIdentifier(user)} createdb'`,
    );
  }
}

/** Takes a database that is missing, empty or marked, so test logins never land among real data. */
export async function claimDatabase(url: string): Promise<void> {
  try {
    const [found] = await queryOnce<{ marked: boolean; used: boolean }>(
      url,
      `select to_regnamespace('${MARK}') is not null as marked,
              exists (select from pg_stat_user_tables) as used`,
    );
    if (found?.marked) return;
    if (found?.used) {
      throw new SetupError(
        `The database "${nameIn(url)}" holds data that development did not put there, so it gets no test logins.\n` +
          'Unset DATABASE_URL, or name a new database in it.',
      );
    }
  } catch (error) {
    if (!hasCode(error, '3D000')) throw error;
    await createDatabase(url);
  }
  await queryOnce(url, `create schema ${MARK}`);
}
