import type { z } from 'zod';

import { coachMessageSchema } from './coachMessage';
import { tombstoneSchema, type Tombstone } from './common';
import { pacingPlanSchema } from './pacingPlan';
import { profileSchema } from './profile';
import { raceSchema } from './race';
import { reminderSchema } from './reminder';
import { sessionSchema } from './session';
import { trainingPlanSchema } from './trainingPlan';

/** Every synced collection. The names appear in storage keys, Firestore paths and exports. */
export const COLLECTION_SCHEMAS = {
  profiles: profileSchema,
  races: raceSchema,
  pacingPlans: pacingPlanSchema,
  trainingPlans: trainingPlanSchema,
  sessions: sessionSchema,
  reminders: reminderSchema,
  coachMessages: coachMessageSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;
export type RecordOrTombstone<Name extends CollectionName = CollectionName> =
  RecordOf<Name> | Tombstone;

/** Parses `value` as a tombstone or as a record of `collection`. Throws a ZodError otherwise. */
export function parseRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): RecordOrTombstone<Name> {
  const tombstone = tombstoneSchema.safeParse(value);
  return tombstone.success
    ? tombstone.data
    : (COLLECTION_SCHEMAS[collection].parse(value) as RecordOf<Name>);
}
