import type { HealthWorkout } from '../../src/domain/workout/healthWorkout';
import { createFakePermission } from './fakePermission';

export function createFakeHealth() {
  const permission = createFakePermission();
  const workoutsById = new Map<string, HealthWorkout>();
  return {
    ...permission,
    async saveWorkout(workout: HealthWorkout) {
      if ((await permission.getPermission()) !== 'granted') {
        throw new Error(`Cannot save workout ${workout.id}: Health permission is not granted`);
      }
      workoutsById.set(workout.id, workout);
    },
    listWorkouts: () => [...workoutsById.values()],
  };
}
