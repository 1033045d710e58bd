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
  const weaknesses = Array(10).fill('A weakness.');

  expect((await getFeedback({ mode: 'toefl_ind' }, { weaknesses })).weaknesses).toHaveLength(10);
});

it('keeps the first 100 corrections', async () => {
  const body = 'Save the enviroment. '.repeat(101);
  const corrections = Array(101).fill(SPELLING_CORRECTION);

  expect((await getFeedback({ body }, { corrections })).corrections).toHaveLength(100);
});

it('rejects an assessment that lacks a criterion', async () => {
  const criteria = { ...UNEVEN_CRITERIA, style: undefined };

  await expect(getFeedback({}, { criteria })).rejects.toMatchObject({
    details: { reason: 'model-invalid-output' },
  });
});
