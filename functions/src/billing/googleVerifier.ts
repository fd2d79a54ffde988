import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { APP_IDENTIFIER, getBillingPeriod } from '../../../src/domain/schemas/entitlement';
import type { StoreVerifier } from './StoreVerifier';
import type { Subscription } from './subscription';

const REQUEST_TIMEOUT_MS = 8_000;

/** A cancelled subscription keeps its access until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The token is malformed (400), unknown (404) or long expired (410). */
const rejectedTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

function toSubscription(
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  fetchedAt: number,
): Subscription | null {
  // A deferred plan change adds a second item, which has no `expiryTime` yet.
  const item = purchase.lineItems?.find(({ expiryTime }) => expiryTime);
  const period = getBillingPeriod(item?.productId ?? '');
  if (!period || !item?.expiryTime || !purchase.startTime) {
    return null;
  }
  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState ?? '');
  return {
    store: 'google',
    transaction: {
      period,
      isTrial: item.offerPhase?.freeTrial !== undefined,
      purchasedAt: Date.parse(purchase.startTime),
      expiresAt: Date.parse(item.expiryTime),
      revokedAt: isEntitled ? null : fetchedAt,
      signedAt: fetchedAt,
    },
    renewal: {
      willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
      // Google Play extends `expiryTime` by the grace period itself.
      graceExpiresAt: null,
      signedAt: fetchedAt,
    },
  };
}

export function createGoogleVerifier(client: androidpublisher_v3.Androidpublisher): StoreVerifier {
  return {
    async verifyToken(token) {
      const fetchedAt = Date.now();
      try {
        const { data } = await client.purchases.subscriptionsv2.get(
          { packageName: APP_IDENTIFIER, token },
          { fetchImplementation: fetch, timeout: REQUEST_TIMEOUT_MS, retry: false },
        );
        const subscription = toSubscription(data, fetchedAt);
        return subscription && { purchaseId: token, subscription };
      } catch (error) {
        if (rejectedTokenErrorSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
  };
}
