import { sumBy } from 'es-toolkit/math';

import type { Draft } from '../schemas/common';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import type { Session } from '../schemas/session';
import { TRAINING_PLAN_ID, type TrainingPlan } from '../schemas/trainingPlan';
import type { LocalDate } from '../time/localDate';
import { isInWeek, listPlanWeeks, type PlanWeek } from './planWeeks';
import { getPlannedMinutes } from './sessionQueries';

export interface WeekSummary<Item = Session> extends PlanWeek {
  /** Includes free workouts, which add no planned minutes. */
  sessions: Item[];
  plannedMinutes: number;
}

export function findStoredPlan(trainingPlans: readonly TrainingPlan[]): TrainingPlan | null {
  return trainingPlans.find(({ id }) => id === TRAINING_PLAN_ID) ?? null;
}

/** Returns the plan for the profile's race date. A plan for another date is not current. */
export function findCurrentPlan(records: {
  profile: Profile | null;
  trainingPlans: readonly TrainingPlan[];
}): TrainingPlan | null {
  const plan = findStoredPlan(records.trainingPlans);
  return plan !== null && plan.raceDate === records.profile?.raceDate ? plan : null;
}

export function summarizeWeeks<Item extends Draft<Session>>(
  plan: Draft<TrainingPlan>,
  sessions: readonly Item[],
): WeekSummary<Item>[] {
  return listPlanWeeks(plan).map(week => {
    const weekSessions = sessions.filter(({ date }) => isInWeek(week, date));
    return {
      ...week,
      sessions: weekSessions,
      plannedMinutes: sumBy(weekSessions, getPlannedMinutes),
    };
  });
}

/** Counts the sessions of the plan in `sessions`; free workouts do not count. */
export function countProgress(sessions: readonly Session[]) {
  const planSessions = sessions.filter(({ planId }) => planId !== null);
  return {
    doneCount: planSessions.filter(({ status }) => status === 'done').length,
    totalCount: planSessions.length,
  };
}

/** Returns the first competition from `raceDate` on. `races` must be newest first. */
export function findRaceResult(races: readonly Race[], raceDate: LocalDate): Race | null {
  return (
    races.filter(race => race.date >= raceDate && race.raceType === 'competition').at(-1) ?? null
  );
}
