import { createStore } from 'zustand/vanilla';

import type { Session, WorkoutResult } from '../domain/schemas/session';
import { toLocalDate } from '../domain/time/localDate';
import type { PlanSettings } from '../domain/training/buildPlan';
import { getSessionSource } from '../domain/training/generateSessions';
import type { MoveOption } from '../domain/training/moveOptions';
import { findStoredPlan } from '../domain/training/planQueries';
import type { StoreContext } from './StoreContext';
import {
  buildPlanEntries,
  buildSessionEntries,
  buildSettingsEntries,
} from './training/planEntries';

interface TrainingState {
  /** True while the stored sessions lag behind the profile because a write failed. */
  hasRebuildError: boolean;
}

/** Writes the plan and its sessions, which screens read from the records store. */
export function createTrainingStore(context: StoreContext) {
  const { repository, records } = context;
  const state = createStore<TrainingState>(() => ({ hasRebuildError: false }));

  /** Brings the plan in line with the profile, then the sessions in line with the plan. */
  async function rebuildPlan() {
    try {
      await repository.transact(() => buildPlanEntries(context));
      await repository.transact(() => buildSessionEntries(context));
      state.setState({ hasRebuildError: false });
    } catch {
      state.setState({ hasRebuildError: true });
    }
  }

  function findSession(id: string): Session | undefined {
    return records.state.getState().sessions.find(session => session.id === id);
  }

  function saveFreeWorkout({ heartRateAvg, ...result }: WorkoutResult): Promise<void> {
    return repository.save('sessions', [
      {
        // Derived from the start time, so a repeated save makes no duplicate.
        id: `workout-${result.startedAt}`,
        planId: null,
        date: toLocalDate(result.startedAt),
        type: 'easy_run',
        steps: [],
        status: 'done',
        heartRateAvg,
        result,
      },
    ]);
  }

  /** Without `workoutResult` the session is only marked done. */
  async function completeSession(id: string, workoutResult?: WorkoutResult): Promise<void> {
    if (!workoutResult) {
      return repository.update('sessions', id, { status: 'done' });
    }
    // A rebuild can remove a session while it is being timed.
    if (!findSession(id)) {
      return saveFreeWorkout(workoutResult);
    }
    const { heartRateAvg, ...result } = workoutResult;
    return repository.update('sessions', id, { status: 'done', heartRateAvg, result });
  }

  function moveSession(session: Session, { date, swappedSession }: MoveOption): Promise<void> {
    // A missed session of an earlier schedule joins the current one, or a rebuild would remove it.
    const plan = findStoredPlan(records.state.getState().trainingPlans);
    return repository.save('sessions', [
      { ...session, ...(plan && { source: getSessionSource(plan) }), date },
      ...(swappedSession ? [{ ...swappedSession, date: session.date }] : []),
    ]);
  }

  /** Saves the race date and weekdays in the profile, and builds or rebuilds the plan. */
  async function savePlanSettings(settings: PlanSettings): Promise<void> {
    await repository.transact(() => buildSettingsEntries(context, settings));
    await repository.transact(() => buildSessionEntries(context));
  }

  return {
    state,
    rebuildPlan,
    savePlanSettings,
    completeSession,
    saveFreeWorkout,
    moveSession,
    skipSession: (id: string) => repository.update('sessions', id, { status: 'skipped' }),
    reopenSession: (id: string) => repository.update('sessions', id, { status: 'planned' }),
    deleteFreeWorkout: (id: string) => repository.remove('sessions', [id]),
    start() {
      void rebuildPlan();
      return records.state.subscribe((current, previous) => {
        const keys = ['profile', 'races', 'trainingPlans', 'sessions'] as const;
        if (keys.some(key => current[key] !== previous[key])) {
          void rebuildPlan();
        }
      });
    },
  };
}

export type TrainingStore = ReturnType<typeof createTrainingStore>;
