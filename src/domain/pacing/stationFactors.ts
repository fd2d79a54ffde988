import { clamp, meanBy } from 'es-toolkit/math';

import { isSameCategory, type RaceCategory } from '../analysis/eligibleRaces';
import { rankWeaknessesByFinishTime } from '../analysis/weaknesses';
import { listSegmentIndexes } from '../course/course';
import type { Sex } from '../course/division';
import type { Race } from '../schemas/race';

const TUNING_RACE_COUNT = 3;
/** Limits the effect of a mistyped or mistimed station. */
const RATIO_LIMITS = { minimum: 0.5, maximum: 2 };

/** Returns the latest complete races with splits in `category`. `races` is ordered newest first. */
export function listTuningRaces(races: readonly Race[], category: RaceCategory): Race[] {
  return races
    .filter(race => race.complete && race.segments.length > 0 && isSameCategory(race, category))
    .slice(0, TUNING_RACE_COUNT);
}

/**
 * Returns a factor for each station: the square root of the athlete's mean ratio to finishers with
 * the same time. The root keeps half of the difference, since the rest is the venue and the day.
 */
export function getStationFactors(tuningRaces: readonly Race[], sex: Sex): number[] {
  const comparisons = tuningRaces.flatMap(race => rankWeaknessesByFinishTime(race, sex));
  return listSegmentIndexes('station').map(index => {
    const stationComparisons = comparisons.filter(({ segmentIndex }) => segmentIndex === index);
    if (stationComparisons.length === 0) {
      return 1;
    }
    const meanRatio = meanBy(stationComparisons, ({ durationSec, referenceSec }) =>
      clamp(durationSec / referenceSec, RATIO_LIMITS.minimum, RATIO_LIMITS.maximum),
    );
    return Math.sqrt(meanRatio);
  });
}
