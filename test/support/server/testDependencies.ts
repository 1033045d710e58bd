import { devReceiptVerifier } from '../../../dev/functions/devReceiptVerifier';
import { loadInboxMailer } from '../../../dev/functions/inboxMailer';
import { MODEL_TIMEOUT_MS, RATE_LIMITS, type Dependencies } from '../../../functions/src/context';
import { createCannedModelClient } from '../../fakes/cannedModelClient';

export const TEST_DEPENDENCIES: Dependencies = {
  loadModelClient: async () => createCannedModelClient(),
  loadMailer: loadInboxMailer,
  loadReceiptVerifier: async () => devReceiptVerifier,
  loadAppleTokenRevoker: async () => ({ revokeTokens: async () => {} }),
  getSignInKey: () => 'test-sign-in-key',
  getNow: Date.now,
  modelTimeoutMs: MODEL_TIMEOUT_MS,
  // A whole test run signs in from one IP address.
  rateLimits: { ...RATE_LIMITS, signInCodesPerIpPerHour: 1_000_000 },
};
