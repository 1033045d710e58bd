import { diffArrays } from 'diff';
import takeWhile from 'lodash/takeWhile';

import { findDiffAnchors } from './findDiffAnchors';
import { tokenizeForDiff, type DiffToken } from './tokenizeForDiff';

/** A section that needs more edits than either limit is shown as rewritten. */
const MAX_SECTION_EDIT_COUNT = 150;
const MAX_SECTION_EDIT_SHARE = 0.7;

export interface DiffSpan {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

/**
 * A word-level diff. Its cost is quadratic in the number of edits, so both texts are first cut into
 * sections at their common passages, and each section has a bounded number of edits.
 */
export function diffEssays(earlierText: string, laterText: string): DiffSpan[] {
  const earlier = tokenizeForDiff(earlierText);
  const later = tokenizeForDiff(laterText);
  const sectionStarts = [{ earlierIndex: 0, laterIndex: 0 }, ...findDiffAnchors(earlier, later)];
  return sectionStarts
    .flatMap((start, index) => {
      const end = sectionStarts[index + 1];
      return diffSection(
        earlier.slice(start.earlierIndex, end?.earlierIndex),
        later.slice(start.laterIndex, end?.laterIndex),
      );
    })
    .filter(({ text }) => text !== '')
    .map((span, index, spans) => separateFromNext(span, spans[index + 1]));
}

/** Removed and later words come from different texts, so two words can meet with no space between. */
function separateFromNext(span: DiffSpan, nextSpan: DiffSpan | undefined): DiffSpan {
  const crossesTexts = span.kind === 'removed' || nextSpan?.kind === 'removed';
  const needsSpace =
    crossesTexts &&
    span.text === span.text.trimEnd() &&
    /^[\p{L}\p{N}]/u.test(nextSpan?.text ?? '');
  return needsSpace ? { ...span, text: `${span.text} ` } : span;
}

function diffSection(earlier: DiffToken[], later: DiffToken[]): DiffSpan[] {
  const commonPrefix = takeWhile(later, ({ key }, index) => key === earlier[index]?.key);
  return [
    createSpan('unchanged', commonPrefix),
    ...diffTokens(earlier.slice(commonPrefix.length), later.slice(commonPrefix.length)),
  ];
}

function diffTokens(earlier: DiffToken[], later: DiffToken[]): DiffSpan[] {
  const tokenCount = earlier.length + later.length;
  const changes = diffArrays(earlier, later, {
    comparator: (first, second) => first.key === second.key,
    maxEditLength: Math.min(MAX_SECTION_EDIT_COUNT, tokenCount * MAX_SECTION_EDIT_SHARE),
  });
  if (!changes) return [createSpan('removed', earlier), createSpan('added', later)];
  return changes.map(({ added, removed, value }) => {
    if (added) return createSpan('added', value);
    return createSpan(removed ? 'removed' : 'unchanged', value);
  });
}

function createSpan(kind: DiffSpan['kind'], tokens: DiffToken[]): DiffSpan {
  return { kind, text: tokens.map(({ text }) => text).join('') };
}
