import { DEV_PORTS, LOOPBACK_HOST } from '../../../dev/addresses';
import { devReceiptVerifier } from '../../../dev/functions/devReceiptVerifier';
import { createSmtpMailer } from '../../../functions/src/auth/smtpMailer';
import { MODEL_TIMEOUT_MS, RATE_LIMITS, type Dependencies } from '../../../functions/src/context';
import { createCannedModelClient } from '../../fakes/cannedModelClient';

export const TEST_DEPENDENCIES: Dependencies = {
  loadModelClient: async () => createCannedModelClient(),
  loadMailer: async () =>
    createSmtpMailer({
      host: LOOPBACK_HOST,
      port: DEV_PORTS.smtp,
      from: 'Greenpen <sign-in@greenpen.test>',
    }),
  loadReceiptVerifier: async () => devReceiptVerifier,
  loadAppleTokenRevoker: async () => ({ revokeTokens: async () => {} }),
  getSignInKey: () => 'test-sign-in-key',
  getNow: Date.now,
  modelTimeoutMs: MODEL_TIMEOUT_MS,
  // A whole test run signs in from one IP address.
  rateLimits: { ...RATE_LIMITS, signInCodesPerIpPerHour: 1_000_000 },
};
