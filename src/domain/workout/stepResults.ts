import { sumBy } from 'es-toolkit/math';

import { getItem } from '../getItem';
import type { Activity } from '../timer/activity';
import type { Step } from '../timer/program';
import { getWholeStepSec } from '../timer/readings';
import { getAverageHeartRateBpm } from '../timer/totals';

/** Over a shorter distance, the GPS error outweighs the pace. */
export const MIN_PACE_DISTANCE_M = 100;

export interface StepResult {
  step: Step;
  durationSec: number;
  /** Null when GPS measured too little for a pace. */
  distanceM: number | null;
  heartRateBpm: number | null;
}

/** Returns one result per timed step, so fewer than the program's steps after an early end. */
export function listStepResults({ program, timer }: Activity): StepResult[] {
  return timer.splits.map(({ totals }, stepIndex) => ({
    step: getItem(program.steps, stepIndex),
    durationSec: getWholeStepSec(timer, stepIndex),
    distanceM: totals.distanceM >= MIN_PACE_DISTANCE_M ? totals.distanceM : null,
    heartRateBpm: getAverageHeartRateBpm(totals),
  }));
}

/** Counts only the steps with a distance, so that stations and rests do not slow the pace. */
export function getAveragePaceSecPerKm(results: readonly StepResult[]): number | null {
  const runs = results.filter(({ distanceM }) => distanceM !== null);
  const distanceKm = sumBy(runs, ({ distanceM }) => distanceM ?? 0) / 1000;
  return distanceKm > 0 ? sumBy(runs, ({ durationSec }) => durationSec) / distanceKm : null;
}
