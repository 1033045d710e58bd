import { randomUUID } from 'node:crypto';

import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/addresses';
import { requestSignInCode } from '../../functions/src/auth/requestSignInCode';
import { getSignInCodeRef } from '../../functions/src/auth/signInCodeStore';
import { verifySignInCode } from '../../functions/src/auth/verifySignInCode';
import { createAuthUser, createEmail } from '../support/server/accounts';
import { callFunction, exchangeCustomToken } from '../support/server/callables';
import { getOutcome } from '../support/server/outcomes';
import { testContext } from '../support/server/testContext';

const START_TIME = Date.UTC(2027, 0, 15, 9);

let email;
let ipAddress;
let now;
let sendMail;

const context = {
  ...testContext,
  getNow: () => now,
  loadMailer: async () => ({ sendMail }),
  rateLimits: { ...testContext.rateLimits, signInCodesPerIpPerHour: 7 },
};

beforeEach(() => {
  email = createEmail();
  ipAddress = randomUUID();
  now = START_TIME;
  sendMail = jest.fn();
});

async function requestCode(address = email) {
  await requestSignInCode(context, ipAddress, { email: address });
  return sendMail.mock.lastCall[0].text.match(/\d{6}/)[0];
}

async function requestCodesEveryMinute(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode();
    now += 60_000;
  }
}

function verifyCode(code) {
  return verifySignInCode(context, ipAddress, { email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await getOutcome(verifyCode(getWrongCode(code)));
  }
}

async function decodeSignIn({ customToken }) {
  return testContext.auth.verifyIdToken(await exchangeCustomToken(customToken));
}

it('signs in with a code sent over SMTP to the trimmed, lower-case address', async () => {
  const typedEmail = ` ${email.toUpperCase()} `;
  await callFunction('requestSignInCode', { email: typedEmail });
  const inbox = await fetch(`http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}/api/email`);
  const mail = (await inbox.json()).find(({ to }) => to[0].address === email);
  const [code] = mail.subject.match(/\d{6}/);

  const response = await callFunction('verifySignInCode', { email: typedEmail, code });

  expect(await decodeSignIn(response)).toMatchObject({ email, email_verified: true });
});

describe('requestSignInCode', () => {
  it('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const snapshot = await getSignInCodeRef(context, email).get();

    expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(RegExp(`\\b${code}\\b|@`));
  });

  it('does not reveal that an account exists', async () => {
    await createAuthUser(email);

    expect(await requestSignInCode(context, ipAddress, { email })).toEqual({});
  });

  it('refuses a resend within 30 seconds', async () => {
    await requestCode();
    now += 29_999;

    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'code-resend-too-soon', retryAt: START_TIME + 30_000 },
    });
  });

  it('refuses a sixth code for one address in an hour', async () => {
    await requestCodesEveryMinute(5);

    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAt: Date.UTC(2027, 0, 15, 10) },
    });
  });

  it('sends again in the next hour', async () => {
    await requestCodesEveryMinute(5);
    now = Date.UTC(2027, 0, 15, 10);

    expect(await getOutcome(requestCode())).toBe('succeeded');
  });

  it('limits one IP address across email addresses', async () => {
    for (let index = 0; index < 7; index += 1) await requestCode(createEmail());

    expect(await getOutcome(requestCode())).toBe('rate-limited');
  });

  it('reports a failed mail without its recipient', async () => {
    sendMail.mockRejectedValueOnce(new Error(`550 ${email} is unknown`));

    await expect(requestCode()).rejects.toMatchObject({
      message: 'Error: 550 <recipient> is unknown',
      details: { reason: 'mail-failed' },
    });
  });

  it('allows an immediate retry after a failed mail', async () => {
    sendMail.mockRejectedValueOnce(new Error('connection refused'));
    await getOutcome(requestCode());

    expect(await getOutcome(requestCode())).toBe('succeeded');
  });
});

describe('verifySignInCode', () => {
  let code;

  beforeEach(async () => {
    code = await requestCode();
  });

  it('signs in to the existing account of the address', async () => {
    const user = await createAuthUser(email);

    expect(await decodeSignIn(await verifyCode(code))).toMatchObject({ uid: user.id });
  });

  it('unlinks the sign-in methods of an account whose address was never verified', async () => {
    const { uid } = await testContext.auth.createUser({ email, password: 'set-by-someone-else' });

    await verifyCode(code);

    expect(await testContext.auth.getUser(uid)).toMatchObject({
      email,
      emailVerified: true,
      providerData: [],
    });
  });

  it('refuses a wrong code', async () => {
    expect(await getOutcome(verifyCode(getWrongCode(code)))).toBe('code-incorrect');
  });

  it.each([
    [599_999, 'succeeded'],
    [600_000, 'code-expired'],
  ])('answers a code that is %i ms old with %s', async (ageMs, expectedOutcome) => {
    now += ageMs;

    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  it.each([
    [4, 'succeeded'],
    [5, 'code-attempts-exceeded'],
  ])('answers the right code after %i wrong ones with %s', async (count, expectedOutcome) => {
    await failAttempts(code, count);

    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  it('refuses a reused code', async () => {
    await verifyCode(code);

    expect(await getOutcome(verifyCode(code))).toBe('code-expired');
  });

  it('accepts only one of two simultaneous uses', async () => {
    const outcomes = await Promise.all([verifyCode(code), verifyCode(code)].map(getOutcome));

    expect(outcomes.sort()).toEqual(['code-expired', 'succeeded']);
  });

  it("refuses another address's code", async () => {
    email = createEmail();

    expect(await getOutcome(verifyCode(code))).toBe('code-expired');
  });

  it('accepts a new code after the attempts of the old one are used', async () => {
    await failAttempts(code, 5);
    now += 30_000;

    expect(await getOutcome(verifyCode(await requestCode()))).toBe('succeeded');
  });
});
