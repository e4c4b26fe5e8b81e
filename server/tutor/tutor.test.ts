import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { createServer, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { startDevApi } from '../../dev/server/api';
import { fakeBank } from '../../test/fake/fakeBank';
import { stockBank } from '../../test/server/bank';
import { startRelease } from '../../test/server/release';
import { callerWithToken } from '../../test/server/students';
import { startTestServer } from '../../test/server/testServer';
import { completeSet, postSet, push } from '../../test/server/work';
import { openDatabase } from '../db/connection';
import { tutorUsage } from '../db/schema/tutor';
import { createTutorModel } from './model';
import { INSTRUCTIONS } from './prompt';

const JSON_TYPE = { 'content-type': 'application/json' };
const saying =
  (content, finish_reason = 'stop') =>
  (res) =>
    res
      .writeHead(200, JSON_TYPE)
      .end(
        JSON.stringify({ choices: [{ message: { role: 'assistant', content }, finish_reason }] }),
      );

let received;
let respond;
const modelServer = createServer(async (req, res) => {
  received.push({ url: req.url, headers: req.headers, body: await json(req) });
  respond(res);
}).listen(0, '127.0.0.1');
await once(modelServer, 'listening');
const settings = { baseUrl: `http://127.0.0.1:${modelServer.address().port}/v1`, model: 'small' };
const tutorModel = createTutorModel({ ...settings, apiKey: 'model-key' });
const server = await startTestServer({ tutorModel });

const bank = fakeBank(2);
const [question] = bank.questions;
const curve = { ...question.figures.f, caption: 'Figure 1', alt: 'A rising curve.' };
Object.assign(bank.passages[0], { body: 'Rates rose.\n\n![](fig:curve)', figures: { curve } });
question.choices = ['Alanine', 'Serine', 'Cysteine', 'Proline'];
const explanation = Object.assign(question.explanation, {
  takeaway: 'Methyl is small.',
  reasoning: 'It is alanine.',
  choiceNotes: [null, 'Serine is polar.', null, null],
});
await stockBank(server.db, bank);

beforeEach(() => {
  received = [];
  respond = saying('Because.');
});

after(async () => {
  modelServer.closeAllConnections();
  modelServer.close();
  await server.stop();
});

const ask = (student, text, questionId = undefined) =>
  student.call('POST', '/tutor', { questionId, explanation: '', text });
const overview = async (student) => (await student.call('GET', '/tutor/threads')).body;

async function secondServer(t, model, student) {
  const database = await openDatabase(server.databaseUrl);
  const api = await startDevApi({
    database: { ...database, url: server.databaseUrl },
    tutorModel: model,
    env: { LOG_LEVEL: 'silent' },
  });
  t.after(() => api.stop().then(database.close));
  return { call: callerWithToken(api.url, student.sessionToken) };
}

test('the model gets the question, the stored explanation and that one thread, and nothing else', async () => {
  const student = await server.student();
  await completeSet(student, { q1: 1 });
  await ask(student, 'In another thread', 'q2');
  await ask(await server.student(), 'From another student', 'q1');
  await ask(student, 'Quick check', 'q1');
  await student.call('POST', '/tutor', {
    questionId: 'q1',
    explanation: 'An outdated copy',
    text: 'B',
  });

  const { url, headers, body } = received.at(-1);
  assert.deepEqual([url, headers.authorization], ['/v1/chat/completions', 'Bearer model-key']);
  const system = [
    INSTRUCTIONS,
    '# Passage\nRates rose.\n\n(Figure: Figure 1 A rising curve.)',
    '# Question\nStem 1\nA. Alanine\nB. Serine\nC. Cysteine\nD. Proline',
    '# Key\nA',
    '# Takeaway\nMethyl is small.',
    '# Explanation\nIt is alanine.',
    '# Why the other choices are wrong\nB. Serine is polar.',
  ];
  assert.deepEqual(body, {
    model: 'small',
    max_tokens: 1200,
    temperature: 0.3,
    messages: [
      { role: 'system', content: system.join('\n\n') },
      { role: 'user', content: 'Quick check' },
      { role: 'assistant', content: 'Because.' },
      { role: 'user', content: 'B' },
    ],
  });
});

test('the sent explanation is used for a question that the bank lacks', async () => {
  await (
    await server.student()
  ).call('POST', '/tutor', { questionId: 'gone', explanation: 'Sent along', text: 'Why?' });
  assert.equal(
    received[0].body.messages[0].content,
    `${INSTRUCTIONS}\n\n# Explanation\nSent along`,
  );
});

test('a reply comes with its formulas typeset, bad ones left out, and is kept for that student alone', async () => {
  const text = String.raw`\(k_\text{cat}\) and $\nope$ \[v = \frac{d}{t}\]`;
  respond = saying(text);
  const student = await server.student();
  const { body } = await ask(student, 'Deep\0dive', 'q1');
  assert.equal(body.text, text);
  assert.deepEqual(
    Object.values(body.math).map(({ label }) => label),
    ['k sub cat', 'v equals d over t'],
  );

  const { messages } = (await student.call('GET', '/tutor/messages?questionId=q1')).body;
  assert.deepEqual(
    messages.map((each) => [each.role, each.text, each.math]),
    [
      ['user', 'Deep\uFFFDdive', {}],
      ['tutor', text, body.math],
    ],
  );
  assert.deepEqual((await overview(student)).threads, [
    {
      questionId: 'q1',
      subject: { section: 'BioBiochem', topic: '1A', stem: 'Stem 1' },
      lastAsked: 'Deep\uFFFDdive',
      updatedAt: messages[1].createdAt,
    },
  ]);
  assert.deepEqual((await student.call('GET', '/tutor/messages')).body.messages, []);
  assert.deepEqual((await overview(await server.student())).threads, []);
});

test('a cut-off reply says so, and scratch work is dropped', async () => {
  respond = saying('<think>Hmm.</think>The rate is', 'length');
  const { body } = await ask(await server.student(), 'Why?');
  assert.match(body.text, /^The rate is\n\n.*cut short/);
});

const failures = {
  'a 429': (res) => res.writeHead(429, { 'retry-after': '3600' }).end(),
  'a 500': (res) => res.writeHead(500).end('Out of memory'),
  'a dropped connection': (res) => res.destroy(),
  'broken JSON': (res) => res.writeHead(200, JSON_TYPE).end('{"choices": ['),
  'a web page': (res) => res.writeHead(200, { 'content-type': 'text/html' }).end('<p>Hello'),
  'no choices': (res) => res.writeHead(200, JSON_TYPE).end('{"choices": []}'),
  'an empty reply': saying('  '),
};
for (const [name, failure] of Object.entries(failures)) {
  test(`${name} from the model reads as busy, and costs no message`, async () => {
    respond = failure;
    const student = await server.student();
    const { status, body } = await ask(student, 'Why?');
    assert.deepEqual(
      [status, body.error.message, received.length],
      [504, 'Tutor is busy, try again', 1],
    );
    const { allowance, threads } = await overview(student);
    assert.deepEqual([allowance.remaining, threads], [100, []]);
  });
}

test('an account that is deleted while the model writes reads as signed out', async () => {
  const student = await server.student();
  respond = (res) => student.call('DELETE', '/me').then(() => saying('Because.')(res));
  assert.equal((await ask(student, 'Why?')).status, 401);
});

test('a reply is delivered, with its formulas as source, when the typesetter can’t start', async (t) => {
  const student = await secondServer(t, tutorModel, await server.student());
  const { execPath } = process;
  t.after(() => (process.execPath = execPath));
  process.execPath = `${execPath}-missing`;
  respond = saying('$x$');
  assert.deepEqual((await ask(student, 'Why?')).body, { text: '$x$', math: {} });
});

test('a stopping server still stores a reply that has outlasted its connection', async (t) => {
  const student = await server.student();
  const release = await startRelease(server.databaseUrl, {
    TUTOR_BASE_URL: settings.baseUrl,
    TUTOR_MODEL: settings.model,
  });
  t.after(() => release.process.kill('SIGKILL'));
  const modelCalled = new Promise((resolve) => (respond = resolve));
  const headers = { ...JSON_TYPE, authorization: `Bearer ${student.sessionToken}` };
  const asking = request(`${release.url}/tutor`, { method: 'POST', headers });
  asking.end(JSON.stringify({ text: 'Why?' }));
  const unanswered = await modelCalled;
  await once(asking.destroy(), 'error');

  release.process.kill('SIGTERM');
  for await (const [line] of on(release.process.stdout, 'data'))
    if (line.includes('"stopped"')) break;
  saying('Because.')(unanswered);
  assert.deepEqual(await once(release.process, 'exit'), [0, null]);
  const { allowance, threads } = await overview(student);
  assert.deepEqual([allowance.remaining, threads.length], [99, 1]);
});

test('a model that stalls, before or after its headers, is given up on', async () => {
  const lesson = { question: null, explanation };
  for (const stall of [() => {}, (res) => res.writeHead(200, JSON_TYPE).write('{')]) {
    respond = stall;
    await assert.rejects(
      createTutorModel({ ...settings, timeoutMs: 300 }).reply(lesson, []),
      /abort|timed out/i,
    );
  }
});

test('no Authorization header is sent when no key is set', async () => {
  await createTutorModel(settings).reply({ question: null, explanation }, []);
  assert.equal(received[0].headers.authorization, undefined);
});

test('120 parallel requests to two servers yield exactly 100 replies', async (t) => {
  const student = await server.student();
  const elsewhere = await secondServer(t, tutorModel, student);
  const replies = await Promise.all(
    Array.from({ length: 120 }, (_, index) => ask(index % 2 ? student : elsewhere, 'Why?')),
  );
  const count = (status) => replies.filter((reply) => reply.status === status).length;
  assert.deepEqual([count(200), count(429), received.length], [100, 20, 100]);
  assert.equal((await overview(student)).allowance.remaining, 0);

  const { messages } = (await student.call('GET', '/tutor/messages')).body;
  assert.equal(messages.map(({ role }) => role).join(''), 'usertutor'.repeat(100));
});

test('the allowance starts afresh at midnight UTC', async () => {
  const student = await server.student();
  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  await server.db.insert(tutorUsage).values({ userId: student.user.id, day: yesterday, used: 100 });
  assert.equal((await ask(student, 'Why?')).status, 200);
  assert.match(
    new Date((await overview(student)).allowance.resetsAt).toISOString(),
    /T00:00:00.000Z$/,
  );
});

test('an open Exam set blocks help until it ends, and a key once seen stays open', async () => {
  const student = await server.student();
  const set = await postSet(student, ['q1']);
  assert.equal((await ask(student, 'Which is it?', 'q1')).status, 403);
  assert.equal((await ask(student, 'And this?', 'q2')).status, 200);
  await push(student, [{ entity: 'end', setId: set.id }]);
  await postSet(student, ['q1']);
  assert.equal((await ask(student, 'Why?', 'q1')).status, 200);
});

test('empty, over-long and padded requests are refused before the model is called', async () => {
  const student = await server.student();
  assert.match(
    (await ask(student, 'x'.repeat(2001))).body.error.message,
    /at most 2,000 characters/,
  );
  assert.equal((await ask(student, '  ')).status, 400);
  assert.equal((await student.call('POST', '/tutor', { text: 'Why?', score: 3 })).status, 400);
  assert.deepEqual(received, []);
});

test('with no model set, the server says that the tutor is not set up', async (t) => {
  const student = await secondServer(t, null, await server.student());
  assert.equal((await overview(student)).available, false);
  const { status, body } = await ask(student, 'Why?');
  assert.equal(status, 503);
  assert.match(body.error.message, /not set up/);
});
