import { sumBy } from 'es-toolkit/math';

import type { StationCode } from '../course/course';
import { getStationLoadKg, STATION_AMOUNTS } from '../course/stationStandards';
import type { Activity, SessionStep, StepBlock } from '../schemas/session';
import type { Athlete } from '../schemas/trainingPlan';

/** Race runs are 20% slower than the athlete's 1 km interval pace. */
const RACE_PACE_FACTOR = 1.2;

/** Multiples of the 1 km interval pace. */
const PACE_FACTORS: Partial<Record<Activity, number>> = {
  interval_run: 1,
  tempo_run: 1.07,
  race_run: RACE_PACE_FACTOR,
  easy_run: 1.33,
  entry_run: 1.33,
  exit_run: 1.33,
};

const LIFT_SEC_PER_REP = 5;
/** The sizes that gyms stock. Other equipment comes in single kilograms. */
const LOAD_INCREMENTS_KG: Partial<Record<StationCode, number>> = {
  sled_push: 5,
  sled_pull: 5,
  farmers_carry: 2,
  sandbag_lunges: 2,
};

function getPace(activity: Activity, athlete: Athlete): number | null {
  const factor = PACE_FACTORS[activity];
  return factor ? Math.round((athlete.racePaceSecPerKm / RACE_PACE_FACTOR) * factor) : null;
}

function getLoadKg(stationCode: StationCode, athlete: Athlete, loadFactor: number): number | null {
  const raceLoadKg = getStationLoadKg(stationCode, athlete.division, athlete.sex);
  if (raceLoadKg === null || loadFactor === 1) {
    return raceLoadKg;
  }
  const incrementKg = LOAD_INCREMENTS_KG[stationCode] ?? 1;
  return Math.round((raceLoadKg * loadFactor) / incrementKg) * incrementKg;
}

export function createTimedStep(
  activity: Activity,
  durationSec: number,
  athlete: Athlete,
): SessionStep {
  return {
    activity,
    amount: durationSec,
    unit: 'seconds',
    plannedSec: durationSec,
    paceSecPerKm: getPace(activity, athlete),
    loadKg: null,
  };
}

export function createRunStep(
  activity: Activity,
  distanceM: number,
  athlete: Athlete,
): SessionStep {
  const paceSecPerKm = getPace(activity, athlete) ?? athlete.racePaceSecPerKm;
  return {
    activity,
    amount: distanceM,
    unit: 'meters',
    plannedSec: Math.round((paceSecPerKm * distanceM) / 1000),
    paceSecPerKm,
    loadKg: null,
  };
}

/** `fraction` is a share of the race's distance or reps, and `loadFactor` a share of its load. */
export function createStationStep(
  stationCode: StationCode,
  { fraction, loadFactor = 1 }: { fraction: number; loadFactor?: number },
  athlete: Athlete,
): SessionStep {
  const { value, unit } = STATION_AMOUNTS[stationCode];
  return {
    activity: stationCode,
    amount: unit === 'reps' ? Math.round(value * fraction) : value * fraction,
    unit,
    plannedSec: Math.ceil(athlete.stationDurationsSec[stationCode] * fraction),
    paceSecPerKm: null,
    loadKg: getLoadKg(stationCode, athlete, loadFactor),
  };
}

export function createTimedStationStep(
  stationCode: StationCode,
  durationSec: number,
  athlete: Athlete,
): SessionStep {
  return {
    ...createTimedStep(stationCode, durationSec, athlete),
    loadKg: getLoadKg(stationCode, athlete, 1),
  };
}

/** A lift has no load: the division sets none, so the athlete picks it. */
export function createLiftStep(activity: 'squat' | 'deadlift', repCount: number): SessionStep {
  return {
    activity,
    amount: repCount,
    unit: 'reps',
    plannedSec: repCount * LIFT_SEC_PER_REP,
    paceSecPerKm: null,
    loadKg: null,
  };
}

export function getBlocksDurationSec(blocks: readonly StepBlock[]): number {
  return sumBy(blocks, block => block.repeatCount * sumBy(block.steps, step => step.plannedSec));
}
