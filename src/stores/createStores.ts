import { createAccountStore } from './accountStore';
import { createBenchmarksStore } from './benchmarksStore';
import { createCoachStore } from './coachStore';
import { createDataExportStore } from './dataExportStore';
import { createLiveTimerStore } from './liveTimerStore';
import { createPacingStore } from './pacingStore';
import { createPreferencesStore } from './preferencesStore';
import { createProfileStore } from './profileStore';
import { createRaceDraftStore } from './raceDraftStore';
import { createRacesStore } from './racesStore';
import { createRemindersStore } from './remindersStore';
import { createSensorsStore } from './sensorsStore';
import type { StoreContext } from './StoreContext';
import { createSubscriptionStore } from './subscriptionStore';
import { createTrainingStore } from './trainingStore';
import { createWatchStore } from './watchStore';
import { createWorkoutStore } from './workoutStore';

/** Returns the stores in dependency order, which is also the order in which they load and start. */
export function createStores(context: StoreContext, deleteLocalData: () => Promise<void>) {
  const preferences = createPreferencesStore(context);
  const account = createAccountStore(context, { deleteLocalData });
  const subscription = createSubscriptionStore(context, { account });
  const benchmarks = createBenchmarksStore(context, { subscription });
  const pacing = createPacingStore(context);
  const training = createTrainingStore(context);
  const reminders = createRemindersStore(context);
  const liveTimer = createLiveTimerStore(context, { preferences });
  const raceDraft = createRaceDraftStore(context, { liveTimer, training });
  const workout = createWorkoutStore(context, { liveTimer, training });

  return {
    records: context.records,
    profile: createProfileStore(context),
    races: createRacesStore(context),
    preferences,
    account,
    subscription,
    benchmarks,
    pacing,
    training,
    liveTimer,
    raceDraft,
    workout,
    reminders,
    sensors: createSensorsStore(context, { liveTimer, reminders }),
    coach: createCoachStore(context, { subscription, benchmarks }),
    watch: createWatchStore(context, { preferences, subscription, pacing, raceDraft, workout }),
    dataExport: createDataExportStore(context, { subscription }),
  };
}

export type Stores = ReturnType<typeof createStores>;
