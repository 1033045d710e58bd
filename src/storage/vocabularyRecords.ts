import difference from 'lodash/difference';

import { definitionSchema } from '../domain/callables';
import { vocabularyContributionSchema } from '../domain/vocabulary/contribution';
import {
  createOverview,
  vocabularyOverviewSchema,
  type VocabularyOverview,
} from '../domain/vocabulary/overview';
import {
  addContributions,
  EMPTY_TOTALS,
  vocabularyTotalsSchema,
  type VocabularyTotals,
} from '../domain/vocabulary/totals';
import { defineChunkedCache } from './defineChunkedCache';
import { defineCollection } from './defineCollection';
import { defineValue } from './defineValue';
import type { Scope } from './keys';

/** The primary data, by feedback id. The totals and the overview are caches of it. */
export const storedVocabularyContributions = defineCollection(
  'vocabularyContribution',
  vocabularyContributionSchema,
);
export const storedVocabularyOverview = defineValue('vocabularyOverview', vocabularyOverviewSchema);
const storedTotals = defineChunkedCache('vocabularyTotals', vocabularyTotalsSchema);

/** By word. */
export const storedDefinitions = defineCollection('definition', definitionSchema);

/** Brings both caches up to date with the stored contributions, and returns them. */
export async function refreshVocabularyCaches(
  scope: Scope,
): Promise<{ totals: VocabularyTotals; overview: VocabularyOverview }> {
  const contributionIds = await storedVocabularyContributions.listIds(scope);
  const cachedTotals = (await storedTotals.read(scope)) ?? EMPTY_TOTALS;
  const totals = await addUncountedContributions(scope, cachedTotals, contributionIds);
  const overview = createOverview(totals, contributionIds.length);
  // A failed write leaves a cache stale or absent, and the next read repairs either.
  await Promise.allSettled([
    totals !== cachedTotals && storedTotals.write(scope, totals),
    storedVocabularyOverview.write(scope, overview),
  ]);
  return { totals, overview };
}

async function addUncountedContributions(
  scope: Scope,
  totals: VocabularyTotals,
  contributionIds: string[],
): Promise<VocabularyTotals> {
  const { readMany } = storedVocabularyContributions;
  const countedIds = totals.history.map(({ id }) => id);
  const contributions = await readMany(scope, difference(contributionIds, countedIds));
  if (contributions.length === 0) return totals;

  // An older contribution, as from a backup, changes the bank's size at every later date.
  const lastCountedAt = totals.history.at(-1)?.createdAt ?? 0;
  if (contributions.some(({ createdAt }) => createdAt < lastCountedAt)) {
    return addContributions(EMPTY_TOTALS, [
      ...(await readMany(scope, countedIds)),
      ...contributions,
    ]);
  }

  const chainIds = new Set(contributions.map(({ chainId }) => chainId));
  const versionIds = totals.history
    .filter(({ chainId }) => chainIds.has(chainId))
    .map(({ id }) => id);
  return addContributions(totals, contributions, await readMany(scope, versionIds));
}
