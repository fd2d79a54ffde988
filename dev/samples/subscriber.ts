import type { Entitlement } from '../../src/domain/schemas/entitlement';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { createLocalDatabase } from '../../src/storage/localDatabase';
import { createEntitlementCache } from '../../src/stores/entitlementStore';
import type { FakeBilling } from '../fakes/fakeBilling';
import { createFakeProof } from '../fakes/fakeProof';

/** Stores a verified subscription on the device and in the fake store. Call it before loading. */
export async function seedSubscriber(
  { billing, keyValueStore }: { billing: FakeBilling; keyValueStore: KeyValueStore },
  { tier = 'paid' }: { tier?: Entitlement['tier'] } = {},
): Promise<void> {
  const transaction = await billing.grantSubscription('yearly', tier === 'trial');
  const proof = createFakeProof(transaction);
  await createEntitlementCache(createLocalDatabase(keyValueStore)).write({
    proof,
    proofStatus: 'active',
    entitlement: {
      tier,
      period: 'yearly',
      store: proof.store,
      expiresAt: transaction.expiresAt,
      willRenew: true,
    },
  });
}
