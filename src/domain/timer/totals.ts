import type { Totals } from './timerState';

export const EMPTY_TOTALS: Totals = { distanceM: 0, heartRateSumBpm: 0, heartRateSampleCount: 0 };

export function addTotals(first: Totals, second: Totals): Totals {
  return {
    distanceM: first.distanceM + second.distanceM,
    heartRateSumBpm: first.heartRateSumBpm + second.heartRateSumBpm,
    heartRateSampleCount: first.heartRateSampleCount + second.heartRateSampleCount,
  };
}

/** Returns null when `totals` holds no heart-rate sample. */
export function getAverageHeartRateBpm(totals: Totals): number | null {
  return totals.heartRateSampleCount === 0
    ? null
    : Math.round(totals.heartRateSumBpm / totals.heartRateSampleCount);
}
