import { z } from 'zod';

import { SEGMENT_COUNT } from '../course/course';
import { DIVISIONS, TEAM_TYPES } from '../course/division';
import { finishTimeSchema, idSchema } from '../schemas/common';
import { RACE_TYPES } from '../schemas/race';
import { programSchema } from './program';
import { getStepIndex } from './readings';
import { timerStateSchema } from './timerState';

/** What a finished timer needs, beside its splits, to become a race. */
const raceContextSchema = z.object({
  division: z.enum(DIVISIONS),
  teamType: z.enum(TEAM_TYPES).nullable(),
  raceType: z.enum(RACE_TYPES),
  targetSec: finishTimeSchema.nullable(),
  segmentTargets: z.array(z.number().positive()).length(SEGMENT_COUNT).nullable(),
});
export type RaceContext = z.infer<typeof raceContextSchema>;

/** A race or workout that is ready to start. */
export const activitySetupSchema = z.object({
  program: programSchema,
  /** Null for a workout. */
  race: raceContextSchema.nullable(),
  /** The planned session that this activity fulfills. */
  sessionId: idSchema.nullable(),
});
export type ActivitySetup = z.infer<typeof activitySetupSchema>;

/** A race or workout that has started. A race keeps `id` when it is saved. */
export const activitySchema = activitySetupSchema
  .extend({ id: idSchema, timer: timerStateSchema })
  .refine(({ program, timer }) => {
    const stepIndex = getStepIndex(timer);
    return stepIndex >= 0 && stepIndex < program.steps.length;
  }, 'timer.splits does not match program.steps');
export type Activity = z.infer<typeof activitySchema>;
