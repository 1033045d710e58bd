import { calculateAgreement } from './agreement';

function compareScores(humanScores, predictedScores) {
  return calculateAgreement(
    humanScores.map((human, index) => ({ human, predicted: predictedScores[index] })),
  );
}

it('reports full agreement for identical scores', () => {
  expect(compareScores([1, 3], [1, 3])).toEqual({ quadraticWeightedKappa: 1, pearson: 1, bias: 0 });
});

it('lowers kappa but not Pearson for a constant offset', () => {
  expect(compareScores([1, 3], [3, 5])).toEqual({
    quadraticWeightedKappa: 1 / 3,
    pearson: 1,
    bias: 2,
  });
});

it('matches kappa from a confusion matrix', () => {
  // The mean squared disagreement is 0.5 observed and 1.375 by chance.
  expect(compareScores([1, 2, 3, 3], [1, 3, 2, 3]).quadraticWeightedKappa).toBeCloseTo(0.636, 3);
});
