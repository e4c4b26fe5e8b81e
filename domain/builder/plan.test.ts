import { NO_FILTERS, planFrom, readCount, revised, withSections, withTopics } from './plan';

const usual = { mode: 'tutor', timing: 'x125' };

test('the builder opens on the default mode and timing', () => {
  expect(planFrom({}, usual, 'mobile')).toEqual({
    ...NO_FILTERS,
    ...usual,
    count: 10,
    shape: 'free',
  });
});

test('desktop turns Tutor and 1.25x into Exam and 1x, from a default or a prefill', () => {
  const offered = { mode: 'exam', timing: 'x1' };
  expect(planFrom({}, usual, 'desktop')).toMatchObject(offered);
  expect(planFrom(usual, { mode: 'exam', timing: 'x2' }, 'desktop')).toMatchObject(offered);
});

test('nonsense in a prefill is passed over and the rest is kept', () => {
  const prefill = {
    sections: ['CARS', 'Law'],
    topics: '1A',
    source: 'new',
    count: NaN,
    mode: 'zen',
    timing: 'x2',
  };
  expect(planFrom(prefill, usual, 'mobile')).toMatchObject({
    sections: ['CARS'],
    topics: [],
    source: 'unused',
    count: 10,
    mode: 'tutor',
    timing: 'x2',
  });
  expect(planFrom({ count: 400 }, usual, 'mobile').count).toBe(59);
});

test('a preset cannot bring Tutor or 1.25x to desktop', () => {
  const plan = planFrom({}, usual, 'desktop');
  expect(revised(plan, usual, 'desktop')).toEqual(plan);
});

test('a preset’s shape outlasts a new section, but not a new count or question type', () => {
  const plan = { ...planFrom({}, usual, 'mobile'), shape: 'passage' };
  const changes = [{ sections: ['CARS'] }, { count: 8 }, { format: 'discrete' }];
  expect(changes.map((change) => revised(plan, change, 'mobile').shape)).toEqual([
    'passage',
    'free',
    'free',
  ]);
});

test('picking a topic chooses its section', () => {
  expect(withTopics(NO_FILTERS, ['1A'])).toMatchObject({
    sections: ['BioBiochem'],
    topics: ['1A'],
  });
});

test('letting a section go drops its topics and skills', () => {
  const filters = {
    ...NO_FILTERS,
    sections: ['CARS', 'BioBiochem'],
    topics: ['Humanities', '1A'],
    skills: ['cars1', 'sci2'],
  };
  expect(withSections(filters, ['BioBiochem'])).toEqual({
    sections: ['BioBiochem'],
    topics: ['1A'],
    skills: ['sci2'],
  });
});

test.each([
  [' 25 ', 25, null],
  ['59', 59, null],
  ['60', 59, 'A set holds 1 to 59 questions. Changed to 59.'],
  ['0', 1, 'A set holds 1 to 59 questions. Changed to 1.'],
  ['-4', 1, 'A set holds 1 to 59 questions. Changed to 1.'],
  ['2.5', 12, 'Type a whole number from 1 to 59. Kept 12.'],
  ['1e1', 12, 'Type a whole number from 1 to 59. Kept 12.'],
  ['', 12, 'Type a whole number from 1 to 59. Kept 12.'],
])('typing "%s" gives %i', (typed, count, correction) => {
  expect(readCount(typed, 12)).toEqual({ count, correction });
});
