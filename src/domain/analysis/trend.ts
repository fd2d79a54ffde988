import { chunk, minBy } from 'es-toolkit/array';

import { getStationSegmentIndex, type StationCode } from '../course/course';
import { getItem } from '../getItem';
import type { Race } from '../schemas/race';
import type { LocalDate } from '../time/localDate';
import { getMeasuredDurations } from './comparableDurations';
import { listEligibleRaces, type RaceCategory } from './eligibleRaces';

export interface TrendPoint {
  raceId: string;
  date: LocalDate;
  durationSec: number;
}

function buildTrend(
  races: readonly Race[],
  category: RaceCategory,
  getDurationSec: (race: Race) => number | null,
): TrendPoint[] {
  return listEligibleRaces(races, category)
    .flatMap(race => {
      const durationSec = getDurationSec(race);
      return durationSec === null ? [] : { raceId: race.id, date: race.date, durationSec };
    })
    .reverse();
}

/** `races` is ordered newest first, and the result oldest first. */
export function buildFinishTrend(races: readonly Race[], category: RaceCategory): TrendPoint[] {
  return buildTrend(races, category, race => race.totalSec);
}

/** `races` is ordered newest first, and the result oldest first. */
export function buildStationTrend(
  races: readonly Race[],
  category: RaceCategory,
  stationCode: StationCode,
): TrendPoint[] {
  const segmentIndex = getStationSegmentIndex(stationCode);
  return buildTrend(races, category, race => getItem(getMeasuredDurations(race), segmentIndex));
}

/** Returns the last duration minus the first, or null for fewer than 2 points. */
export function getTrendChangeSec(points: readonly TrendPoint[]): number | null {
  if (points.length < 2) {
    return null;
  }
  return getItem(points, points.length - 1).durationSec - getItem(points, 0).durationSec;
}

/**
 * Returns at most `maxPointCount` (3 or more) points: the first, the last, and the fastest of each
 * equal group between them, so that the best time is always kept.
 */
export function downsampleTrend(
  points: readonly TrendPoint[],
  maxPointCount: number,
): readonly TrendPoint[] {
  if (points.length <= maxPointCount) {
    return points;
  }
  const innerPoints = points.slice(1, -1);
  const groupSize = Math.ceil(innerPoints.length / (maxPointCount - 2));
  const fastestPoints = chunk(innerPoints, groupSize).flatMap(
    group => minBy(group, point => point.durationSec) ?? [],
  );
  return [getItem(points, 0), ...fastestPoints, getItem(points, points.length - 1)];
}
