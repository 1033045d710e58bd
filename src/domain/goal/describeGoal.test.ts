/** @jest-environment ./test/support/londonTimeEnvironment.js */
import { describeGoal, describeGoalDistance } from './describeGoal';

const IELTS_GOAL = { mode: 'ielts_t2', targetOverall: 75 };
const GENERAL_GOAL = { mode: 'general', targetOverall: 80 };
/** The clocks go forward on 28 March. */
const NOW = new Date('2027-03-20T23:30').getTime();

describe('describeGoal', () => {
  it.each([
    ['2027-04-13', 'IELTS in 24 days · goal 7.0'],
    ['2027-03-21', 'IELTS tomorrow · goal 7.0'],
    ['2027-03-20', 'IELTS today · goal 7.0'],
    ['2027-03-19', 'IELTS · goal 7.0'],
    [undefined, 'IELTS · goal 7.0'],
  ])('describes an exam on %s as "%s"', (examDate, expected) => {
    expect(describeGoal({ ...IELTS_GOAL, examDate }, NOW)).toBe(expected);
  });

  it('describes a goal with no exam by its overall score', () => {
    expect(describeGoal({ ...GENERAL_GOAL, examDate: '2027-03-25' }, NOW)).toBe(
      'Goal: score 80 in 5 days',
    );
  });
});

describe('describeGoalDistance', () => {
  it.each([
    [72, '3 points to 7.0'],
    [74, '1 point to 7.0'],
    [75, 'Goal reached'],
  ])('describes a score of %i as "%s"', (overall, expected) => {
    expect(describeGoalDistance(IELTS_GOAL, 'ielts_t2', overall)).toBe(expected);
  });

  it('covers the other task of the same exam', () => {
    expect(describeGoalDistance(IELTS_GOAL, 'ielts_t1', 70)).toBe('5 points to 7.0');
  });

  it('says nothing about an essay for another exam', () => {
    expect(describeGoalDistance(IELTS_GOAL, 'gre', 70)).toBeUndefined();
  });

  it('gives a TOEFL target on the scale of the essay', () => {
    const goal = { mode: 'toefl_discussion', targetOverall: 75 };

    expect(describeGoalDistance(goal, 'toefl_ind', 70)).toBe('5 points to 24');
  });

  it('applies a goal with no exam to every mode', () => {
    expect(describeGoalDistance(GENERAL_GOAL, 'ielts_t2', 70)).toBe('10 points to 80');
  });
});
