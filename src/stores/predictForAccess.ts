import { predictForProfile } from '../domain/prediction/predictForProfile';
import type { Profile } from '../domain/schemas/profile';
import type { Race } from '../domain/schemas/race';
import type { Access } from '../domain/tiers/access';
import { toLocalDate } from '../domain/time/localDate';

interface PredictionSources {
  profile: Profile;
  races: readonly Race[];
  access: Access;
  nowMs: number;
}

/** Returns the prediction that the athlete's tier may see, for the profile's division. */
export function predictForAccess({ profile, races, access, nowMs }: PredictionSources) {
  const isPersonal = access.personalPrediction;
  return predictForProfile({ profile, races, today: toLocalDate(nowMs), isPersonal });
}
