import { getDiagnostics, getFlaggedTexts } from '../../../test/support/lintResults';

function repeatInSentences(word, count) {
  return `It is ${word}. `.repeat(count);
}

describe('the overused-word rule', () => {
  it('flags a word once, at its fourth use', () => {
    expect(getDiagnostics('overused-word', repeatInSentences('good', 6))).toEqual([
      {
        ruleId: 'overused-word',
        startIndex: 42,
        endIndex: 46,
        message: 'You use “good” many times in a few lines. Try a different word here.',
      },
    ]);
  });

  it('counts a singular and its plural together', () => {
    const text = 'Cities grow. My city is old, and this city is like other cities.';

    expect(getFlaggedTexts('overused-word', text)).toEqual(['cities']);
  });

  it('flags at most three words', () => {
    const text = ['good', 'nice', 'great', 'fine']
      .map((word) => repeatInSentences(word, 4))
      .join('');

    expect(getFlaggedTexts('overused-word', text)).toEqual(['good', 'nice', 'great']);
  });

  it('does not flag three uses', () => {
    expect(getFlaggedTexts('overused-word', repeatInSentences('good', 3))).toEqual([]);
  });

  it('does not flag uses that are far apart', () => {
    const text = `It is good. ${repeatInSentences('so', 5)}`.repeat(6);

    expect(getFlaggedTexts('overused-word', text)).toEqual([]);
  });

  it('does not flag a word of the question', () => {
    const options = { promptText: 'Should a student work?' };

    expect(getFlaggedTexts('overused-word', repeatInSentences('students', 4), options)).toEqual([]);
  });

  it.each([
    ['a stop-word', 'their'],
    ['a name', 'Lagos'],
    ['a number', '2020'],
    ['a misspelling', 'goood'],
  ])('does not flag %s', (_name, word) => {
    expect(getFlaggedTexts('overused-word', repeatInSentences(word, 4))).toEqual([]);
  });
});
