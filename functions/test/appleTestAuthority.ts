import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { millisecondsInDay } from 'date-fns/constants';
import { sign } from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

import { createAppleVerifier } from '../src/billing/appleVerifier';
import { APP_IDENTIFIER, PRODUCT_IDS } from '../../src/domain/schemas/entitlement';

const APP_APPLE_ID = 1234567890;

// Apple's library requires these extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function createIdentity(commonName: string) {
  const keys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name: { str: `/CN=${commonName}` }, ...keys };
}
type Identity = ReturnType<typeof createIdentity>;

function issueCertificate(subject: Identity, issuer: Identity, oid?: string): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: issuer.name,
    subject: subject.name,
    notbefore: '20200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: oid !== LEAF_OID },
      ...(oid ? [{ extname: oid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Returns the payload of a yearly subscription that is active for 30 more days. */
export function createAppleTransaction(
  overrides: JWSTransactionDecodedPayload = {},
): JWSTransactionDecodedPayload {
  const now = Date.now();
  return {
    originalTransactionId: randomUUID(),
    bundleId: APP_IDENTIFIER,
    productId: PRODUCT_IDS.yearly,
    environment: 'Production',
    purchaseDate: now - millisecondsInDay,
    expiresDate: now + 30 * millisecondsInDay,
    signedDate: now,
    ...overrides,
  };
}

/** Generates a certificate chain shaped like the App Store's. Its keys exist only in memory. */
export function createAppleTestAuthority() {
  const root = createIdentity('Splitline test root');
  const intermediate = createIdentity('Splitline test intermediate');
  const leaf = createIdentity('Splitline test leaf');
  const rootCertificate = issueCertificate(root, root);
  const x5c = [
    issueCertificate(leaf, intermediate, LEAF_OID),
    issueCertificate(intermediate, root, INTERMEDIATE_OID),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));

  function signPayload(payload: object): string {
    return sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } });
  }

  /** Returns the body that Apple posts to the notification address. */
  function signNotification(
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload = { autoRenewStatus: 1 },
  ) {
    const { environment, signedDate } = transaction;
    const data = {
      environment,
      bundleId: APP_IDENTIFIER,
      appAppleId: APP_APPLE_ID,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload({ environment, signedDate, ...renewal }),
    };
    return { signedPayload: signPayload({ signedDate, data }) };
  }

  return {
    signPayload,
    signNotification,
    /** The production verifier, trusting this authority's root. */
    verifier: createAppleVerifier(() => ({
      rootCertificates: [rootCertificate],
      appAppleId: APP_APPLE_ID,
      enableOnlineChecks: false,
    })),
  };
}
