import { completeDueSteps, completeStep, estimateMissedBoundaryMs, reopenStep } from './boundaries';
import { createBoundaryCue, listMilestoneCues } from './cues';
import { updateDrift } from './drift';
import type { Program } from './program';
import { getCurrentStep, getElapsedMs, getElapsedMsAt, getPaceSecPerKm, isOver } from './readings';
import type { TimerEvent, TimerState, TimerUpdate } from './timerState';
import { addTotals, EMPTY_TOTALS } from './totals';

export const UNDO_WINDOW_MS = 5000;
const PRESS_DEBOUNCE_MS = 600;
/** A press carries the time of its first touch, so it can be slightly older than the last tick. */
const CLOCK_JUMP_TOLERANCE_MS = 2000;
const MAX_HEART_RATE_BPM = 255;

export function startTimer(program: Program, atMs: number): TimerUpdate {
  const state: TimerState = {
    status: 'running',
    startedAtMs: atMs,
    clockOffsetMs: 0,
    lastEventAtMs: atMs,
    stoppedAtMs: null,
    pausedMs: 0,
    splits: [],
    currentTotals: EMPTY_TOTALS,
    lastPressAtMs: atMs,
    canUndo: false,
    pace: null,
    heartRate: null,
    drift: null,
    lastDriftCueAtMs: null,
  };
  return { state, cues: [createBoundaryCue(program, state)] };
}

/** Moves timer time to `wallClockMs`, absorbs a backward clock jump, and expires what is stale. */
function syncClock(state: TimerState, wallClockMs: number): TimerState {
  const atMs = wallClockMs + state.clockOffsetMs;
  const jumpMs = state.lastEventAtMs - atMs;
  if (jumpMs > CLOCK_JUMP_TOLERANCE_MS) {
    return { ...state, clockOffsetMs: state.clockOffsetMs + jumpMs };
  }
  const next = { ...state, lastEventAtMs: Math.max(atMs, state.lastEventAtMs) };
  return {
    ...next,
    canUndo: next.canUndo && next.lastEventAtMs - next.lastPressAtMs < UNDO_WINDOW_MS,
    drift: getPaceSecPerKm(next) === null ? null : next.drift,
  };
}

function applyAdvance(program: Program, state: TimerState, atMs: number): TimerState {
  if (atMs - state.lastPressAtMs < PRESS_DEBOUNCE_MS) {
    return state;
  }
  if (isOver(state)) {
    // A press after the finish confirms it.
    return { ...state, canUndo: false };
  }
  const next = completeStep(program, state, getElapsedMsAt(state, atMs));
  return { ...next, lastPressAtMs: atMs, canUndo: true };
}

/** Ignored on the last step, where it would guess the finish time. */
function applyMissedPress(program: Program, state: TimerState): TimerState {
  if (state.status !== 'running' || state.splits.length === program.steps.length - 1) {
    return state;
  }
  const next = completeStep(program, state, estimateMissedBoundaryMs(program, state), true);
  return { ...next, lastPressAtMs: state.lastEventAtMs, canUndo: true };
}

function applyPause(program: Program, state: TimerState): TimerState {
  if (state.status !== 'running' || program.kind !== 'workout') {
    return state;
  }
  return { ...state, status: 'paused', stoppedAtMs: state.lastEventAtMs, pace: null, drift: null };
}

function applyResume(state: TimerState): TimerState {
  if (state.status !== 'paused' || state.stoppedAtMs === null) {
    return state;
  }
  const pausedMs = state.pausedMs + state.lastEventAtMs - state.stoppedAtMs;
  return { ...state, status: 'running', stoppedAtMs: null, pausedMs };
}

function applyEnd(program: Program, state: TimerState): TimerState {
  if (isOver(state)) {
    return state;
  }
  const next = completeStep(program, state, getElapsedMs(state));
  return { ...next, status: 'ended', stoppedAtMs: state.stoppedAtMs ?? state.lastEventAtMs };
}

/** Distance and pace count on runs only. */
function applyMotion(
  program: Program,
  state: TimerState,
  { distanceM, paceSecPerKm }: { distanceM: number; paceSecPerKm: number | null },
): TimerUpdate {
  if (state.status !== 'running' || getCurrentStep(program, state).kind !== 'run') {
    return { state, cues: [] };
  }
  return updateDrift(program, {
    ...state,
    currentTotals: addTotals(state.currentTotals, { ...EMPTY_TOTALS, distanceM }),
    pace: paceSecPerKm === null ? null : { value: paceSecPerKm, atMs: state.lastEventAtMs },
  });
}

function applyHeartRate(state: TimerState, bpm: number): TimerState {
  if (bpm <= 0 || bpm > MAX_HEART_RATE_BPM) {
    return { ...state, heartRate: null };
  }
  const next = { ...state, heartRate: { value: bpm, atMs: state.lastEventAtMs } };
  if (state.status !== 'running') {
    return next;
  }
  const sample = { distanceM: 0, heartRateSumBpm: bpm, heartRateSampleCount: 1 };
  return { ...next, currentTotals: addTotals(state.currentTotals, sample) };
}

function applyEvent(program: Program, state: TimerState, event: TimerEvent): TimerUpdate {
  switch (event.type) {
    case 'tick':
      return { state, cues: [] };
    case 'advance':
      return { state: applyAdvance(program, state, event.atMs + state.clockOffsetMs), cues: [] };
    case 'undo':
      return { state: state.canUndo ? reopenStep(state) : state, cues: [] };
    case 'missedPress':
      return { state: applyMissedPress(program, state), cues: [] };
    case 'pause':
      return { state: applyPause(program, state), cues: [] };
    case 'resume':
      return { state: applyResume(state), cues: [] };
    case 'end':
      return { state: applyEnd(program, state), cues: [] };
    case 'motion':
      return applyMotion(program, state, event);
    case 'heartRate':
      return { state: applyHeartRate(state, Math.round(event.bpm)), cues: [] };
  }
}

/** The step timer. The watch holds a Swift port, and both must pass the vectors in ./vectors. */
export function reduceTimer(
  program: Program,
  previous: TimerState,
  event: TimerEvent,
): TimerUpdate {
  const synced = completeDueSteps(program, syncClock(previous, event.atMs));
  const applied = applyEvent(program, synced, event);
  const state = completeDueSteps(program, applied.state);

  if (state.status === 'ended') {
    return { state, cues: [] };
  }
  if (state.splits.length !== previous.splits.length) {
    return { state, cues: [createBoundaryCue(program, state)] };
  }
  return { state, cues: [...applied.cues, ...listMilestoneCues(program, previous, state)] };
}
