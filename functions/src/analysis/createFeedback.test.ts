import times from 'lodash/times';

import { EXAM_MODES } from '../../../src/domain/examModes';
import { feedbackSchema } from '../../../src/domain/feedback';
import { CANNED_ASSESSMENT } from '../../../test/fakes/cannedOutputs';
import { TRANSPORT_ESSAY } from '../../../test/fixtures/essays';
import { createFeedback } from './createFeedback';

const [SPELLING_CORRECTION] = CANNED_ASSESSMENT.corrections;

const UNEVEN_CRITERIA = {
  content: { score: 80, comment: 'Content.' },
  structure: { score: 70, comment: 'Structure.' },
  vocabulary: { score: 60, comment: 'Vocabulary.' },
  grammar: { score: 50, comment: 'Grammar.' },
  style: { score: 10, comment: 'Style.' },
};

async function getFeedback(request, output = {}) {
  const modelClient = { assessEssay: async () => ({ ...CANNED_ASSESSMENT, ...output }) };
  const { feedback } = await createFeedback(
    { modelClient, modelTimeoutMs: 60_000, getNow: () => 1000 },
    'feedback-1',
    { title: 'Free buses', mode: 'ielts_t2', body: TRANSPORT_ESSAY, ...request },
  );
  return feedback;
}

it.each(EXAM_MODES)('creates valid feedback in mode %s', async (mode) => {
  expect(feedbackSchema.parse(await getFeedback({ mode })).overall).toBe(72);
});

it.each([
  ['ielts_t2', 65, '6.0'],
  ['gre', 62, '3.5'],
  ['general', 60, undefined],
])('applies the weights and scale of %s', async (mode, overall, bandEstimate) => {
  const feedback = await getFeedback({ mode }, { criteria: UNEVEN_CRITERIA });

  expect(feedback).toMatchObject({ overall, bandEstimate });
});

it('ignores an overall score and a band from the model', async () => {
  const feedback = await getFeedback({}, { overall: 100, bandEstimate: '9.0' });

  expect(feedback).toMatchObject({ overall: 72, bandEstimate: '6.5' });
});

it('names the criteria as the mode does', async () => {
  const { criteria } = await getFeedback({ mode: 'ielts_t2' });

  expect(criteria.map((criterion) => criterion.name)).toEqual([
    'Task response',
    'Coherence and cohesion',
    'Lexical resource',
    'Grammatical range and accuracy',
    'Style',
  ]);
});

it("puts a weakness first when the length is outside the mode's range", async () => {
  const { weaknesses } = await getFeedback({ mode: 'toefl_ind' });

  expect(weaknesses[0]).toContain('250 words, but this task needs at least 300 words');
});

it('drops an invented correction', async () => {
  const corrections = [{ ...SPELLING_CORRECTION, original: 'goverment' }, SPELLING_CORRECTION];

  const feedback = await getFeedback({}, { corrections });

  expect(feedback.corrections).toMatchObject([{ id: 'feedback-1-0', original: 'enviroment' }]);
});

it('keeps the first 10 weaknesses', async () => {
  const weaknesses = times(10, (index) => `Weakness ${index}.`);

  expect((await getFeedback({ mode: 'toefl_ind' }, { weaknesses })).weaknesses).toHaveLength(10);
});

it('keeps the first 100 corrections', async () => {
  const body = 'Save the enviroment. '.repeat(101);
  const corrections = times(101, () => ({ ...SPELLING_CORRECTION }));

  expect((await getFeedback({ body }, { corrections })).corrections).toHaveLength(100);
});

it.each([
  ['an unknown category', { category: 'typo' }, { category: 'other' }],
  ['an unknown type', { type: 'punctuation' }, { type: 'grammar' }],
  ['no sentence', { sentence: null }, { original: 'enviroment' }],
  ['a sentence too long to store', { sentence: 'a'.repeat(2001) }, { original: 'enviroment' }],
])('keeps a correction with %s', async (_name, fields, expected) => {
  const corrections = [{ ...SPELLING_CORRECTION, ...fields }];

  expect((await getFeedback({}, { corrections })).corrections).toMatchObject([expected]);
});

it('drops only the correction that has no fix', async () => {
  const corrections = [{ ...SPELLING_CORRECTION, fix: null }, SPELLING_CORRECTION];

  const feedback = await getFeedback({}, { corrections });

  expect(feedback.corrections).toMatchObject([{ fix: 'environment' }]);
});

it('drops blank and repeated comments', async () => {
  const strengths = ['', ' ', 'A clear opinion.', 'A clear opinion.'];

  expect((await getFeedback({}, { strengths })).strengths).toEqual(['A clear opinion.']);
});

it.each([
  ['lacks a criterion', undefined],
  ['gives a band in place of a score', { score: 6.5, comment: 'Style.' }],
])('rejects an assessment that %s', async (_name, style) => {
  const criteria = { ...UNEVEN_CRITERIA, style };

  await expect(getFeedback({}, { criteria })).rejects.toMatchObject({
    details: { reason: 'model-invalid-output' },
  });
});
