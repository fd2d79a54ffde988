import { z } from 'zod';

import { STATION_CODES } from '../course/course';
import {
  heartRateSchema,
  idSchema,
  localDateSchema,
  recordFields,
  timestampSchema,
} from './common';

export const SESSION_TYPES = [
  'compromised_run',
  'station_strength',
  'tempo_intervals',
  'transition_practice',
  'race_sim',
  'easy_run',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

const sessionStepSchema = z.object({
  activity: z.enum([
    'warm_up',
    'cool_down',
    'rest',
    'jog',
    'easy_run',
    'tempo_run',
    'interval_run',
    'race_run',
    'entry_run',
    'exit_run',
    'squat',
    'deadlift',
    ...STATION_CODES,
  ]),
  amount: z.number().positive(),
  unit: z.enum(['seconds', 'meters', 'reps']),
  /** Equals `amount` when the unit is seconds; an estimate otherwise. */
  plannedSec: z.int().positive(),
  paceSecPerKm: z.int().positive().nullable(),
  /** Per hand in the farmers carry. */
  loadKg: z.number().positive().nullable(),
});
export type SessionStep = z.infer<typeof sessionStepSchema>;
export type Activity = SessionStep['activity'];

const stepBlockSchema = z.object({
  repeatCount: z.int().min(1).max(20),
  steps: z.array(sessionStepSchema).min(1).max(20),
});
export type StepBlock = z.infer<typeof stepBlockSchema>;

export const sessionSchema = z.object({
  ...recordFields,
  /** Null for a free workout. */
  planId: idSchema.nullable(),
  date: localDateSchema,
  /** A free workout is an `easy_run` without steps. */
  type: z.enum(SESSION_TYPES),
  steps: z.array(stepBlockSchema).max(20),
  status: z.enum(['planned', 'done', 'skipped']),
  heartRateAvg: heartRateSchema.nullable(),
  /** The plan inputs that the session was generated from. Absent on a free workout. */
  source: z.object({ scheduleKey: idSchema, athleteKey: idSchema }).optional(),
  /** Present on a done session that was timed. */
  result: z
    .object({
      startedAt: timestampSchema,
      durationSec: z.int().nonnegative(),
      distanceM: z.int().nonnegative().nullable(),
      /** The race that a simulation was saved as. */
      raceId: idSchema.nullable(),
    })
    .optional(),
});
export type Session = z.infer<typeof sessionSchema>;

/** What a timed workout measured. */
export type WorkoutResult = NonNullable<Session['result']> & Pick<Session, 'heartRateAvg'>;
