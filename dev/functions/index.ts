import { createSmtpMailer } from '../../functions/src/auth/smtpMailer';
import { MODEL_TIMEOUT_MS, RATE_LIMITS } from '../../functions/src/context';
import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { devReceiptVerifier } from './devReceiptVerifier';
import { selectModelClient } from './model/selectModelClient';

module.exports = createFunctions({
  loadModelClient: async () => selectModelClient(process.env),
  loadMailer: async () =>
    createSmtpMailer({
      host: LOOPBACK_HOST,
      port: DEV_PORTS.smtp,
      from: 'Greenpen <sign-in@greenpen.test>',
    }),
  loadReceiptVerifier: async () => devReceiptVerifier,
  // The Auth emulator's Apple accounts hold no real token to revoke.
  loadAppleTokenRevoker: async () => ({ revokeTokens: async () => undefined }),
  getSignInKey: () => 'dev-sign-in-key',
  getNow: Date.now,
  modelTimeoutMs: MODEL_TIMEOUT_MS,
  rateLimits: RATE_LIMITS,
});
