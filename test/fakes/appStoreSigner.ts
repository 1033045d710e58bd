import { KeyObject, webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  cryptoProvider,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { sign } from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

/** Apple's library requires these marker extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

cryptoProvider.set(webcrypto);

async function issueCertificate(subject: string, extensions: Extension[], issuer?) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Signs transactions as the App Store does, with a new certificate chain of its own. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true);
  const intermediateExtensions = [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)];
  const leafExtensions = [new Extension(LEAF_OID, false, DER_NULL)];

  const root = await issueCertificate('CN=Root', [authority]);
  const intermediate = await issueCertificate('CN=Intermediate', intermediateExtensions, root);
  const leaf = await issueCertificate('CN=Leaf', leafExtensions, intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signTransaction: (transaction: object) =>
      sign(transaction, KeyObject.from(leaf.privateKey), { header: { alg: 'ES256', x5c } }),
  };
}
