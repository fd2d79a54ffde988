import { sumBy } from 'es-toolkit/math';

/** Long enough to keep receiver noise well inside the 5% drift tolerance. */
const WINDOW_SEC = 45;
const MIN_WINDOW_SEC = 15;

interface Interval {
  durationSec: number;
  distanceM: number;
}

/** The most recent measured intervals, oldest first. */
export type PaceWindow = readonly Interval[];

function getDurationSec(paceWindow: PaceWindow): number {
  return sumBy(paceWindow, interval => interval.durationSec);
}

export function appendInterval(paceWindow: PaceWindow, interval: Interval): PaceWindow {
  const intervals = [...paceWindow, interval];
  while (getDurationSec(intervals.slice(1)) >= WINDOW_SEC) {
    intervals.shift();
  }
  return intervals;
}

/** Returns null until `paceWindow` covers 15 s. */
export function getWindowPaceSecPerKm(paceWindow: PaceWindow): number | null {
  const durationSec = getDurationSec(paceWindow);
  if (durationSec < MIN_WINDOW_SEC) {
    return null;
  }
  return (durationSec / sumBy(paceWindow, interval => interval.distanceM)) * 1000;
}
