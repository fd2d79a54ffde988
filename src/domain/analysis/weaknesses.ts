import { meanBy } from 'es-toolkit/math';

import {
  COURSE,
  getCourseSegment,
  getSegmentIndex,
  getStationSegmentIndex,
  ROUND_COUNT,
  STATION_CODES,
  type StationCode,
} from '../course/course';
import type { Sex } from '../course/division';
import type { Benchmark } from '../schemas/benchmark';
import type { Race } from '../schemas/race';
import type { SegmentDurations } from './comparableDurations';
import type { RaceResult } from './eligibleRaces';
import {
  getSameFinishTimeDurations,
  isLoss,
  rankSegmentLosses,
  type SegmentLoss,
} from './segmentLosses';

const RECENT_RACE_COUNT = 3;

/** Across venues, run 1 is 0.44 to 1.12 of a middle run and run 8 is 0.75 to 1.35. */
const VENUE_DEPENDENT_INDEXES = [
  getSegmentIndex(0, 'run'),
  getSegmentIndex(ROUND_COUNT - 1, 'run'),
];

interface StationWeakness {
  stationCode: StationCode;
  lossSec: number;
}

/** True when a loss on the segment may come from the course and not from the athlete. */
export function isVenueDependentSegment(segmentIndex: number): boolean {
  return VENUE_DEPENDENT_INDEXES.includes(segmentIndex);
}

function rankRunsAndStations(race: RaceResult, referencesSec: SegmentDurations): SegmentLoss[] {
  return rankSegmentLosses(race, referencesSec).filter(
    ({ segmentIndex }) => getCourseSegment(segmentIndex).kind !== 'transition',
  );
}

/** Ranks the measured runs and stations against the medians in one cohort's `benchmarks`. */
export function rankWeaknessesByAgeGroup(
  race: RaceResult,
  benchmarks: readonly Pick<Benchmark, 'segmentIndex' | 'medianSec'>[],
): SegmentLoss[] {
  const mediansSec = COURSE.map(
    ({ index }) => benchmarks.find(row => row.segmentIndex === index)?.medianSec ?? null,
  );
  return rankRunsAndStations(race, mediansSec);
}

/** Ranks the measured runs and stations against athletes with the same finish time. */
export function rankWeaknessesByFinishTime(race: RaceResult, sex: Sex): SegmentLoss[] {
  return rankRunsAndStations(race, getSameFinishTimeDurations(race, sex));
}

/**
 * Returns the stations with a mean loss to athletes with the same finish time, largest first.
 * Uses the 3 latest complete races with splits in `races`, which is ordered newest first.
 */
export function findWeakestStations(races: readonly Race[], sex: Sex): StationWeakness[] {
  const recentLosses = races
    .filter(race => race.complete && race.segments.length > 0)
    .slice(0, RECENT_RACE_COUNT)
    .flatMap(race => rankWeaknessesByFinishTime(race, sex));

  return STATION_CODES.flatMap(stationCode => {
    const segmentIndex = getStationSegmentIndex(stationCode);
    const losses = recentLosses.filter(loss => loss.segmentIndex === segmentIndex);
    return losses.length > 0 ? { stationCode, lossSec: meanBy(losses, loss => loss.lossSec) } : [];
  })
    .filter(isLoss)
    .sort((first, second) => second.lossSec - first.lossSec);
}
