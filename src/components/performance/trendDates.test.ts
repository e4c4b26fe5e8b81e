import { trendDates } from './trendDates';

const now = new Date(2027, 0, 9).getTime();

test.each([
  [['2027-01-08T09:00'], ['Jan 8']],
  [
    ['2027-01-08T09:00', '2027-01-08T17:30'],
    ['Jan 8, 9:00 AM', 'Jan 8, 5:30 PM'],
  ],
  [
    ['2026-12-01T09:00', '2027-01-08T09:00'],
    ['Dec 1', 'Jan 8'],
  ],
  [
    ['2025-12-01T09:00', '2027-01-08T09:00'],
    ['Dec 1, 2025', 'Jan 8, 2027'],
  ],
])('a trend over %j is labeled %j', (dates, labels) => {
  const moments = dates.map((date) => new Date(date).getTime());
  expect(moments.map(trendDates(moments, now))).toEqual(labels);
});
