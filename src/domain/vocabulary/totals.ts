import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { countSchema, timestampSchema } from '../primitives';
import { vocabularyContributionSchema, type VocabularyContribution } from './contribution';
import { getSpellingFixKey, groupSpellingFixes, spellingFixSchema } from './spellingFix';

const MIN_BANK_USE_COUNT = 2;

export const vocabularyEntrySchema = z.object({
  /** A lower-case lemma. */
  word: z.string(),
  count: countSchema,
  firstSeenAt: timestampSchema,
  lastSeenAt: timestampSchema,
});
export type VocabularyEntry = z.infer<typeof vocabularyEntrySchema>;

export const vocabularyTotalsSchema = z.object({
  /** The contributions counted so far, oldest first, each with the size of the bank after it. */
  history: z.array(
    vocabularyContributionSchema
      .pick({ id: true, chainId: true, createdAt: true })
      .extend({ bankSize: countSchema }),
  ),
  /** In alphabetical order. */
  entries: z.array(vocabularyEntrySchema),
  spellingFixes: z.array(spellingFixSchema),
});
export type VocabularyTotals = z.infer<typeof vocabularyTotalsSchema>;

export const EMPTY_TOTALS: VocabularyTotals = { history: [], entries: [], spellingFixes: [] };

export function isInBank({ count }: VocabularyEntry): boolean {
  return count >= MIN_BANK_USE_COUNT;
}

/**
 * `contributions` must be no older than those in `totals`. `countedVersions` are the contributions
 * in `totals` that share a chain with any of them.
 */
export function addContributions(
  totals: VocabularyTotals,
  contributions: VocabularyContribution[],
  countedVersions: VocabularyContribution[] = [],
): VocabularyTotals {
  const increases = listIncreases([
    ...countedVersions,
    ...sortBy(contributions, 'createdAt'),
  ]).slice(countedVersions.length);
  const entriesByWord = new Map(totals.entries.map((entry) => [entry.word, entry]));
  const history = [...totals.history];

  for (const { id, chainId, createdAt, lemmaCounts } of increases) {
    let bankSize = history.at(-1)?.bankSize ?? 0;
    for (const [word, increase] of lemmaCounts) {
      const entry = entriesByWord.get(word) ?? {
        word,
        count: 0,
        firstSeenAt: createdAt,
        lastSeenAt: createdAt,
      };
      const updatedEntry = { ...entry, count: entry.count + increase, lastSeenAt: createdAt };
      if (isInBank(updatedEntry) && !isInBank(entry)) bankSize += 1;
      entriesByWord.set(word, updatedEntry);
    }
    history.push({ id, chainId, createdAt, bankSize });
  }

  const newFixes = increases.flatMap((increase) => increase.spellingFixes).reverse();
  return {
    history,
    entries: sortBy([...entriesByWord.values()], 'word'),
    spellingFixes: groupSpellingFixes([...newFixes, ...totals.spellingFixes]),
  };
}

/**
 * Reduces each count to its excess over the highest earlier count in the same chain. A word that
 * one revision removes and the next restores is therefore counted once.
 */
function listIncreases(contributions: VocabularyContribution[]): VocabularyContribution[] {
  const maxCountsByChainId = new Map<string, Map<string, number>>();
  return contributions.map((contribution) => {
    const maxCounts = maxCountsByChainId.get(contribution.chainId) ?? new Map<string, number>();
    maxCountsByChainId.set(contribution.chainId, maxCounts);
    return {
      ...contribution,
      lemmaCounts: contribution.lemmaCounts.map(([word, count]) => [
        word,
        raiseMaxCount(maxCounts, word, count),
      ]),
      spellingFixes: contribution.spellingFixes.map((fix) => ({
        ...fix,
        count: raiseMaxCount(maxCounts, getSpellingFixKey(fix), fix.count),
      })),
    };
  });
}

/** Returns the amount by which the maximum for `key` rose. */
function raiseMaxCount(maxCounts: Map<string, number>, key: string, count: number): number {
  const previousMax = maxCounts.get(key) ?? 0;
  maxCounts.set(key, Math.max(previousMax, count));
  return Math.max(0, count - previousMax);
}
