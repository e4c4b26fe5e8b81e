import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { fakeBank } from '../../test/fake/fakeBank';
import { stockBank } from '../../test/server/bank';
import { startTestServer } from '../../test/server/testServer';
import { answer, postSet, push } from '../../test/server/work';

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

it('starts over for a device whose cursor is ahead of a restored database', async () => {
  const student = await server.student();
  await postSets(student, 2);
  const { sets, cursor } = await pull(student, 500);
  assert.deepEqual([sets.length, cursor], [2, 2]);
});
