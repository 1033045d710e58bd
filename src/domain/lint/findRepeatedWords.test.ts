import { getDiagnostics, getFlaggedTexts } from '../../../test/support/lintResults';

describe('the repeated-word rule', () => {
  it('flags only the accidental doubling', () => {
    expect(getFlaggedTexts('repeated-word', 'She had had enough of the the noise.')).toEqual([
      'the the',
    ]);
  });

  it('offers the first word, with its capital, in place of both', () => {
    expect(getDiagnostics('repeated-word', 'The the bus came.')).toEqual([
      {
        ruleId: 'repeated-word',
        startIndex: 0,
        endIndex: 7,
        message: 'You wrote “the” twice.',
        replacements: ['The'],
      },
    ]);
  });

  it('flags a doubling across a wrapped line', () => {
    expect(getFlaggedTexts('repeated-word', 'I saw the\nthe bus.')).toEqual(['the\nthe']);
  });

  it.each(['I I', 'I’m I’m'])('flags %s, which is not a name', (text) => {
    expect(getFlaggedTexts('repeated-word', text)).toEqual([text]);
  });

  it.each([
    'I know that that is true.',
    'I gave her her keys.',
    'No, no, not today.',
    'I like music. Music helps.',
    'We flew to Bora Bora.',
    'Call 555 555 today.',
    'Transport\n\ntransport matters.',
    'It is the theory.',
  ])('does not flag %j', (text) => {
    expect(getFlaggedTexts('repeated-word', text)).toEqual([]);
  });
});
