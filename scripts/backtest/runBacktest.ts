import { groupBy } from 'es-toolkit/array';
import { meanBy, medianBy, round } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { isTeamDivision } from '../../src/domain/course/division';
import { predictFinishTime } from '../../src/domain/prediction/predictFinishTime';
import { hasOldWallBallRule } from '../population/adjustWallBalls';
import { listPredictionCases } from '../population/predictionCases';
import {
  getDataDirectory,
  readRaceResults,
  readRepeatFinishes,
  type RaceResult,
} from '../population/readDataFiles';
import { backtestPacing, type PacingScore } from './backtestPacing';
import { backtestPredictor, type PredictorScore } from './backtestPredictor';
import { FOLD_COUNT } from './crossValidate';

const MIN_PACING_REDUCTION_PERCENT = 10;
const MIN_PREDICTOR_REDUCTION_PERCENT = 12;
/** Longer histories are rare, and share one row. */
const MAX_LISTED_RACE_COUNT = 5;

function toPercent(fraction: number): number {
  return round(fraction * 100, 2);
}

function summarizePacing(scores: PacingScore[]) {
  const modelErrorSec = meanBy(scores, score => score.modelErrorSec);
  const flatShareErrorSec = meanBy(scores, score => score.flatShareErrorSec);
  return {
    resultCount: scores.length,
    modelErrorSec: round(modelErrorSec, 1),
    flatShareErrorSec: round(flatShareErrorSec, 1),
    reductionPercent: toPercent(1 - modelErrorSec / flatShareErrorSec),
  };
}

function summarizePredictor(scores: PredictorScore[]) {
  const modelError = medianBy(scores, score => score.modelError);
  const lastRaceError = medianBy(scores, score => score.lastRaceError);
  return {
    finishCount: scores.length,
    modelErrorPercent: toPercent(modelError),
    lastRaceErrorPercent: toPercent(lastRaceError),
    reductionPercent: toPercent(1 - modelError / lastRaceError),
    coveragePercent: toPercent(meanBy(scores, score => Number(score.isInRange))),
  };
}

function formatRaceCount({ raceCount }: PredictorScore): string {
  return raceCount < MAX_LISTED_RACE_COUNT ? `${raceCount}` : `${MAX_LISTED_RACE_COUNT}+`;
}

/** Returns the part of singles results inside the range for 0 races, by the bundled cohorts. */
function getPopulationCoverage(results: readonly RaceResult[]): number {
  const singlesResults = results.filter(
    result =>
      !isTeamDivision(result.division) && result.ageGroup !== '' && !hasOldWallBallRule(result),
  );
  return meanBy(singlesResults, ({ division, sex, ageGroup, totalSec }) => {
    const query = { division, sex, ageYears: parseInt(ageGroup), previousRaces: [] };
    const { p10Sec, p90Sec } = predictFinishTime(query);
    return Number(totalSec >= p10Sec && totalSec <= p90Sec);
  });
}

function checkReduction(reductionPercent: number, minimumPercent: number) {
  const hasPassed = reductionPercent >= minimumPercent;
  console.log(
    `${hasPassed ? 'PASS' : 'FAIL'}: ${reductionPercent}% below the baseline; ${minimumPercent}% required\n`,
  );
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

const dataDirectory = getDataDirectory('backtest');
const results = readRaceResults(dataDirectory);

console.log(`Station targets: mean absolute error, ${FOLD_COUNT} folds by event`);
const pacingScores = backtestPacing(results);
const pooledPacing = summarizePacing(pacingScores);
console.table({
  ...mapValues(
    groupBy(pacingScores, score => score.categoryName),
    summarizePacing,
  ),
  pooled: pooledPacing,
});
checkReduction(pooledPacing.reductionPercent, MIN_PACING_REDUCTION_PERCENT);

console.log(
  `Predictor: median absolute error by previous race count, ${FOLD_COUNT} folds by athlete`,
);
const predictorScores = backtestPredictor(listPredictionCases(readRepeatFinishes(dataDirectory)));
const pooledPredictor = summarizePredictor(predictorScores);
console.table({
  ...mapValues(groupBy(predictorScores, formatRaceCount), summarizePredictor),
  pooled: pooledPredictor,
});
checkReduction(pooledPredictor.reductionPercent, MIN_PREDICTOR_REDUCTION_PERCENT);

console.log(
  `With 0 races the range holds ${toPercent(getPopulationCoverage(results))}% of singles results (in sample).`,
);
