import { getItem } from '../../src/domain/getItem';
import { BUNDLED_MODEL } from '../../src/domain/population/bundledModel';
import { predictFinishTime } from '../../src/domain/prediction/predictFinishTime';
import { fitPredictor } from '../population/fitPredictor';
import type { PredictionCase } from '../population/predictionCases';
import { crossValidate } from './crossValidate';

/** Errors are absolute, as a fraction of the actual time. */
export interface PredictorScore {
  raceCount: number;
  modelError: number;
  lastRaceError: number;
  isInRange: boolean;
}

function scoreFold(fitCases: PredictionCase[], testCases: PredictionCase[]): PredictorScore[] {
  const coefficients = fitPredictor(fitCases, BUNDLED_MODEL);
  return testCases.map(({ actualSec, ...query }) => {
    const { p10Sec, p50Sec, p90Sec, raceCount } = predictFinishTime({ ...query, coefficients });
    const lastRaceSec = getItem(query.previousRaces, raceCount - 1).totalSec;
    return {
      raceCount,
      modelError: Math.abs(p50Sec / actualSec - 1),
      lastRaceError: Math.abs(lastRaceSec / actualSec - 1),
      isInRange: actualSec >= p10Sec && actualSec <= p90Sec,
    };
  });
}

/** Predicts each finish with coefficients fitted without any finish of that athlete. */
export function backtestPredictor(cases: readonly PredictionCase[]): PredictorScore[] {
  return crossValidate(cases, predictionCase => predictionCase.athleteId, scoreFold);
}
