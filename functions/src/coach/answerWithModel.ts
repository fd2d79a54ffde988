import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, type ModelMessage } from 'ai';
import { warn } from 'firebase-functions/logger';

import { answerQuestion, classifyRequest } from '../../../src/domain/coach/answerQuestion';
import { findBoldPhrases } from '../../../src/domain/coach/boldPhrases';
import type { CoachAnswer, CoachRequest } from '../../../src/domain/coach/protocol';
import { MAX_ANSWER_LENGTH } from '../../../src/domain/schemas/coachMessage';
import { findQuotedTimes } from './findQuotedTimes';
import { listFacts } from './listFacts';
import type { ModelSettings } from './modelSettings';

const MAX_OUTPUT_TOKENS = 500;

const INSTRUCTIONS = `You coach an athlete for a fitness race of eight 1 km runs and eight stations.
Answer in two short paragraphs of plain text: the finding with their numbers, then one next step.
Quote only times that appear in the facts, exactly as written there. Calculate none.
Say so when the facts do not hold the answer, or when the question is not about this sport.
Send any question about pain, injury or illness to a doctor or physical therapist.`;

/** Returns null when the server fails, times out or cuts its reply short. */
async function requestReply(request: CoachRequest, facts: string, settings: ModelSettings) {
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
  });
  const history = request.recentMessages.map(({ role, text }): ModelMessage => ({
    role: role === 'coach' ? 'assistant' : 'user',
    content: text,
  }));
  try {
    const { text, finishReason } = await generateText({
      model: provider.chatModel(settings.modelId),
      system: `${INSTRUCTIONS}\n\nFacts:\n${facts}`,
      messages: [...history, { role: 'user', content: request.question }],
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      maxRetries: 0,
      timeout: settings.timeoutMs,
    });
    // The app draws its own bold text and renders no Markdown.
    return finishReason === 'stop' ? text.replaceAll('**', '').trim() : null;
  } catch (error) {
    // The SDK's errors hold the request body, so only the name is logged.
    warn('The model server failed', { errorName: error instanceof Error ? error.name : 'unknown' });
    return null;
  }
}

function quotesOnlyFacts(reply: string, facts: string): boolean {
  const factTimesSec = new Set(findQuotedTimes(facts));
  return findQuotedTimes(reply).every(timeSec => factTimesSec.has(timeSec));
}

/** Returns the model's wording of the computed facts, or the engine's answer when that is unusable. */
export async function answerWithModel(
  request: CoachRequest,
  settings: ModelSettings,
): Promise<CoachAnswer> {
  const engineAnswer = answerQuestion(request);
  if (classifyRequest(request).intent === 'medical') {
    return engineAnswer;
  }
  const facts = listFacts(request.summary, engineAnswer);
  const reply = await requestReply(request, facts, settings);
  if (!reply || reply.length > MAX_ANSWER_LENGTH || !quotesOnlyFacts(reply, facts)) {
    return engineAnswer;
  }
  return {
    text: reply,
    details: { ...engineAnswer.details, boldPhrases: findBoldPhrases(reply), author: 'model' },
  };
}
