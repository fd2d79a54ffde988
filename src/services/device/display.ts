import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { Display } from '../Display';

/** Failures are ignored: these calls reject without a foreground window, and timing needs neither. */
export function createDisplay(): Display {
  let holdCount = 0;
  return {
    holdAwakeAndUpright() {
      // Each hold has its own tag, so that releasing one screen's hold leaves another's in place.
      holdCount += 1;
      const tag = `liveTimer-${holdCount}`;
      void Promise.allSettled([
        activateKeepAwakeAsync(tag),
        lockAsync(OrientationLock.PORTRAIT_UP),
      ]);
      // The lock stays: unlockAsync() would override the app's portrait setting and allow landscape.
      return () => void Promise.allSettled([deactivateKeepAwake(tag)]);
    },
  };
}
