import { useStore } from 'zustand';

import type { Profile } from '../domain/schemas/profile';
import type { RecordsState } from '../stores/recordsStore';
import { useStores } from './useStores';

/** `selector` must return a stable value: derive new arrays and objects in `useMemo`. */
export function useRecords<Selected>(selector: (state: RecordsState) => Selected): Selected {
  return useStore(useStores().records.state, selector);
}

/** For screens after onboarding, which the navigator mounts only when a profile exists. */
export function useProfile(): Profile {
  const profile = useRecords(state => state.profile);
  if (profile === null) {
    throw new Error('useProfile was called before onboarding stored a profile');
  }
  return profile;
}
