import { essaySchema, isAnalysed } from '../../src/domain/essay';
import { describeGoal } from '../../src/domain/goal/describeGoal';
import { createSampleRecords, SAMPLE_ESSAYS } from './createSampleRecords';

const NOW = Date.UTC(2027, 0, 8, 12);
const { essays, goal } = createSampleRecords(NOW);

it('creates essays that the storage schema accepts', () => {
  expect(essays.filter((essay) => !essaySchema.safeParse(essay).success)).toEqual([]);
});

it('locates every listed mistake at its quote', () => {
  const expectedLocations = SAMPLE_ESSAYS.flatMap(({ chainId, versions }) =>
    versions.flatMap(({ paragraphs, mistakes }, index) =>
      mistakes.map(([, quote]) => {
        const quoteIndex = paragraphs.join('\n\n').indexOf(quote.replace(/[[\]]/g, ''));
        return `${chainId}-${index + 1} at ${quoteIndex + quote.indexOf('[')}`;
      }),
    ),
  );

  const locations = essays
    .filter(isAnalysed)
    .flatMap(({ id, feedback }) =>
      feedback.corrections.map(({ startIndex }) => `${id} at ${startIndex}`),
    );

  expect(locations.sort()).toEqual(expectedLocations.sort());
});

it('links each revision to the version before it', () => {
  const versions = essays.filter((essay) => essay.chainId === 'sample-remote-work');

  expect(versions.map((essay) => essay.parentEssayId)).toEqual([
    undefined,
    'sample-remote-work-1',
    'sample-remote-work-2',
  ]);
});

it('sets the exam date relative to the day of signing in', () => {
  expect(describeGoal(goal, NOW)).toBe('IELTS in 24 days · goal 7.0');
});
