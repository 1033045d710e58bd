import { fitRidgeRegression } from './fitRidgeRegression';

it('recovers an exact linear relation when there is no penalty', () => {
  const model = fitRidgeRegression(
    [
      [0, 0],
      [1, 0],
      [0, 10],
      [2, 20],
    ],
    [5, 7, 2, 3],
    0,
  );

  expect(model).toEqual({
    intercept: expect.closeTo(5),
    coefficients: [expect.closeTo(2), expect.closeTo(-0.3)],
  });
});

it('restores the spread that the penalty removes', () => {
  const { coefficients } = fitRidgeRegression([[1], [2], [3]], [10, 20, 30], 100);

  expect(coefficients).toEqual([expect.closeTo(10)]);
});
