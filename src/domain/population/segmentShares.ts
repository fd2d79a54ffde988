import { sum } from 'es-toolkit/math';

import { COURSE, listSegmentIndexes } from '../course/course';
import { getItem } from '../getItem';
import { roundToTotal } from '../pacing/roundToTotal';
import { getCategoryStatistics } from './bundledModel';
import { interpolate } from './interpolate';
import type { FinishTimeBin, ModelQuery } from './populationModel';

interface FinishTimeQuery extends ModelQuery {
  totalSec: number;
}

function interpolateBins(query: FinishTimeQuery, getValue: (bin: FinishTimeBin) => number): number {
  const { bins } = getCategoryStatistics(query);
  const binTotalsSec = bins.map(bin => bin.medianTotalSec);
  return interpolate(binTotalsSec, bins.map(getValue), query.totalSec);
}

/** Returns the share of each segment among finishers near `totalSec`. The 24 shares sum to 1. */
export function getSegmentShares(query: FinishTimeQuery): number[] {
  const medianShares = COURSE.map(({ index }) =>
    interpolateBins(query, bin => getItem(bin.medianShares, index)),
  );
  const shareSum = sum(medianShares);
  return medianShares.map(share => share / shareSum);
}

/** Returns the seconds that finishers near `totalSec` take for each segment. */
export function getTypicalDurations(query: FinishTimeQuery): number[] {
  return getSegmentShares(query).map(share => share * query.totalSec);
}

export function getTypicalRunFatigue(query: FinishTimeQuery): number {
  return interpolateBins(query, bin => bin.runFatigueMedian);
}

/** Splits `transitionTotalSec` into whole seconds by round. Round 8 gets 0, as in official results. */
export function spreadTransitionTotal(
  query: FinishTimeQuery & { transitionTotalSec: number },
): number[] {
  const shares = getSegmentShares(query);
  const transitionShares = listSegmentIndexes('transition').map(index => getItem(shares, index));
  return roundToTotal(transitionShares, query.transitionTotalSec);
}
