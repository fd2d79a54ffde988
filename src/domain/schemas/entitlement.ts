import { z } from 'zod';

import { timestampSchema } from './common';

export const BILLING_PERIODS = ['yearly', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The iOS bundle id and the Android package name. */
export const APP_IDENTIFIER = 'app.splitline';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  yearly: 'app.splitline.plus.yearly',
  monthly: 'app.splitline.plus.monthly',
} as const satisfies Record<BillingPeriod, string>;

/** Returns null when `productId` is not a Splitline Plus product. */
export function getBillingPeriod(productId: string): BillingPeriod | null {
  return BILLING_PERIODS.find(period => PRODUCT_IDS[period] === productId) ?? null;
}

export const STORE_NAMES = ['apple', 'google'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** An App Store JWS with its certificate chain has about 6,000 characters. */
const MAX_PROOF_TOKEN_LENGTH = 16_384;

export const purchaseProofSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** The signed transaction (JWS) on iOS, the purchase token on Android. */
  token: z.string().min(1).max(MAX_PROOF_TOKEN_LENGTH),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** A subscription as the server verified it. Clients only read and cache it. */
export const entitlementSchema = z.object({
  /** The tier until `expiresAt`. */
  tier: z.enum(['trial', 'paid']),
  period: z.enum(BILLING_PERIODS),
  store: z.enum(STORE_NAMES),
  /** The end of the trial or of the paid period; after a refund, the time of the refund. */
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
