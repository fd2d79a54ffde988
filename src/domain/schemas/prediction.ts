import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

/** Derived from the races on demand: exported, but never stored or synced. */
export const predictionSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  p10Sec: z.int().positive(),
  p50Sec: z.int().positive(),
  p90Sec: z.int().positive(),
  /** Null when the profile has no target. */
  verdict: z.enum(['comfortable', 'realistic', 'ambitious']).nullable(),
  basis: z.enum(['population', 'personal']),
  raceCount: z.int().nonnegative(),
});
export type Prediction = z.infer<typeof predictionSchema>;
