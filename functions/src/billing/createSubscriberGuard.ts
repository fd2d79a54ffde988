import { HttpsError } from 'firebase-functions/https';

import { paidRequestSchema } from '../../../src/domain/tiers/protocol';
import { parseRequest } from '../parseRequest';
import { checkProof, isActiveGrant, type BillingDependencies } from './checkProof';
import type { SubscriberGuard } from './SubscriberGuard';

export function createSubscriberGuard(dependencies: BillingDependencies): SubscriberGuard {
  const { repository } = dependencies;
  return {
    async requireSubscriber({ auth, data }) {
      const { proof } = parseRequest(paidRequestSchema, data);
      const accountGrant = auth ? await repository.readAccountGrant(auth.uid) : null;
      if (accountGrant && isActiveGrant(accountGrant)) {
        return { subscriptionId: accountGrant.subscriptionId };
      }
      const claim = auth ? { accountId: auth.uid, shouldTransfer: false } : null;
      const { proofStatus, grant } = await checkProof(dependencies, proof, claim);
      if (grant && proofStatus === 'active') {
        return { subscriptionId: grant.subscriptionId };
      }
      throw new HttpsError('permission-denied', `No active subscription: proof is ${proofStatus}`);
    },

    async consumeDailyQuota({ subscriptionId }, limit) {
      const utcDate = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
      if (!(await repository.tryConsumeQuota(subscriptionId, utcDate, limit))) {
        throw new HttpsError('resource-exhausted', `The daily limit of ${limit} calls is reached`);
      }
    },
  };
}
