import { buildMarkedEssay, buildRevisedEssay } from '../../../test/fixtures/markedEssays';
import { compareCriteria, describeScoreChange, formatScoreChange } from './compareScores';

it('matches criteria across modes and puts the largest gain first', () => {
  const later = buildRevisedEssay({ mode: 'general' });

  expect(compareCriteria(buildMarkedEssay().feedback, later.feedback)).toEqual([
    { name: 'Grammar', earlierScore: 69, laterScore: 87 },
    { name: 'Vocabulary', earlierScore: 71, laterScore: 79 },
    { name: 'Content', earlierScore: 73, laterScore: 77 },
    { name: 'Structure', earlierScore: 74, laterScore: 74 },
    { name: 'Style', earlierScore: 71, laterScore: 69 },
  ]);
});

it.each([
  [7, '+7', 'Up 7 points'],
  [-1, '−1', 'Down 1 point'],
  [0, '0', 'Same score'],
])('shows a change of %i as %s and reads it as %s', (change, expectedFigure, expectedWords) => {
  expect(formatScoreChange(change)).toBe(expectedFigure);
  expect(describeScoreChange(change)).toBe(expectedWords);
});
