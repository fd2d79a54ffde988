import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeProof, type FakeTransaction } from '../../../dev/fakes/fakeProof';
import { listBundledBenchmarks } from '../../../src/domain/population/benchmarks';
import type { PurchaseProof } from '../../../src/domain/schemas/entitlement';
import type { Backend } from '../../../src/services/Backend';
import { getAdminFirestore } from '../../../test/adminFirestore';
import { createCoachRequest } from '../../../test/coachFixtures';
import { createSignedInBackend, createTestBackend } from '../../../test/emulatorBackend';

const ANSWER = { text: expect.any(String) };
const REFUSAL = { code: 'permission-denied' };

const guest = createTestBackend();

function createProof(overrides: Partial<FakeTransaction> = {}) {
  const expiresAt = Date.now() + millisecondsInDay;
  return createFakeProof({ purchaseId: randomUUID(), expiresAt, ...overrides });
}

function askCoach(backend: Backend, fields: object = {}) {
  return backend.callFunction('coachAsk', { ...createCoachRequest(), ...fields });
}

function verifyPurchase(backend: Backend, proof: PurchaseProof | null, shouldTransfer = false) {
  return backend.callFunction('verifyPurchase', { proof, shouldTransfer });
}

async function createSubscribedAccount(proof = createProof()) {
  const account = await createSignedInBackend();
  await verifyPurchase(account.backend, proof);
  return account;
}

describe('coachAsk', () => {
  it('answers a subscribed guest', async () => {
    await expect(askCoach(guest, { proof: createProof() })).resolves.toMatchObject(ANSWER);
  });

  it('answers a subscribed account that sends no proof', async () => {
    const { backend } = await createSubscribedAccount();

    await expect(askCoach(backend)).resolves.toMatchObject(ANSWER);
  });

  it('refuses a free guest', async () => {
    await expect(askCoach(guest)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a free account', async () => {
    const { backend } = await createSignedInBackend();

    await expect(askCoach(backend)).rejects.toMatchObject(REFUSAL);
  });

  it("refuses a tier forged in the request and in the account's own documents", async () => {
    const { backend, uid } = await createSignedInBackend();
    const forgedFields = { tier: 'paid', expiresAt: Number.MAX_SAFE_INTEGER };
    await getAdminFirestore().doc(`users/${uid}`).set(forgedFields);

    await expect(
      askCoach(backend, { ...forgedFields, entitlement: forgedFields }),
    ).rejects.toMatchObject(REFUSAL);
  });

  it.each([
    ['an expired', { expiresAt: Date.now() - 1 }],
    ['a refunded', { revokedAt: Date.now() - 1 }],
    ['a wrong-product', { productId: 'app.splitline.coins' }],
  ])('refuses %s proof', async (_, overrides) => {
    await expect(askCoach(guest, { proof: createProof(overrides) })).rejects.toMatchObject(REFUSAL);
  });

  it('refuses an oversized proof as an invalid argument', async () => {
    const proof = { store: 'apple', token: 'x'.repeat(20_000) };

    await expect(askCoach(guest, { proof })).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('verifyPurchase', () => {
  it("writes the account's entitlement document", async () => {
    const { uid } = await createSubscribedAccount(createProof({ isTrial: true }));

    const snapshot = await getAdminFirestore().doc(`entitlements/${uid}`).get();

    expect(snapshot.data()).toMatchObject({ tier: 'trial', period: 'yearly' });
  });

  it("returns the account's entitlement to a device without a proof", async () => {
    const { backend } = await createSubscribedAccount();

    await expect(verifyPurchase(backend, null)).resolves.toMatchObject({
      entitlement: { tier: 'paid' },
    });
  });

  it("keeps the account's active subscription when an expired one is verified", async () => {
    const { backend } = await createSubscribedAccount();

    await verifyPurchase(backend, createProof({ expiresAt: Date.now() - 1 }));

    await expect(askCoach(backend)).resolves.toMatchObject(ANSWER);
  });

  it('writes no entitlement for a deleted account', async () => {
    const { backend, uid } = await createSignedInBackend();
    await getAdminFirestore().doc(`deletedAccounts/${uid}`).set({});

    await verifyPurchase(backend, createProof());

    expect((await getAdminFirestore().doc(`entitlements/${uid}`).get()).exists).toBe(false);
  });
});

describe('one proof on two accounts', () => {
  async function createTwoAccounts() {
    const proof = createProof();
    const { backend: first } = await createSubscribedAccount(proof);
    const { backend: second } = await createSignedInBackend();
    return { proof, first, second };
  }

  it('refuses the second account', async () => {
    const { proof, second } = await createTwoAccounts();

    await expect(askCoach(second, { proof })).rejects.toMatchObject(REFUSAL);
  });

  it('tells the second account that the proof is claimed', async () => {
    const { proof, second } = await createTwoAccounts();

    expect(await verifyPurchase(second, proof)).toEqual({
      proofStatus: 'claimed',
      entitlement: null,
    });
  });

  it('moves the subscription on a transfer', async () => {
    const { proof, first, second } = await createTwoAccounts();

    await verifyPurchase(second, proof, true);

    await expect(askCoach(second)).resolves.toMatchObject(ANSWER);
    await expect(askCoach(first, { proof })).rejects.toMatchObject(REFUSAL);
  });

  it('frees the proof when the first account is deleted', async () => {
    const { proof, first, second } = await createTwoAccounts();

    await first.callFunction('deleteAccountData', { authorizationCode: null });

    await expect(verifyPurchase(second, proof)).resolves.toMatchObject({ proofStatus: 'active' });
  });
});

describe('benchmarks', () => {
  const category = { division: 'open', sex: 'female' } as const;

  it("returns the category's rows to a subscriber", async () => {
    const response = await guest.callFunction('benchmarks', { ...category, proof: createProof() });

    expect(response).toEqual({ rows: listBundledBenchmarks(category) });
  });

  it('refuses a free guest', async () => {
    await expect(guest.callFunction('benchmarks', category)).rejects.toMatchObject(REFUSAL);
  });

  it('refuses an unknown division', async () => {
    await expect(
      guest.callFunction('benchmarks', { division: 'elite', proof: createProof() }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});
