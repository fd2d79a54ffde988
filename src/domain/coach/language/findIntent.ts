import { maxBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { sum } from 'es-toolkit/math';

import type { Intent } from '../intents';
import exampleQuestions from '../phrases/exampleQuestions.json';
import type { IntentPhrases } from '../phrases/IntentPhrases';
import { MEDICAL_PHRASES, NON_MEDICAL_PHRASES } from '../phrases/medicalPhrases';
import { PHRASES_BY_INTENT } from '../phrases/phrasesByIntent';
import { compilePhrase, compileSequence } from './compilePhrase';
import { createExampleScorer } from './createExampleScorer';
import { parseQuestion } from './parseQuestion';

const WEIGHTS = { topic: 16, decisive: 8, strong: 4, moderate: 2, weak: 1 };
const STRENGTHS = Object.keys(WEIGHTS) as (keyof IntentPhrases)[];
/** Overlapping phrases of one intent add little, so that many hints do not beat a clear request. */
const SUPPORTING_MATCH_SHARE = 0.2;
/** A similarity of 0.16 to an intent's examples counts like a strong phrase. */
const SIMILARITY_WEIGHT = 25;
/** Below this, a question shares only filler with the examples. */
const MIN_SCORE = 2.75;

const MEDICAL_MATCHERS = MEDICAL_PHRASES.map(compilePhrase);
const NON_MEDICAL_PATTERNS = NON_MEDICAL_PHRASES.map(compileSequence);
const RULES = PHRASES_BY_INTENT.map(([intent, phrases]) => ({
  intent,
  matchers: STRENGTHS.flatMap(strength =>
    (phrases[strength] ?? []).map(phrase => ({
      weight: WEIGHTS[strength],
      matches: compilePhrase(phrase),
    })),
  ),
}));

/** Built on first use, to keep it out of the cold start of the other functions. */
const getExampleScorer = once(() =>
  createExampleScorer(
    RULES.flatMap(({ intent }) =>
      exampleQuestions[intent].map(text => ({ label: intent, ...parseQuestion(text) })),
    ),
  ),
);

function isMedical(stemText: string): boolean {
  const literalText = NON_MEDICAL_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' IDIOM'),
    stemText,
  );
  return MEDICAL_MATCHERS.some(matches => matches(literalText));
}

/** Adds each intent's phrase matches to its similarity to the examples. Medical wording wins. */
export function findIntent(stemText: string): Intent {
  if (isMedical(stemText)) {
    return 'medical';
  }
  const similarities = getExampleScorer()(stemText);
  const scores = RULES.map(({ intent, matchers }) => {
    const [topWeight = 0, ...otherWeights] = matchers
      .filter(({ matches }) => matches(stemText))
      .map(({ weight }) => weight);
    const phraseScore = topWeight + SUPPORTING_MATCH_SHARE * sum(otherWeights);
    return { intent, score: phraseScore + SIMILARITY_WEIGHT * (similarities.get(intent) ?? 0) };
  });
  const best = maxBy(scores, ({ score }) => score);
  return best && best.score >= MIN_SCORE ? best.intent : 'unknown';
}
