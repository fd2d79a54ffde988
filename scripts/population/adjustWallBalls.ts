import { groupBy, partition } from 'es-toolkit/array';
import { quantileRankSorted, quantileSorted } from 'simple-statistics';

import { getStationSegmentIndex } from '../../src/domain/course/course';
import { getCategoryName, type RaceResult } from './readDataFiles';

/** Women outside Pro did 75 wall balls before this season, and 100 since. */
const RULE_CHANGE_SEASON = 7;
const REP_RATIO = 100 / 75;
const WALL_BALLS_INDEX = getStationSegmentIndex('wall_balls');

export function hasOldWallBallRule({ division, sex, season }: RaceResult): boolean {
  return sex === 'female' && division !== 'pro' && season < RULE_CHANGE_SEASON;
}

function getWallBallsSec(result: RaceResult): number {
  return result.durationsSec[WALL_BALLS_INDEX] ?? 0;
}

function sortWallBallTimes(results: readonly RaceResult[]): number[] {
  return results.map(getWallBallsSec).sort((first, second) => first - second);
}

/**
 * An old time becomes the time of the same rank under the current rule, and the total grows by the
 * difference. With no result under the current rule (relay), the time grows by the ratio of the reps.
 */
function adjustCategory(results: readonly RaceResult[]): RaceResult[] {
  const [oldResults, currentResults] = partition(results, hasOldWallBallRule);
  const oldTimesSec = sortWallBallTimes(oldResults);
  const currentTimesSec = sortWallBallTimes(currentResults);

  const adjustedResults = oldResults.map(result => {
    const oldSec = getWallBallsSec(result);
    const adjustedSec =
      currentTimesSec.length > 0
        ? quantileSorted(currentTimesSec, quantileRankSorted(oldTimesSec, oldSec))
        : oldSec * REP_RATIO;
    return {
      ...result,
      totalSec: result.totalSec + adjustedSec - oldSec,
      durationsSec: result.durationsSec.with(WALL_BALLS_INDEX, adjustedSec),
    };
  });
  return [...adjustedResults, ...currentResults];
}

/** Returns `results` as if all were raced under the current rule. */
export function adjustWallBalls(results: readonly RaceResult[]): RaceResult[] {
  return Object.values(groupBy(results, getCategoryName)).flatMap(adjustCategory);
}
