import { warn } from 'firebase-functions/logger';

import { createCallableFactory, getIpAddress } from './defineCallable';
import { ServerError } from './serverError';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

function runFailingCallable(error) {
  const defineCallable = createCallableFactory({
    getContext: () => ({}),
    getOptions: () => ({}),
    getCallerId: () => 'user-1',
  });
  return defineCallable('ensureProfile', () => Promise.reject(error)).run({ data: {} });
}

beforeEach(() => warn.mockClear());

it('logs the cause of an upstream failure', async () => {
  const call = runFailingCallable(new ServerError('model-failed', 'status 401'));

  await expect(call).rejects.toMatchObject({ code: 'unavailable' });
  expect(warn).toHaveBeenCalledWith('status 401', { reason: 'model-failed' });
});

it('does not log a refusal', async () => {
  const call = runFailingCallable(new ServerError('essay-too-short', 'wordCount is 31'));

  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  expect(warn).not.toHaveBeenCalled();
});

it('ignores the X-Forwarded-For entries that a client can set', () => {
  const rawRequest = { header: () => '192.0.2.1, 203.0.113.7' };

  expect(getIpAddress({ rawRequest })).toBe('203.0.113.7');
});
