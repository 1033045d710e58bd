import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { DAILY_PROMPT_LIMIT } from '../../src/domain/limits';
import type { AppleTokenRevoker } from './account/appleTokenRevoker';
import type { Mailer } from './auth/mailer';
import type { ModelClient } from './model/modelClient';
import type { ReceiptVerifier, StoreName } from './purchases/receiptVerifier';

export const MODEL_TIMEOUT_MS = 60_000;

export const RATE_LIMITS = {
  signInCodesPerAddressPerHour: 5,
  /** High enough for a class that signs in from one school network. */
  signInCodesPerIpPerHour: 60,
  promptsPerDay: DAILY_PROMPT_LIMIT,
  definitionsPerDay: 100,
  reportsPerHour: 10,
  /** Enough for a reviewer to buy every pack twice. */
  testCreditsPerAccountPerDay: 300,
  testCreditsPerProjectPerDay: 1000,
};

/**
 * What an entry point hands in. Settings and secrets cannot be read while the functions are being
 * discovered, so each client is loaded by the first call that needs it.
 */
export interface Dependencies {
  loadModelClient: () => Promise<ModelClient>;
  loadMailer: () => Promise<Mailer>;
  loadReceiptVerifier: (store: StoreName) => Promise<ReceiptVerifier>;
  loadAppleTokenRevoker: () => Promise<AppleTokenRevoker>;
  /** The HMAC key for sign-in codes, email addresses and IP addresses. */
  getSignInKey: () => string;
  getNow: () => number;
  modelTimeoutMs: number;
  rateLimits: typeof RATE_LIMITS;
}

/** The first parameter of every handler. */
export interface ServerContext extends Dependencies {
  firestore: Firestore;
  auth: Auth;
}
