import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { it } from 'node:test';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createDatabase } from '../../dev/server/claimDatabase';
import { scratchDatabase } from '../../test/server/database';
import { freshPath } from '../../test/server/questionFiles';
import { pullSets } from '../sync/pull';
import { openDatabase, withConnection } from './connection';

it('brings a database of the first schema up to date, with its rows', async (t) => {
  const migrationsFolder = freshPath('migrations');
  cpSync(new URL('migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journalFile = `${migrationsFolder}/meta/_journal.json`;
  const { entries } = JSON.parse(readFileSync(journalFile, 'utf8'));
  writeFileSync(journalFile, JSON.stringify({ entries: entries.slice(0, 1) }));

  const { url, drop } = scratchDatabase();
  await createDatabase(url);
  t.after(drop);
  const id = crypto.randomUUID();
  await withConnection(url, async (client) => {
    await migrate(drizzle(client), { migrationsFolder });
    await client.query(`
      insert into bank_state values (true, 3);
      insert into users values ('${id}', 'student@stemlark.test', 'Student', null, 7);
      insert into practice_sets values ('${id}', 's', 'Enzymes', '["q1"]', 'exam', 'x1',
        'not_started', 97, 0, 0, 'mobile', 1, 1, null, false, '{}', '[]', 7)`);
  });

  const database = await openDatabase(url);
  const { sets, cursor, bankRevision } = await pullSets(database.db, { id }, 6);
  await database.close();
  assert.deepEqual([sets.map(({ name }) => name), cursor, bankRevision], [['Enzymes'], 7, 3]);
});
