import { z } from 'zod';

import {
  BILLING_PERIODS,
  STORE_NAMES,
  type Entitlement,
} from '../../../src/domain/schemas/entitlement';

/** One billing period. Every time is the store's, in milliseconds since the Unix epoch. */
const transactionSchema = z.object({
  period: z.enum(BILLING_PERIODS),
  isTrial: z.boolean(),
  purchasedAt: z.number(),
  expiresAt: z.number(),
  /** Set when access was withdrawn before `expiresAt`, as by a refund. */
  revokedAt: z.number().nullable(),
  signedAt: z.number(),
});
export type StoreTransaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({
  willRenew: z.boolean(),
  /** The end of the access that the store grants while it retries a failed payment. */
  graceExpiresAt: z.number().nullable(),
  signedAt: z.number(),
});
export type StoreRenewal = z.infer<typeof renewalSchema>;

export const subscriptionSchema = z.object({
  store: z.enum(STORE_NAMES),
  transaction: transactionSchema,
  /** Null until a notification arrives: an Apple transaction says nothing about renewal. */
  renewal: renewalSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

function isLaterTransaction(candidate: StoreTransaction, stored: StoreTransaction): boolean {
  return candidate.purchasedAt === stored.purchasedAt
    ? candidate.signedAt > stored.signedAt
    : candidate.purchasedAt > stored.purchasedAt;
}

/**
 * Keeps the latest billing period and, within it, the latest signed statement. A replayed proof or
 * a repeated or late notification therefore changes nothing, and cannot undo a refund.
 */
export function mergeSubscription(stored: Subscription, update: Subscription): Subscription {
  const hasLaterRenewal = (update.renewal?.signedAt ?? 0) > (stored.renewal?.signedAt ?? 0);
  return {
    store: stored.store,
    transaction: isLaterTransaction(update.transaction, stored.transaction)
      ? update.transaction
      : stored.transaction,
    renewal: hasLaterRenewal ? update.renewal : stored.renewal,
  };
}

export function toEntitlement({ store, transaction, renewal }: Subscription): Entitlement {
  const { isTrial, period, expiresAt, revokedAt } = transaction;
  return {
    tier: isTrial ? 'trial' : 'paid',
    period,
    store,
    expiresAt:
      revokedAt === null
        ? Math.max(expiresAt, renewal?.graceExpiresAt ?? 0)
        : Math.min(expiresAt, revokedAt),
    willRenew: revokedAt === null && (renewal?.willRenew ?? true),
  };
}
