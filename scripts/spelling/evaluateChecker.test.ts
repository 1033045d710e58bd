import { evaluateChecker } from './evaluateChecker';

const checker = { name: 'fixed', loadMs: 0, suggest: () => ['the', 'ten', 'tea', 'tech'] };

describe('evaluateChecker', () => {
  it('reports how often the correction is first and in the top three', () => {
    const cases = ['The', 'tea', 'tech', 'they'].map((correction) => ({
      misspelling: 'teh',
      correction,
    }));

    expect(evaluateChecker(checker, cases)[0]).toMatchObject({
      subset: 'all',
      rows: 4,
      first: '25.0%',
      'top three': '50.0%',
    });
  });

  it('puts every misspelling of one correction in the same half', () => {
    const cases = ['teh', 'hte', 'th', 'thw'].map((misspelling) => ({
      misspelling,
      correction: 'the',
    }));

    expect(evaluateChecker(checker, cases).map(({ rows }) => rows)).toEqual([4, 4]);
  });
});
