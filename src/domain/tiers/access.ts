import type { Entitlement } from '../schemas/entitlement';

export type Tier = 'free' | Entitlement['tier'];

export const FREE_RACE_COUNT = 3;

export type PaidFeature =
  | 'fullHistory'
  | 'personalPrediction'
  | 'tunedPacing'
  | 'watchTargets'
  /** Weaknesses and benchmarks. */
  | 'benchmarks'
  | 'coach';

/** Whether each paid feature is unlocked. PBs, export and deletion are open to every tier. */
export type Access = Readonly<{ tier: Tier } & Record<PaidFeature, boolean>>;

export function getTier(entitlement: Entitlement | null, now: number): Tier {
  return entitlement !== null && now < entitlement.expiresAt ? entitlement.tier : 'free';
}

function createAccess(tier: Tier): Access {
  const isSubscriber = tier !== 'free';
  return {
    tier,
    fullHistory: isSubscriber,
    personalPrediction: isSubscriber,
    tunedPacing: isSubscriber,
    watchTargets: isSubscriber,
    benchmarks: isSubscriber,
    coach: isSubscriber,
  };
}

const ACCESS_BY_TIER = {
  free: createAccess('free'),
  trial: createAccess('trial'),
  paid: createAccess('paid'),
};

/** Returns the same object for the same `tier`, so it is safe as a selector result. */
export function getAccess(tier: Tier): Access {
  return ACCESS_BY_TIER[tier];
}

/** Returns the races that may be opened. `races` must be sorted newest first. */
export function getUnlockedRaces<Race>(races: readonly Race[], access: Access): readonly Race[] {
  return access.fullHistory ? races : races.slice(0, FREE_RACE_COUNT);
}

/** `races` must be sorted newest first. */
export function isRaceLocked(
  raceId: string,
  races: readonly { id: string }[],
  access: Access,
): boolean {
  return !getUnlockedRaces(races, access).some(race => race.id === raceId);
}
