import { getCohort, summarizeCohort, type CohortQuery, type CohortSummary } from './cohorts';
import { interpolate } from './interpolate';
import { FINISH_PERCENTILES } from './populationModel';

export interface FinishDistribution {
  cohort: CohortSummary;
  p10Sec: number;
  p25Sec: number;
  p50Sec: number;
  p75Sec: number;
  p90Sec: number;
}

export function getFinishDistribution(query: CohortQuery): FinishDistribution {
  const cohort = getCohort(query);
  const getQuantileSec = (percentile: number) =>
    interpolate(FINISH_PERCENTILES, cohort.finishQuantilesSec, percentile);
  return {
    cohort: summarizeCohort(cohort, query),
    p10Sec: getQuantileSec(10),
    p25Sec: getQuantileSec(25),
    p50Sec: getQuantileSec(50),
    p75Sec: getQuantileSec(75),
    p90Sec: getQuantileSec(90),
  };
}

/** `fasterThanPercent` is the part of the cohort that is slower than `totalSec`, from 1 to 99. */
export function getFinishPercentile(query: CohortQuery & { totalSec: number }): {
  cohort: CohortSummary;
  fasterThanPercent: number;
} {
  const cohort = getCohort(query);
  const percentile = interpolate(cohort.finishQuantilesSec, FINISH_PERCENTILES, query.totalSec);
  return {
    cohort: summarizeCohort(cohort, query),
    fasterThanPercent: Math.round(100 - percentile),
  };
}
