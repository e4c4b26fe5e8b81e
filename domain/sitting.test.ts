import { afterChoosing, afterStriking, canReveal, otherMode, runsOf, timeStateOf } from './sitting';

test('a choice is never both the answer and struck out', () => {
  expect(afterStriking({ chosenIndex: 1, struck: [3] }, 1)).toEqual({
    chosenIndex: null,
    struck: [3, 1],
  });
  expect(afterChoosing({ chosenIndex: 1, struck: [3] }, 3)).toEqual({ chosenIndex: 3, struck: [] });
});

test('a second tap clears an answer or a strike', () => {
  expect(afterChoosing({ chosenIndex: 1, struck: [3] }, 1)).toEqual({
    chosenIndex: null,
    struck: [3],
  });
  expect(afterStriking({ chosenIndex: 1, struck: [3] }, 3)).toEqual({ chosenIndex: 1, struck: [] });
});

test.each([
  [null, 9999, 'plenty'],
  [100, 79, 'plenty'],
  [100, 80, 'low'],
  [100, 100, 'up'],
  [5723, 5422, 'plenty'],
  [5723, 5423, 'low'],
])('with a limit of %s s, at %i s time is %s', (limit, elapsed, state) => {
  expect(timeStateOf(limit, elapsed)).toBe(state);
});

test('only a phone reveals or switches mode, and never to Exam once time is up', () => {
  expect(canReveal('tutor', 'mobile')).toBe(true);
  expect(canReveal('tutor', 'desktop')).toBe(false);
  expect(canReveal('exam', 'mobile')).toBe(false);
  expect(otherMode('exam', 'mobile', 'low')).toBe('tutor');
  expect(otherMode('tutor', 'mobile', 'low')).toBe('exam');
  expect(otherMode('tutor', 'mobile', 'up')).toBeNull();
  expect(otherMode('exam', 'desktop', 'plenty')).toBeNull();
});

test('questions fall into numbered passages and stretches of discrete ones', () => {
  expect(runsOf(['a', 'a', null, null, 'b'].map((passageId) => ({ passageId })))).toEqual([
    { passageNumber: 1, first: 0, last: 1 },
    { passageNumber: null, first: 2, last: 3 },
    { passageNumber: 2, first: 4, last: 4 },
  ]);
});
