import { z } from 'zod';

import { STATION_CODES } from '../course/course';

const MAX_STEP_COUNT = 200;

const stepEndSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tap') }),
  z.object({ type: z.literal('time'), durationSec: z.int().positive() }),
  z.object({ type: z.literal('distance'), distanceM: z.int().positive() }),
]);

const stepSchema = z.object({
  /** `unassigned` covers consecutive steps of relay teammates. */
  kind: z.enum(['run', 'transition', 'station', 'rest', 'unassigned']),
  /** For example "Run 4 of 8". */
  label: z.string(),
  /** For example "50 m · 152 kg". May be empty. */
  detail: z.string(),
  /** Spoken when the step starts. */
  cueText: z.string(),
  stationCode: z.enum(STATION_CODES).nullable(),
  /** A press ends a step of any type. */
  end: stepEndSchema,
  targetSec: z.number().positive().nullable(),
  /** Enables drift cues on a run. */
  targetPaceSecPerKm: z.number().positive().nullable(),
  /** The indexes (0 to 31) of the course steps that this step times. Empty in a workout. */
  courseStepIndexes: z.array(z.int().min(0).max(31)),
});
export type Step = z.infer<typeof stepSchema>;

/** Translated cue text. The reducer replaces `{value}` in `ahead`, `behind` and `distance`. */
const phrasesSchema = z.object({
  ahead: z.string(),
  behind: z.string(),
  onTarget: z.string(),
  tooFast: z.string(),
  tooSlow: z.string(),
  halfway: z.string(),
  distance: z.string(),
  finish: z.string(),
});

/** Everything that the step timer needs to run a race or a workout, on the phone or the watch. */
export const programSchema = z.object({
  /** Only a workout can pause. Only a race has a delta and a projected finish. */
  kind: z.enum(['race', 'workout']),
  steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT),
  /** The lowest rates of zones 2 to 5, ascending. */
  zoneFloorsBpm: z.array(z.int().positive()).length(4),
  /** A run gives a cue at each multiple of this distance. Null disables those cues. */
  milestoneDistanceM: z.number().positive().nullable(),
  phrases: phrasesSchema,
});
export type Program = z.infer<typeof programSchema>;
