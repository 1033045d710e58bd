import { describeLengthWeakness } from './lengthWeakness';

const PTE_RANGE = { minWords: 200, maxWords: 300 };

it.each([200, 300])('finds no weakness at the boundary of %i words', (wordCount) => {
  expect(describeLengthWeakness('pte', wordCount, PTE_RANGE)).toBeUndefined();
});

it('finds no weakness without a range', () => {
  expect(describeLengthWeakness('general', 50, undefined)).toBeUndefined();
});

it('describes an essay under the minimum', () => {
  expect(describeLengthWeakness('ielts_t2', 249, { minWords: 250 })).toBe(
    'Your essay has 249 words, but this task needs at least 250 words. Add a reason or an example to each main point.',
  );
});

it('describes an essay over the maximum', () => {
  expect(describeLengthWeakness('college', 1200, { minWords: 250, maxWords: 650 })).toBe(
    'Your essay has 1,200 words, but this task needs 250–650 words. Cut repeated ideas and extra words.',
  );
});

it('does not present an advised length as a requirement', () => {
  expect(describeLengthWeakness('gre', 300, { minWords: 400, isAdvised: true })).toContain(
    'we advise at least 400 words',
  );
});

it.each([119, 381])('warns that PTE gives zero to %i words', (wordCount) => {
  expect(describeLengthWeakness('pte', wordCount, PTE_RANGE)).toContain('would give zero');
});

it.each([120, 380])('does not warn of a zero for a PTE essay of %i words', (wordCount) => {
  expect(describeLengthWeakness('pte', wordCount, PTE_RANGE)).not.toContain('zero');
});
