import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '../../domain/gps/locationFix';
import { i18n } from '../../locales/i18n';
import type { LocationTracker } from '../LocationTracker';
import type { PermissionState } from '../PermissionState';

const TASK_NAME = 'splitline-location';

const listeners = new Set<(fixes: readonly LocationFix[]) => void>();

/** iOS reports an unknown speed or accuracy as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toFix({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: toKnownValue(coords.accuracy),
    speedMps: toKnownValue(coords.speed),
  };
}

function toPermissionState({ status }: Location.LocationPermissionResponse): PermissionState {
  return status;
}

// The system can run the task before any component mounts, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (!error) {
    const fixes = data.locations.map(toFix);
    listeners.forEach(listener => listener(fixes));
  }
});

export function createLocationTracker(): LocationTracker {
  return {
    getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      toPermissionState(await Location.requestForegroundPermissionsAsync()),
    async start() {
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Cannot start location updates: location services are disabled');
      }
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        timeInterval: 1000,
        distanceInterval: 0,
        // The native default is true, which would stop updates during a station.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: i18n.t('liveRace.location.notificationTitle'),
          notificationBody: i18n.t('liveRace.location.notificationBody'),
        },
      });
    },
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
