import fc from 'fast-check';

import {
  mergeSubscription,
  toEntitlement,
  type StoreRenewal,
  type StoreTransaction,
  type Subscription,
} from './subscription';

function createSubscription(
  overrides: Partial<StoreTransaction> = {},
  renewal: StoreRenewal | null = null,
): Subscription {
  return {
    store: 'apple',
    transaction: {
      period: 'monthly',
      isTrial: false,
      purchasedAt: 100,
      expiresAt: 200,
      revokedAt: null,
      signedAt: 100,
      ...overrides,
    },
    renewal,
  };
}

const firstPeriod = createSubscription();
const firstPeriodRefund = createSubscription({ revokedAt: 150, signedAt: 250 });
const secondPeriod = createSubscription({ purchasedAt: 200, expiresAt: 300, signedAt: 200 });
const cancellation = createSubscription(
  {},
  { willRenew: false, graceExpiresAt: null, signedAt: 120 },
);

describe('mergeSubscription', () => {
  it('keeps a refund when the earlier proof is replayed', () => {
    expect(mergeSubscription(firstPeriodRefund, firstPeriod)).toEqual(firstPeriodRefund);
  });

  it('keeps the current period when an earlier period is refunded', () => {
    expect(mergeSubscription(secondPeriod, firstPeriodRefund)).toEqual(secondPeriod);
  });

  it('keeps a cancellation when a later proof has no renewal status', () => {
    const merged = mergeSubscription(cancellation, createSubscription({ signedAt: 130 }));

    expect(merged.renewal?.willRenew).toBe(false);
  });

  it('gives the same result in any delivery order, with duplicates', () => {
    const updates = [firstPeriod, cancellation, secondPeriod, firstPeriodRefund];
    const deliveries = fc.shuffledSubarray([...updates, ...updates], { minLength: 8 });

    fc.assert(
      fc.property(deliveries, delivered => {
        expect(delivered.reduce(mergeSubscription)).toEqual(updates.reduce(mergeSubscription));
      }),
    );
  });
});

describe('toEntitlement', () => {
  const gracePeriod = { willRenew: true, graceExpiresAt: 216, signedAt: 200 };

  it('lasts through the grace period of a failed payment', () => {
    expect(toEntitlement(createSubscription({}, gracePeriod)).expiresAt).toBe(216);
  });

  it('ends at a refund, even in a grace period', () => {
    expect(toEntitlement(createSubscription({ revokedAt: 150 }, gracePeriod)).expiresAt).toBe(150);
  });
});
