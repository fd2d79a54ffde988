import type { StationCode } from './course';
import type { CohortSex, Division } from './division';

export interface StationAmount {
  value: number;
  unit: 'meters' | 'reps';
}

export const STATION_AMOUNTS: Record<StationCode, StationAmount> = {
  ski_erg: { value: 1000, unit: 'meters' },
  sled_push: { value: 50, unit: 'meters' },
  sled_pull: { value: 50, unit: 'meters' },
  burpee_broad_jump: { value: 80, unit: 'meters' },
  row: { value: 1000, unit: 'meters' },
  farmers_carry: { value: 200, unit: 'meters' },
  sandbag_lunges: { value: 100, unit: 'meters' },
  wall_balls: { value: 100, unit: 'reps' },
};

/** The farmers carry load is per hand. */
const LOADS_KG: Partial<Record<StationCode, Record<'light' | 'standard' | 'heavy', number>>> = {
  sled_push: { light: 102, standard: 152, heavy: 202 },
  sled_pull: { light: 78, standard: 103, heavy: 153 },
  farmers_carry: { light: 16, standard: 24, heavy: 32 },
  sandbag_lunges: { light: 10, standard: 20, heavy: 30 },
  wall_balls: { light: 4, standard: 6, heavy: 9 },
};

/** Returns the race load, or null for a station without one. Doubles and relay use Open loads. */
export function getStationLoadKg(
  stationCode: StationCode,
  division: Division,
  sex: CohortSex,
): number | null {
  const loadsKg = LOADS_KG[stationCode];
  if (!loadsKg) {
    return null;
  }
  if (division === 'pro') {
    return sex === 'female' ? loadsKg.standard : loadsKg.heavy;
  }
  return sex === 'female' ? loadsKg.light : loadsKg.standard;
}
