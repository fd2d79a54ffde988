import { takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

/** Long enough to keep each source's noise inside the 5% drift tolerance. */
const WINDOW_SEC = { speed: 45, position: 75 };
const MIN_WINDOW_SEC = { speed: 15, position: 50 };
/** Doppler noise does not reach this difference between two parts of the window. */
const MIN_SPEED_CHANGE_MPS = 0.4;

export interface Interval {
  source: keyof typeof WINDOW_SEC;
  durationSec: number;
  distanceM: number;
}

/** The most recent measured intervals, oldest first. */
export type PaceWindow = readonly Interval[];

function getDurationSec(intervals: PaceWindow): number {
  return sumBy(intervals, interval => interval.durationSec);
}

function getMeanSpeedMps(intervals: PaceWindow): number {
  return sumBy(intervals, interval => interval.distanceM) / getDurationSec(intervals);
}

/**
 * Approximates the least-squares slope of distance over time, which has parabolic weights. A plain
 * mean of consecutive displacements would depend only on the noise of the two end positions.
 */
function getFittedSpeedMps(intervals: PaceWindow): number {
  const getWeight = (index: number) => (index + 1) * (intervals.length - index);
  return (
    sumBy(intervals, (interval, index) => interval.distanceM * getWeight(index)) /
    sumBy(intervals, (interval, index) => interval.durationSec * getWeight(index))
  );
}

/** Returns the fewest latest intervals that cover `durationSec`, or all of them. */
function takeLatest(intervals: PaceWindow, durationSec: number): PaceWindow {
  let coveredSec = 0;
  return takeRightWhile(intervals, interval => {
    const isNeeded = coveredSec < durationSec;
    coveredSec += interval.durationSec;
    return isNeeded;
  });
}

/** Drops the intervals before a clear change of speed, so that the pace follows it within 15 s. */
function trimAtSpeedChange(intervals: PaceWindow): PaceWindow {
  const latest = takeLatest(intervals, MIN_WINDOW_SEC.speed);
  const earlier = intervals.slice(0, -latest.length);
  const hasChanged =
    earlier.length > 0 &&
    Math.abs(getMeanSpeedMps(latest) - getMeanSpeedMps(earlier)) > MIN_SPEED_CHANGE_MPS;
  return hasChanged ? latest : intervals;
}

export function appendInterval(paceWindow: PaceWindow, interval: Interval): PaceWindow {
  const intervals = takeLatest([...paceWindow, interval], WINDOW_SEC[interval.source]);
  return interval.source === 'speed' ? trimAtSpeedChange(intervals) : intervals;
}

/** Returns the source of the latest interval, or `speed` for an empty window. */
export function getWindowSource(paceWindow: PaceWindow): Interval['source'] {
  return paceWindow.at(-1)?.source ?? 'speed';
}

/** Returns null until `paceWindow` is long enough for its source. */
export function getWindowPaceSecPerKm(paceWindow: PaceWindow): number | null {
  const source = getWindowSource(paceWindow);
  if (getDurationSec(paceWindow) < MIN_WINDOW_SEC[source]) {
    return null;
  }
  return 1000 / (source === 'speed' ? getMeanSpeedMps(paceWindow) : getFittedSpeedMps(paceWindow));
}
