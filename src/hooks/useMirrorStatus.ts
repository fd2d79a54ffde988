import { useStore } from 'zustand';

import { isOver } from '../domain/timer/readings';
import { useStores } from './useStores';

/** Returns null while nothing runs on the watch. */
export function useMirrorStatus() {
  return useStore(useStores().watch.mirror, ({ activity, isConnectionLost }) => {
    if (activity === null) {
      return null;
    }
    if (isOver(activity.timer)) {
      return 'finished';
    }
    if (isConnectionLost) {
      return 'lost';
    }
    return activity.timer.status === 'paused' ? 'paused' : 'live';
  });
}
