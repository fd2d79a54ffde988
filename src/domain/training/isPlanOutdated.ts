import { xor } from 'es-toolkit/array';

import { getCohortSex } from '../course/division';
import type { Profile } from '../schemas/profile';
import type { TrainingPlan } from '../schemas/trainingPlan';

/**
 * Compares only synced values, never the clock or a derived fitness figure. Two devices with the
 * same records therefore agree, and one device's rebuild does not trigger another's.
 */
export function isPlanOutdated(plan: TrainingPlan, profile: Profile, racesUpdatedAt: number) {
  return (
    plan.raceDate !== profile.raceDate ||
    xor(plan.trainingWeekdays, profile.trainingWeekdays).length > 0 ||
    plan.athlete.division !== profile.division ||
    plan.athlete.sex !== getCohortSex(profile) ||
    plan.racesUpdatedAt < racesUpdatedAt
  );
}
