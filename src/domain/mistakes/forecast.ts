import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import type { CorrectionCategory } from '../correction';
import { countSchema } from '../primitives';
import { mistakeCardSchema, type MistakeCard } from './mistakeCard';

/** The number of cards for each due date and category: what Home needs, without the cards. */
export const forecastSchema = z.array(
  mistakeCardSchema.pick({ dueAt: true, category: true }).extend({ count: countSchema }),
);
export type Forecast = z.infer<typeof forecastSchema>;

export interface DueSummary {
  dueCount: number;
  /** The categories of the due cards, most frequent first. */
  dueCategories: CorrectionCategory[];
  /** The first due date after today; undefined when no card is scheduled. */
  nextDueAt?: number;
}

/** Returns the forecast after `oldCards` are replaced by `newCards`. */
export function updateForecast(
  forecast: Forecast,
  oldCards: MistakeCard[],
  newCards: MistakeCard[],
): Forecast {
  const rowsByKey = new Map<string, Forecast[number]>();
  for (const row of [...forecast, ...createRows(oldCards, -1), ...createRows(newCards, 1)]) {
    const key = `${row.dueAt} ${row.category}`;
    rowsByKey.set(key, { ...row, count: row.count + (rowsByKey.get(key)?.count ?? 0) });
  }
  return [...rowsByKey.values()].filter((row) => row.count > 0);
}

function createRows(cards: MistakeCard[], count: number): Forecast {
  return cards
    .filter((card) => !card.isRemoved)
    .map(({ dueAt, category }) => ({ dueAt, category, count }));
}

export function summariseDueCards(forecast: Forecast, now: number): DueSummary {
  const [dueRows, laterRows] = partition(forecast, (row) => row.dueAt <= now);
  const countDueCards = (category: CorrectionCategory): number =>
    sumBy(dueRows, (row) => (row.category === category ? row.count : 0));
  return {
    dueCount: sumBy(dueRows, (row) => row.count),
    dueCategories: orderBy(uniq(dueRows.map((row) => row.category)), countDueCards, 'desc'),
    nextDueAt: min(laterRows.map((row) => row.dueAt)),
  };
}
