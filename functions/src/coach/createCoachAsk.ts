import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { answerQuestion } from '../../../src/domain/coach/answerQuestion';
import {
  coachRequestSchema,
  MAX_SUMMARY_BYTES,
  type CoachAnswer,
  type CoachRequest,
} from '../../../src/domain/coach/protocol';
import type { SubscriberGuard } from '../billing/SubscriberGuard';
import { answerWithModel } from './answerWithModel';
import type { ModelConfig } from './modelSettings';
import { parseRequest } from '../parseRequest';

const DAILY_QUESTION_LIMIT = 100;

interface CoachAskDependencies {
  guard: SubscriberGuard;
  /** Left out, the built-in engine always answers. */
  modelConfig?: ModelConfig;
}

const rawSummarySchema = z.object({ summary: z.unknown() });

/** Error messages name fields and limits only: the server repeats none of the athlete's data. */
function parseCoachRequest(data: unknown): CoachRequest {
  const rawSummary = rawSummarySchema.safeParse(data).data?.summary ?? null;
  if (Buffer.byteLength(JSON.stringify(rawSummary)) > MAX_SUMMARY_BYTES) {
    throw new HttpsError('invalid-argument', `summary exceeds ${MAX_SUMMARY_BYTES} bytes`);
  }
  return parseRequest(coachRequestSchema, data);
}

/** Returns the `coachAsk` callable. It stores and logs no question, summary or answer. */
export function createCoachAsk({ guard, modelConfig }: CoachAskDependencies) {
  return onCall<unknown, Promise<CoachAnswer>>(
    { secrets: modelConfig?.secretNames ?? [] },
    async request => {
      const subscriber = await guard.requireSubscriber(request);
      const coachRequest = parseCoachRequest(request.data);
      await guard.consumeDailyQuota(subscriber, DAILY_QUESTION_LIMIT);
      const modelSettings = modelConfig?.getSettings();
      return modelSettings
        ? answerWithModel(coachRequest, modelSettings)
        : answerQuestion(coachRequest);
    },
  );
}
