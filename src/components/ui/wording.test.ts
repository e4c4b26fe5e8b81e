import { counted, formatBytes, formatDay, outOf } from './wording';

test.each([
  ['2027-01-07T00:01', 'Today'],
  ['2027-01-08T00:01', 'Today'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday'],
  ['2026-12-31T12:00', 'Dec 31'],
  ['2026-01-20T12:00', 'Jan 20, 2026'],
])('on January 7, 2027, %s is "%s"', (moment, words) => {
  expect(formatDay(moment, Date.parse('2027-01-07T09:00'))).toBe(words);
});

test('large counts are grouped in thousands', () => {
  expect([outOf(920, 1420), counted(50_000, 'question'), counted(1, 'question')]).toEqual([
    '920 of 1,420',
    '50,000 questions',
    '1 question',
  ]);
});

test('sizes round up, so a stored file never reads as nothing', () => {
  expect([0, 1, 999_000, 999_001, 12_340_000].map(formatBytes)).toEqual([
    '0 KB',
    '1 KB',
    '999 KB',
    '1.0 MB',
    '12.3 MB',
  ]);
});
