import { MODEL_TIMEOUT_MS, RATE_LIMITS } from '../../functions/src/context';
import { createFunctions } from '../../functions/src/createFunctions';
import { devReceiptVerifier } from './devReceiptVerifier';
import { loadInboxMailer } from './inboxMailer';
import { selectModelClient } from './model/selectModelClient';

module.exports = createFunctions({
  loadModelClient: async () => selectModelClient(process.env),
  loadMailer: loadInboxMailer,
  loadReceiptVerifier: async () => devReceiptVerifier,
  // The Auth emulator's Apple accounts hold no real token to revoke.
  loadAppleTokenRevoker: async () => ({ revokeTokens: async () => undefined }),
  getSignInKey: () => 'dev-sign-in-key',
  getNow: Date.now,
  modelTimeoutMs: MODEL_TIMEOUT_MS,
  rateLimits: RATE_LIMITS,
});
