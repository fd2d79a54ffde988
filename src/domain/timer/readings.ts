import { sumBy } from 'es-toolkit/math';

import { RUN_DISTANCE_M } from '../course/course';
import { getItem } from '../getItem';
import type { Program, Step } from './program';
import type { Sample, TimerState, Totals } from './timerState';
import { addTotals } from './totals';

// Every reading is as of the last event. Send a `tick` to bring a state up to date.

const PACE_MAX_AGE_MS = 5000;
export const HEART_RATE_MAX_AGE_MS = 10_000;
/** The first course step of round 3. */
const FIRST_SETTLED_COURSE_STEP_INDEX = 8;

export function isOver(state: TimerState): boolean {
  return state.status === 'finished' || state.status === 'ended';
}

/** True once the timer is over and no undo can restart it. */
export function isFinal(state: TimerState): boolean {
  return isOver(state) && !state.canUndo;
}

/** Stays on the last timed step once the timer is over. */
export function getStepIndex(state: TimerState): number {
  return isOver(state) ? state.splits.length - 1 : state.splits.length;
}

export function getCurrentStep(program: Program, state: TimerState): Step {
  return getItem(program.steps, getStepIndex(state));
}

/** Returns the elapsed time at which step `stepIndex` started. */
export function getStepStartMs(state: TimerState, stepIndex: number): number {
  return state.splits[stepIndex - 1]?.endElapsedMs ?? 0;
}

/** Returns the elapsed time at timer time `atMs`, never before the last boundary. */
export function getElapsedMsAt(state: TimerState, atMs: number): number {
  const elapsedMs = (state.stoppedAtMs ?? atMs) - state.startedAtMs - state.pausedMs;
  return Math.max(elapsedMs, getStepStartMs(state, state.splits.length));
}

export function getElapsedMs(state: TimerState): number {
  return getElapsedMsAt(state, state.lastEventAtMs);
}

export function getStepElapsedMs(state: TimerState): number {
  return getElapsedMs(state) - getStepStartMs(state, getStepIndex(state));
}

/** Returns the completed fraction of a step that ends by time or distance, else null. */
export function getStepProgress(program: Program, state: TimerState): number | null {
  const { end } = getCurrentStep(program, state);
  switch (end.type) {
    case 'tap':
      return null;
    case 'time':
      return getStepElapsedMs(state) / (end.durationSec * 1000);
    case 'distance':
      return state.currentTotals.distanceM / end.distanceM;
  }
}

function hasRaceTargets(program: Program): boolean {
  return program.kind === 'race' && program.steps.every(step => step.targetSec !== null);
}

function sumTargetsSec(steps: readonly Step[]): number {
  return sumBy(steps, step => step.targetSec ?? 0);
}

/** Returns the actual and target times at the last boundary, and the time since it. */
function getLastBoundary(program: Program, state: TimerState) {
  const stepCount = state.splits.length;
  const actualSec = getStepStartMs(state, stepCount) / 1000;
  return {
    actualSec,
    targetSec: sumTargetsSec(program.steps.slice(0, stepCount)),
    sinceSec: getElapsedMs(state) / 1000 - actualSec,
    currentTargetSec: program.steps[stepCount]?.targetSec ?? 0,
  };
}

/** The delta at the last boundary plus any overrun of the current step. Positive is behind. */
export function getDeltaSec(program: Program, state: TimerState): number | null {
  if (!hasRaceTargets(program)) {
    return null;
  }
  const { actualSec, targetSec, sinceSec, currentTargetSec } = getLastBoundary(program, state);
  return actualSec - targetSec + Math.max(0, sinceSec - currentTargetSec);
}

/** Elapsed time plus the remaining targets, scaled by actual ÷ target at the last boundary. */
export function getProjectedFinishSec(program: Program, state: TimerState): number | null {
  if (!hasRaceTargets(program)) {
    return null;
  }
  const { actualSec, targetSec, sinceSec, currentTargetSec } = getLastBoundary(program, state);
  const ratio = targetSec === 0 ? 1 : actualSec / targetSec;
  const remainingSec =
    Math.max(0, currentTargetSec - sinceSec) +
    sumTargetsSec(program.steps.slice(state.splits.length + 1));
  return actualSec + sinceSec + remainingSec * ratio;
}

/** True until round 2 ends. After run 1 the projection is off by 15 minutes on average. */
export function isProjectionEarly(program: Program, state: TimerState): boolean {
  const [courseStepIndex = 0] = getCurrentStep(program, state).courseStepIndexes;
  return courseStepIndex < FIRST_SETTLED_COURSE_STEP_INDEX;
}

function getFreshValue(state: TimerState, sample: Sample | null, maxAgeMs: number): number | null {
  return sample !== null && state.lastEventAtMs - sample.atMs < maxAgeMs ? sample.value : null;
}

export function getPaceSecPerKm(state: TimerState): number | null {
  return getFreshValue(state, state.pace, PACE_MAX_AGE_MS);
}

export function getHeartRateBpm(state: TimerState): number | null {
  return getFreshValue(state, state.heartRate, HEART_RATE_MAX_AGE_MS);
}

/** Returns the pace of the last completed race run over its nominal distance, else null. */
export function getLastRunPaceSecPerKm(program: Program, state: TimerState): number | null {
  const completedKinds = program.steps.slice(0, state.splits.length).map(step => step.kind);
  const runIndex = completedKinds.lastIndexOf('run');
  if (program.kind !== 'race' || runIndex < 0) {
    return null;
  }
  const durationMs = getStepStartMs(state, runIndex + 1) - getStepStartMs(state, runIndex);
  return durationMs / 1000 / (RUN_DISTANCE_M / 1000);
}

/** Returns the totals of all steps so far. */
export function getOverallTotals(state: TimerState): Totals {
  return state.splits.reduce((sum, split) => addTotals(sum, split.totals), state.currentTotals);
}

/**
 * Returns a step's duration in whole seconds. Boundaries are truncated before they are subtracted,
 * so the steps sum to the total exactly, and the step clock and the race clock tick together.
 */
export function getWholeStepSec(state: TimerState, stepIndex: number): number {
  const endMs = state.splits[stepIndex]?.endElapsedMs ?? getElapsedMs(state);
  return Math.floor(endMs / 1000) - Math.floor(getStepStartMs(state, stepIndex) / 1000);
}
