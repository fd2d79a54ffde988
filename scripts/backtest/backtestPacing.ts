import { groupBy } from 'es-toolkit/array';
import { meanBy, sum } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import {
  mergeLastTransition,
  type SegmentDurations,
} from '../../src/domain/analysis/comparableDurations';
import { listSegmentIndexes } from '../../src/domain/course/course';
import { buildSegmentTargets } from '../../src/domain/pacing/buildSegmentTargets';
import { adjustWallBalls, hasOldWallBallRule } from '../population/adjustWallBalls';
import { fitPopulationModel, getMedianShares } from '../population/fitPopulationModel';
import { getCategoryName, type RaceResult } from '../population/readDataFiles';
import { crossValidate } from './crossValidate';

const STATION_INDEXES = listSegmentIndexes('station');

/** Errors are the mean absolute error over the 8 stations of one result. */
export interface PacingScore {
  categoryName: string;
  modelErrorSec: number;
  flatShareErrorSec: number;
}

function getStationErrorSec(targetsSec: SegmentDurations, result: RaceResult): number {
  return meanBy(STATION_INDEXES, index =>
    Math.abs((targetsSec[index] ?? 0) - (result.durationsSec[index] ?? 0)),
  );
}

function scoreFold(fitResults: RaceResult[], testResults: RaceResult[]): PacingScore[] {
  const adjustedResults = adjustWallBalls(fitResults);
  const model = fitPopulationModel(adjustedResults);
  const flatSharesByCategory = mapValues(
    groupBy(adjustedResults, getCategoryName),
    getMedianShares,
  );

  // Only times as they were raced are scored, never adjusted ones.
  return testResults
    .filter(result => !hasOldWallBallRule(result))
    .map(result => {
      const { division, sex, totalSec } = result;
      const categoryName = getCategoryName(result);
      const flatShares = flatSharesByCategory[categoryName];
      if (!flatShares) {
        throw new Error(`Every result of ${categoryName} is in one fold`);
      }
      const flatTargetsSec = flatShares.map(share => (share / sum(flatShares)) * totalSec);
      const targetsSec = buildSegmentTargets({ division, sex, targetSec: totalSec, model });
      return {
        categoryName,
        modelErrorSec: getStationErrorSec(mergeLastTransition(targetsSec), result),
        flatShareErrorSec: getStationErrorSec(flatTargetsSec, result),
      };
    });
}

/** Paces each result's own finish time with a model fitted without that result's event. */
export function backtestPacing(results: readonly RaceResult[]): PacingScore[] {
  return crossValidate(results, result => result.eventIndex, scoreFold);
}
