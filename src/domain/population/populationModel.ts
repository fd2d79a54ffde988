import type { CohortSex, Division } from '../course/division';

/** The percentiles of `Cohort.finishQuantilesSec`. */
export const FINISH_PERCENTILES = [
  1, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 99,
];

/** The finishers of one category who have similar finish times. */
export interface FinishTimeBin {
  medianTotalSec: number;
  resultCount: number;
  runFatigueMedian: number;
  /** The median of segment ÷ total, by segment index. Medians do not sum to 1. */
  medianShares: number[];
}

/** The finishers of one category in one age group. Segment arrays are by segment index. */
export interface Cohort {
  ageGroup: string;
  resultCount: number;
  runFatigueMedian: number;
  finishQuantilesSec: number[];
  p25Sec: number[];
  medianSec: number[];
  p75Sec: number[];
}

export interface CategoryStatistics {
  /** True when the sex has too few results, so that every result of the division stands in. */
  isPooled: boolean;
  /** Fastest first. */
  bins: FinishTimeBin[];
  /** Youngest first, then the open-ended group, then all ages. */
  cohorts: Cohort[];
}

/** Durations follow official results: transition 8 is 0 s, inside run 8 and the wall balls. */
export type PopulationModel = Record<Division, Record<CohortSex, CategoryStatistics>>;

export interface Category {
  division: Division;
  sex: CohortSex;
}

export interface ModelQuery extends Category {
  /** Defaults to the bundled model. Scripts pass one that they have just fitted. */
  model?: PopulationModel;
}
