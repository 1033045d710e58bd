import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import countBy from 'lodash/countBy';
import rangeRight from 'lodash/rangeRight';
import sumBy from 'lodash/sumBy';

const WINDOW_DAYS = 7;

export interface StreakDay {
  /** The start of the local day. */
  date: number;
  essayCount: number;
}

interface Streak {
  /** The last 7 local days, ending with today. */
  days: StreakDay[];
  essayCount: number;
  /** Not limited to 7. A run that reaches yesterday lasts until today ends. */
  consecutiveDayCount: number;
}

export function calculateStreak(analysisTimestamps: number[], now: number): Streak {
  const countsByDate = countBy(analysisTimestamps, (timestamp) => startOfDay(timestamp).getTime());

  function getDay(daysAgo: number): StreakDay {
    const date = startOfDay(subDays(now, daysAgo)).getTime();
    return { date, essayCount: countsByDate[date] ?? 0 };
  }

  const runOffset = getDay(0).essayCount > 0 ? 0 : 1;
  let consecutiveDayCount = 0;
  while (getDay(runOffset + consecutiveDayCount).essayCount > 0) consecutiveDayCount += 1;

  const days = rangeRight(WINDOW_DAYS).map(getDay);
  return { days, essayCount: sumBy(days, (day) => day.essayCount), consecutiveDayCount };
}
