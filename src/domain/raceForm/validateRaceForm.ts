import { isValidFinishTime, isValidSegmentDuration } from '../course/limits';
import { findSegmentProblem } from '../liveRace/raceProblem';
import type { Race } from '../schemas/race';
import { parseDuration, parseFinishTime, parseValidFinishTime } from '../time/parseDuration';
import {
  getStoredRaceValues,
  getTotalSec,
  hasEverySplit,
  hasStoredTimes,
  isAssigned,
  SPLIT_SEGMENTS,
  sumParts,
  type RaceFormValues,
} from './raceFormValues';

const MAX_TRANSITION_TOTAL_SEC = 3600;

/** Official parts exceed the official total by about 8 s, because each is rounded up. */
const TOTAL_TOLERANCE_SEC = 30;

export type RaceFormError =
  | 'segmentTime'
  | 'transitionTime'
  | 'finishTime'
  | 'sumOutOfRange'
  | 'totalBelowSplits'
  | 'noRounds';

interface RaceFormIssue {
  path: [keyof RaceFormValues] | ['splitTexts', number];
  message: RaceFormError;
}

/** A stored incomplete race may keep its gaps; every other race needs its own splits. */
function listSplitIssues(values: RaceFormValues, mayHaveGaps: boolean): RaceFormIssue[] {
  return SPLIT_SEGMENTS.filter(({ index, kind }) => {
    const text = values.splitTexts[index]?.trim() ?? '';
    if (text === '') {
      return isAssigned(values, index) && !mayHaveGaps;
    }
    return !isValidSegmentDuration(kind, parseDuration(text) ?? NaN);
  }).map(({ index }) => ({ path: ['splitTexts', index], message: 'segmentTime' }));
}

function hasOwnSplits(values: RaceFormValues): boolean {
  return SPLIT_SEGMENTS.every(
    ({ index }) => !isAssigned(values, index) || values.splitTexts[index]?.trim(),
  );
}

/**
 * A race that ended during wall balls, or during a relay teammate's round, has all of the athlete's
 * splits and no finish. True while `values` leave the last split and the total of such a race alone.
 */
function keepsEarlyEnd(values: RaceFormValues, race: Race): boolean {
  const stored = getStoredRaceValues(race);
  const hasEndedEarly =
    !race.complete && hasOwnSplits(stored) && findSegmentProblem(race.segments) === null;
  return (
    hasEndedEarly &&
    !values.isPasted &&
    values.totalText === stored.totalText &&
    values.splitTexts.at(-1) === stored.splitTexts.at(-1)
  );
}

/** `storedRace` is the race being edited, or null. */
export function isCompleteRace(values: RaceFormValues, storedRace: Race | null): boolean {
  if (storedRace !== null && keepsEarlyEnd(values, storedRace)) {
    return false;
  }
  return !values.hasSplits || hasOwnSplits(values);
}

function findTotalError(values: RaceFormValues, storedRace: Race | null): RaceFormError | null {
  const hasTypedTotal = values.totalText.trim() !== '';
  const isTypedTotalValid = parseValidFinishTime(values.totalText) !== null;
  if (!values.hasSplits) {
    return isTypedTotalValid ? null : 'finishTime';
  }
  if (!isCompleteRace(values, storedRace)) {
    return hasTypedTotal && parseFinishTime(values.totalText) === null ? 'finishTime' : null;
  }
  if (hasEverySplit(values) && !hasTypedTotal) {
    return isValidFinishTime(sumParts(values)) ? null : 'sumOutOfRange';
  }
  if (!isTypedTotalValid) {
    return 'finishTime';
  }
  const isBelowSplits = sumParts(values) - getTotalSec(values) > TOTAL_TOLERANCE_SEC;
  return isBelowSplits && !hasEverySplit(values) ? 'totalBelowSplits' : null;
}

/** Returns what blocks a save. `storedRace` is the race being edited, or null. */
export function listRaceFormIssues(
  values: RaceFormValues,
  storedRace: Race | null,
): RaceFormIssue[] {
  if (storedRace !== null && hasStoredTimes(values, storedRace)) {
    return [];
  }
  const issues: RaceFormIssue[] = [];
  if (values.hasSplits) {
    if (values.division === 'relay' && !values.assignedSegments.includes(true)) {
      issues.push({ path: ['assignedSegments'], message: 'noRounds' });
    }
    issues.push(...listSplitIssues(values, storedRace?.complete === false));
    const transitionTotalSec = parseDuration(values.transitionTotalText.trim() || '0');
    if (transitionTotalSec === null || transitionTotalSec > MAX_TRANSITION_TOTAL_SEC) {
      issues.push({ path: ['transitionTotalText'], message: 'transitionTime' });
    }
  }
  const totalError = findTotalError(values, storedRace);
  return totalError === null ? issues : [...issues, { path: ['totalText'], message: totalError }];
}

/**
 * True when the typed total and the parts differ enough to ask which is right. Without a typed
 * transition total, a total above the splits is no mismatch: the transitions fill the gap.
 */
export function hasTotalMismatch(values: RaceFormValues): boolean {
  if (!values.hasSplits || !hasEverySplit(values)) {
    return false;
  }
  const gapSec = getTotalSec(values) - sumParts(values);
  const hasTransitionTotal = values.transitionTotalText.trim() !== '';
  const maxGapSec = hasTransitionTotal ? TOTAL_TOLERANCE_SEC : MAX_TRANSITION_TOTAL_SEC;
  return gapSec < -TOTAL_TOLERANCE_SEC || gapSec > maxGapSec;
}
