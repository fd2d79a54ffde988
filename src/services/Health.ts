import type { HealthWorkout } from '../domain/workout/healthWorkout';
import type { PermissionState } from './PermissionState';

/** Apple Health. The phone only writes workouts. On Android the permission is always `denied`. */
export interface Health {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Saving the same `workout.id` again adds nothing. */
  saveWorkout(workout: HealthWorkout): Promise<void>;
}
