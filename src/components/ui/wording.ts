import { differenceInCalendarDays, format } from 'date-fns';

const COUNT = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return COUNT.format(count);
}

/** "1 question", "12 questions". */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "7 of 13". */
export function outOf(part: number, whole: number): string {
  return `${formatCount(part)} of ${formatCount(whole)}`;
}

/** Nearly a year ago or more, when a date without its year would mislead. */
export function isLongAgo(moment: number | string, now: number): boolean {
  return differenceInCalendarDays(now, moment) >= 330;
}

/** "Today", "Yesterday", "Monday", "Jan 3" or "Jan 3, 2026". */
export function formatDay(moment: number | string, now: number = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return format(moment, 'EEEE');
  return isLongAgo(moment, now) ? formatDate(moment) : format(moment, 'MMM d');
}

export function formatDate(moment: number | string): string {
  return format(moment, 'MMM d, yyyy');
}

/** In the decimal units that a phone's own storage settings use. */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
