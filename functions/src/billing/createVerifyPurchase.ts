import { compact, maxBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { onCall } from 'firebase-functions/https';

import {
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '../../../src/domain/tiers/protocol';
import { parseRequest } from '../parseRequest';
import { checkProof, type BillingDependencies } from './checkProof';

/** Returns the `verifyPurchase` callable. Without a proof it reports the account's entitlement. */
export function createVerifyPurchase(dependencies: BillingDependencies) {
  return onCall<unknown, Promise<VerifyPurchaseResponse>>(async ({ auth, data }) => {
    const { proof, shouldTransfer } = parseRequest(verifyPurchaseRequestSchema, data);
    const claim = auth ? { accountId: auth.uid, shouldTransfer } : null;
    const { proofStatus, grant: proofGrant } = await checkProof(dependencies, proof, claim);
    const accountGrant = auth ? await dependencies.repository.readAccountGrant(auth.uid) : null;
    const grant = maxBy(compact([proofGrant, accountGrant]), ({ expiresAt }) => expiresAt);
    return { proofStatus, entitlement: grant ? omit(grant, ['subscriptionId']) : null };
  });
}
