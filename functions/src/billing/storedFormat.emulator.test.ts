import { getAdminFirestore } from '../../../test/adminFirestore';
import { createSubscriptionRepository } from './subscriptionRepository';

// Literal documents as format 1 stored them. They must keep opening: do not regenerate them.
const SUBSCRIPTION_ID = '03c602c1832cd47c8634f985010b8d49e75c07d249af5e4e11f9dd15502c39d2';
const SUBSCRIPTION_DOCUMENT = {
  accountId: null,
  quota: { date: '2027-01-11', usedCount: 3 },
  subscription: {
    store: 'apple',
    transaction: {
      period: 'yearly',
      isTrial: false,
      purchasedAt: 1799000000000,
      expiresAt: 1830536000000,
      revokedAt: null,
      signedAt: 1799000001000,
    },
    renewal: { willRenew: false, graceExpiresAt: null, signedAt: 1799500000000 },
  },
};
const ENTITLEMENT_DOCUMENT = {
  tier: 'paid',
  period: 'yearly',
  store: 'apple',
  expiresAt: 1830536000000,
  willRenew: false,
  subscriptionId: SUBSCRIPTION_ID,
};

const firestore = getAdminFirestore();
const repository = createSubscriptionRepository(firestore);

it('finds a format-1 subscription by its purchase id', async () => {
  await firestore.doc(`subscriptions/${SUBSCRIPTION_ID}`).set(SUBSCRIPTION_DOCUMENT);
  const earlierTransaction = {
    period: 'monthly',
    isTrial: true,
    purchasedAt: 1,
    expiresAt: 2,
    revokedAt: null,
    signedAt: 1,
  } as const;

  const { grant } = await repository.savePurchase(
    {
      purchaseId: 'Production/2000000123456789',
      subscription: { store: 'apple', transaction: earlierTransaction, renewal: null },
    },
    null,
  );

  expect(grant).toEqual(ENTITLEMENT_DOCUMENT);
});

it('opens a format-1 entitlement', async () => {
  await firestore.doc('entitlements/format-1-account').set(ENTITLEMENT_DOCUMENT);

  expect(await repository.readAccountGrant('format-1-account')).toEqual(ENTITLEMENT_DOCUMENT);
});
