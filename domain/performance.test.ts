import { breakdownOf, tallyOf } from './breakdown';
import { standingOf, trendOf } from './performance';
import { lastCompletedSet, setToResume } from './recentSets';

const entry = (id, fields = {}) => ({
  id,
  section: 'BioBiochem',
  topic: '1A',
  reasoningSkill: 1,
  retired: false,
  ...fields,
});
const tried = (correct, setId = 's', at = 1, fields = {}) => ({
  used: true,
  lastCorrect: correct,
  first: { setId, correct, at },
  flagged: false,
  ...fields,
});

test('accuracy counts first tries, and the counts leave out retired questions', () => {
  const entries = [
    entry('redone'),
    entry('missed'),
    entry('open'),
    entry('gone', { retired: true }),
    entry('new'),
  ];
  const history = new Map([
    ['redone', tried(false, 's', 1, { lastCorrect: true })],
    ['missed', tried(false, 's', 1, { flagged: true })],
    ['open', { used: true, lastCorrect: null, first: null }],
    ['gone', tried(true)],
  ]);
  const { firstTries, counts } = standingOf(entries, history);
  expect(tallyOf(firstTries)).toEqual({ correct: 1, total: 3 });
  expect(counts).toEqual({ used: 3, incorrect: 1, flagged: 1, inBank: 4 });
});

test('skill 1 in CARS is not pooled with skill 1 in the sciences', () => {
  const { skill } = breakdownOf([
    { entry: entry('a'), correct: true },
    { entry: entry('b', { section: 'ChemPhys', topic: '4A' }), correct: false },
    { entry: entry('c', { section: 'CARS', topic: 'Humanities' }), correct: true },
  ]);
  expect(skill).toMatchObject([
    { name: 'Scientific concepts', correct: 1, total: 2 },
    { name: 'Comprehension', correct: 1, total: 1 },
  ]);
});

test.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [24, 24],
  [500, 24],
])('a trend of %i sets has %i points, in order, and loses no answer', (sets, length) => {
  const tries = Array.from({ length: sets }, (_, index) => ({
    entry: entry(index),
    setId: `s${index}`,
    correct: true,
    at: sets - index,
  }));
  const { points } = trendOf(tries, null);
  expect(points).toHaveLength(length);
  expect(points).toEqual([...points].sort((a, b) => a.at - b.at));
  expect(points.reduce((sum, point) => sum + point.total, 0)).toBe(sets);
  expect(trendOf(tries, 'CARS').points).toEqual([]);
});

test('Home resumes the last touched set that was begun, and scores the last completed one', () => {
  const set = (id, updatedAt, fields) => ({
    id,
    updatedAt,
    status: 'not_started',
    currentIndex: 0,
    completedAt: null,
    ...fields,
  });
  const sets = [
    set('answered', 1, { status: 'in_progress' }),
    set('skimmed', 2, { currentIndex: 6 }),
    set('untouched', 3),
    set('deleted', 4, { status: 'in_progress', deleted: true }),
    set('renamed later', 9, { status: 'completed', completedAt: 5 }),
    set('done', 6, { status: 'completed', completedAt: 6, currentIndex: 3 }),
  ];
  expect([setToResume(sets).id, lastCompletedSet(sets).id]).toEqual(['skimmed', 'done']);
});
