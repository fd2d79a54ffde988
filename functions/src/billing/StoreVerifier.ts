import type { StoreName } from '../../../src/domain/schemas/entitlement';
import type { Subscription } from './subscription';

export interface VerifiedPurchase {
  /** Constant across renewals: Apple's original transaction id, or the Play purchase token. */
  purchaseId: string;
  subscription: Subscription;
}

export interface StoreVerifier {
  /**
   * Resolves with null when `token` is not a genuine Splitline Plus purchase. Rejects when no
   * verdict is possible, as during a store outage. An expired purchase is still genuine.
   */
  verifyToken(token: string): Promise<VerifiedPurchase | null>;
}

export type StoreVerifiers = Record<StoreName, StoreVerifier>;
