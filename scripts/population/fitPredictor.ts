import { meanBy, round } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { getFinishDistribution } from '../../src/domain/population/finishTimes';
import type { PopulationModel } from '../../src/domain/population/populationModel';
import {
  estimatePersonalCenterSec,
  summarizeRaceHistory,
  type PredictorCoefficients,
} from '../../src/domain/prediction/personalCenter';
import type { PredictionCase } from './predictionCases';

const COEFFICIENT_NAMES = ['bestWeight', 'improvement', 'shrinkage'] as const;
const STEP_SIZES = [0.1, 0.03, 0.01, 0.003, 0.001];

/** Coordinate descent: moves one coefficient at a time while that lowers `getLoss`. */
function minimizeLoss(getLoss: (coefficients: PredictorCoefficients) => number) {
  let coefficients = { bestWeight: 0, improvement: 0, shrinkage: 0 };
  let loss = getLoss(coefficients);
  for (const stepSize of STEP_SIZES) {
    let previousLoss;
    do {
      previousLoss = loss;
      for (const name of COEFFICIENT_NAMES) {
        for (const step of [stepSize, -stepSize]) {
          const candidate = { ...coefficients, [name]: coefficients[name] + step };
          const candidateLoss = getLoss(candidate);
          if (candidateLoss < loss) {
            coefficients = candidate;
            loss = candidateLoss;
          }
        }
      }
    } while (loss < previousLoss);
  }
  return coefficients;
}

/** Minimizes the mean absolute log error, which fits a median and resists wrongly linked names. */
export function fitPredictor(
  cases: readonly PredictionCase[],
  model: PopulationModel,
): PredictorCoefficients {
  const samples = cases.map(predictionCase => ({
    history: summarizeRaceHistory(predictionCase.previousRaces),
    cohortMedianSec: getFinishDistribution({ ...predictionCase, model }).p50Sec,
    actualSec: predictionCase.actualSec,
  }));
  const fittedCoefficients = minimizeLoss(coefficients =>
    meanBy(samples, ({ history, cohortMedianSec, actualSec }) => {
      const centerSec = estimatePersonalCenterSec(history, cohortMedianSec, coefficients);
      return Math.abs(Math.log(centerSec / actualSec));
    }),
  );
  return mapValues(fittedCoefficients, value => round(value, 3));
}
