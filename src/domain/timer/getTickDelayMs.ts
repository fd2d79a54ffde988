import { getElapsedMs, HEART_RATE_MAX_AGE_MS, isFinal } from './readings';
import { UNDO_WINDOW_MS } from './reduceTimer';
import type { TimerState } from './timerState';

/**
 * Returns the delay until the clock shows a new second, the undo window closes or the heart rate
 * expires. Returns null once the timer is final.
 */
export function getTickDelayMs(state: TimerState): number | null {
  if (isFinal(state)) {
    return null;
  }
  const nextSecondMs = state.status === 'running' ? 1000 - (getElapsedMs(state) % 1000) : 1000;
  const deadlinesAtMs = [
    ...(state.canUndo ? [state.lastPressAtMs + UNDO_WINDOW_MS] : []),
    ...(state.heartRate ? [state.heartRate.atMs + HEART_RATE_MAX_AGE_MS] : []),
  ];
  const delaysMs = deadlinesAtMs.map(atMs => atMs - state.lastEventAtMs);
  return Math.min(nextSecondMs, ...delaysMs.filter(delayMs => delayMs > 0));
}
