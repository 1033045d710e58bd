import { Mutex } from 'async-mutex';

import { loadDictionary } from '../content/dictionary';
import type { AnalysedEssay } from '../domain/essay';
import { createContribution, type VocabularyContribution } from '../domain/vocabulary/contribution';
import type { VocabularyOverview } from '../domain/vocabulary/overview';
import type { VocabularyTotals } from '../domain/vocabulary/totals';
import { pairWithIds } from '../storage/defineCollection';
import { getUserScope } from '../storage/keys';
import {
  refreshVocabularyCaches,
  storedVocabularyContributions,
  storedVocabularyOverview,
} from '../storage/vocabularyRecords';
import { createUserStore } from './createUserStore';

/** Each is undefined until a screen, or a new result, loads it. */
interface VocabularyState {
  overview?: VocabularyOverview;
  totals?: VocabularyTotals;
}

export const useVocabularyStore = createUserStore<VocabularyState>({});

const cacheMutex = new Mutex();

/** Idempotent by feedback id. */
export function addVocabularyContribution(userId: string, essay: AnalysedEssay): Promise<void> {
  return importVocabularyContributions(userId, [createContribution(essay, loadDictionary())]);
}

/** Idempotent by contribution id. The totals are updated once, after the last write. */
export async function importVocabularyContributions(
  userId: string,
  contributions: VocabularyContribution[],
): Promise<void> {
  await storedVocabularyContributions.writeMany(getUserScope(userId), pairWithIds(contributions));
  await loadVocabularyTotals(userId);
}

/**
 * Publishes the cached overview at once, then replaces it if it is stale. A loaded overview is not
 * read again, because every new contribution updates it.
 */
export function loadVocabularyOverview(userId: string): Promise<void> {
  return cacheMutex.runExclusive(async () => {
    if (useVocabularyStore.getState().overview) return;
    const scope = getUserScope(userId);
    const overview = await storedVocabularyOverview.read(scope);
    useVocabularyStore.setStateFor(userId, { overview });
    const contributionIds = await storedVocabularyContributions.listIds(scope);
    if (overview?.contributionCount === contributionIds.length) return;
    useVocabularyStore.setStateFor(userId, await refreshVocabularyCaches(scope));
  });
}

export function loadVocabularyTotals(userId: string): Promise<void> {
  return cacheMutex.runExclusive(async () => {
    useVocabularyStore.setStateFor(userId, await refreshVocabularyCaches(getUserScope(userId)));
  });
}
