import { minBy, partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { getItem } from '../getItem';
import type { TrainingPlan } from '../schemas/trainingPlan';
import { addCalendarDays, getIsoWeekday, type LocalDate } from '../time/localDate';
import { DAYS_IN_WEEK, type PlanWeek } from './planWeeks';

/** The day before the race is a rest day. */
export const MIN_DAYS_TO_RACE = 2;
const EXTRA_DAY_DAYS_TO_RACE = 4;
const FULL_SIMULATION_DAYS_TO_RACE = 14;
/** A plan too short to reach this week before its peak holds only the full simulation. */
const FIRST_HALF_SIMULATION_INDEX = 3;

type TrainingSchedule = Pick<TrainingPlan, 'raceDate' | 'trainingWeekdays'>;

export interface TrainingDay {
  date: LocalDate;
  daysToRace: number;
  isWeekend: boolean;
  week: PlanWeek;
}

interface Simulation {
  day: TrainingDay;
  isFull: boolean;
}

/** Returns the ISO weekday `daysToRace` days before a race on `raceWeekday`. */
function getWeekday(raceWeekday: number, daysToRace: number): number {
  return ((raceWeekday - 1 + DAYS_IN_WEEK - (daysToRace % DAYS_IN_WEEK)) % DAYS_IN_WEEK) + 1;
}

/**
 * The race and its eve can take most of the chosen weekdays, which would cut the taper by more
 * than 60%. Returns the days to the race of the one day that race week then adds, else null.
 */
function findExtraTaperDay({ raceDate, trainingWeekdays }: TrainingSchedule): number | null {
  const raceWeekday = getIsoWeekday(raceDate);
  const [chosenDays, freeDays] = partition(range(MIN_DAYS_TO_RACE, DAYS_IN_WEEK), daysToRace =>
    trainingWeekdays.includes(getWeekday(raceWeekday, daysToRace)),
  );
  if (chosenDays.length >= trainingWeekdays.length / 2) {
    return null;
  }
  return minBy(freeDays, daysToRace => Math.abs(daysToRace - EXTRA_DAY_DAYS_TO_RACE)) ?? null;
}

export function findExtraTaperDate(schedule: TrainingSchedule): LocalDate | null {
  const daysToRace = findExtraTaperDay(schedule);
  return daysToRace === null ? null : addCalendarDays(schedule.raceDate, -daysToRace);
}

/** Returns the days of `weeks` that can hold a session, earliest first. */
export function listTrainingDays(
  weeks: readonly PlanWeek[],
  schedule: TrainingSchedule,
): TrainingDay[] {
  const raceWeekday = getIsoWeekday(schedule.raceDate);
  const extraDay = findExtraTaperDay(schedule);
  const isTrainingDay = (daysToRace: number) =>
    daysToRace === extraDay ||
    schedule.trainingWeekdays.includes(getWeekday(raceWeekday, daysToRace));

  return range(MIN_DAYS_TO_RACE, weeks.length * DAYS_IN_WEEK)
    .reverse()
    .filter(isTrainingDay)
    .map(daysToRace => ({
      date: addCalendarDays(schedule.raceDate, -daysToRace),
      daysToRace,
      isWeekend: getWeekday(raceWeekday, daysToRace) >= 6,
      week: getItem(weeks, weeks.length - 1 - Math.floor(daysToRace / DAYS_IN_WEEK)),
    }));
}

/**
 * Returns the full simulation nearest to two weeks before the race, and a half simulation on the
 * last day of the build phase that is at least a week earlier and outside a deload.
 */
export function chooseSimulations(days: readonly TrainingDay[]): Simulation[] {
  const candidates = days.filter(({ week }) => week.phase !== 'taper' && !week.isDeload);
  const fullDay = minBy(candidates, day => Math.abs(day.daysToRace - FULL_SIMULATION_DAYS_TO_RACE));
  if (!fullDay) {
    return [];
  }
  const halfDay = candidates
    .filter(day => day.week.phase === 'build' && day.week.index >= FIRST_HALF_SIMULATION_INDEX)
    .filter(day => day.daysToRace >= fullDay.daysToRace + DAYS_IN_WEEK)
    .at(-1);
  return [...(halfDay ? [{ day: halfDay, isFull: false }] : []), { day: fullDay, isFull: true }];
}
