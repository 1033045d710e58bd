import attempt from 'lodash/attempt';

import {
  parseVerifiedPurchase,
  type ReceiptVerifier,
} from '../../functions/src/purchases/receiptVerifier';

/** The local store's receipt is a VerifiedPurchase as unsigned JSON. */
export const devReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => parseVerifiedPurchase(attempt(JSON.parse, receipt)),
};
