import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** `Today`, `Yesterday`, `29 Dec`, or `29 Dec 2026` in another year. */
export function formatDay(timestamp: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, timestamp);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}
