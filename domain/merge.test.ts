import { editSchema } from './changes';
import { applyEdit, openSet, wasOverruled } from './merge';
import { responseTo } from './sets';
import { workOn } from './sitting';

const fresh = openSet({
  id: 's',
  name: 'Set',
  questionIds: ['a', 'b'],
  mode: 'exam',
  timing: 'x1',
  timeLimitSec: 194,
  createdOn: 'mobile',
  createdAt: 1,
});
const at = (updatedAt, entity, fields = {}) => ({
  entity,
  setId: 's',
  questionId: 'a',
  updatedAt,
  ...fields,
});
const pick = (updatedAt, chosenIndex) =>
  at(updatedAt, 'answer', { chosenIndex, isCorrect: false, questionVersion: 1 });
const merged = (...edits) => edits.reduce((set, edit) => applyEdit(set, edit), fresh);

function orders(items) {
  return items.length < 2
    ? [items]
    : items.flatMap((item) =>
        orders(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

test.each([
  ['the latest answer wins', [pick(10, 0), pick(20, 1)], 1],
  ['a flag never disturbs an answer', [pick(10, 0), at(20, 'flag', { flagged: true })], 0],
  ['an answer from before the end counts', [pick(10, 0), pick(20, 1), at(30, 'end')], 1],
  ['an answer from after the end replaces nothing', [pick(10, 0), at(20, 'end'), pick(30, 1)], 0],
  ['an answer from after the end fills a blank', [at(20, 'end'), pick(30, 1), pick(40, 2)], 1],
  ['the earliest end wins', [pick(10, 0), at(20, 'end'), pick(30, 1), at(40, 'end')], 0],
  ['a revealed answer can’t be cleared', [pick(10, 0), at(20, 'reveal'), pick(30, null)], 0],
])('%s, in any order of arrival and with repeats', (_, edits, standing) => {
  for (const order of orders(edits))
    expect(responseTo(merged(...order, ...order), 'a').chosenIndex).toBe(standing);
});

test('a set starts at its first answer, and not by being looked at', () => {
  const looking = [
    at(5, 'position', { currentIndex: 1 }),
    at(6, 'time', { timeSpentSec: 3, elapsedSec: 3 }),
  ];
  expect(merged(...looking).status).toBe('not_started');
  expect(merged(...looking, pick(10, 0), pick(11, null)).status).toBe('in_progress');
});

test('times take the maximum, and freeze at the end', () => {
  const time = (updatedAt, seconds) =>
    at(updatedAt, 'time', { timeSpentSec: seconds, elapsedSec: seconds });
  expect(merged(time(10, 50), time(20, 30), at(30, 'end'), time(40, 90))).toMatchObject({
    elapsedSec: 50,
    responses: [{ timeSpentSec: 50 }],
  });
});

test('an older answer is reported as overruled', () => {
  const set = merged(pick(20, 1), pick(10, 0));
  expect([wasOverruled(set, pick(10, 0)), wasOverruled(set, pick(20, 1))]).toEqual([true, false]);
});

test('a name keeps its emoji, and loses only what can’t be stored', () => {
  expect(editSchema.parse(at(1, 'name', { name: ' 🧬 a\0b\ud83e ' })).name).toBe(
    '🧬 a\uFFFDb\uFFFD',
  );
});

test('a device that ends a set keeps the server’s regrade, and draws the pick on the version it has', () => {
  const regraded = applyEdit(fresh, pick(10, 0), () => ({
    chosenIndex: 2,
    isCorrect: true,
    questionVersion: 2,
  }));
  const ended = applyEdit(applyEdit(regraded, at(20, 'reveal')), at(30, 'end'));
  expect(workOn(ended, 'a', 2)).toMatchObject({ chosenIndex: 2, verdict: { isCorrect: true } });
  expect(workOn(ended, 'a', 1)).toMatchObject({ chosenIndex: 0, verdict: { isCorrect: false } });
});
