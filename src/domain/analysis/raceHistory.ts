import { uniqWith } from 'es-toolkit/array';

import type { Division } from '../course/division';
import type { Race } from '../schemas/race';
import { getUnlockedRaces, isRaceLocked, type Access } from '../tiers/access';
import {
  isEarlierRace,
  isEligibleRace,
  isSameCategory,
  type RaceCategory,
  type RaceOrder,
} from './eligibleRaces';

export interface RaceHistory {
  /** The races that the tier may show, newest first. */
  visibleRaces: Race[];
  lockedCount: number;
  /** The categories that have a personal best, most recently raced first. */
  categories: RaceCategory[];
}

/** Filters `races` (newest first) by `division`, or not at all for null. The lock ignores the filter. */
export function selectRaceHistory(
  races: readonly Race[],
  access: Access,
  division: Division | null,
): RaceHistory {
  const matchesFilter = (race: Race) => division === null || race.division === division;
  const matchingRaces = races.filter(matchesFilter);
  const visibleRaces = getUnlockedRaces(races, access).filter(matchesFilter);
  return {
    visibleRaces,
    lockedCount: matchingRaces.length - visibleRaces.length,
    categories: uniqWith(matchingRaces.filter(isEligibleRace), isSameCategory).map(race => ({
      division: race.division,
      teamType: race.teamType,
    })),
  };
}

/** `race` may be new, or an edit of one of `races`. */
export function isLockedAfterSave(
  race: RaceOrder,
  races: readonly Race[],
  access: Access,
): boolean {
  const laterRaces = races.filter(other => other.id !== race.id && isEarlierRace(race, other));
  return isRaceLocked(race.id, [...laterRaces, race], access);
}
