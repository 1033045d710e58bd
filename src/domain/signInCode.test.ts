import { extractSignInCode } from './signInCode';

describe('extractSignInCode', () => {
  it.each([
    ['spaces', ' 012 345\n'],
    ['the sentence from the email', 'Your code is 012345. Type it within 10 minutes.'],
    ['Arabic digits', '٠١٢٣٤٥'],
    ['Persian digits', '۰۱۲۳۴۵'],
    ['full-width digits', '０１２３４５'],
  ])('reads a code with %s', (_description, text) => {
    expect(extractSignInCode(text)).toBe('012345');
  });
});
