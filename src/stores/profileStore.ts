import { resolveTeamType } from '../domain/course/division';
import type { ProfileFormResult } from '../domain/profileForm/profileForm';
import type { Draft } from '../domain/schemas/common';
import { PROFILE_ID, type Profile } from '../domain/schemas/profile';
import type { StoreContext } from './StoreContext';

type ProfileFields = Omit<Draft<Profile>, 'id'>;

/** Both actions reject when the write fails. */
export function createProfileStore({ repository, records }: StoreContext) {
  return {
    createProfile: (answers: ProfileFormResult) =>
      repository.save('profiles', [
        {
          ...answers,
          id: PROFILE_ID,
          teamType: resolveTeamType(answers),
          units: 'km_kg',
          trainingWeekdays: [],
        },
      ]),

    updateProfile(changes: Partial<ProfileFields>) {
      const { profile } = records.state.getState();
      const teamType = profile && resolveTeamType({ ...profile, ...changes });
      return repository.update('profiles', PROFILE_ID, { ...changes, teamType });
    },
  };
}
