import { X509Certificate } from 'node:crypto';

import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { createAppStoreSigner } from '../../../test/fakes/appStoreSigner';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppStoreReceiptVerifier } from './appStoreReceiptVerifier';

const SETTINGS = { APP_IDENTIFIER: 'com.greenpen.app', APPLE_APP_ID: '1234567890' };
const INVALID_RECEIPT = { details: { reason: 'receipt-invalid' } };

const PURCHASE = {
  transactionId: '2000000001',
  productId: 'credits_30',
  quantity: 2,
  state: 'purchased',
  isTest: false,
  accountToken: '3f0c6a52-7c1e-4b8a-9d55-0a1b2c3d4e5f',
};

let signer;

beforeAll(async () => {
  signer = await createAppStoreSigner();
});

function signReceipt(fields = {}, { signTransaction } = signer) {
  return signTransaction({
    transactionId: '2000000001',
    bundleId: 'com.greenpen.app',
    productId: 'credits_30',
    quantity: 2,
    appAccountToken: '3F0C6A52-7C1E-4B8A-9D55-0A1B2C3D4E5F',
    environment: 'Production',
    signedDate: Date.now(),
    ...fields,
  });
}

function verifyReceipt(receipt) {
  const trust = { rootCertificate: signer.rootCertificate, isOcspEnabled: false };
  return createAppStoreReceiptVerifier(SETTINGS, trust).verifyReceipt(receipt, 'credits_30');
}

it('reads a production transaction', async () => {
  expect(await verifyReceipt(signReceipt())).toEqual(PURCHASE);
});

it('reads a sandbox transaction as a test purchase', async () => {
  expect((await verifyReceipt(signReceipt({ environment: 'Sandbox' }))).isTest).toBe(true);
});

it('reports a refunded transaction as revoked', async () => {
  const purchase = await verifyReceipt(signReceipt({ revocationDate: Date.now() }));

  expect(purchase.state).toBe('revoked');
});

it.each([
  { bundleId: 'com.example.other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { quantity: 0 },
])('refuses a transaction with %j', async (fields) => {
  await expect(verifyReceipt(signReceipt(fields))).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a transaction signed under another root', async () => {
  const receipt = signReceipt({}, await createAppStoreSigner());

  await expect(verifyReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a transaction that was changed after signing', async () => {
  const [header, , signature] = signReceipt().split('.');
  const [, payload] = signReceipt({ quantity: 10 }).split('.');

  await expect(verifyReceipt(`${header}.${payload}.${signature}`)).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

it("refuses the local store's receipt", async () => {
  await expect(verifyReceipt(JSON.stringify(PURCHASE))).rejects.toMatchObject(INVALID_RECEIPT);
});

it('reports the store as unavailable when the revocation check cannot run', async () => {
  jest
    .spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction')
    .mockRejectedValueOnce(
      new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE),
    );

  await expect(verifyReceipt(signReceipt())).rejects.toMatchObject({
    details: { reason: 'store-unavailable' },
  });
});

it('pins Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});
