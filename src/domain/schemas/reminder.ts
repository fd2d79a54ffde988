import { z } from 'zod';

import { recordFields } from './common';

export const reminderSchema = z.object({
  ...recordFields,
  kind: z.enum(['training', 'result']),
  /** Local time as `HH:MM`. */
  time: z.iso.time({ precision: -1 }),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
