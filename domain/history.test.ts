import fc from 'fast-check';
import { buildHistory, questionsAffected, updateHistory } from './history';
import { applyChange } from './merge';

const create = (setId) => ({
  entity: 'create',
  setId,
  name: 'Set',
  questionIds: ['a', 'b', 'c'],
  mode: 'exam',
  timing: 'unlimited',
  timeLimitSec: null,
  createdOn: 'mobile',
});
const answer = (setId, questionId, isCorrect) => ({
  entity: 'answer',
  setId,
  questionId,
  chosenIndex: isCorrect ? 0 : 1,
  isCorrect,
  questionVersion: 1,
});
const flag = (setId, flagged) => ({ entity: 'flag', setId, questionId: 'a', flagged });
const end = (setId) => ({ entity: 'end', setId });
const remove = (setId) => ({ entity: 'delete', setId });

/** The history after these changes, kept up step by step and checked against building it anew. */
function after(...drafts) {
  const sets = new Map();
  let history = buildHistory([]);
  [create('x'), create('y'), ...drafts].forEach((draft, index) => {
    const was = sets.get(draft.setId);
    const now = applyChange(was, { ...draft, updatedAt: index + 1 });
    history = updateHistory(history, sets.set(now.id, now).values(), questionsAffected(was, now));
  });
  expect(history).toEqual(buildHistory(sets.values()));
  return history;
}

test('misses in an open Exam set are used at once, and incorrect only when it ends', () => {
  const misses = ['a', 'b', 'c'].map((id) => answer('x', id, false));
  expect([...after(...misses).values()]).toMatchObject(
    Array(3).fill({ used: true, lastCorrect: null, first: null }),
  );
  expect([...after(...misses, end('x')).values()]).toMatchObject(
    Array(3).fill({ lastCorrect: false }),
  );
});

test('a reveal counts before the set ends', () => {
  expect(
    after(answer('x', 'a', false), { entity: 'reveal', setId: 'x', questionId: 'a' }).get('a')
      .lastCorrect,
  ).toBe(false);
});

test('an omitted question stays unused', () => {
  expect(after(answer('x', 'a', true), end('x')).has('b')).toBe(false);
});

test('deleting an unfinished set frees its questions; deleting a completed one does not', () => {
  expect(after(answer('x', 'a', true), remove('x')).get('a').used).toBe(false);
  expect(after(answer('x', 'a', true), end('x'), remove('x')).get('a').used).toBe(true);
  expect(after(answer('x', 'a', true), remove('x'), end('x')).get('a').used).toBe(true);
});

test('a repeat changes the last result and not the first', () => {
  const stat = after(answer('x', 'a', false), end('x'), answer('y', 'a', true), end('y')).get('a');
  expect(stat).toMatchObject({ lastCorrect: true, first: { setId: 'x', correct: false } });
});

test('a flag belongs to the question, and goes with the unfinished set that raised it', () => {
  expect(after(flag('x', true), flag('y', false)).get('a').flagged).toBe(false);
  expect(after(flag('x', true), flag('y', false), remove('y')).get('a').flagged).toBe(false);
  expect(after(flag('x', true), remove('x')).get('a').flagged).toBe(false);
  expect(after(flag('x', true), remove('y')).get('a').flagged).toBe(true);
  expect(after(flag('x', true), end('x'), remove('x')).get('a').flagged).toBe(true);
});

test('keeping the history up gives the same as building it, for any changes', () => {
  const draft = fc
    .tuple(fc.constantFrom('x', 'y'), fc.constantFrom('a', 'b'), fc.boolean())
    .chain(([setId, questionId, yes]) =>
      fc.constantFrom(
        answer(setId, questionId, yes),
        { ...answer(setId, questionId, yes), chosenIndex: null },
        { entity: 'reveal', setId, questionId },
        flag(setId, yes),
        end(setId),
        remove(setId),
      ),
    );
  fc.assert(
    fc.property(fc.array(draft, { maxLength: 15 }), (drafts) => void after(...drafts)),
    { seed: 7, numRuns: 500 },
  );
});
