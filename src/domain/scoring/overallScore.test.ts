import { calculateOverallScore } from './overallScore';

it('weights each score', () => {
  const criteria = [
    { score: 80, weight: 75 },
    { score: 40, weight: 25 },
  ];

  expect(calculateOverallScore(criteria)).toBe(70);
});

it('rounds a half up', () => {
  const criteria = [
    { score: 70, weight: 12.5 },
    { score: 71, weight: 12.5 },
  ];

  expect(calculateOverallScore(criteria)).toBe(71);
});

it('ignores a criterion with weight 0', () => {
  const criteria = [
    { score: 60, weight: 25 },
    { score: 0, weight: 0 },
  ];

  expect(calculateOverallScore(criteria)).toBe(60);
});
