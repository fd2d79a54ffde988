import { getMeasuredDurations, mergeLastTransition } from '../analysis/comparableDurations';
import { findPersonalBest } from '../analysis/personalBests';
import { getCohortSex, type Sex } from '../course/division';
import { getTypicalDurations } from '../population/segmentShares';
import type { Race } from '../schemas/race';
import type { RaceContext } from '../timer/activity';
import type { Comparison } from './messages';

interface ComparisonQuery {
  race: RaceContext;
  races: readonly Race[];
  sex: Sex;
  expectedFinishSec: number;
}

/** Picks the first reference that exists: the plan, the personal best, typical splits. */
export function buildComparison({
  race,
  races,
  sex,
  expectedFinishSec,
}: ComparisonQuery): Comparison {
  const personalBest = findPersonalBest(races, race);
  const personalBestSec = personalBest?.totalSec ?? null;
  if (race.segmentTargets !== null) {
    const referenceDurationsSec = [...mergeLastTransition(race.segmentTargets)];
    return { personalBestSec, reference: 'plan', referenceDurationsSec };
  }
  const bestDurationsSec = personalBest ? getMeasuredDurations(personalBest) : [];
  if (bestDurationsSec.some(durationSec => durationSec !== null)) {
    return {
      personalBestSec,
      reference: 'personalBest',
      referenceDurationsSec: [...bestDurationsSec],
    };
  }
  const referenceDurationsSec = getTypicalDurations({
    division: race.division,
    sex: getCohortSex({ ...race, sex }),
    totalSec: expectedFinishSec,
  });
  return { personalBestSec, reference: 'typical', referenceDurationsSec };
}
