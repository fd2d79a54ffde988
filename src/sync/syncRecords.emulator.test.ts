import { range } from 'es-toolkit/math';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getAdminFirestore } from '../../test/adminFirestore';
import { createAccountName, createSignedInBackend } from '../../test/emulatorBackend';
import { createSampleRace, FORMAT_ONE_DOCUMENTS } from '../../test/remoteFixtures';
import { createSyncClient, type SyncClient } from '../../test/syncClient';
import { COLLECTION_NAMES } from '../domain/schemas/collections';
import { BackendError } from '../services/BackendError';
import { PAGE_SIZE } from './pullChanges';
import { BATCH_SIZE } from './pushChanges';
import { COMMIT_OVERLAP_MS } from './syncCursor';
import { listAllEntries } from './syncQueue';

const HOUR_MS = 60 * 60 * 1000;

let uid: string;
let phone: SyncClient;
let tablet: SyncClient;

beforeEach(async () => {
  const accountName = createAccountName();
  const first = await createSignedInBackend(accountName);
  const second = await createSignedInBackend(accountName);
  uid = first.uid;
  phone = await createSyncClient({ uid, remote: first.backend.records });
  tablet = await createSyncClient({ uid, remote: second.backend.records });
});

function saveRaces(client: SyncClient, ...ids: string[]) {
  return client.repository.save(
    'races',
    ids.map(id => createSampleRace(id)),
  );
}

async function syncInOrder(...clients: SyncClient[]) {
  for (const client of clients) {
    await client.sync();
  }
}

function writeAsServer(path: string, data: object) {
  return getAdminFirestore()
    .doc(`users/${uid}/${path}`)
    .set({ syncedAt: FieldValue.serverTimestamp(), ...data });
}

/** Runs `before` and `after` around the next batch that `client` sends. */
function interceptNextBatch(
  client: SyncClient,
  { before, after }: { before?: () => Promise<unknown>; after?: () => Promise<unknown> },
) {
  const { writeBatch } = client.remote;
  jest.spyOn(client.remote, 'writeBatch').mockImplementationOnce(async (...parameters) => {
    await before?.();
    await writeBatch(...parameters);
    await after?.();
  });
}

it('opens every document of format 1 whole', async () => {
  for (const [collection, document] of Object.entries(FORMAT_ONE_DOCUMENTS)) {
    await writeAsServer(`${collection}/${document.id}`, document);
  }

  await phone.sync();

  expect(listAllEntries(phone.repository).map(entry => entry.record)).toEqual(
    COLLECTION_NAMES.map(collection => FORMAT_ONE_DOCUMENTS[collection]),
  );
});

it('transfers more records than one batch or one page holds', async () => {
  const raceCount = Math.max(BATCH_SIZE, PAGE_SIZE) + 20;
  await saveRaces(phone, ...range(20).map(index => `first-${index}`));
  await phone.sync();
  // The first page now ends inside a batch, whose documents share one `syncedAt`.
  await saveRaces(phone, ...range(raceCount).map(index => `second-${index}`));

  await syncInOrder(phone, tablet);

  expect(tablet.listRaceNames()).toHaveLength(20 + raceCount);
});

it('writes nothing when nothing has changed', async () => {
  await saveRaces(phone, 'berlin');
  await phone.sync();
  const writeBatch = jest.spyOn(phone.remote, 'writeBatch');

  await phone.sync();

  expect(writeBatch).not.toHaveBeenCalled();
});

it('writes one document for one edit', async () => {
  await saveRaces(phone, 'berlin', 'paris');
  await phone.sync();
  await phone.repository.update('races', 'paris', { name: 'edited' });
  const writeBatch = jest.spyOn(phone.remote, 'writeBatch');

  await phone.sync();

  expect(writeBatch.mock.calls.flatMap(([, writes]) => writes)).toHaveLength(1);
});

it('reads no document once the overlap has elapsed', async () => {
  await saveRaces(phone, 'berlin');
  await syncInOrder(phone, tablet);
  tablet.clock.advance(COMMIT_OVERLAP_MS);
  await tablet.sync();
  const readPage = jest.spyOn(tablet.remote, 'readPage');

  await tablet.sync();

  const pages = await Promise.all(readPage.mock.results.map(result => result.value));
  expect(pages.flat()).toEqual([]);
});

it('reads a document that commits after one with a later syncedAt', async () => {
  await saveRaces(phone, 'berlin');
  await syncInOrder(phone, tablet);
  const syncedAt = Timestamp.fromMillis(Date.now() - COMMIT_OVERLAP_MS / 2);
  await writeAsServer('races/late', { ...createSampleRace('late'), syncedAt });

  await tablet.sync();

  expect(tablet.listRaceNames()).toEqual(['berlin', 'late']);
});

it('delivers an offline edit that is uploaded after another device has synced', async () => {
  await saveRaces(phone, 'berlin');
  await syncInOrder(phone, tablet);
  await phone.repository.update('races', 'berlin', { name: 'edited offline' });
  tablet.clock.advance(HOUR_MS);
  await saveRaces(tablet, 'paris');
  await syncInOrder(tablet, tablet);

  await syncInOrder(phone, tablet);

  expect(tablet.listRaceNames()).toEqual(['edited offline', 'paris']);
});

it('keeps the later of two edits, whichever is uploaded last', async () => {
  await saveRaces(phone, 'berlin');
  await syncInOrder(phone, tablet);
  await phone.repository.update('races', 'berlin', { name: 'earlier' });
  tablet.clock.advance(HOUR_MS);
  await tablet.repository.update('races', 'berlin', { name: 'later' });

  await syncInOrder(tablet, phone);

  expect(phone.listRaceNames()).toEqual(['later']);
});

it('completes a race deletion whose response is lost', async () => {
  await saveRaces(phone, 'berlin');
  await syncInOrder(phone, tablet);
  await phone.repository.remove('races', ['berlin']);
  interceptNextBatch(phone, {
    after: () => Promise.reject(new BackendError('deadline-exceeded', 'The response was lost')),
  });
  await expect(phone.sync()).rejects.toThrow('The response was lost');

  await syncInOrder(phone, tablet);

  expect([phone.listPendingIds(), tablet.listRaceNames()]).toEqual([[], []]);
});

it('uploads an edit that is made while its record is being pushed', async () => {
  await saveRaces(phone, 'berlin');
  interceptNextBatch(phone, {
    before: () => phone.repository.update('races', 'berlin', { name: 'edited in flight' }),
  });

  await syncInOrder(phone, phone, tablet);

  expect(tablet.listRaceNames()).toEqual(['edited in flight']);
});

it('takes an edit that reaches the server between its pull and its push', async () => {
  await saveRaces(phone, 'berlin', 'paris');
  tablet.clock.advance(HOUR_MS);
  await tablet.repository.save('races', [createSampleRace('berlin', { name: 'later' })]);
  interceptNextBatch(phone, { before: tablet.sync });

  await phone.sync();

  expect([phone.listRaceNames(), phone.listPendingIds()]).toEqual([['later', 'paris'], []]);
});

describe('with a malformed remote document', () => {
  beforeEach(() =>
    writeAsServer('races/broken', { id: 'broken', updatedAt: Number.MAX_SAFE_INTEGER }),
  );

  it('pulls the other documents', async () => {
    await writeAsServer('races/berlin', createSampleRace('berlin'));

    await phone.sync();

    expect(phone.listRaceNames()).toEqual(['berlin']);
  });

  it('reports the document', async () => {
    expect((await phone.sync()).checkpoint.unreadablePaths).toEqual(['races/broken']);
  });

  it('stops reporting the document once it is repaired', async () => {
    await phone.sync();
    await writeAsServer('races/broken', createSampleRace('broken'));

    expect((await phone.sync()).checkpoint.unreadablePaths).toEqual([]);
  });

  describe('whose updatedAt makes the rules refuse a local record', () => {
    beforeEach(() => saveRaces(phone, 'berlin', 'broken', 'paris'));

    it('uploads the other records of the batch', async () => {
      await syncInOrder(phone, tablet);

      expect(tablet.listRaceNames()).toEqual(['berlin', 'paris']);
    });

    it('keeps the refused record in the queue', async () => {
      const { refusedCount } = await phone.sync();

      expect([refusedCount, phone.listPendingIds()]).toEqual([1, ['broken']]);
    });
  });
});
