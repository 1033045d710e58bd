import { auth } from '@googleapis/androidpublisher';

import { respondWithStatus, startStubServer } from '../../../test/fakes/stubServer';
import { createGooglePlayReceiptVerifier } from './googlePlayReceiptVerifier';

let server;

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(() => server.close());

function verifyWithResponse({ status = 200, body }, token = 'token-1') {
  server.responders.push(respondWithStatus(status, body));
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'access-token' });
  const verifier = createGooglePlayReceiptVerifier(
    { APP_IDENTIFIER: 'com.greenpen.app' },
    // The library's default fetch is a dynamic import, which Jest cannot run.
    { auth: authClient, rootUrl: server.origin, retry: false, fetchImplementation: fetch },
  );
  return verifier.verifyReceipt(token, 'credits_30');
}

it('asks about this app, product and token', async () => {
  await verifyWithResponse({ body: { purchaseState: 0 } }, 'a/b?c');

  expect(server.requests).toMatchObject([
    {
      url: '/androidpublisher/v3/applications/com.greenpen.app/purchases/products/credits_30/tokens/a%2Fb%3Fc',
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

it('reads a completed purchase', async () => {
  const body = { purchaseState: 0, quantity: 3, obfuscatedExternalAccountId: 'account-token' };

  expect(await verifyWithResponse({ body })).toEqual({
    transactionId: 'token-1',
    productId: 'credits_30',
    quantity: 3,
    state: 'purchased',
    isTest: false,
    accountToken: 'account-token',
  });
});

it("reads a licence tester's purchase as a test purchase", async () => {
  const body = { purchaseState: 0, purchaseType: 0 };

  expect((await verifyWithResponse({ body })).isTest).toBe(true);
});

it('reads an absent quantity as 1', async () => {
  expect((await verifyWithResponse({ body: { purchaseState: 0 } })).quantity).toBe(1);
});

it("prefers Google's productId to the caller's", async () => {
  const body = { purchaseState: 0, productId: 'credits_10' };

  expect((await verifyWithResponse({ body })).productId).toBe('credits_10');
});

it.each([
  [1, 'revoked'],
  [2, 'pending'],
])('reads purchaseState %i as %s', async (purchaseState, state) => {
  expect((await verifyWithResponse({ body: { purchaseState } })).state).toBe(state);
});

it.each([
  [{ status: 200, body: { purchaseState: 7 } }, 'receipt-invalid'],
  [{ status: 400 }, 'receipt-invalid'],
  [{ status: 404 }, 'receipt-invalid'],
  [{ status: 410 }, 'receipt-invalid'],
  [{ status: 403 }, 'store-unavailable'],
  [{ status: 503 }, 'store-unavailable'],
])('rejects the response %j with %s', async (response, reason) => {
  await expect(verifyWithResponse(response)).rejects.toMatchObject({ details: { reason } });
});
