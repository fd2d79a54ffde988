import { clamp, sumBy } from 'es-toolkit/math';

import { LAST_TRANSITION_INDEX } from '../analysis/comparableDurations';
import { getItem } from '../getItem';
import type { Race, Segment } from '../schemas/race';
import { COURSE_STEPS, type CourseStep, type StepRole } from './courseSteps';
import { findRaceProblem } from './raceProblem';

export type TimedRace = Pick<Race, 'segments' | 'totalSec'>;

/** The stretch of a race between two boundaries. */
export interface Lap {
  /** `transition` holds both crossings of a logged race. `unassigned` is the teammates' turn. */
  role: StepRole | 'transition' | 'unassigned';
  segmentIndex: number;
  /** Null when unassigned: only the sum of a relay's unassigned laps is known. */
  durationSec: number | null;
}

function toLap({ role, segmentIndex }: CourseStep, segment: Segment): Lap | null {
  if (!segment.assigned) {
    return { role: 'unassigned', segmentIndex, durationSec: null };
  }
  if (role === 'entry' && segment.entrySec === null && segment.durationSec !== null) {
    return { role: 'transition', segmentIndex, durationSec: segment.durationSec };
  }
  const durationSec = {
    run: segment.durationSec,
    entry: segment.entrySec,
    station: segment.durationSec,
    exit: segment.exitSec,
  }[role];
  return durationSec === null ? null : { role, segmentIndex, durationSec };
}

/** Returns the timed laps in race order: 32 for a whole live race, 24 for a logged one. */
export function listLaps(segments: readonly Segment[]): Lap[] {
  if (segments.length === 0) {
    return [];
  }
  return COURSE_STEPS.map(step => toLap(step, getItem(segments, step.segmentIndex)))
    .filter(lap => lap !== null)
    .filter(
      (lap, index, laps) => lap.role !== 'unassigned' || laps[index - 1]?.role !== 'unassigned',
    );
}

/** False with fewer than two laps, which have no boundary between them. */
export function hasMovableBoundary(segments: readonly Segment[]): boolean {
  return listLaps(segments).length >= 2;
}

/** Returns the limits within which the end of lap `lapIndex` can move. Positive is later. */
export function getShiftRange(race: TimedRace, lapIndex: number) {
  const laps = listLaps(race.segments);
  const unassignedSec = Math.max(0, race.totalSec - sumBy(laps, lap => lap.durationSec ?? 0));
  return {
    minimumSec: -(getItem(laps, lapIndex).durationSec ?? unassignedSec),
    maximumSec: getItem(laps, lapIndex + 1).durationSec ?? unassignedSec,
  };
}

function lengthenLap(segments: readonly Segment[], lap: Lap, extraSec: number): Segment[] {
  return segments.map(segment => {
    if (segment.index !== lap.segmentIndex || lap.durationSec === null) {
      return segment;
    }
    return {
      ...segment,
      durationSec: (segment.durationSec ?? 0) + extraSec,
      entrySec: lap.role === 'entry' ? lap.durationSec + extraSec : segment.entrySec,
      exitSec: lap.role === 'exit' ? lap.durationSec + extraSec : segment.exitSec,
      isEstimated: true,
    };
  });
}

/** Moves the end of lap `lapIndex` by `shiftSec`, clamped to its range. The total is unchanged. */
export function moveBoundary(race: TimedRace, lapIndex: number, shiftSec: number): Segment[] {
  const { minimumSec, maximumSec } = getShiftRange(race, lapIndex);
  const clampedSec = clamp(shiftSec, minimumSec, maximumSec);
  if (clampedSec === 0) {
    return race.segments;
  }
  const laps = listLaps(race.segments);
  const segments = lengthenLap(race.segments, getItem(laps, lapIndex), clampedSec);
  return lengthenLap(segments, getItem(laps, lapIndex + 1), -clampedSec);
}

/**
 * A stored race that was incomplete only because of an invalid split becomes complete once fixed.
 * That needs a timed last exit: without one the timer may have ended early, and the total would be
 * a false personal best.
 */
export function isCompleteAfterFix(race: Race, segments: Segment[]): boolean {
  const isLastExitTimed = getItem(race.segments, LAST_TRANSITION_INDEX).exitSec !== null;
  const hasReachedFinish = race.complete || (isLastExitTimed && findRaceProblem(race) !== null);
  return hasReachedFinish && findRaceProblem({ ...race, segments }) === null;
}
