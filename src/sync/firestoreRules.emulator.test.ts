import { randomUUID } from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { has } from 'es-toolkit/compat';
import { serverTimestamp, setLogLevel, Timestamp } from 'firebase/firestore';
import { z } from 'zod';

import { EMULATOR_PROJECT_ID, getEmulatorPorts } from '../../dev/emulators/emulatorAddress';
import { getAdminFirestore } from '../../test/adminFirestore';
import { TEST_ADDRESS } from '../../test/emulatorBackend';
import { FORMAT_ONE_DOCUMENTS } from '../../test/remoteFixtures';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '../domain/schemas/collections';
import { MAX_RACE_NAME_LENGTH } from '../domain/schemas/race';

type ClientFirestore = ReturnType<
  ReturnType<RulesTestEnvironment['authenticatedContext']>['firestore']
>;

let environment: RulesTestEnvironment;
let otherUser: ClientFirestore;
let signedOutCaller: ClientFirestore;
let owner: ClientFirestore;
let uid: string;

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: TEST_ADDRESS.host, port: getEmulatorPorts(TEST_ADDRESS.basePort).firestore },
  });
  otherUser = environment.authenticatedContext(randomUUID()).firestore();
  signedOutCaller = environment.unauthenticatedContext().firestore();
});

beforeEach(() => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
});

afterAll(() => environment.cleanup());

function writeDocument(
  client: ClientFirestore,
  collection: string,
  data: { id: string },
  changes = {},
) {
  return client
    .doc(`users/${uid}/${collection}/${data.id}`)
    .set({ ...data, syncedAt: serverTimestamp(), ...changes });
}

function listDocuments(client: ClientFirestore, collection: string) {
  return client.collection(`users/${uid}/${collection}`).get();
}

function markAccountDeleted() {
  return getAdminFirestore().doc(`deletedAccounts/${uid}`).set({});
}

/** Returns the fields that the rules name: each top-level one, and the keys of a top-level map. */
function listFieldPaths(shape: z.ZodRawShape): string[] {
  return Object.entries(shape).flatMap(([field, schema]) => {
    const isWrapped = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable;
    const valueSchema = isWrapped ? schema.unwrap() : schema;
    return valueSchema instanceof z.ZodObject
      ? Object.keys(valueSchema.shape).map(key => `${field}.${key}`)
      : field;
  });
}

describe.each(COLLECTION_NAMES)('%s', collection => {
  const record = FORMAT_ONE_DOCUMENTS[collection];
  const { id, updatedAt } = record;
  const tombstone = { id, updatedAt, deletedAt: updatedAt };
  const { shape } = COLLECTION_SCHEMAS[collection];
  const schemaFields = Object.keys(shape);

  it('is tested with a sample that has every field of the schema', () => {
    expect(listFieldPaths(shape).filter(path => !has(record, path))).toEqual([]);
  });

  it('lets the owner write', () => assertSucceeds(writeDocument(owner, collection, record)));

  it('lets the owner read', () => assertSucceeds(listDocuments(owner, collection)));

  it('lets the owner write a tombstone', () =>
    assertSucceeds(writeDocument(owner, collection, tombstone)));

  it('refuses a write by another user', () =>
    assertFails(writeDocument(otherUser, collection, record)));

  it('refuses a read by another user', () => assertFails(listDocuments(otherUser, collection)));

  it('refuses a signed-out write', () =>
    assertFails(writeDocument(signedOutCaller, collection, record)));

  it('refuses a signed-out read', () => assertFails(listDocuments(signedOutCaller, collection)));

  it.each([{ tier: 'paid' }, { trialEndsAt: updatedAt }, { role: 'admin' }])(
    'refuses the server-only field %j',
    field => assertFails(writeDocument(owner, collection, record, field)),
  );

  it('refuses an oversized value in every field', async () => {
    for (const field of schemaFields) {
      await assertFails(writeDocument(owner, collection, record, { [field]: 'x'.repeat(10_000) }));
    }
  });

  it('refuses an older updatedAt over a newer one', async () => {
    await writeDocument(owner, collection, record);
    await assertFails(writeDocument(owner, collection, record, { updatedAt: updatedAt - 1 }));
  });

  it('accepts a repeated write', async () => {
    await writeDocument(owner, collection, record);
    await assertSucceeds(writeDocument(owner, collection, record));
  });

  it('refuses a write after account deletion', async () => {
    await markAccountDeleted();
    await assertFails(writeDocument(owner, collection, record));
  });

  it('refuses a read after account deletion', async () => {
    await markAccountDeleted();
    await assertFails(listDocuments(owner, collection));
  });
});

describe('every synced document', () => {
  const race = FORMAT_ONE_DOCUMENTS.races;
  const tombstone = { id: race.id, updatedAt: race.updatedAt, deletedAt: race.updatedAt };

  it('refuses a syncedAt that the client chose', () =>
    assertFails(writeDocument(owner, 'races', race, { syncedAt: Timestamp.fromMillis(1) })));

  it('refuses an id that differs from the document id', () =>
    assertFails(writeDocument(owner, 'races', race, { id: 'other' })));

  it('refuses a tombstone with content', () =>
    assertFails(writeDocument(owner, 'races', tombstone, { tier: 'paid' })));

  it('refuses a list that is too long', () =>
    assertFails(writeDocument(owner, 'races', race, { segments: [...race.segments, {}] })));

  it('accepts the longest name in a script of several bytes per character', () =>
    assertSucceeds(
      writeDocument(owner, 'races', race, { name: '東'.repeat(MAX_RACE_NAME_LENGTH) }),
    ));

  it('refuses a race over a tombstone of equal updatedAt', async () => {
    await writeDocument(owner, 'races', tombstone);
    await assertFails(writeDocument(owner, 'races', race));
  });

  it('refuses the removal of a document', async () => {
    await writeDocument(owner, 'races', race);
    await assertFails(owner.doc(`users/${uid}/races/${race.id}`).delete());
  });

  it('refuses an unknown collection', () => assertFails(writeDocument(owner, 'roles', tombstone)));
});

describe.each(['users', 'entitlements', 'subscriptions', 'deletedAccounts'])(
  'the top-level collection %s',
  collection => {
    it('refuses a write by the owner', () =>
      assertFails(owner.doc(`${collection}/${uid}`).set({ tier: 'paid' })));

    it('refuses a deletion by the owner', () =>
      assertFails(owner.doc(`${collection}/${uid}`).delete()));

    it('refuses a read by another user', () =>
      assertFails(otherUser.doc(`${collection}/${uid}`).get()));

    it('refuses a signed-out read', () =>
      assertFails(signedOutCaller.doc(`${collection}/${uid}`).get()));

    it('refuses a query', () => assertFails(owner.collection(collection).get()));
  },
);

describe('server-written documents', () => {
  it('lets the owner read the entitlement', () =>
    assertSucceeds(owner.doc(`entitlements/${uid}`).get()));

  it('lets the owner read the deletion marker', () =>
    assertSucceeds(owner.doc(`deletedAccounts/${uid}`).get()));

  it('refuses a read of a subscription', () =>
    assertFails(owner.doc(`subscriptions/${uid}`).get()));
});
