import { generateKeyPairSync } from 'node:crypto';

import { verify } from 'jsonwebtoken';

import { startJsonServer } from '../../../test/fakes/jsonServer';
import { createHttpAppleTokenRevoker } from './httpAppleTokenRevoker';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const SETTINGS = {
  APP_IDENTIFIER: 'com.greenpen.app',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

let server;

beforeEach(async () => {
  server = await startJsonServer();
  server.respond.mockReturnValue({ body: { refresh_token: 'refresh-token' } });
});

afterEach(() => server.close());

function revokeTokens() {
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
  server.respond.mockReturnValue({ status: 400, body: { error: 'invalid_grant' } });

  await expect(revokeTokens()).rejects.toThrow(
    'POST /auth/token failed with status 400: {"error":"invalid_grant"}',
  );
});

it('rejects when the revocation itself fails', async () => {
  server.respond
    .mockReturnValueOnce({ body: { refresh_token: 'refresh-token' } })
    .mockReturnValueOnce({ status: 503 });

  await expect(revokeTokens()).rejects.toThrow('POST /auth/revoke failed with status 503');
});

it('names a missing setting', () => {
  expect(() =>
    createHttpAppleTokenRevoker({ ...SETTINGS, APPLE_KEY_ID: '' }, server.origin),
  ).toThrow('APPLE_KEY_ID');
});
