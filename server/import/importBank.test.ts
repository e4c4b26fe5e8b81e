import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { after, beforeEach, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { fixture, freshPath, saved } from '../../test/server/questionFiles';
import { startTestServer } from '../../test/server/testServer';
import { completeSet, postSet, pullSet, push } from '../../test/server/work';
import { figureFiles } from '../db/schema/bank';
import { reports } from '../db/schema/study';
import { exportBank } from './exportBank';
import { importBank } from './importBank';
import { reportLines } from './reports';
import { setRetired } from './retire';

const [yaml, csv] = [fixture('passage.yaml'), fixture('clean.csv')];
const server = await startTestServer();
const { db } = server;
let student;
beforeEach(async () => {
  await db.execute(
    sql`truncate passages, questions, figure_files, figure_drawings, bank_state, peer_counts, users cascade`,
  );
  student = await server.student();
});
after(() => server.stop());

async function run(file, options) {
  const result = await importBank(db, [file].flat(), { topic: '1A', skill: '1', ...options });
  const tally = result.written ? [result.added, result.changed, result.unchanged] : 'refused';
  return { ...result, tally, said: result.problems.map(({ message }) => message).join('\n') };
}
const get = async (path) => (await student.call('GET', path)).body;
const versions = async () =>
  (await get('/catalog')).entries.map(({ id, version }) => `${id} v${version}`);
const sheet = (...rows) =>
  saved('q.csv', ['Id,Question,A,B,C,D,Answer,Explanation,Passage', ...rows].join('\n'));

it('imports in authored order, and a second run changes and draws nothing', async () => {
  const files = [saved('q.yaml', yaml), saved('q.csv', csv)];
  assert.deepEqual((await run(files)).tally, [6, 0, 0]);
  const catalog = await get('/catalog');
  assert.deepEqual(
    catalog.entries.map(({ baseSeconds }) => baseSeconds),
    [97, 40, 60, 75, 90, 45],
  );
  const { questions } = await get('/questions?ids=cart-1');
  assert.match(await get(questions[0].imageUrls[0]), /^RIFF.*WEBP/s);

  const steps = new Set();
  assert.deepEqual(
    (await run(files, { onProgress: ({ step }) => steps.add(step) })).tally,
    [0, 0, 6],
  );
  assert.deepEqual([await get('/catalog'), [...steps]], [catalog, ['Reading files']]);
});

it('leaves the bank as it was after an error, a dry run or an interruption', async () => {
  const files = [saved('q.yaml', yaml), sheet('x,Unexplained?,w,x,y,z,A,')];
  assert.equal((await run(files)).tally, 'refused');
  assert.deepEqual((await run(files, { skipInvalid: true, dryRun: true })).tally, [2, 0, 0]);
  const onProgress = ({ step }) => assert.notEqual(step, 'Writing questions', 'cut off');
  await assert.rejects(run(files[0], { onProgress }), /cut off/);
  assert.deepEqual(
    [await get('/catalog'), await db.$count(figureFiles)],
    [{ revision: 0, entries: [] }, 0],
  );
  assert.deepEqual((await run(files, { skipInvalid: true })).tally, [2, 0, 0]);
});

it('regrades students when a key is corrected, and keeps their choice', async () => {
  await run(saved('q.yaml', yaml));
  const set = await completeSet(student, { 'cart-2': 2 });
  const result = await run(
    saved(
      'q.yaml',
      yaml
        .replace('B: Friction, C: Drag', 'B: Drag, C: Friction')
        .replace('answer: A', 'answer: B'),
    ),
  );
  assert.deepEqual(
    [result.tally, result.correctedKeys, result.regraded],
    [[0, 1, 1], ['cart-2'], 1],
  );
  const [{ chosenIndex, isCorrect }] = (await pullSet(student, set.id)).responses;
  const [{ version, keyCorrectedIn }] = (await get('/questions?ids=cart-2')).questions;
  assert.deepEqual([chosenIndex, isCorrect, version, keyCorrectedIn], [1, true, 2, 2]);
});

it('drops strike-outs, stored or arriving late, when the choices are reordered', async () => {
  await run(saved('q.yaml', yaml));
  const { id: setId } = await postSet(student, ['cart-2']);
  const strike = (questionVersion) =>
    push(student, [
      { entity: 'strikes', setId, questionId: 'cart-2', struck: [1], questionVersion },
    ]);
  const struck = async () => (await pullSet(student, setId)).responses[0].struck;
  await strike(1);
  await run(saved('q.yaml', yaml.replace('B: Friction, C: Drag', 'B: Drag, C: Friction')));
  assert.deepEqual(await struck(), []);
  await strike(1);
  assert.deepEqual(await struck(), []);
  await strike(2);
  assert.deepEqual(await struck(), [1]);
});

it('reuses no revision after the database is restored from a backup', async () => {
  await run(saved('q.yaml', yaml));
  const backedUp = (await get('/catalog')).revision;
  await setRetired(db, ['cart-1'], true);
  const lost = (await get('/catalog')).revision;
  await db.execute(sql`update bank_state set revision = ${backedUp}`);
  await setRetired(db, ['cart-2'], true);
  assert.ok((await get('/catalog')).revision > lost);
  assert.ok(lost > backedUp);
});

it('raises the versions of all of a changed passage’s questions, and follows a new order', async () => {
  const [head, one, two] = yaml.split(/(?= {6}- id: cart-)/);
  await run(saved('q.yaml', yaml));
  await run(saved('q.yaml', head + two + one));
  assert.deepEqual(await versions(), ['cart-2 v1', 'cart-1 v1']);
  assert.deepEqual(
    (await run(saved('q.yaml', head.replace('A cart', 'A toy cart') + one))).tally,
    [0, 2, 0],
  );
  assert.deepEqual(await versions(), ['cart-2 v2', 'cart-1 v2']);
});

it('never lets one sheet’s ids overwrite another’s questions', async () => {
  await run(sheet('1,Which enzyme?,a,b,c,d,A,Why', 'Q2,Which organ?,e,f,g,h,A,Why'));
  assert.deepEqual((await run(sheet('1,What force?,w,x,y,z,A,Why'))).tally, [1, 0, 0]);
  const clash = sheet('Q2,What lens?,w,x,y,z,A,Why');
  const refused = await run(clash);
  assert.equal(refused.tally, 'refused');
  assert.match(refused.said, /Q2 belongs to a different question.*--replace/);
  assert.deepEqual((await run(clash, { replace: true })).tally, [0, 1, 0]);
});

it('recognizes a corrected file without ids, and warns wherever it cannot be sure', async () => {
  await run(saved('q.csv', csv));
  const corrected = csv
    .replace('Cytosine,A', 'Cytosine,B')
    .replace('a typical', 'an ordinary typical');
  const result = await run(saved('q-final.csv', corrected));
  assert.deepEqual([result.tally, result.correctedKeys.length], [[0, 2, 2], 1]);
  assert.match(result.said, /taken as a correction of q-/);
  assert.deepEqual((await run(saved('q.csv', corrected))).tally, [0, 0, 4]);

  const rewritten = await run(
    saved('q.csv', corrected.replace(/How wide.*\?/, 'Size of E. coli?')),
    { dryRun: true },
  );
  assert.deepEqual(rewritten.tally, [1, 0, 3]);
  assert.match(rewritten.said, /no longer has q-\w+, and they stay/);
  const alone = await run(sheet(',What is 2*3*4 divided by 16?,0.50,> 5,90%,1.50,D,Why'));
  assert.deepEqual(alone.tally, [1, 0, 0]);
  assert.match(alone.said, /may be a duplicate of q-/);
});

it('makes no duplicate of a question whose accents are stored the other way', async () => {
  const row = ',Whose principle?,Le Châtelier,Ampère,Ångström,Hückel,A,Why,On équilibre';
  await run(sheet(row));
  assert.deepEqual((await run(sheet(row.normalize('NFD')))).tally, [0, 1, 0]);
});

it('keeps the id of a corrected passage that came without one', async () => {
  await run(sheet(',Why?,w,x,y,z,A,Why,The cells were grown at 37 degres for a day.'));
  const [{ passageId }] = (await get('/catalog')).entries;
  const corrected = sheet(',Why?,w,x,y,z,A,Why,The cells were grown at 37 degrees for a day.');
  assert.deepEqual(
    [(await run(corrected)).tally, (await run(corrected)).tally],
    [
      [0, 1, 0],
      [0, 0, 1],
    ],
  );
  assert.match((await get(`/passages?ids=${passageId}`)).passages[0].body, /37 degrees/);
});

it('exports sheets that import back unchanged, hold no formulas and can be corrected', async () => {
  await run([saved('q.yaml', yaml), saved('q.csv', csv)]);
  const [xlsx, file] = [freshPath('bank.xlsx'), freshPath('bank.csv')];
  for (const each of [xlsx, file]) {
    assert.equal(await exportBank(db, each), 6);
    const { tally, said } = await run(each);
    assert.deepEqual([tally, said], [[0, 0, 6], '']);
  }
  const text = readFileSync(file, 'utf8');
  assert.deepEqual(
    parse(text, { bom: true })
      .flat()
      .filter((cell) => /^'?[=+\-@]/.test(cell)),
    ["'-2.50", "'=0"],
  );
  writeFileSync(file, text.replace(/How wide.*?\?/, 'Size of E. coli?'));
  assert.deepEqual((await run(file)).tally, [0, 1, 5]);
  await assert.rejects(exportBank(db, file), /already exists/);
});

it('retires a question, which stays readable and stays retired through a correction', async () => {
  await run(saved('q.yaml', yaml));
  const retired = async () => (await get('/catalog')).entries.map((entry) => entry.retired);
  await assert.rejects(setRetired(db, ['cart-1', 'cart-9'], true), /cart-9/);
  await setRetired(db, ['cart-2'], true);
  await run(saved('q.yaml', yaml.replace('Which force', 'What force')));
  assert.deepEqual(await retired(), [false, true]);
  assert.match((await get('/questions?ids=cart-2')).questions[0].stem, /^What force/);
  await setRetired(db, ['cart-2'], false);
  assert.deepEqual(await retired(), [false, false]);
});

it('lists reports, and the questions where a wrong choice outdraws the key', async () => {
  await run(saved('q.yaml', yaml));
  await completeSet(student, { 'cart-1': 1, 'cart-2': 1 });
  await db.insert(reports).values({
    userId: student.user.id,
    questionId: 'cart-2',
    text: 'B\u001b\nalso works',
    createdAt: new Date('2026-03-04'),
  });
  const heading = '  cart-2  "Which force speeds the cart up?"';
  assert.deepEqual(await reportLines(db), [
    'Reported by students',
    heading,
    '    2026-03-04  B also works',
    '',
    'A wrong choice outdraws the key',
    heading,
    '    First attempts: A (key) 0, B 1, C 0, D 0',
  ]);
  assert.equal((await reportLines(db, new Date('2026-03-05')))[1], '  None.');
});
