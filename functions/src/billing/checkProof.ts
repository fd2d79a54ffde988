import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { PurchaseProof } from '../../../src/domain/schemas/entitlement';
import { getTier } from '../../../src/domain/tiers/access';
import type { VerifyPurchaseResponse } from '../../../src/domain/tiers/protocol';
import type { StoreVerifiers } from './StoreVerifier';
import type { Claim, Grant, SubscriptionRepository } from './subscriptionRepository';

export interface BillingDependencies {
  repository: SubscriptionRepository;
  verifiers: StoreVerifiers;
}

interface ProofCheck {
  proofStatus: VerifyPurchaseResponse['proofStatus'];
  grant: Grant | null;
}

export function isActiveGrant(grant: Grant): boolean {
  return getTier(grant, Date.now()) !== 'free';
}

/** Verifies `proof` with its store and records it. `claim` is null for a guest. */
export async function checkProof(
  { repository, verifiers }: BillingDependencies,
  proof: PurchaseProof | null | undefined,
  claim: Claim | null,
): Promise<ProofCheck> {
  if (!proof) {
    return { proofStatus: 'absent', grant: null };
  }
  const purchase = await verifiers[proof.store].verifyToken(proof.token).catch((error: unknown) => {
    // The error's message may contain the token, which is a credential.
    const reason = String(error).replaceAll(proof.token, '[token]');
    logger.error('Store verification failed', { store: proof.store, reason });
    throw new HttpsError('unavailable', `The ${proof.store} store could not verify the proof`);
  });
  if (purchase === null) {
    return { proofStatus: 'invalid', grant: null };
  }
  const { grant, accountId } = await repository.savePurchase(purchase, claim);
  const isActive = isActiveGrant(grant);
  if (claim !== null && accountId !== claim.accountId) {
    return { proofStatus: isActive ? 'claimed' : 'ended', grant: null };
  }
  return { proofStatus: isActive ? 'active' : 'ended', grant };
}
