import { buildNumberedCorrections } from '../../test/fixtures/markedEssays';
import { buildAnalysedEssay } from '../../test/fixtures/records';
import { describeResult, describeTimeTaken, formatFeedbackForReport } from './describeFeedback';

describe('describeResult', () => {
  it.each([
    ['ielts_t2', 72, 'Band 6.5'],
    ['pte', 75, 'Score 76'],
    ['general', 75, 'Very good'],
    ['general', 74, 'Good'],
    ['general', 0, 'Keep going'],
  ])('describes %s at %i as %s', (mode, overall, expected) => {
    expect(describeResult(buildAnalysedEssay({ mode }, { overall }))).toBe(expected);
  });
});

describe('describeTimeTaken', () => {
  it.each([
    [10, '1 of 40 min'],
    [2400, '40 of 40 min'],
    [2580, '43 min, 3 over'],
    [86_400, 'over 40 min'],
  ])('describes %i seconds of a 40-minute timer as %s', (seconds, expected) => {
    const timer = { startedAt: 0, durationSeconds: 2400, stoppedAt: seconds * 1000 };

    expect(describeTimeTaken({ timer })).toBe(expected);
  });

  it('returns undefined for an essay with no timer', () => {
    expect(describeTimeTaken({})).toBeUndefined();
  });
});

describe('formatFeedbackForReport', () => {
  it('includes each correction without the sentence around it', () => {
    const text = formatFeedbackForReport(buildAnalysedEssay().feedback);

    expect(text).toContain('recieve → receive: After “c”, write “ei”.');
    expect(text).not.toContain('free travel');
  });

  it('stays within the length that the server accepts', () => {
    const corrections = buildNumberedCorrections(60).map((correction) => ({
      ...correction,
      explanation: 'x'.repeat(1000),
    }));
    const { feedback } = buildAnalysedEssay({}, { corrections });

    expect(formatFeedbackForReport(feedback)).toHaveLength(40_000);
  });
});
