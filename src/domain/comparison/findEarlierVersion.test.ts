import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { summariseEssay } from '../essaySummary';
import { findEarlierVersion } from './findEarlierVersion';

const first = buildAnalysedEssay({ id: 'v1', chainId: 'chain', version: 1 });
const second = buildAnalysedEssay({ id: 'v2', chainId: 'chain', version: 2 });

function findEarlierId(parentEssayId, otherEssays) {
  const essay = buildAnalysedEssay({ id: 'v4', chainId: 'chain', version: 4, parentEssayId });
  return findEarlierVersion(essay, [...otherEssays, essay].map(summariseEssay))?.id;
}

it('prefers the parent to a newer version', () => {
  expect(findEarlierId('v1', [first, second])).toBe('v1');
});

it('takes the latest earlier version when the parent is deleted', () => {
  expect(findEarlierId('v3', [second, first])).toBe('v2');
});

it('ignores drafts and other essays', () => {
  const draft = buildEssay({ id: 'v2', chainId: 'chain', version: 2 });

  expect(findEarlierId('v3', [draft, buildAnalysedEssay({ id: 'other' })])).toBeUndefined();
});
