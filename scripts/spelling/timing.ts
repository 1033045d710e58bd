export interface Measurement<Result = unknown> {
  result: Result;
  elapsedMs: number;
}

export function measureCall<Result>(call: () => Result): Measurement<Result> {
  const startMs = performance.now();
  const result = call();
  return { result, elapsedMs: performance.now() - startMs };
}

/** Nearest-rank percentile of the elapsed times. `percentile` is between 1 and 100. */
export function getPercentileMs(measurements: readonly Measurement[], percentile: number): number {
  const times = measurements
    .map(({ elapsedMs }) => elapsedMs)
    .sort((first, second) => first - second);
  return times[Math.ceil((times.length * percentile) / 100) - 1] ?? NaN;
}
