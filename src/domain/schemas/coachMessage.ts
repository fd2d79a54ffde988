import { z } from 'zod';

import { SEGMENT_COUNT } from '../course/course';
import { localDateSchema, recordFields, timestampSchema } from './common';
import { MAX_RACE_NAME_LENGTH } from './race';

export const MAX_ANSWER_LENGTH = 4000;
export const MAX_BOLD_PHRASE_COUNT = 24;
const MAX_BOLD_PHRASE_LENGTH = 40;
const MAX_BAR_COUNT = 4;

const answerBarSchema = z.object({
  segmentIndex: z
    .int()
    .min(0)
    .max(SEGMENT_COUNT - 1),
  /** Positive when the athlete was slower than the reference that the answer names. */
  deltaSec: z.int(),
});
export type AnswerBar = z.infer<typeof answerBarSchema>;

export const answerDetailsSchema = z.object({
  /** Substrings of the answer's text that are drawn in bold. */
  boldPhrases: z.array(z.string().min(1).max(MAX_BOLD_PHRASE_LENGTH)).max(MAX_BOLD_PHRASE_COUNT),
  /** Drawn after the first paragraph. */
  bars: z.array(answerBarSchema).max(MAX_BAR_COUNT),
  /** The race that the figures come from. Copied, so that it outlives the race's deletion. */
  source: z
    .object({ name: z.string().max(MAX_RACE_NAME_LENGTH), date: localDateSchema })
    .nullable(),
  author: z.enum(['engine', 'model']),
});
export type AnswerDetails = z.infer<typeof answerDetailsSchema>;

export const coachMessageSchema = z.object({
  ...recordFields,
  role: z.enum(['user', 'coach']),
  /** Plain text; a blank line separates paragraphs. */
  text: z.string().max(MAX_ANSWER_LENGTH),
  createdAt: timestampSchema,
  status: z.enum(['sending', 'sent', 'failed']),
  /** Null on the athlete's messages. */
  details: answerDetailsSchema.nullable(),
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;
