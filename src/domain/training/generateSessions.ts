import { partition } from 'es-toolkit/array';

import { getItem } from '../getItem';
import { deriveId } from '../ids/deriveId';
import type { Draft } from '../schemas/common';
import type { Session } from '../schemas/session';
import type { TrainingPlan } from '../schemas/trainingPlan';
import { fitWorkouts, type FittedWorkout } from './fitWorkouts';
import { listPlanWeeks, type PlanWeek } from './planWeeks';
import { scheduleWorkouts } from './scheduleWorkouts';
import { getBlocksDurationSec } from './steps';
import { listTrainingDays } from './trainingDays';
import { getSessionType } from './weekTemplates';

const FIRST_WEEK_MINUTES_PER_DAY = 45;
const MAX_MINUTES_PER_DAY = 70;
/** A taper-only plan has no earlier week to cut from. */
const TAPER_ONLY_MINUTES_PER_DAY = 35;
const WEEKLY_GROWTH_FACTOR = 1.05;
const MAX_GROWTH_FACTOR = 1.1;
const DELOAD_FACTOR = 0.7;
const TAPER_FACTOR = 0.5;
/** The other days of a simulation week, relative to their usual volume. */
const SIMULATION_WEEK_FACTOR = 0.85;
/** A shorter plan stops before the hardest stages instead of rushing through them. */
const MIN_PROGRESSION_WEEKS = 8;

/** Returns the keys that identify the plan inputs behind a session. */
export function getSessionSource(plan: Draft<TrainingPlan>): NonNullable<Session['source']> {
  return {
    scheduleKey: [plan.startDate, plan.raceDate, plan.trainingWeekdays.join('')].join('_'),
    athleteKey: deriveId(JSON.stringify(plan.athlete)),
  };
}

/** A deload repeats the stage of three weeks earlier, and the taper uses the first stage. */
function getProgress({ index, weeksToRace, phase, isDeload }: PlanWeek): number {
  const peakIndex = Math.max(index + weeksToRace - 1, MIN_PROGRESSION_WEEKS);
  return phase === 'taper' ? 0 : Math.max(0, isDeload ? index - 3 : index) / peakIndex;
}

/** `referenceMinutes` is the volume of the last week without a deload or a simulation, else Infinity. */
function getMaxMinutes(week: PlanWeek, dayCount: number, referenceMinutes: number): number {
  if (week.phase === 'taper' && referenceMinutes === Infinity) {
    return dayCount * TAPER_ONLY_MINUTES_PER_DAY;
  }
  if (week.phase === 'taper') {
    return referenceMinutes * TAPER_FACTOR;
  }
  if (week.isDeload) {
    return referenceMinutes * DELOAD_FACTOR;
  }
  return Math.min(
    dayCount * FIRST_WEEK_MINUTES_PER_DAY * WEEKLY_GROWTH_FACTOR ** week.index,
    dayCount * MAX_MINUTES_PER_DAY,
    referenceMinutes * MAX_GROWTH_FACTOR,
  );
}

function buildWorkouts(plan: Draft<TrainingPlan>): FittedWorkout[] {
  const { athlete, daysPerWeek } = plan;
  const weeks = listPlanWeeks(plan);
  const schedule = scheduleWorkouts(weeks, listTrainingDays(weeks, plan));
  let referenceMinutes = Infinity;

  return weeks.flatMap(week => {
    const options = { athlete, week, progress: getProgress(week) };
    const scheduled = getItem(schedule, week.index);
    const maxMinutes = getMaxMinutes(week, scheduled.length, referenceMinutes);
    const [simulations, others] = partition(
      scheduled,
      ({ kind }) => getSessionType(kind) === 'race_sim',
    );
    if (simulations.length > 0) {
      const othersShare = (others.length / daysPerWeek) * SIMULATION_WEEK_FACTOR;
      return [
        ...fitWorkouts(simulations, Infinity, options),
        ...fitWorkouts(others, maxMinutes * othersShare, options),
      ];
    }
    const workouts = fitWorkouts(others, maxMinutes, options);
    if (week.phase !== 'taper' && !week.isDeload) {
      referenceMinutes = getBlocksDurationSec(workouts.flatMap(({ steps }) => steps)) / 60;
    }
    return workouts;
  });
}

function buildSessions(plan: Draft<TrainingPlan>): Draft<Session>[] {
  const source = getSessionSource(plan);
  return buildWorkouts(plan)
    .filter(({ day }) => day.date >= plan.startDate)
    .sort((first, second) => second.day.daysToRace - first.day.daysToRace)
    .map(({ day, kind, steps }) => ({
      id: `session-${day.date}`,
      planId: plan.id,
      date: day.date,
      type: getSessionType(kind),
      steps,
      status: 'planned',
      heartRateAvg: null,
      source,
    }));
}

/** Every edit of a session is checked against the plan, which must not be generated each time. */
const sessionsByPlan = new WeakMap<Draft<TrainingPlan>, readonly Draft<Session>[]>();

/**
 * Returns every session of `plan`, earliest first. The result depends only on `plan`, and an id
 * only on its date, so two devices generate the same records.
 */
export function generateSessions(plan: Draft<TrainingPlan>): readonly Draft<Session>[] {
  const sessions = sessionsByPlan.get(plan) ?? buildSessions(plan);
  sessionsByPlan.set(plan, sessions);
  return sessions;
}
