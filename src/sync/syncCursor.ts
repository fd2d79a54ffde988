import { z } from 'zod';

/**
 * `syncedAt` is a request's arrival time, not its commit time, so a document can become visible
 * after one with a later `syncedAt`. No write takes longer than this to commit.
 */
export const COMMIT_OVERLAP_MS = 2 * 60 * 1000;
const COMMIT_OVERLAP_US = COMMIT_OVERLAP_MS * 1000;

export const syncCursorSchema = z.object({
  /** Every document with `syncedAt` up to this value has been read. The next pull starts after it. */
  completeThroughUs: z.number(),
  /** The latest `syncedAt` that was read. */
  latestUs: z.number(),
  /** The device time at which `latestUs` was first read. */
  latestReadAt: z.number(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const INITIAL_CURSOR: SyncCursor = { completeThroughUs: 0, latestUs: 0, latestReadAt: 0 };

interface CompletedPull {
  /** Device times. */
  startedAt: number;
  endedAt: number;
  /** The latest `syncedAt` among the pulled documents; 0 without any. */
  latestUs: number;
}

/** Keeps an overlap behind the latest document, until a pull has started a whole overlap later. */
export function advanceCursor(cursor: SyncCursor, pull: CompletedPull): SyncCursor {
  const hasOverlapElapsed = pull.startedAt - cursor.latestReadAt >= COMMIT_OVERLAP_MS;
  const completeThroughUs = Math.max(
    hasOverlapElapsed ? cursor.latestUs : cursor.completeThroughUs,
    pull.latestUs - COMMIT_OVERLAP_US,
  );
  return pull.latestUs > cursor.latestUs
    ? { completeThroughUs, latestUs: pull.latestUs, latestReadAt: pull.endedAt }
    : { ...cursor, completeThroughUs };
}
