import { z } from 'zod';

import { DIVISIONS, SEXES, TEAM_TYPES } from '../course/division';
import { deriveId } from '../ids/deriveId';
import { UNIT_SYSTEMS } from '../units/units';
import { finishTimeSchema, heartRateSchema, localDateSchema, recordFields } from './common';

/** An athlete has one profile, with the same id on every device. */
export const PROFILE_ID = deriveId('profile');

/** The account and the tier are not profile fields: a client can write this record. */
export const profileSchema = z.object({
  ...recordFields,
  sex: z.enum(SEXES),
  birthYear: z.int().min(1900).max(2200),
  division: z.enum(DIVISIONS),
  /** Null in singles. */
  teamType: z.enum(TEAM_TYPES).nullable(),
  raceDate: localDateSchema.nullable(),
  targetSec: finishTimeSchema.nullable(),
  units: z.enum(UNIT_SYSTEMS),
  /** Null selects the default for the athlete's age. */
  maxHeartRateBpm: heartRateSchema.nullable(),
  /** ISO weekdays, 1 for Monday. Empty until the athlete builds a plan. */
  trainingWeekdays: z.array(z.int().min(1).max(7)).max(6),
});
export type Profile = z.infer<typeof profileSchema>;
