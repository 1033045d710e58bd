import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { acknowledgeResult } from '../../functions/src/credits/acknowledgeResult';
import { refundAllOverdueRequests } from '../../functions/src/credits/refundOverdueRequests';
import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { getProfileRef } from '../../functions/src/profile/profileStore';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import { createAuthUser, createUser, getBalanceTenths } from '../support/server/accounts';
import {
  advanceClock,
  buildAnalysisRequest,
  buildChatRequest,
  CRASH_MESSAGE,
  createCrashingContext,
  holdAtModelCall,
} from '../support/server/scriptedContext';
import { createIsolatedContext, testContext } from '../support/server/testContext';

const REQUEST = buildAnalysisRequest();
const PAST_DEADLINE_MS = 91_000;
const lateContext = advanceClock(testContext, PAST_DEADLINE_MS);

/** Returns a new user who was charged for REQUEST by a function that then died. */
async function createUserWithUnsettledRequest(context = testContext) {
  const user = await createAuthUser();
  await ensureProfile(context, user.id);
  const call = analyseEssay(createCrashingContext(context), user.id, REQUEST);
  await expect(call).rejects.toThrow(CRASH_MESSAGE);
  return user;
}

describe("at the user's next call", () => {
  it('keeps the charge of a request before its deadline', async () => {
    const user = await createUserWithUnsettledRequest();

    expect(await ensureProfile(testContext, user.id)).toMatchObject({ balanceTenths: 20 });
  });

  it.each([
    ['ensureProfile', ensureProfile, {}, 30],
    ['acknowledgeResult', acknowledgeResult, REQUEST, 30],
    ['chatTutor', chatTutor, buildChatRequest(), 28],
    ['analyseEssay', analyseEssay, buildAnalysisRequest(), 20],
  ])('refunds an overdue request in %s', async (_name, handler, request, expectedTenths) => {
    const user = await createUserWithUnsettledRequest();

    await handler(lateContext, user.id, request);

    expect(await getBalanceTenths(user)).toBe(expectedTenths);
  });

  it('reports a repeated overdue request as a refunded timeout', async () => {
    const user = await createUserWithUnsettledRequest();

    await expect(analyseEssay(lateContext, user.id, REQUEST)).rejects.toMatchObject({
      details: { reason: 'model-timeout', balanceTenths: 30 },
    });
  });

  it.each([
    ['a result', {}],
    ['a failure', { outcome: 'error' }],
  ])('ignores %s that arrives after the refund', async (_name, script) => {
    const user = await createUser();
    const startCall = (context) => analyseEssay(context, user.id, REQUEST);
    const finishCall = await holdAtModelCall(startCall, script);
    await ensureProfile(lateContext, user.id);

    await expect(finishCall()).rejects.toMatchObject({
      details: { reason: 'model-timeout', balanceTenths: 30 },
    });
  });

  it('keeps an unacknowledged result and its charge', async () => {
    const user = await createUser();
    const response = await analyseEssay(testContext, user.id, REQUEST);

    expect(await analyseEssay(lateContext, user.id, REQUEST)).toEqual(response);
  });
});

describe('on the schedule', () => {
  let context;

  beforeEach(() => {
    context = createIsolatedContext();
  });

  function runSchedule() {
    return refundAllOverdueRequests(advanceClock(context, PAST_DEADLINE_MS));
  }

  it('refunds every user with an overdue request', async () => {
    const firstUser = await createUserWithUnsettledRequest(context);
    const secondUser = await createUserWithUnsettledRequest(context);

    await runSchedule();

    expect(await getBalanceTenths(firstUser, context)).toBe(30);
    expect(await getBalanceTenths(secondUser, context)).toBe(30);
  });

  it('keeps the charge of a request before its deadline', async () => {
    const user = await createUserWithUnsettledRequest(context);

    await refundAllOverdueRequests(context);

    expect(await getBalanceTenths(user, context)).toBe(20);
  });

  it('refunds once when two runs overlap', async () => {
    const user = await createUserWithUnsettledRequest(context);

    await Promise.all([runSchedule(), runSchedule()]);

    expect(await getBalanceTenths(user, context)).toBe(30);
  });

  it('refunds the other users when one profile is unreadable', async () => {
    const corruptUser = await createUserWithUnsettledRequest(context);
    const user = await createUserWithUnsettledRequest(context);
    await getProfileRef(context, corruptUser.id).update({ balanceTenths: 'unknown' });

    await expect(runSchedule()).rejects.toThrow('an overdue refund failed');

    expect(await getBalanceTenths(user, context)).toBe(30);
  });

  it('does not recreate the profile of a partly deleted account', async () => {
    const user = await createUserWithUnsettledRequest(context);
    await getProfileRef(context, user.id).delete();

    await runSchedule();

    expect((await getProfileRef(context, user.id).get()).exists).toBe(false);
  });
});
