import { createFakeProof } from '../../../dev/fakes/fakeProof';
import { getTier } from '../../../src/domain/tiers/access';
import {
  createPlayPurchase,
  startPlayTestServer,
  type PlayTestServer,
} from '../../test/playTestServer';
import { toEntitlement } from './subscription';

let play: PlayTestServer;

beforeAll(async () => {
  play = await startPlayTestServer();
});

afterAll(() => play.stop());

async function verifyTier(token: string) {
  const purchase = await play.verifier.verifyToken(token);
  return purchase && getTier(toEntitlement(purchase.subscription), Date.now());
}

it.each([
  ['ACTIVE', 'paid'],
  ['IN_GRACE_PERIOD', 'paid'],
  ['CANCELED', 'paid'],
  ['ON_HOLD', 'free'],
  ['PAUSED', 'free'],
  ['PENDING', 'free'],
  ['EXPIRED', 'free'],
])('gives an unexpired subscription in the state %s the tier %s', async (state, expectedTier) => {
  expect(await verifyTier(play.setResponse(createPlayPurchase(state)))).toBe(expectedTier);
});

it('ends a cancelled subscription at its expiry time', async () => {
  const purchase = createPlayPurchase('CANCELED', { expiryTime: '2024-02-01T00:00:00Z' });

  expect(await verifyTier(play.setResponse(purchase))).toBe('free');
});

it('recognizes a free trial', async () => {
  const purchase = createPlayPurchase('ACTIVE', { offerPhase: { freeTrial: {} } });

  expect(await verifyTier(play.setResponse(purchase))).toBe('trial');
});

it('refuses another product', async () => {
  const purchase = createPlayPurchase('ACTIVE', { productId: 'app.splitline.coins' });

  expect(await verifyTier(play.setResponse(purchase))).toBeNull();
});

it.each([400, 404, 410])('refuses a token that the API answers with HTTP %i', async status => {
  expect(await verifyTier(play.setResponse(status))).toBeNull();
});

it.each([401, 429, 503])('gives no verdict when the API answers with HTTP %i', async status => {
  await expect(verifyTier(play.setResponse(status))).rejects.toMatchObject({ status });
});

it("refuses the dev store's fake proof", async () => {
  const { token } = createFakeProof({ purchaseId: '1', expiresAt: Number.MAX_SAFE_INTEGER });

  expect(await verifyTier(token)).toBeNull();
});
