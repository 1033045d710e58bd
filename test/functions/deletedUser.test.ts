import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { acknowledgeResult } from '../../functions/src/credits/acknowledgeResult';
import { defineWord } from '../../functions/src/definitions/defineWord';
import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { getProfileRef } from '../../functions/src/profile/profileStore';
import { generatePrompt } from '../../functions/src/prompts/generatePrompt';
import { reportModelOutput } from '../../functions/src/reports/reportModelOutput';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import { createUser } from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import {
  buildAnalysisRequest,
  buildChatRequest,
  holdAtModelCall,
} from '../support/server/scriptedContext';
import { testContext } from '../support/server/testContext';

// The emulator rejects a deleted user's ID token and production does not, so these tests call the
// handlers directly.

const MODEL_CALLS = [
  ['analyseEssay', analyseEssay, buildAnalysisRequest()],
  ['chatTutor', chatTutor, buildChatRequest()],
  ['generatePrompt', generatePrompt, { mode: 'general', topicArea: 'work' }],
  ['defineWord', defineWord, { word: 'uncached' }],
];

const OTHER_CALLS = [
  ['ensureProfile', ensureProfile, {}],
  ['acknowledgeResult', acknowledgeResult, { requestId: 'request-1' }],
  ['reportModelOutput', reportModelOutput, { kind: 'tutor', reason: 'other', text: 'A reply.' }],
];

let user;

beforeEach(async () => {
  user = await createUser();
});

async function deleteUser() {
  await testContext.firestore.recursiveDelete(getProfileRef(testContext, user.id));
  await testContext.auth.deleteUser(user.id);
}

async function hasUserRecords() {
  const profileRef = getProfileRef(testContext, user.id);
  return (await profileRef.get()).exists || (await profileRef.listCollections()).length > 0;
}

it.each([...MODEL_CALLS, ...OTHER_CALLS])(
  'refuses %s and writes nothing',
  async (_name, handler, request) => {
    await deleteUser();

    expect(await getOutcome(handler(testContext, user.id, request))).toBe('account-deleted');
    expect(await hasUserRecords()).toBe(false);
  },
);

describe.each([
  ['answers', { output: { entry: null } }],
  ['fails', { outcome: 'error' }],
])('when the model %s after the deletion', (_description, script) => {
  it.each(MODEL_CALLS)('writes nothing in %s', async (_name, handler, request) => {
    const startCall = (context) => handler(context, user.id, request);
    const finishCall = await holdAtModelCall(startCall, script);
    await deleteUser();

    await getOutcome(finishCall());

    expect(await hasUserRecords()).toBe(false);
  });
});
