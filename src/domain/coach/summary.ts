import { z } from 'zod';

import { SEGMENT_COUNT, STATION_CODES } from '../course/course';
import { COHORT_SEXES, DIVISIONS } from '../course/division';
import { finishTimeSchema, heartRateSchema, localDateSchema } from '../schemas/common';
import { MAX_RACE_NAME_LENGTH } from '../schemas/race';
import { SESSION_TYPES } from '../schemas/session';
import { UNIT_SYSTEMS } from '../units/units';

export const MAX_RECENT_RACE_COUNT = 10;
export const MAX_UPCOMING_SESSION_COUNT = 10;
const MAX_DURATION_SEC = 24 * 60 * 60;

const durationSchema = z.int().min(0).max(MAX_DURATION_SEC);
const countSchema = z.int().nonnegative();
const runFatigueSchema = z.number().positive().max(1000);
const categorySchema = z.object({ division: z.enum(DIVISIONS), sex: z.enum(COHORT_SEXES) });

/** Whole seconds by segment index, in the form of an official result. */
const splitsSchema = z.array(durationSchema).length(SEGMENT_COUNT);

const raceSummarySchema = z.object({
  name: z.string().max(MAX_RACE_NAME_LENGTH),
  date: localDateSchema,
  isSimulation: z.boolean(),
  isPersonalBest: z.boolean(),
  totalSec: durationSchema,
  /** Null where a segment was untimed, estimated or a teammate's. */
  durationsSec: z.array(durationSchema.nullable()).length(SEGMENT_COUNT),
  /** The splits of athletes with the same finish time. */
  typicalSec: splitsSchema,
  transitionTotalSec: durationSchema.nullable(),
  heartRatesBpm: z.array(heartRateSchema.nullable()).length(SEGMENT_COUNT),
  runFatigue: runFatigueSchema.nullable(),
  typicalRunFatigue: runFatigueSchema,
  /** The part of the age group that is slower. */
  fasterThanPercent: z.int().min(0).max(100),
});
export type RaceSummary = z.infer<typeof raceSummarySchema>;

const sessionSummarySchema = z.object({
  date: localDateSchema,
  type: z.enum(SESSION_TYPES),
  plannedMinutes: countSchema,
  stationCodes: z.array(z.enum(STATION_CODES)).max(STATION_CODES.length),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** Everything that leaves the device with a question. It holds no id, email or birth year. */
export const coachSummarySchema = z.object({
  today: localDateSchema,
  units: z.enum(UNIT_SYSTEMS),
  maxHeartRateBpm: heartRateSchema,
  /** The race that the athlete is preparing for. */
  goal: categorySchema.extend({
    raceDate: localDateSchema.nullable(),
    targetSec: finishTimeSchema.nullable(),
    prediction: z.object({
      p10Sec: durationSchema,
      p50Sec: durationSchema,
      p90Sec: durationSchema,
      raceCount: countSchema,
    }),
    pacingPlan: z.object({ targetSec: finishTimeSchema, targetsSec: splitsSchema }).nullable(),
  }),
  /** The athlete's age group in the division of `races`. */
  cohort: categorySchema.extend({
    ageGroup: z.string().max(16),
    resultCount: countSchema,
    medianFinishSec: durationSchema,
    mediansSec: splitsSchema,
  }),
  /** Counts every competition of the division, also those that `races` leaves out. */
  competitionCount: countSchema,
  /** Complete races of one division, newest first: the latest, the best and the first. */
  races: z.array(raceSummarySchema).max(MAX_RECENT_RACE_COUNT + 2),
  /** Earliest first. */
  upcomingSessions: z.array(sessionSummarySchema).max(MAX_UPCOMING_SESSION_COUNT),
});
export type CoachSummary = z.infer<typeof coachSummarySchema>;
