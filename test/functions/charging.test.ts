import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { acknowledgeResult } from '../../functions/src/credits/acknowledgeResult';
import { getRequestsRef } from '../../functions/src/credits/requestRecord';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import {
  createUser,
  getBalanceTenths,
  listLedgerEntries,
  setBalanceTenths,
} from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import {
  buildAnalysisRequest,
  buildChatRequest,
  createScriptedContext,
  holdAtModelCall,
} from '../support/server/scriptedContext';
import { testContext } from '../support/server/testContext';

const REQUEST = buildAnalysisRequest({ requestId: 'request-1' });

let user;

beforeEach(async () => {
  user = await createUser();
});

function sendRequest(context = createScriptedContext()) {
  return analyseEssay(context, user.id, REQUEST);
}

function acknowledgeRequest() {
  return acknowledgeResult(testContext, user.id, { requestId: 'request-1' });
}

describe('a new request', () => {
  it('writes its charge to the ledger', async () => {
    await sendRequest();

    expect(await listLedgerEntries(user)).toMatchObject([
      { reason: 'signup', deltaTenths: 30 },
      { reason: 'analysis', deltaTenths: -10, ref: 'request-1' },
    ]);
  });

  it('does not reach the model when the balance is too low', async () => {
    await setBalanceTenths(user, 9);
    const context = createScriptedContext();

    await expect(sendRequest(context)).rejects.toMatchObject({
      details: { reason: 'insufficient-credits', balanceTenths: 9 },
    });
    expect(context.modelRequests).toEqual([]);
  });

  it('is refunded, with the setting named, when the model is not configured', async () => {
    const loadModelClient = () => Promise.reject(new Error('MODEL_NAME is required'));

    await expect(sendRequest({ ...testContext, loadModelClient })).rejects.toMatchObject({
      message: 'Error: MODEL_NAME is required',
      details: { reason: 'model-failed', balanceTenths: 30 },
    });
  });

  it.each([
    ['error', 'model-failed'],
    ['refusal', 'model-refused'],
    ['invalid', 'model-invalid-output'],
    ['hang', 'model-timeout'],
  ])('is refunded once after the model outcome %s', async (outcome, reason) => {
    const context = { ...createScriptedContext({ outcome }), modelTimeoutMs: 50 };

    await expect(sendRequest(context)).rejects.toMatchObject({
      details: { reason, balanceTenths: 30 },
    });
    expect(await listLedgerEntries(user)).toMatchObject([
      { reason: 'signup', deltaTenths: 30 },
      { reason: 'analysis', deltaTenths: -10 },
      { reason: 'refund', deltaTenths: 10, ref: 'request-1' },
    ]);
  });

  it("does not receive the result of another user's request with the same id", async () => {
    const otherUser = await createUser();
    await analyseEssay(createScriptedContext({ score: 40 }), otherUser.id, REQUEST);

    expect(await sendRequest()).toMatchObject({ feedback: { overall: 72 }, balanceTenths: 20 });
  });
});

describe('a repeated request', () => {
  it('does not call the model again', async () => {
    const context = createScriptedContext();
    await sendRequest(context);

    await sendRequest(context);

    expect(context.modelRequests).toHaveLength(1);
  });

  it('returns the stored feedback with the current balance, even at 0', async () => {
    const { feedback } = await sendRequest();
    await setBalanceTenths(user, 0);

    expect(await sendRequest()).toEqual({ feedback, balanceTenths: 0, level: 'beginner' });
  });

  it('returns the reason of a settled failure without another refund', async () => {
    await getOutcome(sendRequest(createScriptedContext({ outcome: 'refusal' })));

    await expect(sendRequest()).rejects.toMatchObject({
      details: { reason: 'model-refused', balanceTenths: 30 },
    });
  });

  it('is pending while the first call runs', async () => {
    const finishCall = await holdAtModelCall(sendRequest);

    const outcome = await getOutcome(sendRequest());
    await finishCall();

    expect(outcome).toBe('request-pending');
  });

  it('is accepted after the balance that refused it is raised', async () => {
    await setBalanceTenths(user, 0);
    await getOutcome(sendRequest());
    await setBalanceTenths(user, 10);

    expect(await sendRequest()).toMatchObject({ balanceTenths: 0 });
  });

  it('cannot change from an analysis to a tutor message', async () => {
    await sendRequest();

    const call = chatTutor(testContext, user.id, buildChatRequest({ requestId: 'request-1' }));

    expect(await getOutcome(call)).toBe('invalid-request');
  });

  it('cannot change from a tutor message to an analysis', async () => {
    await chatTutor(testContext, user.id, buildChatRequest({ requestId: 'request-1' }));

    expect(await getOutcome(sendRequest())).toBe('invalid-request');
  });

  it('is not charged again after it is acknowledged', async () => {
    await sendRequest();
    await acknowledgeRequest();

    expect(await getOutcome(sendRequest())).toBe('invalid-request');
    expect(await getBalanceTenths(user)).toBe(20);
  });
});

describe('acknowledgeResult', () => {
  it('deletes the result and keeps the record', async () => {
    await sendRequest();

    await acknowledgeRequest();

    const snapshot = await getRequestsRef(testContext, user.id).doc('request-1').get();
    expect(snapshot.data()).toEqual({
      id: 'request-1',
      kind: 'analysis',
      costTenths: 10,
      createdAt: expect.any(Number),
      state: { status: 'acknowledged' },
    });
  });

  it('can be repeated', async () => {
    await sendRequest();
    await acknowledgeRequest();

    expect(await acknowledgeRequest()).toEqual({});
  });

  it('succeeds for an unknown request', async () => {
    expect(await acknowledgeRequest()).toEqual({});
  });

  it('refuses a running request, whose result is still delivered', async () => {
    const finishCall = await holdAtModelCall(sendRequest);

    expect(await getOutcome(acknowledgeRequest())).toBe('request-pending');
    expect(await finishCall()).toMatchObject({ feedback: { overall: 72 } });
  });
});
