import memoize from 'lodash/memoize';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/addresses';
import type { CallableName } from '../../../src/domain/callables';
import type { TestUser } from './accounts';
import { testContext } from './testContext';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;
const AUTH_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

export async function exchangeCustomToken(token: string): Promise<string> {
  const url = `${AUTH_URL}/accounts:signInWithCustomToken?key=test`;
  return (await postJson(url, { token, returnSecureToken: true })).idToken;
}

const getIdToken = memoize(async (userId: string) =>
  exchangeCustomToken(await testContext.auth.createCustomToken(userId)),
);

/** Calls an emulated callable over HTTP. A failure rejects with its `status` and `details`. */
export async function callFunction(name: CallableName, data: unknown, user?: TestUser) {
  const headers = user && { authorization: `Bearer ${await getIdToken(user.id)}` };
  const { result, error } = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}
