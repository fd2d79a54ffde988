import { COLLECTION_NAMES } from '../domain/schemas/collections';
import type { RecordEntry, RecordRepository } from '../storage/recordRepository';

export function listAllEntries(repository: RecordRepository): RecordEntry[] {
  return COLLECTION_NAMES.flatMap(collection => repository.listEntries(collection));
}

export function listPendingEntries(repository: RecordRepository): RecordEntry[] {
  return listAllEntries(repository).filter(entry => entry.isPending);
}

/** True while `entry` is the stored version of its record, and so is still to be uploaded. */
export function isCurrentEntry(repository: RecordRepository, entry: RecordEntry): boolean {
  return repository.getEntry(entry.collection, entry.record.id) === entry;
}

/** Queues every record without changing its `updatedAt`, for an account that has none of them. */
export function queueAllEntries(repository: RecordRepository): Promise<void> {
  return repository.transact(() =>
    listAllEntries(repository)
      .filter(entry => !entry.isPending)
      .map(entry => ({ ...entry, isPending: true })),
  );
}
