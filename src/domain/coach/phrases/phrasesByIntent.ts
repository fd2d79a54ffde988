import type { Intent } from '../intents';
import { raceDay, technique, trainingAdvice, unknown } from './advicePhrases';
import type { IntentPhrases } from './IntentPhrases';
import { benchmark, pacing, raceComparison, targetFeasibility, trend } from './progressPhrases';
import {
  heartRate,
  runFatigue,
  segmentAnalysis,
  strongestSegments,
  transitions,
  weakestSegments,
} from './raceReviewPhrases';

/** `medical` has its own rules, in `medicalPhrases.ts`. */
export const PHRASES_BY_INTENT: Record<Intent, IntentPhrases> = {
  heart_rate: heartRate,
  transitions,
  run_fatigue: runFatigue,
  race_day: raceDay,
  technique,
  strongest_segments: strongestSegments,
  benchmark,
  pacing,
  race_comparison: raceComparison,
  trend,
  target_feasibility: targetFeasibility,
  weakest_segments: weakestSegments,
  training_advice: trainingAdvice,
  segment_analysis: segmentAnalysis,
  unknown,
  medical: {},
};

const FOLLOW_UP_OPENING =
  '^ ok|okay|thanks|cool|right|so? and? and|what_about|how_about|same_for|now';

/** Questions that hold nothing but a new segment or time: "and the row?". */
export const FOLLOW_UP_PHRASES = [
  `${FOLLOW_UP_OPENING} on|for? my? {station} erg|carry|lunges|broad_jumps? then|instead|too? $`,
  `${FOLLOW_UP_OPENING} on|for? my? run_NUMBER $`,
  `${FOLLOW_UP_OPENING} for? sub|under? TIME then|instead? $`,
];

export const NEXT_WEAKNESS_PHRASE =
  '^ ok|okay? and? what_else|anything_else|where_else|after_that $';

/** Questions too short to classify. Each asks its intent about the previous subject. */
export const SHORT_FOLLOW_UPS: readonly { phrase: string; intent: Intent }[] = [
  { phrase: '^ but? why|how_come|tell_me_more|explain is? that? $', intent: 'segment_analysis' },
  {
    phrase: '^ ... how ... fix|improve|train|work_on it|that|them|those $',
    intent: 'training_advice',
  },
  { phrase: '^ ... what ... do about it|that|them $', intent: 'training_advice' },
  { phrase: NEXT_WEAKNESS_PHRASE, intent: 'weakest_segments' },
];

/** Wording that points back at the previous subject: "how do I train that?". */
export const BACK_REFERENCE_PHRASES = [
  'it|that|them|those|this|there faster|better|then|again? $',
  '^ is|are|was|were|will|does it|that|they|those',
  '^ ... can|should i still',
];
