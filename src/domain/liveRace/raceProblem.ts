import { isValidFinishTime, isValidSegmentDuration } from '../course/limits';
import type { Race, Segment } from '../schemas/race';

/** A reason why a timed race cannot be saved as complete. */
export type RaceProblem =
  | { type: 'endedEarly' }
  | { type: 'segment'; segmentIndex: number; durationSec: number }
  | { type: 'total'; totalSec: number };

/** Returns the first timed segment outside its limits. */
export function findSegmentProblem(segments: readonly Segment[]): RaceProblem | null {
  for (const { index, kind, durationSec } of segments) {
    if (durationSec !== null && !isValidSegmentDuration(kind, durationSec)) {
      return { type: 'segment', segmentIndex: index, durationSec };
    }
  }
  return null;
}

/** Checks a whole race. The total comes first, because no moved boundary can repair it. */
export function findRaceProblem(race: Pick<Race, 'segments' | 'totalSec'>): RaceProblem | null {
  return isValidFinishTime(race.totalSec)
    ? findSegmentProblem(race.segments)
    : { type: 'total', totalSec: race.totalSec };
}
