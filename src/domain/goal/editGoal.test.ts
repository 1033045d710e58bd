/** @jest-environment ./test/support/londonTimeEnvironment.js */
import { formatTarget } from './describeGoal';
import { changeGoalMode, formatExamDate, listTargets, suggestGoal } from './editGoal';

it('offers each IELTS band from 4.0 to 9.0 once', () => {
  const labels = listTargets('ielts_t2').map((targetOverall) =>
    formatTarget({ mode: 'ielts_t2', targetOverall }),
  );

  expect(labels.join(' ').replaceAll('Band ', '')).toBe(
    '4.0 4.5 5.0 5.5 6.0 6.5 7.0 7.5 8.0 8.5 9.0',
  );
});

it('keeps the level of the target when the exam changes', () => {
  const goal = changeGoalMode({ mode: 'ielts_t2', targetOverall: 59 }, 'cambridge');

  expect(formatTarget(goal)).toBe('Score 160');
});

it('suggests the exam of the default mode', () => {
  expect(suggestGoal('toefl_email')).toEqual({ mode: 'toefl_discussion', targetOverall: 75 });
});

it('stores the local date, not the UTC date', () => {
  expect(formatExamDate(new Date('2027-07-01T00:30'))).toBe('2027-07-01');
});
