import type { StationCode } from '../course/course';
import { getItem } from '../getItem';

/** Returns the stage at `progress`, from 0 to 1. Each stage gets an equal share of the plan. */
export function getStage<Stage>(stages: readonly Stage[], progress: number): Stage {
  return getItem(stages, Math.min(stages.length - 1, Math.floor(progress * stages.length)));
}

/** `fraction` is the share of a whole station. Compromised runs begin in the build phase. */
export const COMPROMISED_STAGES = [
  { roundCount: 3, distanceM: 600, fraction: 0.25, restSec: 120 },
  { roundCount: 3, distanceM: 600, fraction: 0.25, restSec: 120 },
  { roundCount: 4, distanceM: 600, fraction: 0.25, restSec: 105 },
  { roundCount: 4, distanceM: 800, fraction: 0.5, restSec: 90 },
  { roundCount: 5, distanceM: 1000, fraction: 0.5, restSec: 75 },
  { roundCount: 6, distanceM: 1000, fraction: 0.5, restSec: 60 },
];

export const TEMPO_STAGES = [
  { repeatCount: 3, activity: 'tempo_run', durationSec: 360, jogSec: 120 },
  { repeatCount: 3, activity: 'tempo_run', durationSec: 480, jogSec: 120 },
  { repeatCount: 3, activity: 'tempo_run', durationSec: 600, jogSec: 120 },
  { repeatCount: 5, activity: 'interval_run', distanceM: 1000, jogSec: 90 },
  { repeatCount: 6, activity: 'interval_run', distanceM: 1000, jogSec: 60 },
] as const;

/** The taper keeps the peak's intensity. */
export const TAPER_TEMPO_STAGE = {
  repeatCount: 3,
  activity: 'interval_run',
  durationSec: 180,
  jogSec: 120,
} as const;

export const TRANSITION_ROUND_COUNTS = [6, 7, 8];

/** `loadFactor` is the share of the race load. */
export const STRENGTH_STAGES = [
  { loadFactor: 0.7, liftSetCount: 3, liftRepCount: 8, sledFraction: 0.25, wallBallFraction: 0.15 },
  { loadFactor: 0.8, liftSetCount: 3, liftRepCount: 8, sledFraction: 0.25, wallBallFraction: 0.15 },
  { loadFactor: 0.9, liftSetCount: 4, liftRepCount: 6, sledFraction: 0.5, wallBallFraction: 0.2 },
  { loadFactor: 1, liftSetCount: 4, liftRepCount: 6, sledFraction: 0.5, wallBallFraction: 0.2 },
  { loadFactor: 1.1, liftSetCount: 4, liftRepCount: 5, sledFraction: 0.5, wallBallFraction: 0.25 },
];

export function getStrengthSets(stationCode: StationCode, stage: (typeof STRENGTH_STAGES)[number]) {
  switch (stationCode) {
    case 'sled_push':
    case 'sled_pull':
      return { setCount: 4, fraction: stage.sledFraction };
    case 'farmers_carry':
      return { setCount: 4, fraction: 0.25 };
    case 'wall_balls':
      return { setCount: 5, fraction: stage.wallBallFraction };
    default:
      return { setCount: 3, fraction: 0.25 };
  }
}
