import { createHash } from 'node:crypto';
import partition from 'lodash/partition';
import { z } from 'zod';
import { normalizeWord } from '../../src/domain/text/normalizeWord';
import type { Checker } from './checkers';
import { getPercentileMs, measureCall, type Measurement } from './timing';

export const spellingCaseSchema = z.object({
  misspelling: z.string().trim().min(1),
  correction: z.string().trim().min(1),
});

type SpellingCase = z.infer<typeof spellingCaseSchema>;
type Outcome = SpellingCase & Measurement<string[]>;
type ReportRow = Record<string, string | number>;

/** Returns one row for all the cases, then one for each half that has any. Case is ignored. */
export function evaluateChecker(checker: Checker, cases: readonly SpellingCase[]): ReportRow[] {
  const outcomes = cases.map((spellingCase) => ({
    ...spellingCase,
    ...measureCall(() => checker.suggest(spellingCase.misspelling)),
  }));
  const [heldOut, tuning] = partition(outcomes, isHeldOut);

  return Object.entries({ all: outcomes, tuning, 'held out': heldOut })
    .filter(([, subsetOutcomes]) => subsetOutcomes.length > 0)
    .map(([subset, subsetOutcomes]) => ({
      checker: checker.name,
      subset,
      rows: subsetOutcomes.length,
      first: formatAccuracy(subsetOutcomes, 1),
      'top three': formatAccuracy(subsetOutcomes, 3),
      'load ms': checker.loadMs.toFixed(1),
      'p95 ms': getPercentileMs(subsetOutcomes, 95).toFixed(1),
    }));
}

/** Splits by the correction, so that no answer occurs in both halves. */
function isHeldOut({ correction }: SpellingCase): boolean {
  return createHash('sha1').update(normalizeWord(correction)).digest().readUInt8(0) % 2 === 1;
}

function formatAccuracy(outcomes: readonly Outcome[], suggestionCount: number): string {
  const correctCount = outcomes.filter(({ result, correction }) =>
    result.slice(0, suggestionCount).map(normalizeWord).includes(normalizeWord(correction)),
  ).length;
  return `${((correctCount / outcomes.length) * 100).toFixed(1)}%`;
}
