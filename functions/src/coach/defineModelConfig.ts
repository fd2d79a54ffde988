import { defineSecret, defineString } from 'firebase-functions/params';

import type { ModelConfig } from './modelSettings';

/** Shorter than the app's call timeout, so that the engine's answer still arrives. */
const MODEL_TIMEOUT_MS = 15_000;

/** Declares the deployment parameters of the optional model server. No address is a default. */
export function defineModelConfig(): ModelConfig {
  const baseUrl = defineString('COACH_MODEL_BASE_URL', {
    default: '',
    description: 'Your own OpenAI-compatible server. Leave empty to use the built-in engine.',
  });
  const modelId = defineString('COACH_MODEL_ID', {
    default: '',
    description: 'The model name that the server at COACH_MODEL_BASE_URL expects.',
  });
  const apiKey = defineSecret('COACH_MODEL_API_KEY');

  return {
    secretNames: [apiKey.name],
    getSettings: () =>
      baseUrl.value() === ''
        ? null
        : {
            baseUrl: baseUrl.value(),
            modelId: modelId.value(),
            apiKey: apiKey.value(),
            timeoutMs: MODEL_TIMEOUT_MS,
          },
  };
}
