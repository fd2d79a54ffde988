import { useStore, type StoreApi } from 'zustand';

import type { Activity } from '../../domain/timer/activity';

/** The state of a store that holds a ticking activity: the phone's timer or the watch mirror. */
export type ActivitySource = Pick<
  StoreApi<{ activity: Activity | null }>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/**
 * Returns null without an activity. `selector` should return the value as it is displayed, such as
 * whole seconds, so that a tick re-renders only the figures that change.
 */
export function useActivity<Selected>(
  source: ActivitySource,
  selector: (activity: Activity) => Selected,
): Selected | null {
  return useStore(source, ({ activity }) => activity && selector(activity));
}
