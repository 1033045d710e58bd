import { buildAnalysedEssay } from '../../../test/fixtures/records';
import { summariseEssay } from '../essaySummary';
import {
  calculateAverageScore,
  calculateScoreChange,
  calculateSkillAverages,
  listScorePoints,
} from './scoreStats';

function buildSummaries(scores: number[]) {
  return scores.map((overall, index) =>
    summariseEssay(buildAnalysedEssay({ body: 'Text.', createdAt: index }, { overall })),
  );
}

it('rounds the average score', () => {
  expect(calculateAverageScore(buildSummaries([60, 65]))).toBe(63);
});

it('averages each skill separately', () => {
  const summaries = buildSummaries([60, 70]);
  summaries[0].result.skillScores.grammar = 30;

  expect(calculateSkillAverages(summaries).map(({ average }) => average)).toEqual([
    65, 65, 65, 50, 65,
  ]);
});

it.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [20, 20],
  [21, 11],
  [1000, 20],
])('draws %i essays as %i points', (essayCount, pointCount) => {
  expect(listScorePoints(buildSummaries(Array(essayCount).fill(60)))).toHaveLength(pointCount);
});

it('keeps every essay of a long history behind one point', () => {
  const summaries = buildSummaries(Array(47).fill(60));

  expect(listScorePoints(summaries).flatMap((point) => point.summaries)).toEqual(summaries);
});

it('measures the change from the first point to the last', () => {
  expect(calculateScoreChange(listScorePoints(buildSummaries([55, 80, 72])))).toBe(17);
});
