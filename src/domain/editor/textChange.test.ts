import fc from 'fast-check';

import { editedTextArbitrary } from '../../../test/fixtures/textEdits';
import { countWords } from '../text/countWords';
import { compareTexts, getWordCountDelta } from './textChange';

it('finds the text that a replacement leaves unchanged', () => {
  expect(compareTexts('Cars are fast.', 'Cars go fast.')).toMatchObject({
    prefixLength: 5,
    suffixLength: 6,
  });
});

it('counts one word fewer when a hyphen joins two words', () => {
  expect(getWordCountDelta(compareTexts('A part time job', 'A part-time job'))).toBe(-1);
});

it('agrees with a full word count after any edit', () => {
  fc.assert(
    fc.property(editedTextArbitrary, ({ previousText, text }) => {
      expect(getWordCountDelta(compareTexts(previousText, text))).toBe(
        countWords(text) - countWords(previousText),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
