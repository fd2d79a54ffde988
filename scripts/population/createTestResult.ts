import { COURSE } from '../../src/domain/course/course';
import type { RaceResult } from './readDataFiles';

const DURATION_SEC_BY_KIND = { run: 300, transition: 50, station: 250 };

/** Returns a made-up result of 4,800 s, for tests. */
export function createTestResult(overrides: Partial<RaceResult> = {}): RaceResult {
  return {
    eventIndex: 1,
    season: 7,
    division: 'open',
    sex: 'male',
    ageGroup: '30-34',
    totalSec: 4800,
    durationsSec: COURSE.map(({ kind }) => DURATION_SEC_BY_KIND[kind]),
    ...overrides,
  };
}
