import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { fakeBank } from '../../test/fake/fakeBank';
import { stockBank } from '../../test/server/bank';
import { startTestServer } from '../../test/server/testServer';
import { answer, completeSet, postSet, pullSet, push } from '../../test/server/work';
import { questionVersions } from '../db/schema/bank';
import { responses } from '../db/schema/study';
import { regradeResponses } from '../sync/regrade';
import { loadPeerCounts } from './counts';

// Each test has questions of its own. The key of q1, q5, q9, … is the first choice.
let server;
before(async () => {
  server = await startTestServer();
  await stockBank(server.db, fakeBank(40));
});
after(() => server.stop());

async function counted(questionId) {
  const [{ picks = [0, 0, 0, 0], correct = 0 } = {}] = await loadPeerCounts(server.db, [
    questionId,
  ]);
  return `${picks.join(' ')}, ${correct} correct`;
}

it('sends no rates at 29 other students’ attempts, and sends them at 30', async () => {
  const student = await server.student();
  const get = async (path) => (await student.call('GET', path)).body;
  await completeSet(student, { q1: 0 });
  for (let peer = 0; peer < 29; peer++)
    await completeSet(await server.student(), { q1: peer < 18 ? 0 : 2 });
  assert.deepEqual((await get('/peerstats?ids=q1')).stats, []);
  assert.equal((await get('/peerstats/overall')).percentile, null);

  await completeSet(await server.student(), { q1: 2 });
  assert.deepEqual((await get('/peerstats?ids=q1')).stats, [
    { questionId: 'q1', attempts: 30, percentCorrect: 60, pickRates: [0.6, 0, 0.4, 0] },
  ]);
  assert.deepEqual(await get('/peerstats/overall'), { percentile: 70, compared: 1 });
});

it('counts an answer once it is revealed, and not again for a replay, the end or a repeat', async () => {
  const student = await server.student();
  const { id: setId } = await postSet(student, ['q5'], { mode: 'tutor' });
  const batch = [
    answer(setId, 'q5', 0),
    { entity: 'reveal', setId, questionId: 'q5' },
    { entity: 'end', setId },
  ];
  await push(student, batch.slice(0, 1), 'phone');
  assert.equal(await counted('q5'), '0 0 0 0, 0 correct');
  await push(student, batch.slice(0, 2), 'phone');
  assert.equal(await counted('q5'), '1 0 0 0, 1 correct');
  await Promise.all([push(student, batch, 'phone'), push(student, batch, 'phone')]);
  await completeSet(student, { q5: 3, q6: null });
  assert.deepEqual(
    [await counted('q5'), await counted('q6')],
    ['1 0 0 0, 1 correct', '0 0 0 0, 0 correct'],
  );
});

it('follows the deletion of an unfinished set and of an account, but not of a completed set', async () => {
  const student = await server.student();
  const { id: setId } = await postSet(student, ['q9'], { mode: 'tutor' });
  await push(student, [answer(setId, 'q9', 1), { entity: 'reveal', setId, questionId: 'q9' }]);
  const later = await completeSet(student, { q9: 0 });
  assert.equal(await counted('q9'), '0 1 0 0, 0 correct');
  for (const id of [setId, setId, later.id]) {
    await student.call('DELETE', `/sets/${id}`);
    assert.equal(await counted('q9'), '1 0 0 0, 1 correct');
  }

  assert.equal((await student.call('DELETE', '/me')).status, 204);
  assert.equal(await counted('q9'), '0 0 0 0, 0 correct');
  assert.equal(await server.db.$count(responses, eq(responses.userId, student.user.id)), 0);
  assert.equal((await student.call('GET', '/me')).status, 401);
});

it('regrades stored and late answers alike when the choices move and the key is corrected', async () => {
  const [right, wrong, offline] = await Promise.all([1, 2, 3].map(server.student));
  await completeSet(right, { q13: 0 });
  await completeSet(wrong, { q13: 1, q14: 1 });
  const { cursor } = (await wrong.call('GET', '/sets')).body;

  const changed = await server.db.transaction(async (tx) => {
    const choices = ['Fourth', 'Third', 'Second', 'First'];
    await tx
      .insert(questionVersions)
      .values({ questionId: 'q13', version: 2, choices, correctIndex: 2 });
    return regradeResponses(tx, ['q13']);
  });
  assert.equal(changed, 2);
  assert.equal(await counted('q13'), '0 0 1 1, 1 correct');

  const [stored] = (await wrong.call('GET', `/sets?since=${cursor}`)).body.sets;
  assert.equal(stored.responses.length, 2);
  const late = await pullSet(offline, (await completeSet(offline, { q13: 1 })).id);
  for (const set of [stored, late]) {
    const { chosenIndex, isCorrect, questionVersion, answeredVersion } = set.responses.find(
      ({ questionId }) => questionId === 'q13',
    );
    assert.deepEqual([chosenIndex, isCorrect, questionVersion, answeredVersion], [2, true, 2, 1]);
  }
  assert.deepEqual(
    [await counted('q13'), await counted('q14')],
    ['0 0 2 1, 2 correct', '0 1 0 0, 1 correct'],
  );
});

it('widens sigma when students get either everything or nothing right', async () => {
  let student;
  for (let peer = 0; peer < 60; peer++) {
    student = await server.student();
    await completeSet(student, { q17: peer % 2, q21: peer % 2, q25: peer % 2 });
  }
  assert.equal((await student.call('GET', '/peerstats?ids=q17')).body.sigma.toFixed(2), '1.88');
});
