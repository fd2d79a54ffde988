import { chunk } from 'es-toolkit/array';

import { hasErrorCode } from '../services/BackendError';
import type { RecordEntry } from '../storage/recordRepository';
import { isCurrentEntry, listPendingEntries } from './syncQueue';
import { throwIfAborted, type SyncRun } from './SyncRun';

/** About 600 kB of races, which a slow connection uploads within the request timeout. */
export const BATCH_SIZE = 50;

/** Returns false when the server refuses the batch; rejects on any other failure. */
async function pushBatch(run: SyncRun, entries: readonly RecordEntry[]): Promise<boolean> {
  throwIfAborted(run.signal);
  try {
    await run.remote.writeBatch(run.uid, entries);
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied', 'invalid-argument')) {
      return false;
    }
    throw error;
  }
  await run.repository.transact(() => {
    throwIfAborted(run.signal);
    // A record that was edited during the request stays in the queue.
    return entries
      .filter(entry => isCurrentEntry(run.repository, entry))
      .map(entry => ({ ...entry, isPending: false }));
  });
  return true;
}

/**
 * Uploads the queue and returns the number of records that the server refused. One stale record
 * fails its whole batch, so a refusal is followed by `pullAgain` and one request per record.
 */
export async function pushChanges(run: SyncRun, pullAgain: () => Promise<void>): Promise<number> {
  const refusedEntries: RecordEntry[] = [];
  for (const batch of chunk(listPendingEntries(run.repository), BATCH_SIZE)) {
    if (!(await pushBatch(run, batch))) {
      refusedEntries.push(...batch);
    }
  }
  if (refusedEntries.length === 0) {
    return 0;
  }

  await pullAgain();
  let refusedCount = 0;
  for (const entry of refusedEntries) {
    if (isCurrentEntry(run.repository, entry) && !(await pushBatch(run, [entry]))) {
      refusedCount += 1;
    }
  }
  return refusedCount;
}
