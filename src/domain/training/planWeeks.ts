import { range } from 'es-toolkit/math';

import type { TrainingPlan } from '../schemas/trainingPlan';
import { addCalendarDays, countDaysBetween, type LocalDate } from '../time/localDate';

export const DAYS_IN_WEEK = 7;
/** A plan that starts fewer days than this before the race is taper only. */
export const MIN_FULL_PLAN_DAYS = 21;

const BASE_SHARE = 0.35;
const PEAK_SHARE = 0.25;
const DELOAD_INTERVAL_WEEKS = 4;
/** The first two weeks hold no load to recover from. */
const FIRST_DELOAD_INDEX = 2;

export type Phase = 'base' | 'build' | 'peak' | 'taper';

/** Seven days counted back from the race date, so the last week ends on race day. */
export interface PlanWeek {
  index: number;
  /** 0 in race week. */
  weeksToRace: number;
  /** In the first week this may precede the plan's start date. */
  startDate: LocalDate;
  endDate: LocalDate;
  phase: Phase;
  /** 0 in the first week of `phase`. */
  indexInPhase: number;
  isDeload: boolean;
}

type PlanDates = Pick<TrainingPlan, 'startDate' | 'raceDate'>;

function getPhase(index: number, trainingWeekCount: number): Phase {
  if (index >= trainingWeekCount) {
    return 'taper';
  }
  if (index >= trainingWeekCount - Math.round(trainingWeekCount * PEAK_SHARE)) {
    return 'peak';
  }
  return index < Math.round(trainingWeekCount * BASE_SHARE) ? 'base' : 'build';
}

export function countPlanWeeks({ startDate, raceDate }: PlanDates): number {
  return Math.floor(countDaysBetween(startDate, raceDate) / DAYS_IN_WEEK) + 1;
}

export function listPlanWeeks({ startDate, raceDate }: PlanDates): PlanWeek[] {
  const weekCount = countPlanWeeks({ startDate, raceDate });
  const isTaperOnly = countDaysBetween(startDate, raceDate) < MIN_FULL_PLAN_DAYS;
  const trainingWeekCount = isTaperOnly ? 0 : weekCount - 1;
  const phases = range(weekCount).map(index => getPhase(index, trainingWeekCount));

  return phases.map((phase, index) => {
    const weeksToRace = weekCount - 1 - index;
    const endDate = addCalendarDays(raceDate, -weeksToRace * DAYS_IN_WEEK);
    return {
      index,
      weeksToRace,
      startDate: addCalendarDays(endDate, 1 - DAYS_IN_WEEK),
      endDate,
      phase,
      indexInPhase: index - phases.indexOf(phase),
      // Counted back from the race, so that no deload precedes the taper or holds the full simulation.
      isDeload:
        phase !== 'taper' &&
        index >= FIRST_DELOAD_INDEX &&
        weeksToRace % DELOAD_INTERVAL_WEEKS === 0,
    };
  });
}

export function isInWeek(week: PlanWeek, date: LocalDate): boolean {
  return date >= week.startDate && date <= week.endDate;
}

export function findWeek(weeks: readonly PlanWeek[], date: LocalDate): PlanWeek | null {
  return weeks.find(week => isInWeek(week, date)) ?? null;
}

export function listWeekDates(week: PlanWeek): LocalDate[] {
  return range(DAYS_IN_WEEK).map(offset => addCalendarDays(week.startDate, offset));
}
