import { getLemma } from './getLemma';

describe('getLemma', () => {
  it.each([
    ['children', 'child'],
    ['went', 'go'],
    ['happier', 'happy'],
    ['believes', 'believe'],
    ['masses', 'mass'],
    ['wives', 'wife'],
    ['hoping', 'hope'],
    ['hopping', 'hop'],
    ['hated', 'hate'],
    ['programmes', 'programme'],
  ])('reduces %s to %s', (word, expectedLemma) => {
    expect(getLemma(word)).toBe(expectedLemma);
  });

  it.each(['species', 'news', 'discuss', 'evening', 'physics', 'number', 'owner', 'constructor'])(
    'leaves %s as it is',
    (word) => {
      expect(getLemma(word)).toBe(word);
    },
  );

  it.each([
    ['their', 'lives', 'life'],
    ['she', 'lives', 'live'],
    ['the', 'building', 'building'],
    ['are', 'building', 'build'],
  ])('reads "%s %s" as %s', (previousWord, word, expectedLemma) => {
    expect(getLemma(word, previousWord)).toBe(expectedLemma);
  });
});
