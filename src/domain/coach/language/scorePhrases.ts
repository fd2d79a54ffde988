import { sum } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import type { Intent } from '../intents';
import type { IntentPhrases } from '../phrases/IntentPhrases';
import { PHRASES_BY_INTENT } from '../phrases/phrasesByIntent';
import { compilePhrase } from './compilePhrase';

/** Added to an intent's log probability. Strongest first. */
const WEIGHTS = { topic: 4, decisive: 2, strong: 1.2, moderate: 0.6, weak: 0.3 };
const STRENGTHS = Object.keys(WEIGHTS) as (keyof IntentPhrases)[];
/** Overlapping phrases of one intent add little, so that many hints do not beat a clear request. */
const SUPPORTING_MATCH_SHARE = 0.2;

const MATCHERS_BY_INTENT = mapValues(PHRASES_BY_INTENT, phrases =>
  STRENGTHS.flatMap(strength =>
    (phrases[strength] ?? []).map(phrase => ({
      weight: WEIGHTS[strength],
      matches: compilePhrase(phrase),
    })),
  ),
);

/** Returns the weight of the phrases of `intent` that `stemText` matches. */
export function scorePhrases(intent: Intent, stemText: string): number {
  const [topWeight = 0, ...otherWeights] = MATCHERS_BY_INTENT[intent]
    .filter(({ matches }) => matches(stemText))
    .map(({ weight }) => weight);
  return topWeight + SUPPORTING_MATCH_SHARE * sum(otherWeights);
}
