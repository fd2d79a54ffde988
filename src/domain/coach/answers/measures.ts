import { sum } from 'es-toolkit/math';

import { sumByKind } from '../../course/course';
import { getItem } from '../../getItem';
import { formatDuration } from '../../time/formatDuration';
import { compilePhrase } from '../language/compilePhrase';
import type { CoachSummary, RaceSummary } from '../summary';
import type { Question } from './Answer';
import { FIRST_RUN_INDEX, getMeanRunSec } from './raceFacts';
import { formatRunPace, getSegmentName, joinList } from './wording';

/** A duration that can be read from any race: a split, a sum of splits or the mean run. */
export interface Measure {
  /** As it reads after "on". */
  name: string;
  /** The segment whose training advice applies. Null for transitions. */
  adviceIndex: number | null;
  medianSec: number;
  getSec: (race: RaceSummary) => number | null;
  format: (durationSec: number) => string;
}

export interface Measurement {
  race: RaceSummary;
  durationSec: number;
}

const namesRunPace = compilePhrase('{run}|pace|mile|mi');
const namesTransitions = compilePhrase('transition|roxzone|rox_zone');

/** Measures the sum of `segmentIndexes`. */
export function createSegmentMeasure(segmentIndexes: number[], { cohort }: CoachSummary): Measure {
  const names = joinList(segmentIndexes.map(getSegmentName));
  return {
    name: segmentIndexes.length > 1 ? `${names} together` : names,
    adviceIndex: getItem(segmentIndexes, 0),
    medianSec: sum(segmentIndexes.map(index => getItem(cohort.mediansSec, index))),
    getSec: ({ durationsSec }) =>
      segmentIndexes.every(index => durationsSec[index])
        ? sum(segmentIndexes.map(index => durationsSec[index] ?? 0))
        : null,
    format: formatDuration,
  };
}

/** Returns one measure per named segment, else the transitions or the run pace, else none. */
export function listMeasures({ segmentIndexes, stemText }: Question, summary: CoachSummary) {
  if (segmentIndexes.length > 0) {
    return segmentIndexes.map(index => createSegmentMeasure([index], summary));
  }
  const transitions: Measure = {
    name: 'transitions',
    adviceIndex: null,
    medianSec: sumByKind(summary.cohort.mediansSec).transition,
    getSec: race => race.transitionTotalSec,
    format: formatDuration,
  };
  const runPace: Measure = {
    name: 'the runs',
    adviceIndex: FIRST_RUN_INDEX,
    medianSec: getMeanRunSec(summary.cohort.mediansSec),
    getSec: race => getMeanRunSec(race.durationsSec) || null,
    format: paceSec => formatRunPace(paceSec, summary.units),
  };
  if (namesTransitions(stemText)) {
    return [transitions];
  }
  return namesRunPace(stemText) ? [runPace] : [];
}

/** Newest first. Simulations count only when no competition has the measure. */
export function listMeasurements(measure: Measure, races: readonly RaceSummary[]): Measurement[] {
  const measurements = races.flatMap(race => {
    const durationSec = measure.getSec(race);
    return durationSec ? { race, durationSec } : [];
  });
  const competitions = measurements.filter(({ race }) => !race.isSimulation);
  return competitions.length > 0 ? competitions : measurements;
}

/** Returns "best" or, when the summary omits competitions, "recent best". */
export function qualifySuperlative(superlative: string, summary: CoachSummary): string {
  const includedCount = summary.races.filter(race => !race.isSimulation).length;
  return includedCount < summary.competitionCount ? `recent ${superlative}` : superlative;
}
