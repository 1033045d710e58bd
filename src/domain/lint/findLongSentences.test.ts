import { getDiagnostics } from '../../../test/support/lintResults';

function createSentence(wordCount) {
  return `We${' go'.repeat(wordCount - 1)}.`;
}

describe('the long-sentence rule', () => {
  it('flags the whole of a 41-word sentence', () => {
    expect(getDiagnostics('long-sentence', `Hello. ${createSentence(41)} Bye.`)).toEqual([
      {
        ruleId: 'long-sentence',
        startIndex: 7,
        endIndex: 130,
        message:
          'This sentence has 41 words. Shorter sentences are easier to read, so try to split it.',
      },
    ]);
  });

  it('does not flag a 40-word sentence', () => {
    expect(getDiagnostics('long-sentence', createSentence(40))).toEqual([]);
  });

  it('does not add an unpunctuated line to the next sentence', () => {
    expect(getDiagnostics('long-sentence', `Dear Ms Okafor\n\n${createSentence(39)}`)).toEqual([]);
  });
});
