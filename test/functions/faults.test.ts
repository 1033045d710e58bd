import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { analyseEssay } from '../../functions/src/analysis/analyseEssay';
import { acknowledgeResult } from '../../functions/src/credits/acknowledgeResult';
import { refundAllOverdueRequests } from '../../functions/src/credits/refundOverdueRequests';
import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { chatTutor } from '../../functions/src/tutor/chatTutor';
import {
  createAuthUser,
  getBalanceTenths,
  listLedgerEntries,
  setBalanceTenths,
} from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import {
  buildAnalysisRequest,
  buildChatRequest,
  CRASH_MESSAGE,
  createCrashingContext,
  createScriptedContext,
} from '../support/server/scriptedContext';
import { createIsolatedContext } from '../support/server/testContext';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const ACCOUNT_COUNT = 5;
const CLOCK_STEP_MS = 5000;
const PAST_EVERY_DEADLINE_MS = 100_000;

let now = Date.UTC(2027, 0, 1);
const context = { ...createIsolatedContext(), getNow: () => now, modelTimeoutMs: 50 };
const healthyContext = createScriptedContext({}, context);
const seenOutcomes = new Set();

function toCrashOutcome(error) {
  if (error.message !== CRASH_MESSAGE) throw error;
  return 'crashed';
}

/** A request as the app holds it. `isDelivered` becomes true when the app receives its result. */
function createRequest(account, kind) {
  const [handler, data] =
    kind === 'analysis' ? [analyseEssay, buildAnalysisRequest()] : [chatTutor, buildChatRequest()];
  const request = {
    id: data.requestId,
    isDelivered: false,
    async send(callContext) {
      const outcome = await getOutcome(handler(callContext, account.id, data)).catch(
        toCrashOutcome,
      );
      seenOutcomes.add(outcome);
      return outcome;
    },
  };
  account.requests.push(request);
  return request;
}

async function sendAndReceive(request, callContext = healthyContext) {
  if ((await request.send(callContext)) === 'succeeded') request.isDelivered = true;
}

function sendWithModelOutcome(outcome) {
  return (request) => sendAndReceive(request, createScriptedContext({ outcome }, context));
}

const FAULTS = {
  none: sendAndReceive,
  modelError: sendWithModelOutcome('error'),
  invalidOutput: sendWithModelOutcome('invalid'),
  modelHang: sendWithModelOutcome('hang'),
  lostReply: (request) => request.send(healthyContext),
  duplicate: (request) => Promise.all([sendAndReceive(request), sendAndReceive(request)]),
  crashAfterCharging: (request) => request.send(createCrashingContext(context)),
};

async function runOperation(account, { action, kind, fault, requestOffset }) {
  const earlierRequest = account.requests.at(-requestOffset);
  switch (action) {
    case 'send':
      return FAULTS[fault](createRequest(account, kind));
    case 'resend':
      return earlierRequest && FAULTS[fault](earlierRequest);
    case 'acknowledge':
      return (
        earlierRequest?.isDelivered &&
        acknowledgeResult(context, account.id, { requestId: earlierRequest.id })
      );
    case 'refreshProfile':
      return ensureProfile(context, account.id);
    case 'addCredits':
      return setBalanceTenths(account, (await getBalanceTenths(account, context)) + 30, context);
    case 'runSchedule':
      return refundAllOverdueRequests(context);
  }
}

const operationArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('send', 'send', 'send', 'resend'),
    fc.constantFrom('send', 'acknowledge', 'refreshProfile', 'addCredits', 'runSchedule'),
  ),
  kind: fc.constantFrom('analysis', 'chat'),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  requestOffset: fc.integer({ min: 1, max: 3 }),
});

async function runAccount(accountIndex) {
  const account = { ...(await createAuthUser()), requests: [] };
  await ensureProfile(context, account.id);
  const operations = fc.sample(operationArbitrary, {
    seed: SEED * ACCOUNT_COUNT + accountIndex,
    numRuns: Math.ceil(OPERATION_COUNT / ACCOUNT_COUNT),
    unbiased: true,
  });
  for (const operation of operations) {
    now += CLOCK_STEP_MS;
    await runOperation(account, operation);
  }
  return account;
}

/** Does what the app does at launch: resends each request that it has no result for. */
async function recoverAccount(account) {
  for (const request of account.requests) {
    if (!request.isDelivered) await sendAndReceive(request);
  }
  return { ...account, ledger: await listLedgerEntries(account, context) };
}

function listRefs(ledger, ...reasons) {
  return ledger.filter((entry) => reasons.includes(entry.reason)).map((entry) => entry.ref);
}

describe(`after ${OPERATION_COUNT} operations with injected faults (seed ${SEED})`, () => {
  let accounts;

  beforeAll(
    async () => {
      const faultedAccounts = await Promise.all(times(ACCOUNT_COUNT, runAccount));
      now += PAST_EVERY_DEADLINE_MS;
      accounts = await Promise.all(faultedAccounts.map(recoverAccount));
    },
    60_000 + OPERATION_COUNT * 1000,
  );

  it('every ledger sums to its balance', async () => {
    for (const account of accounts) {
      expect(sumBy(account.ledger, 'deltaTenths')).toBe(await getBalanceTenths(account, context));
    }
  });

  it('every charge has either a delivered result or one refund', () => {
    for (const { ledger, requests } of accounts) {
      const deliveredIds = requests.filter((request) => request.isDelivered).map(({ id }) => id);

      expect(listRefs(ledger, 'analysis', 'chat').sort()).toEqual(
        [...deliveredIds, ...listRefs(ledger, 'refund')].sort(),
      );
    }
  });

  it('every injected fault has occurred', () => {
    expect([...seenOutcomes]).toEqual(
      expect.arrayContaining([
        'succeeded',
        'crashed',
        'model-failed',
        'model-invalid-output',
        'model-timeout',
      ]),
    );
  });
});
