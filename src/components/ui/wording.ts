import { differenceInCalendarDays, format } from 'date-fns';

/** "1 question", "12 questions". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Today", "Yesterday", "Monday", "Jan 3", and with its year once that is nearly a year ago. */
export function formatDay(moment: number | string, now: number = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return format(moment, 'EEEE');
  return daysAgo < 330 ? format(moment, 'MMM d') : formatDate(moment);
}

export function formatDate(moment: number | string): string {
  return format(moment, 'MMM d, yyyy');
}

/** In the decimal units that a phone's own storage settings use. */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
