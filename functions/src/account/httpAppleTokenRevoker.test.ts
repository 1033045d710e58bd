import { generateKeyPairSync } from 'node:crypto';

import { verify } from 'jsonwebtoken';

import { respondWithStatus, startStubServer } from '../../../test/fakes/stubServer';
import { createHttpAppleTokenRevoker } from './httpAppleTokenRevoker';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const SETTINGS = {
  APP_IDENTIFIER: 'com.greenpen.app',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

const respondWithToken = respondWithStatus(200, { refresh_token: 'refresh-token' });

let server;

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(() => server.close());

function revokeTokens(responders = [respondWithToken, respondWithStatus(200)]) {
  server.responders.push(...responders);
  return createHttpAppleTokenRevoker(SETTINGS, server.origin).revokeTokens('apple-code');
}

function listPostedForms() {
  return server.requests.map(({ url, body }) => ({
    url,
    ...Object.fromEntries(new URLSearchParams(body)),
  }));
}

it('exchanges the code and revokes the refresh token', async () => {
  await revokeTokens();

  expect(listPostedForms()).toMatchObject([
    {
      url: '/auth/token',
      client_id: 'com.greenpen.app',
      grant_type: 'authorization_code',
      code: 'apple-code',
    },
    {
      url: '/auth/revoke',
      client_id: 'com.greenpen.app',
      token: 'refresh-token',
      token_type_hint: 'refresh_token',
    },
  ]);
});

it("signs the client secret with the team's key", async () => {
  await revokeTokens();

  expect(verify(listPostedForms()[0].client_secret, publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'com.greenpen.app', aud: 'https://appleid.apple.com' },
  });
});

it('rejects when Apple refuses the code', async () => {
  const responders = [respondWithStatus(400, { error: 'invalid_grant' })];

  await expect(revokeTokens(responders)).rejects.toThrow(
    'POST /auth/token failed with status 400: {"error":"invalid_grant"}',
  );
});

it('rejects when the revocation itself fails', async () => {
  const responders = [respondWithToken, respondWithStatus(503)];

  await expect(revokeTokens(responders)).rejects.toThrow(
    'POST /auth/revoke failed with status 503',
  );
});

it('names a missing setting', () => {
  expect(() =>
    createHttpAppleTokenRevoker({ ...SETTINGS, APPLE_KEY_ID: '' }, server.origin),
  ).toThrow('APPLE_KEY_ID');
});
