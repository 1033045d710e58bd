import { z } from 'zod';

import type { Correction } from '../correction';
import type { AnalysedEssay } from '../essay';
import { countSchema, idSchema, timestampSchema } from '../primitives';
import type { Dictionary } from '../spelling/dictionary';
import { buildSpans } from '../text/buildSpans';
import { countLemmas } from './countLemmas';
import { groupSpellingFixes, spellingFixSchema } from './spellingFix';

/** All the vocabulary of one analysed version. It never changes, and it outlives its essay. */
export const vocabularyContributionSchema = z.object({
  /** The feedback id. */
  id: idSchema,
  chainId: idSchema,
  createdAt: timestampSchema,
  lemmaCounts: z.array(z.tuple([z.string(), countSchema])),
  spellingFixes: z.array(spellingFixSchema),
});
export type VocabularyContribution = z.infer<typeof vocabularyContributionSchema>;

export function createContribution(
  { body, chainId, feedback }: AnalysedEssay,
  dictionary: Dictionary,
): VocabularyContribution {
  const misspellings = feedback.corrections.filter(
    ({ type, fix }) => type === 'spelling' && fix.trim() !== '',
  );
  return {
    id: feedback.id,
    chainId,
    createdAt: feedback.createdAt,
    lemmaCounts: [...countLemmas(removeMisspellings(body, misspellings), dictionary)],
    spellingFixes: groupSpellingFixes(
      misspellings.map(({ original, fix }) => ({
        wrong: original.trim(),
        right: fix.trim(),
        count: 1,
      })),
    ),
  };
}

/** The dictionary alone would count a misspelling that is another word, as `loose` for `lose`. */
function removeMisspellings(body: string, misspellings: Correction[]): string {
  return buildSpans(body, misspellings)
    .map((span) => (span.mark ? '' : span.text))
    .join('');
}
