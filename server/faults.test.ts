import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase } from '../dev/server/claimDatabase';
import { queryOnce } from '../dev/server/postgres';
import { fakeBank } from '../test/fake/fakeBank';
import { stockBank } from '../test/server/bank';
import { createTestDatabase, scratchDatabase } from '../test/server/database';
import { startRelease } from '../test/server/release';
import { callerWithToken, enroll } from '../test/server/students';
import { startTestServer } from '../test/server/testServer';
import { answer, completeSet, newSet, nextStamp, push } from '../test/server/work';
import { openDatabase } from './db/connection';
import { isOutage } from './db/failures';
import { loadPeerCounts, shiftPeerCounts } from './peers/counts';
import { writeAsStudent } from './sync/locks';

const STUDENTS = 200;
const QUESTIONS = 20;
const BATCH = 11;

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
      [450, () => cutConnections(url)],
      [800, () => cutConnections(url)],
      [1200, () => doomed.process.kill('SIGKILL')],
      [1500, () => cutConnections(url)],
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
        const [device, echo] = [seat, seat + 1].map((first) => ({
          call: persistent(sessionToken, first),
        }));
        const ids = bank.questions.map(({ id }) => id);
        // Opposite orders are what would deadlock the shared peer counters.
        const set = newSet(seat % 3 ? ids : ids.reverse());
        await device.call('POST', '/sets', set);
        const queue = ids
          .flatMap((questionId) => [
            answer(set.id, questionId, seat % 4),
            { entity: 'reveal', setId: set.id, questionId },
          ])
          .concat(
            // Unlike an answer, a report that was applied twice would be stored twice.
            { entity: 'report', setId: set.id, questionId: 'q1', text: 'A typo' },
            { entity: 'end', setId: set.id },
          )
          .map((edit, index) => ({ ...edit, clientSeq: index + 1, updatedAt: nextStamp() }));
        while (queue.length > 0) {
          const batch = queue.splice(0, BATCH);
          // Each goes to both servers at once, as when a device gives up on a slow reply.
          await Promise.all([device, echo].map((sender) => push(sender, batch, 'phone')));
        }
      }),
    );

    // A deadlock would have come back as a 500.
    assert.deepEqual(statuses, new Set([200, 201, 409, 503, 'no reply']));
    assert.equal(doomed.process.signalCode, 'SIGKILL');
    assert.deepEqual(
      await queryOnce(
        url,
        `select (select count(*)::int from reports) as reports, count(completed_at)::int as completed
         from practice_sets`,
      ),
      [{ reports: STUDENTS, completed: STUDENTS }],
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

it(
  'carries on when a server falls silent while it holds the peer counters',
  { timeout: 40_000 },
  async (t) => {
    const { db, student, stop } = await startTestServer();
    const silence = new EventEmitter();
    t.after(() => silence.emit('over'));
    t.after(stop);
    await stockBank(db, fakeBank());
    const [first, second] = [await student(), await student()];

    // A machine that loses power closes no socket, so PostgreSQL sees only an idle transaction.
    const abandoned = writeAsStudent(db, first.user.id, async (tx) => {
      const after = [{ questionId: 'q1', chosenIndex: 1, correct: false }];
      await shiftPeerCounts(tx, { before: [], after });
      silence.emit('begun');
      await once(silence, 'over');
    });
    await once(silence, 'begun');
    await completeSet(second, { q1: 0 });
    silence.emit('over');
    await assert.rejects(abandoned, isOutage);
    assert.deepEqual((await loadPeerCounts(db, ['q1']))[0].picks, [1, 0, 0, 0]);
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
