import {
  defineSecret,
  defineString,
  type SecretParam,
  type StringParam,
} from 'firebase-functions/params';

import type { AppleTokenRevoker } from './account/appleTokenRevoker';
import type { Mailer } from './auth/mailer';
import { MODEL_TIMEOUT_MS, RATE_LIMITS } from './context';
import { createFunctions } from './createFunctions';
import type { ModelClient } from './model/modelClient';
import type { ReceiptVerifier, StoreName } from './purchases/receiptVerifier';
import { requireSetting, type Settings } from './settings';

const MODEL_API_KEY = defineSecret('MODEL_API_KEY');
const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
const SIGN_IN_KEY = defineSecret('SIGN_IN_KEY');
const APPLE_PRIVATE_KEY = defineSecret('APPLE_PRIVATE_KEY');

const MODEL_PARAMS = [
  defineString('MODEL_BASE_URL'),
  defineString('MODEL_NAME'),
  defineString('MODEL_MAX_TOKENS_FIELD', { default: 'max_completion_tokens' }),
  MODEL_API_KEY,
];

const MAIL_PARAMS = [
  defineString('SMTP_HOST'),
  defineString('SMTP_PORT'),
  defineString('SMTP_USER'),
  defineString('MAIL_FROM'),
  SMTP_PASSWORD,
];

const APP_IDENTIFIER = defineString('APP_IDENTIFIER', { default: 'com.greenpen.app' });

const STORE_PARAMS = [APP_IDENTIFIER, defineString('APPLE_APP_ID')];

const APPLE_SIGN_IN_PARAMS = [
  APP_IDENTIFIER,
  defineString('APPLE_TEAM_ID'),
  defineString('APPLE_KEY_ID'),
  APPLE_PRIVATE_KEY,
];

function readSettings(params: (StringParam | SecretParam)[]): Settings {
  return Object.fromEntries(params.map((param) => [param.name, param.value()]));
}

// Dynamic imports keep each library out of the cold start of the callables that do not use it.

async function loadModelClient(): Promise<ModelClient> {
  const { createChatCompletionsModelClient } = await import('./model/chatCompletionsModelClient');
  return createChatCompletionsModelClient(readSettings(MODEL_PARAMS));
}

async function loadMailer(): Promise<Mailer> {
  const { createSmtpMailer } = await import('./auth/smtpMailer');
  const settings = readSettings(MAIL_PARAMS);
  return createSmtpMailer({
    host: requireSetting(settings, 'SMTP_HOST'),
    port: Number(requireSetting(settings, 'SMTP_PORT')),
    from: requireSetting(settings, 'MAIL_FROM'),
    auth: {
      user: requireSetting(settings, 'SMTP_USER'),
      pass: requireSetting(settings, 'SMTP_PASSWORD'),
    },
  });
}

async function loadReceiptVerifier(store: StoreName): Promise<ReceiptVerifier> {
  if (store === 'apple') {
    const { createAppStoreReceiptVerifier } = await import('./purchases/appStoreReceiptVerifier');
    return createAppStoreReceiptVerifier(readSettings(STORE_PARAMS));
  }
  const { createGooglePlayReceiptVerifier } = await import('./purchases/googlePlayReceiptVerifier');
  return createGooglePlayReceiptVerifier(readSettings(STORE_PARAMS));
}

async function loadAppleTokenRevoker(): Promise<AppleTokenRevoker> {
  const { createHttpAppleTokenRevoker } = await import('./account/httpAppleTokenRevoker');
  return createHttpAppleTokenRevoker(readSettings(APPLE_SIGN_IN_PARAMS));
}

module.exports = createFunctions(
  {
    loadModelClient,
    loadMailer,
    loadReceiptVerifier,
    loadAppleTokenRevoker,
    getSignInKey: () => requireSetting(readSettings([SIGN_IN_KEY]), 'SIGN_IN_KEY'),
    getNow: Date.now,
    modelTimeoutMs: MODEL_TIMEOUT_MS,
    rateLimits: RATE_LIMITS,
  },
  {
    requestSignInCode: [SIGN_IN_KEY, SMTP_PASSWORD],
    verifySignInCode: [SIGN_IN_KEY],
    analyseEssay: [MODEL_API_KEY],
    chatTutor: [MODEL_API_KEY],
    generatePrompt: [MODEL_API_KEY],
    defineWord: [MODEL_API_KEY],
    deleteAccount: [APPLE_PRIVATE_KEY],
  },
);
