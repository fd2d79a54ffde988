import { z } from 'zod';

import { idSchema } from '../schemas/common';
import type { Activity } from '../timer/activity';
import { getWorkoutResult } from './getWorkoutResult';

export const healthWorkoutSchema = z.object({
  /** The activity's id. */
  id: idSchema,
  activityType: z.enum(['running', 'crossTraining']),
  startedAtMs: z.int(),
  endedAtMs: z.int(),
  distanceM: z.int().positive().nullable(),
});
export type HealthWorkout = z.infer<typeof healthWorkoutSchema>;

export function createHealthWorkout({ id, program, timer }: Activity): HealthWorkout {
  const { startedAt, durationSec, distanceM } = getWorkoutResult(timer);
  const hasStation = program.steps.some(({ kind }) => kind === 'station');
  return {
    id,
    activityType: hasStation ? 'crossTraining' : 'running',
    startedAtMs: startedAt,
    // Health derives the duration from the two dates, so the end is moved back by the paused time.
    endedAtMs: startedAt + durationSec * 1000,
    distanceM,
  };
}
