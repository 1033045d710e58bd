import { formatWordRange, type ExamMode, type WordRange } from '../examModes';
import { formatCount } from '../formatCount';

/** PTE scores an essay of any other length as zero. */
const PTE_SCORED_RANGE = { minWords: 120, maxWords: 380 };

/** Returns undefined when `wordCount` is within `wordRange`, or there is no range. */
export function describeLengthWeakness(
  mode: ExamMode,
  wordCount: number,
  wordRange: WordRange | undefined,
): string | undefined {
  if (!wordRange || isWithinRange(wordCount, wordRange)) return undefined;

  const target =
    wordRange.maxWords === undefined
      ? `at least ${wordRange.minWords} words`
      : formatWordRange(wordRange);
  const expectation = wordRange.isAdvised ? `we advise ${target}` : `this task needs ${target}`;
  const sentences = [
    `Your essay has ${formatCount(wordCount, 'word')}, but ${expectation}.`,
    wordCount < wordRange.minWords
      ? 'Add a reason or an example to each main point.'
      : 'Cut repeated ideas and extra words.',
  ];
  if (mode === 'pte' && !isWithinRange(wordCount, PTE_SCORED_RANGE)) {
    const { minWords, maxWords } = PTE_SCORED_RANGE;
    sentences.push(
      `The real exam would give zero to an essay under ${minWords} or over ${maxWords} words.`,
    );
  }
  return sentences.join(' ');
}

function isWithinRange(wordCount: number, { minWords, maxWords = Infinity }: WordRange): boolean {
  return minWords <= wordCount && wordCount <= maxWords;
}
