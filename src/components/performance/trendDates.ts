import { differenceInCalendarDays, format } from 'date-fns';
import { formatDate, isLongAgo } from '../ui/wording';

/** How to word a trend's moments: by the clock within one day, and with the year if any needs it. */
export function trendDates(moments: readonly number[], now: number): (moment: number) => string {
  const [first, last] = [Math.min(...moments), Math.max(...moments)];
  if (isLongAgo(first, now)) return formatDate;
  const oneDay = moments.length > 1 && differenceInCalendarDays(last, first) === 0;
  return (moment) => format(moment, oneDay ? 'MMM d, p' : 'MMM d');
}
