import mean from 'lodash/mean';
import { Matrix, solve } from 'ml-matrix';

import { calculateVariance } from './agreement';

interface LinearModel {
  intercept: number;
  coefficients: number[];
}

/**
 * Fits on standardised features and returns coefficients for the raw ones. Regression pulls
 * predictions towards the mean, which would keep every essay in the middle bands, so the
 * coefficients are scaled until the predictions have the variance of `targets`.
 */
export function fitRidgeRegression(
  featureRows: number[][],
  targets: number[],
  penalty: number,
): LinearModel {
  const features = new Matrix(featureRows);
  // A constant feature has no deviation; dividing it by 1 leaves it with a zero coefficient.
  const deviations = features.standardDeviation('column').map((deviation) => deviation || 1);
  const standardised = features.clone().center('column').divRowVector(deviations);
  const transposed = standardised.transpose();
  const coefficients = solve(
    transposed.mmul(standardised).add(Matrix.eye(features.columns).mul(penalty)),
    transposed.mmul(Matrix.columnVector(targets)),
  ).divColumnVector(deviations);

  const predictions = features.mmul(coefficients).to1DArray();
  const scale = Math.sqrt(calculateVariance(targets) / calculateVariance(predictions));
  return {
    intercept: mean(targets) - scale * mean(predictions),
    coefficients: coefficients.mul(scale).to1DArray(),
  };
}
