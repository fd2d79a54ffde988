import { sumByKind, type SegmentKind } from '../course/course';
import type { Race, Segment } from '../schemas/race';
import { getMeasuredDurations } from './comparableDurations';
import { isEligibleRace, listEarlierEligibleRaces } from './eligibleRaces';
import { getSegmentBests } from './personalBests';
import { isGain } from './segmentLosses';

export interface SplitRow {
  segment: Segment;
  /** The race clock at the end of the segment. Null from the first untimed segment on. */
  clockSec: number | null;
  /** The difference to the best of that segment in earlier races; negative when faster. */
  bestDeltaSec: number | null;
  isSegmentBest: boolean;
}

/** True when a manual race lists runs and stations only. */
export function hasNoTransitionTimes({ segments }: Pick<Race, 'segments'>): boolean {
  return segments.every(({ kind, durationSec }) => kind !== 'transition' || durationSec === null);
}

/** Returns one row per segment of `race`, and none for an "Only total" race. */
export function buildSplitRows(races: readonly Race[], race: Race): SplitRow[] {
  const bestsSec = getSegmentBests(listEarlierEligibleRaces(races, race), race);
  const durationsSec = getMeasuredDurations(race);
  const skipsTransitions = hasNoTransitionTimes(race);
  let clockSec: number | null = 0;

  return race.segments.map(segment => {
    const durationSec = durationsSec[segment.index] ?? null;
    const bestSec = bestsSec[segment.index] ?? null;
    const bestDeltaSec = durationSec === null || bestSec === null ? null : durationSec - bestSec;
    const elapsedSec = skipsTransitions && segment.kind === 'transition' ? 0 : segment.durationSec;
    clockSec = clockSec === null || elapsedSec === null ? null : clockSec + elapsedSec;
    return {
      segment,
      clockSec,
      bestDeltaSec,
      isSegmentBest:
        isEligibleRace(race) && bestDeltaSec !== null && isGain({ lossSec: bestDeltaSec }),
    };
  });
}

/** Returns the athlete's own time by segment kind; a relay teammate's segments are left out. */
export function getKindTotals({ segments }: Pick<Race, 'segments'>): Record<SegmentKind, number> {
  return sumByKind(segments.map(segment => (segment.assigned ? segment.durationSec : null)));
}
