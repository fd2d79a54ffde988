import { addDays } from 'date-fns/addDays';
import { minBy } from 'es-toolkit/array';

import { getItem } from '../getItem';
import type { TrainingPlan } from '../schemas/trainingPlan';
import { getIsoWeekday, parseLocalDate, toLocalDate, type LocalDate } from '../time/localDate';
import { DAYS_IN_WEEK, listWeekDates, type PlanWeek } from './planWeeks';

/** The day before the race is a rest day. */
export const MIN_DAYS_TO_RACE = 2;
const FULL_SIMULATION_DAYS_TO_RACE = 14;
/** A plan too short to reach this week before its peak holds only the full simulation. */
const FIRST_HALF_SIMULATION_INDEX = 3;

export interface TrainingDay {
  date: LocalDate;
  daysToRace: number;
  isWeekend: boolean;
  week: PlanWeek;
}

export interface Simulation {
  day: TrainingDay;
  isFull: boolean;
}

/** Returns the days of `weeks` that can hold a session, earliest first. */
export function listTrainingDays(
  weeks: readonly PlanWeek[],
  trainingWeekdays: TrainingPlan['trainingWeekdays'],
): TrainingDay[] {
  // Every week starts on the same weekday, so the first gives the offsets of all.
  const weekLayout = listWeekDates(getItem(weeks, 0))
    .map((date, offset) => ({ offset, weekday: getIsoWeekday(date) }))
    .filter(({ weekday }) => trainingWeekdays.includes(weekday));

  return weeks
    .flatMap(week => {
      const weekStart = parseLocalDate(week.startDate);
      return weekLayout.map(({ offset, weekday }) => ({
        date: toLocalDate(addDays(weekStart, offset)),
        daysToRace: (week.weeksToRace + 1) * DAYS_IN_WEEK - 1 - offset,
        isWeekend: weekday >= 6,
        week,
      }));
    })
    .filter(({ daysToRace }) => daysToRace >= MIN_DAYS_TO_RACE);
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
