import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { fakeBank } from '../../test/fake/fakeBank';
import { stockBank } from '../../test/server/bank';
import { startTestServer } from '../../test/server/testServer';
import { answer, postSet, push } from '../../test/server/work';
import { users } from '../db/schema/accounts';
import { practiceSets } from '../db/schema/study';

let server;
before(async () => {
  server = await startTestServer();
  await stockBank(server.db, fakeBank());
});
after(() => server.stop());

const pull = async (student, since) => (await student.call('GET', `/sets?since=${since}`)).body;
const postSets = (student, length) =>
  Promise.all(Array.from({ length }, () => postSet(student, ['q1'])));

it('pages without splitting the sets that one batch changed', async () => {
  const student = await server.student();
  const sets = await postSets(student, 105);
  await push(
    student,
    sets.slice(0, 10).map(({ id }) => answer(id, 'q1', 0)),
  );
  await postSets(student, 2);
  const first = await pull(student, 0);
  const second = await pull(student, first.cursor);
  assert.deepEqual(
    [first.sets.length, first.more, second.sets.length, second.more],
    [105, true, 2, false],
  );
});

it('misses no set that is written while it pulls', async () => {
  const student = await server.student();
  const seen = new Set();
  let cursor = 0;
  async function catchUp() {
    const page = await pull(student, cursor);
    cursor = page.cursor;
    for (const { id } of page.sets) seen.add(id);
  }
  for (let round = 0; round < 20; round++)
    await Promise.all([postSets(student, 4), catchUp().then(catchUp)]);
  await catchUp();
  assert.equal(seen.size, 80);
});

/** A student with two sets, and the cursor of a device that saw two more before they were lost. */
async function restoredFromBackup() {
  const student = await server.student();
  await postSets(student, 2);
  const backup = await pull(student, 0);
  const lost = await postSets(student, 2);
  const { cursor } = await pull(student, 0);
  for (const { id } of lost) await server.db.delete(practiceSets).where(eq(practiceSets.id, id));
  await server.db
    .update(users)
    .set({ revision: backup.cursor })
    .where(eq(users.id, student.user.id));
  return { student, backup, cursor };
}

it('starts over for a device whose cursor is ahead of a restored database', async () => {
  const { student, backup, cursor } = await restoredFromBackup();
  const page = await pull(student, cursor);
  assert.deepEqual([page.sets.length, page.cursor], [2, backup.cursor]);
});

it('gives such a device all the work that reached the restored database before it pulled', async () => {
  const { student, cursor } = await restoredFromBackup();
  await postSets(student, 3);
  assert.equal((await pull(student, cursor)).sets.length, 3);
});
