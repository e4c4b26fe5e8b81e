import assert from 'node:assert/strict';
import { once } from 'node:events';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase } from '../dev/server/claimDatabase';
import { queryOnce } from '../dev/server/postgres';
import { fakeBank } from '../test/fake/fakeBank';
import { stockBank } from '../test/server/bank';
import { createTestDatabase, scratchDatabase } from '../test/server/database';
import { startRelease } from '../test/server/release';
import { callerWithToken, enroll } from '../test/server/students';
import { answer, newSet, push } from '../test/server/work';
import { openDatabase } from './db/connection';

const STUDENTS = 200;
const QUESTIONS = 20;
const BATCH = 5;

function cutConnections(url) {
  return queryOnce(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );
}

it(
  'keeps every acknowledged answer, once, through a killed server and cut connections',
  { timeout: 300_000 },
  async (t) => {
    const { url, drop } = scratchDatabase();
    await createDatabase(url);
    t.after(drop);
    // Both find the database empty, so they also race to migrate it.
    const [doomed, survivor] = await Promise.all([startRelease(url), startRelease(url)]);
    t.after(() => [doomed, survivor].forEach((server) => server.process.kill('SIGKILL')));

    const setUp = await openDatabase(url);
    const bank = fakeBank(QUESTIONS);
    await stockBank(setUp.db, bank);
    const students = await Promise.all(
      Array.from({ length: STUDENTS }, () => enroll(setUp.db, survivor.url)),
    );
    await setUp.close();

    // Faults come at counts of acknowledged requests, so they fall mid-run on any machine.
    const faults = new Map([
      [350, () => cutConnections(url)],
      [550, () => cutConnections(url)],
      [800, () => doomed.process.kill('SIGKILL')],
      [900, () => cutConnections(url)],
    ]);
    const statuses = new Set();
    let acknowledged = 0;

    /** Sends the very same request to one server after the other, until one takes it. */
    const persistent =
      (token, first) =>
      async (...request) => {
        for (let turn = first; turn < first + 200; turn++) {
          const call = callerWithToken([doomed, survivor][turn % 2].url, token);
          const reply = await call(...request).catch(() => ({ status: 'no reply' }));
          statuses.add(reply.status);
          if (reply.status < 500) {
            await faults.get(++acknowledged)?.();
            return reply;
          }
          await sleep(50);
        }
        assert.fail('Neither server recovered.');
      };

    await Promise.all(
      students.map(async ({ sessionToken }, seat) => {
        const device = { call: persistent(sessionToken, seat) };
        const ids = bank.questions.map(({ id }) => id);
        // Opposite orders are what would deadlock the shared peer counters.
        const set = newSet(seat % 3 ? ids : ids.reverse());
        await device.call('POST', '/sets', set);
        const queue = ids
          .flatMap((questionId) => [
            answer(set.id, questionId, seat % 4),
            { entity: 'reveal', setId: set.id, questionId },
          ])
          .map((edit, index) => ({ ...edit, clientSeq: index + 1 }));
        while (queue.length > 0) await push(device, queue.splice(0, 2 * BATCH), 'phone');
      }),
    );

    // A deadlock would have come back as a 500.
    assert.ok(
      statuses.has(503) && statuses.has('no reply') && !statuses.has(500),
      [...statuses].join(),
    );
    const stored = await queryOnce(
      url,
      'select user_id, array_agg(chosen_index) as picks from responses group by user_id',
    );
    assert.deepEqual(
      new Map(stored.map((row) => [row.user_id, row.picks])),
      new Map(students.map(({ user }, seat) => [user.id, Array(QUESTIONS).fill(seat % 4)])),
    );
    assert.deepEqual(
      await queryOnce(url, 'select picks, correct from peer_counts'),
      Array(QUESTIONS).fill({ picks: Array(4).fill(STUDENTS / 4), correct: STUDENTS / 4 }),
    );

    assert.equal((await students[0].call('GET', '/healthz')).status, 204);
    survivor.process.kill('SIGTERM');
    assert.deepEqual(await once(survivor.process, 'exit'), [0, null]);
  },
);

it('gives back a connection that is cut just as its transaction begins', async (t) => {
  const { db, pool, drop } = await createTestDatabase();
  t.after(drop);
  pool.once('acquire', (client) => client.connection.stream.destroy());
  await assert.rejects(
    db.transaction(async () => {}),
    /begin/,
  );
  assert.equal(pool.totalCount, pool.idleCount);
});
