import { countWords } from './countWords';

describe('countWords', () => {
  it('counts a hyphenated word, a contraction and a price as one word each', () => {
    expect(countWords('My sister-in-law doesn’t earn $30,000.')).toBe(5);
  });

  it('counts ten five-word sentences as 50', () => {
    expect(countWords("We don't like part-time work. ".repeat(10))).toBe(50);
  });

  it.each([
    '3.5',
    '10:30',
    '24/7',
    'e.g.',
    'U.S.A.',
    'R&D',
    'don´t',
    'привет',
    'ana.silva@example.com',
    'https://example.com/a-b?c=1',
    'example.co.uk',
  ])('counts %s as one word', (text) => {
    expect(countWords(text)).toBe(1);
  });

  it.each([
    'cars—buses',
    'cars – buses',
    'cars - buses',
    'cars--buses',
    'cars,buses',
    'cars.Buses',
    'and/or',
  ])('counts %s as two words', (text) => {
    expect(countWords(text)).toBe(2);
  });

  it.each(['', ' \n ', '... — !?', '🎉 ❤️ 1️⃣ 👩‍👩‍👧'])('finds no words in %j', (text) => {
    expect(countWords(text)).toBe(0);
  });

  it.each([
    ['CRLF', 'The café\r\nis well-known'],
    ['non-breaking spaces', 'The\u00A0café\u202Fis well-known'],
    ['tabs', 'The\tcafé is\twell-known'],
    ['a byte-order mark', '\uFEFFThe café is well-known'],
    ['decomposed accents', 'The re\u0301sume\u0301 is well-known'],
    ['a soft hyphen', 'The ca\u00ADfé is well-known'],
    ['a non-breaking hyphen', 'The café is well\u2011known'],
  ])('counts text with %s like clean text', (_name, text) => {
    expect(countWords(text)).toBe(4);
  });

  it.each([
    ['a', 1],
    ['a-', 1],
    ['a+', 50_000],
    ['abc.', 25_000],
    [' ', 0],
  ])('counts 100,000 characters of %j', (unit, expectedCount) => {
    expect(countWords(unit.repeat(100_000 / unit.length))).toBe(expectedCount);
  });
});
