import type { Firestore } from 'firebase-admin/firestore';

import { createSubscriptionRepository } from './subscriptionRepository';

/** Deletes the entitlement of the account `uid` and frees its proofs for another account. */
export function releaseSubscriptions(firestore: Firestore, uid: string): Promise<void> {
  return createSubscriptionRepository(firestore).releaseAccount(uid);
}
