import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';

import type { Health } from '../Health';
import type { PermissionState } from '../PermissionState';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

const PERMISSION_STATES: Record<AuthorizationStatus, PermissionState> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

const ACTIVITY_TYPES = {
  running: WorkoutActivityType.running,
  crossTraining: WorkoutActivityType.crossTraining,
};

/** On Android the library resolves to stubs that log a warning when they are called. */
function isAvailable(): boolean {
  return Platform.OS === 'ios' && isHealthDataAvailable();
}

async function getPermission(): Promise<PermissionState> {
  return isAvailable() ? PERMISSION_STATES[authorizationStatusFor(WORKOUT_TYPE)] : 'denied';
}

export function createHealth(): Health {
  return {
    getPermission,
    async requestPermission() {
      if (isAvailable()) {
        // The result says only that the prompt completed, not what the athlete answered.
        await requestAuthorization({ toShare: [WORKOUT_TYPE] });
      }
      return getPermission();
    },
    async saveWorkout({ id, activityType, startedAtMs, endedAtMs, distanceM }) {
      await saveWorkoutSample(
        ACTIVITY_TYPES[activityType],
        [],
        new Date(startedAtMs),
        new Date(endedAtMs),
        { distance: distanceM ?? undefined },
        // HealthKit keeps one sample per sync identifier.
        { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: 1 },
      );
    },
  };
}
