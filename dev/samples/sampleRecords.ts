import { sum } from 'es-toolkit/math';

import { createSegments, type SegmentMeasurements } from '../../src/domain/course/createSegments';
import { getItem } from '../../src/domain/getItem';
import { deriveId } from '../../src/domain/ids/deriveId';
import { roundToTotal } from '../../src/domain/pacing/roundToTotal';
import { PROFILE_ID, type Profile } from '../../src/domain/schemas/profile';
import type { Race } from '../../src/domain/schemas/race';
import { addCalendarDays, parseLocalDate } from '../../src/domain/time/localDate';

/** A made-up race, as (run, transition, station) × 8. */
const TEMPLATE_DURATIONS_SEC = [
  296, 38, 280, 309, 55, 171, 331, 60, 326, 340, 62, 366, 348, 70, 301, 344, 78, 126, 351, 96, 323,
  394, 0, 465,
];

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    updatedAt: 1,
    deletedAt: null,
    sex: 'male',
    birthYear: 1994,
    division: 'open',
    teamType: null,
    raceDate: null,
    targetSec: null,
    units: 'km_kg',
    maxHeartRateBpm: null,
    trainingWeekdays: [],
    ...overrides,
  };
}

interface RaceOptions extends Partial<Race> {
  /** Changes to single segments, by segment index. They leave `totalSec` as it is. */
  segmentOverrides?: Record<number, SegmentMeasurements>;
}

/** Returns a complete Open race whose splits sum to `totalSec`. `segments: []` is "Only total". */
export function buildRace({ segmentOverrides = {}, ...overrides }: RaceOptions = {}): Race {
  const {
    date = '2026-11-14',
    name = 'Autumn Open',
    totalSec = sum(TEMPLATE_DURATIONS_SEC),
  } = overrides;
  const { id = deriveId(`sample/${date}/${name}/${totalSec}`) } = overrides;
  const durationsSec = roundToTotal(TEMPLATE_DURATIONS_SEC, totalSec);
  const createdAt = parseLocalDate(date).getTime();
  return {
    id,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    date,
    name,
    division: 'open',
    teamType: null,
    raceType: 'competition',
    source: 'manual',
    totalSec,
    targetSec: null,
    complete: true,
    segments: createSegments(id, ({ index }) => ({
      durationSec: getItem(durationsSec, index),
      ...segmentOverrides[index],
    })),
    ...overrides,
  };
}

/** Returns `raceCount` races, three days apart and newest first, that get faster with some scatter. */
export function buildRaces(raceCount: number): Race[] {
  return Array.from({ length: raceCount }, (_, index) =>
    buildRace({
      date: addCalendarDays('2026-12-20', -3 * index),
      name: `Race ${raceCount - index}`,
      totalSec: 5200 + Math.round((600 * index) / raceCount) + ((index * 97) % 180),
    }),
  );
}
