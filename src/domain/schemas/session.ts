import { z } from 'zod';

import { heartRateSchema, idSchema, localDateSchema, recordFields } from './common';

export const SESSION_TYPES = [
  'compromised_run',
  'station_strength',
  'tempo_intervals',
  'transition_practice',
  'race_sim',
  'easy_run',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const sessionSchema = z.object({
  ...recordFields,
  /** Null for a free workout. */
  planId: idSchema.nullable(),
  date: localDateSchema,
  type: z.enum(SESSION_TYPES),
  steps: z.array(z.json()),
  status: z.enum(['planned', 'done', 'skipped']),
  heartRateAvg: heartRateSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
