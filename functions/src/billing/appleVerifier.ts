import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { APP_IDENTIFIER, getBillingPeriod } from '../../../src/domain/schemas/entitlement';
import type { StoreVerifier, VerifiedPurchase } from './StoreVerifier';
import type { StoreRenewal } from './subscription';

// App Review buys in the sandbox. The list is fixed because the library skips signature checks
// in the Xcode and local-testing environments: a payload must never choose its own.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export interface AppleSettings {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  appAppleId: number;
  /** Asks Apple whether a signing certificate was revoked (OCSP). */
  enableOnlineChecks: boolean;
}

export interface AppleVerifier extends StoreVerifier {
  /** Resolves with null unless Apple signed `signedPayload` for this app. */
  verifyNotification(signedPayload: string): Promise<{ purchase: VerifiedPurchase | null } | null>;
}

function toRenewal(info: JWSRenewalInfoDecodedPayload): StoreRenewal {
  return {
    willRenew: info.autoRenewStatus === AutoRenewStatus.ON,
    graceExpiresAt: info.gracePeriodExpiresDate ?? null,
    signedAt: info.signedDate ?? 0,
  };
}

function toPurchase(
  payload: JWSTransactionDecodedPayload,
  renewal: StoreRenewal | null,
): VerifiedPurchase | null {
  const { originalTransactionId, purchaseDate, expiresDate, signedDate } = payload;
  const period = getBillingPeriod(payload.productId ?? '');
  if (!period || !originalTransactionId || !purchaseDate || !expiresDate || !signedDate) {
    return null;
  }
  return {
    purchaseId: `${payload.environment}/${originalTransactionId}`,
    subscription: {
      store: 'apple',
      transaction: {
        period,
        isTrial: payload.offerDiscountType === OfferDiscountType.FREE_TRIAL,
        purchasedAt: purchaseDate,
        expiresAt: expiresDate,
        revokedAt: payload.revocationDate ?? null,
        signedAt: signedDate,
      },
      renewal,
    },
  };
}

function isRejectedPayload(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** `getSettings` runs on first use, because deployment parameters have no value at load time. */
export function createAppleVerifier(getSettings: () => AppleSettings): AppleVerifier {
  let verifiers: SignedDataVerifier[] | undefined;

  function createVerifiers() {
    const { rootCertificates, enableOnlineChecks, appAppleId } = getSettings();
    if (rootCertificates.length === 0) {
      throw new Error('rootCertificates is empty: set the APPLE_ROOT_CERTIFICATES parameter');
    }
    return ENVIRONMENTS.map(
      environment =>
        new SignedDataVerifier(
          rootCertificates,
          enableOnlineChecks,
          environment,
          APP_IDENTIFIER,
          appAppleId,
        ),
    );
  }

  async function decodeInAnyEnvironment<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result | null> {
    verifiers ??= createVerifiers();
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!isRejectedPayload(error)) {
          throw error;
        }
      }
    }
    return null;
  }

  return {
    verifyToken: token =>
      decodeInAnyEnvironment(async verifier =>
        toPurchase(await verifier.verifyAndDecodeTransaction(token), null),
      ),
    verifyNotification: signedPayload =>
      decodeInAnyEnvironment(async verifier => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) {
          return { purchase: null };
        }
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        const renewal = data.signedRenewalInfo
          ? toRenewal(await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo))
          : null;
        return { purchase: toPurchase(transaction, renewal) };
      }),
  };
}
