import { getCohortSex, type Sex } from '../course/division';
import { getTypicalDurations } from '../population/segmentShares';
import type { Race } from '../schemas/race';
import {
  getMeasuredDurations,
  mergeLastTransition,
  type SegmentDurations,
} from './comparableDurations';
import type { RaceResult } from './eligibleRaces';
import { compareWithPersonalBest } from './personalBests';

const TOP_LOSS_COUNT = 3;

export interface SegmentLoss {
  segmentIndex: number;
  durationSec: number;
  referenceSec: number;
  /** Negative when the athlete was faster than the reference. */
  lossSec: number;
}

export interface TopLosses {
  reference: 'plan' | 'personalBest' | 'sameFinishTime';
  losses: SegmentLoss[];
}

/** Compares each measured segment that has a reference duration. The largest loss is first. */
export function rankSegmentLosses(
  race: RaceResult,
  referencesSec: SegmentDurations,
): SegmentLoss[] {
  return getMeasuredDurations(race)
    .flatMap((durationSec, segmentIndex) => {
      const referenceSec = referencesSec[segmentIndex] ?? null;
      return durationSec === null || referenceSec === null
        ? []
        : { segmentIndex, durationSec, referenceSec, lossSec: durationSec - referenceSec };
    })
    .sort((first, second) => second.lossSec - first.lossSec);
}

/** False for a gain, and for a loss that displays as 0:00. */
export function isLoss({ lossSec }: { lossSec: number }): boolean {
  return Math.round(lossSec) > 0;
}

/** False for a loss, and for a gain that displays as 0:00. */
export function isGain({ lossSec }: { lossSec: number }): boolean {
  return isLoss({ lossSec: -lossSec });
}

/** Returns the splits of athletes with the finish time of `race`; none for an incomplete race. */
export function getSameFinishTimeDurations(race: RaceResult, sex: Sex): SegmentDurations {
  if (!race.complete) {
    return [];
  }
  const { division, teamType, totalSec } = race;
  return getTypicalDurations({
    division,
    sex: getCohortSex({ division, teamType, sex }),
    totalSec,
  });
}

interface TopLossesQuery {
  race: RaceResult;
  races: readonly Race[];
  /** The 24 targets that the race was paced for. */
  segmentTargets: readonly number[] | null;
  sex: Sex;
}

/**
 * Returns up to 3 losses against the first reference that shares a segment with `race`: the
 * pacing plan, the previous personal best, athletes with the same finish time. Null without one.
 */
export function findTopLosses(query: TopLossesQuery): TopLosses | null {
  const { race, races, segmentTargets, sex } = query;
  const { previousBest } = compareWithPersonalBest(races, race);
  const candidates: [TopLosses['reference'], SegmentDurations][] = [
    ['plan', segmentTargets ? mergeLastTransition(segmentTargets) : []],
    ['personalBest', previousBest ? getMeasuredDurations(previousBest) : []],
    ['sameFinishTime', getSameFinishTimeDurations(race, sex)],
  ];

  for (const [reference, referencesSec] of candidates) {
    const ranking = rankSegmentLosses(race, referencesSec);
    if (ranking.length > 0) {
      return { reference, losses: ranking.filter(isLoss).slice(0, TOP_LOSS_COUNT) };
    }
  }
  return null;
}
