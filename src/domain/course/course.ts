import { range } from 'es-toolkit/math';

import { getItem } from '../getItem';

export const STATION_CODES = [
  'ski_erg',
  'sled_push',
  'sled_pull',
  'burpee_broad_jump',
  'row',
  'farmers_carry',
  'sandbag_lunges',
  'wall_balls',
] as const;
export type StationCode = (typeof STATION_CODES)[number];

/** In the order in which a round stores them. */
export const SEGMENT_KINDS = ['run', 'transition', 'station'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export const ROUND_COUNT = STATION_CODES.length;
export const SEGMENT_COUNT = ROUND_COUNT * SEGMENT_KINDS.length;
export const RUN_DISTANCE_M = 1000;

export interface CourseSegment {
  index: number;
  /** 0 to 7. */
  roundIndex: number;
  kind: SegmentKind;
  /** Null on runs and transitions. */
  stationCode: StationCode | null;
}

export function getSegmentIndex(roundIndex: number, kind: SegmentKind): number {
  return roundIndex * SEGMENT_KINDS.length + SEGMENT_KINDS.indexOf(kind);
}

/** The 24 segments: (run, transition, station) × 8. A transition holds both crossings of its round. */
export const COURSE: readonly CourseSegment[] = STATION_CODES.flatMap((stationCode, roundIndex) =>
  SEGMENT_KINDS.map(kind => ({
    index: getSegmentIndex(roundIndex, kind),
    roundIndex,
    kind,
    stationCode: kind === 'station' ? stationCode : null,
  })),
);

export function getCourseSegment(index: number): CourseSegment {
  return getItem(COURSE, index);
}

/** Returns the indexes of the 8 segments of `kind`, in race order. */
export function listSegmentIndexes(kind: SegmentKind): number[] {
  return range(ROUND_COUNT).map(roundIndex => getSegmentIndex(roundIndex, kind));
}

export function getStationSegmentIndex(stationCode: StationCode): number {
  return getSegmentIndex(STATION_CODES.indexOf(stationCode), 'station');
}

/** Returns the value at each segment index summed by kind; null counts as 0. */
export function sumByKind(durationsSec: readonly (number | null)[]): Record<SegmentKind, number> {
  const totalsSec = { run: 0, transition: 0, station: 0 };
  durationsSec.forEach((durationSec, index) => {
    totalsSec[getCourseSegment(index).kind] += durationSec ?? 0;
  });
  return totalsSec;
}
