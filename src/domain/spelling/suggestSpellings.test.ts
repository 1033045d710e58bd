import { loadDictionary } from '../../content/dictionary';
import { suggestSpellings } from './suggestSpellings';

const dictionary = loadDictionary();

describe('suggestSpellings', () => {
  it.each([
    ['a missing apostrophe', 'dont', "don't"],
    ['a missing capital', 'english', 'English'],
    ['the pronoun I', 'i', 'I'],
    ['a transposition', 'recieve', 'receive'],
    ['wrong doubling', 'neccesary', 'necessary'],
    ['a wrong vowel', 'seperate', 'separate'],
    ['a similar sound', 'sosiety', 'society'],
    ['a silent letter', 'wich', 'which'],
    ['a missing first letter', 'nowledge', 'knowledge'],
    ['a joined phrase', 'alot', 'a lot'],
    ['two joined words', 'schooluniform', 'school uniform'],
    ['a missing hyphen', 'wellknown', 'well-known'],
    ['an irregular past tense', 'teached', 'taught'],
    ['an irregular plural', 'childs', 'children'],
    ['the plural of an uncountable noun', 'homeworks', 'homework'],
    ['one part of a compound', 'well-knwon', 'well-known'],
    ['a British spelling', 'neighbourhod', 'neighbourhood'],
    ['an American spelling', 'neighborhod', 'neighborhood'],
  ])('corrects %s first', (_name, word, expectedSpelling) => {
    expect(suggestSpellings(word, dictionary)[0]).toBe(expectedSpelling);
  });

  it('keeps a possessive, and offers no invalid one', () => {
    expect(suggestSpellings('goverment’s', dictionary)).toEqual(["government's"]);
  });

  it.each([
    ['Becuase', 'Because'],
    ['BECUASE', 'BECAUSE'],
    ['Alot', 'A lot'],
    ['Im', "I'm"],
    ['non-English-speeking', 'non-English-speaking'],
  ])('keeps the capitalisation of %s', (word, expectedSpelling) => {
    expect(suggestSpellings(word, dictionary)[0]).toBe(expectedSpelling);
  });

  it('returns at most five suggestions', () => {
    expect(suggestSpellings('bax', dictionary)).toHaveLength(5);
  });

  it.each([
    ['fuking', 'fucking'],
    ['shitt', 'shit'],
    ['bitchs', 'bitches'],
    ['retardd', 'retarded'],
  ])('does not correct %s to an offensive word', (word, offensiveWord) => {
    expect(suggestSpellings(word, dictionary)).not.toContain(offensiveWord);
  });

  it.each([
    ['an empty string', ''],
    ['another alphabet', 'спасибо'],
    ['several joined words', 'thegovernmentshouldinvestinpublictransport'],
    ['100,000 characters', 'a'.repeat(100_000)],
  ])('returns nothing for %s', (_name, word) => {
    expect(suggestSpellings(word, dictionary)).toEqual([]);
  });
});
