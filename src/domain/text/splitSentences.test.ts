import fc from 'fast-check';
import { essayTextArbitrary, PROPERTY_OPTIONS } from '../../../test/support/textArbitraries';
import { splitSentences } from './splitSentences';
import { tokenizeWords } from './tokenizeWords';

function getSentenceTexts(text) {
  return splitSentences(text).map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

describe('splitSentences', () => {
  it('does not split at an abbreviation or a decimal point', () => {
    expect(getSentenceTexts('Dr. Rao paid approx. 3.5 dollars. He left.')).toEqual([
      'Dr. Rao paid approx. 3.5 dollars.',
      'He left.',
    ]);
  });

  it.each([
    'J. K. Rowling wrote it.',
    'Big cities, e.g. Paris, are busy.',
    'Pens, books, etc. are free.',
    'The U.S. economy grew.',
    'Smith et al. (2020, p. 4) agree.',
    '"Why?" she asked.',
    'Well... maybe not.',
    'Visit www.example.com today.',
    'This line was wrapped\r\nby another program.',
  ])('keeps %j whole', (text) => {
    expect(getSentenceTexts(text)).toEqual([text]);
  });

  it.each([
    ['Why? Because!', ['Why?', 'Because!']],
    ['I said no. He left.', ['I said no.', 'He left.']],
    ['Bring pens, etc. They help.', ['Bring pens, etc.', 'They help.']],
    ['It rains. we stay in.', ['It rains.', 'we stay in.']],
    ['It rains.We stay in.', ['It rains.', 'We stay in.']],
    ['It rains . We stay in', ['It rains .', 'We stay in']],
    ['He said “Go.” “No,” I said.', ['He said “Go.”', '“No,” I said.']],
    ['Dear Ms Okafor,\nI am writing.', ['Dear Ms Okafor,', 'I am writing.']],
    ['my title\r\n\r\nmy essay', ['my title', 'my essay']],
  ])('splits %j in two', (text, expectedSentences) => {
    expect(getSentenceTexts(text)).toEqual(expectedSentences);
  });

  it('finds no sentence in text without words', () => {
    expect(splitSentences(' ... ')).toEqual([]);
  });

  it('puts every word in exactly one sentence', () => {
    fc.assert(
      fc.property(essayTextArbitrary, (text) => {
        expect(splitSentences(text).flatMap(({ words }) => words)).toEqual(tokenizeWords(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
