import { CANNED_SOURCE_MATERIALS } from '../../../test/fakes/cannedOutputs';
import { buildMarkedEssay } from '../../../test/fixtures/markedEssays';
import { buildFeedbackHtml } from './buildFeedbackHtml';

const PALETTE = { getMarkColors: () => ({}) };

it('escapes every text that a user or the model wrote', () => {
  const markup = '<img src=x>';
  const { feedback } = buildMarkedEssay();
  const essay = buildMarkedEssay(
    {
      title: markup,
      promptText: markup,
      body: `${markup} ${markup}`,
      sourceMaterial: { kind: 'passage', title: markup, text: markup },
    },
    {
      bandEstimate: '<img>',
      criteria: [{ ...feedback.criteria[0], name: markup, comment: markup }],
      strengths: [markup],
      weaknesses: [markup],
      suggestions: [markup],
      corrections: [
        {
          ...feedback.corrections[0],
          original: markup,
          fix: markup,
          explanation: markup,
          startIndex: 0,
          endIndex: 11,
        },
      ],
    },
  );

  expect(buildFeedbackHtml(essay, PALETTE)).not.toContain('<img');
});

it('prints the date of the analysis', () => {
  const essay = buildMarkedEssay({}, { createdAt: new Date(2027, 0, 8, 12).getTime() });

  expect(buildFeedbackHtml(essay, PALETTE)).toContain('8 January 2027');
});

it('numbers each mark in the essay', () => {
  expect(buildFeedbackHtml(buildMarkedEssay(), PALETTE)).toContain(
    '<mark>recieve</mark><sup>4</sup>',
  );
});

it('sets an Arabic comment from right to left', () => {
  const essay = buildMarkedEssay({}, { strengths: ['رأيك واضح.'] });

  expect(buildFeedbackHtml(essay, PALETTE)).toContain('dir="rtl">رأيك واضح.');
});

it('prints a chart as a table', () => {
  const essay = buildMarkedEssay({ sourceMaterial: CANNED_SOURCE_MATERIALS.chart });

  expect(buildFeedbackHtml(essay, PALETTE)).toContain('<td>2015</td><td>27</td><td>11</td>');
});

it('leaves out the sections that have no content', () => {
  const essay = buildMarkedEssay({}, { weaknesses: [], corrections: [] });

  const headings = buildFeedbackHtml(essay, PALETTE).match(/(?<=<h2>)[^<]+/g);

  expect(headings).toEqual(['Scores', 'Strengths', 'Suggestions', 'Essay']);
});
