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

export const PHRASES_BY_INTENT: readonly (readonly [Exclude<Intent, 'medical'>, IntentPhrases])[] =
  [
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

const FOLLOW_UP_OPENING =
  '^ ok|okay|thanks|cool|right|so? and? and|what_about|how_about|same_for|now';

/** Questions that hold nothing but a new segment or time: "and the row?". */
export const FOLLOW_UP_PHRASES = [
  `${FOLLOW_UP_OPENING} on|for? my? {station} erg|carry|lunges|broad_jumps? then|instead|too? $`,
  `${FOLLOW_UP_OPENING} on|for? my? run_NUMBER $`,
  `${FOLLOW_UP_OPENING} for? sub|under? TIME then|instead? $`,
];

/** Wording that points back at the previous subject: "how do I train that?". */
export const BACK_REFERENCE_PHRASES = [
  'it|that|them|those|this|there faster|better|then|again? $',
  '^ is|are|was|were|will|does it|that|they|those',
  '^ ... can|should i still',
];
