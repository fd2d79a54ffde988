import { groupBy } from 'es-toolkit/array';

import { COURSE } from '../course/course';
import type { Race } from '../schemas/race';
import { getMeasuredDurations, type SegmentDurations } from './comparableDurations';
import {
  isEarlierRace,
  isEligibleRace,
  listEarlierEligibleRaces,
  listEligibleRaces,
  type RaceCategory,
  type RaceResult,
} from './eligibleRaces';

interface PersonalBestComparison {
  /** The fastest earlier eligible race in the same category. */
  previousBest: Race | null;
  /** Negative when faster. Null without `previousBest`, and for an incomplete race. */
  deltaSec: number | null;
  /** True when an eligible race beats `previousBest`. False for a first race. */
  isNewPersonalBest: boolean;
}

/** Of two equal times, the earlier race keeps the personal best. */
function isBetterRace(race: Race, otherRace: Race): boolean {
  return race.totalSec === otherRace.totalSec
    ? isEarlierRace(race, otherRace)
    : race.totalSec < otherRace.totalSec;
}

function findBestRace(races: readonly Race[]): Race | null {
  return races.reduce<Race | null>(
    (best, race) => (best === null || isBetterRace(race, best) ? race : best),
    null,
  );
}

export function findPersonalBest(races: readonly Race[], category: RaceCategory): Race | null {
  return findBestRace(listEligibleRaces(races, category));
}

/** Returns the id of the personal best of every category, in one pass over `races`. */
export function getPersonalBestIds(races: readonly Race[]): Set<string> {
  const racesByCategory = groupBy(
    races.filter(isEligibleRace),
    race => `${race.division}/${race.teamType}`,
  );
  return new Set(Object.values(racesByCategory).flatMap(group => findBestRace(group)?.id ?? []));
}

/** `race` may be unsaved, or one of `races`. */
export function compareWithPersonalBest(
  races: readonly Race[],
  race: RaceResult,
): PersonalBestComparison {
  const previousBest = findBestRace(listEarlierEligibleRaces(races, race));
  const deltaSec = previousBest && race.complete ? race.totalSec - previousBest.totalSec : null;
  return {
    previousBest,
    deltaSec,
    isNewPersonalBest: isEligibleRace(race) && deltaSec !== null && deltaSec < 0,
  };
}

/** Returns the fastest measured duration of each segment over the eligible races of `category`. */
export function getSegmentBests(races: readonly Race[], category: RaceCategory): SegmentDurations {
  const bestsSec: (number | null)[] = COURSE.map(() => null);
  for (const race of listEligibleRaces(races, category)) {
    getMeasuredDurations(race).forEach((durationSec, index) => {
      if (durationSec !== null) {
        bestsSec[index] = Math.min(durationSec, bestsSec[index] ?? Infinity);
      }
    });
  }
  return bestsSec;
}
