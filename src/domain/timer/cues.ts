import type { Program } from './program';
import { getCurrentStep, getDeltaSec, getStepProgress } from './readings';
import type { Cue, TimerState } from './timerState';

/** A delta smaller than this is spoken as "on target". */
const ON_TARGET_TOLERANCE_SEC = 5;
/** Shorter steps give no halfway cue. */
const HALFWAY_MIN_DURATION_SEC = 120;
const HALFWAY_MIN_DISTANCE_M = 400;

function fillPhrase(phrase: string, value: number): string {
  return phrase.replace('{value}', String(value));
}

function describeDelta({ phrases }: Program, deltaSec: number): string {
  const magnitudeSec = Math.round(Math.abs(deltaSec));
  if (magnitudeSec < ON_TARGET_TOLERANCE_SEC) {
    return phrases.onTarget;
  }
  return fillPhrase(deltaSec > 0 ? phrases.behind : phrases.ahead, magnitudeSec);
}

/** Announces the step that `state` has just started, or the finish. */
export function createBoundaryCue(program: Program, state: TimerState): Cue {
  if (state.status === 'finished') {
    return { type: 'finish', text: program.phrases.finish };
  }
  const step = getCurrentStep(program, state);
  const deltaSec = getDeltaSec(program, state);
  // Once a round, when the athlete settles into a run, is as often as the delta is useful.
  if (step.kind === 'run' && state.splits.length > 0 && deltaSec !== null) {
    return { type: 'step', text: `${step.cueText} ${describeDelta(program, deltaSec)}` };
  }
  return { type: 'step', text: step.cueText };
}

function hasPassedHalfway(program: Program, previous: TimerState, next: TimerState): boolean {
  const { end } = getCurrentStep(program, next);
  const isLongStep =
    (end.type === 'time' && end.durationSec >= HALFWAY_MIN_DURATION_SEC) ||
    (end.type === 'distance' && end.distanceM >= HALFWAY_MIN_DISTANCE_M);
  return (
    isLongStep &&
    (getStepProgress(program, previous) ?? 0) < 0.5 &&
    (getStepProgress(program, next) ?? 0) >= 0.5
  );
}

function countMilestones({ milestoneDistanceM }: Program, state: TimerState): number {
  return milestoneDistanceM === null
    ? 0
    : Math.floor(state.currentTotals.distanceM / milestoneDistanceM);
}

/** Returns the milestone passed between two states of the same step, if any. */
export function listMilestoneCues(program: Program, previous: TimerState, next: TimerState): Cue[] {
  if (hasPassedHalfway(program, previous, next)) {
    return [{ type: 'milestone', text: program.phrases.halfway }];
  }
  const milestoneCount = countMilestones(program, next);
  if (milestoneCount > countMilestones(program, previous)) {
    return [{ type: 'milestone', text: fillPhrase(program.phrases.distance, milestoneCount) }];
  }
  return [];
}
