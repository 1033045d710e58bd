import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { getProfileRef } from '../../functions/src/profile/profileStore';
import { generatePrompt } from '../../functions/src/prompts/generatePrompt';
import { verifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { reportModelOutput } from '../../functions/src/reports/reportModelOutput';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import { createAuthUser, createUser, getBalanceTenths } from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import { buildPurchaseRequest } from '../support/server/purchases';
import {
  buildAnalysisRequest,
  buildChatRequest,
  createScriptedContext,
  holdAtModelCall,
} from '../support/server/scriptedContext';
import { createIsolatedContext, testContext } from '../support/server/testContext';

let context;
let revokeTokens;
let user;

beforeEach(async () => {
  revokeTokens = jest.fn();
  context = {
    ...createScriptedContext({}, createIsolatedContext()),
    loadAppleTokenRevoker: async () => ({ revokeTokens }),
  };
  user = await createAuthUser();
  await ensureProfile(context, user.id);
});

afterEach(() => jest.restoreAllMocks());

/** Every document beneath `parent`, at any depth. */
async function listDocuments(parent = context.firestore) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      documents.push(
        { path: ref.path, ...(await ref.get()).data() },
        ...(await listDocuments(ref)),
      );
    }
  }
  return documents;
}

async function expectAccountDeleted() {
  expect(await listDocuments()).toEqual([]);
  await expect(context.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

it('removes the profile and the auth user', async () => {
  await deleteAccount(context, user.id, {});

  await expectAccountDeleted();
});

it('leaves no document that mentions the user', async () => {
  await verifyPurchase(context, user.id, await buildPurchaseRequest(user, {}, context));
  await analyseEssay(context, user.id, buildAnalysisRequest());
  await chatTutor(context, user.id, buildChatRequest());
  await generatePrompt(context, user.id, { mode: 'general', topicArea: 'work' });
  await reportModelOutput(context, user.id, { kind: 'tutor', reason: 'other', text: 'A reply.' });

  await deleteAccount(context, user.id, {});

  expect(await listDocuments()).toEqual([
    {
      path: expect.stringMatching(/^receipts\/[\da-f]{64}$/),
      store: 'google',
      productId: 'credits_10',
      createdAt: expect.any(Number),
    },
  ]);
});

it("keeps another user's records", async () => {
  const otherUser = await createAuthUser();
  await ensureProfile(context, otherUser.id);

  await deleteAccount(context, user.id, {});

  expect(await getBalanceTenths(otherUser, context)).toBe(30);
});

it('succeeds again for an account that is already deleted', async () => {
  await deleteAccount(context, user.id, {});

  expect(await getOutcome(deleteAccount(context, user.id, {}))).toBe('succeeded');
});

it.each([
  ['firestore', 'recursiveDelete'],
  ['auth', 'deleteUser'],
])('can be repeated after %s.%s fails', async (service, method) => {
  jest.spyOn(context[service], method).mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAccount(context, user.id, {})).rejects.toThrow('unavailable');

  await deleteAccount(context, user.id, {});

  await expectAccountDeleted();
});

it('removes a profile that ensureProfile creates during the deletion', async () => {
  jest.spyOn(context.auth, 'deleteUser').mockImplementationOnce(async (userId) => {
    await ensureProfile(context, userId);
    await context.auth.deleteUser(userId);
  });

  await deleteAccount(context, user.id, {});

  await expectAccountDeleted();
});

it('does not let a still-valid ID token create the profile again', async () => {
  await deleteAccount(context, user.id, {});

  expect(await getOutcome(ensureProfile(context, user.id))).toBe('account-deleted');
});

it('does not let an analysis in flight write anything', async () => {
  const { id } = await createUser();
  const finishAnalysis = await holdAtModelCall((heldContext) =>
    analyseEssay(heldContext, id, buildAnalysisRequest()),
  );
  await deleteAccount(testContext, id, {});

  await getOutcome(finishAnalysis());

  expect(await listDocuments(getProfileRef(testContext, id))).toEqual([]);
});

it("revokes Apple's tokens with the authorization code", async () => {
  await deleteAccount(context, user.id, { appleAuthorizationCode: 'apple-code' });

  expect(revokeTokens.mock.calls).toEqual([['apple-code']]);
});

it('deletes nothing when Apple refuses the code', async () => {
  revokeTokens.mockRejectedValue(new Error('invalid_grant'));

  const outcome = await getOutcome(
    deleteAccount(context, user.id, { appleAuthorizationCode: 'expired-code' }),
  );

  expect(outcome).toBe('apple-authorization-required');
  expect(await getBalanceTenths(user, context)).toBe(30);
});
