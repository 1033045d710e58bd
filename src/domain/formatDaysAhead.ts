import { formatCount } from './formatCount';

/** `today`, `tomorrow` or `in 24 days`. */
export function formatDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}
