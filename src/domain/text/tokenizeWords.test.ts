import fc from 'fast-check';
import { essayTextArbitrary, PROPERTY_OPTIONS } from '../../../test/support/textArbitraries';
import { countWords } from './countWords';
import { tokenizeWords } from './tokenizeWords';

describe('tokenizeWords', () => {
  it('gives UTF-16 offsets into the text as typed', () => {
    expect(tokenizeWords('🎉 Cafe\u0301!')).toEqual([
      { text: 'Cafe\u0301', normalized: 'caf\u00E9', startIndex: 3, endIndex: 8 },
    ]);
  });

  it('leaves quotation marks out of words', () => {
    const words = tokenizeWords("‘Don’t’ 'go' students’");

    expect(words.map((word) => word.text)).toEqual(['Don’t', 'go', 'students']);
  });

  it.each([
    ['Doesn’t', "doesn't"],
    ['don´t', "don't"],
    ['well\u2011known', 'well-known'],
    ['environ\u00ADment', 'environment'],
    ['bene\uFB01t', 'benefit'],
  ])('normalises %s to %s', (text, expectedWord) => {
    expect(tokenizeWords(text)[0].normalized).toBe(expectedWord);
  });

  it('returns as many words as countWords counts', () => {
    fc.assert(
      fc.property(essayTextArbitrary, (text) => {
        expect(tokenizeWords(text)).toHaveLength(countWords(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
