import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTestDatabase, scratchDatabase } from '../../test/server/database';
import { claimDatabase, createDatabase } from './claimDatabase';
import { queryOnce } from './postgres';

for (const state of ['missing', 'empty']) {
  it(`takes a database that is ${state}, and knows it again once it has tables`, async (t) => {
    const { url, drop } = scratchDatabase();
    t.after(drop);
    if (state === 'empty') await createDatabase(url);
    await claimDatabase(url);
    await queryOnce(url, 'create table users (id integer)');
    await assert.doesNotReject(claimDatabase(url));
  });
}

it('refuses a database that a release has used', async (t) => {
  const { url, drop } = await createTestDatabase();
  t.after(drop);
  await assert.rejects(claimDatabase(url), /gets no test logins/);
});
