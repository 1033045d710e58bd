import { TRANSPORT_ESSAY } from '../../../test/fixtures/essays';
import { buildEssay } from '../../../test/fixtures/records';
import { findAnalysisBlocker } from './analysisBlocker';

it.each([
  [49, 'too-few-words'],
  [50, undefined],
  [1500, undefined],
  [1501, 'too-many-words'],
])('gives an essay of %d words the blocker %s', (wordCount, expected) => {
  expect(findAnalysisBlocker(buildEssay({ body: 'word '.repeat(wordCount) }))).toBe(expected);
});

it('blocks an essay of 20,001 characters', () => {
  expect(findAnalysisBlocker(buildEssay({ body: TRANSPORT_ESSAY.padEnd(20_001, 'a') }))).toBe(
    'too-many-characters',
  );
});

it('treats a revision that only gained a trailing space as unchanged', () => {
  const revision = { parentBody: TRANSPORT_ESSAY, openCorrections: [] };

  expect(findAnalysisBlocker(buildEssay({ body: `${TRANSPORT_ESSAY} `, revision }))).toBe(
    'unchanged-revision',
  );
});
