import { clamp, median } from 'es-toolkit/math';

import { getDistanceM, interpolateCoordinates, type Coordinates } from './coordinates';
import type { LocationFix } from './locationFix';
import {
  appendInterval,
  getWindowPaceSecPerKm,
  getWindowSource,
  type Interval,
  type PaceWindow,
} from './paceWindow';

// Summing the distances between 1 Hz positions with 5 m of noise overstates a run severalfold.
// The filter integrates Doppler speed instead, and falls back to smoothed positions without it.

const MAX_ACCURACY_M = 25;
const MAX_RUNNING_SPEED_MPS = 10;
const MIN_MOVING_SPEED_MPS = 0.8;
const SPEED_SAMPLE_COUNT = 5;
/** A speed further than this from the recent median is a spike. */
const MAX_SPEED_DEVIATION_MPS = 0.75;
const SMOOTHING_TIME_CONSTANT_SEC = 3;
/** Limits the noise that the first fix after a short gap brings into the smoothed position. */
const MAX_SMOOTHING_WEIGHT = 0.5;
/** Position noise does not reach this displacement, so standing still adds no distance. */
const MIN_DISPLACEMENT_M = 25;
/** A longer interval between fixes is a gap: Doppler speed across it adds distance, but no pace. */
const MAX_FIX_INTERVAL_SEC = 5;
/** After this long without measured movement, earlier speeds say nothing about the present. */
const MAX_IDLE_SEC = 30;
/** After a longer gap, such as from a cached fix, the route is unknown and the filter restarts. */
const MAX_GAP_SEC = 120;

interface TimedPosition extends Coordinates {
  timestampMs: number;
}

export interface GpsFilter {
  lastFix: LocationFix;
  /** Its time is smoothed with it, so that the lag of the smoothing does not bias the pace. */
  smoothedPosition: TimedPosition;
  /** The smoothed position up to which distance has been counted. */
  anchor: TimedPosition;
  recentSpeedsMps: readonly number[];
  paceWindow: PaceWindow;
}

interface GpsUpdate {
  filter: GpsFilter;
  /** The distance since the previous update. */
  distanceM: number;
  paceSecPerKm: number | null;
}

function startFilter(fix: LocationFix): GpsUpdate {
  return {
    filter: {
      lastFix: fix,
      smoothedPosition: fix,
      anchor: fix,
      recentSpeedsMps: [],
      paceWindow: [],
    },
    distanceM: 0,
    paceSecPerKm: null,
  };
}

function isPlausible(lastFix: LocationFix, fix: LocationFix, intervalSec: number): boolean {
  const reachM = MAX_RUNNING_SPEED_MPS * intervalSec + MAX_ACCURACY_M;
  return intervalSec > 0 && getDistanceM(lastFix, fix) <= reachM;
}

/** Returns the despiked speed, 0 when standing, or null when the receiver gives no usable one. */
function getFilteredSpeedMps(recentSpeedsMps: readonly number[]): number | null {
  const latestMps = recentSpeedsMps.at(-1);
  if (latestMps === undefined) {
    return null;
  }
  const medianMps = median(recentSpeedsMps);
  if (medianMps < MIN_MOVING_SPEED_MPS) {
    return 0;
  }
  const minimumMps = Math.max(medianMps - MAX_SPEED_DEVIATION_MPS, MIN_MOVING_SPEED_MPS);
  return clamp(latestMps, minimumMps, medianMps + MAX_SPEED_DEVIATION_MPS);
}

/** Returns the movement since the anchor, or null while there is none to count. */
function measureMovement(
  filter: GpsFilter,
  speedMps: number | null,
  intervalSec: number,
): Interval | null {
  if (speedMps !== null && speedMps > 0 && intervalSec <= MAX_IDLE_SEC) {
    return { source: 'speed', durationSec: intervalSec, distanceM: speedMps * intervalSec };
  }
  const distanceM = getDistanceM(filter.anchor, filter.smoothedPosition);
  const durationSec = (filter.smoothedPosition.timestampMs - filter.anchor.timestampMs) / 1000;
  return distanceM >= MIN_DISPLACEMENT_M ? { source: 'position', durationSec, distanceM } : null;
}

function smoothPosition(
  previous: TimedPosition,
  fix: LocationFix,
  intervalSec: number,
): TimedPosition {
  if (intervalSec > MAX_IDLE_SEC) {
    return fix;
  }
  const decay = Math.exp(-intervalSec / SMOOTHING_TIME_CONSTANT_SEC);
  const weight = Math.min(1 - decay, MAX_SMOOTHING_WEIGHT);
  return {
    ...interpolateCoordinates(previous, fix, weight),
    timestampMs: previous.timestampMs + (fix.timestampMs - previous.timestampMs) * weight,
  };
}

function advanceFilter(previous: GpsFilter, fix: LocationFix, intervalSec: number): GpsUpdate {
  const isGap = intervalSec > MAX_FIX_INTERVAL_SEC;
  const sinceAnchorSec =
    (previous.smoothedPosition.timestampMs - previous.anchor.timestampMs) / 1000;
  const isIdle = Math.max(sinceAnchorSec, intervalSec) > MAX_IDLE_SEC;
  const filter: GpsFilter = {
    lastFix: fix,
    smoothedPosition: smoothPosition(previous.smoothedPosition, fix, intervalSec),
    anchor: previous.anchor,
    recentSpeedsMps:
      fix.speedMps === null
        ? []
        : [...previous.recentSpeedsMps, fix.speedMps].slice(-SPEED_SAMPLE_COUNT),
    paceWindow: isIdle ? [] : previous.paceWindow,
  };

  const speedMps = getFilteredSpeedMps(filter.recentSpeedsMps);
  const movement = measureMovement(filter, speedMps, intervalSec);
  if (movement !== null) {
    filter.anchor = filter.smoothedPosition;
    const isReliable = movement.source === 'speed' ? !isGap : !isIdle;
    if (isReliable) {
      filter.paceWindow = appendInterval(filter.paceWindow, movement);
    }
  }
  // Android reports an unknown speed as 0, so 0 means standing only while speed is the source.
  const isStanding = speedMps === 0 && getWindowSource(filter.paceWindow) === 'speed';
  return {
    filter,
    distanceM: movement?.distanceM ?? 0,
    paceSecPerKm: isStanding ? null : getWindowPaceSecPerKm(filter.paceWindow),
  };
}

/** Returns null for a fix that is dropped. Time and memory per fix are constant. */
export function filterFix(filter: GpsFilter | null, fix: LocationFix): GpsUpdate | null {
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
    return null;
  }
  if (filter === null) {
    return startFilter(fix);
  }
  const intervalSec = (fix.timestampMs - filter.lastFix.timestampMs) / 1000;
  if (intervalSec < -MAX_FIX_INTERVAL_SEC || intervalSec > MAX_GAP_SEC) {
    return startFilter(fix);
  }
  return isPlausible(filter.lastFix, fix, intervalSec)
    ? advanceFilter(filter, fix, intervalSec)
    : null;
}

/** Call at each step boundary, so that a run's pace does not include the step before it. */
export function resetPace(filter: GpsFilter): GpsFilter {
  return { ...filter, paceWindow: [] };
}
