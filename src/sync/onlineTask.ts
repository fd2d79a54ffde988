import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { getBackoffDelayMs } from './backoff';

export interface OnlineTask {
  /** Resolves after an attempt that started after this call, or at once when offline. */
  runNow(): Promise<void>;
  runAfter(delayMs: number): void;
  stop(): void;
}

/**
 * Runs `attempt` on request, on foreground and on reconnect, one call at a time and only while
 * online. An attempt that returns false or rejects is retried with backoff.
 */
export function createOnlineTask(
  { clock, network, appLifecycle }: Pick<Services, 'clock' | 'network' | 'appLifecycle'>,
  attempt: (signal: AbortSignal) => Promise<boolean>,
): OnlineTask {
  const controller = new AbortController();
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let cancelTimer: Unsubscribe | undefined;

  async function runAttempt() {
    isRunQueued = false;
    cancelTimer?.();
    if (controller.signal.aborted || !network.isOnline()) {
      return;
    }
    const hasSucceeded = await attempt(controller.signal).catch(() => false);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded) {
      runAfter(getBackoffDelayMs(failureCount, Math.random()));
    }
  }

  function runNow() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runAttempt);
    }
    return lastRun;
  }

  function runAfter(delayMs: number) {
    cancelTimer?.();
    if (!controller.signal.aborted) {
      cancelTimer = clock.setTimeout(() => void runNow(), delayMs);
    }
  }

  const subscriptions = [
    appLifecycle.onForeground(() => void runNow()),
    network.subscribe(() => void runNow()),
  ];

  return {
    runNow,
    runAfter,
    stop() {
      controller.abort();
      cancelTimer?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
