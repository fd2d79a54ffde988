import type { BillingPeriod, PurchaseProof } from '../domain/schemas/entitlement';
import type { Offer } from '../domain/tiers/offers';
import type { Unsubscribe } from './Unsubscribe';

export type PurchaseResult =
  | { status: 'purchased'; proof: PurchaseProof }
  /** `pending` waits for a parent's approval or a slow payment method. */
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store's own billing. Every promise rejects when the store cannot be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(period: BillingPeriod): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask for a password, then behaves as `entitlement`. */
  restore(): Promise<PurchaseProof | null>;
  /** Returns the proof of the store account's current subscription, without a prompt. */
  entitlement(): Promise<PurchaseProof | null>;
  /** Confirms delivery. Google Play refunds a purchase that stays unconfirmed for 3 days. */
  finishPurchase(proof: PurchaseProof): Promise<void>;
  /** Calls `listener` for transactions outside `purchase`: renewals and approved payments. */
  onTransaction(listener: (proof: PurchaseProof) => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(period: BillingPeriod): Promise<void>;
}
