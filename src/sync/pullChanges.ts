import { difference, union } from 'es-toolkit/array';
import { isEmptyObject } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';

import { COLLECTION_NAMES, parseRecord, type CollectionName } from '../domain/schemas/collections';
import type { PageQuery } from '../services/Backend';
import type { RecordEntry } from '../storage/recordRepository';
import { resolveConflict, resolveFirstConflict } from './resolveConflict';
import type { SyncCheckpoint } from './syncCheckpoint';
import { advanceCursor, INITIAL_CURSOR, type SyncCursor } from './syncCursor';
import { throwIfAborted, type SyncRun } from './SyncRun';

/** About 1 MB of races, which a slow connection downloads within the request timeout. */
export const PAGE_SIZE = 100;

async function readCollection(run: SyncRun, collection: CollectionName, cursor: SyncCursor) {
  const startedAt = run.clock.now();
  // A document that is rewritten between two pages appears twice; the later version replaces it.
  const entriesByPath = new Map<string, RecordEntry | null>();
  let after: PageQuery['after'] = { syncedAtUs: cursor.completeThroughUs };
  let latestUs = 0;
  let hasNextPage = true;

  while (hasNextPage) {
    throwIfAborted(run.signal);
    const documents = await run.remote.readPage(run.uid, { collection, after, limit: PAGE_SIZE });
    for (const { id, syncedAtUs, data } of documents) {
      const [, record] = attempt(() => parseRecord(collection, data));
      const entry = record?.id === id ? { collection, record, isPending: false } : null;
      entriesByPath.set(`${collection}/${id}`, entry);
      after = { syncedAtUs, id };
      latestUs = syncedAtUs;
    }
    hasNextPage = documents.length === PAGE_SIZE;
  }

  const nextCursor = advanceCursor(cursor, { startedAt, endedAt: run.clock.now(), latestUs });
  return { collection, cursor: nextCursor, documents: [...entriesByPath] };
}

/** Merges the documents written since `checkpoint` into the repository; returns the next checkpoint. */
export async function pullChanges(
  run: SyncRun,
  checkpoint: SyncCheckpoint,
): Promise<SyncCheckpoint> {
  const pulls = await Promise.all(
    COLLECTION_NAMES.map(collection =>
      readCollection(run, collection, checkpoint.cursors[collection] ?? INITIAL_CURSOR),
    ),
  );
  const documents = pulls.flatMap(pull => pull.documents);
  const resolve = isEmptyObject(checkpoint.cursors) ? resolveFirstConflict : resolveConflict;

  // One transaction, so that no store sees a plan without its sessions and rebuilds them.
  await run.repository.transact(() => {
    throwIfAborted(run.signal);
    return documents
      .flatMap(([, remote]) => remote ?? [])
      .flatMap(
        remote =>
          resolve(run.repository.getEntry(remote.collection, remote.record.id), remote) ?? [],
      );
  });

  const pulledPaths = documents.map(([path]) => path);
  const unreadablePaths = documents.filter(([, entry]) => entry === null).map(([path]) => path);
  return {
    ...checkpoint,
    cursors: Object.fromEntries(pulls.map(({ collection, cursor }) => [collection, cursor])),
    unreadablePaths: union(difference(checkpoint.unreadablePaths, pulledPaths), unreadablePaths),
  };
}
