/** What must hold of every route. They are read from the app, so a new one is covered at once. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, before, it } from 'node:test';
import fc from 'fast-check';
import { fakeBank } from '../test/fake/fakeBank';
import { stockBank } from '../test/server/bank';
import { caller, callerWithToken } from '../test/server/students';
import { startTestServer } from '../test/server/testServer';
import { answer, newSet, postSet, push } from '../test/server/work';

const DEEP = `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`;
const SET = newSet(['q1', 'q2'], { id: 'set' });
const HIGHLIGHT = {
  id: 'h',
  targetId: 'p1',
  start: 0,
  end: 3,
  color: 'pink',
  quote: 'The',
  before: '',
  after: '',
};
const EDITS = [
  answer('set', 'q1', 2),
  { entity: 'highlight', highlight: HIGHLIGHT },
  { entity: 'time', questionId: 'q1', timeSpentSec: 5, elapsedSec: 5 },
  { entity: 'report', questionId: 'q1', text: 'A typo' },
  { entity: 'name', name: 'Renamed' },
];
const BODIES = {
  'POST /auth/code': { email: 'sam@stemlark.test' },
  'POST /auth/signin': {
    method: 'code',
    email: 'sam@stemlark.test',
    code: '123456',
    delivery: 'body',
  },
  'POST /auth/refresh': { refreshToken: 'a.b' },
  'POST /auth/signout': { refreshToken: 'a.b' },
  'PATCH /me': { displayName: 'Renamed' },
  'POST /passkeys': { name: 'Phone', credential: { id: 'abcd', response: {} } },
  'POST /sets': SET,
  'PUT /responses': {
    writerId: 'writer',
    changes: EDITS.map((edit, index) => ({
      ...edit,
      setId: 'set',
      clientSeq: index + 1,
      updatedAt: 2e12,
    })),
  },
  'POST /tutor': { questionId: 'q9', explanation: '', text: 'Why?' },
};

let server, routes;
before(async () => {
  server = await startTestServer({ tutorModel: { reply: async () => 'Because.' } });
  await stockBank(server.db, fakeBank());
  const within = (stack = []) =>
    stack.flatMap(({ route, handle }) =>
      route
        ? Object.keys(route.methods).flatMap((method) =>
            [route.path].flat().map((path) => `${method.toUpperCase()} ${path}`),
          )
        : within(handle.stack),
    );
  const found = new Set(
    within(server.app.router.stack).filter((route) => !route.includes('/dev/')),
  );
  assert.ok(Object.keys(BODIES).every((route) => found.has(route)));
  // Last, since it ends the account of the student who is walking.
  found.delete('DELETE /me');
  routes = [...found, 'DELETE /me'];
});
after(() => server.stop());

function visit(call, route, body = BODIES[route], id = 'set') {
  const [method, path] = route.split(' ');
  return call(method, `${path.replace(':id', id)}?ids=q1&questionId=q9`, body);
}

it('answers 401 without a valid token, everywhere but on the way in', async () => {
  for (const route of routes.filter((each) => !/ \/(auth\/|healthz|\.well-known)/.test(each))) {
    for (const call of [server.call, callerWithToken(server.url, 'made-up')]) {
      assert.equal((await visit(call, route)).status, 401, route);
    }
  }
});

it('lets a second student read or change nothing of the first’s, even with the same ids', async () => {
  const [first, second] = [await server.student(), await server.student()];
  await postSet(first, SET.questionIds, { id: SET.id, name: 'Private' });
  await push(
    first,
    [
      answer('set', 'q1', 0),
      { ...EDITS[1], setId: 'set', highlight: { ...HIGHLIGHT, quote: 'Private' } },
    ],
    'writer',
  );
  assert.equal(
    (await first.call('POST', '/tutor', { questionId: 'q9', text: 'Private' })).status,
    200,
  );
  const everything = async () => [
    { ...(await visit(first.call, 'GET /sets')).body, serverTime: 0 },
    (await visit(first.call, 'GET /tutor/messages')).body,
  ];
  const untouched = await everything();

  for (const route of ['GET /downloads/:id', 'DELETE /sets/:id'])
    assert.equal((await visit(second.call, route)).status, 404);
  assert.equal((await visit(second.call, 'PUT /responses')).body.results[0].outcome, 'invalid');
  assert.equal((await visit(second.call, 'POST /sets')).status, 201);
  for (const route of routes) {
    const { body } = await visit(second.call, route);
    assert.doesNotMatch(
      JSON.stringify(body),
      new RegExp(`Private|${first.user.id}|${first.user.email}`),
      route,
    );
  }
  assert.deepEqual(await everything(), untouched);
});

/** Unlike fetch, this sends a body with GET too. */
async function sendBody(route, token, body) {
  const [method, path] = route.split(' ');
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(body),
  };
  const url = `${server.url}${path.replace(':id', 'set')}?ids=q1`;
  const [reply] = await once(request(url, { method, headers }).end(body), 'response');
  return `${reply.statusCode} ${await readText(reply)}`;
}

it('answers unreadable, oversized and deeply nested bodies with a clear 4xx', async () => {
  const { sessionToken } = await server.student();
  const cutShort = fc
    .sample(fc.tuple(fc.json(), fc.nat()), { seed: 59, numRuns: 8 })
    .map(([json, cut]) => `{"a":${json.slice(0, cut % json.length)}`);
  const cases = [
    ...[...cutShort, 'null', '\0'].map((body) => [body, /^400 .*could not be read/]),
    ['['.repeat(100_000) + ']'.repeat(100_000), /^400 .*nested too deeply/],
    [DEEP, /^400 .*nested too deeply/],
    [JSON.stringify({ text: 'x'.repeat(5_000_000) }), /^413 .*too large/],
  ];
  for (const route of routes) {
    for (const [body, refusal] of cases)
      assert.match(await sendBody(route, sessionToken, body), refusal, route);
  }
});

/** Every copy of `value` in which one part, at any depth, is `odd` instead. */
function variants(value, odd) {
  if (typeof value !== 'object' || value === null) return [odd];
  const inner = Object.keys(value).flatMap((key) =>
    variants(value[key], odd).map((part) => Object.assign(structuredClone(value), { [key]: part })),
  );
  return [odd, ...inner];
}

it('never answers 500, whichever field of a body holds whatever', async () => {
  const awkward = [null, '', 'a\0b', '\ud800', -1, 0.5, 2 ** 31, 1e300, 'x'.repeat(300), 'DEEP'];
  for (const odd of [...awkward, ...fc.sample(fc.jsonValue(), { seed: 59, numRuns: 6 })]) {
    const { call } = await server.student();
    for (const [route, valid] of Object.entries(BODIES)) {
      for (const [turn, body] of variants(valid, odd).entries()) {
        // A fresh set and writer each time, or the change would be skipped as one already received.
        if (route === 'PUT /responses') await call('POST', '/sets', { ...SET, id: `set${turn}` });
        const text = JSON.stringify(body)
          .replace(/"(set|writer)"/g, `"$1${turn}"`)
          .replace('"DEEP"', DEEP);
        assert.ok((await visit(call, route, text)).status < 500, `${route} ${text.slice(0, 900)}`);
      }
    }
  }
});

it('never answers 500 to an odd id or query', async () => {
  const { call } = await server.student();
  for (const route of routes.filter((each) => /^GET|:id/.test(each))) {
    const [method, path] = route.split(' ');
    for (const odd of [
      '%00',
      '%E0%A4%A',
      '-1',
      '1e99',
      '9007199254740991',
      '{"}',
      'x'.repeat(3000),
      'a&ids=b',
    ]) {
      const url = `${path.replace(':id', odd)}?ids=${odd}&since=${odd}&questionId=${odd}`;
      assert.ok((await call(method, url)).status < 500, `${method} ${url}`);
    }
  }
});

it('sends security headers, and lets only its own origins read replies', async () => {
  const from = async (origin) => (await caller(server.url, { origin })('GET', '/healthz')).headers;
  assert.match((await from(server.url)).get('content-security-policy'), /default-src 'self'/);
  assert.equal((await from(server.url)).get('access-control-allow-origin'), server.url);
  assert.equal((await from('https://other.test')).get('access-control-allow-origin'), null);
});
