import sortBy from 'lodash/sortBy';

/** The value at or just below `fraction` of the sorted values, and 0 when there are none. */
export function calculateQuantile(values: number[], fraction: number): number {
  return sortBy(values)[Math.floor((values.length - 1) * fraction)] ?? 0;
}
