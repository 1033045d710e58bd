import { fakeFirestoreModule, rejectWith, stubCallable } from '../../test/fakes/fakeFirebase';
import { buildProfile, USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { flushPromises } from '../../test/support/app/storageFaults';
import { sendChargedRequest } from './chargedRequests';
import { refreshProfile, selectDefaultMode, setDefaultMode, useProfileStore } from './profile';

let serverProfile;
let ensureProfile;
let chatTutor;

beforeEach(async () => {
  await openAccount();
  serverProfile = buildProfile();
  ensureProfile = stubCallable('ensureProfile', () => {
    serverProfile ??= buildProfile();
    return { ...serverProfile };
  });
  chatTutor = stubCallable('chatTutor', () => {
    if (!serverProfile) return rejectWith({ reason: 'account-deleted' });
    serverProfile.balanceTenths -= 2;
    return { reply: 'A reply.', balanceTenths: serverProfile.balanceTenths };
  });
});

function sendMessage() {
  const request = { requestId: 'request-1', message: 'A question?' };
  return sendChargedRequest(USER_ID, 'chatTutor', request, new AbortController().signal);
}

/** The server handles the call at once. The returned function delivers its reply. */
async function delayReply(stub, startCall) {
  const handleRequest = stub.getMockImplementation();
  let resolveReply;
  stub.mockImplementationOnce(() => {
    const reply = handleRequest();
    return new Promise((resolve) => (resolveReply = () => resolve(reply)));
  });
  const call = startCall();
  await flushPromises();
  return async () => {
    resolveReply();
    await call;
    await flushPromises();
  };
}

function getBalanceTenths() {
  return useProfileStore.getState().profile.balanceTenths;
}

it('keeps the newer balance when a profile arrives late', async () => {
  const deliverProfile = await delayReply(ensureProfile, () => refreshProfile(USER_ID));
  await sendMessage();

  await deliverProfile();

  expect(getBalanceTenths()).toBe(28);
});

it('keeps the newer balance when two paid replies arrive out of order', async () => {
  const deliverFirstReply = await delayReply(chatTutor, sendMessage);
  await sendMessage();

  await deliverFirstReply();

  expect(getBalanceTenths()).toBe(26);
});

it("creates a new user's profile before the first paid request", async () => {
  serverProfile = undefined;
  useProfileStore.setState({ profile: undefined });

  await sendMessage();

  expect(getBalanceTenths()).toBe(28);
});

it('keeps a default mode that the server has not accepted across a restart', async () => {
  fakeFirestoreModule.updateDoc.mockRejectedValueOnce({ code: 'unknown' });
  await Promise.allSettled([setDefaultMode(USER_ID, 'pte')]);

  await restartSession();

  expect(selectDefaultMode(useProfileStore.getState())).toBe('pte');
});
