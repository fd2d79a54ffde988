import { z } from 'zod';

import { localDateSchema, recordFields, timestampSchema } from './common';

export const trainingPlanSchema = z.object({
  ...recordFields,
  /** The profile's race date when the plan was built. */
  raceDate: localDateSchema,
  daysPerWeek: z.int().min(2).max(6),
  builtAt: timestampSchema,
  weeks: z.int().positive(),
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;
