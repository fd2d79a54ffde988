import { isValidFinishTime, isValidSegmentDuration } from '../course/limits';
import type { Race } from '../schemas/race';
import { parseDuration, parseFinishTime, parseValidFinishTime } from '../time/parseDuration';
import {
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

export function hasOwnSplits(values: RaceFormValues): boolean {
  return SPLIT_SEGMENTS.every(
    ({ index }) => !isAssigned(values, index) || values.splitTexts[index]?.trim(),
  );
}

function findTotalError(values: RaceFormValues): RaceFormError | null {
  const hasTypedTotal = values.totalText.trim() !== '';
  const isTypedTotalValid = parseValidFinishTime(values.totalText) !== null;
  if (!values.hasSplits) {
    return isTypedTotalValid ? null : 'finishTime';
  }
  if (!hasOwnSplits(values)) {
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
  const totalError = findTotalError(values);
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
