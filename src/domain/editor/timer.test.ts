import { createTimer, formatCountdown, stopTimer } from './timer';

const ONE_MINUTE_TIMER = createTimer(1, 0);

it('stops at the time of submission before the deadline', () => {
  expect(stopTimer(ONE_MINUTE_TIMER, 30_000, 45_000).stoppedAt).toBe(45_000);
});

it('stops at the deadline when the essay was finished in time and submitted later', () => {
  expect(stopTimer(ONE_MINUTE_TIMER, 30_000, 900_000).stoppedAt).toBe(60_000);
});

it('does not count a save just after the deadline', () => {
  expect(stopTimer(ONE_MINUTE_TIMER, 65_000, 70_000).stoppedAt).toBe(60_000);
});

it('counts writing after the deadline', () => {
  expect(stopTimer(ONE_MINUTE_TIMER, 80_000, 900_000).stoppedAt).toBe(80_000);
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(2345)).toBe('39:05');
});
