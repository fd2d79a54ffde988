import { z } from 'zod';

import { SEGMENT_COUNT } from '../course/course';
import { finishTimeSchema, idSchema, localDateSchema, timestampSchema } from '../schemas/common';
import { activitySchema, activitySetupSchema } from '../timer/activity';

// targets/watch/Core/Messages holds the same types in Swift. The fixtures keep both in step.

/** Increment for any change that the previous release of either app could not read. */
export const MESSAGE_VERSION = 1;

const version = z.literal(MESSAGE_VERSION);

/** What the watch's finish summary compares a race with. */
const comparisonSchema = z.object({
  personalBestSec: z.int().positive().nullable(),
  /** The watch scales `typical` durations so that they sum to the finish time. */
  reference: z.enum(['plan', 'personalBest', 'typical']),
  /** By segment index, in the official form that `mergeLastTransition` returns. */
  referenceDurationsSec: z.array(z.number().nonnegative().nullable()).length(SEGMENT_COUNT),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** A row of the watch's start list. */
const startOptionSchema = z.object({
  title: z.string(),
  summary: z.string(),
  /** The day of a planned session. Null for the race. */
  date: localDateSchema.nullable(),
  setup: activitySetupSchema,
  /** Null for a workout. */
  comparison: comparisonSchema.nullable(),
});
export type StartOption = z.infer<typeof startOptionSchema>;

const countdownSchema = z.object({
  /** The complication's ring is empty on this date and full on `raceDate`. */
  startDate: localDateSchema,
  raceDate: localDateSchema,
  targetSec: finishTimeSchema.nullable(),
});

/** Everything that the watch needs to work alone. Replaces any context with an older `sentAtMs`. */
const contextMessageSchema = z.object({
  version,
  type: z.literal('context'),
  id: idSchema,
  sentAtMs: timestampSchema,
  /** Null selects the race that is bundled with the watch app. */
  race: startOptionSchema.nullable(),
  /** Earliest first. */
  sessions: z.array(startOptionSchema),
  countdown: countdownSchema.nullable(),
  distanceUnit: z.enum(['km', 'mi']),
  /** The watch has its own switch, and adopts this value only when it changes. */
  isSpeechMuted: z.boolean(),
});
export type ContextMessage = z.infer<typeof contextMessageSchema>;

export const phoneMessageSchema = z.discriminatedUnion('type', [
  contextMessageSchema,
  /** Starts `option` on an idle watch within 60 s of `sentAtMs`. Otherwise it joins the start list. */
  z.object({
    version,
    type: z.literal('start'),
    id: idSchema,
    sentAtMs: timestampSchema,
    option: startOptionSchema,
  }),
  /** Lets the watch delete a result. Send it only once the result is stored. */
  z.object({ version, type: z.literal('resultStored'), activityId: idSchema }),
  /** Deletes what the watch holds from before `sentAtMs`, except an activity in progress. */
  z.object({ version, type: z.literal('clear'), sentAtMs: timestampSchema }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

export const watchMessageSchema = z.discriminatedUnion('type', [
  /** Confirms that the `context` or `start` message with id `messageId` is stored. */
  z.object({ version, type: z.literal('received'), messageId: idSchema }),
  /** Sent every 2 s and at each boundary. `activity` is null once it is discarded or closed. */
  z.object({ version, type: z.literal('mirror'), activity: activitySchema.nullable() }),
  /** Sent repeatedly until `resultStored` arrives. */
  z.object({ version, type: z.literal('result'), activity: activitySchema }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;
