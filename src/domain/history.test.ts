import { buildEssay } from '../../test/fixtures/records';
import { summariseEssay } from './essaySummary';
import { groupIntoChains, groupIntoPeriods, searchChains } from './history';

function buildChains(...essays) {
  return groupIntoChains(
    essays.map((essay, index) => summariseEssay(buildEssay({ id: `essay-${index}`, ...essay }))),
  );
}

describe('groupIntoChains', () => {
  it('keeps versions linked when the one between them is deleted', () => {
    const chains = buildChains({ chainId: 'chain', version: 1 }, { chainId: 'chain', version: 3 });

    expect(chains).toMatchObject([{ latest: { version: 3 }, earlierVersions: [{ version: 1 }] }]);
  });

  it('puts the most recently changed essay first', () => {
    const chains = buildChains({ title: 'Old', updatedAt: 1 }, { title: 'New', updatedAt: 2 });

    expect(chains.map((chain) => chain.latest.title)).toEqual(['New', 'Old']);
  });
});

describe('groupIntoPeriods', () => {
  it('titles this week, this year’s months and earlier months', () => {
    const dates = ['2027-02-08T00:00', '2027-02-07T23:59', '2027-01-20T12:00', '2026-12-31T12:00'];
    const chains = buildChains(...dates.map((date) => ({ updatedAt: Date.parse(date) })));

    const sections = groupIntoPeriods(chains, Date.parse('2027-02-10T12:00'));

    expect(sections.map((section) => section.title)).toEqual([
      'This week',
      'February',
      'January',
      'December 2026',
    ]);
  });
});

describe('searchChains', () => {
  const chains = buildChains(
    { title: 'Free public transport' },
    { title: 'My café' },
    { title: '' },
  );

  it.each([
    ['a misspelled word', 'transprot', ['Free public transport']],
    ['capitals and pasted spaces', ' PUBLIC\u00a0\ttransport\r\n', ['Free public transport']],
    ['a missing accent', 'cafe', ['My café']],
    ['a decomposed accent', 'cafe\u0301', ['My café']],
    ['the title shown for an untitled essay', 'untitled', ['']],
    ['an unrelated word', 'volcano', []],
  ])('handles %s', (_description, query, expectedTitles) => {
    expect(searchChains(chains, query).map((chain) => chain.latest.title)).toEqual(expectedTitles);
  });
});
