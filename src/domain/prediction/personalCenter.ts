import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { countDaysBetween, type LocalDate } from '../time/localDate';

/** A race this much older than the latest one has half its weight. */
const HALF_LIFE_DAYS = 90;
/** The fitted data spans 20 months and says nothing about a best time older than that. */
const BEST_TIME_WINDOW_DAYS = 600;
/** A best time that this many later races have not matched no longer shows current form. */
const BEST_TIME_RACE_COUNT = 3;

export interface PreviousRace {
  date: LocalDate;
  totalSec: number;
}

/** Times are natural logarithms of seconds, so that differences are relative changes. */
export interface RaceHistory {
  raceCount: number;
  /** Weighted by recency. */
  meanLogTime: number;
  bestLogTime: number;
}

/** Fitted by `npm run population`; see docs/population-model.md. */
export interface PredictorCoefficients {
  /** How far the center moves from the mean to the best time: a bad day says less than a good one. */
  bestWeight: number;
  /** The log change from the first race to the second, at the cohort median. */
  improvement: number;
  /** How far a single race is pulled toward the cohort median. */
  shrinkage: number;
}

/** `races` must hold at least one race, in any order. */
export function summarizeRaceHistory(races: readonly PreviousRace[]): RaceHistory {
  const latestDate = races.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const samples = races.map(({ date, totalSec }) => {
    const ageDays = countDaysBetween(date, latestDate);
    return { ageDays, weight: 0.5 ** (ageDays / HALF_LIFE_DAYS), logTime: Math.log(totalSec) };
  });
  const recentSamples = sortBy(samples, ['ageDays', 'logTime'])
    .slice(0, BEST_TIME_RACE_COUNT)
    .filter(sample => sample.ageDays <= BEST_TIME_WINDOW_DAYS);
  return {
    raceCount: races.length,
    meanLogTime:
      sumBy(samples, sample => sample.weight * sample.logTime) /
      sumBy(samples, sample => sample.weight),
    bestLogTime: Math.min(...recentSamples.map(sample => sample.logTime)),
  };
}

/** Returns the median next finish time. Improvement and shrinkage both fade as 1 ÷ race count. */
export function estimatePersonalCenterSec(
  { raceCount, meanLogTime, bestLogTime }: RaceHistory,
  cohortMedianSec: number,
  { bestWeight, improvement, shrinkage }: PredictorCoefficients,
): number {
  const formLogTime = meanLogTime + bestWeight * (bestLogTime - meanLogTime);
  const newcomerShift = improvement + shrinkage * (Math.log(cohortMedianSec) - meanLogTime);
  return Math.exp(formLogTime + newcomerShift / raceCount);
}
