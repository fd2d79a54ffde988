import { zipObject } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import { getMeasuredDurations } from '../analysis/comparableDurations';
import { findWeakestStations } from '../analysis/weaknesses';
import { getStationSegmentIndex, listSegmentIndexes, STATION_CODES } from '../course/course';
import { getCohortSex, isTeamDivision } from '../course/division';
import { getItem } from '../getItem';
import { getTypicalDurations } from '../population/segmentShares';
import { predictForProfile } from '../prediction/predictForProfile';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import type { Athlete } from '../schemas/trainingPlan';
import { addCalendarDays, type LocalDate } from '../time/localDate';

const RECENT_RACE_COUNT = 3;
const RECENT_RACE_DAYS = 365;

/** Returns the typical segment durations at the athlete's predicted finish time. */
function predictDurations(profile: Profile, races: readonly Race[], today: LocalDate): number[] {
  // A team shares the work, so its times overstate what one athlete can hold in training.
  const division = isTeamDivision(profile.division) ? 'open' : profile.division;
  const category = { division, teamType: null };
  const { p50Sec } = predictForProfile({ profile, races, today, category });
  return getTypicalDurations({ division, sex: profile.sex, totalSec: p50Sec });
}

/**
 * Returns current fitness: the mean splits of the recent races, else those of the prediction.
 * The target time has no effect. `races` must be newest first.
 */
export function assessAthlete(profile: Profile, races: readonly Race[], today: LocalDate): Athlete {
  const earliestDate = addCalendarDays(today, -RECENT_RACE_DAYS);
  // A relay athlete runs on fresh legs, so those runs are not at race pace.
  const recentDurations = races
    .filter(race => race.complete && race.segments.length > 0 && race.division !== 'relay')
    .filter(race => race.date >= earliestDate)
    .slice(0, RECENT_RACE_COUNT)
    .map(getMeasuredDurations);
  const predictedDurations = predictDurations(profile, races, today);

  function getDurationSec(segmentIndex: number): number {
    const predictedSec = getItem(predictedDurations, segmentIndex);
    return recentDurations.length > 0
      ? meanBy(recentDurations, durations => durations[segmentIndex] ?? predictedSec)
      : predictedSec;
  }

  return {
    division: profile.division,
    sex: getCohortSex(profile),
    racePaceSecPerKm: Math.round(meanBy(listSegmentIndexes('run'), getDurationSec)),
    stationDurationsSec: zipObject(
      STATION_CODES,
      STATION_CODES.map(code => Math.round(getDurationSec(getStationSegmentIndex(code)))),
    ),
    weakestStations: findWeakestStations(races, profile.sex).map(({ stationCode }) => stationCode),
    basis: recentDurations.length > 0 ? 'races' : 'prediction',
  };
}
