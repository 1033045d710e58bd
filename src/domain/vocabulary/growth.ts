import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import rangeRight from 'lodash/rangeRight';
import { z } from 'zod';

import { countSchema, timestampSchema } from '../primitives';

const MAX_INTERVAL_COUNT = 12;
const DAYS_PER_WEEK = 7;

/** Lists of growth points are in time order. */
export const growthPointSchema = z.object({ timestamp: timestampSchema, bankSize: countSchema });
export type GrowthPoint = z.infer<typeof growthPointSchema>;

export function getBankSize(growth: GrowthPoint[]): number {
  return growth.at(-1)?.bankSize ?? 0;
}

/** The number of words that joined the bank in the last 7 local days. */
export function countWeeklyGrowth(growth: GrowthPoint[], now: number): number {
  return getBankSize(growth) - getPointDaysAgo(growth, DAYS_PER_WEEK, now).bankSize;
}

/** The bank's size on evenly spaced days, from before the first essay to today. */
export function sampleGrowth(growth: GrowthPoint[], now: number): GrowthPoint[] {
  const [firstPoint] = growth;
  if (!firstPoint) return [];
  const dayCount = Math.max(1, differenceInCalendarDays(now, firstPoint.timestamp) + 1);
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  const earlierPoints = rangeRight(1, intervalCount + 1).map((intervalIndex) =>
    getPointDaysAgo(growth, Math.round((intervalIndex * dayCount) / intervalCount), now),
  );
  return [...earlierPoints, { timestamp: now, bankSize: getBankSize(growth) }];
}

function getPointDaysAgo(growth: GrowthPoint[], daysAgo: number, now: number): GrowthPoint {
  const timestamp = endOfDay(subDays(now, daysAgo)).getTime();
  return {
    timestamp,
    bankSize: growth.findLast((point) => point.timestamp <= timestamp)?.bankSize ?? 0,
  };
}
