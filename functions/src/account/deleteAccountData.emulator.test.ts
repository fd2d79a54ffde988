import { getAdminFirestore } from '../../../test/adminFirestore';
import {
  createAccountName,
  createSignedInBackend,
  createTestBackend,
} from '../../../test/emulatorBackend';
import { getSampleRecord } from '../../../test/remoteFixtures';
import { COLLECTION_NAMES } from '../../../src/domain/schemas/collections';
import type { Backend } from '../../../src/services/Backend';

const SAMPLE_WRITES = COLLECTION_NAMES.map(collection => ({
  collection,
  record: getSampleRecord(collection),
}));

async function createAccountWithData(accountName?: string) {
  const account = await createSignedInBackend(accountName);
  await account.backend.records.writeBatch(account.uid, SAMPLE_WRITES);
  return account;
}

function deleteAccount(backend: Backend, authorizationCode: string | null = null) {
  return backend.callFunction('deleteAccountData', { authorizationCode }, { timeoutMs: 55_000 });
}

function listCollections(uid: string) {
  return getAdminFirestore().doc(`users/${uid}`).listCollections();
}

async function hasDocument(path: string) {
  return (await getAdminFirestore().doc(path).get()).exists;
}

it('deletes the documents of every collection', async () => {
  const { backend, uid } = await createAccountWithData();

  await deleteAccount(backend);

  expect(await listCollections(uid)).toEqual([]);
});

it('keeps the documents of other accounts', async () => {
  const other = await createAccountWithData();

  await deleteAccount((await createAccountWithData()).backend);

  expect(await listCollections(other.uid)).toHaveLength(COLLECTION_NAMES.length);
});

it('deletes the user, so the same Apple Account gets a new uid', async () => {
  const accountName = createAccountName();
  const { backend, uid } = await createSignedInBackend(accountName);

  await deleteAccount(backend);

  expect((await createSignedInBackend(accountName)).uid).not.toBe(uid);
});

it('deletes the entitlement', async () => {
  const { backend, uid } = await createSignedInBackend();
  await getAdminFirestore().doc(`entitlements/${uid}`).set({ tier: 'paid' });

  await deleteAccount(backend);

  expect(await hasDocument(`entitlements/${uid}`)).toBe(false);
});

it('revokes the Apple token', async () => {
  const { backend, uid } = await createSignedInBackend();

  await deleteAccount(backend, `code-${uid}`);

  expect(await hasDocument(`revokedAppleCodes/code-${uid}`)).toBe(true);
});

it('deletes the documents even when Apple refuses the revocation', async () => {
  const { backend, uid } = await createAccountWithData();

  await deleteAccount(backend, 'expired');

  expect(await listCollections(uid)).toEqual([]);
});

it('succeeds when it is repeated', async () => {
  const { backend } = await createAccountWithData();
  await deleteAccount(backend);

  await expect(deleteAccount(backend)).resolves.toBeNull();
});

it('refuses a signed-out caller', async () => {
  await expect(deleteAccount(createTestBackend())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('refuses an oversized authorization code', async () => {
  const { backend } = await createSignedInBackend();

  await expect(deleteAccount(backend, 'x'.repeat(513))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
