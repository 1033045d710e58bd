import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';

interface ScorePair {
  human: number;
  predicted: number;
}

interface Agreement {
  quadraticWeightedKappa: number;
  pearson: number;
  /** Positive when the predicted scores are higher than the human ones. */
  bias: number;
}

/** A statistic that is undefined for `pairs`, such as Pearson for constant scores, is NaN. */
export function calculateAgreement(pairs: ScorePair[]): Agreement {
  const humanMean = meanBy(pairs, 'human');
  const predictedMean = meanBy(pairs, 'predicted');
  const humanVariance = calculateVariance(pairs.map((pair) => pair.human));
  const predictedVariance = calculateVariance(pairs.map((pair) => pair.predicted));
  const covariance = meanBy(
    pairs,
    (pair) => (pair.human - humanMean) * (pair.predicted - predictedMean),
  );
  const bias = predictedMean - humanMean;
  return {
    // For equally spaced categories, this equals the usual confusion-matrix definition.
    quadraticWeightedKappa: (2 * covariance) / (humanVariance + predictedVariance + bias ** 2),
    pearson: covariance / Math.sqrt(humanVariance * predictedVariance),
    bias,
  };
}

export function calculateVariance(values: number[]): number {
  const meanValue = mean(values);
  return meanBy(values, (value) => (value - meanValue) ** 2);
}
