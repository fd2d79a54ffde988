import { z } from 'zod';

import { COHORT_SEXES, DIVISIONS } from '../course/division';
import { benchmarkSchema } from '../schemas/benchmark';
import { entitlementSchema, purchaseProofSchema } from '../schemas/entitlement';

/** The field that every paid callable accepts. A subscribed account may omit it. */
export const paidRequestSchema = z.object({ proof: purchaseProofSchema.nullish() });

export const verifyPurchaseRequestSchema = paidRequestSchema.extend({
  /** Moves the subscription to the caller's account when another account holds it. */
  shouldTransfer: z.boolean().default(false),
});

/** `ended` is expired or refunded; `claimed` is held by another account. */
export const PROOF_STATUSES = ['active', 'ended', 'claimed', 'invalid', 'absent'] as const;

export const verifyPurchaseResponseSchema = z.object({
  proofStatus: z.enum(PROOF_STATUSES),
  /** The caller's latest-ending entitlement, from the proof or the account. It may have ended. */
  entitlement: entitlementSchema.nullable(),
});
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;

export const benchmarksRequestSchema = z.object({
  division: z.enum(DIVISIONS).optional(),
  sex: z.enum(COHORT_SEXES).optional(),
});

export const benchmarksResponseSchema = z.object({ rows: z.array(benchmarkSchema).min(1) });
