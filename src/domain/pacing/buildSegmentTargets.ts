import { LAST_TRANSITION_INDEX } from '../analysis/comparableDurations';
import { COURSE, ROUND_COUNT, sumByKind } from '../course/course';
import { getItem } from '../getItem';
import type { ModelQuery } from '../population/populationModel';
import { getTypicalDurations, getTypicalRunFatigue } from '../population/segmentShares';
import { roundToTotal } from './roundToTotal';

/** Official results time no transition in round 8, so the population has no figure for it. */
const LAST_TRANSITION_SEC = 20;
const LAST_ROUND_INDEX = ROUND_COUNT - 1;

interface PacingQuery extends ModelQuery {
  targetSec: number;
  /** By round: scales each station to the athlete's own splits. See `getStationFactors`. */
  stationFactors?: readonly number[];
}

/** Returns the share of the run total on a linear ramp whose last-4 ÷ first-4 ratio is `runFatigue`. */
function getRunRampShare(roundIndex: number, runFatigue: number): number {
  // The two halves are centered 2 rounds from the middle: runFatigue = (1 + 2·slope) / (1 − 2·slope).
  const slope = (runFatigue - 1) / (2 * (runFatigue + 1));
  return (1 + slope * (roundIndex - LAST_ROUND_INDEX / 2)) / ROUND_COUNT;
}

/** Returns 24 whole-second targets, by segment index, that sum to `targetSec`. */
export function buildSegmentTargets({
  targetSec,
  stationFactors,
  ...query
}: PacingQuery): number[] {
  const typicalSec = getTypicalDurations({ ...query, totalSec: targetSec });
  const runFatigue = Math.max(1, getTypicalRunFatigue({ ...query, totalSec: targetSec }));
  // The entry comes off the run total rather than off run 8, which would then be below run 7.
  const crossingSec = LAST_TRANSITION_SEC / 2;
  const runTotalSec = sumByKind(typicalSec).run - crossingSec;

  const weights = COURSE.map(({ index, kind, roundIndex }) => {
    switch (kind) {
      case 'run':
        return runTotalSec * getRunRampShare(roundIndex, runFatigue);
      case 'transition':
        return getItem(typicalSec, index);
      case 'station': {
        const stationSec = getItem(typicalSec, index) * (stationFactors?.[roundIndex] ?? 1);
        return roundIndex === LAST_ROUND_INDEX ? stationSec - crossingSec : stationSec;
      }
    }
  });

  const targetsSec = roundToTotal(weights, targetSec - LAST_TRANSITION_SEC);
  targetsSec[LAST_TRANSITION_INDEX] = LAST_TRANSITION_SEC;
  return targetsSec;
}
