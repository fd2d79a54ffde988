import { toEntitlement } from '../../functions/src/billing/subscription';
import { getTier } from '../../src/domain/tiers/access';
import {
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '../../src/domain/tiers/protocol';
import type { Clock } from '../../src/services/Clock';
import { fakeStoreVerifier } from '../functions/fakeStoreVerifier';

/** Returns a `verifyPurchase` handler for the in-memory backend. It knows no accounts. */
export function createFakeVerifyPurchase(clock: Clock) {
  return async (request: unknown): Promise<VerifyPurchaseResponse> => {
    const { proof } = verifyPurchaseRequestSchema.parse(request);
    const purchase = proof && (await fakeStoreVerifier.verifyToken(proof.token));
    if (!purchase) {
      return { proofStatus: proof ? 'invalid' : 'absent', entitlement: null };
    }
    const entitlement = toEntitlement(purchase.subscription);
    const hasEnded = getTier(entitlement, clock.now()) === 'free';
    return { proofStatus: hasEnded ? 'ended' : 'active', entitlement };
  };
}
