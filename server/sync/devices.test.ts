import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fakeBank } from '../../test/fake/fakeBank';
import { stockBank } from '../../test/server/bank';
import { callerWithToken } from '../../test/server/students';
import { startTestServer } from '../../test/server/testServer';
import { runSchedule } from '../../test/simulation/schedule';
import { startSession } from '../auth/sessions';
import { sessions, sessionTokens } from '../db/schema/accounts';

test('three devices lose nothing and end up alike against PostgreSQL', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  await stockBank(server.db, fakeBank());

  for (let seed = 1001; seed <= 1030; seed++) {
    const { user } = await server.student();
    const faults = await runSchedule(seed, {
      questionIds: ['q1', 'q2', 'q3'],
      send: ({ method, url, token, body }) => callerWithToken(server.url, token)(method, url, body),
      newSession: () => startSession(server.db, user),
      expireSessionTokens: () => server.db.delete(sessionTokens),
      endSessions: () => server.db.delete(sessions),
    });
    assert.deepEqual({ seed, faults }, { seed, faults: [] });
  }
});
