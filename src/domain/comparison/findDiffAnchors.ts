import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import type { DiffToken } from './tokenizeForDiff';

const PHRASE_TOKEN_COUNT = 3;

/** The token indexes at which a passage common to both texts starts. */
interface DiffAnchor {
  earlierIndex: number;
  laterIndex: number;
}

interface CommonPassage extends DiffAnchor {
  phraseCount: number;
}

/** Returns anchors that rise in both texts. Where passages have swapped, the longer one is kept. */
export function findDiffAnchors(earlier: DiffToken[], later: DiffToken[]): DiffAnchor[] {
  const anchors: DiffAnchor[] = [];
  const passages = sortBy(findCommonPassages(earlier, later), ({ phraseCount }) => -phraseCount);
  for (const passage of passages) {
    const insertionIndex = sortedIndexBy(anchors, passage, 'earlierIndex');
    const isInOrder =
      passage.laterIndex > (anchors[insertionIndex - 1]?.laterIndex ?? -1) &&
      passage.laterIndex < (anchors[insertionIndex]?.laterIndex ?? Infinity);
    if (isInOrder) anchors.splice(insertionIndex, 0, passage);
  }
  return anchors;
}

function findCommonPassages(earlier: DiffToken[], later: DiffToken[]): CommonPassage[] {
  const laterIndexesByPhrase = indexUniquePhrases(later);
  const passages: CommonPassage[] = [];
  for (const [phrase, earlierIndex] of indexUniquePhrases(earlier)) {
    const laterIndex = laterIndexesByPhrase.get(phrase);
    if (laterIndex === undefined) continue;
    const previous = passages.at(-1);
    const continuesPrevious =
      previous !== undefined &&
      earlierIndex === previous.earlierIndex + previous.phraseCount &&
      laterIndex === previous.laterIndex + previous.phraseCount;
    if (continuesPrevious) previous.phraseCount += 1;
    else passages.push({ earlierIndex, laterIndex, phraseCount: 1 });
  }
  return passages;
}

/** Maps each phrase that occurs exactly once to the index of its first token, in text order. */
function indexUniquePhrases(tokens: DiffToken[]): Map<string, number> {
  const keys = tokens.map(({ key }) => key);
  const indexesByPhrase = new Map<string, number>();
  const seenPhrases = new Set<string>();
  for (let index = 0; index + PHRASE_TOKEN_COUNT <= keys.length; index += 1) {
    const phrase = keys.slice(index, index + PHRASE_TOKEN_COUNT).join(' ');
    if (seenPhrases.has(phrase)) indexesByPhrase.delete(phrase);
    else indexesByPhrase.set(phrase, index);
    seenPhrases.add(phrase);
  }
  return indexesByPhrase;
}
