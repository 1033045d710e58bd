import { buildMarkedEssay } from '../../../test/fixtures/markedEssay';
import { loadDictionary } from '../../content/dictionary';
import { createContribution } from './contribution';
import { addContributions, EMPTY_TOTALS } from './totals';

function buildContributions(texts: string[], chainId?: string) {
  return texts.map((text, index) => {
    const id = `essay-${index}`;
    const essay = buildMarkedEssay(text, { id, chainId: chainId ?? id, createdAt: index + 1 });
    return createContribution(essay, loadDictionary());
  });
}

function sumEssays(...texts: string[]) {
  return addContributions(EMPTY_TOTALS, buildContributions(texts));
}

function sumVersions(...texts: string[]) {
  return addContributions(EMPTY_TOTALS, buildContributions(texts, 'chain'));
}

function getCounts(totals) {
  return Object.fromEntries(totals.entries.map(({ word, count }) => [word, count]));
}

describe('words', () => {
  it('does not confuse a word with the inflection of another', () => {
    expect(getCounts(sumEssays('She studies species and was studying the news.'))).toEqual({
      study: 2,
      species: 1,
      news: 1,
    });
  });

  it('leaves out misspellings, numbers and names', () => {
    expect(getCounts(sumEssays('The 25 gardens of Okafor are beautifull.'))).toEqual({ garden: 1 });
  });

  it('leaves out a misspelling that is another word', () => {
    expect(getCounts(sumEssays('We [loose>lose] money.'))).toEqual({ money: 1 });
  });

  it('counts a word that is also an object property', () => {
    expect(sumEssays('A constructor.', 'The constructor.').entries).toMatchObject([
      { word: 'constructor', count: 2 },
    ]);
  });

  it('adds a word to the bank at its second use', () => {
    const { history } = sumEssays('A garden.', 'A garden and a river.', 'A garden and a river.');

    expect(history.map(({ bankSize }) => bankSize)).toEqual([0, 1, 2]);
  });

  it('records when a word was first and last seen', () => {
    expect(sumEssays('A garden.', 'A river.', 'A garden.').entries[0]).toEqual({
      word: 'garden',
      count: 2,
      firstSeenAt: 1,
      lastSeenAt: 3,
    });
  });
});

describe('revisions', () => {
  it('add only their new words and extra uses', () => {
    expect(getCounts(sumVersions('A garden.', 'A garden, a garden and a river.'))).toEqual({
      garden: 2,
      river: 1,
    });
  });

  it('do not count a word again when it is removed and put back', () => {
    expect(getCounts(sumVersions('A garden.', 'A river.', 'A garden.'))).toEqual({
      garden: 1,
      river: 1,
    });
  });

  it('do not count a misspelling that was left in again', () => {
    expect(
      sumVersions('I [recieve>receive] it.', 'We [recieve>receive] it.').spellingFixes,
    ).toEqual([{ wrong: 'recieve', right: 'receive', count: 1 }]);
  });
});

describe('spelling fixes', () => {
  it('are grouped whatever their case, most frequent first', () => {
    const { spellingFixes } = sumEssays(
      'I [recieve>receive] it.',
      '[Recieve>Receive] it.',
      'In [Febuary>February].',
    );

    expect(spellingFixes).toEqual([
      { wrong: 'recieve', right: 'receive', count: 2 },
      { wrong: 'Febuary', right: 'February', count: 1 },
    ]);
  });
});
