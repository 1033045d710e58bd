import { createFakeBillingClient } from '../../test/fakes/fakeBillingClient';
import {
  fakeFirestoreModule,
  rejectWith,
  rejectWithNetworkError,
  stubCallable,
} from '../../test/fakes/fakeFirebase';
import { buildAnalysedEssay, buildEssay, USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { failWrites, flushPromises } from '../../test/support/app/storageFaults';
import { provideServices } from '../services/services';
import { storedPendingDefaultMode } from '../storage/accountRecords';
import { getUserScope } from '../storage/keys';
import { startAnalysis } from './analysis';
import { deleteEssay } from './deleteEssay';
import { loadEssay, saveDraft, useEssayStore } from './essays';
import { useProfileStore } from './profile';
import { synchroniseWithServer } from './synchronise';

const DRAFT = buildEssay();
const RESPONSE = { feedback: buildAnalysedEssay().feedback, balanceTenths: 20, level: 'beginner' };

async function analyseDraft() {
  await startAnalysis(USER_ID, DRAFT.id);
  await flushPromises();
}

/** Returns a function that delivers the response. */
function holdResponse() {
  let resolveResponse;
  stubCallable('analyseEssay', () => new Promise((resolve) => (resolveResponse = resolve)));
  return async () => {
    resolveResponse(RESPONSE);
    await flushPromises();
  };
}

function countRequestIds(stub) {
  return new Set(stub.mock.calls.map(([request]) => request.requestId)).size;
}

beforeEach(async () => {
  jest.useFakeTimers();
  provideServices({ billingClient: createFakeBillingClient() });
  await openAccount({ essays: [DRAFT] });
});

it('stores the feedback', async () => {
  stubCallable('analyseEssay', () => RESPONSE);

  await analyseDraft();

  expect(await loadEssay(USER_ID, DRAFT.id)).toMatchObject({
    status: 'analysed',
    feedback: { overall: 72 },
  });
});

it('caches the returned balance across a restart', async () => {
  stubCallable('analyseEssay', () => RESPONSE);

  await analyseDraft();
  await restartSession();

  expect(useProfileStore.getState().profile.balanceTenths).toBe(20);
});

it('sends one request for a double tap', async () => {
  const analyseEssay = stubCallable('analyseEssay', () => RESPONSE);

  await Promise.all([analyseDraft(), analyseDraft()]);

  expect(analyseEssay).toHaveBeenCalledTimes(1);
});

it('sends nothing when the request id cannot be stored', async () => {
  const analyseEssay = stubCallable('analyseEssay', () => RESPONSE);
  failWrites(() => true);

  await Promise.allSettled([analyseDraft()]);

  expect(analyseEssay).not.toHaveBeenCalled();
});

it.each([
  ['a lost reply', rejectWithNetworkError],
  ['request-pending', () => rejectWith({ reason: 'request-pending' })],
])('resends the same request id after %s', async (_description, firstReply) => {
  const analyseEssay = stubCallable('analyseEssay', () => RESPONSE).mockImplementationOnce(
    firstReply,
  );

  await analyseDraft();
  await jest.advanceTimersByTimeAsync(2000);

  expect([analyseEssay.mock.calls.length, countRequestIds(analyseEssay)]).toEqual([2, 1]);
});

it('resends the stored request id after a restart', async () => {
  const analyseEssay = stubCallable('analyseEssay', () => RESPONSE);
  await openAccount({ essays: [{ ...DRAFT, status: 'analysing', pendingRequestId: 'request-1' }] });

  synchroniseWithServer();
  await flushPromises();

  expect(analyseEssay).toHaveBeenCalledWith(expect.objectContaining({ requestId: 'request-1' }));
});

it('resends the stored request while the default mode cannot be saved', async () => {
  const analyseEssay = stubCallable('analyseEssay', () => RESPONSE);
  await openAccount({ essays: [{ ...DRAFT, status: 'analysing', pendingRequestId: 'request-1' }] });
  await storedPendingDefaultMode.write(getUserScope(USER_ID), 'pte');
  fakeFirestoreModule.updateDoc.mockRejectedValueOnce({ code: 'unavailable' });

  synchroniseWithServer();
  await flushPromises();

  expect(analyseEssay).toHaveBeenCalledTimes(1);
});

it('marks the essay as failed with the reason', async () => {
  stubCallable('analyseEssay', () => rejectWith({ reason: 'model-timeout', balanceTenths: 30 }));

  await analyseDraft();

  expect(await loadEssay(USER_ID, DRAFT.id)).toMatchObject({
    status: 'failed',
    failureReason: 'model-timeout',
  });
});

it('uses a new request id for a retry after a failure', async () => {
  const analyseEssay = stubCallable('analyseEssay', () => rejectWith({ reason: 'model-failed' }));

  await analyseDraft();
  await analyseDraft();

  expect(countRequestIds(analyseEssay)).toBe(2);
});

it('ignores an autosave that arrives during the analysis', async () => {
  holdResponse();
  await analyseDraft();

  await saveDraft(USER_ID, { ...DRAFT, body: 'Changed' });

  expect(await loadEssay(USER_ID, DRAFT.id)).toMatchObject({
    status: 'analysing',
    body: DRAFT.body,
  });
});

it('does not acknowledge a result that it could not store', async () => {
  const acknowledgeResult = stubCallable('acknowledgeResult', () => ({}));
  const deliverResponse = holdResponse();
  await analyseDraft();

  failWrites(() => true);
  await deliverResponse();

  expect(acknowledgeResult).not.toHaveBeenCalled();
});

it('repeats a failed acknowledgement at the next synchronisation', async () => {
  stubCallable('analyseEssay', () => RESPONSE);
  const acknowledgeResult = stubCallable('acknowledgeResult', rejectWithNetworkError);
  await analyseDraft();

  synchroniseWithServer();
  await flushPromises();

  expect(acknowledgeResult).toHaveBeenCalledTimes(2);
});

it('discards the result of a deleted essay', async () => {
  const deliverResponse = holdResponse();
  await analyseDraft();

  await deleteEssay(USER_ID, DRAFT.id);
  await deliverResponse();

  expect(await loadEssay(USER_ID, DRAFT.id)).toBeUndefined();
});

describe('after another account signs in', () => {
  it('shows that account nothing of the late result', async () => {
    const deliverResponse = holdResponse();
    await analyseDraft();

    await openAccount({ userId: 'user-2' });
    await deliverResponse();

    expect(useEssayStore.getState().summaries).toEqual([]);
  });

  it('does not resend the request as that account', async () => {
    const analyseEssay = stubCallable('analyseEssay', rejectWithNetworkError);
    await analyseDraft();

    await openAccount({ userId: 'user-2' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(analyseEssay).toHaveBeenCalledTimes(1);
  });
});
