import { sign } from 'jsonwebtoken';

import { createFakeProof } from '../../../dev/fakes/fakeProof';
import { createAppleTestAuthority, createAppleTransaction } from '../../test/appleTestAuthority';
import { createAppleVerifier } from './appleVerifier';

const { verifier, signPayload, signNotification } = createAppleTestAuthority();

describe('verifyToken', () => {
  it('returns the billing period of a signed transaction', async () => {
    const transaction = createAppleTransaction();

    const purchase = await verifier.verifyToken(signPayload(transaction));

    expect(purchase?.subscription.transaction).toEqual({
      period: 'yearly',
      isTrial: false,
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      revokedAt: null,
      signedAt: transaction.signedDate,
    });
  });

  it('recognizes a free trial', async () => {
    const token = signPayload(createAppleTransaction({ offerDiscountType: 'FREE_TRIAL' }));

    expect((await verifier.verifyToken(token))?.subscription.transaction.isTrial).toBe(true);
  });

  it('accepts a sandbox transaction under a purchase id of its own', async () => {
    const transaction = { environment: 'Sandbox', originalTransactionId: '7' };

    const purchase = await verifier.verifyToken(signPayload(createAppleTransaction(transaction)));

    expect(purchase?.purchaseId).toBe('Sandbox/7');
  });

  it.each([
    ['another product', { productId: 'app.splitline.coins' }],
    ['another app', { bundleId: 'app.other' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the local-testing environment', { environment: 'LocalTesting' }],
    ['a purchase without an expiry', { expiresDate: undefined }],
  ])('refuses a signed transaction for %s', async (_, overrides) => {
    expect(await verifier.verifyToken(signPayload(createAppleTransaction(overrides)))).toBeNull();
  });

  it('refuses a transaction signed under another root', async () => {
    const token = createAppleTestAuthority().signPayload(createAppleTransaction());

    expect(await verifier.verifyToken(token)).toBeNull();
  });

  it('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = signPayload(createAppleTransaction()).split('.');
    const [, otherPayload] = signPayload(createAppleTransaction()).split('.');

    expect(await verifier.verifyToken([header, otherPayload, signature].join('.'))).toBeNull();
  });

  it("refuses the dev store's fake proof", async () => {
    const { token } = createFakeProof({ purchaseId: '1', expiresAt: Number.MAX_SAFE_INTEGER });

    expect(await verifier.verifyToken(token)).toBeNull();
  });

  it('gives no verdict when no root certificate is configured', async () => {
    const unconfiguredVerifier = createAppleVerifier(() => ({
      rootCertificates: [],
      appAppleId: 1,
      enableOnlineChecks: false,
    }));

    await expect(unconfiguredVerifier.verifyToken('token')).rejects.toThrow(
      'APPLE_ROOT_CERTIFICATES',
    );
  });
});

describe('verifyNotification', () => {
  it('returns the renewal status', async () => {
    const { signedPayload } = signNotification(createAppleTransaction(), { autoRenewStatus: 0 });

    const notification = await verifier.verifyNotification(signedPayload);

    expect(notification?.purchase?.subscription.renewal?.willRenew).toBe(false);
  });

  it('accepts a test notification, which has no transaction', async () => {
    const data = { environment: 'Sandbox', bundleId: 'app.splitline' };

    const notification = await verifier.verifyNotification(signPayload({ data }));

    expect(notification).toEqual({ purchase: null });
  });

  it('refuses an unsigned notification', async () => {
    const data = { environment: 'Sandbox', bundleId: 'app.splitline' };

    expect(await verifier.verifyNotification(sign({ data }, '', { algorithm: 'none' }))).toBeNull();
  });
});
