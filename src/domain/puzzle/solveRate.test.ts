import { calculateSolveRate } from './solveRate';

describe('calculateSolveRate', () => {
  it('returns undefined with no results', () => {
    expect(calculateSolveRate([])).toBeUndefined();
  });

  it('divides solved results by all results', () => {
    const results = [true, true, false, true].map((isSolved) => ({ isSolved }));

    expect(calculateSolveRate(results)).toBe(0.75);
  });
});
