const FIRST_DELAY_MS = 2000;
export const MAX_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. `jitter`, from 0 to 1, selects from 50% to 100% of that delay. */
export function getBackoffDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((delayMs * (1 + jitter)) / 2);
}
