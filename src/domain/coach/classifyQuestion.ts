import { maxBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import type { Intent } from './intents';
import {
  compilePhrase,
  compileSequence,
  listPhraseWords,
  toStemText,
} from './language/compilePhrase';
import { createSpellingCorrector } from './language/correctSpelling';
import { extractTimes } from './language/extractTimes';
import { findSegmentIndexes } from './language/findSegmentIndexes';
import { normalizeText, splitWords } from './language/splitWords';
import type { IntentPhrases } from './phrases/IntentPhrases';
import { MEDICAL_PHRASES, NON_MEDICAL_PHRASES } from './phrases/medicalPhrases';
import {
  BACK_REFERENCE_PHRASE,
  FOLLOW_UP_PHRASES,
  PHRASES_BY_INTENT,
} from './phrases/phrasesByIntent';
import { ORDINARY_WORDS } from './phrases/vocabulary';
import { MAX_QUESTION_LENGTH } from './protocol';

export interface Classification {
  intent: Intent;
  /** The runs and stations that the question names. */
  segmentIndexes: number[];
  /** A finish time that the question names: "sub 90". */
  targetSec: number | null;
  /** A time that the athlete wants to gain: "two minutes". */
  gainSec: number | null;
  /** The question as spelling-corrected stems, for `compilePhrase` predicates. */
  stemText: string;
}

const WEIGHTS = { decisive: 8, strong: 4, moderate: 2, weak: 1 };
const STRENGTHS = Object.keys(WEIGHTS) as (keyof IntentPhrases)[];
/** Overlapping phrases of one intent add little, so that many hints do not beat a clear request. */
const SUPPORTING_MATCH_SHARE = 0.2;
const MAX_FOLLOW_UP_WORD_COUNT = 7;

const RULES = PHRASES_BY_INTENT.map(([intent, phrases]) => ({
  intent,
  matchers: STRENGTHS.flatMap(strength =>
    (phrases[strength] ?? []).map(phrase => ({
      phrase,
      weight: WEIGHTS[strength],
      matches: compilePhrase(phrase),
    })),
  ),
}));
const MEDICAL_MATCHERS = MEDICAL_PHRASES.map(compilePhrase);
const NON_MEDICAL_PATTERNS = NON_MEDICAL_PHRASES.map(compileSequence);
const FOLLOW_UP_MATCHERS = FOLLOW_UP_PHRASES.map(compilePhrase);
const hasBackReference = compilePhrase(BACK_REFERENCE_PHRASE);

const correctSpelling = createSpellingCorrector([
  ...[
    ...MEDICAL_PHRASES,
    ...RULES.flatMap(rule => rule.matchers.map(({ phrase }) => phrase)),
  ].flatMap(listPhraseWords),
  ...ORDINARY_WORDS,
]);

function isMedical(stemText: string): boolean {
  const literalText = NON_MEDICAL_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' IDIOM'),
    stemText,
  );
  return MEDICAL_MATCHERS.some(matches => matches(literalText));
}

function findBestIntent(stemText: string): Intent {
  const scores = RULES.map(({ intent, matchers }) => {
    const [topWeight = 0, ...otherWeights] = matchers
      .filter(({ matches }) => matches(stemText))
      .map(({ weight }) => weight);
    return { intent, score: topWeight + SUPPORTING_MATCH_SHARE * sum(otherWeights) };
  }).filter(({ score }) => score > 0);
  return maxBy(scores, ({ score }) => score)?.intent ?? 'unknown';
}

/**
 * Returns what `text` asks for. Wording about pain, injury or illness wins over every other intent.
 * With `previous`, a follow-up keeps the intent ("and the row?") or the subject ("how do I train
 * that?") of the question before it.
 */
export function classifyQuestion(text: string, previous?: Classification): Classification {
  const { text: markedText, ...times } = extractTimes(
    normalizeText(text.slice(0, MAX_QUESTION_LENGTH)),
  );
  const words = splitWords(markedText).map(correctSpelling);
  const stemText = toStemText(words);
  const details = { ...times, stemText, segmentIndexes: findSegmentIndexes(stemText) };
  if (isMedical(stemText)) {
    return { ...details, intent: 'medical' };
  }

  const intent = findBestIntent(stemText);
  if (previous === undefined) {
    return { ...details, intent };
  }

  const isFollowUp =
    words.length <= MAX_FOLLOW_UP_WORD_COUNT &&
    FOLLOW_UP_MATCHERS.some(matches => matches(stemText));
  const refersBack = details.segmentIndexes.length === 0 && hasBackReference(stemText);
  return {
    ...details,
    intent: isFollowUp || refersBack ? continueIntent(intent, previous.intent, isFollowUp) : intent,
    segmentIndexes: refersBack ? previous.segmentIndexes : details.segmentIndexes,
    targetSec: details.targetSec ?? (isFollowUp || refersBack ? previous.targetSec : null),
  };
}

/** The intents whose answer can be about one named segment. */
const SEGMENT_INTENTS: readonly Intent[] = [
  'pacing',
  'race_comparison',
  'heart_rate',
  'trend',
  'benchmark',
  'training_advice',
  'technique',
];

function continueIntent(intent: Intent, previousIntent: Intent, isFollowUp: boolean): Intent {
  if (previousIntent === 'medical') {
    // "Can I train through it?" is still about the complaint.
    return isFollowUp && intent !== 'segment_analysis' && intent !== 'unknown' ? intent : 'medical';
  }
  const namesNewSegment = intent === 'segment_analysis' && SEGMENT_INTENTS.includes(previousIntent);
  const namesNewTime = intent === 'target_feasibility' && previousIntent === 'pacing';
  return isFollowUp && (namesNewSegment || namesNewTime) ? previousIntent : intent;
}
