import { z } from 'zod';

import { SEGMENT_COUNT } from '../course/course';
import { DIVISIONS, TEAM_TYPES } from '../course/division';
import { deriveId } from '../ids/deriveId';
import { finishTimeSchema, recordFields, timestampSchema, type Draft } from './common';

/** An athlete has one current pacing plan, with the same id on every device. */
export const PACING_PLAN_ID = deriveId('pacingPlan');

export const pacingPlanSchema = z.object({
  ...recordFields,
  targetSec: finishTimeSchema,
  division: z.enum(DIVISIONS),
  /** Null in singles. */
  teamType: z.enum(TEAM_TYPES).nullable(),
  /** Seconds by segment index; they sum to `targetSec`. */
  segmentTargets: z.array(z.number().positive()).length(SEGMENT_COUNT),
  /** By segment index. False only for a relay teammate's segments. */
  assignedSegments: z.array(z.boolean()).length(SEGMENT_COUNT),
  /** True when the stations are scaled to the athlete's own splits. */
  isTuned: z.boolean(),
  sentToWatchAt: timestampSchema.nullable(),
});
export type PacingPlan = z.infer<typeof pacingPlanSchema>;
export type PacingPlanDraft = Omit<Draft<PacingPlan>, 'id' | 'sentToWatchAt'>;
