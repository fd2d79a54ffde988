import type { Program } from './program';
import { getCurrentStep } from './readings';
import type { TimerState, TimerUpdate } from './timerState';

const DRIFT_TOLERANCE = 0.05;
const DRIFT_DURATION_MS = 20_000;
const DRIFT_CUE_INTERVAL_MS = 60_000;

function getDriftDirection(paceSecPerKm: number | null, targetPaceSecPerKm: number | null) {
  if (paceSecPerKm === null || targetPaceSecPerKm === null) {
    return null;
  }
  if (Math.abs(paceSecPerKm - targetPaceSecPerKm) <= targetPaceSecPerKm * DRIFT_TOLERANCE) {
    return null;
  }
  return paceSecPerKm > targetPaceSecPerKm ? 'tooSlow' : 'tooFast';
}

/** Gives a cue when a run's pace has been off target in one direction for 20 s, at most once a minute. */
export function updateDrift(program: Program, state: TimerState): TimerUpdate {
  const step = getCurrentStep(program, state);
  const direction = getDriftDirection(state.pace?.value ?? null, step.targetPaceSecPerKm);
  if (step.kind !== 'run' || direction === null) {
    return { state: { ...state, drift: null }, cues: [] };
  }
  const nowMs = state.lastEventAtMs;
  const drift: TimerState['drift'] =
    state.drift?.direction === direction ? state.drift : { direction, startedAtMs: nowMs };
  const isDue =
    nowMs - drift.startedAtMs >= DRIFT_DURATION_MS &&
    (state.lastDriftCueAtMs === null || nowMs - state.lastDriftCueAtMs > DRIFT_CUE_INTERVAL_MS);
  if (!isDue) {
    return { state: { ...state, drift }, cues: [] };
  }
  return {
    state: { ...state, drift, lastDriftCueAtMs: nowMs },
    cues: [{ type: direction, text: program.phrases[direction] }],
  };
}
