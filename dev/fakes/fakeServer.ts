import { sortBy } from 'es-toolkit/array';

import type { RecordOrTombstone } from '../../src/domain/schemas/collections';
import type { PageQuery, RemoteDocument, RemoteWrite } from '../../src/services/Backend';
import { BackendError } from '../../src/services/BackendError';

interface StoredDocument extends RemoteDocument {
  data: RecordOrTombstone;
}

function isAfter({ syncedAtUs, id }: RemoteDocument, after: PageQuery['after']): boolean {
  return syncedAtUs === after.syncedAtUs
    ? after.id !== undefined && id > after.id
    : syncedAtUs > after.syncedAtUs;
}

/** An in-memory Firestore for tests without emulators. Of the rules it has the `updatedAt` order. */
export function createFakeServer() {
  const collections = new Map<string, Map<string, StoredDocument>>();
  const deletedUids = new Set<string>();
  const uidsByAccountName = new Map<string, string>();
  let lastSyncedAtUs = Date.now() * 1000;

  function getCollection(uid: string, collection: string) {
    if (deletedUids.has(uid)) {
      throw new BackendError('permission-denied', `The account ${uid} was deleted`);
    }
    const path = `${uid}/${collection}`;
    const documents = collections.get(path) ?? new Map<string, StoredDocument>();
    collections.set(path, documents);
    return documents;
  }

  function isStale(uid: string, { collection, record }: RemoteWrite) {
    const stored = getCollection(uid, collection).get(record.id);
    return stored !== undefined && record.updatedAt < stored.data.updatedAt;
  }

  return {
    /** Like Firebase Auth, it gives an account a new uid after its deletion. */
    resolveUid(accountName: string): string {
      const knownUid = uidsByAccountName.get(accountName);
      const uid =
        knownUid && !deletedUids.has(knownUid) ? knownUid : `${accountName}-${deletedUids.size}`;
      uidsByAccountName.set(accountName, uid);
      return uid;
    },
    readPage(uid: string, { collection, after, limit }: PageQuery): RemoteDocument[] {
      const documents = [...getCollection(uid, collection).values()];
      const matches = documents.filter(document => isAfter(document, after));
      return sortBy(matches, ['syncedAtUs', 'id']).slice(0, limit);
    },
    writeBatch(uid: string, writes: readonly RemoteWrite[]) {
      if (writes.some(write => isStale(uid, write))) {
        throw new BackendError('permission-denied', 'The batch holds a stale write');
      }
      lastSyncedAtUs += 1000;
      for (const { collection, record } of writes) {
        const document = { id: record.id, syncedAtUs: lastSyncedAtUs, data: record };
        getCollection(uid, collection).set(record.id, document);
      }
    },
    deleteAccount(uid: string) {
      deletedUids.add(uid);
    },
    isAccountDeleted: (uid: string) => deletedUids.has(uid),
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
