import type { Activity } from '../../domain/timer/activity';
import { isFinal } from '../../domain/timer/readings';
import {
  createHealthWorkout,
  healthWorkoutSchema,
  type HealthWorkout,
} from '../../domain/workout/healthWorkout';
import { i18n } from '../../locales/i18n';
import { createDeviceValue } from '../../storage/deviceValue';
import type { StoreContext } from '../StoreContext';

export interface HealthExportResult {
  hasHealthError: boolean;
}

/** Copies what the phone timed to Apple Health. A failure there never blocks the app's own save. */
export function createHealthExport({ services, database, records }: StoreContext) {
  const { health, toast, platform } = services;
  const storedRace = createDeviceValue(database, 'pendingHealthRace', healthWorkoutSchema);
  /** The last race that the phone timed. It is exported only if the athlete saves it. */
  let pendingRace: HealthWorkout | null = null;

  async function exportWorkout(workout: HealthWorkout): Promise<HealthExportResult> {
    try {
      if (platform === 'ios' && (await health.getPermission()) === 'granted') {
        await health.saveWorkout(workout);
      }
      return { hasHealthError: false };
    } catch {
      return { hasHealthError: true };
    }
  }

  return {
    exportWorkout,

    async holdFinishedRace(activity: Activity | null) {
      if (activity?.race && isFinal(activity.timer) && activity.id !== pendingRace?.id) {
        pendingRace = createHealthWorkout(activity);
        // After a failed write, the copy in memory still serves this launch.
        await Promise.allSettled([storedRace.write(pendingRace)]);
      }
    },

    async exportSavedRace() {
      const race = pendingRace;
      if (race && records.state.getState().races.some(({ id }) => id === race.id)) {
        pendingRace = null;
        if ((await exportWorkout(race)).hasHealthError) {
          toast.show(i18n.t('workout.health.failed'));
        }
        // A value that is left behind is exported again, which Health ignores.
        await Promise.allSettled([storedRace.remove()]);
      }
    },

    async load() {
      pendingRace = await storedRace.read();
    },
  };
}
