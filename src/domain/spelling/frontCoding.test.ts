import { decodeSortedWords, encodeSortedWords } from './frontCoding';

describe('front coding', () => {
  it('replaces a shared prefix with its length', () => {
    expect(encodeSortedWords(['teach', 'teacher', 'team'])).toBe('0teach,5er,3m');
  });

  it('restores words that share more than nine letters', () => {
    const words = ['a', 'a lot', 'international', 'internationally'];

    expect(decodeSortedWords(encodeSortedWords(words))).toEqual(words);
  });
});
