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

/** The earlier intent wins a tie, so narrow topics come first. */
export const PHRASES_BY_INTENT: readonly (readonly [Intent, IntentPhrases])[] = [
  ['heart_rate', heartRate],
  ['transitions', transitions],
  ['run_fatigue', runFatigue],
  ['race_day', raceDay],
  ['technique', technique],
  ['strongest_segments', strongestSegments],
  ['benchmark', benchmark],
  ['pacing', pacing],
  ['race_comparison', raceComparison],
  ['trend', trend],
  ['target_feasibility', targetFeasibility],
  ['weakest_segments', weakestSegments],
  ['training_advice', trainingAdvice],
  ['segment_analysis', segmentAnalysis],
  ['unknown', unknown],
];

/** Openings that continue the previous question with a new subject: "and the row?". */
export const FOLLOW_UP_PHRASES = [
  '^ ok|okay|thanks|cool|right|so? and|what_about|how_about|same_for|same_with|now|also',
  'instead|then|too $',
];

/** Words that point back at the previous subject: "how do I train that?". */
export const BACK_REFERENCE_PHRASE = 'it|that|them|those|this $';
