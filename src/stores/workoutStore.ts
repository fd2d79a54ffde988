import { z } from 'zod';

import { idSchema } from '../domain/schemas/common';
import type { Activity } from '../domain/timer/activity';
import { isFinal } from '../domain/timer/readings';
import { getWorkoutResult } from '../domain/workout/getWorkoutResult';
import { createHealthWorkout } from '../domain/workout/healthWorkout';
import { createDeviceValue } from '../storage/deviceValue';
import type { LiveTimerStore } from './liveTimerStore';
import type { StoreContext } from './StoreContext';
import type { TrainingStore } from './trainingStore';
import { createHealthExport, type HealthExportResult } from './workout/createHealthExport';
import { createStepAlerts } from './workout/createStepAlerts';

/** The watch repeats a result until it is acknowledged, so recent saves are remembered. */
const MAX_SAVED_ID_COUNT = 50;

/** Saves finished workouts, and keeps the step alerts in line with the live timer. */
export function createWorkoutStore(
  context: StoreContext,
  { liveTimer, training }: { liveTimer: LiveTimerStore; training: TrainingStore },
) {
  const { services, database, records } = context;
  const storedSavedIds = createDeviceValue(database, 'savedWorkoutIds', z.array(idSchema));
  const storedHasSeenPrompt = createDeviceValue(database, 'hasSeenAlertsPrompt', z.boolean());
  const stepAlerts = createStepAlerts(services.notifier);
  const healthExport = createHealthExport(context);
  let savedIds: string[] = [];
  let hasSeenPrompt = false;

  function saveResult({ sessionId, timer }: Activity): Promise<void> {
    const result = getWorkoutResult(timer);
    const session = records.state.getState().sessions.find(({ id }) => id === sessionId);
    // A session that was timed twice, as on the phone and the watch, keeps its first result.
    const hasOtherResult =
      session?.status === 'done' && session.result && session.result.startedAt !== result.startedAt;
    return session && !hasOtherResult
      ? training.completeSession(session.id, result)
      : training.saveFreeWorkout(result);
  }

  /** Rejects on a failed write. Repeating it for the same `activity.id` changes nothing. */
  async function saveFinishedWorkout(activity: Activity): Promise<void> {
    if (savedIds.includes(activity.id)) {
      return;
    }
    await saveResult(activity);
    const nextIds = [...savedIds, activity.id].slice(-MAX_SAVED_ID_COUNT);
    await storedSavedIds.write(nextIds);
    savedIds = nextIds;
  }

  /** Saves the workout that the phone timed. The live timer keeps it until the save succeeds. */
  async function saveLiveWorkout(): Promise<HealthExportResult> {
    const { activity } = liveTimer.state.getState();
    if (activity?.program.kind !== 'workout' || !isFinal(activity.timer)) {
      throw new Error('Cannot save the live workout: the timer holds no finished workout');
    }
    await saveFinishedWorkout(activity);
    const exportResult = await healthExport.exportWorkout(createHealthWorkout(activity));
    await liveTimer.dismiss();
    return exportResult;
  }

  function handleTimerChange() {
    const { activity } = liveTimer.state.getState();
    void stepAlerts.update(activity);
    void healthExport.holdFinishedRace(activity);
  }

  return {
    saveFinishedWorkout,
    saveLiveWorkout,
    hasSeenAlertsPrompt: () => hasSeenPrompt,
    /** Nearly every session has a timed step, so the prompt is shown once. Settings offers it again. */
    async markAlertsPromptSeen() {
      hasSeenPrompt = true;
      // After a failed write, the prompt is shown again in the next launch.
      await Promise.allSettled([storedHasSeenPrompt.write(true)]);
    },
    async load() {
      hasSeenPrompt = (await storedHasSeenPrompt.read()) ?? false;
      savedIds = (await storedSavedIds.read()) ?? [];
      await healthExport.load();
    },
    start() {
      handleTimerChange();
      const subscriptions = [
        liveTimer.state.subscribe(handleTimerChange),
        records.state.subscribe(() => void healthExport.exportSavedRace()),
        // The notification permission can change in the background.
        services.appLifecycle.onForeground(() => {
          stepAlerts.invalidate();
          handleTimerChange();
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    clear: () => stepAlerts.update(null),
  };
}

export type WorkoutStore = ReturnType<typeof createWorkoutStore>;
