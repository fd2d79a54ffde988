import { z } from 'zod';

import { recordFields, timestampSchema } from './common';

export const coachMessageSchema = z.object({
  ...recordFields,
  role: z.enum(['user', 'coach']),
  text: z.string().max(4000),
  createdAt: timestampSchema,
  status: z.enum(['sending', 'sent', 'failed']),
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;
