import { compact } from 'es-toolkit/array';

import { listSegmentIndexes, ROUND_COUNT } from '../course/course';
import { getRunFatigue } from '../population/runFatigue';
import type { Race } from '../schemas/race';
import { getComparableDurations } from './comparableDurations';

/** Returns the 8 comparable run durations, or null unless the athlete timed every run. */
export function getRunDurations(race: Pick<Race, 'segments'>): number[] | null {
  const durationsSec = getComparableDurations(race);
  const runDurationsSec = compact(listSegmentIndexes('run').map(index => durationsSec[index]));
  return runDurationsSec.length === ROUND_COUNT ? runDurationsSec : null;
}

/** Above 1 when the athlete slowed. Null unless the athlete timed every run. */
export function getRaceRunFatigue(race: Pick<Race, 'segments'>): number | null {
  const runDurationsSec = getRunDurations(race);
  return runDurationsSec && getRunFatigue(runDurationsSec);
}
