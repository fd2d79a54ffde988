import { getElapsedMs, isFinal } from './readings';
import { UNDO_WINDOW_MS } from './reduceTimer';
import type { TimerState } from './timerState';

/** Returns the delay until the clock shows a new second or the undo window closes; null once final. */
export function getTickDelayMs(state: TimerState): number | null {
  if (isFinal(state)) {
    return null;
  }
  const nextSecondMs = state.status === 'running' ? 1000 - (getElapsedMs(state) % 1000) : 1000;
  const undoRemainingMs = state.lastPressAtMs + UNDO_WINDOW_MS - state.lastEventAtMs;
  return state.canUndo ? Math.min(nextSecondMs, Math.max(undoRemainingMs, 1)) : nextSecondMs;
}
