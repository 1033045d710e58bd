/** @jest-environment ./test/support/londonTimeEnvironment.js */
import { calculateStreak } from './streak';

function getStreak(localTimes: string[], now: string) {
  const streak = calculateStreak(
    localTimes.map((time) => new Date(time).getTime()),
    new Date(now).getTime(),
  );
  return { ...streak, dailyCounts: streak.days.map((day) => day.essayCount) };
}

it('runs in a time zone that has daylight saving', () => {
  expect(new Date('2027-07-01T12:00').getTimezoneOffset()).toBe(-60);
});

it('counts the essays of each of the last 7 days', () => {
  const times = ['2027-01-01T23:59', '2027-01-02T00:00', '2027-01-08T09:00', '2027-01-08T10:00'];

  expect(getStreak(times, '2027-01-08T12:00')).toMatchObject({
    dailyCounts: [1, 0, 0, 0, 0, 0, 2],
    essayCount: 3,
  });
});

it('counts essays on either side of local midnight as two days', () => {
  const times = ['2027-07-01T23:59', '2027-07-02T00:01'];

  expect(getStreak(times, '2027-07-02T00:02').consecutiveDayCount).toBe(2);
});

it('keeps a run that reaches yesterday until today ends', () => {
  expect(
    getStreak(['2027-01-06T08:00', '2027-01-07T08:00'], '2027-01-08T23:59').consecutiveDayCount,
  ).toBe(2);
});

it('ends a run at the midnight after a day with no essay', () => {
  expect(
    getStreak(['2027-01-06T08:00', '2027-01-07T08:00'], '2027-01-09T00:00').consecutiveDayCount,
  ).toBe(0);
});

it('continues a run across the 23-hour day when the clocks go forward', () => {
  const times = ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:10'];

  expect(getStreak(times, '2027-03-29T00:20')).toMatchObject({
    dailyCounts: [0, 0, 0, 0, 1, 1, 1],
    consecutiveDayCount: 3,
  });
});

it('counts the 25-hour day once when the clocks go back', () => {
  const times = ['2027-10-31T00:10', '2027-10-31T23:40'];

  expect(getStreak(times, '2027-10-31T23:50')).toMatchObject({
    dailyCounts: [0, 0, 0, 0, 0, 0, 2],
    consecutiveDayCount: 1,
  });
});

it('counts a run that is longer than the 7 days shown', () => {
  const times = [11, 12, 13, 14, 15, 16, 17, 18, 19, 20].map((day) => `2027-01-${day}T12:00`);

  expect(getStreak(times, '2027-01-20T13:00').consecutiveDayCount).toBe(10);
});
