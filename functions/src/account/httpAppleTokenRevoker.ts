import { sign } from 'jsonwebtoken';
import { z } from 'zod';

import { requireSetting, type Settings } from '../settings';
import type { AppleTokenRevoker } from './appleTokenRevoker';

const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 15_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createHttpAppleTokenRevoker(
  settings: Settings,
  origin = APPLE_ID_ORIGIN,
): AppleTokenRevoker {
  const clientId = requireSetting(settings, 'APP_IDENTIFIER');
  const teamId = requireSetting(settings, 'APPLE_TEAM_ID');
  const keyId = requireSetting(settings, 'APPLE_KEY_ID');
  const privateKey = requireSetting(settings, 'APPLE_PRIVATE_KEY');

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: clientId,
      audience: APPLE_ID_ORIGIN,
      expiresIn: '5m',
    });
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `POST ${path} failed with status ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }

  return {
    revokeTokens: async (code) => {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const token = tokenResponseSchema.parse(await response.json()).refresh_token;
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
