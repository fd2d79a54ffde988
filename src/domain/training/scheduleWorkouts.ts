import { groupBy, maxBy, partition } from 'es-toolkit/array';

import type { SessionType } from '../schemas/session';
import type { PlanWeek } from './planWeeks';
import { isHardSession } from './sessionQueries';
import { chooseSimulations, type TrainingDay } from './trainingDays';
import { getSessionType, listWeekKinds, type WorkoutKind } from './weekTemplates';

/** A day between two sessions. */
const MIN_GAP_DAYS = 2;
const IDEAL_HARD_GAP_DAYS = 3;
const SIMULATION_RECOVERY_DAYS = 2;

export interface ScheduledWorkout {
  day: TrainingDay;
  kind: WorkoutKind;
}

function isHardKind(kind: WorkoutKind): boolean {
  return isHardSession(getSessionType(kind));
}

function hasStationLoad(type: SessionType): boolean {
  return type === 'compromised_run' || type === 'station_strength' || type === 'race_sim';
}

/** Returns the days from `day` to the nearest workout whose type matches, at most `maxGapDays`. */
function getGapDays(
  { daysToRace }: TrainingDay,
  workouts: readonly ScheduledWorkout[],
  matches: (type: SessionType) => boolean,
  maxGapDays: number,
): number {
  for (let gapDays = 1; gapDays < maxGapDays; gapDays += 1) {
    const isAtGap = ({ day }: ScheduledWorkout) =>
      day.daysToRace === daysToRace - gapDays || day.daysToRace === daysToRace + gapDays;
    if (workouts.some(workout => isAtGap(workout) && matches(getSessionType(workout.kind)))) {
      return gapDays;
    }
  }
  return maxGapDays;
}

/** The day before a simulation and the two days after it are easy. */
function isRecoveryDay(day: TrainingDay, workouts: readonly ScheduledWorkout[]): boolean {
  return workouts.some(workout => {
    const daysAfter = workout.day.daysToRace - day.daysToRace;
    const isNear = daysAfter >= -1 && daysAfter <= SIMULATION_RECOVERY_DAYS;
    return isNear && getSessionType(workout.kind) === 'race_sim';
  });
}

/** Returns how well `day` suits `kind` beside `workouts`: higher is better, and 0 is not allowed. */
function scoreDay(day: TrainingDay, kind: WorkoutKind, workouts: readonly ScheduledWorkout[]) {
  if (kind === 'easy_run' || kind === 'transition_practice') {
    return 1;
  }
  if (isRecoveryDay(day, workouts)) {
    return 0;
  }
  if (kind === 'long_run') {
    return day.isWeekend ? 2 : 1;
  }
  if (kind === 'station_strength') {
    return getGapDays(day, workouts, hasStationLoad, MIN_GAP_DAYS);
  }
  const gapDays = getGapDays(day, workouts, isHardSession, IDEAL_HARD_GAP_DAYS);
  return gapDays < MIN_GAP_DAYS ? 0 : gapDays;
}

function scheduleWeek(
  week: PlanWeek,
  days: readonly TrainingDay[],
  fixedWorkouts: readonly ScheduledWorkout[],
): ScheduledWorkout[] {
  const workouts = fixedWorkouts.filter(({ day }) => day.week === week);
  // Hard sessions choose their days first. A fixed workout replaces the first of them.
  const kinds = partition(listWeekKinds(week, days.length), isHardKind)
    .flat()
    .slice(workouts.length);

  for (const kind of kinds) {
    const neighbors = [...fixedWorkouts, ...workouts];
    const options = days
      .filter(day => !workouts.some(workout => workout.day === day))
      .map(day => ({ day, score: scoreDay(day, kind, neighbors) }));
    const best = maxBy(options, ({ score }) => score);
    if (best && best.score > 0) {
      workouts.push({ day: best.day, kind });
    }
  }

  // A day that suited no kind gets an easy run.
  return days.map(
    day => workouts.find(workout => workout.day === day) ?? { day, kind: 'easy_run' },
  );
}

/** Returns the workouts that the rest are arranged around: simulations and the last intervals. */
function listFixedWorkouts(days: readonly TrainingDay[]): ScheduledWorkout[] {
  const workouts = chooseSimulations(days).map(({ day, isFull }): ScheduledWorkout => ({
    day,
    kind: isFull ? 'full_simulation' : 'half_simulation',
  }));
  const firstRaceWeekDay = days.find(({ week }) => week.weeksToRace === 0);
  return firstRaceWeekDay
    ? [...workouts, { day: firstRaceWeekDay, kind: 'tempo_intervals' }]
    : workouts;
}

/** Returns the workouts of each week in date order, one for each of `days`. */
export function scheduleWorkouts(
  weeks: readonly PlanWeek[],
  days: readonly TrainingDay[],
): ScheduledWorkout[][] {
  const fixedWorkouts = listFixedWorkouts(days);
  const daysByWeek = groupBy(days, ({ week }) => week.index);
  let previousWorkouts: ScheduledWorkout[] = [];
  return weeks.map(week => {
    const weekDays = daysByWeek[week.index] ?? [];
    previousWorkouts = scheduleWeek(week, weekDays, [...previousWorkouts, ...fixedWorkouts]);
    return previousWorkouts;
  });
}
