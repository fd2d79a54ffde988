import { round } from 'es-toolkit/math';

import type { CohortQuery } from '../population/cohorts';
import { getFinishDistribution } from '../population/finishTimes';
import type { Prediction } from '../schemas/prediction';
import bundledCoefficients from './coefficients.generated.json';
import {
  estimatePersonalCenterSec,
  summarizeRaceHistory,
  type PredictorCoefficients,
  type PreviousRace,
} from './personalCenter';

const POPULATION_HALF_WIDTH = 0.12;
const MIN_HALF_WIDTH = 0.03;

export type FinishPrediction = Omit<Prediction, 'id' | 'createdAt' | 'verdict'>;

interface PredictionQuery extends CohortQuery {
  /** The athlete's complete competitions in the division, in any order. */
  previousRaces: readonly PreviousRace[];
  /** Defaults to the bundled fit. The backtest passes one made without its test athletes. */
  coefficients?: PredictorCoefficients;
}

/** Returns half the width of the range, as a fraction of the predicted time. */
function getRangeHalfWidth(raceCount: number): number {
  return Math.max(MIN_HALF_WIDTH, POPULATION_HALF_WIDTH / Math.sqrt(1 + raceCount));
}

/** Returns the half-width as a percentage with one decimal: 12, 8.5, 6.9 and so on. */
export function getRangePercent(raceCount: number): number {
  return round(100 * getRangeHalfWidth(raceCount), 1);
}

export function predictFinishTime({
  previousRaces,
  coefficients = bundledCoefficients,
  ...query
}: PredictionQuery): FinishPrediction {
  const raceCount = previousRaces.length;
  const cohortMedianSec = getFinishDistribution(query).p50Sec;
  const p50Sec = Math.round(
    raceCount === 0
      ? cohortMedianSec
      : estimatePersonalCenterSec(
          summarizeRaceHistory(previousRaces),
          cohortMedianSec,
          coefficients,
        ),
  );
  const halfWidth = getRangeHalfWidth(raceCount);
  return {
    p10Sec: Math.round(p50Sec * (1 - halfWidth)),
    p50Sec,
    p90Sec: Math.round(p50Sec * (1 + halfWidth)),
    basis: raceCount === 0 ? 'population' : 'personal',
    raceCount,
  };
}
