import { z } from 'zod';

const totalsSchema = z.object({
  distanceM: z.number().nonnegative(),
  heartRateSumBpm: z.int().nonnegative(),
  heartRateSampleCount: z.int().nonnegative(),
});
/** The sensor data accumulated during one step. */
export type Totals = z.infer<typeof totalsSchema>;

const splitSchema = z.object({
  /** Elapsed time at the end of the step. */
  endElapsedMs: z.int().nonnegative(),
  /** True when that boundary was guessed after a missed press. */
  isEstimated: z.boolean(),
  totals: totalsSchema,
});

const sampleSchema = z.object({ value: z.number(), atMs: z.int() });
export type Sample = z.infer<typeof sampleSchema>;

/** Every `…AtMs` field is in timer time: wall-clock milliseconds plus `clockOffsetMs`. */
export const timerStateSchema = z.object({
  /** `finished` follows the last step; `ended` follows an `end` event. */
  status: z.enum(['running', 'paused', 'finished', 'ended']),
  startedAtMs: z.int(),
  /** The sum of the backward clock jumps so far. */
  clockOffsetMs: z.int(),
  lastEventAtMs: z.int(),
  /** Null while running. */
  stoppedAtMs: z.int().nullable(),
  pausedMs: z.int(),
  /** One per completed step, so the length is the current step's index. `end` adds a partial one. */
  splits: z.array(splitSchema),
  currentTotals: totalsSchema,
  lastPressAtMs: z.int(),
  /** True from a press until its undo window closes. */
  canUndo: z.boolean(),
  /** In seconds per kilometer. */
  pace: sampleSchema.nullable(),
  /** In beats per minute. */
  heartRate: sampleSchema.nullable(),
  drift: z.object({ direction: z.enum(['tooFast', 'tooSlow']), startedAtMs: z.int() }).nullable(),
  lastDriftCueAtMs: z.int().nullable(),
});
export type TimerState = z.infer<typeof timerStateSchema>;

export type TimerAction =
  | { type: 'advance' | 'undo' | 'missedPress' | 'pause' | 'resume' | 'tick' | 'end' }
  /** `distanceM` is the distance since the previous `motion` event. */
  | { type: 'motion'; distanceM: number; paceSecPerKm: number | null }
  | { type: 'heartRate'; bpm: number };

/** `atMs` is wall-clock time in whole milliseconds. */
export type TimerEvent = TimerAction & { atMs: number };

/** `type` selects the haptic pattern. `text` is spoken. */
export interface Cue {
  type: 'step' | 'finish' | 'tooFast' | 'tooSlow' | 'milestone';
  text: string;
}

export interface TimerUpdate {
  state: TimerState;
  cues: Cue[];
}
