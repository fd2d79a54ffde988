import type { StoreVerifier } from '../../functions/src/billing/StoreVerifier';
import { getBillingPeriod } from '../../src/domain/schemas/entitlement';
import { parseFakeToken } from '../fakes/fakeProof';

/** Accepts the unsigned proofs of the fake store. */
export const fakeStoreVerifier: StoreVerifier = {
  async verifyToken(token) {
    const transaction = parseFakeToken(token);
    const period = transaction && getBillingPeriod(transaction.productId);
    if (!transaction || !period) {
      return null;
    }
    const { purchaseId, isTrial, expiresAt, revokedAt, signedAt } = transaction;
    return {
      purchaseId,
      subscription: {
        store: 'apple',
        transaction: { period, isTrial, purchasedAt: 0, expiresAt, revokedAt, signedAt },
        renewal: null,
      },
    };
  },
};
