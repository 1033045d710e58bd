import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { SecretParam } from 'firebase-functions/params';
import type { CallableOptions, HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/v2/scheduler';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import type { CallableName } from '../../src/domain/callables';
import { deleteAccount } from './account/deleteAccount';
import { analyseEssay } from './analysis/analyseEssay';
import { requestSignInCode } from './auth/requestSignInCode';
import { verifySignInCode } from './auth/verifySignInCode';
import type { Dependencies, ServerContext } from './context';
import { acknowledgeResult } from './credits/acknowledgeResult';
import { refundAllOverdueRequests } from './credits/refundOverdueRequests';
import { createCallableFactory, getIpAddress, getUserId } from './defineCallable';
import { defineWord } from './definitions/defineWord';
import { ensureProfile } from './profile/ensureProfile';
import { generatePrompt } from './prompts/generatePrompt';
import { verifyPurchase } from './purchases/verifyPurchase';
import { reportModelOutput } from './reports/reportModelOutput';
import { chatTutor } from './tutor/chatTutor';

/** docs/server.md derives these values. The timeout leaves time to settle after the model's. */
const CALLABLE_OPTIONS: CallableOptions = {
  timeoutSeconds: 120,
  memory: '512MiB',
  concurrency: 80,
  maxInstances: 20,
};

const REFUND_SCHEDULE: ScheduleOptions = {
  schedule: 'every 10 minutes',
  timeoutSeconds: 540,
  maxInstances: 1,
};

/** `secrets` lists what each callable may read. */
export function createFunctions(
  dependencies: Dependencies,
  secrets: Partial<Record<CallableName, SecretParam[]>> = {},
): Record<string, HttpsFunction> {
  const setup = {
    getContext: once(() => createContext(dependencies)),
    getOptions: (name: CallableName) => ({ ...CALLABLE_OPTIONS, secrets: secrets[name] ?? [] }),
  };
  const defineGuestCallable = createCallableFactory({ ...setup, getCallerId: getIpAddress });
  const defineUserCallable = createCallableFactory({ ...setup, getCallerId: getUserId });

  return {
    requestSignInCode: defineGuestCallable('requestSignInCode', requestSignInCode),
    verifySignInCode: defineGuestCallable('verifySignInCode', verifySignInCode),
    ensureProfile: defineUserCallable('ensureProfile', ensureProfile),
    analyseEssay: defineUserCallable('analyseEssay', analyseEssay),
    chatTutor: defineUserCallable('chatTutor', chatTutor),
    acknowledgeResult: defineUserCallable('acknowledgeResult', acknowledgeResult),
    generatePrompt: defineUserCallable('generatePrompt', generatePrompt),
    defineWord: defineUserCallable('defineWord', defineWord),
    reportModelOutput: defineUserCallable('reportModelOutput', reportModelOutput),
    verifyPurchase: defineUserCallable('verifyPurchase', verifyPurchase),
    deleteAccount: defineUserCallable('deleteAccount', deleteAccount),
    refundOverdueRequests: onSchedule(REFUND_SCHEDULE, () =>
      refundAllOverdueRequests(setup.getContext()),
    ),
  };
}

function createContext(dependencies: Dependencies): ServerContext {
  const app = initializeApp();
  return {
    ...dependencies,
    loadModelClient: once(dependencies.loadModelClient),
    loadMailer: once(dependencies.loadMailer),
    loadReceiptVerifier: memoize(dependencies.loadReceiptVerifier),
    loadAppleTokenRevoker: once(dependencies.loadAppleTokenRevoker),
    firestore: getFirestore(app),
    auth: getAuth(app),
  };
}
