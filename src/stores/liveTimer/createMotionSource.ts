import { filterFix, resetPace, type GpsFilter } from '../../domain/gps/gpsFilter';
import type { LocationFix } from '../../domain/gps/locationFix';
import type { TimerAction } from '../../domain/timer/timerState';
import type { LocationTracker } from '../../services/LocationTracker';
import type { PermissionState } from '../../services/PermissionState';

/** `unavailable`: permission is granted, but location services are off or refused to start. */
export type LocationStatus = PermissionState | 'unavailable';

/** Runs location updates while an activity needs them, and turns fixes into `motion` actions. */
export function createMotionSource(locationTracker: LocationTracker) {
  let filter: GpsFilter | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  async function applyTracking(isEnabled: boolean): Promise<LocationStatus> {
    try {
      const permission = await locationTracker.getPermission();
      if (isEnabled && permission === 'granted') {
        await locationTracker.start();
      } else {
        filter = null;
        await locationTracker.stop();
      }
      return permission;
    } catch {
      return 'unavailable';
    }
  }

  return {
    /** Changes apply in call order, so a slow start cannot outlive the stop that follows it. */
    setTracking(isEnabled: boolean): Promise<LocationStatus> {
      const change = lastChange.then(() => applyTracking(isEnabled));
      lastChange = change;
      return change;
    },

    /** Returns null when every fix is dropped. */
    toAction(fixes: readonly LocationFix[]): TimerAction | null {
      let action: TimerAction | null = null;
      let distanceM = 0;
      for (const fix of fixes) {
        const update = filterFix(filter, fix);
        if (update !== null) {
          filter = update.filter;
          distanceM += update.distanceM;
          action = { type: 'motion', distanceM, paceSecPerKm: update.paceSecPerKm };
        }
      }
      return action;
    },

    resetPace() {
      filter &&= resetPace(filter);
    },
  };
}
