import { listEligibleRaces, type RaceCategory } from '../analysis/eligibleRaces';
import { getCohortSex, resolveTeamType } from '../course/division';
import type { CohortQuery } from '../population/cohorts';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import { getAgeYears, type LocalDate } from '../time/localDate';
import { predictFinishTime, type FinishPrediction } from './predictFinishTime';
import { getVerdict, type Verdict } from './verdict';

interface ProfileQuery {
  profile: Profile;
  /** Every stored race. Only complete competitions in the category count. */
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

export function predictForProfile({
  profile,
  races,
  today,
  isPersonal = true,
  category = profile,
}: ProfileQuery): ProfilePrediction {
  const teamType = resolveTeamType({ ...category, sex: profile.sex });
  const prediction = predictFinishTime({
    ...getProfileCohortQuery(profile, today, category),
    previousRaces: isPersonal ? listEligibleRaces(races, { ...category, teamType }) : [],
  });
  const verdict = profile.targetSec === null ? null : getVerdict(profile.targetSec, prediction);
  return { ...prediction, verdict };
}
