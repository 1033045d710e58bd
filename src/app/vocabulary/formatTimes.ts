import { formatCount } from '../../domain/formatCount';

/** `once`, `2 times`. */
export function formatTimes(count: number): string {
  return count === 1 ? 'once' : formatCount(count, 'time');
}
