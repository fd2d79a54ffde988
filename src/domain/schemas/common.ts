import { z } from 'zod';

import { MAX_FINISH_SEC, MIN_FINISH_SEC } from '../course/limits';

/** Safe as a storage key segment and as a Firestore document id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

export const localDateSchema = z.iso.date();

export const finishTimeSchema = z.int().min(MIN_FINISH_SEC).max(MAX_FINISH_SEC);

export const heartRateSchema = z.int().positive().max(255);

/** The fields of every synced record. A deleted record is replaced by a tombstone. */
export const recordFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
};

/** What remains of a deleted record: enough to sync the deletion, and none of its content. */
export const tombstoneSchema = z.object({ ...recordFields, deletedAt: timestampSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** A record before the repository stamps it. */
export type Draft<Value> = Omit<Value, 'updatedAt' | 'deletedAt'>;
