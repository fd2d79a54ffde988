import { sumBy } from 'es-toolkit/math';

/** Long enough to keep each source's noise well inside the 5% drift tolerance. */
const WINDOW_SEC = { speed: 45, position: 120 };
const MIN_WINDOW_SEC = { speed: 15, position: 60 };

export interface Interval {
  source: keyof typeof WINDOW_SEC;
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
  while (getDurationSec(intervals.slice(1)) >= WINDOW_SEC[interval.source]) {
    intervals.shift();
  }
  return intervals;
}

/** Returns null until `paceWindow` is long enough for the source of its latest interval. */
export function getWindowPaceSecPerKm(paceWindow: PaceWindow): number | null {
  const durationSec = getDurationSec(paceWindow);
  if (durationSec < MIN_WINDOW_SEC[paceWindow.at(-1)?.source ?? 'speed']) {
    return null;
  }
  return (durationSec / sumBy(paceWindow, interval => interval.distanceM)) * 1000;
}
