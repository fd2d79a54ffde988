import type { Program } from './program';
import { getCurrentStep, getElapsedMs, getStepElapsedMs, getStepStartMs } from './readings';
import type { TimerState } from './timerState';
import { addTotals, EMPTY_TOTALS } from './totals';

/** Ends the current step at `endElapsedMs`. The last step also stops the clock there. */
export function completeStep(
  program: Program,
  state: TimerState,
  endElapsedMs: number,
  isEstimated = false,
): TimerState {
  const splits = [...state.splits, { endElapsedMs, isEstimated, totals: state.currentTotals }];
  const next = { ...state, splits, currentTotals: EMPTY_TOTALS, drift: null, canUndo: false };
  if (splits.length < program.steps.length) {
    return next;
  }
  const stoppedAtMs = state.startedAtMs + state.pausedMs + endElapsedMs;
  return { ...next, status: 'finished', stoppedAtMs };
}

/** Removes the last boundary, so the previous step gets the time and sensor data since then. */
export function reopenStep(state: TimerState): TimerState {
  const lastTotals = state.splits.at(-1)?.totals ?? EMPTY_TOTALS;
  const next = {
    ...state,
    splits: state.splits.slice(0, -1),
    currentTotals: addTotals(lastTotals, state.currentTotals),
    drift: null,
    canUndo: false,
  };
  return state.status === 'finished' ? { ...next, status: 'running', stoppedAtMs: null } : next;
}

/** Completes every step whose duration or distance is reached: several, after a suspension. */
export function completeDueSteps(program: Program, state: TimerState): TimerState {
  if (state.status !== 'running') {
    return state;
  }
  const { end } = getCurrentStep(program, state);
  if (end.type === 'time' && getStepElapsedMs(state) >= end.durationSec * 1000) {
    const endElapsedMs = getStepStartMs(state, state.splits.length) + end.durationSec * 1000;
    return completeDueSteps(program, completeStep(program, state, endElapsedMs));
  }
  if (end.type === 'distance' && state.currentTotals.distanceM >= end.distanceM) {
    return completeStep(program, state, getElapsedMs(state));
  }
  return state;
}

/**
 * Guesses the elapsed time at which the current step really ended: at its target once that has
 * passed. Before that, the time is shared with the next step in the ratio of their targets, or
 * equally when there are none.
 */
export function estimateMissedBoundaryMs(program: Program, state: TimerState): number {
  const stepIndex = state.splits.length;
  const startMs = getStepStartMs(state, stepIndex);
  const stepElapsedMs = getStepElapsedMs(state);
  const targetSec = program.steps[stepIndex]?.targetSec ?? null;
  const nextTargetSec = program.steps[stepIndex + 1]?.targetSec ?? null;
  if (targetSec === null || nextTargetSec === null) {
    return startMs + Math.round(stepElapsedMs / 2);
  }
  if (stepElapsedMs > targetSec * 1000) {
    return startMs + Math.round(targetSec * 1000);
  }
  return startMs + Math.round((stepElapsedMs * targetSec) / (targetSec + nextTargetSec));
}
