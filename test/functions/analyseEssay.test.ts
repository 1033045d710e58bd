import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { findTask } from '../../src/content/tasks';
import { CANNED_SOURCE_MATERIALS } from '../fakes/cannedOutputs';
import { TRANSPORT_ESSAY, TRANSPORT_QUESTION } from '../fixtures/essays';
import { createUser, getProfile, setLevel } from '../support/server/accounts';
import { countFirestoreOperations } from '../support/server/countFirestoreOperations';
import { getOutcome } from '../support/server/outcomes';
import { buildAnalysisRequest, createScriptedContext } from '../support/server/scriptedContext';

let user;

beforeEach(async () => {
  user = await createUser();
});

function submitEssay(fields, context = createScriptedContext()) {
  return analyseEssay(context, user.id, buildAnalysisRequest(fields));
}

it.each([
  [49, 'essay-too-short'],
  [50, 'succeeded'],
  [1500, 'succeeded'],
  [1501, 'essay-too-long'],
])('answers an essay of %i words with %s', async (wordCount, expectedOutcome) => {
  expect(await getOutcome(submitEssay({ body: 'word '.repeat(wordCount) }))).toBe(expectedOutcome);
});

it('counts contractions and hyphenated words as the app does', async () => {
  const { feedback } = await submitEssay({ body: "We don't like part-time work. ".repeat(10) });

  expect(feedback.weaknesses[0]).toContain('Your essay has 50 words');
});

it("sends the model the essay, its question, the mode's range and no identifier", async () => {
  const context = createScriptedContext();
  const essay = {
    title: 'Free buses',
    mode: 'ielts_t1',
    body: TRANSPORT_ESSAY,
    promptText: TRANSPORT_QUESTION,
    sourceMaterial: CANNED_SOURCE_MATERIALS.chart,
    explanationLanguage: 'es',
  };

  await submitEssay(essay, context);

  expect(context.modelRequests).toEqual([{ ...essay, wordRange: { minWords: 150 } }]);
});

it('takes 5 Firestore reads and 4 writes', async () => {
  await submitEssay();

  expect(await countFirestoreOperations(submitEssay)).toEqual({ readCount: 5, writeCount: 4 });
});

describe('with a taskId', () => {
  it('takes the mode, question, material and range from the bundled task', async () => {
    const context = createScriptedContext();
    const { prompt, sourceMaterial, minWords, maxWords } = findTask('task-11');

    await submitEssay({ taskId: 'task-11', mode: 'general', promptText: 'Say hello.' }, context);

    expect(context.modelRequests).toMatchObject([
      { mode: 'ielts_t1', promptText: prompt, sourceMaterial, wordRange: { minWords, maxWords } },
    ]);
  });

  it("scores an essay outside the task's range and adds a weakness", async () => {
    const { feedback } = await submitEssay({ taskId: 'task-1' });

    expect(feedback.overall).toBe(72);
    expect(feedback.weaknesses[0]).toContain('Your essay has 250 words, but this task needs');
  });

  it.each([
    ['task-8', 50, 'intermediate'],
    ['task-8', 49, 'beginner'],
    ['task-7', 100, 'beginner'],
    ['task-16', 100, 'beginner'],
  ])('leaves a beginner whose %s scores %i at level %s', async (taskId, score, level) => {
    const response = await submitEssay({ taskId }, createScriptedContext({ score }));

    expect([response, await getProfile(user)]).toMatchObject([{ level }, { level }]);
  });

  it('raises a later level at its own last task', async () => {
    await setLevel(user, 'advanced');

    expect(await submitEssay({ taskId: 'task-24' })).toMatchObject({ level: 'expert' });
  });

  it('raises the level once when the same task is passed twice', async () => {
    await submitEssay({ taskId: 'task-8' });

    expect(await submitEssay({ taskId: 'task-8' })).toMatchObject({ level: 'intermediate' });
  });
});
