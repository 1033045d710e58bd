import { generatePrompt } from '../../functions/src/prompts/generatePrompt';
import { CANNED_PROMPT, CANNED_SOURCE_MATERIALS } from '../fakes/cannedOutputs';
import { createUser } from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import { createScriptedContext, holdAtModelCall } from '../support/server/scriptedContext';

const MIDNIGHT = Date.UTC(2027, 0, 16);

let user;
let now;

beforeEach(async () => {
  user = await createUser({ balanceTenths: 0 });
  now = MIDNIGHT - 1;
});

function requestPrompt(context = createScriptedContext(), mode = 'ielts_t2') {
  return generatePrompt({ ...context, getNow: () => now }, user.id, { mode, topicArea: 'health' });
}

async function requestPrompts(promptCount) {
  for (let index = 0; index < promptCount; index += 1) await requestPrompt();
}

it('returns a prompt and the count left to a user with no credits', async () => {
  expect(await requestPrompt()).toEqual({
    ...CANNED_PROMPT,
    remainingCount: 9,
    resetsAt: MIDNIGHT,
  });
});

describe('source material', () => {
  it.each([
    ['toefl_int', 'readingAndLecture'],
    ['toefl_discussion', 'discussion'],
    ['toefl_email', 'notes'],
    ['cambridge', 'notes'],
    ['sat', 'passage'],
    ['ielts_t1', /chart|notes/],
  ])('in mode %s has the kind %s', async (mode, kind) => {
    const { sourceMaterial } = await requestPrompt(createScriptedContext(), mode);

    expect(sourceMaterial.kind).toMatch(kind);
  });

  it.each([
    ['missing', undefined],
    ['of another kind', CANNED_SOURCE_MATERIALS.notes],
  ])('that is %s fails the call', async (_name, sourceMaterial) => {
    const context = createScriptedContext({ output: { sourceMaterial } });

    expect(await getOutcome(requestPrompt(context, 'sat'))).toBe('model-invalid-output');
  });
});

describe('the daily quota', () => {
  it('refuses the 11th prompt until 00:00 UTC', async () => {
    await requestPrompts(10);

    await expect(requestPrompt()).rejects.toMatchObject({
      details: { reason: 'daily-limit-reached', retryAt: MIDNIGHT },
    });
  });

  it('resets at 00:00 UTC', async () => {
    await requestPrompts(10);
    now = MIDNIGHT;

    expect(await requestPrompt()).toMatchObject({ remainingCount: 9 });
  });

  it('counts a call that is still running', async () => {
    await requestPrompts(9);
    const finishCall = await holdAtModelCall(requestPrompt);

    const outcome = await getOutcome(requestPrompt());
    await finishCall();

    expect(outcome).toBe('daily-limit-reached');
  });

  it('does not count a failed call', async () => {
    await getOutcome(requestPrompt(createScriptedContext({ outcome: 'error' })));

    expect(await requestPrompt()).toMatchObject({ remainingCount: 9 });
  });

  it("does not credit today with yesterday's failed call", async () => {
    const failCall = await holdAtModelCall(requestPrompt, { outcome: 'error' });
    now = MIDNIGHT;
    await requestPrompt();

    await getOutcome(failCall());

    expect(await requestPrompt()).toMatchObject({ remainingCount: 8 });
  });
});
