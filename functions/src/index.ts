import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';

import { createAppleSignInRedirect } from './account/appleSignInRedirect';
import { createAppleTokenRevoker } from './account/createAppleTokenRevoker';
import { createDeleteAccountData } from './account/deleteAccountData';
import { createBenchmarks } from './benchmarks/createBenchmarks';
import { createVerifyPurchase } from './billing/createVerifyPurchase';
import { defineStoreVerifiers } from './billing/defineStoreVerifiers';
import { handleAppleNotification, handlePlayNotification } from './billing/storeNotifications';
import { createCoachAsk } from './coach/createCoachAsk';
import { defineModelConfig } from './coach/defineModelConfig';
import { initializeServer } from './initializeServer';

const verifiers = defineStoreVerifiers();
const { billing, guard } = initializeServer(verifiers);

export const appleSignInRedirect = createAppleSignInRedirect();
export const deleteAccountData = createDeleteAccountData(
  billing.repository,
  createAppleTokenRevoker(),
);
export const verifyPurchase = createVerifyPurchase(billing);
export const benchmarks = createBenchmarks({ guard });
export const coachAsk = createCoachAsk({ guard, modelConfig: defineModelConfig() });

export const appStoreNotifications = onRequest(async ({ body }, response) => {
  response.sendStatus(await handleAppleNotification(billing.repository, verifiers.apple, body));
});

export const playNotifications = onMessagePublished(
  { topic: 'play-billing', retry: true },
  ({ data }) => handlePlayNotification(billing.repository, verifiers.google, data.message.json),
);
