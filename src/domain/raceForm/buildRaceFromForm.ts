import { listSegmentIndexes } from '../course/course';
import { createSegments, type SegmentMeasurements } from '../course/createSegments';
import { getCohortSex, resolveTeamType, type Sex } from '../course/division';
import { getItem } from '../getItem';
import { spreadTransitionTotal } from '../population/segmentShares';
import type { Draft } from '../schemas/common';
import type { Race } from '../schemas/race';
import { parseDuration } from '../time/parseDuration';
import {
  getStoredRaceValues,
  getTotalSec,
  hasEverySplit,
  hasStoredTimes,
  isAssigned,
  sumParts,
  type RaceFormValues,
} from './raceFormValues';
import { hasOwnSplits } from './validateRaceForm';

/** The race that the form edits, or the identity of a new one. */
export type RaceBase = Race | Pick<Race, 'id' | 'createdAt'>;

function getTransitionTotalSec(values: RaceFormValues): number {
  const remainderSec = hasEverySplit(values) ? getTotalSec(values) - sumParts(values) : 0;
  return parseDuration(values.transitionTotalText) ?? Math.max(0, remainderSec);
}

/** Returns the 8 transitions by round: the combined time spread by population share. */
function estimateTransitions(values: RaceFormValues, sex: Sex): SegmentMeasurements[] {
  const transitionTotalSec = getTransitionTotalSec(values);
  const isTimed = transitionTotalSec > 0;
  const durationsSec = isTimed
    ? spreadTransitionTotal({
        division: values.division,
        sex: getCohortSex({ ...values, sex }),
        totalSec: getTotalSec(values),
        transitionTotalSec,
      })
    : listSegmentIndexes('transition').map(() => null);
  return durationsSec.map(durationSec => ({
    durationSec,
    entrySec: null,
    exitSec: null,
    isEstimated: isTimed,
  }));
}

/** A field that was not edited keeps its stored measurement. Heart rate and distance always stay. */
function buildSegments(values: RaceFormValues, raceId: string, storedRace: Race | null, sex: Sex) {
  const keptValues = storedRace && !values.isPasted ? getStoredRaceValues(storedRace) : null;
  const keepsTransitions =
    values.transitionTotalText !== '' &&
    values.transitionTotalText === keptValues?.transitionTotalText;
  const transitions = estimateTransitions(values, sex);

  return createSegments(raceId, ({ index, kind, roundIndex }) => {
    const stored = { ...storedRace?.segments[index], assigned: isAssigned(values, index) };
    if (kind === 'transition') {
      return keepsTransitions ? stored : { ...stored, ...getItem(transitions, roundIndex) };
    }
    const text = getItem(values.splitTexts, index);
    return text === keptValues?.splitTexts[index]
      ? stored
      : { ...stored, durationSec: parseDuration(text), isEstimated: false };
  });
}

/** Returns the race to store for `values`, which must have no issues. `sex` is the athlete's. */
export function buildRaceFromForm(values: RaceFormValues, base: RaceBase, sex: Sex): Draft<Race> {
  const storedRace = 'segments' in base ? base : null;
  const details = {
    name: values.name.trim(),
    date: values.date,
    division: values.division,
    teamType: resolveTeamType({ ...values, sex }),
    raceType: values.raceType,
  };
  if (storedRace !== null && hasStoredTimes(values, storedRace)) {
    return { ...storedRace, ...details };
  }
  return {
    source: 'manual',
    targetSec: null,
    ...base,
    ...details,
    totalSec: getTotalSec(values),
    complete: !values.hasSplits || hasOwnSplits(values),
    segments: values.hasSplits ? buildSegments(values, base.id, storedRace, sex) : [],
  };
}
