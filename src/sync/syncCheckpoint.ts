import { z } from 'zod';

import { COLLECTION_NAMES } from '../domain/schemas/collections';
import { syncCursorSchema } from './syncCursor';

/** How far this device has synced with the account `uid`. */
export const syncCheckpointSchema = z.object({
  uid: z.string(),
  /** Empty until the first pull has been stored. */
  cursors: z.partialRecord(z.enum(COLLECTION_NAMES), syncCursorSchema),
  /** The `collection/id` of each remote document that this version of the app cannot parse. */
  unreadablePaths: z.array(z.string()),
  /** The device time of the last sync in which the server accepted every record. */
  lastBackupAt: z.number().nullable(),
});
export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;

export function createCheckpoint(uid: string): SyncCheckpoint {
  return { uid, cursors: {}, unreadablePaths: [], lastBackupAt: null };
}
