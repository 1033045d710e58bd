import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { ServerError } from '../serverError';
import { requireSetting, type Settings } from '../settings';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { parseVerifiedPurchase, type ReceiptVerifier } from './receiptVerifier';

export function createAppStoreReceiptVerifier(
  settings: Settings,
  { rootCertificate, isOcspEnabled } = {
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    isOcspEnabled: true,
  },
): ReceiptVerifier {
  const bundleId = requireSetting(settings, 'APP_IDENTIFIER');
  const appAppleId = Number(requireSetting(settings, 'APPLE_APP_ID'));
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier([rootCertificate], isOcspEnabled, environment, bundleId, appAppleId);

  // The library skips signature checks in its other two environments, so neither is ever used.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review buys in the sandbox with the production build. */
  async function decodeTransaction(receipt: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(receipt);
    } catch (error) {
      const isOtherEnvironment =
        error instanceof VerificationException &&
        error.status === VerificationStatus.INVALID_ENVIRONMENT;
      if (!isOtherEnvironment) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(receipt);
    }
  }

  return {
    verifyReceipt: async (receipt) => {
      const transaction = await decodeTransaction(receipt).catch(throwServerError);
      return parseVerifiedPurchase({
        transactionId: transaction.transactionId,
        productId: transaction.productId,
        quantity: transaction.quantity,
        state: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
        isTest: transaction.environment === Environment.SANDBOX,
        accountToken: transaction.appAccountToken,
      });
    },
  };
}

function throwServerError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new ServerError(
    isRetryable ? 'store-unavailable' : 'receipt-invalid',
    `App Store verification failed with status ${VerificationStatus[error.status]}`,
  );
}
