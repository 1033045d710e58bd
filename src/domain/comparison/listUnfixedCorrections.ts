import type { Correction } from '../correction';
import type { AnalysedEssay } from '../essay';
import { tokenizeForDiff } from './tokenizeForDiff';

/** Longer than any word, so that a neighbouring token is read whole. */
const CONTEXT_LENGTH = 60;

/** Gives the first and the last word a neighbour, so that an insertion beside them is a change. */
const TEXT_BOUNDARY = '¶';

/**
 * The corrections of `earlier` that `later` has not fixed: those whose words are still there, with
 * the same neighbours, and those that the later feedback makes again.
 */
export function listUnfixedCorrections(earlier: AnalysedEssay, later: AnalysedEssay): Correction[] {
  const { corrections } = earlier.feedback;
  const laterKeys = joinTokenKeys(TEXT_BOUNDARY + later.body + TEXT_BOUNDARY);
  const untouched = corrections.filter((correction) =>
    laterKeys.includes(joinTokenKeys(getTextWithNeighbours(earlier.body, correction))),
  );

  // A later correction accounts for one earlier correction only, and for an untouched one first.
  const unmatched = new Set([...untouched, ...corrections]);
  for (const { type, fix } of later.feedback.corrections) {
    const match = [...unmatched].find((other) => other.type === type && other.fix === fix);
    if (match && fix !== '') unmatched.delete(match);
  }
  return corrections.filter(
    (correction) => untouched.includes(correction) || !unmatched.has(correction),
  );
}

function getTextWithNeighbours(body: string, { startIndex, endIndex }: Correction): string {
  const before = TEXT_BOUNDARY + body.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const after = body.slice(endIndex, endIndex + CONTEXT_LENGTH) + TEXT_BOUNDARY;
  const [previousWord = ''] = /\S+\s*$/.exec(before) ?? [];
  const [nextWord = ''] = /^\s*\S+/.exec(after) ?? [];
  return previousWord + body.slice(startIndex, endIndex) + nextWord;
}

function joinTokenKeys(text: string): string {
  const keys = tokenizeForDiff(text).map(({ key }) => key);
  return ` ${keys.join(' ')} `;
}
