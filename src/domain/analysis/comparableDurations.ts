import { COURSE, getSegmentIndex, ROUND_COUNT } from '../course/course';
import { getItem } from '../getItem';
import type { Race, Segment } from '../schemas/race';

/** Seconds by segment index; null where there is nothing to compare. */
export type SegmentDurations = readonly (number | null)[];

type RaceSplits = Pick<Race, 'segments'>;

const LAST_RUN_INDEX = getSegmentIndex(ROUND_COUNT - 1, 'run');
const LAST_STATION_INDEX = getSegmentIndex(ROUND_COUNT - 1, 'station');
export const LAST_TRANSITION_INDEX = getSegmentIndex(ROUND_COUNT - 1, 'transition');

/**
 * Official results time no transition in round 8: its entry is inside run 8 and its exit inside
 * wall balls. Returns `durationsSec` in that form. Without `entrySec`, each neighbor gets half.
 */
export function mergeLastTransition(
  durationsSec: SegmentDurations,
  entrySec: number | null = null,
): SegmentDurations {
  const transitionSec = durationsSec[LAST_TRANSITION_INDEX] ?? 0;
  const runAdditionSec = entrySec ?? transitionSec / 2;
  return durationsSec.map((durationSec, index) => {
    if (durationSec === null || index === LAST_TRANSITION_INDEX) {
      return null;
    }
    if (index === LAST_RUN_INDEX) {
      return durationSec + runAdditionSec;
    }
    if (index === LAST_STATION_INDEX) {
      return durationSec + transitionSec - runAdditionSec;
    }
    return durationSec;
  });
}

/**
 * Returns the athlete's 24 durations as an official result would list them. Untimed segments, a
 * relay teammate's segments and transition 8 are null.
 */
export function getComparableDurations({ segments }: RaceSplits): SegmentDurations {
  if (segments.length === 0) {
    return COURSE.map(() => null);
  }
  const lastTransition = getItem(segments, LAST_TRANSITION_INDEX);
  return mergeLastTransition(
    segments.map(segment => (segment.assigned ? segment.durationSec : null)),
    lastTransition.assigned ? lastTransition.entrySec : null,
  );
}

function isComparableDurationEstimated(segments: readonly Segment[], index: number): boolean {
  const lastTransition = getItem(segments, LAST_TRANSITION_INDEX);
  const includesEstimatedCrossing =
    (index === LAST_RUN_INDEX || index === LAST_STATION_INDEX) &&
    lastTransition.isEstimated &&
    (lastTransition.durationSec ?? 0) > 0;
  return includesEstimatedCrossing || getItem(segments, index).isEstimated;
}

/** Returns the comparable durations with null for each one that depends on a guessed boundary. */
export function getMeasuredDurations(race: RaceSplits): SegmentDurations {
  return getComparableDurations(race).map((durationSec, index) =>
    durationSec === null || isComparableDurationEstimated(race.segments, index)
      ? null
      : durationSec,
  );
}
