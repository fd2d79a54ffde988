import { z } from 'zod';

import {
  answerDetailsSchema,
  coachMessageSchema,
  MAX_ANSWER_LENGTH,
} from '../schemas/coachMessage';
import { coachSummarySchema } from './summary';

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_SUMMARY_BYTES = 32 * 1024;
export const MAX_RECENT_MESSAGE_COUNT = 8;

export const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

const recentMessageSchema = coachMessageSchema.pick({ role: true, text: true });

/** The payload of `coachAsk`. A guest's call carries the purchase proof beside these fields. */
export const coachRequestSchema = z.object({
  question: questionSchema,
  summary: coachSummarySchema,
  /** Oldest first. */
  recentMessages: z.array(recentMessageSchema).max(MAX_RECENT_MESSAGE_COUNT),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachAnswerSchema = z.object({
  text: z.string().min(1).max(MAX_ANSWER_LENGTH),
  details: answerDetailsSchema,
});
export type CoachAnswer = z.infer<typeof coachAnswerSchema>;
