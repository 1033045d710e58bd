import { loadDictionary } from '../../content/dictionary';
import { countLemmas } from './countLemmas';

function getLemmaCounts(text) {
  return Object.fromEntries(countLemmas(text, loadDictionary()));
}

describe('countLemmas', () => {
  it('merges inflections, but not a lemma that is another word', () => {
    expect(getLemmaCounts('She studies species and was studying the news.')).toEqual({
      study: 2,
      species: 1,
      news: 1,
    });
  });

  it.each([
    ['stop-words and their inflections', 'They were making music without us.'],
    ['contractions', "It's music, isn’t it?"],
    ['misspellings', 'We recieve music.'],
    ['numbers', 'Music in 2020 for three or 4th.'],
    ['addresses', 'Music at www.example.com'],
    ['names that are also words', 'Bill has music for Rose and Bill’s.'],
    ['a name that starts a sentence', 'London has music.'],
  ])('leaves out %s', (_name, text) => {
    expect(getLemmaCounts(text)).toEqual({ music: 1 });
  });

  it('counts a possessive as its noun', () => {
    expect(getLemmaCounts("The child’s and the children's")).toEqual({ child: 2 });
  });

  it('counts a hyphenated compound as one word', () => {
    expect(getLemmaCounts('It is part-time.')).toEqual({ 'part-time': 1 });
  });

  it('counts text in block capitals', () => {
    expect(getLemmaCounts('CITIES NEED PARKS.')).toEqual({ city: 1, need: 1, park: 1 });
  });

  it('counts composed, decomposed and missing accents as one word', () => {
    expect(getLemmaCounts('caf\u00E9 cafe\u0301 cafes')).toEqual({ cafe: 3 });
  });

  it('counts a word that is a property of Object', () => {
    expect(countLemmas('A constructor', loadDictionary()).get('constructor')).toBe(1);
  });
});
