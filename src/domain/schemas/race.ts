import { z } from 'zod';

import { COURSE, SEGMENT_COUNT, SEGMENT_KINDS, STATION_CODES } from '../course/course';
import { DIVISIONS, TEAM_TYPES } from '../course/division';
import {
  finishTimeSchema,
  heartRateSchema,
  idSchema,
  localDateSchema,
  recordFields,
  timestampSchema,
} from './common';

export const MAX_RACE_NAME_LENGTH = 80;

export const RACE_TYPES = ['competition', 'simulation'] as const;
export type RaceType = (typeof RACE_TYPES)[number];

const optionalDurationSchema = z.number().nonnegative().nullable();

const segmentSchema = z.object({
  id: idSchema,
  raceId: idSchema,
  index: z.int(),
  kind: z.enum(SEGMENT_KINDS),
  stationCode: z.enum(STATION_CODES).nullable(),
  /** Null when untimed: a teammate's relay segment, or one after the end of an incomplete race. */
  durationSec: optionalDurationSchema,
  /** The two crossings of a transition that was timed live; they sum to `durationSec`. */
  entrySec: optionalDurationSchema,
  exitSec: optionalDurationSchema,
  avgHr: heartRateSchema.nullable(),
  distanceM: z.int().nonnegative().nullable(),
  assigned: z.boolean(),
  /** True when a boundary of the segment was guessed. Such a segment never sets a PB. */
  isEstimated: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;

function isEmptyOrWholeCourse(segments: Segment[]): boolean {
  return (
    segments.length === 0 ||
    (segments.length === SEGMENT_COUNT &&
      segments.every(
        (segment, index) =>
          segment.index === index &&
          segment.kind === COURSE[index]?.kind &&
          segment.stationCode === COURSE[index].stationCode,
      ))
  );
}

export const raceSchema = z.object({
  ...recordFields,
  createdAt: timestampSchema,
  date: localDateSchema,
  /** May be empty; screens then show a default name. */
  name: z.string().max(MAX_RACE_NAME_LENGTH),
  division: z.enum(DIVISIONS),
  /** Null in singles. */
  teamType: z.enum(TEAM_TYPES).nullable(),
  raceType: z.enum(RACE_TYPES),
  source: z.enum(['live', 'manual']),
  totalSec: z.int().nonnegative(),
  /** The target that a live race was paced for. */
  targetSec: finishTimeSchema.nullable(),
  complete: z.boolean(),
  /** Empty for an "Only total" race. */
  segments: z
    .array(segmentSchema)
    .refine(isEmptyOrWholeCourse, 'segments must be empty or hold all 24 in course order'),
});
export type Race = z.infer<typeof raceSchema>;
