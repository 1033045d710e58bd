import { subDays } from 'date-fns/subDays';
import range from 'lodash/range';

import { countWeeklyGrowth, sampleGrowth } from './growth';

const NOW = new Date('2027-01-08T12:00').getTime();

function buildPoint(daysAgo: number, bankSize: number) {
  return { timestamp: subDays(NOW, daysAgo).getTime(), bankSize };
}

function sampleSizes(growth) {
  return sampleGrowth(growth, NOW).map((point) => point.bankSize);
}

it('has no samples before the first essay', () => {
  expect(sampleSizes([])).toEqual([]);
});

it('starts from zero on the day before the first essay', () => {
  expect(sampleSizes([buildPoint(0, 12)])).toEqual([0, 12]);
});

it('stays level on days with no essay', () => {
  expect(sampleSizes([buildPoint(3, 10), buildPoint(1, 25)])).toEqual([0, 10, 10, 25, 25]);
});

it('reduces 1,000 days to 13 samples', () => {
  expect(sampleSizes(range(1000).map((index) => buildPoint(999 - index, index)))).toHaveLength(13);
});

it('includes an essay that is dated after the clock of the phone', () => {
  expect(sampleSizes([buildPoint(-2, 12)])).toEqual([0, 12]);
});

it('counts the words that joined in the last 7 days', () => {
  expect(countWeeklyGrowth([buildPoint(7, 10), buildPoint(6, 25), buildPoint(0, 51)], NOW)).toBe(
    41,
  );
});
