import { useMemo } from 'react';

import type { RaceCategory } from '../domain/analysis/eligibleRaces';
import { predictForProfile, type ProfilePrediction } from '../domain/prediction/predictForProfile';
import { useAccess } from './useAccess';
import { useProfile, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the prediction that the athlete's tier may see, by default for the profile's division. */
export function usePrediction(category?: RaceCategory): ProfilePrediction {
  const profile = useProfile();
  const races = useRecords(state => state.races);
  const today = useToday();
  const isPersonal = useAccess().personalPrediction;
  const { division, teamType } = category ?? profile;
  return useMemo(
    () =>
      predictForProfile({ profile, races, today, isPersonal, category: { division, teamType } }),
    [profile, races, today, isPersonal, division, teamType],
  );
}
