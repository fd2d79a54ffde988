import type { WorkoutResult } from '../schemas/session';
import { getElapsedMs, getOverallTotals } from '../timer/readings';
import type { TimerState } from '../timer/timerState';
import { getAverageHeartRateBpm } from '../timer/totals';

/** `durationSec` excludes pauses. `distanceM` is null without GPS. */
export function getWorkoutResult(timer: TimerState): WorkoutResult {
  const totals = getOverallTotals(timer);
  const distanceM = Math.round(totals.distanceM);
  return {
    startedAt: timer.startedAtMs,
    durationSec: Math.floor(getElapsedMs(timer) / 1000),
    distanceM: distanceM > 0 ? distanceM : null,
    raceId: null,
    heartRateAvg: getAverageHeartRateBpm(totals),
  };
}
