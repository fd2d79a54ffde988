import { z } from 'zod';

import { APP_IDENTIFIER } from '../../../src/domain/schemas/entitlement';
import type { AppleVerifier } from './appleVerifier';
import type { StoreVerifier } from './StoreVerifier';
import type { SubscriptionRepository } from './subscriptionRepository';

/** A notification nests two signed payloads in a third; a real one has about 20,000 characters. */
const MAX_SIGNED_PAYLOAD_LENGTH = 65_536;

const appleNotificationSchema = z.object({
  signedPayload: z.string().max(MAX_SIGNED_PAYLOAD_LENGTH),
});

const playEventSchema = z.object({ purchaseToken: z.string() });
const playNotificationSchema = z.object({
  packageName: z.literal(APP_IDENTIFIER),
  subscriptionNotification: playEventSchema.optional(),
  voidedPurchaseNotification: playEventSchema.optional(),
});

/** Returns the HTTP status. Rejects on a temporary failure, after which Apple sends it again. */
export async function handleAppleNotification(
  repository: SubscriptionRepository,
  verifier: AppleVerifier,
  body: unknown,
): Promise<200 | 400> {
  const signedPayload = appleNotificationSchema.safeParse(body).data?.signedPayload;
  const notification = signedPayload ? await verifier.verifyNotification(signedPayload) : null;
  if (notification === null) {
    return 400;
  }
  if (notification.purchase) {
    await repository.savePurchase(notification.purchase, null);
  }
  return 200;
}

/** Takes only the token from `message`; the subscription's state comes from the Play API. */
export async function handlePlayNotification(
  repository: SubscriptionRepository,
  verifier: StoreVerifier,
  message: unknown,
): Promise<void> {
  const notification = playNotificationSchema.safeParse(message).data;
  const event = notification?.subscriptionNotification ?? notification?.voidedPurchaseNotification;
  const purchase = event ? await verifier.verifyToken(event.purchaseToken) : null;
  if (purchase) {
    await repository.savePurchase(purchase, null);
  }
}
