import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the local date, and re-renders within a minute of midnight. */
export function useToday(): LocalDate {
  const { clock, appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const cancelInterval = clock.setInterval(onChange, CHECK_INTERVAL_MS);
      const unsubscribe = appLifecycle.onForeground(onChange);
      return () => {
        cancelInterval();
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => toLocalDate(clock.now()));
}
