import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import type { StoreVerifiers } from './billing/StoreVerifier';
import { createSubscriberGuard } from './billing/createSubscriberGuard';
import { createSubscriptionRepository } from './billing/subscriptionRepository';

/** Runs once in each entry, before its functions are defined: they inherit the global options. */
export function initializeServer(verifiers: StoreVerifiers) {
  // Callables accept requests without a token, so `maxInstances` is what bounds the cost.
  setGlobalOptions({ maxInstances: 10, timeoutSeconds: 30 });
  const repository = createSubscriptionRepository(getFirestore(initializeApp()));
  const billing = { repository, verifiers };
  return { billing, guard: createSubscriberGuard(billing) };
}
