import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { millisecondsInDay } from 'date-fns/constants';

import { createGoogleVerifier } from '../src/billing/googleVerifier';
import { APP_IDENTIFIER, PRODUCT_IDS } from '../../src/domain/schemas/entitlement';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const TOKENS_PATH = `/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases/subscriptionsv2/tokens/`;

/** Returns a monthly subscription whose period has 30 more days. */
export function createPlayPurchase(
  state = 'ACTIVE',
  itemOverrides: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem = {},
): PlayPurchase {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    startTime: '2024-01-01T00:00:00Z',
    lineItems: [
      {
        productId: PRODUCT_IDS.monthly,
        expiryTime: new Date(Date.now() + 30 * millisecondsInDay).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: state === 'ACTIVE' },
        ...itemOverrides,
      },
    ],
  };
}

/** Serves `purchases.subscriptionsv2.get` on the loopback interface. */
export async function startPlayTestServer() {
  const responsesByPath = new Map<string, PlayPurchase | number>();
  const server = createServer((request, response) => {
    const result = responsesByPath.get(request.url ?? '') ?? 404;
    const isError = typeof result === 'number';
    response.writeHead(isError ? result : 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(isError ? { error: { code: result, message: 'Failed' } } : result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    /** The production verifier. Its client has no credentials, so it looks none up. */
    verifier: createGoogleVerifier(
      androidpublisher({ version: 'v3', rootUrl: `http://127.0.0.1:${port}/` }),
    ),
    /** Answers requests for `token` with a purchase or an HTTP error status. Returns `token`. */
    setResponse(result: PlayPurchase | number, token: string = randomUUID()) {
      responsesByPath.set(TOKENS_PATH + token, result);
      return token;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type PlayTestServer = Awaited<ReturnType<typeof startPlayTestServer>>;
