import { androidpublisher, auth, type GlobalOptions } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { ServerError } from '../serverError';
import { requireSetting, type Settings } from '../settings';
import {
  parseVerifiedPurchase,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './receiptVerifier';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 15_000;
const TEST_PURCHASE_TYPE = 0;

const PURCHASE_STATES = new Map<unknown, VerifiedPurchase['state']>([
  [0, 'purchased'],
  [1, 'revoked'],
  [2, 'pending'],
]);

/** These statuses refuse the token. Any other, such as 403, says nothing about the purchase. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

/** By default it authenticates as the functions' service account. */
export function createGooglePlayReceiptVerifier(
  settings: Settings,
  clientOptions: GlobalOptions = { auth: new auth.GoogleAuth({ scopes: OAUTH_SCOPE }) },
): ReceiptVerifier {
  const packageName = requireSetting(settings, 'APP_IDENTIFIER');
  const client = androidpublisher({ ...clientOptions, version: 'v3', timeout: REQUEST_TIMEOUT_MS });

  return {
    verifyReceipt: async (token, productId) => {
      const { data } = await client.purchases.products
        .get({ packageName, productId, token })
        .catch(throwServerError);
      return parseVerifiedPurchase({
        // A promo-code purchase has no orderId.
        transactionId: token,
        productId: data.productId ?? productId,
        quantity: data.quantity ?? 1,
        state: PURCHASE_STATES.get(data.purchaseState),
        isTest: data.purchaseType === TEST_PURCHASE_TYPE,
        accountToken: data.obfuscatedExternalAccountId,
      });
    },
  };
}

function throwServerError(error: unknown): never {
  if (invalidTokenErrorSchema.safeParse(error).success) {
    throw new ServerError('receipt-invalid', 'Google Play has no purchase with this token');
  }
  throw new ServerError('store-unavailable', `Google Play request failed: ${String(error)}`);
}
