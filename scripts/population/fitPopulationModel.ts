import { groupBy, sortBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { median, quantile } from 'simple-statistics';

import { COURSE, listSegmentIndexes } from '../../src/domain/course/course';
import type { Division } from '../../src/domain/course/division';
import { ALL_AGES } from '../../src/domain/population/cohorts';
import {
  FINISH_PERCENTILES,
  type CategoryStatistics,
  type Cohort,
  type FinishTimeBin,
  type PopulationModel,
} from '../../src/domain/population/populationModel';
import { getRunFatigue } from '../../src/domain/population/runFatigue';
import type { RaceResult } from './readDataFiles';

/** No bin or cohort is smaller, so that no figure describes only a few athletes. */
const MIN_RESULT_COUNT = 100;
const BIN_WIDTH_SEC = 5 * 60;
const RUN_INDEXES = listSegmentIndexes('run');

function getRunFatigueMedian(results: readonly RaceResult[]): number {
  const ratios = results.map(({ durationsSec }) =>
    getRunFatigue(RUN_INDEXES.map(index => durationsSec[index] ?? 0)),
  );
  return round(median(ratios), 3);
}

/** Returns the median of segment ÷ total by segment index, over the results that time the segment. */
export function getMedianShares(results: readonly RaceResult[]): number[] {
  return COURSE.map(({ index }) => {
    const shares = results.flatMap(({ durationsSec, totalSec }) => {
      const durationSec = durationsSec[index] ?? null;
      return durationSec === null ? [] : durationSec / totalSec;
    });
    return round(median(shares), 5);
  });
}

/** Groups by 5 minutes of finish time, merging sparse groups with their slower neighbors. */
function groupByFinishTime(results: readonly RaceResult[]): RaceResult[][] {
  // Integer keys enumerate in ascending order.
  const groups = Object.values(
    groupBy(results, ({ totalSec }) => Math.floor(totalSec / BIN_WIDTH_SEC)),
  );
  const bins: RaceResult[][] = [];
  let pendingResults: RaceResult[] = [];
  for (const group of groups) {
    pendingResults = pendingResults.concat(group);
    if (pendingResults.length >= MIN_RESULT_COUNT) {
      bins.push(pendingResults);
      pendingResults = [];
    }
  }
  return [...bins.slice(0, -1), pendingResults.concat(bins.at(-1) ?? [])];
}

function fitBin(results: readonly RaceResult[]): FinishTimeBin {
  return {
    medianTotalSec: Math.round(median(results.map(result => result.totalSec))),
    resultCount: results.length,
    runFatigueMedian: getRunFatigueMedian(results),
    medianShares: getMedianShares(results),
  };
}

function fitCohort(ageGroup: string, results: readonly RaceResult[]): Cohort {
  const samplesSec = COURSE.map(({ index }) =>
    results.flatMap(result => result.durationsSec[index] ?? []),
  );
  const getSegmentQuantiles = (fraction: number) =>
    samplesSec.map(sampleSec => Math.round(quantile(sampleSec, fraction)));
  const totalsSec = results.map(result => result.totalSec);
  const finishFractions = FINISH_PERCENTILES.map(percentile => percentile / 100);
  return {
    ageGroup,
    resultCount: results.length,
    runFatigueMedian: getRunFatigueMedian(results),
    finishQuantilesSec: quantile(totalsSec, finishFractions).map(Math.round),
    p25Sec: getSegmentQuantiles(0.25),
    medianSec: getSegmentQuantiles(0.5),
    p75Sec: getSegmentQuantiles(0.75),
  };
}

/** Returns 0 for `U40`. */
function getFirstAge(ageGroup: string): number {
  return parseInt(ageGroup) || 0;
}

/** Returns each age group that is large enough, then one open-ended group for the sparse oldest. */
function fitAgeCohorts(results: readonly RaceResult[]): Cohort[] {
  const agedResults = results.filter(result => result.ageGroup !== '');
  const groups = sortBy(Object.entries(groupBy(agedResults, result => result.ageGroup)), [
    ([ageGroup]) => getFirstAge(ageGroup),
  ]);
  const cohorts = groups
    .filter(([, group]) => group.length >= MIN_RESULT_COUNT)
    .map(([ageGroup, group]) => fitCohort(ageGroup, group));

  const openEndedGroup = groups
    .map(([ageGroup]) => getFirstAge(ageGroup))
    .map(firstAge => ({
      ageGroup: `${firstAge}+`,
      results: agedResults.filter(result => getFirstAge(result.ageGroup) >= firstAge),
    }))
    .findLast(group => group.results.length >= MIN_RESULT_COUNT);
  return openEndedGroup && !cohorts.some(cohort => cohort.ageGroup === openEndedGroup.ageGroup)
    ? [...cohorts, fitCohort(openEndedGroup.ageGroup, openEndedGroup.results)]
    : cohorts;
}

function fitCategory(ownResults: RaceResult[], divisionResults: RaceResult[]): CategoryStatistics {
  const isPooled = ownResults.length < MIN_RESULT_COUNT;
  const results = isPooled ? divisionResults : ownResults;
  return {
    isPooled,
    bins: groupByFinishTime(results).map(fitBin),
    cohorts: [...(isPooled ? [] : fitAgeCohorts(results)), fitCohort(ALL_AGES, results)],
  };
}

function fitDivision(results: readonly RaceResult[], division: Division) {
  const divisionResults = results.filter(result => result.division === division);
  if (divisionResults.length < MIN_RESULT_COUNT) {
    throw new Error(
      `Division ${division} has ${divisionResults.length} results; at least ${MIN_RESULT_COUNT} are required`,
    );
  }
  const { male = [], female = [], mixed = [] } = groupBy(divisionResults, result => result.sex);
  return {
    male: fitCategory(male, divisionResults),
    female: fitCategory(female, divisionResults),
    mixed: fitCategory(mixed, divisionResults),
  };
}

/** Expects `results` under one set of rules; see `adjustWallBalls`. */
export function fitPopulationModel(results: readonly RaceResult[]): PopulationModel {
  return {
    open: fitDivision(results, 'open'),
    pro: fitDivision(results, 'pro'),
    doubles: fitDivision(results, 'doubles'),
    relay: fitDivision(results, 'relay'),
  };
}
