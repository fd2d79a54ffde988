import { getCohortSex } from '../course/division';
import type { CohortQuery } from '../population/cohorts';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import { getAgeYears, type LocalDate } from '../time/localDate';
import { predictFinishTime, type FinishPrediction } from './predictFinishTime';
import { getVerdict, type Verdict } from './verdict';

type RaceCategory = Pick<Profile, 'division' | 'teamType'>;

interface ProfileQuery {
  profile: Profile;
  /** Every stored race, newest first. */
  races: readonly Race[];
  today: LocalDate;
  /** False gives the population estimate whatever the races. Defaults to true. */
  isPersonal?: boolean;
  /** Defaults to the profile's division and team type. */
  category?: RaceCategory;
}

export interface ProfilePrediction extends FinishPrediction {
  /** The verdict on the profile's target; null without one. */
  verdict: Verdict | null;
}

export function getProfileCohortQuery(
  profile: Profile,
  today: LocalDate,
  category: RaceCategory = profile,
): CohortQuery {
  return {
    division: category.division,
    sex: getCohortSex({ ...category, sex: profile.sex }),
    ageYears: getAgeYears(profile.birthYear, today),
  };
}

/** Returns the complete competitions in the division and team type of `category`. */
export function listPredictiveRaces(
  profile: Profile,
  races: readonly Race[],
  category: RaceCategory = profile,
): Race[] {
  const cohortSex = getCohortSex({ ...category, sex: profile.sex });
  return races.filter(
    ({ complete, raceType, division, teamType }) =>
      complete &&
      raceType === 'competition' &&
      division === category.division &&
      getCohortSex({ division, teamType, sex: profile.sex }) === cohortSex,
  );
}

export function predictForProfile(query: ProfileQuery): ProfilePrediction {
  const { profile, races, today, isPersonal = true, category } = query;
  const prediction = predictFinishTime({
    ...getProfileCohortQuery(profile, today, category),
    // Oldest first, because array order decides between two races on one date.
    previousRaces: isPersonal ? listPredictiveRaces(profile, races, category).reverse() : [],
  });
  const verdict = profile.targetSec === null ? null : getVerdict(profile.targetSec, prediction);
  return { ...prediction, verdict };
}
