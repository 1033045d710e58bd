import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { createUser, getBalanceTenths, setBalanceTenths } from '../support/server/accounts';
import {
  buildAnalysisRequest,
  buildChatRequest,
  createScriptedContext,
} from '../support/server/scriptedContext';
import { testContext } from '../support/server/testContext';

let user;

beforeEach(async () => {
  user = await createUser();
});

function sendMessage(script, fields) {
  return chatTutor(createScriptedContext(script), user.id, buildChatRequest(fields));
}

it('charges 0.2 credit for a reply', async () => {
  expect(await sendMessage({ reply: 'Your main claim.' })).toEqual({
    reply: 'Your main claim.',
    balanceTenths: 28,
  });
});

it('returns the first reply to a repeated requestId without a second charge', async () => {
  await sendMessage({ reply: 'First reply.' }, { requestId: 'message-1' });

  expect(await sendMessage({ reply: 'Second reply.' }, { requestId: 'message-1' })).toEqual({
    reply: 'First reply.',
    balanceTenths: 28,
  });
});

it('leaves exactly enough for an analysis after ten messages on 3 credits', async () => {
  for (let index = 0; index < 10; index += 1) await sendMessage();

  expect(await getBalanceTenths(user)).toBe(10);
  expect(await analyseEssay(testContext, user.id, buildAnalysisRequest())).toMatchObject({
    balanceTenths: 0,
  });
});

it('refuses a message when the balance is 0.1', async () => {
  await setBalanceTenths(user, 1);

  await expect(sendMessage()).rejects.toMatchObject({
    details: { reason: 'insufficient-credits', balanceTenths: 1 },
  });
});

it.each([
  ['a model error', { outcome: 'error' }, 'model-failed'],
  ['a blank reply', { reply: ' \n' }, 'model-invalid-output'],
  ['an oversized reply', { reply: 'a'.repeat(6001) }, 'model-invalid-output'],
])('refunds %s', async (_name, script, reason) => {
  await expect(sendMessage(script)).rejects.toMatchObject({
    details: { reason, balanceTenths: 30 },
  });
});

it('sends the model the essay, its feedback, the history and the language', async () => {
  const { feedback } = await analyseEssay(testContext, user.id, buildAnalysisRequest());
  const context = createScriptedContext();
  const conversation = {
    message: 'Why is it wrong?',
    history: [{ role: 'tutor', text: 'Look at your third paragraph.' }],
    essay: { title: 'Free buses', mode: 'ielts_t2', body: TRANSPORT_ESSAY, feedback },
    explanationLanguage: 'ar',
  };

  await chatTutor(context, user.id, buildChatRequest(conversation));

  expect(context.modelRequests).toEqual([conversation]);
});
