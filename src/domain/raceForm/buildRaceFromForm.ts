import { sum } from 'es-toolkit/math';

import { listSegmentIndexes } from '../course/course';
import { createSegments, type SegmentMeasurements } from '../course/createSegments';
import { getCohortSex, resolveTeamType, type Sex } from '../course/division';
import { getItem } from '../getItem';
import { roundToTotal } from '../pacing/roundToTotal';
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
import { isCompleteRace } from './validateRaceForm';

/** The race that the form edits, or the identity of a new one. */
export type RaceBase = Race | Pick<Race, 'id' | 'createdAt'>;

function getTransitionTotalSec(values: RaceFormValues): number {
  const remainderSec = hasEverySplit(values) ? getTotalSec(values) - sumParts(values) : 0;
  return parseDuration(values.transitionTotalText) ?? Math.max(0, remainderSec);
}

/**
 * Spreads the combined transition time by population share over the rounds whose run has a time.
 * The other rounds, such as a relay teammate's, get null.
 */
function estimateTransitionDurations(values: RaceFormValues, sex: Sex): (number | null)[] {
  const transitionTotalSec = getTransitionTotalSec(values);
  const timedRounds = listSegmentIndexes('run').map(
    index => getItem(values.splitTexts, index).trim() !== '',
  );
  if (transitionTotalSec === 0 || !timedRounds.includes(true)) {
    return timedRounds.map(() => null);
  }
  const shareWeights = spreadTransitionTotal({
    division: values.division,
    sex: getCohortSex({ ...values, sex }),
    totalSec: getTotalSec(values),
    transitionTotalSec,
  }).map((durationSec, roundIndex) => (timedRounds[roundIndex] ? durationSec : 0));
  // Round 8 has no share, and may be the only timed round.
  const weights = sum(shareWeights) > 0 ? shareWeights : timedRounds.map(Number);
  return roundToTotal(weights, transitionTotalSec).map((durationSec, roundIndex) =>
    timedRounds[roundIndex] ? durationSec : null,
  );
}

function estimateTransitions(values: RaceFormValues, sex: Sex): SegmentMeasurements[] {
  return estimateTransitionDurations(values, sex).map(durationSec => ({
    durationSec,
    entrySec: null,
    exitSec: null,
    isEstimated: durationSec !== null,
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
    complete: isCompleteRace(values, storedRace),
    segments: values.hasSplits ? buildSegments(values, base.id, storedRace, sex) : [],
  };
}
