import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { ProposedCorrection } from '../../../../src/domain/correction';

export interface CorrectionGroup<Item> {
  /** The first correction of the category. */
  example: Item;
  count: number;
}

/** Returns one group for each category, largest first. */
export function groupByCategory<Item extends ProposedCorrection>(
  corrections: Item[],
): CorrectionGroup<Item>[] {
  const groups = uniqBy(corrections, 'category').map((example) => ({
    example,
    count: corrections.filter(({ category }) => category === example.category).length,
  }));
  return orderBy(groups, 'count', 'desc');
}
