import { z } from 'zod';

import {
  COLLECTION_NAMES,
  parseRecord,
  type CollectionName,
  type RecordOf,
  type RecordOrTombstone,
} from '../domain/schemas/collections';
import type { Draft } from '../domain/schemas/common';
import type { Clock } from '../services/Clock';
import type { KeyValuePair } from '../services/KeyValueStore';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { LocalDatabase } from './localDatabase';
import { getCollectionPrefix, getRecordKey, STORAGE_FORMAT_VERSION } from './storageKeys';

export interface RecordEntry<Name extends CollectionName = CollectionName> {
  collection: Name;
  record: RecordOrTombstone<Name>;
  /** True until the server has this version. The sync queue is the set of pending entries. */
  isPending: boolean;
}

/** Every synced record, one per storage key, with a copy in memory. Writes reject on failure. */
export interface RecordRepository {
  load(): Promise<void>;
  getEntry<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): RecordEntry<Name> | undefined;
  /** Includes tombstones. */
  listEntries<Name extends CollectionName>(collection: Name): RecordEntry<Name>[];
  /** Stores the athlete's edits with a new `updatedAt`, and queues them for sync. */
  save<Name extends CollectionName>(
    collection: Name,
    drafts: readonly Draft<RecordOf<Name>>[],
  ): Promise<void>;
  /** Merges `changes` into the latest version of a record. Rejects when the record does not exist. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: Partial<Draft<RecordOf<Name>>>,
  ): Promise<void>;
  /** Replaces the records with tombstones, and queues those for sync. */
  remove(collection: CollectionName, ids: readonly string[]): Promise<void>;
  /**
   * Stores the entries that `buildEntries` returns, unstamped. No other write runs between the
   * call and the write, so `buildEntries` can decide from `getEntry`.
   */
  transact(buildEntries: () => readonly RecordEntry[]): Promise<void>;
  /** Returns an `updatedAt` later than the stored version's, even after a backward clock jump. */
  getNextUpdatedAt(collection: CollectionName, id: string): number;
  /** Calls `listener` after each load or write with the entries that changed. */
  subscribe(listener: (entries: readonly RecordEntry[]) => void): Unsubscribe;
}

const envelopeSchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  isPending: z.boolean(),
  record: z.unknown(),
});

function decodeEntry(collection: CollectionName, json: unknown): RecordEntry {
  const { isPending, record } = envelopeSchema.parse(json);
  return { collection, isPending, record: parseRecord(collection, record) };
}

function encodeEntry({ collection, record, isPending }: RecordEntry): KeyValuePair {
  const envelope = { version: STORAGE_FORMAT_VERSION, isPending, record };
  return [getRecordKey(collection, record.id), JSON.stringify(envelope)];
}

export function createRecordRepository(database: LocalDatabase, clock: Clock): RecordRepository {
  const entryMaps = new Map<CollectionName, Map<string, RecordEntry>>(
    COLLECTION_NAMES.map(collection => [collection, new Map()]),
  );
  const listeners = new Set<(entries: readonly RecordEntry[]) => void>();

  function getEntryMap<Name extends CollectionName>(collection: Name) {
    return entryMaps.get(collection) as Map<string, RecordEntry<Name>>;
  }

  function publishEntries(entries: readonly RecordEntry[]) {
    entries.forEach(entry => getEntryMap(entry.collection).set(entry.record.id, entry));
    listeners.forEach(listener => listener(entries));
  }

  function getNextUpdatedAt(collection: CollectionName, id: string) {
    const previousUpdatedAt = getEntryMap(collection).get(id)?.record.updatedAt ?? 0;
    return Math.max(clock.now(), previousUpdatedAt + 1);
  }

  /** Parsing before the write guarantees that a stored record can be read back. */
  function stampDraft(collection: CollectionName, draft: { id: string }): RecordEntry {
    const updatedAt = getNextUpdatedAt(collection, draft.id);
    const record = parseRecord(collection, { ...draft, updatedAt, deletedAt: null });
    return { collection, record, isPending: true };
  }

  function createTombstoneEntry(collection: CollectionName, id: string): RecordEntry {
    const updatedAt = getNextUpdatedAt(collection, id);
    return { collection, record: { id, updatedAt, deletedAt: updatedAt }, isPending: true };
  }

  function transact(buildEntries: () => readonly RecordEntry[]) {
    return database.runExclusive(async store => {
      const entries = buildEntries();
      if (entries.length > 0) {
        await store.write(entries.map(encodeEntry));
        publishEntries(entries);
      }
    });
  }

  return {
    async load() {
      const keys = await database.listKeys();
      const entriesByCollection = await Promise.all(
        COLLECTION_NAMES.map(collection => {
          const prefix = getCollectionPrefix(collection);
          const collectionKeys = keys.filter(key => key.startsWith(prefix));
          return database.readParsed(collectionKeys, json => decodeEntry(collection, json));
        }),
      );
      publishEntries(entriesByCollection.flat());
    },
    getEntry: (collection, id) => getEntryMap(collection).get(id),
    listEntries: collection => [...getEntryMap(collection).values()],
    save: (collection, drafts) =>
      transact(() => drafts.map(draft => stampDraft(collection, draft))),
    update: (collection, id, changes) =>
      transact(() => {
        const record = getEntryMap(collection).get(id)?.record;
        if (record?.deletedAt !== null) {
          throw new Error(`Cannot update ${collection}/${id}: the record does not exist`);
        }
        return [stampDraft(collection, { ...record, ...changes, id })];
      }),
    remove: (collection, ids) =>
      transact(() => ids.map(id => createTombstoneEntry(collection, id))),
    transact,
    getNextUpdatedAt,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
