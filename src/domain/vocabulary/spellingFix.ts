import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { countSchema } from '../primitives';
import { normalizeWord } from '../text/normalizeWord';

export const spellingFixSchema = z.object({
  wrong: z.string(),
  right: z.string(),
  count: countSchema,
});
export type SpellingFix = z.infer<typeof spellingFixSchema>;

export function getSpellingFixKey({ wrong, right }: SpellingFix): string {
  return `${normalizeWord(wrong)} → ${normalizeWord(right)}`;
}

/** Sums the counts of equal fixes. The most frequent come first, and ties keep their order. */
export function groupSpellingFixes(fixes: SpellingFix[]): SpellingFix[] {
  const groupsByKey = new Map<string, SpellingFix>();
  for (const fix of fixes) {
    const key = getSpellingFixKey(fix);
    const group = groupsByKey.get(key) ?? { ...fix, count: 0 };
    // A capital stays only when every occurrence has one, as in `February`.
    const { wrong, right } = fix.right === fix.right.toLowerCase() ? fix : group;
    groupsByKey.set(key, { wrong, right, count: group.count + fix.count });
  }
  return orderBy([...groupsByKey.values()], 'count', 'desc');
}
