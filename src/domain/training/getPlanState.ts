import type { Profile } from '../schemas/profile';
import type { Race } from '../schemas/race';
import type { TrainingPlan } from '../schemas/trainingPlan';
import type { LocalDate } from '../time/localDate';
import { findCurrentPlan, findRaceResult } from './planQueries';

export type PlanState =
  | { kind: 'noRaceDate' }
  | { kind: 'noPlan' | 'raceDay' | 'awaitingResult'; raceDate: LocalDate }
  | { kind: 'finished'; race: Race }
  | { kind: 'training'; plan: TrainingPlan };

interface PlanRecords {
  profile: Profile;
  races: readonly Race[];
  trainingPlans: readonly TrainingPlan[];
}

/** Returns where the athlete stands relative to the race date. */
export function getPlanState(records: PlanRecords, today: LocalDate): PlanState {
  const { raceDate } = records.profile;
  if (raceDate === null) {
    return { kind: 'noRaceDate' };
  }
  if (raceDate > today) {
    const plan = findCurrentPlan(records);
    return plan ? { kind: 'training', plan } : { kind: 'noPlan', raceDate };
  }
  const race = findRaceResult(records.races, raceDate);
  if (race) {
    return { kind: 'finished', race };
  }
  return { kind: raceDate === today ? 'raceDay' : 'awaitingResult', raceDate };
}
