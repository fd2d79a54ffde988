import { z } from 'zod';

import { PRODUCT_IDS, type PurchaseProof } from '../../src/domain/schemas/entitlement';

const TOKEN_PREFIX = 'fake-store:';

export const fakeTransactionSchema = z.object({
  purchaseId: z.string(),
  productId: z.string().default(PRODUCT_IDS.yearly),
  expiresAt: z.int(),
  isTrial: z.boolean().default(false),
  revokedAt: z.int().nullable().default(null),
  /** Among the proofs of one `purchaseId`, the server keeps the one with the highest value. */
  signedAt: z.int().default(0),
});
export type FakeTransaction = z.output<typeof fakeTransactionSchema>;

/** Returns an unsigned proof that only the dev entry of the functions accepts. */
export function createFakeProof(transaction: z.input<typeof fakeTransactionSchema>): PurchaseProof {
  return { store: 'apple', token: TOKEN_PREFIX + JSON.stringify(transaction) };
}

/** Returns null when `token` was not made by `createFakeProof`. */
export function parseFakeToken(token: string): FakeTransaction | null {
  if (!token.startsWith(TOKEN_PREFIX)) {
    return null;
  }
  try {
    return fakeTransactionSchema.parse(JSON.parse(token.slice(TOKEN_PREFIX.length)));
  } catch {
    return null;
  }
}
