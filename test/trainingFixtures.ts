import type { Draft } from '../src/domain/schemas/common';
import type { Session } from '../src/domain/schemas/session';
import {
  TRAINING_PLAN_ID,
  type Athlete,
  type TrainingPlan,
} from '../src/domain/schemas/trainingPlan';
import { addCalendarDays } from '../src/domain/time/localDate';
import { generateSessions } from '../src/domain/training/generateSessions';
import { listPlanWeeks } from '../src/domain/training/planWeeks';

/** Returns an Open man with the station times that are typical of `racePaceSecPerKm`. */
export function createAthlete(changes: Partial<Athlete> = {}): Athlete {
  const racePaceSecPerKm = changes.racePaceSecPerKm ?? 330;
  const scale = (durationSec: number) => Math.round((durationSec * racePaceSecPerKm) / 330);
  return {
    division: 'open',
    sex: 'male',
    racePaceSecPerKm,
    stationDurationsSec: {
      ski_erg: scale(270),
      sled_push: scale(180),
      sled_pull: scale(310),
      burpee_broad_jump: scale(340),
      row: scale(290),
      farmers_carry: scale(135),
      sandbag_lunges: scale(320),
      wall_balls: scale(410),
    },
    weakestStations: [],
    basis: 'prediction',
    ...changes,
  };
}

/** The default is 12 whole weeks from Monday 11 January 2027, on four days a week. */
export function createPlan({
  startDate = '2027-01-11',
  dayCount = 83,
  trainingWeekdays = [1, 3, 5, 6],
  athlete = createAthlete(),
} = {}): TrainingPlan {
  const raceDate = addCalendarDays(startDate, dayCount);
  return {
    id: TRAINING_PLAN_ID,
    updatedAt: 1,
    deletedAt: null,
    startDate,
    raceDate,
    trainingWeekdays,
    daysPerWeek: trainingWeekdays.length,
    builtAt: 1,
    weeks: listPlanWeeks({ startDate, raceDate }).length,
    athlete,
    racesUpdatedAt: 0,
  };
}

export function stampSession(session: Draft<Session>): Session {
  return { ...session, updatedAt: 1, deletedAt: null };
}

export function createSessions(plan = createPlan()): Session[] {
  return generateSessions(plan).map(stampSession);
}
