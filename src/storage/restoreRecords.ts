import { isEqual } from 'es-toolkit/predicate';

import type { ExportedRecords } from '../domain/export/exportFile';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../domain/schemas/collections';
import type { RecordEntry, RecordRepository } from './recordRepository';

/** True until the athlete has stored a race or finished a session on this phone. */
function isNewInstall(repository: RecordRepository): boolean {
  const hasRace = repository.listEntries('races').length > 0;
  const hasDoneSession = repository
    .listEntries('sessions')
    .some(({ record }) => record.deletedAt === null && record.status === 'done');
  return !hasRace && !hasDoneSession;
}

function listRestoredEntries(repository: RecordRepository, records: ExportedRecords) {
  const isFilePreferred = isNewInstall(repository);

  function toEntry(collection: CollectionName, record: RecordOf<CollectionName>): RecordEntry[] {
    const stored = repository.getEntry(collection, record.id)?.record;
    if (stored === undefined || stored.updatedAt < record.updatedAt) {
      return [{ collection, record, isPending: true }];
    }
    const isDeletedRace = collection === 'races' && stored.deletedAt !== null;
    const hasSameContent = isEqual({ ...stored, updatedAt: record.updatedAt }, record);
    if ((isFilePreferred || isDeletedRace) && !hasSameContent) {
      // A later `updatedAt` makes the restored version win on the server too.
      const updatedAt = repository.getNextUpdatedAt(collection, record.id);
      return [{ collection, record: { ...record, updatedAt }, isPending: true }];
    }
    return [];
  }

  // The file's planned sessions belong to its plan, and stay out when the phone keeps another one.
  const keepsStoredPlan = records.trainingPlans.some(
    plan =>
      toEntry('trainingPlans', plan).length === 0 &&
      !isEqual(repository.getEntry('trainingPlans', plan.id)?.record, plan),
  );
  const sessions = records.sessions.filter(
    ({ status }) => !keepsStoredPlan || status !== 'planned',
  );

  return COLLECTION_NAMES.flatMap(collection =>
    ({ ...records, sessions })[collection].flatMap(record => toEntry(collection, record)),
  );
}

/**
 * Merges an export into storage and returns the entries that changed. The later version of a record
 * wins, except that a deleted race comes back, and that on a new install the file replaces the
 * onboarding answers.
 */
export async function restoreRecords(repository: RecordRepository, records: ExportedRecords) {
  let entries: RecordEntry[] = [];
  await repository.transact(() => {
    entries = listRestoredEntries(repository, records);
    return entries;
  });
  return entries;
}
