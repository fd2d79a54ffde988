import { randomUUID } from 'node:crypto';
import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { millisecondsInDay } from 'date-fns/constants';
import type { CallableRequest } from 'firebase-functions/https';

import { APP_IDENTIFIER, type PurchaseProof } from '../../../src/domain/schemas/entitlement';
import { getAdminFirestore } from '../../../test/adminFirestore';
import { createAppleTestAuthority, createAppleTransaction } from '../../test/appleTestAuthority';
import { createCoachRequest } from '../../../test/coachFixtures';
import {
  createPlayPurchase,
  startPlayTestServer,
  type PlayTestServer,
} from '../../test/playTestServer';
import { createCoachAsk } from '../coach/createCoachAsk';
import { createSubscriberGuard } from './createSubscriberGuard';
import { handleAppleNotification, handlePlayNotification } from './storeNotifications';
import { createSubscriptionRepository } from './subscriptionRepository';

// The Functions emulator runs the dev entry, which has the fake verifier. These tests run coachAsk
// in this process instead, with the production verifiers, over the Firestore emulator.

jest.mock('firebase-functions/logger');

const ANSWER = { text: expect.any(String) };
const REFUSAL = { code: 'permission-denied' };

const repository = createSubscriptionRepository(getAdminFirestore());
const apple = createAppleTestAuthority();
let play: PlayTestServer;

beforeAll(async () => {
  play = await startPlayTestServer();
});

afterAll(() => play.stop());

function askCoach(proof: PurchaseProof | null, uid?: string) {
  const verifiers = { apple: apple.verifier, google: play.verifier };
  const coachAsk = createCoachAsk({ guard: createSubscriberGuard({ repository, verifiers }) });
  const request = { data: { ...createCoachRequest(), proof }, auth: uid && { uid } };
  return coachAsk.run(request as CallableRequest);
}

function signProof(transaction: JWSTransactionDecodedPayload): PurchaseProof {
  return { store: 'apple', token: apple.signPayload(transaction) };
}

function postAppleNotification(body: unknown) {
  return handleAppleNotification(repository, apple.verifier, body);
}

function createRefund(transaction: JWSTransactionDecodedPayload) {
  return { ...transaction, revocationDate: Date.now(), signedDate: Date.now() + 1 };
}

describe('coachAsk with an App Store proof', () => {
  it('answers an active subscription', async () => {
    await expect(askCoach(signProof(createAppleTransaction()))).resolves.toMatchObject(ANSWER);
  });

  it.each([
    ['an expired', { expiresDate: Date.now() - 1 }],
    ['a refunded', { revocationDate: Date.now() - 1 }],
    ['a wrong-product', { productId: 'app.splitline.coins' }],
  ])('refuses %s proof', async (_, overrides) => {
    const proof = signProof(createAppleTransaction(overrides));

    await expect(askCoach(proof)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a wrongly signed proof', async () => {
    const token = createAppleTestAuthority().signPayload(createAppleTransaction());

    await expect(askCoach({ store: 'apple', token })).rejects.toMatchObject(REFUSAL);
  });
});

describe('App Store notifications', () => {
  it('refuses the original proof after a refund', async () => {
    const transaction = createAppleTransaction();

    await postAppleNotification(apple.signNotification(createRefund(transaction)));

    await expect(askCoach(signProof(transaction))).rejects.toMatchObject(REFUSAL);
  });

  it("ends the account's entitlement after a refund", async () => {
    const uid = randomUUID();
    const transaction = createAppleTransaction();
    await askCoach(signProof(transaction), uid);

    await postAppleNotification(apple.signNotification(createRefund(transaction)));

    await expect(askCoach(null, uid)).rejects.toMatchObject(REFUSAL);
  });

  it("extends the account's entitlement on renewal", async () => {
    const uid = randomUUID();
    const transaction = createAppleTransaction();
    const expiresDate = Date.now() + 365 * millisecondsInDay;
    await askCoach(signProof(transaction), uid);

    await postAppleNotification(
      apple.signNotification({ ...transaction, purchaseDate: Date.now(), expiresDate }),
    );

    expect((await repository.readAccountGrant(uid))?.expiresAt).toBe(expiresDate);
  });

  it('stops promising a renewal once the athlete has cancelled', async () => {
    const uid = randomUUID();
    const transaction = createAppleTransaction();
    await askCoach(signProof(transaction), uid);

    await postAppleNotification(apple.signNotification(transaction, { autoRenewStatus: 0 }));

    expect((await repository.readAccountGrant(uid))?.willRenew).toBe(false);
  });

  it('ignores an unsigned refund notification', async () => {
    const transaction = createAppleTransaction();
    const { signedPayload } = apple.signNotification(createRefund(transaction));

    const status = await postAppleNotification({
      signedPayload: signedPayload.replace(/[^.]+$/, ''),
    });

    expect(status).toBe(400);
    await expect(askCoach(signProof(transaction))).resolves.toMatchObject(ANSWER);
  });

  it('answers HTTP 400 to a body without a signed payload', async () => {
    expect(await postAppleNotification({ notificationType: 'REFUND' })).toBe(400);
  });
});

describe('coachAsk with a Google Play proof', () => {
  it('answers an active subscription', async () => {
    const token = play.setResponse(createPlayPurchase());

    await expect(askCoach({ store: 'google', token })).resolves.toMatchObject(ANSWER);
  });

  it('refuses an unknown token', async () => {
    await expect(askCoach({ store: 'google', token: 'unknown' })).rejects.toMatchObject(REFUSAL);
  });

  it('reports an outage of the Play API as unavailable, not as a refusal', async () => {
    await expect(askCoach({ store: 'google', token: play.setResponse(503) })).rejects.toMatchObject(
      { code: 'unavailable' },
    );
  });
});

describe('Google Play notifications', () => {
  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    "ends the account's entitlement after a %s of expiry",
    async eventField => {
      const uid = randomUUID();
      const purchaseToken = play.setResponse(createPlayPurchase());
      await askCoach({ store: 'google', token: purchaseToken }, uid);
      play.setResponse(createPlayPurchase('EXPIRED'), purchaseToken);

      await handlePlayNotification(repository, play.verifier, {
        packageName: APP_IDENTIFIER,
        [eventField]: { purchaseToken },
      });

      await expect(askCoach(null, uid)).rejects.toMatchObject(REFUSAL);
    },
  );
});
