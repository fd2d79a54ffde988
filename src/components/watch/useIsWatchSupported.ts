import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';

/** False on Android and iPad, and until the system has reported a status. */
export function useIsWatchSupported(): boolean {
  return useStore(
    useStores().watch.state,
    ({ status }) => status !== null && status !== 'unsupported',
  );
}
