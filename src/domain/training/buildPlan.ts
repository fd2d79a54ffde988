import type { Draft } from '../schemas/common';
import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import { TRAINING_PLAN_ID, type TrainingPlan } from '../schemas/trainingPlan';
import { addCalendarDays, countDaysBetween, toLocalDate, type LocalDate } from '../time/localDate';
import { assessAthlete } from './assessAthlete';
import { countPlanWeeks, DAYS_IN_WEEK, MIN_FULL_PLAN_DAYS } from './planWeeks';

/** The plan for a later race starts this many days before it. */
const MAX_PLAN_DAYS = 52 * DAYS_IN_WEEK;

export interface PlanSettings {
  raceDate: LocalDate;
  trainingWeekdays: number[];
}

interface PlanInputs extends PlanSettings {
  profile: Profile;
  races: readonly Race[];
  racesUpdatedAt: number;
  previousPlan: TrainingPlan | null;
  now: number;
}

/**
 * A rebuilt plan keeps its start date, so the athlete keeps their progress. It restarts today
 * after the previous race, and when the race moves so close that only a taper fits.
 */
export function chooseStartDate(
  previousPlan: TrainingPlan | null,
  raceDate: LocalDate,
  today: LocalDate,
): LocalDate {
  if (previousPlan?.raceDate === raceDate) {
    return previousPlan.startDate;
  }
  const isContinued =
    previousPlan !== null &&
    previousPlan.startDate <= today &&
    previousPlan.raceDate > today &&
    countDaysBetween(today, raceDate) >= MIN_FULL_PLAN_DAYS;
  const startDate = isContinued ? previousPlan.startDate : today;
  const earliestDate = addCalendarDays(raceDate, -MAX_PLAN_DAYS);
  return startDate > earliestDate ? startDate : earliestDate;
}

/** `raceDate` must not be before the local date of `now`. */
export function buildPlan(inputs: PlanInputs): Draft<TrainingPlan> {
  const { profile, races, raceDate, now } = inputs;
  const today = toLocalDate(now);
  const startDate = chooseStartDate(inputs.previousPlan, raceDate, today);
  return {
    id: TRAINING_PLAN_ID,
    startDate,
    raceDate,
    trainingWeekdays: [...inputs.trainingWeekdays].sort((first, second) => first - second),
    daysPerWeek: inputs.trainingWeekdays.length,
    builtAt: now,
    weeks: countPlanWeeks({ startDate, raceDate }),
    athlete: assessAthlete(profile, races, today),
    racesUpdatedAt: inputs.racesUpdatedAt,
  };
}
