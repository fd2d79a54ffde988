import { minBy } from 'es-toolkit/array';

import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Moves forward, firing each timer at its due time. */
  advance(durationMs: number): void;
  /** Moves forward or backward and fires nothing, as while the app is suspended. */
  jump(durationMs: number): void;
}

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Returns a clock that moves only when it is told to. */
export function createFakeClock(startAtMs: number): FakeClock {
  let nowMs = startAtMs;
  const timers = new Set<Timer>();

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null) {
    const timer = { dueAtMs: nowMs + delayMs, intervalMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function fireTimer(timer: Timer) {
    nowMs = timer.dueAtMs;
    if (timer.intervalMs === null) {
      timers.delete(timer);
    } else {
      timer.dueAtMs += timer.intervalMs;
    }
    timer.callback();
  }

  const findNextTimer = () => minBy([...timers], timer => timer.dueAtMs);

  return {
    now: () => nowMs,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    advance(durationMs) {
      const endAtMs = nowMs + durationMs;
      for (
        let timer = findNextTimer();
        timer && timer.dueAtMs <= endAtMs;
        timer = findNextTimer()
      ) {
        fireTimer(timer);
      }
      nowMs = endAtMs;
    },
    jump(durationMs) {
      nowMs += durationMs;
      timers.forEach(timer => (timer.dueAtMs += durationMs));
    },
  };
}
