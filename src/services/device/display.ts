import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import type { Display } from '../Display';

const KEEP_AWAKE_TAG = 'liveTimer';

/** Failures are ignored: these calls reject without a foreground window, and timing needs neither. */
export function createDisplay(): Display {
  return {
    holdAwakeAndUpright() {
      void Promise.allSettled([
        activateKeepAwakeAsync(KEEP_AWAKE_TAG),
        lockAsync(OrientationLock.PORTRAIT_UP),
      ]);
      return () => {
        void Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG), unlockAsync()]);
      };
    },
  };
}
