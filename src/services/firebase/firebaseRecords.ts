import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { PageQuery, RemoteDocument, RemoteRecords } from '../Backend';
import { runRequest } from './runRequest';

/** A page or a batch can hold 1 MB. */
const TRANSFER_TIMEOUT_MS = 60_000;

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

function toTimestamp(timeUs: number): Timestamp {
  const seconds = Math.floor(timeUs / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (timeUs % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND);
}

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...data } = snapshot.data();
  // The query's range filter matches timestamps only.
  const { seconds, nanoseconds } = syncedAt as Timestamp;
  const syncedAtUs = seconds * MICROSECONDS_PER_SECOND + nanoseconds / NANOSECONDS_PER_MICROSECOND;
  return { id: snapshot.id, syncedAtUs, data };
}

function buildPageQuery(firestore: Firestore, uid: string, page: PageQuery) {
  const { id, syncedAtUs } = page.after;
  const syncedAt = toTimestamp(syncedAtUs);
  return query(
    collection(firestore, 'users', uid, page.collection),
    where('syncedAt', id === undefined ? '>' : '>=', syncedAt),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(id === undefined ? [] : [startAfter(syncedAt, id)]),
    limit(page.limit),
  );
}

export function createFirebaseRecords(getFirestore: () => Promise<Firestore>): RemoteRecords {
  return {
    readPage: (uid, page) =>
      runRequest(async () => {
        const snapshot = await getDocs(buildPageQuery(await getFirestore(), uid, page));
        return snapshot.docs.map(toRemoteDocument);
      }, TRANSFER_TIMEOUT_MS),
    writeBatch: (uid, writes) =>
      runRequest(async () => {
        const firestore = await getFirestore();
        const batch = writeBatch(firestore);
        for (const write of writes) {
          const reference = doc(firestore, 'users', uid, write.collection, write.record.id);
          batch.set(reference, { ...write.record, syncedAt: serverTimestamp() });
        }
        await batch.commit();
      }, TRANSFER_TIMEOUT_MS),
    isAccountDeleted: uid =>
      runRequest(async () => {
        const marker = await getDoc(doc(await getFirestore(), 'deletedAccounts', uid));
        return marker.exists();
      }),
  };
}
