import { z } from 'zod';

import { STATION_CODES } from '../course/course';
import { COHORT_SEXES, DIVISIONS } from '../course/division';
import { deriveId } from '../ids/deriveId';
import { localDateSchema, recordFields, timestampSchema } from './common';

/** An athlete has one training plan, with the same id on every device. */
export const TRAINING_PLAN_ID = deriveId('trainingPlan');

const MIN_DAYS_PER_WEEK = 2;
const MAX_DAYS_PER_WEEK = 6;

/** ISO weekdays, 1 for Monday. */
export const trainingWeekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(MIN_DAYS_PER_WEEK)
  .max(MAX_DAYS_PER_WEEK);

const athleteSchema = z.object({
  division: z.enum(DIVISIONS),
  sex: z.enum(COHORT_SEXES),
  /** The mean pace of a race's runs at current fitness. */
  racePaceSecPerKm: z.int().positive(),
  /** The duration of each whole station at current fitness. */
  stationDurationsSec: z.record(z.enum(STATION_CODES), z.int().positive()),
  /** Weakest first. Empty until a race has splits. */
  weakestStations: z.array(z.enum(STATION_CODES)).max(STATION_CODES.length),
  basis: z.enum(['races', 'prediction']),
});
export type Athlete = z.infer<typeof athleteSchema>;

/** Holds every input of the generator, so each device derives the same sessions from it. */
export const trainingPlanSchema = z.object({
  ...recordFields,
  startDate: localDateSchema,
  /** The profile's race date when the plan was built. */
  raceDate: localDateSchema,
  /** The profile's weekdays when the plan was built, ascending. */
  trainingWeekdays: trainingWeekdaysSchema,
  daysPerWeek: z.int().min(MIN_DAYS_PER_WEEK).max(MAX_DAYS_PER_WEEK),
  builtAt: timestampSchema,
  weeks: z.int().positive(),
  athlete: athleteSchema,
  /** The latest `updatedAt` of any race when `athlete` was assessed; 0 without races. */
  racesUpdatedAt: timestampSchema,
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;
