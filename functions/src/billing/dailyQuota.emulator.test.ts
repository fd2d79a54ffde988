import { randomUUID } from 'node:crypto';

import { fakeStoreVerifier } from '../../../dev/functions/fakeStoreVerifier';
import { createFakeProof } from '../../../dev/fakes/fakeProof';
import { getAdminFirestore } from '../../../test/adminFirestore';
import { createSubscriberGuard } from './createSubscriberGuard';
import { createSubscriptionRepository } from './subscriptionRepository';

const EXHAUSTED = { code: 'resource-exhausted' };

const repository = createSubscriptionRepository(getAdminFirestore());
const guard = createSubscriberGuard({
  repository,
  verifiers: { apple: fakeStoreVerifier, google: fakeStoreVerifier },
});

function createProof() {
  return createFakeProof({ purchaseId: randomUUID(), expiresAt: Number.MAX_SAFE_INTEGER });
}

it('refuses the call after the limit', async () => {
  const subscriber = await guard.requireSubscriber({ data: { proof: createProof() } });
  await guard.consumeDailyQuota(subscriber, 2);
  await guard.consumeDailyQuota(subscriber, 2);

  await expect(guard.consumeDailyQuota(subscriber, 2)).rejects.toMatchObject(EXHAUSTED);
});

it('shares one quota between a guest and an account with the same proof', async () => {
  const data = { proof: createProof() };
  await guard.consumeDailyQuota(await guard.requireSubscriber({ data }), 1);

  const account = await guard.requireSubscriber({ data, auth: { uid: randomUUID() } });

  await expect(guard.consumeDailyQuota(account, 1)).rejects.toMatchObject(EXHAUSTED);
});

it('starts again on the next day', async () => {
  const { subscriptionId } = await guard.requireSubscriber({ data: { proof: createProof() } });
  await repository.tryConsumeQuota(subscriptionId, '2027-01-01', 1);

  expect(await repository.tryConsumeQuota(subscriptionId, '2027-01-02', 1)).toBe(true);
});
